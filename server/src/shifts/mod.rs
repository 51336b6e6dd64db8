//! Shifts, location pings and hours.

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}

pub async fn close_expired_shifts(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}
