use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::support::{PASSWORD, post_anonymously, sign_in, sign_up_owner};
use crate::outbox::support::{deliver_mail, receive_code};
use crate::support::{TestApp, TestClient, TestResponse, create_test_app};

const EMAIL: &str = "ana@example.com";
const NEW_PASSWORD: &str = "a different password";

struct PendingReset {
    app: TestApp,
    owner: TestClient,
    code: String,
}

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    post_anonymously(app, "/auth/password-reset/code", json!({"email": email})).await
}

async fn reset_password(app: &TestApp, code: &str) -> TestResponse {
    let body = json!({"email": EMAIL, "code": code, "password": NEW_PASSWORD});
    post_anonymously(app, "/auth/password-reset", body).await
}

async fn start_reset(pool: PgPool) -> PendingReset {
    let app = create_test_app(pool);
    let owner = sign_up_owner(&app).await;
    request_code(&app, EMAIL).await.expect_success();
    let code = receive_code(&app).await;
    PendingReset { app, owner, code }
}

async fn submit_wrong_codes(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        reset_password(app, "00000000")
            .await
            .assert_field_error("code", "incorrect");
    }
}

#[sqlx::test]
async fn reset_replaces_the_password(pool: PgPool) {
    let PendingReset { app, code, .. } = start_reset(pool).await;

    reset_password(&app, &code.to_lowercase())
        .await
        .expect_success();

    assert_eq!(sign_in(&app, EMAIL, NEW_PASSWORD).await.status, 200);
    assert_eq!(sign_in(&app, EMAIL, PASSWORD).await.status, 401);
}

#[sqlx::test]
async fn reset_ends_every_session(pool: PgPool) {
    let PendingReset { app, owner, code } = start_reset(pool).await;

    reset_password(&app, &code).await.expect_success();

    owner.get("/me").await.assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let PendingReset { app, code, .. } = start_reset(pool).await;

    let (first, second) = tokio::join!(reset_password(&app, &code), reset_password(&app, &code));

    let mut statuses = [first.status.as_u16(), second.status.as_u16()];
    statuses.sort();
    assert_eq!(statuses, [204, 422]);
}

#[sqlx::test]
async fn code_expires_after_30_minutes(pool: PgPool) {
    let PendingReset { app, code, .. } = start_reset(pool).await;

    app.advance_time(TimeDelta::minutes(30));

    reset_password(&app, &code)
        .await
        .assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn code_works_on_the_fifth_attempt(pool: PgPool) {
    let PendingReset { app, code, .. } = start_reset(pool).await;
    submit_wrong_codes(&app, 4).await;

    assert_eq!(reset_password(&app, &code).await.status, 204);
}

#[sqlx::test]
async fn code_is_void_after_five_attempts(pool: PgPool) {
    let PendingReset { app, code, .. } = start_reset(pool).await;
    submit_wrong_codes(&app, 5).await;

    reset_password(&app, &code)
        .await
        .assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn new_request_voids_the_previous_code(pool: PgPool) {
    let PendingReset { app, code, .. } = start_reset(pool).await;

    request_code(&app, EMAIL).await.expect_success();

    reset_password(&app, &code)
        .await
        .assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn short_password_leaves_the_code_usable(pool: PgPool) {
    let PendingReset { app, code, .. } = start_reset(pool).await;
    let body = json!({"email": EMAIL, "code": code, "password": "short"});

    let response = post_anonymously(&app, "/auth/password-reset", body).await;

    response.assert_field_error("password", "too_short");
    assert_eq!(reset_password(&app, &code).await.status, 204);
}

#[sqlx::test]
async fn unknown_address_gets_the_same_responses_and_no_mail(pool: PgPool) {
    let app = create_test_app(pool);

    assert_eq!(request_code(&app, EMAIL).await.status, 204);

    submit_wrong_codes(&app, 1).await;
    assert_eq!(deliver_mail(&app).await.len(), 0);
}

#[sqlx::test]
async fn sixth_code_request_in_an_hour_returns_429(pool: PgPool) {
    let app = create_test_app(pool);
    for _ in 0..5 {
        request_code(&app, EMAIL).await.expect_success();
    }

    request_code(&app, EMAIL)
        .await
        .assert_problem(429, "rate_limited");
}
