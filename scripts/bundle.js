/**
 * Builds the release JavaScript of both platforms as Gradle and Xcode do, into
 * `build/`. It needs no SDK and no build settings. Arguments go to
 * `react-native bundle`, for example `--max-workers 2`.
 */
const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev') + path.sep;
const CLI_PATH = path.join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');

/** The binaries that the hermes-compiler package ships. */
const HERMESC_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const runCommand = (command, commandArguments) => {
  const {error, status, signal} = spawnSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  if (status !== 0) {
    throw error ?? new Error(`${command} exited with ${status ?? signal}`);
  }
};

const assertNoDevModules = (platform, sourceMapPath) => {
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source =>
    path.resolve(ROOT_DIRECTORY, source),
  );
  // Without this, a change in the path format would make the check pass silently.
  if (!modulePaths.includes(path.join(ROOT_DIRECTORY, 'index.js'))) {
    throw new Error(`${sourceMapPath} does not list index.js in sources`);
  }
  const devModulePaths = modulePaths.filter(modulePath =>
    modulePath.startsWith(DEV_DIRECTORY),
  );
  if (devModulePaths.length > 0) {
    throw new Error(
      `the ${platform} bundle contains modules from dev/:\n${devModulePaths.join('\n')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
};

const compileBytecode = (platform, bundlePath) => {
  const host = `${process.platform}-${process.arch}`;
  if (!HERMESC_BY_HOST[host]) {
    console.warn(`${platform}: no bytecode; hermesc has no ${host} binary`);
    return;
  }
  const hermescPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_BY_HOST[host],
  );
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  runCommand(hermescPath, [
    ...['-emit-binary', '-O', '-w'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  const sizeMb = fs.statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB of Hermes bytecode`);
};

const buildPlatform = platform => {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${bundlePath}.map`;
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});

  runCommand(process.execPath, [
    ...[CLI_PATH, 'bundle'],
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
    ...['--assets-dest', outputDirectory],
    ...process.argv.slice(2),
  ]);
  assertNoDevModules(platform, sourceMapPath);
  compileBytecode(platform, bundlePath);
};

try {
  ['ios', 'android'].forEach(buildPlatform);
} catch (error) {
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
