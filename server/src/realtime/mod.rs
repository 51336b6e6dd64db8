//! Live updates over WebSockets.

mod events;

pub use events::{LiveEvent, publish_event};

use utoipa_axum::router::OpenApiRouter;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
}

#[derive(Default)]
pub struct Hub {}

pub async fn forward_events(_state: crate::AppState) {}
