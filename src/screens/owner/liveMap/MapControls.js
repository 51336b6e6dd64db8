import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Chip from '@components/buttons/Chip';
import IconButton from '@components/buttons/IconButton';
import {createStyles} from '@theme/index';

export const CONTROLS_HEIGHT = 56;

/**
 * @param {object} props
 * @param {import('@api/schema').LiveMap} [props.liveMap]
 * @param {() => void} props.onOpenList
 * @param {() => void} props.onShowAll
 * @param {() => void} props.onOpenSettings
 */
const MapControls = ({liveMap, onOpenList, onShowAll, onOpenSettings}) => {
  const styles = useStyles();
  const {t} = useTranslation('map');
  const {top} = useSafeAreaInsets();
  const staffCount = liveMap?.staff.length;

  return (
    <View style={[styles.controls, {top}]}>
      <View style={styles.chips}>
        {liveMap && (
          <>
            <Chip
              variant="raised"
              icon="circle-medium"
              iconColor={staffCount > 0 ? 'successAccent' : 'textSecondary'}
              label={t('staffCount', {count: staffCount})}
              onPress={onOpenList}
            />
            <Chip
              variant="raised"
              label={t('jobCount', {count: liveMap.jobs.length})}
              onPress={onOpenList}
            />
          </>
        )}
      </View>
      <View style={styles.buttons}>
        <IconButton
          variant="raised"
          icon="cog-outline"
          size={22}
          label={t('common:actions.settings')}
          onPress={onOpenSettings}
        />
        <IconButton
          variant="raised"
          icon="fit-to-screen-outline"
          size={22}
          label={t('showAll')}
          onPress={onShowAll}
        />
      </View>
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  controls: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    pointerEvents: 'box-none',
  },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    columnGap: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: {gap: spacing.sm},
}));

export default MapControls;
