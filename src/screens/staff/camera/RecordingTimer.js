import {View} from 'react-native';
import Text from '@components/base/Text';
import {useNow} from '@hooks/useNow';
import {createStyles} from '@theme/index';
import {formatClipDuration} from '@utils/formatQuantity';
import {MAX_VIDEO_DURATION_S} from './useCapture';

/** @param {{startedAtMs: number}} props */
const RecordingTimer = ({startedAtMs}) => {
  const styles = useStyles();
  const now = useNow(250);
  const elapsedS = Math.min(
    Math.max(Math.floor((now - startedAtMs) / 1000), 0),
    MAX_VIDEO_DURATION_S,
  );

  return (
    <View accessible role="timer" style={styles.timer}>
      <View style={styles.dot} />
      <Text variant="label" color="onMedia" style={styles.time}>
        {`${formatClipDuration(elapsedS)} / ${formatClipDuration(MAX_VIDEO_DURATION_S)}`}
      </Text>
    </View>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  timer: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    minHeight: 36,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.onMedia,
  },
  time: {minWidth: 76, textAlign: 'center'},
}));

export default RecordingTimer;
