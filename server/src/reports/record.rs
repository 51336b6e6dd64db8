//! A report's row, and the names and addresses that derive from it.

use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;
use uuid::Uuid;

use super::summary::JobSummary;
use super::text::Language;
use crate::Result;
use crate::config::Config;
use crate::media::{MediaRecord, is_signature_valid};
use crate::storage::format_business_prefix;

/// Base64 makes this 14 MB in a message, which common mail providers accept.
const MAX_ATTACHMENT_BYTES: i32 = 10_000_000;
const MAX_FILE_STEM_LENGTH: usize = 60;

pub struct ReportRecord {
    pub id: Uuid,
    pub business_id: Uuid,
    pub job_id: Uuid,
    pub version: i32,
    pub language: Language,
    /// A `JobSummary` as JSON.
    pub summary: String,
    pub sha256: String,
    pub signature: Vec<u8>,
    pub size_bytes: i32,
    pub failed_count: i32,
    pub media_fingerprint: String,
    pub link_token: String,
    pub created_at: DateTime<Utc>,
    pub revoked_at: Option<DateTime<Utc>>,
    pub emailed_at: Option<DateTime<Utc>>,
    pub is_pdf_intact: bool,
    pub pdf_checked_at: DateTime<Utc>,
}

pub enum ReportFilter<'a> {
    Id(Uuid),
    JobId(Uuid),
    LinkToken(&'a str),
}

impl ReportRecord {
    pub fn parse_summary(&self) -> Result<JobSummary> {
        Ok(serde_json::from_str(&self.summary)?)
    }

    pub fn format_storage_key(&self) -> String {
        let prefix = format_business_prefix(self.business_id);
        format!("{prefix}reports/{}.pdf", self.id)
    }

    /// ASCII only, so it is safe in a header and on any file system.
    pub fn format_file_name(&self, summary: &JobSummary) -> String {
        let date = summary.completed_at.with_timezone(&summary.time_zone);
        let stem = create_file_stem(&summary.title);
        format!("{stem}-{}-v{}.pdf", date.format("%F"), self.version)
    }

    pub fn is_attachable(&self) -> bool {
        self.size_bytes <= MAX_ATTACHMENT_BYTES
    }

    pub fn is_signed(&self, config: &Config) -> bool {
        is_signature_valid(config, &self.format_payload(), Some(&self.signature))
    }

    pub(super) fn format_payload(&self) -> String {
        format!(
            "fieldseal-report-v1\n{}\n{}\n{}\n{}\n{}\n{}",
            self.id,
            self.job_id,
            self.version,
            self.created_at.timestamp_micros(),
            self.sha256,
            self.summary,
        )
    }
}

pub fn format_verification_url(config: &Config, link_token: &str) -> String {
    format!("{}verify/{link_token}", config.public_url)
}

/// Covers what can change in a completed job's items.
pub(super) fn calculate_media_fingerprint(media: &[MediaRecord]) -> Result<String> {
    let states: Vec<_> = media
        .iter()
        .map(|item| {
            let (thumbnail, address) = (&item.thumbnail_sha256, &item.resolved_address);
            (item.id, item.integrity_status, thumbnail, address)
        })
        .collect();
    Ok(hex::encode(Sha256::digest(serde_json::to_vec(&states)?)))
}

/// The newest 100 matches, newest first. Checks no access.
pub async fn select_report_records(
    executor: impl PgExecutor<'_>,
    filter: ReportFilter<'_>,
) -> Result<Vec<ReportRecord>> {
    let (id, job_id, link_token) = match filter {
        ReportFilter::Id(id) => (Some(id), None, None),
        ReportFilter::JobId(job_id) => (None, Some(job_id), None),
        ReportFilter::LinkToken(link_token) => (None, None, Some(link_token)),
    };
    Ok(sqlx::query_as!(
        ReportRecord,
        r#"SELECT reports.id, business_id, job_id, version, language AS "language: _", summary, sha256,
                  signature, size_bytes, failed_count, media_fingerprint, link_token, reports.created_at,
                  revoked_at, emailed_at, is_pdf_intact, pdf_checked_at
           FROM reports JOIN jobs ON jobs.id = job_id
           WHERE reports.id = $1 OR job_id = $2 OR link_token = $3
           ORDER BY version DESC LIMIT 100"#,
        id,
        job_id,
        link_token,
    )
    .fetch_all(executor)
    .await?)
}

fn create_file_stem(title: &str) -> String {
    let ascii_title = deunicode::deunicode(title);
    let words: Vec<_> = ascii_title
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect();
    let mut stem = words.join("-");
    stem.truncate(MAX_FILE_STEM_LENGTH);
    match stem.trim_end_matches('-') {
        "" => "Report".to_owned(),
        trimmed_stem => trimmed_stem.to_owned(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn create_file_stem_transliterates_and_drops_punctuation() {
        assert_eq!(
            create_file_stem("../Küche \"2\" – Уборка"),
            "Kuche-2-Uborka"
        );
    }

    #[test]
    fn create_file_stem_replaces_a_title_without_letters() {
        assert_eq!(create_file_stem("???"), "Report");
    }
}
