//! The Fieldseal server. Entry points build an [`AppState`] and pass it to [`server::serve`].

pub mod auth;
pub mod blocking;
pub mod businesses;
pub mod clock;
pub mod config;
pub mod customers;
pub mod database;
pub mod error;
pub mod files;
pub mod geo;
pub mod http;
pub mod images;
pub mod jobs;
pub mod mail;
pub mod media;
pub mod outbox;
pub mod plans;
pub mod position;
pub mod realtime;
pub mod reports;
pub mod reviews;
pub mod server;
pub mod shifts;
pub mod staff;
pub mod state;
pub mod storage;
pub mod tasks;
pub mod tokens;
pub mod typesetting;
pub mod validation;
pub mod verification;

pub use error::{Error, Result};
pub use state::AppState;
