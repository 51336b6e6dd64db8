//! The PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use sqlx::PgPool;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};

const MAX_CONNECTION_COUNT: u32 = 20;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

pub async fn connect_pool(options: PgConnectOptions) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // The test costs a round trip per query. A dead connection gives one retryable 503 instead.
        .test_before_acquire(false)
        .connect_with(options)
        .await
        .context("cannot connect to the database named by DATABASE_URL")
}

/// Takes an advisory lock, so several instances can start at once.
pub async fn run_migrations(pool: &PgPool) -> anyhow::Result<()> {
    sqlx::migrate!()
        .run(pool)
        .await
        .context("cannot migrate the database")
}
