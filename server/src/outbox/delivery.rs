//! Sends queued mail. Delivery is at least once: a crash after the SMTP exchange repeats a message.

use anyhow::Context;
use chrono::TimeDelta;
use lettre::message::{Attachment, MultiPart, SinglePart};
use lettre::{Address, Message};
use uuid::Uuid;

use crate::{AppState, Result};

const INITIAL_RETRY_DELAY: TimeDelta = TimeDelta::seconds(30);
const MAX_RETRY_DELAY: TimeDelta = TimeDelta::hours(1);
/// About three days of retries.
const MAX_ATTEMPT_COUNT: i32 = 80;
/// Longer than one attempt can take, so no other instance sends a claimed message.
const CLAIM_DURATION: TimeDelta = TimeDelta::minutes(15);

struct QueuedMail {
    id: Uuid,
    recipient: String,
    reply_to: Option<String>,
    subject: String,
    body: String,
    attachment_key: Option<String>,
    attachment_name: Option<String>,
    attachment_type: Option<String>,
    /// Includes the attempt in progress.
    attempt_count: i32,
}

pub async fn send_pending_mail(state: &AppState) -> Result<()> {
    while !state.shutdown.is_cancelled()
        && let Some(mail) = claim_due_mail(state).await?
    {
        let (id, attempt_count) = (mail.id, mail.attempt_count);
        match send_mail(state, mail).await {
            Ok(()) => delete_mail(state, id).await?,
            Err(error) if attempt_count >= MAX_ATTEMPT_COUNT => {
                tracing::error!(%id, attempt_count, error = format!("{error:#}"), "mail discarded");
                delete_mail(state, id).await?;
            }
            Err(error) => {
                tracing::warn!(%id, attempt_count, error = format!("{error:#}"), "mail not sent");
                sqlx::query!(
                    "UPDATE outgoing_mail SET next_attempt_at = $2 WHERE id = $1",
                    id,
                    state.now() + calculate_retry_delay(attempt_count),
                )
                .execute(&state.pool)
                .await?;
            }
        }
    }
    Ok(())
}

async fn claim_due_mail(state: &AppState) -> Result<Option<QueuedMail>> {
    let mail = sqlx::query_as!(
        QueuedMail,
        "UPDATE outgoing_mail SET attempt_count = attempt_count + 1, next_attempt_at = $2
         WHERE id = (SELECT id FROM outgoing_mail WHERE next_attempt_at <= $1
                     ORDER BY next_attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
         RETURNING id, recipient, reply_to, subject, body, attachment_key, attachment_name,
                   attachment_type, attempt_count",
        state.now(),
        state.now() + CLAIM_DURATION,
    );
    Ok(mail.fetch_optional(&state.pool).await?)
}

async fn send_mail(state: &AppState, mail: QueuedMail) -> anyhow::Result<()> {
    let sender = &state.config.mail_from;
    let mut builder = Message::builder()
        // The same on every attempt, so a mail client can drop a repeated message.
        .message_id(Some(format!("<{}@{}>", mail.id, sender.email.domain())))
        .from(sender.clone())
        .to(mail.recipient.parse::<Address>()?.into())
        .subject(mail.subject);
    if let Some(reply_to) = mail.reply_to {
        builder = builder.reply_to(reply_to.parse::<Address>()?.into());
    }
    let text = SinglePart::plain(mail.body);
    let message = match (
        mail.attachment_key,
        mail.attachment_name,
        mail.attachment_type,
    ) {
        (Some(key), Some(file_name), Some(content_type)) => {
            let bytes = state.storage.read_object(&key).await?;
            let bytes = bytes.with_context(|| format!("attachment {key} does not exist"))?;
            let attachment =
                Attachment::new(file_name).body(Vec::from(bytes), content_type.parse()?);
            builder.multipart(MultiPart::mixed().singlepart(text).singlepart(attachment))?
        }
        _ => builder.singlepart(text)?,
    };
    state.mailer.send_message(message).await
}

async fn delete_mail(state: &AppState, id: Uuid) -> Result<()> {
    sqlx::query!("DELETE FROM outgoing_mail WHERE id = $1", id)
        .execute(&state.pool)
        .await?;
    Ok(())
}

fn calculate_retry_delay(attempt_count: i32) -> TimeDelta {
    let factor = 2_i32.saturating_pow(attempt_count.unsigned_abs() - 1);
    (INITIAL_RETRY_DELAY * factor).min(MAX_RETRY_DELAY)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn calculate_retry_delay_doubles_up_to_one_hour() {
        let delays_s = [1, 2, 7, 8, 80].map(|count| calculate_retry_delay(count).num_seconds());

        assert_eq!(delays_s, [30, 60, 1920, 3600, 3600]);
    }
}
