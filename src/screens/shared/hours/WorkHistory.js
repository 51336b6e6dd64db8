import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getQueryState} from '@api/queryState';
import {useGetTimesheetQuery} from '@api/shifts';
import Button from '@components/buttons/Button';
import EmptyState from '@components/feedback/EmptyState';
import UnderlineTabs from '@components/layout/UnderlineTabs';
import PagedList from '@components/lists/PagedList';
import JobList from '../jobs/JobList';
import HoursCard from './HoursCard';
import ShiftRows from './ShiftRows';
import TimeZoneNote from './TimeZoneNote';

const THIS_WEEK = {period: 'week', offset: 0};

/**
 * One staff member's hours, above tabs for their shifts and completed jobs.
 *
 * @param {object} props
 * @param {string} props.userId
 * @param {Array<'shifts' | 'jobs'>} props.tabs The first is open initially.
 * @param {import('@api/shifts').HoursRange} [props.initialRange]
 * @param {import('react').ReactNode} [props.header]
 * @param {() => void} [props.onAddShift]
 * @param {() => void} [props.onUpgrade]
 */
const WorkHistory = ({
  userId,
  tabs,
  initialRange = THIS_WEEK,
  header,
  onAddShift,
  onUpgrade,
}) => {
  const {t} = useTranslation('shifts');
  const [tab, setTab] = useState(tabs[0]);
  const [range, setRange] = useState(initialRange);
  const timesheetQuery = useGetTimesheetQuery({userId, ...range});
  const timesheet = timesheetQuery.currentData;
  const timesheetState = getQueryState(timesheetQuery);
  const shifts = timesheet?.shifts ?? [];

  const listProps = {
    onRefresh: timesheetQuery.refetch,
    header: (
      <>
        {header}
        <HoursCard
          hours={timesheet}
          isLoading={timesheetState.isLoading}
          range={range}
          onChangeRange={setRange}
          openShiftStartedAt={shifts.find(shift => !shift.endedAt)?.startedAt}
        />
        <UnderlineTabs
          isInsideGutter
          tabs={tabs.map(value => ({value, label: t(`history.${value}.tab`)}))}
          value={tab}
          onChange={setTab}
        />
      </>
    ),
    emptyState: (
      <EmptyState
        isCompact
        illustration={tab === 'jobs' ? 'jobs' : 'history'}
        title={t(`history.${tab}.emptyTitle`)}
        message={t(`history.${tab}.emptyMessage`)}
      />
    ),
  };

  if (tab === 'jobs') {
    return (
      <JobList
        filter={{view: 'past', status: 'completed', assigneeId: userId}}
        {...listProps}
      />
    );
  }
  return (
    <PagedList
      {...timesheetState}
      {...listProps}
      // A period's shifts share one card, which is the list's only item.
      items={shifts.length > 0 ? [{id: 'shifts'}] : []}
      renderItem={() => <ShiftRows shifts={shifts} />}
      skeleton="person"
      hiddenCount={timesheet?.hiddenCount}
      onUpgrade={onUpgrade}
      footer={
        timesheet && (
          <>
            {onAddShift && (
              <Button
                variant="tonal"
                icon="plus"
                label={t('editor.addTitle')}
                onPress={onAddShift}
              />
            )}
            <TimeZoneNote />
          </>
        )
      }
    />
  );
};

export default WorkHistory;
