import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Button from '@components/buttons/Button';
import ButtonRow from '@components/buttons/ButtonRow';
import Banner from '@components/feedback/Banner';
import JobPin from '@components/maps/JobPin';
import {formatCoordinates, roundPosition} from '@domain/coordinates';
import {useServices} from '@providers/ServicesProvider';
import {createStyles, useTheme} from '@theme/index';
import CoordinatesSheet from './CoordinatesSheet';
import {useCurrentPosition} from './useCurrentPosition';

const PIN_MARKER = {
  id: 'site',
  anchor: 'bottom',
  element: <JobPin />,
};

const PinMap = ({position, center, onPress}) => {
  const styles = useStyles();
  const {isDark} = useTheme();
  const {MapView} = useServices();
  const [lastPress, setLastPress] = useState(null);

  // Framing a pressed point would undo the zoom that the user chose to place it.
  const coordinates = formatCoordinates(center);
  const cameraKey =
    coordinates === lastPress?.coordinates ? lastPress.cameraKey : coordinates;

  const handlePress = point => {
    setLastPress({
      coordinates: formatCoordinates(roundPosition(point)),
      cameraKey,
    });
    onPress(point);
  };

  return (
    <MapView
      fitPositions={[center]}
      cameraKey={cameraKey}
      markers={position ? [{...PIN_MARKER, ...position}] : []}
      isDark={isDark}
      onPress={handlePress}
      style={styles.map}
    />
  );
};

/**
 * @param {{
 *   position: import('@services/types').Position | null,
 *   mapCenter?: import('@services/types').Position | null,
 *   onChange: (position: import('@services/types').Position) => void,
 * }} props
 */
const PinEditor = ({position, mapCenter, onChange}) => {
  const styles = useStyles();
  const {t} = useTranslation('address');
  const {MapView, permissions} = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {locatePhone, isLocating, failure} = useCurrentPosition(onChange);
  const hasMap = Boolean(MapView && mapCenter);

  const captions = [
    position && t('pin.position', {coordinates: formatCoordinates(position)}),
    hasMap && t(position ? 'pin.move' : 'pin.drop'),
  ].filter(Boolean);

  return (
    <View style={styles.editor}>
      {hasMap && (
        <View style={styles.mapFrame}>
          <PinMap position={position} center={mapCenter} onPress={onChange} />
        </View>
      )}
      {captions.length > 0 && (
        <Text variant="footnote" color="textSecondary">
          {captions.join(' · ')}
        </Text>
      )}
      <ButtonRow>
        <Button
          variant="tonal"
          isCompact
          icon="crosshairs-gps"
          label={t('currentPosition.action')}
          isBusy={isLocating}
          onPress={locatePhone}
        />
        <Button
          variant="tonal"
          isCompact
          icon="content-paste"
          label={t('coordinates.action')}
          onPress={() => setIsSheetOpen(true)}
        />
      </ButtonRow>
      {failure && (
        <Banner
          tone="warning"
          message={t(`currentPosition.${failure}`)}
          {...(failure === 'denied' && {
            actionLabel: t('common:actions.settings'),
            onAction: permissions.openSettings,
          })}
        />
      )}
      <CoordinatesSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSubmit={onChange}
      />
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  editor: {gap: spacing.sm},
  mapFrame: {
    height: 160,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  map: {flex: 1},
}));

export default PinEditor;
