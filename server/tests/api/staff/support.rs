use serde_json::{Value, json};

use crate::auth::support::{PASSWORD, post_anonymously};
use crate::support::{Team, TestApp, TestClient, TestResponse};

pub async fn invite(owner: &TestClient, email: &str) -> TestResponse {
    owner.post("/invites", json!({"email": email})).await
}

/// `invite` holds the code and the address.
pub async fn redeem_invite(app: &TestApp, invite: &Value) -> TestResponse {
    let body = json!({"code": invite["code"], "email": invite["email"], "name": "Jun Li", "password": PASSWORD});
    post_anonymously(app, "/invites/redeem", body).await
}

pub async fn deactivate_staff(team: &Team) -> TestResponse {
    team.owner
        .post(&format!("/staff/{}/deactivate", team.staff.id), json!({}))
        .await
}

pub async fn reactivate_staff(team: &Team) -> TestResponse {
    team.owner
        .post(&format!("/staff/{}/reactivate", team.staff.id), json!({}))
        .await
}

pub async fn add_staff(team: &Team, staff_count: usize) {
    for _ in 0..staff_count {
        team.app.insert_staff(&team.owner, "Daniel Okafor").await;
    }
}
