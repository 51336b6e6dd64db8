//! Draws a video's stamp band. ffmpeg receives only pixels, so no text can become filter syntax.

use anyhow::Context;
use typst::foundations::dict;
use typst::utils::Scalar;
use typst_render::RenderOptions;

use crate::typesetting::compile_document;

const TEMPLATE: &str = include_str!("../../templates/stamp_band.typ");

/// Returns a PNG as wide as the frame and as tall as the wrapped text. This holds a core.
pub fn render_stamp_band(
    stamp_text: &str,
    (frame_width, frame_height): (u32, u32),
) -> anyhow::Result<Vec<u8>> {
    let inputs = dict! {
        "stamp_text" => stamp_text,
        "frame_width" => frame_width,
        "frame_height" => frame_height,
    };
    let document = compile_document(TEMPLATE, inputs)?;
    let page = document.pages().first().context("the band has no page")?;
    let options = RenderOptions {
        pixel_per_pt: Scalar::ONE,
        render_bleed: false,
    };
    Ok(typst_render::render(page, &options).encode_png()?)
}

#[cfg(test)]
mod tests {
    use typst::layout::{Frame, FrameItem};

    use super::*;

    fn collect_drawn_text(frame: &Frame) -> String {
        let read_item = |(_, item): &(_, FrameItem)| match item {
            FrameItem::Group(group) => collect_drawn_text(&group.frame),
            FrameItem::Text(text) => {
                assert!(
                    text.glyphs.iter().all(|glyph| glyph.id != 0),
                    "missing glyph"
                );
                text.text.to_string()
            }
            _ => String::new(),
        };
        frame.items().map(read_item).collect()
    }

    fn measure_band(stamp_text: &str, frame_size: (u32, u32)) -> (u32, u32) {
        let png = render_stamp_band(stamp_text, frame_size).unwrap();
        let band = image::load_from_memory(&png).unwrap();
        (band.width(), band.height())
    }

    #[test]
    fn template_draws_markup_and_accented_characters_literally() {
        let stamp_text = r#"12 O'Brien St: 100% Städtle #x *b* $y$ "é" -- ±6"#;
        let inputs =
            dict! { "stamp_text" => stamp_text, "frame_width" => 1280, "frame_height" => 720 };

        let document = compile_document(TEMPLATE, inputs).unwrap();

        assert_eq!(collect_drawn_text(&document.pages()[0].frame), stamp_text);
    }

    #[test]
    fn render_stamp_band_sizes_one_line_from_the_shorter_side() {
        assert_eq!(measure_band("44.05207", (1280, 768)), (1280, 63));
    }

    #[test]
    fn render_stamp_band_wraps_a_word_wider_than_the_frame() {
        assert_eq!(measure_band(&"0".repeat(80), (768, 1280)), (768, 96));
    }
}
