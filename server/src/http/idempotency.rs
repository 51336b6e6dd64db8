//! Makes the writes of the app's offline queue safe to replay.

use axum::extract::{FromRequest, Request};
use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use serde::de::DeserializeOwned;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgTransaction};
use utoipa::IntoParams;
use uuid::Uuid;

use super::extract::{parse_json, read_json_body};
use super::{Caller, Json};
use crate::{AppState, Error, Result};

const HEADER_NAME: &str = "Idempotency-Key";
const RESULT_RETENTION: TimeDelta = TimeDelta::days(90);

/// Documents the header that [`Idempotent`] reads.
#[derive(IntoParams)]
#[into_params(parameter_in = Header)]
pub struct IdempotencyHeader {
    /// A client-generated id. A replay returns the first result; the same id with another request is 422.
    #[param(rename = "Idempotency-Key")]
    pub key: Uuid,
}

/// A JSON body with its idempotency key.
///
/// A handler opens a transaction, returns the result of [`WriteKey::claim`] if there is one,
/// and otherwise does its work and ends with [`WriteKey::commit`].
pub struct Idempotent<T>(pub WriteKey, pub T);

pub struct WriteKey {
    key: Uuid,
    request_hash: Vec<u8>,
    received_at: DateTime<Utc>,
}

impl<T: DeserializeOwned> FromRequest<AppState> for Idempotent<T> {
    type Rejection = Error;

    async fn from_request(request: Request, state: &AppState) -> Result<Self> {
        let key = request
            .headers()
            .get(HEADER_NAME)
            .and_then(|value| Uuid::try_parse_ascii(value.as_bytes()).ok())
            .ok_or_else(|| {
                Error::invalid_field(HEADER_NAME, "required", "Idempotency-Key must be a UUID")
            })?;
        let route = format!("{} {}\n", request.method(), request.uri().path());
        let body = read_json_body(request).await?;
        let request_hash = Sha256::new_with_prefix(route)
            .chain_update(&body)
            .finalize()
            .to_vec();
        Ok(Self(
            WriteKey {
                key,
                request_hash,
                received_at: state.now(),
            },
            parse_json(&body)?,
        ))
    }
}

impl WriteKey {
    /// Returns the first result if this is a replay. A concurrent replay waits for the first request.
    pub async fn claim<R: DeserializeOwned>(
        &self,
        connection: &mut PgConnection,
        caller: &Caller,
    ) -> Result<Option<Json<R>>> {
        // The no-op update makes RETURNING yield the existing row.
        let row = sqlx::query!(
            "INSERT INTO idempotent_results (user_id, key, request_hash, created_at)
             VALUES ($1, $2, $3, $4)
             ON CONFLICT (user_id, key) DO UPDATE SET key = excluded.key
             RETURNING request_hash, result",
            caller.user_id,
            self.key,
            self.request_hash,
            self.received_at,
        )
        .fetch_one(connection)
        .await?;

        if row.request_hash != self.request_hash {
            let detail = format!(
                "{HEADER_NAME} {} was used for a different request",
                self.key
            );
            return Err(Error::unprocessable("idempotency_key_reused", detail));
        }
        Ok(row
            .result
            .map(serde_json::from_value)
            .transpose()?
            .map(Json))
    }

    /// Stores the result together with the write that produced it.
    pub async fn commit<R: Serialize>(
        &self,
        mut transaction: PgTransaction<'_>,
        caller: &Caller,
        result: R,
    ) -> Result<Json<R>> {
        sqlx::query!(
            "UPDATE idempotent_results SET result = $3 WHERE user_id = $1 AND key = $2",
            caller.user_id,
            self.key,
            serde_json::to_value(&result)?,
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(Json(result))
    }
}

pub async fn purge_expired_results(state: &AppState) -> Result<()> {
    let cutoff = state.now() - RESULT_RETENTION;
    sqlx::query!(
        "DELETE FROM idempotent_results WHERE created_at < $1",
        cutoff
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
