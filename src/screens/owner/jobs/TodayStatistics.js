import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import StatisticCard from '@components/display/StatisticCard';
import Row from '@components/layout/Row';

const UNKNOWN_VALUE = '–';

/** @param {{statistics?: import('@api/schema').JobStatistics, reviewCount?: number}} props */
const TodayStatistics = ({statistics, reviewCount}) => {
  const {t} = useTranslation('jobs');
  const navigation = useNavigation();

  return (
    <Row>
      <StatisticCard
        label={t('statistics.done')}
        value={
          statistics
            ? `${statistics.completedCount}/${statistics.todayCount}`
            : UNKNOWN_VALUE
        }
        icon="check"
        fill="successAccent"
      />
      <StatisticCard
        label={t('statistics.inProgress')}
        value={statistics?.inProgressCount ?? UNKNOWN_VALUE}
        icon="progress-clock"
        fill="warningAccent"
      />
      <StatisticCard
        label={t('statistics.toReview')}
        value={reviewCount ?? UNKNOWN_VALUE}
        icon="flag-outline"
        fill="flagAccent"
        onPress={() => navigation.navigate('Review')}
      />
    </Row>
  );
};

export default TodayStatistics;
