use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{invite, redeem_invite};
use crate::auth::support::{
    PASSWORD, create_team_with_passwords, delete_account, post_anonymously, sign_in, sign_up,
};
use crate::support::Team;

const EMAIL: &str = "jun@example.com";

async fn create_team_with_invite(pool: PgPool) -> (Team, Value) {
    let team = create_team_with_passwords(pool).await;
    let invite = invite(&team.owner, EMAIL).await.expect_success();
    (team, invite)
}

#[sqlx::test]
async fn redemption_creates_a_staff_member_who_can_sign_in(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;

    redeem_invite(&team.app, &invite).await.expect_success();

    let profile = &sign_in(&team.app, EMAIL, PASSWORD).await.body["profile"];
    assert_eq!(
        json!([profile["user"]["role"], profile["business"]["id"]]),
        json!(["staff", team.owner.business_id])
    );
}

#[sqlx::test]
async fn redemption_ignores_case_spaces_and_dashes(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;
    let code = invite["code"].as_str().unwrap().to_lowercase();
    let typed_invite = json!({"code": format!(" {} – {}\n", &code[..4], &code[4..]), "email": " Jun@Example.COM "});

    assert_eq!(redeem_invite(&team.app, &typed_invite).await.status, 200);
}

#[sqlx::test]
async fn check_names_the_business_and_leaves_the_code_usable(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;

    let response = post_anonymously(&team.app, "/invites/check", invite.clone()).await;

    assert_eq!(
        response.body,
        json!({"businessName": "Brightside Cleaning"})
    );
    assert_eq!(redeem_invite(&team.app, &invite).await.status, 200);
}

#[sqlx::test]
async fn code_works_only_with_its_address(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;

    let response = redeem_invite(
        &team.app,
        &json!({"code": invite["code"], "email": "other@example.com"}),
    )
    .await;

    response.assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn code_works_once(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;
    redeem_invite(&team.app, &invite).await.expect_success();

    redeem_invite(&team.app, &invite)
        .await
        .assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn code_expires_after_7_days(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;

    team.app.advance_time(TimeDelta::days(7));

    redeem_invite(&team.app, &invite)
        .await
        .assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn code_of_a_deleted_business_is_void(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;

    delete_account(&team.owner).await;

    redeem_invite(&team.app, &invite)
        .await
        .assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn redemption_rejects_an_address_that_signed_up_meanwhile(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;
    sign_up(&team.app, json!({"email": EMAIL}))
        .await
        .expect_success();

    redeem_invite(&team.app, &invite)
        .await
        .assert_field_error("email", "taken");
}

#[sqlx::test]
async fn eleventh_attempt_for_an_address_returns_429(pool: PgPool) {
    let (team, invite) = create_team_with_invite(pool).await;
    for _ in 0..10 {
        redeem_invite(&team.app, &json!({"code": "00000000", "email": EMAIL})).await;
    }

    redeem_invite(&team.app, &invite)
        .await
        .assert_problem(429, "rate_limited");
}
