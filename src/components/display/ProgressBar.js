import {View} from 'react-native';
import Row from '@components/layout/Row';
import {createStyles, useTheme} from '@theme/index';

const clampFraction = value => Math.min(1, Math.max(0, value));

/**
 * @param {object} props
 * @param {number} props.value From 0 to 1.
 * @param {string} props.label The accessible name.
 * @param {number} [props.segmentCount] Splits the bar into steps.
 * @param {import('@theme/themes').ColorName} [props.color]
 */
const ProgressBar = ({
  value,
  label,
  segmentCount = 1,
  color = 'primaryText',
}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];

  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampFraction(value) * 100)}>
      {Array.from({length: segmentCount}, (_, index) => (
        <View key={index} style={styles.track}>
          <View
            style={[
              styles.fill,
              {
                width: `${clampFraction(value * segmentCount - index) * 100}%`,
                backgroundColor,
              },
            ]}
          />
        </View>
      ))}
    </Row>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  track: {flex: 1, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {height: 6, borderRadius: radii.pill},
}));

export default ProgressBar;
