//! Sign-up, sign-in, sessions and the caller's own account.

pub mod attempts;
pub mod codes;
mod deletion;
mod email_confirmation;
mod password_reset;
pub mod passwords;
pub mod profile;
pub mod sessions;
mod sign_in;
mod sign_up;
pub mod users;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::{AppState, Result};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(sign_up::sign_up))
        .routes(routes!(sign_in::sign_in))
        .routes(routes!(sign_in::restore_business))
        .routes(routes!(sessions::refresh_session))
        .routes(routes!(sessions::sign_out))
        .routes(routes!(password_reset::request_password_reset))
        .routes(routes!(password_reset::reset_password))
        .routes(routes!(profile::get_profile, profile::update_profile))
        .routes(routes!(profile::change_password))
        .routes(routes!(email_confirmation::request_email_confirmation))
        .routes(routes!(email_confirmation::confirm_email))
        .routes(routes!(deletion::delete_account))
}

pub async fn purge_expired_credentials(state: &AppState) -> Result<()> {
    sqlx::query!(
        "WITH purged_sessions AS (DELETE FROM sessions WHERE expires_at <= $1),
              purged_codes AS (DELETE FROM email_codes WHERE expires_at <= $1),
              purged_invites AS (DELETE FROM invites WHERE expires_at <= $1)
         DELETE FROM attempt_counters WHERE resets_at <= $1",
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
