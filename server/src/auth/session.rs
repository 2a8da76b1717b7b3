use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::pool::PoolConnection;
use sqlx::{PgConnection, Postgres};
use uuid::Uuid;

use crate::hash::compute_sha256;
use crate::{ApiError, AppState, ErrorCode};

/// A session expires after this time without use.
const SESSION_LIFETIME: TimeDelta = TimeDelta::days(180);
/// Use is recorded at most this often, which keeps writes out of most requests.
const RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

/// Returns the token of a new session. Only its hash is stored.
pub async fn create_session(
    connection: &mut PgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<String> {
    let token = BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO sessions (token_hash, account_id, expires_at) VALUES ($1, $2, $3)",
        compute_sha256(&token),
        account_id,
        now + SESSION_LIFETIME,
    )
    .execute(connection)
    .await?;
    Ok(token)
}

pub struct BearerToken {
    pub hash: Vec<u8>,
}

impl FromRequestParts<AppState> for BearerToken {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _: &AppState) -> Result<Self, ApiError> {
        let token = parts
            .headers
            .get(AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or(ErrorCode::Unauthorized)?;
        Ok(Self {
            hash: compute_sha256(token),
        })
    }
}

/// The signed-in account of a request.
#[derive(Clone, Copy)]
pub struct Session {
    pub account_id: Uuid,
}

impl FromRequestParts<AppState> for Session {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let session = SessionConnection::from_request_parts(parts, state).await?;
        Ok(Self {
            account_id: session.account_id,
        })
    }
}

/// A session with the connection that looked it up, so that a read waits for the pool only once.
/// A route with a body takes [`Session`], which holds no connection while the body arrives.
pub struct SessionConnection {
    pub account_id: Uuid,
    pub connection: PoolConnection<Postgres>,
}

impl FromRequestParts<AppState> for SessionConnection {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> Result<Self, ApiError> {
        let token = BearerToken::from_request_parts(parts, state).await?;
        let mut connection = state.pool.acquire().await?;
        let now = state.now();
        let session = sqlx::query!(
            "SELECT account_id, expires_at FROM sessions WHERE token_hash = $1 AND expires_at > $2",
            token.hash,
            now,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or(ErrorCode::Unauthorized)?;

        if session.expires_at + RENEWAL_INTERVAL < now + SESSION_LIFETIME {
            sqlx::query!(
                "WITH account AS (
                     UPDATE accounts SET last_active_at = $3, deletion_warned_at = NULL
                     WHERE id = $2 RETURNING id
                 )
                 UPDATE sessions SET expires_at = $4 FROM account WHERE token_hash = $1",
                token.hash,
                session.account_id,
                now,
                now + SESSION_LIFETIME,
            )
            .execute(&mut *connection)
            .await?;
        }
        Ok(Self {
            account_id: session.account_id,
            connection,
        })
    }
}
