import {
  addDirectionMarks,
  calculateStampBandMetrics,
  STAMP_BAND_COLOR,
  STAMP_FONT_FAMILY,
  STAMP_TEXT_COLOR,
} from '@domain/stampBand';

const PHOTO_SIZE = {width: 1944, height: 2592};
const VIDEO_SIZE = {width: 480, height: 640};
const JPEG_QUALITY = 0.85;
const FRAME_INTERVAL_MS = 1000 / 15;
const SWAY_AMPLITUDE = 0.03;

/** Fills the canvas with the center of the square `image`. */
const drawScene = (context, image, {zoom, panFraction = 0}) => {
  const {width, height} = context.canvas;
  const side = Math.max(width, height) * zoom;
  const left = (width - side) / 2 + panFraction * width;
  context.drawImage(image, left, (height - side) / 2, side, side);
};

const wrapText = (context, text, maxWidth) => {
  const [firstWord, ...words] = text.split(' ');
  const lines = [firstWord];
  words.forEach(word => {
    const line = `${lines.at(-1)} ${word}`;
    if (context.measureText(line).width <= maxWidth) {
      lines[lines.length - 1] = line;
    } else {
      lines.push(word);
    }
  });
  return lines;
};

const drawStampBand = async (context, stampText) => {
  const {width, height} = context.canvas;
  const {fontSize, lineHeight, paddingHorizontal, paddingVertical} =
    calculateStampBandMetrics({width, height});
  const font = `${fontSize}px ${STAMP_FONT_FAMILY}`;
  await document.fonts.load(font);
  context.font = font;
  context.textBaseline = 'middle';

  const lines = wrapText(context, stampText, width - 2 * paddingHorizontal);
  const top = height - lines.length * lineHeight - 2 * paddingVertical;
  context.fillStyle = STAMP_BAND_COLOR;
  context.fillRect(0, top, width, height - top);
  context.fillStyle = STAMP_TEXT_COLOR;
  lines.forEach((line, index) =>
    context.fillText(
      line,
      paddingHorizontal,
      top + paddingVertical + (index + 0.5) * lineHeight,
    ),
  );
};

const createContext = size =>
  Object.assign(document.createElement('canvas'), size).getContext('2d');

const readBlob = async blob => new Uint8Array(await blob.arrayBuffer());

/** @returns {Promise<Uint8Array>} A JPEG with the stamp band burned in. */
export const renderPhoto = async (image, {zoom, stampText}) => {
  await image.decode();
  const context = createContext(PHOTO_SIZE);
  drawScene(context, image, {zoom});
  await drawStampBand(context, addDirectionMarks(stampText));
  return readBlob(
    await new Promise(resolve =>
      context.canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
    ),
  );
};

/**
 * Records an H.264 clip. It is silent because browsers encode audio as Opus,
 * which a phone's MP4 does not contain.
 *
 * @returns {{stop: () => void, bytes: Promise<Uint8Array>}}
 */
export const startRecording = (image, {zoom, maxDurationS}) => {
  // Rasterizing the SVG once keeps each frame cheap.
  const still = createContext({width: 960, height: 960});
  drawScene(still, image, {zoom: 1});
  const context = createContext(VIDEO_SIZE);
  const recorder = new MediaRecorder(context.canvas.captureStream(), {
    mimeType: 'video/mp4;codecs=avc1',
  });
  const drawFrame = () =>
    drawScene(context, still.canvas, {
      zoom,
      panFraction: SWAY_AMPLITUDE * Math.sin(performance.now() / 1000),
    });

  // A recorder stopped before its first frame produces an empty file.
  const started = new Promise(resolve => (recorder.onstart = resolve));
  const stop = () => started.then(() => recorder.stop());
  const frameTimer = setInterval(drawFrame, FRAME_INTERVAL_MS);
  const limitTimer = setTimeout(stop, maxDurationS * 1000);
  const bytes = new Promise((resolve, reject) => {
    recorder.ondataavailable = ({data}) => resolve(readBlob(data));
    recorder.onerror = ({error}) => reject(error);
  }).finally(() => {
    clearInterval(frameTimer);
    clearTimeout(limitTimer);
  });
  recorder.start();
  drawFrame();
  return {stop, bytes};
};
