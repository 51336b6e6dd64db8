//! Events, and their publication to every instance through PostgreSQL.

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::Result;
use crate::shifts::LocationPing;

pub const CHANNEL: &str = "live_events";

#[derive(Clone, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveEvent {
    #[serde(rename_all = "camelCase")]
    JobChanged {
        job_id: Uuid,
    },
    #[serde(rename_all = "camelCase")]
    ShiftChanged {
        shift_id: Uuid,
    },
    /// A staff member joined, or was deactivated, reactivated or deleted.
    #[serde(rename_all = "camelCase")]
    StaffChanged {
        user_id: Uuid,
    },
    /// An open shift has a new latest ping. Published by `insert_pings.sql`, to the owner only.
    #[serde(rename_all = "camelCase")]
    Position {
        user_id: Uuid,
        shift_id: Uuid,
        position: LocationPing,
    },
    /// The socket is authenticated and receives every later event.
    Ready,
    /// Events may have been lost, so the client must refetch.
    Resync,
    Heartbeat,
}

#[derive(Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    pub business_id: Uuid,
    pub staff_id: Option<Uuid>,
    pub event: LiveEvent,
}

/// Delivers the event to the business's owner and to `staff_id` when the transaction commits.
pub async fn publish_event(
    connection: &mut PgConnection,
    business_id: Uuid,
    staff_id: Option<Uuid>,
    event: LiveEvent,
) -> Result<()> {
    let payload = serde_json::to_string(&Notification {
        business_id,
        staff_id,
        event,
    })?;
    sqlx::query!("SELECT pg_notify($1, $2)", CHANNEL, payload)
        .execute(connection)
        .await?;
    Ok(())
}
