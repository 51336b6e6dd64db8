//! Mails a report to the job's customer.

use axum::extract::State;
use uuid::Uuid;

use super::record::{ReportRecord, format_verification_url};
use super::versions::{
    Report, find_visible_record, load_recipient, load_report, record_report_event,
};
use crate::http::{Json, Owner, Path};
use crate::jobs::events::JobEventKind;
use crate::outbox::{Mail, MailAttachment, enqueue_business_mail};
use crate::{AppState, Error, Result};

/// Queues the report for the customer's address, with the link and, up to 10 MB, the PDF.
///
/// 403 `email_unconfirmed` or `mail_limit_reached`; 422 `customer_email_missing` or `link_revoked`.
#[utoipa::path(post, path = "/reports/{id}/email", tag = "reports", params(("id" = Uuid, Path)),
    responses((status = OK, body = Report)))]
pub async fn email_report(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
) -> Result<Json<Report>> {
    let record = find_visible_record(&state, &caller, id).await?;
    if record.revoked_at.is_some() {
        let detail = format!("the link of report {id} is revoked");
        return Err(Error::unprocessable("link_revoked", detail));
    }
    let customer = load_recipient(&state.pool, record.job_id).await?;
    let recipient = customer.email.ok_or_else(|| {
        let detail = format!("the customer of job {} has no email", record.job_id);
        Error::unprocessable("customer_email_missing", detail)
    })?;
    let mail = compose_mail(&state, &record, &customer.name, &recipient)?;

    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    enqueue_business_mail(&mut transaction, mail, now)
        .await?
        .require_queued()?;
    sqlx::query!("UPDATE reports SET emailed_at = $2 WHERE id = $1", id, now)
        .execute(&mut *transaction)
        .await?;
    let kind = JobEventKind::ReportEmailed;
    record_report_event(
        &mut transaction,
        &caller,
        &record,
        kind,
        Some(recipient),
        now,
    )
    .await?;
    transaction.commit().await?;
    load_report(&state, &caller, id).await.map(Json)
}

fn compose_mail(
    state: &AppState,
    record: &ReportRecord,
    customer_name: &str,
    recipient: &str,
) -> Result<Mail> {
    let (language, summary) = (record.language, record.parse_summary()?);
    let attachment = record.is_attachable().then(|| MailAttachment {
        storage_key: record.format_storage_key(),
        file_name: record.format_file_name(&summary),
        content_type: "application/pdf",
    });
    let delivery_key = match attachment {
        Some(_) => "mail_attached",
        None => "mail_link_only",
    };
    let completed_at = language.format_time(summary.completed_at, summary.time_zone);
    let url = format_verification_url(&state.config, &record.link_token);
    let values = [
        ("customer", customer_name),
        ("business", &summary.business_name),
        ("title", &summary.title),
        ("site", &summary.site_address),
        ("assignee", &summary.assignee_name),
        ("time", &completed_at),
        ("delivery", language.get_text(delivery_key)),
        ("url", &url),
    ];
    let subject = language.format_text("mail_subject", &values);
    let body = language.format_text("mail_body", &values);
    Ok(Mail {
        attachment,
        ..Mail::new(record.business_id, recipient, subject, body)
    })
}
