use std::collections::BTreeSet;
use std::io::Cursor;

use chrono::TimeDelta;
use fieldseal_server::media::MediaFile;
use fieldseal_server::plans::Tier;
use image::{ImageFormat, RgbImage};
use serde_json::json;
use sqlx::PgPool;

use super::support::{CompletedVisit, create_completed_visit, get_link_path};
use crate::media::start_visit;
use crate::media::support::{
    alter_stored_file, break_storage, build_upload, find_file_path, generate_jpeg, generate_video,
    hash_bytes,
};

/// Counts a marker in the uncompressed dictionaries of a new report.
async fn count_in_new_pdf(visit: &CompletedVisit, marker: &str) -> usize {
    let report = visit.generate_report().await;
    visit.download_pdf(&report).await.count_occurrences(marker)
}

async fn count_printed_logos(pool: PgPool, tier: Tier) -> usize {
    let visit = create_completed_visit(pool).await;
    let mut png = Cursor::new(Vec::new());
    let logo = RgbImage::new(333, 100);
    logo.write_to(&mut png, ImageFormat::Png).unwrap();
    let storage = &visit.app.state.storage;
    storage
        .put_bytes("logo.png", png.into_inner())
        .await
        .unwrap();
    visit
        .execute_sql("UPDATE businesses SET logo_key = 'logo.png'")
        .await;
    visit.app.set_tier(&visit.owner, tier).await;
    count_in_new_pdf(&visit, "/Width 333").await
}

#[sqlx::test]
async fn create_report_returns_the_hash_of_the_stored_pdf(pool: PgPool) {
    let visit = create_completed_visit(pool).await;

    let report = visit.generate_report().await;

    let pdf = visit.download_pdf(&report).await;
    assert_eq!(pdf.headers["content-type"], "application/pdf");
    assert_eq!(&pdf.bytes[..5], b"%PDF-");
    assert_eq!(report["sha256"], hash_bytes(&pdf.bytes));
    assert_eq!(report["fileName"], "Move-out-deep-clean-2027-01-12-v1.pdf");
}

#[sqlx::test]
async fn create_report_is_logged_in_the_timeline(pool: PgPool) {
    let visit = create_completed_visit(pool).await;

    visit.generate_report().await;

    assert_eq!(visit.list_event_kinds().await, ["report_generated"]);
}

#[sqlx::test]
async fn create_report_refuses_a_job_in_progress(pool: PgPool) {
    let visit = start_visit(pool).await;

    let body = json!({"jobId": visit.job_id});
    let response = visit.owner.post("/reports", body).await;

    response.assert_problem(422, "job_not_completed");
}

#[sqlx::test]
async fn create_report_returns_404_past_the_history_window(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    visit.app.advance_time(TimeDelta::days(91));

    let response = visit.request_report().await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn create_report_returns_503_while_storage_is_unreachable(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let owner = visit.owner.switch_app(&break_storage(&visit.app));

    let response = owner.post("/reports", json!({"jobId": visit.job_id})).await;

    response.assert_problem(503, "service_unavailable");
}

#[sqlx::test]
async fn create_report_returns_429_after_200_in_an_hour(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    visit.generate_report().await;
    visit
        .execute_sql("UPDATE attempt_counters SET attempt_count = 200")
        .await;

    let response = visit.request_report().await;

    response.assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn concurrent_reports_get_their_own_version_and_link(pool: PgPool) {
    let visit = create_completed_visit(pool).await;

    let reports = futures_util::future::join_all((0..3).map(|_| visit.generate_report())).await;

    let versions: BTreeSet<_> = (reports.iter())
        .map(|report| report["version"].as_i64().unwrap())
        .collect();
    let links: BTreeSet<_> = reports.iter().map(get_link_path).collect();
    assert_eq!((Vec::from_iter(versions), links.len()), (vec![1, 2, 3], 3));
}

#[sqlx::test]
async fn new_version_leaves_the_earlier_pdf_unchanged(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let first_report = visit.generate_report().await;

    visit.generate_report().await;

    let pdf = visit.download_pdf(&first_report).await;
    assert_eq!(first_report["sha256"], hash_bytes(&pdf.bytes));
}

#[sqlx::test]
async fn altered_and_missing_originals_count_as_failed(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    alter_stored_file(&visit.app, visit.before_id, MediaFile::Original).await;
    let path = find_file_path(&visit.app, visit.after_id, MediaFile::Original).await;
    std::fs::remove_file(path).unwrap();

    let report = visit.generate_report().await;

    assert_eq!(report["failedCount"], 2);
}

#[sqlx::test]
async fn altered_thumbnail_is_not_printed(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let path = find_file_path(&visit.app, visit.before_id, MediaFile::Thumbnail).await;
    std::fs::write(path, generate_jpeg(111, 90)).unwrap();

    assert_eq!(count_in_new_pdf(&visit, "/Width 111").await, 0);
}

#[sqlx::test]
async fn video_that_awaits_its_stamp_does_not_fail_the_report(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let video = build_upload(visit.job_id, "video", generate_video());
    video.save(&visit.staff).await;

    let report = visit.generate_report().await;

    assert_eq!(report["failedCount"], 0);
}

#[sqlx::test]
async fn basic_report_omits_the_logo(pool: PgPool) {
    assert_eq!(count_printed_logos(pool, Tier::Basic).await, 0);
}

#[sqlx::test]
async fn professional_report_prints_the_logo(pool: PgPool) {
    assert_eq!(count_printed_logos(pool, Tier::Professional).await, 1);
}

#[sqlx::test]
async fn paper_is_letter_in_the_united_states(pool: PgPool) {
    let visit = create_completed_visit(pool).await;

    assert_eq!(count_in_new_pdf(&visit, "[0 0 612 792]").await, 2);
}

#[sqlx::test]
async fn paper_is_a4_in_germany(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    visit
        .execute_sql("UPDATE businesses SET country = 'DE'")
        .await;

    assert_eq!(count_in_new_pdf(&visit, "[0 0 595.2").await, 2);
}
