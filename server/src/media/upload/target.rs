//! The job that an upload or deletion addresses.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::http::Caller;
use crate::position::Position;
use crate::{Error, Result};

pub struct UploadTarget {
    pub id: Uuid,
    pub caller_name: String,
    /// False for a former assignee.
    pub is_assigned: bool,
    pub is_in_progress: bool,
    pub is_cancelled: bool,
    site_lat: f64,
    site_lon: f64,
}

impl UploadTarget {
    pub fn get_site(&self) -> Position {
        Position {
            lat: self.site_lat,
            lon: self.site_lon,
        }
    }
}

/// 404 unless the caller is or was the job's assignee. In a transaction, this holds off the job's transitions.
pub async fn find_upload_target(
    connection: &mut PgConnection,
    caller: &Caller,
    job_id: Uuid,
) -> Result<UploadTarget> {
    sqlx::query_as!(
        UploadTarget,
        r#"SELECT jobs.id, users.name AS caller_name, site_lat, site_lon,
                  assignee_id IS NOT DISTINCT FROM user_id AS "is_assigned!",
                  status = 'in_progress' AS "is_in_progress!", status = 'cancelled' AS "is_cancelled!"
           FROM jobs
           JOIN job_assignees ON job_assignees.job_id = jobs.id
           JOIN users ON users.id = user_id
           WHERE jobs.id = $1 AND user_id = $2 AND jobs.business_id = $3
           FOR SHARE OF jobs"#,
        job_id,
        caller.user_id,
        caller.business_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Error::not_found("job", job_id))
}

/// Serializes the uploads and deletions of one item, which can have no row to lock yet.
pub async fn lock_media_id(connection: &mut PgConnection, media_id: Uuid) -> Result<()> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(uuid_hash_extended($1, 0))",
        media_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
