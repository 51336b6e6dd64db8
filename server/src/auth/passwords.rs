//! Password rules and Argon2id hashing.

use std::ops::RangeInclusive;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher, PasswordVerifier};
use chrono::TimeDelta;
use tokio::sync::Semaphore;

use super::attempts::AttemptLimit;
use crate::blocking::run_blocking;
use crate::http::Caller;
use crate::validation::Validator;
use crate::{AppState, Error, Result};

const PASSWORD_LENGTHS: RangeInclusive<usize> = 8..=128;

/// Each hash holds a core and 19 MiB.
static HASH_PERMITS: Semaphore = Semaphore::const_new(4);

/// Counted per user, so a stolen session cannot guess the password.
const REAUTHENTICATION_LIMIT: AttemptLimit = AttemptLimit {
    scope: "reauthentication",
    max_attempt_count: 10,
    window: TimeDelta::minutes(15),
};

/// A password is never trimmed.
pub fn check_new_password(validator: &mut Validator, field: &str, password: &str) {
    let length = password.chars().count();
    if !PASSWORD_LENGTHS.contains(&length) {
        let (min_length, max_length) = PASSWORD_LENGTHS.into_inner();
        let code = if length < min_length {
            "too_short"
        } else {
            "too_long"
        };
        let rule = format!("must have {min_length} to {max_length} characters, received {length}");
        validator.add_error(field, code, rule);
    }
}

pub async fn hash_password(password: String) -> Result<String> {
    run_hasher(move |hasher| Ok(hasher.hash_password(password.as_bytes())?.to_string())).await
}

/// Takes as long without a `password_hash`, so timing does not reveal which accounts exist.
pub async fn verify_password(password: String, password_hash: Option<String>) -> Result<bool> {
    let Some(password_hash) = password_hash else {
        return hash_password(password).await.map(|_| false);
    };
    run_hasher(move |hasher| {
        let parsed_hash = PasswordHash::new(&password_hash)?;
        Ok(hasher
            .verify_password(password.as_bytes(), &parsed_hash)
            .is_ok())
    })
    .await
}

/// Fails with an error on `field` unless `password` is the caller's.
pub async fn reauthenticate_caller(
    state: &AppState,
    caller: &Caller,
    field: &str,
    password: String,
) -> Result<()> {
    REAUTHENTICATION_LIMIT
        .count_attempt(&state.pool, caller.user_id, state.now())
        .await?;
    let password_hash = sqlx::query_scalar!(
        "SELECT password_hash FROM users WHERE id = $1",
        caller.user_id
    )
    .fetch_one(&state.pool)
    .await?;
    if !verify_password(password, password_hash).await? {
        return Err(Error::invalid_field(
            field,
            "incorrect",
            format!("{field} is incorrect"),
        ));
    }
    REAUTHENTICATION_LIMIT
        .clear_attempts(&state.pool, caller.user_id)
        .await
}

async fn run_hasher<T: Send + 'static>(
    operation: impl FnOnce(Argon2<'static>) -> anyhow::Result<T> + Send + 'static,
) -> Result<T> {
    Ok(run_blocking(&HASH_PERMITS, || operation(Argon2::default())).await??)
}
