use std::ops::Deref;

use chrono::{DateTime, Datelike, Utc};
use crayonberry_server::billing::Grant;
use crayonberry_server::ledger::Plan;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, GeneratorMode, Response, TestApp, get_id};

pub const DEFAULT_PROMPT: &str = "a picnic with a bear";

/// A signed-in account with consent and one child, Mia, who is five.
pub struct Parent {
    pub client: Client,
    pub account_id: Uuid,
    pub email: String,
    pub child_id: String,
}

impl Deref for Parent {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

pub fn get_creation_path(creation: &Value) -> String {
    format!("/creations/{}", get_id(creation))
}

pub fn get_coloring_path(creation: &Value) -> String {
    format!("/coloring/{}", get_id(creation))
}

impl TestApp {
    /// The server stops when the returned app is dropped, so bind it to a name.
    pub async fn start_with_parent(plan: Plan) -> (Self, Parent) {
        let app = Self::start().await;
        let parent = app.create_parent(plan).await;
        (app, parent)
    }

    pub async fn request_code(&self, email: &str) -> String {
        self.client
            .post("/auth/request", json!({ "email": email }))
            .await
            .expect_success();
        self.mailbox.find_latest_code(email).unwrap()
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Response {
        self.client
            .post("/auth/verify", json!({ "email": email, "code": code }))
            .await
    }

    pub async fn sign_in(&self, email: &str) -> Client {
        let code = self.request_code(email).await;
        let sign_in = self.verify_code(email, &code).await.expect_success();
        let mut client = self.client.clone();
        client.token = sign_in["token"].as_str().map(String::from);
        client
    }

    pub fn get_birth_year(&self, age: i32) -> i32 {
        self.state.now().year() - age
    }

    pub async fn create_parent(&self, plan: Plan) -> Parent {
        let email = format!("{}@example.com", Uuid::new_v4().simple());
        let client = self.sign_in(&email).await;
        let account = client
            .put("/consent", json!({ "version": 1 }))
            .await
            .expect_success();
        let child = json!({ "name": "Mia", "birthYear": self.get_birth_year(5) });
        let child_id = get_id(&client.post("/children", child).await.expect_success()).to_owned();
        let parent = Parent {
            client,
            account_id: get_id(&account).parse().unwrap(),
            email,
            child_id,
        };
        if plan != Plan::None {
            self.grant_plan(&parent, plan, 1).await;
        }
        parent
    }

    pub async fn grant_plan(&self, parent: &Parent, plan: Plan, months: u32) {
        let grant = Grant {
            plan: Some(plan),
            months,
            ..Grant::default()
        };
        self.apply_grant(parent, grant).await;
    }

    pub async fn grant_credits(&self, parent: &Parent, pages: u16, stories: u16) {
        let grant = Grant {
            pages,
            stories,
            ..Grant::default()
        };
        self.apply_grant(parent, grant).await;
    }

    async fn apply_grant(&self, parent: &Parent, grant: Grant) {
        let grant = Grant {
            email: parent.email.clone(),
            ..grant
        };
        grant
            .apply(&self.state.pool, self.state.now())
            .await
            .unwrap();
    }

    pub fn set_generator_mode(&self, parent: &Parent, mode: GeneratorMode) {
        self.fault_injector.set_mode(parent.account_id, mode);
    }
}

impl Parent {
    pub async fn get_account(&self) -> Value {
        self.get("/account").await.expect_success()
    }

    /// `name` is a field of the account's balances, such as `pageMonthly`.
    pub async fn get_balance(&self, name: &str) -> i64 {
        self.get_account().await["balances"][name].as_i64().unwrap()
    }

    pub async fn send_receipt(&self, product_id: &str, receipt: &str) -> Response {
        self.post(
            "/purchases",
            json!({ "productId": product_id, "receiptRef": receipt }),
        )
        .await
    }

    pub async fn add_photo(&self) -> String {
        get_id(&self.upload_photo(b"photo").await.expect_success()).to_owned()
    }

    pub async fn add_character(&self, character: Value) -> Value {
        self.post(
            &format!("/children/{}/characters", self.child_id),
            character,
        )
        .await
        .expect_success()
    }

    pub async fn add_pet_with_photo(&self, photo_id: &str) -> Value {
        self.add_character(json!({ "name": "Biscuit", "kind": "pet", "photoId": photo_id }))
            .await
    }

    pub async fn delete_child(&self) {
        self.delete(&format!("/children/{}", self.child_id))
            .await
            .expect_success();
    }

    pub async fn delete_creation(&self, creation: &Value) {
        self.delete(&get_creation_path(creation))
            .await
            .expect_success();
    }

    pub async fn delete_account(&self) {
        self.delete("/account").await.expect_success();
    }

    pub async fn save_empty_coloring(&self, creation: &Value, updated_at: DateTime<Utc>) -> Value {
        let state = json!({ "version": 1, "operations": [] });
        let input = json!({ "pageRef": "page-1", "updatedAt": updated_at, "state": state });
        self.put(&get_coloring_path(creation), input)
            .await
            .expect_success()
    }

    pub fn build_learn_input(&self) -> Value {
        json!({ "type": "learnPage", "childId": self.child_id, "options": { "category": "foods" } })
    }

    pub fn build_photo_input(&self, photo_id: &str) -> Value {
        json!({ "type": "photoPage", "childId": self.child_id, "photoId": photo_id })
    }

    pub fn build_story_input(&self, prompt: &str) -> Value {
        json!({ "childId": self.child_id, "heroRef": "child", "prompt": prompt })
    }

    /// Posts a creation, and returns it once it has `status`.
    pub async fn create_creation(&self, input: Value, status: &str) -> Value {
        let creation = self.post("/creations", input).await.expect_success();
        self.wait_for_status(&get_creation_path(&creation), status)
            .await
    }

    pub async fn create_learn_page(&self, status: &str) -> Value {
        self.create_creation(self.build_learn_input(), status).await
    }

    pub async fn create_photo_page(&self, status: &str) -> Value {
        self.create_creation(self.build_photo_input(&self.add_photo().await), status)
            .await
    }

    pub async fn create_page_from_photo(&self, photo_id: &str) -> Value {
        self.create_creation(self.build_photo_input(photo_id), "ready")
            .await
    }

    /// Retries the creation, and returns it once it has `status`.
    pub async fn retry_creation(&self, creation: &Value, status: &str) -> Value {
        let path = get_creation_path(creation);
        self.post(&format!("{path}/retry"), Value::Null)
            .await
            .expect_success();
        self.wait_for_status(&path, status).await
    }

    /// Posts a story request, and returns it once it has `status`.
    pub async fn request_story(&self, input: Value, status: &str) -> Value {
        let request = self.post("/stories", input).await.expect_success();
        self.wait_for_status(&format!("/stories/{}", get_id(&request)), status)
            .await
    }

    pub async fn request_default_story(&self, status: &str) -> Value {
        self.request_story(self.build_story_input(DEFAULT_PROMPT), status)
            .await
    }

    pub async fn choose_outline(&self, request: &Value, index: u8) -> Response {
        self.post(
            &format!("/stories/{}/choose", get_id(request)),
            json!({ "index": index }),
        )
        .await
    }

    pub async fn create_default_book(&self) -> Value {
        self.create_book(self.build_story_input(DEFAULT_PROMPT))
            .await
    }

    pub async fn create_book(&self, input: Value) -> Value {
        let request = self.request_story(input, "ready").await;
        let book = self.choose_outline(&request, 0).await.expect_success();
        self.wait_for_status(&get_creation_path(&book), "ready")
            .await
    }
}
