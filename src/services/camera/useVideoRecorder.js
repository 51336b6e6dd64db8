import {useCallback, useEffect, useRef} from 'react';
import {appLifecycle} from '../appLifecycle';
import {resolvePath} from '../files';
import {startVideoRecording} from './videoRecording';

/**
 * Records one clip at a time. The clip is stopped, and so kept, when the app
 * leaves the foreground, the camera is deactivated or the view unmounts.
 *
 * @param {import('react-native-vision-camera').CameraVideoOutput} videoOutput
 * @param {boolean} isCameraActive
 * @returns {Pick<import('../types').CameraHandle, 'recordVideo' | 'stopRecording'>}
 */
export const useVideoRecorder = (videoOutput, isCameraActive) => {
  const recordingRef = useRef(null);

  const recordVideo = async ({path, maxDurationS}) => {
    if (recordingRef.current) {
      throw new Error(
        'recordVideo was called while a recording is in progress',
      );
    }
    recordingRef.current = startVideoRecording(videoOutput, {
      absolutePath: resolvePath(path),
      maxDurationS,
    });
    try {
      await recordingRef.current.completion;
    } finally {
      recordingRef.current = null;
    }
  };

  const stopRecording = useCallback(async () => {
    await recordingRef.current?.stop();
  }, []);

  useEffect(() => {
    if (!isCameraActive) {
      return undefined;
    }
    const unsubscribe = appLifecycle.subscribe(isAppActive => {
      if (!isAppActive) {
        stopRecording();
      }
    });
    return () => {
      unsubscribe();
      stopRecording();
    };
  }, [isCameraActive, stopRecording]);

  return {recordVideo, stopRecording};
};
