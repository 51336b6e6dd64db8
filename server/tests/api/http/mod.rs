mod bodies;
mod idempotency;
mod logging;
mod pagination;
mod rate_limit;

use std::time::Duration;

use serde_json::json;
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;

use crate::support::{create_team, create_test_app};

#[sqlx::test]
async fn unknown_path_returns_a_problem_document(pool: PgPool) {
    let client = create_test_app(pool).create_anonymous_client();

    client.get("/absent").await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn release_router_has_no_plan_grant_route(pool: PgPool) {
    let team = create_team(pool).await;

    let response = team
        .owner
        .post("/dev/plan", json!({"tier": "business"}))
        .await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn get_readiness_returns_204_with_database_and_bucket(pool: PgPool) {
    let client = create_test_app(pool).create_anonymous_client();

    assert_eq!(client.get("/ready").await.status, 204);
}

#[sqlx::test]
async fn get_readiness_returns_503_without_the_database(pool: PgPool) {
    let client = create_test_app(pool.clone()).create_anonymous_client();
    pool.close().await;

    client
        .get("/ready")
        .await
        .assert_problem(503, "service_unavailable");
}

#[sqlx::test]
async fn get_readiness_returns_503_when_the_database_does_not_answer(pool: PgPool) {
    let options = pool.connect_options().as_ref().clone();
    let exhausted_pool = PgPoolOptions::new()
        .max_connections(1)
        .connect_lazy_with(options);
    let _connection = exhausted_pool.acquire().await.unwrap();
    let client = create_test_app(exhausted_pool.clone()).create_anonymous_client();

    // Without the route's timeout, the request would wait 30 s for a connection.
    let response = tokio::time::timeout(Duration::from_secs(25), client.get("/ready")).await;

    response.unwrap().assert_problem(503, "service_unavailable");
}

#[sqlx::test]
async fn unsupported_method_returns_405(pool: PgPool) {
    let client = create_test_app(pool).create_anonymous_client();

    client
        .delete("/health")
        .await
        .assert_problem(405, "method_not_allowed");
}
