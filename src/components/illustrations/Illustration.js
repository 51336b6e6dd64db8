import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '@theme/index';
import {drawings} from './drawings';

/** @typedef {keyof typeof drawings} IllustrationName */

/** @param {{name: IllustrationName, width?: number}} props */
const Illustration = ({name, width = 200}) => {
  const {colors, tones} = useTheme();
  const Drawing = drawings[name];
  const palette = {
    line: colors.primaryText,
    paper: colors.raised,
    tint: colors.primaryTint,
    muted: colors.track,
    blue: tones.info.fill,
    primary: colors.primary,
    green: tones.success.fill,
    yellow: tones.pending.fill,
    orange: tones.progress.fill,
    ink: tones.success.label,
    white: colors.onPrimary,
  };

  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 200 150">
        <Path
          d="M30 84C24 44 58 8 104 9c44 1 74 30 70 70-4 42-36 63-76 62-36-1-63-21-68-57z"
          fill={palette.tint}
        />
        <Circle cx={20} cy={52} r={4} fill={palette.blue} opacity={0.5} />
        <Circle cx={184} cy={108} r={3} fill={palette.blue} opacity={0.5} />
        <G
          fill="none"
          stroke={palette.line}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path
            d="M174 22v10M169 27h10"
            stroke={palette.blue}
            strokeWidth={2}
          />
          <Drawing {...palette} />
        </G>
      </Svg>
    </View>
  );
};

export default Illustration;
