//! Sign-up, sign-in, sessions and the caller's own account.

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}

pub async fn purge_expired_credentials(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}
