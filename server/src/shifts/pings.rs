//! Receives location pings, the most frequent request.

use axum::extract::{FromRequestParts, State};
use axum::http::request::Parts;
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::postgres::types::PgInterval;
use utoipa::ToSchema;
use uuid::Uuid;

use super::records::MAX_OPEN_DURATION;
use crate::http::caller::AccessToken;
use crate::http::{Json, Staff};
use crate::position::Position;
use crate::realtime::CHANNEL;
use crate::validation::Validator;
use crate::{AppState, Error, Result};

const MAX_BATCH_SIZE: usize = 500;
/// A ping from further in the future would hide every correct ping until that time.
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

#[derive(Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LocationPing {
    pub lat: f64,
    pub lon: f64,
    pub accuracy_m: Option<f64>,
    pub at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PingBatch {
    shift_id: Uuid,
    #[schema(max_items = 500)]
    pings: Vec<LocationPing>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PingReceipt {
    /// Excludes pings that were already stored or lie outside the shift.
    accepted_count: i64,
}

impl LocationPing {
    pub fn get_position(&self) -> Position {
        Position {
            lat: self.lat,
            lon: self.lon,
        }
    }
}

/// Stores the pings that lie within the shift. Idempotent by shift and `at`.
#[utoipa::path(post, path = "/pings", tag = "shifts", request_body = PingBatch,
    responses((status = OK, body = PingReceipt)))]
pub async fn create_pings(
    State(state): State<AppState>,
    AccessToken(session_id): AccessToken,
    mut parts: Parts,
    body: Result<Json<PingBatch>>,
) -> Result<Json<PingReceipt>> {
    let result = async { insert_pings(&state, session_id, body?.0).await }.await;
    if let Err(Error::Refused { .. } | Error::Validation(_)) = result {
        // The statement authorizes without saying why it refused. A 401 or 403 takes precedence.
        Staff::from_request_parts(&mut parts, &state).await?;
    }
    result.map(Json)
}

async fn insert_pings(state: &AppState, session_id: Uuid, batch: PingBatch) -> Result<PingReceipt> {
    let mut validator = Validator::default();
    let ping_count = batch.pings.len();
    if ping_count > MAX_BATCH_SIZE {
        let rule = format!("must have at most {MAX_BATCH_SIZE} items, received {ping_count}");
        validator.add_error("pings", "too_long", rule);
    }
    let (mut times, mut lats, mut lons, mut accuracies) = (vec![], vec![], vec![], vec![]);
    for ping in &batch.pings {
        validator.check_position("lat", "lon", ping.get_position());
        times.push(validator.check_time("at", ping.at));
        lats.push(ping.lat);
        lons.push(ping.lon);
        // iOS reports an unknown accuracy as a negative number.
        accuracies.push(ping.accuracy_m.filter(|accuracy_m| *accuracy_m >= 0.0));
    }
    validator.finish()?;

    let row = sqlx::query_file!(
        "src/shifts/insert_pings.sql",
        session_id,
        batch.shift_id,
        &times,
        &lats,
        &lons,
        &accuracies as &[Option<f64>],
        state.now() + MAX_CLOCK_SKEW,
        PgInterval::try_from(MAX_OPEN_DURATION).map_err(anyhow::Error::from_boxed)?,
        CHANNEL,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| Error::not_found("shift", batch.shift_id))?;
    Ok(PingReceipt {
        accepted_count: row.accepted_count,
    })
}
