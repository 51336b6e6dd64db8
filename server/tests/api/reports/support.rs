//! A completed job with media, and its reports.

use std::ops::Deref;
use std::path::PathBuf;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::media::support::{parse_id, upload_photo};
use crate::media::{Visit, start_visit};
use crate::support::TestResponse;

/// Started at 09:00 and completed at 10:00, with one photo in each phase.
pub struct CompletedVisit {
    visit: Visit,
    pub before_id: Uuid,
    pub after_id: Uuid,
}

impl Deref for CompletedVisit {
    type Target = Visit;

    fn deref(&self) -> &Visit {
        &self.visit
    }
}

pub async fn create_completed_visit(pool: PgPool) -> CompletedVisit {
    complete_visit(start_visit(pool).await).await
}

pub async fn complete_visit(visit: Visit) -> CompletedVisit {
    let before_id = parse_id(&upload_photo(&visit.staff, visit.job_id, "before").await);
    let after_id = parse_id(&upload_photo(&visit.staff, visit.job_id, "after").await);
    visit
        .execute_sql("UPDATE jobs SET status = 'completed', completed_at = scheduled_at")
        .await;
    CompletedVisit {
        visit,
        before_id,
        after_id,
    }
}

impl CompletedVisit {
    pub async fn request_report(&self) -> TestResponse {
        let body = json!({"jobId": self.job_id});
        self.owner.post("/reports", body).await
    }

    pub async fn generate_report(&self) -> Value {
        self.request_report().await.expect_success()
    }

    /// `action` is `email` or `revocation`.
    pub async fn send_action(&self, report: &Value, action: &str) -> TestResponse {
        let path = format!("/reports/{}/{action}", parse_id(report));
        self.owner.post(&path, Value::Null).await
    }

    pub async fn download_pdf(&self, report: &Value) -> TestResponse {
        self.owner.get(report["pdfUrl"].as_str().unwrap()).await
    }

    pub async fn list_reports(&self) -> TestResponse {
        let path = format!("/jobs/{}/reports", self.job_id);
        self.owner.get(&path).await
    }

    pub fn get_pdf_path(&self, report: &Value) -> PathBuf {
        let (business_id, id) = (self.owner.business_id, parse_id(report));
        let key = format!("businesses/{business_id}/reports/{id}.pdf");
        self.app.get_object_path(&key)
    }
}

pub fn get_link_path(report: &Value) -> &str {
    let url = report["verificationUrl"].as_str().unwrap();
    url.strip_prefix("https://proof.example.com").unwrap()
}

impl TestResponse {
    pub fn count_occurrences(&self, text: &str) -> usize {
        String::from_utf8_lossy(&self.bytes).matches(text).count()
    }
}
