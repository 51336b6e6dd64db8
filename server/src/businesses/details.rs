//! The name, contact details and regional settings of a business.

use axum::extract::State;
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::users::MAX_NAME_LENGTH;
use crate::files::{StoredFile, create_file_url};
use crate::http::{Caller, Json, Owner};
use crate::plans::Tier;
use crate::validation::Validator;
use crate::{AppState, Result};

const MAX_ADDRESS_LENGTH: usize = 200;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Business {
    id: Uuid,
    name: String,
    email: Option<String>,
    phone: Option<String>,
    address: Option<String>,
    time_zone: String,
    /// ISO 8601 weekday: 1 is Monday, 7 is Sunday.
    week_start: i16,
    country: String,
    logo_url: Option<String>,
    /// The tier whose limits apply now: Basic once the plan has expired.
    tier: Tier,
    is_plan_expired: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BusinessUpdate {
    name: String,
    email: Option<String>,
    phone: Option<String>,
    address: Option<String>,
    /// An IANA time zone name.
    time_zone: String,
    /// ISO 8601 weekday: 1 is Monday, 7 is Sunday.
    week_start: i16,
    /// An ISO 3166-1 alpha-2 code.
    country: String,
}

pub fn check_time_zone(validator: &mut Validator, value: &str) -> String {
    let time_zone = value.trim();
    if time_zone.parse::<Tz>().is_err() {
        validator.add_error("timeZone", "invalid", "must be an IANA time zone name");
    }
    time_zone.to_owned()
}

pub fn check_country(validator: &mut Validator, value: &str) -> String {
    let country = value.trim().to_ascii_uppercase();
    if country.parse::<phonenumber::country::Id>().is_err() {
        validator.add_error("country", "invalid", "must be an ISO 3166-1 alpha-2 code");
    }
    country
}

pub async fn load_business(state: &AppState, caller: &Caller) -> Result<Business> {
    let row = sqlx::query!(
        r#"SELECT name, email, phone, address, time_zone, week_start, country, logo_key,
                  plan AS "plan: Tier", plan_expires_at
           FROM businesses WHERE id = $1"#,
        caller.business_id,
    )
    .fetch_one(&state.pool)
    .await?;
    let tier = row.plan.apply_expiry(row.plan_expires_at, state.now());
    Ok(Business {
        id: caller.business_id,
        name: row.name,
        email: row.email,
        phone: row.phone,
        address: row.address,
        time_zone: row.time_zone,
        week_start: row.week_start,
        country: row.country,
        logo_url: row
            .logo_key
            .map(|key| create_file_url(state, caller.into(), StoredFile::Logo(key)))
            .transpose()?,
        tier,
        is_plan_expired: tier != row.plan,
    })
}

/// Edit the business details
#[utoipa::path(put, path = "/business", tag = "business", responses((status = 200, body = Business)))]
pub async fn update_business(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Json(update): Json<BusinessUpdate>,
) -> Result<Json<Business>> {
    let mut validator = Validator::default();
    let name = validator.check_text("name", &update.name, MAX_NAME_LENGTH);
    let country = check_country(&mut validator, &update.country);
    let email = validator.check_optional_email("email", update.email.as_deref());
    let phone = validator.check_optional_phone("phone", update.phone.as_deref(), &country);
    let address =
        validator.check_optional_text("address", update.address.as_deref(), MAX_ADDRESS_LENGTH);
    let time_zone = check_time_zone(&mut validator, &update.time_zone);
    validator.check_range("weekStart", update.week_start, 1..=7);
    validator.finish()?;

    sqlx::query!(
        "UPDATE businesses
         SET name = $2, email = $3, phone = $4, address = $5, time_zone = $6, week_start = $7, country = $8
         WHERE id = $1",
        caller.business_id,
        name,
        email,
        phone,
        address,
        time_zone,
        update.week_start,
        country,
    )
    .execute(&state.pool)
    .await?;
    load_business(&state, &caller).await.map(Json)
}
