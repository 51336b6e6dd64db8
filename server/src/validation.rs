//! Normalizes request fields and collects an error for each invalid one.

use chrono::{DateTime, Datelike, SubsecRound, Utc};

use crate::error::FieldError;
use crate::position::Position;
use crate::{Error, Result};

const MAX_EMAIL_LENGTH: usize = 254;
const MAX_PHONE_LENGTH: usize = 40;
const VALID_YEARS: std::ops::RangeInclusive<i32> = 2000..=2100;

/// Each `check_` method returns the normalized value, which is meaningful only if `finish` succeeds.
#[derive(Default)]
pub struct Validator {
    errors: Vec<FieldError>,
}

impl Validator {
    pub fn finish(self) -> Result<()> {
        if self.errors.is_empty() {
            Ok(())
        } else {
            Err(Error::Validation(self.errors))
        }
    }

    /// `rule` continues a sentence that starts with the field's name.
    pub fn add_error(&mut self, field: &str, code: &'static str, rule: impl std::fmt::Display) {
        let message = format!("{field} {rule}");
        self.errors.push(FieldError {
            field: field.to_owned(),
            code,
            message,
        });
    }

    /// Trims the text. `max_length` counts characters.
    pub fn check_text(&mut self, field: &str, value: &str, max_length: usize) -> String {
        let text = value.trim();
        let length = text.chars().count();
        if length == 0 {
            self.add_error(field, "required", "must not be empty");
        } else if length > max_length {
            let rule = format!("must have at most {max_length} characters, received {length}");
            self.add_error(field, "too_long", rule);
        } else if text.contains('\0') {
            self.add_error(field, "invalid", "must not contain U+0000");
        }
        text.to_owned()
    }

    /// Blank text becomes `None`.
    pub fn check_optional_text(
        &mut self,
        field: &str,
        value: Option<&str>,
        max_length: usize,
    ) -> Option<String> {
        filter_blank(value).map(|text| self.check_text(field, text, max_length))
    }

    /// Trims and lower-cases the address.
    pub fn check_email(&mut self, field: &str, value: &str) -> String {
        let error_count = self.errors.len();
        let email = self
            .check_text(field, value, MAX_EMAIL_LENGTH)
            .to_lowercase();
        let is_valid = email
            .parse::<lettre::Address>()
            .is_ok_and(|address| address.domain().contains('.'));
        if !is_valid && self.errors.len() == error_count {
            self.add_error(field, "invalid", "must be an e-mail address");
        }
        email
    }

    pub fn check_optional_email(&mut self, field: &str, value: Option<&str>) -> Option<String> {
        filter_blank(value).map(|text| self.check_email(field, text))
    }

    /// Returns E.164. `country` is the ISO 3166-1 code assumed for a national number.
    pub fn check_optional_phone(
        &mut self,
        field: &str,
        value: Option<&str>,
        country: &str,
    ) -> Option<String> {
        let text = filter_blank(value)?.trim();
        let number = (text.len() <= MAX_PHONE_LENGTH)
            .then(|| phonenumber::parse(country.parse().ok(), text).ok())
            .flatten()
            .filter(phonenumber::is_valid);
        if number.is_none() {
            let rule = format!("must be a valid phone number in {country}, or start with +");
            self.add_error(field, "invalid", rule);
        }
        number.map(|number| number.format().mode(phonenumber::Mode::E164).to_string())
    }

    pub fn check_position(&mut self, lat_field: &str, lon_field: &str, position: Position) {
        self.check_range(lat_field, position.lat, -90.0..=90.0);
        self.check_range(lon_field, position.lon, -180.0..=180.0);
    }

    pub fn check_range<T: PartialOrd + std::fmt::Display>(
        &mut self,
        field: &str,
        value: T,
        range: std::ops::RangeInclusive<T>,
    ) {
        if !range.contains(&value) {
            let (start, end) = range.into_inner();
            let rule = format!("must be between {start} and {end}, received {value}");
            self.add_error(field, "out_of_range", rule);
        }
    }

    /// Truncates to PostgreSQL's precision.
    pub fn check_time(&mut self, field: &str, value: DateTime<Utc>) -> DateTime<Utc> {
        if !VALID_YEARS.contains(&value.year()) {
            let (start, end) = VALID_YEARS.into_inner();
            let rule = format!(
                "must be in the years {start} to {end}, received {}",
                value.year()
            );
            self.add_error(field, "out_of_range", rule);
        }
        value.trunc_subsecs(6)
    }
}

fn filter_blank(value: Option<&str>) -> Option<&str> {
    value.filter(|text| !text.trim().is_empty())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn collect_codes(check: impl FnOnce(&mut Validator)) -> Vec<&'static str> {
        let mut validator = Validator::default();
        check(&mut validator);
        validator.errors.iter().map(|error| error.code).collect()
    }

    fn normalize_phone(text: &str, country: &str) -> Option<String> {
        Validator::default().check_optional_phone("phone", Some(text), country)
    }

    #[test]
    fn check_text_counts_characters_after_trimming() {
        let codes = collect_codes(|validator| drop(validator.check_text("name", " Zoë🧽 ", 4)));

        assert!(codes.is_empty());
    }

    #[test]
    fn check_text_rejects_u_0000() {
        let codes = collect_codes(|validator| drop(validator.check_text("name", "a\0", 4)));

        assert_eq!(codes, ["invalid"]);
    }

    #[test]
    fn check_email_trims_and_lowers_case() {
        let email = Validator::default().check_email("email", " Ana@Example.COM ");

        assert_eq!(email, "ana@example.com");
    }

    #[test]
    fn check_email_rejects_a_domain_without_a_dot() {
        let codes = collect_codes(|validator| drop(validator.check_email("email", "ana@example")));

        assert_eq!(codes, ["invalid"]);
    }

    #[test]
    fn check_optional_phone_reads_national_numbers() {
        assert_eq!(
            normalize_phone("(541) 555-0142", "US").unwrap(),
            "+15415550142"
        );
        assert_eq!(
            normalize_phone("07400 123456", "GB").unwrap(),
            "+447400123456"
        );
    }

    #[test]
    fn check_optional_phone_reads_a_foreign_number() {
        assert_eq!(
            normalize_phone("+44 7400 123456", "US").unwrap(),
            "+447400123456"
        );
    }

    #[test]
    fn check_optional_phone_rejects_an_unassigned_number() {
        assert_eq!(normalize_phone("07700 900123", "GB"), None);
    }
}
