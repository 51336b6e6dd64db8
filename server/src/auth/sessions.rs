//! One session per sign-in, with a rotating refresh token.

use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use super::profile::{Profile, load_profile};
use crate::http::caller::create_access_token;
use crate::http::{Caller, Json};
use crate::{AppState, Error, Result};

/// Measured from the last refresh.
const SESSION_IDLE_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Session {
    access_token: String,
    refresh_token: String,
    profile: Profile,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Tokens {
    access_token: String,
    refresh_token: String,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RefreshTokenRequest {
    refresh_token: String,
}

pub async fn create_session(state: &AppState, user_id: Uuid) -> Result<Session> {
    let (session_id, refresh_token) = (Uuid::now_v7(), generate_refresh_token());
    sqlx::query!(
        "INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at) VALUES ($1, $2, $3, $4)",
        session_id,
        user_id,
        hash_refresh_token(&refresh_token),
        state.now() + SESSION_IDLE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    let caller = Caller::load(state, session_id).await?;
    Ok(Session {
        access_token: create_access_token(state, session_id)?,
        refresh_token,
        profile: load_profile(state, &caller).await?,
    })
}

/// Rotate the tokens
///
/// The presented token stays valid until a token issued for it is used.
#[utoipa::path(post, path = "/auth/refresh", tag = "auth", security(()), responses((status = 200, body = Tokens)))]
pub async fn refresh_session(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> Result<Json<Tokens>> {
    let refresh_token = generate_refresh_token();
    let session_id = sqlx::query_scalar!(
        "UPDATE sessions SET previous_refresh_token_hash = $1, refresh_token_hash = $2, expires_at = $4
         WHERE (refresh_token_hash = $1 OR previous_refresh_token_hash = $1) AND expires_at > $3
         RETURNING id",
        hash_refresh_token(&request.refresh_token),
        hash_refresh_token(&refresh_token),
        state.now(),
        state.now() + SESSION_IDLE_LIFETIME,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| Error::unauthorized("unauthorized", "refreshToken is invalid or expired"))?;

    // Rejects a deactivated user, as every other route does.
    Caller::load(&state, session_id).await?;
    Ok(Json(Tokens {
        access_token: create_access_token(&state, session_id)?,
        refresh_token,
    }))
}

/// End a session
#[utoipa::path(post, path = "/auth/logout", tag = "auth", security(()), responses((status = 204)))]
pub async fn sign_out(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> Result<StatusCode> {
    sqlx::query!(
        "DELETE FROM sessions WHERE refresh_token_hash = $1 OR previous_refresh_token_hash = $1",
        hash_refresh_token(&request.refresh_token),
    )
    .execute(&state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

fn generate_refresh_token() -> String {
    hex::encode(rand::random::<[u8; 32]>())
}

fn hash_refresh_token(refresh_token: &str) -> Vec<u8> {
    Sha256::digest(refresh_token).to_vec()
}
