import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '@components/base/Icon';
import Text from '@components/base/Text';
import Chip from '@components/buttons/Chip';
import Banner from '@components/feedback/Banner';
import Row from '@components/layout/Row';
import {calculateSiteDistance} from '@domain/distance';
import {isOffSite, MAX_FIX_ACCURACY_M} from '@domain/locationFix';
import {createStyles, useTheme} from '@theme/index';
import {formatDistance} from '@utils/formatQuantity';

/**
 * The top of the viewfinder: the fix's quality and any warning about it.
 *
 * @param {object} props
 * @param {import('@domain/jobRun').RunJob} props.job
 * @param {import('@services/types').LocationFix | null} props.fix
 * @param {boolean} props.isFixUsable
 * @param {import('react').ReactNode} props.children Shown opposite the status.
 */
const FixStatus = ({job, fix, isFixUsable, children}) => {
  const styles = useStyles();
  const {t} = useTranslation('camera');
  const {tones} = useTheme();
  const accuracy = Math.ceil(fix?.accuracyM);
  const distanceM = isFixUsable ? calculateSiteDistance(fix, job) : 0;
  const isAway = isOffSite(distanceM);

  return (
    <>
      <Row style={styles.row}>
        {isFixUsable ? (
          <Chip
            variant="overlay"
            icon={isAway ? 'map-marker-alert-outline' : 'crosshairs-gps'}
            iconColor={isAway ? 'flagText' : 'successText'}
            label={t(isAway ? 'offSite' : 'onSite', {accuracy})}
          />
        ) : (
          <Row role="status" style={styles.waiting}>
            <Icon
              name="crosshairs-question"
              size={18}
              color={tones.pending.label}
            />
            <Text variant="caption" style={styles.waitingLabel}>
              {t('waitingForGps')}
            </Text>
          </Row>
        )}
        {children}
      </Row>
      {!isFixUsable && (
        <View style={styles.hint}>
          <Text color="onMedia">
            {accuracy > MAX_FIX_ACCURACY_M
              ? t('accuracyHint', {accuracy, limit: MAX_FIX_ACCURACY_M})
              : t('noFixHint')}
          </Text>
        </View>
      )}
      {isAway && (
        <Banner
          tone="flag"
          message={t('offSiteWarning', {distance: formatDistance(distanceM)})}
        />
      )}
    </>
  );
};

const useStyles = createStyles(({colors, radii, spacing, tones}) => ({
  row: {flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0},
  waiting: {
    gap: 6,
    minHeight: 36,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: tones.pending.fill,
  },
  waitingLabel: {color: tones.pending.label},
  hint: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
}));

export default FixStatus;
