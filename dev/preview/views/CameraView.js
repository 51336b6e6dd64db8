import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useSyncExternalStore,
} from 'react';
import {View} from 'react-native';
import {drawScene} from '../../demo/scenes/index';
import {CAMERA_CAPABILITIES} from '../../fakes/camera';
import {renderPhoto, startRecording} from './capture';

/** The camera shows the scene named in `settings`: messy before, clean after. */
export const createCameraView = ({files, settings}) => {
  /** @param {import('@services/types').CameraViewProps} props */
  const CameraView = ({ref, phase, zoom, isTorchOn, onReady, style}) => {
    const {scene} = useSyncExternalStore(settings.subscribe, settings.getValue);
    const imageRef = useRef(null);
    const recordingRef = useRef(null);
    const sceneUrl = useMemo(
      () => `data:image/svg+xml,${encodeURIComponent(drawScene(scene, phase))}`,
      [scene, phase],
    );

    useEffect(() => () => void recordingRef.current?.stop(), []);

    useImperativeHandle(ref, () => ({
      capturePhoto: async ({path, stampText}) =>
        files.writeFile(
          path,
          await renderPhoto(imageRef.current, {zoom, stampText}),
        ),
      recordVideo: async ({path, maxDurationS}) => {
        recordingRef.current = startRecording(imageRef.current, {
          zoom,
          maxDurationS,
        });
        await files.writeFile(path, await recordingRef.current.bytes);
      },
      stopRecording: async () => recordingRef.current?.stop(),
    }));

    return (
      <View testID="camera-view" style={[style, {overflow: 'hidden'}]}>
        <img
          ref={imageRef}
          src={sceneUrl}
          alt=""
          draggable={false}
          onLoad={() => onReady(CAMERA_CAPABILITIES)}
          style={{
            position: 'absolute',
            width: '100%',
            height: '100%',
            objectFit: 'cover',
            willChange: 'transform',
            transform: `scale(${zoom})`,
            filter: isTorchOn ? 'brightness(1.15)' : 'none',
          }}
        />
      </View>
    );
  };
  return CameraView;
};
