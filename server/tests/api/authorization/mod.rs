//! Sends every operation of the table as each kind of caller.

pub mod fixture;
pub mod operation;
pub mod table;

use std::collections::BTreeSet;

use fieldseal_server::http::router::create_openapi_document;
use fieldseal_server::plans::Tier;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::TestUser;
use fixture::{Fixture, create_fixture};
use operation::{Operation, Roles, Scope};
use table::{PUBLIC_ROUTES, list_operations};

fn list_documented_routes(is_public: bool) -> BTreeSet<String> {
    let document = serde_json::to_value(create_openapi_document()).unwrap();
    let mut routes = BTreeSet::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            if (operation["security"] == json!([{}])) == is_public {
                routes.insert(format!("{} {path}", method.to_uppercase()));
            }
        }
    }
    routes
}

pub fn list_role_operations(fixture: &Fixture, role: Roles) -> Vec<Operation> {
    let mut operations = list_operations(fixture);
    operations.retain(|operation| [role, Roles::Both].contains(&operation.roles));
    operations
}

/// Every row of every table.
async fn dump_database(pool: &PgPool) -> Value {
    sqlx::query_scalar(
        "SELECT jsonb_object_agg(tablename, query_to_xml(
                    format('SELECT t::text FROM %I AS t ORDER BY 1', tablename), false, true, '')::text)
         FROM pg_tables WHERE schemaname = 'public'",
    )
    .fetch_one(pool)
    .await
    .unwrap()
}

/// Fails the test if `outsider`, who has `role`, can read or change a record of the fixture.
async fn assert_isolation(fixture: &Fixture, outsider: &TestUser, role: Roles) {
    let initial_rows = dump_database(&fixture.app.state.pool).await;
    for operation in list_role_operations(fixture, role) {
        match operation.scope {
            Scope::Record => operation.assert_refusal(outsider, 404, "not_found").await,
            Scope::Field => {
                operation
                    .assert_refusal(outsider, 422, "validation_failed")
                    .await
            }
            Scope::Caller if operation.is_listing() => {
                operation
                    .assert_ids_absent(outsider, &fixture.list_private_ids())
                    .await
            }
            Scope::Caller => {}
        }
    }
    assert_eq!(dump_database(&fixture.app.state.pool).await, initial_rows);
}

#[sqlx::test]
async fn table_covers_every_operation_that_takes_a_token(pool: PgPool) {
    let operations = list_operations(&create_fixture(pool).await);

    let routes: BTreeSet<_> = operations
        .iter()
        .map(|operation| operation.route.split('?').next().unwrap().to_owned())
        .collect();

    let documented_routes = list_documented_routes(false);
    let unmatched_routes: Vec<_> = documented_routes.symmetric_difference(&routes).collect();
    assert_eq!(unmatched_routes, Vec::<&String>::new());
}

#[test]
fn only_the_listed_operations_are_public() {
    assert_eq!(Vec::from_iter(list_documented_routes(true)), PUBLIC_ROUTES);
}

#[sqlx::test]
async fn every_request_succeeds_for_its_rightful_caller(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    for operation in list_operations(&fixture) {
        let caller = match operation.roles {
            Roles::Owner => &fixture.owner,
            Roles::Staff | Roles::Both => &fixture.staff,
        };
        operation.expect_success(caller).await;
    }
}

#[sqlx::test]
async fn every_shared_request_succeeds_for_the_owner(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    for operation in list_role_operations(&fixture, Roles::Both) {
        operation.expect_success(&fixture.owner).await;
    }
}

#[sqlx::test]
async fn every_operation_returns_401_without_a_token(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    let client = fixture.app.create_anonymous_client();

    for operation in list_operations(&fixture) {
        operation.assert_refusal(&client, 401, "unauthorized").await;
    }
}

#[sqlx::test]
async fn every_operation_returns_401_to_a_deactivated_member(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    let path = format!("/staff/{}/deactivate", fixture.staff.id);
    fixture.owner.post(&path, json!({})).await.expect_success();

    for operation in list_operations(&fixture) {
        operation
            .assert_refusal(&fixture.staff, 401, "account_deactivated")
            .await;
    }
}

#[sqlx::test]
async fn every_operation_returns_403_to_the_other_role(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    for operation in list_operations(&fixture) {
        let caller = match operation.roles {
            Roles::Owner => &fixture.staff,
            Roles::Staff => &fixture.owner,
            Roles::Both => continue,
        };
        operation.assert_refusal(caller, 403, "forbidden").await;
    }
}

#[sqlx::test]
async fn owner_of_another_business_reaches_no_record(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    let other_owner = fixture.app.insert_owner().await;
    fixture.app.set_tier(&other_owner, Tier::Business).await;

    assert_isolation(&fixture, &other_owner, Roles::Owner).await;
}

#[sqlx::test]
async fn staff_of_another_business_reach_no_record(pool: PgPool) {
    let fixture = create_fixture(pool).await;
    let other_owner = fixture.app.insert_owner().await;
    let other_staff = fixture.app.insert_staff(&other_owner, "Jun Lee").await;

    assert_isolation(&fixture, &other_staff, Roles::Staff).await;
}

#[sqlx::test]
async fn colleague_reaches_no_record_of_another_member(pool: PgPool) {
    let fixture = create_fixture(pool).await;

    assert_isolation(&fixture, &fixture.colleague, Roles::Staff).await;
}
