//! Photos and videos: upload, stamping, integrity and deletion.

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}

pub async fn stamp_pending_videos(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}

pub async fn backfill_addresses(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}

pub async fn purge_deleted_files(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}

pub async fn recheck_stored_media(_state: &crate::AppState) -> crate::Result<()> {
    Ok(())
}
