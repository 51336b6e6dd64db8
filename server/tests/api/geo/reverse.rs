use serde_json::Value;
use sqlx::PgPool;

use super::{import_rows, look_up_address};
use crate::support::{Team, create_team};

async fn look_up_among(pool: PgPool, rows: &[&str], lat: f64, lon: f64) -> Value {
    let Team { app, staff, .. } = create_team(pool).await;
    import_rows(&app, rows).await;
    look_up_address(&staff, lat, lon).await
}

#[sqlx::test]
async fn reverse_measures_meters_rather_than_degrees_at_78_north(pool: PgPool) {
    let rows = ["15.6,78.2004,1,North Road,,", "15.6010,78.2,2,East Road,,"];

    assert_eq!(look_up_among(pool, &rows, 78.2, 15.6).await, "2 East Road");
}

#[sqlx::test]
async fn reverse_finds_an_address_across_the_antimeridian(pool: PgPool) {
    let rows = ["-179.9999,-16.8,1,Coast Road,,"];

    assert_eq!(
        look_up_among(pool, &rows, -16.8, 179.9999).await,
        "1 Coast Road"
    );
}

#[sqlx::test]
async fn reverse_finds_an_address_at_74_m(pool: PgPool) {
    assert_eq!(
        look_up_among(pool, &["10,50.00067,1,Mill Road,,"], 50.0, 10.0).await,
        "1 Mill Road"
    );
}

#[sqlx::test]
async fn reverse_ignores_an_address_at_79_m_in_the_corner_of_the_box(pool: PgPool) {
    assert_eq!(
        look_up_among(pool, &["10.00078,50.0005,1,Mill Road,,"], 50.0, 10.0).await,
        Value::Null
    );
}

#[sqlx::test]
async fn reverse_rejects_a_latitude_out_of_range(pool: PgPool) {
    let team = create_team(pool).await;

    team.staff
        .get("/geo/reverse?lat=91&lon=0")
        .await
        .assert_field_error("lat", "out_of_range");
}

#[sqlx::test]
async fn reverse_refuses_a_deactivated_user_when_an_address_is_near(pool: PgPool) {
    let Team { app, staff, .. } = create_team(pool.clone()).await;
    import_rows(&app, &["10,50,1,Mill Road,,"]).await;
    let deactivation = sqlx::query("UPDATE users SET active = false WHERE id = $1");
    deactivation.bind(staff.id).execute(&pool).await.unwrap();

    let response = staff.get("/geo/reverse?lat=50&lon=10").await;

    response.assert_problem(401, "account_deactivated");
}
