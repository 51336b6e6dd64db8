//! Wraps a JPEG in a one-page PDF.
//!
//! typst decodes every raster image, although its export embeds a JPEG unchanged.
//! It copies a PDF image without decoding, which saves that time and memory.

use std::io::Cursor;

use image::codecs::jpeg::JpegDecoder;
use image::{ImageDecoder, ImageResult};
use pdf_writer::{Content, Filter, Finish, Name, Pdf, Rect, Ref};

const IMAGE_NAME: Name = Name(b"Photo");

pub struct JpegPage {
    pub pdf: Vec<u8>,
    /// Height divided by width.
    pub aspect_ratio: f64,
}

/// Reads only the header of `jpeg`. One pixel becomes one point.
pub fn create_jpeg_page(jpeg: &[u8]) -> ImageResult<JpegPage> {
    let decoder = JpegDecoder::new(Cursor::new(jpeg))?;
    let (width_px, height_px) = decoder.dimensions();
    let (width, height) = (width_px as f32, height_px as f32);
    let [catalog_id, tree_id, page_id, content_id, image_id] = [1, 2, 3, 4, 5].map(Ref::new);

    let mut pdf = Pdf::new();
    pdf.catalog(catalog_id).pages(tree_id);
    pdf.pages(tree_id).kids([page_id]).count(1);
    pdf.page(page_id)
        .parent(tree_id)
        .media_box(Rect::new(0.0, 0.0, width, height))
        .contents(content_id)
        .resources()
        .x_objects()
        .pair(IMAGE_NAME, image_id);

    let mut content = Content::new();
    content
        .transform([width, 0.0, 0.0, height, 0.0, 0.0])
        .x_object(IMAGE_NAME);
    pdf.stream(content_id, &content.finish());

    let mut image = pdf.image_xobject(image_id, jpeg);
    image.filter(Filter::DctDecode);
    image
        .width(width_px as i32)
        .height(height_px as i32)
        .bits_per_component(8);
    if decoder.color_type().has_color() {
        image.color_space().device_rgb();
    } else {
        image.color_space().device_gray();
    }
    image.finish();

    Ok(JpegPage {
        pdf: pdf.finish(),
        aspect_ratio: f64::from(height_px) / f64::from(width_px),
    })
}
