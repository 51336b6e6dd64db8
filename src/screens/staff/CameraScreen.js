import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ErrorState from '@components/feedback/ErrorState';
import Screen from '@components/layout/Screen';
import {usePermission} from '@hooks/usePermission';
import {useRunJob} from '@hooks/useRunJob';
import {useServices} from '@providers/ServicesProvider';
import AccessNotice from './camera/AccessNotice';
import CameraHeader from './camera/CameraHeader';
import CaptureView from './camera/CaptureView';

/** Stays open if the job is cancelled or reassigned, because the server still accepts its media. */
const CameraScreen = ({route}) => {
  const {jobId, phase} = route.params;
  const {t} = useTranslation('camera');
  const {logger} = useServices();
  const {job} = useRunJob(jobId);
  const camera = usePermission('camera');
  const location = usePermission('location');
  const hasAskedForCamera = useRef(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  useEffect(() => {
    if (camera.status === 'denied' && !hasAskedForCamera.current) {
      hasAskedForCamera.current = true;
      camera.requestAccess();
    }
  }, [camera]);

  const handleCameraError = error => {
    logger.logError('the camera session failed', error);
    setHasCameraFailed(true);
  };

  const renderNotice = () => {
    if (camera.status && camera.status !== 'granted') {
      return <AccessNotice name="camera" permission={camera} />;
    }
    if (location.status && location.status !== 'granted') {
      return <AccessNotice name="location" permission={location} />;
    }
    return (
      hasCameraFailed && (
        <ErrorState
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          onRetry={() => setHasCameraFailed(false)}
        />
      )
    );
  };

  const canCapture =
    Boolean(job) &&
    camera.status === 'granted' &&
    location.status === 'granted' &&
    !hasCameraFailed;

  return (
    <Screen scheme="dark">
      {canCapture ? (
        <CaptureView
          job={job}
          phase={phase}
          onCameraError={handleCameraError}
          onLocationError={location.checkStatus}
        />
      ) : (
        <>
          <CameraHeader phase={phase} jobTitle={job?.title} />
          {renderNotice()}
        </>
      )}
    </Screen>
  );
};

export default CameraScreen;
