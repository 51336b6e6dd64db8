use serde_json::json;
use sqlx::PgPool;

use super::support::{count_rows, sign_up};
use crate::outbox::support::deliver_mail;
use crate::support::create_test_app;

#[sqlx::test]
async fn sign_up_creates_an_owner_on_basic(pool: PgPool) {
    let session = sign_up(&create_test_app(pool), json!({}))
        .await
        .expect_success();

    let (user, business) = (&session["profile"]["user"], &session["profile"]["business"]);
    assert_eq!(
        json!([
            user["role"],
            business["tier"],
            business["isPlanExpired"],
            business["timeZone"],
            business["country"]
        ]),
        json!(["owner", "basic", false, "Europe/London", "GB"])
    );
}

#[sqlx::test]
async fn sign_up_normalizes_typed_text(pool: PgPool) {
    let fields = json!({"name": " Zoë Núñez 🧽 ", "email": " Ana@Example.COM "});

    let session = sign_up(&create_test_app(pool), fields)
        .await
        .expect_success();

    let user = &session["profile"]["user"];
    assert_eq!(
        json!([user["name"], user["email"]]),
        json!(["Zoë Núñez 🧽", "ana@example.com"])
    );
}

#[sqlx::test]
async fn sign_up_sends_no_mail(pool: PgPool) {
    let app = create_test_app(pool);

    sign_up(&app, json!({})).await.expect_success();

    assert_eq!(deliver_mail(&app).await.len(), 0);
}

#[sqlx::test]
async fn sign_up_rejects_a_taken_address_and_keeps_no_business(pool: PgPool) {
    let app = create_test_app(pool);
    sign_up(&app, json!({})).await.expect_success();

    let response = sign_up(&app, json!({"email": "ANA@example.com"})).await;

    response.assert_field_error("email", "taken");
    assert_eq!(count_rows(&app, "businesses").await, 1);
}

#[sqlx::test]
async fn sign_up_names_the_invalid_field(pool: PgPool) {
    let app = create_test_app(pool);
    let cases = [
        ("name", "  ".to_owned(), "required"),
        ("businessName", "é".repeat(81), "too_long"),
        ("email", "ana@".to_owned(), "invalid"),
        ("password", "ñ".repeat(7), "too_short"),
        ("password", "a".repeat(129), "too_long"),
        ("timeZone", "GMT+05:30".to_owned(), "invalid"),
        ("country", "419".to_owned(), "invalid"),
    ];

    for (field, value, code) in cases {
        sign_up(&app, json!({field: value}))
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn sign_up_stores_an_argon2id_hash(pool: PgPool) {
    sign_up(&create_test_app(pool.clone()), json!({}))
        .await
        .expect_success();

    let hash: String = sqlx::query_scalar("SELECT password_hash FROM users")
        .fetch_one(&pool)
        .await
        .unwrap();

    assert!(
        hash.starts_with("$argon2id$v=19$m=19456,t=2,p=1$"),
        "{hash}"
    );
}
