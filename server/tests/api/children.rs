use crayonberry_server::mail::Mail;
use crayonberry_server::retention::send_consent_confirmations;

use crate::harness::*;
use crate::support::fake_generator::UNSAFE_WORD;

#[tokio::test]
async fn nothing_about_a_child_is_stored_before_consent() {
    let app = TestApp::start().await;
    let client = app.sign_in("parent@example.com").await;

    let child = json!({ "name": "Mia", "birthYear": app.get_birth_year(5) });
    client
        .post("/children", child)
        .await
        .expect_error(403, "consentRequired");
    client
        .upload_photo(b"photo")
        .await
        .expect_error(403, "consentRequired");
    app.expect_no_media_files();
}

#[tokio::test]
async fn consent_is_recorded_and_confirmed_by_one_mail() {
    let app = TestApp::start().await;
    let client = app.sign_in("parent@example.com").await;

    for _ in 0..2 {
        let account = client
            .put("/consent", json!({ "version": 1 }))
            .await
            .expect_success();
        assert_eq!(
            account["consent"],
            json!({ "version": 1, "grantedAt": app.state.now() })
        );
        send_consent_confirmations(&app.state).await.unwrap();
    }

    let confirmation = Mail::ConsentConfirmation {
        support_email: "support@example.com".into(),
    };
    assert_eq!(
        app.mailbox.list_mails("parent@example.com")[1..],
        [confirmation]
    );
}

#[tokio::test]
async fn name_needs_1_to_30_characters() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let create_child = async |name: &str| {
        parent
            .post(
                "/children",
                json!({ "name": name, "birthYear": app.get_birth_year(5) }),
            )
            .await
    };

    assert_eq!(
        create_child("  ").await.expect_error(400, "invalidRequest")["field"],
        "name"
    );
    create_child(&"🦊".repeat(31))
        .await
        .expect_error(400, "invalidRequest");
    create_child(&"🦊".repeat(30)).await.expect_success();
}

#[tokio::test]
async fn birth_year_must_give_an_age_of_2_to_12() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;

    for (age, expected_status) in [
        (-1, 400),
        (1, 400),
        (2, 201),
        (12, 201),
        (13, 400),
        (261, 400),
    ] {
        let response = parent
            .post(
                "/children",
                json!({ "name": "Leo", "birthYear": app.get_birth_year(age) }),
            )
            .await;
        assert_eq!(response.status, expected_status, "age {age}");
    }
}

#[tokio::test]
async fn child_who_turns_13_keeps_an_editable_profile() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let birth_year = app.get_birth_year(5);
    app.clock.advance(TimeDelta::days(8 * 365));
    let client = app.sign_in(&parent.email).await;

    let input = json!({ "name": "Amelia", "birthYear": birth_year });
    let child = client
        .put(&format!("/children/{}", parent.child_id), input)
        .await
        .expect_success();

    assert_eq!(
        (&child["name"], &child["age"]),
        (&json!("Amelia"), &json!(13))
    );
}

#[tokio::test]
async fn profile_keeps_its_pronouns_appearance_and_characters() {
    let (app, parent) = TestApp::start_with_parent(Plan::None).await;
    let appearance = json!({ "hairStyle": "afro", "hasGlasses": true, "usesWheelchair": false });
    let character = parent
        .add_character(json!({ "name": "Biscuit", "kind": "pet", "description": "A beagle" }))
        .await;

    let input = json!({ "name": "Mia", "birthYear": app.get_birth_year(5), "pronouns": "they", "appearance": appearance });
    parent
        .put(&format!("/children/{}", parent.child_id), input)
        .await
        .expect_success();

    let child = &parent.get("/children").await.expect_success()[0];
    assert_eq!(child["pronouns"], "they");
    assert_eq!(child["appearance"], appearance);
    assert_eq!(child["characters"], json!([character]));
}

#[tokio::test]
async fn unsafe_character_note_is_refused() {
    let (_app, parent) = TestApp::start_with_parent(Plan::None).await;

    let input = json!({ "name": "Rex", "kind": "toy", "description": UNSAFE_WORD });
    let response = parent
        .post(&format!("/children/{}/characters", parent.child_id), input)
        .await;

    assert_eq!(
        response.expect_error(422, "promptRefused")["field"],
        "description"
    );
}
