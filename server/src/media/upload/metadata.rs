//! The `metadata` part of an upload, and the record and review flags that follow from it.

use chrono::{DateTime, Datelike, TimeDelta, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::target::UploadTarget;
use crate::Result;
use crate::http::Caller;
use crate::media::record::{
    IntegrityStatus, MediaKind, MediaPhase, MediaRecord, ProcessingState, ReviewFlag,
};
use crate::position::Position;
use crate::validation::Validator;

const MAX_ADDRESS_LENGTH: usize = 500;
const MAX_STAMP_TEXT_LENGTH: usize = 600;
const MAX_ACCURACY_M: f64 = 10_000.0;
const MAX_ON_SITE_DISTANCE_M: f64 = 300.0;
const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(5);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MediaMetadata {
    /// Client-generated. A replay returns the first result; the same id with other values is 422.
    id: Uuid,
    pub job_id: Uuid,
    pub kind: MediaKind,
    phase: MediaPhase,
    captured_at: DateTime<Utc>,
    lat: f64,
    lon: f64,
    accuracy_m: f64,
    /// Null when the stamp says that the address is unavailable.
    address: Option<String>,
    /// Stored verbatim.
    stamp_text: String,
    sha256: String,
    /// Null when the platform does not report it.
    is_mock_location: Option<bool>,
    /// The phone's time at the start of this attempt.
    sent_at: DateTime<Utc>,
}

/// What the server observed of one upload attempt.
pub struct Receipt {
    pub started_at: DateTime<Utc>,
    pub finished_at: DateTime<Utc>,
    pub sha256: String,
}

/// Returns lower case.
pub fn check_sha256(validator: &mut Validator, sha256: &str) -> String {
    if hex::decode_to_slice(sha256, &mut [0; 32]).is_err() {
        let length = sha256.chars().count();
        let rule = format!("must be 64 hexadecimal characters, received {length}");
        validator.add_error("sha256", "invalid", rule);
    }
    sha256.to_ascii_lowercase()
}

impl MediaMetadata {
    pub fn validate(mut self) -> Result<Self> {
        let mut validator = Validator::default();
        validator.check_position("lat", "lon", self.get_position());
        validator.check_range("accuracyM", self.accuracy_m, 0.0..=MAX_ACCURACY_M);
        validator.check_text("stampText", &self.stamp_text, MAX_STAMP_TEXT_LENGTH);
        // Wider than other times: a capture with a reset clock is flagged, not refused.
        validator.check_range("capturedAt", self.captured_at.year(), 1969..=9999);
        self.address =
            validator.check_optional_text("address", self.address.as_deref(), MAX_ADDRESS_LENGTH);
        self.sha256 = check_sha256(&mut validator, &self.sha256);
        validator.finish()?;

        // The signature must cover the value that PostgreSQL stores: microseconds, and no leap second.
        self.captured_at =
            DateTime::UNIX_EPOCH + TimeDelta::microseconds(self.captured_at.timestamp_micros());
        Ok(self)
    }

    /// The record has no signature or derived file yet.
    pub fn into_record(self, caller: &Caller, job: &UploadTarget, receipt: Receipt) -> MediaRecord {
        let distance_m = self.get_position().calculate_distance_m(job.get_site());
        let clock_skew = (self.sent_at - receipt.started_at).abs();
        let review_flags = [
            (ReviewFlag::OffSite, is_off_site(distance_m)),
            (
                ReviewFlag::MockLocation,
                self.is_mock_location == Some(true),
            ),
            (ReviewFlag::ClockSkew, clock_skew > MAX_CLOCK_SKEW),
            (
                ReviewFlag::UploadedAfterUnassignment,
                !job.is_assigned || job.is_cancelled,
            ),
        ];
        MediaRecord {
            id: self.id,
            business_id: caller.business_id,
            job_id: job.id,
            taken_by: caller.user_id,
            taken_by_name: job.caller_name.clone(),
            kind: self.kind,
            phase: self.phase,
            captured_at: self.captured_at,
            received_at: receipt.finished_at,
            lat: self.lat,
            lon: self.lon,
            accuracy_m: self.accuracy_m,
            address: self.address,
            resolved_address: None,
            stamp_text: self.stamp_text,
            integrity_status: if receipt.sha256 == self.sha256 {
                IntegrityStatus::Verified
            } else {
                IntegrityStatus::Failed
            },
            sha256: self.sha256,
            received_sha256: receipt.sha256,
            signature: None,
            thumbnail_sha256: None,
            thumbnail_signature: None,
            stamped_sha256: None,
            stamped_signature: None,
            duration_s: None,
            distance_m,
            review_flags: review_flags
                .into_iter()
                .filter_map(|(flag, is_raised)| is_raised.then_some(flag))
                .collect(),
            integrity_checked_at: receipt.finished_at,
            processing_state: ProcessingState::Failed,
        }
    }

    fn get_position(&self) -> Position {
        Position {
            lat: self.lat,
            lon: self.lon,
        }
    }
}

/// Compares whole meters, as the app shows them.
fn is_off_site(distance_m: f64) -> bool {
    distance_m.round() > MAX_ON_SITE_DISTANCE_M
}
