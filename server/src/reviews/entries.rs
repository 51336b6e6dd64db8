//! Adds entries to the review list.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::Result;

#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "review_kind", rename_all = "snake_case")]
pub enum ReviewKind {
    FlaggedMedia,
    IntegrityFailure,
    JobBlocker,
    AutoClosedShift,
}

pub enum ReviewSubject {
    FlaggedMedia { job_id: Uuid, media_id: Uuid },
    IntegrityFailure { job_id: Uuid, media_id: Uuid },
    JobBlocker { job_id: Uuid, job_event_id: i64 },
    AutoClosedShift { shift_id: Uuid },
}

pub async fn record_review_entry(
    connection: &mut PgConnection,
    business_id: Uuid,
    subject: ReviewSubject,
    created_at: DateTime<Utc>,
) -> Result<()> {
    let (kind, job_id, media_id, job_event_id, shift_id) = match subject {
        ReviewSubject::FlaggedMedia { job_id, media_id } => (
            ReviewKind::FlaggedMedia,
            Some(job_id),
            Some(media_id),
            None,
            None,
        ),
        ReviewSubject::IntegrityFailure { job_id, media_id } => (
            ReviewKind::IntegrityFailure,
            Some(job_id),
            Some(media_id),
            None,
            None,
        ),
        ReviewSubject::JobBlocker {
            job_id,
            job_event_id,
        } => (
            ReviewKind::JobBlocker,
            Some(job_id),
            None,
            Some(job_event_id),
            None,
        ),
        ReviewSubject::AutoClosedShift { shift_id } => (
            ReviewKind::AutoClosedShift,
            None,
            None,
            None,
            Some(shift_id),
        ),
    };
    sqlx::query!(
        "INSERT INTO review_entries (id, business_id, kind, job_id, media_id, job_event_id, shift_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        Uuid::now_v7(),
        business_id,
        kind as ReviewKind,
        job_id,
        media_id,
        job_event_id,
        shift_id,
        created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
