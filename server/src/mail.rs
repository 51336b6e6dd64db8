//! The mail transport. Features send through the outbox, which retries.

use std::time::Duration;

use anyhow::{Context, ensure};
use futures_util::future::BoxFuture;
use lettre::transport::smtp::PoolConfig;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use url::Url;

use crate::config::is_loopback;

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// lettre times only the TCP connection, so a silent server would otherwise stop all mail.
const SEND_TIMEOUT: Duration = Duration::from_secs(120);

/// An object-safe form of lettre's `AsyncTransport`.
pub trait Mailer: Send + Sync {
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>>;
}

impl<T> Mailer for T
where
    T: AsyncTransport<Error: std::error::Error + Send + Sync + 'static> + Send + Sync,
{
    fn send_message(&self, message: Message) -> BoxFuture<'_, anyhow::Result<()>> {
        Box::pin(async move {
            tokio::time::timeout(SEND_TIMEOUT, self.send(message))
                .await
                .with_context(|| format!("the SMTP exchange exceeded {SEND_TIMEOUT:?}"))??;
            Ok(())
        })
    }
}

/// Refuses a URL that would send credentials in clear text to another host.
pub fn create_smtp_transport(smtp_url: &str) -> anyhow::Result<AsyncSmtpTransport<Tokio1Executor>> {
    let url = Url::parse(smtp_url)?;
    let is_encrypted = url.scheme() == "smtps"
        || url
            .query_pairs()
            .any(|(name, value)| name == "tls" && value == "required");
    ensure!(
        is_encrypted || is_loopback(&url),
        "the URL must use smtps:// or ?tls=required"
    );
    let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)?;
    // A pool would reuse a connection whose exchange timed out midway.
    let pool_config = PoolConfig::new().max_size(0);
    Ok(builder
        .timeout(Some(CONNECT_TIMEOUT))
        .pool_config(pool_config)
        .build())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn create_smtp_transport_rejects_clear_text_outside_loopback() {
        let error = create_smtp_transport("smtp://user:password@mail.example.com")
            .err()
            .unwrap();

        assert_eq!(
            error.to_string(),
            "the URL must use smtps:// or ?tls=required"
        );
    }
}
