//! Decodes photos within fixed bounds and makes their thumbnails.

use std::path::PathBuf;

use image::ImageFormat;
use tokio::sync::Semaphore;

use crate::blocking::run_blocking;
use crate::images::{decode_image, encode_jpeg};
use crate::{Error, Result};

/// The longer side.
pub const THUMBNAIL_SIZE_PX: u32 = 800;
const THUMBNAIL_QUALITY: u8 = 78;
const MAX_SIDE_PX: u32 = 10_000;
const START_OF_SCAN_MARKER: [u8; 2] = [0xFF, 0xDA];
const END_OF_IMAGE_MARKER: [u8; 2] = [0xFF, 0xD9];

/// Each decode holds a core and the decoded pixels.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

/// Returns an upright JPEG, or 422 `media_unreadable`.
pub async fn create_thumbnail(photo_path: PathBuf) -> Result<Vec<u8>> {
    run_blocking(&DECODE_PERMITS, move || {
        let bytes = std::fs::read(photo_path)?;
        let thumbnail = decode_image(&bytes, ImageFormat::Jpeg, MAX_SIDE_PX, THUMBNAIL_SIZE_PX)
            .map_err(|error| create_unreadable_error(&error.to_string()))?;
        if is_truncated(&bytes) {
            return Err(create_unreadable_error(
                "the end-of-image marker is missing",
            ));
        }
        Ok(encode_jpeg(&thumbnail, THUMBNAIL_QUALITY).map_err(anyhow::Error::from)?)
    })
    .await?
}

/// The decoder fills missing rows with gray and reports no error, and those rows hold the stamp band.
fn is_truncated(jpeg: &[u8]) -> bool {
    find_scan_data(jpeg).is_none_or(|data| !data.windows(2).any(|pair| pair == END_OF_IMAGE_MARKER))
}

/// Skips the header segments, since an EXIF thumbnail among them has an end-of-image marker of its own.
fn find_scan_data(jpeg: &[u8]) -> Option<&[u8]> {
    let mut rest = jpeg.get(2..)?;
    while !rest.starts_with(&START_OF_SCAN_MARKER) {
        let segment_length = match *rest {
            [0xFF, 0x01..=0xFE, high, low, ..] => 2 + usize::from(u16::from_be_bytes([high, low])),
            // Padding between segments.
            _ => 1,
        };
        rest = rest.get(segment_length..)?;
    }
    Some(rest)
}

fn create_unreadable_error(cause: &str) -> Error {
    let detail = format!(
        "file must be a complete JPEG of at most {MAX_SIDE_PX} px a side and 55 megapixels: {cause}"
    );
    Error::unprocessable("media_unreadable", detail)
}
