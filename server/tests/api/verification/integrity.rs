use chrono::TimeDelta;
use fieldseal_server::media::MediaFile;
use sqlx::PgPool;

use super::{FAILED_VERDICT, INTACT_VERDICT, IssuedProof, issue_proof};
use crate::media::support::{alter_stored_file, break_storage};
use crate::reports::support::get_link_path;
use crate::support::TestResponse;

const UNSIGNED_NOTICE: &str = "record failed the integrity check";

async fn open_page_after_sql(pool: PgPool, statement: &'static str) -> TestResponse {
    let proof = issue_proof(pool).await;
    proof.execute_sql(statement).await;
    proof.open_page().await
}

/// Spends the recheck budget at 10:00, then alters a photo.
async fn alter_photo_after_five_visits(pool: PgPool) -> IssuedProof {
    let proof = issue_proof(pool).await;
    for _ in 0..5 {
        proof.open_page().await;
    }
    alter_stored_file(&proof.app, proof.before_id, MediaFile::Original).await;
    proof
}

#[sqlx::test]
async fn visit_reports_a_photo_altered_since_the_previous_visit(pool: PgPool) {
    let proof = issue_proof(pool).await;
    proof.open_page().await.assert_texts(&[INTACT_VERDICT], &[]);

    alter_stored_file(&proof.app, proof.before_id, MediaFile::Original).await;

    proof.open_page().await.assert_texts(&[FAILED_VERDICT], &[]);
    assert_eq!(proof.list_review_kinds().await, ["integrity_failure"]);
}

#[sqlx::test]
async fn visit_reports_an_edited_coordinate(pool: PgPool) {
    let statement = "UPDATE media SET lat = lat + 0.00001 WHERE phase = 'after'";

    let page = open_page_after_sql(pool, statement).await;

    page.assert_texts(&[FAILED_VERDICT], &[]);
}

#[sqlx::test]
async fn visit_reports_a_removed_media_row(pool: PgPool) {
    let page = open_page_after_sql(pool, "DELETE FROM media WHERE phase = 'after'").await;

    page.assert_texts(&[FAILED_VERDICT, "is no longer stored"], &[]);
}

#[sqlx::test]
async fn visit_reports_an_edited_summary(pool: PgPool) {
    let statement = "UPDATE reports SET summary = replace(summary, 'Maria', 'Marta')";

    let page = open_page_after_sql(pool, statement).await;

    page.assert_texts(&[UNSIGNED_NOTICE], &[]);
}

#[sqlx::test]
async fn visit_does_not_vouch_for_an_edited_pdf_hash(pool: PgPool) {
    let page = open_page_after_sql(pool, "UPDATE reports SET sha256 = reverse(sha256)").await;

    page.assert_texts(&[UNSIGNED_NOTICE], &["Check your PDF"]);
}

#[sqlx::test]
async fn visit_reports_a_replaced_pdf_and_withholds_its_download(pool: PgPool) {
    let proof = issue_proof(pool).await;

    std::fs::write(proof.get_pdf_path(&proof.report), "%PDF-1.7").unwrap();

    let page = proof.open_page().await;
    page.assert_texts(&["The stored PDF failed"], &["Download PDF"]);
}

#[sqlx::test]
async fn sixth_visit_in_ten_minutes_shows_the_last_check_and_its_time(pool: PgPool) {
    let proof = alter_photo_after_five_visits(pool).await;

    proof.app.advance_time(TimeDelta::minutes(9));

    let texts = [
        INTACT_VERDICT,
        "Checked 12 Jan 2027, 10:00.",
        "Reload in a few minutes",
    ];
    proof.open_page().await.assert_texts(&texts, &[]);
}

#[sqlx::test]
async fn visit_checks_again_after_ten_minutes(pool: PgPool) {
    let proof = alter_photo_after_five_visits(pool).await;

    proof.app.advance_time(TimeDelta::minutes(10));

    let texts = [FAILED_VERDICT, "Checked 12 Jan 2027, 10:10."];
    proof.open_page().await.assert_texts(&texts, &[]);
}

#[sqlx::test]
async fn storage_outage_changes_no_result(pool: PgPool) {
    let proof = issue_proof(pool).await;
    let client = break_storage(&proof.app).create_anonymous_client();

    let page = client.get(get_link_path(&proof.report)).await;

    page.assert_texts(&["Couldn&#39;t check", INTACT_VERDICT], &["stored PDF"]);
}
