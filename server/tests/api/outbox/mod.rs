pub mod support;

use std::sync::Arc;

use chrono::TimeDelta;
use fieldseal_server::outbox::{
    Mail, MailAttachment, MailOutcome, enqueue_business_mail, enqueue_mail, send_pending_mail,
};
use lettre::transport::stub::AsyncStubTransport;
use sqlx::PgPool;

use crate::support::{Team, create_team};
use support::deliver_mail;

fn build_mail(team: &Team) -> Mail {
    Mail::new(
        team.owner.business_id,
        "hannah@example.com",
        "Your report",
        "Hello",
    )
}

async fn send_as_business(team: &Team, mail: Mail) -> MailOutcome {
    let state = &team.app.state;
    let mut connection = state.pool.acquire().await.unwrap();
    enqueue_business_mail(&mut connection, mail, state.now())
        .await
        .unwrap()
}

async fn fail_delivery(team: &Team) {
    let app = team
        .app
        .replace_state(|state| state.mailer = Arc::new(AsyncStubTransport::new_error()));
    send_pending_mail(&app.state).await.unwrap();
}

#[sqlx::test]
async fn enqueue_mail_rolls_back_with_its_transaction(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    let mut transaction = pool.begin().await.unwrap();
    enqueue_mail(&mut transaction, build_mail(&team), team.app.state.now())
        .await
        .unwrap();

    transaction.rollback().await.unwrap();

    assert_eq!(deliver_mail(&team.app).await.len(), 0);
}

#[sqlx::test]
async fn concurrent_tasks_send_each_message_once(pool: PgPool) {
    let team = create_team(pool).await;
    for _ in 0..10 {
        send_as_business(&team, build_mail(&team)).await;
    }

    let runs = (0..4).map(|_| send_pending_mail(&team.app.state));
    futures_util::future::try_join_all(runs).await.unwrap();

    assert_eq!(deliver_mail(&team.app).await.len(), 10);
}

#[sqlx::test]
async fn failed_message_is_retried_after_30_s(pool: PgPool) {
    let team = create_team(pool).await;
    send_as_business(&team, build_mail(&team)).await;
    fail_delivery(&team).await;

    team.app.advance_time(TimeDelta::seconds(29));
    let early_count = deliver_mail(&team.app).await.len();
    team.app.advance_time(TimeDelta::seconds(1));
    let due_count = deliver_mail(&team.app).await.len();

    assert_eq!((early_count, due_count), (0, 1));
}

#[sqlx::test]
async fn message_is_discarded_after_80_attempts(pool: PgPool) {
    let team = create_team(pool).await;
    send_as_business(&team, build_mail(&team)).await;

    for _ in 0..80 {
        fail_delivery(&team).await;
        team.app.advance_time(TimeDelta::hours(1));
    }

    assert_eq!(deliver_mail(&team.app).await.len(), 0);
}

#[sqlx::test]
async fn message_carries_its_stored_attachment(pool: PgPool) {
    let team = create_team(pool).await;
    team.app
        .state
        .storage
        .put_bytes("report.pdf", "%PDF-1.7")
        .await
        .unwrap();
    let attachment = Some(MailAttachment {
        storage_key: "report.pdf".to_owned(),
        file_name: "Deep clean.pdf".to_owned(),
        content_type: "application/pdf",
    });

    send_as_business(
        &team,
        Mail {
            attachment,
            ..build_mail(&team)
        },
    )
    .await;

    let message = &deliver_mail(&team.app).await[0];
    assert!(message.contains("filename=\"Deep clean.pdf\""), "{message}");
    assert!(message.contains("%PDF-1.7"), "{message}");
}

#[sqlx::test]
async fn replies_go_to_the_owner_by_default(pool: PgPool) {
    let team = create_team(pool).await;

    send_as_business(&team, build_mail(&team)).await;

    let message = &deliver_mail(&team.app).await[0];
    assert!(
        message.contains(&format!("Reply-To: {}", team.owner.email)),
        "{message}"
    );
}

#[sqlx::test]
async fn line_break_in_a_subject_adds_no_header(pool: PgPool) {
    let team = create_team(pool).await;
    let subject = "Report\nBcc: other@example.com".to_owned();

    send_as_business(
        &team,
        Mail {
            subject,
            ..build_mail(&team)
        },
    )
    .await;

    let message = &deliver_mail(&team.app).await[0];
    assert!(
        message.contains("Subject: Report Bcc: other@example.com"),
        "{message}"
    );
}

#[sqlx::test]
async fn business_can_send_200_messages_in_24_hours(pool: PgPool) {
    let team = create_team(pool).await;
    for _ in 0..199 {
        send_as_business(&team, build_mail(&team)).await;
    }

    let last_outcome = send_as_business(&team, build_mail(&team)).await;
    let excess_outcome = send_as_business(&team, build_mail(&team)).await;
    team.app.advance_time(TimeDelta::days(1));
    let next_day_outcome = send_as_business(&team, build_mail(&team)).await;

    assert_eq!(
        [last_outcome, excess_outcome, next_day_outcome],
        [
            MailOutcome::Queued,
            MailOutcome::MailLimitReached,
            MailOutcome::Queued
        ]
    );
}
