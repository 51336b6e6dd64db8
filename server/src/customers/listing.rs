//! The routes that read customers.

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, QueryBuilder};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::http::{Caller, Json, Owner, Page, PageQuery, Path, Query};
use crate::jobs::search::SearchTerms;
use crate::{AppState, Error, Result};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Customer {
    id: Uuid,
    name: String,
    email: Option<String>,
    /// E.164.
    phone: Option<String>,
    address: Option<String>,
    lat: Option<f64>,
    lon: Option<f64>,
    notes: Option<String>,
    archived_at: Option<DateTime<Utc>>,
    /// Jobs within the history window.
    job_count: i64,
    /// The latest completion within the history window.
    last_visit_at: Option<DateTime<Utc>>,
    /// False while the customer has a job, also one past the history window.
    is_deletable: bool,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CustomerQuery {
    /// Words that must all occur in the name, address, e-mail address or phone number.
    #[param(max_length = 100)]
    q: Option<String>,
    /// Lists the archived customers instead of the others.
    archived: Option<bool>,
}

/// Lists customers by name.
#[utoipa::path(get, path = "/customers", tag = "customers", params(CustomerQuery, PageQuery), responses((status = 200, body = Page<Customer>)))]
pub async fn list_customers(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Query(query): Query<CustomerQuery>,
    Query(page): Query<PageQuery>,
) -> Result<Json<Page<Customer>>> {
    let mut builder = QueryBuilder::new("SELECT sort_name, id FROM customers WHERE business_id = ");
    builder.push_bind(caller.business_id);
    builder.push(match query.archived {
        Some(true) => " AND archived_at IS NOT NULL",
        _ => " AND archived_at IS NULL",
    });
    let search_text = query.q.map(normalize_phone_query);
    SearchTerms::parse(search_text.as_deref())?.push_conditions(&mut builder);
    if let Some((sort_name, id)) = page.decode_cursor::<(String, Uuid)>()? {
        builder
            .push(" AND (sort_name, id) > (")
            .push_bind(sort_name);
        builder.push(", ").push_bind(id).push(")");
    }
    builder.push(" ORDER BY sort_name, id LIMIT ");
    builder.push_bind(page.get_row_limit()?);

    let mut connection = state.pool.acquire().await?;
    // Not prepared, so the planner sees the selectivity of the search terms.
    let query = builder.build_query_as::<(String, Uuid)>().persistent(false);
    let key_page = page.build_page(query.fetch_all(&mut *connection).await?, Clone::clone)?;
    let customer_ids: Vec<Uuid> = key_page.items.iter().map(|(_, id)| *id).collect();
    Ok(Json(Page {
        items: load_customers(&mut connection, &caller, &customer_ids).await?,
        next_cursor: key_page.next_cursor,
        hidden_count: 0,
    }))
}

/// Returns a customer, archived or not.
#[utoipa::path(get, path = "/customers/{id}", tag = "customers", params(("id" = Uuid, Path)), responses((status = 200, body = Customer)))]
pub async fn get_customer(
    State(state): State<AppState>,
    Owner(caller): Owner,
    Path(customer_id): Path<Uuid>,
) -> Result<Json<Customer>> {
    let mut connection = state.pool.acquire().await?;
    load_customer(&mut connection, &caller, customer_id)
        .await
        .map(Json)
}

/// Reduces a typed phone number to the digits that its stored E.164 form contains.
fn normalize_phone_query(query: String) -> String {
    let digits: String = query.chars().filter(char::is_ascii_digit).collect();
    let is_phone_number = digits.len() >= 7
        && query
            .chars()
            .all(|character| character.is_ascii_digit() || "+-(). ".contains(character));
    if is_phone_number {
        digits.trim_start_matches('0').to_owned()
    } else {
        query
    }
}

pub(super) async fn load_customer(
    connection: &mut PgConnection,
    caller: &Caller,
    customer_id: Uuid,
) -> Result<Customer> {
    load_customers(connection, caller, &[customer_id])
        .await?
        .pop()
        .ok_or_else(|| Error::not_found("customer", customer_id))
}

async fn load_customers(
    connection: &mut PgConnection,
    caller: &Caller,
    customer_ids: &[Uuid],
) -> Result<Vec<Customer>> {
    Ok(sqlx::query_as!(
        Customer,
        r#"SELECT id, name, email, phone, address, lat, lon, notes, archived_at,
                  history.job_count AS "job_count!", history.last_visit_at,
                  history.total_job_count = 0 AS "is_deletable!"
           FROM customers
           CROSS JOIN LATERAL (
               SELECT count(*) AS total_job_count,
                      count(*) FILTER (WHERE is_job_visible(jobs, $2, NULL, $3)) AS job_count,
                      max(closed_at) FILTER (
                          WHERE status = 'completed' AND is_job_visible(jobs, $2, NULL, $3)
                      ) AS last_visit_at
               FROM jobs WHERE customer_id = customers.id
           ) AS history
           WHERE id = ANY($1) AND business_id = $2
           ORDER BY sort_name, id"#,
        customer_ids,
        caller.business_id,
        caller.history_cutoff,
    )
    .fetch_all(connection)
    .await?)
}
