use chrono::TimeDelta;
use fieldseal_server::plans::Tier;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::support::{get_id, get_job, list_titles, send_action};
use crate::support::{Team, create_team};

/// The job closed 90 days and one second ago.
async fn create_team_with_hidden_job(pool: PgPool) -> (Team, Value) {
    let team = create_team(pool).await;
    let job = get_job(
        &team.owner,
        team.app.insert_job(&team.staff, "completed").await,
    )
    .await;
    team.app
        .advance_time(TimeDelta::days(90) + TimeDelta::seconds(1));
    (team, job)
}

/// The numbers of listed and of hidden jobs in each list that can hold the job.
async fn collect_list_counts(team: &Team, job: &Value) -> Vec<(usize, i64)> {
    let customer_filter = format!("customerId={}", job["customerId"].as_str().unwrap());
    let mut counts = Vec::new();
    for (user, query) in [
        (&team.owner, "view=past"),
        (&team.owner, "q=deep"),
        (&team.owner, "from=2027-01-12&to=2027-01-12"),
        (&team.owner, &customer_filter),
        (&team.staff, "status=completed"),
    ] {
        let page = user.get(&format!("/jobs?{query}")).await.expect_success();
        counts.push((
            page["items"].as_array().unwrap().len(),
            page["hiddenCount"].as_i64().unwrap(),
        ));
    }
    counts
}

async fn get_customer_totals(team: &Team, job: &Value) -> Value {
    let path = format!("/customers/{}", job["customerId"].as_str().unwrap());
    let customer = team.owner.get(&path).await.expect_success();
    json!([
        customer["jobCount"],
        customer["lastVisitAt"],
        customer["isDeletable"]
    ])
}

#[sqlx::test]
async fn lists_count_a_hidden_job_without_returning_it(pool: PgPool) {
    let (team, job) = create_team_with_hidden_job(pool).await;

    assert_eq!(collect_list_counts(&team, &job).await, [(0, 1); 5]);
}

#[sqlx::test]
async fn routes_by_id_return_404_for_a_hidden_job(pool: PgPool) {
    let (team, job) = create_team_with_hidden_job(pool).await;
    let (job_id, owner, staff) = (get_id(&job), &team.owner, &team.staff);
    let path = format!("/jobs/{job_id}");

    owner.get(&path).await.assert_problem(404, "not_found");
    staff.get(&path).await.assert_problem(404, "not_found");
    owner.put(&path, job).await.assert_problem(404, "not_found");
    for (user, action) in [
        (owner, "assign"),
        (owner, "cancel"),
        (staff, "start"),
        (staff, "complete"),
        (staff, "blockers"),
    ] {
        let response = send_action(user, job_id, action, json!({"assigneeId": staff.id})).await;
        response.assert_problem(404, "not_found");
    }
}

#[sqlx::test]
async fn customer_totals_omit_a_hidden_job_that_still_blocks_deletion(pool: PgPool) {
    let (team, job) = create_team_with_hidden_job(pool).await;

    assert_eq!(
        get_customer_totals(&team, &job).await,
        json!([0, null, false])
    );
}

#[sqlx::test]
async fn hidden_job_returns_after_an_upgrade(pool: PgPool) {
    let (team, job) = create_team_with_hidden_job(pool).await;

    team.app.set_tier(&team.owner, Tier::Professional).await;

    assert_eq!(get_job(&team.owner, get_id(&job)).await, job);
    assert_eq!(collect_list_counts(&team, &job).await, [(1, 0); 5]);
    assert_eq!(
        get_customer_totals(&team, &job).await,
        json!([1, "2027-01-12T18:00:00Z", false])
    );
}

#[sqlx::test]
async fn job_closed_exactly_90_days_ago_is_visible(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.insert_job(&team.staff, "cancelled").await;
    team.app.advance_time(TimeDelta::days(90));

    assert_eq!(
        list_titles(&team.owner, "view=past").await,
        ["Move-out deep clean"]
    );
}

#[sqlx::test]
async fn open_job_is_never_hidden(pool: PgPool) {
    let team = create_team(pool).await;
    team.app.insert_job(&team.staff, "assigned").await;
    team.app.advance_time(TimeDelta::days(400));

    assert_eq!(
        list_titles(&team.owner, "view=today").await,
        ["Move-out deep clean"]
    );
}

#[sqlx::test]
async fn hidden_count_omits_the_jobs_of_other_staff(pool: PgPool) {
    let (team, _) = create_team_with_hidden_job(pool).await;
    let colleague = team.app.insert_staff(&team.owner, "Jun Li").await;

    assert_eq!(
        colleague.get("/jobs?view=past").await.expect_success()["hiddenCount"],
        0
    );
}
