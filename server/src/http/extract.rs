//! Body, path and query extractors whose rejections are problem documents.

use axum::extract::rejection::{PathRejection, QueryRejection};
use axum::extract::{FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use bytes::Bytes;
use serde::Serialize;
use serde::de::DeserializeOwned;

use crate::{Error, Result};

pub const MAX_JSON_BODY_BYTES: usize = 128 * 1024;

pub struct Json<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(Error))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(Error))]
pub struct Query<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = Error;

    async fn from_request(request: Request, _state: &S) -> Result<Self> {
        parse_json(&read_json_body(request).await?).map(Self)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub(super) async fn read_json_body(request: Request) -> Result<Bytes> {
    Bytes::from_request(request, &())
        .await
        .map_err(|rejection| {
            if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
                Error::payload_too_large(format!(
                    "body must be at most {MAX_JSON_BODY_BYTES} bytes"
                ))
            } else {
                create_incomplete_body_error()
            }
        })
}

/// A connection that broke mid-body is not the request's fault, so the status is one that the app retries.
pub fn create_incomplete_body_error() -> Error {
    let detail = "the connection ended before the body was complete";
    Error::refused(StatusCode::REQUEST_TIMEOUT, "request_timeout", detail)
}

/// The error names the field that could not be read.
pub fn parse_json<T: DeserializeOwned>(bytes: &[u8]) -> Result<T> {
    let mut deserializer = serde_json::Deserializer::from_slice(bytes);
    let value = serde_path_to_error::deserialize(&mut deserializer).map_err(|error| {
        let message = error.inner().to_string();
        let missing_field = message
            .strip_prefix("missing field `")
            .and_then(|rest| rest.split('`').next());
        match missing_field {
            Some(field) => Error::invalid_field(field, "required", format!("{field} is required")),
            None if error.inner().is_data() => {
                Error::invalid_field(&error.path().to_string(), "invalid", error.to_string())
            }
            None => create_syntax_error(error.into_inner()),
        }
    })?;
    deserializer.end().map_err(create_syntax_error)?;
    Ok(value)
}

fn create_syntax_error(error: serde_json::Error) -> Error {
    Error::unprocessable("validation_failed", format!("body is not JSON: {error}"))
}

impl From<PathRejection> for Error {
    fn from(rejection: PathRejection) -> Self {
        Self::refused(StatusCode::NOT_FOUND, "not_found", rejection.body_text())
    }
}

impl From<QueryRejection> for Error {
    fn from(rejection: QueryRejection) -> Self {
        Self::unprocessable("validation_failed", rejection.body_text())
    }
}
