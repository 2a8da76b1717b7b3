use std::collections::HashMap;
use std::sync::{Arc, Mutex};

use axum::extract::{Form, Path, State};
use axum::http::{HeaderMap, StatusCode};
use axum::routing::{get, post};
use axum::{Json, Router};
use crayonberry_server::billing::GooglePlayVerifier;
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde_json::{Value, json};
use tokio::net::TcpListener;

/// A key pair that only this mock trusts.
const PRIVATE_KEY: &str = include_str!("../fixtures/mock_service_account_key.pem");
const PUBLIC_KEY: &[u8] = include_bytes!("../fixtures/mock_service_account_public_key.pem");
const PACKAGE_NAME: &str = "com.example.crayonberry";
const ACCESS_TOKEN: &str = "access-token";

/// Paths are relative to `.../applications/{packageName}/purchases/`.
#[derive(Default)]
pub struct PlayApiState {
    pub purchases: HashMap<String, Value>,
    pub posted_paths: Vec<String>,
    pub are_posts_failing: bool,
}

/// A loopback mock of Google's token endpoint and the Play Developer API.
#[derive(Clone)]
pub struct PlayApi {
    url: String,
    pub state: Arc<Mutex<PlayApiState>>,
}

impl PlayApi {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let api = Self {
            url: format!("http://{}", listener.local_addr().unwrap()),
            state: Arc::default(),
        };
        let purchases_route =
            format!("/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases/{{*path}}");
        let router = Router::new()
            .route("/token", post(issue_token))
            .route(&purchases_route, get(get_purchase).post(record_post))
            .with_state(api.clone());
        tokio::spawn(axum::serve(listener, router).into_future());
        api
    }

    pub fn create_verifier(&self, notification_token: &str) -> GooglePlayVerifier {
        let service_account = json!({
            "client_email": "verifier@example.com",
            "private_key": PRIVATE_KEY,
            "token_uri": format!("{}/token", self.url),
        });
        GooglePlayVerifier::new(
            &self.url,
            PACKAGE_NAME.into(),
            service_account.to_string().as_bytes(),
            notification_token,
        )
        .unwrap()
    }
}

async fn issue_token(
    State(api): State<PlayApi>,
    Form(form): Form<HashMap<String, String>>,
) -> Json<Value> {
    let mut validation = Validation::new(Algorithm::RS256);
    validation.set_audience(&[format!("{}/token", api.url)]);
    let key = DecodingKey::from_rsa_pem(PUBLIC_KEY).unwrap();
    let claims = jsonwebtoken::decode::<Value>(&form["assertion"], &key, &validation)
        .unwrap()
        .claims;
    assert_eq!(
        form["grant_type"],
        "urn:ietf:params:oauth:grant-type:jwt-bearer"
    );
    assert_eq!(
        claims["scope"],
        "https://www.googleapis.com/auth/androidpublisher"
    );
    Json(json!({ "access_token": ACCESS_TOKEN, "expires_in": 3599, "token_type": "Bearer" }))
}

async fn get_purchase(
    State(api): State<PlayApi>,
    Path(path): Path<String>,
    headers: HeaderMap,
) -> Result<Json<Value>, StatusCode> {
    assert_eq!(headers["authorization"], format!("Bearer {ACCESS_TOKEN}"));
    api.state
        .lock()
        .unwrap()
        .purchases
        .get(&path)
        .cloned()
        .map(Json)
        .ok_or(StatusCode::BAD_REQUEST)
}

async fn record_post(State(api): State<PlayApi>, Path(path): Path<String>) -> StatusCode {
    let mut state = api.state.lock().unwrap();
    if state.are_posts_failing {
        return StatusCode::SERVICE_UNAVAILABLE;
    }
    state.posted_paths.push(path);
    StatusCode::NO_CONTENT
}
