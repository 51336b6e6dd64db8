import {View} from 'react-native';
import {useTheme} from '@theme/index';

/**
 * A block that stands for content that is loading.
 *
 * @param {{width?: number | string, height?: number, radius?: number}} props
 */
const Skeleton = ({width = '100%', height = 12, radius = 6}) => {
  const backgroundColor = useTheme().colors.track;

  return (
    <View style={{width, height, borderRadius: radius, backgroundColor}} />
  );
};

export default Skeleton;
