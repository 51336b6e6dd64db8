import {useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import StampBand from '@components/media/StampBand';
import {createStyles} from '@theme/index';
import ZoomControl from './ZoomControl';

/** The shape of a portrait photo. A short screen crops the preview instead. */
const PHOTO_ASPECT_RATIO = 4 / 3;

/**
 * @param {object} props
 * @param {string} props.stampText
 * @param {{zoom: number, minZoom: number, maxZoom: number, onChange: (zoom: number) => void}} props.zoomProps
 * @param {import('react').ReactNode} props.topOverlay
 * @param {import('react').ReactNode} props.bottomOverlay
 * @param {import('react').ReactNode} props.children The preview.
 */
const Viewfinder = ({
  stampText,
  zoomProps,
  topOverlay,
  bottomOverlay,
  children,
}) => {
  const styles = useStyles();
  const {width} = useWindowDimensions();
  const {zoom, minZoom, maxZoom, onChange} = zoomProps;
  const initialZoom = useRef(zoom);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(() => {
      initialZoom.current = zoom;
    })
    .onUpdate(({scale}) =>
      onChange(
        Math.min(Math.max(initialZoom.current * scale, minZoom), maxZoom),
      ),
    );

  return (
    <View style={[styles.viewfinder, {height: width * PHOTO_ASPECT_RATIO}]}>
      <GestureDetector gesture={pinch}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </GestureDetector>
      <View style={[styles.overlay, styles.topOverlay]}>{topOverlay}</View>
      <View style={styles.overlay}>
        {bottomOverlay}
        <ZoomControl {...zoomProps} />
      </View>
      <StampBand testID="stamp-preview" text={stampText} imageWidth={width} />
    </View>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  viewfinder: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  overlay: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  topOverlay: {flex: 1},
}));

export default Viewfinder;
