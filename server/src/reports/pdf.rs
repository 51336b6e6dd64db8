//! Typesets a report with `templates/report.typ`.

use anyhow::anyhow;
use qrcode::QrCode;
use qrcode::render::svg;
use serde::Serialize;
use typst::foundations::{Bytes, Dict, IntoValue, Value, dict};
use typst::visualize::{ExchangeFormat, RasterImage};
use typst_layout::PagedDocument;
use typst_pdf::PdfOptions;
use uuid::Uuid;

use super::images::{Thumbnails, fit_thumbnails};
use super::jpeg_page::create_jpeg_page;
use super::text::Language;
use super::view::ProofView;
use crate::typesetting::{clear_cache, compile_document};
use crate::{Error, Result};

const TEMPLATE: &str = include_str!("../../templates/report.typ");
const SEAL: &str = include_str!("../../templates/verification/seal.svg");
const MAX_PDF_BYTES: usize = 20_000_000;
/// Upper estimates of everything but the photos: fonts and the logo, then each item's text and tags.
const FIXED_OVERHEAD_BYTES: usize = 1_500_000;
const ITEM_OVERHEAD_BYTES: usize = 4_000;
const LETTER_COUNTRIES: [&str; 14] = [
    "BZ", "CA", "CL", "CO", "CR", "DO", "GT", "MX", "NI", "PA", "PH", "PR", "SV", "US",
];

pub struct ReportContent {
    pub language: Language,
    /// ISO 3166-1 alpha-2. It selects Letter or A4.
    pub country: String,
    pub view: ProofView,
    /// Names the item of each element of `thumbnails`.
    pub media_ids: Vec<Uuid>,
    pub thumbnails: Thumbnails,
    pub logo_png: Option<bytes::Bytes>,
    pub verification_url: String,
}

/// This holds a core, and every core while it downscales, so call it from `spawn_blocking`.
pub fn render_pdf(content: ReportContent) -> Result<Vec<u8>> {
    let result = typst_pdf::pdf(&lay_out_report(content)?, &PdfOptions::default());
    clear_cache();
    let pdf = result.map_err(|errors| anyhow!("PDF export failed: {errors:?}"))?;
    if pdf.len() >= MAX_PDF_BYTES {
        let detail = format!(
            "the PDF must be under {MAX_PDF_BYTES} bytes, is {}",
            pdf.len()
        );
        return Err(Error::payload_too_large(detail));
    }
    Ok(pdf)
}

fn lay_out_report(content: ReportContent) -> anyhow::Result<PagedDocument> {
    let overhead_bytes = FIXED_OVERHEAD_BYTES + ITEM_OVERHEAD_BYTES * content.thumbnails.len();
    let jpegs = fit_thumbnails(
        content.thumbnails,
        MAX_PDF_BYTES.saturating_sub(overhead_bytes),
    );
    let images = jpegs
        .iter()
        .map(|jpeg| jpeg.as_deref().and_then(prepare_photo).into_value());
    let media_ids = content.media_ids.iter().map(|id| id.to_string().into());
    let qr_code = QrCode::new(&content.verification_url)?
        .render::<svg::Color>()
        .build();
    let is_letter = LETTER_COUNTRIES.contains(&content.country.as_str());
    let inputs = dict! {
        "proof" => convert_to_value(&content.view)?,
        "words" => convert_to_value(content.language.get_catalog())?,
        "language" => content.language.get_code(),
        "paper" => if is_letter { "us-letter" } else { "a4" },
        "images" => media_ids.zip(images).collect::<Dict>(),
        "logo" => content.logo_png.and_then(prepare_logo),
        "seal" => Bytes::from_string(SEAL),
        "qr_code" => Bytes::from_string(qr_code),
        "verification_url" => content.verification_url,
    };
    compile_document(TEMPLATE, inputs)
}

/// An unreadable photo is left out, because it would otherwise fail the whole report.
fn prepare_photo(jpeg: &[u8]) -> Option<Dict> {
    let page = create_jpeg_page(jpeg).ok()?;
    Some(dict! { "data" => Bytes::new(page.pdf), "ratio" => page.aspect_ratio })
}

fn prepare_logo(png: bytes::Bytes) -> Option<Dict> {
    let image = RasterImage::plain(Bytes::new(png), ExchangeFormat::Png).ok()?;
    let aspect_ratio = f64::from(image.height()) / f64::from(image.width());
    Some(dict! { "data" => image.data().clone(), "ratio" => aspect_ratio })
}

fn convert_to_value(data: &impl Serialize) -> serde_json::Result<Value> {
    serde_json::from_value(serde_json::to_value(data)?)
}

#[cfg(test)]
mod tests {
    use chrono::DateTime;
    use typst::layout::{Frame, FrameItem};

    use super::*;
    use crate::reports::summary::JobSummary;
    use crate::reports::view::ProofSource;

    /// Every field repeats `text` up to that field's length limit.
    fn lay_out_text(text: &str) -> PagedDocument {
        let fill = |length| text.chars().cycle().take(length).collect::<String>();
        let time = DateTime::UNIX_EPOCH;
        let summary = JobSummary {
            business_name: fill(80),
            business_address: Some(fill(300)),
            business_phone: None,
            business_email: None,
            time_zone: chrono_tz::UTC,
            title: fill(100),
            customer_name: fill(80),
            site_address: fill(300),
            assignee_name: fill(80),
            started_at: time,
            completed_at: time,
            completion_note: Some(fill(2000)),
            media_ids: Vec::new(),
        };
        let source = ProofSource {
            language: Language::En,
            summary: &summary,
            media: &[],
            deleted_count: 0,
            version: 1,
            issued_at: time,
            checked_at: time,
        };
        let content = ReportContent {
            language: Language::En,
            country: "US".to_owned(),
            view: source.build_view(),
            media_ids: Vec::new(),
            thumbnails: Vec::new(),
            logo_png: None,
            verification_url: "https://proof.example.com/verify/token".to_owned(),
        };
        lay_out_report(content).unwrap()
    }

    /// The runs of text that lack a glyph or end beyond `max_x_pt`.
    fn list_defective_runs(frame: &Frame, max_x_pt: f64) -> Vec<String> {
        let mut runs = Vec::new();
        for (position, item) in frame.items() {
            let room_pt = max_x_pt - position.x.to_pt();
            match item {
                FrameItem::Group(group) => runs.extend(list_defective_runs(&group.frame, room_pt)),
                FrameItem::Text(run)
                    if run.width().to_pt() > room_pt
                        || run.glyphs.iter().any(|glyph| glyph.id == 0) =>
                {
                    runs.push(run.text.to_string());
                }
                _ => {}
            }
        }
        runs
    }

    #[track_caller]
    fn assert_prints_within_margins(text: &str) {
        let document = lay_out_text(text);

        let pages = document.pages().iter();
        let runs: Vec<_> = pages
            .flat_map(|page| list_defective_runs(&page.frame, 571.0))
            .collect();
        assert_eq!(runs, [""; 0]);
        assert_eq!(document.pages().len(), 2);
    }

    #[test]
    fn report_has_glyphs_for_accents_cyrillic_arabic_and_emoji() {
        assert_prints_within_margins("Städtle Nguyễn Уборка تنظيف المنزل 🧹 ");
    }

    #[test]
    fn report_wraps_text_without_spaces() {
        assert_prints_within_margins("Wm0");
    }
}
