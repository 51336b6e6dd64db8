//! One row of the authorization table, and its request.

use axum::http::Request;
use serde_json::Value;
use uuid::Uuid;

use crate::support::{TestClient, TestResponse};

const BOUNDARY: &str = "test-boundary";

#[derive(Clone, Copy, PartialEq)]
pub enum Roles {
    Owner,
    Staff,
    Both,
}

/// What decides whose data an operation reaches.
#[derive(Clone, Copy, PartialEq)]
pub enum Scope {
    /// The token alone.
    Caller,
    /// The id of a record. Anyone outside the record's scope receives 404.
    Record,
    /// An id in a form field. Anyone outside the record's scope receives 422.
    Field,
}

pub struct Operation {
    /// The method and the OpenAPI path, optionally with a query string.
    pub route: String,
    pub roles: Roles,
    pub scope: Scope,
    path_id: Uuid,
    content_type: String,
    body: Vec<u8>,
}

impl Operation {
    pub fn new(roles: Roles, scope: Scope, route: impl Into<String>) -> Self {
        Self {
            route: route.into(),
            roles,
            scope,
            path_id: Uuid::nil(),
            content_type: "application/json".to_owned(),
            body: Vec::new(),
        }
    }

    pub fn with_id(self, path_id: Uuid) -> Self {
        Self { path_id, ..self }
    }

    pub fn with_json(self, body: Value) -> Self {
        Self {
            body: body.to_string().into(),
            ..self
        }
    }

    pub fn with_multipart(self, body: Vec<u8>) -> Self {
        let content_type = format!("multipart/form-data; boundary={BOUNDARY}");
        Self {
            content_type,
            body,
            ..self
        }
    }

    pub fn with_file(self, file: &[u8]) -> Self {
        let head = format!("--{BOUNDARY}\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n");
        let tail = format!("\r\n--{BOUNDARY}--\r\n");
        self.with_multipart([head.as_bytes(), file, tail.as_bytes()].concat())
    }

    /// A GET that names no record, so every caller of its role receives an answer.
    pub fn is_listing(&self) -> bool {
        self.scope == Scope::Caller && self.route.starts_with("GET ")
    }

    pub fn names_any(&self, ids: &[Uuid]) -> bool {
        ids.contains(&self.path_id) || contains_any_id(&self.body, ids)
    }

    pub async fn send(&self, client: &TestClient) -> TestResponse {
        let (method, path) = self.route.split_once(' ').unwrap();
        let request = Request::builder()
            .method(method)
            .uri(path.replace("{id}", &self.path_id.to_string()))
            .header("Content-Type", &self.content_type)
            .header("Idempotency-Key", Uuid::new_v4().to_string());
        client.send(request, self.body.clone()).await
    }

    /// Fails the test unless the response is this problem.
    pub async fn assert_refusal(&self, client: &TestClient, status: u16, code: &str) {
        let response = self.send(client).await;
        let actual = (response.status.as_u16(), response.body["code"].as_str());
        assert_eq!(
            actual,
            (status, Some(code)),
            "{}: {}",
            self.route,
            response.body
        );
    }

    /// Fails the test unless the status is 2xx, and returns the body.
    pub async fn expect_success(&self, client: &TestClient) -> Vec<u8> {
        let TestResponse {
            status,
            body,
            bytes,
            ..
        } = self.send(client).await;
        assert!(
            status.is_success(),
            "{} returned {status}: {body}",
            self.route
        );
        bytes.into()
    }

    /// Fails the test unless the request succeeds and its response holds none of `ids`.
    pub async fn assert_ids_absent(&self, client: &TestClient, ids: &[Uuid]) {
        let body = self.expect_success(client).await;
        assert!(
            !contains_any_id(&body, ids),
            "{} revealed a record",
            self.route
        );
    }
}

pub fn contains_any_id(bytes: &[u8], ids: &[Uuid]) -> bool {
    let text = String::from_utf8_lossy(bytes);
    ids.iter().any(|id| text.contains(&id.to_string()))
}
