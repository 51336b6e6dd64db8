//! The page's style sheet, script, icon and fonts, all embedded in the binary.

use std::sync::LazyLock;

use axum::http::header;
use axum::response::IntoResponse;
use sha2::{Digest, Sha256};

use crate::http::Path;
use crate::http::rate_limit::PublicRateLimit;
use crate::typesetting::BUNDLED_FONTS;
use crate::{Error, Result};

#[rustfmt::skip]
const FILES: [(&str, &[u8]); 3] = [
    ("page.css", include_bytes!("../../templates/verification/page.css")),
    ("page.js", include_bytes!("../../templates/verification/page.js")),
    ("seal.svg", include_bytes!("../../templates/verification/seal.svg")),
];

/// The page appends this to each asset's URL, so a cached copy never outlives a release.
pub static ASSET_VERSION: LazyLock<String> =
    LazyLock::new(|| hex::encode(&Sha256::digest(FILES.map(|file| file.1).concat())[..4]));

/// A static file of the verification page.
#[utoipa::path(get, path = "/assets/{name}", tag = "verification", security(()),
    params(("name" = String, Path)), responses((status = OK, description = "The file")))]
pub async fn get_asset(_: PublicRateLimit, Path(name): Path<String>) -> Result<impl IntoResponse> {
    let mut files = FILES.into_iter().chain(BUNDLED_FONTS);
    let (_, bytes) = files
        .find(|file| file.0 == name)
        .ok_or_else(|| Error::not_found("asset", &name))?;
    let content_type = match name.rsplit('.').next() {
        Some("css") => "text/css; charset=utf-8",
        Some("js") => "text/javascript; charset=utf-8",
        Some("svg") => "image/svg+xml",
        _ => "font/ttf",
    };
    let headers = [
        (header::CONTENT_TYPE, content_type),
        (header::CACHE_CONTROL, "public, max-age=31536000, immutable"),
    ];
    Ok((headers, bytes))
}
