use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::support::{invite, redeem_invite};
use crate::auth::support::sign_up_owner;
use crate::outbox::support::{deliver_mail, receive_code};
use crate::support::{create_team, create_test_app};

const EMAIL: &str = "jun@example.com";

#[sqlx::test]
async fn invite_has_an_8_character_code_valid_for_7_days(pool: PgPool) {
    let team = create_team(pool).await;

    let invite = invite(&team.owner, " Jun@Example.COM ")
        .await
        .expect_success();

    let code = invite["code"].as_str().unwrap();
    assert!(
        code.len() == 8 && !code.contains(['0', 'O', '1', 'I', 'L']),
        "{code}"
    );
    assert_eq!(
        json!([invite["email"], invite["expiresAt"]]),
        json!([EMAIL, "2027-01-19T18:00:00Z"])
    );
}

#[sqlx::test]
async fn invite_of_a_confirmed_owner_is_mailed(pool: PgPool) {
    let team = create_team(pool).await;

    let invite = invite(&team.owner, EMAIL).await.expect_success();

    assert_eq!(invite["mailOutcome"], "queued");
    assert_eq!(
        invite["code"],
        receive_code(&team.app).await.replace('-', "")
    );
}

#[sqlx::test]
async fn invite_of_an_unconfirmed_owner_works_without_mail(pool: PgPool) {
    let app = create_test_app(pool);

    let invite = invite(&sign_up_owner(&app).await, EMAIL)
        .await
        .expect_success();

    assert_eq!(invite["mailOutcome"], "email_unconfirmed");
    assert_eq!(deliver_mail(&app).await.len(), 0);
    assert_eq!(redeem_invite(&app, &invite).await.status, 200);
}

#[sqlx::test]
async fn invite_rejects_an_address_with_an_account(pool: PgPool) {
    let team = create_team(pool).await;

    invite(&team.owner, &team.staff.email)
        .await
        .assert_field_error("email", "taken");
}

#[sqlx::test]
async fn repeated_invite_renews_the_open_one(pool: PgPool) {
    let team = create_team(pool).await;
    let first = invite(&team.owner, EMAIL).await.expect_success();
    team.app.advance_time(TimeDelta::days(1));

    invite(&team.owner, EMAIL).await.expect_success();

    assert_eq!(
        team.owner.get("/invites").await.body["items"],
        json!([{"id": first["id"], "code": first["code"], "email": EMAIL, "expiresAt": "2027-01-20T18:00:00Z"}])
    );
}

#[sqlx::test]
async fn repeated_invite_does_not_revive_an_expired_code(pool: PgPool) {
    let team = create_team(pool).await;
    let expired_invite = invite(&team.owner, EMAIL).await.expect_success();
    team.app.advance_time(TimeDelta::days(7));

    invite(&team.owner, EMAIL).await.expect_success();

    redeem_invite(&team.app, &expired_invite)
        .await
        .assert_field_error("code", "incorrect");
}

#[sqlx::test]
async fn list_omits_used_expired_and_foreign_invites(pool: PgPool) {
    let team = create_team(pool).await;
    invite(&team.owner, "expired@example.com")
        .await
        .expect_success();
    team.app.advance_time(TimeDelta::days(7));
    redeem_invite(&team.app, &invite(&team.owner, EMAIL).await.body)
        .await
        .expect_success();
    invite(&team.app.insert_owner().await.client, "foreign@example.com")
        .await
        .expect_success();

    assert_eq!(team.owner.get("/invites").await.body, json!({"items": []}));
}

#[sqlx::test]
async fn revoked_invite_cannot_be_redeemed(pool: PgPool) {
    let team = create_team(pool).await;
    let invite = invite(&team.owner, EMAIL).await.expect_success();

    team.owner
        .delete(&format!("/invites/{}", invite["id"].as_str().unwrap()))
        .await
        .expect_success();

    redeem_invite(&team.app, &invite)
        .await
        .assert_field_error("code", "incorrect");
}
