use chrono::TimeDelta;
use fieldseal_server::media::backfill_addresses;
use serde_json::Value;
use sqlx::PgPool;
use uuid::Uuid;

use super::support::{STAMP_TEXT, build_photo, parse_id};
use super::{Visit, start_visit};
use crate::geo::import_rows;

const SITE_ROW: &str = "-123.08675,44.05207,418,Alder Street,Eastbrook,";

async fn upload_without_address(visit: &Visit) -> Uuid {
    let photo = build_photo(visit.job_id).with("address", Value::Null);
    parse_id(&photo.save(&visit.staff).await)
}

async fn run_backfill(visit: &Visit, media_id: Uuid) -> Option<String> {
    backfill_addresses(&visit.app.state).await.unwrap();
    visit.find_record(media_id).await.unwrap().resolved_address
}

#[sqlx::test]
async fn backfill_adds_the_address_and_leaves_the_stamp_verifiable(pool: PgPool) {
    let visit = start_visit(pool).await;
    import_rows(&visit.app, &[SITE_ROW]).await;
    let media_id = upload_without_address(&visit).await;

    backfill_addresses(&visit.app.state).await.unwrap();

    let media = visit.check_integrity(media_id).await;
    assert_eq!(media["resolvedAddress"], "418 Alder Street, Eastbrook");
    assert_eq!(media["address"], Value::Null);
    assert_eq!(media["stampText"], STAMP_TEXT);
    assert_eq!(media["integrityStatus"], "verified");
}

#[sqlx::test]
async fn item_with_no_address_nearby_waits_an_hour_for_its_next_lookup(pool: PgPool) {
    let visit = start_visit(pool).await;
    let media_id = upload_without_address(&visit).await;
    run_backfill(&visit, media_id).await;
    import_rows(&visit.app, &[SITE_ROW]).await;

    visit.app.advance_time(TimeDelta::minutes(59));
    assert_eq!(run_backfill(&visit, media_id).await, None);
    visit.app.advance_time(TimeDelta::minutes(1));
    assert_eq!(
        run_backfill(&visit, media_id).await.unwrap(),
        "418 Alder Street, Eastbrook"
    );
}

#[sqlx::test]
async fn item_stamped_with_an_address_is_not_looked_up(pool: PgPool) {
    let visit = start_visit(pool).await;
    import_rows(&visit.app, &[SITE_ROW]).await;
    let media = build_photo(visit.job_id).save(&visit.staff).await;

    assert_eq!(run_backfill(&visit, parse_id(&media)).await, None);
}
