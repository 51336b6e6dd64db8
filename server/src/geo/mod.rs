//! Address import, search and reverse lookup.

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}

#[derive(clap::Args)]
pub struct ImportArguments {}

pub async fn import_addresses(
    _pool: &sqlx::PgPool,
    _arguments: ImportArguments,
) -> anyhow::Result<String> {
    Ok(String::new())
}

pub async fn find_nearest_address(
    _pool: &sqlx::PgPool,
    _position: crate::position::Position,
) -> crate::Result<Option<String>> {
    Ok(None)
}
