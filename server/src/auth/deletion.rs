//! Deletion of the caller's account.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;

use super::passwords::reauthenticate_caller;
use crate::http::{Caller, Json, Role};
use crate::staff::end_access;
use crate::{AppState, Result};

#[derive(Deserialize, ToSchema)]
pub struct AccountDeletion {
    password: String,
}

/// Delete the caller's account
///
/// An owner deletes the whole business, and can restore it for 30 days. The field `password` can
/// have the error `incorrect`.
#[utoipa::path(post, path = "/me/deletion", tag = "account", responses((status = 204)))]
pub async fn delete_account(
    State(state): State<AppState>,
    caller: Caller,
    Json(deletion): Json<AccountDeletion>,
) -> Result<StatusCode> {
    reauthenticate_caller(&state, &caller, "password", deletion.password).await?;
    let mut transaction = state.pool.begin().await?;
    match caller.role {
        Role::Owner => delete_business(&mut transaction, &caller, state.now()).await?,
        Role::Staff => delete_staff_account(&mut transaction, &caller, state.now()).await?,
    }
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn delete_business(
    connection: &mut PgConnection,
    caller: &Caller,
    now: DateTime<Utc>,
) -> Result<()> {
    let user_ids = sqlx::query_scalar!(
        "WITH deleted_business AS (UPDATE businesses SET deleted_at = $2 WHERE id = $1),
              revoked_invites AS (DELETE FROM invites WHERE business_id = $1),
              cancelled_mail AS (DELETE FROM outgoing_mail WHERE business_id = $1),
              ended_sessions AS (
                  DELETE FROM sessions USING users WHERE users.id = sessions.user_id AND users.business_id = $1
              )
         SELECT id FROM users WHERE business_id = $1 AND active",
        caller.business_id,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    for user_id in user_ids {
        end_access(connection, caller.business_id, user_id, now).await?;
    }
    Ok(())
}

/// The name stays, because jobs, shifts and media items are credited to it.
async fn delete_staff_account(
    connection: &mut PgConnection,
    caller: &Caller,
    now: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "WITH ended_sessions AS (DELETE FROM sessions WHERE user_id = $1),
              voided_codes AS (DELETE FROM email_codes WHERE user_id = $1),
              used_invites AS (
                  DELETE FROM invites USING users
                  WHERE users.id = $1 AND invites.email = users.email AND invites.used_at IS NOT NULL
              )
         UPDATE users SET email = NULL, phone = NULL, password_hash = NULL, email_confirmed_at = NULL,
                          active = false, deleted_at = $2
         WHERE id = $1",
        caller.user_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    end_access(connection, caller.business_id, caller.user_id, now).await?;
    sqlx::query!(
        "DELETE FROM location_pings USING shifts
         WHERE shifts.id = location_pings.shift_id AND shifts.user_id = $1",
        caller.user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
