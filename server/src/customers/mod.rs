//! Customer records. Only the owner reaches them.

mod editing;
mod listing;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(listing::list_customers, editing::create_customer))
        .routes(routes!(
            listing::get_customer,
            editing::update_customer,
            editing::delete_customer
        ))
        .routes(routes!(editing::archive_customer))
        .routes(routes!(editing::restore_customer))
}
