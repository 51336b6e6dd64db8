import {contents} from '@dr.pogodin/react-native-fs';
import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {act, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {PixelRatio} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import {usePhotoOutput, useVideoOutput} from 'react-native-vision-camera';
import {
  mockAppState,
  PLATFORMS,
  selectPlatform,
} from '../../../dev/testing/platforms';
import CameraView from './CameraView';

const mockController = {
  device: {hasTorch: true},
  minZoom: 1,
  maxZoom: 120,
  setTorchMode: jest.fn(),
  setZoom: jest.fn(),
};

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/nativeFileSystem').createNativeFileSystem(),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({
  useKeepAwake: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: {loadFromFileAsync: jest.fn()},
}));
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(),
  releaseCapture: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => {
  const {createElement, useImperativeHandle} = require('react');
  return {
    Camera: function Camera({ref, ...props}) {
      useImperativeHandle(ref, () => ({controller: mockController}), []);
      return createElement('Camera', props);
    },
    CommonResolutions: {HD_16_9: 'HD_16_9', QHD_4_3: 'QHD_4_3'},
    usePhotoOutput: jest.fn(),
    useVideoOutput: jest.fn(),
  };
});

const PORTRAIT = {width: 1944, height: 2592};
const LANDSCAPE = {width: 2592, height: 1944};
const STAMP_TEXT =
  '44.05207, -123.08675 ±6 m · 418 Alder Street · 2027-01-12 10:42:07 (UTC-08:00)';

const photoOutput = {capturePhoto: jest.fn()};
const videoOutput = {createRecorder: jest.fn(), setOutputSettings: jest.fn()};
const recorder = {startRecording: jest.fn(), stopRecording: jest.fn()};
const cameraRef = createRef();
const setAppState = mockAppState();

const getCameraProps = () => screen.UNSAFE_getByType('Camera').props;
const getBand = () =>
  screen.getByTestId('offscreen-stamp-band', {includeHiddenElements: true});
const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const buildCamera = props => (
  <CameraView
    ref={cameraRef}
    isActive
    mode="photo"
    isTorchOn={false}
    isAudioEnabled={false}
    zoom={1}
    onReady={jest.fn()}
    onError={jest.fn()}
    {...props}
  />
);

/** Takes a photo up to the point at which the band waits for its layout. */
const startPhoto = async (imageSize, stampText = STAMP_TEXT) => {
  const stampedImage = {saveToFileAsync: jest.fn(), dispose: jest.fn()};
  const band = {width: imageSize.width, height: 243, dispose: jest.fn()};
  const image = {
    ...imageSize,
    renderIntoAsync: jest.fn(async () => stampedImage),
    dispose: jest.fn(),
  };
  const photo = {toImageAsync: async () => image, dispose: jest.fn()};
  photoOutput.capturePhoto.mockResolvedValue(photo);
  Images.loadFromFileAsync.mockResolvedValue(band);

  const outcome = cameraRef.current
    .capturePhoto({path: 'media/a.jpg', stampText})
    .catch(error => error);
  await advanceTime(0);
  return {photo, image, band, stampedImage, outcome};
};

const layOutBand = async () => {
  getBand().props.onLayout();
  await advanceTime(20);
};

const startVideo = async () => {
  const outcome = cameraRef.current
    .recordVideo({path: 'media/a.mp4', maxDurationS: 60})
    .catch(error => error);
  await advanceTime(0);
  const [finishClip, failClip] = recorder.startRecording.mock.lastCall;
  return {outcome, finishClip, failClip};
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  contents.clear();
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  usePhotoOutput.mockReturnValue(photoOutput);
  useVideoOutput.mockReturnValue(videoOutput);
  videoOutput.createRecorder.mockResolvedValue(recorder);
  captureRef.mockResolvedValue('/tmp/band.png');
});
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('camera session on %s', platform => {
  selectPlatform(platform);

  it.each([
    ['photo', photoOutput],
    ['video', videoOutput],
  ])('attaches only the %s output', (mode, output) => {
    render(buildCamera({mode}));

    expect(getCameraProps().outputs).toEqual([output]);
  });

  it('requests JPEG and MP4, without audio unless enabled', () => {
    render(buildCamera());

    expect(usePhotoOutput).toHaveBeenLastCalledWith({
      targetResolution: 'QHD_4_3',
      containerFormat: 'jpeg',
      quality: 0.9,
    });
    expect(useVideoOutput).toHaveBeenLastCalledWith({
      targetResolution: 'HD_16_9',
      targetBitRate: 4000000,
      fileType: 'mp4',
      enableAudio: false,
    });
  });

  it('applies zoom and torch only after the session starts', () => {
    render(buildCamera({zoom: 2, isTorchOn: true}));
    expect(mockController.setZoom).not.toHaveBeenCalled();
    expect(mockController.setTorchMode).not.toHaveBeenCalled();

    act(() => getCameraProps().onStarted());

    expect(mockController.setZoom.mock.calls).toEqual([[2]]);
    expect(mockController.setTorchMode.mock.calls).toEqual([['on']]);
  });

  it('reports its capabilities and limits the zoom to them', () => {
    const onReady = jest.fn();
    render(buildCamera({onReady, zoom: 50}));

    act(() => getCameraProps().onStarted());

    expect(onReady.mock.calls).toEqual([
      [{hasTorch: true, minZoom: 1, maxZoom: 8}],
    ]);
    expect(mockController.setZoom).toHaveBeenCalledWith(8);
  });

  it('does not report a superseded zoom request as an error', async () => {
    const onError = jest.fn();
    mockController.setZoom.mockRejectedValueOnce(new Error('canceled'));
    render(buildCamera({onError}));

    await act(async () => getCameraProps().onStarted());

    expect(onError).not.toHaveBeenCalled();
  });
});

describe.each([
  ['ios', PORTRAIT, [0, 2349, 1944, 243]],
  ['ios', LANDSCAPE, [0, 1701, 2592, 243]],
  ['android', PORTRAIT, [0, 2349, 1944, 2592]],
  ['android', LANDSCAPE, [0, 1701, 2592, 1944]],
])('stamp band on %s for %j', (platform, imageSize, renderArguments) => {
  selectPlatform(platform);
  beforeEach(() => {
    render(buildCamera());
  });

  it('is laid out at one view pixel per image pixel, in the same font size', async () => {
    await startPhoto(imageSize);

    expect(getBand()).toHaveStyle({width: imageSize.width / 3});
    expect(
      screen.getByText(STAMP_TEXT, {includeHiddenElements: true}),
    ).toHaveStyle({fontSize: 20.25});
  });

  it('covers the bottom edge of the upright image', async () => {
    const {image, band} = await startPhoto(imageSize);

    await layOutBand();

    expect(image.renderIntoAsync.mock.calls).toEqual([
      [band, ...renderArguments],
    ]);
  });
});

describe.each(PLATFORMS)('capturePhoto on %s', platform => {
  selectPlatform(platform);
  beforeEach(() => {
    render(buildCamera());
  });

  it('saves the stamped JPEG in the document directory', async () => {
    const {stampedImage, outcome} = await startPhoto(PORTRAIT);

    await layOutBand();

    expect(await outcome).toBeUndefined();
    expect(photoOutput.capturePhoto).toHaveBeenCalledWith(
      {flashMode: 'off'},
      {},
    );
    expect(captureRef.mock.lastCall[1]).toEqual({
      format: 'png',
      result: 'tmpfile',
      useRenderInContext: true,
    });
    expect(stampedImage.saveToFileAsync).toHaveBeenCalledWith(
      '/documents/media/a.jpg',
      'jpg',
      85,
    );
  });

  it('releases every buffer when saving fails', async () => {
    const {outcome, ...buffers} = await startPhoto(PORTRAIT);
    buffers.stampedImage.saveToFileAsync.mockRejectedValue(new Error('ENOSPC'));

    await layOutBand();

    expect((await outcome).message).toBe('ENOSPC');
    expect(
      Object.values(buffers).map(buffer => buffer.dispose.mock.calls.length),
    ).toEqual([1, 1, 1, 1]);
    expect(releaseCapture).toHaveBeenCalledWith('/tmp/band.png');
  });

  it('rejects, and saves no unstamped photo, when the band is never drawn', async () => {
    const {stampedImage, outcome} = await startPhoto(PORTRAIT);

    await advanceTime(10_000);

    expect((await outcome).message).toBe(
      'stamp band capture exceeded 10000 ms',
    );
    expect(stampedImage.saveToFileAsync).not.toHaveBeenCalled();
  });

  it('stamps overlapping captures in turn, each with its own text', async () => {
    await startPhoto(PORTRAIT, 'first');
    await startPhoto(PORTRAIT, 'second');
    expect(getBand()).toHaveTextContent('first');

    await layOutBand();

    expect(getBand()).toHaveTextContent('second');
  });
});

describe.each(PLATFORMS)('recordVideo on %s', platform => {
  selectPlatform(platform);
  beforeEach(() => {
    render(buildCamera({mode: 'video'}));
  });

  it('records H.264 into the document directory with a native limit', async () => {
    await startVideo();

    expect(videoOutput.createRecorder).toHaveBeenCalledWith({
      filePath: '/documents/media/a.mp4',
      maxDuration: 60,
    });
    expect(videoOutput.setOutputSettings.mock.calls).toEqual(
      {ios: [[{codec: 'h264'}]], android: []}[platform],
    );
  });

  it('resolves when the file is final, not when the stop is requested', async () => {
    const {outcome, finishClip} = await startVideo();
    const onSettled = jest.fn();
    outcome.then(onSettled);

    await cameraRef.current.stopRecording();
    await advanceTime(0);
    expect(onSettled).not.toHaveBeenCalled();

    finishClip('/documents/media/a.mp4', 'stopped');
    expect(await outcome).toBeUndefined();
  });

  it('applies a stop that is requested before the recorder has started', async () => {
    cameraRef.current.recordVideo({path: 'media/a.mp4', maxDurationS: 60});

    await cameraRef.current.stopRecording();

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('ignores a rejected stop after the limit has ended the clip', async () => {
    await startVideo();
    recorder.stopRecording.mockRejectedValueOnce(
      new Error('Not currently recording!'),
    );

    await expect(cameraRef.current.stopRecording()).resolves.toBeUndefined();
  });

  it.each([
    ['the app leaves the foreground', () => setAppState('inactive')],
    [
      'the session is interrupted',
      () => getCameraProps().onInterruptionStarted(),
    ],
    [
      'the camera is deactivated',
      () => screen.rerender(buildCamera({mode: 'video', isActive: false})),
    ],
    ['the view unmounts', () => screen.unmount()],
  ])('stops when %s', async (_, interrupt) => {
    await startVideo();

    interrupt();
    await advanceTime(0);

    expect(recorder.stopRecording).toHaveBeenCalledTimes(1);
  });

  it('keeps a partial clip that ends with an error', async () => {
    const {outcome, failClip} = await startVideo();
    contents.set('/documents/media/a.mp4', 'x'.repeat(65_536));

    failClip(new Error('session interrupted'));

    expect(await outcome).toBeUndefined();
    expect(contents.size).toBe(1);
  });

  it('rejects and deletes a clip that holds no frames', async () => {
    const {outcome, failClip} = await startVideo();
    contents.set('/documents/media/a.mp4', 'header');

    failClip(new Error('no valid data'));

    expect((await outcome).message).toBe('no valid data');
    expect(contents.size).toBe(0);
  });

  it('rejects when the recorder does not start', async () => {
    recorder.startRecording.mockRejectedValueOnce(new Error('not connected'));

    const {outcome} = await startVideo();

    expect((await outcome).message).toBe('not connected');
  });
});

test('keeps the screen on while it is mounted', () => {
  render(buildCamera());

  expect(useKeepAwake).toHaveBeenCalled();
});
