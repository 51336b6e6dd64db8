use serde_json::Value;
use sqlx::PgPool;

use super::start_visit;
use super::support::{build_photo, parse_id};

#[sqlx::test]
async fn preview_holds_the_first_before_the_first_after_and_the_next_item(pool: PgPool) {
    let visit = start_visit(pool).await;
    let mut ids = Vec::new();
    for (minute, phase) in ["before", "before", "before", "after", "after"]
        .iter()
        .enumerate()
    {
        let captured_at = format!("2027-01-12T17:0{minute}:00Z");
        let photo = build_photo(visit.job_id)
            .with("phase", *phase)
            .with("capturedAt", captured_at);
        ids.push(parse_id(&photo.save(&visit.staff).await));
    }

    let job = visit
        .owner
        .get(&format!("/jobs/{}", visit.job_id))
        .await
        .expect_success();

    let previews: &Vec<Value> = job["previewMedia"].as_array().unwrap();
    assert_eq!(
        Vec::from_iter(previews.iter().map(parse_id)),
        [ids[0], ids[3], ids[1]]
    );
}
