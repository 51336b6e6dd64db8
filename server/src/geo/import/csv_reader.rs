//! OpenAddresses CSV, also as a spreadsheet saves it.

use std::io::BufRead;

use anyhow::{Context, bail};
use csv::{ReaderBuilder, StringRecord};

use super::rows::{RowWriter, SourceRecord};
use crate::position::Position;

const REQUIRED_COLUMNS: [&str; 4] = ["LON", "LAT", "NUMBER", "STREET"];
const DELIMITERS: [u8; 4] = [b',', b';', b'\t', b'|'];
/// A title or notes can stand above the header.
const HEADER_SEARCH_LINE_COUNT: usize = 20;
const ENCODING_ADVICE: &str = "is not UTF-8; save the file as \"CSV UTF-8\"";

struct Header {
    line_number: usize,
    delimiter: u8,
    names: Vec<String>,
}

pub fn read_csv(mut input: impl BufRead, rows: &mut RowWriter) -> anyhow::Result<()> {
    let header = read_header(&mut input)?;
    let [lon, lat, number, street, city, region, postcode] = [
        "LON", "LAT", "NUMBER", "STREET", "CITY", "REGION", "POSTCODE",
    ]
    .map(|name| header.find_column(name));
    let mut reader = ReaderBuilder::new()
        .delimiter(header.delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(input);

    let mut record = StringRecord::new();
    loop {
        let line_number = header.line_number + reader.position().line() as usize;
        match reader.read_record(&mut record) {
            Ok(true) => {}
            Ok(false) => return Ok(()),
            Err(error) if error.is_io_error() => return Err(error.into()),
            Err(_) => bail!("line {line_number} {ENCODING_ADVICE}"),
        }
        if record.iter().all(|field| field.trim().is_empty()) {
            continue;
        }
        let get_field = |index: Option<usize>| {
            index
                .and_then(|index| record.get(index))
                .unwrap_or_default()
        };
        if [lon, lat, number, street]
            .into_iter()
            .any(|index| get_field(index).lines().count() > 2)
        {
            bail!("line {line_number} opens a quotation mark that is not closed");
        }
        if record
            .iter()
            .skip(header.names.len())
            .any(|field| !field.trim().is_empty())
        {
            rows.skip_record("more fields than the header");
            continue;
        }
        let coordinates = parse_coordinate(get_field(lat)).zip(parse_coordinate(get_field(lon)));
        rows.write_record(&SourceRecord {
            house_number: remove_thousands_separator(get_field(number)),
            street: get_field(street).to_owned(),
            city: get_field(city).to_owned(),
            region: get_field(region).to_owned(),
            postcode: get_field(postcode).to_owned(),
            position: coordinates.map(|(lat, lon)| Position { lat, lon }),
        })?;
    }
}

/// Consumes the input up to and including the header line.
fn read_header(input: &mut impl BufRead) -> anyhow::Result<Header> {
    let mut missing_columns = REQUIRED_COLUMNS.to_vec();
    for (line_number, line) in (1..=HEADER_SEARCH_LINE_COUNT).zip(input.lines()) {
        let line =
            line.with_context(|| format!("line {line_number} is unreadable or {ENCODING_ADVICE}"))?;
        if line.trim_end().contains('\r') {
            bail!("lines end in a carriage return alone; save the file as \"CSV UTF-8\"");
        }
        for delimiter in DELIMITERS {
            let normalize_name = |name: &str| {
                name.trim_matches(|c: char| !c.is_alphanumeric())
                    .to_uppercase()
            };
            let names = line
                .split(char::from(delimiter))
                .map(normalize_name)
                .collect();
            let header = Header {
                line_number,
                delimiter,
                names,
            };
            let missing: Vec<_> = REQUIRED_COLUMNS
                .into_iter()
                .filter(|name| header.find_column(name).is_none())
                .collect();
            if missing.is_empty() {
                return Ok(header);
            }
            if missing.len() < missing_columns.len() {
                missing_columns = missing;
            }
        }
    }
    bail!(
        "the header lacks the columns {}",
        missing_columns.join(", ")
    )
}

impl Header {
    fn find_column(&self, name: &str) -> Option<usize> {
        self.names.iter().position(|candidate| candidate == name)
    }
}

/// A coordinate is below 1,000, so a comma in it can only be a decimal comma.
fn parse_coordinate(text: &str) -> Option<f64> {
    text.trim().replace(',', ".").replace('−', "-").parse().ok()
}

/// A spreadsheet's number format turns 1012 into `1,012`, which would otherwise be read as a list.
fn remove_thousands_separator(text: &str) -> String {
    match text
        .trim()
        .split_once([',', '.', ' ', '\u{a0}', '\u{202f}'])
    {
        Some((thousands, rest))
            if thousands.len() <= 2 && rest.len() == 3 && rest.parse::<u16>().is_ok() =>
        {
            format!("{thousands}{rest}")
        }
        _ => text.to_owned(),
    }
}
