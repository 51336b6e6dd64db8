use serde_json::{Value, json};
use sqlx::PgPool;

use crate::auth::support::merge_fields;
use crate::support::{TestResponse, TestUser, create_team};

async fn update_business(owner: &TestUser, overrides: Value) -> TestResponse {
    let body = json!({"name": "Ruiz Repairs", "timeZone": "Europe/London", "weekStart": 7, "country": "GB"});
    owner.put("/business", merge_fields(body, overrides)).await
}

#[sqlx::test]
async fn update_normalizes_contact_details_with_the_new_country(pool: PgPool) {
    let team = create_team(pool).await;
    let contact =
        json!({"email": " Office@Example.COM ", "phone": "07400 123456", "address": "  "});

    update_business(&team.owner, contact).await.expect_success();

    assert_eq!(
        team.staff.get("/me").await.body["business"],
        json!({"id": team.owner.business_id, "name": "Ruiz Repairs", "email": "office@example.com",
               "phone": "+447400123456", "address": null, "timeZone": "Europe/London", "weekStart": 7,
               "country": "GB", "logoUrl": null, "tier": "basic", "isPlanExpired": false})
    );
}

#[sqlx::test]
async fn update_names_the_invalid_field(pool: PgPool) {
    let team = create_team(pool).await;
    let cases = [
        ("name", json!(""), "required"),
        ("phone", json!("07700 900123"), "invalid"),
        ("address", json!("a".repeat(201)), "too_long"),
        ("timeZone", json!("Mars/Olympus"), "invalid"),
        ("weekStart", json!(0), "out_of_range"),
        ("country", json!("UK"), "invalid"),
    ];

    for (field, value, code) in cases {
        update_business(&team.owner, json!({field: value}))
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn update_cannot_set_the_tier(pool: PgPool) {
    let team = create_team(pool).await;

    let response =
        update_business(&team.owner, json!({"tier": "business", "plan": "business"})).await;

    assert_eq!(response.expect_success()["tier"], "basic");
}

#[sqlx::test]
async fn time_zones_have_their_current_offset(pool: PgPool) {
    let team = create_team(pool).await;

    let list = team.owner.get("/time-zones").await.expect_success();

    let expected_zone = json!({"name": "America/Los_Angeles", "utcOffsetMinutes": -480});
    assert!(list["items"].as_array().unwrap().contains(&expected_zone));
}
