//! Confirmation of the owner's address, which lets the business e-mail other people.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;

use super::codes::{CodePurpose, EMAIL_CODE_LIMIT, consume_email_code, send_email_code};
use super::users::{load_email, mark_email_confirmed};
use crate::http::{Json, Owner};
use crate::{AppState, Result};

#[derive(Deserialize, ToSchema)]
pub struct EmailConfirmationRequest {
    code: String,
}

/// E-mail a confirmation code to the owner
#[utoipa::path(post, path = "/me/email-confirmation/code", tag = "account", responses((status = 204)))]
pub async fn request_email_confirmation(
    State(state): State<AppState>,
    Owner(caller): Owner,
) -> Result<StatusCode> {
    let email = load_email(&state.pool, caller.user_id).await?;
    // Counted per user too, because the owner can change the address between requests.
    for subject in [&email, &caller.user_id.to_string()] {
        EMAIL_CODE_LIMIT
            .count_attempt(&state.pool, subject, state.now())
            .await?;
    }
    send_email_code(
        &state,
        caller.user_id,
        &email,
        CodePurpose::EmailConfirmation,
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Confirm the owner's address
///
/// The field `code` can have the error `incorrect`.
#[utoipa::path(post, path = "/me/email-confirmation", tag = "account", responses((status = 204)))]
pub async fn confirm_email(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Json(request): Json<EmailConfirmationRequest>,
) -> Result<StatusCode> {
    let email = load_email(&state.pool, caller.user_id).await?;
    consume_email_code(
        &state,
        caller.user_id,
        &email,
        CodePurpose::EmailConfirmation,
        &request.code,
    )
    .await?;
    let mut connection = state.pool.acquire().await?;
    mark_email_confirmed(&mut connection, caller.user_id, &email, state.now()).await?;
    Ok(StatusCode::NO_CONTENT)
}
