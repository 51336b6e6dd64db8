//! Checks a job's media, renders the next version of its report and stores it.

use std::time::{Duration, Instant};

use axum::extract::State;
use axum::response::IntoResponse;
use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use bytes::Bytes;
use chrono::TimeDelta;
use serde::Deserialize;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use tokio::sync::{Semaphore, SemaphorePermit};
use utoipa::ToSchema;
use uuid::Uuid;

use super::images::load_thumbnails;
use super::pdf::{ReportContent, render_pdf};
use super::record::{ReportRecord, calculate_media_fingerprint, format_verification_url};
use super::summary::{count_deleted_media, load_job_summary};
use super::text::Language;
use super::versions::{Report, record_report_event};
use super::view::ProofSource;
use crate::auth::attempts::AttemptLimit;
use crate::http::{Caller, Json, Owner};
use crate::jobs::events::JobEventKind;
use crate::jobs::{JobStatus, load_job};
use crate::media::{MediaRecord, sign_payload, verify_job_media};
use crate::{AppState, Error, Result};

const GENERATION_LIMIT: AttemptLimit = AttemptLimit {
    scope: "report_generation",
    max_attempt_count: 200,
    window: TimeDelta::hours(1),
};
const LINK_TOKEN_BYTES: usize = 16;
/// Each render holds its thumbnails, a core and a database connection.
static RENDER_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewReport {
    job_id: Uuid,
    /// Of the PDF and its mail. The default is English.
    language: Option<Language>,
}

/// Checks every item, then generates the job's next report version.
///
/// 422 `job_not_completed`. 503 when storage is unreachable. `Server-Timing` holds the render time.
#[utoipa::path(post, path = "/reports", tag = "reports", request_body = NewReport,
    responses((status = OK, body = Report)))]
pub async fn create_report(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Json(request): Json<NewReport>,
) -> Result<impl IntoResponse> {
    let job_id = request.job_id;
    let job = load_job(&mut *state.pool.acquire().await?, &state, &caller, job_id).await?;
    if job.status != JobStatus::Completed {
        let detail = format!("job {job_id} must be completed, is {}", job.status);
        return Err(Error::unprocessable("job_not_completed", detail));
    }
    GENERATION_LIMIT
        .count_attempt(&state.pool, caller.business_id, state.now())
        .await?;

    let media = verify_job_media(&state, job_id, Some(caller.user_id)).await?;
    let (record, render_duration) = issue_report(&state, &caller, &request, &media).await?;
    let report = Report::from_record(&state, &record, &record.media_fingerprint)?;
    let timing = format!("render;dur={:.1}", render_duration.as_secs_f64() * 1000.0);
    Ok(([("server-timing", timing)], Json(report)))
}

async fn issue_report(
    state: &AppState,
    caller: &Caller,
    request: &NewReport,
    media: &[MediaRecord],
) -> Result<(ReportRecord, Duration)> {
    let (job_id, language) = (request.job_id, request.language.unwrap_or_default());
    let permit = RENDER_PERMITS
        .acquire()
        .await
        .map_err(anyhow::Error::from)?;
    let (thumbnails, logo_png) =
        tokio::try_join!(load_thumbnails(state, media), load_logo(state, caller))?;

    let mut transaction = state.pool.begin().await?;
    let version = reserve_version(&mut transaction, job_id).await?;
    let summary = load_job_summary(&mut *transaction, caller, job_id, media).await?;
    let created_at = state.now();
    let check_times = media.iter().map(|item| item.integrity_checked_at);
    let source = ProofSource {
        language,
        summary: &summary,
        media,
        deleted_count: count_deleted_media(&mut *transaction, job_id).await?,
        version,
        issued_at: created_at,
        checked_at: check_times.min().unwrap_or(created_at),
    };
    let link_token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; LINK_TOKEN_BYTES]>());
    let content = ReportContent {
        language,
        country: caller.country.clone(),
        view: source.build_view(),
        media_ids: summary.media_ids.clone(),
        thumbnails,
        logo_png,
        verification_url: format_verification_url(&state.config, &link_token),
    };
    let failed_count = content.view.failed_count as i32;
    let (pdf, render_duration) = render_timed(content, permit).await?;

    let mut record = ReportRecord {
        id: Uuid::now_v7(),
        business_id: caller.business_id,
        job_id,
        version,
        language,
        summary: serde_json::to_string(&summary)?,
        sha256: hex::encode(Sha256::digest(&pdf)),
        signature: Vec::new(),
        size_bytes: pdf.len() as i32,
        failed_count,
        media_fingerprint: calculate_media_fingerprint(media)?,
        link_token,
        created_at,
        revoked_at: None,
        emailed_at: None,
        is_pdf_intact: true,
        pdf_checked_at: created_at,
    };
    record.signature = sign_payload(&state.config, &record.format_payload());
    let key = record.format_storage_key();
    state.storage.put_bytes(&key, pdf).await?;
    insert_record(&mut transaction, caller, &record).await?;
    let kind = JobEventKind::ReportGenerated;
    record_report_event(&mut transaction, caller, &record, kind, None, created_at).await?;
    transaction.commit().await?;
    Ok((record, render_duration))
}

/// The blocking task owns the permit, because it outlives a request that the client abandons.
async fn render_timed(
    content: ReportContent,
    permit: SemaphorePermit<'static>,
) -> Result<(Vec<u8>, Duration)> {
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let start_time = Instant::now();
        Ok((render_pdf(content)?, start_time.elapsed()))
    })
    .await?
}

async fn load_logo(state: &AppState, caller: &Caller) -> Result<Option<Bytes>> {
    if !caller.tier.get_limits().has_report_logo {
        return Ok(None);
    }
    let key = sqlx::query_scalar!(
        "SELECT logo_key FROM businesses WHERE id = $1",
        caller.business_id
    );
    match key.fetch_one(&state.pool).await? {
        Some(key) => state.storage.read_object(&key).await,
        None => Ok(None),
    }
}

/// The PDF prints its version, so the number is held from before the render until the commit.
async fn reserve_version(connection: &mut PgConnection, job_id: Uuid) -> Result<i32> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended('report:' || $1::uuid, 0))",
        job_id
    )
    .execute(&mut *connection)
    .await?;
    let version = sqlx::query_scalar!(
        r#"SELECT coalesce(max(version), 0) + 1 AS "version!" FROM reports WHERE job_id = $1"#,
        job_id
    );
    Ok(version.fetch_one(connection).await?)
}

async fn insert_record(
    connection: &mut PgConnection,
    caller: &Caller,
    record: &ReportRecord,
) -> Result<()> {
    sqlx::query!(
        "INSERT INTO reports (id, job_id, version, language, summary, sha256, signature, size_bytes, failed_count,
                              media_fingerprint, link_token, created_by, created_at, pdf_checked_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $13)",
        record.id,
        record.job_id,
        record.version,
        record.language as Language,
        record.summary,
        record.sha256,
        record.signature,
        record.size_bytes,
        record.failed_count,
        record.media_fingerprint,
        record.link_token,
        caller.user_id,
        record.created_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
