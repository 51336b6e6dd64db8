//! A media item's row, and the keys of its stored files.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::Caller;
use crate::position::Position;
use crate::storage::format_business_prefix;
use crate::{AppState, Error, Result};

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_kind", rename_all = "snake_case")]
pub enum MediaKind {
    Photo,
    Video,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "media_phase", rename_all = "snake_case")]
pub enum MediaPhase {
    Before,
    After,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "integrity_status", rename_all = "snake_case")]
pub enum IntegrityStatus {
    Verified,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "processing_state", rename_all = "snake_case")]
pub enum ProcessingState {
    Ready,
    Stamping,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "review_flag", rename_all = "snake_case")]
pub enum ReviewFlag {
    OffSite,
    MockLocation,
    ClockSkew,
    UploadedAfterUnassignment,
    AutoClosed,
}

/// One of the stored files of a media item.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum MediaFile {
    Original,
    /// For a video, a frame of the stamped copy.
    Thumbnail,
    StampedVideo,
}

#[derive(Clone)]
pub struct MediaRecord {
    pub id: Uuid,
    pub business_id: Uuid,
    pub job_id: Uuid,
    pub taken_by: Uuid,
    pub taken_by_name: String,
    pub kind: MediaKind,
    pub phase: MediaPhase,
    pub captured_at: DateTime<Utc>,
    pub received_at: DateTime<Utc>,
    pub lat: f64,
    pub lon: f64,
    pub accuracy_m: f64,
    pub address: Option<String>,
    pub resolved_address: Option<String>,
    pub stamp_text: String,
    pub sha256: String,
    pub received_sha256: String,
    pub signature: Option<Vec<u8>>,
    pub thumbnail_sha256: Option<String>,
    pub thumbnail_signature: Option<Vec<u8>>,
    pub stamped_sha256: Option<String>,
    pub stamped_signature: Option<Vec<u8>>,
    pub duration_s: Option<i32>,
    pub distance_m: f64,
    pub review_flags: Vec<ReviewFlag>,
    pub integrity_status: IntegrityStatus,
    pub integrity_checked_at: DateTime<Utc>,
    pub processing_state: ProcessingState,
}

impl MediaFile {
    pub(super) fn get_name(self) -> &'static str {
        match self {
            Self::Original => "original",
            Self::Thumbnail => "thumbnail",
            Self::StampedVideo => "stamped",
        }
    }
}

pub(super) fn format_media_prefix(business_id: Uuid, media_id: Uuid) -> String {
    format!("{}media/{media_id}/", format_business_prefix(business_id))
}

impl MediaRecord {
    pub fn get_position(&self) -> Position {
        Position {
            lat: self.lat,
            lon: self.lon,
        }
    }

    /// `None` for a file that was not made.
    pub fn get_file_key(&self, file: MediaFile) -> Option<String> {
        let sha256 = match file {
            MediaFile::Original => &self.received_sha256,
            MediaFile::Thumbnail => self.thumbnail_sha256.as_ref()?,
            MediaFile::StampedVideo => self.stamped_sha256.as_ref()?,
        };
        Some(self.format_file_key(file, sha256))
    }

    /// The key holds 128 bits of the content's hash, so concurrent writers never replace a file with other bytes.
    pub(super) fn format_file_key(&self, file: MediaFile, sha256: &str) -> String {
        let extension = match (file, self.kind) {
            (MediaFile::Thumbnail, _) | (_, MediaKind::Photo) => "jpg",
            (_, MediaKind::Video) => "mp4",
        };
        let prefix = format_media_prefix(self.business_id, self.id);
        format!("{prefix}{}-{sha256:.32}.{extension}", file.get_name())
    }

    /// The file to show at full size: none while a video waits for its stamp.
    pub fn get_display_file(&self) -> Option<MediaFile> {
        match (self.kind, self.processing_state) {
            (_, ProcessingState::Stamping) => None,
            (MediaKind::Video, ProcessingState::Ready) => Some(MediaFile::StampedVideo),
            _ => Some(MediaFile::Original),
        }
    }
}

/// In capture order. The caller has already checked access to the jobs.
pub async fn list_media_records(
    executor: impl PgExecutor<'_>,
    job_ids: &[Uuid],
) -> Result<Vec<MediaRecord>> {
    select_records(executor, job_ids, &[]).await
}

/// Checks no access.
pub async fn find_media_record(
    executor: impl PgExecutor<'_>,
    media_id: Uuid,
) -> Result<Option<MediaRecord>> {
    Ok(select_records(executor, &[], &[media_id]).await?.pop())
}

/// 404 outside the caller's business, assignment or history window.
pub async fn find_visible_media_record(
    state: &AppState,
    caller: &Caller,
    media_id: Uuid,
) -> Result<MediaRecord> {
    match find_media_record(&state.pool, media_id).await? {
        Some(record) if is_job_visible(state, caller, record.job_id).await? => Ok(record),
        _ => Err(Error::not_found("media item", media_id)),
    }
}

pub(super) async fn is_job_visible(
    state: &AppState,
    caller: &Caller,
    job_id: Uuid,
) -> Result<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM jobs WHERE id = $1 AND is_job_visible(jobs, $2, $3, $4)) AS "is_visible!""#,
        job_id,
        caller.business_id,
        caller.get_staff_id(),
        caller.history_cutoff,
    )
    .fetch_one(&state.pool)
    .await?)
}

pub(super) async fn select_records(
    executor: impl PgExecutor<'_>,
    job_ids: &[Uuid],
    media_ids: &[Uuid],
) -> Result<Vec<MediaRecord>> {
    Ok(sqlx::query_as!(
        MediaRecord,
        r#"SELECT media.id, jobs.business_id, job_id, taken_by, users.name AS taken_by_name,
                  kind AS "kind: _", phase AS "phase: _", captured_at, received_at, lat, lon,
                  accuracy_m, address, resolved_address, stamp_text, sha256, received_sha256,
                  signature, thumbnail_sha256, thumbnail_signature, stamped_sha256,
                  stamped_signature, duration_s, distance_m, review_flags AS "review_flags: _",
                  integrity_status AS "integrity_status: _", integrity_checked_at,
                  processing_state AS "processing_state: _"
           FROM media
           JOIN jobs ON jobs.id = media.job_id
           JOIN users ON users.id = media.taken_by
           WHERE job_id = ANY($1) OR media.id = ANY($2)
           ORDER BY captured_at, media.id"#,
        job_ids,
        media_ids,
    )
    .fetch_all(executor)
    .await?)
}
