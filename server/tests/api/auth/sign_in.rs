use std::num::NonZeroU32;

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::support::{PASSWORD, create_team_with_passwords, post_anonymously, sign_in};
use crate::support::{Team, create_test_app, create_test_app_with};

async fn fail_sign_in(team: &Team, attempt_count: usize) {
    for _ in 0..attempt_count {
        let response = sign_in(&team.app, &team.owner.email, "wrong password").await;
        response.assert_problem(401, "invalid_credentials");
    }
}

#[sqlx::test]
async fn sign_in_ignores_the_case_and_spaces_of_the_address(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    let email = format!(" {} ", team.staff.email.to_uppercase());

    let session = sign_in(&team.app, &email, PASSWORD).await.expect_success();

    assert_eq!(session["profile"]["user"]["name"], "Maria Santos");
}

#[sqlx::test]
async fn unknown_address_gets_the_response_of_a_wrong_password(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;

    let unknown_address = sign_in(&team.app, "nobody@example.com", PASSWORD).await;
    let wrong_password = sign_in(&team.app, &team.owner.email, "wrong password").await;

    unknown_address.assert_problem(401, "invalid_credentials");
    assert_eq!(unknown_address.body, wrong_password.body);
}

#[sqlx::test]
async fn account_limit_holds_on_another_instance(pool: PgPool) {
    let team = create_team_with_passwords(pool.clone()).await;
    fail_sign_in(&team, 10).await;

    let response = sign_in(&create_test_app(pool), &team.owner.email, PASSWORD).await;

    response.assert_problem(429, "rate_limited");
    assert_eq!(response.headers["retry-after"], "900");
}

#[sqlx::test]
async fn account_limit_ends_after_15_minutes(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    fail_sign_in(&team, 10).await;

    team.app.advance_time(TimeDelta::minutes(15));

    assert_eq!(
        sign_in(&team.app, &team.owner.email, PASSWORD).await.status,
        200
    );
}

#[sqlx::test]
async fn correct_password_clears_the_account_limit(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    fail_sign_in(&team, 9).await;
    sign_in(&team.app, &team.owner.email, PASSWORD)
        .await
        .expect_success();

    assert_eq!(
        sign_in(&team.app, &team.owner.email, PASSWORD).await.status,
        200
    );
}

#[sqlx::test]
async fn client_limit_covers_every_route_that_takes_credentials(pool: PgPool) {
    let app = create_test_app_with(pool, |config| {
        config.auth_requests_per_minute = NonZeroU32::MIN
    });
    post_anonymously(&app, "/auth/login", json!({})).await;

    for path in [
        "/auth/signup",
        "/auth/login",
        "/auth/restore",
        "/auth/password-reset",
        "/auth/password-reset/code",
        "/invites/check",
        "/invites/redeem",
    ] {
        let response = post_anonymously(&app, path, json!({})).await;

        response.assert_problem(429, "rate_limited");
        assert!(response.headers.contains_key("retry-after"), "{path}");
    }
}
