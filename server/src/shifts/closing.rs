//! Sets a shift's end, and keeps the review list in step with it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::records::{EndSource, MAX_OPEN_DURATION, lock_user_shifts, publish_shift_change};
use crate::reviews::{ReviewSubject, record_review_entry};
use crate::{AppState, Result};

/// Requires [`lock_user_shifts`]. A shift has a pending review entry only while its end is automatic.
pub async fn set_shift_end(
    connection: &mut PgConnection,
    shift_id: Uuid,
    ended_at: DateTime<Utc>,
    source: EndSource,
    now: DateTime<Utc>,
) -> Result<()> {
    let business_id = sqlx::query_scalar!(
        "WITH obsolete_entries AS (DELETE FROM review_entries WHERE shift_id = $1 AND reviewed_at IS NULL)
         UPDATE shifts SET ended_at = $2, end_source = $3 WHERE id = $1 RETURNING business_id",
        shift_id,
        ended_at,
        source as EndSource,
    )
    .fetch_one(&mut *connection)
    .await?;
    if source == EndSource::Automatic {
        let subject = ReviewSubject::AutoClosedShift { shift_id };
        record_review_entry(connection, business_id, subject, now).await?;
    }
    publish_shift_change(connection, shift_id).await
}

/// Ends an open shift at `ended_at`, or automatically at its 16 h limit if that is earlier.
pub async fn close_open_shift(
    connection: &mut PgConnection,
    shift_id: Uuid,
    started_at: DateTime<Utc>,
    (ended_at, source): (DateTime<Utc>, EndSource),
    now: DateTime<Utc>,
) -> Result<()> {
    let limit = started_at + MAX_OPEN_DURATION;
    let (ended_at, source) = if ended_at > limit {
        (limit, EndSource::Automatic)
    } else {
        (ended_at.max(started_at), source)
    };
    set_shift_end(connection, shift_id, ended_at, source, now).await
}

/// Ends the open shift, if any, of a user who is being deactivated or deleted.
pub async fn end_open_shift(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> Result<()> {
    lock_user_shifts(connection, user_id).await?;
    let open_shift = sqlx::query!(
        "SELECT id, started_at FROM shifts WHERE user_id = $1 AND ended_at IS NULL",
        user_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    let Some(shift) = open_shift else {
        return Ok(());
    };
    let end = (now, EndSource::Deactivation);
    close_open_shift(connection, shift.id, shift.started_at, end, now).await
}

pub async fn close_expired_shifts(state: &AppState) -> Result<()> {
    let now = state.now();
    loop {
        let mut transaction = state.pool.begin().await?;
        // Locking the user's row too is equivalent to `lock_user_shifts`.
        let expired_shift = sqlx::query!(
            "SELECT shifts.id, started_at FROM shifts JOIN users ON users.id = user_id
             WHERE ended_at IS NULL AND started_at <= $1
             LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED",
            now - MAX_OPEN_DURATION,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        let Some(shift) = expired_shift else {
            return Ok(());
        };
        let ended_at = shift.started_at + MAX_OPEN_DURATION;
        set_shift_end(
            &mut transaction,
            shift.id,
            ended_at,
            EndSource::Automatic,
            now,
        )
        .await?;
        transaction.commit().await?;
    }
}
