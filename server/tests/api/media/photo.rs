use image::RgbImage;
use sqlx::PgPool;

use super::support::{build_upload, generate_jpeg};
use super::{Visit, start_visit};

/// Inserts an APP1 segment that holds only the orientation tag.
fn add_exif_orientation(jpeg: &[u8], orientation: u8) -> Vec<u8> {
    let head = b"\xFF\xE1\0\x22Exif\0\0MM\0\x2A\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0";
    [&jpeg[..2], head, &[orientation], &[0; 6], &jpeg[2..]].concat()
}

/// Rewrites the frame header, so a small file claims a large image.
fn declare_side_length(mut jpeg: Vec<u8>, side_px: u16) -> Vec<u8> {
    let header_index = jpeg
        .windows(2)
        .position(|pair| pair == [0xFF, 0xC0])
        .unwrap();
    jpeg[header_index + 5..header_index + 9].copy_from_slice(&side_px.to_be_bytes().repeat(2));
    jpeg
}

async fn create_thumbnail(visit: &Visit, jpeg: Vec<u8>) -> RgbImage {
    let media = build_upload(visit.job_id, "photo", jpeg)
        .save(&visit.staff)
        .await;
    visit.download_image(&media["thumbnailUrl"]).await
}

fn find_red_corner(image: &RgbImage) -> &'static str {
    let (right, bottom) = (image.width() - 1, image.height() - 1);
    let corners = [
        ("top left", 0, 0),
        ("top right", right, 0),
        ("bottom left", 0, bottom),
        ("bottom right", right, bottom),
    ];
    corners
        .into_iter()
        .find(|&(_, x, y)| image[(x, y)][0] > 200)
        .unwrap()
        .0
}

#[sqlx::test]
async fn thumbnail_has_a_longer_side_of_800_px(pool: PgPool) {
    let visit = start_visit(pool).await;

    let thumbnail = create_thumbnail(&visit, generate_jpeg(900, 1200)).await;

    assert_eq!(thumbnail.dimensions(), (600, 800));
}

#[sqlx::test]
async fn thumbnail_is_upright_for_each_exif_orientation(pool: PgPool) {
    let visit = start_visit(pool).await;
    let cases = [
        (1, 96, "top left"),
        (2, 96, "top right"),
        (3, 96, "bottom right"),
        (4, 96, "bottom left"),
        (5, 64, "top left"),
        (6, 64, "top right"),
        (7, 64, "bottom right"),
        (8, 64, "bottom left"),
    ];

    for (orientation, width, corner) in cases {
        let jpeg = add_exif_orientation(&generate_jpeg(96, 64), orientation);

        let thumbnail = create_thumbnail(&visit, jpeg).await;

        let actual = (thumbnail.width(), find_red_corner(&thumbnail));
        assert_eq!(actual, (width, corner), "orientation {orientation}");
    }
}

#[sqlx::test]
async fn empty_truncated_mislabeled_or_huge_photo_returns_422(pool: PgPool) {
    let visit = start_visit(pool).await;
    let jpeg = generate_jpeg(320, 240);
    let files = [
        Vec::new(),
        jpeg[..jpeg.len() - 100].to_vec(),
        b"<html>not a photo</html>".to_vec(),
        declare_side_length(jpeg.clone(), 9_000),
        declare_side_length(jpeg, 60_000),
    ];

    for file in files {
        let response = build_upload(visit.job_id, "photo", file)
            .send(&visit.staff)
            .await;

        response.assert_problem(422, "media_unreadable");
    }
}

#[sqlx::test]
async fn photo_over_30_mb_returns_413(pool: PgPool) {
    let visit = start_visit(pool).await;
    let photo = build_upload(visit.job_id, "photo", vec![0; 30_000_001]);

    let response = photo.send(&visit.staff).await;

    response.assert_problem(413, "payload_too_large");
}

#[sqlx::test]
async fn photo_with_data_after_its_last_marker_is_accepted(pool: PgPool) {
    let visit = start_visit(pool).await;
    let jpeg = [generate_jpeg(96, 64), b"camera data \xFF\xDA".to_vec()].concat();

    let thumbnail = create_thumbnail(&visit, jpeg).await;

    assert_eq!(thumbnail.dimensions(), (96, 64));
}
