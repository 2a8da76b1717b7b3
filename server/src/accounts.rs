//! The account and the parent's consent.

use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::Session;
use crate::database::Transaction;
use crate::ledger::{self, Balances, Plan};
use crate::{ApiError, ApiResult, AppState, ErrorCode, children};

/// RFC 5321, section 4.5.3.1.3.
const MAX_EMAIL_LENGTH: usize = 254;

pub(crate) fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account, delete_account))
        .routes(routes!(grant_consent, withdraw_consent))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub(crate) struct Account {
    /// Also the account token that the app passes to the store with a purchase.
    id: Uuid,
    email: String,
    plan: Plan,
    /// When the monthly balances reset, or the plan ends unless it is renewed.
    #[schema(required)]
    plan_period_end: Option<DateTime<Utc>>,
    balances: Balances,
    #[schema(required)]
    consent: Option<Consent>,
    support_email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Consent {
    version: i32,
    granted_at: DateTime<Utc>,
}

pub fn normalize_email(email: &str) -> ApiResult<String> {
    let email = email.trim().to_lowercase();
    let has_domain_name = |address: lettre::Address| {
        address.domain().contains('.') && !address.domain().starts_with('[')
    };
    if email.len() <= MAX_EMAIL_LENGTH && email.parse().is_ok_and(has_domain_name) {
        Ok(email)
    } else {
        Err(ApiError::from(ErrorCode::InvalidEmail).with_field("email"))
    }
}

/// Returns the id of the account with the normalized `email`, which it creates if there is none.
pub async fn upsert_account(
    connection: &mut PgConnection,
    email: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO accounts (id, email, created_at, last_active_at) VALUES ($1, $2, $3, $3)
         ON CONFLICT (email) DO UPDATE SET last_active_at = $3, deletion_warned_at = NULL
         RETURNING id",
        Uuid::new_v4(),
        email,
        now,
    )
    .fetch_one(connection)
    .await
}

/// Begins a transaction that holds the account's row lock. Every write to an account's rows or
/// files takes this lock first, which serializes charges and rules out deadlocks.
pub async fn lock_account(state: &AppState, account_id: Uuid) -> ApiResult<Transaction> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query_scalar!(
        "SELECT id FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(transaction)
}

/// Commits a transaction that deleted rows, and removes the files of those rows.
pub(crate) async fn commit_deletion(state: &AppState, transaction: Transaction) -> ApiResult<()> {
    transaction.commit().await?;
    Ok(state.media.remove_queued_files(&state.pool).await?)
}

pub(crate) async fn require_consent(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> ApiResult<()> {
    sqlx::query_scalar!(
        "SELECT consent_version FROM accounts WHERE id = $1",
        account_id
    )
    .fetch_one(connection)
    .await?
    .ok_or(ErrorCode::ConsentRequired)?;
    Ok(())
}

pub(crate) async fn load_account(
    state: &AppState,
    connection: &mut PgConnection,
    account_id: Uuid,
) -> ApiResult<Account> {
    let row = sqlx::query!(
        "SELECT email, consent_version, consent_granted_at FROM accounts WHERE id = $1",
        account_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ErrorCode::Unauthorized)?;
    let ledger = ledger::load_ledger(connection, account_id, state.now()).await?;
    Ok(Account {
        id: account_id,
        email: row.email,
        plan: ledger.plan,
        plan_period_end: ledger.period_end,
        balances: ledger.balances,
        consent: row
            .consent_version
            .zip(row.consent_granted_at)
            .map(|(version, granted_at)| Consent {
                version,
                granted_at,
            }),
        support_email: state.settings.support_email.clone(),
    })
}

/// Returns the account with its plan, balances and consent.
#[utoipa::path(get, path = "/account", responses((status = OK, body = Account)))]
async fn get_account(State(state): State<AppState>, session: Session) -> ApiResult<Json<Account>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_account(&state, &mut connection, session.account_id).await?,
    ))
}

/// Deletes the account with all of its rows and files.
#[utoipa::path(delete, path = "/account", responses((status = NO_CONTENT)))]
async fn delete_account(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let mut transaction = lock_account(&state, session.account_id).await?;
    sqlx::query!("DELETE FROM accounts WHERE id = $1", session.account_id)
        .execute(&mut *transaction)
        .await?;
    commit_deletion(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize, ToSchema)]
struct ConsentInput {
    /// The version of the privacy notice that the parent read.
    #[schema(minimum = 1)]
    version: u16,
}

/// Records the parent's consent. The worker then mails a confirmation.
#[utoipa::path(put, path = "/consent", responses((status = OK, body = Account)))]
async fn grant_consent(
    State(state): State<AppState>,
    session: Session,
    Json(input): Json<ConsentInput>,
) -> ApiResult<Json<Account>> {
    if input.version == 0 {
        return Err(ApiError::invalid_field(
            "version",
            "version must be at least 1.",
        ));
    }
    let mut transaction = lock_account(&state, session.account_id).await?;
    sqlx::query!(
        "UPDATE accounts
         SET consent_version = $2, consent_granted_at = $3, is_consent_mail_pending = true
         WHERE id = $1 AND COALESCE(consent_version, 0) < $2",
        session.account_id,
        i32::from(input.version),
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    let account = load_account(&state, &mut transaction, session.account_id).await?;
    transaction.commit().await?;
    Ok(Json(account))
}

/// Withdraws the consent. This erases every child's data, and keeps the account and its credits.
#[utoipa::path(delete, path = "/consent", responses((status = OK, body = Account)))]
async fn withdraw_consent(
    State(state): State<AppState>,
    session: Session,
) -> ApiResult<Json<Account>> {
    let account_id = session.account_id;
    let mut transaction = lock_account(&state, account_id).await?;
    let child_ids =
        sqlx::query_scalar!("SELECT id FROM children WHERE account_id = $1", account_id)
            .fetch_all(&mut *transaction)
            .await?;
    for child_id in child_ids {
        children::delete_child_rows(&mut transaction, account_id, child_id, state.now()).await?;
    }
    sqlx::query!("DELETE FROM photos WHERE account_id = $1", account_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "UPDATE accounts
         SET consent_version = NULL, consent_granted_at = NULL, is_consent_mail_pending = false
         WHERE id = $1",
        account_id
    )
    .execute(&mut *transaction)
    .await?;
    let account = load_account(&state, &mut transaction, account_id).await?;
    commit_deletion(&state, transaction).await?;
    Ok(Json(account))
}
