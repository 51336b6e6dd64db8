//! The owner's list of things to review.

mod entries;

pub use entries::{ReviewKind, ReviewSubject, record_review_entry};

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}
