use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{PASSWORD, create_team_with_passwords, merge_fields, refresh_tokens, sign_in};
use crate::support::{TestResponse, TestUser, create_team};

async fn update_profile(user: &TestUser, overrides: Value) -> TestResponse {
    user.put(
        "/me",
        merge_fields(json!({"name": "Maria", "email": user.email}), overrides),
    )
    .await
}

async fn change_password(user: &TestUser, current_password: &str) -> TestResponse {
    let body = json!({"currentPassword": current_password, "newPassword": "a different password"});
    user.put("/me/password", body).await
}

#[sqlx::test]
async fn update_stores_a_national_number_as_e164(pool: PgPool) {
    let team = create_team(pool).await;

    let profile = update_profile(&team.staff, json!({"phone": "(541) 555-0142"}))
        .await
        .expect_success();

    assert_eq!(profile["user"]["phone"], "+15415550142");
}

#[sqlx::test]
async fn same_address_in_another_case_stays_confirmed(pool: PgPool) {
    let team = create_team(pool).await;

    let response = update_profile(
        &team.owner,
        json!({"email": team.owner.email.to_uppercase()}),
    )
    .await;

    assert_eq!(response.expect_success()["user"]["isEmailConfirmed"], true);
}

#[sqlx::test]
async fn address_change_needs_the_password(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;

    for (password, code) in [(None, "required"), (Some("wrong password"), "incorrect")] {
        let response = update_profile(
            &team.owner,
            json!({"email": "new@example.com", "password": password}),
        )
        .await;

        response.assert_field_error("password", code);
    }
}

#[sqlx::test]
async fn changed_address_is_unconfirmed(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;

    let response = update_profile(
        &team.owner,
        json!({"email": "new@example.com", "password": PASSWORD}),
    )
    .await;

    let user = &response.expect_success()["user"];
    assert_eq!(
        json!([user["email"], user["isEmailConfirmed"]]),
        json!(["new@example.com", false])
    );
}

#[sqlx::test]
async fn address_change_rejects_a_taken_address(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;

    let response = update_profile(
        &team.staff,
        json!({"email": team.owner.email, "password": PASSWORD}),
    )
    .await;

    response.assert_field_error("email", "taken");
}

#[sqlx::test]
async fn password_change_replaces_the_password(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;

    change_password(&team.staff, PASSWORD)
        .await
        .expect_success();

    assert_eq!(
        sign_in(&team.app, &team.staff.email, "a different password")
            .await
            .status,
        200
    );
}

#[sqlx::test]
async fn password_change_ends_only_the_other_sessions(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    let other_session = sign_in(&team.app, &team.staff.email, PASSWORD)
        .await
        .expect_success();

    change_password(&team.staff, PASSWORD)
        .await
        .expect_success();

    assert_eq!(team.staff.get("/me").await.status, 200);
    assert_eq!(refresh_tokens(&team.app, &other_session).await.status, 401);
}

#[sqlx::test]
async fn password_change_allows_ten_wrong_passwords(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    for _ in 0..10 {
        change_password(&team.staff, "wrong")
            .await
            .assert_field_error("currentPassword", "incorrect");
    }

    change_password(&team.staff, PASSWORD)
        .await
        .assert_problem(429, "rate_limited");
}
