use std::sync::Arc;

use serde_json::{Value, json};
use sqlx::PgPool;
use tracing::instrument::WithSubscriber;
use tracing::subscriber::NoSubscriber;

use crate::support::{TestClient, TestResponse, create_team};

/// Returns the response and what the request logged, at every level of this crate.
async fn capture_log(client: &TestClient, path: &str) -> (TestResponse, String) {
    // With a single dispatcher, tracing caches the interest of whichever test's thread logs first.
    let _second_dispatcher = tracing::Dispatch::new(NoSubscriber::new());
    let file = tempfile::NamedTempFile::new().unwrap();
    let subscriber = tracing_subscriber::fmt()
        .json()
        .with_env_filter("fieldseal_server=trace")
        .with_writer(Arc::new(file.reopen().unwrap()))
        .finish();
    let response = client.get(path).with_subscriber(subscriber).await;
    (response, std::fs::read_to_string(file).unwrap())
}

#[sqlx::test]
async fn log_line_holds_the_route_and_the_request_id_of_the_response(pool: PgPool) {
    let owner = create_team(pool).await.owner;

    let (response, log) = capture_log(&owner, "/files/secret").await;

    let line: Value = serde_json::from_str(&log).unwrap();
    let request_id = response.headers["x-request-id"].to_str().unwrap();
    assert_eq!(
        line["span"],
        json!({"name": "request", "method": "GET", "route": "/files/{token}", "request_id": request_id})
    );
    assert_eq!(line["fields"]["status"], 401);
}

#[sqlx::test]
async fn log_holds_no_token_path_value_or_query_string(pool: PgPool) {
    let owner = create_team(pool).await.owner;
    let access_token = owner.create_access_token().unwrap();

    for path in [
        "/files/secret",
        "/verify/secret",
        "/secret",
        "/jobs?q=secret",
        "/geo/reverse?lat=secret&lon=0",
    ] {
        let (_, log) = capture_log(&owner, path).await;

        assert!(log.contains("\"response\""), "{path} was not logged");
        assert!(
            !log.contains("secret") && !log.contains(&access_token),
            "{log}"
        );
    }
}
