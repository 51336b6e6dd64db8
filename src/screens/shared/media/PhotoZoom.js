import {useTranslation} from 'react-i18next';
import {
  Modal,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {createStyles, spacing, TOUCH_TARGET_SIZE} from '@theme/index';
import MediaImage from './MediaImage';
import StageButton from './StageButton';
import {useAspectRatio} from './useAspectRatio';
import {applyPan, applyZoom, FITTED_TRANSFORM} from './zoomTransform';

const ZOOM_STEP = 2.5;

const ZoomSurface = ({item, onClose}) => {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const top = useSafeAreaInsets().top + spacing.sm;
  const {width, height} = useWindowDimensions();
  const viewport = {width, height, aspectRatio: useAspectRatio(item)};
  const transform = useSharedValue(FITTED_TRANSFORM);

  const pictureStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  const animateZoom = (factor, focalPoint) => {
    'worklet';
    transform.set(
      withTiming(applyZoom(transform.get(), factor, focalPoint, viewport)),
    );
  };
  const zoomAtCenter = factor =>
    animateZoom(factor, {x: width / 2, y: height / 2});

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange, focalX, focalY}) => {
      const focalPoint = {x: focalX, y: focalY};
      transform.set(
        applyZoom(transform.get(), scaleChange, focalPoint, viewport),
      );
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const change = {x: changeX, y: changeY};
        transform.set(applyPan(transform.get(), change, viewport));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(TOUCH_TARGET_SIZE / 2)
      .onEnd(({x, y}) => {
        animateZoom(transform.get().scale > 1 ? 0 : ZOOM_STEP, {x, y});
      }),
  );

  return (
    // On Android a modal is a window of its own, outside the app's gesture root.
    <GestureHandlerRootView style={styles.backdrop}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            testID="zoomed-photo"
            style={[StyleSheet.absoluteFill, pictureStyle]}>
            <MediaImage item={item} resolution="full" />
          </Animated.View>
        </View>
      </GestureDetector>
      <StageButton
        icon="close"
        label={t('common:actions.close')}
        onPress={onClose}
        style={[styles.closeButton, {top}]}
      />
      <StageButton
        icon="magnify-minus-outline"
        label={t('photo.zoomOut')}
        onPress={() => zoomAtCenter(1 / ZOOM_STEP)}
        style={[styles.zoomOutButton, {top}]}
      />
      <StageButton
        icon="magnify-plus-outline"
        label={t('photo.zoomIn')}
        onPress={() => zoomAtCenter(ZOOM_STEP)}
        style={[styles.zoomInButton, {top}]}
      />
    </GestureHandlerRootView>
  );
};

/**
 * The photo on the whole screen, with pinch, pan and double tap.
 *
 * @param {{item: import('@api/schema').Media, onClose: () => void}} props
 */
const PhotoZoom = ({item, onClose}) => (
  <Modal
    animationType="fade"
    statusBarTranslucent
    navigationBarTranslucent
    onRequestClose={onClose}>
    <StatusBar barStyle="light-content" />
    {/* The screen's insets exclude the shift banner, which this view covers. */}
    <SafeAreaProvider>
      <ZoomSurface item={item} onClose={onClose} />
    </SafeAreaProvider>
  </Modal>
);

const useStyles = createStyles(({colors}) => ({
  backdrop: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  closeButton: {left: spacing.sm},
  zoomOutButton: {right: TOUCH_TARGET_SIZE + 2 * spacing.sm},
  zoomInButton: {right: spacing.sm},
}));

export default PhotoZoom;
