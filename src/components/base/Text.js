import {Text as NativeText} from 'react-native';
import {useTheme} from '@theme/index';

const MAX_FONT_SCALE = 2;

/**
 * @param {import('react-native').TextProps & {
 *   variant?: import('@theme/typography').TextVariant,
 *   color?: import('@theme/themes').ColorName,
 *   align?: 'left' | 'center' | 'right',
 * }} props
 */
const Text = ({variant = 'body', color = 'text', align, style, ...props}) => {
  const {colors, textStyles} = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
};

export default Text;
