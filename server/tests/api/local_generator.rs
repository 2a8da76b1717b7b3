//! The routes on the real generators.

use std::sync::Arc;

use base64::prelude::{BASE64_STANDARD, Engine};
use crayonberry_page::Page;
use crayonberry_server::generator::LocalGenerator;

use crate::harness::*;
use crate::support::photo::create_photo_jpeg;

async fn start_app() -> (TestApp, Parent) {
    let app = TestApp::start_with(async |services, _| {
        services.generator = Arc::new(LocalGenerator::new(2))
    })
    .await;
    let parent = app.create_parent(Plan::Premium).await;
    (app, parent)
}

async fn add_photo(parent: &Parent) -> String {
    get_id(
        &parent
            .upload_photo(&create_photo_jpeg(400, 500))
            .await
            .expect_success(),
    )
    .to_owned()
}

async fn load_page(parent: &Parent, creation: &Value, index: usize) -> Page {
    let file_name = creation["pages"][index]["pageFile"].as_str().unwrap();
    let response = parent
        .get(&format!(
            "{}/files/{file_name}",
            get_creation_path(creation)
        ))
        .await;
    serde_json::from_value(response.expect_success()).unwrap()
}

#[tokio::test]
async fn photo_needs_256_pixels_a_side() {
    let (_app, parent) = start_app().await;

    parent
        .upload_photo(&create_photo_jpeg(255, 400))
        .await
        .expect_error(422, "photoTooSmall");
    parent
        .upload_photo(&create_photo_jpeg(256, 400))
        .await
        .expect_success();
}

#[tokio::test]
async fn heic_file_named_jpg_is_refused_by_its_format() {
    let (_app, parent) = start_app().await;

    let response = parent
        .upload_photo(b"\0\0\0\x18ftypheic\0\0\0\0mif1heic")
        .await;

    assert!(
        response.expect_error(415, "photoFormatUnsupported")["message"]
            .as_str()
            .unwrap()
            .contains("HEIC")
    );
}

#[tokio::test]
async fn damaged_file_and_text_file_are_refused() {
    let (_app, parent) = start_app().await;

    parent
        .upload_photo(&create_photo_jpeg(400, 400)[..100])
        .await
        .expect_error(422, "photoUnreadable");
    parent
        .upload_photo(b"not a photo")
        .await
        .expect_error(415, "photoFormatUnsupported");
}

#[tokio::test]
async fn stored_photo_is_upright_and_has_no_exif() {
    let (app, parent) = start_app().await;
    // An APP1 segment with orientation 6 (rotate clockwise), followed by text in place of a location.
    let exif = b"\xff\xe1\x00\x2aExif\0\0MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0LOCATION";
    let jpeg = create_photo_jpeg(400, 300);

    let photo = parent
        .upload_photo(&[&jpeg[..2], exif, &jpeg[2..]].concat())
        .await
        .expect_success();

    assert_eq!(
        (&photo["width"], &photo["height"]),
        (&json!(300), &json!(400))
    );
    let stored =
        String::from_utf8_lossy(&std::fs::read(&app.list_media_files()[0]).unwrap()).into_owned();
    assert!(!stored.contains("Exif") && !stored.contains("LOCATION"));
}

#[tokio::test]
async fn created_page_is_the_preview_without_its_watermark() {
    let (_app, parent) = start_app().await;
    let photo_id = add_photo(&parent).await;
    let preview = parent
        .post(
            &format!("/photos/{photo_id}/preview"),
            json!({ "detailLevel": "simple" }),
        )
        .await
        .expect_success();

    let mut input = parent.build_photo_input(&photo_id);
    input["detailLevel"] = json!("simple");
    input["seed"] = preview["seed"].clone();
    let page = load_page(&parent, &parent.create_creation(input, "ready").await, 0).await;

    let (_, png) = preview["imageUri"]
        .as_str()
        .unwrap()
        .split_once(',')
        .unwrap();
    let preview_image = image::load_from_memory(&BASE64_STANDARD.decode(png).unwrap())
        .unwrap()
        .into_luma8();
    let page_image = page.render_grayscale(preview_image.width()).unwrap();
    let differences: Vec<u8> = page_image
        .iter()
        .zip(preview_image.iter())
        .map(|(page, preview)| page.abs_diff(*preview))
        .collect();
    let watermark_pixel_count = differences
        .iter()
        .filter(|difference| **difference > 20)
        .count();
    assert!(
        watermark_pixel_count > differences.len() / 100,
        "the watermark is missing"
    );
    assert!(
        differences.iter().all(|difference| *difference < 64),
        "the line art differs"
    );
}

#[tokio::test]
async fn regenerated_page_differs_from_the_original() {
    let (_app, parent) = start_app().await;
    let original = parent
        .create_page_from_photo(&add_photo(&parent).await)
        .await;

    let response = parent
        .post(
            &format!("{}/regenerate", get_creation_path(&original)),
            json!({}),
        )
        .await;
    let regenerated = parent
        .wait_for_status(&get_creation_path(&response.expect_success()), "ready")
        .await;

    assert!(
        load_page(&parent, &original, 0).await.line_art
            != load_page(&parent, &regenerated, 0).await.line_art
    );
}

#[tokio::test]
async fn book_stars_a_saved_toy_with_a_photo() {
    let (_app, parent) = start_app().await;
    let hero = parent
        .add_character(
            json!({ "name": "Bouncy", "kind": "toy", "photoId": add_photo(&parent).await }),
        )
        .await;

    let input = json!({ "childId": parent.child_id, "heroRef": hero["id"], "prompt": "a picnic at the beach with a friendly dragon" });
    let book = parent.create_book(input).await;

    let pages = book["pages"].as_array().unwrap();
    assert!((8..=12).contains(&pages.len()));
    assert!(
        pages
            .iter()
            .any(|page| page["text"].as_str().unwrap().contains("Bouncy"))
    );
    assert!(
        load_page(&parent, &book, pages.len() - 1)
            .await
            .regions
            .len()
            > 5
    );
}

#[tokio::test]
async fn every_catalog_entry_has_a_picture() {
    let (app, parent) = start_app().await;
    let mut paths = vec!["/portraits?hairStyle=hijab&hasGlasses=true".to_owned()];
    paths.extend(
        ["letters", "numbers", "foods", "findAndSeek"]
            .map(|category| format!("/learn-categories/{category}/picture")),
    );
    for collection in ["/themes", "/backgrounds"] {
        let entries = parent.get(collection).await.expect_success();
        assert!(entries.as_array().unwrap().len() > 5, "{collection}");
        paths.extend(
            entries
                .as_array()
                .unwrap()
                .iter()
                .map(|entry| format!("{collection}/{}/picture", get_id(entry))),
        );
    }

    for path in paths {
        assert!(
            app.client.get(&path).await.body.starts_with(b"\x89PNG"),
            "{path}"
        );
    }
}

#[tokio::test]
async fn unknown_catalog_entry_has_no_picture() {
    let (app, _parent) = start_app().await;

    app.client
        .get("/themes/unknown/picture")
        .await
        .expect_error(404, "notFound");
    app.client
        .get("/backgrounds/unknown/picture")
        .await
        .expect_error(404, "notFound");
}
