//! Photos and videos: upload, stamping, integrity and deletion.

mod address_backfill;
mod deletion;
mod ffmpeg;
mod integrity;
mod listing;
mod record;
mod signature;
mod stamp_band;
mod stamping;
mod thumbnail;
mod upload;

pub use address_backfill::backfill_addresses;
pub use deletion::purge_deleted_files;
pub use integrity::{recheck_stored_media, verify_job_media};
pub use listing::{Media, PreviewMedia, list_job_media, list_preview_media};
pub use record::{
    IntegrityStatus, MediaFile, MediaKind, MediaPhase, MediaRecord, ProcessingState, ReviewFlag,
    find_media_record, find_visible_media_record, list_media_records,
};
pub use signature::{is_signature_valid, sign_payload};
pub use stamping::stamp_pending_videos;
pub use thumbnail::THUMBNAIL_SIZE_PX;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(deletion::delete_media))
        .routes(routes!(integrity::check_media_integrity))
        .routes(routes!(integrity::check_job_integrity))
        .merge(upload::create_router())
}
