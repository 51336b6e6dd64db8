//! Integrity checks: each stored file against its hash, and each hash and row against its signature.

use std::collections::BTreeSet;

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use futures_util::{StreamExt, TryStreamExt, stream};
use serde::Serialize;
use sqlx::PgConnection;
use tokio_util::task::AbortOnDropHandle;
use utoipa::ToSchema;
use uuid::Uuid;

use super::listing::Media;
use super::record::{
    IntegrityStatus, MediaFile, MediaKind, MediaRecord, ProcessingState, find_visible_media_record,
    is_job_visible, list_media_records, select_records,
};
use super::signature::{format_file_payload, is_record_signed, is_signature_valid};
use crate::files::Viewer;
use crate::http::{Json, Owner, Path};
use crate::jobs::events::{
    JobEventDetails, JobEventKind, NewJobEvent, publish_job_change, record_job_event,
};
use crate::reviews::{ReviewSubject, record_review_entry};
use crate::{AppState, Error, Result};

pub const RECHECK_INTERVAL: TimeDelta = TimeDelta::days(30);
/// Applies to a claimed batch whose check did not finish.
const RECHECK_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);
const RECHECK_BATCH_SIZE: i64 = 50;
const CONCURRENT_ITEM_COUNT: usize = 8;

#[derive(Serialize, ToSchema)]
pub struct MediaList {
    items: Vec<Media>,
}

/// Reads the item's stored files again. 503 when storage is unreachable, and then no status changes.
#[utoipa::path(
    post, path = "/media/{id}/integrity-check", tag = "media",
    params(("id" = Uuid, Path)), responses((status = 200, body = Media)),
)]
pub async fn check_media_integrity(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(media_id): Path<Uuid>,
) -> Result<Json<Media>> {
    let record = find_visible_media_record(&state, &caller, media_id).await?;
    let record = verify_records(&state, vec![record], Some(caller.user_id))
        .await?
        .pop()
        .ok_or_else(|| Error::not_found("media item", media_id))?;
    Media::from_record(&state, Viewer::from(&caller), record).map(Json)
}

/// Checks every item of the job. 503 when storage is unreachable, and then no status changes.
#[utoipa::path(
    post, path = "/jobs/{id}/integrity-check", tag = "media",
    params(("id" = Uuid, Path)), responses((status = 200, body = MediaList)),
)]
pub async fn check_job_integrity(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(job_id): Path<Uuid>,
) -> Result<Json<MediaList>> {
    if !is_job_visible(&state, &caller, job_id).await? {
        return Err(Error::not_found("job", job_id));
    }
    let items = verify_job_media(&state, job_id, Some(caller.user_id))
        .await?
        .into_iter()
        .map(|record| Media::from_record(&state, Viewer::from(&caller), record))
        .collect::<Result<_>>()?;
    Ok(Json(MediaList { items }))
}

/// Checks the job's items, stores the results and returns the items in capture order.
///
/// A storage outage is `Error::Unavailable` and changes no status. `actor_id` is the user who asked.
pub async fn verify_job_media(
    state: &AppState,
    job_id: Uuid,
    actor_id: Option<Uuid>,
) -> Result<Vec<MediaRecord>> {
    let records = list_media_records(&state.pool, &[job_id]).await?;
    verify_records(state, records, actor_id).await
}

/// Checks the items that have gone longest without a check.
pub async fn recheck_stored_media(state: &AppState) -> Result<()> {
    let now = state.now();
    let media_ids = sqlx::query_scalar!(
        "WITH due AS MATERIALIZED (
             SELECT id FROM media WHERE recheck_due_at <= $1
             ORDER BY recheck_due_at LIMIT $2 FOR UPDATE SKIP LOCKED
         )
         UPDATE media SET recheck_due_at = $3 FROM due WHERE media.id = due.id RETURNING media.id",
        now,
        RECHECK_BATCH_SIZE,
        now + RECHECK_RETRY_DELAY,
    )
    .fetch_all(&state.pool)
    .await?;
    if !media_ids.is_empty() {
        let records = select_records(&state.pool, &[], &media_ids).await?;
        verify_records(state, records, None).await?;
    }
    Ok(())
}

/// Returns the records as they were checked, each with its new status.
pub(super) async fn verify_records(
    state: &AppState,
    records: Vec<MediaRecord>,
    actor_id: Option<Uuid>,
) -> Result<Vec<MediaRecord>> {
    let checked_at = state.now();
    // One task an item spreads the hashing over the cores.
    let records: Vec<_> = stream::iter(records)
        .map(|record| {
            let check = check_record(state.clone(), record, checked_at);
            AbortOnDropHandle::new(tokio::spawn(check))
        })
        .buffered(CONCURRENT_ITEM_COUNT)
        .map(|result| result?)
        .try_collect()
        .await?;
    save_results(state, &records, actor_id, checked_at).await?;
    Ok(records)
}

async fn check_record(
    state: AppState,
    mut record: MediaRecord,
    checked_at: DateTime<Utc>,
) -> Result<MediaRecord> {
    let is_intact = is_record_signed(&state.config, &record)
        && record.received_sha256 == record.sha256
        && has_stored_hash(&state, &record, MediaFile::Original, &record.sha256).await?
        && are_derived_files_intact(&state, &record).await?;
    record.integrity_status = if is_intact {
        IntegrityStatus::Verified
    } else {
        IntegrityStatus::Failed
    };
    record.integrity_checked_at = checked_at;
    Ok(record)
}

async fn are_derived_files_intact(state: &AppState, record: &MediaRecord) -> Result<bool> {
    let is_photo = record.kind == MediaKind::Photo;
    let is_ready = record.processing_state == ProcessingState::Ready;
    #[rustfmt::skip]
    let files = [
        (MediaFile::Thumbnail, is_photo || is_ready, &record.thumbnail_sha256, &record.thumbnail_signature),
        (MediaFile::StampedVideo, !is_photo && is_ready, &record.stamped_sha256, &record.stamped_signature),
    ];
    for (file, is_required, sha256, signature) in files {
        let is_intact = match sha256 {
            None => !is_required,
            Some(sha256) => {
                let payload = format_file_payload(record, file, sha256);
                is_signature_valid(&state.config, &payload, signature.as_deref())
                    && has_stored_hash(state, record, file, sha256).await?
            }
        };
        if !is_intact {
            return Ok(false);
        }
    }
    Ok(true)
}

async fn has_stored_hash(
    state: &AppState,
    record: &MediaRecord,
    file: MediaFile,
    expected_sha256: &str,
) -> Result<bool> {
    let key = record.format_file_key(file, expected_sha256);
    Ok(state.storage.hash_object(&key).await?.as_deref() == Some(expected_sha256))
}

/// Skips an item that was deleted or resent during the check. Rows are locked in id order,
/// so concurrent checks neither deadlock nor log one failure twice.
async fn save_results(
    state: &AppState,
    records: &[MediaRecord],
    actor_id: Option<Uuid>,
    checked_at: DateTime<Utc>,
) -> Result<()> {
    let ids: Vec<_> = records.iter().map(|record| record.id).collect();
    let hashes: Vec<_> = records
        .iter()
        .map(|record| record.received_sha256.clone())
        .collect();
    let statuses: Vec<_> = records
        .iter()
        .map(|record| record.integrity_status)
        .collect();

    let mut transaction = state.pool.begin().await?;
    let changed_ids = sqlx::query_scalar!(
        "WITH result AS (
             SELECT id, status, status <> integrity_status AS is_changed
             FROM media JOIN unnest($1::uuid[], $2::text[], $3::integrity_status[])
                  AS checked (id, received_sha256, status) USING (id, received_sha256)
             ORDER BY id FOR NO KEY UPDATE OF media
         ), updated AS (
             UPDATE media SET integrity_status = status, integrity_checked_at = $4, recheck_due_at = $5
             FROM result WHERE media.id = result.id
         )
         SELECT id FROM result WHERE is_changed",
        &ids,
        &hashes,
        statuses as Vec<IntegrityStatus>,
        checked_at,
        checked_at + RECHECK_INTERVAL,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let changed_ids = BTreeSet::from_iter(changed_ids);
    for record in records
        .iter()
        .filter(|record| changed_ids.contains(&record.id))
    {
        match record.integrity_status {
            IntegrityStatus::Failed => log_failure(&mut transaction, record, actor_id).await?,
            IntegrityStatus::Verified => {
                publish_job_change(&mut transaction, record.job_id).await?
            }
        }
    }
    Ok(transaction.commit().await?)
}

/// Adds the failure to the job's timeline and the owner's review list.
pub(super) async fn log_failure(
    connection: &mut PgConnection,
    record: &MediaRecord,
    actor_id: Option<Uuid>,
) -> Result<()> {
    let (job_id, media_id, checked_at) = (record.job_id, record.id, record.integrity_checked_at);
    tracing::warn!(%media_id, "integrity check failed");
    let event = NewJobEvent {
        job_id,
        actor_id,
        kind: JobEventKind::IntegrityFailed,
        details: JobEventDetails {
            media_id: Some(media_id),
            sha256: Some(record.sha256.clone()),
            ..Default::default()
        },
        occurred_at: checked_at,
        received_at: checked_at,
    };
    record_job_event(connection, event).await?;
    let subject = ReviewSubject::IntegrityFailure { job_id, media_id };
    record_review_entry(connection, record.business_id, subject, checked_at).await
}
