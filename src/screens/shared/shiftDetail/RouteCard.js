import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import IconCircle from '@components/display/IconCircle';
import Card from '@components/layout/Card';
import SectionHeading from '@components/layout/SectionHeading';
import {useServices} from '@providers/ServicesProvider';
import {createStyles, useTheme} from '@theme/index';
import {formatDistance} from '@utils/formatQuantity';

const buildMarker = (id, position, element) => ({
  id,
  ...position,
  anchor: 'center',
  element,
});

/** @param {{route: import('@api/schema').ShiftRoute, isOpen: boolean}} props */
const RouteCard = ({route: {points, distanceM, pingCount}, isOpen}) => {
  const styles = useStyles();
  const {t} = useTranslation('shifts');
  const {colors, isDark} = useTheme();
  const {MapView} = useServices();
  const [hasMapError, setHasMapError] = useState(false);
  const hasPoints = points.length > 0;

  const renderEndpoint = (icon, fill) => (
    <IconCircle icon={icon} fill={fill} size={28} style={styles.endpoint} />
  );

  return (
    <Card>
      <SectionHeading title={t('route.title')}>
        {hasPoints && <Text variant="value">{formatDistance(distanceM)}</Text>}
      </SectionHeading>
      {hasPoints && MapView && (
        <View role="img" aria-label={t('route.mapLabel')} style={styles.frame}>
          <MapView
            fitPositions={points}
            cameraKey={String(points.length)}
            route={{positions: points, color: colors.primaryText}}
            markers={[
              buildMarker(
                'start',
                points[0],
                renderEndpoint('play', 'successAccent'),
              ),
              buildMarker(
                'end',
                points.at(-1),
                renderEndpoint(
                  isOpen ? 'account' : 'flag-checkered',
                  'primary',
                ),
              ),
            ]}
            isDark={isDark}
            onError={() => setHasMapError(true)}
            style={styles.map}
          />
        </View>
      )}
      <Text color="textSecondary">
        {pingCount > 0
          ? t('route.pingCount', {count: pingCount})
          : t('route.empty')}
        {hasPoints && (!MapView || hasMapError) && ` ${t('route.noMap')}`}
      </Text>
    </Card>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  frame: {height: 240, overflow: 'hidden', borderRadius: radii.control},
  map: {flex: 1},
  endpoint: {borderWidth: 2, borderColor: colors.onMedia},
}));

export default RouteCard;
