//! A business with one record of every kind, in the states that its routes accept.

use fieldseal_server::auth::passwords::hash_password;
use fieldseal_server::plans::Tier;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::media::support::{build_photo, parse_id, upload_photo};
use crate::support::{Team, TestApp, TestUser, create_team};

pub const PASSWORD: &str = "correct-horse-battery";

/// Every job, shift and media item is that of `staff`.
pub struct Fixture {
    pub app: TestApp,
    pub owner: TestUser,
    pub staff: TestUser,
    pub colleague: TestUser,
    pub confirmation_code: String,
    pub invite_id: Uuid,
    pub customer_id: Uuid,
    pub deletable_customer_id: Uuid,
    pub assigned_job_id: Uuid,
    /// Has a before item, an after item and `deletable_media_id`.
    pub started_job_id: Uuid,
    pub deletable_media_id: Uuid,
    pub open_shift_id: Uuid,
    pub history: ClosedRecords,
}

/// The records that the history window hides once they are old enough.
pub struct ClosedRecords {
    pub job_id: Uuid,
    pub media_id: Uuid,
    pub report_id: Uuid,
    pub review_id: Uuid,
    /// Lasted 480 minutes.
    pub shift_id: Uuid,
}

/// The business is on the Business tier, so no route is refused because of its plan.
pub async fn create_fixture(pool: PgPool) -> Fixture {
    let Team { app, owner, staff } = create_team(pool).await;
    app.set_tier(&owner, Tier::Business).await;
    sqlx::query("UPDATE users SET password_hash = $1")
        .bind(hash_password(PASSWORD.to_owned()).await.unwrap())
        .execute(&app.state.pool)
        .await
        .unwrap();
    let confirmation_code = request_confirmation_code(&app, &owner).await;
    let invite = owner
        .post("/invites", json!({"email": "noah@example.com"}))
        .await;

    let started_job_id = app.insert_job(&staff, "in_progress").await;
    upload_photo(&staff, started_job_id, "before").await;
    upload_photo(&staff, started_job_id, "after").await;
    Fixture {
        colleague: app.insert_staff(&owner, "Daniel Okafor").await,
        confirmation_code,
        invite_id: parse_id(&invite.expect_success()),
        customer_id: app.insert_customer(&owner).await,
        deletable_customer_id: app.insert_customer(&owner).await,
        assigned_job_id: app.insert_job(&staff, "assigned").await,
        started_job_id,
        deletable_media_id: parse_id(&upload_photo(&staff, started_job_id, "after").await),
        open_shift_id: app.insert_shift(&staff, "2027-01-12T16:00:00Z", None).await,
        history: create_closed_records(&app, &owner, &staff).await,
        app,
        owner,
        staff,
    }
}

async fn request_confirmation_code(app: &TestApp, owner: &TestUser) -> String {
    owner
        .post("/me/email-confirmation/code", json!({}))
        .await
        .expect_success();
    sqlx::query_scalar(r"SELECT substring(body FROM '[A-Z\d]{4}-[A-Z\d]{4}') FROM outgoing_mail")
        .fetch_one(&app.state.pool)
        .await
        .unwrap()
}

async fn create_closed_records(app: &TestApp, owner: &TestUser, staff: &TestUser) -> ClosedRecords {
    let job_id = app.insert_job(staff, "completed").await;
    let flagged_photo = build_photo(job_id).with("isMockLocation", true);
    let media_id = parse_id(&flagged_photo.save(staff).await);
    let report = owner.post("/reports", json!({"jobId": job_id})).await;
    let reviews = owner.get("/reviews").await.expect_success();
    ClosedRecords {
        job_id,
        media_id,
        report_id: parse_id(&report.expect_success()),
        review_id: parse_id(&reviews["items"][0]),
        shift_id: app
            .insert_shift(staff, "2027-01-11T16:00:00Z", Some("2027-01-12T00:00:00Z"))
            .await,
    }
}

impl ClosedRecords {
    pub fn list_ids(&self) -> [Uuid; 5] {
        [
            self.job_id,
            self.media_id,
            self.report_id,
            self.review_id,
            self.shift_id,
        ]
    }
}

impl Fixture {
    /// The ids that only the owner and `staff` may learn.
    pub fn list_private_ids(&self) -> Vec<Uuid> {
        let open_ids = [
            self.staff.id,
            self.invite_id,
            self.customer_id,
            self.assigned_job_id,
            self.started_job_id,
            self.deletable_media_id,
            self.open_shift_id,
        ];
        open_ids
            .into_iter()
            .chain(self.history.list_ids())
            .collect()
    }
}
