import {FlashList} from '@shopify/flash-list';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {FLOATING_BUTTON_CLEARANCE} from '@components/buttons/FloatingButton';
import Banner from '@components/feedback/Banner';
import ErrorState from '@components/feedback/ErrorState';
import SkeletonList from '@components/feedback/SkeletonList';
import {useBottomInset} from '@components/layout/useBottomInset';
import {createStyles, spacing, useTheme} from '@theme/index';
import PullToRefresh from './PullToRefresh';

// FlashList otherwise keeps the first row in place, which hides a new item above it.
const CONTENT_POSITION = {disabled: true};

const getItemId = item => item.id;

const ItemSeparator = () => <View style={useStyles().separator} />;

/**
 * A virtualized list with its loading, empty and error states. Other props
 * reach `FlashList`.
 *
 * @param {object} props
 * @param {object[] | undefined} props.items Keyed by `id` unless `keyExtractor` is set.
 * @param {(info: {item: object, index: number}) => import('react').ReactElement} props.renderItem
 * @param {boolean} [props.isLoading] Shows skeletons while there are no items.
 * @param {string} [props.error] Replaces an empty list, or follows the loaded items.
 * @param {boolean} [props.isOffline]
 * @param {() => unknown} [props.onRefresh] For the pull gesture and Retry.
 * @param {boolean} [props.hasNextPage]
 * @param {boolean} [props.isLoadingNextPage]
 * @param {() => void} [props.onLoadNextPage]
 * @param {number} [props.hiddenCount] Records past the plan's history window.
 * @param {() => void} [props.onUpgrade]
 * @param {import('react').ReactElement} [props.emptyState]
 * @param {import('react').ReactNode} [props.header]
 * @param {import('react').ReactNode} [props.footer]
 * @param {'card' | 'person'} [props.skeleton]
 * @param {boolean} [props.hasFloatingButton]
 */
const PagedList = ({
  items = [],
  isLoading,
  error,
  isOffline,
  onRefresh,
  hasNextPage,
  isLoadingNextPage,
  onLoadNextPage,
  hiddenCount = 0,
  onUpgrade,
  emptyState = null,
  header,
  footer,
  skeleton,
  hasFloatingButton,
  ...listProps
}) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const paddingBottom =
    useBottomInset() +
    (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.lg);

  const handleEndReached = () => {
    if (hasNextPage && !isLoadingNextPage && !error) {
      onLoadNextPage();
    }
  };

  const renderPlaceholder = () => {
    if (isLoading) {
      return <SkeletonList variant={skeleton} />;
    }
    if (error) {
      return (
        <ErrorState message={error} isOffline={isOffline} onRetry={onRefresh} />
      );
    }
    return emptyState;
  };

  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={CONTENT_POSITION}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      onEndReached={handleEndReached}
      onEndReachedThreshold={0.5}
      contentContainerStyle={{
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        paddingBottom,
      }}
      ItemSeparatorComponent={ItemSeparator}
      ListEmptyComponent={renderPlaceholder()}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoadingNextPage && (
            <ActivityIndicator
              aria-label={t('states.loading')}
              color={colors.primaryText}
            />
          )}
          {Boolean(error) && !isOffline && items.length > 0 && (
            <Banner
              tone="danger"
              message={error}
              actionLabel={t('actions.retry')}
              onAction={hasNextPage ? onLoadNextPage : onRefresh}
            />
          )}
          {hiddenCount > 0 && !hasNextPage && (
            <Banner
              icon="lock-outline"
              message={t('list.hiddenRecords', {count: hiddenCount})}
              actionLabel={t('actions.upgrade')}
              onAction={onUpgrade}
            />
          )}
          {footer}
        </View>
      }
      {...listProps}
    />
  );
};

const useStyles = createStyles(() => ({
  separator: {height: spacing.md},
  header: {gap: spacing.md, paddingBottom: spacing.md},
  footer: {gap: spacing.md, paddingTop: spacing.md},
}));

export default PagedList;
