import {View} from 'react-native';
import Text from '@components/base/Text';
import {createStyles} from '@theme/index';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {import('@theme/themes').ColorName} [props.valueColor]
 * @param {boolean} [props.isStacked] Puts the label above the value, as one column of a `Row`.
 */
const ValueRow = ({label, value, valueColor, isStacked}) => {
  const styles = useStyles();

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Text
        variant={isStacked ? 'caption' : 'body'}
        color="textSecondary"
        style={!isStacked && styles.label}>
        {label}
      </Text>
      <Text
        selectable
        variant="value"
        color={valueColor}
        style={!isStacked && styles.value}>
        {value}
      </Text>
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', gap: spacing.lg, paddingVertical: 9},
  column: {flex: 1, alignSelf: 'flex-start'},
  label: {maxWidth: '50%'},
  value: {flex: 1, textAlign: 'right'},
}));

export default ValueRow;
