//! The dependencies that handlers and tasks share.

use std::sync::Arc;

use chrono::{DateTime, SubsecRound, Utc};
use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::clock::Clock;
use crate::config::Config;
use crate::http::rate_limit::RateLimiter;
use crate::mail::Mailer;
use crate::realtime::Hub;
use crate::storage::Storage;
use crate::tokens::TokenSigner;

#[derive(Clone)]
pub struct AppState {
    pub config: Arc<Config>,
    pub pool: PgPool,
    pub storage: Storage,
    pub mailer: Arc<dyn Mailer>,
    pub tokens: Arc<TokenSigner>,
    pub rate_limiter: Arc<RateLimiter>,
    pub hub: Arc<Hub>,
    /// Cancelled when the process begins to shut down.
    pub shutdown: CancellationToken,
    clock: Arc<dyn Clock>,
}

impl AppState {
    pub fn new(
        config: Config,
        pool: PgPool,
        storage: Storage,
        mailer: Arc<dyn Mailer>,
        clock: Arc<dyn Clock>,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            tokens: Arc::new(TokenSigner::new(config.token_secret.as_bytes())?),
            rate_limiter: Arc::new(RateLimiter::new(config.auth_requests_per_minute)),
            config: Arc::new(config),
            pool,
            storage,
            mailer,
            hub: Arc::default(),
            shutdown: CancellationToken::new(),
            clock,
        })
    }

    /// The current time at PostgreSQL's precision, so it equals its stored copy.
    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now().trunc_subsecs(6)
    }
}
