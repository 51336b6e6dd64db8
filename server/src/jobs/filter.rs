//! Turns a list's query string into SQL.
//!
//! A list is a sequence of segments. Each segment reads one index range in order, so the cost of a
//! page does not depend on the number of jobs. The statements are not prepared, because a generic
//! plan could use neither the partial indexes nor the selectivity of a search term.

use chrono::{DateTime, Days, NaiveDate, NaiveTime, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, Postgres, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::search::SearchTerms;
use super::types::JobStatus;
use crate::Result;
use crate::http::Caller;
use crate::shifts::find_day_start;
use crate::validation::Validator;

/// Counting further would make a page's cost grow with the hidden history.
const MAX_HIDDEN_COUNT: i64 = 1000;

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum JobView {
    Today,
    Upcoming,
    Past,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct JobQuery {
    /// `today`: in-progress jobs, overdue jobs, then those scheduled or closed today. `upcoming`: open
    /// jobs after today. `past`: closed jobs, latest first. Without a view: open jobs, then closed ones.
    #[param(inline)]
    view: Option<JobView>,
    #[param(inline)]
    status: Option<JobStatus>,
    assignee_id: Option<Uuid>,
    customer_id: Option<Uuid>,
    /// The first day, in the business's time zone. An open job's day is its scheduled one, and a
    /// closed job's is the day on which it closed.
    from: Option<NaiveDate>,
    /// The last day, inclusive.
    to: Option<NaiveDate>,
    /// Words that must all occur in the title, site address or customer name.
    #[param(max_length = 100)]
    q: Option<String>,
}

#[derive(Clone, Copy, PartialEq, PartialOrd, Serialize, Deserialize)]
enum Segment {
    InProgress,
    Overdue,
    Today,
    Upcoming,
    Open,
    Closed,
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct SortKey {
    segment: Segment,
    time: DateTime<Utc>,
    pub job_id: Uuid,
}

pub struct JobFilter<'a> {
    caller: &'a Caller,
    query: JobQuery,
    search_terms: SearchTerms,
    today: std::ops::Range<DateTime<Utc>>,
}

fn find_day_end(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    find_day_start(date + Days::new(1), time_zone)
}

pub fn calculate_day_range(time: DateTime<Utc>, time_zone: Tz) -> std::ops::Range<DateTime<Utc>> {
    let date = time.with_timezone(&time_zone).date_naive();
    find_day_start(date, time_zone)..find_day_end(date, time_zone)
}

impl<'a> JobFilter<'a> {
    pub fn new(caller: &'a Caller, query: JobQuery, now: DateTime<Utc>) -> Result<Self> {
        let mut validator = Validator::default();
        for (field, date) in [("from", query.from), ("to", query.to)] {
            if let Some(date) = date {
                validator.check_time(field, date.and_time(NaiveTime::MIN).and_utc());
            }
        }
        validator.finish()?;
        Ok(Self {
            caller,
            search_terms: SearchTerms::parse(query.q.as_deref())?,
            today: calculate_day_range(now, caller.time_zone),
            query,
        })
    }

    /// The sort keys of up to `row_limit` jobs after `cursor`, in the list's order.
    pub async fn list_sort_keys(
        &self,
        connection: &mut PgConnection,
        cursor: Option<SortKey>,
        row_limit: i64,
    ) -> Result<Vec<SortKey>> {
        let mut keys = Vec::new();
        for segment in self.list_segments() {
            let remaining_count = row_limit - keys.len() as i64;
            if remaining_count == 0 || cursor.is_some_and(|cursor| segment < cursor.segment) {
                continue;
            }
            let (column, comparison, direction) = match segment {
                Segment::Closed => ("closed_at", "<", "DESC"),
                _ => ("scheduled_at", ">", "ASC"),
            };
            let mut builder = QueryBuilder::new(format!("SELECT {column}, id"));
            self.push_source(&mut builder, segment, self.caller.history_cutoff);
            if let Some(cursor) = cursor.filter(|cursor| cursor.segment == segment) {
                builder.push(format!(" AND ({column}, id) {comparison} ("));
                builder.push_bind(cursor.time).push(", ");
                builder.push_bind(cursor.job_id).push(")");
            }
            builder.push(format!(
                " ORDER BY {column} {direction}, id {direction} LIMIT "
            ));
            builder.push_bind(remaining_count);
            let query = builder.build_query_as().persistent(false);
            let rows = query.fetch_all(&mut *connection).await?;
            keys.extend(rows.into_iter().map(|(time, job_id)| SortKey {
                segment,
                time,
                job_id,
            }));
        }
        Ok(keys)
    }

    /// The matching jobs past the history window, up to [`MAX_HIDDEN_COUNT`].
    pub async fn count_hidden_jobs(&self, connection: &mut PgConnection) -> Result<i64> {
        let has_window = self.caller.tier.get_limits().history_days.is_some();
        if !has_window || !self.list_segments().contains(&Segment::Closed) {
            return Ok(0);
        }
        let mut builder = QueryBuilder::new("SELECT count(*) FROM (SELECT 1");
        self.push_source(&mut builder, Segment::Closed, DateTime::UNIX_EPOCH);
        builder.push(" AND closed_at < ");
        builder.push_bind(self.caller.history_cutoff);
        builder.push(format!(
            " ORDER BY closed_at DESC LIMIT {MAX_HIDDEN_COUNT}) AS hidden"
        ));
        let query = builder.build_query_scalar().persistent(false);
        Ok(query.fetch_one(connection).await?)
    }

    fn list_segments(&self) -> Vec<Segment> {
        let mut segments = match self.query.view {
            Some(JobView::Today) => vec![Segment::InProgress, Segment::Overdue, Segment::Today],
            Some(JobView::Upcoming) => vec![Segment::Upcoming],
            Some(JobView::Past) => vec![Segment::Closed],
            None => vec![Segment::Open, Segment::Closed],
        };
        // The planner cannot know that no closed job has an open status, and would read them all.
        if self.query.status.is_some_and(|status| !status.is_closed()) {
            segments.retain(|segment| *segment != Segment::Closed);
        }
        segments
    }

    fn push_source(
        &self,
        builder: &mut QueryBuilder<Postgres>,
        segment: Segment,
        history_cutoff: DateTime<Utc>,
    ) {
        builder.push(" FROM jobs WHERE is_job_visible(jobs, ");
        builder.push_bind(self.caller.business_id).push(", ");
        builder.push_bind(self.caller.get_staff_id()).push(", ");
        builder.push_bind(history_cutoff).push(") AND ");
        self.push_segment_condition(builder, segment, history_cutoff);
        self.push_query_conditions(builder, segment);
    }

    fn push_segment_condition(
        &self,
        builder: &mut QueryBuilder<Postgres>,
        segment: Segment,
        history_cutoff: DateTime<Utc>,
    ) {
        const NOT_STARTED: &str = "closed_at IS NULL AND status <> 'in_progress'";
        match segment {
            Segment::InProgress => builder.push("closed_at IS NULL AND status = 'in_progress'"),
            Segment::Overdue => builder
                .push(format!("{NOT_STARTED} AND scheduled_at < "))
                .push_bind(self.today.start),
            Segment::Today => builder
                .push(format!("({NOT_STARTED} AND scheduled_at >= "))
                .push_bind(self.today.start)
                .push(" AND scheduled_at < ")
                .push_bind(self.today.end)
                .push(" OR closed_at >= ")
                .push_bind(self.today.start)
                .push(")"),
            Segment::Upcoming => builder
                .push(format!("{NOT_STARTED} AND scheduled_at >= "))
                .push_bind(self.today.end),
            Segment::Open => builder.push("closed_at IS NULL"),
            Segment::Closed => builder.push("closed_at >= ").push_bind(history_cutoff),
        };
    }

    fn push_query_conditions(&self, builder: &mut QueryBuilder<Postgres>, segment: Segment) {
        let job_time = match segment {
            Segment::Closed => "closed_at",
            Segment::Today => "coalesce(closed_at, scheduled_at)",
            _ => "scheduled_at",
        };
        if let Some(status) = self.query.status {
            builder.push(" AND status = ").push_bind(status);
        }
        if let Some(assignee_id) = self.query.assignee_id {
            builder.push(" AND assignee_id = ").push_bind(assignee_id);
        }
        if let Some(customer_id) = self.query.customer_id {
            builder.push(" AND customer_id = ").push_bind(customer_id);
        }
        if let Some(date) = self.query.from {
            builder.push(format!(" AND {job_time} >= "));
            builder.push_bind(find_day_start(date, self.caller.time_zone));
        }
        if let Some(date) = self.query.to {
            builder.push(format!(" AND {job_time} < "));
            builder.push_bind(find_day_end(date, self.caller.time_zone));
        }
        self.search_terms.push_conditions(builder);
    }
}
