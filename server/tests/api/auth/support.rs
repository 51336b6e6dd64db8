use fieldseal_server::auth::passwords::hash_password;
use fieldseal_server::http::caller::verify_access_token;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{Team, TestApp, TestClient, TestResponse, create_team};

pub const PASSWORD: &str = "correct horse battery";

/// Both members have `PASSWORD`.
pub async fn create_team_with_passwords(pool: PgPool) -> Team {
    let team = create_team(pool.clone()).await;
    sqlx::query("UPDATE users SET password_hash = $1")
        .bind(hash_password(PASSWORD.to_owned()).await.unwrap())
        .execute(&pool)
        .await
        .unwrap();
    team
}

/// `body` with the members of `overrides` replaced.
pub fn merge_fields(mut body: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        body[name] = value.clone();
    }
    body
}

pub async fn post_anonymously(app: &TestApp, path: &str, body: Value) -> TestResponse {
    app.create_anonymous_client().post(path, body).await
}

pub async fn sign_up(app: &TestApp, overrides: Value) -> TestResponse {
    let body = json!({
        "name": "Ana Ruiz", "businessName": "Ruiz Repairs", "email": "ana@example.com",
        "password": PASSWORD, "timeZone": "Europe/London", "country": "GB",
    });
    post_anonymously(app, "/auth/signup", merge_fields(body, overrides)).await
}

/// An owner, `ana@example.com`, whose address is unconfirmed.
pub async fn sign_up_owner(app: &TestApp) -> TestClient {
    let session = sign_up(app, json!({})).await.expect_success();
    let token = verify_access_token(&app.state, session["accessToken"].as_str().unwrap()).unwrap();
    TestClient::new(app.clone(), Some(token.claims))
}

pub async fn sign_in(app: &TestApp, email: &str, password: &str) -> TestResponse {
    post_anonymously(
        app,
        "/auth/login",
        json!({"email": email, "password": password}),
    )
    .await
}

/// `tokens` is the body of a sign-in or a refresh.
pub async fn refresh_tokens(app: &TestApp, tokens: &Value) -> TestResponse {
    post_anonymously(
        app,
        "/auth/refresh",
        json!({"refreshToken": tokens["refreshToken"]}),
    )
    .await
}

pub async fn delete_account(client: &TestClient) {
    client
        .post("/me/deletion", json!({"password": PASSWORD}))
        .await
        .expect_success();
}

pub async fn count_rows(app: &TestApp, table: &'static str) -> i64 {
    let mut query = sqlx::QueryBuilder::new("SELECT count(*) FROM ");
    query
        .push(table)
        .build_query_scalar()
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}
