use std::sync::Arc;

use chrono::TimeDelta;
use fieldseal_server::outbox::send_pending_mail;
use lettre::transport::stub::AsyncStubTransport;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{CompletedVisit, create_completed_visit, get_link_path};
use crate::outbox::support::deliver_mail;
use crate::support::{START_TIME, TestResponse};

async fn receive_report(visit: &CompletedVisit, report: &Value) -> String {
    visit.send_action(report, "email").await.expect_success();
    let [message] = deliver_mail(&visit.app).await.try_into().unwrap();
    message
}

async fn send_after_sql(pool: PgPool, statement: &'static str) -> TestResponse {
    let visit = create_completed_visit(pool).await;
    let report = visit.generate_report().await;
    visit.execute_sql(statement).await;
    visit.send_action(&report, "email").await
}

#[sqlx::test]
async fn message_has_the_link_and_the_pdf(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let report = visit.generate_report().await;

    let message = receive_report(&visit, &report).await;

    for expected in [
        "To: hannah@example.com",
        "Subject: Job report from Brightside Cleaning: Move-out deep clean",
        "Completed: 12 Jan 2027, 10:00",
        "Move-out-deep-clean-2027-01-12-v1.pdf",
        get_link_path(&report),
    ] {
        assert!(message.contains(expected), "{expected} is missing");
    }
}

#[sqlx::test]
async fn message_has_only_the_link_above_10_mb(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let report = visit.generate_report().await;
    visit
        .execute_sql("UPDATE reports SET size_bytes = 10000001")
        .await;

    let message = receive_report(&visit, &report).await;

    assert!(message.contains(get_link_path(&report)), "{message}");
    assert!(!message.contains("application/pdf"), "{message}");
}

#[sqlx::test]
async fn message_has_the_language_of_the_report(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let body = json!({"jobId": visit.job_id, "language": "es"});
    let report = visit.owner.post("/reports", body).await.expect_success();

    let message = receive_report(&visit, &report).await;

    assert!(message.contains("Subject: Informe de Brightside Cleaning"));
}

#[sqlx::test]
async fn email_report_is_logged_with_its_recipient(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let report = visit.generate_report().await;

    let response = visit.send_action(&report, "email").await;

    assert_eq!(response.expect_success()["emailedAt"], START_TIME);
    let query = "SELECT details ->> 'recipient' FROM job_events WHERE kind = 'report_emailed'";
    assert_eq!(visit.select_texts(query).await, ["hannah@example.com"]);
}

#[sqlx::test]
async fn message_is_sent_after_an_smtp_outage(pool: PgPool) {
    let visit = create_completed_visit(pool).await;
    let report = visit.generate_report().await;
    visit.send_action(&report, "email").await.expect_success();
    let failing_mailer = Arc::new(AsyncStubTransport::new_error());
    let failing_app = visit
        .app
        .replace_state(|state| state.mailer = failing_mailer);

    send_pending_mail(&failing_app.state).await.unwrap();
    visit.app.advance_time(TimeDelta::seconds(30));

    assert_eq!(deliver_mail(&visit.app).await.len(), 1);
}

#[sqlx::test]
async fn email_report_needs_the_customers_address(pool: PgPool) {
    let response = send_after_sql(pool, "UPDATE customers SET email = NULL").await;

    response.assert_problem(422, "customer_email_missing");
}

#[sqlx::test]
async fn email_report_needs_a_confirmed_owner(pool: PgPool) {
    let response = send_after_sql(pool, "UPDATE users SET email_confirmed_at = NULL").await;

    response.assert_problem(403, "email_unconfirmed");
}

#[sqlx::test]
async fn email_report_refuses_a_revoked_link(pool: PgPool) {
    let response = send_after_sql(pool, "UPDATE reports SET revoked_at = created_at").await;

    response.assert_problem(422, "link_revoked");
}
