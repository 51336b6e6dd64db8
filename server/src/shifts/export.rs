//! The CSV export of hours.

use axum::extract::State;
use axum::http::header;
use axum::response::IntoResponse;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;

use super::hours::{HoursQuery, PeriodSelection, PeriodShift};
use super::records::ShiftFlag;
use crate::http::{Owner, Query};
use crate::{AppState, Error, Result};

/// Without it, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
const COLUMN_NAMES: [&str; 9] = [
    "Staff",
    "Start",
    "End",
    "Minutes",
    "Hours",
    "Shift minutes",
    "Flags",
    "Staff ID",
    "Shift ID",
];

/// Exports one row per shift. 403 `plan_upgrade_required` below the Business tier.
#[utoipa::path(get, path = "/hours/export", tag = "shifts", params(HoursQuery),
    responses((status = OK, body = String, content_type = "text/csv")))]
pub async fn export_hours(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Query(query): Query<HoursQuery>,
) -> Result<impl IntoResponse> {
    if !caller.tier.get_limits().has_hours_export {
        let detail = format!(
            "the hours export requires the tier Business, not {:?}",
            caller.tier
        );
        return Err(Error::forbidden("plan_upgrade_required", detail));
    }
    let mut connection = state.pool.acquire().await?;
    let PeriodSelection {
        period, mut shifts, ..
    } = PeriodSelection::load(&mut connection, &caller, &query, None, state.now()).await?;
    shifts.sort_by_cached_key(|PeriodShift { shift, .. }| {
        (
            shift.user_name.to_lowercase(),
            shift.user_id,
            shift.started_at,
        )
    });

    let file_name = format!(
        "hours-{}-to-{}.csv",
        period.dates[0],
        period.get_last_date()
    );
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8".to_owned()),
        (
            header::CONTENT_DISPOSITION,
            format!("attachment; filename=\"{file_name}\""),
        ),
    ];
    Ok((headers, write_csv(&shifts, caller.time_zone)?))
}

fn write_csv(shifts: &[PeriodShift], time_zone: Tz) -> anyhow::Result<Vec<u8>> {
    // Seconds are dropped as in `count_minutes`, so End minus Start equals Shift minutes.
    let format_time = |time: DateTime<Utc>| {
        time.with_timezone(&time_zone)
            .format("%Y-%m-%dT%H:%M:00%:z")
            .to_string()
    };
    let format_minutes =
        |minutes: Option<i64>| minutes.map(|count| count.to_string()).unwrap_or_default();

    let mut writer = csv::WriterBuilder::new()
        .terminator(csv::Terminator::CRLF)
        .from_writer(Vec::from(BYTE_ORDER_MARK));
    writer.write_record(COLUMN_NAMES)?;
    for PeriodShift {
        shift,
        period_minutes,
    } in shifts
    {
        let flags = shift.flags.iter().map(get_flag_name);
        let flags: Vec<_> = flags
            .chain(shift.ended_at.is_none().then_some("open"))
            .collect();
        writer.write_record([
            escape_formula(&shift.user_name),
            format_time(shift.started_at),
            shift.ended_at.map(format_time).unwrap_or_default(),
            format_minutes(*period_minutes),
            period_minutes
                .map(|count| format!("{:.2}", count as f64 / 60.0))
                .unwrap_or_default(),
            format_minutes(shift.minutes),
            flags.join(" "),
            shift.user_id.to_string(),
            shift.id.to_string(),
        ])?;
    }
    Ok(writer.into_inner()?)
}

fn get_flag_name(flag: &ShiftFlag) -> &'static str {
    match flag {
        ShiftFlag::AutoClosed => "auto_closed",
        ShiftFlag::Added => "added",
        ShiftFlag::Corrected => "corrected",
        ShiftFlag::ReceivedLate => "received_late",
    }
}

/// Puts an apostrophe before each character that would start a formula. In some locales Excel
/// also splits cells at a semicolon, so the text after one counts as the start of a cell.
fn escape_formula(text: &str) -> String {
    let mut escaped = String::with_capacity(text.len());
    let mut is_cell_start = true;
    for character in text.chars() {
        if is_cell_start && "=+-@＝＋－＠".contains(character) {
            escaped.push('\'');
        }
        escaped.push(character);
        is_cell_start =
            ";\t\r\n".contains(character) || (is_cell_start && " \"".contains(character));
    }
    escaped
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escape_formula_prefixes_each_formula_character() {
        assert_eq!(
            ["=A1", "+1", "-1", "@SUM"].map(escape_formula),
            ["'=A1", "'+1", "'-1", "'@SUM"]
        );
    }

    #[test]
    fn escape_formula_prefixes_a_formula_after_a_semicolon() {
        assert_eq!(escape_formula("Ana; =A1"), "Ana; '=A1");
    }

    #[test]
    fn escape_formula_keeps_a_hyphenated_name() {
        assert_eq!(escape_formula("Zoë Smith-Núñez"), "Zoë Smith-Núñez");
    }
}
