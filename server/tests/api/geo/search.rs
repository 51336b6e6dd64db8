use serde_json::{Value, json};
use sqlx::PgPool;

use super::{import_rows, search_addresses};
use crate::support::{Team, create_team};

const ROWS: &[&str] = &[
    "-74.0,40.7,418,Alder Street,Westfield,07090",
    "-123.0867,44.0520,418,Alder Street,Eastbrook,97401",
    "-123.0868,44.0521,4180,Alder Street,Eastbrook,97401",
    "-123.09,44.06,1813,NINTH ST,EASTBROOK,97401",
    "-123.09,44.07,12,5TH AVE,EASTBROOK,97401",
    "-123.10,44.05,81 A,Städtle,Eastbrook,97401",
    "-123.11,44.05,7,University Avenue,,",
];

/// The business works in Eastbrook.
async fn create_searching_team(pool: PgPool) -> Team {
    let team = create_team(pool).await;
    import_rows(&team.app, ROWS).await;
    team.app.insert_job(&team.staff, "assigned").await;
    team
}

async fn find_first_result(pool: PgPool, text: &str) -> Value {
    let team = create_searching_team(pool).await;
    search_addresses(&team.owner, text)
        .await
        .first()
        .cloned()
        .unwrap_or_default()
}

#[sqlx::test]
async fn search_lists_the_exact_number_near_the_business_first(pool: PgPool) {
    let team = create_searching_team(pool).await;

    assert_eq!(
        search_addresses(&team.owner, "418 ald").await,
        [
            "418 Alder Street, Eastbrook",
            "418 Alder Street, Westfield",
            "4180 Alder Street, Eastbrook"
        ]
    );
}

#[sqlx::test]
async fn search_accepts_the_number_last_and_an_abbreviation(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "Alder St. 418").await,
        "418 Alder Street, Eastbrook"
    );
}

#[sqlx::test]
async fn search_matches_a_numeric_ordinal_to_a_spelled_one(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "1813 9th Street").await,
        "1813 Ninth St, Eastbrook"
    );
}

#[sqlx::test]
async fn search_matches_a_spelled_ordinal_to_a_numeric_one(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "Fifth Avenue").await,
        "12 5th Ave, Eastbrook"
    );
}

#[sqlx::test]
async fn search_ignores_accents_and_the_spelling_of_a_suffix(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "stadtle 81a").await,
        "81 A Städtle, Eastbrook"
    );
}

#[sqlx::test]
async fn search_narrows_by_city(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "418 Alder, Westfield").await,
        "418 Alder Street, Westfield"
    );
}

#[sqlx::test]
async fn search_narrows_by_postcode(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "418 Alder St 07090").await,
        "418 Alder Street, Westfield"
    );
}

#[sqlx::test]
async fn search_corrects_one_typo(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "418 Adler Street").await,
        "418 Alder Street, Eastbrook"
    );
}

#[sqlx::test]
async fn search_corrects_a_typo_in_an_unfinished_word(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "7 Univresi").await,
        "7 University Avenue"
    );
}

#[sqlx::test]
async fn search_accepts_a_pasted_address_with_parts_that_the_data_lacks(pool: PgPool) {
    let text = "7 University Ave #2, Eastbrook, OR 97401, USA";

    assert_eq!(find_first_result(pool, text).await, "7 University Avenue");
}

#[sqlx::test]
async fn search_treats_query_operators_as_text(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "418 !alder:* & (' |").await,
        "418 Alder Street, Eastbrook"
    );
}

#[sqlx::test]
async fn search_returns_nothing_for_an_absent_house_number(pool: PgPool) {
    assert_eq!(
        find_first_result(pool, "999 Alder Street").await,
        Value::Null
    );
}

#[sqlx::test]
async fn search_credits_the_source(pool: PgPool) {
    let team = create_searching_team(pool).await;

    let body = team.owner.get("/geo/search?q=alder").await.expect_success();

    assert_eq!(body["attributions"], json!(["OpenAddresses"]));
}
