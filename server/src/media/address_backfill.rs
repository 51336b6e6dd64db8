//! The task that looks up the address of items stamped without one.

use crate::geo::find_nearest_address;
use crate::jobs::events::publish_job_change;
use crate::position::Position;
use crate::{AppState, Result};

const BATCH_SIZE: i64 = 500;

/// An item with no address nearby is tried again, since an import can add one. The delay equals
/// the item's age, between 1 hour and 30 days, so such items never hold up newer ones.
pub async fn backfill_addresses(state: &AppState) -> Result<()> {
    let rows = sqlx::query!(
        "WITH due AS MATERIALIZED (
             SELECT id FROM media WHERE address_lookup_due_at <= $1
             ORDER BY address_lookup_due_at LIMIT $2 FOR UPDATE SKIP LOCKED
         )
         UPDATE media SET address_lookup_due_at =
             $1 + least(greatest($1 - received_at, interval '1 hour'), interval '30 days')
         FROM due, jobs, businesses
         WHERE media.id = due.id AND jobs.id = job_id AND businesses.id = business_id
         RETURNING media.id, job_id, lat, lon, country",
        state.now(),
        BATCH_SIZE,
    )
    .fetch_all(&state.pool)
    .await?;

    for row in rows {
        let position = Position {
            lat: row.lat,
            lon: row.lon,
        };
        let Some(address) = find_nearest_address(&state.pool, position, &row.country).await? else {
            continue;
        };
        let mut transaction = state.pool.begin().await?;
        sqlx::query!(
            "UPDATE media SET resolved_address = $2, address_lookup_due_at = NULL WHERE id = $1",
            row.id,
            address,
        )
        .execute(&mut *transaction)
        .await?;
        publish_job_change(&mut transaction, row.job_id).await?;
        transaction.commit().await?;
    }
    Ok(())
}
