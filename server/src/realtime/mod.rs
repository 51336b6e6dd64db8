//! Live updates over WebSockets.

mod events;
mod hub;
mod listener;
mod socket;

pub use events::{CHANNEL, LiveEvent, publish_event};
pub use hub::Hub;
pub use listener::forward_events;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new().routes(routes!(socket::open_live_socket))
}
