//! Reads an upload's multipart body without holding the file in memory.

use std::pin::Pin;
use std::task::{Context, Poll};
use std::time::Duration;

use axum::body::{Body, BodyDataStream};
use axum::extract::Request;
use axum::extract::multipart::{Field, Multipart, MultipartError};
use axum::http::StatusCode;
use futures_util::{Stream, StreamExt};
use sha2::{Digest, Sha256};
use tempfile::TempPath;
use tokio::io::{AsyncWrite, AsyncWriteExt, BufWriter};

use super::metadata::MediaMetadata;
use crate::http::extract::{create_incomplete_body_error, parse_json};
use crate::media::record::MediaKind;
use crate::{Error, Result};

const MAX_METADATA_BYTES: usize = 16 * 1024;
const MAX_PHOTO_BYTES: usize = 30_000_000;
const MAX_VIDEO_BYTES: usize = 250_000_000;
pub const MAX_BODY_BYTES: usize = MAX_VIDEO_BYTES + 1_000_000;
const WRITE_BUFFER_BYTES: usize = 256 * 1024;
const DRAIN_TIMEOUT: Duration = Duration::from_secs(10 * 60);

pub async fn read_metadata(multipart: &mut Multipart) -> Result<MediaMetadata> {
    let mut bytes = Vec::new();
    let field = open_field(multipart, "metadata").await?;
    copy_field(field, &mut bytes, MAX_METADATA_BYTES).await?;
    parse_json::<MediaMetadata>(&bytes)?.validate()
}

/// Returns the temporary file, which is removed on drop, and its SHA-256.
pub async fn receive_file(
    multipart: &mut Multipart,
    kind: MediaKind,
) -> Result<(TempPath, String)> {
    let max_bytes = match kind {
        MediaKind::Photo => MAX_PHOTO_BYTES,
        MediaKind::Video => MAX_VIDEO_BYTES,
    };
    let field = open_field(multipart, "file").await?;
    let (file, path) = tempfile::NamedTempFile::with_prefix("fieldseal-upload-")?.into_parts();
    let mut writer = BufWriter::with_capacity(WRITE_BUFFER_BYTES, tokio::fs::File::from_std(file));
    Ok((path, copy_field(field, &mut writer, max_bytes).await?))
}

async fn open_field<'a>(multipart: &'a mut Multipart, name: &str) -> Result<Field<'a>> {
    let field = multipart.next_field().await.map_err(|error| {
        if error.status() == StatusCode::BAD_REQUEST {
            Error::unprocessable("validation_failed", error.body_text())
        } else {
            convert_read_error(error)
        }
    })?;
    field
        .filter(|field| field.name() == Some(name))
        .ok_or_else(|| {
            Error::invalid_field(name, "required", "the parts must be metadata, then file")
        })
}

/// Returns the SHA-256 of the copied bytes.
async fn copy_field(
    mut field: Field<'_>,
    writer: &mut (impl AsyncWrite + Unpin),
    max_bytes: usize,
) -> Result<String> {
    let mut hasher = Sha256::new();
    let mut byte_count = 0;
    while let Some(chunk) = field.chunk().await.map_err(convert_read_error)? {
        byte_count += chunk.len();
        if byte_count > max_bytes {
            let name = field.name().unwrap_or_default();
            let detail = format!("{name} must be at most {max_bytes} bytes");
            return Err(Error::payload_too_large(detail));
        }
        hasher.update(&chunk);
        writer.write_all(&chunk).await?;
    }
    writer.flush().await?;
    Ok(hex::encode(hasher.finalize()))
}

fn convert_read_error(error: MultipartError) -> Error {
    if error.status() == StatusCode::PAYLOAD_TOO_LARGE {
        Error::payload_too_large(format!("body must be at most {MAX_BODY_BYTES} bytes"))
    } else {
        create_incomplete_body_error()
    }
}

/// Discards the rest of the body after an early response.
///
/// A phone reads the response only after it has sent everything. If the connection closed first,
/// it would see a network error in place of the 401 or refusal, and retry forever.
pub async fn drain_unread_body(request: Request) -> Request {
    request.map(|body| Body::from_stream(DrainOnDrop(body.into_data_stream())))
}

struct DrainOnDrop(BodyDataStream);

impl Stream for DrainOnDrop {
    type Item = <BodyDataStream as Stream>::Item;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<Option<Self::Item>> {
        self.0.poll_next_unpin(context)
    }
}

impl Drop for DrainOnDrop {
    fn drop(&mut self) {
        let mut stream = std::mem::replace(&mut self.0, Body::empty().into_data_stream());
        let drain = async move { while let Some(Ok(_)) = stream.next().await {} };
        tokio::spawn(tokio::time::timeout(DRAIN_TIMEOUT, drain));
    }
}
