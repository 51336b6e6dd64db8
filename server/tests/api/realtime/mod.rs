mod instance;

use chrono::TimeDelta;
use fieldseal_server::realtime::{LiveEvent, publish_event};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use self::instance::Instance;
use crate::shifts::{end_shift, send_pings, start_shift};
use crate::support::{START_TIME, Team, TestUser, create_team};

/// Requests go to `team.app`, and sockets to a second instance.
async fn start_two_instances(pool: PgPool) -> (Team, Instance) {
    let team = create_team(pool).await;
    let instance = Instance::start(&team.app).await;
    (team, instance)
}

async fn publish_to_user(team: &Team, user: &TestUser, event: LiveEvent) {
    let mut connection = team.app.state.pool.acquire().await.unwrap();
    publish_event(&mut connection, user.business_id, Some(user.id), event)
        .await
        .unwrap();
}

/// Events arrive in order, so a socket that receives this one next has received nothing before it.
async fn publish_sentinel(team: &Team, user: &TestUser) -> Value {
    let job_id = Uuid::new_v4();
    publish_to_user(team, user, LiveEvent::JobChanged { job_id }).await;
    json!({"type": "job_changed", "jobId": job_id})
}

#[sqlx::test]
async fn ping_reaches_an_owner_on_another_instance(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let shift_id = team
        .app
        .insert_shift(&team.staff, "2027-01-12T17:00:00Z", None)
        .await;
    let mut socket = instance.connect_user(&team.owner).await;

    send_pings(
        &team.staff,
        shift_id,
        &[(START_TIME, 44.5), ("2027-01-12T17:59:00Z", 44.4)],
    )
    .await
    .expect_success();

    assert_eq!(
        socket.receive_event().await,
        json!({
            "type": "position", "userId": team.staff.id, "shiftId": shift_id,
            "position": {"lat": 44.5, "lon": -123.08675, "accuracyM": 8.0, "at": START_TIME},
        })
    );
}

#[sqlx::test]
async fn shift_and_ping_reach_no_colleague_and_no_other_business(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let other_owner = team.app.insert_owner().await;
    let colleague = team.app.insert_staff(&team.owner, "Daniel Okafor").await;
    let other_owner_socket = instance.connect_user(&other_owner).await;
    let colleague_socket = instance.connect_user(&colleague).await;

    let shift_id = start_shift(&team.staff, START_TIME).await;
    send_pings(&team.staff, shift_id, &[(START_TIME, 44.5)])
        .await
        .expect_success();

    for (user, mut socket) in [
        (other_owner, other_owner_socket),
        (colleague, colleague_socket),
    ] {
        let sentinel = publish_sentinel(&team, &user).await;
        assert_eq!(socket.receive_event().await, sentinel);
    }
}

#[sqlx::test]
async fn late_ping_publishes_no_position(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let shift_id = team
        .app
        .insert_shift(&team.staff, "2027-01-12T17:00:00Z", None)
        .await;
    let mut socket = instance.connect_user(&team.owner).await;
    send_pings(&team.staff, shift_id, &[(START_TIME, 44.5)])
        .await
        .expect_success();
    socket.receive_event().await;

    send_pings(&team.staff, shift_id, &[("2027-01-12T17:55:00Z", 44.0)])
        .await
        .expect_success();

    let sentinel = publish_sentinel(&team, &team.owner).await;
    assert_eq!(socket.receive_event().await, sentinel);
}

#[sqlx::test]
async fn shift_change_reaches_the_owner_and_its_user(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let shift_id = team.app.insert_shift(&team.staff, START_TIME, None).await;
    let sockets = [
        instance.connect_user(&team.owner).await,
        instance.connect_user(&team.staff).await,
    ];

    end_shift(&team.staff, shift_id, START_TIME).await;

    for mut socket in sockets {
        assert_eq!(
            socket.receive_event().await,
            json!({"type": "shift_changed", "shiftId": shift_id})
        );
    }
}

#[sqlx::test]
async fn lost_listener_sends_resync_and_resumes(pool: PgPool) {
    let (team, instance) = start_two_instances(pool.clone()).await;
    let mut socket = instance.connect_user(&team.owner).await;

    sqlx::query(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND query LIKE 'LISTEN %'",
    )
    .execute(&pool)
    .await
    .unwrap();

    assert_eq!(socket.receive_event().await, json!({"type": "resync"}));
    let sentinel = publish_sentinel(&team, &team.owner).await;
    assert_eq!(socket.receive_event().await, sentinel);
}

#[sqlx::test]
async fn socket_closes_for_an_invalid_token(pool: PgPool) {
    let (_team, instance) = start_two_instances(pool).await;
    let mut socket = instance.open_socket().await;

    socket.send_json(json!({"accessToken": "invalid"})).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"close": [4401, "unauthorized"]})
    );
}

#[sqlx::test]
async fn socket_closes_without_credentials(pool: PgPool) {
    let (_team, instance) = start_two_instances(pool).await;

    let mut socket = instance.open_socket().await;

    assert_eq!(
        socket.receive_event().await,
        json!({"close": [1008, "authentication_timeout"]})
    );
}

#[sqlx::test]
async fn socket_closes_for_a_message_over_4096_bytes(pool: PgPool) {
    let (_team, instance) = start_two_instances(pool).await;
    let mut socket = instance.open_socket().await;

    socket
        .send_json(json!({"accessToken": "a".repeat(4096)}))
        .await;

    assert_eq!(
        socket.receive_event().await,
        json!({"close": [1008, "invalid_message"]})
    );
}

#[sqlx::test]
async fn socket_closes_instead_of_delivering_after_token_expiry(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let mut socket = instance.connect_user(&team.owner).await;

    team.app.advance_time(TimeDelta::minutes(15));
    publish_sentinel(&team, &team.owner).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"close": [4401, "unauthorized"]})
    );
}

#[sqlx::test]
async fn idle_socket_closes_at_token_expiry(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let access_token = team.owner.create_access_token();
    team.app
        .advance_time(TimeDelta::minutes(15) - TimeDelta::milliseconds(10));
    let mut socket = instance.open_socket().await;

    socket.send_json(json!({"accessToken": access_token})).await;

    assert_eq!(socket.receive_event().await, json!({"type": "ready"}));
    assert_eq!(
        socket.receive_event().await,
        json!({"close": [4401, "unauthorized"]})
    );
}

#[sqlx::test]
async fn socket_closes_on_deactivation(pool: PgPool) {
    let (team, instance) = start_two_instances(pool.clone()).await;
    let mut socket = instance.connect_user(&team.staff).await;

    sqlx::query("UPDATE users SET active = false WHERE role = 'staff'")
        .execute(&pool)
        .await
        .unwrap();
    publish_to_user(
        &team,
        &team.staff,
        LiveEvent::StaffChanged {
            user_id: team.staff.id,
        },
    )
    .await;

    assert_eq!(
        socket.receive_event().await,
        json!({"close": [4401, "account_deactivated"]})
    );
}

#[sqlx::test]
async fn socket_closes_on_shutdown(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let mut socket = instance.connect_user(&team.owner).await;

    instance.shutdown.cancel();

    assert_eq!(
        socket.receive_event().await,
        json!({"close": [1012, "shutting_down"]})
    );
}

#[sqlx::test]
async fn socket_21_of_one_user_is_refused(pool: PgPool) {
    let (team, instance) = start_two_instances(pool).await;
    let mut open_sockets = Vec::new();
    for _ in 0..20 {
        open_sockets.push(instance.connect_user(&team.owner).await);
    }

    let mut socket = instance.send_credentials(&team.owner).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"close": [1013, "too_many_sockets"]})
    );
}
