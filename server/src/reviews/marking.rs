//! Marks an entry as reviewed. The flag on the underlying record does not change.

use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::http::{Json, Owner, Path};
use crate::{AppState, Error, Result};

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewUpdate {
    /// False returns the entry to the list.
    is_reviewed: bool,
}

/// Marks an entry as reviewed, or undoes that.
#[utoipa::path(put, path = "/reviews/{id}", tag = "reviews", params(("id" = Uuid, Path)),
    request_body = ReviewUpdate, responses((status = NO_CONTENT)))]
pub async fn update_review_entry(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(id): Path<Uuid>,
    Json(update): Json<ReviewUpdate>,
) -> Result<StatusCode> {
    sqlx::query!(
        "UPDATE review_entries SET reviewed_at = CASE WHEN $4 THEN coalesce(reviewed_at, $5) END
         WHERE id = (SELECT id FROM list_visible_review_entries($1, $2) WHERE id = $3)
         RETURNING id",
        caller.business_id,
        caller.history_cutoff,
        id,
        update.is_reviewed,
        state.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| Error::not_found("review entry", id))?;
    Ok(StatusCode::NO_CONTENT)
}
