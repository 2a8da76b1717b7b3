//! The account, and the row lock that orders all writes to it.

use axum::Json;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::auth::{Session, SessionConnection};
use crate::database::Transaction;
use crate::ledger::{self, Balances, Plan};
use crate::{ApiError, ApiResult, AppState, ErrorCode, billing};

/// RFC 5321, section 4.5.3.1.3.
const MAX_EMAIL_LENGTH: usize = 254;

pub(crate) fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_account, delete_account))
        .routes(routes!(get_account_status))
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
async fn get_account(
    State(state): State<AppState>,
    mut session: SessionConnection,
) -> ApiResult<Json<Account>> {
    let account = load_account(&state, &mut session.connection, session.account_id).await?;
    Ok(Json(account))
}

#[derive(Serialize, ToSchema)]
struct AccountStatus {
    exists: bool,
}

/// Tells a device that holds an account's files but no session whether to erase them. The id is
/// random, and the reply reveals nothing else.
#[utoipa::path(
    get, path = "/accounts/{id}/status", security(()),
    responses((status = OK, body = AccountStatus))
)]
async fn get_account_status(
    State(state): State<AppState>,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<AccountStatus>> {
    let exists = sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM accounts WHERE id = $1) AS "exists!""#,
        id
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(AccountStatus { exists }))
}

/// Deletes the account with all of its rows and files. Another account can restore its subscription.
#[utoipa::path(delete, path = "/account", responses((status = NO_CONTENT)))]
async fn delete_account(State(state): State<AppState>, session: Session) -> ApiResult<StatusCode> {
    let mut transaction = lock_account(&state, session.account_id).await?;
    billing::detach_periods(&mut transaction, session.account_id, state.now()).await?;
    sqlx::query!("DELETE FROM accounts WHERE id = $1", session.account_id)
        .execute(&mut *transaction)
        .await?;
    commit_deletion(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}
