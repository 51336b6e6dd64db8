import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import Row from '@components/layout/Row';
import {createStyles, useTheme} from '@theme/index';

const APPEARANCES = {
  info: {
    icon: 'information-outline',
    color: 'primaryText',
    fill: 'primaryTint',
  },
  success: {
    icon: 'check-circle-outline',
    color: 'successText',
    fill: 'successTint',
  },
  warning: {icon: 'alert-outline', color: 'warningText', fill: 'warningTint'},
  danger: {
    icon: 'alert-circle-outline',
    color: 'dangerText',
    fill: 'dangerTint',
  },
  flag: {icon: 'flag-outline', color: 'flagText', fill: 'flagTint'},
  sharing: {
    icon: 'map-marker-radius-outline',
    color: 'onPrimary',
    fill: 'primary',
  },
};

/**
 * @param {object} props
 * @param {string} props.message
 * @param {string} [props.title]
 * @param {keyof typeof APPEARANCES} [props.tone] `sharing` is for strips only.
 * @param {string} [props.icon]
 * @param {boolean} [props.isStrip] A thin edge-to-edge bar, without title or action.
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 * @param {object} [props.style]
 */
const Banner = ({
  message,
  title,
  tone = 'info',
  icon = APPEARANCES[tone].icon,
  isStrip,
  actionLabel,
  onAction,
  style,
}) => {
  const styles = useStyles();
  const {color, fill} = APPEARANCES[tone];
  const backgroundColor = useTheme().colors[fill];
  const role = tone === 'danger' ? 'alert' : 'status';

  if (isStrip) {
    return (
      <Row
        accessible
        role={role}
        style={[styles.strip, {backgroundColor}, style]}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="caption" color={color} style={styles.stripText}>
          {message}
        </Text>
      </Row>
    );
  }

  return (
    <Row style={[styles.banner, {backgroundColor}, style]}>
      <Icon name={icon} size={20} color={color} />
      <View accessible role={role} aria-live="polite" style={styles.texts}>
        {Boolean(title) && <Text variant="label">{title}</Text>}
        <Text>{message}</Text>
      </View>
      {onAction && (
        <Button
          variant="text"
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </Row>
  );
};

const useStyles = createStyles(({radii, spacing}) => ({
  banner: {paddingHorizontal: spacing.md, borderRadius: radii.control},
  texts: {flex: 1, paddingVertical: spacing.md},
  action: {
    maxWidth: '45%',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  strip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 5,
  },
  stripText: {flexShrink: 1},
}));

export default Banner;
