//! `POST /media`.

mod body;
mod metadata;
mod persistence;
mod target;

pub use metadata::check_sha256;
pub use target::{UploadTarget, find_upload_target, lock_media_id};

use axum::extract::multipart::MultipartRejection;
use axum::extract::{DefaultBodyLimit, Multipart, State};
use axum::middleware::map_request;
use serde::Serialize;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::listing::Media;
use super::record::{find_media_record, is_job_visible};
use crate::files::Viewer;
use crate::http::{Json, Staff};
use crate::{AppState, Error, Result};
use metadata::{MediaMetadata, Receipt};

#[derive(ToSchema)]
#[expect(dead_code, reason = "describes the multipart body in openapi.json")]
struct MediaUpload {
    /// A JSON text part. It must precede `file`.
    metadata: MediaMetadata,
    /// A JPEG of at most 30 MB, or an MP4 or QuickTime video of at most 250 MB and 65 s.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}

#[derive(Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
enum UploadStatus {
    Uploaded,
    /// The bytes do not match the hash. The file can be sent again.
    IntegrityFailed,
    /// The item was deleted, and an upload cannot restore it.
    Deleted,
}

#[derive(Serialize, ToSchema)]
struct UploadResult {
    status: UploadStatus,
    /// The hash that the server computed.
    sha256: String,
    /// Null for a deleted item, and for a former assignee.
    media: Option<Media>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_media))
        .layer(DefaultBodyLimit::max(body::MAX_BODY_BYTES))
        .layer(map_request(body::drain_unread_body))
}

/// Stores a photo or video from the job's current or former assignee, whatever the job's status.
///
/// Refuses a file with 413, or with 422 `media_unreadable` or `video_too_long`.
#[utoipa::path(
    post, path = "/media", tag = "media",
    request_body(content = MediaUpload, content_type = "multipart/form-data"),
    responses((status = 200, body = UploadResult)),
)]
async fn upload_media(
    State(state): State<AppState>,
    Staff(caller): Staff,
    multipart: Result<Multipart, MultipartRejection>,
) -> Result<Json<UploadResult>> {
    // Read before the transfer, so that a slow upload is not clock skew.
    let started_at = state.now();
    let mut multipart = multipart
        .map_err(|rejection| Error::unprocessable("validation_failed", rejection.body_text()))?;
    let metadata = body::read_metadata(&mut multipart).await?;
    let job =
        find_upload_target(&mut *state.pool.acquire().await?, &caller, metadata.job_id).await?;
    let (file_path, sha256) = body::receive_file(&mut multipart, metadata.kind).await?;

    let receipt = Receipt {
        started_at,
        finished_at: state.now(),
        sha256: sha256.clone(),
    };
    let record = metadata.into_record(&caller, &job, receipt);
    let (media_id, declared_sha256) = (record.id, record.sha256.clone());
    let status = persistence::save_upload(&state, record, &file_path).await?;

    let mut media = None;
    if is_job_visible(&state, &caller, job.id).await?
        && let Some(record) = find_media_record(&state.pool, media_id).await?
    {
        media = Some(Media::from_record(&state, Viewer::from(&caller), record)?);
    }
    Ok(Json(UploadResult {
        status,
        // A replay of a success confirms the stored file, even if this attempt's bytes differ.
        sha256: if status == UploadStatus::Uploaded {
            declared_sha256
        } else {
            sha256
        },
        media,
    }))
}
