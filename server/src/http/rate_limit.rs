//! Request limits per client address, counted in this instance's memory.

use std::net::{IpAddr, Ipv6Addr, SocketAddr};
use std::num::NonZeroU32;

use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota};

use crate::{AppState, Error, Result};

/// One visit to the verification page requests the page and each of its files.
const PUBLIC_REQUESTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(600).unwrap();

pub struct RateLimiter {
    auth: DefaultKeyedRateLimiter<IpAddr>,
    public: DefaultKeyedRateLimiter<IpAddr>,
}

/// Counts the request against the limit of the account routes that need no token.
pub struct AuthRateLimit;

/// Counts the request against the limit of the verification routes.
pub struct PublicRateLimit;

impl RateLimiter {
    pub fn new(auth_requests_per_minute: NonZeroU32) -> Self {
        Self {
            auth: DefaultKeyedRateLimiter::keyed(Quota::per_minute(auth_requests_per_minute)),
            public: DefaultKeyedRateLimiter::keyed(Quota::per_minute(PUBLIC_REQUESTS_PER_MINUTE)),
        }
    }
}

pub async fn purge_idle_clients(state: &AppState) -> Result<()> {
    state.rate_limiter.auth.retain_recent();
    state.rate_limiter.public.retain_recent();
    Ok(())
}

impl FromRequestParts<AppState> for AuthRateLimit {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        count_request(&state.rate_limiter.auth, parts, state).map(|()| Self)
    }
}

impl FromRequestParts<AppState> for PublicRateLimit {
    type Rejection = Error;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self> {
        count_request(&state.rate_limiter.public, parts, state).map(|()| Self)
    }
}

fn count_request(
    limiter: &DefaultKeyedRateLimiter<IpAddr>,
    parts: &Parts,
    state: &AppState,
) -> Result<()> {
    let ConnectInfo(peer) = parts
        .extensions
        .get::<ConnectInfo<SocketAddr>>()
        .ok_or_else(|| anyhow::anyhow!("request has no peer address"))?;
    let address = read_forwarded_address(&parts.headers, state.config.trusted_proxy_count)
        .unwrap_or(peer.ip());
    limiter
        .check_key(&mask_interface_id(address))
        .map_err(|denial| Error::RateLimited {
            retry_after_s: denial.wait_time_from(limiter.clock().now()).as_secs() + 1,
        })
}

/// Counts from the right, because the client controls every entry before those of the proxies.
fn read_forwarded_address(headers: &HeaderMap, trusted_proxy_count: usize) -> Option<IpAddr> {
    let entries = headers.get_all("x-forwarded-for").into_iter();
    entries
        .filter_map(|value| value.to_str().ok())
        .flat_map(|value| value.split(','))
        .nth_back(trusted_proxy_count.checked_sub(1)?)?
        .trim()
        .parse()
        .ok()
}

/// One IPv6 client holds a whole /64 network.
fn mask_interface_id(address: IpAddr) -> IpAddr {
    match address.to_canonical() {
        IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        ipv4_address => ipv4_address,
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn read_address(trusted_proxy_count: usize) -> Option<String> {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", "192.0.2.1, 192.0.2.2".parse().unwrap());
        read_forwarded_address(&headers, trusted_proxy_count).map(|address| address.to_string())
    }

    #[test]
    fn read_forwarded_address_ignores_the_header_without_a_proxy() {
        assert_eq!(read_address(0), None);
    }

    #[test]
    fn read_forwarded_address_takes_the_entry_of_the_trusted_proxy() {
        assert_eq!(read_address(1).unwrap(), "192.0.2.2");
    }
}
