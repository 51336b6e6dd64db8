//! Turns a shift's pings into a line and a distance.

use serde::Serialize;
use utoipa::ToSchema;

use super::pings::LocationPing;
use crate::position::Position;

const MAX_ACCURACY_M: f64 = 100.0;
const MIN_STEP_M: f64 = 25.0;
const MAX_POINT_COUNT: usize = 2000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ShiftRoute {
    /// In time order; at most 2,000.
    points: Vec<Position>,
    distance_m: i64,
    /// Every stored ping, including those left out of `points`.
    ping_count: usize,
}

/// Skips imprecise pings and steps within the GPS error, so a stationary phone travels 0 m.
pub fn build_route(pings: &[LocationPing]) -> ShiftRoute {
    let mut points: Vec<Position> = Vec::new();
    let mut distance_m = 0.0;
    for ping in pings {
        let accuracy_m = ping.accuracy_m.unwrap_or_default();
        if accuracy_m > MAX_ACCURACY_M {
            continue;
        }
        let position = ping.get_position();
        if let Some(previous) = points.last() {
            let step_m = previous.calculate_distance_m(position);
            if step_m < MIN_STEP_M.max(2.0 * accuracy_m) {
                continue;
            }
            distance_m += step_m;
        }
        points.push(position);
    }
    ShiftRoute {
        points: downsample_points(points),
        distance_m: distance_m.round() as i64,
        ping_count: pings.len(),
    }
}

/// Keeps the first point, the last, and evenly spaced ones between them.
fn downsample_points(points: Vec<Position>) -> Vec<Position> {
    if points.len() <= MAX_POINT_COUNT {
        return points;
    }
    (0..MAX_POINT_COUNT)
        .map(|index| points[index * (points.len() - 1) / (MAX_POINT_COUNT - 1)])
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    /// 0.001° of latitude is 111 m.
    fn build_ping(lat: f64, accuracy_m: f64) -> LocationPing {
        LocationPing {
            lat,
            lon: 0.0,
            accuracy_m: Some(accuracy_m),
            at: Default::default(),
        }
    }

    #[test]
    fn build_route_ignores_the_jitter_of_a_stationary_phone() {
        let pings = [0.0, 0.0001, -0.0001, 0.0002].map(|lat| build_ping(lat, 10.0));

        assert_eq!(build_route(&pings).distance_m, 0);
    }

    #[test]
    fn build_route_skips_an_imprecise_ping() {
        let pings = [
            build_ping(0.0, 5.0),
            build_ping(0.05, 900.0),
            build_ping(0.001, 5.0),
        ];

        assert_eq!(build_route(&pings).distance_m, 111);
    }

    #[test]
    fn build_route_downsamples_points_but_not_the_distance() {
        let pings: Vec<_> = (0..=5000)
            .map(|index| build_ping(f64::from(index) / 1000.0, 5.0))
            .collect();

        let route = build_route(&pings);

        assert_eq!((route.points.len(), route.points[1999].lat), (2000, 5.0));
        assert_eq!(route.distance_m, 555_975);
    }
}
