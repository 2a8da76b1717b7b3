//! The change feed.

use crate::harness::*;

async fn get_changes(parent: &Parent, cursor: &Value) -> Value {
    parent
        .get(&format!("/changes?cursor={cursor}"))
        .await
        .expect_success()
}

async fn get_latest_cursor(parent: &Parent) -> Value {
    parent.get("/changes").await.expect_success()["cursor"].clone()
}

#[tokio::test]
async fn feed_holds_only_what_changed_after_the_cursor() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    parent.create_learn_page("ready").await;
    let cursor = get_latest_cursor(&parent).await;
    let creation = parent.create_learn_page("ready").await;

    let changes = get_changes(&parent, &cursor).await;

    assert_eq!(changes["creations"], json!([creation]));
    assert_eq!(
        get_changes(&parent, &changes["cursor"]).await["creations"],
        json!([])
    );
}

#[tokio::test]
async fn feed_reports_a_coloring() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let creation = parent.create_learn_page("ready").await;
    let cursor = get_latest_cursor(&parent).await;

    let result = parent.save_empty_coloring(&creation, app.state.now()).await;

    let changes = get_changes(&parent, &cursor).await;
    assert_eq!(
        changes["creations"][0]["pages"][0]["coloringUpdatedAt"],
        result["updatedAt"]
    );
}

#[tokio::test]
async fn feed_reports_the_creations_of_a_deleted_child() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let creation = parent.create_learn_page("ready").await;
    let cursor = get_latest_cursor(&parent).await;

    parent.delete_child().await;

    assert_eq!(
        get_changes(&parent, &cursor).await["deletedCreationIds"],
        json!([creation["id"]])
    );
}

#[tokio::test]
async fn long_feed_continues_at_its_cursor() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let sql = "INSERT INTO deleted_creations (id, account_id) SELECT gen_random_uuid(), $1 FROM generate_series(1, 200)";
    sqlx::query(sql)
        .bind(parent.account_id)
        .execute(&app.state.pool)
        .await
        .unwrap();
    let creation = parent.create_learn_page("ready").await;

    let first = get_changes(&parent, &json!(0)).await;
    let last = get_changes(&parent, &first["cursor"]).await;

    assert_eq!(
        (&first["hasMore"], &last["hasMore"]),
        (&json!(true), &json!(false))
    );
    assert_eq!(last["creations"], json!([creation]));
}
