use crayonberry_server::generator::PagesInput;
use crayonberry_types::DetailLevel;

use crate::harness::*;

async fn list_ids(parent: &Parent, query: &str) -> (Vec<String>, Value) {
    let list = parent
        .get(&format!("/creations?{query}"))
        .await
        .expect_success();
    let ids = list["creations"]
        .as_array()
        .unwrap()
        .iter()
        .map(|creation| get_id(creation).to_owned());
    (ids.collect(), list["nextCursor"].clone())
}

#[tokio::test]
async fn list_is_paged_newest_first() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let mut ids = Vec::new();
    for _ in 0..3 {
        ids.insert(
            0,
            get_id(&parent.create_learn_page("ready").await).to_owned(),
        );
    }

    let (first_ids, cursor) = list_ids(&parent, "limit=2").await;
    let (last_ids, last_cursor) = list_ids(
        &parent,
        &format!("limit=2&cursor={}", cursor.as_str().unwrap()),
    )
    .await;

    assert_eq!([first_ids, last_ids].concat(), ids);
    assert_eq!(last_cursor, Value::Null);
}

#[tokio::test]
async fn list_is_filtered_by_child_and_type() {
    let (app, mut parent) = TestApp::start_with_parent(Plan::Basic).await;
    let photo_page = parent.create_photo_page("ready").await;
    let sibling = json!({ "name": "Leo", "birthYear": app.get_birth_year(3) });
    parent.child_id = get_id(&parent.post("/children", sibling).await.expect_success()).to_owned();
    let learn_page = parent.create_learn_page("ready").await;

    assert_eq!(
        list_ids(&parent, "type=photoPage").await.0,
        [get_id(&photo_page)]
    );
    assert_eq!(
        list_ids(&parent, &format!("childId={}", parent.child_id))
            .await
            .0,
        [get_id(&learn_page)]
    );
}

#[tokio::test]
async fn repeated_request_charges_once() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    let create_page = || parent.post_with_key("/creations", "key", parent.build_learn_input());
    let (first, second) = tokio::join!(create_page(), create_page());

    assert_eq!(first.expect_success()["id"], second.expect_success()["id"]);
    assert_eq!(parent.get_balance("pageMonthly").await, 99);
}

#[tokio::test]
async fn key_of_another_request_is_refused() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    parent
        .post_with_key("/creations", "key", parent.build_learn_input())
        .await
        .expect_success();

    let other_input = parent.build_photo_input(&parent.add_photo().await);
    parent
        .post_with_key("/creations", "key", other_input)
        .await
        .expect_error(409, "idempotencyKeyReused");
}

#[tokio::test]
async fn bad_input_costs_no_credit() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let photo_id = parent.add_photo().await;
    let build_learn_input =
        |options| json!({ "type": "learnPage", "childId": parent.child_id, "options": options });
    let build_photo_input = |background, nose_x| {
        let eye = json!({ "x": 0.4, "y": 0.4 });
        let face = json!({ "firstEye": eye, "secondEye": eye, "nose": { "x": nose_x, "y": 0.5 } });
        let options = json!({ "subject": "pet", "background": background, "hasGlasses": false, "petFace": face });
        json!({ "type": "photoPage", "childId": parent.child_id, "photoId": photo_id, "options": options })
    };

    for input in [
        build_learn_input(json!({ "category": "letters", "letter": "é" })),
        build_learn_input(json!({ "category": "numbers", "number": 21 })),
        build_learn_input(json!({ "category": "algebra" })),
        build_photo_input(json!({ "kind": "drawn", "id": "unknown" }), 0.5),
        build_photo_input(json!({ "kind": "auto" }), 1.5),
    ] {
        parent
            .post("/creations", input)
            .await
            .expect_error(400, "invalidRequest");
    }
    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn learning_page_is_titled_by_its_letter() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    let options = json!({ "category": "letters", "letter": "b" });
    let page = parent
        .create_creation(
            json!({ "type": "learnPage", "childId": parent.child_id, "options": options }),
            "ready",
        )
        .await;

    assert_eq!(
        (&page["title"], &page["learnCategory"]),
        (&json!("Letter B"), &json!("letters"))
    );
}

#[tokio::test]
async fn regenerate_charges_for_a_new_seed_and_keeps_the_original() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let original_path = get_creation_path(&parent.create_photo_page("ready").await);

    let response = parent
        .post(
            &format!("{original_path}/regenerate"),
            json!({ "detailLevel": "simple" }),
        )
        .await;
    parent
        .wait_for_status(&get_creation_path(&response.expect_success()), "ready")
        .await;

    parent.get(&original_path).await.expect_success();
    assert_eq!(parent.get_balance("pageMonthly").await, 98);
    let inputs = app.fake_generator.pages_inputs.lock().unwrap();
    let [PagesInput::Photo(first), PagesInput::Photo(second)] = &inputs[..] else {
        panic!("expected two photo jobs")
    };
    assert_ne!(first.seed, second.seed);
    assert_eq!(
        (first.level, second.level),
        (DetailLevel::Medium, DetailLevel::Simple)
    );
}

#[tokio::test]
async fn only_the_files_of_its_pages_are_served() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let creation = parent.create_photo_page("ready").await;
    let files_path = format!("{}/files", get_creation_path(&creation));

    assert!(
        parent
            .get(&format!("{files_path}/page-1.png"))
            .await
            .body
            .starts_with(b"\x89PNG")
    );
    let photo_name = format!(
        "..%2F..%2Fphotos%2F{}.jpg",
        creation["sourcePhotoId"].as_str().unwrap()
    );
    parent
        .get(&format!("{files_path}/{photo_name}"))
        .await
        .expect_error(404, "notFound");
}

async fn request_preview(parent: &Parent, photo_id: &str) -> Response {
    parent
        .post(
            &format!("/photos/{photo_id}/preview"),
            json!({ "detailLevel": "medium" }),
        )
        .await
}

#[tokio::test]
async fn preview_is_free() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    let preview = request_preview(&parent, &parent.add_photo().await)
        .await
        .expect_success();

    assert!(
        preview["imageUri"]
            .as_str()
            .unwrap()
            .starts_with("data:image/png;base64,")
    );
    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn preview_needs_a_page_credit() {
    let (_app, parent) = TestApp::start_with_parent(Plan::None).await;

    request_preview(&parent, &parent.add_photo().await)
        .await
        .expect_error(402, "noPageCredits");
}

#[tokio::test]
async fn previews_are_rate_limited() {
    let app = TestApp::start_with(async |_, settings| {
        settings.rate_limits.previews_per_account.max_request_count = 1
    })
    .await;
    let parent = app.create_parent(Plan::Basic).await;
    let photo_id = parent.add_photo().await;
    request_preview(&parent, &photo_id).await.expect_success();

    request_preview(&parent, &photo_id)
        .await
        .expect_error(429, "rateLimited");
}
