//! Decodes photos within fixed bounds and makes their thumbnails.

use std::io::Cursor;
use std::path::PathBuf;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult, Limits};
use tokio::sync::Semaphore;

use crate::{Error, Result};

/// The longer side.
pub const THUMBNAIL_SIZE_PX: u32 = 800;
const THUMBNAIL_QUALITY: u8 = 78;
const MAX_SIDE_PX: u32 = 10_000;
/// Admits a 50-megapixel sensor.
const MAX_DECODED_BYTES: u64 = 160 * 1024 * 1024;
const START_OF_SCAN_MARKER: [u8; 2] = [0xFF, 0xDA];
const END_OF_IMAGE_MARKER: [u8; 2] = [0xFF, 0xD9];

/// Each decode holds a core and up to `MAX_DECODED_BYTES`.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

/// Returns an upright JPEG, or 422 `media_unreadable`.
pub async fn create_thumbnail(photo_path: PathBuf) -> Result<Vec<u8>> {
    let permit = DECODE_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let bytes = std::fs::read(photo_path)?;
        let thumbnail = decode_image(&bytes, ImageFormat::Jpeg, THUMBNAIL_SIZE_PX)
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

/// Returns the image upright, scaled down to at most `max_side_px`. This holds a core.
pub fn decode_image(
    bytes: &[u8],
    format: ImageFormat,
    max_side_px: u32,
) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(MAX_SIDE_PX);
    limits.max_image_height = Some(MAX_SIDE_PX);
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::with_format(Cursor::new(bytes), format);
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // `from_decoder` applies neither the allocation limit nor the orientation.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;

    let mut image = DynamicImage::from_decoder(decoder)?;
    if image.width().max(image.height()) > max_side_px {
        image = image.thumbnail(max_side_px, max_side_px);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

pub fn encode_jpeg(image: &DynamicImage, quality: u8) -> ImageResult<Vec<u8>> {
    let mut bytes = Vec::new();
    image.write_with_encoder(JpegEncoder::new_with_quality(&mut bytes, quality))?;
    Ok(bytes)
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
