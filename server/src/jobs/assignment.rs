//! The transitions that the owner makes: assigning and cancelling.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::events::{JobEventKind, NewJobEvent, record_job_event};
use super::queries::{load_job, lock_job};
use super::types::{Job, JobStatus};
use crate::http::{Caller, Json, Owner, Path};
use crate::realtime::{LiveEvent, publish_event};
use crate::{AppState, Error, Result};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobAssignment {
    assignee_id: Uuid,
}

/// Assigns or reassigns an open job. An in-progress job returns to `assigned` and keeps its media.
///
/// Naming the current assignee changes nothing.
#[utoipa::path(post, path = "/jobs/{id}/assign", tag = "jobs", params(("id" = Uuid, Path)), request_body = JobAssignment, responses((status = 200, body = Job)))]
pub async fn assign_job(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(job_id): Path<Uuid>,
    Json(body): Json<JobAssignment>,
) -> Result<Json<Job>> {
    let mut transaction = state.pool.begin().await?;
    let job = lock_job(&mut transaction, &caller, job_id).await?;
    set_assignee(
        &mut transaction,
        &caller,
        &job,
        body.assignee_id,
        state.now(),
    )
    .await?;
    let job = load_job(&mut transaction, &state, &caller, job_id).await?;
    transaction.commit().await?;
    Ok(Json(job))
}

/// Cancels a job that is not completed. Cancelling it again changes nothing.
#[utoipa::path(post, path = "/jobs/{id}/cancel", tag = "jobs", params(("id" = Uuid, Path)), responses((status = 200, body = Job)))]
pub async fn cancel_job(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(job_id): Path<Uuid>,
) -> Result<Json<Job>> {
    let mut transaction = state.pool.begin().await?;
    let job = lock_job(&mut transaction, &caller, job_id).await?;
    if job.status != JobStatus::Cancelled {
        job.status.check_transition(job_id, JobStatus::Cancelled)?;
        let now = state.now();
        sqlx::query!(
            "UPDATE jobs SET status = 'cancelled', cancelled_at = $2, updated_at = $2 WHERE id = $1",
            job_id,
            now,
        )
        .execute(&mut *transaction)
        .await?;
        let event = NewJobEvent::new(job_id, JobEventKind::Cancelled, &caller, now);
        record_job_event(&mut transaction, event).await?;
    }
    let job = load_job(&mut transaction, &state, &caller, job_id).await?;
    transaction.commit().await?;
    Ok(Json(job))
}

/// `job` must be locked.
pub(super) async fn set_assignee(
    connection: &mut PgConnection,
    caller: &Caller,
    job: &Job,
    assignee_id: Uuid,
    now: DateTime<Utc>,
) -> Result<()> {
    job.status.check_transition(job.id, JobStatus::Assigned)?;
    if job.assignee_id == Some(assignee_id) {
        return Ok(());
    }
    lock_active_staff_member(connection, caller, assignee_id).await?;
    sqlx::query!(
        "WITH assigned_job AS (
             UPDATE jobs SET assignee_id = $2, status = 'assigned', started_at = NULL, updated_at = $3
             WHERE id = $1
         )
         INSERT INTO job_assignees (job_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        job.id,
        assignee_id,
        now,
    )
    .execute(&mut *connection)
    .await?;

    let mut event = NewJobEvent::new(job.id, JobEventKind::Assigned, caller, now);
    event.details.assignee_id = Some(assignee_id);
    record_job_event(connection, event).await?;
    if job.assignee_id.is_some() {
        let event = LiveEvent::JobChanged { job_id: job.id };
        publish_event(connection, caller.business_id, job.assignee_id, event).await?;
    }
    Ok(())
}

/// The lock makes a concurrent deactivation wait, so that it sees this job among the open ones.
async fn lock_active_staff_member(
    connection: &mut PgConnection,
    caller: &Caller,
    user_id: Uuid,
) -> Result<()> {
    sqlx::query!(
        "SELECT id FROM users
         WHERE id = $1 AND business_id = $2 AND role = 'staff' AND active AND deleted_at IS NULL
         FOR SHARE",
        user_id,
        caller.business_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        let message = format!("assigneeId must be an active staff member, received {user_id}");
        Error::invalid_field("assigneeId", "invalid", message)
    })?;
    Ok(())
}
