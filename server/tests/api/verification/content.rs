use axum::body::Body;
use axum::http::Request;
use fieldseal_server::media::stamp_pending_videos;
use serde_json::json;
use sqlx::PgPool;

use super::{INTACT_VERDICT, IssuedProof, issue_proof};
use crate::media::start_visit;
use crate::media::support::{
    STAMP_TEXT, build_photo, build_upload, generate_video, parse_id, upload_photo,
};
use crate::reports::support::{complete_visit, create_completed_visit, get_link_path};
use crate::support::START_TIME;

#[sqlx::test]
async fn page_shows_who_where_and_when(pool: PgPool) {
    let proof = issue_proof(pool).await;

    let page = proof.open_page().await;

    let facts = [
        "Brightside Cleaning",
        "Move-out deep clean",
        "Hannah Reyes",
        "Maria Santos",
        "12 Jan 2027, 09:00",
        "1 h 00 min",
        "No items were deleted.",
        INTACT_VERDICT,
    ];
    page.assert_texts(&facts, &[]);
    assert_eq!(page.count_occurrences(STAMP_TEXT), 2);
}

#[sqlx::test]
async fn page_omits_job_notes_and_outside_addresses(pool: PgPool) {
    let proof = issue_proof(pool).await;

    let page = proof.open_page().await;

    page.assert_texts(&[], &["Door code", "hannah@example.com", "//"]);
}

#[sqlx::test]
async fn page_escapes_markup_in_users_text(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    visit
        .execute_sql("UPDATE jobs SET title = '<b>A</b>', completion_note = '<b>B</b>'")
        .await;

    let page = IssuedProof::issue(visit).await.open_page().await;

    page.assert_texts(&["&#60;b&#62;A", "&#60;b&#62;B"], &["<b>"]);
}

#[sqlx::test]
async fn page_keeps_the_names_that_the_report_printed(pool: PgPool) {
    let proof = issue_proof(pool).await;

    proof
        .execute_sql("UPDATE customers SET name = 'Tom Whitfield'")
        .await;

    let page = proof.open_page().await;
    page.assert_texts(&["Hannah Reyes"], &["Tom Whitfield"]);
}

#[sqlx::test]
async fn page_counts_deleted_items(pool: PgPool) {
    let visit = start_visit(pool).await;
    let item = upload_photo(&visit.staff, visit.job_id, "before").await;
    let deletion = json!({
        "jobId": visit.job_id, "kind": "photo", "phase": "before",
        "sha256": item["sha256"], "occurredAt": START_TIME,
    });
    let path = format!("/media/{}/deletion", parse_id(&item));
    visit.staff.post(&path, deletion).await.expect_success();
    let proof = IssuedProof::issue(complete_visit(visit).await).await;

    let page = proof.open_page().await;

    page.assert_texts(&["1 item was deleted during the job.", INTACT_VERDICT], &[]);
}

#[sqlx::test]
async fn page_shows_a_backfilled_address_on_its_own_line(pool: PgPool) {
    let proof = issue_proof(pool).await;

    proof
        .execute_sql("UPDATE media SET resolved_address = '9 Orchard Lane'")
        .await;

    let page = proof.open_page().await;
    let line = ">Address found later: 9 Orchard Lane<";
    page.assert_texts(&[line, STAMP_TEXT, INTACT_VERDICT], &[]);
}

#[sqlx::test]
async fn page_marks_an_item_that_arrived_after_the_report(pool: PgPool) {
    let proof = issue_proof(pool).await;

    build_photo(proof.job_id).save(&proof.staff).await;

    let page = proof.open_page().await;
    let marker = "Received after this report was issued";
    assert_eq!(page.count_occurrences(marker), 1);
}

#[sqlx::test]
async fn page_plays_the_stamped_copy_of_a_video(pool: PgPool) {
    let proof = issue_proof(pool).await;
    let video = build_upload(proof.job_id, "video", generate_video());
    video.save(&proof.staff).await;
    stamp_pending_videos(&proof.app.state).await.unwrap();

    let page = proof.open_page().await;

    let suffix = format!("/media/{}/stamped_video", video.get_id());
    page.assert_texts(&[&suffix, "Video · 0:02"], &[]);
    let response = proof.get_linked(&suffix).await;
    assert_eq!(response.headers["content-type"], "video/mp4");
}

#[sqlx::test]
async fn page_follows_accept_language(pool: PgPool) {
    let proof = issue_proof(pool).await;
    let request = Request::get(get_link_path(&proof.report)).header("accept-language", "es-MX");

    let client = proof.app.create_anonymous_client();
    let page = client.send(request, Body::empty()).await;

    page.assert_texts(&["lang=\"es\"", "Realizado por", "12 ene 2027"], &[]);
}
