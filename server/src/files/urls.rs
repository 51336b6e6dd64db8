//! The tokens in file URLs. A token names a viewer and a file, and grants nothing by itself.

use chrono::{DurationRound, TimeDelta};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::http::{Caller, Role};
use crate::media::MediaFile;
use crate::{AppState, Error, Result};

const AUDIENCE: &str = "file";
/// A URL is the same throughout one interval, so that clients can cache by it.
const STABLE_INTERVAL: TimeDelta = TimeDelta::minutes(15);
/// Counted from the start of the interval.
const URL_LIFETIME: TimeDelta = TimeDelta::hours(1);

/// The signed-in user for whom a URL is made.
#[derive(Clone, Copy)]
pub struct Viewer {
    session_id: Uuid,
    role: Role,
}

#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum StoredFile {
    Media(Uuid, MediaFile),
    /// The logo of the viewer's business. Its key is in the URL, so a new logo has a new URL.
    Logo(String),
}

impl From<&Caller> for Viewer {
    fn from(caller: &Caller) -> Self {
        Self {
            session_id: caller.session_id,
            role: caller.role,
        }
    }
}

impl Viewer {
    pub fn is_owner(self) -> bool {
        self.role == Role::Owner
    }
}

/// Returns a path relative to the API's address.
pub fn create_file_url(state: &AppState, viewer: Viewer, file: StoredFile) -> Result<String> {
    let interval_start = state
        .now()
        .duration_trunc(STABLE_INTERVAL)
        .map_err(anyhow::Error::from)?;
    let claims = (viewer.session_id, file);
    let token = state
        .tokens
        .sign_token(AUDIENCE, &claims, interval_start + URL_LIFETIME)?;
    Ok(format!("/files/{token}"))
}

/// Returns the viewer's session id and the file.
pub(super) fn verify_file_token(state: &AppState, token: &str) -> Result<(Uuid, StoredFile)> {
    state
        .tokens
        .verify_token(AUDIENCE, token, state.now())
        .map(|token| token.claims)
        .ok_or_else(|| Error::unauthorized("unauthorized", "file URL is invalid or expired"))
}
