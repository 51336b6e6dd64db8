use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{Team, create_team};

/// The customers share one name, so only their ids order them.
async fn insert_customers(team: &Team, customer_count: usize) -> Vec<Value> {
    let mut ids = Vec::new();
    for _ in 0..customer_count {
        ids.push(team.app.insert_customer(&team.owner).await);
    }
    ids.sort();
    ids.iter().map(|id| json!(id)).collect()
}

#[sqlx::test]
async fn next_cursor_continues_after_a_tied_sort_value(pool: PgPool) {
    let team = create_team(pool).await;
    let ids = insert_customers(&team, 3).await;
    let first_page = team.owner.get("/customers?limit=2").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();

    let second_page = team
        .owner
        .get(&format!("/customers?limit=2&cursor={cursor}"))
        .await
        .body;

    let items = [&first_page, &second_page].map(|page| page["items"].as_array().unwrap().clone());
    let listed_ids: Vec<_> = items
        .concat()
        .iter()
        .map(|item| item["id"].clone())
        .collect();
    assert_eq!(listed_ids, ids);
}

#[sqlx::test]
async fn exactly_full_last_page_has_no_cursor(pool: PgPool) {
    let team = create_team(pool).await;
    insert_customers(&team, 2).await;

    let page = team.owner.get("/customers?limit=2").await.expect_success();

    assert_eq!(page["nextCursor"], Value::Null);
}

#[sqlx::test]
async fn malformed_cursor_returns_422(pool: PgPool) {
    let owner = create_team(pool).await.owner;

    owner
        .get("/customers?cursor=abc")
        .await
        .assert_field_error("cursor", "invalid");
}

#[sqlx::test]
async fn cursor_with_a_time_that_postgresql_cannot_store_returns_422(pool: PgPool) {
    let owner = create_team(pool).await.owner;
    let sort_key = json!(["-100000-01-01T00:00:00Z", Uuid::nil()]);
    let cursor = BASE64_URL_SAFE_NO_PAD.encode(sort_key.to_string());

    let response = owner.get(&format!("/shifts?cursor={cursor}")).await;

    response.assert_problem(422, "validation_failed");
}

#[sqlx::test]
async fn limit_outside_1_to_100_returns_422(pool: PgPool) {
    let owner = create_team(pool).await.owner;

    for limit in [0, 101] {
        let response = owner.get(&format!("/customers?limit={limit}")).await;

        response.assert_field_error("limit", "out_of_range");
    }
}
