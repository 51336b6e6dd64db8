//! The fields and queries of `users` that several routes share.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::passwords::{check_new_password, hash_password};
use crate::http::Role;
use crate::validation::Validator;
use crate::{Error, Result};

pub const MAX_NAME_LENGTH: usize = 80;

pub struct NewUser {
    name: String,
    pub email: String,
    password: String,
}

/// A new user whose password is hashed, so inserting it holds no lock for long.
pub struct HashedUser {
    name: String,
    email: String,
    password_hash: String,
}

impl NewUser {
    pub fn check_fields(
        validator: &mut Validator,
        name: &str,
        email: &str,
        password: String,
    ) -> Self {
        let name = validator.check_text("name", name, MAX_NAME_LENGTH);
        let email = validator.check_email("email", email);
        check_new_password(validator, "password", &password);
        Self {
            name,
            email,
            password,
        }
    }

    pub async fn hash_password(self) -> Result<HashedUser> {
        Ok(HashedUser {
            name: self.name,
            email: self.email,
            password_hash: hash_password(self.password).await?,
        })
    }
}

pub async fn insert_user(
    connection: &mut PgConnection,
    business_id: Uuid,
    role: Role,
    user: HashedUser,
    now: DateTime<Utc>,
) -> Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO users (id, business_id, role, name, email, password_hash, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id",
        Uuid::now_v7(),
        business_id,
        role as Role,
        user.name,
        user.email,
        user.password_hash,
        now,
    )
    .fetch_one(connection)
    .await
    .map_err(map_email_conflict)
}

/// Ends every session but `kept_session_id`, and voids a pending reset code.
pub async fn replace_password(
    connection: &mut PgConnection,
    user_id: Uuid,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> Result<()> {
    sqlx::query!(
        "WITH ended_sessions AS (DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $3),
              voided_code AS (DELETE FROM email_codes WHERE user_id = $1 AND purpose = 'password_reset')
         UPDATE users SET password_hash = $2 WHERE id = $1",
        user_id,
        password_hash,
        kept_session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Does nothing if the user's address is no longer `email`.
pub async fn mark_email_confirmed(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: &str,
    now: DateTime<Utc>,
) -> Result<()> {
    sqlx::query!(
        "UPDATE users SET email_confirmed_at = coalesce(email_confirmed_at, $3) WHERE id = $1 AND email = $2",
        user_id,
        email,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_email(pool: &PgPool, user_id: Uuid) -> Result<String> {
    sqlx::query_scalar!("SELECT email FROM users WHERE id = $1", user_id)
        .fetch_one(pool)
        .await?
        .ok_or_else(|| Error::not_found("user", user_id))
}

pub fn create_email_taken_error() -> Error {
    Error::invalid_field("email", "taken", "email belongs to an existing account")
}

pub fn map_email_conflict(error: sqlx::Error) -> Error {
    match error
        .as_database_error()
        .and_then(|cause| cause.constraint())
    {
        Some("users_email_key") => create_email_taken_error(),
        _ => error.into(),
    }
}

/// Trims and lower-cases the field `email`.
pub fn normalize_email(text: &str) -> Result<String> {
    let mut validator = Validator::default();
    let email = validator.check_email("email", text);
    validator.finish().map(|()| email)
}
