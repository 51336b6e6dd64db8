import {View} from 'react-native';
import Animated, {FadeInUp} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import {createStyles, useTheme} from '@theme/index';

const APPEARANCES = {
  success: {icon: 'check-circle', tone: 'success'},
  info: {icon: 'information', tone: 'info'},
  error: {icon: 'alert-circle', tone: 'cancelled'},
};

/**
 * Shown at the top, where neither the keyboard nor a pinned footer covers it.
 *
 * @param {{kind: keyof typeof APPEARANCES, message: string}} props
 */
const Toast = ({kind, message}) => {
  const styles = useStyles();
  const {tones} = useTheme();
  const insets = useSafeAreaInsets();
  const {icon, tone} = APPEARANCES[kind];

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[styles.container, {top: insets.top}]}>
      <View accessible role="alert" style={styles.toast}>
        <Icon name={icon} size={20} color={tones[tone].fill} />
        <Text variant="value" color="onMedia" style={styles.message}>
          {message}
        </Text>
      </View>
    </Animated.View>
  );
};

const useStyles = createStyles(({colors, radii, shadow, spacing}) => ({
  // Presses pass through, so the header's buttons keep working.
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'none',
  },
  toast: {
    ...shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
  },
  message: {flexShrink: 1},
}));

export default Toast;
