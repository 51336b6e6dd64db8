//! The subscription tiers and their limits.

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
    clap::ValueEnum,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "tier", rename_all = "snake_case")]
pub enum Tier {
    Basic,
    Professional,
    Business,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TierLimits {
    pub seat_limit: i64,
    /// Null for unlimited history.
    pub history_days: Option<i64>,
    pub has_report_logo: bool,
    pub has_hours_export: bool,
}

impl Tier {
    /// The tier whose limits apply: an expired plan counts as Basic.
    pub fn apply_expiry(self, expires_at: Option<DateTime<Utc>>, now: DateTime<Utc>) -> Self {
        if expires_at.is_some_and(|expiry| expiry <= now) {
            Self::Basic
        } else {
            self
        }
    }

    pub fn get_limits(self) -> TierLimits {
        let (seat_limit, history_days) = match self {
            Self::Basic => (3, Some(90)),
            Self::Professional => (10, Some(365)),
            Self::Business => (50, None),
        };
        TierLimits {
            seat_limit,
            history_days,
            has_report_logo: self >= Self::Professional,
            has_hours_export: self == Self::Business,
        }
    }

    /// Records that closed before this time are hidden.
    pub fn calculate_history_cutoff(self, now: DateTime<Utc>) -> DateTime<Utc> {
        match self.get_limits().history_days {
            Some(day_count) => now - TimeDelta::days(day_count),
            None => DateTime::UNIX_EPOCH,
        }
    }
}
