import {View} from 'react-native';
import Text from '@components/base/Text';
import {avatarColors, createStyles} from '@theme/index';
import {getInitials} from '@utils/formatPerson';

/** @type {(id: string) => string} The same id always gives the same color. */
const getAvatarColor = id => {
  const hash = [...id].reduce(
    (total, character) => (total * 31 + character.charCodeAt(0)) % 65521,
    0,
  );
  return avatarColors[hash % avatarColors.length];
};

/**
 * Initials on a color. It is decorative, so show the name beside it.
 *
 * @param {{id?: string, name: string, size?: number, style?: object}} props
 */
const Avatar = ({id, name, size = 40, style}) => {
  const styles = useStyles();
  const backgroundColor = getAvatarColor(id ?? name);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor},
        style,
      ]}>
      <Text
        variant="subheading"
        color="onPrimary"
        allowFontScaling={false}
        style={{fontSize: size * 0.38, lineHeight: size * 0.56}}>
        {getInitials(name)}
      </Text>
    </View>
  );
};

const useStyles = createStyles(({radii}) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));

export default Avatar;
