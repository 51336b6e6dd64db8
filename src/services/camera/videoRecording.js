import {Platform} from 'react-native';
import {deleteIfExists, readFileSize} from '../files';

/** A smaller file holds headers at most: about 0.1 s at the target bit rate. */
const MIN_PARTIAL_CLIP_BYTES = 64 * 1024;

/**
 * Starts one clip. `stop` may be called at any time, also repeatedly and before
 * the recorder has started.
 *
 * @param {import('react-native-vision-camera').CameraVideoOutput} videoOutput
 * @param {{absolutePath: string, maxDurationS: number}} options
 * @returns {{completion: Promise<void>, stop: () => Promise<void>}} `completion` resolves when the file is final.
 */
export const startVideoRecording = (
  videoOutput,
  {absolutePath, maxDurationS},
) => {
  let onFinished;
  let onFailed;
  const termination = new Promise((resolve, reject) => {
    onFinished = () => resolve();
    onFailed = reject;
  });

  const startRecorder = async () => {
    if (Platform.OS === 'ios') {
      // The default is HEVC, which not every Android phone plays.
      await videoOutput.setOutputSettings({codec: 'h264'});
    }
    const recorder = await videoOutput.createRecorder({
      filePath: absolutePath,
      maxDuration: maxDurationS,
    });
    await recorder.startRecording(onFinished, onFailed);
    return recorder;
  };
  const startedRecorder = startRecorder();

  const waitForClip = async () => {
    try {
      await Promise.all([startedRecorder, termination]);
    } catch (error) {
      // iOS reports an interruption as an error, after it has finalized the file.
      if ((await readFileSize(absolutePath)) < MIN_PARTIAL_CLIP_BYTES) {
        await deleteIfExists(absolutePath);
        throw error;
      }
    }
  };

  return {
    completion: waitForClip(),
    stop: async () => {
      // `completion` reports a failed start. Android rejects a stop after the clip has ended.
      await Promise.allSettled([
        startedRecorder.then(recorder => recorder.stopRecording()),
      ]);
    },
  };
};
