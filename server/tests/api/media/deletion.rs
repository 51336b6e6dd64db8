use axum::http::Method;
use fieldseal_server::media::purge_deleted_files;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::support::{Upload, break_storage, build_photo, hash_bytes};
use super::{Visit, start_visit};
use crate::support::{TestClient, TestResponse};

async fn delete_item(client: &TestClient, upload: &Upload, key: Uuid) -> TestResponse {
    let body = json!({
        "jobId": upload.metadata["jobId"], "sha256": upload.metadata["sha256"], "occurredAt": upload.metadata["sentAt"],
    });
    let path = format!("/media/{}/deletion", upload.get_id());
    client.send_json(Method::POST, &path, key, body).await
}

async fn delete_as_author(visit: &Visit, upload: &Upload) -> TestResponse {
    delete_item(&visit.staff, upload, Uuid::new_v4()).await
}

async fn complete_job(visit: &Visit) {
    visit
        .execute_sql("UPDATE jobs SET status = 'completed'")
        .await;
}

#[sqlx::test]
async fn deletion_removes_the_item_and_records_who_and_which_hash(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;

    delete_as_author(&visit, &photo).await.expect_success();

    assert!(visit.find_record(photo.get_id()).await.is_none());
    assert_eq!(visit.list_event_kinds().await, ["media_deleted"]);
    let records = visit.select_texts("SELECT deleted_by || ' ' || sha256 FROM media_deletions");
    let expected = format!("{} {}", visit.staff.id, hash_bytes(&photo.file));
    assert_eq!(records.await, [expected]);
}

#[sqlx::test]
async fn purge_removes_the_files_after_a_storage_outage_ends(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    delete_as_author(&visit, &photo).await.expect_success();
    purge_deleted_files(&break_storage(&visit.app).state)
        .await
        .unwrap_err();
    assert_eq!(visit.count_stored_files(photo.get_id()), 2);

    purge_deleted_files(&visit.app.state).await.unwrap();

    assert_eq!(visit.count_stored_files(photo.get_id()), 0);
}

#[sqlx::test]
async fn retried_upload_does_not_restore_a_deleted_item(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    delete_as_author(&visit, &photo).await.expect_success();

    let result = photo.send(&visit.staff).await.expect_success();

    assert_eq!(
        (&result["status"], &result["media"]),
        (&json!("deleted"), &Value::Null)
    );
}

#[sqlx::test]
async fn deletion_during_an_upload_leaves_no_item_and_no_file(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_photo(visit.job_id);

    tokio::join!(photo.save(&visit.staff), delete_as_author(&visit, &photo));
    purge_deleted_files(&visit.app.state).await.unwrap();

    assert!(visit.find_record(photo.get_id()).await.is_none());
    assert_eq!(visit.count_stored_files(photo.get_id()), 0);
}

#[sqlx::test]
async fn deletion_of_an_item_never_uploaded_is_logged_after_completion_too(pool: PgPool) {
    let visit = start_visit(pool).await;
    complete_job(&visit).await;

    delete_as_author(&visit, &build_photo(visit.job_id))
        .await
        .expect_success();

    assert_eq!(visit.list_event_kinds().await, ["media_deleted"]);
}

#[sqlx::test]
async fn deletion_of_an_uploaded_item_needs_the_job_in_progress(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    complete_job(&visit).await;

    let response = delete_as_author(&visit, &photo).await;

    response.assert_problem(422, "job_not_in_progress");
}

#[sqlx::test]
async fn repeated_deletion_succeeds_and_is_logged_once(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let first_key = Uuid::new_v4();

    for key in [first_key, first_key, Uuid::new_v4()] {
        delete_item(&visit.staff, &photo, key)
            .await
            .expect_success();
    }

    assert_eq!(visit.list_event_kinds().await, ["media_deleted"]);
}

#[sqlx::test]
async fn only_the_author_can_delete_and_only_while_assigned(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let colleague = visit.reassign_job().await;
    let cases = [
        (&visit.owner, 403, "forbidden"),
        (&colleague, 403, "forbidden"),
        (&visit.staff, 404, "not_found"),
    ];

    for (user, status, code) in cases {
        let response = delete_item(user, &photo, Uuid::new_v4()).await;

        response.assert_problem(status, code);
    }
}

#[sqlx::test]
async fn deletion_with_a_reset_clock_is_accepted(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;

    let response = delete_as_author(&visit, &photo.with("sentAt", "1970-01-01T00:00:00Z")).await;

    assert_eq!(response.status, 200);
}
