//! Loads a report's thumbnails and fits them into its size limit.

use std::num::NonZeroUsize;
use std::thread;

use bytes::Bytes;
use futures_util::{StreamExt, TryStreamExt, stream};
use image::ImageFormat;
use sha2::{Digest, Sha256};

use crate::images::{decode_image, encode_jpeg};
use crate::media::{MediaFile, MediaRecord, THUMBNAIL_SIZE_PX};
use crate::{AppState, Result};

const MIN_SIDE_PX: u32 = 64;
const DOWNSCALED_QUALITY: u8 = 72;
const CONCURRENT_READ_COUNT: usize = 8;

/// `None` for an item whose thumbnail is absent or differs from its hash.
pub type Thumbnails = Vec<Option<Bytes>>;

/// In the order of `media`.
pub async fn load_thumbnails(state: &AppState, media: &[MediaRecord]) -> Result<Thumbnails> {
    let reads: Vec<_> = media
        .iter()
        .map(|item| load_thumbnail(state, item))
        .collect();
    stream::iter(reads)
        .buffered(CONCURRENT_READ_COUNT)
        .try_collect()
        .await
}

async fn load_thumbnail(state: &AppState, item: &MediaRecord) -> Result<Option<Bytes>> {
    let Some(key) = item.get_file_key(MediaFile::Thumbnail) else {
        return Ok(None);
    };
    let bytes = state.storage.read_object(&key).await?;
    Ok(bytes.filter(|bytes| Some(hex::encode(Sha256::digest(bytes))) == item.thumbnail_sha256))
}

/// Downscales until the images total at most `max_total_bytes`. A PDF embeds JPEGs unchanged.
pub fn fit_thumbnails(thumbnails: Thumbnails, max_total_bytes: usize) -> Thumbnails {
    let mut side_px = THUMBNAIL_SIZE_PX;
    loop {
        let images = if side_px == THUMBNAIL_SIZE_PX {
            thumbnails.clone()
        } else {
            map_in_parallel(&thumbnails, |jpeg| downscale_jpeg(jpeg.as_ref()?, side_px))
        };
        let total_bytes: usize = images.iter().flatten().map(Bytes::len).sum();
        if total_bytes <= max_total_bytes || side_px == MIN_SIDE_PX {
            return images;
        }
        // Size falls a little slower than area, so aim below the limit.
        side_px = scale_side(side_px, 0.9 * max_total_bytes as f64 / total_bytes as f64);
    }
}

/// Keeps the order, and uses one thread for each core.
fn map_in_parallel<T: Sync, U: Send>(items: &[T], convert: impl Fn(&T) -> U + Sync) -> Vec<U> {
    let thread_count = thread::available_parallelism().map_or(1, NonZeroUsize::get);
    let chunks = items.chunks(items.len().div_ceil(thread_count).max(1));
    thread::scope(|scope| {
        let threads: Vec<_> = chunks
            .map(|chunk| scope.spawn(|| chunk.iter().map(&convert).collect::<Vec<_>>()))
            .collect();
        threads
            .into_iter()
            .flat_map(|thread| thread.join().expect("an image thread panicked"))
            .collect()
    })
}

fn scale_side(side_px: u32, area_ratio: f64) -> u32 {
    ((f64::from(side_px) * area_ratio.sqrt()) as u32).max(MIN_SIDE_PX)
}

fn downscale_jpeg(jpeg: &[u8], side_px: u32) -> Option<Bytes> {
    let image = decode_image(jpeg, ImageFormat::Jpeg, THUMBNAIL_SIZE_PX, side_px).ok()?;
    Some(encode_jpeg(&image, DOWNSCALED_QUALITY).ok()?.into())
}

#[cfg(test)]
mod tests {
    use image::{GrayImage, Luma};

    use super::*;

    fn generate_noise(width: u32, height: u32) -> Option<Bytes> {
        let image =
            GrayImage::from_fn(width, height, |x, y| Luma([(x * x * 31 + y * y * x) as u8]));
        Some(encode_jpeg(&image.into(), 78).unwrap().into())
    }

    #[test]
    fn fit_thumbnails_keeps_images_that_fit() {
        let thumbnails = vec![generate_noise(800, 16), None];

        assert_eq!(fit_thumbnails(thumbnails.clone(), 100_000), thumbnails);
    }

    #[test]
    fn fit_thumbnails_downscales_to_the_byte_limit() {
        let images = fit_thumbnails(vec![generate_noise(800, 200); 4], 40_000);

        let sizes: Vec<_> = images.iter().flatten().map(Bytes::len).collect();
        assert_eq!(sizes.len(), 4);
        assert!(sizes.iter().sum::<usize>() <= 40_000, "sizes: {sizes:?}");
    }
}
