//! The shift as the API returns it, and the queries that the routes share.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::calendar::count_minutes;
use crate::http::Caller;
use crate::realtime::{LiveEvent, publish_event};
use crate::{Error, Result};

/// An open shift closes automatically this long after its start.
pub const MAX_OPEN_DURATION: TimeDelta = TimeDelta::hours(16);
const LATE_EVENT_THRESHOLD: TimeDelta = TimeDelta::minutes(15);

#[derive(Clone, Copy, Debug, PartialEq, sqlx::Type)]
#[sqlx(type_name = "shift_end_source", rename_all = "snake_case")]
pub enum EndSource {
    Staff,
    Automatic,
    Deactivation,
    Owner,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ShiftFlag {
    /// The server chose the end, and neither the phone nor the owner has replaced it.
    AutoClosed,
    /// The owner added it as a missed shift.
    Added,
    Corrected,
    /// The start or the end arrived more than 15 minutes after it occurred.
    ReceivedLate,
}

/// A start or an end as the phone reported it.
#[derive(Clone, Copy, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftEvent {
    occurred_at: DateTime<Utc>,
    received_at: DateTime<Utc>,
    is_late: bool,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Shift {
    pub id: Uuid,
    pub user_id: Uuid,
    pub user_name: String,
    pub started_at: DateTime<Utc>,
    pub ended_at: Option<DateTime<Utc>>,
    /// Null while the shift is open.
    pub minutes: Option<i64>,
    pub flags: Vec<ShiftFlag>,
    pub start_event: Option<ShiftEvent>,
    pub end_event: Option<ShiftEvent>,
}

impl ShiftEvent {
    fn from_columns(
        occurred_at: Option<DateTime<Utc>>,
        received_at: Option<DateTime<Utc>>,
    ) -> Option<Self> {
        let (occurred_at, received_at) = occurred_at.zip(received_at)?;
        Some(Self {
            occurred_at,
            received_at,
            is_late: received_at - occurred_at > LATE_EVENT_THRESHOLD,
        })
    }
}

/// Newest first. The caller has already limited `ids` to what the user may see.
pub async fn load_shifts(connection: &mut PgConnection, ids: &[Uuid]) -> Result<Vec<Shift>> {
    let rows = sqlx::query!(
        r#"SELECT shifts.id, user_id, users.name, started_at, ended_at, end_source AS "end_source: EndSource",
                  start_occurred_at, start_received_at, end_occurred_at, end_received_at,
                  corrections.is_added, corrections.is_corrected
           FROM shifts
           JOIN users ON users.id = user_id
           CROSS JOIN LATERAL (
               SELECT bool_or(old_started_at IS NULL) AS is_added,
                      bool_or(old_started_at IS NOT NULL) AS is_corrected
               FROM shift_corrections WHERE shift_id = shifts.id
           ) corrections
           WHERE shifts.id = ANY($1)
           ORDER BY started_at DESC, shifts.id DESC"#,
        ids,
    )
    .fetch_all(connection)
    .await?;

    let shifts = rows.into_iter().map(|row| {
        let start_event = ShiftEvent::from_columns(row.start_occurred_at, row.start_received_at);
        let end_event = ShiftEvent::from_columns(row.end_occurred_at, row.end_received_at);
        let is_auto_closed = row.end_source == Some(EndSource::Automatic);
        let is_late = start_event
            .iter()
            .chain(&end_event)
            .any(|event| event.is_late);
        let flags = [
            is_auto_closed.then_some(ShiftFlag::AutoClosed),
            (row.is_added == Some(true)).then_some(ShiftFlag::Added),
            (row.is_corrected == Some(true)).then_some(ShiftFlag::Corrected),
            is_late.then_some(ShiftFlag::ReceivedLate),
        ];
        Shift {
            id: row.id,
            user_id: row.user_id,
            user_name: row.name,
            started_at: row.started_at,
            ended_at: row.ended_at,
            minutes: row.ended_at.map(|end| count_minutes(row.started_at, end)),
            flags: flags.into_iter().flatten().collect(),
            start_event,
            end_event,
        }
    });
    Ok(shifts.collect())
}

pub async fn load_shift(connection: &mut PgConnection, id: Uuid) -> Result<Shift> {
    let shift = load_shifts(connection, &[id]).await?.pop();
    shift.ok_or_else(|| Error::not_found("shift", id))
}

/// Returns the id of the shift's user, or 404 if `caller` may not see the shift.
pub async fn authorize_shift(
    connection: &mut PgConnection,
    caller: &Caller,
    id: Uuid,
) -> Result<Uuid> {
    sqlx::query_scalar!(
        "SELECT user_id FROM shifts WHERE id = $1 AND is_shift_visible(shifts, $2, $3, $4)",
        id,
        caller.business_id,
        caller.get_staff_id(),
        caller.history_cutoff,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Error::not_found("shift", id))
}

/// Serializes the writes to one user's shifts until the transaction ends.
pub async fn lock_user_shifts(connection: &mut PgConnection, user_id: Uuid) -> Result<()> {
    sqlx::query!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(connection)
    .await?;
    Ok(())
}

pub async fn publish_shift_change(connection: &mut PgConnection, shift_id: Uuid) -> Result<()> {
    let shift = sqlx::query!(
        "SELECT business_id, user_id FROM shifts WHERE id = $1",
        shift_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let event = LiveEvent::ShiftChanged { shift_id };
    publish_event(connection, shift.business_id, Some(shift.user_id), event).await
}

/// Whether one of the user's shifts covers `at`, both ends included.
pub async fn is_on_shift(
    connection: &mut PgConnection,
    user_id: Uuid,
    at: DateTime<Utc>,
) -> Result<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM shifts
               WHERE user_id = $1 AND started_at <= $2 AND coalesce(ended_at >= $2, started_at >= $3)
           ) AS "is_on_shift!""#,
        user_id,
        at,
        at - MAX_OPEN_DURATION,
    )
    .fetch_one(connection)
    .await?)
}
