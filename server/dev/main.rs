//! The dev server: the real API with local storage, file mail and fixed keys, on loopback only.

mod routes;
mod stand_ins;

use std::net::Ipv4Addr;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use clap::Parser;
use fieldseal_server::http::router::create_router;
use fieldseal_server::{AppState, database, server};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use tower_http::cors::CorsLayer;

use stand_ins::AdjustableClock;

#[derive(Parser)]
struct Arguments {
    #[arg(
        long,
        env = "DATABASE_URL",
        default_value = "postgres://localhost/fieldseal_dev"
    )]
    database_url: String,
    #[arg(long, env = "FIELDSEAL_API_PORT", default_value_t = 3000)]
    port: u16,
    /// Holds stored objects and sent mail
    #[arg(long, env = "FIELDSEAL_DEV_DIRECTORY", default_value = ".dev")]
    directory: PathBuf,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let Arguments {
        database_url,
        port,
        directory,
    } = Arguments::parse();
    tracing_subscriber::fmt()
        .with_env_filter(server::create_log_filter("warn"))
        .init();

    let has_database = Postgres::database_exists(&database_url)
        .await
        .context("cannot connect to the PostgreSQL server named by DATABASE_URL")?;
    if !has_database {
        Postgres::create_database(&database_url).await?;
    }
    let pool = database::connect_pool(database_url.parse()?).await?;
    database::run_migrations(&pool).await?;

    let clock = Arc::new(AdjustableClock::default());
    let state = AppState::new(
        stand_ins::create_config(&format!("http://localhost:{port}"))?,
        pool,
        stand_ins::create_local_storage(&directory)?,
        stand_ins::create_file_mailer(&directory)?,
        clock.clone(),
    )?;
    // The browser preview is served from another origin.
    let router = create_router(state.clone())
        .merge(routes::create_router(state.clone(), clock))
        .layer(CorsLayer::very_permissive());
    server::serve(state, router, (Ipv4Addr::LOCALHOST, port).into()).await
}
