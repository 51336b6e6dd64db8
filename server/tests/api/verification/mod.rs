mod access;
mod content;
mod integrity;

use std::ops::Deref;

use serde_json::Value;
use sqlx::PgPool;

use crate::reports::support::{CompletedVisit, create_completed_visit, get_link_path};
use crate::support::TestResponse;

const INTACT_VERDICT: &str = "All 2 items unchanged since capture";
const FAILED_VERDICT: &str = "1 of 2 items failed the integrity check";

/// A completed visit with one report.
struct IssuedProof {
    visit: CompletedVisit,
    report: Value,
}

impl Deref for IssuedProof {
    type Target = CompletedVisit;

    fn deref(&self) -> &CompletedVisit {
        &self.visit
    }
}

async fn issue_proof(pool: PgPool) -> IssuedProof {
    IssuedProof::issue(create_completed_visit(pool).await).await
}

impl IssuedProof {
    async fn issue(visit: CompletedVisit) -> Self {
        let report = visit.generate_report().await;
        Self { visit, report }
    }

    async fn open_page(&self) -> TestResponse {
        self.get_linked("").await
    }

    /// Requests a path under the link, with no account.
    async fn get_linked(&self, suffix: &str) -> TestResponse {
        let path = format!("{}{suffix}", get_link_path(&self.report));
        self.app.create_anonymous_client().get(&path).await
    }

    /// Of the page, the PDF and an original.
    async fn list_statuses(&self) -> [u16; 3] {
        let original = format!("/media/{}/original", self.before_id);
        [
            self.open_page().await,
            self.get_linked("/pdf").await,
            self.get_linked(&original).await,
        ]
        .map(|response| response.status.as_u16())
    }
}

impl TestResponse {
    #[track_caller]
    fn assert_texts(&self, present_texts: &[&str], absent_texts: &[&str]) {
        let html = String::from_utf8_lossy(&self.bytes);
        for text in present_texts {
            assert!(html.contains(text), "{text} is missing from {html}");
        }
        for text in absent_texts {
            assert!(!html.contains(text), "{text} is present in {html}");
        }
    }
}
