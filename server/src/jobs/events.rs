//! The append-only log behind a job's timeline.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::Result;
use crate::realtime::{LiveEvent, publish_event};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "job_event_kind", rename_all = "snake_case")]
pub enum JobEventKind {
    Created,
    Edited,
    Assigned,
    Started,
    Completed,
    Cancelled,
    BlockerReported,
    MediaDeleted,
    IntegrityFailed,
    ReportGenerated,
    ReportEmailed,
    LinkRevoked,
}

/// The facts of an event beyond its kind. Each kind sets only the fields that concern it.
#[derive(Clone, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase", default)]
pub struct JobEventDetails {
    #[serde(skip_serializing_if = "Option::is_none")]
    pub media_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub sha256: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub report_version: Option<i32>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub recipient: Option<String>,
}

pub struct NewJobEvent {
    pub job_id: Uuid,
    /// `None` for an event that a task records.
    pub actor_id: Option<Uuid>,
    pub kind: JobEventKind,
    pub details: JobEventDetails,
    pub occurred_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
}

/// Appends the event, announces the change and returns the event's id.
pub async fn record_job_event(connection: &mut PgConnection, event: NewJobEvent) -> Result<i64> {
    let event_id = sqlx::query_scalar!(
        "INSERT INTO job_events (job_id, actor_id, kind, details, occurred_at, received_at)
         VALUES ($1, $2, $3, $4, $5, $6) RETURNING id",
        event.job_id,
        event.actor_id,
        event.kind as JobEventKind,
        serde_json::to_value(&event.details)?,
        event.occurred_at,
        event.received_at,
    )
    .fetch_one(&mut *connection)
    .await?;
    publish_job_change(connection, event.job_id).await?;
    Ok(event_id)
}

/// Tells the owner and the current assignee to refetch the job.
pub async fn publish_job_change(connection: &mut PgConnection, job_id: Uuid) -> Result<()> {
    let job = sqlx::query!(
        "SELECT business_id, assignee_id FROM jobs WHERE id = $1",
        job_id
    )
    .fetch_one(&mut *connection)
    .await?;
    publish_event(
        connection,
        job.business_id,
        job.assignee_id,
        LiveEvent::JobChanged { job_id },
    )
    .await
}
