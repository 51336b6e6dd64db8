//! The owner's view of the plan, and upgrade requests.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use clap::ValueEnum;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::set_plan::format_tier;
use crate::auth::attempts::AttemptLimit;
use crate::auth::users::load_email;
use crate::http::{Json, Owner};
use crate::outbox::{Mail, enqueue_mail};
use crate::plans::{Tier, TierLimits};
use crate::staff::seats::{SeatUsage, count_seats};
use crate::{AppState, Error, Result};

const UPGRADE_REQUEST_LIMIT: AttemptLimit = AttemptLimit {
    scope: "upgrade_request",
    max_attempt_count: 5,
    window: TimeDelta::days(1),
};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Plan {
    /// The tier whose limits apply now: Basic once the plan has expired.
    tier: Tier,
    /// The tier that the operator last set.
    subscribed_tier: Tier,
    expires_at: Option<DateTime<Utc>>,
    is_expired: bool,
    /// The upgrade that waits for the operator.
    requested_tier: Option<Tier>,
    limits: TierLimits,
    usage: SeatUsage,
    /// Every tier, lowest first.
    tiers: Vec<TierOffer>,
}

#[derive(Serialize, ToSchema)]
pub struct TierOffer {
    tier: Tier,
    limits: TierLimits,
}

#[derive(Deserialize, ToSchema)]
pub struct UpgradeRequest {
    tier: Tier,
}

/// Get the plan, its usage and the limits of every tier
#[utoipa::path(get, path = "/plan", tag = "business", responses((status = 200, body = Plan)))]
pub async fn get_plan(State(state): State<AppState>, Owner(caller): Owner) -> Result<Json<Plan>> {
    let mut connection = state.pool.acquire().await?;
    let row = sqlx::query!(
        r#"SELECT plan AS "plan: Tier", plan_expires_at, requested_tier AS "requested_tier: Tier"
           FROM businesses WHERE id = $1"#,
        caller.business_id,
    )
    .fetch_one(&mut *connection)
    .await?;
    let tier = row.plan.apply_expiry(row.plan_expires_at, state.now());
    Ok(Json(Plan {
        tier,
        subscribed_tier: row.plan,
        expires_at: row.plan_expires_at,
        is_expired: tier != row.plan,
        requested_tier: row.requested_tier,
        limits: tier.get_limits(),
        usage: count_seats(&mut connection, caller.business_id, state.now()).await?,
        tiers: Tier::value_variants()
            .iter()
            .map(|&tier| TierOffer {
                tier,
                limits: tier.get_limits(),
            })
            .collect(),
    }))
}

/// Ask the operator for a higher tier, or to renew the current one
///
/// The plan does not change until the operator runs `set-plan`.
#[utoipa::path(post, path = "/plan/upgrade-requests", tag = "business", responses((status = 204)))]
pub async fn request_upgrade(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Json(UpgradeRequest { tier }): Json<UpgradeRequest>,
) -> Result<StatusCode> {
    let min_tier = caller.tier.max(Tier::Professional);
    if tier < min_tier {
        let message = format!(
            "tier must be at least {}, received {}",
            format_tier(min_tier),
            format_tier(tier)
        );
        return Err(Error::invalid_field("tier", "invalid", message));
    }
    let (business_id, now) = (caller.business_id, state.now());
    let owner_email = load_email(&state.pool, caller.user_id).await?;

    let mut transaction = state.pool.begin().await?;
    UPGRADE_REQUEST_LIMIT
        .count_attempt(&mut *transaction, business_id, now)
        .await?;
    let business_name = sqlx::query_scalar!(
        "UPDATE businesses SET requested_tier = $2 WHERE id = $1 RETURNING name",
        business_id,
        tier as Tier,
    )
    .fetch_one(&mut *transaction)
    .await?;
    // The command holds no text that a user wrote, so it is safe to paste into a shell.
    let body = format!(
        "Business: {business_name:?}\nOwner: {owner_email}\nCurrent tier: {}\n\n\
         To grant the request, run:\n\nfieldseal-server set-plan {business_id} {}\n",
        format_tier(caller.tier),
        format_tier(tier),
    );
    let subject = format!("Upgrade request: {business_name} to {tier:?}");
    let mail = Mail {
        reply_to: Some(owner_email),
        ..Mail::new(
            business_id,
            state.config.operator_email.email.to_string(),
            subject,
            body,
        )
    };
    enqueue_mail(&mut transaction, mail, now).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}
