//! The facts that a report prints, kept with it so that later edits do not change its page.

use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use phonenumber::Mode;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::Result;
use crate::http::Caller;
use crate::media::MediaRecord;

/// Everything here is shown to the customer, so it must never hold the job's or the customer's notes.
#[derive(Serialize, Deserialize)]
pub struct JobSummary {
    pub business_name: String,
    pub business_address: Option<String>,
    pub business_phone: Option<String>,
    pub business_email: Option<String>,
    pub time_zone: Tz,
    pub title: String,
    pub customer_name: String,
    pub site_address: String,
    pub assignee_name: String,
    pub started_at: DateTime<Utc>,
    pub completed_at: DateTime<Utc>,
    pub completion_note: Option<String>,
    pub media_ids: Vec<Uuid>,
}

/// The job must be completed, and visible to the caller.
pub(super) async fn load_job_summary(
    executor: impl PgExecutor<'_>,
    caller: &Caller,
    job_id: Uuid,
    media: &[MediaRecord],
) -> Result<JobSummary> {
    let row = sqlx::query!(
        r#"SELECT businesses.name AS business_name, businesses.address, businesses.phone, businesses.email,
                  title, customers.name AS customer_name, site_address, users.name AS assignee_name,
                  started_at AS "started_at!", completed_at AS "completed_at!", completion_note
           FROM jobs
           JOIN businesses ON businesses.id = jobs.business_id
           JOIN customers ON customers.id = jobs.customer_id
           JOIN users ON users.id = jobs.assignee_id
           WHERE jobs.id = $1"#,
        job_id,
    )
    .fetch_one(executor)
    .await?;
    Ok(JobSummary {
        business_name: row.business_name,
        business_address: row.address,
        business_phone: row.phone.map(format_phone),
        business_email: row.email,
        time_zone: caller.time_zone,
        title: row.title,
        customer_name: row.customer_name,
        site_address: row.site_address,
        assignee_name: row.assignee_name,
        started_at: row.started_at,
        completed_at: row.completed_at,
        completion_note: row.completion_note,
        media_ids: media.iter().map(|item| item.id).collect(),
    })
}

pub async fn count_deleted_media(executor: impl PgExecutor<'_>, job_id: Uuid) -> Result<usize> {
    let count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM media_deletions WHERE job_id = $1"#,
        job_id
    );
    Ok(count.fetch_one(executor).await? as usize)
}

/// Groups the digits of an E.164 number.
fn format_phone(phone: String) -> String {
    match phonenumber::parse(None, &phone) {
        Ok(number) => number.format().mode(Mode::International).to_string(),
        Err(_) => phone,
    }
}
