import {useCallback, useRef, useState} from 'react';
import {PixelRatio, StyleSheet} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import StampBand from '@components/media/StampBand';

const CAPTURE_TIMEOUT_MS = 10_000;

const CAPTURE_OPTIONS = {
  format: 'png',
  result: 'tmpfile',
  // The default iOS strategy can return a blank image for a large view.
  useRenderInContext: true,
};

/**
 * Renders the stamp band off screen, one view pixel per image pixel, and saves
 * it as a PNG. Render `bandElement`, and call `captureBand` one at a time.
 *
 * @returns {{bandElement: import('react').ReactNode, captureBand: (text: string, imageSize: {width: number, height: number}) => Promise<string>}}
 */
export const useStampBandCapture = () => {
  const bandRef = useRef(null);
  const captureCount = useRef(0);
  const [band, setBand] = useState(null);

  const captureBand = useCallback(async (text, imageSize) => {
    let timeoutTimer;
    const timeout = new Promise((_, reject) => {
      timeoutTimer = setTimeout(
        () =>
          reject(
            new Error(`stamp band capture exceeded ${CAPTURE_TIMEOUT_MS} ms`),
          ),
        CAPTURE_TIMEOUT_MS,
      );
    });

    const renderAndCapture = async () => {
      captureCount.current += 1;
      await new Promise(resolve =>
        setBand({
          // A new view reports its layout even when the size is unchanged.
          key: captureCount.current,
          text,
          imageWidth: imageSize.width / PixelRatio.get(),
          imageHeight: imageSize.height / PixelRatio.get(),
          onLayout: () => resolve(),
        }),
      );
      // Fabric reports the layout before it mounts the native view.
      await new Promise(resolve => requestAnimationFrame(resolve));
      return captureRef(bandRef, CAPTURE_OPTIONS);
    };

    try {
      return await Promise.race([renderAndCapture(), timeout]);
    } finally {
      clearTimeout(timeoutTimer);
      setBand(null);
    }
  }, []);

  const bandElement = band && (
    <StampBand
      key={band.key}
      ref={bandRef}
      testID="offscreen-stamp-band"
      text={band.text}
      imageWidth={band.imageWidth}
      imageHeight={band.imageHeight}
      onLayout={band.onLayout}
      aria-hidden
      style={[styles.offscreen, {left: -band.imageWidth}]}
    />
  );

  return {bandElement, captureBand};
};

const styles = StyleSheet.create({offscreen: {position: 'absolute', top: 0}});
