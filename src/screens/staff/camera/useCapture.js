import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import {useDispatch} from 'react-redux';
import {useServices} from '@providers/ServicesProvider';
import {useToast} from '@providers/ToastProvider';
import {getUserRuntime} from '@redux/queueSlice';

export const MAX_VIDEO_DURATION_S = 60;

/**
 * Runs one capture at a time. Leaving the screen stops a recording and waits
 * until it is saved.
 *
 * @param {import('@domain/jobRun').RunJob} job
 * @param {'before' | 'after'} phase
 */
export const useCapture = (job, phase) => {
  const {t} = useTranslation('camera');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {logger} = useServices();
  const {showError} = useToast();
  const cameraRef = useRef(null);
  const isCapturing = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [recording, setRecording] = useState(null);
  const [exitAction, setExitAction] = useState(null);

  const stopRecording = useCallback(() => {
    cameraRef.current
      ?.stopRecording()
      .catch(error => logger.logError('stopRecording failed', error));
  }, [logger]);

  const recordVideo = async (path, stampText) => {
    setRecording({startedAtMs: Date.now(), stampText});
    try {
      await cameraRef.current.recordVideo({
        path,
        maxDurationS: MAX_VIDEO_DURATION_S,
      });
    } finally {
      setRecording(null);
    }
  };

  const captureMedia = async (kind, stamp) => {
    if (isCapturing.current) {
      return;
    }
    isCapturing.current = true;
    setIsBusy(true);
    const {stampText} = stamp;
    try {
      await dispatch(getUserRuntime()).saveCapture({
        metadata: {jobId: job.id, kind, phase, ...stamp},
        label: job.title,
        writeFile: path =>
          kind === 'photo'
            ? cameraRef.current.capturePhoto({path, stampText})
            : recordVideo(path, stampText),
      });
      AccessibilityInfo.announceForAccessibility(t(`saved.${kind}`));
    } catch (error) {
      logger.logError(`capturing a ${kind} failed`, error);
      showError(t([`failures.${error.code}`, 'failures.other']));
    } finally {
      isCapturing.current = false;
      setIsBusy(false);
    }
  };

  usePreventRemove(isBusy, ({data}) => setExitAction(data.action));

  useEffect(() => {
    if (exitAction && recording) {
      stopRecording();
    }
  }, [exitAction, recording, stopRecording]);

  useEffect(() => {
    if (exitAction && !isBusy) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, isBusy, navigation]);

  return {cameraRef, isBusy, recording, captureMedia, stopRecording};
};
