//! Business details, plans and deletion.

mod details;
mod logo;
mod plan;
mod purge;
mod set_plan;
mod time_zones;

use axum::extract::DefaultBodyLimit;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub use details::{Business, check_country, check_time_zone, load_business};
pub use purge::{RETENTION_PERIOD, purge_deleted_businesses};
pub use set_plan::{SetPlanArguments, run_set_plan, set_plan};

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(logo::upload_logo, logo::delete_logo))
        // Applies only to the routes above it.
        .layer(DefaultBodyLimit::max(logo::MAX_LOGO_BODY_BYTES))
        .routes(routes!(details::update_business))
        .routes(routes!(time_zones::list_time_zones))
        .routes(routes!(plan::get_plan))
        .routes(routes!(plan::request_upgrade))
}
