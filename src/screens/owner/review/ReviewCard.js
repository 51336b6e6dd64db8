import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import Button from '@components/buttons/Button';
import StatusBadge from '@components/display/StatusBadge';
import Card from '@components/layout/Card';
import Divider from '@components/layout/Divider';
import Row from '@components/layout/Row';
import {useIsNarrowWindow} from '@components/layout/useIsNarrowWindow';
import MediaThumbnail from '@components/media/MediaThumbnail';
import {createStyles} from '@theme/index';
import {formatDayAndTime} from '@utils/formatDate';
import {describeEntry} from './describeEntry';

const TILE_SIZE = 72;

/**
 * @param {object} props
 * @param {import('@api/schema').ReviewEntry} props.entry
 * @param {(routeName: string, params: object) => void} props.onOpen
 * @param {() => void} props.onMarkReviewed
 * @param {boolean} props.isBusy
 */
const ReviewCard = ({entry, onOpen, onMarkReviewed, isBusy}) => {
  const styles = useStyles();
  const {t} = useTranslation('proof');
  const isNarrow = useIsNarrowWindow();
  const {title, badges, explanations, openLabel, route} = describeEntry(entry);

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => onOpen(...route)} style={styles.summary}>
        <Row gap="md" style={styles.heading}>
          {entry.mediaId ? (
            <MediaThumbnail
              mediaId={entry.mediaId}
              uri={entry.thumbnailUrl}
              kind={entry.mediaKind}
              caption={t(`common:phase.${entry.mediaPhase}`)}
              size={TILE_SIZE}
            />
          ) : (
            <View style={styles.tile}>
              <Icon
                name={entry.shiftId ? 'clock-alert-outline' : 'door-closed'}
                size={32}
                color="primaryText"
              />
            </View>
          )}
          <View style={styles.texts}>
            <Row gap="xs" style={styles.wrapping}>
              {badges.map(badge => (
                <StatusBadge key={badge.label} {...badge} />
              ))}
            </Row>
            <Text variant="subheading" numberOfLines={2}>
              {title}
            </Text>
            <Text color="textSecondary">
              {entry.staffName} · {formatDayAndTime(entry.createdAt)}
            </Text>
          </View>
        </Row>
        {explanations.map(explanation => (
          <Text key={explanation} numberOfLines={6}>
            {explanation}
          </Text>
        ))}
      </Touchable>
      <Divider />
      <Row gap="xs" style={[styles.wrapping, styles.actions]}>
        <Button
          variant="text"
          label={openLabel}
          onPress={() => onOpen(...route)}
        />
        <Button
          variant="text"
          icon={isNarrow ? undefined : 'check'}
          label={t('review.markReviewed')}
          isBusy={isBusy}
          onPress={onMarkReviewed}
        />
      </Row>
    </Card>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {gap: spacing.xs, paddingBottom: spacing.xs},
  summary: {gap: spacing.sm, paddingBottom: spacing.sm},
  heading: {alignItems: 'flex-start'},
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.screen,
  },
  texts: {flex: 1, gap: 2},
  wrapping: {flexWrap: 'wrap'},
  actions: {justifyContent: 'space-between', marginHorizontal: -spacing.md},
}));

export default ReviewCard;
