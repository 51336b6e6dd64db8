//! The nearest address to a position.

use sqlx::PgPool;
use uuid::Uuid;

use super::label::format_address;
use crate::Result;
use crate::position::{EARTH_RADIUS_M, Position};

const MAX_DISTANCE_M: f64 = 75.0;

pub struct NearestAddress {
    house_number: String,
    street: String,
    city: String,
    postcode: String,
    lat: f64,
    lon: f64,
    /// The country of the session's business; `None` unless the session is active.
    pub session_country: Option<String>,
}

impl NearestAddress {
    pub fn format(&self, country: &str) -> String {
        format_address(
            &self.house_number,
            &self.street,
            &self.city,
            &self.postcode,
            country,
        )
    }
}

/// The nearest address within 75 m, written as in `country`.
pub async fn find_nearest_address(
    pool: &PgPool,
    position: Position,
    country: &str,
) -> Result<Option<String>> {
    Ok(fetch_nearest_address(pool, position, None)
        .await?
        .map(|address| address.format(country)))
}

pub async fn fetch_nearest_address(
    pool: &PgPool,
    position: Position,
    session_id: Option<Uuid>,
) -> Result<Option<NearestAddress>> {
    // The box encloses the circle. A degree of longitude is shortest at its poleward edge.
    let lat_radius = (MAX_DISTANCE_M / EARTH_RADIUS_M).to_degrees();
    let poleward_lat = (position.lat.abs() + lat_radius).min(90.0);
    let lon_radius = (lat_radius / poleward_lat.to_radians().cos()).min(180.0);
    // A second box, one turn away, covers the other side of the antimeridian.
    let wrapped_lon = position.lon - 360.0_f64.copysign(position.lon);

    let address = sqlx::query_file_as!(
        NearestAddress,
        "src/geo/reverse.sql",
        position.lat,
        position.lon,
        wrapped_lon,
        lat_radius,
        lon_radius,
        session_id,
    )
    .fetch_optional(pool)
    .await?;
    Ok(address.filter(|address| {
        position.calculate_distance_m(Position {
            lat: address.lat,
            lon: address.lon,
        }) <= MAX_DISTANCE_M
    }))
}
