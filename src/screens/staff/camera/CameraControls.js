import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import Touchable from '@components/base/Touchable';
import Row from '@components/layout/Row';
import {useBottomInset} from '@components/layout/useBottomInset';
import MediaThumbnail from '@components/media/MediaThumbnail';
import {createStyles, spacing, TOUCH_TARGET_SIZE} from '@theme/index';
import RecordingTimer from './RecordingTimer';

const KINDS = ['photo', 'video'];

const KindSelector = ({kind, isDisabled, onChange}) => {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <Row role="tablist" gap="xs" style={styles.kinds}>
      {KINDS.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === kind}
          disabled={isDisabled}
          onPress={() => onChange(option)}
          style={styles.target}>
          <View style={[styles.kind, option === kind && styles.selectedKind]}>
            <Text
              variant="label"
              color={option === kind ? 'mediaBackground' : 'textSecondary'}>
              {t(`mediaKind.${option}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </Row>
  );
};

/**
 * @param {object} props
 * @param {'photo' | 'video'} props.kind
 * @param {(kind: 'photo' | 'video') => void} props.onChangeKind
 * @param {boolean} props.isBusy
 * @param {{startedAtMs: number} | null} props.recording
 * @param {object[]} props.items This phase's media.
 * @param {(item: object) => void} props.onOpenItem
 * @param {import('react').ReactNode} props.children The shutter.
 */
const CameraControls = props => {
  const {kind, onChangeKind, isBusy, recording, items, onOpenItem} = props;
  const styles = useStyles();
  const {t} = useTranslation('camera');
  const navigation = useNavigation();
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  const lastItem = items.at(-1);

  return (
    <View style={[styles.controls, {paddingBottom}]}>
      {recording ? (
        <RecordingTimer startedAtMs={recording.startedAtMs} />
      ) : (
        <KindSelector kind={kind} isDisabled={isBusy} onChange={onChangeKind} />
      )}
      <Row>
        <View style={styles.side}>
          {lastItem && (
            <MediaThumbnail
              mediaId={lastItem.id}
              uri={lastItem.uri}
              kind={lastItem.kind}
              caption={String(items.length)}
              label={t('lastItem', {count: items.length})}
              size={56}
              onPress={isBusy ? undefined : () => onOpenItem(lastItem)}
            />
          )}
        </View>
        {props.children}
        <View style={styles.side}>
          <Touchable
            onPress={() => navigation.goBack()}
            style={[styles.target, styles.done]}>
            <Text variant="heading" color="onMedia">
              {t('common:actions.done')}
            </Text>
          </Touchable>
        </View>
      </Row>
    </View>
  );
};

const useStyles = createStyles(({colors, radii}) => ({
  controls: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
  kinds: {alignSelf: 'center'},
  target: {justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE},
  kind: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  selectedKind: {backgroundColor: colors.onMedia},
  side: {flex: 1, alignItems: 'center'},
  done: {paddingHorizontal: spacing.lg},
}));

export default CameraControls;
