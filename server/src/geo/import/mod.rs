//! The `import-addresses` command. One transaction replaces a source, so a failure changes nothing.

mod csv_reader;
mod geojson_reader;
mod osm_reader;
mod rows;
mod store;

use std::fs::File;
use std::io::{BufReader, Read};
use std::path::{Path, PathBuf};

use anyhow::{Context, bail, ensure};
use flate2::read::MultiGzDecoder;
use indicatif::{ProgressBar, ProgressStyle};
use sqlx::PgPool;

pub use rows::ImportSummary;
use rows::RowWriter;

const PENDING_BATCH_LIMIT: usize = 4;

#[derive(clap::Args)]
pub struct ImportArguments {
    /// An OpenStreetMap .osm.pbf file, or an OpenAddresses .csv or .geojson file, optionally .gz
    pub file: PathBuf,
    /// Importing a source again replaces its addresses [default: the file's name]
    #[arg(long)]
    pub source: Option<String>,
    /// The credit that the app shows with results [default: the format's project]
    #[arg(long)]
    pub attribution: Option<String>,
}

#[derive(Clone, Copy, PartialEq)]
enum Format {
    Osm,
    Csv,
    GeoJson,
}

pub async fn import_addresses(
    pool: &PgPool,
    arguments: ImportArguments,
) -> anyhow::Result<ImportSummary> {
    let path = arguments.file;
    let file_name = path
        .file_name()
        .unwrap_or_default()
        .to_string_lossy()
        .into_owned();
    let format = detect_format(&file_name)?;
    let progress = ProgressBar::no_length()
        .with_style(ProgressStyle::with_template(
            "{msg} {wide_bar} {percent}% {elapsed}",
        )?)
        .with_message("Reading");

    let mut transaction = pool.begin().await?;
    let (sender, receiver) = tokio::sync::mpsc::channel(PENDING_BATCH_LIMIT);
    let reader = tokio::task::spawn_blocking({
        let progress = progress.clone();
        move || read_file(&path, format, &progress, RowWriter::new(sender))
    });
    store::stage_rows(&mut transaction, receiver).await?;
    let mut summary = reader
        .await?
        .with_context(|| format!("cannot import {file_name}"))?;
    ensure!(
        summary.staged_count > 0,
        "{file_name} holds no usable address\n{summary}"
    );

    let attribution = arguments.attribution.as_deref().unwrap_or(match format {
        Format::Osm => "© OpenStreetMap contributors",
        Format::Csv | Format::GeoJson => "OpenAddresses",
    });
    let source_name = arguments.source.as_deref().unwrap_or(&file_name);
    let imported_count =
        store::replace_source(&mut transaction, source_name, attribution, &progress).await?;
    transaction.commit().await?;
    progress.finish_and_clear();
    summary.set_imported_count(imported_count);
    Ok(summary)
}

fn detect_format(file_name: &str) -> anyhow::Result<Format> {
    let lower_case = file_name.to_lowercase();
    match lower_case.trim_end_matches(".gz").rsplit('.').next() {
        Some("pbf") => Ok(Format::Osm),
        Some("csv" | "tsv" | "txt") => Ok(Format::Csv),
        Some("geojson" | "geojsonl" | "ndjson" | "jsonl") => Ok(Format::GeoJson),
        _ => bail!(
            "{file_name} must end in .osm.pbf, .csv or .geojson; unpack a .zip, and save a workbook as CSV"
        ),
    }
}

fn read_file(
    path: &Path,
    format: Format,
    progress: &ProgressBar,
    mut rows: RowWriter,
) -> anyhow::Result<ImportSummary> {
    let open_reader = || -> anyhow::Result<BufReader<Box<dyn Read + Send>>> {
        let file = File::open(path)?;
        progress.set_length(file.metadata()?.len());
        progress.set_position(0);
        let file = progress.wrap_read(file);
        let is_compressed = path
            .extension()
            .is_some_and(|extension| extension.eq_ignore_ascii_case("gz"));
        Ok(BufReader::new(if is_compressed {
            Box::new(MultiGzDecoder::new(file))
        } else {
            Box::new(file)
        }))
    };
    match format {
        Format::Osm => osm_reader::read_osm(open_reader()?, open_reader, &mut rows)?,
        Format::Csv => csv_reader::read_csv(open_reader()?, &mut rows)?,
        Format::GeoJson => geojson_reader::read_geojson(open_reader()?, &mut rows)?,
    }
    rows.finish()
}
