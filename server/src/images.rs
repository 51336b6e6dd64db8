//! Bounded image decoding, and JPEG encoding.

use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageFormat, ImageReader, ImageResult, Limits};

/// Admits a 50-megapixel sensor.
const MAX_DECODED_BYTES: u64 = 160 * 1024 * 1024;

/// Returns the image upright, scaled down to at most `max_side_px`. This holds a core.
///
/// Refuses a source over `max_source_side_px` or `MAX_DECODED_BYTES` before decoding it.
pub fn decode_image(
    bytes: &[u8],
    format: ImageFormat,
    max_source_side_px: u32,
    max_side_px: u32,
) -> ImageResult<DynamicImage> {
    let mut limits = Limits::default();
    limits.max_image_width = Some(max_source_side_px);
    limits.max_image_height = Some(max_source_side_px);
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
