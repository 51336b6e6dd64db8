import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import Chip from '@components/buttons/Chip';
import IconCircle from '@components/display/IconCircle';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';
import {formatTime} from '@utils/formatDate';
import MediaImage from './MediaImage';

const INITIAL_PERCENT = 50;
const PERCENT_CHANGES = {increment: 10, decrement: -10};
const ACCESSIBILITY_ACTIONS = Object.keys(PERCENT_CHANGES).map(name => ({
  name,
}));
const DIVIDER_WIDTH = 2;

/** Its label is cut off with it, so a label never names the other picture. */
const Side = ({item}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <View
      testID={`comparison-${item.phase}`}
      style={[StyleSheet.absoluteFill, styles.side]}>
      <MediaImage item={item} />
      <Chip
        variant="overlay"
        label={`${t(`phase.${item.phase}`)} · ${formatTime(item.capturedAt)}`}
        style={styles[`${item.phase}Label`]}
      />
    </View>
  );
};

/**
 * The before picture left of a draggable divider, and the after picture right of it.
 *
 * @param {{before: import('@api/schema').Media, after: import('@api/schema').Media, width: number, height: number}} props
 */
const ComparisonSlider = ({before, after, width, height}) => {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const percent = useSharedValue(INITIAL_PERCENT);
  const [announcedPercent, setAnnouncedPercent] = useState(INITIAL_PERCENT);

  // The clip moves left and its content right by the same distance, so a drag needs no layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (percent.get() / 100 - 1) * width}],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (1 - percent.get() / 100) * width}],
  }));

  const moveDivider = ({x}) => {
    'worklet';
    percent.set(clamp((x / width) * 100, 0, 100));
  };
  const gesture = Gesture.Pan()
    .minDistance(0)
    .onBegin(moveDivider)
    .onUpdate(moveDivider)
    .onFinalize(() => {
      scheduleOnRN(setAnnouncedPercent, Math.round(percent.get()));
    });

  const handleAccessibilityAction = ({nativeEvent: {actionName}}) => {
    const nextPercent = clamp(
      announcedPercent + PERCENT_CHANGES[actionName],
      0,
      100,
    );
    percent.set(nextPercent);
    setAnnouncedPercent(nextPercent);
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('compare.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={announcedPercent}
        aria-valuetext={t('compare.sliderValue', {percent: announcedPercent})}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.clip, {width, height}]}>
        <Side item={after} />
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, contentStyle]}>
            <Side item={before} />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.divider, clipStyle]}>
          <IconCircle
            icon="arrow-left-right"
            fill="onMedia"
            color="mediaBackground"
            size={TOUCH_TARGET_SIZE}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  clip: {overflow: 'hidden'},
  side: {
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
    backgroundColor: colors.mediaBackground,
    pointerEvents: 'none',
  },
  beforeLabel: {alignSelf: 'flex-start'},
  afterLabel: {alignSelf: 'flex-end'},
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: -DIVIDER_WIDTH / 2,
    width: DIVIDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onMedia,
  },
}));

export default ComparisonSlider;
