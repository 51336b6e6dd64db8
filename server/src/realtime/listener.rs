//! Receives every instance's events through LISTEN.

use std::convert::Infallible;
use std::time::Duration;

use sqlx::postgres::PgListener;
use tokio::time::{Instant, interval_at, sleep, timeout};

use super::events::CHANNEL;
use crate::AppState;

const RECONNECT_DELAY: Duration = Duration::from_secs(1);
const PROBE_INTERVAL: Duration = Duration::from_secs(30);
const PROBE_TIMEOUT: Duration = Duration::from_secs(10);

/// Runs until shutdown, and reconnects after any failure.
pub async fn forward_events(state: AppState) {
    let forward_forever = async {
        while !state.pool.is_closed() {
            let Err(error) = listen_until_failure(&state).await;
            tracing::warn!(%error, "live update listener disconnected");
            sleep(RECONNECT_DELAY).await;
        }
    };
    state.shutdown.run_until_cancelled(forward_forever).await;
}

async fn listen_until_failure(state: &AppState) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect_with(&state.pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL).await?;
    state.hub.announce_listener();

    let mut probe_timer = interval_at(Instant::now() + PROBE_INTERVAL, PROBE_INTERVAL);
    loop {
        tokio::select! {
            // `recv` would reconnect silently and hide the lost events.
            notification = listener.try_recv() => {
                let notification = notification?.ok_or_else(|| anyhow::anyhow!("connection lost"))?;
                match serde_json::from_str(notification.payload()) {
                    Ok(notification) => state.hub.dispatch_notification(notification),
                    Err(error) => tracing::warn!(%error, "cannot parse a live event"),
                }
            }
            _ = probe_timer.tick() => {
                // A half-open connection reports no error until it is written to.
                timeout(PROBE_TIMEOUT, sqlx::query("SELECT 1").execute(&mut listener)).await??;
                state.hub.remove_unused_channels();
            }
        }
    }
}
