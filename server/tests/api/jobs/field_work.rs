use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::{get_job, insert_job_with_media, list_event_kinds, open_shift, send_action};
use crate::media::support::upload_photo;
use crate::support::{START_TIME, create_team};

#[sqlx::test]
async fn start_job_requires_a_shift(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;

    let response = send_action(&team.staff, job_id, "start", json!({})).await;

    response.assert_problem(422, "shift_required");
}

#[sqlx::test]
async fn start_job_accepts_a_shift_that_ended_before_the_request_arrived(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;
    team.app
        .insert_shift(
            &team.staff,
            "2027-01-12T15:00:00Z",
            Some("2027-01-12T17:00:00Z"),
        )
        .await;

    let body = json!({"occurredAt": "2027-01-12T16:00:00Z"});
    let job = send_action(&team.staff, job_id, "start", body)
        .await
        .expect_success();

    assert_eq!(job["startedAt"], "2027-01-12T16:00:00Z");
    let event = &get_job(&team.owner, job_id).await["timeline"][0];
    assert_eq!(
        [&event["occurredAt"], &event["receivedAt"]],
        ["2027-01-12T16:00:00Z", START_TIME]
    );
}

#[sqlx::test]
async fn start_job_refuses_a_time_before_the_open_shift(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;
    open_shift(&team, &team.staff).await;

    let body = json!({"occurredAt": "2027-01-12T15:00:00Z"});

    send_action(&team.staff, job_id, "start", body)
        .await
        .assert_problem(422, "shift_required");
}

#[sqlx::test]
async fn start_job_replaces_a_future_time_with_the_time_of_receipt(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;
    open_shift(&team, &team.staff).await;

    let body = json!({"occurredAt": "2031-05-01T00:00:00Z"});
    let job = send_action(&team.staff, job_id, "start", body)
        .await
        .expect_success();

    assert_eq!(job["startedAt"], START_TIME);
}

#[sqlx::test]
async fn start_job_returns_the_first_result_on_replay_after_a_cancellation(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;
    open_shift(&team, &team.staff).await;
    let (path, key) = (format!("/jobs/{job_id}/start"), Uuid::new_v4());
    let send_start = || {
        team.staff
            .send_json(Method::POST, &path, key, json!({"occurredAt": START_TIME}))
    };
    let first_result = send_start().await.expect_success();
    send_action(&team.owner, job_id, "cancel", json!({}))
        .await
        .expect_success();

    assert_eq!(send_start().await.expect_success(), first_result);
    assert_eq!(
        list_event_kinds(&team.owner, job_id).await,
        ["started", "cancelled"]
    );
}

#[sqlx::test]
async fn complete_job_requires_an_item_of_each_phase(pool: PgPool) {
    let team = create_team(pool).await;

    for phase in ["before", "after"] {
        let job_id = team.app.insert_job(&team.staff, "in_progress").await;
        upload_photo(&team.staff, job_id, phase).await;

        let response = send_action(&team.staff, job_id, "complete", json!({})).await;
        response.assert_problem(422, "media_required");
    }
}

#[sqlx::test]
async fn complete_job_counts_items_that_failed_the_integrity_check(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    let job_id = insert_job_with_media(&team, "in_progress").await;
    sqlx::query("UPDATE media SET integrity_status = 'failed'")
        .execute(&pool)
        .await
        .unwrap();

    let job = send_action(&team.staff, job_id, "complete", json!({}))
        .await
        .expect_success();

    assert_eq!(job["status"], "completed");
}

#[sqlx::test]
async fn complete_job_stores_the_trimmed_note(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = insert_job_with_media(&team, "in_progress").await;

    let body = json!({"note": " Keys are under the mat. "});
    let job = send_action(&team.staff, job_id, "complete", body)
        .await
        .expect_success();

    assert_eq!(job["completionNote"], "Keys are under the mat.");
}

#[sqlx::test]
async fn complete_job_never_precedes_the_start(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = insert_job_with_media(&team, "in_progress").await;

    let body = json!({"occurredAt": "1970-01-01T00:10:00Z"});
    let job = send_action(&team.staff, job_id, "complete", body)
        .await
        .expect_success();

    assert_eq!(job["completedAt"], "2027-01-12T17:00:00Z");
}

#[sqlx::test]
async fn report_job_blocker_logs_it_and_adds_a_review_entry(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    let job_id = team.app.insert_job(&team.staff, "in_progress").await;

    let body = json!({"reason": "unsafe", "note": "Loose wiring"});
    send_action(&team.staff, job_id, "blockers", body.clone())
        .await
        .expect_success();

    assert_eq!(
        get_job(&team.owner, job_id).await["timeline"][0]["details"],
        body
    );
    let kinds: Vec<String> = sqlx::query_scalar("SELECT kind::text FROM review_entries")
        .fetch_all(&pool)
        .await
        .unwrap();
    assert_eq!(kinds, ["job_blocker"]);
}

#[sqlx::test]
async fn report_job_blocker_refuses_an_unknown_reason(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "in_progress").await;

    let response = send_action(&team.staff, job_id, "blockers", json!({"reason": "tired"})).await;

    response.assert_field_error("reason", "invalid");
}
