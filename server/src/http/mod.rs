//! What every route shares: extractors, pagination, idempotency, rate limits and the router.

pub mod caller;
pub mod extract;
mod health;
pub mod idempotency;
mod middleware;
mod openapi;
pub mod pagination;
pub mod rate_limit;
pub mod router;
mod timeout;

pub use caller::{Caller, Owner, Role, Staff};
pub use extract::{Json, Path, Query};
pub use idempotency::{IdempotencyHeader, Idempotent};
pub use pagination::{Page, PageQuery};
