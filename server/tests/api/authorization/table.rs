//! Who may call each operation. Every request is valid for its rightful caller when sent in this order.

use serde_json::json;
use uuid::Uuid;

use super::fixture::{Fixture, PASSWORD};
use super::operation::Operation;
use super::operation::Roles::{Both, Owner, Staff};
use super::operation::Scope::{Caller, Field, Record};
use crate::media::support::{build_photo, generate_jpeg};
use crate::support::{SITE, START_TIME};

/// These take no access token. Any credential is in their path, body or first message.
pub const PUBLIC_ROUTES: [&str; 17] = [
    "GET /assets/{name}",
    "GET /files/{token}",
    "GET /health",
    "GET /live",
    "GET /ready",
    "GET /verify/{token}",
    "GET /verify/{token}/media/{id}/{file}",
    "GET /verify/{token}/pdf",
    "POST /auth/login",
    "POST /auth/logout",
    "POST /auth/password-reset",
    "POST /auth/password-reset/code",
    "POST /auth/refresh",
    "POST /auth/restore",
    "POST /auth/signup",
    "POST /invites/check",
    "POST /invites/redeem",
];

#[rustfmt::skip]
pub fn list_operations(fixture: &Fixture) -> Vec<Operation> {
    let &Fixture { assigned_job_id, started_job_id, customer_id, open_shift_id, ref history, .. } = fixture;
    let staff_id = fixture.staff.id;
    let build_job = |customer_id: Uuid| json!({
        "id": Uuid::new_v4(), "title": "Window cleaning", "customerId": customer_id, "assigneeId": staff_id,
        "siteAddress": "418 Alder Street", "siteLat": SITE.lat, "siteLon": SITE.lon, "scheduledAt": START_TIME,
    });
    let build_shift = |date: &str| json!({
        "startedAt": format!("{date}T16:00:00Z"), "endedAt": format!("{date}T20:00:00Z"), "reason": "Flat battery",
    });
    let customer = json!({"id": Uuid::new_v4(), "name": "Hannah Reyes"});
    let business = json!({"name": "Brightside", "timeZone": "UTC", "weekStart": 1, "country": "US"});
    let profile = json!({"name": "Maria Santos", "email": "renamed@example.com", "password": PASSWORD});
    let event = json!({"occurredAt": START_TIME, "reason": "no_access"});
    let deletion = json!({"jobId": started_job_id, "sha256": "0".repeat(64), "occurredAt": START_TIME});
    let pings = json!({"shiftId": open_shift_id, "pings": [{"lat": SITE.lat, "lon": SITE.lon, "at": START_TIME}]});

    vec![
        Operation::new(Both, Caller, "GET /me"),
        Operation::new(Owner, Caller, "POST /me/email-confirmation").with_json(json!({"code": fixture.confirmation_code})),
        Operation::new(Owner, Caller, "POST /me/email-confirmation/code"),
        Operation::new(Owner, Caller, "PUT /business").with_json(business),
        Operation::new(Owner, Caller, "POST /business/logo").with_file(&generate_jpeg(16, 16)),
        Operation::new(Owner, Caller, "DELETE /business/logo"),
        Operation::new(Owner, Caller, "GET /time-zones"),
        Operation::new(Owner, Caller, "GET /plan"),
        Operation::new(Owner, Caller, "POST /plan/upgrade-requests").with_json(json!({"tier": "business"})),

        Operation::new(Owner, Caller, "GET /invites"),
        Operation::new(Owner, Caller, "POST /invites").with_json(json!({"email": "jun@example.com"})),
        Operation::new(Owner, Record, "DELETE /invites/{id}").with_id(fixture.invite_id),
        Operation::new(Owner, Caller, "GET /staff"),
        Operation::new(Owner, Record, "GET /staff/{id}").with_id(staff_id),
        Operation::new(Owner, Record, "POST /staff/{id}/deactivate").with_id(fixture.colleague.id),
        Operation::new(Owner, Record, "POST /staff/{id}/reactivate").with_id(fixture.colleague.id),

        Operation::new(Owner, Caller, "GET /customers"),
        Operation::new(Owner, Caller, "GET /customers?q=hannah"),
        Operation::new(Owner, Caller, "POST /customers").with_json(customer.clone()),
        Operation::new(Owner, Record, "GET /customers/{id}").with_id(customer_id),
        Operation::new(Owner, Record, "PUT /customers/{id}").with_id(customer_id).with_json(customer),
        Operation::new(Owner, Record, "POST /customers/{id}/archive").with_id(customer_id),
        Operation::new(Owner, Record, "POST /customers/{id}/restore").with_id(customer_id),
        Operation::new(Owner, Record, "DELETE /customers/{id}").with_id(fixture.deletable_customer_id),
        Operation::new(Owner, Caller, "GET /geo/search?q=alder"),
        Operation::new(Both, Caller, "GET /geo/reverse?lat=44&lon=-123"),

        Operation::new(Both, Caller, "GET /jobs"),
        Operation::new(Both, Caller, "GET /jobs?view=today"),
        Operation::new(Both, Caller, "GET /jobs?view=past&q=clean"),
        Operation::new(Both, Caller, format!("GET /jobs?assigneeId={staff_id}")),
        Operation::new(Owner, Caller, "GET /jobs/statistics"),
        Operation::new(Staff, Caller, "GET /agenda"),
        Operation::new(Both, Record, "GET /jobs/{id}").with_id(history.job_id),
        Operation::new(Owner, Field, "POST /jobs").with_json(build_job(customer_id)),
        Operation::new(Owner, Record, "PUT /jobs/{id}").with_id(assigned_job_id).with_json(build_job(customer_id)),
        Operation::new(Owner, Record, "POST /jobs/{id}/assign").with_id(assigned_job_id).with_json(json!({"assigneeId": staff_id})),
        Operation::new(Staff, Record, "POST /jobs/{id}/start").with_id(assigned_job_id).with_json(event.clone()),
        Operation::new(Staff, Record, "POST /jobs/{id}/blockers").with_id(assigned_job_id).with_json(event.clone()),
        Operation::new(Owner, Record, "POST /jobs/{id}/cancel").with_id(assigned_job_id),

        Operation::new(Staff, Record, "POST /media").with_multipart(build_photo(started_job_id).encode_body()),
        Operation::new(Staff, Record, "POST /media/{id}/deletion").with_id(fixture.deletable_media_id).with_json(deletion),
        Operation::new(Staff, Record, "POST /jobs/{id}/complete").with_id(started_job_id).with_json(event),
        Operation::new(Owner, Record, "POST /media/{id}/integrity-check").with_id(history.media_id),
        Operation::new(Owner, Record, "POST /jobs/{id}/integrity-check").with_id(history.job_id),

        Operation::new(Owner, Record, "POST /reports").with_json(json!({"jobId": history.job_id})),
        Operation::new(Owner, Record, "GET /jobs/{id}/reports").with_id(history.job_id),
        Operation::new(Owner, Record, "GET /reports/{id}/pdf").with_id(history.report_id),
        Operation::new(Owner, Record, "POST /reports/{id}/email").with_id(history.report_id),
        Operation::new(Owner, Record, "POST /reports/{id}/revocation").with_id(history.report_id),
        Operation::new(Owner, Caller, "GET /reviews"),
        Operation::new(Owner, Caller, "GET /reviews/count"),
        Operation::new(Owner, Record, "PUT /reviews/{id}").with_id(history.review_id).with_json(json!({"isReviewed": false})),

        Operation::new(Both, Caller, "GET /shifts"),
        Operation::new(Both, Caller, format!("GET /shifts?userId={staff_id}")),
        Operation::new(Staff, Caller, "GET /shifts/current"),
        Operation::new(Both, Record, "GET /shifts/{id}").with_id(history.shift_id),
        Operation::new(Owner, Caller, "GET /live-map"),
        Operation::new(Both, Caller, "GET /hours"),
        Operation::new(Owner, Caller, "GET /hours/export"),
        Operation::new(Both, Record, "GET /staff/{id}/timesheet").with_id(staff_id),
        Operation::new(Owner, Record, "POST /shifts/{id}/corrections").with_id(history.shift_id).with_json(build_shift("2027-01-11")),
        Operation::new(Owner, Record, "POST /staff/{id}/shifts").with_id(staff_id).with_json(build_shift("2027-01-10")),
        Operation::new(Staff, Record, "POST /pings").with_json(pings),
        Operation::new(Staff, Record, "POST /shifts/{id}/end").with_id(open_shift_id).with_json(json!({"endedAt": START_TIME})),
        Operation::new(Staff, Caller, "POST /shifts").with_json(json!({"id": Uuid::new_v4(), "startedAt": START_TIME})),

        Operation::new(Both, Caller, "PUT /me/password").with_json(json!({"currentPassword": PASSWORD, "newPassword": PASSWORD})),
        Operation::new(Both, Caller, "PUT /me").with_json(profile),
        Operation::new(Both, Caller, "POST /me/deletion").with_json(json!({"password": PASSWORD})),
    ]
}
