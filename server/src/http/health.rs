//! Probes for a load balancer or process supervisor.

use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::{AppState, Result};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_health))
        .routes(routes!(get_readiness))
}

/// Confirms that the process is serving requests.
#[utoipa::path(get, path = "/health", tag = "operations", security(()), responses((status = 204)))]
async fn get_health() -> StatusCode {
    StatusCode::NO_CONTENT
}

/// Confirms that the database and the bucket are reachable.
#[utoipa::path(get, path = "/ready", tag = "operations", security(()), responses((status = 204)))]
async fn get_readiness(State(state): State<AppState>) -> Result<StatusCode> {
    sqlx::query("SELECT 1").execute(&state.pool).await?;
    state.storage.check_bucket().await?;
    Ok(StatusCode::NO_CONTENT)
}
