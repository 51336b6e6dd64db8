use chrono::TimeDelta;
use fieldseal_server::media::MediaFile;
use fieldseal_server::shifts::close_expired_shifts;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::media::support::{alter_stored_file, build_photo, parse_id, upload_photo};
use crate::media::{Visit, start_visit};
use crate::support::{SITE, START_TIME, TestResponse};

async fn list_entries(visit: &Visit) -> Value {
    visit.owner.get("/reviews").await.expect_success()
}

async fn count_entries(visit: &Visit) -> Value {
    visit.owner.get("/reviews/count").await.expect_success()["count"].take()
}

async fn upload_off_site_photo(visit: &Visit) -> Value {
    let photo = build_photo(visit.job_id).with("lat", SITE.lat + 0.0045);
    photo.save(&visit.staff).await
}

async fn set_reviewed(visit: &Visit, entry: &Value, is_reviewed: bool) -> TestResponse {
    let path = format!("/reviews/{}", parse_id(entry));
    let body = json!({"isReviewed": is_reviewed});
    visit.owner.put(&path, body).await
}

async fn create_flagged_entry(pool: PgPool) -> (Visit, Value) {
    let visit = start_visit(pool).await;
    upload_off_site_photo(&visit).await;
    let entry = list_entries(&visit).await["items"][0].take();
    (visit, entry)
}

fn select_fields<const N: usize>(entry: &Value, fields: [&str; N]) -> Value {
    fields.iter().map(|field| entry[field].clone()).collect()
}

#[sqlx::test]
async fn list_describes_a_flagged_item(pool: PgPool) {
    let (visit, entry) = create_flagged_entry(pool).await;

    assert_eq!(
        select_fields(&entry, ["kind", "jobTitle", "staffName", "reviewFlags"]),
        json!([
            "flagged_media",
            "Move-out deep clean",
            "Maria Santos",
            ["off_site"]
        ])
    );
    assert_eq!(entry["distanceM"].as_f64().unwrap().round(), 500.0);
    let thumbnail_url = entry["thumbnailUrl"].as_str().unwrap();
    assert_eq!(visit.owner.get(thumbnail_url).await.status, 200);
}

#[sqlx::test]
async fn list_describes_an_integrity_failure(pool: PgPool) {
    let visit = start_visit(pool).await;
    let media_id = parse_id(&upload_photo(&visit.staff, visit.job_id, "after").await);
    alter_stored_file(&visit.app, media_id, MediaFile::Original).await;
    visit.check_integrity(media_id).await;

    let page = list_entries(&visit).await;

    assert_eq!(
        select_fields(&page["items"][0], ["kind", "mediaId", "mediaPhase"]),
        json!(["integrity_failure", media_id, "after"])
    );
}

#[sqlx::test]
async fn list_describes_a_job_blocker(pool: PgPool) {
    let visit = start_visit(pool).await;
    let path = format!("/jobs/{}/blockers", visit.job_id);
    let body = json!({"occurredAt": START_TIME, "reason": "no_access", "note": "Gate is locked"});
    visit.staff.post(&path, body).await.expect_success();

    let page = list_entries(&visit).await;

    let fields = ["kind", "staffName", "blockerReason", "blockerNote"];
    assert_eq!(
        select_fields(&page["items"][0], fields),
        json!(["job_blocker", "Maria Santos", "no_access", "Gate is locked"])
    );
}

#[sqlx::test]
async fn list_describes_an_auto_closed_shift(pool: PgPool) {
    let visit = start_visit(pool).await;
    let started_at = "2027-01-11T16:00:00Z";
    let shift_id = visit.app.insert_shift(&visit.staff, started_at, None).await;
    close_expired_shifts(&visit.app.state).await.unwrap();

    let page = list_entries(&visit).await;

    let fields = ["kind", "staffName", "shiftId", "shiftStartedAt"];
    assert_eq!(
        select_fields(&page["items"][0], fields),
        json!(["auto_closed_shift", "Maria Santos", shift_id, started_at])
    );
}

#[sqlx::test]
async fn list_pages_from_the_newest_entry(pool: PgPool) {
    let visit = start_visit(pool).await;
    let older_item = upload_off_site_photo(&visit).await;
    let newer_item = upload_off_site_photo(&visit).await;

    let first_page = visit.owner.get("/reviews?limit=1").await.expect_success();
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let path = format!("/reviews?limit=1&cursor={cursor}");
    let last_page = visit.owner.get(&path).await.expect_success();

    assert_eq!(first_page["items"][0]["mediaId"], newer_item["id"]);
    assert_eq!(last_page["items"][0]["mediaId"], older_item["id"]);
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[sqlx::test]
async fn list_omits_another_businesss_entries(pool: PgPool) {
    let (visit, _) = create_flagged_entry(pool).await;
    let other_owner = visit.app.insert_owner().await;

    let page = other_owner.get("/reviews").await.expect_success();

    assert_eq!(
        select_fields(&page, ["items", "hiddenCount"]),
        json!([[], 0])
    );
}

#[sqlx::test]
async fn history_window_hides_an_entry(pool: PgPool) {
    let (visit, entry) = create_flagged_entry(pool).await;
    visit
        .execute_sql("UPDATE jobs SET status = 'cancelled', cancelled_at = scheduled_at")
        .await;

    visit.app.advance_time(TimeDelta::days(91));

    let page = list_entries(&visit).await;
    assert_eq!(
        select_fields(&page, ["items", "hiddenCount"]),
        json!([[], 1])
    );
    assert_eq!(count_entries(&visit).await, 0);
    let response = set_reviewed(&visit, &entry, true).await;
    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn reviewed_entry_leaves_the_list_and_keeps_the_flag(pool: PgPool) {
    let (visit, entry) = create_flagged_entry(pool).await;

    set_reviewed(&visit, &entry, true).await.expect_success();

    assert_eq!(list_entries(&visit).await["items"], json!([]));
    assert_eq!(count_entries(&visit).await, 0);
    let flags = visit.select_texts("SELECT review_flags::text FROM media");
    assert_eq!(flags.await, ["{off_site}"]);
}

#[sqlx::test]
async fn undoing_a_review_restores_the_entry(pool: PgPool) {
    let (visit, entry) = create_flagged_entry(pool).await;
    set_reviewed(&visit, &entry, true).await.expect_success();

    set_reviewed(&visit, &entry, false).await.expect_success();

    assert_eq!(count_entries(&visit).await, 1);
}
