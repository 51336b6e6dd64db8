use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::{
    build_job_input, create_job, edit_job, get_id, get_job, list_event_kinds, list_titles,
};
use crate::support::create_team;

#[sqlx::test]
async fn create_job_without_an_assignee_makes_a_draft(pool: PgPool) {
    let team = create_team(pool).await;

    let job = create_job(&team, json!({})).await.expect_success();

    assert_eq!(job["status"], "draft");
}

#[sqlx::test]
async fn create_job_with_an_assignee_assigns_it(pool: PgPool) {
    let team = create_team(pool).await;

    let job = create_job(&team, json!({"assigneeId": team.staff.id}))
        .await
        .expect_success();

    assert_eq!(job["status"], "assigned");
    assert_eq!(job["assigneeName"], "Maria Santos");
    assert_eq!(
        list_event_kinds(&team.owner, get_id(&job)).await,
        ["created", "assigned"]
    );
}

#[sqlx::test]
async fn create_job_counts_the_title_in_characters_after_trimming(pool: PgPool) {
    let team = create_team(pool).await;
    let title = "🧽".repeat(100);

    let job = create_job(&team, json!({"title": format!(" {title} ")}))
        .await
        .expect_success();

    assert_eq!(job["title"], title);
}

#[sqlx::test]
async fn create_job_names_each_invalid_field(pool: PgPool) {
    let team = create_team(pool).await;
    let cases = [
        (json!({"id": null}), "id", "required"),
        (json!({"title": "  "}), "title", "required"),
        (json!({"title": "a".repeat(101)}), "title", "too_long"),
        (json!({"siteAddress": ""}), "siteAddress", "required"),
        (json!({"siteLat": 91}), "siteLat", "out_of_range"),
        (json!({"siteLat": 0, "siteLon": 0}), "siteLat", "required"),
        (json!({"scheduledAt": null}), "scheduledAt", "invalid"),
        (
            json!({"scheduledAt": "1970-01-01T00:00:00Z"}),
            "scheduledAt",
            "out_of_range",
        ),
        (json!({"notes": "a".repeat(2001)}), "notes", "too_long"),
    ];

    for (overrides, field, code) in cases {
        create_job(&team, overrides)
            .await
            .assert_field_error(field, code);
    }
}

#[sqlx::test]
async fn create_job_accepts_only_active_staff_of_the_business(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    let other_team = create_team(pool.clone()).await;
    sqlx::query("UPDATE users SET active = false WHERE id = $1")
        .bind(team.staff.id)
        .execute(&pool)
        .await
        .unwrap();

    for assignee_id in [team.staff.id, team.owner.id, other_team.staff.id] {
        let response = create_job(&team, json!({"assigneeId": assignee_id})).await;
        response.assert_field_error("assigneeId", "invalid");
    }
    assert!(list_titles(&team.owner, "").await.is_empty());
}

#[sqlx::test]
async fn create_job_refuses_an_archived_or_foreign_customer(pool: PgPool) {
    let team = create_team(pool).await;
    let foreign_id = team
        .app
        .insert_customer(&team.app.insert_owner().await)
        .await;
    let archived_id = team.app.insert_customer(&team.owner).await;
    let path = format!("/customers/{archived_id}/archive");
    team.owner.post(&path, json!({})).await.expect_success();

    for customer_id in [archived_id, foreign_id] {
        let response = create_job(&team, json!({"customerId": customer_id})).await;
        response.assert_field_error("customerId", "invalid");
    }
}

#[sqlx::test]
async fn create_job_returns_the_first_result_on_replay(pool: PgPool) {
    let team = create_team(pool).await;
    let input = build_job_input(team.app.insert_customer(&team.owner).await, json!({}));
    let key = Uuid::new_v4();
    let send_request = || {
        team.owner
            .send_json(Method::POST, "/jobs", key, input.clone())
    };
    let first_result = send_request().await.expect_success();
    edit_job(&team, get_id(&first_result), json!({"title": "Oven clean"}))
        .await
        .expect_success();

    assert_eq!(send_request().await.expect_success(), first_result);
    assert_eq!(list_titles(&team.owner, "").await, ["Oven clean"]);
}

#[sqlx::test]
async fn create_job_refuses_the_id_of_an_existing_job(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;

    create_job(&team, json!({"id": job_id}))
        .await
        .assert_field_error("id", "taken");
}

#[sqlx::test]
async fn update_job_logs_the_old_and_new_values(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;

    edit_job(&team, job_id, json!({"title": "Oven clean", "notes": ""}))
        .await
        .expect_success();

    assert_eq!(
        get_job(&team.owner, job_id).await["timeline"][0]["details"]["changes"],
        json!([
            {"field": "title", "from": "Move-out deep clean", "to": "Oven clean"},
            {"field": "notes", "from": "Door code 4821", "to": null},
        ])
    );
}

#[sqlx::test]
async fn update_job_logs_nothing_without_a_change(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;

    edit_job(&team, job_id, json!({})).await.expect_success();

    assert!(list_event_kinds(&team.owner, job_id).await.is_empty());
}

#[sqlx::test]
async fn update_job_assigns_a_draft(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = get_id(&create_job(&team, json!({})).await.expect_success());

    let job = edit_job(&team, job_id, json!({"assigneeId": team.staff.id}))
        .await
        .expect_success();

    assert_eq!(job["status"], "assigned");
}

#[sqlx::test]
async fn update_job_does_not_return_an_assigned_job_to_draft(pool: PgPool) {
    let team = create_team(pool).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;

    let response = edit_job(&team, job_id, json!({"assigneeId": null})).await;

    response.assert_field_error("assigneeId", "required");
}

#[sqlx::test]
async fn update_job_changes_notes_and_pin_after_the_start(pool: PgPool) {
    let team = create_team(pool).await;

    for status in ["in_progress", "completed", "cancelled"] {
        let job_id = team.app.insert_job(&team.staff, status).await;
        let job = edit_job(
            &team,
            job_id,
            json!({"notes": "Side gate", "siteLat": 44.06}),
        )
        .await
        .expect_success();

        assert_eq!(
            [&job["notes"], &job["siteLat"]],
            [&json!("Side gate"), &json!(44.06)]
        );
        assert_eq!(list_event_kinds(&team.owner, job_id).await, ["edited"]);
    }
}

#[sqlx::test]
async fn update_job_refuses_other_fields_after_the_start(pool: PgPool) {
    let team = create_team(pool).await;
    let changes = [
        json!({"title": "Oven clean"}),
        json!({"customerId": team.app.insert_customer(&team.owner).await}),
        json!({"assigneeId": team.app.insert_staff(&team.owner, "Jun Li").await.id}),
        json!({"siteAddress": "22 Mill Road"}),
        json!({"scheduledAt": "2027-01-13T18:00:00Z"}),
    ];

    for status in ["in_progress", "completed", "cancelled"] {
        let job_id = team.app.insert_job(&team.staff, status).await;
        for change in &changes {
            edit_job(&team, job_id, change.clone())
                .await
                .assert_problem(422, "job_locked");
        }
    }
}

#[sqlx::test]
async fn update_job_keeps_a_customer_who_was_archived_since(pool: PgPool) {
    let team = create_team(pool).await;
    let job = create_job(&team, json!({})).await.expect_success();
    let path = format!("/customers/{}/archive", job["customerId"].as_str().unwrap());
    team.owner.post(&path, json!({})).await.expect_success();

    let job = edit_job(&team, get_id(&job), json!({"title": "Oven clean"}))
        .await
        .expect_success();

    assert_eq!(job["title"], "Oven clean");
}
