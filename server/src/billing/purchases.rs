//! Applies verified purchases to the ledger, each exactly once.

use chrono::{DateTime, Utc};
use sqlx::types::Text;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{ProductId, Store, VerifiedPurchase, transfers};
use crate::accounts::lock_account;
use crate::ledger::{PlanPeriod, add_extra_credits, add_plan_period};
use crate::{ApiResult, AppState, ErrorCode};

/// Returns the account that the receipt names, or the one that has restored its subscription.
pub async fn find_owner(pool: &PgPool, purchase: &VerifiedPurchase) -> sqlx::Result<Option<Uuid>> {
    match purchase.account_token {
        Some(token) if purchase.product_id.is_subscription() => {
            Ok(transfers::find_successor(pool, token)
                .await?
                .or(Some(token)))
        }
        token => Ok(token),
    }
}

/// Fails if the purchase is another account's. A pack of a deleted account stays refused, because
/// its credits were delivered.
pub async fn claim_purchase(
    pool: &PgPool,
    account_id: Uuid,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    if let Some(token) = purchase.account_token
        && purchase.product_id.is_subscription()
    {
        transfers::inherit_account_token(pool, token, account_id).await?;
    }
    match find_owner(pool, purchase).await? {
        Some(owner_id) if owner_id != account_id => Err(ErrorCode::ReceiptAlreadyUsed.into()),
        _ => Ok(()),
    }
}

/// Commits the grant first. If the acknowledgement then fails, the sender repeats its request.
pub async fn deliver_purchase(
    state: &AppState,
    account_id: Uuid,
    store: Store,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    record_purchase(state, account_id, store, purchase).await?;
    if let Some(receipt) = &purchase.unacknowledged_receipt {
        let verifier = state.receipt_verifiers.get_verifier(store)?;
        verifier
            .acknowledge_receipt(purchase.product_id, receipt)
            .await?;
    }
    Ok(())
}

/// Records a purchase for the account, or updates its period or revocation if it is known.
async fn record_purchase(
    state: &AppState,
    account_id: Uuid,
    store: Store,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    let now = state.now();
    let mut transaction = lock_account(state, account_id).await?;
    let new_id = Uuid::now_v7();
    // The update changes nothing. It makes the statement return the row of a known purchase.
    let row = sqlx::query!(
        "INSERT INTO purchases (id, account_id, store, transaction_id, product_id, quantity, verified_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (store, transaction_id) DO UPDATE SET verified_at = purchases.verified_at
         RETURNING id, account_id",
        new_id,
        account_id,
        store as Store,
        purchase.transaction_id,
        purchase.product_id.to_string(),
        i32::from(purchase.quantity),
        now,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if row.account_id != account_id {
        return Err(ErrorCode::ReceiptAlreadyUsed.into());
    }

    if row.id == new_id {
        grant_purchase(&mut transaction, account_id, row.id, purchase).await?;
    } else if let Some(period) = &purchase.period {
        sqlx::query!(
            "UPDATE plan_periods SET ends_at = $2 WHERE purchase_id = $1",
            row.id,
            period.end
        )
        .execute(&mut *transaction)
        .await?;
    }
    if purchase.is_revoked {
        revoke_purchase(&mut transaction, row.id, now).await?;
    }
    Ok(transaction.commit().await?)
}

async fn grant_purchase(
    connection: &mut PgConnection,
    account_id: Uuid,
    purchase_id: Uuid,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    let product = purchase.product_id.get_product();
    if purchase.product_id.is_subscription() {
        let period = purchase.period.as_ref().ok_or(ErrorCode::InvalidReceipt)?;
        if !purchase.is_revoked {
            let period = PlanPeriod {
                plan: product.plan,
                starts_at: period.start,
                ends_at: period.end,
            };
            add_plan_period(connection, account_id, Some(purchase_id), &period).await?;
            transfers::reattach_period(connection, purchase_id).await?;
        }
    } else {
        add_extra_credits(
            connection,
            account_id,
            product.credits.multiply(purchase.quantity.into()),
        )
        .await?;
    }
    Ok(())
}

/// Revokes a recorded purchase. An unknown transaction is ignored.
pub async fn record_revocation(
    state: &AppState,
    store: Store,
    transaction_id: &str,
) -> ApiResult<()> {
    transfers::revoke_detached_period(&state.pool, store, transaction_id).await?;
    let purchase = sqlx::query!(
        "SELECT id, account_id FROM purchases WHERE store = $1 AND transaction_id = $2",
        store as Store,
        transaction_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    if let Some(purchase) = purchase {
        let mut transaction = lock_account(state, purchase.account_id).await?;
        revoke_purchase(&mut transaction, purchase.id, state.now()).await?;
        transaction.commit().await?;
    }
    Ok(())
}

/// Removes a subscription's period, or takes back what is left of a pack. It acts only once.
async fn revoke_purchase(
    connection: &mut PgConnection,
    purchase_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let purchase = sqlx::query!(
        r#"WITH removed AS (DELETE FROM plan_periods WHERE purchase_id = $1)
           UPDATE purchases SET revoked_at = $2 WHERE id = $1 AND revoked_at IS NULL
           RETURNING account_id, product_id AS "product_id: Text<ProductId>", quantity"#,
        purchase_id,
        now,
    )
    .fetch_optional(&mut *connection)
    .await?;
    if let Some(purchase) = purchase.filter(|purchase| !purchase.product_id.is_subscription()) {
        let credits = purchase
            .product_id
            .get_product()
            .credits
            .multiply(-purchase.quantity);
        add_extra_credits(connection, purchase.account_id, credits).await?;
    }
    Ok(())
}
