//! The integrity check that a visit starts. A check reads every stored file, so visits share a budget.

use std::time::Duration;

use chrono::TimeDelta;
use tokio::sync::Semaphore;
use uuid::Uuid;

use crate::auth::attempts::AttemptLimit;
use crate::media::verify_job_media;
use crate::reports::record::ReportRecord;
use crate::{AppState, Error, Result};

/// For each job, over all of its links and all instances.
const RECHECK_LIMIT: AttemptLimit = AttemptLimit {
    scope: "public_recheck",
    max_attempt_count: 5,
    window: TimeDelta::minutes(10),
};
/// How long a visit waits. A check that has started continues, and the next visit shows its result.
const WAIT_TIMEOUT: Duration = Duration::from_secs(15);

static RECHECK_PERMITS: Semaphore = Semaphore::const_new(2);

#[derive(Clone, Copy, PartialEq)]
pub enum RecheckOutcome {
    Checked,
    /// The job's budget is spent, or the check did not finish in time.
    Deferred,
    StorageUnavailable,
}

/// Stores the results with the items and the report.
pub async fn recheck_report(state: &AppState, report: &ReportRecord) -> Result<RecheckOutcome> {
    let check = async {
        RECHECK_LIMIT
            .count_attempt(&state.pool, report.job_id, state.now())
            .await?;
        let permit = RECHECK_PERMITS.acquire().await;
        let permit = permit.map_err(anyhow::Error::from)?;
        let (state, job_id) = (state.clone(), report.job_id);
        let (report_id, key) = (report.id, report.format_storage_key());
        tokio::spawn(async move {
            let _permit = permit;
            verify_job_media(&state, job_id, None).await?;
            verify_stored_pdf(&state, report_id, &key).await
        })
        .await?
    };
    match tokio::time::timeout(WAIT_TIMEOUT, check).await {
        Ok(Ok(())) => Ok(RecheckOutcome::Checked),
        Err(_) | Ok(Err(Error::RateLimited { .. })) => Ok(RecheckOutcome::Deferred),
        Ok(Err(error @ Error::Unavailable(_))) => {
            tracing::warn!(error = error.format_causes(), "public recheck failed");
            Ok(RecheckOutcome::StorageUnavailable)
        }
        Ok(Err(error)) => Err(error),
    }
}

async fn verify_stored_pdf(state: &AppState, report_id: Uuid, key: &str) -> Result<()> {
    sqlx::query!(
        "UPDATE reports SET is_pdf_intact = sha256 IS NOT DISTINCT FROM $2, pdf_checked_at = $3 WHERE id = $1",
        report_id,
        state.storage.hash_object(key).await?,
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
