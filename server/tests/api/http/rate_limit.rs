use std::num::NonZeroU32;

use axum::http::Request;
use sqlx::PgPool;

use crate::support::{TestClient, TestResponse, create_test_app_with};

/// Allows each address one request a minute.
fn create_limited_client(pool: PgPool, trusted_proxy_count: usize) -> TestClient {
    let app = create_test_app_with(pool, |config| {
        config.auth_requests_per_minute = NonZeroU32::MIN;
        config.trusted_proxy_count = trusted_proxy_count;
    });
    app.create_anonymous_client()
}

/// The body is incomplete, so a request within the limit returns 422.
async fn send_from(client: &TestClient, path: &str, forwarded_for: &str) -> TestResponse {
    let request = Request::post(path).header("X-Forwarded-For", forwarded_for);
    client.send(request, "{}").await
}

async fn get_second_status(client: &TestClient, forwarded_values: [&str; 2]) -> u16 {
    send_from(client, "/auth/login", forwarded_values[0]).await;
    send_from(client, "/auth/login", forwarded_values[1])
        .await
        .status
        .as_u16()
}

#[sqlx::test]
async fn account_routes_share_one_limit_and_return_retry_after(pool: PgPool) {
    let client = create_limited_client(pool, 0);
    assert_eq!(
        send_from(&client, "/auth/login", "192.0.2.1").await.status,
        422
    );

    for path in [
        "/auth/login",
        "/auth/password-reset",
        "/auth/password-reset/code",
        "/auth/restore",
        "/auth/signup",
        "/invites/check",
        "/invites/redeem",
    ] {
        let response = send_from(&client, path, "192.0.2.1").await;

        response.assert_problem(429, "rate_limited");
        let retry_after = response.headers["retry-after"].to_str().unwrap();
        assert!(
            (1..=60).contains(&retry_after.parse::<u8>().unwrap()),
            "{path}: {retry_after}"
        );
    }
}

#[sqlx::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy(pool: PgPool) {
    let client = create_limited_client(pool, 0);

    assert_eq!(
        get_second_status(&client, ["192.0.2.1", "192.0.2.2"]).await,
        429
    );
}

#[sqlx::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits(pool: PgPool) {
    let client = create_limited_client(pool, 1);

    assert_eq!(
        get_second_status(&client, ["192.0.2.1", "192.0.2.2"]).await,
        422
    );
}

#[sqlx::test]
async fn addresses_of_one_ipv6_network_share_a_limit(pool: PgPool) {
    let client = create_limited_client(pool, 1);

    assert_eq!(
        get_second_status(&client, ["2001:db8::1", "2001:db8::2"]).await,
        429
    );
}
