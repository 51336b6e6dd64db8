use serde_json::json;
use sqlx::PgPool;

use super::support::{
    collect_texts, create_job, edit_job, insert_job_with_media, list_titles, open_shift,
    schedule_job, send_action,
};
use crate::support::{START_TIME, Team, create_team};

/// The business is in Los Angeles, where 12 January runs from 08:00 UTC to 08:00 UTC.
async fn create_team_with_schedule(pool: PgPool) -> Team {
    let team = create_team(pool).await;
    open_shift(&team, &team.staff).await;
    schedule_job(&team, "Tomorrow", "2027-01-13T08:00:00Z").await;
    schedule_job(&team, "Tonight", "2027-01-13T07:59:59Z").await;
    schedule_job(&team, "This morning", "2027-01-12T08:00:00Z").await;
    schedule_job(&team, "Overdue", "2027-01-12T07:59:59Z").await;
    let job_id = schedule_job(&team, "Started early", "2027-01-20T18:00:00Z").await;
    send_action(&team.staff, job_id, "start", json!({}))
        .await
        .expect_success();
    for (title, cancelled_at) in [
        ("Cancelled yesterday", "2027-01-12T07:59:59Z"),
        ("Cancelled today", START_TIME),
    ] {
        team.app.set_time(cancelled_at);
        let job_id = schedule_job(&team, title, START_TIME).await;
        send_action(&team.owner, job_id, "cancel", json!({}))
            .await
            .expect_success();
    }
    team
}

#[sqlx::test]
async fn today_lists_in_progress_then_overdue_then_todays_jobs(pool: PgPool) {
    let team = create_team_with_schedule(pool).await;

    assert_eq!(
        list_titles(&team.owner, "view=today").await,
        [
            "Started early",
            "Overdue",
            "This morning",
            "Cancelled today",
            "Tonight"
        ]
    );
}

#[sqlx::test]
async fn upcoming_lists_the_open_jobs_that_today_omits(pool: PgPool) {
    let team = create_team_with_schedule(pool).await;

    assert_eq!(
        list_titles(&team.owner, "view=upcoming").await,
        ["Tomorrow"]
    );
}

#[sqlx::test]
async fn past_lists_closed_jobs_latest_first(pool: PgPool) {
    let team = create_team_with_schedule(pool).await;

    assert_eq!(
        list_titles(&team.owner, "view=past").await,
        ["Cancelled today", "Cancelled yesterday"]
    );
}

#[sqlx::test]
async fn pages_of_one_job_yield_the_whole_list_once(pool: PgPool) {
    let team = create_team_with_schedule(pool).await;
    schedule_job(&team, "Same time", "2027-01-12T08:00:00Z").await;

    for (query, expected_count) in [("view=today", 6), ("q=", 8)] {
        let mut titles = Vec::new();
        let mut cursor_parameter = Some(String::new());
        while let Some(parameter) = cursor_parameter {
            let path = format!("/jobs?{query}&limit=1{parameter}");
            let page = team.owner.get(&path).await.expect_success();
            titles.extend(collect_texts(&page["items"], "title"));
            cursor_parameter = page["nextCursor"]
                .as_str()
                .map(|cursor| format!("&cursor={cursor}"));
        }

        assert_eq!(titles.len(), expected_count);
        assert_eq!(titles, list_titles(&team.owner, query).await);
    }
}

#[sqlx::test]
async fn date_filter_uses_the_days_of_the_business(pool: PgPool) {
    let team = create_team_with_schedule(pool).await;

    assert_eq!(
        list_titles(&team.owner, "from=2027-01-12&to=2027-01-12").await,
        ["This morning", "Tonight", "Cancelled today"]
    );
}

#[sqlx::test]
async fn today_spans_25_hours_when_daylight_saving_time_ends(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.set_time("2027-11-07T07:00:00Z");
    schedule_job(&team, "Tonight", "2027-11-08T07:59:00Z").await;

    assert_eq!(list_titles(&team.owner, "view=today").await, ["Tonight"]);
}

#[sqlx::test]
async fn list_jobs_filters_by_status_assignee_and_customer(pool: PgPool) {
    let team = create_team(pool).await;
    let draft = create_job(&team, json!({"title": "Draft"}))
        .await
        .expect_success();
    schedule_job(&team, "Oven clean", START_TIME).await;

    let assignee_filter = format!("assigneeId={}", team.staff.id);
    let customer_filter = format!("customerId={}", draft["customerId"].as_str().unwrap());
    assert_eq!(list_titles(&team.owner, "status=draft").await, ["Draft"]);
    assert_eq!(
        list_titles(&team.owner, &assignee_filter).await,
        ["Oven clean"]
    );
    assert_eq!(list_titles(&team.owner, &customer_filter).await, ["Draft"]);
}

#[sqlx::test]
async fn search_matches_words_across_fields_ignoring_case_and_accents(pool: PgPool) {
    let team = create_team(pool).await;
    schedule_job(&team, "Café floor", START_TIME).await;
    schedule_job(&team, "Oven clean", START_TIME).await;

    assert_eq!(
        list_titles(&team.owner, "q=%20REY%C3%89S+cafe+alder").await,
        ["Café floor"]
    );
}

#[sqlx::test]
async fn search_treats_wildcards_as_text(pool: PgPool) {
    let team = create_team(pool).await;
    schedule_job(&team, r"50% off_peak \ rate", START_TIME).await;
    schedule_job(&team, "Oven clean", START_TIME).await;

    for query in ["q=%25", "q=_", "q=%5C"] {
        assert_eq!(
            list_titles(&team.owner, query).await,
            [r"50% off_peak \ rate"]
        );
    }
}

#[sqlx::test]
async fn search_follows_a_changed_title_and_customer_name(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = schedule_job(&team, "Oven clean", START_TIME).await;
    let job = edit_job(&team, job_id, json!({"title": "Patio"}))
        .await
        .expect_success();
    assert_eq!(list_titles(&team.owner, "q=patio").await, ["Patio"]);

    let path = format!("/customers/{}", job["customerId"].as_str().unwrap());
    team.owner
        .put(&path, json!({"name": "Hannah Whitfield"}))
        .await
        .expect_success();

    assert_eq!(list_titles(&team.owner, "q=whitfield").await, ["Patio"]);
}

#[sqlx::test]
async fn list_jobs_refuses_invalid_parameters(pool: PgPool) {
    let team = create_team(pool).await;
    let long_search = format!("q={}", "a".repeat(101));

    for query in [
        "view=soon",
        "limit=101",
        "cursor=abc",
        "to=9999-12-31",
        "q=%00",
        &long_search,
    ] {
        team.owner
            .get(&format!("/jobs?{query}"))
            .await
            .assert_problem(422, "validation_failed");
    }
}

#[sqlx::test]
async fn list_jobs_includes_media_counts_and_previews(pool: PgPool) {
    let team = create_team(pool).await;
    insert_job_with_media(&team, "completed").await;

    let job = &team.owner.get("/jobs").await.expect_success()["items"][0];

    assert_eq!([&job["beforeCount"], &job["afterCount"]], [1, 1]);
    assert_eq!(
        collect_texts(&job["previewMedia"], "phase"),
        ["before", "after"]
    );
}

#[sqlx::test]
async fn get_job_statistics_counts_today_without_cancelled_jobs(pool: PgPool) {
    let team = create_team_with_schedule(pool).await;
    team.app.insert_job(&team.staff, "completed").await;

    assert_eq!(
        team.owner.get("/jobs/statistics").await.expect_success(),
        json!({"todayCount": 5, "completedCount": 1, "inProgressCount": 1, "hasJobs": true})
    );
}

#[sqlx::test]
async fn get_job_statistics_reports_a_business_without_jobs(pool: PgPool) {
    let team = create_team(pool).await;

    assert_eq!(
        team.owner.get("/jobs/statistics").await.expect_success()["hasJobs"],
        false
    );
}
