//! Nothing is lost and no credit is wrong when a part of the system fails.

use std::sync::Arc;

use crayonberry_server::mail::SmtpMailer;
use crayonberry_server::retention::{apply_retention_rules, send_consent_confirmations};
use crayonberry_server::{AppState, Services, Settings, database, worker};
use futures_util::future::join_all;
use reqwest::Method;

use crate::harness::*;

/// Starts a page on a worker with its own runtime and connections, and destroys that runtime in the
/// middle of the job. Returns the creation's path.
async fn kill_worker_during_job(app: &TestApp, parent: &Parent) -> String {
    let runtime = tokio::runtime::Builder::new_multi_thread()
        .worker_threads(1)
        .enable_all()
        .build()
        .unwrap();
    let (services, settings) = (
        Services::clone(&app.state),
        Settings::clone(&app.state.settings),
    );
    let options = app.database.options.clone();
    runtime.spawn(async move {
        let pool = database::connect(options, 8).await?;
        worker::run(&AppState::new(Services { pool, ..services }, settings)).await
    });
    app.set_generator_mode(parent, GeneratorMode::Stall);
    let creation = parent.create_learn_page("generating").await;
    tokio::task::spawn_blocking(move || drop(runtime))
        .await
        .unwrap();
    app.set_generator_mode(parent, GeneratorMode::Normal);
    get_creation_path(&creation)
}

#[tokio::test]
async fn job_of_a_killed_worker_is_finished_by_another_for_one_credit() {
    let app = TestApp::start_without_worker(async |_, _| {}).await;
    let parent = app.create_parent(Plan::Basic).await;
    let path = kill_worker_during_job(&app, &parent).await;

    // The queue measures heartbeats on the database's clock.
    let sql = "UPDATE apalis.workers SET last_seen = last_seen - interval '20 seconds'";
    sqlx::query(sql).execute(&app.state.pool).await.unwrap();
    app.start_worker();

    parent.wait_for_status(&path, "ready").await;
    assert_eq!(parent.get_balance("pageMonthly").await, 99);
}

#[tokio::test]
async fn job_of_a_killed_worker_is_refunded_if_none_returns_in_time() {
    let app = TestApp::start_without_worker(async |_, _| {}).await;
    let parent = app.create_parent(Plan::Basic).await;
    let path = kill_worker_during_job(&app, &parent).await;

    app.clock.advance(TimeDelta::seconds(180));
    app.start_worker();

    parent.wait_for_status(&path, "failed").await;
    assert_eq!(parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn shutdown_lets_a_running_job_finish() {
    let app = TestApp::start_without_worker(async |_, _| {}).await;
    let parent = app.create_parent(Plan::Basic).await;
    let worker_state = app.create_second_state().await;
    app.set_generator_mode(&parent, GeneratorMode::Stall);

    let shut_down_during_job = async {
        let creation = parent.create_learn_page("generating").await;
        worker_state.shutdown.cancel();
        app.set_generator_mode(&parent, GeneratorMode::Normal);
        creation
    };
    let (result, creation) = tokio::join!(worker::run(&worker_state), shut_down_during_job);

    result.unwrap();
    assert_eq!(
        parent
            .get(&get_creation_path(&creation))
            .await
            .expect_success()["status"],
        "ready"
    );
}

#[tokio::test]
async fn server_recovers_from_a_database_restart_during_a_job() {
    let mut proxy = None;
    let app = TestApp::start_with(async |services, _| {
        let proxy = proxy
            .insert(DatabaseProxy::start(services.pool.connect_options().as_ref().clone()).await);
        services.pool = database::connect(proxy.options.clone(), 8).await.unwrap();
    })
    .await;
    let proxy = proxy.unwrap();
    let parent = app.create_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Stall);
    let interrupted_path = get_creation_path(&parent.create_learn_page("generating").await);

    proxy.set_down(true);
    app.client
        .get("/ready")
        .await
        .expect_error(503, "unavailable");
    parent
        .post("/creations", parent.build_learn_input())
        .await
        .expect_error(503, "unavailable");
    app.client.get("/health").await.expect_success();
    // A real restart lasts longer than this.
    tokio::time::sleep(database::PING_IDLE_THRESHOLD).await;
    proxy.set_down(false);
    app.set_generator_mode(&parent, GeneratorMode::Normal);

    parent.wait_for_status(&interrupted_path, "ready").await;
    parent.create_learn_page("ready").await;
    assert_eq!(parent.get_balance("pageMonthly").await, 98);
}

#[tokio::test]
async fn smtp_outage_is_reported_at_sign_in() {
    let (app, smtp) = start_app_with_smtp().await;
    let input = json!({ "email": "parent@example.com" });

    smtp.set_down(true);
    app.client
        .post("/auth/request", input.clone())
        .await
        .expect_error(503, "mailUnavailable");

    smtp.set_down(false);
    app.client
        .post("/auth/request", input)
        .await
        .expect_success();
}

#[tokio::test]
async fn consent_confirmation_is_sent_after_an_smtp_outage() {
    let (app, smtp) = start_app_with_smtp().await;
    let client = sign_in_by_smtp(&app.client, &smtp, "parent@example.com").await;
    smtp.set_down(true);
    client
        .put("/consent", json!({ "version": 1 }))
        .await
        .expect_success();
    send_consent_confirmations(&app.state).await.unwrap();

    smtp.set_down(false);
    send_consent_confirmations(&app.state).await.unwrap();

    assert!(smtp.list_messages()[1].contains("Subject: Your consent for Crayonberry"));
}

#[tokio::test]
async fn inactive_account_is_kept_while_its_warning_cannot_be_sent() {
    let (app, smtp) = start_app_with_smtp().await;
    sign_in_by_smtp(&app.client, &smtp, "parent@example.com").await;
    smtp.set_down(true);

    for _ in 0..2 {
        app.clock.advance(TimeDelta::days(800));
        apply_retention_rules(&app.state).await.unwrap();
    }

    assert_eq!(app.query_count("SELECT count(*) FROM accounts").await, 1);
}

async fn start_app_with_smtp() -> (TestApp, SmtpServer) {
    let smtp = SmtpServer::start().await;
    let mailer = SmtpMailer::new(&smtp.url, "hello@example.com".parse().unwrap()).unwrap();
    (
        TestApp::start_with(async |services, _| services.mailer = Arc::new(mailer)).await,
        smtp,
    )
}

/// Puts a file at the path of the media directory while `action` runs. Unlike a permission change,
/// this also stops root.
async fn make_media_unwritable_during<T>(app: &TestApp, action: impl Future<Output = T>) -> T {
    let path = app.media_directory.path();
    let moved_path = path.with_extension("moved");
    std::fs::rename(path, &moved_path).unwrap();
    std::fs::write(path, "").unwrap();
    let result = action.await;
    std::fs::remove_file(path).unwrap();
    std::fs::rename(moved_path, path).unwrap();
    result
}

#[tokio::test]
async fn unwritable_media_directory_fails_readiness_and_uploads() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    app.client.get("/ready").await.expect_success();

    make_media_unwritable_during(&app, app.client.get("/ready"))
        .await
        .expect_error(503, "unavailable");
    make_media_unwritable_during(&app, parent.upload_photo(b"photo"))
        .await
        .expect_error(503, "unavailable");
}

#[tokio::test]
async fn unwritable_media_directory_refunds_the_page() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    let creation = make_media_unwritable_during(&app, parent.create_learn_page("failed")).await;

    assert_eq!(parent.get_balance("pageMonthly").await, 100);
    parent.retry_creation(&creation, "ready").await;
}

#[tokio::test]
async fn unwritable_media_directory_keeps_the_stored_coloring() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    let path = get_coloring_path(&parent.create_learn_page("ready").await);
    let build_input = |region: u32| {
        let state = json!({ "version": 1, "operations": [{ "kind": "fill", "region": region, "color": "#000000" }] });
        json!({ "pageRef": "page-1", "updatedAt": app.state.now(), "baseUpdatedAt": app.state.now(), "state": state })
    };
    parent.put(&path, build_input(1)).await.expect_success();

    make_media_unwritable_during(&app, parent.put(&path, build_input(2)))
        .await
        .expect_error(503, "unavailable");

    assert_eq!(
        parent.get(&path).await.expect_success()[0]["state"],
        build_input(1)["state"]
    );
}

#[tokio::test]
async fn panicking_generator_is_refunded_and_the_worker_continues() {
    let (app, parent) = TestApp::start_with_parent(Plan::Basic).await;
    app.set_generator_mode(&parent, GeneratorMode::Panic);
    parent.create_learn_page("failed").await;

    app.set_generator_mode(&parent, GeneratorMode::Normal);
    parent.create_learn_page("ready").await;

    assert_eq!(parent.get_balance("pageMonthly").await, 99);
}

#[tokio::test]
async fn two_servers_spend_each_credit_and_run_each_job_once() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    app.grant_credits(&parent, 10, 0).await;
    let mut clients = [parent.client.clone(), parent.client.clone()];
    clients[1].base_url = app.start_second_server().await;

    let requests = clients
        .iter()
        .cycle()
        .take(30)
        .map(|client| client.post("/creations", parent.build_learn_input()));
    let responses = join_all(requests).await;
    app.wait_for_idle_queue().await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 202)
            .count(),
        10
    );
    assert_eq!(
        app.query_count("SELECT count(*) FROM generations WHERE status = 'ready'")
            .await,
        10
    );
    assert_eq!(app.fake_generator.pages_inputs.lock().unwrap().len(), 10);
}

#[tokio::test]
async fn events_reach_a_client_of_another_server() {
    let app = TestApp::start_without_worker(async |_, _| {}).await;
    let parent = app.create_parent(Plan::Basic).await;
    let stream = parent
        .build_request(Method::GET, "/events")
        .send()
        .await
        .unwrap();
    let mut second_client = parent.client.clone();
    second_client.base_url = app.start_second_server().await;

    let creation = second_client
        .post("/creations", parent.build_learn_input())
        .await
        .expect_success();

    assert_eq!(
        read_events_until_ready(stream).await.last().unwrap()["id"],
        creation["id"]
    );
}
