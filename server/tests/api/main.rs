//! API tests: the real router over a fresh database for each test.

mod auth;
mod authorization;
mod businesses;
mod command;
mod customers;
mod files;
mod geo;
mod history_window;
mod http;
mod jobs;
mod media;
mod outbox;
mod realtime;
mod reports;
mod reviews;
mod shifts;
mod staff;
pub mod support;
mod verification;
