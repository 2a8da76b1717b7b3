use crate::harness::*;

const CHILD_ROW_COUNT_SQL: &str = "SELECT (SELECT count(*) FROM children) + (SELECT count(*) FROM characters)
    + (SELECT count(*) FROM photos) + (SELECT count(*) FROM generations) + (SELECT count(*) FROM creations)
    + (SELECT count(*) FROM story_requests) + (SELECT count(*) FROM colorings)";

async fn create_content_of_every_kind(app: &TestApp, parent: &Parent) {
    let page = parent.create_photo_page("ready").await;
    parent.save_empty_coloring(&page, app.state.now()).await;
    parent.create_default_book().await;
    parent.add_pet_with_photo(&parent.add_photo().await).await;
    parent.add_photo().await;
}

#[tokio::test]
async fn deleting_a_page_removes_its_files_and_its_source_photo() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let path = get_creation_path(&parent.create_photo_page("ready").await);

    parent.delete(&path).await.expect_success();

    parent.get(&path).await.expect_error(404, "notFound");
    app.expect_no_media_files();
}

#[tokio::test]
async fn deleting_a_page_keeps_a_photo_that_another_page_uses() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let photo_id = parent.add_photo().await;
    let first_page = parent.create_page_from_photo(&photo_id).await;
    parent.create_page_from_photo(&photo_id).await;

    parent.delete_creation(&first_page).await;

    assert_eq!(
        parent.get(&format!("/photos/{photo_id}")).await.body,
        b"photo"
    );
}

#[tokio::test]
async fn deleting_a_book_removes_its_prompt_and_covers() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let book = parent.create_default_book().await;

    parent.delete_creation(&book).await;

    assert_eq!(
        app.query_count("SELECT count(*) FROM story_requests").await,
        0
    );
    app.expect_no_media_files();
}

#[tokio::test]
async fn deleting_a_character_removes_its_photo() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let character = parent.add_pet_with_photo(&parent.add_photo().await).await;

    parent
        .delete(&format!("/characters/{}", get_id(&character)))
        .await
        .expect_success();

    app.expect_no_media_files();
}

#[tokio::test]
async fn replacing_an_avatar_removes_the_old_photo() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let photo_ids = [parent.add_photo().await, parent.add_photo().await];

    for photo_id in &photo_ids {
        let input =
            json!({ "name": "Mia", "birthYear": app.get_birth_year(5), "avatarPhotoId": photo_id });
        parent
            .put(&format!("/children/{}", parent.child_id), input)
            .await
            .expect_success();
    }

    parent
        .get(&format!("/photos/{}", photo_ids[0]))
        .await
        .expect_error(404, "photoNotFound");
    assert_eq!(app.list_media_files().len(), 1);
}

#[tokio::test]
async fn withdrawing_consent_erases_the_children_and_keeps_the_credits() {
    let (app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    create_content_of_every_kind(&app, &parent).await;
    let balances = parent.get_account().await["balances"].clone();

    let account = parent.delete("/consent").await.expect_success();

    assert_eq!(
        (&account["consent"], &account["balances"]),
        (&Value::Null, &balances)
    );
    assert_eq!(app.query_count(CHILD_ROW_COUNT_SQL).await, 0);
    app.expect_no_media_files();
}

#[tokio::test]
async fn deleting_the_account_erases_everything() {
    let (app, parent) = TestApp::start_with_parent(Plan::Premium).await;
    create_content_of_every_kind(&app, &parent).await;
    parent
        .send_receipt("pages_25", "dev:1")
        .await
        .expect_success();

    parent.delete_account().await;

    parent
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
    assert_eq!(app.query_count("SELECT count(*) FROM accounts").await, 0);
    assert_eq!(app.query_count(CHILD_ROW_COUNT_SQL).await, 0);
    app.expect_no_media_files();
}

#[tokio::test]
async fn device_without_a_session_learns_that_the_account_is_deleted() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let path = format!("/accounts/{}/status", parent.account_id);
    assert_eq!(
        app.client.get(&path).await.expect_success(),
        json!({ "exists": true })
    );

    parent.delete_account().await;

    assert_eq!(
        app.client.get(&path).await.expect_success(),
        json!({ "exists": false })
    );
}

#[tokio::test]
async fn deleting_an_unfinished_page_refunds_it() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Stall);
    let creation = parent.create_learn_page("generating").await;

    parent.delete_creation(&creation).await;

    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn job_that_finishes_after_its_child_is_deleted_leaves_nothing() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Stall);
    parent.create_learn_page("generating").await;
    parent.delete_child().await;

    app.set_generator_mode(&parent, GeneratorMode::Normal);
    app.wait_for_idle_queue().await;

    app.expect_no_media_files();
}

#[tokio::test]
async fn worker_removes_the_files_of_a_deletion_that_crashed_after_its_commit() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    parent.create_photo_page("ready").await;

    sqlx::query("DELETE FROM accounts")
        .execute(&app.state.pool)
        .await
        .unwrap();

    let account_directory = app
        .media_directory
        .path()
        .join(parent.account_id.to_string());
    wait_until("the account's directory is removed", async || {
        (!account_directory.exists()).then_some(())
    })
    .await;
}
