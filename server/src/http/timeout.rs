//! Ends a request that makes no progress, because its client or a dependency has stopped answering.

use std::sync::Arc;
use std::time::Duration;

use anyhow::anyhow;
use axum::body::Body;
use axum::extract::{MatchedPath, Request};
use axum::middleware::Next;
use axum::response::Response;
use futures_util::StreamExt;
use tokio::sync::Notify;
use tokio::time::timeout;

use crate::{Error, Result};

/// Counts from the last chunk of the body, so a slow upload continues. Streaming a response is not timed.
pub async fn limit_idle_time(request: Request, next: Next) -> Result<Response> {
    let route = request.extensions().get::<MatchedPath>();
    let idle_timeout = get_idle_timeout(route.map_or("", MatchedPath::as_str));

    let chunk_signal = Arc::new(Notify::new());
    let notifier = chunk_signal.clone();
    let request = request.map(|body| {
        let chunks = body.into_data_stream();
        Body::from_stream(chunks.inspect(move |_| notifier.notify_one()))
    });
    let wait_until_idle =
        async { while timeout(idle_timeout, chunk_signal.notified()).await.is_ok() {} };

    tokio::select! {
        biased;
        response = next.run(request) => Ok(response),
        () = wait_until_idle => Err(Error::Unavailable(anyhow!(
            "the request made no progress for {idle_timeout:?}"
        ))),
    }
}

fn get_idle_timeout(route: &str) -> Duration {
    Duration::from_secs(match route {
        "/ready" => 3,
        // These move whole videos to or from the bucket before they respond.
        "/media" | "/media/{id}/integrity-check" | "/jobs/{id}/integrity-check" | "/reports" => 170,
        _ => 20,
    })
}
