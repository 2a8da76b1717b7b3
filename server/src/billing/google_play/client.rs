//! A client of the Google Play Developer API that signs in as a service account.

use std::time::Duration;

use anyhow::{Context, anyhow};
use chrono::Utc;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use moka::sync::Cache;
use reqwest::{Method, Response, StatusCode, Url};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::json;

use crate::billing::ReceiptError;

const OAUTH_SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const REQUEST_TIMEOUT: Duration = Duration::from_secs(8);
/// Google's access tokens are valid for one hour.
const TOKEN_CACHE_LIFETIME: Duration = Duration::from_secs(50 * 60);
const ASSERTION_LIFETIME_SECONDS: i64 = 10 * 60;

#[derive(Deserialize)]
struct ServiceAccount {
    client_email: String,
    private_key: String,
    token_uri: String,
}

#[derive(Deserialize)]
struct TokenResponse {
    access_token: String,
}

pub struct PlayClient {
    http: reqwest::Client,
    api_url: Url,
    package_name: String,
    service_account: ServiceAccount,
    signing_key: EncodingKey,
    access_token: Cache<(), String>,
}

impl PlayClient {
    pub fn new(
        api_url: &str,
        package_name: String,
        service_account_json: &[u8],
    ) -> anyhow::Result<Self> {
        let service_account: ServiceAccount = serde_json::from_slice(service_account_json)?;
        Ok(Self {
            http: reqwest::Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .build()?,
            api_url: api_url.parse()?,
            package_name,
            signing_key: EncodingKey::from_rsa_pem(service_account.private_key.as_bytes())?,
            service_account,
            access_token: Cache::builder().time_to_live(TOKEN_CACHE_LIFETIME).build(),
        })
    }

    /// `path` holds the segments after `.../applications/{packageName}/purchases`.
    pub async fn get<T: DeserializeOwned>(&self, path: &[&str]) -> Result<T, ReceiptError> {
        let response = self.send(Method::GET, path).await?;
        response.json().await.map_err(convert_error)
    }

    pub async fn post(&self, path: &[&str]) -> Result<(), ReceiptError> {
        self.send(Method::POST, path).await.map(drop)
    }

    async fn send(&self, method: Method, path: &[&str]) -> Result<Response, ReceiptError> {
        let mut url = self.api_url.clone();
        url.path_segments_mut()
            .map_err(|()| ReceiptError::Unavailable(anyhow!("api_url cannot have a path")))?
            .extend([
                "androidpublisher",
                "v3",
                "applications",
                &self.package_name,
                "purchases",
            ])
            .extend(path);
        let access_token = self
            .get_access_token()
            .await
            .map_err(ReceiptError::Unavailable)?;
        let mut request = self
            .http
            .request(method.clone(), url)
            .bearer_auth(access_token);
        if method == Method::POST {
            // Google refuses a POST that has no Content-Length.
            request = request.header(reqwest::header::CONTENT_LENGTH, 0);
        }
        let response = request.send().await.map_err(convert_error)?;
        match response.status() {
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE
                if method == Method::GET =>
            {
                Err(ReceiptError::Invalid(
                    "Google Play does not know the purchase token",
                ))
            }
            _ => response.error_for_status().map_err(convert_error),
        }
    }

    async fn get_access_token(&self) -> anyhow::Result<String> {
        if let Some(token) = self.access_token.get(&()) {
            return Ok(token);
        }
        let issued_at = Utc::now().timestamp();
        let claims = json!({
            "iss": self.service_account.client_email,
            "aud": self.service_account.token_uri,
            "scope": OAUTH_SCOPE,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        });
        let assertion =
            jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.signing_key)?;
        let form = [
            ("grant_type", "urn:ietf:params:oauth:grant-type:jwt-bearer"),
            ("assertion", &assertion),
        ];
        let response = self
            .http
            .post(&self.service_account.token_uri)
            .form(&form)
            .send()
            .await?;
        let token: TokenResponse = response
            .error_for_status()
            .context("cannot get an access token")?
            .json()
            .await?;
        self.access_token.insert((), token.access_token.clone());
        Ok(token.access_token)
    }
}

/// Drops the URL from the error, because it holds the purchase token.
fn convert_error(error: reqwest::Error) -> ReceiptError {
    ReceiptError::Unavailable(error.without_url().into())
}
