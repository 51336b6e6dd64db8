//! The public page on which a customer checks a report.

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}
