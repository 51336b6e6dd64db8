//! The address routes.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::reverse::fetch_nearest_address;
use super::search::{self, AddressSuggestions};
use crate::http::caller::AccessToken;
use crate::http::{Caller, Json, Owner, Query};
use crate::position::Position;
use crate::validation::Validator;
use crate::{AppState, Result};

const MAX_QUERY_LENGTH: usize = 200;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct SearchQuery {
    /// Part of an address. Text with fewer than two letters has no results.
    #[param(min_length = 1, max_length = 200)]
    q: String,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct ReverseQuery {
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    #[param(minimum = -180, maximum = 180)]
    lon: f64,
}

#[derive(Serialize, ToSchema)]
struct ReverseResult {
    /// Null when no address lies within 75 m.
    address: Option<String>,
}

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(search_addresses))
        .routes(routes!(look_up_address))
}

/// Suggests addresses, those near the business's recent jobs first.
#[utoipa::path(get, path = "/geo/search", tag = "geo", params(SearchQuery),
    responses((status = 200, body = AddressSuggestions)))]
async fn search_addresses(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Query(query): Query<SearchQuery>,
) -> Result<Json<AddressSuggestions>> {
    let mut validator = Validator::default();
    let text = validator.check_text("q", &query.q, MAX_QUERY_LENGTH);
    validator.finish()?;
    Ok(Json(
        search::search_addresses(&state.pool, &caller, &text).await?,
    ))
}

/// Returns the nearest address within 75 m.
#[utoipa::path(get, path = "/geo/reverse", tag = "geo", params(ReverseQuery),
    responses((status = 200, body = ReverseResult)))]
async fn look_up_address(
    State(state): State<AppState>,
    AccessToken(session_id): AccessToken,
    Query(ReverseQuery { lat, lon }): Query<ReverseQuery>,
) -> Result<Json<ReverseResult>> {
    let position = Position { lat, lon };
    let mut validator = Validator::default();
    validator.check_position("lat", "lon", position);
    validator.finish()?;

    let address = fetch_nearest_address(&state.pool, position, Some(session_id)).await?;
    // A row with a country proves that the session is active, which saves a round trip.
    let country = match address.as_ref().and_then(|row| row.session_country.clone()) {
        Some(country) => country,
        None => Caller::load(&state, session_id).await?.country,
    };
    Ok(Json(ReverseResult {
        address: address.map(|address| address.format(&country)),
    }))
}
