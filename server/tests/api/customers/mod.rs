use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::jobs::support::{collect_texts, get_id, get_job};
use crate::support::{START_TIME, Team, TestResponse, create_team};

async fn create_customer(team: &Team, mut input: Value) -> TestResponse {
    input["id"] = json!(Uuid::new_v4());
    team.owner.post("/customers", input).await
}

/// Returns the customer's path.
async fn add_customer(team: &Team, name: &str) -> String {
    let customer = create_customer(team, json!({"name": name}))
        .await
        .expect_success();
    format!("/customers/{}", get_id(&customer))
}

/// Returns the customer's path.
async fn add_customer_with_job(team: &Team, status: &str) -> String {
    let job = get_job(&team.owner, team.app.insert_job(&team.staff, status).await).await;
    format!("/customers/{}", job["customerId"].as_str().unwrap())
}

async fn list_names(team: &Team, query: &str) -> Vec<String> {
    let page = team
        .owner
        .get(&format!("/customers?{query}"))
        .await
        .expect_success();
    collect_texts(&page["items"], "name")
}

#[sqlx::test]
async fn create_customer_normalizes_typed_input(pool: PgPool) {
    let team = create_team(pool).await;
    let input = json!({"name": " Zoë 🧽 ", "email": " Ana@Example.COM ", "phone": "(541) 555-0142", "notes": " "});

    let customer = create_customer(&team, input).await.expect_success();

    assert_eq!(
        json!([
            customer["name"],
            customer["email"],
            customer["phone"],
            customer["notes"]
        ]),
        json!(["Zoë 🧽", "ana@example.com", "+15415550142", null])
    );
}

#[sqlx::test]
async fn create_customer_reads_a_phone_number_in_the_country_of_the_business(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    sqlx::query("UPDATE businesses SET country = 'GB'")
        .execute(&pool)
        .await
        .unwrap();

    let response = create_customer(&team, json!({"name": "Tom", "phone": "07400 123456"})).await;

    assert_eq!(response.expect_success()["phone"], "+447400123456");
}

#[sqlx::test]
async fn create_customer_names_each_invalid_field(pool: PgPool) {
    let team = create_team(pool).await;
    let cases = [
        (json!({"name": " "}), "name", "required"),
        (json!({"name": "é".repeat(81)}), "name", "too_long"),
        (json!({"name": "Tom", "email": "tom@"}), "email", "invalid"),
        (json!({"name": "Tom", "phone": "12"}), "phone", "invalid"),
        (json!({"name": "Tom", "lat": 44}), "lon", "required"),
        (
            json!({"name": "Tom", "lat": 44, "lon": 181}),
            "lon",
            "out_of_range",
        ),
    ];

    for (input, field, code) in cases {
        create_customer(&team, input)
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn create_customer_does_not_overwrite_a_customer_of_another_business(pool: PgPool) {
    let team = create_team(pool).await;
    let customer_id = team.app.insert_customer(&team.owner).await;
    let other_owner = team.app.insert_owner().await;

    let response = other_owner
        .post("/customers", json!({"id": customer_id, "name": "Tom"}))
        .await;

    response.assert_field_error("id", "taken");
    assert_eq!(list_names(&team, "").await, ["Hannah Reyes"]);
}

#[sqlx::test]
async fn update_customer_replaces_every_field(pool: PgPool) {
    let team = create_team(pool).await;
    let path = format!("/customers/{}", team.app.insert_customer(&team.owner).await);

    team.owner
        .put(&path, json!({"name": "Tom"}))
        .await
        .expect_success();

    let customer = team.owner.get(&path).await.expect_success();
    assert_eq!(
        json!([customer["name"], customer["email"]]),
        json!(["Tom", null])
    );
}

#[sqlx::test]
async fn list_customers_pages_by_name_ignoring_case_and_accents(pool: PgPool) {
    let team = create_team(pool).await;
    for name in ["Zoe", "Élodie", "adam"] {
        add_customer(&team, name).await;
    }

    let page = team.owner.get("/customers?limit=2").await.expect_success();

    assert_eq!(collect_texts(&page["items"], "name"), ["adam", "Élodie"]);
    let next_page_query = format!("cursor={}", page["nextCursor"].as_str().unwrap());
    assert_eq!(list_names(&team, &next_page_query).await, ["Zoe"]);
}

#[sqlx::test]
async fn list_customers_searches_name_address_email_and_phone(pool: PgPool) {
    let team = create_team(pool).await;
    add_customer(&team, "Tom").await;
    let input = json!({"name": "José", "address": "22 Mill Road", "email": "jp@example.com", "phone": "5415550142"});
    create_customer(&team, input).await.expect_success();

    for query in ["q=jose", "q=mill+22", "q=jp@", "q=(541)+555-0142"] {
        assert_eq!(list_names(&team, query).await, ["José"], "{query}");
    }
}

#[sqlx::test]
async fn list_customers_includes_the_job_count_and_last_visit(pool: PgPool) {
    let team = create_team(pool).await;
    add_customer_with_job(&team, "completed").await;

    let customer = &team.owner.get("/customers").await.expect_success()["items"][0];

    assert_eq!(
        json!([customer["jobCount"], customer["lastVisitAt"]]),
        json!([1, START_TIME])
    );
}

#[sqlx::test]
async fn cancelled_job_is_not_a_visit(pool: PgPool) {
    let team = create_team(pool).await;
    let path = add_customer_with_job(&team, "cancelled").await;

    assert_eq!(
        team.owner.get(&path).await.expect_success()["lastVisitAt"],
        json!(null)
    );
}

#[sqlx::test]
async fn delete_customer_removes_a_customer_without_jobs(pool: PgPool) {
    let team = create_team(pool).await;
    let path = add_customer(&team, "Tom").await;

    assert_eq!(team.owner.delete(&path).await.status, 204);

    team.owner.get(&path).await.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn delete_customer_is_blocked_by_a_job(pool: PgPool) {
    let team = create_team(pool).await;
    let path = add_customer_with_job(&team, "cancelled").await;

    team.owner
        .delete(&path)
        .await
        .assert_problem(422, "customer_has_jobs");

    assert_eq!(list_names(&team, "").await, ["Hannah Reyes"]);
}

#[sqlx::test]
async fn archive_customer_moves_them_to_the_archived_list_with_their_jobs(pool: PgPool) {
    let team = create_team(pool).await;
    let path = add_customer_with_job(&team, "completed").await;

    let customer = team
        .owner
        .post(&format!("{path}/archive"), json!({}))
        .await
        .expect_success();

    assert_eq!(customer["jobCount"], 1);
    assert!(list_names(&team, "").await.is_empty());
    assert_eq!(list_names(&team, "archived=true").await, ["Hannah Reyes"]);
}

#[sqlx::test]
async fn restore_customer_returns_them_to_the_default_list(pool: PgPool) {
    let team = create_team(pool).await;
    let path = add_customer(&team, "Tom").await;
    team.owner
        .post(&format!("{path}/archive"), json!({}))
        .await
        .expect_success();

    team.owner
        .post(&format!("{path}/restore"), json!({}))
        .await
        .expect_success();

    assert_eq!(list_names(&team, "").await, ["Tom"]);
}

#[sqlx::test]
async fn owner_of_another_business_changes_nothing(pool: PgPool) {
    let team = create_team(pool).await;
    let path = add_customer(&team, "Tom").await;
    let other_owner = team.app.insert_owner().await;

    other_owner
        .put(&path, json!({"name": "Eve"}))
        .await
        .assert_problem(404, "not_found");
    other_owner
        .post(&format!("{path}/archive"), json!({}))
        .await
        .assert_problem(404, "not_found");
    other_owner
        .delete(&path)
        .await
        .assert_problem(404, "not_found");

    assert_eq!(list_names(&team, "").await, ["Tom"]);
}
