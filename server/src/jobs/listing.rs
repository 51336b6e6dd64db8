//! The routes that read jobs.

use axum::extract::State;
use chrono::TimeDelta;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::filter::{JobFilter, JobQuery, calculate_day_range};
use super::queries::{load_job_details, load_jobs};
use super::types::{Job, JobDetail};
use crate::http::{Caller, Json, Owner, Page, PageQuery, Path, Query, Staff};
use crate::{AppState, Error, Result};

const AGENDA_RETENTION: TimeDelta = TimeDelta::hours(24);

#[derive(Serialize, ToSchema)]
pub struct Agenda {
    items: Vec<JobDetail>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct JobStatistics {
    /// The jobs of the `today` view, without cancelled ones.
    today_count: i64,
    completed_count: i64,
    in_progress_count: i64,
    /// Whether the business has ever created a job.
    has_jobs: bool,
}

/// Lists jobs; staff receive only their own.
///
/// `hiddenCount` is set on the last page, and stops at 1,000.
#[utoipa::path(get, path = "/jobs", tag = "jobs", params(JobQuery, PageQuery), responses((status = 200, body = Page<Job>)))]
pub async fn list_jobs(
    State(state): State<AppState>,
    caller: Caller,
    Query(query): Query<JobQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<Job>>> {
    let filter = JobFilter::new(&caller, query, state.now())?;
    let mut connection = state.pool.acquire().await?;
    let keys = filter
        .list_sort_keys(
            &mut connection,
            page.decode_cursor()?,
            page.get_row_limit()?,
        )
        .await?;
    let key_page = page.build_page(keys, |key| *key)?;
    let job_ids: Vec<Uuid> = key_page.items.iter().map(|key| key.job_id).collect();
    Ok(Json(Page {
        items: load_jobs(&mut connection, &state, &caller, &job_ids).await?,
        hidden_count: match key_page.next_cursor {
            Some(_) => 0,
            None => filter.count_hidden_jobs(&mut connection).await?,
        },
        next_cursor: key_page.next_cursor,
    }))
}

/// Counts today's jobs, in the business's time zone.
#[utoipa::path(get, path = "/jobs/statistics", tag = "jobs", responses((status = 200, body = JobStatistics)))]
pub async fn get_job_statistics(
    State(state): State<AppState>,
    Owner(caller): Owner,
) -> Result<Json<JobStatistics>> {
    let today = calculate_day_range(state.now(), caller.time_zone);
    // For has_jobs, EXISTS would let the planner scan the jobs of other businesses.
    let statistics = sqlx::query_as!(
        JobStatistics,
        r#"SELECT count(*) AS "today_count!",
                  count(*) FILTER (WHERE status = 'completed') AS "completed_count!",
                  count(*) FILTER (WHERE status = 'in_progress') AS "in_progress_count!",
                  (SELECT id FROM jobs WHERE business_id = $1 ORDER BY closed_at LIMIT 1) IS NOT NULL AS "has_jobs!"
           FROM (
               SELECT status FROM jobs
               WHERE business_id = $1 AND closed_at IS NULL AND (status = 'in_progress' OR scheduled_at < $3)
               UNION ALL
               SELECT status FROM jobs
               WHERE business_id = $1 AND closed_at >= $2 AND closed_at < $3 AND status = 'completed'
           ) AS today"#,
        caller.business_id,
        today.start,
        today.end,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(statistics))
}

/// Returns a job with its media and timeline.
#[utoipa::path(get, path = "/jobs/{id}", tag = "jobs", params(("id" = Uuid, Path)), responses((status = 200, body = JobDetail)))]
pub async fn get_job(
    State(state): State<AppState>,
    caller: Caller,
    Path(job_id): Path<Uuid>,
) -> Result<Json<JobDetail>> {
    let mut connection = state.pool.acquire().await?;
    load_job_details(&mut connection, &state, &caller, &[job_id])
        .await?
        .pop()
        .map(Json)
        .ok_or_else(|| Error::not_found("job", job_id))
}

/// Returns the caller's open jobs, and those that closed in the last 24 hours, by scheduled time.
#[utoipa::path(get, path = "/agenda", tag = "jobs", responses((status = 200, body = Agenda)))]
pub async fn get_agenda(
    State(state): State<AppState>,
    Staff(caller): Staff,
) -> Result<Json<Agenda>> {
    let mut connection = state.pool.acquire().await?;
    let job_ids = sqlx::query_scalar!(
        "SELECT id FROM jobs
         WHERE assignee_id = $1 AND (closed_at IS NULL OR closed_at >= $2)
         ORDER BY scheduled_at, id",
        caller.user_id,
        state.now() - AGENDA_RETENTION,
    )
    .fetch_all(&mut *connection)
    .await?;
    let items = load_job_details(&mut connection, &state, &caller, &job_ids).await?;
    Ok(Json(Agenda { items }))
}
