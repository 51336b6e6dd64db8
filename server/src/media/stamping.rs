//! The task that burns the stamp band into uploaded videos.

use std::convert::Infallible;
use std::path::Path;
use std::time::Duration;

use anyhow::anyhow;
use chrono::TimeDelta;
use sha2::{Digest, Sha256};
use tokio::io::AsyncReadExt;
use uuid::Uuid;

use super::deletion::request_purge;
use super::ffmpeg::{extract_poster, overlay_band, probe_video};
use super::integrity::verify_records;
use super::record::{MediaFile, MediaRecord, find_media_record};
use super::signature::{format_file_payload, is_record_signed, sign_payload};
use super::stamp_band::render_stamp_band;
use crate::jobs::events::publish_job_change;
use crate::{AppState, Error, Result};

const MAX_ATTEMPT_COUNT: i32 = 3;
/// How long a video waits after its attempt failed or its server was killed.
const LEASE_DURATION: TimeDelta = TimeDelta::seconds(30);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(10);

struct Claim {
    id: Uuid,
    /// Includes the attempt that this claim starts.
    attempt_count: i32,
}

/// Stamps one video at a time until none is due.
pub async fn stamp_pending_videos(state: &AppState) -> Result<()> {
    while let Some(claim) = claim_next_video(state).await? {
        if claim.attempt_count > MAX_ATTEMPT_COUNT {
            mark_failed(state, claim.id).await?;
            continue;
        }
        let result = tokio::select! {
            result = stamp_video(state, claim.id) => result,
            never = renew_lease(state, claim.id) => match never {},
            () = state.shutdown.cancelled() => return discount_attempt(state, claim.id).await,
        };
        match result {
            Ok(()) => {}
            Err(error @ Error::Unavailable(_)) => {
                discount_attempt(state, claim.id).await?;
                return Err(error);
            }
            Err(error) => {
                let error = error.format_causes();
                tracing::warn!(media_id = %claim.id, claim.attempt_count, error, "stamping failed");
                if claim.attempt_count == MAX_ATTEMPT_COUNT {
                    mark_failed(state, claim.id).await?;
                }
            }
        }
    }
    Ok(())
}

async fn claim_next_video(state: &AppState) -> Result<Option<Claim>> {
    let now = state.now();
    Ok(sqlx::query_as!(
        Claim,
        "UPDATE media SET stamp_due_at = $2, stamp_attempt_count = stamp_attempt_count + 1
         WHERE id = (SELECT id FROM media WHERE stamp_due_at <= $1
                     ORDER BY stamp_due_at LIMIT 1 FOR UPDATE SKIP LOCKED)
         RETURNING id, stamp_attempt_count AS attempt_count",
        now,
        now + LEASE_DURATION,
    )
    .fetch_optional(&state.pool)
    .await?)
}

/// A missed renewal can start a second attempt elsewhere. The first to finish is kept.
async fn renew_lease(state: &AppState, media_id: Uuid) -> Infallible {
    loop {
        tokio::time::sleep(LEASE_RENEWAL_INTERVAL).await;
        let renewal = sqlx::query!(
            "UPDATE media SET stamp_due_at = $2 WHERE id = $1 AND processing_state = 'stamping'",
            media_id,
            state.now() + LEASE_DURATION,
        );
        if let Err(error) = renewal.execute(&state.pool).await {
            tracing::warn!(%media_id, %error, "cannot renew the stamping lease");
        }
    }
}

/// An outage or a shutdown says nothing about the video, so it uses none of its attempts.
async fn discount_attempt(state: &AppState, media_id: Uuid) -> Result<()> {
    sqlx::query!(
        "UPDATE media SET stamp_attempt_count = stamp_attempt_count - 1 WHERE id = $1",
        media_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

async fn mark_failed(state: &AppState, media_id: Uuid) -> Result<()> {
    let mut transaction = state.pool.begin().await?;
    let job_id = sqlx::query_scalar!(
        "UPDATE media SET processing_state = 'failed', stamp_due_at = NULL
         WHERE id = $1 AND processing_state = 'stamping' RETURNING job_id",
        media_id,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(job_id) = job_id {
        publish_job_change(&mut transaction, job_id).await?;
    }
    Ok(transaction.commit().await?)
}

async fn stamp_video(state: &AppState, media_id: Uuid) -> Result<()> {
    let Some(record) = find_media_record(&state.pool, media_id).await? else {
        return Ok(());
    };
    let directory = tempfile::TempDir::with_prefix("fieldseal-stamp-")?;
    let [original_path, band_path, stamped_path, poster_path] =
        ["original.mp4", "band.png", "stamped.mp4", "poster.jpg"]
            .map(|file_name| directory.path().join(file_name));

    download_original(state, &record, &original_path).await?;
    let properties = probe_video(&original_path).await?;
    let (stamp_text, frame_size) = (record.stamp_text.clone(), properties.output_size);
    let band =
        tokio::task::spawn_blocking(move || render_stamp_band(&stamp_text, frame_size)).await??;
    tokio::fs::write(&band_path, band).await?;
    overlay_band(&original_path, &properties, &band_path, &stamped_path).await?;
    extract_poster(&stamped_path, &poster_path).await?;

    let stamped = store_file(state, &record, MediaFile::StampedVideo, &stamped_path).await?;
    let poster = store_file(state, &record, MediaFile::Thumbnail, &poster_path).await?;
    mark_ready(state, &record, stamped, poster).await
}

/// The stamped copy gets a signature of its own, so it must not be made from altered bytes or text.
async fn download_original(state: &AppState, record: &MediaRecord, path: &Path) -> Result<()> {
    let key = record.format_file_key(MediaFile::Original, &record.sha256);
    let mut file = tokio::fs::File::create(path).await?;
    let sha256 = state.storage.copy_object_to(&key, &mut file).await?;
    if sha256.as_ref() == Some(&record.sha256) && is_record_signed(&state.config, record) {
        return Ok(());
    }
    verify_records(state, vec![record.clone()], None).await?;
    Err(anyhow!("the original or its row failed the integrity check").into())
}

struct SignedFile {
    sha256: String,
    signature: Vec<u8>,
}

async fn store_file(
    state: &AppState,
    record: &MediaRecord,
    file: MediaFile,
    path: &Path,
) -> Result<SignedFile> {
    let sha256 = hash_file(path).await?;
    let key = record.format_file_key(file, &sha256);
    state.storage.put_file(&key, path).await?;
    let signature = sign_payload(&state.config, &format_file_payload(record, file, &sha256));
    Ok(SignedFile { sha256, signature })
}

async fn hash_file(path: &Path) -> Result<String> {
    let mut file = tokio::fs::File::open(path).await?;
    let mut hasher = Sha256::new();
    let mut buffer = Vec::with_capacity(256 * 1024);
    while file.read_buf(&mut buffer).await? > 0 {
        hasher.update(&buffer);
        buffer.clear();
    }
    Ok(hex::encode(hasher.finalize()))
}

async fn mark_ready(
    state: &AppState,
    record: &MediaRecord,
    stamped: SignedFile,
    poster: SignedFile,
) -> Result<()> {
    let mut transaction = state.pool.begin().await?;
    let update = sqlx::query!(
        "UPDATE media SET processing_state = 'ready', stamp_due_at = NULL, stamped_sha256 = $2,
                          stamped_signature = $3, thumbnail_sha256 = $4, thumbnail_signature = $5
         WHERE id = $1 AND processing_state <> 'ready'",
        record.id,
        stamped.sha256,
        stamped.signature,
        poster.sha256,
        poster.signature,
    )
    .execute(&mut *transaction)
    .await?;
    if update.rows_affected() == 0 {
        request_purge(&mut transaction, record.id).await?;
    } else {
        publish_job_change(&mut transaction, record.job_id).await?;
    }
    Ok(transaction.commit().await?)
}
