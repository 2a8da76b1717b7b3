//! Walks every operation of `openapi.json` without a session, and with another account's.

use reqwest::Method;

use crate::harness::*;

const PUBLIC_PATHS: [&str; 11] = [
    "/accounts/{id}/status",
    "/auth/request",
    "/auth/verify",
    "/backgrounds/{id}/picture",
    "/health",
    "/learn-categories/{category}/picture",
    "/portraits",
    "/ready",
    "/store-notifications/app-store",
    "/store-notifications/google-play",
    "/themes/{id}/picture",
];
/// These would end the walking account's own session or consent.
const SELF_DESTRUCTIVE_OPERATIONS: [&str; 3] = ["sign_out", "delete_account", "withdraw_consent"];
const PRIVATE_PROMPT: &str = "a private picnic";

struct Operation {
    id: String,
    method: Method,
    path: String,
    has_body: bool,
}

fn list_operations() -> Vec<Operation> {
    let document: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();
    let mut operations = Vec::new();
    for (path, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            operations.push(Operation {
                id: operation["operationId"].as_str().unwrap().into(),
                method: method.to_uppercase().parse().unwrap(),
                path: path.clone(),
                has_body: operation["requestBody"].is_object(),
            });
        }
    }
    operations.retain(|operation| !PUBLIC_PATHS.contains(&operation.path.as_str()));
    assert!(operations.len() > 30);
    operations
}

/// An account with one resource of every kind.
struct Owner {
    parent: Parent,
    photo_id: String,
    character_id: String,
    creation_id: String,
    story_id: String,
    birth_year: i32,
}

impl Owner {
    async fn create(app: &TestApp) -> Self {
        let parent = app.create_parent(Plan::Premium).await;
        let photo_id = parent.add_photo().await;
        let character = parent
            .add_character(json!({ "name": "Biscuit", "kind": "pet" }))
            .await;
        let creation = parent.create_page_from_photo(&photo_id).await;
        let story = parent
            .request_story(parent.build_story_input(PRIVATE_PROMPT), "ready")
            .await;
        let [character_id, creation_id, story_id] =
            [character, creation, story].map(|resource| get_id(&resource).to_owned());
        Self {
            parent,
            photo_id,
            character_id,
            creation_id,
            story_id,
            birth_year: app.get_birth_year(5),
        }
    }

    fn build_path(&self, template: &str) -> String {
        let id = match template.split('/').nth(1).unwrap() {
            "children" => &self.parent.child_id,
            "characters" => &self.character_id,
            "photos" => &self.photo_id,
            "stories" => &self.story_id,
            _ => &self.creation_id,
        };
        let path = template.replace("{id}", id).replace("{creationId}", id);
        format!(
            "{}?childId={}",
            path.replace("{name}", "page-1.json")
                .replace("{index}", "0"),
            self.parent.child_id
        )
    }

    /// A valid body that refers to the owner's resources wherever it can.
    fn build_body(&self, operation_id: &str) -> Value {
        match operation_id {
            "create_child" | "update_child" => {
                json!({ "name": "Leo", "birthYear": self.birth_year, "avatarPhotoId": self.photo_id })
            }
            "create_character" | "update_character" => json!({ "name": "Rex", "kind": "toy" }),
            "preview_photo" | "regenerate_creation" => json!({ "detailLevel": "simple" }),
            "create_creation" => self.parent.build_photo_input(&self.photo_id),
            "check_prompt" | "create_story_request" => {
                self.parent.build_story_input("a trip to the zoo")
            }
            "choose_outline" => json!({ "index": 0 }),
            "save_coloring" => {
                json!({ "pageRef": "page-1", "updatedAt": "2030-01-01T00:00:00Z", "state": { "version": 1, "operations": [] } })
            }
            "grant_consent" => json!({ "version": 1 }),
            "create_purchase" => json!({ "productId": "pages_25", "receiptRef": "dev:1" }),
            _ => panic!("add a request body for {operation_id}"),
        }
    }

    async fn send_operation(&self, client: &Client, operation: &Operation) -> Response {
        if operation.id == "upload_photo" {
            return client.upload_photo(b"photo").await;
        }
        let mut request = client
            .build_request(operation.method.clone(), &self.build_path(&operation.path))
            .header("Idempotency-Key", &operation.id);
        if operation.has_body {
            request = request.json(&self.build_body(&operation.id));
        }
        Response::receive(request).await
    }

    async fn load_snapshot(&self) -> Vec<Value> {
        let mut snapshot = Vec::new();
        for path in ["/account", "/children", "/changes", "/stories"] {
            snapshot.push(self.parent.get(path).await.expect_success());
        }
        snapshot
    }

    fn list_private_values(&self) -> [&str; 8] {
        let parent = &self.parent;
        [
            &parent.email,
            &parent.child_id,
            &self.photo_id,
            &self.character_id,
            &self.creation_id,
            &self.story_id,
            PRIVATE_PROMPT,
            "Biscuit",
        ]
    }
}

#[tokio::test]
async fn every_private_operation_needs_a_session() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    let mut client = app.client.clone();

    for token in [None, Some("unknown".to_owned())] {
        client.token = token;
        for operation in list_operations() {
            assert_eq!(
                owner.send_operation(&client, &operation).await.status,
                401,
                "{}",
                operation.id
            );
        }
    }
}

#[tokio::test]
async fn another_account_can_read_and_change_nothing() {
    let app = TestApp::start().await;
    let owner = Owner::create(&app).await;
    let snapshot = owner.load_snapshot().await;
    let mut other_parent = app.create_parent(Plan::Premium).await;

    // The event stream never ends; `generation.rs` tests its isolation.
    for operation in list_operations()
        .iter()
        .filter(|operation| operation.id != "stream_events")
    {
        let response = owner.send_operation(&other_parent, operation).await;

        let body = String::from_utf8_lossy(&response.body);
        let refers_to_owner = operation.path.contains('{')
            || [
                "create_child",
                "create_creation",
                "check_prompt",
                "create_story_request",
            ]
            .contains(&operation.id.as_str());
        assert!(
            if refers_to_owner {
                response.status == 404
            } else {
                response.status < 300
            },
            "{}: {body}",
            operation.id
        );
        assert!(
            !owner
                .list_private_values()
                .iter()
                .any(|value| body.contains(value)),
            "{}: {body}",
            operation.id
        );
        if SELF_DESTRUCTIVE_OPERATIONS.contains(&operation.id.as_str()) {
            other_parent = app.create_parent(Plan::Premium).await;
        }
    }
    assert_eq!(owner.load_snapshot().await, snapshot);
}

#[tokio::test]
async fn another_accounts_photo_cannot_be_used_for_ones_own_child() {
    let app = TestApp::start().await;
    let photo_id = app.create_parent(Plan::None).await.add_photo().await;
    let other_parent = app.create_parent(Plan::Basic).await;

    other_parent
        .post("/creations", other_parent.build_photo_input(&photo_id))
        .await
        .expect_error(404, "photoNotFound");
    let character = json!({ "name": "Rex", "kind": "toy", "photoId": photo_id });
    other_parent
        .post(
            &format!("/children/{}/characters", other_parent.child_id),
            character,
        )
        .await
        .expect_error(404, "photoNotFound");
}
