use crayonberry_server::mail::Mail;
use crayonberry_server::retention::apply_retention_rules;

use crate::harness::*;

/// The days of the 24 months after the test clock's start, one leap day included.
const TWO_YEARS_DAYS: i64 = 731;

async fn advance_days(app: &TestApp, day_count: i64) {
    app.clock.advance(TimeDelta::days(day_count));
    apply_retention_rules(&app.state).await.unwrap();
}

async fn get_photo_status(parent: &Parent, photo_id: &str) -> u16 {
    parent.get(&format!("/photos/{photo_id}")).await.status
}

fn count_warnings(app: &TestApp, parent: &Parent) -> usize {
    let mails = app.mailbox.list_mails(&parent.email);
    mails
        .iter()
        .filter(|mail| matches!(mail, Mail::DeletionWarning { .. }))
        .count()
}

async fn count_accounts(app: &TestApp) -> i64 {
    app.query_count("SELECT count(*) FROM accounts").await
}

#[tokio::test]
async fn source_photo_is_purged_30_days_after_generation() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let photo_id = parent.add_photo().await;
    parent.create_page_from_photo(&photo_id).await;

    advance_days(&app, 29).await;
    assert_eq!(get_photo_status(&parent, &photo_id).await, 200);

    advance_days(&app, 1).await;
    assert_eq!(get_photo_status(&parent, &photo_id).await, 404);
    assert!(
        app.list_media_files()
            .iter()
            .all(|path| path.extension().unwrap() != "jpg")
    );
}

#[tokio::test]
async fn page_outlives_its_photo_but_cannot_be_regenerated() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let path = get_creation_path(&parent.create_photo_page("ready").await);

    advance_days(&app, 30).await;

    parent
        .get(&format!("{path}/files/page-1.json"))
        .await
        .expect_success();
    parent
        .post(&format!("{path}/regenerate"), json!({}))
        .await
        .expect_error(410, "sourcePhotoPurged");
}

#[tokio::test]
async fn character_photo_is_kept() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let photo_id = parent.add_photo().await;
    parent.create_page_from_photo(&photo_id).await;
    parent.add_pet_with_photo(&photo_id).await;

    advance_days(&app, 100).await;

    assert_eq!(get_photo_status(&parent, &photo_id).await, 200);
}

#[tokio::test]
async fn avatar_photo_is_kept() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let photo_id = parent.add_photo().await;
    let child =
        json!({ "name": "Leo", "birthYear": app.get_birth_year(3), "avatarPhotoId": photo_id });
    parent.post("/children", child).await.expect_success();

    advance_days(&app, 100).await;

    assert_eq!(get_photo_status(&parent, &photo_id).await, 200);
}

#[tokio::test]
async fn unused_upload_is_purged_after_a_day() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    parent.add_photo().await;
    advance_days(&app, 0).await;
    assert_eq!(app.list_media_files().len(), 1);

    advance_days(&app, 1).await;

    app.expect_no_media_files();
}

#[tokio::test]
async fn expired_codes_sessions_and_rate_limit_windows_are_purged() {
    let app = TestApp::start().await;
    app.sign_in("a@example.com").await;
    app.request_code("b@example.com").await;

    advance_days(&app, 180).await;

    let sql = "SELECT (SELECT count(*) FROM sign_in_codes) + (SELECT count(*) FROM sessions)
        + (SELECT count(*) FROM rate_limit_windows)";
    assert_eq!(app.query_count(sql).await, 0);
}

#[tokio::test]
async fn deleted_subscribers_balances_are_purged_when_the_period_ends() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    parent
        .send_receipt("basic_monthly", "dev:1")
        .await
        .expect_success();
    parent.delete_account().await;
    let sql = "SELECT count(*) FROM detached_periods";

    advance_days(&app, 30).await;
    assert_eq!(app.query_count(sql).await, 1);

    advance_days(&app, 1).await;
    assert_eq!(app.query_count(sql).await, 0);
}

#[tokio::test]
async fn inactive_account_is_warned_once_and_deleted_30_days_later() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    parent.create_learn_page("ready").await;

    advance_days(&app, TWO_YEARS_DAYS - 1).await;
    assert_eq!(count_warnings(&app, &parent), 0);
    advance_days(&app, 1).await;
    advance_days(&app, 29).await;
    assert_eq!(
        (count_warnings(&app, &parent), count_accounts(&app).await),
        (1, 1)
    );

    advance_days(&app, 1).await;
    assert_eq!(count_accounts(&app).await, 0);
    app.expect_no_media_files();
}

#[tokio::test]
async fn signing_in_after_the_warning_keeps_the_account() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    advance_days(&app, TWO_YEARS_DAYS).await;

    app.sign_in(&parent.email).await;
    advance_days(&app, 60).await;

    assert_eq!(count_accounts(&app).await, 1);
}

#[tokio::test]
async fn inactive_account_with_a_plan_or_extra_credits_is_kept() {
    let app = TestApp::start().await;
    let (subscriber, credit_holder) = (
        app.create_parent(Plan::None).await,
        app.create_parent(Plan::None).await,
    );
    app.grant_plan(&subscriber, Plan::Basic, 36).await;
    app.grant_credits(&credit_holder, 0, 1).await;

    advance_days(&app, TWO_YEARS_DAYS).await;
    advance_days(&app, 60).await;

    assert_eq!(count_accounts(&app).await, 2);
}
