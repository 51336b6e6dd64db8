//! Outgoing mail, stored with the request that causes it and retried until sent.

mod delivery;

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::attempts::AttemptLimit;
use crate::{Error, Result};

pub use delivery::send_pending_mail;

const BUSINESS_MAIL_LIMIT: AttemptLimit = AttemptLimit {
    scope: "business_mail",
    max_attempt_count: 200,
    window: TimeDelta::days(1),
};

/// A plain-text message, so nothing that a user wrote can act as markup.
pub struct Mail {
    pub business_id: Uuid,
    pub recipient: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub body: String,
    pub attachment: Option<MailAttachment>,
}

/// Read from storage when the message is sent.
pub struct MailAttachment {
    pub storage_key: String,
    pub file_name: String,
    pub content_type: &'static str,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MailOutcome {
    Queued,
    EmailUnconfirmed,
    MailLimitReached,
}

impl Mail {
    pub fn new(
        business_id: Uuid,
        recipient: impl Into<String>,
        subject: impl Into<String>,
        body: impl Into<String>,
    ) -> Self {
        Self {
            business_id,
            recipient: recipient.into(),
            reply_to: None,
            subject: subject.into(),
            body: body.into(),
            attachment: None,
        }
    }
}

impl MailOutcome {
    /// For a route whose purpose is the mail: 403 `email_unconfirmed` or `mail_limit_reached`.
    pub fn require_queued(self) -> Result<()> {
        match self {
            Self::Queued => Ok(()),
            Self::EmailUnconfirmed => Err(Error::forbidden(
                "email_unconfirmed",
                "the owner's address must be confirmed before the business sends mail",
            )),
            Self::MailLimitReached => Err(Error::forbidden(
                "mail_limit_reached",
                format!(
                    "a business can send at most {} messages in 24 hours",
                    BUSINESS_MAIL_LIMIT.max_attempt_count
                ),
            )),
        }
    }
}

/// Queues mail from a business to someone else, if its owner is confirmed and its daily limit allows.
///
/// `reply_to` defaults to the business's address, then to the owner's.
pub async fn enqueue_business_mail(
    connection: &mut PgConnection,
    mut mail: Mail,
    now: DateTime<Utc>,
) -> Result<MailOutcome> {
    let sender_email = sqlx::query_scalar!(
        r#"SELECT coalesce(businesses.email, users.email) AS "email!"
           FROM users JOIN businesses ON businesses.id = users.business_id
           WHERE users.business_id = $1 AND users.role = 'owner' AND users.email_confirmed_at IS NOT NULL"#,
        mail.business_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if sender_email.is_none() {
        return Ok(MailOutcome::EmailUnconfirmed);
    }
    match BUSINESS_MAIL_LIMIT
        .count_attempt(&mut *connection, mail.business_id, now)
        .await
    {
        Err(Error::RateLimited { .. }) => return Ok(MailOutcome::MailLimitReached),
        result => result?,
    }
    mail.reply_to = mail.reply_to.or(sender_email);
    enqueue_mail(connection, mail, now).await?;
    Ok(MailOutcome::Queued)
}

/// Queues mail without the checks of [`enqueue_business_mail`]: for the account holder or the operator.
pub async fn enqueue_mail(
    connection: &mut PgConnection,
    mail: Mail,
    now: DateTime<Utc>,
) -> Result<()> {
    let attachment = mail.attachment.as_ref();
    sqlx::query!(
        "INSERT INTO outgoing_mail (id, business_id, recipient, reply_to, subject, body,
                                    attachment_key, attachment_name, attachment_type, next_attempt_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)",
        Uuid::now_v7(),
        mail.business_id,
        mail.recipient,
        mail.reply_to,
        mail.subject.replace(char::is_control, " "),
        mail.body,
        attachment.map(|attachment| &attachment.storage_key),
        attachment.map(|attachment| &attachment.file_name),
        attachment.map(|attachment| attachment.content_type),
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
