use serde_json::json;
use sqlx::PgPool;
use sqlx::postgres::PgListener;

use super::support::{
    create_job, get_id, get_job, insert_job_with_media, list_event_kinds, open_shift, reassign_job,
    schedule_job, send_action,
};
use crate::support::{START_TIME, create_team};

const STATUSES: [&str; 4] = ["assigned", "in_progress", "completed", "cancelled"];

/// For each of [`STATUSES`], the job's next status or the code of the refusal.
async fn collect_outcomes(pool: PgPool, action: &str) -> Vec<String> {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    open_shift(&team, &team.staff).await;
    let user = match action {
        "assign" | "cancel" => &team.owner,
        _ => &team.staff,
    };
    let mut outcomes = Vec::new();
    for status in STATUSES {
        let job_id = insert_job_with_media(&team, status).await;
        let response = send_action(user, job_id, action, json!({"assigneeId": colleague.id})).await;
        let field = if response.status == 200 {
            "status"
        } else {
            "code"
        };
        outcomes.push(response.body[field].as_str().unwrap().to_owned());
    }
    outcomes
}

#[sqlx::test]
async fn assign_job_applies_to_open_jobs_only(pool: PgPool) {
    assert_eq!(
        collect_outcomes(pool, "assign").await,
        [
            "assigned",
            "assigned",
            "invalid_transition",
            "job_cancelled"
        ]
    );
}

#[sqlx::test]
async fn cancel_job_applies_to_every_status_but_completed(pool: PgPool) {
    assert_eq!(
        collect_outcomes(pool, "cancel").await,
        ["cancelled", "cancelled", "invalid_transition", "cancelled"]
    );
}

#[sqlx::test]
async fn start_job_applies_to_assigned_jobs_only(pool: PgPool) {
    assert_eq!(
        collect_outcomes(pool, "start").await,
        [
            "in_progress",
            "invalid_transition",
            "invalid_transition",
            "job_cancelled"
        ]
    );
}

#[sqlx::test]
async fn complete_job_applies_to_in_progress_jobs_only(pool: PgPool) {
    assert_eq!(
        collect_outcomes(pool, "complete").await,
        [
            "invalid_transition",
            "completed",
            "invalid_transition",
            "job_cancelled"
        ]
    );
}

#[sqlx::test]
async fn report_job_blocker_keeps_the_status_of_an_open_job(pool: PgPool) {
    assert_eq!(
        collect_outcomes(pool, "blockers").await,
        [
            "assigned",
            "in_progress",
            "invalid_transition",
            "job_cancelled"
        ]
    );
}

#[sqlx::test]
async fn draft_can_be_assigned_or_cancelled(pool: PgPool) {
    let team = create_team(pool).await;

    for (action, expected_status) in [("assign", "assigned"), ("cancel", "cancelled")] {
        let job_id = get_id(&create_job(&team, json!({})).await.expect_success());
        let response = send_action(
            &team.owner,
            job_id,
            action,
            json!({"assigneeId": team.staff.id}),
        )
        .await;

        assert_eq!(response.expect_success()["status"], expected_status);
    }
}

#[sqlx::test]
async fn assign_job_resets_the_start_and_keeps_the_media(pool: PgPool) {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    let job_id = insert_job_with_media(&team, "in_progress").await;

    reassign_job(&team, job_id, &colleague).await;

    let job = get_job(&team.owner, job_id).await;
    assert_eq!(job["startedAt"], json!(null));
    assert_eq!(job["media"][1]["takenByName"], "Maria Santos");
    assert_eq!(job["timeline"][0]["assigneeName"], "Jun Li");
}

#[sqlx::test]
async fn timeline_keeps_both_starts_of_a_reassigned_job(pool: PgPool) {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    open_shift(&team, &team.staff).await;
    open_shift(&team, &colleague).await;
    let job_id = schedule_job(&team, "Oven clean", START_TIME).await;

    send_action(&team.staff, job_id, "start", json!({}))
        .await
        .expect_success();
    reassign_job(&team, job_id, &colleague).await;
    send_action(&colleague, job_id, "start", json!({}))
        .await
        .expect_success();

    assert_eq!(
        list_event_kinds(&team.owner, job_id).await,
        ["created", "assigned", "started", "assigned", "started"]
    );
}

#[sqlx::test]
async fn assign_job_to_its_assignee_keeps_it_in_progress(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "in_progress").await;

    let response = send_action(
        &team.owner,
        job_id,
        "assign",
        json!({"assigneeId": team.staff.id}),
    )
    .await;

    assert_eq!(response.expect_success()["status"], "in_progress");
}

#[sqlx::test]
async fn assign_job_notifies_the_new_and_the_former_assignee(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;
    let mut listener = PgListener::connect_with(&pool).await.unwrap();
    listener.listen("live_events").await.unwrap();

    reassign_job(&team, job_id, &colleague).await;

    for staff_id in [colleague.id, team.staff.id] {
        let notification = listener.recv().await.unwrap();
        let payload: serde_json::Value = serde_json::from_str(notification.payload()).unwrap();
        assert_eq!(payload["staffId"], json!(staff_id));
    }
}

#[sqlx::test]
async fn former_assignee_of_a_created_job_can_still_upload(pool: PgPool) {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    let job_id = schedule_job(&team, "Oven clean", START_TIME).await;
    reassign_job(&team, job_id, &colleague).await;

    crate::media::support::upload_photo(&team.staff, job_id, "before").await;

    assert_eq!(get_job(&team.owner, job_id).await["beforeCount"], 1);
}
