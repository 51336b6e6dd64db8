//! Extractors that authenticate a request and yield the scope of its queries.

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use chrono::{DateTime, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::plans::Tier;
use crate::tokens::VerifiedToken;
use crate::{AppState, Error, Result};

const ACCESS_TOKEN_AUDIENCE: &str = "access";
const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Owner,
    Staff,
}

/// A signed-in user of either role.
#[derive(Clone, Debug)]
pub struct Caller {
    pub session_id: Uuid,
    pub user_id: Uuid,
    pub business_id: Uuid,
    pub role: Role,
    /// The tier whose limits apply now.
    pub tier: Tier,
    /// Records that closed before this time are hidden.
    pub history_cutoff: DateTime<Utc>,
    pub time_zone: Tz,
    /// ISO 8601 weekday: 1 is Monday.
    pub week_start: i16,
    pub country: String,
}

pub struct Owner(pub Caller);

pub struct Staff(pub Caller);

/// The session id of a valid access token, for a hot route that checks the session itself.
pub struct AccessToken(pub Uuid);

pub fn create_access_token(state: &AppState, session_id: Uuid) -> Result<String> {
    let expires_at = state.now() + ACCESS_TOKEN_LIFETIME;
    state
        .tokens
        .sign_token(ACCESS_TOKEN_AUDIENCE, &session_id, expires_at)
}

/// The claims are the session id. This does not check that the session still exists.
pub fn verify_access_token(state: &AppState, token: &str) -> Result<VerifiedToken<Uuid>> {
    state
        .tokens
        .verify_token(ACCESS_TOKEN_AUDIENCE, token, state.now())
        .ok_or_else(|| Error::unauthorized("unauthorized", "access token is invalid or expired"))
}

pub fn read_bearer_token(parts: &Parts) -> Result<&str> {
    parts
        .headers
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or_else(|| {
            Error::unauthorized("unauthorized", "Authorization must hold a bearer token")
        })
}

impl Caller {
    /// Reads the database on every request, so a sign-out, deactivation or plan change applies at once.
    pub async fn load(state: &AppState, session_id: Uuid) -> Result<Self> {
        let row = sqlx::query!(
            r#"SELECT users.id, users.business_id, users.role AS "role: Role", users.active,
                      businesses.plan AS "plan: Tier", businesses.plan_expires_at,
                      businesses.time_zone, businesses.week_start, businesses.country
               FROM sessions
               JOIN users ON users.id = sessions.user_id
               JOIN businesses ON businesses.id = users.business_id
               WHERE sessions.id = $1 AND businesses.deleted_at IS NULL"#,
            session_id,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(|| Error::unauthorized("unauthorized", "the session has ended"))?;

        if !row.active {
            let detail = format!("user {} is deactivated", row.id);
            return Err(Error::unauthorized("account_deactivated", detail));
        }
        let now = state.now();
        let tier = row.plan.apply_expiry(row.plan_expires_at, now);
        Ok(Self {
            session_id,
            user_id: row.id,
            business_id: row.business_id,
            role: row.role,
            tier,
            history_cutoff: tier.calculate_history_cutoff(now),
            time_zone: row.time_zone.parse().map_err(anyhow::Error::from)?,
            week_start: row.week_start,
            country: row.country,
        })
    }

    /// The user to whom queries are limited; `None` for an owner, who sees the whole business.
    pub fn get_staff_id(&self) -> Option<Uuid> {
        (self.role == Role::Staff).then_some(self.user_id)
    }

    fn require_role(self, role: Role) -> Result<Self> {
        if self.role == role {
            Ok(self)
        } else {
            Err(Error::forbidden(
                "forbidden",
                format!("this route requires the role {role:?}"),
            ))
        }
    }
}

impl FromRequestParts<AppState> for AccessToken {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        Ok(Self(
            verify_access_token(state, read_bearer_token(parts)?)?.claims,
        ))
    }
}

impl FromRequestParts<AppState> for Caller {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        let AccessToken(session_id) = AccessToken::from_request_parts(parts, state).await?;
        Self::load(state, session_id).await
    }
}

impl FromRequestParts<AppState> for Owner {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        Caller::from_request_parts(parts, state)
            .await?
            .require_role(Role::Owner)
            .map(Self)
    }
}

impl FromRequestParts<AppState> for Staff {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        Caller::from_request_parts(parts, state)
            .await?
            .require_role(Role::Staff)
            .map(Self)
    }
}
