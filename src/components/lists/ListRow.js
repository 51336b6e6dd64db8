import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import {createStyles} from '@theme/index';

/**
 * @typedef {object} ListRowProps
 * @property {string} label
 * @property {string} [description]
 * @property {string} [value] Shown at the trailing edge.
 * @property {string} [icon]
 * @property {import('react').ReactNode} [leading]
 * @property {import('react').ReactNode} [trailing]
 * @property {() => void} [onPress]
 * @property {boolean} [hasChevron] Defaults to true when `onPress` is set.
 * @property {boolean} [isDestructive]
 */

/** @param {ListRowProps} props */
const ListRow = ({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = Boolean(onPress),
  isDestructive,
  ...props
}) => {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      style={styles.row}
      {...(onPress && {onPress: () => onPress()})}
      {...props}>
      {icon && (
        <Icon
          name={icon}
          size={22}
          color={isDestructive ? 'dangerText' : 'primaryText'}
        />
      )}
      {leading}
      <View style={styles.texts}>
        <Text variant="label" color={isDestructive ? 'dangerText' : 'text'}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text color="textSecondary">{description}</Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="value" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && (
        <Icon
          name="chevron-right"
          size={20}
          color="textSecondary"
          style={styles.chevron}
        />
      )}
    </Container>
  );
};

const useStyles = createStyles(({spacing}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  texts: {flex: 1},
  value: {maxWidth: '45%'},
  chevron: {marginLeft: -spacing.sm, marginRight: -spacing.xs},
}));

export default ListRow;
