//! One filter hides old records from every route, and an upgrade shows them again.

use chrono::TimeDelta;
use fieldseal_server::plans::Tier;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::authorization::fixture::{Fixture, create_fixture};
use crate::authorization::list_role_operations;
use crate::authorization::operation::{Roles, contains_any_id};

/// The month of the closed shift, 91 days later.
const SHIFT_MONTH_QUERY: &str = "period=month&offset=3";

/// The records are 91 days old, and still visible on the Business tier.
async fn create_aged_fixture(pool: PgPool) -> Fixture {
    let fixture = create_fixture(pool).await;
    fixture.app.advance_time(TimeDelta::days(91));
    fixture
}

async fn set_tier(fixture: &Fixture, tier: Tier) {
    fixture.app.set_tier(&fixture.owner, tier).await;
}

/// The values at the JSON `pointers` of the owner's response: on Basic, then after an upgrade.
async fn read_around_upgrade(fixture: &Fixture, path: &str, pointers: &[&str]) -> [Value; 2] {
    let read_values = async |tier| {
        set_tier(fixture, tier).await;
        let body = fixture.owner.get(path).await.expect_success();
        pointers
            .iter()
            .map(|pointer| body.pointer(pointer).cloned().unwrap())
            .collect()
    };
    [
        read_values(Tier::Basic).await,
        read_values(Tier::Professional).await,
    ]
}

/// The owner's status codes for `path`: on Basic, then after an upgrade.
async fn get_statuses_around_upgrade(fixture: &Fixture, path: &str) -> [u16; 2] {
    let get_status = async |tier| {
        set_tier(fixture, tier).await;
        fixture.owner.get(path).await.status.as_u16()
    };
    [
        get_status(Tier::Basic).await,
        get_status(Tier::Professional).await,
    ]
}

async fn get_job(fixture: &Fixture) -> Value {
    let path = format!("/jobs/{}", fixture.history.job_id);
    fixture.owner.get(&path).await.expect_success()
}

async fn get_verification_path(fixture: &Fixture) -> String {
    let path = format!("/jobs/{}/reports", fixture.history.job_id);
    let reports = fixture.owner.get(&path).await.expect_success();
    let url = reports["items"][0]["verificationUrl"].as_str().unwrap();
    url.replace("https://proof.example.com", "")
}

#[sqlx::test]
async fn no_operation_reaches_a_record_past_the_window(pool: PgPool) {
    let mut fixture = create_aged_fixture(pool).await;
    set_tier(&fixture, Tier::Basic).await;
    // Aims the table's edits and transitions at the hidden job too.
    fixture.assigned_job_id = fixture.history.job_id;
    let hidden_ids = fixture.history.list_ids();

    for (caller, role) in [
        (&fixture.owner, Roles::Owner),
        (&fixture.staff, Roles::Staff),
    ] {
        for operation in list_role_operations(&fixture, role) {
            if operation.names_any(&hidden_ids) {
                operation.assert_refusal(caller, 404, "not_found").await;
            } else if operation.is_listing() && operation.route != "GET /hours/export" {
                operation.assert_ids_absent(caller, &hidden_ids).await;
            }
        }
    }
}

#[sqlx::test]
async fn every_operation_reaches_an_old_record_after_an_upgrade(pool: PgPool) {
    let fixture = create_aged_fixture(pool).await;
    set_tier(&fixture, Tier::Basic).await;

    set_tier(&fixture, Tier::Professional).await;

    for operation in list_role_operations(&fixture, Roles::Owner) {
        if operation.names_any(&fixture.history.list_ids()) {
            operation.expect_success(&fixture.owner).await;
        }
    }
}

#[sqlx::test]
async fn lists_count_hidden_records_until_an_upgrade(pool: PgPool) {
    let fixture = create_aged_fixture(pool).await;

    for path in ["/jobs", "/shifts", "/reviews"] {
        let [basic, upgraded] =
            read_around_upgrade(&fixture, path, &["/hiddenCount", "/items"]).await;

        assert_eq!([&basic[0], &upgraded[0]], [1, 0], "{path}");
        let items = upgraded[1].to_string();
        assert!(
            contains_any_id(items.as_bytes(), &fixture.history.list_ids()),
            "{path}"
        );
    }
}

#[sqlx::test]
async fn review_count_omits_a_hidden_entry(pool: PgPool) {
    let fixture = create_aged_fixture(pool).await;

    let counts = read_around_upgrade(&fixture, "/reviews/count", &["/count"]).await;

    assert_eq!(counts, [json!([0]), json!([1])]);
}

#[sqlx::test]
async fn hours_and_timesheet_omit_a_hidden_shift(pool: PgPool) {
    let fixture = create_aged_fixture(pool).await;

    for route in [
        "/hours".to_owned(),
        format!("/staff/{}/timesheet", fixture.staff.id),
    ] {
        let path = format!("{route}?{SHIFT_MONTH_QUERY}");
        let totals = read_around_upgrade(&fixture, &path, &["/totalMinutes", "/hiddenCount"]).await;

        assert_eq!(totals, [json!([0, 1]), json!([480, 0])], "{path}");
    }
}

#[sqlx::test]
async fn customer_totals_omit_a_hidden_job(pool: PgPool) {
    let fixture = create_aged_fixture(pool).await;
    let job = get_job(&fixture).await;
    let path = format!("/customers/{}", job["customerId"].as_str().unwrap());

    let totals = read_around_upgrade(&fixture, &path, &["/jobCount", "/lastVisitAt"]).await;

    assert_eq!(
        totals,
        [json!([0, null]), json!([1, "2027-01-12T18:00:00Z"])]
    );
}

#[sqlx::test]
async fn unexpired_file_url_follows_the_window(pool: PgPool) {
    let fixture = create_aged_fixture(pool).await;
    let job = get_job(&fixture).await;

    for field in ["remoteUrl", "thumbnailUrl"] {
        let url = job["media"][0][field].as_str().unwrap();

        assert_eq!(
            get_statuses_around_upgrade(&fixture, url).await,
            [404, 200],
            "{field}"
        );
    }
}

#[sqlx::test]
async fn files_of_a_verification_link_follow_the_window(pool: PgPool) {
    let fixture = create_aged_fixture(pool).await;
    let link = get_verification_path(&fixture).await;

    for file in [
        "pdf".to_owned(),
        format!("media/{}/original", fixture.history.media_id),
    ] {
        let statuses = get_statuses_around_upgrade(&fixture, &format!("{link}/{file}")).await;

        assert_eq!(statuses, [404, 200], "{file}");
    }
}
