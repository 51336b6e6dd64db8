import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Avatar from '@components/display/Avatar';
import {isPositionStale} from '@domain/liveMap';
import {createStyles} from '@theme/index';
import {getFirstName} from '@utils/formatPerson';

const CAPTION_HEIGHT = 24;

/**
 * A marker with the avatar at its center. A position older than 10 minutes is
 * dimmed and reads "Last seen X min ago".
 *
 * @param {{id: string, name: string, ageMinutes: number, isSelected?: boolean}} props
 */
const StaffPin = ({id, name, ageMinutes, isSelected}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const isStale = isPositionStale(ageMinutes);
  const minutes = Math.floor(ageMinutes);
  const age = minutes < 1 ? t('pin.now') : `${minutes} min`;
  const caption = isStale
    ? t('pin.lastSeen', {minutes})
    : `${getFirstName(name)} · ${age}`;

  return (
    <View
      role="img"
      aria-label={`${name}, ${isStale ? caption : age}`}
      style={styles.pin}>
      <View style={styles.ring}>
        <Avatar
          id={id}
          name={name}
          size={isSelected ? 42 : 32}
          style={isStale && styles.stale}
        />
      </View>
      <View style={styles.caption}>
        <Text variant="caption" numberOfLines={1} allowFontScaling={false}>
          {caption}
        </Text>
      </View>
    </View>
  );
};

const useStyles = createStyles(({colors, radii, shadow, spacing}) => ({
  // The top padding balances the caption, which centers the avatar on the position.
  pin: {alignItems: 'center', paddingTop: CAPTION_HEIGHT},
  ring: {
    ...shadow,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
  stale: {opacity: 0.55},
  caption: {
    ...shadow,
    justifyContent: 'center',
    maxWidth: 180,
    height: CAPTION_HEIGHT - spacing.xs,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
}));

export default StaffPin;
