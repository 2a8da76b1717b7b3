use std::sync::Arc;

use crayonberry_server::mail::SmtpMailer;
use reqwest::Method;

use crate::harness::*;

const EMAIL: &str = "parent@example.com";

#[tokio::test]
async fn code_arrives_by_smtp_with_a_message_id() {
    let smtp = SmtpServer::start().await;
    let mailer = SmtpMailer::new(
        &smtp.url,
        "Crayonberry <hello@example.com>".parse().unwrap(),
    )
    .unwrap();
    let app = TestApp::start_with(async |services, _| services.mailer = Arc::new(mailer)).await;

    app.client
        .post("/auth/request", json!({ "email": EMAIL }))
        .await
        .expect_success();

    let message = &smtp.list_messages()[0];
    assert!(
        message.contains("Message-ID: <") && message.contains(&format!("To: {EMAIL}")),
        "{message}"
    );
    app.verify_code(EMAIL, &smtp.find_latest_code().unwrap())
        .await
        .expect_success();
}

#[tokio::test]
async fn email_and_code_are_accepted_as_people_type_them() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;

    let typed_code = format!(" {} {}\n", &code[..3], &code[3..]);
    let sign_in = app
        .verify_code("  Parent@Example.COM ", &typed_code)
        .await
        .expect_success();

    assert_eq!(sign_in["account"]["email"], EMAIL);
}

#[tokio::test]
async fn malformed_email_is_refused() {
    let app = TestApp::start().await;
    for email in [
        "",
        "parent",
        "parent@example",
        "a b@example.com",
        "a@example.com\r\nBcc: b@example.com",
        "a\0@example.com",
    ] {
        app.client
            .post("/auth/request", json!({ "email": email }))
            .await
            .expect_error(400, "invalidEmail");
    }
}

#[tokio::test]
async fn code_works_once() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    app.verify_code(EMAIL, &code).await.expect_success();

    app.verify_code(EMAIL, &code)
        .await
        .expect_error(401, "codeExpired");
}

#[tokio::test]
async fn code_expires_after_ten_minutes() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    app.clock.advance(TimeDelta::minutes(10));

    app.verify_code(EMAIL, &code)
        .await
        .expect_error(401, "codeExpired");
}

#[tokio::test]
async fn first_of_two_codes_still_works() {
    let app = TestApp::start().await;
    let first_code = app.request_code(EMAIL).await;
    app.request_code(EMAIL).await;

    app.verify_code(EMAIL, &first_code).await.expect_success();
}

#[tokio::test]
async fn code_survives_four_failed_attempts() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    for _ in 0..4 {
        app.verify_code(EMAIL, "wrong")
            .await
            .expect_error(401, "invalidCode");
    }

    app.verify_code(EMAIL, &code).await.expect_success();
}

#[tokio::test]
async fn five_failed_attempts_end_a_code() {
    let app = TestApp::start().await;
    let code = app.request_code(EMAIL).await;
    for _ in 0..5 {
        app.verify_code(EMAIL, "wrong")
            .await
            .expect_error(401, "invalidCode");
    }

    app.verify_code(EMAIL, &code)
        .await
        .expect_error(401, "codeExpired");
}

#[tokio::test]
async fn code_requests_are_limited_per_address_until_the_window_ends() {
    let app = TestApp::start().await;
    for _ in 0..5 {
        app.request_code(EMAIL).await;
    }
    app.client
        .post("/auth/request", json!({ "email": EMAIL }))
        .await
        .expect_error(429, "rateLimited");

    app.clock.advance(TimeDelta::minutes(15));
    app.client
        .post("/auth/request", json!({ "email": EMAIL }))
        .await
        .expect_success();
}

#[tokio::test]
async fn code_requests_are_limited_per_client_by_the_last_forwarded_address() {
    let app = TestApp::start_with(async |_, settings| {
        settings.client_address_header = Some("x-forwarded-for".parse().unwrap());
        settings
            .rate_limits
            .code_requests_per_client
            .max_request_count = 1;
    })
    .await;
    let request_code = async |email: &str, addresses: &str| {
        let request = app
            .client
            .build_request(Method::POST, "/auth/request")
            .header("x-forwarded-for", addresses);
        Response::receive(request.json(&json!({ "email": email }))).await
    };

    request_code("a@example.com", "192.0.2.1")
        .await
        .expect_success();
    request_code("b@example.com", "192.0.2.9, 192.0.2.1")
        .await
        .expect_error(429, "rateLimited");
    request_code("c@example.com", "192.0.2.2")
        .await
        .expect_success();
}

#[tokio::test]
async fn sign_out_revokes_only_its_own_session() {
    let app = TestApp::start().await;
    let (phone, tablet) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);

    phone
        .post("/auth/sign-out", Value::Null)
        .await
        .expect_success();

    phone
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
    tablet.get("/account").await.expect_success();
}

#[tokio::test]
async fn session_expires_only_without_use() {
    let app = TestApp::start().await;
    let (used, unused) = (app.sign_in(EMAIL).await, app.sign_in(EMAIL).await);
    app.clock.advance(TimeDelta::days(100));
    used.get("/account").await.expect_success();
    app.clock.advance(TimeDelta::days(100));

    used.get("/account").await.expect_success();
    unused
        .get("/account")
        .await
        .expect_error(401, "unauthorized");
}
