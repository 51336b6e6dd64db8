use serde_json::json;
use sqlx::PgPool;

use super::import_file;
use crate::support::{Team, create_team};

const STRINGS: [&str; 6] = [
    "",
    "addr:housenumber",
    "addr:street",
    "Städtle",
    "3",
    "15;17",
];

fn encode_varint(mut value: u64) -> Vec<u8> {
    let mut bytes = Vec::new();
    while value >= 0x80 {
        bytes.push(value as u8 | 0x80);
        value >>= 7;
    }
    bytes.push(value as u8);
    bytes
}

fn encode_number_field(number: u8, value: u64) -> Vec<u8> {
    [vec![number << 3], encode_varint(value)].concat()
}

fn encode_bytes_field(number: u8, bytes: &[u8]) -> Vec<u8> {
    [
        &[number << 3 | 2],
        &encode_varint(bytes.len() as u64)[..],
        bytes,
    ]
    .concat()
}

/// `house_number_index` is an index into `STRINGS`.
fn encode_address_tags(house_number_index: u8) -> Vec<u8> {
    [
        encode_bytes_field(2, &[1, 2]),
        encode_bytes_field(3, &[house_number_index, 3]),
    ]
    .concat()
}

/// Coordinates are in units of 100 nanodegrees. Doubling is the zigzag encoding of a positive number.
fn encode_node(id: u64, lat: u64, lon: u64, tags: Vec<u8>) -> Vec<u8> {
    let fields = [
        encode_number_field(1, id * 2),
        tags,
        encode_number_field(8, lat * 2),
        encode_number_field(9, lon * 2),
    ];
    encode_bytes_field(1, &fields.concat())
}

/// Städtle 3 on a node, and Städtle 15 and 17 on a closed way around 47.25, 9.75.
fn build_extract() -> Vec<u8> {
    let nodes = [
        encode_node(1, 471_250_000, 95_000_000, encode_address_tags(4)),
        encode_node(2, 470_000_000, 95_000_000, Vec::new()),
        encode_node(3, 475_000_000, 100_000_000, Vec::new()),
    ];
    // The node ids 2, 3, 2 as zigzag-encoded differences.
    let way = [
        encode_number_field(1, 1),
        encode_address_tags(5),
        encode_bytes_field(8, &[4, 2, 1]),
    ];
    let string_table = STRINGS.map(|text| encode_bytes_field(1, text.as_bytes()));
    let block = [
        encode_bytes_field(1, &string_table.concat()),
        encode_bytes_field(2, &nodes.concat()),
        encode_bytes_field(2, &encode_bytes_field(3, &way.concat())),
    ];
    let blob = encode_bytes_field(1, &block.concat());
    let header = [
        encode_bytes_field(1, b"OSMData"),
        encode_number_field(3, blob.len() as u64),
    ]
    .concat();
    [(header.len() as u32).to_be_bytes().to_vec(), header, blob].concat()
}

#[sqlx::test]
async fn import_reads_nodes_and_outlines(pool: PgPool) {
    let team = create_team(pool).await;

    let summary = import_file(&team.app, "region.osm.pbf", build_extract())
        .await
        .unwrap();

    assert_eq!(summary.to_string(), "Imported: 3");
}

#[sqlx::test]
async fn import_positions_an_outline_at_its_center(pool: PgPool) {
    let Team { app, owner, .. } = create_team(pool).await;
    import_file(&app, "region.osm.pbf", build_extract())
        .await
        .unwrap();

    let body = owner.get("/geo/search?q=stadtle+17").await.expect_success();

    assert_eq!(
        body["items"],
        json!([{"address": "17 Städtle", "lat": 47.25, "lon": 9.75}])
    );
}

#[sqlx::test]
async fn import_refuses_a_truncated_extract(pool: PgPool) {
    let team = create_team(pool).await;

    let error = import_file(&team.app, "region.osm.pbf", &build_extract()[..60])
        .await
        .unwrap_err();

    assert!(format!("{error:#}").contains("the file is truncated"));
}
