//! PDF reports: generation, versions, links and mail.

mod email;
mod generation;
mod images;
mod jpeg_page;
mod pdf;
pub mod record;
pub mod summary;
pub mod text;
mod versions;
pub mod view;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(generation::create_report))
        .routes(routes!(versions::list_reports))
        .routes(routes!(versions::download_report))
        .routes(routes!(versions::revoke_report_link))
        .routes(routes!(email::email_report))
}
