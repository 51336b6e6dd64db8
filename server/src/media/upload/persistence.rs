//! Stores an upload's files, then its row, so that a row never names a missing file.

use std::path::Path;

use sha2::{Digest, Sha256};
use sqlx::PgConnection;

use super::UploadStatus;
use super::target::lock_media_id;
use crate::jobs::events::publish_job_change;
use crate::media::deletion::request_purge;
use crate::media::ffmpeg::probe_video;
use crate::media::integrity::{RECHECK_INTERVAL, log_failure};
use crate::media::record::{
    IntegrityStatus, MediaFile, MediaKind, MediaRecord, ProcessingState, find_media_record,
};
use crate::media::signature::{format_file_payload, format_record_payload, sign_payload};
use crate::media::thumbnail::create_thumbnail;
use crate::reviews::{ReviewSubject, record_review_entry};
use crate::{AppState, Error, Result};

enum Attempt {
    First,
    /// The right bytes, after an attempt whose bytes did not match the hash.
    Resend,
    /// Earlier requests already decided the result.
    Settled(UploadStatus),
}

pub async fn save_upload(
    state: &AppState,
    mut record: MediaRecord,
    file_path: &Path,
) -> Result<UploadStatus> {
    let attempt = classify_attempt(&mut *state.pool.acquire().await?, &record).await?;
    if let Attempt::Settled(status) = attempt {
        return Ok(status);
    }
    // No connection is held meanwhile, so the attempt is classified again under the lock.
    store_files(state, &mut record, file_path).await?;
    record.signature = Some(sign_payload(&state.config, &format_record_payload(&record)));

    let mut transaction = state.pool.begin().await?;
    lock_media_id(&mut transaction, record.id).await?;
    let status = match classify_attempt(&mut transaction, &record).await? {
        Attempt::Settled(status) => status,
        Attempt::First if !record.review_flags.is_empty() => {
            let status = write_record(&mut transaction, &record).await?;
            let (job_id, media_id) = (record.job_id, record.id);
            let subject = ReviewSubject::FlaggedMedia { job_id, media_id };
            record_review_entry(
                &mut transaction,
                record.business_id,
                subject,
                record.received_at,
            )
            .await?;
            status
        }
        Attempt::First | Attempt::Resend => write_record(&mut transaction, &record).await?,
    };
    transaction.commit().await?;
    Ok(status)
}

async fn classify_attempt(connection: &mut PgConnection, record: &MediaRecord) -> Result<Attempt> {
    if request_purge(connection, record.id).await? {
        return Ok(Attempt::Settled(UploadStatus::Deleted));
    }
    let Some(stored) = find_media_record(connection, record.id).await? else {
        return Ok(Attempt::First);
    };
    if format_record_payload(&stored) != format_record_payload(record) {
        let detail = format!("id {} was used for a different media item", record.id);
        return Err(Error::unprocessable("idempotency_key_reused", detail));
    }
    Ok(if stored.received_sha256 == stored.sha256 {
        Attempt::Settled(UploadStatus::Uploaded)
    } else if record.integrity_status == IntegrityStatus::Failed {
        Attempt::Settled(UploadStatus::IntegrityFailed)
    } else {
        Attempt::Resend
    })
}

/// Bytes that do not match the hash are kept as evidence even if they cannot be read, and are never stamped.
async fn store_files(state: &AppState, record: &mut MediaRecord, file_path: &Path) -> Result<()> {
    let is_verified = record.integrity_status == IntegrityStatus::Verified;
    match record.kind {
        MediaKind::Photo => match create_thumbnail(file_path.to_owned()).await {
            Ok(thumbnail) => store_thumbnail(state, record, thumbnail).await?,
            Err(Error::Refused { .. }) if !is_verified => {}
            Err(error) => return Err(error),
        },
        MediaKind::Video if is_verified => {
            let duration_s = probe_video(file_path).await?.duration_s;
            record.duration_s = Some(duration_s.round().max(1.0) as i32);
            record.processing_state = ProcessingState::Stamping;
        }
        MediaKind::Video => {}
    }
    let key = record.format_file_key(MediaFile::Original, &record.received_sha256);
    state.storage.put_file(&key, file_path).await
}

async fn store_thumbnail(state: &AppState, record: &mut MediaRecord, jpeg: Vec<u8>) -> Result<()> {
    let sha256 = hex::encode(Sha256::digest(&jpeg));
    let key = record.format_file_key(MediaFile::Thumbnail, &sha256);
    state.storage.put_bytes(&key, jpeg).await?;
    let payload = format_file_payload(record, MediaFile::Thumbnail, &sha256);
    record.thumbnail_signature = Some(sign_payload(&state.config, &payload));
    record.thumbnail_sha256 = Some(sha256);
    record.processing_state = ProcessingState::Ready;
    Ok(())
}

/// A resend replaces what depends on the bytes, and keeps the first attempt's distance and flags.
async fn write_record(connection: &mut PgConnection, record: &MediaRecord) -> Result<UploadStatus> {
    let is_stamping = record.processing_state == ProcessingState::Stamping;
    sqlx::query!(
        "INSERT INTO media (
             id, job_id, taken_by, kind, phase, captured_at, received_at, integrity_checked_at, lat, lon,
             accuracy_m, address, stamp_text, sha256, received_sha256, signature, thumbnail_sha256,
             thumbnail_signature, duration_s, distance_m, review_flags, integrity_status,
             processing_state, stamp_due_at, address_lookup_due_at, recheck_due_at
         ) VALUES ($1, $2, $3, $4, $5, $6, $7, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17,
                   $18, $19, $20, $21, $22, $23, $24, $25)
         ON CONFLICT (id) DO UPDATE SET
             received_sha256 = $14, thumbnail_sha256 = $16, thumbnail_signature = $17, duration_s = $18,
             integrity_status = $21, integrity_checked_at = $7, processing_state = $22, stamp_due_at = $23",
        record.id,
        record.job_id,
        record.taken_by,
        record.kind as _,
        record.phase as _,
        record.captured_at,
        record.received_at,
        record.lat,
        record.lon,
        record.accuracy_m,
        record.address,
        record.stamp_text,
        record.sha256,
        record.received_sha256,
        record.signature,
        record.thumbnail_sha256,
        record.thumbnail_signature,
        record.duration_s,
        record.distance_m,
        &record.review_flags as _,
        record.integrity_status as _,
        record.processing_state as _,
        is_stamping.then_some(record.received_at),
        record.address.is_none().then_some(record.received_at),
        record.received_at + RECHECK_INTERVAL,
    )
    .execute(&mut *connection)
    .await?;

    if record.integrity_status == IntegrityStatus::Failed {
        log_failure(connection, record, Some(record.taken_by)).await?;
        return Ok(UploadStatus::IntegrityFailed);
    }
    publish_job_change(connection, record.job_id).await?;
    Ok(UploadStatus::Uploaded)
}
