//! The PostgreSQL connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgPool};

const MAX_CONNECTION_COUNT: u32 = 20;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_secs(1);

pub async fn connect_pool(options: PgConnectOptions) -> anyhow::Result<PgPool> {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // A test costs a round trip, so a connection that was just in use is not tested.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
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
