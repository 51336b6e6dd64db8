//! The staff list, deactivation and reactivation.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::seats::lock_seats;
use crate::http::{Json, Owner, Path};
use crate::realtime::{LiveEvent, publish_event};
use crate::shifts::end_open_shift;
use crate::{AppState, Error, Result};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffMember {
    id: Uuid,
    name: String,
    /// Null once the account is deleted.
    email: Option<String>,
    phone: Option<String>,
    active: bool,
    /// The member deleted their account, and cannot be reactivated.
    is_deleted: bool,
    /// Null when off shift.
    shift_started_at: Option<DateTime<Utc>>,
    /// Jobs that are assigned or in progress.
    open_job_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct StaffList {
    items: Vec<StaffMember>,
}

/// List the staff: active members first, then by name
#[utoipa::path(get, path = "/staff", tag = "staff", responses((status = 200, body = StaffList)))]
pub async fn list_staff(
    State(state): State<AppState>,
    Owner(caller): Owner,
) -> Result<Json<StaffList>> {
    let mut connection = state.pool.acquire().await?;
    let items = select_members(&mut connection, caller.business_id, None).await?;
    Ok(Json(StaffList { items }))
}

/// Get a staff member
#[utoipa::path(get, path = "/staff/{id}", tag = "staff", params(("id" = Uuid, Path)), responses((status = 200, body = StaffMember)))]
pub async fn get_staff_member(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
) -> Result<Json<StaffMember>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_member(&mut connection, caller.business_id, id).await?,
    ))
}

/// Deactivate a staff member and end their shift
///
/// Their open jobs stay assigned to them.
#[utoipa::path(post, path = "/staff/{id}/deactivate", tag = "staff", params(("id" = Uuid, Path)), responses((status = 200, body = StaffMember)))]
pub async fn deactivate_staff_member(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
) -> Result<Json<StaffMember>> {
    let mut transaction = state.pool.begin().await?;
    if change_activation(&mut transaction, caller.business_id, id, false).await? {
        end_access(&mut transaction, caller.business_id, id, state.now()).await?;
    }
    let member = load_member(&mut transaction, caller.business_id, id).await?;
    transaction.commit().await?;
    Ok(Json(member))
}

/// Reactivate a staff member
///
/// 403 `seat_limit_reached`; 422 `account_deleted`.
#[utoipa::path(post, path = "/staff/{id}/reactivate", tag = "staff", params(("id" = Uuid, Path)), responses((status = 200, body = StaffMember)))]
pub async fn reactivate_staff_member(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
) -> Result<Json<StaffMember>> {
    let mut transaction = state.pool.begin().await?;
    let seat_lock = lock_seats(&mut transaction, caller.business_id, state.now()).await?;
    if change_activation(&mut transaction, caller.business_id, id, true).await? {
        seat_lock.check_all_seats(&mut transaction).await?;
        let event = LiveEvent::StaffChanged { user_id: id };
        publish_event(&mut transaction, caller.business_id, None, event).await?;
    }
    let member = load_member(&mut transaction, caller.business_id, id).await?;
    if member.is_deleted {
        let detail = format!("user {id} deleted their account and cannot be reactivated");
        return Err(Error::unprocessable("account_deleted", detail));
    }
    transaction.commit().await?;
    Ok(Json(member))
}

/// Ends the shift and closes the WebSockets of a user who can no longer authenticate.
pub async fn end_access(
    connection: &mut PgConnection,
    business_id: Uuid,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> Result<()> {
    end_open_shift(connection, user_id, now).await?;
    let event = LiveEvent::StaffChanged { user_id };
    publish_event(connection, business_id, Some(user_id), event).await
}

/// Returns whether a row changed.
async fn change_activation(
    connection: &mut PgConnection,
    business_id: Uuid,
    id: Uuid,
    active: bool,
) -> Result<bool> {
    let result = sqlx::query!(
        "UPDATE users SET active = $3
         WHERE id = $1 AND business_id = $2 AND role = 'staff' AND active <> $3 AND deleted_at IS NULL",
        id,
        business_id,
        active,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

async fn load_member(
    connection: &mut PgConnection,
    business_id: Uuid,
    id: Uuid,
) -> Result<StaffMember> {
    select_members(connection, business_id, Some(id))
        .await?
        .pop()
        .ok_or_else(|| Error::not_found("staff member", id))
}

async fn select_members(
    connection: &mut PgConnection,
    business_id: Uuid,
    id: Option<Uuid>,
) -> Result<Vec<StaffMember>> {
    let members = sqlx::query_as!(
        StaffMember,
        r#"SELECT id, name, email, phone, active, deleted_at IS NOT NULL AS "is_deleted!",
                  (SELECT started_at FROM shifts WHERE user_id = users.id AND ended_at IS NULL) AS shift_started_at,
                  (SELECT count(*) FROM jobs
                   WHERE business_id = $1 AND assignee_id = users.id AND closed_at IS NULL) AS "open_job_count!"
           FROM users
           WHERE business_id = $1 AND role = 'staff' AND ($2::uuid IS NULL OR id = $2)
           ORDER BY active DESC, lower(name), id"#,
        business_id,
        id,
    );
    Ok(members.fetch_all(connection).await?)
}
