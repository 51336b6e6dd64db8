//! Business details, plans and deletion.

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}

pub async fn purge_deleted_businesses(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}

#[derive(clap::Args)]
pub struct SetPlanArguments {}

pub async fn run_set_plan(
    _pool: &sqlx::PgPool,
    _arguments: SetPlanArguments,
) -> anyhow::Result<()> {
    Ok(())
}

pub async fn set_plan(
    pool: &sqlx::PgPool,
    business_id: uuid::Uuid,
    tier: crate::plans::Tier,
    expires_at: Option<chrono::DateTime<chrono::Utc>>,
) -> crate::Result<()> {
    sqlx::query!(
        "UPDATE businesses SET plan = $2, plan_expires_at = $3 WHERE id = $1",
        business_id,
        tier as crate::plans::Tier,
        expires_at
    )
    .execute(pool)
    .await?;
    Ok(())
}
