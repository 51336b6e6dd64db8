//! Address import, search and reverse lookup, from the server's own data.

mod house_number;
mod import;
mod label;
mod reverse;
mod routes;
mod search;
mod words;

pub use import::{ImportArguments, ImportSummary, import_addresses};
pub use reverse::find_nearest_address;
pub use routes::create_router;
