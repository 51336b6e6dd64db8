import {useWindowDimensions, View} from 'react-native';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Illustration from '@components/illustrations/Illustration';
import {createStyles} from '@theme/index';

/** Below this height, the full-size illustration pushes the action off the screen. */
const SHORT_WINDOW_HEIGHT = 700;

/**
 * @param {object} props
 * @param {import('@components/illustrations/Illustration').IllustrationName} props.illustration
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.actionLabel]
 * @param {string} [props.actionIcon]
 * @param {() => void} [props.onAction]
 * @param {boolean} [props.isCompact] For a sheet or a part of a screen.
 * @param {import('react').ReactNode} [props.children]
 */
const EmptyState = ({
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  isCompact,
  children,
}) => {
  const styles = useStyles();
  const isSmall =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isCompact;

  return (
    <View style={[styles.container, isSmall && styles.compact]}>
      <Illustration name={illustration} width={isSmall ? 120 : 200} />
      <Text
        role="heading"
        variant="heading"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          style={styles.action}
        />
      )}
      {children}
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 40,
  },
  compact: {paddingVertical: spacing.md},
  title: {marginTop: spacing.sm},
  message: {maxWidth: 290},
  action: {minWidth: 160, marginTop: spacing.lg, paddingHorizontal: spacing.xl},
}));

export default EmptyState;
