import {View} from 'react-native';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import Row from '@components/layout/Row';
import {useIsNarrowWindow} from '@components/layout/useIsNarrowWindow';
import {createStyles} from '@theme/index';
import IconCircle from './IconCircle';

/**
 * One of up to three equal columns in a `Row`.
 *
 * @param {object} props
 * @param {string | number} props.value
 * @param {string} props.label
 * @param {string} props.icon
 * @param {'primary' | 'successAccent' | 'warningAccent' | 'flagAccent'} [props.fill]
 * @param {() => void} [props.onPress]
 */
const StatisticCard = ({value, label, icon, fill, onPress}) => {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const Container = onPress ? Touchable : View;

  return (
    <Container
      accessible
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.card, isNarrow && styles.narrowCard]}>
      <Row gap={isNarrow ? 'xs' : 'sm'}>
        <IconCircle icon={icon} fill={fill} size={isNarrow ? 22 : 28} />
        <Text
          variant={isNarrow ? 'heading' : 'statistic'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.value}>
          {value}
        </Text>
      </Row>
      <Text color="textSecondary">{label}</Text>
    </Container>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.xs,
    padding: 10,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  narrowCard: {paddingLeft: spacing.sm},
  value: {flexShrink: 1},
}));

export default StatisticCard;
