use axum::body::Body;
use axum::http::Request;
use futures_util::stream;
use sqlx::PgPool;

use crate::support::{TestResponse, create_test_app};

const VALID_BODY: &str = r#"{"refreshToken": "unknown"}"#;

async fn send_body(pool: PgPool, body: impl Into<Body>) -> TestResponse {
    let client = create_test_app(pool).create_anonymous_client();
    client.send(Request::post("/auth/logout"), body).await
}

fn pad_body(byte_count: usize) -> String {
    VALID_BODY.to_owned() + &" ".repeat(byte_count - VALID_BODY.len())
}

#[sqlx::test]
async fn body_of_128_kib_is_accepted(pool: PgPool) {
    assert_eq!(send_body(pool, pad_body(131_072)).await.status, 204);
}

#[sqlx::test]
async fn body_over_128_kib_returns_413(pool: PgPool) {
    send_body(pool, pad_body(131_073))
        .await
        .assert_problem(413, "payload_too_large");
}

#[sqlx::test]
async fn body_with_text_after_its_json_returns_422(pool: PgPool) {
    send_body(pool, format!("{VALID_BODY}x"))
        .await
        .assert_problem(422, "validation_failed");
}

#[sqlx::test]
async fn missing_field_is_named(pool: PgPool) {
    send_body(pool, "{}")
        .await
        .assert_field_error("refreshToken", "required");
}

#[sqlx::test]
async fn field_of_the_wrong_type_is_named(pool: PgPool) {
    send_body(pool, r#"{"refreshToken": 1}"#)
        .await
        .assert_field_error("refreshToken", "invalid");
}

#[sqlx::test]
async fn interrupted_body_returns_408(pool: PgPool) {
    let chunks = [Ok("{"), Err(std::io::Error::other("connection reset"))];

    let response = send_body(pool, Body::from_stream(stream::iter(chunks))).await;

    response.assert_problem(408, "request_timeout");
}
