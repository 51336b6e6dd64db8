mod import;
mod osm;
mod reverse;
mod search;

use fieldseal_server::geo::{ImportArguments, ImportSummary, import_addresses};
use serde_json::Value;

use crate::support::{TestApp, TestUser};

const CSV_HEADER: &str = "LON,LAT,NUMBER,STREET,CITY,POSTCODE";

async fn import_file(
    app: &TestApp,
    file_name: &str,
    content: impl AsRef<[u8]>,
) -> anyhow::Result<ImportSummary> {
    let file = app.directory.path().join(file_name);
    std::fs::write(&file, content).unwrap();
    import_addresses(
        &app.state.pool,
        ImportArguments {
            file,
            source: None,
            attribution: None,
        },
    )
    .await
}

/// Each row is `LON,LAT,NUMBER,STREET,CITY,POSTCODE`.
pub async fn import_rows(app: &TestApp, rows: &[&str]) -> ImportSummary {
    import_file(
        app,
        "region.csv",
        format!("{CSV_HEADER}\n{}", rows.join("\n")),
    )
    .await
    .unwrap()
}

async fn search_addresses(owner: &TestUser, text: &str) -> Vec<Value> {
    let query: String = url::form_urlencoded::byte_serialize(text.as_bytes()).collect();
    let body = owner
        .get(&format!("/geo/search?q={query}"))
        .await
        .expect_success();
    body["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item["address"].clone())
        .collect()
}

async fn look_up_address(user: &TestUser, lat: f64, lon: f64) -> Value {
    user.get(&format!("/geo/reverse?lat={lat}&lon={lon}"))
        .await
        .expect_success()["address"]
        .clone()
}
