//! Password reset by an e-mailed code. No response reveals whether an address has an account.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;

use super::attempts::AttemptLimit;
use super::codes::{
    CodePurpose, EMAIL_CODE_LIMIT, consume_email_code, create_incorrect_code_error, send_email_code,
};
use super::passwords::{check_new_password, hash_password};
use super::sign_in::{SIGN_IN_LIMIT, find_account};
use super::users::{mark_email_confirmed, normalize_email, replace_password};
use crate::http::Json;
use crate::http::rate_limit::AuthRateLimit;
use crate::validation::Validator;
use crate::{AppState, Result};

const RESET_LIMIT: AttemptLimit = AttemptLimit {
    scope: "password_reset",
    max_attempt_count: 25,
    window: TimeDelta::hours(1),
};

#[derive(Deserialize, ToSchema)]
pub struct ResetCodeRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordResetRequest {
    email: String,
    code: String,
    password: String,
}

/// E-mail a password reset code
#[utoipa::path(post, path = "/auth/password-reset/code", tag = "auth", security(()), responses((status = 204)))]
pub async fn request_password_reset(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<ResetCodeRequest>,
) -> Result<StatusCode> {
    let email = normalize_email(&request.email)?;
    EMAIL_CODE_LIMIT
        .count_attempt(&state.pool, &email, state.now())
        .await?;
    if let Some(account) = find_account(&state, &email).await? {
        send_email_code(&state, account.user_id, &email, CodePurpose::PasswordReset).await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

/// Set a new password with a reset code, and end every session
///
/// The field `code` can have the error `incorrect`.
#[utoipa::path(post, path = "/auth/password-reset", tag = "auth", security(()), responses((status = 204)))]
pub async fn reset_password(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<PasswordResetRequest>,
) -> Result<StatusCode> {
    let mut validator = Validator::default();
    let email = validator.check_email("email", &request.email);
    check_new_password(&mut validator, "password", &request.password);
    validator.finish()?;
    RESET_LIMIT
        .count_attempt(&state.pool, &email, state.now())
        .await?;
    let user_id = find_account(&state, &email)
        .await?
        .ok_or_else(create_incorrect_code_error)?
        .user_id;
    consume_email_code(
        &state,
        user_id,
        &email,
        CodePurpose::PasswordReset,
        &request.code,
    )
    .await?;
    let password_hash = hash_password(request.password).await?;

    let mut transaction = state.pool.begin().await?;
    replace_password(&mut transaction, user_id, &password_hash, None).await?;
    // The code proves that the user reads this address.
    mark_email_confirmed(&mut transaction, user_id, &email, state.now()).await?;
    SIGN_IN_LIMIT
        .clear_attempts(&mut *transaction, &email)
        .await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
