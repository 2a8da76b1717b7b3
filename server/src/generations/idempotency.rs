//! Makes a repeated charging request return its first result instead of charging again.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::hash::compute_sha256;
use crate::{ApiError, ApiResult, AppState, ErrorCode};

const MAX_KEY_LENGTH: usize = 128;

#[derive(IntoParams)]
#[into_params(parameter_in = Header)]
pub struct IdempotencyKey {
    /// A unique string of at most 128 characters, sent again with every repetition of the request.
    #[param(rename = "Idempotency-Key")]
    key: String,
    #[param(ignore)]
    request_path: String,
}

impl FromRequestParts<AppState> for IdempotencyKey {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &AppState) -> ApiResult<Self> {
        let key = parts
            .headers
            .get("idempotency-key")
            .and_then(|value| value.to_str().ok())
            .filter(|key| (1..=MAX_KEY_LENGTH).contains(&key.len()))
            .ok_or_else(|| {
                let message =
                    format!("The Idempotency-Key header needs 1 to {MAX_KEY_LENGTH} characters.");
                ApiError::new(ErrorCode::InvalidRequest, message)
            })?;
        Ok(Self {
            key: key.to_owned(),
            request_path: parts.uri.path().to_owned(),
        })
    }
}

impl IdempotencyKey {
    pub fn bind(self, account_id: Uuid, body: &impl Serialize) -> ApiResult<IdempotentRequest> {
        let request_hash = compute_sha256(serde_json::to_vec(&(self.request_path, body))?);
        Ok(IdempotentRequest {
            account_id,
            key: self.key,
            request_hash,
        })
    }
}

/// A key with the request that it was sent with. Its methods need the account's row lock.
pub struct IdempotentRequest {
    account_id: Uuid,
    key: String,
    request_hash: Vec<u8>,
}

impl IdempotentRequest {
    /// Returns the generation that an earlier request with this key started.
    pub async fn find_result(&self, connection: &mut PgConnection) -> ApiResult<Option<Uuid>> {
        let earlier = sqlx::query!(
            "SELECT request_hash, generation_id FROM idempotency_keys WHERE account_id = $1 AND key = $2",
            self.account_id,
            self.key,
        )
        .fetch_optional(connection)
        .await?;
        match earlier {
            Some(earlier) if earlier.request_hash != self.request_hash => {
                Err(ErrorCode::IdempotencyKeyReused.into())
            }
            _ => Ok(earlier.map(|earlier| earlier.generation_id)),
        }
    }

    pub async fn record_result(
        &self,
        connection: &mut PgConnection,
        generation_id: Uuid,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "INSERT INTO idempotency_keys (account_id, key, request_hash, generation_id)
             VALUES ($1, $2, $3, $4)",
            self.account_id,
            self.key,
            self.request_hash,
            generation_id,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
