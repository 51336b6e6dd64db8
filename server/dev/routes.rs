//! Routes that only the dev server mounts.

use std::sync::Arc;

use axum::Router;
use axum::extract::State;
use axum::http::StatusCode;
use axum::routing::post;
use chrono::{DateTime, Utc};
use fieldseal_server::http::{Json, Owner};
use fieldseal_server::plans::Tier;
use fieldseal_server::{AppState, Result, businesses};
use serde::Deserialize;

use crate::stand_ins::AdjustableClock;

#[derive(Deserialize)]
struct PlanGrant {
    tier: Tier,
}

#[derive(Deserialize)]
struct ClockSetting {
    now: Option<DateTime<Utc>>,
}

pub fn create_router(state: AppState, clock: Arc<AdjustableClock>) -> Router {
    Router::new()
        .route("/dev/plan", post(grant_plan).with_state(state))
        .route("/dev/clock", post(set_clock).with_state(clock))
}

/// Backs the fake `Billing`.
async fn grant_plan(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Json(grant): Json<PlanGrant>,
) -> Result<StatusCode> {
    businesses::set_plan(&state.pool, caller.business_id, grant.tier, None).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lets the seed create history through the real API.
async fn set_clock(
    State(clock): State<Arc<AdjustableClock>>,
    Json(setting): Json<ClockSetting>,
) -> StatusCode {
    clock.set_time(setting.now);
    StatusCode::NO_CONTENT
}
