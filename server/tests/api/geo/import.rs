use std::io::Write;

use sqlx::PgPool;

use super::{CSV_HEADER, import_file, import_rows, look_up_address, search_addresses};
use crate::support::{Team, create_team};

const DANA_STREET: &str = "-122.26,37.86,2550,DANA ST,BERKELEY,94704";
const DANA_FEATURE: &str = r#"{"type":"Feature","properties":{"number":2550,"street":"DANA ST","city":"BERKELEY","region":null},"geometry":{"type":"Point","coordinates":[-122.26,37.86]}}"#;

async fn assert_imports_dana_street(pool: PgPool, file_name: &str, content: impl AsRef<[u8]>) {
    let Team { app, owner, .. } = create_team(pool).await;

    let summary = import_file(&app, file_name, content).await.unwrap();

    assert_eq!(summary.to_string(), "Imported: 1");
    assert_eq!(
        look_up_address(&owner, 37.86, -122.26).await,
        "2550 Dana St, Berkeley"
    );
}

async fn read_import_error(pool: PgPool, file_name: &str, content: impl AsRef<[u8]>) -> String {
    let team = create_team(pool).await;
    format!(
        "{:#}",
        import_file(&team.app, file_name, content)
            .await
            .unwrap_err()
    )
}

#[sqlx::test]
async fn import_reads_a_csv_saved_by_a_spreadsheet(pool: PgPool) {
    let content =
        "\u{feff}Street,number,City,lat,Lon\r\n,,,,\r\nDANA ST,2550,BERKELEY,37.86,-122.26\r\n\r\n";

    assert_imports_dana_street(pool, "Region.CSV", content).await;
}

#[sqlx::test]
async fn import_reads_semicolons_and_decimal_commas_under_a_title(pool: PgPool) {
    let content = "Addresses\nLON;LAT;NUMBER;STREET;CITY\n-122,26;37,86;2550;DANA ST;BERKELEY\n";

    assert_imports_dana_street(pool, "region.csv", content).await;
}

#[sqlx::test]
async fn import_reads_a_house_number_with_a_thousands_separator(pool: PgPool) {
    let content = format!("{CSV_HEADER}\n-122.26,37.86,\"2,550\",DANA ST,BERKELEY,");

    assert_imports_dana_street(pool, "region.csv", content).await;
}

#[sqlx::test]
async fn import_reads_line_delimited_geojson(pool: PgPool) {
    assert_imports_dana_street(pool, "region.geojson", DANA_FEATURE).await;
}

#[sqlx::test]
async fn import_reads_a_compressed_file(pool: PgPool) {
    let mut encoder = flate2::write::GzEncoder::new(Vec::new(), flate2::Compression::fast());
    encoder.write_all(DANA_FEATURE.as_bytes()).unwrap();

    assert_imports_dana_street(pool, "region.geojson.gz", encoder.finish().unwrap()).await;
}

#[sqlx::test]
async fn import_reports_skipped_rows_by_reason(pool: PgPool) {
    let team = create_team(pool).await;
    let rows = [
        DANA_STREET,
        DANA_STREET,
        "-122,37,0,DANA ST,,",
        "-122,37,5,,,",
        "-122,137,5,DANA ST,,",
    ];

    let summary = import_rows(&team.app, &rows).await;

    assert_eq!(
        summary.to_string(),
        "Imported: 1\nSkipped, duplicate: 1\nSkipped, no house number: 1\nSkipped, no street: 1\nSkipped, no valid position: 1"
    );
}

#[sqlx::test]
async fn import_removes_a_house_number_from_the_street_column(pool: PgPool) {
    let Team { app, owner, .. } = create_team(pool).await;

    import_rows(
        &app,
        &["-74.03,40.74,214-216 WILLOW AVE,214-216 Willow Avenue,,"],
    )
    .await;

    assert_eq!(
        search_addresses(&owner, "214 Willow").await,
        ["214-216 Willow Avenue"]
    );
}

#[sqlx::test]
async fn import_of_the_same_source_replaces_its_addresses(pool: PgPool) {
    let Team { app, owner, .. } = create_team(pool).await;
    import_rows(&app, &[DANA_STREET]).await;

    import_rows(&app, &["-122.26,37.86,2552,DANA ST,BERKELEY,94704"]).await;

    assert_eq!(
        search_addresses(&owner, "Dana").await,
        ["2552 Dana St, Berkeley"]
    );
}

#[sqlx::test]
async fn import_of_a_renamed_copy_adds_no_duplicates(pool: PgPool) {
    let team = create_team(pool.clone()).await;
    import_rows(&team.app, &[DANA_STREET]).await;

    import_file(
        &team.app,
        "region (1).csv",
        format!("{CSV_HEADER}\n{DANA_STREET}"),
    )
    .await
    .unwrap();

    let address_count: i64 = sqlx::query_scalar("SELECT count(*) FROM addresses")
        .fetch_one(&pool)
        .await
        .unwrap();
    assert_eq!(address_count, 1);
}

#[sqlx::test]
async fn failed_import_keeps_the_previous_addresses(pool: PgPool) {
    let Team { app, owner, .. } = create_team(pool).await;
    import_file(&app, "region.geojson", DANA_FEATURE)
        .await
        .unwrap();
    let truncated_content = format!("{}\n{{\"type\":", DANA_FEATURE.replace("2550", "1"));

    import_file(&app, "region.geojson", truncated_content)
        .await
        .unwrap_err();

    assert_eq!(
        search_addresses(&owner, "Dana").await,
        ["2550 Dana St, Berkeley"]
    );
}

#[sqlx::test]
async fn import_names_missing_columns(pool: PgPool) {
    let message = read_import_error(pool, "region.csv", "X,Y,NUMBER,STREET\n").await;

    assert_eq!(
        message,
        "cannot import region.csv: the header lacks the columns LON, LAT"
    );
}

#[sqlx::test]
async fn import_names_the_line_that_is_not_utf8(pool: PgPool) {
    let content = [CSV_HEADER.as_bytes(), b"\n9.5,47.1,3,St\xe4dtle,,"].concat();

    let message = read_import_error(pool, "region.csv", content).await;

    assert_eq!(
        message,
        "cannot import region.csv: line 2 is not UTF-8; save the file as \"CSV UTF-8\""
    );
}

#[sqlx::test]
async fn import_refuses_a_file_without_addresses(pool: PgPool) {
    let message = read_import_error(pool, "region.csv", CSV_HEADER).await;

    assert_eq!(message, "region.csv holds no usable address\nImported: 0");
}
