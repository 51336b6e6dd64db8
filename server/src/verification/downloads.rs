//! The files behind a verification link. Each request checks the link again.

use axum::extract::State;
use axum::http::{HeaderMap, HeaderValue, header};
use axum::response::Response;
use uuid::Uuid;

use super::link::open_visible_report;
use crate::files::stream_object;
use crate::http::Path;
use crate::http::rate_limit::PublicRateLimit;
use crate::media::{MediaFile, find_media_record};
use crate::{AppState, Error, Result};

/// The PDF as issued.
#[utoipa::path(get, path = "/verify/{token}/pdf", tag = "verification", security(()),
    params(("token" = String, Path)),
    responses((status = OK, description = "The PDF", content_type = "application/pdf")))]
pub async fn get_public_pdf(
    _: PublicRateLimit,
    State(state): State<AppState>,
    Path(token): Path<String>,
    headers: HeaderMap,
) -> Result<Response> {
    let report = open_visible_report(&state, &token).await?;
    let file_name = report.format_file_name(&report.parse_summary()?);
    let disposition = HeaderValue::try_from(format!("attachment; filename=\"{file_name}\""))
        .map_err(anyhow::Error::from)?;
    let mut response = stream_object(&state, &report.format_storage_key(), &headers).await?;
    response
        .headers_mut()
        .insert(header::CONTENT_DISPOSITION, disposition);
    Ok(response)
}

/// One stored file of an item of the report's job. Accepts one `Range`.
#[utoipa::path(get, path = "/verify/{token}/media/{id}/{file}", tag = "verification", security(()),
    params(("token" = String, Path), ("id" = Uuid, Path),
           ("file" = String, Path, description = "`original`, `thumbnail` or `stamped_video`")),
    responses((status = OK, description = "The file"), (status = 206, description = "The requested range")))]
pub async fn get_public_media(
    _: PublicRateLimit,
    State(state): State<AppState>,
    Path((token, media_id, file)): Path<(String, Uuid, MediaFile)>,
    headers: HeaderMap,
) -> Result<Response> {
    let report = open_visible_report(&state, &token).await?;
    let key = find_media_record(&state.pool, media_id)
        .await?
        .filter(|item| item.job_id == report.job_id)
        .and_then(|item| item.get_file_key(file))
        .ok_or_else(|| Error::not_found("file of media item", media_id))?;
    stream_object(&state, &key, &headers).await
}
