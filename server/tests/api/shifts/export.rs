use fieldseal_server::plans::Tier;
use sqlx::PgPool;

use super::start_shift;
use crate::support::{START_TIME, Team, create_team};

async fn export_hours(team: &Team) -> String {
    team.app.set_tier(&team.owner, Tier::Business).await;
    String::from_utf8(team.owner.get("/hours/export").await.bytes.to_vec()).unwrap()
}

#[sqlx::test]
async fn export_hours_returns_403_below_the_business_tier(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.set_tier(&team.owner, Tier::Professional).await;

    team.owner
        .get("/hours/export")
        .await
        .assert_problem(403, "plan_upgrade_required");
}

#[sqlx::test]
async fn export_hours_writes_one_row_per_shift_for_excel(pool: PgPool) {
    let team = create_team(pool).await;
    let staff = team.app.insert_staff(&team.owner, "Núñez, Zoë").await;
    let shift_id = team
        .app
        .insert_shift(&staff, "2027-01-11T06:00:40Z", Some("2027-01-11T14:20:10Z"))
        .await;

    assert_eq!(
        export_hours(&team).await,
        format!(
            "\u{feff}Staff,Start,End,Minutes,Hours,Shift minutes,Flags,Staff ID,Shift ID\r\n\
             \"Núñez, Zoë\",2027-01-10T22:00:00-08:00,2027-01-11T06:20:00-08:00,380,6.33,500,,{},{shift_id}\r\n",
            staff.id
        )
    );
}

#[sqlx::test]
async fn export_hours_leaves_an_open_shift_without_minutes(pool: PgPool) {
    let team = create_team(pool).await;
    start_shift(&team.staff, START_TIME).await;

    assert!(
        export_hours(&team)
            .await
            .contains("\r\nMaria Santos,2027-01-12T10:00:00-08:00,,,,,open,")
    );
}

#[sqlx::test]
async fn export_hours_keeps_a_name_from_running_as_a_formula(pool: PgPool) {
    let team = create_team(pool).await;
    start_shift(
        &team.app.insert_staff(&team.owner, "=1+1").await,
        START_TIME,
    )
    .await;

    assert!(export_hours(&team).await.contains("\r\n'=1+1,"));
}
