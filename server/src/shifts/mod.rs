//! Shifts, location pings and hours.

mod calendar;
mod closing;
mod corrections;
mod detail;
mod events;
mod export;
mod hours;
mod lists;
mod live_map;
mod pings;
mod records;
mod route;

pub use calendar::{count_minutes, find_day_start};
pub use closing::{close_expired_shifts, end_open_shift};
pub use pings::LocationPing;
pub use records::is_on_shift;

use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

pub fn create_router() -> OpenApiRouter<crate::AppState> {
    OpenApiRouter::new()
        .routes(routes!(events::start_shift, lists::list_shifts))
        .routes(routes!(events::end_shift))
        .routes(routes!(lists::get_current_shift))
        .routes(routes!(detail::get_shift))
        .routes(routes!(corrections::correct_shift))
        .routes(routes!(corrections::add_missed_shift))
        .routes(routes!(pings::create_pings))
        .routes(routes!(live_map::get_live_map))
        .routes(routes!(hours::get_hours))
        .routes(routes!(hours::get_timesheet))
        .routes(routes!(export::export_hours))
}
