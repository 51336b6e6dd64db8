//! Geographic positions and the distance between them.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

pub const EARTH_RADIUS_M: f64 = 6_371_008.8;

/// WGS 84 degrees.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Position {
    pub lat: f64,
    pub lon: f64,
}

impl Position {
    pub fn is_valid(self) -> bool {
        self.lat.abs() <= 90.0 && self.lon.abs() <= 180.0
    }

    /// Great-circle distance by the haversine formula.
    pub fn calculate_distance_m(self, other: Self) -> f64 {
        let half_lat_delta = (other.lat - self.lat).to_radians() / 2.0;
        let half_lon_delta = (other.lon - self.lon).to_radians() / 2.0;
        let haversine = half_lat_delta.sin().powi(2)
            + self.lat.to_radians().cos()
                * other.lat.to_radians().cos()
                * half_lon_delta.sin().powi(2);
        2.0 * EARTH_RADIUS_M * haversine.sqrt().min(1.0).asin()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn calculate_distance_m_crosses_the_antimeridian() {
        let west = Position {
            lat: 0.0,
            lon: 179.9995,
        };
        let east = Position {
            lat: 0.0,
            lon: -179.9995,
        };

        assert_eq!(west.calculate_distance_m(east).round(), 111.0);
    }
}
