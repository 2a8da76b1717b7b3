//! Moves a subscription from a deleted account to the account that restores it.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::Store;

/// Keeps the balances of the account's unexpired paid periods. Call it before deleting the account.
pub async fn detach_periods(
    connection: &mut PgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO detached_periods (store, transaction_id, ends_at, page_monthly, story_monthly)
         SELECT p.store, p.transaction_id, ends_at, page_monthly, story_monthly
         FROM plan_periods JOIN purchases p ON p.id = purchase_id
         WHERE p.account_id = $1 AND ends_at > $2",
        account_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Gives the period of `purchase_id` the balances that a deleted account left of it, if any.
pub async fn reattach_period(connection: &mut PgConnection, purchase_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH detached AS (
             DELETE FROM detached_periods d USING purchases p
             WHERE p.id = $1 AND d.store = p.store AND d.transaction_id = p.transaction_id
             RETURNING d.page_monthly, d.story_monthly
         )
         UPDATE plan_periods
         SET page_monthly = detached.page_monthly, story_monthly = detached.story_monthly
         FROM detached WHERE purchase_id = $1",
        purchase_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Empties a detached period that the store has refunded.
pub async fn revoke_detached_period(
    pool: &PgPool,
    store: Store,
    transaction_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE detached_periods SET page_monthly = 0, story_monthly = 0
         WHERE store = $1 AND transaction_id = $2",
        store as Store,
        transaction_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Assigns `account_token` to the account, unless its own account still exists or another one has
/// inherited it.
pub async fn inherit_account_token(
    pool: &PgPool,
    account_token: Uuid,
    account_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO inherited_account_tokens (account_token, account_id)
         SELECT $1, $2 WHERE NOT EXISTS (SELECT FROM accounts WHERE id = $1)
         ON CONFLICT DO NOTHING",
        account_token,
        account_id,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns the account that inherited `account_token`.
pub async fn find_successor(pool: &PgPool, account_token: Uuid) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT account_id FROM inherited_account_tokens WHERE account_token = $1",
        account_token
    )
    .fetch_optional(pool)
    .await
}
