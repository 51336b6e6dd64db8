//! The append-only log behind a job's timeline.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::Result;
use crate::http::Caller;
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

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BlockerReason {
    NoAccess,
    Unsafe,
    NoGps,
    Other,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum JobField {
    Title,
    CustomerId,
    SiteAddress,
    SitePosition,
    ScheduledAt,
    Notes,
}

/// The values have the JSON form of the field; `sitePosition` is `{lat, lon}`.
#[derive(Clone, Serialize, Deserialize, ToSchema)]
pub struct JobChange {
    pub field: JobField,
    pub from: serde_json::Value,
    pub to: serde_json::Value,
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
    #[serde(skip_serializing_if = "Option::is_none")]
    pub assignee_id: Option<Uuid>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub changes: Option<Vec<JobChange>>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub reason: Option<BlockerReason>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub note: Option<String>,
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

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobEvent {
    pub id: i64,
    #[serde(skip)]
    pub job_id: Uuid,
    pub kind: JobEventKind,
    pub actor_id: Option<Uuid>,
    pub actor_name: Option<String>,
    /// The name of `details.assigneeId`.
    pub assignee_name: Option<String>,
    #[schema(value_type = JobEventDetails)]
    pub details: Json<JobEventDetails>,
    pub occurred_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
}

impl NewJobEvent {
    /// An event without details that the caller causes at `now`.
    pub fn new(job_id: Uuid, kind: JobEventKind, caller: &Caller, now: DateTime<Utc>) -> Self {
        Self {
            job_id,
            actor_id: Some(caller.user_id),
            kind,
            details: JobEventDetails::default(),
            occurred_at: now,
            received_at: now,
        }
    }
}

/// Oldest first. Staff receive only their own events and the cancellation.
pub(super) async fn list_job_events(
    connection: &mut PgConnection,
    caller: &Caller,
    job_ids: &[Uuid],
) -> Result<Vec<JobEvent>> {
    Ok(sqlx::query_as!(
        JobEvent,
        r#"SELECT events.id, events.job_id, events.kind AS "kind: JobEventKind", events.actor_id,
                  (SELECT name FROM users WHERE id = events.actor_id) AS actor_name,
                  (SELECT name FROM users WHERE id = (events.details ->> 'assigneeId')::uuid) AS assignee_name,
                  events.details AS "details: Json<JobEventDetails>", events.occurred_at, events.received_at
           FROM job_events AS events
           WHERE events.job_id = ANY($1)
             AND ($2::uuid IS NULL OR events.kind = 'cancelled'
                  OR (events.actor_id = $2 AND events.kind <> 'integrity_failed'))
           ORDER BY events.occurred_at, events.id"#,
        job_ids,
        caller.get_staff_id(),
    )
    .fetch_all(connection)
    .await?)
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
