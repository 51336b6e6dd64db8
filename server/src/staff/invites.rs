//! The owner's invites.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::seats::lock_seats;
use crate::auth::attempts::AttemptLimit;
use crate::auth::codes::{format_code, generate_code};
use crate::auth::users::{create_email_taken_error, normalize_email};
use crate::http::{Json, Owner, Path};
use crate::outbox::{Mail, MailOutcome, enqueue_business_mail};
use crate::{AppState, Error, Result};

const INVITE_LIFETIME: TimeDelta = TimeDelta::days(7);

/// Counted per business, because the response tells whether an address has an account.
const INVITE_LIMIT: AttemptLimit = AttemptLimit {
    scope: "invite",
    max_attempt_count: 100,
    window: TimeDelta::hours(1),
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Invite {
    id: Uuid,
    /// Eight characters, without a dash.
    code: String,
    email: String,
    expires_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatedInvite {
    #[serde(flatten)]
    invite: Invite,
    /// Unless it is `queued`, the owner has to pass the code on.
    mail_outcome: MailOutcome,
}

#[derive(Serialize, ToSchema)]
pub struct InviteList {
    items: Vec<Invite>,
}

#[derive(Deserialize, ToSchema)]
pub struct InviteRequest {
    email: String,
}

/// List the open invites
#[utoipa::path(get, path = "/invites", tag = "staff", responses((status = 200, body = InviteList)))]
pub async fn list_invites(
    State(state): State<AppState>,
    Owner(caller): Owner,
) -> Result<Json<InviteList>> {
    let items = sqlx::query_as!(
        Invite,
        "SELECT id, code, email, expires_at FROM invites
         WHERE business_id = $1 AND used_at IS NULL AND expires_at > $2 ORDER BY expires_at DESC, id DESC",
        caller.business_id,
        state.now(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(InviteList { items }))
}

/// Invite a staff member
///
/// Inviting an address again renews its open invite, which keeps its code and its seat.
/// 403 `seat_limit_reached`.
#[utoipa::path(post, path = "/invites", tag = "staff", responses((status = 200, body = CreatedInvite)))]
pub async fn create_invite(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Json(request): Json<InviteRequest>,
) -> Result<Json<CreatedInvite>> {
    let (email, now) = (normalize_email(&request.email)?, state.now());
    INVITE_LIMIT
        .count_attempt(&state.pool, caller.business_id, now)
        .await?;

    let mut transaction = state.pool.begin().await?;
    let seat_lock = lock_seats(&mut transaction, caller.business_id, now).await?;
    let invite = sqlx::query_as!(
        Invite,
        "INSERT INTO invites (id, business_id, code, email, expires_at)
         SELECT $1, $2, $3, $4, $5 WHERE NOT EXISTS (SELECT FROM users WHERE email = $4)
         ON CONFLICT (business_id, email) WHERE used_at IS NULL DO UPDATE
             SET expires_at = $5, code = CASE WHEN invites.expires_at > $6 THEN invites.code ELSE $3 END
         RETURNING id, code, email, expires_at",
        Uuid::now_v7(),
        caller.business_id,
        generate_code(),
        email,
        now + INVITE_LIFETIME,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_email_taken_error)?;
    seat_lock.check_all_seats(&mut transaction).await?;

    let mail = compose_invite_mail(&mut transaction, caller.business_id, &invite).await?;
    let mail_outcome = enqueue_business_mail(&mut transaction, mail, now).await?;
    transaction.commit().await?;
    Ok(Json(CreatedInvite {
        invite,
        mail_outcome,
    }))
}

/// Revoke an unused invite, which frees its seat
#[utoipa::path(delete, path = "/invites/{id}", tag = "staff", params(("id" = Uuid, Path)), responses((status = 204)))]
pub async fn revoke_invite(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
) -> Result<StatusCode> {
    sqlx::query!(
        "DELETE FROM invites WHERE id = $1 AND business_id = $2 AND used_at IS NULL RETURNING id",
        id,
        caller.business_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| Error::not_found("invite", id))?;
    Ok(StatusCode::NO_CONTENT)
}

async fn compose_invite_mail(
    connection: &mut PgConnection,
    business_id: Uuid,
    invite: &Invite,
) -> Result<Mail> {
    let business_name =
        sqlx::query_scalar!("SELECT name FROM businesses WHERE id = $1", business_id)
            .fetch_one(connection)
            .await?;
    let body = format!(
        "{business_name} has invited you to its team on Fieldseal.\n\n\
         Open the Fieldseal app, choose \"Join with an invite code\" and enter\n\
         this code with your address, {}:\n\n{}\n\nIt works once, for {} days.\n",
        invite.email,
        format_code(&invite.code),
        INVITE_LIFETIME.num_days(),
    );
    let subject = format!("Join {business_name} on Fieldseal");
    Ok(Mail::new(business_id, &invite.email, subject, body))
}
