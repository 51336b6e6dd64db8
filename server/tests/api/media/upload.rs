use axum::body::Body;
use fieldseal_server::media::MediaFile;
use futures_util::{future, stream};
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{
    STAMP_TEXT, Upload, alter_stored_file, break_storage, build_photo, find_file_path,
    generate_jpeg, hash_bytes, send_multipart,
};
use super::{Visit, start_visit};

fn replace_file(upload: &Upload, file: Vec<u8>) -> Upload {
    let metadata = upload.metadata.clone();
    Upload { metadata, file }
}

#[sqlx::test]
async fn upload_stores_the_bytes_and_confirms_their_hash(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id);

    let result = photo.send(&visit.staff).await.expect_success();

    assert_eq!(result["status"], "uploaded");
    assert_eq!(result["sha256"], hash_bytes(&photo.file));
    let media = &result["media"];
    assert_eq!(media["integrityStatus"], "verified");
    assert_eq!(media["takenByName"], "Maria Santos");
    assert_eq!(media["stampText"], STAMP_TEXT);
    let download = visit.staff.get(media["remoteUrl"].as_str().unwrap()).await;
    assert_eq!(download.bytes, photo.file);
}

#[sqlx::test]
async fn replay_returns_the_first_result(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id);
    let first_result = photo.send(&visit.staff).await.expect_success();
    visit.app.set_time("2027-01-12T18:01:00Z");

    let replay_result = photo.send(&visit.staff).await.expect_success();

    assert_eq!(replay_result, first_result);
}

#[sqlx::test]
async fn same_id_with_other_content_returns_422(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;

    let response = photo.with("lat", 44.0521).send(&visit.staff).await;

    response.assert_problem(422, "idempotency_key_reused");
}

#[sqlx::test]
async fn hash_mismatch_returns_integrity_failed_and_is_logged_once(pool: PgPool) {
    let visit = start_visit(pool).await;
    let damaged = replace_file(&build_photo(visit.job_id), b"damaged".to_vec());
    damaged.save(&visit.staff).await;

    let result = damaged.send(&visit.staff).await.expect_success();

    assert_eq!(result["status"], "integrity_failed");
    assert_eq!(result["sha256"], hash_bytes(b"damaged"));
    assert_eq!(result["media"]["integrityStatus"], "failed");
    assert_eq!(visit.list_event_kinds().await, ["integrity_failed"]);
    assert_eq!(visit.list_review_kinds().await, ["integrity_failure"]);
}

#[sqlx::test]
async fn resend_after_a_mismatch_verifies_the_item(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id).with("isMockLocation", true);
    replace_file(&photo, generate_jpeg(64, 64))
        .save(&visit.staff)
        .await;

    let result = photo.send(&visit.staff).await.expect_success();

    assert_eq!(result["status"], "uploaded");
    let media = visit.check_integrity(photo.get_id()).await;
    assert_eq!(media["integrityStatus"], "verified");
    assert_eq!(visit.list_review_kinds().await.len(), 2);
}

#[sqlx::test]
async fn concurrent_attempts_keep_the_verified_file(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id);
    let damaged = replace_file(&photo, generate_jpeg(64, 64));
    let attempts = [&damaged, &photo, &damaged, &photo, &damaged];

    future::join_all(attempts.map(|attempt| attempt.save(&visit.staff))).await;

    let path = find_file_path(&visit.app, photo.get_id(), MediaFile::Original).await;
    assert_eq!(std::fs::read(path).unwrap(), photo.file);
    let media = visit.check_integrity(photo.get_id()).await;
    assert_eq!(media["integrityStatus"], "verified");
}

#[sqlx::test]
async fn replay_does_not_overwrite_a_file_that_was_once_verified(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    alter_stored_file(&visit.app, photo.get_id(), MediaFile::Original).await;
    visit.check_integrity(photo.get_id()).await;

    photo.save(&visit.staff).await;

    let media = visit.check_integrity(photo.get_id()).await;
    assert_eq!(media["integrityStatus"], "failed");
}

#[sqlx::test]
async fn broken_connection_returns_408_and_stores_nothing(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id);
    let mut head = photo.encode_body();
    head.truncate(head.len() - 200);
    let chunks = stream::iter([Ok(head), Err(std::io::Error::other("connection reset"))]);

    let response = send_multipart(&visit.staff, Body::from_stream(chunks)).await;

    response.assert_problem(408, "request_timeout");
    assert_eq!(visit.count_stored_files(photo.get_id()), 0);
}

#[sqlx::test]
async fn refusal_lets_the_client_finish_sending(pool: PgPool) {
    let visit = start_visit(pool).await;
    let (sender, mut receiver) = tokio::sync::mpsc::channel::<std::io::Result<Vec<u8>>>(1);
    let body = Body::from_stream(stream::poll_fn(move |context| receiver.poll_recv(context)));

    let response = send_multipart(&visit.app.create_anonymous_client(), body).await;

    response.assert_problem(401, "unauthorized");
    for _ in 0..3 {
        assert!(sender.send(Ok(vec![0; 1024])).await.is_ok());
    }
}

#[sqlx::test]
async fn storage_outage_returns_503_and_stores_no_row(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id);

    let response = photo
        .send(&visit.staff.switch_app(&break_storage(&visit.app)))
        .await;

    response.assert_problem(503, "service_unavailable");
    assert!(visit.find_record(photo.get_id()).await.is_none());
}

#[sqlx::test]
async fn staff_member_who_was_never_assigned_gets_404(pool: PgPool) {
    let visit = start_visit(pool).await;
    let colleague = visit.app.insert_staff(&visit.owner, "Tom Okafor").await;

    let response = build_photo(visit.job_id).send(&colleague).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn former_assignee_can_upload_but_not_read(pool: PgPool) {
    let visit = start_visit(pool).await;
    visit.reassign_job().await;

    let result = build_photo(visit.job_id)
        .send(&visit.staff)
        .await
        .expect_success();

    assert_eq!(
        (&result["status"], &result["media"]),
        (&json!("uploaded"), &Value::Null)
    );
}

#[sqlx::test]
async fn invalid_metadata_names_the_field(pool: PgPool) {
    let visit = start_visit(pool).await;
    let cases = [
        ("sha256", json!("abc"), "invalid"),
        ("lat", json!(91), "out_of_range"),
        ("accuracyM", json!(-1), "out_of_range"),
        ("kind", json!("audio"), "invalid"),
        ("stampText", json!("a\0"), "invalid"),
        ("stampText", json!("a".repeat(601)), "too_long"),
    ];

    for (field, value, code) in cases {
        let photo = build_photo(visit.job_id).with(field, value);

        photo
            .send(&visit.staff)
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn body_that_is_not_multipart_returns_422(pool: PgPool) {
    let visit = start_visit(pool).await;

    let response = visit.staff.post("/media", json!({})).await;

    response.assert_problem(422, "validation_failed");
}
