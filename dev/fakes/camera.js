import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {View} from 'react-native';

export const CAMERA_CAPABILITIES = {hasTorch: true, minZoom: 1, maxZoom: 4};

/**
 * Saves a short text in place of each photo or clip. The view has the test ID
 * `camera-view` and carries its props.
 * Controls, on `camera`: `captures`, `setCaptureError`, `interruptRecording`.
 *
 * @param {ReturnType<import('./files').createFakeFiles>} files
 */
export const createFakeCamera = files => {
  const captures = [];
  let captureError = null;
  let finishRecording = null;

  const saveCapture = async capture => {
    if (captureError) {
      throw captureError;
    }
    const bytes = new TextEncoder().encode(JSON.stringify(capture));
    await files.writeFile(capture.path, bytes);
    captures.push(capture);
  };

  const handle = {
    capturePhoto: options => saveCapture({kind: 'photo', ...options}),
    recordVideo: async options => {
      let timer;
      await new Promise(resolve => {
        finishRecording = resolve;
        timer = setTimeout(resolve, options.maxDurationS * 1000);
      });
      clearTimeout(timer);
      await saveCapture({kind: 'video', ...options});
    },
    stopRecording: async () => finishRecording?.(),
  };

  const CameraView = ({ref, onReady, ...props}) => {
    useImperativeHandle(ref, () => handle, []);
    const reportReady = useEffectEvent(() => onReady(CAMERA_CAPABILITIES));
    useEffect(() => {
      reportReady();
      return () => finishRecording?.();
    }, []);
    return <View testID="camera-view" {...props} />;
  };

  const camera = {
    captures,
    setCaptureError: error => {
      captureError = error;
    },
    interruptRecording: handle.stopRecording,
  };
  return {CameraView, camera};
};
