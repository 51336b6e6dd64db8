use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::support::{
    build_job_input, get_job, insert_job_with_media, list_event_kinds, open_shift, send_action,
};
use crate::support::create_team;

const ROUND_COUNT: usize = 8;

#[sqlx::test]
async fn simultaneous_starts_start_the_job_once(pool: PgPool) {
    let team = create_team(pool).await;
    open_shift(&team, &team.staff).await;
    let job_id = team.app.insert_job(&team.staff, "assigned").await;

    let responses =
        join_all((0..10).map(|_| send_action(&team.staff, job_id, "start", json!({})))).await;

    let mut statuses: Vec<u16> = responses
        .iter()
        .map(|response| response.status.as_u16())
        .collect();
    statuses.sort_unstable();
    assert_eq!(statuses, [200, 422, 422, 422, 422, 422, 422, 422, 422, 422]);
    assert_eq!(list_event_kinds(&team.owner, job_id).await, ["started"]);
}

#[sqlx::test]
async fn simultaneous_completion_and_cancellation_apply_only_one(pool: PgPool) {
    let team = create_team(pool).await;

    for _ in 0..ROUND_COUNT {
        let job_id = insert_job_with_media(&team, "in_progress").await;
        let (completion, cancellation) = tokio::join!(
            send_action(&team.staff, job_id, "complete", json!({})),
            send_action(&team.owner, job_id, "cancel", json!({})),
        );

        let expected_kind = match (completion.status.as_u16(), cancellation.status.as_u16()) {
            (200, 422) => "completed",
            (422, 200) => "cancelled",
            statuses => panic!("expected one success and one 422, received {statuses:?}"),
        };
        assert_eq!(list_event_kinds(&team.owner, job_id).await, [expected_kind]);
    }
}

#[sqlx::test]
async fn simultaneous_start_and_reassignment_leave_the_job_assigned(pool: PgPool) {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;
    open_shift(&team, &team.staff).await;

    for _ in 0..ROUND_COUNT {
        let job_id = team.app.insert_job(&team.staff, "assigned").await;
        tokio::join!(
            send_action(&team.staff, job_id, "start", json!({})),
            send_action(
                &team.owner,
                job_id,
                "assign",
                json!({"assigneeId": colleague.id})
            ),
        );

        let job = get_job(&team.owner, job_id).await;
        assert_eq!(
            [&job["status"], &job["assigneeName"]],
            ["assigned", "Jun Li"]
        );
    }
}

#[sqlx::test]
async fn simultaneous_job_creation_and_customer_deletion_apply_only_one(pool: PgPool) {
    let team = create_team(pool).await;

    for _ in 0..ROUND_COUNT {
        let customer_id = team.app.insert_customer(&team.owner).await;
        let customer_path = format!("/customers/{customer_id}");
        let (creation, deletion) = tokio::join!(
            team.owner
                .post("/jobs", build_job_input(customer_id, json!({}))),
            team.owner.delete(&customer_path),
        );

        let statuses = (creation.status.as_u16(), deletion.status.as_u16());
        assert!(
            matches!(statuses, (200, 422) | (422, 204)),
            "received {statuses:?}"
        );
    }
}
