//! The codes that people type: their format, and the single-use codes sent by e-mail.

use chrono::TimeDelta;
use rand::Rng;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::attempts::AttemptLimit;
use crate::outbox::{Mail, enqueue_mail};
use crate::{AppState, Error, Result};

/// Omits the look-alikes 0, O, 1, I and L.
const CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const CODE_LENGTH: usize = 8;
const EMAIL_CODE_LIFETIME: TimeDelta = TimeDelta::minutes(30);
const MAX_EMAIL_CODE_ATTEMPT_COUNT: i32 = 5;

/// Counted per address, whether or not it has an account.
pub const EMAIL_CODE_LIMIT: AttemptLimit = AttemptLimit {
    scope: "email_code",
    max_attempt_count: 5,
    window: TimeDelta::hours(1),
};

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    PasswordReset,
    EmailConfirmation,
}

pub fn generate_code() -> String {
    let mut generator = rand::rng();
    (0..CODE_LENGTH)
        .map(|_| char::from(CODE_ALPHABET[generator.random_range(..CODE_ALPHABET.len())]))
        .collect()
}

/// Ignores case, spaces and dashes.
pub fn normalize_code(text: &str) -> String {
    text.to_ascii_uppercase()
        .replace(|character: char| !character.is_ascii_alphanumeric(), "")
}

/// Takes a generated code, and returns it as `ABCD-EFGH`.
pub fn format_code(code: &str) -> String {
    let (first_half, second_half) = code.split_at(CODE_LENGTH / 2);
    format!("{first_half}-{second_half}")
}

pub fn create_incorrect_code_error() -> Error {
    Error::invalid_field("code", "incorrect", "code is incorrect, expired or used")
}

/// The mail holds no text that a user wrote, because the address can be unconfirmed.
pub async fn send_email_code(
    state: &AppState,
    user_id: Uuid,
    email: &str,
    purpose: CodePurpose,
) -> Result<()> {
    let code = generate_code();
    let mut transaction = state.pool.begin().await?;
    let business_id = sqlx::query_scalar!(
        r#"INSERT INTO email_codes (user_id, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
           ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0
           RETURNING (SELECT business_id FROM users WHERE id = $1) AS "business_id!""#,
        user_id,
        purpose as CodePurpose,
        hash_code(state, email, &code),
        state.now() + EMAIL_CODE_LIFETIME,
    )
    .fetch_one(&mut *transaction)
    .await?;

    let (subject, action) = match purpose {
        CodePurpose::PasswordReset => ("Reset your Fieldseal password", "choose a new password"),
        CodePurpose::EmailConfirmation => ("Confirm your e-mail address", "confirm this address"),
    };
    let body = format!(
        "Enter this code in the Fieldseal app to {action}:\n\n{}\n\n\
         It works once, for {} minutes.\nIf you didn't ask for it, you can ignore this message.\n",
        format_code(&code),
        EMAIL_CODE_LIFETIME.num_minutes(),
    );
    let mail = Mail::new(business_id, email, subject, body);
    enqueue_mail(&mut transaction, mail, state.now()).await?;
    Ok(transaction.commit().await?)
}

/// Counts an attempt, and fails unless `code` is correct.
pub async fn consume_email_code(
    state: &AppState,
    user_id: Uuid,
    email: &str,
    purpose: CodePurpose,
    code: &str,
) -> Result<()> {
    // A correct code uses up the remaining attempts in the same statement, so it works only once.
    let is_correct = sqlx::query_scalar!(
        r#"UPDATE email_codes
           SET attempt_count = CASE WHEN code_hash = $3 THEN $5 ELSE attempt_count + 1 END
           WHERE user_id = $1 AND purpose = $2 AND expires_at > $4 AND attempt_count < $5
           RETURNING code_hash = $3 AS "is_correct!""#,
        user_id,
        purpose as CodePurpose,
        hash_code(state, email, &normalize_code(code)),
        state.now(),
        MAX_EMAIL_CODE_ATTEMPT_COUNT,
    )
    .fetch_optional(&state.pool)
    .await?;
    match is_correct {
        Some(true) => Ok(()),
        _ => Err(create_incorrect_code_error()),
    }
}

/// Keyed, because a 40-bit code could be recovered from an unkeyed hash. It covers `email`,
/// so a change of address voids the code.
fn hash_code(state: &AppState, email: &str, code: &str) -> Vec<u8> {
    Sha256::new_with_prefix(&state.config.token_secret)
        .chain_update(format!("{email} {code}"))
        .finalize()
        .to_vec()
}
