//! The server's side of the specification's acceptance checks.

use crate::harness::*;

#[tokio::test]
async fn check_01_signing_in() {
    let app = TestApp::start().await;
    let client = app.sign_in("new@example.com").await;

    assert_eq!(
        client.get("/account").await.expect_success()["email"],
        "new@example.com"
    );
    assert_eq!(client.get("/children").await.expect_success(), json!([]));
    assert_eq!(
        client.get("/creations").await.expect_success()["creations"],
        json!([])
    );
}

#[tokio::test]
async fn check_02_child_profile() {
    let app = TestApp::start().await;
    let client = app.sign_in("new@example.com").await;
    client
        .put("/consent", json!({ "version": 1 }))
        .await
        .expect_success();

    client
        .post(
            "/children",
            json!({ "name": "Mia", "birthYear": app.get_birth_year(5) }),
        )
        .await
        .expect_success();

    let children = client.get("/children").await.expect_success();
    assert_eq!(children[0]["name"], "Mia");
    assert_eq!(children[0]["defaultDetailLevel"], "medium");
}

#[tokio::test]
async fn check_03_photo_page_credit() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    let creation = parent.create_photo_page("ready").await;

    let file_name = creation["pages"][0]["pageFile"].as_str().unwrap();
    let page = parent
        .get(&format!(
            "{}/files/{file_name}",
            get_creation_path(&creation)
        ))
        .await
        .expect_success();
    assert!(page["lineArt"].as_str().unwrap().starts_with('M'));
    assert_eq!(parent.get_balance("pageMonthly").await, 99);
}

#[tokio::test]
async fn check_04_failed_generation_refund() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Fail);

    let creation = parent.create_photo_page("failed").await;

    assert_eq!(creation["creditRefunded"], true);
    assert_eq!(creation["isRetryFree"], true);
    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn check_05_story_outlines() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Premium).await;

    let input =
        json!({ "childId": parent.child_id, "heroRef": "child", "themeId": "space-mission" });
    let request = parent.request_story(input, "ready").await;

    assert_eq!(request["outlines"].as_array().unwrap().len(), 3);
    assert_eq!(parent.get_balance("storyMonthly").await, 4);
}

#[tokio::test]
async fn check_06_out_of_story_credits() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let input = parent.build_story_input(DEFAULT_PROMPT);
    parent.request_story(input.clone(), "ready").await;

    parent
        .post("/stories", input)
        .await
        .expect_error(402, "noStoryCredits");
}

#[tokio::test]
async fn check_09_offline_coloring() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let second_device = app.sign_in(&parent.email).await;
    let path = get_coloring_path(&parent.create_learn_page("ready").await);
    let state = json!({ "version": 1, "operations": [{ "kind": "fill", "region": 1, "color": "#FF0000" }] });
    let edited_at = app.state.now();
    app.clock.advance(TimeDelta::hours(3));

    parent
        .put(
            &path,
            json!({ "pageRef": "page-1", "updatedAt": edited_at, "state": state }),
        )
        .await
        .expect_success();

    assert_eq!(
        second_device.get(&path).await.expect_success()[0]["state"],
        state
    );
}

#[tokio::test]
async fn check_11_delete_child() {
    let (app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    parent.create_photo_page("ready").await;
    parent.create_default_book().await;
    parent.add_pet_with_photo(&parent.add_photo().await).await;
    assert!(!app.list_media_files().is_empty());

    parent.delete_child().await;

    assert_eq!(
        parent.get("/creations").await.expect_success()["creations"],
        json!([])
    );
    app.expect_no_media_files();
}

#[tokio::test]
async fn check_12_monthly_reset() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    app.grant_plan(&parent, Plan::Basic, 2).await;
    app.grant_credits(&parent, 20, 0).await;
    let sql = "UPDATE plan_periods SET page_monthly = 10 WHERE starts_at <= $1";
    sqlx::query(sql)
        .bind(app.state.now())
        .execute(&app.state.pool)
        .await
        .unwrap();
    assert_eq!(parent.get_balance("pageMonthly").await, 10);

    app.clock.advance(TimeDelta::days(31));

    assert_eq!(parent.get_balance("pageMonthly").await, 100);
    assert_eq!(parent.get_balance("pageExtra").await, 20);
}
