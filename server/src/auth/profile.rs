//! The caller's own profile and password.

use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::passwords::{check_new_password, hash_password, reauthenticate_caller};
use super::users::{MAX_NAME_LENGTH, load_email, map_email_conflict, replace_password};
use crate::businesses::{Business, load_business};
use crate::http::{Caller, Json, Role};
use crate::validation::Validator;
use crate::{AppState, Error, Result};

#[derive(Serialize, ToSchema)]
pub struct Profile {
    user: User,
    business: Business,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    id: Uuid,
    role: Role,
    name: String,
    email: String,
    phone: Option<String>,
    is_email_confirmed: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct ProfileUpdate {
    name: String,
    email: String,
    phone: Option<String>,
    /// The current password. Required when `email` changes.
    password: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasswordChange {
    current_password: String,
    new_password: String,
}

pub async fn load_profile(state: &AppState, caller: &Caller) -> Result<Profile> {
    let row = sqlx::query!(
        r#"SELECT name, email AS "email!", phone, email_confirmed_at
           FROM users WHERE id = $1 AND deleted_at IS NULL"#,
        caller.user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| Error::not_found("user", caller.user_id))?;
    Ok(Profile {
        business: load_business(state, caller).await?,
        user: User {
            id: caller.user_id,
            role: caller.role,
            name: row.name,
            email: row.email,
            phone: row.phone,
            is_email_confirmed: row.email_confirmed_at.is_some(),
        },
    })
}

/// Get the caller and their business
#[utoipa::path(get, path = "/me", tag = "account", responses((status = 200, body = Profile)))]
pub async fn get_profile(State(state): State<AppState>, caller: Caller) -> Result<Json<Profile>> {
    load_profile(&state, &caller).await.map(Json)
}

/// Edit the caller's name and contact details
///
/// A changed address is unconfirmed. The field `password` can have the error `incorrect`.
#[utoipa::path(put, path = "/me", tag = "account", responses((status = 200, body = Profile)))]
pub async fn update_profile(
    State(state): State<AppState>,
    caller: Caller,
    Json(update): Json<ProfileUpdate>,
) -> Result<Json<Profile>> {
    let mut validator = Validator::default();
    let name = validator.check_text("name", &update.name, MAX_NAME_LENGTH);
    let email = validator.check_email("email", &update.email);
    let phone = validator.check_optional_phone("phone", update.phone.as_deref(), &caller.country);
    validator.finish()?;
    if email != load_email(&state.pool, caller.user_id).await? {
        let password = update.password.ok_or_else(|| {
            Error::invalid_field(
                "password",
                "required",
                "password is required to change email",
            )
        })?;
        reauthenticate_caller(&state, &caller, "password", password).await?;
    }

    sqlx::query!(
        "UPDATE users SET name = $2, email = $3, phone = $4,
                          email_confirmed_at = CASE WHEN email = $3 THEN email_confirmed_at END
         WHERE id = $1 AND deleted_at IS NULL",
        caller.user_id,
        name,
        email,
        phone,
    )
    .execute(&state.pool)
    .await
    .map_err(map_email_conflict)?;
    load_profile(&state, &caller).await.map(Json)
}

/// Change the caller's password, and end their other sessions
///
/// The field `currentPassword` can have the error `incorrect`.
#[utoipa::path(put, path = "/me/password", tag = "account", responses((status = 204)))]
pub async fn change_password(
    State(state): State<AppState>,
    caller: Caller,
    Json(change): Json<PasswordChange>,
) -> Result<StatusCode> {
    let mut validator = Validator::default();
    check_new_password(&mut validator, "newPassword", &change.new_password);
    validator.finish()?;
    reauthenticate_caller(&state, &caller, "currentPassword", change.current_password).await?;
    let password_hash = hash_password(change.new_password).await?;

    let mut connection = state.pool.acquire().await?;
    replace_password(
        &mut connection,
        caller.user_id,
        &password_hash,
        Some(caller.session_id),
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
