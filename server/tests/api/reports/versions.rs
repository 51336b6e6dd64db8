use chrono::TimeDelta;
use fieldseal_server::media::MediaFile;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::create_completed_visit;
use crate::media::support::{alter_stored_file, upload_photo};

#[sqlx::test]
async fn list_reports_returns_the_newest_version_first(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let reports = [visit.generate_report().await, visit.generate_report().await];

    let list = visit.list_reports().await.expect_success();

    assert_eq!(list["items"], json!([reports[1], reports[0]]));
    assert_eq!(list["items"][0]["isOutdated"], false);
    assert_eq!(list["customer"]["email"], "hannah@example.com");
}

#[sqlx::test]
async fn late_upload_makes_a_report_outdated(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    visit.generate_report().await;

    upload_photo(&visit.staff, visit.job_id, "after").await;

    let list = visit.list_reports().await.expect_success();
    assert_eq!(list["items"][0]["isOutdated"], true);
}

#[sqlx::test]
async fn integrity_failure_makes_a_report_outdated(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    visit.generate_report().await;

    alter_stored_file(&visit.app, visit.before_id, MediaFile::Original).await;
    visit.check_integrity(visit.before_id).await;

    let list = visit.list_reports().await.expect_success();
    assert_eq!(list["items"][0]["isOutdated"], true);
}

#[sqlx::test]
async fn download_report_returns_404_past_the_history_window(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let report = visit.generate_report().await;
    visit.app.advance_time(TimeDelta::days(91));

    let response = visit.download_pdf(&report).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn revocation_leaves_the_links_of_other_versions(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let reports = [visit.generate_report().await, visit.generate_report().await];

    let response = visit.send_action(&reports[0], "revocation").await;

    assert_eq!(response.expect_success()["verificationUrl"], Value::Null);
    let list = visit.list_reports().await.expect_success();
    assert_eq!(list["items"][0], reports[1]);
}

#[sqlx::test]
async fn repeated_revocation_is_logged_once(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let report = visit.generate_report().await;

    for _ in 0..2 {
        let response = visit.send_action(&report, "revocation").await;
        response.expect_success();
    }

    let kinds = visit.list_event_kinds().await;
    assert_eq!(kinds, ["report_generated", "link_revoked"]);
}
