//! What every route shares: the error shape, limits, request ids and health.

use reqwest::Method;

use crate::harness::*;

#[tokio::test]
async fn health_reports_the_server_time() {
    let app = TestApp::start().await;

    assert_eq!(
        app.client.get("/health").await.expect_success(),
        json!({ "serverTime": app.state.now() })
    );
}

#[tokio::test]
async fn response_carries_a_new_or_the_given_request_id() {
    let app = TestApp::start().await;

    assert_eq!(
        app.client.get("/unknown").await.headers["x-request-id"].len(),
        36
    );
    let request = app
        .client
        .build_request(Method::GET, "/health")
        .header("x-request-id", "from-proxy");
    assert_eq!(
        Response::receive(request).await.headers["x-request-id"],
        "from-proxy"
    );
}

#[tokio::test]
async fn routing_and_parsing_errors_have_the_error_shape() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    parent.get("/unknown").await.expect_error(404, "notFound");
    parent
        .delete("/health")
        .await
        .expect_error(405, "methodNotAllowed");
    parent
        .get("/creations/not-an-id")
        .await
        .expect_error(400, "invalidRequest");
    parent
        .get("/creations?type=video")
        .await
        .expect_error(400, "invalidRequest");
    parent
        .put("/photos", json!({}))
        .await
        .expect_error(400, "invalidRequest");
    let truncated = parent
        .build_request(Method::POST, "/children")
        .header("content-type", "application/json")
        .body("{");
    Response::receive(truncated)
        .await
        .expect_error(400, "invalidRequest");
}

#[tokio::test]
async fn missing_field_is_named() {
    let app = TestApp::start().await;

    let error = app
        .client
        .post("/auth/request", json!({}))
        .await
        .expect_error(400, "invalidRequest");

    assert!(error["message"].as_str().unwrap().contains("`email`"));
}

#[tokio::test]
async fn charging_request_needs_an_idempotency_key() {
    let (_app, parent) = TestApp::start_with_parent(Plan::Basic).await;

    let request = parent
        .build_request(Method::POST, "/creations")
        .json(&parent.build_learn_input());

    Response::receive(request)
        .await
        .expect_error(400, "invalidRequest");
}

#[tokio::test]
async fn json_body_over_64_kilobytes_is_refused() {
    let app = TestApp::start().await;

    app.client
        .post("/auth/request", json!({ "email": "a".repeat(65_536) }))
        .await
        .expect_error(413, "requestTooLarge");
}

#[tokio::test]
async fn upload_limit_is_20_megabytes() {
    let (_app, parent) = TestApp::start_with_parent(Plan::None).await;
    let limit = 20 * 1024 * 1024;

    parent.upload_photo(&vec![0; limit]).await.expect_success();
    parent
        .upload_photo(&vec![0; limit + 5000])
        .await
        .expect_error(413, "photoTooLarge");
}

#[tokio::test]
async fn shutdown_ends_the_event_streams() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let stream = parent
        .build_request(Method::GET, "/events")
        .send()
        .await
        .unwrap();

    app.state.shutdown.cancel();

    assert_eq!(stream.text().await.unwrap().trim(), ": connected");
}
