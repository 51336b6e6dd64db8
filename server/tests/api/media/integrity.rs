use std::sync::Arc;

use chrono::TimeDelta;
use ed25519_dalek::{Signature, SigningKey};
use fieldseal_server::media::{IntegrityStatus, MediaFile, recheck_stored_media};
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::{
    STAMP_TEXT, alter_stored_file, break_storage, build_photo, find_file_path, hash_bytes,
    parse_id, upload_photo,
};
use super::{Visit, start_visit};
use crate::support::{TestApp, TestResponse, stand_ins};

async fn check_through(app: &TestApp, visit: &Visit, media_id: Uuid) -> TestResponse {
    let path = format!("/media/{media_id}/integrity-check");
    visit.owner.switch_app(app).post(&path, Value::Null).await
}

fn replace_signing_key(app: &TestApp, is_previous_key_kept: bool) -> TestApp {
    let mut config = stand_ins::create_config("https://proof.example.com").unwrap();
    if is_previous_key_kept {
        config.previous_verifying_keys = vec![config.signing_key.verifying_key()];
    }
    config.signing_key = SigningKey::from_bytes(&[8; 32]);
    app.replace_state(|state| state.config = Arc::new(config))
}

async fn get_stored_status(visit: &Visit, media_id: Uuid) -> IntegrityStatus {
    visit.find_record(media_id).await.unwrap().integrity_status
}

#[sqlx::test]
async fn check_of_an_intact_item_updates_its_time(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    visit.app.set_time("2027-01-12T19:20:00Z");

    let media = visit.check_integrity(photo.get_id()).await;

    assert_eq!(media["integrityStatus"], "verified");
    assert_eq!(media["integrityCheckedAt"], "2027-01-12T19:20:00Z");
}

#[sqlx::test]
async fn signature_covers_the_documented_payload(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let (id, job_id, author_id) = (photo.get_id(), visit.job_id, visit.staff.id);
    let sha256 = hash_bytes(&photo.file);
    let payload = format!(
        "fieldseal-media-v1\n{id}\n{job_id}\n{author_id}\nphoto\nbefore\n{sha256}\n\
         2027-01-12T18:00:00.000000Z\n44.05207\n-123.08675\n6\n{STAMP_TEXT}"
    );

    let signature = visit.find_record(id).await.unwrap().signature.unwrap();

    let key = &visit.app.state.config.signing_key;
    let signature = Signature::from_slice(&signature).unwrap();
    assert!(key.verify_strict(payload.as_bytes(), &signature).is_ok());
}

#[sqlx::test]
async fn values_that_the_database_normalizes_stay_verifiable(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id)
        .with("capturedAt", "2016-12-31T23:59:60.123456789Z")
        .with("lon", -0.0)
        .with("accuracyM", 4.900000095367432);
    photo.save(&visit.staff).await;

    let media = visit.check_integrity(photo.get_id()).await;

    assert_eq!(media["integrityStatus"], "verified");
}

#[sqlx::test]
async fn altered_original_or_thumbnail_fails(pool: PgPool) {
    let visit = start_visit(pool).await;
    for file in [MediaFile::Original, MediaFile::Thumbnail] {
        let media_id = parse_id(&upload_photo(&visit.staff, visit.job_id, "before").await);
        alter_stored_file(&visit.app, media_id, file).await;

        let media = visit.check_integrity(media_id).await;

        assert_eq!(media["integrityStatus"], "failed", "{file:?}");
    }
}

#[sqlx::test]
async fn missing_file_fails_and_concurrent_checks_log_it_once(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let media_id = photo.get_id();
    std::fs::remove_file(find_file_path(&visit.app, media_id, MediaFile::Original).await).unwrap();

    tokio::join!(
        visit.check_integrity(media_id),
        visit.check_integrity(media_id)
    );

    assert_eq!(
        get_stored_status(&visit, media_id).await,
        IntegrityStatus::Failed
    );
    assert_eq!(visit.list_event_kinds().await, ["integrity_failed"]);
    assert_eq!(visit.list_review_kinds().await, ["integrity_failure"]);
}

#[sqlx::test]
async fn edit_of_any_signed_column_fails(pool: PgPool) {
    let visit = start_visit(pool).await;
    visit.app.insert_job(&visit.staff, "assigned").await;
    let statements = [
        "UPDATE media SET job_id = (SELECT id FROM jobs WHERE status = 'assigned')",
        "UPDATE media SET taken_by = (SELECT id FROM users WHERE role = 'owner')",
        "UPDATE media SET kind = 'video'",
        "UPDATE media SET phase = 'after'",
        "UPDATE media SET sha256 = reverse(sha256)",
        "UPDATE media SET received_sha256 = reverse(sha256)",
        "UPDATE media SET captured_at = captured_at + interval '1 microsecond'",
        "UPDATE media SET lat = lat + 1e-9",
        "UPDATE media SET lon = lon + 1e-9",
        "UPDATE media SET accuracy_m = 5",
        "UPDATE media SET stamp_text = stamp_text || ' '",
        "UPDATE media SET signature = NULL",
        "UPDATE media SET thumbnail_signature = signature",
        "UPDATE media SET thumbnail_sha256 = NULL",
    ];

    for statement in statements {
        let media_id = parse_id(&upload_photo(&visit.staff, visit.job_id, "before").await);
        visit.execute_sql(statement).await;

        let media = visit.check_integrity(media_id).await;

        assert_eq!(media["integrityStatus"], "failed", "{statement}");
    }
}

#[sqlx::test]
async fn storage_outage_returns_503_and_changes_no_status(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;

    let response = check_through(&break_storage(&visit.app), &visit, photo.get_id()).await;

    response.assert_problem(503, "service_unavailable");
    assert_eq!(
        get_stored_status(&visit, photo.get_id()).await,
        IntegrityStatus::Verified
    );
}

#[sqlx::test]
async fn replaced_key_verifies_old_items_while_it_is_configured(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;

    for (is_previous_key_kept, expected) in [(false, "failed"), (true, "verified")] {
        let app = replace_signing_key(&visit.app, is_previous_key_kept);

        let response = check_through(&app, &visit, photo.get_id()).await;

        assert_eq!(response.expect_success()["integrityStatus"], expected);
    }
}

#[sqlx::test]
async fn job_check_reports_each_item_in_capture_order(pool: PgPool) {
    let (visit, _) = Visit::with_photo(pool).await;
    let earlier_photo = build_photo(visit.job_id).with("capturedAt", "2027-01-12T17:00:00Z");
    earlier_photo.save(&visit.staff).await;
    alter_stored_file(&visit.app, earlier_photo.get_id(), MediaFile::Original).await;

    let path = format!("/jobs/{}/integrity-check", visit.job_id);
    let result = visit.owner.post(&path, Value::Null).await.expect_success();

    assert_eq!(result["items"][0]["integrityStatus"], "failed");
    assert_eq!(result["items"][1]["integrityStatus"], "verified");
}

#[sqlx::test]
async fn recheck_finds_an_altered_file_after_30_days(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    alter_stored_file(&visit.app, photo.get_id(), MediaFile::Original).await;

    for (day_count, expected) in [
        (29, IntegrityStatus::Verified),
        (1, IntegrityStatus::Failed),
    ] {
        visit.app.advance_time(TimeDelta::days(day_count));
        recheck_stored_media(&visit.app.state).await.unwrap();

        assert_eq!(get_stored_status(&visit, photo.get_id()).await, expected);
    }
}
