//! Hours per staff member and day. The team's totals, a timesheet and the CSV share one selection.

use axum::extract::State;
use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::calendar::{Period, PeriodLength};
use super::records::{Shift, ShiftFlag, load_shifts};
use crate::http::{Caller, Json, Path, Query};
use crate::validation::Validator;
use crate::{AppState, Error, Result};

const MAX_OFFSET: u16 = 1000;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct HoursQuery {
    #[serde(default)]
    #[param(inline, required = false)]
    period: PeriodLength,
    /// Months before the current one for `month`; otherwise weeks.
    #[serde(default)]
    #[param(maximum = 1000, required = false)]
    offset: u16,
}

/// The dates are in the business's time zone, and both are included.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HoursSummary {
    start_date: NaiveDate,
    end_date: NaiveDate,
    today: NaiveDate,
    /// Shifts of this period that are past the history window, and in no total.
    hidden_count: i64,
    #[serde(flatten)]
    totals: HoursTotals,
}

/// Closed shifts only.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HoursTotals {
    total_minutes: i64,
    days: Vec<DayHours>,
    shift_count: usize,
    auto_closed_count: usize,
}

#[derive(Serialize, ToSchema)]
pub struct DayHours {
    date: NaiveDate,
    minutes: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffHours {
    user_id: Uuid,
    name: String,
    active: bool,
    /// The start of a shift that is open during this period.
    open_shift_started_at: Option<DateTime<Utc>>,
    #[serde(flatten)]
    totals: HoursTotals,
}

#[derive(Serialize, ToSchema)]
pub struct TeamHours {
    #[serde(flatten)]
    summary: HoursSummary,
    /// By name. Deactivated staff appear only with a shift in the period.
    staff: Vec<StaffHours>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PeriodShift {
    #[serde(flatten)]
    pub shift: Shift,
    /// The part of `minutes` that falls in the period.
    pub period_minutes: Option<i64>,
}

#[derive(Serialize, ToSchema)]
pub struct Timesheet {
    #[serde(flatten)]
    summary: HoursSummary,
    /// Newest first.
    shifts: Vec<PeriodShift>,
}

/// The visible shifts that touch a period, newest first.
pub struct PeriodSelection {
    pub period: Period,
    pub shifts: Vec<PeriodShift>,
    today: NaiveDate,
    hidden_count: i64,
}

impl PeriodSelection {
    pub async fn load(
        connection: &mut PgConnection,
        caller: &Caller,
        query: &HoursQuery,
        user_id: Option<Uuid>,
        now: DateTime<Utc>,
    ) -> Result<Self> {
        let mut validator = Validator::default();
        validator.check_range("offset", query.offset, 0..=MAX_OFFSET);
        validator.finish()?;
        let today = now.with_timezone(&caller.time_zone).date_naive();
        let period = Period::new(
            query.period,
            query.offset,
            today,
            caller.week_start,
            caller.time_zone,
        );

        // No shift exceeds 24 h, which gives the index a lower bound.
        let row = sqlx::query!(
            r#"SELECT coalesce(array_agg(id) FILTER (WHERE is_shift_visible(shifts, $1, $2, $3)), '{}') AS "ids!",
                      count(*) FILTER (WHERE ended_at < $3) AS "hidden_count!"
               FROM shifts
               WHERE is_shift_visible(shifts, $1, $2, '-infinity') AND ($4::uuid IS NULL OR user_id = $4)
                 AND started_at >= $5::timestamptz - interval '24 hours' AND started_at < $6
                 AND (started_at >= $5 OR coalesce(ended_at, $7) > $5)"#,
            caller.business_id,
            caller.get_staff_id(),
            caller.history_cutoff,
            user_id,
            period.get_start(),
            period.get_end(),
            now,
        )
        .fetch_one(&mut *connection)
        .await?;
        let shifts = load_shifts(connection, &row.ids)
            .await?
            .into_iter()
            .map(|shift| PeriodShift {
                period_minutes: shift
                    .ended_at
                    .map(|end| period.split_minutes(shift.started_at, end).sum()),
                shift,
            });
        Ok(Self {
            shifts: shifts.collect(),
            period,
            today,
            hidden_count: row.hidden_count,
        })
    }

    fn iterate_shifts(&self) -> impl Iterator<Item = &Shift> + Clone {
        self.shifts.iter().map(|item| &item.shift)
    }

    fn calculate_totals<'a>(&self, shifts: impl Iterator<Item = &'a Shift>) -> HoursTotals {
        let days = self
            .period
            .dates
            .iter()
            .map(|&date| DayHours { date, minutes: 0 });
        let mut totals = HoursTotals {
            total_minutes: 0,
            days: days.collect(),
            shift_count: 0,
            auto_closed_count: 0,
        };
        for shift in shifts {
            let Some(ended_at) = shift.ended_at else {
                continue;
            };
            let day_minutes = self.period.split_minutes(shift.started_at, ended_at);
            for (day, minutes) in totals.days.iter_mut().zip(day_minutes) {
                day.minutes += minutes;
                totals.total_minutes += minutes;
            }
            totals.shift_count += 1;
            totals.auto_closed_count += usize::from(shift.flags.contains(&ShiftFlag::AutoClosed));
        }
        totals
    }

    fn build_summary(&self) -> HoursSummary {
        HoursSummary {
            start_date: self.period.dates[0],
            end_date: self.period.get_last_date(),
            today: self.today,
            hidden_count: self.hidden_count,
            totals: self.calculate_totals(self.iterate_shifts()),
        }
    }
}

struct Member {
    id: Uuid,
    name: String,
    active: bool,
}

async fn list_visible_members(
    connection: &mut PgConnection,
    caller: &Caller,
) -> Result<Vec<Member>> {
    Ok(sqlx::query_as!(
        Member,
        "SELECT id, name, active FROM users
         WHERE business_id = $1 AND role = 'staff' AND ($2::uuid IS NULL OR id = $2)
         ORDER BY lower(name), id",
        caller.business_id,
        caller.get_staff_id(),
    )
    .fetch_all(connection)
    .await?)
}

/// Returns the hours of each staff member and day. Staff receive only their own.
#[utoipa::path(get, path = "/hours", tag = "shifts", params(HoursQuery), responses((status = OK, body = TeamHours)))]
pub async fn get_hours(
    State(state): State<AppState>,
    caller: Caller,
    Query(query): Query<HoursQuery>,
) -> Result<Json<TeamHours>> {
    let mut connection = state.pool.acquire().await?;
    let selection =
        PeriodSelection::load(&mut connection, &caller, &query, None, state.now()).await?;
    let members = list_visible_members(&mut connection, &caller).await?;
    let staff = members.into_iter().filter_map(|member| {
        let shifts = selection
            .iterate_shifts()
            .filter(|shift| shift.user_id == member.id);
        let open_shift = shifts.clone().find(|shift| shift.ended_at.is_none());
        let totals = selection.calculate_totals(shifts);
        (member.active || totals.shift_count > 0).then(|| StaffHours {
            user_id: member.id,
            name: member.name,
            active: member.active,
            open_shift_started_at: open_shift.map(|shift| shift.started_at),
            totals,
        })
    });
    Ok(Json(TeamHours {
        staff: staff.collect(),
        summary: selection.build_summary(),
    }))
}

/// Returns one staff member's hours with the shifts behind them. Staff can request only their own.
#[utoipa::path(get, path = "/staff/{id}/timesheet", tag = "shifts", params(("id" = Uuid, Path), HoursQuery),
    responses((status = OK, body = Timesheet)))]
pub async fn get_timesheet(
    State(state): State<AppState>,
    caller: Caller,
    Path(user_id): Path<Uuid>,
    Query(query): Query<HoursQuery>,
) -> Result<Json<Timesheet>> {
    let mut connection = state.pool.acquire().await?;
    let members = list_visible_members(&mut connection, &caller).await?;
    if !members.iter().any(|member| member.id == user_id) {
        return Err(Error::not_found("staff member", user_id));
    }
    let selection =
        PeriodSelection::load(&mut connection, &caller, &query, Some(user_id), state.now()).await?;
    Ok(Json(Timesheet {
        summary: selection.build_summary(),
        shifts: selection.shifts,
    }))
}
