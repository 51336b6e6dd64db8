use std::path::PathBuf;
use std::sync::Arc;

use axum::Router;
use chrono::{DateTime, TimeDelta, Utc};
use fieldseal_server::AppState;
use fieldseal_server::config::Config;
use fieldseal_server::http::router::create_router;
use sqlx::PgPool;
use tempfile::TempDir;

use super::TestClient;
use super::stand_ins::{self, AdjustableClock};

/// A Tuesday, 10:00 in America/Los_Angeles.
pub const START_TIME: &str = "2027-01-12T18:00:00Z";

#[derive(Clone)]
pub struct TestApp {
    pub state: AppState,
    pub router: Router,
    pub directory: Arc<TempDir>,
    clock: Arc<AdjustableClock>,
}

pub fn parse_time(text: &str) -> DateTime<Utc> {
    text.parse().unwrap()
}

pub fn create_test_app(pool: PgPool) -> TestApp {
    create_test_app_with(pool, |_| {})
}

pub fn create_test_app_with(pool: PgPool, change_config: impl FnOnce(&mut Config)) -> TestApp {
    let directory = TempDir::new().unwrap();
    let clock = Arc::new(AdjustableClock::default());
    clock.set_time(Some(parse_time(START_TIME)));
    let mut config = stand_ins::create_config("https://proof.example.com").unwrap();
    change_config(&mut config);
    let state = AppState::new(
        config,
        pool,
        stand_ins::create_local_storage(directory.path()).unwrap(),
        stand_ins::create_file_mailer(directory.path()).unwrap(),
        clock.clone(),
    )
    .unwrap();
    TestApp {
        router: create_router(state.clone()),
        state,
        directory: Arc::new(directory),
        clock,
    }
}

impl TestApp {
    /// The same database, bucket and clock with other dependencies, such as a failing mailer.
    pub fn replace_state(&self, change_state: impl FnOnce(&mut AppState)) -> Self {
        let mut app = self.clone();
        change_state(&mut app.state);
        app.router = create_router(app.state.clone());
        app
    }

    pub fn create_anonymous_client(&self) -> TestClient {
        TestClient::new(self.clone(), None)
    }

    pub fn set_time(&self, time: &str) {
        self.clock.set_time(Some(parse_time(time)));
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        self.clock.set_time(Some(self.state.now() + duration));
    }

    pub fn get_object_path(&self, key: &str) -> PathBuf {
        self.directory.path().join("storage/fieldseal").join(key)
    }
}
