mod app;
mod client;
mod records;
#[path = "../../../dev/stand_ins.rs"]
pub mod stand_ins;

pub use app::{START_TIME, TestApp, create_test_app, create_test_app_with, parse_time};
pub use client::{TestClient, TestResponse, TestUser};
pub use records::{SITE, Team, create_team};
