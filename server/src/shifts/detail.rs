//! One shift with its route and corrections.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::corrections::{ShiftCorrection, list_corrections};
use super::pings::LocationPing;
use super::records::{Shift, authorize_shift, load_shift};
use super::route::{ShiftRoute, build_route};
use crate::http::{Caller, Json, Path};
use crate::{AppState, Result};

/// One ping a second for 16 h.
const MAX_LOADED_PING_COUNT: i64 = 57_600;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftDetail {
    #[serde(flatten)]
    shift: Shift,
    route: ShiftRoute,
    corrections: Vec<ShiftCorrection>,
    /// The user's last job completion or capture during the shift.
    suggested_end_at: Option<DateTime<Utc>>,
}

/// Returns a shift with its route, distance and corrections.
#[utoipa::path(get, path = "/shifts/{id}", tag = "shifts", params(("id" = Uuid, Path)),
    responses((status = OK, body = ShiftDetail)))]
pub async fn get_shift(
    State(state): State<AppState>,
    caller: Caller,
    Path(id): Path<Uuid>,
) -> Result<Json<ShiftDetail>> {
    let mut connection = state.pool.acquire().await?;
    authorize_shift(&mut connection, &caller, id).await?;
    let shift = load_shift(&mut connection, id).await?;
    let pings = sqlx::query_as!(
        LocationPing,
        "SELECT lat, lon, accuracy_m, at FROM location_pings WHERE shift_id = $1 ORDER BY at LIMIT $2",
        id,
        MAX_LOADED_PING_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(ShiftDetail {
        route: build_route(&pings),
        corrections: list_corrections(&mut connection, id).await?,
        suggested_end_at: find_last_activity(&mut connection, &shift, state.now()).await?,
        shift,
    }))
}

async fn find_last_activity(
    connection: &mut PgConnection,
    shift: &Shift,
    now: DateTime<Utc>,
) -> Result<Option<DateTime<Utc>>> {
    Ok(sqlx::query_scalar!(
        "SELECT greatest(
             (SELECT max(closed_at) FROM jobs
              WHERE assignee_id = $1 AND status = 'completed' AND closed_at > $2 AND closed_at <= $3),
             (SELECT max(captured_at) FROM media WHERE taken_by = $1 AND captured_at > $2 AND captured_at <= $3)
         )",
        shift.user_id,
        shift.started_at,
        shift.ended_at.unwrap_or(now),
    )
    .fetch_one(connection)
    .await?)
}
