//! What the assignee reports from the site. These requests can arrive long after the event.

use axum::extract::State;
use chrono::{DateTime, SubsecRound, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::{BlockerReason, JobEventKind, NewJobEvent, record_job_event};
use super::queries::{load_job, lock_job};
use super::types::{Job, JobStatus};
use crate::http::idempotency::WriteKey;
use crate::http::{Caller, IdempotencyHeader, Idempotent, Json, Path, Staff};
use crate::reviews::{ReviewSubject, record_review_entry};
use crate::shifts::is_on_shift;
use crate::validation::Validator;
use crate::{AppState, Error, Result};

const MAX_NOTE_LENGTH: usize = 1000;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobStart {
    occurred_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobCompletion {
    occurred_at: DateTime<Utc>,
    /// For the customer; printed on the report.
    #[schema(max_length = 1000)]
    note: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobBlocker {
    occurred_at: DateTime<Utc>,
    reason: BlockerReason,
    #[schema(max_length = 1000)]
    note: Option<String>,
}

/// Starts an assigned job. The caller must have been on shift at `occurredAt` (422 `shift_required`).
#[utoipa::path(post, path = "/jobs/{id}/start", tag = "jobs", params(("id" = Uuid, Path), IdempotencyHeader), request_body = JobStart, responses((status = 200, body = Job)))]
pub async fn start_job(
    State(state): State<AppState>,
    Staff(caller): Staff,
    Path(job_id): Path<Uuid>,
    Idempotent(key, body): Idempotent<JobStart>,
) -> Result<Json<Job>> {
    let event = NewJobEvent::new(job_id, JobEventKind::Started, &caller, state.now());
    let event = add_reported_facts(event, body.occurred_at, None)?;
    apply_event(&state, &caller, key, job_id, async |connection, job| {
        job.status.check_transition(job_id, JobStatus::InProgress)?;
        if !is_on_shift(connection, caller.user_id, event.occurred_at).await? {
            let detail = format!("the caller was not on shift at {}", event.occurred_at);
            return Err(Error::unprocessable("shift_required", detail));
        }
        sqlx::query!(
            "UPDATE jobs SET status = 'in_progress', started_at = $2, updated_at = $3 WHERE id = $1",
            job_id,
            event.occurred_at,
            event.received_at,
        )
        .execute(&mut *connection)
        .await?;
        record_job_event(connection, event).await?;
        Ok(())
    })
    .await
}

/// Completes an in-progress job that has a before and an after item (422 `media_required`).
#[utoipa::path(post, path = "/jobs/{id}/complete", tag = "jobs", params(("id" = Uuid, Path), IdempotencyHeader), request_body = JobCompletion, responses((status = 200, body = Job)))]
pub async fn complete_job(
    State(state): State<AppState>,
    Staff(caller): Staff,
    Path(job_id): Path<Uuid>,
    Idempotent(key, body): Idempotent<JobCompletion>,
) -> Result<Json<Job>> {
    let event = NewJobEvent::new(job_id, JobEventKind::Completed, &caller, state.now());
    let mut event = add_reported_facts(event, body.occurred_at, body.note)?;
    apply_event(&state, &caller, key, job_id, async |connection, job| {
        job.status.check_transition(job_id, JobStatus::Completed)?;
        if job.before_count == 0 || job.after_count == 0 {
            let detail = format!(
                "job {job_id} needs a before and an after item, and has {} and {}",
                job.before_count, job.after_count
            );
            return Err(Error::unprocessable("media_required", detail));
        }
        // A clock that was set back during the job must not yield a negative duration.
        event.occurred_at = event.occurred_at.max(job.started_at.unwrap_or_default());
        sqlx::query!(
            "UPDATE jobs SET status = 'completed', completed_at = $2, completion_note = $3, updated_at = $4
             WHERE id = $1",
            job_id,
            event.occurred_at,
            event.details.note,
            event.received_at,
        )
        .execute(&mut *connection)
        .await?;
        record_job_event(connection, event).await?;
        Ok(())
    })
    .await
}

/// Reports that an open job cannot be completed. It enters the review list; the status does not change.
#[utoipa::path(post, path = "/jobs/{id}/blockers", tag = "jobs", params(("id" = Uuid, Path), IdempotencyHeader), request_body = JobBlocker, responses((status = 200, body = Job)))]
pub async fn report_job_blocker(
    State(state): State<AppState>,
    Staff(caller): Staff,
    Path(job_id): Path<Uuid>,
    Idempotent(key, body): Idempotent<JobBlocker>,
) -> Result<Json<Job>> {
    let now = state.now();
    let event = NewJobEvent::new(job_id, JobEventKind::BlockerReported, &caller, now);
    let mut event = add_reported_facts(event, body.occurred_at, body.note)?;
    event.details.reason = Some(body.reason);
    apply_event(&state, &caller, key, job_id, async |connection, job| {
        if job.status.is_closed() {
            let detail = format!("job {job_id} is {} and takes no blocker", job.status);
            return Err(job.status.create_refusal(detail));
        }
        let job_event_id = record_job_event(connection, event).await?;
        let subject = ReviewSubject::JobBlocker {
            job_id,
            job_event_id,
        };
        record_review_entry(connection, caller.business_id, subject, now).await
    })
    .await
}

/// A wrong clock never refuses an event. One that runs ahead yields `received_at`.
fn add_reported_facts(
    mut event: NewJobEvent,
    occurred_at: DateTime<Utc>,
    note: Option<String>,
) -> Result<NewJobEvent> {
    event.occurred_at = occurred_at
        .trunc_subsecs(6)
        .clamp(DateTime::UNIX_EPOCH, event.received_at);
    let mut validator = Validator::default();
    event.details.note = validator.check_optional_text("note", note.as_deref(), MAX_NOTE_LENGTH);
    validator.finish()?;
    Ok(event)
}

/// Runs `change_job` on the locked job, once per idempotency key.
async fn apply_event(
    state: &AppState,
    caller: &Caller,
    key: WriteKey,
    job_id: Uuid,
    change_job: impl AsyncFnOnce(&mut PgConnection, Job) -> Result<()>,
) -> Result<Json<Job>> {
    let mut transaction = state.pool.begin().await?;
    if let Some(result) = key.claim(&mut transaction, caller).await? {
        return Ok(result);
    }
    let job = lock_job(&mut transaction, caller, job_id).await?;
    change_job(&mut transaction, job).await?;
    // A completion that is older than the history window is still answered with the job.
    let unrestricted_caller = Caller {
        history_cutoff: DateTime::UNIX_EPOCH,
        ..caller.clone()
    };
    let job = load_job(&mut transaction, state, &unrestricted_caller, job_id).await?;
    key.commit(transaction, caller, job).await
}
