//! Loads and locks jobs within the caller's scope. The query count does not depend on the job count.

use sqlx::PgConnection;
use uuid::Uuid;

use super::events::list_job_events;
use super::types::{Job, JobDetail, JobStatus};
use crate::files::Viewer;
use crate::http::Caller;
use crate::media::{list_job_media, list_preview_media};
use crate::{AppState, Error, Result};

/// Answers 404 for a job outside the caller's business, assignment or history window.
pub async fn load_job(
    connection: &mut PgConnection,
    state: &AppState,
    caller: &Caller,
    job_id: Uuid,
) -> Result<Job> {
    load_jobs(connection, state, caller, &[job_id])
        .await?
        .pop()
        .ok_or_else(|| Error::not_found("job", job_id))
}

/// Keeps the order of `job_ids`, and omits jobs that the caller cannot see.
pub(super) async fn load_jobs(
    connection: &mut PgConnection,
    state: &AppState,
    caller: &Caller,
    job_ids: &[Uuid],
) -> Result<Vec<Job>> {
    let mut jobs = select_jobs(connection, caller, job_ids).await?;
    let ids_with_media: Vec<Uuid> = jobs
        .iter()
        .filter(|job| job.before_count + job.after_count > 0)
        .map(|job| job.id)
        .collect();
    if !ids_with_media.is_empty() {
        let viewer = Viewer::from(caller);
        let mut previews = list_preview_media(connection, state, viewer, &ids_with_media).await?;
        for job in &mut jobs {
            job.preview_media = previews.remove(&job.id).unwrap_or_default();
        }
    }
    Ok(jobs)
}

pub(super) async fn load_job_details(
    connection: &mut PgConnection,
    state: &AppState,
    caller: &Caller,
    job_ids: &[Uuid],
) -> Result<Vec<JobDetail>> {
    let jobs = load_jobs(connection, state, caller, job_ids).await?;
    let job_ids: Vec<Uuid> = jobs.iter().map(|job| job.id).collect();
    let mut media = list_job_media(connection, state, Viewer::from(caller), &job_ids).await?;
    let mut events = list_job_events(connection, caller, &job_ids).await?;
    let deletions = sqlx::query_scalar!(
        "SELECT job_id FROM media_deletions WHERE job_id = ANY($1)",
        &job_ids
    )
    .fetch_all(connection)
    .await?;

    let build_detail = |job: Job| JobDetail {
        media: media.extract_if(.., |item| item.job_id == job.id).collect(),
        timeline: events
            .extract_if(.., |event| event.job_id == job.id)
            .collect(),
        deleted_media_count: deletions.iter().filter(|id| **id == job.id).count() as i64,
        job,
    };
    Ok(jobs.into_iter().map(build_detail).collect())
}

/// Serializes the writes to one job until the transaction ends. The result has no preview media.
pub(super) async fn lock_job(
    connection: &mut PgConnection,
    caller: &Caller,
    job_id: Uuid,
) -> Result<Job> {
    sqlx::query!(
        "SELECT id FROM jobs WHERE id = $1 AND business_id = $2 FOR UPDATE",
        job_id,
        caller.business_id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    // A second statement sees everything that the lock's previous holder committed.
    select_jobs(connection, caller, &[job_id])
        .await?
        .pop()
        .ok_or_else(|| Error::not_found("job", job_id))
}

async fn select_jobs(
    connection: &mut PgConnection,
    caller: &Caller,
    job_ids: &[Uuid],
) -> Result<Vec<Job>> {
    Ok(sqlx::query!(
        r#"SELECT jobs.id, title, status AS "status: JobStatus", customer_id,
                  customer.name AS customer_name, customer.phone AS customer_phone, assignee_id,
                  (SELECT name FROM users WHERE id = assignee_id) AS assignee_name,
                  site_address, site_lat, site_lon, scheduled_at, started_at, completed_at, cancelled_at,
                  notes, completion_note, updated_at,
                  counts.before_count AS "before_count!", counts.after_count AS "after_count!"
           FROM unnest($1::uuid[]) WITH ORDINALITY AS requested (id, index)
           JOIN jobs ON jobs.id = requested.id
           CROSS JOIN LATERAL (SELECT name, phone FROM customers WHERE id = customer_id OFFSET 0) AS customer
           CROSS JOIN LATERAL (
               SELECT count(*) FILTER (WHERE phase = 'before') AS before_count,
                      count(*) FILTER (WHERE phase = 'after') AS after_count
               FROM media WHERE job_id = jobs.id
           ) AS counts
           WHERE is_job_visible(jobs, $2, $3, $4)
           ORDER BY requested.index"#,
        job_ids,
        caller.business_id,
        caller.get_staff_id(),
        caller.history_cutoff,
    )
    .map(|row| Job {
        id: row.id,
        title: row.title,
        status: row.status,
        customer_id: row.customer_id,
        customer_name: row.customer_name,
        customer_phone: row.customer_phone,
        assignee_id: row.assignee_id,
        assignee_name: row.assignee_name,
        site_address: row.site_address,
        site_lat: row.site_lat,
        site_lon: row.site_lon,
        scheduled_at: row.scheduled_at,
        started_at: row.started_at,
        completed_at: row.completed_at,
        cancelled_at: row.cancelled_at,
        notes: row.notes,
        completion_note: row.completion_note,
        updated_at: row.updated_at,
        before_count: row.before_count,
        after_count: row.after_count,
        preview_media: Vec::new(),
    })
    .fetch_all(connection)
    .await?)
}
