use std::io::Cursor;

use axum::http::{Request, header};
use image::{GenericImageView, ImageFormat, RgbImage};
use serde_json::Value;
use sqlx::PgPool;

use crate::support::{Team, TestResponse, TestUser, create_team};

pub fn encode_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    RgbImage::new(width, height)
        .write_to(&mut bytes, format)
        .unwrap();
    bytes.into_inner()
}

pub async fn upload_logo(owner: &TestUser, file: &[u8]) -> TestResponse {
    let part_header =
        b"--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"logo\"\r\n\r\n";
    let request = Request::post("/business/logo").header(
        header::CONTENT_TYPE,
        "multipart/form-data; boundary=boundary",
    );
    owner
        .send(
            request,
            [part_header, file, b"\r\n--boundary--\r\n"].concat(),
        )
        .await
}

async fn download_logo_size(team: &Team, business: &Value) -> (u32, u32) {
    let response = team
        .app
        .create_anonymous_client()
        .get(business["logoUrl"].as_str().unwrap())
        .await;
    image::load_from_memory_with_format(&response.bytes, ImageFormat::Png)
        .unwrap()
        .dimensions()
}

fn count_stored_logos(team: &Team) -> usize {
    let directory = team
        .app
        .get_object_path(&format!("businesses/{}/logos", team.owner.business_id));
    std::fs::read_dir(directory).map_or(0, Iterator::count)
}

#[sqlx::test]
async fn jpeg_is_stored_as_a_png_of_at_most_512_px(pool: PgPool) {
    let team = create_team(pool).await;

    let business = upload_logo(&team.owner, &encode_image(1024, 256, ImageFormat::Jpeg))
        .await
        .expect_success();

    assert_eq!(download_logo_size(&team, &business).await, (512, 128));
}

#[sqlx::test]
async fn exif_orientation_is_applied(pool: PgPool) {
    let team = create_team(pool).await;
    let jpeg = encode_image(40, 20, ImageFormat::Jpeg);
    // An APP1 segment with the one tag Orientation = 6, a quarter turn.
    let exif = b"\xFF\xE1\x00\x22Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

    let business = upload_logo(&team.owner, &[&jpeg[..2], exif, &jpeg[2..]].concat())
        .await
        .expect_success();

    assert_eq!(download_logo_size(&team, &business).await, (20, 40));
}

#[sqlx::test]
async fn replacement_deletes_the_previous_file(pool: PgPool) {
    let team = create_team(pool).await;
    let logo = encode_image(8, 8, ImageFormat::Png);
    upload_logo(&team.owner, &logo).await.expect_success();

    upload_logo(&team.owner, &logo).await.expect_success();

    assert_eq!(count_stored_logos(&team), 1);
}

#[sqlx::test]
async fn removal_deletes_the_file(pool: PgPool) {
    let team = create_team(pool).await;
    upload_logo(&team.owner, &encode_image(8, 8, ImageFormat::Png))
        .await
        .expect_success();

    let business = team.owner.delete("/business/logo").await.expect_success();

    assert_eq!(
        (&business["logoUrl"], count_stored_logos(&team)),
        (&Value::Null, 0)
    );
}

#[sqlx::test]
async fn upload_rejects_a_file_that_is_not_a_bounded_image(pool: PgPool) {
    let team = create_team(pool).await;

    for file in [
        Vec::new(),
        b"<svg/>".to_vec(),
        encode_image(5001, 1, ImageFormat::Png),
    ] {
        upload_logo(&team.owner, &file)
            .await
            .assert_problem(422, "invalid_logo");
    }
}

#[sqlx::test]
async fn upload_accepts_a_file_of_4_mib(pool: PgPool) {
    let team = create_team(pool).await;
    let mut file = encode_image(8, 8, ImageFormat::Png);
    file.resize(4 * 1024 * 1024, 0);

    assert_eq!(upload_logo(&team.owner, &file).await.status, 200);
}

#[sqlx::test]
async fn upload_rejects_a_body_over_5_mib(pool: PgPool) {
    let team = create_team(pool).await;

    upload_logo(&team.owner, &vec![0; 5 * 1024 * 1024])
        .await
        .assert_problem(413, "payload_too_large");
}
