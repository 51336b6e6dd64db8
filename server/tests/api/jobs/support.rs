use serde_json::{Value, json};
use uuid::Uuid;

use crate::media::support::upload_photo;
use crate::support::{SITE, START_TIME, Team, TestResponse, TestUser};

/// A body that equals the job of `TestApp::insert_job`, apart from `overrides`.
pub fn build_job_input(customer_id: impl ToString, overrides: Value) -> Value {
    let mut input = json!({
        "id": Uuid::new_v4(),
        "title": "Move-out deep clean",
        "customerId": customer_id.to_string(),
        "siteAddress": "418 Alder Street, Eastbrook",
        "siteLat": SITE.lat,
        "siteLon": SITE.lon,
        "scheduledAt": START_TIME,
        "notes": "Door code 4821",
    });
    merge_fields(&mut input, overrides);
    input
}

fn merge_fields(target: &mut Value, overrides: Value) {
    for (field, value) in overrides.as_object().unwrap() {
        target[field] = value.clone();
    }
}

pub async fn create_job(team: &Team, overrides: Value) -> TestResponse {
    let customer_id = team.app.insert_customer(&team.owner).await;
    let input = build_job_input(customer_id, overrides);
    team.owner.post("/jobs", input).await
}

/// Creates a job of `team.staff` and returns its id.
pub async fn schedule_job(team: &Team, title: &str, scheduled_at: &str) -> Uuid {
    let input = json!({"title": title, "scheduledAt": scheduled_at, "assigneeId": team.staff.id});
    get_id(&create_job(team, input).await.expect_success())
}

pub async fn edit_job(team: &Team, job_id: Uuid, overrides: Value) -> TestResponse {
    let mut input = get_job(&team.owner, job_id).await;
    merge_fields(&mut input, overrides);
    team.owner.put(&format!("/jobs/{job_id}"), input).await
}

pub async fn get_job(user: &TestUser, job_id: Uuid) -> Value {
    user.get(&format!("/jobs/{job_id}")).await.expect_success()
}

/// Sends a body that every action accepts, with `overrides`.
pub async fn send_action(
    user: &TestUser,
    job_id: Uuid,
    action: &str,
    overrides: Value,
) -> TestResponse {
    let mut body = json!({"occurredAt": START_TIME, "reason": "no_access"});
    merge_fields(&mut body, overrides);
    user.post(&format!("/jobs/{job_id}/{action}"), body).await
}

pub async fn reassign_job(team: &Team, job_id: Uuid, assignee: &TestUser) {
    let body = json!({"assigneeId": assignee.id});
    send_action(&team.owner, job_id, "assign", body)
        .await
        .expect_success();
}

pub async fn open_shift(team: &Team, staff: &TestUser) {
    team.app
        .insert_shift(staff, "2027-01-12T16:00:00Z", None)
        .await;
}

pub async fn insert_job_with_media(team: &Team, status: &str) -> Uuid {
    let job_id = team.app.insert_job(&team.staff, status).await;
    upload_photo(&team.staff, job_id, "before").await;
    upload_photo(&team.staff, job_id, "after").await;
    job_id
}

pub fn get_id(record: &Value) -> Uuid {
    record["id"].as_str().unwrap().parse().unwrap()
}

pub fn collect_texts(records: &Value, field: &str) -> Vec<String> {
    let records = records.as_array().unwrap().iter();
    records
        .map(|record| record[field].as_str().unwrap().to_owned())
        .collect()
}

pub async fn list_titles(user: &TestUser, query: &str) -> Vec<String> {
    let page = user.get(&format!("/jobs?{query}")).await.expect_success();
    collect_texts(&page["items"], "title")
}

pub async fn list_event_kinds(user: &TestUser, job_id: Uuid) -> Vec<String> {
    collect_texts(&get_job(user, job_id).await["timeline"], "kind")
}
