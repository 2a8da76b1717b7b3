use crayonberry_server::generator::PagesInput;

use crate::harness::*;
use crate::support::fake_generator::{BOOK_PAGE_COUNT, UNSAFE_WORD};

#[tokio::test]
async fn check_is_free_and_reports_a_refusal_as_a_status() {
    let (_app, parent) = TestApp::start_with_parent(Plan::None).await;

    let review = parent
        .post(
            "/stories/check",
            parent.build_story_input(&format!("a story of {UNSAFE_WORD}")),
        )
        .await;

    assert_eq!(review.expect_success()["status"], "refused");
}

#[tokio::test]
async fn checks_are_rate_limited() {
    let app = TestApp::start_with(async |_, settings| {
        settings
            .rate_limits
            .prompt_checks_per_account
            .max_request_count = 1
    })
    .await;
    let parent = app.create_parent(Plan::Basic).await;
    parent
        .post("/stories/check", parent.build_story_input(DEFAULT_PROMPT))
        .await
        .expect_success();

    parent
        .post("/stories/check", parent.build_story_input(DEFAULT_PROMPT))
        .await
        .expect_error(429, "rateLimited");
}

#[tokio::test]
async fn refused_prompt_costs_nothing() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    let response = parent
        .post(
            "/stories",
            parent.build_story_input(&format!("a story of {UNSAFE_WORD}")),
        )
        .await;

    assert_eq!(
        response.expect_error(422, "promptRefused")["message"],
        "Let's try a different idea"
    );
    assert_eq!(parent.get_balance("storyMonthly").await, 1);
}

#[tokio::test]
async fn unusable_prompt_costs_nothing() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    parent
        .post("/stories", parent.build_story_input("??? ??? ???"))
        .await
        .expect_error(422, "promptNeedsClarification");

    assert_eq!(parent.get_balance("storyMonthly").await, 1);
}

#[tokio::test]
async fn prompt_needs_10_to_300_characters() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    for (length, expected_status) in [(9, 400), (10, 200), (300, 200), (301, 400)] {
        let input = parent.build_story_input(&format!("  {} ", "é".repeat(length)));
        assert_eq!(
            parent.post("/stories/check", input).await.status,
            expected_status,
            "length {length}"
        );
    }
}

#[tokio::test]
async fn request_needs_a_known_hero_and_one_idea() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    for (mut input, field) in [
        (
            json!({ "heroRef": "unknown", "prompt": DEFAULT_PROMPT }),
            "heroRef",
        ),
        (
            json!({ "heroRef": "child", "themeId": "unknown" }),
            "themeId",
        ),
        (
            json!({ "heroRef": "child", "themeId": "space-mission", "prompt": DEFAULT_PROMPT }),
            "prompt",
        ),
        (json!({ "heroRef": "child" }), "prompt"),
    ] {
        input["childId"] = json!(parent.child_id);
        assert_eq!(
            parent
                .post("/stories", input)
                .await
                .expect_error(400, "invalidRequest")["field"],
            field
        );
    }
}

#[tokio::test]
async fn repeated_request_charges_once() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Premium).await;

    for _ in 0..2 {
        parent
            .post_with_key("/stories", "key", parent.build_story_input(DEFAULT_PROMPT))
            .await
            .expect_success();
    }

    assert_eq!(parent.get_balance("storyMonthly").await, 4);
}

#[tokio::test]
async fn each_outline_has_a_cover() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let request = parent.request_default_story("ready").await;
    let get_cover = async |index: u8| {
        parent
            .get(&format!("/stories/{}/covers/{index}", get_id(&request)))
            .await
    };

    for index in 0..3 {
        assert!(get_cover(index).await.body.starts_with(b"\x89PNG"));
    }
    get_cover(3).await.expect_error(404, "notFound");
}

#[tokio::test]
async fn chosen_outline_becomes_a_book_for_free() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    let request = parent.request_default_story("ready").await;

    let creation = parent.choose_outline(&request, 2).await.expect_success();

    let book = parent
        .wait_for_status(&get_creation_path(&creation), "ready")
        .await;
    assert_eq!(book["title"], request["outlines"][2]["title"]);
    assert_eq!(book["pages"].as_array().unwrap().len(), BOOK_PAGE_COUNT);
    assert_eq!(book["pages"][1]["text"], "Mia took step 2.");
    assert_eq!(parent.get_balance("storyMonthly").await, 4);
}

#[tokio::test]
async fn request_is_open_until_an_outline_is_chosen() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let request = parent.request_default_story("ready").await;
    assert_eq!(
        parent.get("/stories").await.expect_success(),
        json!([request])
    );

    parent.choose_outline(&request, 0).await.expect_success();

    assert_eq!(parent.get("/stories").await.expect_success(), json!([]));
}

#[tokio::test]
async fn only_the_same_outline_can_be_chosen_again() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let request = parent.request_default_story("ready").await;
    let book = parent.choose_outline(&request, 0).await.expect_success();

    assert_eq!(
        parent.choose_outline(&request, 0).await.expect_success()["id"],
        book["id"]
    );
    parent
        .choose_outline(&request, 1)
        .await
        .expect_error(409, "storyAlreadyChosen");
}

#[tokio::test]
async fn failed_book_refunds_the_story_credit() {
    let (app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    let request = parent.request_default_story("ready").await;
    app.set_generator_mode(&parent, GeneratorMode::Fail);

    let book = parent.choose_outline(&request, 0).await.expect_success();
    parent
        .wait_for_status(&get_creation_path(&book), "failed")
        .await;

    assert_eq!(parent.get_balance("storyMonthly").await, 5);
}

#[tokio::test]
async fn failed_outlines_and_a_failed_book_refund_one_credit() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    parent
        .send_receipt("stories_1", "dev:1")
        .await
        .expect_success();
    app.set_generator_mode(&parent, GeneratorMode::Fail);
    let request = parent.request_default_story("failed").await;
    let path = format!("/stories/{}", get_id(&request));
    app.set_generator_mode(&parent, GeneratorMode::Normal);
    parent
        .post(&format!("{path}/retry"), Value::Null)
        .await
        .expect_success();
    parent.wait_for_status(&path, "ready").await;

    app.set_generator_mode(&parent, GeneratorMode::Fail);
    let book = parent.choose_outline(&request, 0).await.expect_success();
    parent
        .wait_for_status(&get_creation_path(&book), "failed")
        .await;

    assert_eq!(parent.get_balance("storyExtra").await, 1);
}

#[tokio::test]
async fn writer_is_given_the_passages_of_earlier_books() {
    let (app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    parent.create_default_book().await;

    parent.request_default_story("ready").await;

    let expected: Vec<_> = (0..BOOK_PAGE_COUNT)
        .map(|index| format!("passage-0-{index}"))
        .collect();
    assert_eq!(
        app.fake_generator.books_inputs.lock().unwrap()[1].recent_passage_ids,
        expected
    );
}

#[tokio::test]
async fn recent_prompts_are_distinct_and_newest_first() {
    let (app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    for prompt in [DEFAULT_PROMPT, "a trip to the zoo", DEFAULT_PROMPT] {
        parent
            .request_story(parent.build_story_input(prompt), "ready")
            .await;
        app.clock.advance(TimeDelta::minutes(1));
    }

    let prompts = parent
        .get(&format!("/children/{}/recent-prompts", parent.child_id))
        .await
        .expect_success();

    assert_eq!(prompts, json!([DEFAULT_PROMPT, "a trip to the zoo"]));
}

#[tokio::test]
async fn cutout_follows_the_kind_and_preference_of_the_character() {
    let (app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    let photo_id = parent.add_photo().await;

    for (kind, uses_photo_cutout, expected_count) in
        [("pet", true, 1), ("pet", false, 0), ("person", true, 0)]
    {
        let character = json!({ "name": "Biscuit", "kind": kind, "photoId": photo_id, "usesPhotoCutout": uses_photo_cutout });
        let hero = parent.add_character(character).await;
        parent
            .create_book(
                json!({ "childId": parent.child_id, "heroRef": hero["id"], "prompt": DEFAULT_PROMPT }),
            )
            .await;

        let input = app.fake_generator.pages_inputs.lock().unwrap().pop();
        let Some(PagesInput::Scenes(input)) = input else {
            panic!("expected a book job")
        };
        assert_eq!(
            input.character_photos.len(),
            expected_count,
            "{kind}, {uses_photo_cutout}"
        );
    }
}
