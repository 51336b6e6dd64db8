use std::net::{Ipv4Addr, SocketAddr};
use std::ops::Deref;

use axum::body::Body;
use axum::extract::ConnectInfo;
use axum::http::{HeaderMap, Method, Request, StatusCode, header, request};
use bytes::Bytes;
use fieldseal_server::http::caller::create_access_token;
use serde_json::Value;
use tower::ServiceExt;
use uuid::Uuid;

use super::TestApp;

/// Signs a new access token for each request, so tests can move the clock freely.
#[derive(Clone)]
pub struct TestClient {
    app: TestApp,
    session_id: Option<Uuid>,
}

#[derive(Clone)]
pub struct TestUser {
    pub id: Uuid,
    pub business_id: Uuid,
    pub email: String,
    pub client: TestClient,
}

pub struct TestResponse {
    pub status: StatusCode,
    pub headers: HeaderMap,
    pub bytes: Bytes,
    /// `Null` when the body is not JSON.
    pub body: Value,
}

impl Deref for TestUser {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

impl TestClient {
    pub fn new(app: TestApp, session_id: Option<Uuid>) -> Self {
        Self { app, session_id }
    }

    /// The same session against another app.
    pub fn switch_app(&self, app: &TestApp) -> Self {
        Self::new(app.clone(), self.session_id)
    }

    pub fn create_access_token(&self) -> Option<String> {
        self.session_id
            .map(|id| create_access_token(&self.app.state, id).unwrap())
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.send(Request::get(path), Body::empty()).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.send(Request::delete(path), Body::empty()).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::POST, path, Uuid::new_v4(), body)
            .await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.send_json(Method::PUT, path, Uuid::new_v4(), body)
            .await
    }

    pub async fn send_json(
        &self,
        method: Method,
        path: &str,
        idempotency_key: Uuid,
        body: Value,
    ) -> TestResponse {
        let request = Request::builder()
            .method(method)
            .uri(path)
            .header(header::CONTENT_TYPE, "application/json")
            .header("Idempotency-Key", idempotency_key.to_string());
        self.send(request, body.to_string()).await
    }

    pub async fn send(&self, mut request: request::Builder, body: impl Into<Body>) -> TestResponse {
        if let Some(token) = self.create_access_token() {
            request = request.header(header::AUTHORIZATION, format!("Bearer {token}"));
        }
        let peer = ConnectInfo(SocketAddr::from((Ipv4Addr::LOCALHOST, 50000)));
        let request = request.extension(peer).body(body.into()).unwrap();
        let (parts, body) = self
            .app
            .router
            .clone()
            .oneshot(request)
            .await
            .unwrap()
            .into_parts();
        let bytes = axum::body::to_bytes(body, usize::MAX).await.unwrap();
        TestResponse {
            status: parts.status,
            headers: parts.headers,
            body: serde_json::from_slice(&bytes).unwrap_or_default(),
            bytes,
        }
    }
}

impl TestResponse {
    /// Fails the test unless the status is 2xx, and returns the body.
    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(
            self.status.is_success(),
            "expected 2xx, received {}: {}",
            self.status,
            self.body
        );
        self.body
    }

    #[track_caller]
    pub fn assert_problem(&self, status: u16, code: &str) {
        let actual = (self.status.as_u16(), self.body["code"].as_str());
        assert_eq!(actual, (status, Some(code)), "body: {}", self.body);
    }

    #[track_caller]
    pub fn assert_field_error(&self, field: &str, code: &str) {
        self.assert_problem(422, "validation_failed");
        let error = &self.body["errors"][0];
        assert_eq!(
            (error["field"].as_str(), error["code"].as_str()),
            (Some(field), Some(code))
        );
    }
}
