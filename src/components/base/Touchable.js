import {Pressable, StyleSheet} from 'react-native';

/**
 * A `Pressable` with the button role and the app's pressed feedback.
 *
 * @param {import('react-native').PressableProps} props
 */
const Touchable = ({style, ...props}) => (
  <Pressable
    role="button"
    style={({pressed}) => [style, pressed && styles.pressed]}
    {...props}
  />
);

const styles = StyleSheet.create({pressed: {opacity: 0.65}});

export default Touchable;
