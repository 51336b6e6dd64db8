//! Seats: active staff plus open invites. The owner takes none.

use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::plans::Tier;
use crate::{Error, Result};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SeatUsage {
    pub active_staff_count: i64,
    pub open_invite_count: i64,
}

/// Serializes the seat changes of a business until its transaction ends.
///
/// Take the lock, make the change, then check it; an error rolls the change back.
pub struct SeatLock {
    business_id: Uuid,
    seat_limit: i64,
    now: DateTime<Utc>,
}

pub async fn count_seats(
    connection: &mut PgConnection,
    business_id: Uuid,
    now: DateTime<Utc>,
) -> Result<SeatUsage> {
    let usage = sqlx::query_as!(
        SeatUsage,
        r#"SELECT (SELECT count(*) FROM users WHERE business_id = $1 AND role = 'staff' AND active)
                      AS "active_staff_count!",
                  (SELECT count(*) FROM invites WHERE business_id = $1 AND used_at IS NULL AND expires_at > $2)
                      AS "open_invite_count!""#,
        business_id,
        now,
    );
    Ok(usage.fetch_one(connection).await?)
}

pub async fn lock_seats(
    connection: &mut PgConnection,
    business_id: Uuid,
    now: DateTime<Utc>,
) -> Result<SeatLock> {
    // Unlike FOR UPDATE, this mode does not block inserts of rows that reference the business.
    let business = sqlx::query!(
        r#"SELECT plan AS "plan: Tier", plan_expires_at FROM businesses
           WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE"#,
        business_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| Error::not_found("business", business_id))?;
    let tier = business.plan.apply_expiry(business.plan_expires_at, now);
    Ok(SeatLock {
        business_id,
        seat_limit: tier.get_limits().seat_limit,
        now,
    })
}

impl SeatLock {
    pub async fn check_all_seats(&self, connection: &mut PgConnection) -> Result<()> {
        let usage = count_seats(connection, self.business_id, self.now).await?;
        self.check_count(usage.active_staff_count + usage.open_invite_count)
    }

    /// Ignores open invites, so after a downgrade the first people to join get the remaining seats.
    pub async fn check_active_staff(&self, connection: &mut PgConnection) -> Result<()> {
        let usage = count_seats(connection, self.business_id, self.now).await?;
        self.check_count(usage.active_staff_count)
    }

    fn check_count(&self, seat_count: i64) -> Result<()> {
        if seat_count > self.seat_limit {
            let detail = format!(
                "{seat_count} seats would exceed the limit of {}",
                self.seat_limit
            );
            return Err(Error::forbidden("seat_limit_reached", detail));
        }
        Ok(())
    }
}
