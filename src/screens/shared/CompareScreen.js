import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '@components/base/Text';
import EmptyState from '@components/feedback/EmptyState';
import Footer from '@components/layout/Footer';
import Screen from '@components/layout/Screen';
import ScreenHeader from '@components/layout/ScreenHeader';
import {PHASES} from '@domain/jobRun';
import {spacing} from '@theme/index';
import ComparisonPicker from './media/ComparisonPicker';
import ComparisonSlider from './media/ComparisonSlider';
import {useAspectRatio} from './media/useAspectRatio';
import {listComparableItems, useJobMedia} from './media/useJobMedia';
import OfflineBanner from './OfflineBanner';
import RecordPlaceholder from './RecordPlaceholder';

/** Staff shoot the after items in the order of the before items, so equal indexes make the likeliest pair. */
const findInitialIndex = (optionsByPhase, mediaId) =>
  Math.max(
    0,
    ...optionsByPhase.map(options =>
      options.findIndex(({id}) => id === mediaId),
    ),
  );

const Comparison = ({optionsByPhase, mediaId}) => {
  const {t} = useTranslation('media');
  const [selectedIds, setSelectedIds] = useState({});
  const [area, setArea] = useState({width: 0, height: 0});
  const initialIndex = findInitialIndex(optionsByPhase, mediaId);
  const pair = optionsByPhase.map(
    options =>
      options.find(({id, phase}) => id === selectedIds[phase]) ??
      options[initialIndex] ??
      options.at(-1),
  );
  const [before, after] = pair;
  const aspectRatio = Math.min(useAspectRatio(before), useAspectRatio(after));
  const width = Math.min(area.width, area.height * aspectRatio);

  return (
    <>
      <View
        style={styles.area}
        onLayout={({nativeEvent}) => setArea(nativeEvent.layout)}>
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <ComparisonSlider
            before={before}
            after={after}
            width={width}
            height={width / aspectRatio}
          />
        </View>
      </View>
      <Text color="textSecondary" align="center" style={styles.hint}>
        {t('compare.hint')}
      </Text>
      <Footer>
        {PHASES.map((phase, index) => (
          <ComparisonPicker
            key={phase}
            items={optionsByPhase[index]}
            selectedItem={pair[index]}
            onSelect={({id}) => setSelectedIds(ids => ({...ids, [phase]: id}))}
          />
        ))}
      </Footer>
    </>
  );
};

const CompareScreen = ({navigation, route}) => {
  const {t} = useTranslation('media');
  const {items, error, refetch} = useJobMedia(route.params.jobId);

  if (!items) {
    return (
      <RecordPlaceholder
        title={t('compare.title')}
        error={error}
        refetch={refetch}
      />
    );
  }
  const optionsByPhase = PHASES.map(phase => listComparableItems(items, phase));

  return (
    <Screen scheme="dark">
      <ScreenHeader title={t('compare.title')} />
      <OfflineBanner />
      {optionsByPhase.every(options => options.length > 0) ? (
        <Comparison
          optionsByPhase={optionsByPhase}
          mediaId={route.params.mediaId}
        />
      ) : (
        <EmptyState
          illustration="camera"
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
          actionLabel={t('missing.action')}
          onAction={navigation.goBack}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  area: {flex: 1},
  centered: {alignItems: 'center', justifyContent: 'center'},
  hint: {paddingVertical: spacing.md, paddingHorizontal: spacing.gutter},
});

export default CompareScreen;
