//! Search as you type: match streets by their words, then look up the house number on each.

mod parsing;
mod ranking;
mod typos;

use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::Result;
use crate::http::Caller;
use crate::position::Position;
use parsing::ParsedQuery;
use ranking::{Candidate, Ranking};

#[derive(Serialize, ToSchema)]
pub struct AddressSuggestion {
    address: String,
    lat: f64,
    lon: f64,
}

#[derive(Serialize, ToSchema)]
pub struct AddressSuggestions {
    /// At most 8.
    items: Vec<AddressSuggestion>,
    /// The credits that the sources of `items` require.
    attributions: Vec<String>,
    /// The position to which results are biased; null for a business without jobs or customers.
    origin: Option<Position>,
}

/// Widens the search in rounds, and stops at the first good match.
pub async fn search_addresses(
    pool: &PgPool,
    caller: &Caller,
    text: &str,
) -> Result<AddressSuggestions> {
    let mut connection = pool.acquire().await?;
    let origin = find_business_position(&mut connection, caller.business_id).await?;
    let mut search = Search {
        connection: &mut connection,
        origin,
        ranking: Ranking::new(origin),
    };
    let queries = parsing::parse_queries(text);

    search.run_round(&queries).await?;
    if !search.ranking.has_good_match() {
        let corrected_queries = typos::add_corrections(search.connection, &queries).await?;
        search.run_round(&corrected_queries).await?;
    }
    if search.ranking.is_empty() {
        // The data often lacks the city, region or country that people add.
        let street_queries: Vec<_> = queries
            .iter()
            .flat_map(ParsedQuery::list_shorter_queries)
            .collect();
        search.run_round(&street_queries).await?;
    }
    Ok(search.ranking.into_suggestions(&caller.country))
}

struct Search<'a> {
    connection: &'a mut PgConnection,
    origin: Option<Position>,
    ranking: Ranking,
}

impl Search<'_> {
    async fn run_round(&mut self, queries: &[ParsedQuery]) -> Result<()> {
        for query in queries {
            let candidates = sqlx::query_file_as!(
                Candidate,
                "src/geo/search/candidates.sql",
                query.format_tsquery(),
                query.house_number_key,
                self.origin.map(|origin| origin.lat),
                self.origin.map(|origin| origin.lon),
            )
            .fetch_all(&mut *self.connection)
            .await?;
            self.ranking.add_candidates(query, candidates);
            if self.ranking.has_good_match() {
                break;
            }
        }
        Ok(())
    }
}

/// Where the business works: the site of an open job, of the last closed one, or of a customer.
async fn find_business_position(
    connection: &mut PgConnection,
    business_id: Uuid,
) -> Result<Option<Position>> {
    Ok(sqlx::query_as!(
        Position,
        r#"SELECT lat AS "lat!", lon AS "lon!" FROM (
               (SELECT site_lat AS lat, site_lon AS lon FROM jobs
                WHERE business_id = $1 ORDER BY closed_at DESC LIMIT 1)
               UNION ALL
               (SELECT lat, lon FROM customers WHERE business_id = $1 AND lat IS NOT NULL LIMIT 1)
           ) AS positions LIMIT 1"#,
        business_id,
    )
    .fetch_optional(connection)
    .await?)
}
