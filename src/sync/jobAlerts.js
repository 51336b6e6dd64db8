import {selectServerAgenda} from '@api/agenda';
import {listJobChanges} from '@domain/jobChanges';
import {observeStore} from '@redux/observeStore';
import {selectOpenShift} from '@redux/trackingSlice';
import {i18n} from '@translations/index';
import {formatDayAndTime} from '@utils/formatDate';

const buildNotification = ({job, change}) => ({
  id: `job-${job.id}`,
  channelName: i18n.t('run:notifications.jobChannel'),
  title: i18n.t(`run:notifications.${change}`, {title: job.title}),
  body: `${formatDayAndTime(job.scheduledAt)} · ${job.siteAddress}`,
});

/**
 * During a shift, raises a local notification for each job that is added,
 * moved, cancelled or reassigned.
 *
 * @param {import('../runtime').Runtime} runtime
 * @returns {() => void} The stop function.
 */
export const startJobAlerts = ({services, store}) =>
  observeStore(store, selectServerAgenda, (jobs, previousJobs) => {
    if (!jobs || !previousJobs || !selectOpenShift(store.getState())) {
      return;
    }
    listJobChanges(previousJobs, jobs)
      .filter(({change}) => change !== 'edited')
      .forEach(jobChange =>
        services.notifications
          .showNotification(buildNotification(jobChange))
          .catch(error =>
            services.logger.logError('showNotification failed', error),
          ),
      );
  });
