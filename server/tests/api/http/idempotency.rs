use axum::http::{Method, Request};
use chrono::TimeDelta;
use fieldseal_server::http::idempotency::purge_expired_results;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{TestClient, TestResponse, create_team};

const KEY: Uuid = Uuid::from_u128(1);
const CUSTOMER_ID: Uuid = Uuid::from_u128(2);

async fn create_customer(owner: &TestClient, id: Uuid, name: &str) -> TestResponse {
    let body = json!({"id": id, "name": name});
    owner.send_json(Method::POST, "/customers", KEY, body).await
}

async fn rename_customer(owner: &TestClient, id: Uuid, key: Uuid) -> TestResponse {
    let (path, body) = (format!("/customers/{id}"), json!({"name": "Renamed"}));
    owner.send_json(Method::PUT, &path, key, body).await
}

#[sqlx::test]
async fn replay_returns_the_first_result_after_the_record_changed(pool: PgPool) {
    let owner = create_team(pool).await.owner;
    let first_result = create_customer(&owner, CUSTOMER_ID, "Hannah")
        .await
        .expect_success();
    rename_customer(&owner, CUSTOMER_ID, Uuid::new_v4())
        .await
        .expect_success();

    let replay = create_customer(&owner, CUSTOMER_ID, "Hannah").await;

    assert_eq!(replay.expect_success(), first_result);
}

#[sqlx::test]
async fn key_reused_with_another_body_returns_422(pool: PgPool) {
    let owner = create_team(pool).await.owner;
    create_customer(&owner, CUSTOMER_ID, "Hannah")
        .await
        .expect_success();

    let response = create_customer(&owner, CUSTOMER_ID, "Noah").await;

    response.assert_problem(422, "idempotency_key_reused");
}

#[sqlx::test]
async fn key_reused_with_another_path_returns_422(pool: PgPool) {
    let team = create_team(pool).await;
    let first_id = team.app.insert_customer(&team.owner).await;
    let second_id = team.app.insert_customer(&team.owner).await;
    rename_customer(&team.owner, first_id, KEY)
        .await
        .expect_success();

    let response = rename_customer(&team.owner, second_id, KEY).await;

    response.assert_problem(422, "idempotency_key_reused");
}

#[sqlx::test]
async fn concurrent_replays_all_return_the_one_result(pool: PgPool) {
    let owner = create_team(pool).await.owner;

    let responses =
        join_all([(); 4].map(|()| create_customer(&owner, CUSTOMER_ID, "Hannah"))).await;

    let names: Vec<_> = responses
        .iter()
        .map(|response| &response.body["name"])
        .collect();
    assert_eq!(names, ["Hannah"; 4]);
}

#[sqlx::test]
async fn refused_request_does_not_use_up_its_key(pool: PgPool) {
    let owner = create_team(pool).await.owner;
    rename_customer(&owner, CUSTOMER_ID, KEY)
        .await
        .assert_problem(404, "not_found");

    let response = create_customer(&owner, CUSTOMER_ID, "Hannah").await;

    assert_eq!(response.status, 200);
}

#[sqlx::test]
async fn key_does_not_return_the_result_of_another_user(pool: PgPool) {
    let team = create_team(pool).await;
    create_customer(&team.owner, CUSTOMER_ID, "Hannah")
        .await
        .expect_success();
    let other_owner = team.app.insert_owner().await;

    let response = create_customer(&other_owner, CUSTOMER_ID, "Hannah").await;

    response.assert_field_error("id", "taken");
}

#[sqlx::test]
async fn missing_key_returns_422(pool: PgPool) {
    let owner = create_team(pool).await.owner;

    let response = owner.send(Request::post("/customers"), "{}").await;

    response.assert_field_error("Idempotency-Key", "required");
}

#[sqlx::test]
async fn purge_expired_results_keeps_a_result_for_90_days(pool: PgPool) {
    let team = create_team(pool).await;
    create_customer(&team.owner, CUSTOMER_ID, "Hannah")
        .await
        .expect_success();
    let replay_after = async |duration| {
        team.app.advance_time(duration);
        purge_expired_results(&team.app.state).await.unwrap();
        create_customer(&team.owner, CUSTOMER_ID, "Hannah")
            .await
            .status
    };

    assert_eq!(replay_after(TimeDelta::days(90)).await, 200);
    assert_eq!(replay_after(TimeDelta::seconds(1)).await, 422);
}
