//! Cleans the records of every format, counts those that are skipped, and encodes the rest for `COPY`.

use std::collections::BTreeMap;
use std::fmt;
use std::io::Write;

use anyhow::Context;
use tokio::sync::mpsc::Sender;

use crate::geo::house_number::{create_house_number_key, parse_house_numbers};
use crate::geo::label::normalize_case;
use crate::position::Position;

const BATCH_BYTES: usize = 256 * 1024;
const MAX_NAME_BYTES: usize = 200;
/// About 5 km from north to south.
const GRID_CELLS_PER_DEGREE: f64 = 20.0;

/// An address as its source gives it. Absent values are empty.
#[derive(Default)]
pub struct SourceRecord {
    pub house_number: String,
    pub street: String,
    pub city: String,
    pub region: String,
    pub postcode: String,
    pub position: Option<Position>,
}

#[derive(Debug, Default)]
pub struct ImportSummary {
    pub imported_count: u64,
    /// By reason.
    pub skipped_counts: BTreeMap<&'static str, u64>,
    pub(super) staged_count: u64,
}

pub struct RowWriter {
    sender: Sender<Vec<u8>>,
    batch: Vec<u8>,
    summary: ImportSummary,
}

impl RowWriter {
    pub fn new(sender: Sender<Vec<u8>>) -> Self {
        Self {
            sender,
            batch: Vec::new(),
            summary: ImportSummary::default(),
        }
    }

    pub fn skip_record(&mut self, reason: &'static str) {
        *self.summary.skipped_counts.entry(reason).or_default() += 1;
    }

    pub fn write_record(&mut self, record: &SourceRecord) -> anyhow::Result<()> {
        let house_numbers = parse_house_numbers(&clean_text(&record.house_number));
        let [street, city, region, postcode] = [
            &record.street,
            &record.city,
            &record.region,
            &record.postcode,
        ]
        .map(|text| clean_text(text));
        let is_origin = |position: &Position| position.lat == 0.0 && position.lon == 0.0;
        let position = record
            .position
            .filter(|position| position.is_valid() && !is_origin(position));

        match position {
            None => self.skip_record("no valid position"),
            _ if street.is_empty() => self.skip_record("no street"),
            _ if house_numbers.is_empty() => self.skip_record("no house number"),
            _ if [&street, &city, &region, &postcode]
                .iter()
                .any(|text| text.len() > MAX_NAME_BYTES) =>
            {
                self.skip_record("a name over 200 bytes");
            }
            Some(position @ Position { lat, lon }) => {
                let street = normalize_case(strip_house_number(&street, &house_numbers[0]));
                let (city, grid_cell) = (normalize_case(&city), calculate_grid_cell(position));
                for house_number in &house_numbers {
                    let key = create_house_number_key(house_number);
                    writeln!(
                        self.batch,
                        "{street}\t{city}\t{region}\t{postcode}\t{grid_cell}\t{key}\t{house_number}\t{lat}\t{lon}"
                    )?;
                    self.summary.staged_count += 1;
                }
            }
        }
        if self.batch.len() >= BATCH_BYTES {
            self.send_batch()?;
        }
        Ok(())
    }

    pub fn finish(mut self) -> anyhow::Result<ImportSummary> {
        self.send_batch()?;
        Ok(self.summary)
    }

    fn send_batch(&mut self) -> anyhow::Result<()> {
        self.sender
            .blocking_send(std::mem::take(&mut self.batch))
            .context("the database stopped accepting rows")
    }
}

/// Collapses white space, and removes the characters that `COPY`'s text format treats specially.
fn clean_text(text: &str) -> String {
    let is_separator =
        |character: char| character.is_whitespace() || character.is_control() || character == '\\';
    let text = text
        .split(is_separator)
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ");
    // A column that passed through a data frame holds 2550.0 for 2550.
    match text.strip_suffix(".0") {
        Some(digits) if digits.bytes().all(|byte| byte.is_ascii_digit()) => digits.to_owned(),
        _ => text,
    }
}

/// Some sources repeat the house number in the street's column.
fn strip_house_number<'a>(street: &'a str, house_number: &str) -> &'a str {
    match street.split_once(' ') {
        Some((first_word, name))
            if first_word.eq_ignore_ascii_case(house_number) && name.contains(' ') =>
        {
            name
        }
        _ => street,
    }
}

fn calculate_grid_cell(position: Position) -> i32 {
    let row = ((position.lat + 90.0) * GRID_CELLS_PER_DEGREE) as i32;
    let column = ((position.lon + 180.0) * GRID_CELLS_PER_DEGREE) as i32;
    row * 10_000 + column
}

impl ImportSummary {
    pub(super) fn set_imported_count(&mut self, imported_count: u64) {
        self.imported_count = imported_count;
        if self.staged_count > imported_count {
            self.skipped_counts
                .insert("duplicate", self.staged_count - imported_count);
        }
    }
}

impl fmt::Display for ImportSummary {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "Imported: {}", self.imported_count)?;
        for (reason, count) in &self.skipped_counts {
            write!(formatter, "\nSkipped, {reason}: {count}")?;
        }
        Ok(())
    }
}
