//! The logo of a business, stored as a PNG of bounded size without the upload's metadata.

use std::io::Cursor;

use axum::extract::State;
use axum::extract::multipart::{Multipart, MultipartError, MultipartRejection};
use axum::http::StatusCode;
use bytes::Bytes;
use image::{ImageFormat, ImageResult};
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use uuid::Uuid;

use super::details::{Business, load_business};
use crate::blocking::run_blocking;
use crate::http::extract::create_incomplete_body_error;
use crate::http::{Caller, Json, Owner};
use crate::images::decode_image;
use crate::storage::format_business_prefix;
use crate::{AppState, Error, Result};

pub const MAX_LOGO_BODY_BYTES: usize = 5 * 1024 * 1024;
const MAX_SOURCE_SIDE_PX: u32 = 5000;
const MAX_STORED_SIDE_PX: u32 = 512;

/// A decoded source can take 200 MB.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(1);

#[derive(ToSchema)]
pub struct LogoUpload {
    /// A PNG or JPEG of at most 5 MiB and 5000 pixels a side.
    #[schema(value_type = String, format = Binary)]
    file: Bytes,
}

/// Replace the logo
///
/// Every tier can store one; reports print it from Professional up. 422 `invalid_logo`.
#[utoipa::path(
    post, path = "/business/logo", tag = "business",
    request_body(content = LogoUpload, content_type = "multipart/form-data"),
    responses((status = 200, body = Business)),
)]
pub async fn upload_logo(
    State(state): State<AppState>,
    Owner(caller): Owner,
    multipart: Result<Multipart, MultipartRejection>,
) -> Result<Json<Business>> {
    let multipart = multipart.map_err(|rejection| create_logo_error(rejection.body_text()))?;
    let upload = read_upload(multipart).await?;
    let png = run_blocking(&DECODE_PERMITS, move || normalize_logo(&upload.file))
        .await?
        .map_err(create_logo_error)?;

    let key = format!(
        "{}logos/{}.png",
        format_business_prefix(caller.business_id),
        Uuid::now_v7()
    );
    state.storage.put_bytes(&key, png).await?;
    replace_logo_key(&state, &caller, Some(&key)).await
}

/// Remove the logo
#[utoipa::path(delete, path = "/business/logo", tag = "business", responses((status = 200, body = Business)))]
pub async fn delete_logo(
    State(state): State<AppState>,
    Owner(caller): Owner,
) -> Result<Json<Business>> {
    replace_logo_key(&state, &caller, None).await
}

async fn read_upload(mut multipart: Multipart) -> Result<LogoUpload> {
    while let Some(part) = multipart.next_field().await.map_err(map_multipart_error)? {
        if part.name() == Some("file") {
            let file = part.bytes().await.map_err(map_multipart_error)?;
            return Ok(LogoUpload { file });
        }
    }
    Err(Error::invalid_field("file", "required", "file is required"))
}

fn normalize_logo(bytes: &[u8]) -> ImageResult<Vec<u8>> {
    let format = image::guess_format(bytes)?;
    let logo = decode_image(bytes, format, MAX_SOURCE_SIDE_PX, MAX_STORED_SIDE_PX)?;
    let mut png = Cursor::new(Vec::new());
    logo.into_rgba8().write_to(&mut png, ImageFormat::Png)?;
    Ok(png.into_inner())
}

async fn replace_logo_key(
    state: &AppState,
    caller: &Caller,
    key: Option<&str>,
) -> Result<Json<Business>> {
    let previous_key = sqlx::query_scalar!(
        "UPDATE businesses SET logo_key = $2
         FROM (SELECT logo_key FROM businesses WHERE id = $1 FOR NO KEY UPDATE) AS previous
         WHERE id = $1 RETURNING previous.logo_key",
        caller.business_id,
        key,
    )
    .fetch_one(&state.pool)
    .await?;
    // The change is committed. An object left behind is unreachable, and goes with the business.
    if let Some(previous_key) = previous_key
        && let Err(error) = state.storage.delete_object(&previous_key).await
    {
        tracing::warn!(error = error.format_causes(), "previous logo not deleted");
    }
    load_business(state, caller).await.map(Json)
}

fn map_multipart_error(error: MultipartError) -> Error {
    match error.status() {
        StatusCode::PAYLOAD_TOO_LARGE => {
            Error::payload_too_large(format!("body must be at most {MAX_LOGO_BODY_BYTES} bytes"))
        }
        StatusCode::BAD_REQUEST => create_logo_error(error.body_text()),
        _ => create_incomplete_body_error(),
    }
}

fn create_logo_error(cause: impl std::fmt::Display) -> Error {
    let detail = format!(
        "file must be a PNG or JPEG of at most {MAX_SOURCE_SIDE_PX} pixels a side: {cause}"
    );
    Error::unprocessable("invalid_logo", detail)
}
