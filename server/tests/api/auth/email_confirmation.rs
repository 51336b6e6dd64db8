use serde_json::json;
use sqlx::PgPool;

use super::support::{PASSWORD, sign_up_owner};
use crate::outbox::support::receive_code;
use crate::support::{TestClient, create_test_app};

async fn start_confirmation(pool: PgPool) -> (TestClient, String) {
    let app = create_test_app(pool);
    let owner = sign_up_owner(&app).await;
    owner
        .post("/me/email-confirmation/code", json!({}))
        .await
        .expect_success();
    (owner, receive_code(&app).await)
}

#[sqlx::test]
async fn mailed_code_confirms_the_address(pool: PgPool) {
    let (owner, code) = start_confirmation(pool).await;

    owner
        .post("/me/email-confirmation", json!({"code": code}))
        .await
        .expect_success();

    assert_eq!(
        owner.get("/me").await.body["user"]["isEmailConfirmed"],
        true
    );
}

#[sqlx::test]
async fn wrong_code_confirms_nothing(pool: PgPool) {
    let (owner, _) = start_confirmation(pool).await;

    let response = owner
        .post("/me/email-confirmation", json!({"code": "00000000"}))
        .await;

    response.assert_field_error("code", "incorrect");
    assert_eq!(
        owner.get("/me").await.body["user"]["isEmailConfirmed"],
        false
    );
}

#[sqlx::test]
async fn code_does_not_confirm_a_changed_address(pool: PgPool) {
    let (owner, code) = start_confirmation(pool).await;
    let update = json!({"name": "Ana", "email": "other@example.com", "password": PASSWORD});
    owner.put("/me", update).await.expect_success();

    let response = owner
        .post("/me/email-confirmation", json!({"code": code}))
        .await;

    response.assert_field_error("code", "incorrect");
}
