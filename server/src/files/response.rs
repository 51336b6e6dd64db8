//! Streams a stored object as an HTTP response.

use axum::body::Body;
use axum::http::{HeaderMap, StatusCode, header};
use axum::response::Response;

use crate::{AppState, Error, Result};

/// Honors a single `Range` in `request_headers`. The key's extension gives the content type.
pub async fn stream_object(
    state: &AppState,
    key: &str,
    request_headers: &HeaderMap,
) -> Result<Response> {
    let range = request_headers
        .get(header::RANGE)
        .and_then(|value| value.to_str().ok())
        .filter(|range| is_single_range(range));
    let object = state
        .storage
        .open_object(key, range)
        .await?
        .ok_or_else(create_missing_file_error)?;

    let mut response = Response::builder()
        .header(header::CONTENT_TYPE, get_content_type(key))
        .header(header::ACCEPT_RANGES, "bytes")
        .header(header::CACHE_CONTROL, "private, max-age=900");
    if let Some(content_length) = object.content_length {
        response = response.header(header::CONTENT_LENGTH, content_length);
    }
    if let Some(content_range) = object.content_range {
        response = response
            .status(StatusCode::PARTIAL_CONTENT)
            .header(header::CONTENT_RANGE, content_range);
    }
    let body = Body::new(object.body.into_inner());
    Ok(response.body(body).map_err(anyhow::Error::from)?)
}

pub(super) fn create_missing_file_error() -> Error {
    Error::refused(
        StatusCode::NOT_FOUND,
        "not_found",
        "the file does not exist",
    )
}

/// S3 supports no other form, and RFC 9110 lets a server answer those with the whole file.
fn is_single_range(range: &str) -> bool {
    let Some((start, end)) = range
        .strip_prefix("bytes=")
        .and_then(|bounds| bounds.split_once('-'))
    else {
        return false;
    };
    let parse_offset = |text: &str| text.parse::<u32>().ok().filter(|_| !text.starts_with('+'));
    match (parse_offset(start), parse_offset(end)) {
        (Some(start), Some(end)) => start <= end,
        (Some(_), None) => end.is_empty(),
        (None, Some(_)) => start.is_empty(),
        (None, None) => false,
    }
}

fn get_content_type(key: &str) -> &'static str {
    match key.rsplit('.').next() {
        Some("jpg") => "image/jpeg",
        Some("png") => "image/png",
        Some("mp4") => "video/mp4",
        Some("pdf") => "application/pdf",
        _ => "application/octet-stream",
    }
}
