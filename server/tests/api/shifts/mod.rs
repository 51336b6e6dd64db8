mod closing;
mod corrections;
mod events;
mod export;
mod hours;
mod lists;
mod live_map;
mod pings;

use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{SITE, Team, TestResponse, TestUser};

pub async fn start_shift(staff: &TestUser, started_at: &str) -> Uuid {
    let id = Uuid::new_v4();
    let body = json!({"id": id, "startedAt": started_at});
    staff.post("/shifts", body).await.expect_success();
    id
}

pub async fn end_shift(staff: &TestUser, id: Uuid, ended_at: &str) -> Value {
    let body = json!({"endedAt": ended_at});
    staff
        .post(&format!("/shifts/{id}/end"), body)
        .await
        .expect_success()
}

async fn get_shift(user: &TestUser, id: Uuid) -> Value {
    user.get(&format!("/shifts/{id}")).await.expect_success()
}

async fn correct_shift(
    owner: &TestUser,
    id: Uuid,
    started_at: &str,
    ended_at: &str,
) -> TestResponse {
    let body =
        json!({"startedAt": started_at, "endedAt": ended_at, "reason": " Forgot to clock out "});
    owner.post(&format!("/shifts/{id}/corrections"), body).await
}

/// Each ping is a time and a latitude.
pub async fn send_pings(staff: &TestUser, shift_id: Uuid, pings: &[(&str, f64)]) -> TestResponse {
    let pings: Vec<_> = pings
        .iter()
        .map(|(at, lat)| json!({"at": at, "lat": lat, "lon": SITE.lon, "accuracyM": 8}))
        .collect();
    staff
        .post("/pings", json!({"shiftId": shift_id, "pings": pings}))
        .await
}

async fn count_pending_reviews(team: &Team) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM review_entries WHERE kind = 'auto_closed_shift' AND reviewed_at IS NULL")
        .fetch_one(&team.app.state.pool)
        .await
        .unwrap()
}

/// The value of `key` in each element of the JSON array.
fn collect_field(items: &Value, key: &str) -> Value {
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[key].clone())
        .collect()
}
