//! The public page on which a customer checks a report.

mod assets;
mod downloads;
mod link;
mod page;
mod recheck;

use axum::http::{HeaderName, HeaderValue, header};
use axum::middleware::map_response;
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

/// The link is the only credential, so it must reach neither another site nor a search index.
const PUBLIC_HEADERS: [(HeaderName, &str); 3] = [
    (
        header::CONTENT_SECURITY_POLICY,
        "default-src 'none'; img-src 'self'; media-src 'self'; font-src 'self'; style-src 'self'; \
         script-src 'self'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'",
    ),
    (header::REFERRER_POLICY, "no-referrer"),
    (HeaderName::from_static("x-robots-tag"), "noindex, nofollow"),
];

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(page::get_verification_page))
        .routes(routes!(downloads::get_public_pdf))
        .routes(routes!(downloads::get_public_media))
        .routes(routes!(assets::get_asset))
        .route_layer(map_response(add_public_headers))
}

async fn add_public_headers(mut response: Response) -> Response {
    let headers = PUBLIC_HEADERS.map(|(name, value)| (name, HeaderValue::from_static(value)));
    response.headers_mut().extend(headers);
    response
}
