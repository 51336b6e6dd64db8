//! Loads rows into temporary tables and merges them into the address tables.
//!
//! The query macros cannot check statements on temporary tables; the API tests cover them.

use indicatif::ProgressBar;
use sqlx::PgConnection;
use tokio::sync::mpsc::Receiver;

use crate::geo::words::expand_words;

const STREET_BATCH_SIZE: i64 = 5_000;

pub async fn stage_rows(
    connection: &mut PgConnection,
    mut batches: Receiver<Vec<u8>>,
) -> anyhow::Result<()> {
    sqlx::raw_sql(
        r#"SET LOCAL work_mem = '64MB';
           CREATE TEMPORARY TABLE staged_addresses (
               name text COLLATE "C", city text COLLATE "C", region text COLLATE "C", postcode text COLLATE "C",
               grid_cell integer, house_number_key text COLLATE "C", house_number text, lat float8, lon float8
           ) ON COMMIT DROP"#,
    )
    .execute(&mut *connection)
    .await?;
    let mut copy = connection
        .copy_in_raw("COPY staged_addresses FROM STDIN")
        .await?;
    while let Some(batch) = batches.recv().await {
        copy.send(batch).await?;
    }
    copy.finish().await?;
    Ok(())
}

/// Returns the number of addresses that the source now holds.
pub async fn replace_source(
    connection: &mut PgConnection,
    source_name: &str,
    attribution: &str,
    progress: &ProgressBar,
) -> anyhow::Result<u64> {
    // This mode lets searches read, and makes a second import wait.
    sqlx::raw_sql("LOCK TABLE address_sources IN EXCLUSIVE MODE")
        .execute(&mut *connection)
        .await?;
    let source_id = sqlx::query_scalar!(
        "INSERT INTO address_sources (name, attribution) VALUES ($1, $2)
         ON CONFLICT (name) DO UPDATE SET attribution = excluded.attribution RETURNING id",
        source_name,
        attribution,
    )
    .fetch_one(&mut *connection)
    .await?;
    sqlx::query!("DELETE FROM addresses WHERE source_id = $1", source_id)
        .execute(&mut *connection)
        .await?;

    insert_streets(connection, progress).await?;

    progress.set_message("Indexing addresses");
    progress.enable_steady_tick(std::time::Duration::from_secs(1));
    // An address that another source also holds passes to this one, so it is stored once.
    let inserted = sqlx::query(
        "INSERT INTO addresses (street_id, house_number_key, lat, lon, house_number, source_id)
         SELECT DISTINCT ON (streets.id, house_number_key, staged.lat, staged.lon)
                streets.id, house_number_key, staged.lat, staged.lon, house_number, $1
         FROM staged_addresses AS staged JOIN streets USING (grid_cell, name, city, region, postcode)
         ORDER BY streets.id, house_number_key, staged.lat, staged.lon
         ON CONFLICT (street_id, house_number_key, lat, lon) DO UPDATE SET source_id = $1",
    )
    .bind(source_id)
    .execute(&mut *connection)
    .await?;

    sqlx::raw_sql(
        "ANALYZE addresses;
         DELETE FROM streets WHERE NOT EXISTS (SELECT FROM addresses WHERE street_id = streets.id);
         INSERT INTO street_words SELECT DISTINCT unnest(tsvector_to_array(search_vector)) FROM streets
         ON CONFLICT DO NOTHING;
         ANALYZE streets, street_words, address_sources",
    )
    .execute(connection)
    .await?;
    Ok(inserted.rows_affected())
}

async fn insert_streets(
    connection: &mut PgConnection,
    progress: &ProgressBar,
) -> anyhow::Result<()> {
    sqlx::raw_sql(
        "ANALYZE staged_addresses;
         CREATE TEMPORARY TABLE staged_streets ON COMMIT DROP AS
         SELECT row_number() OVER (ORDER BY grid_cell) AS id, grid_cell, name, city, region, postcode,
                avg(lat) AS lat, avg(lon) AS lon
         FROM staged_addresses GROUP BY grid_cell, name, city, region, postcode;
         ALTER TABLE staged_streets ADD PRIMARY KEY (id);
         ANALYZE staged_streets",
    )
    .execute(&mut *connection)
    .await?;
    let street_count: i64 = sqlx::query_scalar("SELECT count(*) FROM staged_streets")
        .fetch_one(&mut *connection)
        .await?;
    progress.set_message("Indexing streets");
    progress.set_length(street_count as u64);

    for first_id in (1..=street_count).step_by(STREET_BATCH_SIZE as usize) {
        progress.set_position(first_id as u64);
        let streets: Vec<(i64, String, String)> = sqlx::query_as(
            "SELECT id, name, concat_ws(' ', city, region, postcode) FROM staged_streets
             WHERE id >= $1 AND id < $1 + $2",
        )
        .bind(first_id)
        .bind(STREET_BATCH_SIZE)
        .fetch_all(&mut *connection)
        .await?;
        let (ids, search_vectors): (Vec<i64>, Vec<String>) = streets
            .iter()
            .map(|(id, name, locality)| (*id, format_search_vector(name, locality)))
            .unzip();
        sqlx::query(
            "INSERT INTO streets (grid_cell, name, city, region, postcode, lat, lon, search_vector)
             SELECT grid_cell, name, city, region, postcode, lat, lon, search_vector::tsvector
             FROM unnest($1::bigint[], $2::text[]) AS batch (id, search_vector) JOIN staged_streets USING (id)
             ON CONFLICT DO NOTHING",
        )
        .bind(ids)
        .bind(search_vectors)
        .execute(&mut *connection)
        .await?;
    }
    sqlx::raw_sql("ANALYZE streets").execute(connection).await?;
    Ok(())
}

fn format_search_vector(name: &str, locality: &str) -> String {
    let name_lexemes = expand_words(name)
        .into_iter()
        .map(|word| format!("{word}:1A "));
    let locality_lexemes = expand_words(locality)
        .into_iter()
        .map(|word| format!("{word}:2 "));
    name_lexemes.chain(locality_lexemes).collect()
}
