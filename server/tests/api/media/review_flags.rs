use fieldseal_server::position::EARTH_RADIUS_M;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{Upload, build_photo};
use super::{Visit, start_visit};
use crate::support::SITE;

fn build_photo_at(visit: &Visit, distance_m: f64) -> Upload {
    let lat = SITE.lat + (distance_m / EARTH_RADIUS_M).to_degrees();
    build_photo(visit.job_id).with("lat", lat)
}

async fn upload_and_get_flags(visit: &Visit, upload: Upload) -> Value {
    upload.save(&visit.staff).await;
    visit.check_integrity(upload.get_id()).await["reviewFlags"].take()
}

#[sqlx::test]
async fn off_site_starts_beyond_300_m(pool: PgPool) {
    let visit = start_visit(pool).await;

    for (distance_m, expected) in [(300.0, json!([])), (301.0, json!(["off_site"]))] {
        let photo = build_photo_at(&visit, distance_m);

        assert_eq!(upload_and_get_flags(&visit, photo).await, expected);
    }
}

#[sqlx::test]
async fn moving_the_pin_later_changes_neither_distance_nor_flag(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    visit.execute_sql("UPDATE jobs SET site_lat = 45").await;

    let media = visit.check_integrity(photo.get_id()).await;

    assert_eq!(
        (&media["distanceM"], &media["reviewFlags"]),
        (&json!(0.0), &json!([]))
    );
}

#[sqlx::test]
async fn clock_skew_starts_beyond_5_minutes_in_either_direction(pool: PgPool) {
    let visit = start_visit(pool).await;
    let cases = [
        ("2027-01-12T18:05:00Z", json!([])),
        ("2027-01-12T18:05:01Z", json!(["clock_skew"])),
        ("2027-01-12T17:54:59Z", json!(["clock_skew"])),
    ];

    for (sent_at, expected) in cases {
        let photo = build_photo(visit.job_id).with("sentAt", sent_at);

        assert_eq!(upload_and_get_flags(&visit, photo).await, expected);
    }
}

#[sqlx::test]
async fn capture_with_a_reset_clock_is_saved_and_flagged(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id).with_time(chrono::DateTime::UNIX_EPOCH);

    assert_eq!(
        upload_and_get_flags(&visit, photo).await,
        json!(["clock_skew"])
    );
}

#[sqlx::test]
async fn late_upload_to_a_completed_job_is_not_flagged(pool: PgPool) {
    let visit = start_visit(pool).await;
    let job_id = visit.app.insert_job(&visit.staff, "completed").await;
    let photo = build_photo(job_id).with("capturedAt", "2027-01-09T18:00:00Z");

    assert_eq!(upload_and_get_flags(&visit, photo).await, json!([]));
}

#[sqlx::test]
async fn upload_after_cancellation_or_reassignment_is_flagged(pool: PgPool) {
    let visit = start_visit(pool).await;
    visit.reassign_job().await;
    let cancelled_job_id = visit.app.insert_job(&visit.staff, "cancelled").await;

    for job_id in [visit.job_id, cancelled_job_id] {
        let flags = upload_and_get_flags(&visit, build_photo(job_id)).await;

        assert_eq!(flags, json!(["uploaded_after_unassignment"]));
    }
}

#[sqlx::test]
async fn several_flags_make_one_review_entry(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo_at(&visit, 500.0).with("isMockLocation", true);

    let flags = upload_and_get_flags(&visit, photo).await;

    assert_eq!(flags, json!(["off_site", "mock_location"]));
    assert_eq!(visit.list_review_kinds().await, ["flagged_media"]);
}

#[sqlx::test]
async fn staff_see_no_flags(pool: PgPool) {
    let visit = start_visit(pool).await;

    let media = build_photo_at(&visit, 500.0).save(&visit.staff).await;

    assert_eq!(media["reviewFlags"], json!([]));
}
