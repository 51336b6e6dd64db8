use chrono::TimeDelta;
use fieldseal_server::businesses::set_plan;
use fieldseal_server::plans::Tier;
use futures_util::future::join_all;
use sqlx::PgPool;

use super::support::{add_staff, deactivate_staff, invite, reactivate_staff, redeem_invite};
use crate::auth::support::count_rows;
use crate::support::{Team, create_team};

const EMAIL: &str = "jun@example.com";

async fn create_team_of(pool: PgPool, staff_count: usize) -> Team {
    let team = create_team(pool).await;
    add_staff(&team, staff_count - 1).await;
    team
}

async fn expire_professional_plan(team: &Team) {
    let state = &team.app.state;
    set_plan(
        &state.pool,
        team.owner.business_id,
        Tier::Professional,
        Some(state.now()),
    )
    .await
    .unwrap();
}

#[sqlx::test]
async fn each_tier_refuses_the_invite_after_its_last_seat(pool: PgPool) {
    for (tier, seat_limit) in [
        (Tier::Basic, 3),
        (Tier::Professional, 10),
        (Tier::Business, 50),
    ] {
        let team = create_team_of(pool.clone(), seat_limit - 1).await;
        team.app.set_tier(&team.owner, tier).await;

        invite(&team.owner, "last@example.com")
            .await
            .expect_success();

        invite(&team.owner, EMAIL)
            .await
            .assert_problem(403, "seat_limit_reached");
    }
}

#[sqlx::test]
async fn twenty_simultaneous_invites_for_one_seat_create_one(pool: PgPool) {
    let team = create_team_of(pool, 2).await;
    let emails: Vec<_> = (0..20)
        .map(|index| format!("staff{index}@example.com"))
        .collect();

    let responses = join_all(emails.iter().map(|email| invite(&team.owner, email))).await;

    let count_status = |status| {
        responses
            .iter()
            .filter(|response| response.status.as_u16() == status)
            .count()
    };
    assert_eq!([count_status(200), count_status(403)], [1, 19]);
    assert_eq!(
        [
            count_rows(&team.app, "invites").await,
            count_rows(&team.app, "outgoing_mail").await
        ],
        [1, 1]
    );
}

#[sqlx::test]
async fn expired_invite_frees_its_seat(pool: PgPool) {
    let team = create_team_of(pool, 2).await;
    invite(&team.owner, "first@example.com")
        .await
        .expect_success();

    team.app.advance_time(TimeDelta::days(7));

    assert_eq!(invite(&team.owner, EMAIL).await.status, 200);
}

#[sqlx::test]
async fn deactivation_frees_a_seat_that_reactivation_needs(pool: PgPool) {
    let team = create_team_of(pool, 3).await;
    deactivate_staff(&team).await.expect_success();
    invite(&team.owner, EMAIL).await.expect_success();

    reactivate_staff(&team)
        .await
        .assert_problem(403, "seat_limit_reached");

    team.staff
        .get("/me")
        .await
        .assert_problem(401, "account_deactivated");
}

#[sqlx::test]
async fn invite_for_the_last_seat_can_be_redeemed(pool: PgPool) {
    let team = create_team_of(pool, 2).await;
    let invite = invite(&team.owner, EMAIL).await.expect_success();

    assert_eq!(redeem_invite(&team.app, &invite).await.status, 200);
}

#[sqlx::test]
async fn expired_plan_blocks_invites_and_locks_nobody_out(pool: PgPool) {
    let team = create_team_of(pool, 5).await;

    expire_professional_plan(&team).await;

    invite(&team.owner, EMAIL)
        .await
        .assert_problem(403, "seat_limit_reached");
    assert_eq!(team.staff.get("/me").await.status, 200);
}

#[sqlx::test]
async fn simultaneous_redemptions_after_expiry_fill_only_the_free_seat(pool: PgPool) {
    let team = create_team_of(pool, 2).await;
    team.app.set_tier(&team.owner, Tier::Professional).await;
    let invites =
        join_all(["a@example.com", "b@example.com"].map(|email| invite(&team.owner, email))).await;
    expire_professional_plan(&team).await;

    let responses = join_all(
        invites
            .iter()
            .map(|invite| redeem_invite(&team.app, &invite.body)),
    )
    .await;

    let mut statuses: Vec<_> = responses
        .iter()
        .map(|response| response.status.as_u16())
        .collect();
    statuses.sort();
    assert_eq!(statuses, [200, 403]);
}
