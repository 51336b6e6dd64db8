import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';

/**
 * A one-line link above a footer's buttons.
 *
 * @param {{icon: string, label: string, detail: string, detailColor?: import('@theme/themes').ColorName, onPress: () => void}} props
 */
const FooterRow = ({
  icon,
  label,
  detail,
  detailColor = 'textSecondary',
  onPress,
}) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={`${label}, ${detail}`}
      onPress={() => onPress()}
      style={styles.row}>
      <Icon name={icon} size={20} color="primaryText" />
      <Text variant="label" numberOfLines={1}>
        {label}
      </Text>
      <Text
        color={detailColor}
        align="right"
        numberOfLines={1}
        style={styles.detail}>
        {detail}
      </Text>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
};

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  detail: {flex: 1, marginRight: -spacing.xs},
}));

export default FooterRow;
