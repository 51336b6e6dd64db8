import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Skeleton from '@components/feedback/Skeleton';
import Card from '@components/layout/Card';
import Row from '@components/layout/Row';
import {createStyles} from '@theme/index';

/** The outline of a report's first page. */
const PageSkeleton = () => {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.container}>
      <Card style={styles.page}>
        <Skeleton width="40%" height={14} />
        <Skeleton width="70%" height={24} />
        <Skeleton width="100%" height={36} />
        <Skeleton width="100%" height={64} />
        <Row>
          <Skeleton width="49%" height={120} />
          <Skeleton width="49%" height={120} />
        </Row>
        <Skeleton width="100%" height={56} />
      </Card>
    </View>
  );
};

const useStyles = createStyles(({spacing}) => ({
  container: {flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden'},
  page: {gap: spacing.md, paddingVertical: spacing.xl},
}));

export default PageSkeleton;
