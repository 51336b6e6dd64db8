import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@api/errorMessages';
import {
  useGetReviewsInfiniteQuery,
  useUpdateReviewMutation,
} from '@api/reviews';
import Banner from '@components/feedback/Banner';
import EmptyState from '@components/feedback/EmptyState';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import PagedList from '@components/lists/PagedList';
import {usePagedListProps} from '@hooks/usePagedListProps';
import {useToast} from '@providers/ToastProvider';
import OfflineBanner from '@screens/shared/OfflineBanner';
import ReviewCard from './review/ReviewCard';

const ReviewScreen = ({navigation}) => {
  const {t} = useTranslation('proof');
  const {showError} = useToast();
  const {items, ...listProps} = usePagedListProps(useGetReviewsInfiniteQuery());
  const [updateReview, update] = useUpdateReviewMutation();
  // In the order marked. They leave the list before the refetch arrives.
  const [reviewedIds, setReviewedIds] = useState([]);
  const busyId = update.isLoading ? update.originalArgs.id : null;

  const setReviewed = async (id, isReviewed) => {
    const {error} = await updateReview({id, isReviewed});
    if (error) {
      showError(getErrorMessage(error));
      return;
    }
    setReviewedIds(ids =>
      isReviewed ? [...ids, id] : ids.filter(otherId => otherId !== id),
    );
  };

  return (
    <Screen>
      <ScreenHeader title={t('review.title')} />
      <OfflineBanner />
      <PagedList
        {...listProps}
        items={items.filter(entry => !reviewedIds.includes(entry.id))}
        extraData={busyId}
        renderItem={({item}) => (
          <ReviewCard
            entry={item}
            isBusy={item.id === busyId}
            onOpen={navigation.navigate}
            onMarkReviewed={() => setReviewed(item.id, true)}
          />
        )}
        onUpgrade={() => navigation.navigate('Plan')}
        emptyState={
          <EmptyState
            illustration="review"
            title={t('review.emptyTitle')}
            message={t('review.emptyMessage')}
            actionLabel={t('review.emptyAction')}
            onAction={navigation.goBack}
          />
        }
      />
      {reviewedIds.length > 0 && (
        <Footer>
          <Banner
            tone="success"
            message={t('review.marked', {count: reviewedIds.length})}
            actionLabel={t('review.undo')}
            onAction={() => setReviewed(reviewedIds.at(-1), false)}
          />
        </Footer>
      )}
    </Screen>
  );
};

export default ReviewScreen;
