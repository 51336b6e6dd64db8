//! Media items as the API shows them.

use std::collections::HashMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{
    IntegrityStatus, MediaFile, MediaKind, MediaPhase, MediaRecord, ProcessingState, ReviewFlag,
    list_media_records,
};
use crate::files::{StoredFile, Viewer, create_file_url};
use crate::{AppState, Result};

const MAX_PREVIEW_COUNT: i64 = 3;

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Media {
    pub id: Uuid,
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
    /// The address in the stamp; null if it was unavailable at capture.
    pub address: Option<String>,
    /// Looked up later for an item stamped without an address.
    pub resolved_address: Option<String>,
    pub stamp_text: String,
    /// The hash computed on the phone.
    pub sha256: String,
    pub duration_s: Option<i32>,
    /// From the job's site as it was at receipt.
    pub distance_m: f64,
    pub integrity_status: IntegrityStatus,
    pub integrity_checked_at: DateTime<Utc>,
    /// Empty unless the caller is the owner.
    pub review_flags: Vec<ReviewFlag>,
    pub processing_state: ProcessingState,
    pub thumbnail_url: Option<String>,
    /// The photo or the stamped video. Null while stamping, and the original if stamping failed.
    pub remote_url: Option<String>,
}

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewMedia {
    pub id: Uuid,
    pub kind: MediaKind,
    pub phase: MediaPhase,
    pub thumbnail_url: Option<String>,
}

impl Media {
    pub fn from_record(state: &AppState, viewer: Viewer, record: MediaRecord) -> Result<Self> {
        let thumbnail = record.thumbnail_sha256.is_some();
        Ok(Self {
            thumbnail_url: create_media_url(
                state,
                viewer,
                record.id,
                thumbnail.then_some(MediaFile::Thumbnail),
            )?,
            remote_url: create_media_url(state, viewer, record.id, record.get_display_file())?,
            review_flags: if viewer.is_owner() {
                record.review_flags
            } else {
                Vec::new()
            },
            id: record.id,
            job_id: record.job_id,
            taken_by: record.taken_by,
            taken_by_name: record.taken_by_name,
            kind: record.kind,
            phase: record.phase,
            captured_at: record.captured_at,
            received_at: record.received_at,
            lat: record.lat,
            lon: record.lon,
            accuracy_m: record.accuracy_m,
            address: record.address,
            resolved_address: record.resolved_address,
            stamp_text: record.stamp_text,
            sha256: record.sha256,
            duration_s: record.duration_s,
            distance_m: record.distance_m,
            integrity_status: record.integrity_status,
            integrity_checked_at: record.integrity_checked_at,
            processing_state: record.processing_state,
        })
    }
}

/// In capture order. The caller has already checked access to the jobs.
pub async fn list_job_media(
    connection: &mut PgConnection,
    state: &AppState,
    viewer: Viewer,
    job_ids: &[Uuid],
) -> Result<Vec<Media>> {
    list_media_records(connection, job_ids)
        .await?
        .into_iter()
        .map(|record| Media::from_record(state, viewer, record))
        .collect()
}

/// By job id: the first before item, the first after item, then the next one captured.
pub async fn list_preview_media(
    connection: &mut PgConnection,
    state: &AppState,
    viewer: Viewer,
    job_ids: &[Uuid],
) -> Result<HashMap<Uuid, Vec<PreviewMedia>>> {
    let rows = sqlx::query!(
        r#"SELECT job.id AS "job_id!", preview.id AS "id!", preview.kind AS "kind!: MediaKind",
                  preview.phase AS "phase!: MediaPhase", preview.has_thumbnail AS "has_thumbnail!"
           FROM unnest($1::uuid[]) AS job (id)
           CROSS JOIN LATERAL (
               SELECT id, kind, phase, captured_at, thumbnail_sha256 IS NOT NULL AS has_thumbnail,
                      CASE WHEN row_number() OVER (PARTITION BY phase ORDER BY captured_at, id) = 1
                           THEN phase END AS first_of_phase
               FROM media WHERE job_id = job.id
               ORDER BY first_of_phase, captured_at, id LIMIT $2
           ) AS preview
           ORDER BY preview.first_of_phase, preview.captured_at, preview.id"#,
        job_ids,
        MAX_PREVIEW_COUNT,
    )
    .fetch_all(connection)
    .await?;

    let mut previews_by_job: HashMap<_, Vec<_>> = HashMap::new();
    for row in rows {
        let thumbnail = row.has_thumbnail.then_some(MediaFile::Thumbnail);
        previews_by_job
            .entry(row.job_id)
            .or_default()
            .push(PreviewMedia {
                id: row.id,
                kind: row.kind,
                phase: row.phase,
                thumbnail_url: create_media_url(state, viewer, row.id, thumbnail)?,
            });
    }
    Ok(previews_by_job)
}

fn create_media_url(
    state: &AppState,
    viewer: Viewer,
    media_id: Uuid,
    file: Option<MediaFile>,
) -> Result<Option<String>> {
    file.map(|file| create_file_url(state, viewer, StoredFile::Media(media_id, file)))
        .transpose()
}
