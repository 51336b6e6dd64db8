use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{get_shift, send_pings, start_shift};
use crate::support::{START_TIME, Team, create_team};

async fn create_team_on_shift(pool: PgPool) -> (Team, Uuid) {
    let team = create_team(pool).await;
    let shift_id = start_shift(&team.staff, "2027-01-12T17:00:00Z").await;
    (team, shift_id)
}

#[sqlx::test]
async fn create_pings_stores_a_replayed_ping_once(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;
    send_pings(&team.staff, id, &[("2027-01-12T17:59:00Z", 44.0)])
        .await
        .expect_success();

    let response = send_pings(
        &team.staff,
        id,
        &[("2027-01-12T17:59:00Z", 44.0), (START_TIME, 44.0)],
    )
    .await;

    assert_eq!(response.body, json!({"acceptedCount": 1}));
}

#[sqlx::test]
async fn create_pings_drops_pings_outside_the_shift(pool: PgPool) {
    let team = create_team(pool).await;
    let id = team
        .app
        .insert_shift(
            &team.staff,
            "2027-01-12T15:00:00Z",
            Some("2027-01-12T16:00:00Z"),
        )
        .await;
    let times = [
        "2027-01-12T14:59:59Z",
        "2027-01-12T15:00:00Z",
        "2027-01-12T16:00:00Z",
        "2027-01-12T16:00:01Z",
    ];

    let response = send_pings(&team.staff, id, &times.map(|time| (time, 44.0))).await;

    assert_eq!(response.body["acceptedCount"], 2);
}

#[sqlx::test]
async fn create_pings_drops_a_ping_over_5_minutes_in_the_future(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;

    let response = send_pings(&team.staff, id, &[("2027-01-12T18:05:01Z", 44.0)]).await;

    assert_eq!(response.body["acceptedCount"], 0);
}

#[sqlx::test]
async fn create_pings_rejects_501_pings(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;

    let response = send_pings(&team.staff, id, &[(START_TIME, 44.0); 501]).await;

    response.assert_field_error("pings", "too_long");
}

#[sqlx::test]
async fn create_pings_rejects_a_latitude_out_of_range(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;

    send_pings(&team.staff, id, &[(START_TIME, 90.5)])
        .await
        .assert_field_error("lat", "out_of_range");
}

#[sqlx::test]
async fn create_pings_returns_404_for_a_colleagues_shift(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Daniel Okafor").await;

    send_pings(&colleague, id, &[(START_TIME, 44.0)])
        .await
        .assert_problem(404, "not_found");
}

#[sqlx::test]
async fn create_pings_returns_403_for_an_owner(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;

    send_pings(&team.owner, id, &[(START_TIME, 44.0)])
        .await
        .assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn create_pings_returns_401_once_access_has_ended(pool: PgPool) {
    for (statement, code) in [
        ("UPDATE users SET active = false", "account_deactivated"),
        ("UPDATE businesses SET deleted_at = now()", "unauthorized"),
        ("DELETE FROM sessions", "unauthorized"),
    ] {
        let (team, id) = create_team_on_shift(pool.clone()).await;
        sqlx::query(statement).execute(&pool).await.unwrap();

        send_pings(&team.staff, id, &[(START_TIME, 44.0)])
            .await
            .assert_problem(401, code);
    }
}

#[sqlx::test]
async fn late_ping_does_not_move_the_pin(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;
    team.app.set_time("2027-01-12T18:06:00Z");
    send_pings(&team.staff, id, &[("2027-01-12T10:05:00-08:00", 44.5)])
        .await
        .expect_success();

    send_pings(&team.staff, id, &[("2027-01-12T10:00:00-08:00", 44.0)])
        .await
        .expect_success();

    assert_eq!(
        team.owner.get("/live-map").await.body["staff"][0]["position"]["lat"],
        44.5
    );
}

#[sqlx::test]
async fn get_shift_returns_the_route_in_time_order(pool: PgPool) {
    let (team, id) = create_team_on_shift(pool).await;
    send_pings(
        &team.staff,
        id,
        &[(START_TIME, 44.01), ("2027-01-12T17:30:00Z", 44.0)],
    )
    .await
    .expect_success();

    assert_eq!(
        get_shift(&team.staff, id).await["route"],
        json!({
            "points": [{"lat": 44.0, "lon": -123.08675}, {"lat": 44.01, "lon": -123.08675}],
            "distanceM": 1112, "pingCount": 2,
        })
    );
}
