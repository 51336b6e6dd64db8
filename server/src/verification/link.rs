//! Decides what a verification link still grants.

use axum::http::StatusCode;

use crate::plans::Tier;
use crate::reports::record::{ReportFilter, ReportRecord, select_report_records};
use crate::{AppState, Error, Result};

pub struct Link {
    pub report: ReportRecord,
    /// False past the business's history window.
    pub is_job_visible: bool,
}

/// 404 for an unknown token or a deleted business, and 410 `link_revoked`.
pub async fn open_link(state: &AppState, token: &str) -> Result<Link> {
    if token.contains('\0') {
        return Err(create_not_found_error());
    }
    let report = select_report_records(&state.pool, ReportFilter::LinkToken(token))
        .await?
        .pop()
        .ok_or_else(create_not_found_error)?;
    let business = sqlx::query!(
        r#"SELECT plan AS "plan: Tier", plan_expires_at FROM businesses WHERE id = $1 AND deleted_at IS NULL"#,
        report.business_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_not_found_error)?;
    if report.revoked_at.is_some() {
        let detail = "the issuer revoked this link";
        return Err(Error::refused(StatusCode::GONE, "link_revoked", detail));
    }

    let now = state.now();
    let tier = business.plan.apply_expiry(business.plan_expires_at, now);
    let is_job_visible = sqlx::query_scalar!(
        r#"SELECT is_job_visible(jobs, business_id, NULL, $2) AS "is_visible!" FROM jobs WHERE id = $1"#,
        report.job_id,
        tier.calculate_history_cutoff(now),
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Link {
        report,
        is_job_visible,
    })
}

/// Like [`open_link`], and 404 past the history window too.
pub async fn open_visible_report(state: &AppState, token: &str) -> Result<ReportRecord> {
    let link = open_link(state, token).await?;
    (link.is_job_visible)
        .then_some(link.report)
        .ok_or_else(create_not_found_error)
}

/// Does not repeat the token, which is a credential.
fn create_not_found_error() -> Error {
    Error::refused(
        StatusCode::NOT_FOUND,
        "not_found",
        "no report has this link",
    )
}
