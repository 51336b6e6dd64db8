//! OpenStreetMap PBF. Most addresses are on building outlines, whose nodes a second pass resolves.

use std::io::Read;

use anyhow::Context;
use osmpbf::{BlobDecode, BlobReader, Element, Way};

use super::rows::{RowWriter, SourceRecord};
use crate::position::Position;

struct Outline {
    record: SourceRecord,
    lat_sum: f64,
    lon_sum: f64,
    node_count: u32,
}

#[derive(Default)]
struct Outlines {
    outlines: Vec<Outline>,
    /// Pairs of a node id and an index into `outlines`.
    node_references: Vec<(i64, usize)>,
}

pub fn read_osm<R: Read + Send>(
    input: R,
    reopen_input: impl FnOnce() -> anyhow::Result<R>,
    rows: &mut RowWriter,
) -> anyhow::Result<()> {
    let mut outlines = Outlines::default();
    visit_elements(input, |element| {
        let Some(record) = read_address_tags(&element) else {
            return Ok(());
        };
        match (&element, read_node(&element)) {
            (_, Some((_, position))) => rows.write_record(&SourceRecord {
                position: Some(position),
                ..record
            })?,
            (Element::Way(way), _) => outlines.add_way(way, record),
            _ => rows.skip_record("on a relation"),
        }
        Ok(())
    })?;

    outlines.node_references.sort_unstable();
    visit_elements(reopen_input()?, |element| {
        if let Some((node_id, position)) = read_node(&element) {
            outlines.add_node_position(node_id, position);
        }
        Ok(())
    })?;

    for Outline {
        record,
        lat_sum,
        lon_sum,
        node_count,
    } in outlines.outlines
    {
        let divisor = f64::from(node_count);
        let position = (node_count > 0).then(|| Position {
            lat: lat_sum / divisor,
            lon: lon_sum / divisor,
        });
        rows.write_record(&SourceRecord { position, ..record })?;
    }
    Ok(())
}

impl Outlines {
    fn add_way(&mut self, way: &Way, record: SourceRecord) {
        // A closed way lists its first node twice.
        let mut node_ids: Vec<i64> = way.refs().collect();
        node_ids.sort_unstable();
        node_ids.dedup();
        self.node_references.extend(
            node_ids
                .into_iter()
                .map(|node_id| (node_id, self.outlines.len())),
        );
        self.outlines.push(Outline {
            record,
            lat_sum: 0.0,
            lon_sum: 0.0,
            node_count: 0,
        });
    }

    fn add_node_position(&mut self, node_id: i64, position: Position) {
        let start_index = self
            .node_references
            .partition_point(|&(id, _)| id < node_id);
        for &(_, index) in self.node_references[start_index..]
            .iter()
            .take_while(|&&(id, _)| id == node_id)
        {
            let outline = &mut self.outlines[index];
            outline.lat_sum += position.lat;
            outline.lon_sum += position.lon;
            outline.node_count += 1;
        }
    }
}

fn visit_elements(
    input: impl Read + Send,
    mut visit: impl FnMut(Element) -> anyhow::Result<()>,
) -> anyhow::Result<()> {
    const DAMAGE_MESSAGE: &str = "the file is truncated or is not an OpenStreetMap PBF file";
    for blob in BlobReader::new(input) {
        if let BlobDecode::OsmData(block) = blob
            .context(DAMAGE_MESSAGE)?
            .decode()
            .context(DAMAGE_MESSAGE)?
        {
            block.elements().try_for_each(&mut visit)?;
        }
    }
    Ok(())
}

fn read_node(element: &Element) -> Option<(i64, Position)> {
    match element {
        Element::Node(node) => Some((
            node.id(),
            Position {
                lat: node.lat(),
                lon: node.lon(),
            },
        )),
        Element::DenseNode(node) => Some((
            node.id(),
            Position {
                lat: node.lat(),
                lon: node.lon(),
            },
        )),
        Element::Way(_) | Element::Relation(_) => None,
    }
}

/// `None` for an element without a house number.
fn read_address_tags(element: &Element) -> Option<SourceRecord> {
    let tags: Vec<(&str, &str)> = match element {
        Element::Node(node) => node.tags().collect(),
        Element::DenseNode(node) => node.tags().collect(),
        Element::Way(way) => way.tags().collect(),
        Element::Relation(relation) => relation.tags().collect(),
    };
    let get_tag = |name: &str| {
        tags.iter()
            .find(|(key, _)| *key == name)
            .map(|&(_, value)| value.to_owned())
    };
    Some(SourceRecord {
        house_number: get_tag("addr:housenumber")?,
        // Villages without street names number their houses within the place.
        street: get_tag("addr:street")
            .or_else(|| get_tag("addr:place"))
            .unwrap_or_default(),
        city: get_tag("addr:city").unwrap_or_default(),
        region: get_tag("addr:state").unwrap_or_default(),
        postcode: get_tag("addr:postcode").unwrap_or_default(),
        position: None,
    })
}
