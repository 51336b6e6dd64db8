use serde_json::json;
use sqlx::PgPool;

use super::{collect_field, start_shift};
use crate::support::{START_TIME, Team, create_team};

/// Sunday 22:00 to Monday 06:00 in the business's time zone.
async fn create_team_with_night_shift(pool: PgPool) -> Team {
    let team = create_team(pool).await;
    team.app
        .insert_shift(
            &team.staff,
            "2027-01-10T22:00:00-08:00",
            Some("2027-01-11T06:00:00-08:00"),
        )
        .await;
    team
}

#[sqlx::test]
async fn get_hours_splits_a_night_shift_between_weeks(pool: PgPool) {
    let team = create_team_with_night_shift(pool).await;

    let this_week = team.owner.get("/hours").await.expect_success();
    let last_week = team.owner.get("/hours?offset=1").await.expect_success();

    assert_eq!(
        collect_field(&this_week["staff"][0]["days"], "minutes"),
        json!([360, 0, 0, 0, 0, 0, 0])
    );
    assert_eq!(
        collect_field(&last_week["staff"][0]["days"], "minutes"),
        json!([0, 0, 0, 0, 0, 0, 120])
    );
}

#[sqlx::test]
async fn get_hours_uses_the_businesss_week_start(pool: PgPool) {
    let team = create_team_with_night_shift(pool.clone()).await;
    sqlx::query("UPDATE businesses SET week_start = 7")
        .execute(&pool)
        .await
        .unwrap();

    let hours = team.owner.get("/hours").await.expect_success();

    assert_eq!(
        (&hours["startDate"], &hours["totalMinutes"]),
        (&json!("2027-01-10"), &json!(480))
    );
}

#[sqlx::test]
async fn get_hours_follows_daylight_saving_time_in_new_york(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    sqlx::query("UPDATE businesses SET time_zone = 'America/New_York'")
        .execute(&pool)
        .await
        .unwrap();

    for (started_at, ended_at, expected_minutes) in [
        (
            "2027-03-13T22:00:00-05:00",
            "2027-03-14T06:00:00-04:00",
            420,
        ),
        (
            "2027-11-06T22:00:00-04:00",
            "2027-11-07T06:00:00-05:00",
            540,
        ),
    ] {
        team.app.set_time(ended_at);
        team.app
            .insert_shift(&team.staff, started_at, Some(ended_at))
            .await;

        assert_eq!(
            team.owner.get("/hours").await.body["totalMinutes"],
            expected_minutes
        );
    }
}

#[sqlx::test]
async fn get_hours_reports_an_open_shift_beside_the_total(pool: PgPool) {
    let team = create_team(pool).await;
    start_shift(&team.staff, "2027-01-12T16:00:00Z").await;

    let member = &team.owner.get("/hours").await.body["staff"][0];

    assert_eq!(member["totalMinutes"], 0);
    assert_eq!(member["openShiftStartedAt"], "2027-01-12T16:00:00Z");
}

#[sqlx::test]
async fn get_hours_gives_staff_only_their_own(pool: PgPool) {
    let team = create_team_with_night_shift(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Daniel Okafor").await;

    let hours = colleague.get("/hours").await.expect_success();

    assert_eq!(
        collect_field(&hours["staff"], "name"),
        json!(["Daniel Okafor"])
    );
    assert_eq!(hours["totalMinutes"], 0);
}

#[sqlx::test]
async fn get_hours_lists_deactivated_staff_only_with_a_shift(pool: PgPool) {
    let team = create_team_with_night_shift(pool.clone()).await;
    team.app.insert_staff(&team.owner, "Daniel Okafor").await;
    sqlx::query("UPDATE users SET active = false WHERE role = 'staff'")
        .execute(&pool)
        .await
        .unwrap();

    let hours = team.owner.get("/hours").await.expect_success();

    assert_eq!(
        collect_field(&hours["staff"], "name"),
        json!(["Maria Santos"])
    );
}

#[sqlx::test]
async fn get_hours_rejects_an_offset_over_1000(pool: PgPool) {
    let team = create_team(pool).await;

    team.owner
        .get("/hours?offset=1001")
        .await
        .assert_field_error("offset", "out_of_range");
}

#[sqlx::test]
async fn get_timesheet_gives_each_shifts_part_of_the_period(pool: PgPool) {
    let team = create_team_with_night_shift(pool).await;
    start_shift(&team.staff, START_TIME).await;

    let timesheet = team
        .staff
        .get(&format!("/staff/{}/timesheet", team.staff.id))
        .await
        .expect_success();

    assert_eq!(
        collect_field(&timesheet["shifts"], "minutes"),
        json!([null, 480])
    );
    assert_eq!(
        collect_field(&timesheet["shifts"], "periodMinutes"),
        json!([null, 360])
    );
}

#[sqlx::test]
async fn get_timesheet_returns_404_for_a_colleague(pool: PgPool) {
    let team = create_team(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Daniel Okafor").await;

    let response = colleague
        .get(&format!("/staff/{}/timesheet", team.staff.id))
        .await;

    response.assert_problem(404, "not_found");
}
