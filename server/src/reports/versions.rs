//! The owner's view of issued reports: the list, the PDF and the link's revocation.

use axum::extract::State;
use axum::http::HeaderMap;
use axum::response::Response;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use uuid::Uuid;

use super::record::{
    ReportFilter, ReportRecord, calculate_media_fingerprint, format_verification_url,
    select_report_records,
};
use crate::files::stream_object;
use crate::http::{Caller, Json, Owner, Path};
use crate::jobs::events::{JobEventDetails, JobEventKind, NewJobEvent, record_job_event};
use crate::jobs::load_job;
use crate::media::list_media_records;
use crate::{AppState, Error, Result};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    id: Uuid,
    job_id: Uuid,
    version: i32,
    /// A path on this API that takes the access token.
    pdf_url: String,
    file_name: String,
    sha256: String,
    /// Null once revoked.
    verification_url: Option<String>,
    /// Items that the PDF lists as "Integrity failed".
    failed_count: i32,
    /// A new version would show other items, images, addresses or integrity results.
    is_outdated: bool,
    /// False when mail would carry only the link.
    is_attachable: bool,
    /// When it was last queued for the customer.
    emailed_at: Option<DateTime<Utc>>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportList {
    /// The newest 100 versions, newest first.
    items: Vec<Report>,
    job_title: String,
    customer: ReportRecipient,
}

#[derive(Serialize, ToSchema)]
pub struct ReportRecipient {
    id: Uuid,
    pub(super) name: String,
    pub(super) email: Option<String>,
}

impl Report {
    pub(super) fn from_record(
        state: &AppState,
        record: &ReportRecord,
        current_fingerprint: &str,
    ) -> Result<Self> {
        Ok(Self {
            id: record.id,
            job_id: record.job_id,
            version: record.version,
            pdf_url: format!("/reports/{}/pdf", record.id),
            file_name: record.format_file_name(&record.parse_summary()?),
            sha256: record.sha256.clone(),
            verification_url: (record.revoked_at.is_none())
                .then(|| format_verification_url(&state.config, &record.link_token)),
            failed_count: record.failed_count,
            is_outdated: record.media_fingerprint != current_fingerprint,
            is_attachable: record.is_attachable(),
            emailed_at: record.emailed_at,
            created_at: record.created_at,
        })
    }
}

/// Lists the versions of a job's report.
#[utoipa::path(get, path = "/jobs/{id}/reports", tag = "reports", params(("id" = Uuid, Path)),
    responses((status = OK, body = ReportList)))]
pub async fn list_reports(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(job_id): Path<Uuid>,
) -> Result<Json<ReportList>> {
    let job = load_job(&mut *state.pool.acquire().await?, &state, &caller, job_id).await?;
    let fingerprint = load_media_fingerprint(&state, job_id).await?;
    let items = select_report_records(&state.pool, ReportFilter::JobId(job_id))
        .await?
        .iter()
        .map(|record| Report::from_record(&state, record, &fingerprint))
        .collect::<Result<_>>()?;
    Ok(Json(ReportList {
        items,
        job_title: job.title,
        customer: load_recipient(&state.pool, job_id).await?,
    }))
}

/// Streams a report's PDF.
#[utoipa::path(get, path = "/reports/{id}/pdf", tag = "reports", params(("id" = Uuid, Path)),
    responses((status = OK, description = "The PDF", content_type = "application/pdf")))]
pub async fn download_report(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
    headers: HeaderMap,
) -> Result<Response> {
    let record = find_visible_record(&state, &caller, id).await?;
    stream_object(&state, &record.format_storage_key(), &headers).await
}

/// Ends this version's verification link for good. Repeating it changes nothing.
#[utoipa::path(post, path = "/reports/{id}/revocation", tag = "reports", params(("id" = Uuid, Path)),
    responses((status = OK, body = Report)))]
pub async fn revoke_report_link(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
) -> Result<Json<Report>> {
    let record = find_visible_record(&state, &caller, id).await?;
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let update = sqlx::query!(
        "UPDATE reports SET revoked_at = $2 WHERE id = $1 AND revoked_at IS NULL",
        id,
        now,
    );
    if update.execute(&mut *transaction).await?.rows_affected() > 0 {
        let kind = JobEventKind::LinkRevoked;
        record_report_event(&mut transaction, &caller, &record, kind, None, now).await?;
    }
    transaction.commit().await?;
    load_report(&state, &caller, id).await.map(Json)
}

/// 404 outside the caller's business or history window.
pub(super) async fn find_visible_record(
    state: &AppState,
    caller: &Caller,
    id: Uuid,
) -> Result<ReportRecord> {
    let mut connection = state.pool.acquire().await?;
    let record = select_report_records(&mut *connection, ReportFilter::Id(id))
        .await?
        .pop()
        .filter(|record| record.business_id == caller.business_id)
        .ok_or_else(|| Error::not_found("report", id))?;
    load_job(&mut connection, state, caller, record.job_id).await?;
    Ok(record)
}

pub(super) async fn load_report(state: &AppState, caller: &Caller, id: Uuid) -> Result<Report> {
    let record = find_visible_record(state, caller, id).await?;
    let fingerprint = load_media_fingerprint(state, record.job_id).await?;
    Report::from_record(state, &record, &fingerprint)
}

pub(super) async fn load_recipient(
    executor: impl PgExecutor<'_>,
    job_id: Uuid,
) -> Result<ReportRecipient> {
    let recipient = sqlx::query_as!(
        ReportRecipient,
        "SELECT id, name, email FROM customers WHERE id = (SELECT customer_id FROM jobs WHERE id = $1)",
        job_id,
    );
    Ok(recipient.fetch_one(executor).await?)
}

pub(super) async fn record_report_event(
    connection: &mut PgConnection,
    caller: &Caller,
    record: &ReportRecord,
    kind: JobEventKind,
    recipient: Option<String>,
    now: DateTime<Utc>,
) -> Result<i64> {
    let details = JobEventDetails {
        report_version: Some(record.version),
        recipient,
        ..Default::default()
    };
    let event = NewJobEvent {
        job_id: record.job_id,
        actor_id: Some(caller.user_id),
        kind,
        details,
        occurred_at: now,
        received_at: now,
    };
    record_job_event(connection, event).await
}

async fn load_media_fingerprint(state: &AppState, job_id: Uuid) -> Result<String> {
    calculate_media_fingerprint(&list_media_records(&state.pool, &[job_id]).await?)
}
