//! The parent's consent, without which nothing about a child is stored.

use axum::Json;
use axum::extract::State;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::accounts::{Account, commit_deletion, load_account, lock_account};
use crate::auth::Session;
use crate::{ApiError, ApiResult, AppState, ErrorCode, children};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(grant_consent, withdraw_consent))
}

pub async fn require_consent(connection: &mut PgConnection, account_id: Uuid) -> ApiResult<()> {
    sqlx::query_scalar!(
        "SELECT consent_version FROM accounts WHERE id = $1",
        account_id
    )
    .fetch_one(connection)
    .await?
    .ok_or(ErrorCode::ConsentRequired)?;
    Ok(())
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
