use axum::http::Method;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{count_pending_reviews, end_shift, get_shift, send_pings, start_shift};
use crate::support::{START_TIME, create_team};

#[sqlx::test]
async fn start_shift_makes_it_the_current_shift(pool: PgPool) {
    let team = create_team(pool).await;

    let id = start_shift(&team.staff, START_TIME).await;

    let shift = &team.staff.get("/shifts/current").await.body["shift"];
    assert_eq!(
        (&shift["id"], &shift["minutes"]),
        (&json!(id), &json!(null))
    );
}

#[sqlx::test]
async fn start_shift_replay_returns_the_first_result(pool: PgPool) {
    let team = create_team(pool).await;
    let (key, id) = (Uuid::new_v4(), Uuid::new_v4());
    let body = json!({"id": id, "startedAt": "2027-01-12T17:00:00Z"});
    let first = team
        .staff
        .send_json(Method::POST, "/shifts", key, body.clone())
        .await;
    end_shift(&team.staff, id, START_TIME).await;

    let replay = team
        .staff
        .send_json(Method::POST, "/shifts", key, body)
        .await;

    assert_eq!(replay.expect_success(), first.body);
}

#[sqlx::test]
async fn start_shift_rejects_a_used_id_and_keeps_the_open_shift(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, "2027-01-12T17:00:00Z").await;

    let response = team
        .staff
        .post("/shifts", json!({"id": id, "startedAt": START_TIME}))
        .await;

    response.assert_field_error("id", "taken");
    assert_eq!(get_shift(&team.staff, id).await["endedAt"], json!(null));
}

#[sqlx::test]
async fn start_shift_limits_a_future_time_to_now(pool: PgPool) {
    let team = create_team(pool).await;

    let id = start_shift(&team.staff, "2027-01-12T20:00:00Z").await;

    assert_eq!(get_shift(&team.staff, id).await["startedAt"], START_TIME);
}

#[sqlx::test]
async fn start_shift_flags_an_event_only_when_over_15_minutes_late(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, "2027-01-12T17:44:59Z").await;

    let shift = end_shift(&team.staff, id, "2027-01-12T17:45:00Z").await;

    assert_eq!(
        shift["startEvent"],
        json!({"occurredAt": "2027-01-12T17:44:59Z", "receivedAt": START_TIME, "isLate": true})
    );
    assert_eq!(shift["endEvent"]["isLate"], false);
    assert_eq!(shift["flags"], json!(["received_late"]));
}

#[sqlx::test]
async fn start_shift_closes_and_flags_a_shift_left_open(pool: PgPool) {
    let team = create_team(pool).await;
    let first_id = team
        .app
        .insert_shift(&team.staff, "2027-01-12T15:00:00Z", None)
        .await;

    start_shift(&team.staff, START_TIME).await;

    let first = get_shift(&team.staff, first_id).await;
    assert_eq!(
        (&first["minutes"], &first["flags"]),
        (&json!(180), &json!(["auto_closed"]))
    );
}

#[sqlx::test]
async fn start_shift_inside_a_recorded_shift_begins_at_its_end(pool: PgPool) {
    let team = create_team(pool).await;
    team.app
        .insert_shift(
            &team.staff,
            "2027-01-12T15:00:00Z",
            Some("2027-01-12T17:00:00Z"),
        )
        .await;

    let id = start_shift(&team.staff, "2027-01-12T16:00:00Z").await;

    assert_eq!(end_shift(&team.staff, id, START_TIME).await["minutes"], 60);
}

#[sqlx::test]
async fn queued_shift_is_stored_before_a_newer_open_shift(pool: PgPool) {
    let team = create_team(pool).await;
    let open_id = start_shift(&team.staff, START_TIME).await;

    let id = start_shift(&team.staff, "2027-01-12T12:00:00Z").await;
    let shift = end_shift(&team.staff, id, "2027-01-12T14:00:00Z").await;

    assert_eq!(
        (&shift["minutes"], &shift["flags"]),
        (&json!(120), &json!(["received_late"]))
    );
    assert_eq!(
        get_shift(&team.staff, open_id).await["endedAt"],
        json!(null)
    );
}

#[sqlx::test]
async fn concurrent_starts_leave_one_open_shift(pool: PgPool) {
    let team = create_team(pool).await;

    tokio::join!(
        start_shift(&team.staff, START_TIME),
        start_shift(&team.staff, START_TIME)
    );

    let shifts = team.staff.get("/shifts").await.expect_success();
    let open_shifts = shifts["items"]
        .as_array()
        .unwrap()
        .iter()
        .filter(|shift| shift["endedAt"].is_null());
    assert_eq!(open_shifts.count(), 1);
}

#[sqlx::test]
async fn database_refuses_overlapping_shifts(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    team.app
        .insert_shift(
            &team.staff,
            "2027-01-12T15:00:00Z",
            Some("2027-01-12T16:00:00Z"),
        )
        .await;
    start_shift(&team.staff, START_TIME).await;

    let error = sqlx::query("UPDATE shifts SET ended_at = NULL")
        .execute(&pool)
        .await
        .unwrap_err();

    assert_eq!(
        error.as_database_error().unwrap().constraint(),
        Some("shifts_overlap_excl")
    );
}

#[sqlx::test]
async fn end_shift_from_a_reset_clock_ends_at_receipt_with_a_flag(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, "2027-01-12T15:00:00Z").await;

    let shift = end_shift(&team.staff, id, "1970-01-01T00:03:00Z").await;

    assert_eq!(shift["minutes"], 180);
    assert_eq!(count_pending_reviews(&team).await, 1);
}

#[sqlx::test]
async fn shift_wholly_inside_a_recorded_shift_counts_0_minutes(pool: PgPool) {
    let team = create_team(pool).await;
    team.app
        .insert_shift(
            &team.staff,
            "2027-01-12T15:00:00Z",
            Some("2027-01-12T17:00:00Z"),
        )
        .await;
    let id = start_shift(&team.staff, "2027-01-12T15:05:00Z").await;

    assert_eq!(
        end_shift(&team.staff, id, "2027-01-12T16:55:00Z").await["minutes"],
        0
    );
}

#[sqlx::test]
async fn end_shift_keeps_the_first_end(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, "2027-01-12T15:00:00Z").await;
    end_shift(&team.staff, id, "2027-01-12T17:00:00Z").await;

    assert_eq!(
        end_shift(&team.staff, id, "2027-01-12T16:00:00Z").await["minutes"],
        120
    );
}

#[sqlx::test]
async fn end_shift_returns_404_for_a_colleague(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, START_TIME).await;
    let colleague = team.app.insert_staff(&team.owner, "Daniel Okafor").await;

    let response = colleague
        .post(&format!("/shifts/{id}/end"), json!({"endedAt": START_TIME}))
        .await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn end_shift_removes_pings_after_the_end(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, "2027-01-12T15:00:00Z").await;
    send_pings(
        &team.staff,
        id,
        &[("2027-01-12T15:30:00Z", 44.0), (START_TIME, 44.1)],
    )
    .await
    .expect_success();

    end_shift(&team.staff, id, "2027-01-12T16:00:00Z").await;

    assert_eq!(get_shift(&team.staff, id).await["route"]["pingCount"], 1);
}
