import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import Icon from '@components/base/Icon';
import {JOB_STATUS_APPEARANCES} from '@components/jobs/jobStatuses';
import {createStyles, useTheme} from '@theme/index';

const PIN_PATH = 'M18 41L6.7 29.3a16 16 0 1 1 22.6 0z';

const PLAIN_APPEARANCE = {tone: 'info', icon: 'circle-medium'};

/**
 * A marker whose tip is at the bottom center. Without `status` it marks an address.
 *
 * @param {{status?: keyof typeof JOB_STATUS_APPEARANCES, label?: string, isSelected?: boolean}} props `label` is the accessible name.
 */
const JobPin = ({status, label, isSelected}) => {
  const styles = useStyles();
  const {colors, tones} = useTheme();
  const {tone, icon} = JOB_STATUS_APPEARANCES[status] ?? PLAIN_APPEARANCE;
  const width = isSelected ? 46 : 36;

  return (
    <View role="img" aria-label={label}>
      <Svg width={width} height={(width * 43) / 36} viewBox="0 0 36 43">
        <Path
          d={PIN_PATH}
          stroke={colors.scrim}
          strokeOpacity={0.2}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d={PIN_PATH}
          fill={tones[tone].fill}
          stroke={colors.onMedia}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[styles.icon, {width, height: width}]}>
        <Icon name={icon} size={width / 2} color={tones[tone].label} />
      </View>
    </View>
  );
};

const useStyles = createStyles(() => ({
  icon: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
}));

export default JobPin;
