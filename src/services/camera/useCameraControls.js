import {useEffect, useEffectEvent} from 'react';

/** Digital zoom beyond this shows no more detail. */
const MAX_ZOOM = 8;

const getZoomRange = ({minZoom, maxZoom}) => ({
  minZoom,
  maxZoom: Math.min(maxZoom, MAX_ZOOM),
});

/**
 * Reports the camera's capabilities and applies zoom and torch. The library's
 * `zoom` and `torchMode` props are not used, because they report a request that
 * a newer one supersedes on Android as a camera error.
 *
 * @param {object} options
 * @param {import('react-native-vision-camera').CameraController | null} options.controller
 *   Null unless the session is running; Android rejects requests before that.
 * @param {number} options.zoom
 * @param {boolean} options.isTorchOn
 * @param {import('../types').CameraViewProps['onReady']} options.onReady
 */
export const useCameraControls = ({controller, zoom, isTorchOn, onReady}) => {
  const reportCapabilities = useEffectEvent(onReady);

  useEffect(() => {
    if (controller) {
      reportCapabilities({
        hasTorch: controller.device.hasTorch,
        ...getZoomRange(controller),
      });
    }
  }, [controller]);

  // A rejected request leaves the previous setting in place, and capture still works.
  useEffect(() => {
    if (controller) {
      const {minZoom, maxZoom} = getZoomRange(controller);
      Promise.allSettled([
        controller.setZoom(Math.min(Math.max(zoom, minZoom), maxZoom)),
      ]);
    }
  }, [controller, zoom]);

  useEffect(() => {
    if (controller?.device.hasTorch) {
      Promise.allSettled([controller.setTorchMode(isTorchOn ? 'on' : 'off')]);
    }
  }, [controller, isTorchOn]);
};
