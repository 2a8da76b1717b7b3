//! The job rules: timeout, refund, retry and status events.

use crayonberry_server::generations::fail_overdue_generations;
use reqwest::Method;

use crate::harness::*;

#[tokio::test]
async fn stalled_job_fails_and_is_refunded_after_180_seconds() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Stall);
    let path = get_creation_path(&parent.create_learn_page("generating").await);

    app.clock.advance(TimeDelta::seconds(179));
    fail_overdue_generations(&app.state).await.unwrap();
    assert_eq!(
        parent.get(&path).await.expect_success()["status"],
        "generating"
    );

    app.clock.advance(TimeDelta::seconds(1));
    assert_eq!(
        parent.wait_for_status(&path, "failed").await["creditRefunded"],
        true
    );
    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn result_that_arrives_after_the_timeout_is_discarded() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Stall);
    let path = get_creation_path(&parent.create_learn_page("generating").await);
    app.clock.advance(TimeDelta::seconds(180));
    fail_overdue_generations(&app.state).await.unwrap();

    app.set_generator_mode(&parent, GeneratorMode::Normal);
    app.wait_for_idle_queue().await;

    assert_eq!(parent.get(&path).await.expect_success()["status"], "failed");
    app.expect_no_media_files();
}

#[tokio::test]
async fn stalled_job_does_not_delay_the_next_one() {
    let app = TestApp::start().await;
    let (stalled_parent, parent) = (
        app.create_parent(Plan::Basic).await,
        app.create_parent(Plan::Basic).await,
    );
    app.set_generator_mode(&stalled_parent, GeneratorMode::Stall);
    stalled_parent.create_learn_page("generating").await;

    assert_eq!(
        parent.create_learn_page("ready").await["pages"]
            .as_array()
            .unwrap()
            .len(),
        1
    );
}

#[tokio::test]
async fn first_retry_is_free() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Fail);
    let creation = parent.create_photo_page("failed").await;

    app.set_generator_mode(&parent, GeneratorMode::Normal);
    parent.retry_creation(&creation, "ready").await;

    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn failed_free_retry_refunds_nothing_more() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    parent
        .send_receipt("pages_25", "dev:1")
        .await
        .expect_success();
    app.set_generator_mode(&parent, GeneratorMode::Fail);
    let creation = parent.create_learn_page("failed").await;

    assert_eq!(
        parent.retry_creation(&creation, "failed").await["isRetryFree"],
        false
    );
    assert_eq!(parent.get_balance("pageExtra").await, 25);
}

#[tokio::test]
async fn second_retry_costs_a_credit() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Fail);
    let creation = parent.create_learn_page("failed").await;
    parent.retry_creation(&creation, "failed").await;

    app.set_generator_mode(&parent, GeneratorMode::Normal);

    assert_eq!(
        parent.retry_creation(&creation, "ready").await["creditRefunded"],
        false
    );
    assert_eq!(parent.get_balance("pageMonthly").await, 99);
}

#[tokio::test]
async fn repeated_retry_request_starts_one_attempt() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Fail);
    let path = get_creation_path(&parent.create_learn_page("failed").await);
    parent
        .post_with_key(&format!("{path}/retry"), "key", Value::Null)
        .await
        .expect_success();
    parent.wait_for_status(&path, "failed").await;

    let creation = parent
        .post_with_key(&format!("{path}/retry"), "key", Value::Null)
        .await
        .expect_success();

    assert_eq!(creation["status"], "failed");
}

#[tokio::test]
async fn ready_creation_cannot_be_retried() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let path = get_creation_path(&parent.create_learn_page("ready").await);

    parent
        .post(&format!("{path}/retry"), Value::Null)
        .await
        .expect_error(409, "invalidState");
}

#[tokio::test]
async fn event_stream_reports_each_status_of_its_own_account_only() {
    let app = TestApp::start().await;
    let (parent, other_parent) = (
        app.create_parent(Plan::Basic).await,
        app.create_parent(Plan::Basic).await,
    );
    let stream = parent
        .build_request(Method::GET, "/events")
        .send()
        .await
        .unwrap();

    other_parent.create_learn_page("ready").await;
    let creation = parent.create_learn_page("ready").await;

    let expected = ["pending", "generating", "ready"]
        .map(|status| json!({ "kind": "creation", "id": creation["id"], "status": status }));
    assert_eq!(read_events_until_ready(stream).await, expected);
}
