use axum::body::Body;
use axum::http::{Request, header};
use chrono::TimeDelta;
use fieldseal_server::media::MediaFile;
use sqlx::PgPool;

use crate::media::Visit;
use crate::media::support::{Upload, find_file_path};
use crate::support::TestResponse;

/// Replays the upload to get the original's URL for the staff member.
async fn create_url(visit: &Visit, photo: &Upload) -> String {
    photo.save(&visit.staff).await["remoteUrl"]
        .as_str()
        .unwrap()
        .to_owned()
}

async fn download(visit: &Visit, url: &str, range: Option<&str>) -> TestResponse {
    let mut request = Request::get(url);
    if let Some(range) = range {
        request = request.header(header::RANGE, range);
    }
    visit
        .app
        .create_anonymous_client()
        .send(request, Body::empty())
        .await
}

#[sqlx::test]
async fn url_serves_the_file_without_an_authorization_header(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;

    let response = download(&visit, &create_url(&visit, &photo).await, None).await;

    assert_eq!(response.bytes, photo.file);
    assert_eq!(response.headers[header::CONTENT_TYPE], "image/jpeg");
    assert_eq!(
        response.headers[header::CONTENT_LENGTH],
        photo.file.len().to_string()
    );
}

#[sqlx::test]
async fn range_returns_206_with_that_part(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;

    let response = download(&visit, &create_url(&visit, &photo).await, Some("bytes=0-1")).await;

    assert_eq!(
        (response.status.as_u16(), &response.bytes[..]),
        (206, &[0xFF, 0xD8][..])
    );
    let expected = format!("bytes 0-1/{}", photo.file.len());
    assert_eq!(response.headers[header::CONTENT_RANGE], expected);
}

#[sqlx::test]
async fn each_form_of_range_gets_its_status(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let url = create_url(&visit, &photo).await;
    let cases = [
        ("bytes=10-", 206),
        ("bytes=-10", 206),
        ("bytes=9999999-", 416),
        ("bytes=0-1,5-6", 200),
        ("bytes=5-1", 200),
        ("lines=1-2", 200),
    ];

    for (range, status) in cases {
        assert_eq!(
            download(&visit, &url, Some(range)).await.status,
            status,
            "{range}"
        );
    }
}

#[sqlx::test]
async fn url_is_stable_for_15_minutes(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let first_url = create_url(&visit, &photo).await;

    visit.app.advance_time(TimeDelta::minutes(14));

    assert_eq!(create_url(&visit, &photo).await, first_url);
}

#[sqlx::test]
async fn url_expires_after_an_hour(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let url = create_url(&visit, &photo).await;

    visit.app.advance_time(TimeDelta::hours(1));

    download(&visit, &url, None)
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn url_stops_working_when_access_ends(pool: PgPool) {
    let cases = [
        ("UPDATE jobs SET assignee_id = NULL", 404),
        ("UPDATE jobs SET completed_at = '2026-10-01'", 404),
        ("UPDATE users SET active = false", 401),
        ("UPDATE businesses SET deleted_at = now()", 401),
        ("DELETE FROM sessions", 401),
    ];

    for (statement, status) in cases {
        let (visit, photo) = Visit::with_photo(pool.clone()).await;
        let url = create_url(&visit, &photo).await;

        visit.execute_sql(statement).await;

        assert_eq!(
            download(&visit, &url, None).await.status,
            status,
            "{statement}"
        );
    }
}

#[sqlx::test]
async fn access_token_is_not_a_file_token(pool: PgPool) {
    let (visit, _) = Visit::with_photo(pool).await;
    let url = format!("/files/{}", visit.owner.create_access_token().unwrap());

    download(&visit, &url, None)
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn missing_object_returns_404(pool: PgPool) {
    let (visit, photo) = Visit::with_photo(pool).await;
    let path = find_file_path(&visit.app, photo.get_id(), MediaFile::Original).await;
    std::fs::remove_file(path).unwrap();

    let response = download(&visit, &create_url(&visit, &photo).await, None).await;

    response.assert_problem(404, "not_found");
}
