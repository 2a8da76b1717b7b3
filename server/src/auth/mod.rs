//! Sign-in by a six-digit code that is sent by mail.

mod client_address;
mod session;

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use self::client_address::ClientAddress;
pub use self::session::{Session, SessionConnection};
use crate::accounts::{self, Account, normalize_email};
use crate::hash::compute_sha256;
use crate::mail::Mail;
use crate::{ApiError, ApiResult, AppState, ErrorCode};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_FAILURE_COUNT: i32 = 5;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(sign_out))
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

/// Mails a sign-in code. The reply is the same whether or not the account exists, and earlier
/// codes stay valid.
#[utoipa::path(post, path = "/auth/request", security(()), responses((status = NO_CONTENT)))]
async fn request_code(
    State(state): State<AppState>,
    ClientAddress(client): ClientAddress,
    Json(request): Json<CodeRequest>,
) -> ApiResult<StatusCode> {
    let email = normalize_email(&request.email)?;
    let limits = &state.settings.rate_limits;
    limits
        .code_requests_per_client
        .count_request(&state, client)
        .await?;
    limits
        .code_requests_per_email
        .count_request(&state, &email)
        .await?;
    limits
        .daily_code_requests_per_email
        .count_request(&state, &email)
        .await?;

    let code = format!("{:06}", rand::random_range(0..1_000_000));
    sqlx::query!(
        "INSERT INTO sign_in_codes (email_hash, code_hash, expires_at) VALUES ($1, $2, $3)",
        compute_sha256(&email),
        hash_code(&email, &code),
        state.now() + CODE_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    state
        .mailer
        .send(&email, Mail::SignInCode { code })
        .await
        .map_err(|error| ApiError::from_cause(ErrorCode::MailUnavailable, error))?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct CodeVerification {
    email: String,
    code: String,
}

#[derive(Serialize, ToSchema)]
struct SignIn {
    /// The bearer token of the new session.
    token: String,
    account: Account,
}

/// Exchanges a code for a session, and creates the account on its first sign-in.
#[utoipa::path(post, path = "/auth/verify", security(()), responses((status = OK, body = SignIn)))]
async fn verify_code(
    State(state): State<AppState>,
    ClientAddress(client): ClientAddress,
    Json(request): Json<CodeVerification>,
) -> ApiResult<Json<SignIn>> {
    let email = normalize_email(&request.email)?;
    state
        .settings
        .rate_limits
        .code_attempts_per_client
        .count_request(&state, client)
        .await?;
    let email_hash = compute_sha256(&email);
    let code_hash = hash_code(&email, &request.code.replace([' ', '-'], ""));
    let now = state.now();

    // The update locks the address's codes, so concurrent attempts are counted one by one.
    let mut transaction = state.pool.begin().await?;
    let codes = sqlx::query!(
        r#"UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email_hash = $1
           RETURNING code_hash, expires_at > $2 AND failure_count <= $3 AS "is_valid!""#,
        email_hash,
        now,
        MAX_FAILURE_COUNT,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let matching_code = codes.iter().find(|code| code.code_hash == code_hash);
    if !matching_code.is_some_and(|code| code.is_valid) {
        transaction.commit().await?;
        let is_expired = matching_code.is_some() || codes.iter().all(|code| !code.is_valid);
        return Err(if is_expired {
            ErrorCode::CodeExpired
        } else {
            ErrorCode::InvalidCode
        }
        .into());
    }

    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email_hash = $1",
        email_hash
    )
    .execute(&mut *transaction)
    .await?;
    let account_id = accounts::upsert_account(&mut transaction, &email, now).await?;
    let token = session::create_session(&mut transaction, account_id, now).await?;
    let account = accounts::load_account(&state, &mut transaction, account_id).await?;
    transaction.commit().await?;
    Ok(Json(SignIn { token, account }))
}

/// Revokes the session's token.
#[utoipa::path(post, path = "/auth/sign-out", responses((status = NO_CONTENT)))]
async fn sign_out(
    State(state): State<AppState>,
    token: session::BearerToken,
    _: Session,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM sessions WHERE token_hash = $1", token.hash)
        .execute(&state.pool)
        .await?;
    Ok(StatusCode::NO_CONTENT)
}

fn hash_code(email: &str, code: &str) -> Vec<u8> {
    compute_sha256(format!("{email}:{}", code.trim()))
}
