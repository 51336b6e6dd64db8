//! Schedules only. Each task's logic lives in its feature and is safe on several instances at once.

use std::sync::Arc;

use futures_util::future::BoxFuture;
use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};
use tokio_util::task::TaskTracker;

use crate::http::{idempotency, rate_limit};
use crate::{AppState, Result, auth, businesses, media, outbox, shifts};

type TaskFunction = fn(&AppState) -> BoxFuture<'_, Result<()>>;

const EVERY_2_SECONDS: &str = "*/2 * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "0 17 * * * *";

#[rustfmt::skip]
const TASKS: &[(&str, &str, TaskFunction)] = &[
    ("send_pending_mail", EVERY_2_SECONDS, |state| Box::pin(outbox::send_pending_mail(state))),
    ("stamp_pending_videos", EVERY_2_SECONDS, |state| Box::pin(media::stamp_pending_videos(state))),
    ("backfill_addresses", EVERY_MINUTE, |state| Box::pin(media::backfill_addresses(state))),
    ("close_expired_shifts", EVERY_MINUTE, |state| Box::pin(shifts::close_expired_shifts(state))),
    ("purge_deleted_files", EVERY_MINUTE, |state| Box::pin(media::purge_deleted_files(state))),
    ("purge_idle_clients", EVERY_MINUTE, |state| Box::pin(rate_limit::purge_idle_clients(state))),
    ("recheck_stored_media", EVERY_MINUTE, |state| Box::pin(media::recheck_stored_media(state))),
    ("purge_deleted_businesses", EVERY_HOUR, |state| Box::pin(businesses::purge_deleted_businesses(state))),
    ("purge_expired_credentials", EVERY_HOUR, |state| Box::pin(auth::purge_expired_credentials(state))),
    ("purge_expired_results", EVERY_HOUR, |state| Box::pin(idempotency::purge_expired_results(state))),
];

/// Returns the tracker of runs in progress. No run starts once `state.shutdown` is cancelled.
pub async fn start_tasks(state: &AppState) -> anyhow::Result<TaskTracker> {
    let scheduler = JobScheduler::new().await?;
    let tracker = TaskTracker::new();
    for &(name, schedule, function) in TASKS {
        let (state, tracker) = (state.clone(), tracker.clone());
        let run_lock = Arc::new(Mutex::new(()));
        let job = Job::new_async(schedule, move |_, _| {
            let run = run_task(name, function, state.clone(), run_lock.clone());
            Box::pin(tracker.track_future(run))
        })?;
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(tracker)
}

async fn run_task(name: &str, function: TaskFunction, state: AppState, run_lock: Arc<Mutex<()>>) {
    // The scheduler starts a task again while its previous run continues.
    let Ok(_guard) = run_lock.try_lock() else {
        return;
    };
    if !state.shutdown.is_cancelled()
        && let Err(error) = function(&state).await
    {
        tracing::error!(task = name, error = error.format_causes(), "task failed");
    }
}
