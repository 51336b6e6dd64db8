//! The start and end events of the offline queue. They can arrive days late or from a wrong
//! clock, so they are fitted between the user's other shifts instead of being refused.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::closing::{close_open_shift, set_shift_end};
use super::records::{
    EndSource, MAX_OPEN_DURATION, Shift, load_shift, lock_user_shifts, publish_shift_change,
};
use crate::http::{IdempotencyHeader, Idempotent, Json, Path, Staff};
use crate::validation::Validator;
use crate::{AppState, Error, Result};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftStart {
    id: Uuid,
    started_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftEnd {
    ended_at: DateTime<Utc>,
}

/// Starts a shift. A start that is already 16 h old, or that precedes another shift, is closed at once.
#[utoipa::path(post, path = "/shifts", tag = "shifts", params(IdempotencyHeader), request_body = ShiftStart,
    responses((status = OK, body = Shift)))]
pub async fn start_shift(
    State(state): State<AppState>,
    Staff(caller): Staff,
    Idempotent(write_key, request): Idempotent<ShiftStart>,
) -> Result<Json<Shift>> {
    let mut validator = Validator::default();
    let occurred_at = validator.check_time("startedAt", request.started_at);
    validator.finish()?;
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    if let Some(result) = write_key.claim(&mut transaction, &caller).await? {
        return Ok(result);
    }
    lock_user_shifts(&mut transaction, caller.user_id).await?;
    let (started_at, next_start) =
        resolve_overlaps(&mut transaction, caller.user_id, occurred_at.min(now), now).await?;
    let limit = started_at + MAX_OPEN_DURATION;
    let automatic_end = next_start
        .map(|next_start| next_start.min(limit))
        .or((limit <= now).then_some(limit));

    let insertion = sqlx::query!(
        "INSERT INTO shifts (id, business_id, user_id, started_at, ended_at, start_occurred_at, start_received_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (id) DO NOTHING",
        request.id,
        caller.business_id,
        caller.user_id,
        started_at,
        automatic_end,
        occurred_at,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if insertion.rows_affected() == 0 {
        let message = format!("id {} belongs to another shift", request.id);
        return Err(Error::invalid_field("id", "taken", message));
    }
    match automatic_end {
        Some(end) => {
            set_shift_end(&mut transaction, request.id, end, EndSource::Automatic, now).await?
        }
        None => publish_shift_change(&mut transaction, request.id).await?,
    }
    let shift = load_shift(&mut transaction, request.id).await?;
    write_key.commit(transaction, &caller, shift).await
}

/// Returns the first time from `started_at` that no shift covers, and the start of the shift after it.
///
/// A covering shift that nobody ended is cut at `started_at`. Any other keeps its minutes.
async fn resolve_overlaps(
    connection: &mut PgConnection,
    user_id: Uuid,
    mut started_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> Result<(DateTime<Utc>, Option<DateTime<Utc>>)> {
    let shifts = sqlx::query!(
        r#"SELECT id, started_at, ended_at, end_source AS "end_source: EndSource" FROM shifts
           WHERE user_id = $1 AND tstzrange(started_at, ended_at) && tstzrange($2, NULL)
           ORDER BY started_at"#,
        user_id,
        started_at,
    )
    .fetch_all(&mut *connection)
    .await?;
    for shift in shifts {
        if shift.started_at > started_at {
            return Ok((started_at, Some(shift.started_at)));
        }
        match shift.ended_at {
            Some(ended_at) if shift.end_source != Some(EndSource::Automatic) => {
                started_at = ended_at
            }
            _ => {
                let end = (started_at, EndSource::Automatic);
                close_open_shift(connection, shift.id, shift.started_at, end, now).await?;
            }
        }
    }
    Ok((started_at, None))
}

/// Ends a shift. An earlier end replaces one that the server chose; an owner's correction stands.
#[utoipa::path(post, path = "/shifts/{id}/end", tag = "shifts", params(("id" = Uuid, Path), IdempotencyHeader),
    request_body = ShiftEnd, responses((status = OK, body = Shift)))]
pub async fn end_shift(
    State(state): State<AppState>,
    Staff(caller): Staff,
    Path(id): Path<Uuid>,
    Idempotent(write_key, request): Idempotent<ShiftEnd>,
) -> Result<Json<Shift>> {
    // No clock reading blocks an end. The lower bound keeps it within PostgreSQL's range.
    let occurred_at = request.ended_at.max(DateTime::UNIX_EPOCH);
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    if let Some(result) = write_key.claim(&mut transaction, &caller).await? {
        return Ok(result);
    }
    lock_user_shifts(&mut transaction, caller.user_id).await?;
    let shift = sqlx::query!(
        r#"UPDATE shifts
           SET end_occurred_at = coalesce(end_occurred_at, $3), end_received_at = coalesce(end_received_at, $4)
           WHERE id = $1 AND user_id = $2
           RETURNING started_at, least(started_at, start_occurred_at) AS "earliest_start!", ended_at,
                     end_source AS "end_source: EndSource""#,
        id,
        caller.user_id,
        occurred_at,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| Error::not_found("shift", id))?;

    // An end before the start means that the phone's clock was set back, so the owner must check it.
    let (ended_at, source) = if occurred_at < shift.earliest_start {
        (now, EndSource::Automatic)
    } else {
        (occurred_at.min(now), EndSource::Staff)
    };
    let is_server_end = matches!(
        shift.end_source,
        Some(EndSource::Automatic | EndSource::Deactivation)
    );
    if shift
        .ended_at
        .is_none_or(|current_end| is_server_end && ended_at <= current_end)
    {
        close_open_shift(
            &mut transaction,
            id,
            shift.started_at,
            (ended_at, source),
            now,
        )
        .await?;
        sqlx::query!(
            "DELETE FROM location_pings WHERE shift_id = $1 AND at > $2",
            id,
            ended_at
        )
        .execute(&mut *transaction)
        .await?;
    }
    let shift = load_shift(&mut transaction, id).await?;
    write_key.commit(transaction, &caller, shift).await
}
