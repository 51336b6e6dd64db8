import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, useWindowDimensions, View} from 'react-native';
import {createStyles, TOUCH_TARGET_SIZE} from '@theme/index';
import PhotoPage from './PhotoPage';
import PhotoZoom from './PhotoZoom';
import StageButton from './StageButton';
import {useAspectRatio} from './useAspectRatio';
import VideoPage from './VideoPage';

/** Leaves room for the integrity result below a portrait picture. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.52;
const MIN_HEIGHT = 210;

/**
 * The job's items side by side, one per screen width.
 *
 * @param {object} props
 * @param {import('@api/schema').Media[]} props.items
 * @param {number} props.index
 * @param {(item: import('@api/schema').Media) => void} props.onSelect
 * @param {() => unknown} props.onRefresh
 */
const MediaPager = ({items, index, onSelect, onRefresh}) => {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const {width, height: windowHeight} = useWindowDimensions();
  const aspectRatio = useAspectRatio(items[index]);
  const height = Math.max(
    Math.min(width / aspectRatio, windowHeight * MAX_WINDOW_HEIGHT_FRACTION),
    MIN_HEIGHT,
  );
  const [isZoomOpen, setIsZoomOpen] = useState(false);
  const listRef = useRef();
  const scrolledIndex = useRef(index);

  // Follows the arrow buttons, and a change of the items before the current one.
  useEffect(() => {
    if (scrolledIndex.current !== index) {
      listRef.current.scrollToIndex({index, animated: false});
      scrolledIndex.current = index;
    }
  }, [index]);

  const handleScroll = ({nativeEvent}) => {
    const nextIndex = Math.round(nativeEvent.contentOffset.x / width);
    if (nextIndex !== scrolledIndex.current && items[nextIndex]) {
      scrolledIndex.current = nextIndex;
      onSelect(items[nextIndex]);
    }
  };

  const renderPage = ({item, index: pageIndex}) => {
    const isActive = pageIndex === index;
    return (
      <View aria-hidden={!isActive} style={{width, height}}>
        {item.kind === 'video' ? (
          <VideoPage item={item} isActive={isActive} onRefresh={onRefresh} />
        ) : (
          <PhotoPage
            item={item}
            isActive={isActive}
            onZoom={() => setIsZoomOpen(true)}
          />
        )}
      </View>
    );
  };

  return (
    <View style={[styles.stage, {height}]}>
      <FlatList
        // A new width invalidates the scroll offset.
        key={width}
        ref={listRef}
        testID="media-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={items}
        renderItem={renderPage}
        getItemLayout={(_, pageIndex) => ({
          length: width,
          offset: width * pageIndex,
          index: pageIndex,
        })}
        initialScrollIndex={index}
        initialNumToRender={2}
        windowSize={3}
        onScroll={handleScroll}
      />
      {index > 0 && (
        <StageButton
          icon="chevron-left"
          label={t('previous')}
          onPress={() => onSelect(items[index - 1])}
          style={[styles.arrow, styles.previous]}
        />
      )}
      {index < items.length - 1 && (
        <StageButton
          icon="chevron-right"
          label={t('next')}
          onPress={() => onSelect(items[index + 1])}
          style={[styles.arrow, styles.next]}
        />
      )}
      {isZoomOpen && (
        <PhotoZoom item={items[index]} onClose={() => setIsZoomOpen(false)} />
      )}
    </View>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  stage: {
    marginHorizontal: -spacing.gutter,
    backgroundColor: colors.mediaBackground,
  },
  arrow: {top: '50%', marginTop: -TOUCH_TARGET_SIZE / 2},
  previous: {left: spacing.sm},
  next: {right: spacing.sm},
}));

export default MediaPager;
