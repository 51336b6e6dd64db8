//! Signed URLs for stored files.

mod response;
mod routes;
mod urls;

pub use response::stream_object;
pub use urls::{StoredFile, Viewer, create_file_url};

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new().routes(routes!(routes::get_file))
}
