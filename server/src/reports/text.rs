//! The words of the PDF, the verification page and the mail, from `templates/text/`.

use std::collections::HashMap;
use std::sync::LazyLock;

use chrono::{DateTime, Datelike, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

type Catalog = HashMap<String, String>;

static ENGLISH: LazyLock<Catalog> =
    LazyLock::new(|| parse_catalog(include_str!("../../templates/text/en.json")));
static SPANISH: LazyLock<Catalog> =
    LazyLock::new(|| parse_catalog(include_str!("../../templates/text/es.json")));

#[derive(Clone, Copy, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "report_language", rename_all = "snake_case")]
pub enum Language {
    #[default]
    En,
    Es,
}

impl Language {
    /// The first supported language in an `Accept-Language` value. Browsers list them by preference.
    pub fn from_header(value: &str) -> Self {
        let find_language = |range: &str| {
            let subtag = range.trim().split(['-', ';']).next()?;
            [Self::En, Self::Es]
                .into_iter()
                .find(|language| subtag.eq_ignore_ascii_case(language.get_code()))
        };
        value.split(',').find_map(find_language).unwrap_or_default()
    }

    pub fn get_code(self) -> &'static str {
        match self {
            Self::En => "en",
            Self::Es => "es",
        }
    }

    pub(super) fn get_catalog(self) -> &'static Catalog {
        match self {
            Self::En => &ENGLISH,
            Self::Es => &SPANISH,
        }
    }

    /// Panics for a key that the catalog lacks.
    pub fn get_text(self, key: &str) -> &'static str {
        &self.get_catalog()[key]
    }

    /// Replaces each `{name}` in one pass, so braces inside a value stay as they are.
    pub fn format_text(self, key: &str, values: &[(&str, &str)]) -> String {
        let mut parts = self.get_text(key).split(['{', '}']);
        let mut text = String::new();
        while let Some(literal) = parts.next() {
            text.push_str(literal);
            let name = parts.next();
            if let Some((_, value)) = values.iter().find(|value| Some(value.0) == name) {
                text.push_str(&isolate_direction(value));
            }
        }
        text
    }

    /// Selects `<key>_one` or `<key>_other`, and fills in `{count}`.
    pub fn format_count(self, key: &str, count: usize) -> String {
        let form = if count == 1 { "one" } else { "other" };
        self.format_text(&format!("{key}_{form}"), &[("count", &count.to_string())])
    }

    /// `12 Jan 2027`
    pub fn format_date(self, time: DateTime<Utc>, time_zone: Tz) -> String {
        let time = time.with_timezone(&time_zone);
        let month = self
            .get_text("months")
            .split(' ')
            .nth(time.month0() as usize);
        format!(
            "{} {} {}",
            time.day(),
            month.unwrap_or_default(),
            time.year()
        )
    }

    /// `12 Jan 2027, 08:30`
    pub fn format_time(self, time: DateTime<Utc>, time_zone: Tz) -> String {
        let clock_time = time.with_timezone(&time_zone).format("%H:%M");
        format!("{}, {clock_time}", self.format_date(time, time_zone))
    }
}

/// `45 min` or `2 h 05 min`, as the app writes it.
pub fn format_duration(minute_count: i64) -> String {
    match minute_count.max(0) {
        minutes @ ..60 => format!("{minutes} min"),
        minutes => format!("{} h {:02} min", minutes / 60, minutes % 60),
    }
}

/// Keeps right-to-left text from reordering its neighbors, such as the time after a stamp's address.
pub fn isolate_direction(text: &str) -> String {
    let is_right_to_left = |character| matches!(character, '\u{590}'..='\u{8FF}' | '\u{FB1D}'..='\u{FDFF}' | '\u{FE70}'..='\u{FEFC}');
    let isolate_line = |line: &str| {
        if line.contains(is_right_to_left) {
            format!("\u{2068}{line}\u{2069}")
        } else {
            line.to_owned()
        }
    };
    let lines: Vec<_> = text.lines().map(isolate_line).collect();
    lines.join("\n")
}

fn parse_catalog(json: &str) -> Catalog {
    serde_json::from_str(json).expect("a catalog is a JSON object of strings")
}

#[cfg(test)]
mod tests {
    use std::collections::BTreeSet;

    use super::*;

    fn list_placeholders(language: Language) -> BTreeSet<(&'static str, BTreeSet<&'static str>)> {
        let entries = language.get_catalog().iter();
        entries
            .map(|(key, text)| (&**key, text.split(['{', '}']).skip(1).step_by(2).collect()))
            .collect()
    }

    #[test]
    fn catalogs_have_the_same_keys_and_placeholders() {
        assert_eq!(
            list_placeholders(Language::Es),
            list_placeholders(Language::En)
        );
    }

    #[test]
    fn format_text_leaves_braces_in_a_value() {
        let values = [("business", "{title}"), ("title", "Roof")];

        let subject = Language::En.format_text("mail_subject", &values);

        assert_eq!(subject, "Job report from {title}: Roof");
    }

    #[test]
    fn from_header_skips_unsupported_languages() {
        let language = Language::from_header("fr-CA, ES-mx;q=0.8, en;q=0.5");

        assert_eq!(language, Language::Es);
    }

    #[test]
    fn format_duration_pads_minutes_after_hours() {
        let texts = [59, 125].map(format_duration);

        assert_eq!(texts, ["59 min", "2 h 05 min"]);
    }

    #[test]
    fn isolate_direction_wraps_only_right_to_left_lines() {
        assert_eq!(isolate_direction("Done\nتم"), "Done\n\u{2068}تم\u{2069}");
    }
}
