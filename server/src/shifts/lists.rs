//! The list of shifts, and the caller's open shift.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::records::{MAX_OPEN_DURATION, Shift, load_shifts};
use crate::http::{Caller, Json, Page, PageQuery, Query, Staff};
use crate::{AppState, Result};

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct ShiftFilter {
    user_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct CurrentShift {
    shift: Option<Shift>,
}

/// Lists shifts, newest first. Staff receive only their own.
#[utoipa::path(get, path = "/shifts", tag = "shifts", params(ShiftFilter, PageQuery),
    responses((status = OK, body = Page<Shift>)))]
pub async fn list_shifts(
    State(state): State<AppState>,
    caller: Caller,
    Query(filter): Query<ShiftFilter>,
    Query(page_query): Query<PageQuery>,
) -> Result<Json<Page<Shift>>> {
    let (cursor_time, cursor_id) = page_query.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let mut connection = state.pool.acquire().await?;
    let selection = sqlx::query!(
        r#"SELECT ARRAY(
                      SELECT id FROM shifts
                      WHERE is_shift_visible(shifts, $1, $2, $3) AND ($4::uuid IS NULL OR user_id = $4)
                        AND ($5::timestamptz IS NULL OR (started_at, id) < ($5, $6))
                      ORDER BY started_at DESC, id DESC LIMIT $7
                  ) AS "ids!",
                  (SELECT count(*) FROM shifts
                   WHERE is_shift_visible(shifts, $1, $2, '-infinity') AND ($4::uuid IS NULL OR user_id = $4)
                     AND started_at < $3 AND ended_at < $3) AS "hidden_count!""#,
        caller.business_id,
        caller.get_staff_id(),
        caller.history_cutoff,
        filter.user_id,
        cursor_time,
        cursor_id,
        page_query.get_row_limit()?,
    )
    .fetch_one(&mut *connection)
    .await?;
    let shifts = load_shifts(&mut connection, &selection.ids).await?;
    let page = page_query.build_page(shifts, |shift| (shift.started_at, shift.id))?;
    Ok(Json(Page {
        hidden_count: selection.hidden_count,
        ..page
    }))
}

/// Returns the caller's open shift.
#[utoipa::path(get, path = "/shifts/current", tag = "shifts", responses((status = OK, body = CurrentShift)))]
pub async fn get_current_shift(
    State(state): State<AppState>,
    Staff(caller): Staff,
) -> Result<Json<CurrentShift>> {
    let mut connection = state.pool.acquire().await?;
    let ids = sqlx::query_scalar!(
        "SELECT id FROM shifts WHERE user_id = $1 AND ended_at IS NULL AND started_at > $2",
        caller.user_id,
        state.now() - MAX_OPEN_DURATION,
    )
    .fetch_all(&mut *connection)
    .await?;
    let shift = load_shifts(&mut connection, &ids).await?.pop();
    Ok(Json(CurrentShift { shift }))
}
