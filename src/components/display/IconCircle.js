import {View} from 'react-native';
import Icon from '@components/base/Icon';
import {createStyles, useTheme} from '@theme/index';

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {import('@theme/themes').ColorName | string} [props.fill]
 * @param {import('@theme/themes').ColorName | string} [props.color]
 * @param {number} [props.size]
 * @param {object} [props.style]
 */
const IconCircle = ({
  icon,
  fill = 'primary',
  color = 'onPrimary',
  size = 40,
  style,
}) => {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[fill] ?? fill;

  return (
    <View
      style={[
        styles.circle,
        {width: size, height: size, backgroundColor},
        style,
      ]}>
      <Icon name={icon} size={Math.round(size * 0.6)} color={color} />
    </View>
  );
};

const useStyles = createStyles(({radii}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));

export default IconCircle;
