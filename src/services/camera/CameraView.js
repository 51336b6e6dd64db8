import {useKeepAwake} from '@sayem314/react-native-keep-awake';
import {useImperativeHandle, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import {createSerialExecutor} from '@utils/serialExecutor';
import {resolvePath} from '../files';
import {burnStampBand} from './burnStampBand';
import {useCameraControls} from './useCameraControls';
import {useStampBandCapture} from './useStampBandCapture';
import {useVideoRecorder} from './useVideoRecorder';

// Module constants: a new `targetResolution` object reconfigures the session.
const PHOTO_OPTIONS = {
  targetResolution: CommonResolutions.QHD_4_3,
  containerFormat: 'jpeg',
  quality: 0.9,
};
const VIDEO_OPTIONS = {
  targetResolution: CommonResolutions.HD_16_9,
  // Bits per second: about 30 MB a minute.
  targetBitRate: 4_000_000,
  fileType: 'mp4',
};

/** `toImageAsync` applies the orientation flag, so the result is upright. */
const captureUprightImage = async photoOutput => {
  const photo = await photoOutput.capturePhoto({flashMode: 'off'}, {});
  try {
    return await photo.toImageAsync();
  } finally {
    photo.dispose();
  }
};

/** @param {import('../types').CameraViewProps} props */
const CameraView = ({
  ref,
  isActive,
  mode,
  isTorchOn,
  isAudioEnabled,
  zoom,
  onReady,
  onError,
  style,
}) => {
  // State rather than a ref object: the library replaces the handle with each controller.
  const [camera, setCamera] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const [runSerially] = useState(createSerialExecutor);

  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);
  // Audio without microphone permission fails the whole iOS session.
  const videoOutput = useVideoOutput({
    ...VIDEO_OPTIONS,
    enableAudio: isAudioEnabled,
  });
  const output = mode === 'video' ? videoOutput : photoOutput;
  const outputs = useMemo(() => [output], [output]);

  const {bandElement, captureBand} = useStampBandCapture();
  const {recordVideo, stopRecording} = useVideoRecorder(videoOutput, isActive);
  // A phone that locks after 30 s would cut a clip short.
  useKeepAwake();

  useCameraControls({
    controller: (isRunning && camera?.controller) || null,
    zoom,
    isTorchOn,
    onReady,
  });

  const capturePhoto = async ({path, stampText}) => {
    const image = await captureUprightImage(photoOutput);
    try {
      await runSerially(() =>
        burnStampBand({
          image,
          captureBand: imageSize => captureBand(stampText, imageSize),
          absolutePath: resolvePath(path),
        }),
      );
    } finally {
      image.dispose();
    }
  };

  useImperativeHandle(ref, () => ({capturePhoto, recordVideo, stopRecording}));

  return (
    <View style={[styles.container, style]}>
      {bandElement}
      <Camera
        ref={setCamera}
        // A position, unlike `useCameraDevice`, reports a missing camera through `onError`.
        device="back"
        isActive={isActive}
        outputs={outputs}
        resizeMode="cover"
        enableNativeTapToFocusGesture
        onStarted={() => setIsRunning(true)}
        onStopped={() => setIsRunning(false)}
        onInterruptionStarted={stopRecording}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({container: {overflow: 'hidden'}});

export default CameraView;
