import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@components/buttons/Button';
import IconButton from '@components/buttons/IconButton';
import Banner from '@components/feedback/Banner';
import EmptyState from '@components/feedback/EmptyState';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import ScrollContent from '@components/layout/ScrollContent';
import {PHASES} from '@domain/jobRun';
import {useProfile} from '@hooks/useProfile';
import DetailsCard from './media/DetailsCard';
import FlagsCard from './media/FlagsCard';
import IntegrityCard from './media/IntegrityCard';
import MediaPager from './media/MediaPager';
import {useIntegrityCheck} from './media/useIntegrityCheck';
import {listComparableItems, useJobMedia} from './media/useJobMedia';
import OfflineBanner from './OfflineBanner';
import RecordPlaceholder from './RecordPlaceholder';

const MediaItemScreen = ({navigation, route}) => {
  const {jobId} = route.params;
  const {t} = useTranslation('media');
  const isOwner = useProfile().user.role === 'owner';
  const {items, isAwaited, error, refetch} = useJobMedia(jobId);
  const [mediaId, setMediaId] = useState(route.params.mediaId);
  const {checkIntegrity, isChecking, isCheckUnavailable} =
    useIntegrityCheck(mediaId);
  const scrollRef = useRef(null);
  const item = items?.find(({id}) => id === mediaId);

  if (!item && (!items || error || isAwaited(mediaId))) {
    return (
      <RecordPlaceholder
        title={t('title')}
        variant="detail"
        error={error}
        refetch={refetch}
      />
    );
  }
  if (!item) {
    return (
      <Screen variant="detail">
        <ScreenHeader title={t('title')} />
        <EmptyState
          illustration="camera"
          title={t('missing.title')}
          message={t('missing.message')}
          actionLabel={t('missing.action')}
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }

  const phaseItems = items.filter(({phase}) => phase === item.phase);
  const canCompare = PHASES.every(
    phase => listComparableItems(items, phase).length > 0,
  );
  const hasStampFailed =
    item.processingState === 'failed' && item.integrityStatus === 'verified';

  // The result appears below the picture, which can be scrolled out of view.
  const handleCheck = () => {
    scrollRef.current.scrollTo({y: 0});
    checkIntegrity();
  };

  return (
    <Screen variant="detail">
      <ScreenHeader
        title={t('position', {
          phase: t(`common:phase.${item.phase}`),
          position: phaseItems.indexOf(item) + 1,
          total: phaseItems.length,
        })}>
        {canCompare && (
          <IconButton
            icon="compare"
            label={t('compare.open')}
            onPress={() => navigation.navigate('Compare', {jobId, mediaId})}
          />
        )}
      </ScreenHeader>
      <OfflineBanner />
      <ScrollContent ref={scrollRef} onRefresh={refetch}>
        <MediaPager
          items={items}
          index={items.indexOf(item)}
          onSelect={({id}) => setMediaId(id)}
          onRefresh={refetch}
        />
        {isCheckUnavailable && (
          <Banner
            tone="warning"
            title={t('integrity.unavailableTitle')}
            message={t('integrity.unavailableMessage')}
          />
        )}
        <IntegrityCard item={item} />
        {hasStampFailed && (
          <Banner
            tone="warning"
            title={t('video.stampFailedTitle')}
            message={t('video.stampFailedMessage')}
          />
        )}
        {item.reviewFlags.length > 0 && <FlagsCard item={item} />}
        <DetailsCard item={item} />
      </ScrollContent>
      {isOwner && (
        <Footer>
          <Button
            variant="outline"
            icon="refresh"
            label={t('integrity.check')}
            isBusy={isChecking}
            onPress={handleCheck}
          />
        </Footer>
      )}
    </Screen>
  );
};

export default MediaItemScreen;
