import {StyleSheet, View} from 'react-native';
import {spacing} from '@theme/index';

/**
 * Lays out children horizontally, centered on the cross axis.
 *
 * @param {import('react-native').ViewProps & {gap?: keyof typeof spacing}} props
 */
const Row = ({gap = 'sm', style, ...props}) => (
  <View style={[styles.row, {gap: spacing[gap]}, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
});

export default Row;
