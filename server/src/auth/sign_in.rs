//! Sign-in by e-mail and password, and the restoration of a deleted business.

use axum::extract::State;
use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::attempts::AttemptLimit;
use super::passwords::verify_password;
use super::sessions::{Session, create_session};
use super::users::normalize_email;
use crate::businesses::RETENTION_PERIOD;
use crate::http::rate_limit::AuthRateLimit;
use crate::http::{Json, Role};
use crate::{AppState, Error, Result};

/// Counted per address, whether or not it has an account. A correct password clears the count.
pub const SIGN_IN_LIMIT: AttemptLimit = AttemptLimit {
    scope: "sign_in",
    max_attempt_count: 10,
    window: TimeDelta::minutes(15),
};

#[derive(Deserialize, ToSchema)]
pub struct Credentials {
    email: String,
    password: String,
}

pub struct Account {
    pub user_id: Uuid,
    business_id: Uuid,
    role: Role,
    active: bool,
    password_hash: Option<String>,
    business_deleted_at: Option<DateTime<Utc>>,
}

/// Sign in
///
/// 401 `invalid_credentials` or `account_deactivated`. For a deleted business, 403
/// `business_restorable` to its owner and `business_deleted` to its staff.
#[utoipa::path(post, path = "/auth/login", tag = "auth", security(()), responses((status = 200, body = Session)))]
pub async fn sign_in(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(credentials): Json<Credentials>,
) -> Result<Json<Session>> {
    let account = authenticate_account(&state, credentials).await?;
    if account.business_deleted_at.is_some() {
        return Err(account.create_deletion_error());
    }
    if !account.active {
        let detail = format!("user {} is deactivated", account.user_id);
        return Err(Error::unauthorized("account_deactivated", detail));
    }
    create_session(&state, account.user_id).await.map(Json)
}

/// Restore a deleted business and sign its owner in
#[utoipa::path(post, path = "/auth/restore", tag = "auth", security(()), responses((status = 200, body = Session)))]
pub async fn restore_business(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(credentials): Json<Credentials>,
) -> Result<Json<Session>> {
    let account = authenticate_account(&state, credentials).await?;
    if account.role != Role::Owner {
        return Err(Error::forbidden(
            "forbidden",
            "only the owner can restore a business",
        ));
    }
    sqlx::query!(
        "UPDATE businesses SET deleted_at = NULL WHERE id = $1",
        account.business_id
    )
    .execute(&state.pool)
    .await?;
    create_session(&state, account.user_id).await.map(Json)
}

/// Ignores a business that is due for its purge, whose files can already be gone.
pub async fn find_account(state: &AppState, email: &str) -> Result<Option<Account>> {
    let account = sqlx::query_as!(
        Account,
        r#"SELECT users.id AS user_id, users.business_id, users.role AS "role: Role", users.active,
                  users.password_hash, businesses.deleted_at AS business_deleted_at
           FROM users JOIN businesses ON businesses.id = users.business_id
           WHERE users.email = $1 AND (businesses.deleted_at IS NULL OR businesses.deleted_at > $2)"#,
        email,
        state.now() - RETENTION_PERIOD,
    );
    Ok(account.fetch_optional(&state.pool).await?)
}

async fn authenticate_account(state: &AppState, credentials: Credentials) -> Result<Account> {
    let email = normalize_email(&credentials.email)?;
    SIGN_IN_LIMIT
        .count_attempt(&state.pool, &email, state.now())
        .await?;
    let account = find_account(state, &email).await?;
    let password_hash = account
        .as_ref()
        .and_then(|account| account.password_hash.clone());
    let is_correct = verify_password(credentials.password, password_hash).await?;
    let account = account.filter(|_| is_correct).ok_or_else(|| {
        Error::unauthorized("invalid_credentials", "email or password is incorrect")
    })?;
    SIGN_IN_LIMIT.clear_attempts(&state.pool, &email).await?;
    Ok(account)
}

impl Account {
    fn create_deletion_error(&self) -> Error {
        let code = match self.role {
            Role::Owner => "business_restorable",
            Role::Staff => "business_deleted",
        };
        Error::forbidden(code, format!("business {} is deleted", self.business_id))
    }
}
