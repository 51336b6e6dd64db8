//! Layers around every route.

use std::time::{Duration, Instant};

use axum::Router;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::{HeaderValue, header};
use axum::middleware::{Next, from_fn};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{Predicate, SizeAbove};
use tower_http::timeout::RequestBodyTimeoutLayer;
use tracing::Instrument;
use uuid::Uuid;

use super::extract::MAX_JSON_BODY_BYTES;
use super::timeout::limit_idle_time;
use crate::{AppState, Error};

/// The longest pause between two chunks of a request body.
const BODY_IDLE_TIMEOUT: Duration = Duration::from_secs(60);
const MIN_COMPRESSED_BYTES: u16 = 4096;

pub fn add_middleware(router: Router<AppState>) -> Router<AppState> {
    let is_json = |_, _, headers: &header::HeaderMap, _: &_| {
        headers
            .get(header::CONTENT_TYPE)
            .is_some_and(|value| value == "application/json")
    };
    let compression = CompressionLayer::new()
        .quality(tower_http::CompressionLevel::Fastest)
        .compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES.into()).and(is_json));
    router
        .layer(DefaultBodyLimit::max(MAX_JSON_BODY_BYTES))
        .layer(RequestBodyTimeoutLayer::new(BODY_IDLE_TIMEOUT))
        .layer(from_fn(limit_idle_time))
        .layer(CatchPanicLayer::custom(|_| {
            Error::Internal(anyhow::anyhow!("handler panicked")).into_response()
        }))
        .layer(compression)
        .layer(from_fn(add_default_headers))
        .layer(from_fn(log_request))
}

async fn add_default_headers(request: Request, next: Next) -> Response {
    let mut response = next.run(request).await;
    let headers = response.headers_mut();
    headers
        .entry(header::CACHE_CONTROL)
        .or_insert(HeaderValue::from_static("no-store"));
    headers.insert(
        header::X_CONTENT_TYPE_OPTIONS,
        HeaderValue::from_static("nosniff"),
    );
    response
}

/// Logs the route's pattern, because paths and query strings hold tokens and coordinates.
async fn log_request(request: Request, next: Next) -> Response {
    let request_id = Uuid::now_v7().to_string();
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    let span = tracing::error_span!("request", request_id, method = %request.method(), route);
    let start_time = Instant::now();

    let mut response = next.run(request).instrument(span.clone()).await;

    let duration_ms = start_time.elapsed().as_micros() as f64 / 1000.0;
    tracing::info!(parent: &span, status = response.status().as_u16(), duration_ms, "response");
    if let Ok(value) = HeaderValue::try_from(request_id) {
        response.headers_mut().insert("x-request-id", value);
    }
    response
}
