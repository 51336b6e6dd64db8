//! Removes the records and files of businesses whose retention period has ended.

use chrono::TimeDelta;

use crate::storage::format_business_prefix;
use crate::{AppState, Result};

/// How long a deleted business can be restored.
pub const RETENTION_PERIOD: TimeDelta = TimeDelta::days(30);

pub async fn purge_deleted_businesses(state: &AppState) -> Result<()> {
    while !state.shutdown.is_cancelled() {
        let mut transaction = state.pool.begin().await?;
        let business_id = sqlx::query_scalar!(
            "SELECT id FROM businesses WHERE deleted_at <= $1
             ORDER BY deleted_at LIMIT 1 FOR UPDATE SKIP LOCKED",
            state.now() - RETENTION_PERIOD,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        let Some(business_id) = business_id else {
            break;
        };
        // Files go first: if storage fails, the row remains and the next run tries again.
        state
            .storage
            .delete_prefix(&format_business_prefix(business_id))
            .await?;
        sqlx::query!("DELETE FROM businesses WHERE id = $1", business_id)
            .execute(&mut *transaction)
            .await?;
        transaction.commit().await?;
        tracing::info!(%business_id, "business purged");
    }
    Ok(())
}
