use axum::body::Body;
use axum::http::Request;
use chrono::TimeDelta;
use fieldseal_server::auth::purge_expired_credentials;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{count_rows, post_anonymously, refresh_tokens, sign_up};
use crate::support::{TestApp, TestResponse, create_test_app};

async fn start_session(pool: PgPool) -> (TestApp, Value) {
    let app = create_test_app(pool);
    let session = sign_up(&app, json!({})).await.expect_success();
    (app, session)
}

async fn get_profile(app: &TestApp, tokens: &Value) -> TestResponse {
    let authorization = format!("Bearer {}", tokens["accessToken"].as_str().unwrap());
    let request = Request::get("/me").header("Authorization", authorization);
    app.create_anonymous_client()
        .send(request, Body::empty())
        .await
}

#[sqlx::test]
async fn access_token_expires_after_15_minutes(pool: PgPool) {
    let (app, session) = start_session(pool).await;

    app.advance_time(TimeDelta::seconds(899));
    let status_before = get_profile(&app, &session).await.status.as_u16();
    app.advance_time(TimeDelta::seconds(1));
    let status_at_expiry = get_profile(&app, &session).await.status.as_u16();

    assert_eq!((status_before, status_at_expiry), (200, 401));
}

#[sqlx::test]
async fn refresh_returns_a_working_access_token(pool: PgPool) {
    let (app, session) = start_session(pool).await;
    app.advance_time(TimeDelta::hours(1));

    let tokens = refresh_tokens(&app, &session).await.expect_success();

    assert_eq!(
        get_profile(&app, &tokens).await.body["user"]["name"],
        "Ana Ruiz"
    );
}

#[sqlx::test]
async fn refresh_can_be_repeated_after_lost_responses(pool: PgPool) {
    let (app, session) = start_session(pool).await;
    refresh_tokens(&app, &session).await.expect_success();
    refresh_tokens(&app, &session).await.expect_success();

    let tokens = refresh_tokens(&app, &session).await.expect_success();

    assert_eq!(refresh_tokens(&app, &tokens).await.status, 200);
}

#[sqlx::test]
async fn refresh_token_is_rejected_once_its_successor_is_used(pool: PgPool) {
    let (app, session) = start_session(pool).await;
    let tokens = refresh_tokens(&app, &session).await.expect_success();
    refresh_tokens(&app, &tokens).await.expect_success();

    refresh_tokens(&app, &session)
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn refresh_token_is_stored_as_its_sha256(pool: PgPool) {
    let (_, session) = start_session(pool.clone()).await;

    let is_hashed: bool =
        sqlx::query_scalar("SELECT refresh_token_hash = sha256($1) FROM sessions")
            .bind(session["refreshToken"].as_str().unwrap().as_bytes())
            .fetch_one(&pool)
            .await
            .unwrap();

    assert!(is_hashed);
}

#[sqlx::test]
async fn session_ends_after_90_idle_days(pool: PgPool) {
    let (app, session) = start_session(pool).await;

    app.advance_time(TimeDelta::days(90));

    refresh_tokens(&app, &session)
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn refresh_extends_the_session(pool: PgPool) {
    let (app, session) = start_session(pool).await;
    app.advance_time(TimeDelta::days(89));
    let tokens = refresh_tokens(&app, &session).await.expect_success();

    app.advance_time(TimeDelta::days(89));
    purge_expired_credentials(&app.state).await.unwrap();

    assert_eq!(refresh_tokens(&app, &tokens).await.status, 200);
}

#[sqlx::test]
async fn sign_out_revokes_both_tokens(pool: PgPool) {
    let (app, session) = start_session(pool).await;

    post_anonymously(
        &app,
        "/auth/logout",
        json!({"refreshToken": session["refreshToken"]}),
    )
    .await
    .expect_success();

    get_profile(&app, &session)
        .await
        .assert_problem(401, "unauthorized");
    refresh_tokens(&app, &session)
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn purge_removes_expired_sessions_and_counters(pool: PgPool) {
    let (app, _) = start_session(pool).await;
    app.advance_time(TimeDelta::days(90));

    purge_expired_credentials(&app.state).await.unwrap();

    assert_eq!(
        [
            count_rows(&app, "sessions").await,
            count_rows(&app, "attempt_counters").await
        ],
        [0, 0]
    );
}
