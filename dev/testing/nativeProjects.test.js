/** Values that must agree across files, and whose mismatch shows only on a phone. */
import fs from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../..');
const FONT_FILE_NAMES = fs
  .readdirSync(path.join(ROOT_DIRECTORY, 'assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));

const readText = filePath =>
  fs.readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
const findMatches = (filePath, pattern) =>
  [...readText(filePath).matchAll(pattern)].map(match => match[1]).sort();

it.each(FONT_FILE_NAMES)('bundles and registers %s on iOS', fileName => {
  expect(readText('ios/Fieldseal.xcodeproj/project.pbxproj')).toContain(
    `/* ${fileName} in Resources */,`,
  );
  expect(readText('ios/Fieldseal/Info.plist')).toContain(
    `<string>${fileName}</string>`,
  );
});

it.each(['en', 'es'])('has every iOS purpose string in %s', language => {
  expect(
    findMatches(
      `ios/Fieldseal/${language}.lproj/InfoPlist.strings`,
      /^"(\w+)" = ".+";$/gm,
    ),
  ).toEqual(
    findMatches(
      'ios/Fieldseal/Info.plist',
      /<key>(\w+UsageDescription|ProofStamp)<\/key>/g,
    ),
  );
});

it('gives both platforms the version in package.json', () => {
  const {version} = JSON.parse(readText('package.json'));

  expect([
    ...findMatches('android/app/build.gradle', /versionName "(.+)"/g),
    ...findMatches(
      'ios/Fieldseal.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.+);/g,
    ),
  ]).toEqual([version, version, version]);
});
