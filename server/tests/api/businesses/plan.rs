use fieldseal_server::businesses::{SetPlanArguments, run_set_plan};
use fieldseal_server::plans::Tier;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::outbox::support::deliver_mail;
use crate::staff::support::invite;
use crate::support::{Team, TestResponse, create_team};

async fn get_plan(team: &Team) -> Value {
    team.owner.get("/plan").await.expect_success()
}

async fn request_upgrade(team: &Team, tier: &str) -> TestResponse {
    team.owner
        .post("/plan/upgrade-requests", json!({"tier": tier}))
        .await
}

async fn set_professional_plan(
    team: &Team,
    business: &str,
    expires: Option<&str>,
) -> anyhow::Result<()> {
    let arguments = SetPlanArguments {
        business: business.to_owned(),
        tier: Tier::Professional,
        expires: expires.map(|date| date.parse().unwrap()),
    };
    run_set_plan(&team.app.state.pool, arguments).await
}

#[sqlx::test]
async fn plan_lists_the_limits_of_every_tier(pool: PgPool) {
    let plan = get_plan(&create_team(pool).await).await;

    assert_eq!(
        plan["tiers"],
        json!([
            {"tier": "basic", "limits": {"seatLimit": 3, "historyDays": 90, "hasReportLogo": false, "hasHoursExport": false}},
            {"tier": "professional", "limits": {"seatLimit": 10, "historyDays": 365, "hasReportLogo": true, "hasHoursExport": false}},
            {"tier": "business", "limits": {"seatLimit": 50, "historyDays": null, "hasReportLogo": true, "hasHoursExport": true}},
        ])
    );
}

#[sqlx::test]
async fn usage_counts_active_staff_and_open_invites(pool: PgPool) {
    let team = create_team(pool).await;
    invite(&team.owner, "jun@example.com")
        .await
        .expect_success();

    assert_eq!(
        get_plan(&team).await["usage"],
        json!({"activeStaffCount": 1, "openInviteCount": 1})
    );
}

#[sqlx::test]
async fn expired_plan_has_basic_limits(pool: PgPool) {
    let team = create_team(pool).await;
    set_professional_plan(&team, &team.owner.email, Some("2027-02-01"))
        .await
        .unwrap();

    team.app.set_time("2027-02-01T00:00:00Z");

    let plan = get_plan(&team).await;
    assert_eq!(
        json!([
            plan["tier"],
            plan["subscribedTier"],
            plan["isExpired"],
            plan["limits"]["seatLimit"]
        ]),
        json!(["basic", "professional", true, 3])
    );
    assert_eq!(
        team.owner.get("/me").await.body["business"]["isPlanExpired"],
        true
    );
}

#[sqlx::test]
async fn upgrade_request_grants_nothing(pool: PgPool) {
    let team = create_team(pool).await;

    request_upgrade(&team, "business").await.expect_success();

    let plan = get_plan(&team).await;
    assert_eq!(
        json!([plan["tier"], plan["requestedTier"]]),
        json!(["basic", "business"])
    );
}

#[sqlx::test]
async fn upgrade_request_mails_the_command_to_the_operator(pool: PgPool) {
    let team = create_team(pool).await;

    request_upgrade(&team, "business").await.expect_success();

    let message = &deliver_mail(&team.app).await[0];
    let command = format!(
        "fieldseal-server set-plan {} business",
        team.owner.business_id
    );
    assert!(
        message.contains("To: operator@fieldseal.example") && message.contains(&command),
        "{message}"
    );
}

#[sqlx::test]
async fn upgrade_request_rejects_a_lower_tier(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.set_tier(&team.owner, Tier::Business).await;

    request_upgrade(&team, "professional")
        .await
        .assert_field_error("tier", "invalid");
}

#[sqlx::test]
async fn sixth_upgrade_request_in_a_day_returns_429(pool: PgPool) {
    let team = create_team(pool).await;
    for _ in 0..5 {
        request_upgrade(&team, "business").await.expect_success();
    }

    request_upgrade(&team, "business")
        .await
        .assert_problem(429, "rate_limited");
}

#[sqlx::test]
async fn set_plan_by_id_fulfils_the_request(pool: PgPool) {
    let team = create_team(pool).await;
    request_upgrade(&team, "professional")
        .await
        .expect_success();

    set_professional_plan(&team, &team.owner.business_id.to_string(), None)
        .await
        .unwrap();

    let plan = get_plan(&team).await;
    assert_eq!(
        json!([plan["tier"], plan["requestedTier"], plan["expiresAt"]]),
        json!(["professional", null, null])
    );
}

#[sqlx::test]
async fn set_plan_names_an_unknown_business(pool: PgPool) {
    let team = create_team(pool).await;

    let error = set_professional_plan(&team, "nobody@example.com", None)
        .await
        .unwrap_err();

    assert_eq!(
        error.to_string(),
        "no business has the id or owner address \"nobody@example.com\""
    );
}
