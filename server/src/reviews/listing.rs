//! The entries that wait for the owner's review.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::entries::ReviewKind;
use crate::files::{StoredFile, Viewer, create_file_url};
use crate::http::{Caller, Json, Owner, Page, PageQuery, Query};
use crate::jobs::events::BlockerReason;
use crate::media::{MediaFile, MediaKind, MediaPhase, ReviewFlag};
use crate::{AppState, Result};

/// `kind` tells which of the optional fields are set.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReviewEntry {
    id: Uuid,
    kind: ReviewKind,
    created_at: DateTime<Utc>,
    /// Who captured the item, reported the blocker or worked the shift.
    staff_name: String,
    job_id: Option<Uuid>,
    job_title: Option<String>,
    media_id: Option<Uuid>,
    media_kind: Option<MediaKind>,
    media_phase: Option<MediaPhase>,
    review_flags: Vec<ReviewFlag>,
    /// The item's distance from the site.
    distance_m: Option<f64>,
    thumbnail_url: Option<String>,
    blocker_reason: Option<BlockerReason>,
    blocker_note: Option<String>,
    shift_id: Option<Uuid>,
    shift_started_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct ReviewCount {
    count: i64,
}

struct PendingCounts {
    visible_count: i64,
    hidden_count: i64,
}

/// Lists the entries that are not yet reviewed, newest first.
#[utoipa::path(get, path = "/reviews", tag = "reviews", params(PageQuery),
    responses((status = OK, body = Page<ReviewEntry>)))]
pub async fn list_review_entries(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Query(page_query): Query<PageQuery>,
) -> Result<Json<Page<ReviewEntry>>> {
    let (cursor_time, cursor_id) = page_query.decode_cursor::<(DateTime<Utc>, Uuid)>()?.unzip();
    let rows = sqlx::query!(
        r#"SELECT entry.id AS "id!", entry.kind AS "kind!: ReviewKind", entry.created_at AS "created_at!",
                  users.name AS staff_name, entry.job_id, jobs.title AS "job_title?", entry.media_id,
                  media.kind AS "media_kind?: MediaKind", media.phase AS "media_phase?: MediaPhase",
                  media.review_flags AS "review_flags?: Vec<ReviewFlag>", media.distance_m AS "distance_m?",
                  media.thumbnail_sha256, entry.shift_id, shifts.started_at AS "shift_started_at?",
                  job_events.details -> 'reason' AS blocker_reason,
                  job_events.details ->> 'note' AS blocker_note
           FROM list_visible_review_entries($1, $2) AS entry
           LEFT JOIN jobs ON jobs.id = entry.job_id
           LEFT JOIN media ON media.id = entry.media_id
           LEFT JOIN job_events ON job_events.id = entry.job_event_id
           LEFT JOIN shifts ON shifts.id = entry.shift_id
           JOIN users ON users.id = coalesce(media.taken_by, job_events.actor_id, shifts.user_id)
           WHERE entry.reviewed_at IS NULL
             AND ($3::timestamptz IS NULL OR (entry.created_at, entry.id) < ($3, $4))
           ORDER BY entry.created_at DESC, entry.id DESC LIMIT $5"#,
        caller.business_id,
        caller.history_cutoff,
        cursor_time,
        cursor_id,
        page_query.get_row_limit()?,
    )
    .fetch_all(&state.pool)
    .await?;

    let viewer = Viewer::from(&caller);
    let mut entries = Vec::new();
    for row in rows {
        let thumbnail_url = (row.thumbnail_sha256.and(row.media_id))
            .map(|id| create_file_url(&state, viewer, StoredFile::Media(id, MediaFile::Thumbnail)))
            .transpose()?;
        entries.push(ReviewEntry {
            id: row.id,
            kind: row.kind,
            created_at: row.created_at,
            staff_name: row.staff_name,
            job_id: row.job_id,
            job_title: row.job_title,
            media_id: row.media_id,
            media_kind: row.media_kind,
            media_phase: row.media_phase,
            review_flags: row.review_flags.unwrap_or_default(),
            distance_m: row.distance_m,
            thumbnail_url,
            blocker_reason: row.blocker_reason.map(serde_json::from_value).transpose()?,
            blocker_note: row.blocker_note,
            shift_id: row.shift_id,
            shift_started_at: row.shift_started_at,
        });
    }
    Ok(Json(Page {
        hidden_count: count_pending_entries(&state, &caller).await?.hidden_count,
        ..page_query.build_page(entries, |entry| (entry.created_at, entry.id))?
    }))
}

/// Counts the entries that are not yet reviewed.
#[utoipa::path(get, path = "/reviews/count", tag = "reviews", responses((status = OK, body = ReviewCount)))]
pub async fn count_review_entries(
    State(state): State<AppState>,
    Owner(caller): Owner,
) -> Result<Json<ReviewCount>> {
    let count = count_pending_entries(&state, &caller).await?.visible_count;
    Ok(Json(ReviewCount { count }))
}

async fn count_pending_entries(state: &AppState, caller: &Caller) -> Result<PendingCounts> {
    Ok(sqlx::query_as!(
        PendingCounts,
        r#"SELECT count(*) AS "visible_count!",
                  (SELECT count(*) FROM review_entries WHERE business_id = $1 AND reviewed_at IS NULL)
                      - count(*) AS "hidden_count!"
           FROM list_visible_review_entries($1, $2) WHERE reviewed_at IS NULL"#,
        caller.business_id,
        caller.history_cutoff,
    )
    .fetch_one(&state.pool)
    .await?)
}
