use serde_json::json;
use sqlx::PgPool;

use super::support::{deactivate_staff, reactivate_staff};
use crate::auth::support::{
    PASSWORD, count_rows, create_team_with_passwords, delete_account, refresh_tokens, sign_in,
};
use crate::support::create_team;

#[sqlx::test]
async fn list_orders_active_staff_first_and_omits_the_owner(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.insert_staff(&team.owner, "Zoe Park").await;
    team.app.insert_staff(&team.owner, "daniel Okafor").await;
    deactivate_staff(&team).await.expect_success();

    let list = team.owner.get("/staff").await.expect_success();

    let names: Vec<_> = list["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|member| &member["name"])
        .collect();
    assert_eq!(names, ["daniel Okafor", "Zoe Park", "Maria Santos"]);
}

#[sqlx::test]
async fn member_has_their_shift_start_and_open_job_count(pool: PgPool) {
    let team = create_team(pool).await;
    team.app
        .insert_shift(&team.staff, "2027-01-12T16:00:00Z", None)
        .await;
    for status in ["assigned", "in_progress", "completed", "cancelled"] {
        team.app.insert_job(&team.staff, status).await;
    }

    let member = team
        .owner
        .get(&format!("/staff/{}", team.staff.id))
        .await
        .expect_success();

    assert_eq!(
        json!([member["shiftStartedAt"], member["openJobCount"]]),
        json!(["2027-01-12T16:00:00Z", 2])
    );
}

#[sqlx::test]
async fn deactivation_refuses_requests_refreshes_and_sign_ins(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    let session = sign_in(&team.app, &team.staff.email, PASSWORD)
        .await
        .expect_success();

    deactivate_staff(&team).await.expect_success();

    for response in [
        team.staff.get("/me").await,
        refresh_tokens(&team.app, &session).await,
        sign_in(&team.app, &team.staff.email, PASSWORD).await,
    ] {
        response.assert_problem(401, "account_deactivated");
    }
}

#[sqlx::test]
async fn deactivation_ends_the_shift_now(pool: PgPool) {
    let team = create_team(pool).await;
    team.app
        .insert_shift(&team.staff, "2027-01-12T16:00:00Z", None)
        .await;

    deactivate_staff(&team).await.expect_success();

    assert_eq!(
        count_rows(&team.app, "shifts WHERE ended_at = '2027-01-12T18:00:00Z'").await,
        1
    );
}

#[sqlx::test]
async fn repeated_deactivation_succeeds(pool: PgPool) {
    let team = create_team(pool).await;
    deactivate_staff(&team).await.expect_success();

    assert_eq!(
        deactivate_staff(&team).await.expect_success()["active"],
        false
    );
}

#[sqlx::test]
async fn owner_cannot_be_deactivated(pool: PgPool) {
    let team = create_team(pool).await;

    let response = team
        .owner
        .post(&format!("/staff/{}/deactivate", team.owner.id), json!({}))
        .await;

    response.assert_problem(404, "not_found");
    assert_eq!(team.owner.get("/me").await.status, 200);
}

#[sqlx::test]
async fn reactivation_restores_sign_in(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    deactivate_staff(&team).await.expect_success();

    reactivate_staff(&team).await.expect_success();

    assert_eq!(
        sign_in(&team.app, &team.staff.email, PASSWORD).await.status,
        200
    );
}

#[sqlx::test]
async fn deleted_account_cannot_be_reactivated(pool: PgPool) {
    let team = create_team_with_passwords(pool).await;
    delete_account(&team.staff).await;

    reactivate_staff(&team)
        .await
        .assert_problem(422, "account_deleted");
}
