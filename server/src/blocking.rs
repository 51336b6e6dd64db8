//! CPU-bound work, kept off the async runtime and bounded by a semaphore.

use tokio::sync::Semaphore;

use crate::Result;

pub async fn run_blocking<T: Send + 'static>(
    permits: &'static Semaphore,
    operation: impl FnOnce() -> T + Send + 'static,
) -> Result<T> {
    let permit = permits.acquire().await.map_err(anyhow::Error::from)?;
    // The closure owns the permit, because it keeps running when the request is cancelled.
    let task = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        operation()
    });
    Ok(task.await?)
}
