use fieldseal_server::shifts::close_expired_shifts;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{correct_shift, count_pending_reviews, get_shift};
use crate::support::{Team, TestResponse, TestUser, create_team};

const MONDAY_START: &str = "2027-01-11T16:00:00Z";
const MONDAY_END: &str = "2027-01-12T00:00:00Z";

async fn create_forgotten_shift(team: &Team) -> Uuid {
    let id = team.app.insert_shift(&team.staff, MONDAY_START, None).await;
    close_expired_shifts(&team.app.state).await.unwrap();
    id
}

async fn add_missed_shift(
    owner: &TestUser,
    user_id: Uuid,
    times: [&str; 2],
    reason: &str,
) -> TestResponse {
    let body = json!({"startedAt": times[0], "endedAt": times[1], "reason": reason});
    owner.post(&format!("/staff/{user_id}/shifts"), body).await
}

#[sqlx::test]
async fn correct_shift_shows_staff_the_old_and_new_values(pool: PgPool) {
    let team = create_team(pool).await;
    let id = create_forgotten_shift(&team).await;

    correct_shift(&team.owner, id, MONDAY_START, MONDAY_END)
        .await
        .expect_success();

    assert_eq!(
        get_shift(&team.staff, id).await["corrections"],
        json!([{
            "id": 1, "correctedByName": "Alex Morgan", "reason": "Forgot to clock out",
            "oldStartedAt": MONDAY_START, "oldEndedAt": "2027-01-12T08:00:00Z",
            "newStartedAt": MONDAY_START, "newEndedAt": MONDAY_END, "createdAt": "2027-01-12T18:00:00Z",
        }])
    );
}

#[sqlx::test]
async fn correct_shift_resolves_the_automatic_end(pool: PgPool) {
    let team = create_team(pool).await;
    let id = create_forgotten_shift(&team).await;

    let shift = correct_shift(&team.owner, id, MONDAY_START, MONDAY_END)
        .await
        .expect_success();

    assert_eq!(
        (&shift["minutes"], &shift["flags"]),
        (&json!(480), &json!(["corrected"]))
    );
    assert_eq!(count_pending_reviews(&team).await, 0);
}

#[sqlx::test]
async fn correct_shift_refuses_an_overlap(pool: PgPool) {
    let team = create_team(pool).await;
    let id = create_forgotten_shift(&team).await;
    team.app
        .insert_shift(&team.staff, "2027-01-12T10:00:00Z", None)
        .await;

    let response = correct_shift(&team.owner, id, MONDAY_START, "2027-01-12T10:01:00Z").await;

    response.assert_problem(422, "shift_overlap");
}

#[sqlx::test]
async fn get_shift_suggests_the_last_completion_as_the_end(pool: PgPool) {
    let team = create_team(pool).await;
    for time in [
        "2027-01-11T19:00:00Z",
        "2027-01-11T23:40:00Z",
        "2027-01-12T17:00:00Z",
    ] {
        team.app.set_time(time);
        team.app.insert_job(&team.staff, "completed").await;
    }
    let id = create_forgotten_shift(&team).await;

    assert_eq!(
        get_shift(&team.owner, id).await["suggestedEndAt"],
        "2027-01-11T23:40:00Z"
    );
}

#[sqlx::test]
async fn add_missed_shift_flags_it_as_added(pool: PgPool) {
    let team = create_team(pool).await;

    let response = add_missed_shift(
        &team.owner,
        team.staff.id,
        [MONDAY_START, MONDAY_END],
        "Flat battery",
    )
    .await;

    let shift = response.expect_success();
    assert_eq!(
        (&shift["minutes"], &shift["flags"]),
        (&json!(480), &json!(["added"]))
    );
}

#[sqlx::test]
async fn add_missed_shift_refuses_an_overlap(pool: PgPool) {
    let team = create_team(pool).await;
    create_forgotten_shift(&team).await;

    let response = add_missed_shift(
        &team.owner,
        team.staff.id,
        [MONDAY_START, MONDAY_END],
        "Flat battery",
    )
    .await;

    response.assert_problem(422, "shift_overlap");
}

#[sqlx::test]
async fn add_missed_shift_returns_404_for_another_business(pool: PgPool) {
    let team = create_team(pool).await;
    let other_owner = team.app.insert_owner().await;

    let response = add_missed_shift(
        &other_owner,
        team.staff.id,
        [MONDAY_START, MONDAY_END],
        "Flat battery",
    )
    .await;

    response.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn add_missed_shift_requires_a_reason(pool: PgPool) {
    let team = create_team(pool).await;

    let response =
        add_missed_shift(&team.owner, team.staff.id, [MONDAY_START, MONDAY_END], "  ").await;

    response.assert_field_error("reason", "required");
}

#[sqlx::test]
async fn add_missed_shift_rejects_an_impossible_end(pool: PgPool) {
    let team = create_team(pool).await;

    for (times, code) in [
        ([MONDAY_START, MONDAY_START], "before_start"),
        ([MONDAY_END, "2027-01-12T18:00:01Z"], "in_future"),
        ([MONDAY_START, "2027-01-12T16:00:01Z"], "shift_too_long"),
        (
            ["2026-01-11T16:00:00Z", "2026-01-11T17:00:00Z"],
            "outside_history",
        ),
    ] {
        let response = add_missed_shift(&team.owner, team.staff.id, times, "Flat battery").await;
        response.assert_field_error("endedAt", code);
    }
}
