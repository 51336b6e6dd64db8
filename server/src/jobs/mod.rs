//! Jobs, their transitions and their timeline.

mod assignment;
mod editing;
pub mod events;
mod field_work;
mod filter;
mod listing;
mod queries;
pub mod search;
mod types;

pub use queries::load_job;
pub use types::{Job, JobStatus};

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub const MAX_ADDRESS_LENGTH: usize = 300;
pub const MAX_NOTES_LENGTH: usize = 2000;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(listing::list_jobs, editing::create_job))
        .routes(routes!(listing::get_job_statistics))
        .routes(routes!(listing::get_job, editing::update_job))
        .routes(routes!(listing::get_agenda))
        .routes(routes!(assignment::assign_job))
        .routes(routes!(assignment::cancel_job))
        .routes(routes!(field_work::start_job))
        .routes(routes!(field_work::complete_job))
        .routes(routes!(field_work::report_job_blocker))
}
