//! Rate limits per account or business, counted in PostgreSQL so that they hold across instances.

use std::fmt::Display;

use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;

use crate::{Error, Result};

pub struct AttemptLimit {
    /// Separates this limit's counters from those of other limits.
    pub scope: &'static str,
    pub max_attempt_count: i32,
    /// Starts at the first attempt.
    pub window: TimeDelta,
}

impl AttemptLimit {
    /// Fails with `Error::RateLimited` beyond the limit.
    ///
    /// Pass the pool when a failed request must count: a transaction that rolls back undoes the count.
    pub async fn count_attempt(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
        now: DateTime<Utc>,
    ) -> Result<()> {
        let counter = sqlx::query!(
            "INSERT INTO attempt_counters AS counter (key_hash, attempt_count, resets_at)
             VALUES ($1, 1, $3)
             ON CONFLICT (key_hash) DO UPDATE SET
                 attempt_count = CASE WHEN counter.resets_at <= $2 THEN 1 ELSE counter.attempt_count + 1 END,
                 resets_at = CASE WHEN counter.resets_at <= $2 THEN $3 ELSE counter.resets_at END
             RETURNING attempt_count, resets_at",
            self.hash_key(subject),
            now,
            now + self.window,
        )
        .fetch_one(executor)
        .await?;
        if counter.attempt_count > self.max_attempt_count {
            let retry_after_s = (counter.resets_at - now).as_seconds_f64().ceil() as u64;
            return Err(Error::RateLimited { retry_after_s });
        }
        Ok(())
    }

    pub async fn clear_attempts(
        &self,
        executor: impl PgExecutor<'_>,
        subject: impl Display,
    ) -> Result<()> {
        sqlx::query!(
            "DELETE FROM attempt_counters WHERE key_hash = $1",
            self.hash_key(subject)
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    fn hash_key(&self, subject: impl Display) -> Vec<u8> {
        Sha256::digest(format!("{}:{subject}", self.scope)).to_vec()
    }
}
