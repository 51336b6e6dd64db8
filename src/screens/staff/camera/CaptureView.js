import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Chip from '@components/buttons/Chip';
import IconButton from '@components/buttons/IconButton';
import Banner from '@components/feedback/Banner';
import {useIsAppActive} from '@hooks/useIsAppActive';
import {usePermission} from '@hooks/usePermission';
import {useServices} from '@providers/ServicesProvider';
import RunMediaSheets from '../runMedia/RunMediaSheets';
import {useRunMedia} from '../runMedia/useRunMedia';
import CameraControls from './CameraControls';
import CameraHeader from './CameraHeader';
import FixStatus from './FixStatus';
import {ReferenceOverlay, ReferencePicker} from './ReferenceOverlay';
import ShutterButton from './ShutterButton';
import {useCapture} from './useCapture';
import {useStamp} from './useStamp';
import Viewfinder from './Viewfinder';

/**
 * The running camera, once camera and location access are granted.
 *
 * @param {object} props
 * @param {import('@domain/jobRun').RunJob} props.job
 * @param {'before' | 'after'} props.phase
 * @param {(error: Error) => void} props.onCameraError
 * @param {() => void} props.onLocationError Must be stable.
 */
const CaptureView = ({job, phase, onCameraError, onLocationError}) => {
  const {t} = useTranslation('camera');
  const {CameraView, permissions} = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const microphone = usePermission('microphone');
  const runMedia = useRunMedia(job);
  const {fix, isFixUsable, previewText, freezeStamp} =
    useStamp(onLocationError);
  const {cameraRef, isBusy, recording, captureMedia, stopRecording} =
    useCapture(job, phase);
  const [capabilities, setCapabilities] = useState(null);
  const [kind, setKind] = useState('photo');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(1);
  const [referenceId, setReferenceId] = useState(null);

  const items = runMedia.listItems(phase);
  const references =
    phase === 'after'
      ? runMedia.listItems('before').filter(({uri}) => uri)
      : [];
  const reference = references.find(({id}) => id === referenceId);
  const hasAudio = microphone.status === 'granted';

  const handleChangeKind = async nextKind => {
    if (nextKind === 'video' && microphone.status === 'denied') {
      await microphone.requestAccess();
    }
    setKind(nextKind);
  };

  const handleShutter = () => {
    const stamp = freezeStamp();
    if (recording) {
      stopRecording();
    } else if (stamp) {
      captureMedia(kind, stamp);
    }
  };

  // Before and after items pair up by index, so the next one in line is offered.
  const toggleReference = () =>
    setReferenceId(
      reference ? null : references[items.length % references.length].id,
    );

  const matchChip = references.length > 0 && (
    <Chip
      variant="overlay"
      icon="layers-outline"
      label={t('matchBefore')}
      isSelected={Boolean(reference)}
      onPress={toggleReference}
    />
  );

  return (
    <>
      <CameraHeader phase={phase} jobTitle={job.title}>
        {capabilities?.hasTorch && (
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
            color={isTorchOn ? 'warningText' : 'text'}
            label={t(isTorchOn ? 'torchOff' : 'torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </CameraHeader>
      <Viewfinder
        stampText={recording?.stampText ?? previewText}
        zoomProps={{
          zoom,
          minZoom: capabilities?.minZoom ?? 1,
          maxZoom: capabilities?.maxZoom ?? 1,
          onChange: setZoom,
        }}
        topOverlay={
          !recording && (
            <FixStatus job={job} fix={fix} isFixUsable={isFixUsable}>
              {matchChip}
            </FixStatus>
          )
        }
        bottomOverlay={
          <>
            {kind === 'video' && !hasAudio && !isBusy && (
              <Banner
                icon="microphone-off"
                message={t('noSound')}
                actionLabel={t('common:actions.settings')}
                onAction={permissions.openSettings}
              />
            )}
            {reference && references.length > 1 && (
              <ReferencePicker
                items={references}
                selectedId={reference.id}
                onSelect={setReferenceId}
              />
            )}
          </>
        }>
        <CameraView
          ref={cameraRef}
          isActive={isBusy || (isFocused && isAppActive)}
          mode={kind}
          phase={phase}
          isTorchOn={isTorchOn}
          isAudioEnabled={hasAudio}
          zoom={zoom}
          onReady={setCapabilities}
          onError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
        {reference && <ReferenceOverlay item={reference} />}
      </Viewfinder>
      <CameraControls
        kind={kind}
        onChangeKind={handleChangeKind}
        isBusy={isBusy}
        recording={recording}
        items={items}
        onOpenItem={runMedia.openMedia}>
        <ShutterButton
          mode={recording ? 'recording' : kind}
          isSaving={isBusy && !recording}
          isDisabled={!recording && !(isFixUsable && capabilities)}
          hint={isFixUsable ? undefined : t('waitingForGps')}
          onPress={handleShutter}
        />
      </CameraControls>
      <RunMediaSheets job={job} runMedia={runMedia} />
    </>
  );
};

export default CaptureView;
