//! The one error type, and its RFC 9457 representation.

use axum::http::{HeaderValue, StatusCode, header};
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type Result<T, E = Error> = std::result::Result<T, E>;

pub const PROBLEM_CONTENT_TYPE: &str = "application/problem+json";

/// The app retries 408, 429 and 5xx, so a violated rule must never map to one of them.
#[derive(Debug, thiserror::Error)]
pub enum Error {
    #[error("{detail}")]
    Refused {
        status: StatusCode,
        code: &'static str,
        detail: String,
    },
    #[error("one or more fields are invalid")]
    Validation(Vec<FieldError>),
    #[error("rate limit exceeded; retry after {retry_after_s} s")]
    RateLimited { retry_after_s: u64 },
    #[error("a service that the server depends on is unavailable")]
    Unavailable(#[source] anyhow::Error),
    #[error("internal server error")]
    Internal(#[from] anyhow::Error),
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
pub struct FieldError {
    pub field: String,
    /// `required`, `too_short`, `too_long`, `invalid`, `out_of_range`, `taken`, or a code that the route documents.
    pub code: &'static str,
    pub message: String,
}

#[derive(Serialize, ToSchema)]
pub struct Problem {
    title: String,
    status: u16,
    /// A stable identifier of the cause.
    code: &'static str,
    detail: String,
    errors: Vec<FieldError>,
}

impl Error {
    pub fn refused(status: StatusCode, code: &'static str, detail: impl Into<String>) -> Self {
        Self::Refused {
            status,
            code,
            detail: detail.into(),
        }
    }

    pub fn unauthorized(code: &'static str, detail: impl Into<String>) -> Self {
        Self::refused(StatusCode::UNAUTHORIZED, code, detail)
    }

    pub fn forbidden(code: &'static str, detail: impl Into<String>) -> Self {
        Self::refused(StatusCode::FORBIDDEN, code, detail)
    }

    pub fn unprocessable(code: &'static str, detail: impl Into<String>) -> Self {
        Self::refused(StatusCode::UNPROCESSABLE_ENTITY, code, detail)
    }

    pub fn payload_too_large(detail: impl Into<String>) -> Self {
        Self::refused(StatusCode::PAYLOAD_TOO_LARGE, "payload_too_large", detail)
    }

    /// Also for a record outside the caller's business, assignment or history window.
    pub fn not_found(resource: &str, id: impl std::fmt::Display) -> Self {
        Self::refused(
            StatusCode::NOT_FOUND,
            "not_found",
            format!("{resource} {id} does not exist"),
        )
    }

    pub fn invalid_field(field: &str, code: &'static str, message: impl Into<String>) -> Self {
        Self::Validation(vec![FieldError {
            field: field.to_owned(),
            code,
            message: message.into(),
        }])
    }

    /// The message followed by its causes, for logs.
    pub fn format_causes(&self) -> String {
        match self {
            Self::Unavailable(cause) | Self::Internal(cause) => format!("{self}: {cause:#}"),
            _ => self.to_string(),
        }
    }

    pub fn get_status_and_code(&self) -> (StatusCode, &'static str) {
        match self {
            Self::Refused { status, code, .. } => (*status, code),
            Self::Validation(_) => (StatusCode::UNPROCESSABLE_ENTITY, "validation_failed"),
            Self::RateLimited { .. } => (StatusCode::TOO_MANY_REQUESTS, "rate_limited"),
            Self::Unavailable(_) => (StatusCode::SERVICE_UNAVAILABLE, "service_unavailable"),
            Self::Internal(_) => (StatusCode::INTERNAL_SERVER_ERROR, "internal_error"),
        }
    }
}

impl IntoResponse for Error {
    fn into_response(self) -> Response {
        let (status, code) = self.get_status_and_code();
        if status.is_server_error() {
            tracing::error!(error = self.format_causes(), "request failed");
        }

        let mut headers = header::HeaderMap::new();
        headers.insert(
            header::CONTENT_TYPE,
            HeaderValue::from_static(PROBLEM_CONTENT_TYPE),
        );
        if let Self::RateLimited { retry_after_s } = self {
            headers.insert(header::RETRY_AFTER, retry_after_s.into());
        }

        let problem = Problem {
            title: status.canonical_reason().unwrap_or_default().to_owned(),
            status: status.as_u16(),
            code,
            detail: self.to_string(),
            errors: match self {
                Self::Validation(errors) => errors,
                _ => Vec::new(),
            },
        };
        (status, headers, axum::Json(problem)).into_response()
    }
}

impl From<sqlx::Error> for Error {
    fn from(error: sqlx::Error) -> Self {
        let sql_state = error.as_database_error().and_then(|cause| cause.code());
        match (&error, sql_state.as_deref()) {
            (sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed, _) => {
                Self::Unavailable(error.into())
            }
            // Connection failure, deadlock, exhausted resources, or shutdown by the operator.
            (_, Some(state)) if matches!(&state[..2], "08" | "40" | "53" | "57") => {
                Self::Unavailable(error.into())
            }
            // A failover has left this connection on a standby.
            (_, Some("25006")) => Self::Unavailable(error.into()),
            (_, Some("22008")) => {
                Self::unprocessable("validation_failed", "a time is out of range")
            }
            (_, Some("22021" | "22P05")) => {
                Self::unprocessable("validation_failed", "text must not contain U+0000")
            }
            _ => Self::Internal(error.into()),
        }
    }
}

impl From<std::io::Error> for Error {
    fn from(error: std::io::Error) -> Self {
        Self::Internal(error.into())
    }
}

impl From<tokio::task::JoinError> for Error {
    fn from(error: tokio::task::JoinError) -> Self {
        Self::Internal(error.into())
    }
}

impl From<serde_json::Error> for Error {
    fn from(error: serde_json::Error) -> Self {
        Self::Internal(error.into())
    }
}
