use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use super::support::{
    collect_texts, create_job, edit_job, get_job, insert_job_with_media, list_event_kinds,
    list_titles, open_shift, reassign_job, schedule_job, send_action,
};
use crate::support::{START_TIME, create_team};

#[sqlx::test]
async fn list_jobs_gives_staff_only_their_own_jobs(pool: PgPool) {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    team.app.insert_job(&colleague, "assigned").await;
    create_job(&team, json!({"title": "Draft"}))
        .await
        .expect_success();
    schedule_job(&team, "Oven clean", START_TIME).await;

    assert_eq!(list_titles(&team.staff, "").await, ["Oven clean"]);
    let colleague_filter = format!("assigneeId={}", colleague.id);
    assert!(list_titles(&team.staff, &colleague_filter).await.is_empty());
}

#[sqlx::test]
async fn list_jobs_omits_other_businesses(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.insert_job(&team.staff, "assigned").await;

    assert!(
        list_titles(&team.app.insert_owner().await, "")
            .await
            .is_empty()
    );
}

#[sqlx::test]
async fn former_assignee_receives_404_from_every_job_route(pool: PgPool) {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    let job_id = team.app.insert_job(&team.staff, "in_progress").await;
    reassign_job(&team, job_id, &colleague).await;

    team.staff
        .get(&format!("/jobs/{job_id}"))
        .await
        .assert_problem(404, "not_found");
    for action in ["start", "complete", "blockers"] {
        send_action(&team.staff, job_id, action, json!({}))
            .await
            .assert_problem(404, "not_found");
    }
}

#[sqlx::test]
async fn staff_timeline_holds_only_their_own_events_and_the_cancellation(pool: PgPool) {
    let team = create_team(pool).await;
    open_shift(&team, &team.staff).await;
    let job_id = schedule_job(&team, "Oven clean", START_TIME).await;
    edit_job(&team, job_id, json!({"notes": "Side gate"}))
        .await
        .expect_success();
    send_action(&team.staff, job_id, "start", json!({}))
        .await
        .expect_success();
    send_action(&team.owner, job_id, "cancel", json!({}))
        .await
        .expect_success();

    assert_eq!(
        list_event_kinds(&team.staff, job_id).await,
        ["started", "cancelled"]
    );
}

#[sqlx::test]
async fn staff_job_holds_neither_the_customers_email_nor_notes(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;
    sqlx::query("UPDATE customers SET notes = 'Pays late'")
        .execute(&pool)
        .await
        .unwrap();

    let text = get_job(&team.staff, job_id).await.to_string();

    assert!(text.contains("Hannah Reyes"));
    assert!(!text.contains("hannah@example.com") && !text.contains("Pays late"));
}

#[sqlx::test]
async fn get_agenda_holds_open_jobs_and_those_closed_in_the_last_24_hours(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.insert_job(&team.staff, "completed").await;
    team.app.insert_job(&team.staff, "assigned").await;
    team.app.advance_time(TimeDelta::seconds(1));
    team.app.insert_job(&team.staff, "cancelled").await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    team.app.insert_job(&colleague, "in_progress").await;
    team.app.advance_time(TimeDelta::hours(24));

    let agenda = team.staff.get("/agenda").await.expect_success();

    assert_eq!(
        collect_texts(&agenda["items"], "status"),
        ["assigned", "cancelled"]
    );
}

#[sqlx::test]
async fn get_agenda_gives_each_job_its_own_media(pool: PgPool) {
    let team = create_team(pool).await;
    schedule_job(&team, "Oven clean", "2027-01-12T17:00:00Z").await;
    insert_job_with_media(&team, "in_progress").await;

    let agenda = team.staff.get("/agenda").await.expect_success();

    assert_eq!(agenda["items"][0]["media"], json!([]));
    assert_eq!(agenda["items"][1]["media"].as_array().unwrap().len(), 2);
}
