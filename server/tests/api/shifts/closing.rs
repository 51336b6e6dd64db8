use fieldseal_server::shifts::{close_expired_shifts, end_open_shift, is_on_shift};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{correct_shift, count_pending_reviews, end_shift, get_shift, start_shift};
use crate::support::{START_TIME, Team, create_team, parse_time};

/// Starts at `START_TIME`; the task closes it at 2027-01-13T10:00:00Z.
async fn create_auto_closed_shift(team: &Team) -> Uuid {
    let id = start_shift(&team.staff, START_TIME).await;
    team.app.set_time("2027-01-13T10:00:40Z");
    close_expired_shifts(&team.app.state).await.unwrap();
    id
}

#[sqlx::test]
async fn end_shift_after_16_hours_is_limited_and_flagged(pool: PgPool) {
    let team = create_team(pool).await;
    let id = team
        .app
        .insert_shift(&team.staff, "2027-01-12T01:00:00Z", None)
        .await;

    let shift = end_shift(&team.staff, id, START_TIME).await;

    assert_eq!(
        (&shift["minutes"], &shift["flags"]),
        (&json!(960), &json!(["auto_closed"]))
    );
}

#[sqlx::test]
async fn close_expired_shifts_closes_at_exactly_16_hours_once(pool: PgPool) {
    let team = create_team(pool).await;
    let id = create_auto_closed_shift(&team).await;

    close_expired_shifts(&team.app.state).await.unwrap();

    let shift = get_shift(&team.owner, id).await;
    assert_eq!(shift["endedAt"], "2027-01-13T10:00:00Z");
    assert_eq!(shift["flags"], json!(["auto_closed"]));
    assert_eq!(count_pending_reviews(&team).await, 1);
}

#[sqlx::test]
async fn close_expired_shifts_leaves_a_shorter_shift_open(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, "2027-01-12T02:00:01Z").await;

    close_expired_shifts(&team.app.state).await.unwrap();

    assert_eq!(get_shift(&team.owner, id).await["endedAt"], json!(null));
}

#[sqlx::test]
async fn queued_earlier_end_replaces_the_automatic_end(pool: PgPool) {
    let team = create_team(pool).await;
    let id = create_auto_closed_shift(&team).await;

    let shift = end_shift(&team.staff, id, "2027-01-13T02:00:00Z").await;

    assert_eq!(
        (&shift["minutes"], &shift["flags"]),
        (&json!(480), &json!(["received_late"]))
    );
    assert_eq!(count_pending_reviews(&team).await, 0);
}

#[sqlx::test]
async fn later_end_keeps_the_automatic_end(pool: PgPool) {
    let team = create_team(pool).await;
    let id = create_auto_closed_shift(&team).await;

    let shift = end_shift(&team.staff, id, "2027-01-13T10:00:30Z").await;

    assert_eq!(
        (&shift["minutes"], &shift["flags"]),
        (&json!(960), &json!(["auto_closed"]))
    );
}

#[sqlx::test]
async fn queued_end_is_recorded_but_keeps_the_owners_correction(pool: PgPool) {
    let team = create_team(pool).await;
    let id = create_auto_closed_shift(&team).await;
    correct_shift(&team.owner, id, START_TIME, "2027-01-13T02:00:00Z")
        .await
        .expect_success();

    let shift = end_shift(&team.staff, id, "2027-01-13T01:00:00Z").await;

    assert_eq!(shift["minutes"], 480);
    assert_eq!(shift["endEvent"]["occurredAt"], "2027-01-13T01:00:00Z");
}

#[sqlx::test]
async fn end_open_shift_ends_it_now_without_a_flag(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    let id = team
        .app
        .insert_shift(&team.staff, "2027-01-12T15:00:00Z", None)
        .await;

    let mut connection = pool.acquire().await.unwrap();
    end_open_shift(&mut connection, team.staff.id, parse_time(START_TIME))
        .await
        .unwrap();

    let shift = get_shift(&team.owner, id).await;
    assert_eq!(
        (&shift["minutes"], &shift["flags"]),
        (&json!(180), &json!([]))
    );
}

#[sqlx::test]
async fn is_on_shift_covers_an_open_shift_for_16_hours(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    start_shift(&team.staff, START_TIME).await;
    let mut connection = pool.acquire().await.unwrap();

    for (time, expected) in [
        ("2027-01-12T17:59:59Z", false),
        (START_TIME, true),
        ("2027-01-13T10:00:00Z", true),
        ("2027-01-13T10:00:01Z", false),
    ] {
        let actual = is_on_shift(&mut connection, team.staff.id, parse_time(time))
            .await
            .unwrap();
        assert_eq!(actual, expected, "at {time}");
    }
}
