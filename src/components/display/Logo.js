import Svg, {Circle, Path} from 'react-native-svg';
import Text from '@components/base/Text';
import Row from '@components/layout/Row';
import {useTheme} from '@theme/index';

const LOBE_COUNT = 12;
const SEAL_RADIUS = 27.5;

const getLobeStart = index => {
  const angle = ((index + 0.5) / LOBE_COUNT) * 2 * Math.PI;
  return [Math.cos(angle), Math.sin(angle)]
    .map(component => (32 + SEAL_RADIUS * component).toFixed(2))
    .join(' ');
};

const SEAL_PATH = `M${getLobeStart(0)}${Array.from(
  {length: LOBE_COUNT},
  (_, index) => `A8.4 8.4 0 0 1 ${getLobeStart(index + 1)}`,
).join('')}Z`;

/** @param {{size?: number, hasWordmark?: boolean}} props */
const Logo = ({size = 56, hasWordmark}) => {
  const {colors} = useTheme();

  return (
    <Row gap="md" accessible role="img" aria-label="Fieldseal">
      <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
        <Path d={SEAL_PATH} fill={colors.primary} />
        <Circle
          cx={32}
          cy={32}
          r={20.5}
          stroke={colors.onPrimary}
          strokeOpacity={0.45}
          strokeWidth={1.5}
        />
        <Path
          d="M22.5 32.5l6.5 6.5 12.5-13.5"
          stroke={colors.onPrimary}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {hasWordmark && <Text variant="title">Fieldseal</Text>}
    </Row>
  );
};

export default Logo;
