//! The operator's `set-plan` command.

use anyhow::{Context, ensure};
use chrono::{DateTime, NaiveDate, NaiveTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use crate::Result;
use crate::plans::Tier;

#[derive(clap::Args)]
pub struct SetPlanArguments {
    /// The id of the business, or the e-mail address of its owner
    pub business: String,
    pub tier: Tier,
    /// Basic limits apply from 00:00 UTC on this day. Without it, the plan does not expire
    #[arg(long, value_name = "YYYY-MM-DD")]
    pub expires: Option<NaiveDate>,
}

pub async fn run_set_plan(pool: &PgPool, arguments: SetPlanArguments) -> anyhow::Result<()> {
    let SetPlanArguments {
        business,
        tier,
        expires,
    } = arguments;
    ensure!(
        tier != Tier::Basic || expires.is_none(),
        "--expires does not apply to the tier basic"
    );
    let row = sqlx::query!(
        "SELECT businesses.id, businesses.name
         FROM businesses JOIN users ON users.business_id = businesses.id AND users.role = 'owner'
         WHERE businesses.id::text = $1 OR users.email = $1",
        business.trim().to_lowercase(),
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("no business has the id or owner address {business:?}"))?;

    let expires_at = expires.map(|date| date.and_time(NaiveTime::MIN).and_utc());
    set_plan(pool, row.id, tier, expires_at).await?;
    let expiry = expires_at.map_or("with no expiry".to_owned(), |time| format!("until {time}"));
    println!(
        "{:?} ({}) is on {} {expiry}",
        row.name,
        row.id,
        format_tier(tier)
    );
    Ok(())
}

pub async fn set_plan(
    pool: &PgPool,
    business_id: Uuid,
    tier: Tier,
    expires_at: Option<DateTime<Utc>>,
) -> Result<()> {
    sqlx::query!(
        "UPDATE businesses SET plan = $2, plan_expires_at = $3, requested_tier = NULL WHERE id = $1",
        business_id,
        tier as Tier,
        expires_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// The tier as the command and the API spell it.
pub fn format_tier(tier: Tier) -> String {
    format!("{tier:?}").to_lowercase()
}
