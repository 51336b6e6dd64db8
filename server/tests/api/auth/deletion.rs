use chrono::TimeDelta;
use fieldseal_server::businesses::purge_deleted_businesses;
use serde_json::json;
use sqlx::PgPool;

use super::support::{
    PASSWORD, count_rows, create_team_with_passwords, delete_account, post_anonymously, sign_in,
    sign_up,
};
use crate::support::{Team, TestResponse, TestUser};

async fn create_deleted_team(pool: PgPool) -> Team {
    let team = create_team_with_passwords(pool).await;
    team.app.insert_job(&team.staff, "completed").await;
    delete_account(&team.owner).await;
    team
}

async fn restore_business(team: &Team, user: &TestUser) -> TestResponse {
    post_anonymously(
        &team.app,
        "/auth/restore",
        json!({"email": user.email, "password": PASSWORD}),
    )
    .await
}

#[sqlx::test]
async fn deletion_needs_the_password(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;

    let response = team
        .owner
        .post("/me/deletion", json!({"password": "wrong password"}))
        .await;

    response.assert_field_error("password", "incorrect");
    assert_eq!(team.owner.get("/me").await.status, 200);
}

#[sqlx::test]
async fn owner_deletion_ends_all_access(pool: PgPool) {
    let team = create_deleted_team(pool).await;

    team.owner
        .get("/me")
        .await
        .assert_problem(401, "unauthorized");
    team.staff
        .get("/me")
        .await
        .assert_problem(401, "unauthorized");
}

#[sqlx::test]
async fn owner_deletion_ends_open_shifts(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    team.app
        .insert_shift(&team.staff, "2027-01-12T16:00:00Z", None)
        .await;

    delete_account(&team.owner).await;

    assert_eq!(
        count_rows(&team.app, "shifts WHERE ended_at = '2027-01-12T18:00:00Z'").await,
        1
    );
}

#[sqlx::test]
async fn sign_in_offers_a_restore_only_to_the_owner(pool: PgPool) {
    let team = create_deleted_team(pool).await;

    sign_in(&team.app, &team.owner.email, PASSWORD)
        .await
        .assert_problem(403, "business_restorable");
    sign_in(&team.app, &team.staff.email, PASSWORD)
        .await
        .assert_problem(403, "business_deleted");
}

#[sqlx::test]
async fn restore_on_day_29_brings_back_staff_and_records(pool: PgPool) {
    let team = create_deleted_team(pool).await;
    team.app.advance_time(TimeDelta::days(29));
    purge_deleted_businesses(&team.app.state).await.unwrap();

    restore_business(&team, &team.owner).await.expect_success();

    assert_eq!(
        sign_in(&team.app, &team.staff.email, PASSWORD).await.status,
        200
    );
    assert_eq!(count_rows(&team.app, "jobs").await, 1);
}

#[sqlx::test]
async fn restore_is_refused_to_staff(pool: PgPool) {
    let team = create_deleted_team(pool).await;

    restore_business(&team, &team.staff)
        .await
        .assert_problem(403, "forbidden");
}

#[sqlx::test]
async fn restore_is_refused_after_30_days(pool: PgPool) {
    let team = create_deleted_team(pool).await;

    team.app.advance_time(TimeDelta::days(30));

    restore_business(&team, &team.owner)
        .await
        .assert_problem(401, "invalid_credentials");
}

#[sqlx::test]
async fn purge_removes_the_records_and_files_of_that_business_only(pool: PgPool) {
    let team = create_deleted_team(pool).await;
    let other_owner = team.app.insert_owner().await;
    let keys = [&team.owner, &other_owner]
        .map(|owner| format!("businesses/{}/file.jpg", owner.business_id));
    for key in &keys {
        team.app
            .state
            .storage
            .put_bytes(key, "bytes")
            .await
            .unwrap();
    }
    team.app.advance_time(TimeDelta::days(30));

    purge_deleted_businesses(&team.app.state).await.unwrap();

    assert_eq!(
        keys.map(|key| team.app.get_object_path(&key).exists()),
        [false, true]
    );
    assert_eq!(
        [
            count_rows(&team.app, "jobs").await,
            count_rows(&team.app, "users").await
        ],
        [0, 1]
    );
}

#[sqlx::test]
async fn staff_deletion_keeps_only_the_name(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    let contact =
        json!({"name": "Maria Santos", "email": team.staff.email, "phone": "+15415550142"});
    team.staff.put("/me", contact).await.expect_success();

    delete_account(&team.staff).await;

    assert_eq!(
        team.owner
            .get(&format!("/staff/{}", team.staff.id))
            .await
            .body,
        json!({"id": team.staff.id, "name": "Maria Santos", "email": null, "phone": null, "active": false,
               "isDeleted": true, "shiftStartedAt": null, "openJobCount": 0})
    );
}

#[sqlx::test]
async fn staff_deletion_removes_pings_and_keeps_work_records(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    team.app.insert_job(&team.staff, "completed").await;
    let shift_id = team
        .app
        .insert_shift(&team.staff, "2027-01-12T16:00:00Z", None)
        .await;
    let pings =
        json!([{"lat": 44.05, "lon": -123.08, "accuracyM": 6, "at": "2027-01-12T17:00:00Z"}]);
    let result = team
        .staff
        .post("/pings", json!({"shiftId": shift_id, "pings": pings}))
        .await;
    assert_eq!(result.body["acceptedCount"], 1);

    delete_account(&team.staff).await;

    assert_eq!(count_rows(&team.app, "location_pings").await, 0);
    assert_eq!(
        [
            count_rows(&team.app, "jobs").await,
            count_rows(&team.app, "shifts").await
        ],
        [1, 1]
    );
}

#[sqlx::test]
async fn staff_deletion_frees_the_address(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;

    delete_account(&team.staff).await;

    team.staff
        .get("/me")
        .await
        .assert_problem(401, "unauthorized");
    assert_eq!(
        sign_up(&team.app, json!({"email": team.staff.email}))
            .await
            .status,
        200
    );
}
