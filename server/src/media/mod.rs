//! Photos and videos: upload, stamping, integrity and deletion.

mod listing;
mod record;

pub use listing::{Media, PreviewMedia, list_job_media, list_preview_media};
pub use record::{
    IntegrityStatus, MediaFile, MediaKind, MediaPhase, MediaRecord, ProcessingState, ReviewFlag,
    find_media_record, find_visible_media_record, list_media_records,
};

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
