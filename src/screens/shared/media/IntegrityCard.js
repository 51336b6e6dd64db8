import {isToday} from 'date-fns/isToday';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Text from '@components/base/Text';
import IconCircle from '@components/display/IconCircle';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';
import {formatDateTime, formatTime} from '@utils/formatDate';

/** @param {{item: import('@api/schema').Media}} props */
const IntegrityCard = ({item: {integrityStatus, integrityCheckedAt}}) => {
  const styles = useStyles();
  const {t} = useTranslation('media');
  const hasFailed = integrityStatus === 'failed';

  return (
    <Card accessible aria-live="polite" style={hasFailed && styles.failedCard}>
      <Row gap="md">
        <IconCircle
          icon={hasFailed ? 'shield-alert' : 'shield-check'}
          fill={hasFailed ? 'danger' : 'successAccent'}
        />
        <View style={styles.texts}>
          <Text variant="subheading" color={hasFailed ? 'dangerText' : 'text'}>
            {t(hasFailed ? 'common:mediaStatus.failed' : 'integrity.verified')}
          </Text>
          <Text color="textSecondary">
            {isToday(integrityCheckedAt)
              ? t('integrity.checkedToday', {
                  time: formatTime(integrityCheckedAt),
                })
              : t('integrity.checkedEarlier', {
                  time: formatDateTime(integrityCheckedAt),
                })}
          </Text>
        </View>
      </Row>
      {hasFailed && <Text>{t('integrity.failedExplanation')}</Text>}
    </Card>
  );
};

const useStyles = createStyles(({colors}) => ({
  failedCard: {borderWidth: 1.5, borderColor: colors.danger},
  texts: {flex: 1},
}));

export default IntegrityCard;
