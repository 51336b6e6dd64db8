use axum::body::Body;
use axum::http::Request;
use chrono::TimeDelta;
use fieldseal_server::plans::Tier;
use sqlx::PgPool;

use super::issue_proof;
use crate::media::support::{generate_jpeg, hash_bytes, parse_id, upload_photo};
use crate::reports::support::get_link_path;
use crate::support::create_test_app;

#[sqlx::test]
async fn link_serves_the_issued_pdf(pool: PgPool) {
    let proof = issue_proof(pool).await;

    let response = proof.get_linked("/pdf").await;

    assert_eq!(proof.report["sha256"], hash_bytes(&response.bytes));
    assert_eq!(
        response.headers["content-disposition"],
        "attachment; filename=\"Move-out-deep-clean-2027-01-12-v1.pdf\""
    );
}

#[sqlx::test]
async fn link_serves_a_range_of_an_original(pool: PgPool) {
    let proof = issue_proof(pool).await;
    let link_path = get_link_path(&proof.report);
    let request = Request::get(format!("{link_path}/media/{}/original", proof.before_id));

    let client = proof.app.create_anonymous_client();
    let response = client
        .send(request.header("range", "bytes=0-99"), Body::empty())
        .await;

    assert_eq!(response.status, 206);
    assert_eq!(response.bytes, generate_jpeg(160, 120)[..100]);
}

#[sqlx::test]
async fn link_does_not_serve_another_jobs_media(pool: PgPool) {
    let proof = issue_proof(pool).await;
    let other_job_id = proof.app.insert_job(&proof.staff, "in_progress").await;
    let other_id = parse_id(&upload_photo(&proof.staff, other_job_id, "before").await);

    let suffix = format!("/media/{other_id}/original");
    let response = proof.get_linked(&suffix).await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn revocation_ends_the_page_and_its_files(pool: PgPool) {
    let proof = issue_proof(pool).await;

    proof.send_action(&proof.report, "revocation").await;

    assert_eq!(proof.list_statuses().await, [410, 410, 410]);
    let page = proof.open_page().await;
    page.assert_texts(&["This link was revoked"], &["Brightside"]);
}

#[sqlx::test]
async fn business_deletion_ends_the_page_and_its_files(pool: PgPool) {
    let proof = issue_proof(pool).await;

    proof
        .execute_sql("UPDATE businesses SET deleted_at = created_at")
        .await;

    assert_eq!(proof.list_statuses().await, [404, 404, 404]);
}

#[sqlx::test]
async fn page_past_the_history_window_confirms_only_issuer_date_and_hash(pool: PgPool) {
    let proof = issue_proof(pool).await;
    let sha256 = proof.report["sha256"].as_str().unwrap();

    proof.app.advance_time(TimeDelta::days(91));

    assert_eq!(proof.list_statuses().await, [200, 404, 404]);
    proof.open_page().await.assert_texts(
        &["Brightside Cleaning", "issued 12 Jan 2027", sha256],
        &["Move-out", "Hannah", "Maria", "Alder", "/media/"],
    );
}

#[sqlx::test]
async fn upgrade_restores_a_page_past_the_history_window(pool: PgPool) {
    let proof = issue_proof(pool).await;
    proof.app.advance_time(TimeDelta::days(91));

    proof.app.set_tier(&proof.owner, Tier::Professional).await;

    assert_eq!(proof.list_statuses().await, [200, 200, 200]);
}

#[sqlx::test]
async fn unknown_link_returns_an_html_404(pool: PgPool) {
    let client = create_test_app(pool).create_anonymous_client();

    let response = client.get("/verify/unknown%00").await;

    assert_eq!(response.status, 404);
    assert_eq!(response.headers["content-type"], "text/html; charset=utf-8");
    response.assert_texts(&["No report at this link"], &[]);
}

#[sqlx::test]
async fn page_returns_429_beyond_the_public_rate_limit(pool: PgPool) {
    let client = create_test_app(pool).create_anonymous_client();
    let mut response = client.get("/verify/%00").await;

    // The allowance refills in real time, so the exact count varies.
    for _ in 0..5000 {
        response = client.get("/verify/%00").await;
        if response.status == 429 {
            break;
        }
    }

    assert!(response.headers.contains_key("retry-after"));
    response.assert_texts(&["Too many requests"], &[]);
}

#[sqlx::test]
async fn page_is_neither_indexed_nor_cached_nor_referred_to(pool: PgPool) {
    let proof = issue_proof(pool).await;

    let headers = proof.open_page().await.headers;

    assert_eq!(headers["x-robots-tag"], "noindex, nofollow");
    assert_eq!(headers["referrer-policy"], "no-referrer");
    assert_eq!(headers["cache-control"], "no-store");
    let policy = headers["content-security-policy"].to_str().unwrap();
    assert!(policy.starts_with("default-src 'none';"), "{policy}");
}

#[sqlx::test]
async fn get_asset_serves_a_bundled_font(pool: PgPool) {
    let client = create_test_app(pool).create_anonymous_client();

    let response = client.get("/assets/Poppins-SemiBold.ttf").await;

    assert_eq!(response.headers["content-type"], "font/ttf");
}
