use serde_json::json;
use sqlx::PgPool;

use super::{collect_field, end_shift, start_shift};
use crate::support::{START_TIME, create_team};

#[sqlx::test]
async fn get_live_map_lists_staff_without_a_ping(pool: PgPool) {
    let team = create_team(pool).await;
    let shift_id = start_shift(&team.staff, START_TIME).await;

    assert_eq!(
        team.owner.get("/live-map").await.body["staff"],
        json!([{
            "userId": team.staff.id, "name": "Maria Santos", "phone": null,
            "shiftId": shift_id, "shiftStartedAt": START_TIME, "position": null,
        }])
    );
}

#[sqlx::test]
async fn get_live_map_omits_an_ended_shift(pool: PgPool) {
    let team = create_team(pool).await;
    let shift_id = start_shift(&team.staff, START_TIME).await;

    end_shift(&team.staff, shift_id, START_TIME).await;

    assert_eq!(team.owner.get("/live-map").await.body["staff"], json!([]));
}

#[sqlx::test]
async fn get_live_map_omits_another_business(pool: PgPool) {
    let team = create_team(pool).await;
    start_shift(&team.staff, START_TIME).await;
    team.app.insert_job(&team.staff, "assigned").await;

    let response = team.app.insert_owner().await.get("/live-map").await;

    assert_eq!(response.body, json!({"staff": [], "jobs": []}));
}

#[sqlx::test]
async fn get_live_map_lists_started_overdue_and_todays_jobs(pool: PgPool) {
    let team = create_team(pool).await;
    let mut ids = Vec::new();
    for (time, status) in [
        ("2027-01-11T12:00:00-08:00", "in_progress"),
        ("2027-01-11T09:00:00-08:00", "assigned"),
        ("2027-01-12T23:59:00-08:00", "assigned"),
        ("2027-01-12T00:00:00-08:00", "completed"),
        ("2027-01-11T23:59:00-08:00", "completed"),
        ("2027-01-12T09:00:00-08:00", "cancelled"),
        ("2027-01-13T00:00:00-08:00", "assigned"),
    ] {
        team.app.set_time(time);
        ids.push(team.app.insert_job(&team.staff, status).await);
    }
    team.app.set_time(START_TIME);

    let live_map = team.owner.get("/live-map").await.expect_success();

    assert_eq!(collect_field(&live_map["jobs"], "id"), json!(ids[..4]));
}
