//! Deletion of a staff member's own item, and the task that removes its files.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{MediaRecord, find_media_record, format_media_prefix};
use super::upload::{UploadTarget, check_sha256, find_upload_target, lock_media_id};
use crate::http::{Caller, IdempotencyHeader, Idempotent, Json, Path, Staff};
use crate::jobs::events::{JobEventDetails, JobEventKind, NewJobEvent, record_job_event};
use crate::validation::Validator;
use crate::{AppState, Error, Result};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MediaDeletion {
    job_id: Uuid,
    /// Recorded for an item that was never uploaded.
    sha256: String,
    occurred_at: DateTime<Utc>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct DeletedMedia {
    id: Uuid,
}

/// Deletes the caller's own item and logs it, also if it was never uploaded.
///
/// An uploaded item needs its job in progress, or the answer is 422 `job_not_in_progress`.
#[utoipa::path(
    post, path = "/media/{id}/deletion", tag = "media",
    params(("id" = Uuid, Path), IdempotencyHeader), request_body = MediaDeletion,
    responses((status = 200, body = DeletedMedia)),
)]
pub async fn delete_media(
    State(state): State<AppState>,
    Staff(caller): Staff,
    Path(media_id): Path<Uuid>,
    Idempotent(write_key, mut deletion): Idempotent<MediaDeletion>,
) -> Result<Json<DeletedMedia>> {
    let mut validator = Validator::default();
    deletion.sha256 = check_sha256(&mut validator, &deletion.sha256);
    validator.finish()?;
    let received_at = state.now();
    // A wrong clock must not prevent the record.
    deletion.occurred_at = deletion
        .occurred_at
        .clamp(DateTime::UNIX_EPOCH, received_at);

    let mut transaction = state.pool.begin().await?;
    if let Some(result) = write_key.claim(&mut transaction, &caller).await? {
        return Ok(result);
    }
    lock_media_id(&mut transaction, media_id).await?;
    let job = find_upload_target(&mut transaction, &caller, deletion.job_id).await?;
    if let Some(record) = find_media_record(&mut *transaction, media_id).await? {
        check_deletable(&caller, &job, &record)?;
        deletion.sha256 = record.sha256;
        sqlx::query!("DELETE FROM media WHERE id = $1", media_id)
            .execute(&mut *transaction)
            .await?;
    }
    record_deletion(&mut transaction, &caller, media_id, deletion, received_at).await?;
    write_key
        .commit(transaction, &caller, DeletedMedia { id: media_id })
        .await
}

fn check_deletable(caller: &Caller, job: &UploadTarget, record: &MediaRecord) -> Result<()> {
    if record.job_id != job.id || !job.is_assigned {
        return Err(Error::not_found("media item", record.id));
    }
    if record.taken_by != caller.user_id {
        let detail = format!("media item {} was captured by another user", record.id);
        return Err(Error::forbidden("forbidden", detail));
    }
    if !job.is_in_progress {
        let detail = format!("job {} must be in progress to delete its media", job.id);
        return Err(Error::unprocessable("job_not_in_progress", detail));
    }
    Ok(())
}

/// A second deletion of the same item records nothing.
async fn record_deletion(
    connection: &mut PgConnection,
    caller: &Caller,
    media_id: Uuid,
    deletion: MediaDeletion,
    received_at: DateTime<Utc>,
) -> Result<()> {
    let insertion = sqlx::query!(
        "INSERT INTO media_deletions (media_id, job_id, deleted_by, sha256, deleted_at)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING",
        media_id,
        deletion.job_id,
        caller.user_id,
        deletion.sha256,
        deletion.occurred_at,
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() > 0 {
        let event = NewJobEvent {
            job_id: deletion.job_id,
            actor_id: Some(caller.user_id),
            kind: JobEventKind::MediaDeleted,
            details: JobEventDetails {
                media_id: Some(media_id),
                sha256: Some(deletion.sha256),
                ..Default::default()
            },
            occurred_at: deletion.occurred_at,
            received_at,
        };
        record_job_event(connection, event).await?;
    }
    Ok(())
}

/// For a writer that can have stored a file after the item's purge. Returns whether the item is deleted.
pub(super) async fn request_purge(connection: &mut PgConnection, media_id: Uuid) -> Result<bool> {
    let update = sqlx::query!(
        "UPDATE media_deletions SET is_purge_pending = true WHERE media_id = $1",
        media_id,
    )
    .execute(connection)
    .await?;
    Ok(update.rows_affected() > 0)
}

/// A row stays pending until all of its files are gone, so an outage only delays the removal.
pub async fn purge_deleted_files(state: &AppState) -> Result<()> {
    while !state.shutdown.is_cancelled() {
        let mut transaction = state.pool.begin().await?;
        let claim = sqlx::query!(
            "UPDATE media_deletions SET is_purge_pending = false FROM jobs
             WHERE jobs.id = job_id AND media_id = (
                 SELECT media_id FROM media_deletions WHERE is_purge_pending
                 ORDER BY deleted_at LIMIT 1 FOR UPDATE SKIP LOCKED
             )
             RETURNING business_id, media_id"
        );
        let Some(row) = claim.fetch_optional(&mut *transaction).await? else {
            break;
        };
        let prefix = format_media_prefix(row.business_id, row.media_id);
        if let Err(error) = state.storage.delete_prefix(&prefix).await {
            // A dropped transaction would keep its row lock until the pool recycles the connection.
            transaction.rollback().await?;
            return Err(error);
        }
        transaction.commit().await?;
    }
    Ok(())
}
