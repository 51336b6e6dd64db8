/** Renders the demo scenes as the files that a phone would upload. */
const {execFile} = require('node:child_process');
const {createHash, randomUUID} = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const {promisify} = require('node:util');
const sharp = require('sharp');
const stampBand = require('../../src/domain/stampBand');
const {drawScene} = require('../demo/scenes');
const {ROOT_DIRECTORY} = require('../settings');

const PHOTO_SIZE = {width: 1280, height: 960};
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev', 'scenes');
const FONT_PATH = path.join(
  ROOT_DIRECTORY,
  'assets',
  'fonts',
  `${stampBand.STAMP_FONT_FAMILY}.ttf`,
);

const scenePaths = new Map();

/** Rasterizing takes about a second, so results are cached by content. */
const rasterizeScene = async (scene, phase) => {
  const svg = Buffer.from(drawScene(scene, phase));
  const hash = createHash('sha256').update(svg).digest('hex');
  const scenePath = path.join(CACHE_DIRECTORY, `${hash}.jpg`);
  if (!fs.existsSync(scenePath)) {
    const partialPath = `${scenePath}.${randomUUID()}`;
    fs.mkdirSync(CACHE_DIRECTORY, {recursive: true});
    await sharp(svg)
      .resize({...PHOTO_SIZE, position: 'bottom'})
      .jpeg({quality: 95})
      .toFile(partialPath);
    fs.renameSync(partialPath, scenePath);
  }
  return scenePath;
};

/** @returns {Promise<string>} The path of an unstamped JPEG of the scene. */
const getScenePath = (scene, phase) => {
  const key = `${scene}-${phase}`;
  if (!scenePaths.has(key)) {
    scenePaths.set(key, rasterizeScene(scene, phase));
  }
  return scenePaths.get(key);
};

const escapeMarkup = text =>
  text.replace(/[&<>]/g, character => `&#${character.charCodeAt(0)};`);

/**
 * @param {{scene: string, phase: string, stampText: string, size?: {width: number, height: number}}} options
 * @returns {Promise<Buffer>} A JPEG with the stamp band burned in.
 */
const renderPhoto = async ({scene, phase, stampText, size = PHOTO_SIZE}) => {
  const {fontSize, paddingHorizontal, paddingVertical} =
    stampBand.calculateStampBandMetrics(size);
  const {data: text, info} = await sharp({
    text: {
      text: `<span foreground="${stampBand.STAMP_TEXT_COLOR}">${escapeMarkup(stampText)}</span>`,
      font: `Nunito SemiBold ${fontSize}`,
      fontfile: FONT_PATH,
      width: Math.round(size.width - 2 * paddingHorizontal),
      rgba: true,
    },
  })
    .png()
    .toBuffer({resolveWithObject: true});
  const height = Math.round(info.height + 2.5 * paddingVertical);
  const band = {
    width: size.width,
    height,
    channels: 3,
    background: stampBand.STAMP_BAND_COLOR,
  };

  return sharp(await getScenePath(scene, phase))
    .resize(size)
    .composite([
      {input: {create: band}, gravity: 'south'},
      {
        input: text,
        left: Math.round(paddingHorizontal),
        top: Math.round(size.height - (height + info.height) / 2),
      },
    ])
    .jpeg({quality: 85})
    .toBuffer();
};

/** @returns {Promise<Buffer>} An unstamped H.264 clip that pans across the scene. */
const renderVideo = async ({scene, phase, durationS = 2}) => {
  const scenePath = await getScenePath(scene, phase);
  const videoPath = path.join(CACHE_DIRECTORY, `${randomUUID()}.mp4`);
  const filter = `scale=760:570,loop=-1:1,crop=640:480:120*t/${durationS}:45,format=yuv420p`;
  await promisify(execFile)('ffmpeg', [
    ...['-framerate', '15', '-i', scenePath, '-vf', filter],
    ...[
      '-t',
      String(durationS),
      '-c:v',
      'libx264',
      '-preset',
      'veryfast',
      videoPath,
    ],
  ]);
  const bytes = fs.readFileSync(videoPath);
  fs.rmSync(videoPath);
  return bytes;
};

module.exports = {getScenePath, renderPhoto, renderVideo};
