//! The owner's list of things to review.

mod entries;
mod listing;
mod marking;

pub use entries::{ReviewKind, ReviewSubject, record_review_entry};

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(listing::list_review_entries))
        .routes(routes!(listing::count_review_entries))
        .routes(routes!(marking::update_review_entry))
}
