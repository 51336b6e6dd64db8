//! Creates a business with its owner.

use axum::extract::State;
use chrono::TimeDelta;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::attempts::AttemptLimit;
use super::sessions::{Session, create_session};
use super::users::{MAX_NAME_LENGTH, NewUser, insert_user};
use crate::businesses::{check_country, check_time_zone};
use crate::http::rate_limit::AuthRateLimit;
use crate::http::{Json, Role};
use crate::validation::Validator;
use crate::{AppState, Result};

const SIGN_UP_LIMIT: AttemptLimit = AttemptLimit {
    scope: "sign_up",
    max_attempt_count: 10,
    window: TimeDelta::minutes(15),
};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SignUpRequest {
    name: String,
    business_name: String,
    email: String,
    password: String,
    /// An IANA time zone name.
    time_zone: String,
    /// An ISO 3166-1 alpha-2 code.
    country: String,
}

/// Create a business on Basic and sign its owner in
#[utoipa::path(post, path = "/auth/signup", tag = "auth", security(()), responses((status = 200, body = Session)))]
pub async fn sign_up(
    State(state): State<AppState>,
    _: AuthRateLimit,
    Json(request): Json<SignUpRequest>,
) -> Result<Json<Session>> {
    let mut validator = Validator::default();
    let owner = NewUser::check_fields(
        &mut validator,
        &request.name,
        &request.email,
        request.password,
    );
    let business_name =
        validator.check_text("businessName", &request.business_name, MAX_NAME_LENGTH);
    let time_zone = check_time_zone(&mut validator, &request.time_zone);
    let country = check_country(&mut validator, &request.country);
    validator.finish()?;
    SIGN_UP_LIMIT
        .count_attempt(&state.pool, &owner.email, state.now())
        .await?;
    let owner = owner.hash_password().await?;

    let business_id = Uuid::now_v7();
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "INSERT INTO businesses (id, name, time_zone, country, created_at) VALUES ($1, $2, $3, $4, $5)",
        business_id,
        business_name,
        time_zone,
        country,
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    let user_id = insert_user(
        &mut transaction,
        business_id,
        Role::Owner,
        owner,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    create_session(&state, user_id).await.map(Json)
}
