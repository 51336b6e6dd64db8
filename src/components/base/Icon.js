import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useTheme} from '@theme/index';

/**
 * A decorative icon, hidden from screen readers.
 *
 * @param {object} props
 * @param {string} props.name A Material Design Icons name.
 * @param {number} [props.size]
 * @param {import('@theme/themes').ColorName | string} [props.color] A token name or a color value.
 * @param {object} [props.style]
 */
const Icon = ({name, size = 24, color = 'text', style}) => {
  const {colors} = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
};

export default Icon;
