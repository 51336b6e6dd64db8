use fieldseal_server::plans::Tier;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{collect_field, start_shift};
use crate::support::{START_TIME, Team, create_team};

async fn insert_old_shift(team: &Team) -> Uuid {
    team.app
        .insert_shift(
            &team.staff,
            "2026-10-01T16:00:00Z",
            Some("2026-10-01T20:00:00Z"),
        )
        .await
}

#[sqlx::test]
async fn list_shifts_pages_newest_first(pool: PgPool) {
    let team = create_team(pool).await;
    let older_id = team
        .app
        .insert_shift(
            &team.staff,
            "2027-01-11T16:00:00Z",
            Some("2027-01-11T20:00:00Z"),
        )
        .await;
    let newer_id = start_shift(&team.staff, START_TIME).await;

    let first = team.owner.get("/shifts?limit=1").await.expect_success();
    let path = format!(
        "/shifts?limit=1&cursor={}",
        first["nextCursor"].as_str().unwrap()
    );
    let second = team.owner.get(&path).await.expect_success();

    assert_eq!(collect_field(&first["items"], "id"), json!([newer_id]));
    assert_eq!(collect_field(&second["items"], "id"), json!([older_id]));
    assert_eq!(second["nextCursor"], json!(null));
}

#[sqlx::test]
async fn staff_cannot_read_a_colleagues_shifts(pool: PgPool) {
    let team = create_team(pool).await;
    let id = start_shift(&team.staff, START_TIME).await;
    let colleague = team.app.insert_staff(&team.owner, "Daniel Okafor").await;

    let list = colleague
        .get(&format!("/shifts?userId={}", team.staff.id))
        .await;
    let detail = colleague.get(&format!("/shifts/{id}")).await;

    assert_eq!(list.body["items"], json!([]));
    detail.assert_problem(404, "not_found");
}

#[sqlx::test]
async fn history_window_hides_a_shift_from_list_lookup_and_totals(pool: PgPool) {
    let team = create_team(pool).await;
    let id = insert_old_shift(&team).await;

    let list = team.owner.get("/shifts").await.expect_success();
    let hours = team
        .owner
        .get("/hours?period=month&offset=3")
        .await
        .expect_success();

    assert_eq!(
        list,
        json!({"items": [], "nextCursor": null, "hiddenCount": 1})
    );
    assert_eq!(
        (&hours["totalMinutes"], &hours["hiddenCount"]),
        (&json!(0), &json!(1))
    );
    team.owner
        .get(&format!("/shifts/{id}"))
        .await
        .assert_problem(404, "not_found");
}

#[sqlx::test]
async fn upgrade_reveals_a_hidden_shift(pool: PgPool) {
    let team = create_team(pool).await;
    insert_old_shift(&team).await;

    team.app.set_tier(&team.owner, Tier::Professional).await;

    assert_eq!(
        team.owner.get("/hours?period=month&offset=3").await.body["totalMinutes"],
        240
    );
}
