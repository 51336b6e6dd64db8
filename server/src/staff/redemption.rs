//! Joining a business with an invite code.

use axum::extract::State;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::seats::lock_seats;
use crate::auth::attempts::AttemptLimit;
use crate::auth::codes::{create_incorrect_code_error, normalize_code};
use crate::auth::sessions::{Session, create_session};
use crate::auth::users::{NewUser, insert_user, normalize_email};
use crate::http::rate_limit::AuthRateLimit;
use crate::http::{Json, Role};
use crate::realtime::{LiveEvent, publish_event};
use crate::validation::Validator;
use crate::{AppState, Result};

const REDEMPTION_LIMIT: AttemptLimit = AttemptLimit {
    scope: "invite_redemption",
    max_attempt_count: 10,
    window: TimeDelta::minutes(15),
};

#[derive(Deserialize, ToSchema)]
pub struct InviteCheck {
    code: String,
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InviteSummary {
    business_name: String,
}

#[derive(Deserialize, ToSchema)]
pub struct InviteRedemption {
    code: String,
    email: String,
    name: String,
    password: String,
}

struct OpenInvite {
    id: Uuid,
    business_id: Uuid,
    business_name: String,
}

/// Check an invite code without using it
///
/// The field `code` can have the error `incorrect`.
#[utoipa::path(post, path = "/invites/check", tag = "staff", security(()), responses((status = 200, body = InviteSummary)))]
pub async fn check_invite(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<InviteCheck>,
) -> Result<Json<InviteSummary>> {
    let invite = find_open_invite(&state, &normalize_email(&request.email)?, &request.code).await?;
    Ok(Json(InviteSummary {
        business_name: invite.business_name,
    }))
}

/// Create a staff account from an invite and sign it in
///
/// The field `code` can have the error `incorrect`. 403 `seat_limit_reached`.
#[utoipa::path(post, path = "/invites/redeem", tag = "staff", security(()), responses((status = 200, body = Session)))]
pub async fn redeem_invite(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<InviteRedemption>,
) -> Result<Json<Session>> {
    let mut validator = Validator::default();
    let member = NewUser::check_fields(
        &mut validator,
        &request.name,
        &request.email,
        request.password,
    );
    validator.finish()?;
    let OpenInvite {
        id, business_id, ..
    } = find_open_invite(&state, &member.email, &request.code).await?;
    let (member, now) = (member.hash_password().await?, state.now());

    let mut transaction = state.pool.begin().await?;
    let seat_lock = lock_seats(&mut transaction, business_id, now).await?;
    sqlx::query!(
        "UPDATE invites SET used_at = $2 WHERE id = $1 AND used_at IS NULL RETURNING id",
        id,
        now
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_incorrect_code_error)?;
    let user_id = insert_user(&mut transaction, business_id, Role::Staff, member, now).await?;
    seat_lock.check_active_staff(&mut transaction).await?;
    publish_event(
        &mut transaction,
        business_id,
        None,
        LiveEvent::StaffChanged { user_id },
    )
    .await?;
    transaction.commit().await?;
    create_session(&state, user_id).await.map(Json)
}

async fn find_open_invite(state: &AppState, email: &str, code: &str) -> Result<OpenInvite> {
    REDEMPTION_LIMIT
        .count_attempt(&state.pool, email, state.now())
        .await?;
    sqlx::query_as!(
        OpenInvite,
        "SELECT invites.id, invites.business_id, businesses.name AS business_name
         FROM invites JOIN businesses ON businesses.id = invites.business_id
         WHERE invites.email = $1 AND invites.code = $2 AND invites.used_at IS NULL AND invites.expires_at > $3",
        email,
        normalize_code(code),
        state.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_incorrect_code_error)
}
