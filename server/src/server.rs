//! Runs the HTTP listener, the live-update listener and the tasks until a shutdown signal.

use std::net::SocketAddr;
use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tracing_subscriber::EnvFilter;

use crate::{AppState, realtime, tasks};

/// How long requests and tasks in progress can continue after the signal.
const SHUTDOWN_TIMEOUT: Duration = Duration::from_secs(25);

/// Reads `RUST_LOG`, and falls back to `default_directives`.
pub fn create_log_filter(default_directives: &str) -> EnvFilter {
    EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(default_directives))
}

pub async fn serve(state: AppState, router: Router, address: SocketAddr) -> anyhow::Result<()> {
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}"))?
        .tap_io(|stream| {
            if let Err(error) = stream.set_nodelay(true) {
                tracing::warn!(%error, "cannot set TCP_NODELAY");
            }
        });
    let mut terminate_signal = signal(SignalKind::terminate())?;
    let running_tasks = tasks::start_tasks(&state).await?;
    tokio::spawn(realtime::forward_events(state.clone()));

    let service = router.into_make_service_with_connect_info::<SocketAddr>();
    let server = axum::serve(listener, service)
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned());
    let server = tokio::spawn(server.into_future());
    let public_key = hex::encode(state.config.signing_key.verifying_key().to_bytes());
    tracing::info!(%address, public_key, "listening");

    tokio::select! {
        _ = tokio::signal::ctrl_c() => {}
        _ = terminate_signal.recv() => {}
    }
    tracing::info!("shutting down");
    state.shutdown.cancel();
    running_tasks.close();
    let drain = async { tokio::join!(server, running_tasks.wait()) };
    if tokio::time::timeout(SHUTDOWN_TIMEOUT, drain).await.is_err() {
        tracing::warn!(timeout_s = SHUTDOWN_TIMEOUT.as_secs(), "shutdown timed out");
    }
    Ok(())
}
