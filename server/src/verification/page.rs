//! Renders the verification page, in the visitor's language.

use askama::Template;
use axum::extract::State;
use axum::http::{HeaderMap, HeaderValue, StatusCode, header};
use axum::response::{Html, IntoResponse, Response};

use super::assets::ASSET_VERSION;
use super::link::open_link;
use super::recheck::{RecheckOutcome, recheck_report};
use crate::http::Path;
use crate::http::rate_limit::PublicRateLimit;
use crate::media::list_media_records;
use crate::reports::record::ReportRecord;
use crate::reports::summary::count_deleted_media;
use crate::reports::text::Language;
use crate::reports::view::{ProofSource, ProofView, format_edition};
use crate::{AppState, Error, Result};

#[derive(Template)]
#[template(path = "verification/proof.html")]
struct ProofPage {
    language: Language,
    report: ReportRecord,
    proof: ProofView,
    outcome: RecheckOutcome,
    missing_count: usize,
    is_report_signed: bool,
}

/// Past the history window. It has no field that could reveal the job.
#[derive(Template)]
#[template(path = "verification/archived.html")]
struct ArchivedPage {
    language: Language,
    business_name: String,
    edition: String,
    sha256: String,
    is_report_signed: bool,
}

#[derive(Template)]
#[template(path = "verification/error.html")]
struct ErrorPage {
    language: Language,
    title: &'static str,
    message: &'static str,
}

/// The page behind a report's link and QR code. Errors are HTML too.
#[utoipa::path(get, path = "/verify/{token}", tag = "verification", security(()),
    params(("token" = String, Path)),
    responses((status = OK, description = "The page", content_type = "text/html"),
              (status = "4XX", description = "An error page", content_type = "text/html"),
              (status = "5XX", description = "An error page", content_type = "text/html")))]
pub async fn get_verification_page(
    rate_limit: Result<PublicRateLimit>,
    State(state): State<AppState>,
    Path(token): Path<String>,
    headers: HeaderMap,
) -> Result<Response> {
    let language = headers
        .get(header::ACCEPT_LANGUAGE)
        .and_then(|value| value.to_str().ok())
        .map_or_else(Language::default, Language::from_header);
    let result = match rate_limit {
        Ok(PublicRateLimit) => render_link_page(&state, &token, language).await,
        Err(error) => Err(error),
    };
    match result {
        Ok(html) => Ok(Html(html).into_response()),
        Err(error) => render_error_page(error, language),
    }
}

async fn render_link_page(state: &AppState, token: &str, language: Language) -> Result<String> {
    let link = open_link(state, token).await?;
    let summary = link.report.parse_summary()?;
    let is_report_signed = link.report.is_signed(&state.config);
    if !link.is_job_visible {
        let report = link.report;
        return render_template(&ArchivedPage {
            language,
            edition: format_edition(language, &summary, report.version, report.created_at),
            business_name: summary.business_name,
            sha256: report.sha256,
            is_report_signed,
        });
    }

    let outcome = recheck_report(state, &link.report).await?;
    // The check has updated the row, and the link may have been revoked while it ran.
    let report = open_link(state, token).await?.report;
    let media = list_media_records(&state.pool, &[report.job_id]).await?;
    let check_times = media.iter().map(|item| item.integrity_checked_at);
    let source = ProofSource {
        language,
        summary: &summary,
        media: &media,
        deleted_count: count_deleted_media(&state.pool, report.job_id).await?,
        version: report.version,
        issued_at: report.created_at,
        checked_at: check_times.fold(report.pdf_checked_at, Ord::min),
    };
    render_template(&ProofPage {
        language,
        proof: source.build_view(),
        outcome,
        missing_count: source.count_missing_items(),
        is_report_signed,
        report,
    })
}

/// Keeps the status, headers and logging of the error's own response.
fn render_error_page(error: Error, language: Language) -> Result<Response> {
    let (mut parts, _) = error.into_response().into_parts();
    let cause = match parts.status {
        StatusCode::NOT_FOUND => "unknown",
        StatusCode::GONE => "revoked",
        StatusCode::TOO_MANY_REQUESTS => "limited",
        _ => "unavailable",
    };
    let html = render_template(&ErrorPage {
        language,
        title: language.get_text(&format!("error_{cause}_title")),
        message: language.get_text(&format!("error_{cause}_message")),
    })?;
    let content_type = HeaderValue::from_static("text/html; charset=utf-8");
    parts.headers.insert(header::CONTENT_TYPE, content_type);
    parts.headers.remove(header::CONTENT_LENGTH);
    Ok(Response::from_parts(parts, html.into()))
}

fn render_template(template: &impl Template) -> Result<String> {
    Ok(template.render().map_err(anyhow::Error::from)?)
}

/// Called by the base template.
fn format_asset_url(name: &str) -> String {
    format!("/assets/{name}?v={}", *ASSET_VERSION)
}
