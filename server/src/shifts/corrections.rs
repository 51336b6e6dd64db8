//! The owner's corrections and missed shifts. Each is logged with its reason and both sets of times.

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::closing::set_shift_end;
use super::records::{EndSource, Shift, authorize_shift, load_shift, lock_user_shifts};
use crate::http::{Caller, Json, Owner, Path};
use crate::validation::Validator;
use crate::{AppState, Error, Result};

const MAX_REASON_LENGTH: usize = 300;
const MAX_CORRECTED_DURATION: TimeDelta = TimeDelta::hours(24);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftCorrectionRequest {
    started_at: DateTime<Utc>,
    /// After `startedAt` by at most 24 h, and not in the future.
    ended_at: DateTime<Utc>,
    #[schema(max_length = 300)]
    reason: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftCorrection {
    id: i64,
    corrected_by_name: String,
    reason: String,
    /// Null when the shift was added.
    old_started_at: Option<DateTime<Utc>>,
    /// Null when the shift was added or still open.
    old_ended_at: Option<DateTime<Utc>>,
    new_started_at: DateTime<Utc>,
    new_ended_at: DateTime<Utc>,
    created_at: DateTime<Utc>,
}

impl ShiftCorrectionRequest {
    fn validate(self, caller: &Caller, now: DateTime<Utc>) -> Result<Self> {
        let mut validator = Validator::default();
        let started_at = validator.check_time("startedAt", self.started_at);
        let ended_at = validator.check_time("endedAt", self.ended_at);
        if ended_at <= started_at {
            validator.add_error("endedAt", "before_start", "must be after startedAt");
        } else if ended_at > now {
            validator.add_error("endedAt", "in_future", "must not be in the future");
        } else if ended_at - started_at > MAX_CORRECTED_DURATION {
            let hour_count = MAX_CORRECTED_DURATION.num_hours();
            let rule = format!("must be at most {hour_count} h after startedAt");
            validator.add_error("endedAt", "shift_too_long", rule);
        } else if ended_at < caller.history_cutoff {
            validator.add_error(
                "endedAt",
                "outside_history",
                "must be in the plan's history window",
            );
        }
        let reason = validator.check_text("reason", &self.reason, MAX_REASON_LENGTH);
        validator.finish()?;
        Ok(Self {
            started_at,
            ended_at,
            reason,
        })
    }
}

/// Replaces a shift's times, and ends it if it is open. 422 `shift_overlap` if a minute would count twice.
#[utoipa::path(post, path = "/shifts/{id}/corrections", tag = "shifts", params(("id" = Uuid, Path)),
    request_body = ShiftCorrectionRequest, responses((status = OK, body = Shift)))]
pub async fn correct_shift(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
    Json(request): Json<ShiftCorrectionRequest>,
) -> Result<Json<Shift>> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let user_id = authorize_shift(&mut transaction, &caller, id).await?;
    let request = request.validate(&caller, now)?;
    lock_user_shifts(&mut transaction, user_id).await?;
    let old_shift = load_shift(&mut transaction, id).await?;
    sqlx::query!(
        "UPDATE shifts SET started_at = $2, ended_at = $3 WHERE id = $1",
        id,
        request.started_at,
        request.ended_at,
    )
    .execute(&mut *transaction)
    .await
    .map_err(map_overlap_error)?;
    let shift = record_correction(
        &mut transaction,
        &caller,
        id,
        Some(&old_shift),
        &request,
        now,
    )
    .await?;
    transaction.commit().await?;
    Ok(Json(shift))
}

/// Adds a shift that a staff member did not record. 422 `shift_overlap` if a minute would count twice.
#[utoipa::path(post, path = "/staff/{id}/shifts", tag = "shifts", params(("id" = Uuid, Path)),
    request_body = ShiftCorrectionRequest, responses((status = OK, body = Shift)))]
pub async fn add_missed_shift(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(user_id): Path<Uuid>,
    Json(request): Json<ShiftCorrectionRequest>,
) -> Result<Json<Shift>> {
    let now = state.now();
    let request = request.validate(&caller, now)?;
    let mut transaction = state.pool.begin().await?;
    // Locking the user's row is equivalent to `lock_user_shifts`.
    let id = sqlx::query_scalar!(
        "INSERT INTO shifts (id, business_id, user_id, started_at, ended_at)
         SELECT $1, business_id, id, $4, $5 FROM users
         WHERE id = $2 AND business_id = $3 AND role = 'staff' FOR NO KEY UPDATE
         RETURNING id",
        Uuid::now_v7(),
        user_id,
        caller.business_id,
        request.started_at,
        request.ended_at,
    )
    .fetch_optional(&mut *transaction)
    .await
    .map_err(map_overlap_error)?
    .ok_or_else(|| Error::not_found("staff member", user_id))?;
    let shift = record_correction(&mut transaction, &caller, id, None, &request, now).await?;
    transaction.commit().await?;
    Ok(Json(shift))
}

async fn record_correction(
    connection: &mut PgConnection,
    caller: &Caller,
    shift_id: Uuid,
    old_shift: Option<&Shift>,
    request: &ShiftCorrectionRequest,
    now: DateTime<Utc>,
) -> Result<Shift> {
    sqlx::query!(
        "INSERT INTO shift_corrections
             (shift_id, corrected_by, reason, old_started_at, old_ended_at, new_started_at, new_ended_at, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)",
        shift_id,
        caller.user_id,
        request.reason,
        old_shift.map(|shift| shift.started_at),
        old_shift.and_then(|shift| shift.ended_at),
        request.started_at,
        request.ended_at,
        now,
    )
    .execute(&mut *connection)
    .await?;
    set_shift_end(
        connection,
        shift_id,
        request.ended_at,
        EndSource::Owner,
        now,
    )
    .await?;
    load_shift(connection, shift_id).await
}

/// Oldest first.
pub async fn list_corrections(
    connection: &mut PgConnection,
    shift_id: Uuid,
) -> Result<Vec<ShiftCorrection>> {
    Ok(sqlx::query_as!(
        ShiftCorrection,
        "SELECT corrections.id, users.name AS corrected_by_name, reason, old_started_at, old_ended_at,
                new_started_at, new_ended_at, corrections.created_at
         FROM shift_corrections corrections JOIN users ON users.id = corrected_by
         WHERE shift_id = $1 ORDER BY corrections.id",
        shift_id,
    )
    .fetch_all(connection)
    .await?)
}

fn map_overlap_error(error: sqlx::Error) -> Error {
    match error
        .as_database_error()
        .and_then(|cause| cause.constraint())
    {
        Some("shifts_overlap_excl") => Error::unprocessable(
            "shift_overlap",
            "startedAt to endedAt overlaps another shift of this staff member",
        ),
        _ => error.into(),
    }
}
