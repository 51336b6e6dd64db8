//! OpenAddresses GeoJSON: one Feature on each line.

use std::io::BufRead;

use anyhow::Context;
use serde::Deserialize;
use serde_json::{Map, Value};

use super::rows::{RowWriter, SourceRecord};
use crate::position::Position;

#[derive(Deserialize)]
struct Feature {
    properties: Map<String, Value>,
    #[serde(default)]
    geometry: Value,
}

pub fn read_geojson(input: impl BufRead, rows: &mut RowWriter) -> anyhow::Result<()> {
    for (line_number, line) in (1..).zip(input.lines()) {
        let line = line.with_context(|| format!("cannot read line {line_number} as UTF-8"))?;
        let json = line.trim_start_matches('\u{feff}').trim();
        if json.is_empty() {
            continue;
        }
        let feature: Feature = serde_json::from_str(json).with_context(|| {
            format!("line {line_number} is not a Feature; expected one Feature on each line")
        })?;
        let get_property = |name: &str| match feature.properties.get(name) {
            Some(Value::String(text)) => text.clone(),
            Some(Value::Number(number)) => number.to_string(),
            _ => String::new(),
        };
        let coordinates = &feature.geometry["coordinates"];
        rows.write_record(&SourceRecord {
            house_number: get_property("number"),
            street: get_property("street"),
            city: get_property("city"),
            region: get_property("region"),
            postcode: get_property("postcode"),
            position: coordinates[1]
                .as_f64()
                .zip(coordinates[0].as_f64())
                .map(|(lat, lon)| Position { lat, lon }),
        })?;
    }
    Ok(())
}
