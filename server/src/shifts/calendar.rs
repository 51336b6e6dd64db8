//! The arithmetic of hours: pay periods, local days and whole minutes.

use chrono::{DateTime, Datelike, Days, Months, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PeriodLength {
    #[default]
    Week,
    TwoWeeks,
    Month,
}

/// Consecutive local days.
pub struct Period {
    pub dates: Vec<NaiveDate>,
    /// The start of each date, then the end of the last.
    boundaries: Vec<DateTime<Utc>>,
}

/// Drops the seconds of both instants, so the result matches the displayed clock times and
/// the parts of a split interval always add up to the whole.
pub fn count_minutes(start: DateTime<Utc>, end: DateTime<Utc>) -> i64 {
    end.timestamp().div_euclid(60) - start.timestamp().div_euclid(60)
}

/// The first instant of `date`. Where daylight saving time skips midnight, that is the end of the gap.
pub fn find_day_start(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    let mut local_time = date.and_time(NaiveTime::MIN);
    loop {
        if let Some(time) = local_time.and_local_timezone(time_zone).earliest() {
            return time.to_utc();
        }
        local_time += TimeDelta::minutes(15);
    }
}

impl Period {
    /// The period that contains `today`, moved back by `offset` weeks or months.
    ///
    /// Two weeks also move by one week, so that they can align with any fortnightly payroll.
    /// `week_start` is an ISO 8601 weekday.
    pub fn new(
        length: PeriodLength,
        offset: u16,
        today: NaiveDate,
        week_start: i16,
        time_zone: Tz,
    ) -> Self {
        let weekday_index =
            (i64::from(today.weekday().number_from_monday()) - i64::from(week_start)).rem_euclid(7);
        let week = today - TimeDelta::days(weekday_index) - TimeDelta::weeks(offset.into());
        let month = today - Days::new(today.day0().into()) - Months::new(offset.into());
        let (first_date, end_date) = match length {
            PeriodLength::Week => (week, week + Days::new(7)),
            PeriodLength::TwoWeeks => (week - Days::new(7), week + Days::new(7)),
            PeriodLength::Month => (month, month + Months::new(1)),
        };
        let dates: Vec<_> = first_date
            .iter_days()
            .take_while(|date| *date < end_date)
            .collect();
        let boundaries = dates
            .iter()
            .chain([&end_date])
            .map(|date| find_day_start(*date, time_zone));
        Self {
            boundaries: boundaries.collect(),
            dates,
        }
    }

    pub fn get_start(&self) -> DateTime<Utc> {
        self.boundaries[0]
    }

    /// Exclusive.
    pub fn get_end(&self) -> DateTime<Utc> {
        self.boundaries[self.dates.len()]
    }

    pub fn get_last_date(&self) -> NaiveDate {
        self.dates[self.dates.len() - 1]
    }

    /// The minutes of `start` to `end` that fall on each date.
    pub fn split_minutes(
        &self,
        start: DateTime<Utc>,
        end: DateTime<Utc>,
    ) -> impl Iterator<Item = i64> {
        self.boundaries
            .windows(2)
            .map(move |day| count_minutes(start.clamp(day[0], day[1]), end.clamp(day[0], day[1])))
    }
}

#[cfg(test)]
mod tests {
    use chrono_tz::{America, TZ_VARIANTS};
    use proptest::prelude::*;
    use proptest::sample::select;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn build_period(length: PeriodLength, offset: u16, today: &str, week_start: i16) -> Period {
        Period::new(
            length,
            offset,
            today.parse().unwrap(),
            week_start,
            America::New_York,
        )
    }

    fn format_range(period: &Period) -> String {
        format!("{} {}", period.dates[0], period.get_last_date())
    }

    fn split_night(date: &str, start: &str, end: &str) -> Vec<i64> {
        let period = build_period(PeriodLength::Week, 0, date, 1);
        period
            .split_minutes(start.parse().unwrap(), end.parse().unwrap())
            .collect()
    }

    #[test]
    fn split_minutes_counts_420_when_new_york_skips_an_hour() {
        let minutes = split_night(
            "2027-03-13",
            "2027-03-13T22:00:00-05:00",
            "2027-03-14T06:00:00-04:00",
        );

        assert_eq!(minutes, [0, 0, 0, 0, 0, 120, 300]);
    }

    #[test]
    fn split_minutes_counts_540_when_new_york_repeats_an_hour() {
        let minutes = split_night(
            "2027-11-06",
            "2027-11-06T22:00:00-04:00",
            "2027-11-07T06:00:00-05:00",
        );

        assert_eq!(minutes, [0, 0, 0, 0, 0, 120, 420]);
    }

    #[test]
    fn find_day_start_handles_a_skipped_midnight() {
        let start = find_day_start("2027-03-14".parse().unwrap(), America::Havana);

        assert_eq!(start.to_rfc3339(), "2027-03-14T05:00:00+00:00");
    }

    #[test]
    fn week_begins_on_the_week_start() {
        let period = build_period(PeriodLength::Week, 0, "2027-01-12", 7);

        assert_eq!(format_range(&period), "2027-01-10 2027-01-16");
    }

    #[test]
    fn two_weeks_move_back_by_one_week() {
        let period = build_period(PeriodLength::TwoWeeks, 1, "2027-01-12", 1);

        assert_eq!(format_range(&period), "2026-12-28 2027-01-10");
    }

    #[test]
    fn month_moves_back_from_a_day_that_the_earlier_month_lacks() {
        let period = build_period(PeriodLength::Month, 1, "2028-03-31", 1);

        assert_eq!(format_range(&period), "2028-02-01 2028-02-29");
    }

    prop_compose! {
        /// A shift of up to 24 h between 2024 and 2031.
        fn generate_shift()(start_s in 1_704_067_200..1_924_992_000_i64, duration_s in 0..=86_400_i64)
            -> (DateTime<Utc>, DateTime<Utc>) {
            let start = DateTime::from_timestamp(start_s, 0).unwrap();
            (start, start + TimeDelta::seconds(duration_s))
        }
    }

    proptest! {
        #![proptest_config(ProptestConfig { cases: 2000, rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn consecutive_periods_count_each_minute_once(
            (start, end) in generate_shift(),
            time_zone in select(&TZ_VARIANTS[..]),
            week_start in 1..=7_i16,
            length in select(&[PeriodLength::Week, PeriodLength::Month][..]),
        ) {
            let today = end.with_timezone(&time_zone).date_naive();
            let periods = [0, 1].map(|offset| Period::new(length, offset, today, week_start, time_zone));

            let total: i64 = periods.iter().flat_map(|period| period.split_minutes(start, end)).sum();

            prop_assert_eq!(total, count_minutes(start, end));
        }

        #[test]
        fn split_minutes_matches_the_local_date_of_each_minute(
            (start, end) in generate_shift(),
            time_zone in select(&[America::New_York, America::Havana, America::Santiago,
                                  chrono_tz::Australia::Lord_Howe, chrono_tz::Asia::Kathmandu][..]),
        ) {
            let today = end.with_timezone(&time_zone).date_naive();
            let period = Period::new(PeriodLength::TwoWeeks, 0, today, 1, time_zone);
            let mut expected = vec![0; 14];
            for minute in start.timestamp() / 60..end.timestamp() / 60 {
                let time = DateTime::from_timestamp(minute * 60, 0).unwrap().with_timezone(&time_zone);
                expected[(time.date_naive() - period.dates[0]).num_days() as usize] += 1;
            }

            prop_assert_eq!(period.split_minutes(start, end).collect::<Vec<_>>(), expected);
        }

        #[test]
        fn count_minutes_is_within_a_minute_of_the_duration((start, end) in generate_shift()) {
            prop_assert!((count_minutes(start, end) * 60 - (end - start).num_seconds()).abs() < 60);
        }
    }
}
