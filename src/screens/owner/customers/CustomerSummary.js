import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Text from '@components/base/Text';
import Avatar from '@components/display/Avatar';
import StatusBadge from '@components/display/StatusBadge';
import JobStatusBadge from '@components/jobs/JobStatusBadge';
import Row from '@components/layout/Row';
import {formatRelativeDay} from '@utils/formatDate';

/**
 * @param {{customer: import('@api/schema').Customer & {isPending?: boolean}, isListItem?: boolean}} props
 *   A list item adds the address, and shortens long text.
 */
const CustomerSummary = ({customer, isListItem}) => {
  const {t} = useTranslation('customers');
  const {id, name, address, jobCount, lastVisitAt} = customer;
  const history = [
    jobCount > 0 ? t('jobCount', {count: jobCount}) : t('noJobs'),
    lastVisitAt && t('lastVisit', {day: formatRelativeDay(lastVisitAt)}),
  ];

  return (
    <Row gap="md">
      <Avatar id={id} name={name} size={isListItem ? 44 : 52} />
      <View style={styles.texts}>
        <Text
          variant={isListItem ? 'subheading' : 'heading'}
          numberOfLines={isListItem ? 2 : undefined}>
          {name}
        </Text>
        {isListItem && Boolean(address) && (
          <Text color="textSecondary" numberOfLines={1}>
            {address}
          </Text>
        )}
        <Text
          variant={isListItem ? 'value' : 'body'}
          color={isListItem ? 'text' : 'textSecondary'}>
          {history.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {isListItem && customer.isPending && <JobStatusBadge status="pending" />}
      {isListItem && customer.archivedAt && !customer.isPending && (
        <StatusBadge
          tone="neutral"
          icon="archive-outline"
          label={t('archived')}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({texts: {flex: 1}});

export default CustomerSummary;
