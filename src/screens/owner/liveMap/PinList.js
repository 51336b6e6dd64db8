import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getQueryState} from '@api/queryState';
import Text from '@components/base/Text';
import Avatar from '@components/display/Avatar';
import IconCircle from '@components/display/IconCircle';
import SkeletonList from '@components/feedback/SkeletonList';
import Illustration from '@components/illustrations/Illustration';
import {JOB_STATUS_APPEARANCES} from '@components/jobs/jobStatuses';
import Row from '@components/layout/Row';
import SectionHeading from '@components/layout/SectionHeading';
import ListRow from '@components/lists/ListRow';
import {createStyles, useTheme} from '@theme/index';
import {formatDayAndTime} from '@utils/formatDate';
import {formatPresence} from './formatPresence';

const buildRows = ({staff, jobs}) => [
  {id: staff.length > 0 ? 'staffHeading' : 'noStaff'},
  ...staff.map(member => ({id: member.userId, member})),
  {id: 'jobsHeading'},
  ...jobs.map(job => ({id: job.id, job})),
  ...(jobs.length > 0 ? [] : [{id: 'noJobs'}]),
];

const JobRow = ({job, onPress}) => {
  const {t} = useTranslation();
  const {tone, icon} = JOB_STATUS_APPEARANCES[job.status];
  const {fill, label} = useTheme().tones[tone];

  return (
    <ListRow
      label={job.title}
      description={[
        t(`jobStatus.${job.status}`),
        formatDayAndTime(job.scheduledAt),
        job.customerName,
      ].join(' · ')}
      leading={<IconCircle icon={icon} fill={fill} color={label} size={36} />}
      onPress={onPress}
    />
  );
};

const TextRow = ({id}) => {
  const styles = useStyles();
  const {t} = useTranslation('map');

  if (id === 'noStaff') {
    return (
      <Row gap="md">
        <Illustration name="map" width={88} />
        <View style={styles.fill}>
          <Text role="heading" variant="subheading">
            {t('list.noStaff')}
          </Text>
          <Text color="textSecondary">{t('list.noStaffHint')}</Text>
        </View>
      </Row>
    );
  }
  return id === 'noJobs' ? (
    <Text color="textSecondary">{t('list.noJobs')}</Text>
  ) : (
    <View style={id === 'jobsHeading' && styles.jobsHeading}>
      <SectionHeading title={t(`list.${id}`)} />
    </View>
  );
};

/**
 * Every pin as a row, and the staff who have no position yet. Other props reach `List`.
 *
 * @param {object} props
 * @param {import('react').ComponentType<import('react-native').FlatListProps>} props.List
 * @param {object} props.query The result of `useGetLiveMapQuery`.
 * @param {Date} props.now
 * @param {import('react').ReactNode} props.notice
 * @param {(id: string) => void} props.onSelect
 */
const PinList = ({List, query, now, notice, onSelect, ...props}) => {
  const styles = useStyles();

  const renderRow = ({item: {id, member, job}}) => {
    if (member) {
      return (
        <ListRow
          label={member.name}
          description={formatPresence(member, now)}
          leading={<Avatar id={id} name={member.name} size={36} />}
          onPress={() => onSelect(id)}
        />
      );
    }
    return job ? (
      <JobRow job={job} onPress={() => onSelect(id)} />
    ) : (
      <TextRow id={id} />
    );
  };

  return (
    <List
      data={query.data ? buildRows(query.data) : []}
      keyExtractor={row => row.id}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        notice && <View style={styles.notice}>{notice}</View>
      }
      ListEmptyComponent={
        getQueryState(query).isLoading ? (
          <SkeletonList variant="person" count={3} />
        ) : null
      }
      {...props}
    />
  );
};

const useStyles = createStyles(({spacing}) => ({
  content: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  notice: {paddingBottom: spacing.md},
  jobsHeading: {paddingTop: spacing.md, paddingBottom: spacing.xs},
  fill: {flex: 1},
}));

export default PinList;
