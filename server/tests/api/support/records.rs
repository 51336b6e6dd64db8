//! Inserts records directly, so a test depends only on the routes that it exercises.

use fieldseal_server::businesses::set_plan;
use fieldseal_server::http::Role;
use fieldseal_server::plans::Tier;
use fieldseal_server::position::Position;
use sqlx::PgPool;
use uuid::Uuid;

use super::{TestApp, TestClient, TestUser, create_test_app, parse_time};

/// The site of every inserted job.
pub const SITE: Position = Position {
    lat: 44.05207,
    lon: -123.08675,
};

/// A business on Basic with its owner and one staff member.
pub struct Team {
    pub app: TestApp,
    pub owner: TestUser,
    pub staff: TestUser,
}

pub async fn create_team(pool: PgPool) -> Team {
    let app = create_test_app(pool);
    let owner = app.insert_owner().await;
    let staff = app.insert_staff(&owner, "Maria Santos").await;
    Team { app, owner, staff }
}

impl TestApp {
    /// Creates a new business. The user has no password.
    pub async fn insert_owner(&self) -> TestUser {
        let business_id = Uuid::new_v4();
        sqlx::query(
            "INSERT INTO businesses (id, name, time_zone, country, created_at)
             VALUES ($1, 'Brightside Cleaning', 'America/Los_Angeles', 'US', $2)",
        )
        .bind(business_id)
        .bind(self.state.now())
        .execute(&self.state.pool)
        .await
        .unwrap();
        self.insert_user(business_id, Role::Owner, "Alex Morgan")
            .await
    }

    pub async fn insert_staff(&self, owner: &TestUser, name: &str) -> TestUser {
        self.insert_user(owner.business_id, Role::Staff, name).await
    }

    async fn insert_user(&self, business_id: Uuid, role: Role, name: &str) -> TestUser {
        let (id, session_id) = (Uuid::new_v4(), Uuid::new_v4());
        let email = format!("{id}@example.com");
        sqlx::query(
            "WITH inserted_user AS (
                 INSERT INTO users (id, business_id, role, name, email, email_confirmed_at, created_at)
                 VALUES ($1, $2, $3, $4, $5, $6, $6)
             )
             INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at)
             VALUES ($7, $1, uuid_send($7), '2100-01-01')",
        )
        .bind(id)
        .bind(business_id)
        .bind(role)
        .bind(name)
        .bind(&email)
        .bind(self.state.now())
        .bind(session_id)
        .execute(&self.state.pool)
        .await
        .unwrap();
        TestUser {
            id,
            business_id,
            email,
            client: TestClient::new(self.clone(), Some(session_id)),
        }
    }

    pub async fn set_tier(&self, owner: &TestUser, tier: Tier) {
        set_plan(&self.state.pool, owner.business_id, tier, None)
            .await
            .unwrap();
    }

    pub async fn insert_customer(&self, member: &TestUser) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO customers (id, business_id, name, email, created_at)
             VALUES (gen_random_uuid(), $1, 'Hannah Reyes', 'hannah@example.com', $2) RETURNING id",
        )
        .bind(member.business_id)
        .bind(self.state.now())
        .fetch_one(&self.state.pool)
        .await
        .unwrap()
    }

    /// A job of a new customer, scheduled now. A started job started an hour ago; a closed one closed now.
    pub async fn insert_job(&self, assignee: &TestUser, status: &str) -> Uuid {
        sqlx::query_scalar(
            "WITH job AS (
                 INSERT INTO jobs (id, business_id, customer_id, assignee_id, title, site_address, site_lat,
                                   site_lon, scheduled_at, status, started_at, completed_at, cancelled_at,
                                   notes, created_at, updated_at)
                 VALUES (gen_random_uuid(), $1, $2, $3, 'Move-out deep clean', '418 Alder Street, Eastbrook',
                         $4, $5, $6, $7::job_status,
                         CASE WHEN $7 IN ('in_progress', 'completed') THEN $6 - interval '1 hour' END,
                         CASE WHEN $7 = 'completed' THEN $6 END, CASE WHEN $7 = 'cancelled' THEN $6 END,
                         'Door code 4821', $6, $6)
                 RETURNING id
             )
             INSERT INTO job_assignees (job_id, user_id) SELECT id, $3 FROM job RETURNING job_id",
        )
        .bind(assignee.business_id)
        .bind(self.insert_customer(assignee).await)
        .bind(assignee.id)
        .bind(SITE.lat)
        .bind(SITE.lon)
        .bind(self.state.now())
        .bind(status)
        .fetch_one(&self.state.pool)
        .await
        .unwrap()
    }

    pub async fn insert_shift(
        &self,
        staff: &TestUser,
        started_at: &str,
        ended_at: Option<&str>,
    ) -> Uuid {
        sqlx::query_scalar(
            "INSERT INTO shifts (id, business_id, user_id, started_at, ended_at)
             VALUES (gen_random_uuid(), $1, $2, $3, $4) RETURNING id",
        )
        .bind(staff.business_id)
        .bind(staff.id)
        .bind(parse_time(started_at))
        .bind(ended_at.map(parse_time))
        .fetch_one(&self.state.pool)
        .await
        .unwrap()
    }
}
