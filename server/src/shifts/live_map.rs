//! Everything that the owner's live map shows.

use axum::extract::State;
use chrono::{DateTime, Days, Utc};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::calendar::find_day_start;
use super::pings::LocationPing;
use super::records::MAX_OPEN_DURATION;
use crate::http::{Caller, Json, Owner};
use crate::jobs::JobStatus;
use crate::{AppState, Result};

const MAX_JOB_COUNT: i64 = 500;

#[derive(Serialize, ToSchema)]
pub struct LiveMap {
    /// Staff on shift, by name.
    staff: Vec<MapStaffMember>,
    /// At most 500: those in progress, then those overdue or due today, then those completed today.
    jobs: Vec<MapJob>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapStaffMember {
    user_id: Uuid,
    name: String,
    phone: Option<String>,
    shift_id: Uuid,
    shift_started_at: DateTime<Utc>,
    /// The shift's newest ping; null until the first arrives.
    position: Option<LocationPing>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MapJob {
    id: Uuid,
    title: String,
    status: JobStatus,
    customer_name: String,
    assignee_id: Option<Uuid>,
    assignee_name: Option<String>,
    site_address: String,
    site_lat: f64,
    site_lon: f64,
    scheduled_at: DateTime<Utc>,
    started_at: Option<DateTime<Utc>>,
    completed_at: Option<DateTime<Utc>>,
    before_count: i64,
    after_count: i64,
}

/// Returns the staff on shift with their latest positions, and today's jobs.
#[utoipa::path(get, path = "/live-map", tag = "shifts", responses((status = OK, body = LiveMap)))]
pub async fn get_live_map(
    State(state): State<AppState>,
    Owner(caller): Owner,
) -> Result<Json<LiveMap>> {
    let now = state.now();
    Ok(Json(LiveMap {
        staff: list_staff_on_shift(&state.pool, &caller, now).await?,
        jobs: list_map_jobs(&state.pool, &caller, now).await?,
    }))
}

async fn list_staff_on_shift(
    pool: &PgPool,
    caller: &Caller,
    now: DateTime<Utc>,
) -> Result<Vec<MapStaffMember>> {
    let rows = sqlx::query!(
        r#"SELECT user_id, name, phone, shifts.id, started_at,
                  ping.lat AS "lat?", ping.lon AS "lon?", ping.accuracy_m, ping.at AS "at?"
           FROM shifts
           JOIN users ON users.id = user_id
           LEFT JOIN LATERAL (
               SELECT * FROM location_pings WHERE shift_id = shifts.id ORDER BY at DESC LIMIT 1
           ) ping ON true
           WHERE shifts.business_id = $1 AND ended_at IS NULL AND started_at > $2
           ORDER BY lower(name), user_id"#,
        caller.business_id,
        now - MAX_OPEN_DURATION,
    )
    .fetch_all(pool)
    .await?;
    let staff = rows.into_iter().map(|row| MapStaffMember {
        user_id: row.user_id,
        name: row.name,
        phone: row.phone,
        shift_id: row.id,
        shift_started_at: row.started_at,
        position: match (row.lat, row.lon, row.at) {
            (Some(lat), Some(lon), Some(at)) => Some(LocationPing {
                lat,
                lon,
                accuracy_m: row.accuracy_m,
                at,
            }),
            _ => None,
        },
    });
    Ok(staff.collect())
}

async fn list_map_jobs(pool: &PgPool, caller: &Caller, now: DateTime<Utc>) -> Result<Vec<MapJob>> {
    let today = now.with_timezone(&caller.time_zone).date_naive();
    // With today's start as the cutoff, the filter drops the jobs that closed on earlier days.
    Ok(sqlx::query_as!(
        MapJob,
        r#"SELECT jobs.id, title, status AS "status: JobStatus", customers.name AS customer_name, assignee_id,
                  users.name AS "assignee_name?", site_address, site_lat, site_lon, scheduled_at, started_at,
                  completed_at, counts.before_count AS "before_count!", counts.after_count AS "after_count!"
           FROM jobs
           JOIN customers ON customers.id = customer_id
           LEFT JOIN users ON users.id = assignee_id
           CROSS JOIN LATERAL (
               SELECT count(*) FILTER (WHERE phase = 'before') AS before_count,
                      count(*) FILTER (WHERE phase = 'after') AS after_count
               FROM media WHERE job_id = jobs.id
           ) counts
           WHERE is_job_visible(jobs, $1, NULL, $2) AND status <> 'cancelled'
             AND (status IN ('in_progress', 'completed') OR scheduled_at < $3)
           ORDER BY status <> 'in_progress', status = 'completed', scheduled_at, jobs.id
           LIMIT $4"#,
        caller.business_id,
        find_day_start(today, caller.time_zone),
        find_day_start(today + Days::new(1), caller.time_zone),
        MAX_JOB_COUNT,
    )
    .fetch_all(pool)
    .await?)
}
