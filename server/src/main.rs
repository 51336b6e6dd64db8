//! The `fieldseal-server` command.

use std::net::{Ipv4Addr, SocketAddr};
use std::process::ExitCode;
use std::sync::Arc;

use clap::Parser;
use ed25519_dalek::SigningKey;
use fieldseal_server::clock::SystemClock;
use fieldseal_server::config::{
    Config, parse_value, read_optional_setting, read_setting, require_settings,
};
use fieldseal_server::http::router::{create_openapi_document, create_router};
use fieldseal_server::storage::Storage;
use fieldseal_server::{AppState, businesses, database, geo, mail, server};
use sqlx::PgPool;

const DEFAULT_LISTEN_ADDRESS: (Ipv4Addr, u16) = (Ipv4Addr::LOCALHOST, 3000);
const REQUIRED_SERVE_SETTINGS: [&str; 11] = [
    "DATABASE_URL",
    "FIELDSEAL_PUBLIC_URL",
    "FIELDSEAL_TOKEN_SECRET",
    "FIELDSEAL_SIGNING_KEY",
    "FIELDSEAL_S3_BUCKET",
    "FIELDSEAL_S3_REGION",
    "FIELDSEAL_S3_ACCESS_KEY_ID",
    "FIELDSEAL_S3_SECRET_ACCESS_KEY",
    "FIELDSEAL_SMTP_URL",
    "FIELDSEAL_MAIL_FROM",
    "FIELDSEAL_OPERATOR_EMAIL",
];

/// The Fieldseal server. Settings come from environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Apply pending migrations, then serve the API and run background tasks
    Serve,
    /// Apply pending migrations
    Migrate,
    /// Load addresses from an OpenStreetMap or OpenAddresses file
    ImportAddresses(geo::ImportArguments),
    /// Set the plan of a business
    SetPlan(businesses::SetPlanArguments),
    /// Print a new token secret and signing key
    GenerateKeys,
    /// Print the OpenAPI document
    PrintOpenapi,
}

#[tokio::main]
async fn main() -> ExitCode {
    match run_command(Command::parse()).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(command: Command) -> anyhow::Result<()> {
    match command {
        Command::Serve => serve_api().await?,
        Command::Migrate => open_database().await?.close().await,
        Command::ImportAddresses(arguments) => {
            println!(
                "{}",
                geo::import_addresses(&open_database().await?, arguments).await?
            );
        }
        Command::SetPlan(arguments) => {
            businesses::run_set_plan(&open_database().await?, arguments).await?;
        }
        Command::GenerateKeys => print_new_keys(),
        Command::PrintOpenapi => println!("{}", create_openapi_document().to_pretty_json()?),
    }
    Ok(())
}

async fn open_database() -> anyhow::Result<PgPool> {
    let pool = database::connect_pool(read_setting("DATABASE_URL", parse_value)?).await?;
    database::run_migrations(&pool).await?;
    Ok(pool)
}

async fn serve_api() -> anyhow::Result<()> {
    let log_filter = server::create_log_filter("warn,fieldseal_server=info");
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(log_filter)
        .init();

    require_settings(&REQUIRED_SERVE_SETTINGS)?;
    let config = Config::from_environment()?;
    let storage = Storage::from_environment()?;
    let mailer = read_setting("FIELDSEAL_SMTP_URL", mail::create_smtp_transport)?;
    let address: SocketAddr = read_optional_setting("FIELDSEAL_LISTEN_ADDRESS", parse_value)?
        .unwrap_or(DEFAULT_LISTEN_ADDRESS.into());
    let pool = open_database().await?;

    let state = AppState::new(
        config,
        pool,
        storage,
        Arc::new(mailer),
        Arc::new(SystemClock),
    )?;
    server::serve(state.clone(), create_router(state), address).await
}

fn print_new_keys() {
    let signing_key = SigningKey::from_bytes(&rand::random());
    println!(
        "FIELDSEAL_TOKEN_SECRET={}",
        hex::encode(rand::random::<[u8; 32]>())
    );
    println!(
        "FIELDSEAL_SIGNING_KEY={}",
        hex::encode(signing_key.to_bytes())
    );
    println!(
        "# Public key: {}",
        hex::encode(signing_key.verifying_key().to_bytes())
    );
}
