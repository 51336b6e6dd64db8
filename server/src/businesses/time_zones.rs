//! The time zones that an owner can choose from. The phone's JavaScript engine cannot list them.

use axum::extract::State;
use chrono::Offset;
use chrono_tz::TZ_VARIANTS;
use serde::Serialize;
use utoipa::ToSchema;

use crate::AppState;
use crate::http::{Json, Owner};

/// Leaves out legacy names such as `EST5EDT` and `US/Pacific`.
const NAME_PREFIXES: [&str; 10] = [
    "Africa/",
    "America/",
    "Antarctica/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
    "UTC",
];

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TimeZoneOption {
    name: &'static str,
    /// The current offset: -480 for UTC-08:00.
    utc_offset_minutes: i32,
}

#[derive(Serialize, ToSchema)]
pub struct TimeZoneList {
    items: Vec<TimeZoneOption>,
}

/// List the IANA time zones
#[utoipa::path(get, path = "/time-zones", tag = "business", responses((status = 200, body = TimeZoneList)))]
pub async fn list_time_zones(State(state): State<AppState>, _: Owner) -> Json<TimeZoneList> {
    let now = state.now();
    let items = TZ_VARIANTS
        .iter()
        .filter(|zone| {
            NAME_PREFIXES
                .iter()
                .any(|prefix| zone.name().starts_with(prefix))
        })
        .map(|zone| TimeZoneOption {
            name: zone.name(),
            utc_offset_minutes: now.with_timezone(zone).offset().fix().local_minus_utc() / 60,
        })
        .collect();
    Json(TimeZoneList { items })
}
