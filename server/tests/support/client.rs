use std::time::Duration;

use reqwest::header::{CONTENT_TYPE, HeaderMap};
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

const WAIT_TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// Polls until `check` returns a value.
pub async fn wait_until<T>(description: &str, check: impl AsyncFn() -> Option<T>) -> T {
    let poll = async {
        loop {
            if let Some(value) = check().await {
                return value;
            }
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    };
    tokio::time::timeout(WAIT_TIMEOUT, poll)
        .await
        .unwrap_or_else(|_| panic!("timed out waiting until {description}"))
}

pub fn get_id(resource: &Value) -> &str {
    resource["id"].as_str().unwrap()
}

pub struct Response {
    pub status: u16,
    pub headers: HeaderMap,
    pub body: Vec<u8>,
}

impl Response {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self {
            status: response.status().as_u16(),
            headers: response.headers().clone(),
            body: response.bytes().await.unwrap().to_vec(),
        }
    }

    /// Asserts a 2xx status. A body that is not JSON gives null.
    #[track_caller]
    pub fn expect_success(&self) -> Value {
        assert!(
            (200..300).contains(&self.status),
            "{}: {}",
            self.status,
            String::from_utf8_lossy(&self.body)
        );
        serde_json::from_slice(&self.body).unwrap_or_default()
    }

    #[track_caller]
    pub fn expect_error(&self, status: u16, code: &str) -> Value {
        assert_eq!(
            self.status,
            status,
            "{}",
            String::from_utf8_lossy(&self.body)
        );
        assert_eq!(self.headers[CONTENT_TYPE], "application/json");
        let error: Value = serde_json::from_slice(&self.body).unwrap();
        assert_eq!(error["code"], code, "{error}");
        error
    }
}

/// A client of the API, with or without a session.
#[derive(Clone)]
pub struct Client {
    http: reqwest::Client,
    pub base_url: String,
    pub token: Option<String>,
}

impl Client {
    pub fn new(base_url: String) -> Self {
        Self {
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
            base_url,
            token: None,
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        self.post_with_key(path, &Uuid::new_v4().to_string(), body)
            .await
    }

    pub async fn post_with_key(&self, path: &str, idempotency_key: &str, body: Value) -> Response {
        let request = self
            .build_request(Method::POST, path)
            .header("Idempotency-Key", idempotency_key);
        Response::receive(request.json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::DELETE, path)).await
    }

    pub async fn upload_photo(&self, contents: &[u8]) -> Response {
        let head = b"--boundary\r\nContent-Disposition: form-data; name=\"photo\"; filename=\"photo.jpg\"\r\n\r\n";
        let request = self
            .build_request(Method::PUT, "/photos")
            .header(CONTENT_TYPE, "multipart/form-data; boundary=boundary")
            .body([head, contents, b"\r\n--boundary--\r\n"].concat());
        Response::receive(request).await
    }

    /// Polls the creation or story request at `path` until it has `status`, and returns it.
    pub async fn wait_for_status(&self, path: &str, status: &str) -> Value {
        wait_until(&format!("{path} is {status}"), async || {
            let resource = self.get(path).await.expect_success();
            assert!(
                status == "failed" || resource["status"] != "failed",
                "{path} failed"
            );
            (resource["status"] == status).then_some(resource)
        })
        .await
    }
}

/// Reads server-sent events until one has the status `ready`.
pub async fn read_events_until_ready(mut stream: reqwest::Response) -> Vec<Value> {
    let mut text = String::new();
    while !(text.contains("\"ready\"") && text.ends_with("\n\n")) {
        text += std::str::from_utf8(&stream.chunk().await.unwrap().unwrap()).unwrap();
    }
    text.lines()
        .filter_map(|line| serde_json::from_str(line.strip_prefix("data: ")?).ok())
        .collect()
}
