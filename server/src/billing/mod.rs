//! Products, purchases and the stores' notifications.

mod app_store;
mod google_play;
mod grant;
mod products;
mod purchases;
mod verifier;

use axum::Json;
use axum::body::Bytes;
use axum::extract::{Query, State};
use axum::http::StatusCode;
use serde::Deserialize;
use strum::VariantArray;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::app_store::AppStoreVerifier;
pub use self::google_play::{GOOGLE_PLAY_API_URL, GooglePlayVerifier};
pub use self::grant::Grant;
use self::products::Product;
pub use self::products::ProductId;
pub use self::verifier::{
    ReceiptError, ReceiptVerifier, ReceiptVerifiers, Store, StoreEvent, StoreNotification,
    VerifiedPurchase,
};
use crate::accounts::{Account, load_account};
use crate::auth::Session;
use crate::{ApiResult, AppState, ErrorCode};

pub(crate) fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_products))
        .routes(routes!(create_purchase))
        .routes(routes!(receive_app_store_notification))
        .routes(routes!(receive_google_play_notification))
}

/// Lists the subscriptions and credit packs.
#[utoipa::path(get, path = "/products", responses((status = OK, body = Vec<Product>)))]
async fn list_products(_: Session) -> Json<Vec<Product>> {
    Json(
        ProductId::VARIANTS
            .iter()
            .map(|id| id.get_product())
            .collect(),
    )
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PurchaseInput {
    product_id: ProductId,
    /// The App Store's signed transaction, or Google Play's purchase token.
    receipt_ref: String,
    /// `appStore` when absent.
    store: Option<Store>,
}

/// Verifies a receipt, grants its product, and returns the account. Sending a receipt again grants
/// nothing more, so the app repeats the request until it succeeds.
#[utoipa::path(post, path = "/purchases", responses((status = OK, body = Account)))]
async fn create_purchase(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Json(input): Json<PurchaseInput>,
) -> ApiResult<Json<Account>> {
    state
        .settings
        .rate_limits
        .purchases_per_account
        .count_request(&state, account_id)
        .await?;
    let store = input.store.unwrap_or_default();
    let verifier = state.receipt_verifiers.get_verifier(store)?;
    let purchase = verifier
        .verify_receipt(input.product_id, &input.receipt_ref, state.now())
        .await?;
    if purchase.product_id != input.product_id {
        return Err(ReceiptError::Invalid("its product differs from productId").into());
    }
    if purchase.account_id.is_some_and(|id| id != account_id) {
        return Err(ErrorCode::ReceiptAlreadyUsed.into());
    }
    deliver_purchase(&state, account_id, store, &purchase).await?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_account(&state, &mut connection, account_id).await?,
    ))
}

/// Commits the grant first. If the acknowledgement then fails, the sender repeats its request.
async fn deliver_purchase(
    state: &AppState,
    account_id: Uuid,
    store: Store,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    purchases::record_purchase(state, account_id, store, purchase).await?;
    if let Some(receipt) = &purchase.unacknowledged_receipt {
        let verifier = state.receipt_verifiers.get_verifier(store)?;
        verifier
            .acknowledge_receipt(purchase.product_id, receipt)
            .await?;
    }
    Ok(())
}

async fn apply_notification(
    state: &AppState,
    store: Store,
    notification: StoreNotification<'_>,
) -> ApiResult<StatusCode> {
    let verifier = state.receipt_verifiers.get_verifier(store)?;
    let result = match verifier
        .verify_notification(notification, state.now())
        .await?
    {
        Some(StoreEvent::Purchase(
            purchase @ VerifiedPurchase {
                account_id: Some(account_id),
                ..
            },
        )) => deliver_purchase(state, account_id, store, &purchase).await,
        Some(StoreEvent::Revocation { transaction_id }) => {
            purchases::record_revocation(state, store, &transaction_id).await
        }
        _ => Ok(()),
    };
    match result {
        // A deleted account's subscription keeps renewing, and an error would make the store retry.
        Err(error) if error.code != ErrorCode::NotFound => Err(error),
        _ => Ok(StatusCode::NO_CONTENT),
    }
}

/// Receives App Store Server Notifications, version 2. Their signature authenticates them.
#[utoipa::path(
    post, path = "/store-notifications/app-store", security(()),
    request_body = Object, responses((status = NO_CONTENT))
)]
async fn receive_app_store_notification(
    State(state): State<AppState>,
    body: Bytes,
) -> ApiResult<StatusCode> {
    apply_notification(
        &state,
        Store::AppStore,
        StoreNotification {
            body: &body,
            token: None,
        },
    )
    .await
}

#[derive(Deserialize, IntoParams)]
struct NotificationQuery {
    /// The value of `GOOGLE_PLAY_NOTIFICATION_TOKEN`.
    token: Option<String>,
}

/// Receives Google Play's real-time developer notifications from a Pub/Sub push subscription.
#[utoipa::path(
    post, path = "/store-notifications/google-play", security(()), params(NotificationQuery),
    request_body = Object, responses((status = NO_CONTENT))
)]
async fn receive_google_play_notification(
    State(state): State<AppState>,
    Query(query): Query<NotificationQuery>,
    body: Bytes,
) -> ApiResult<StatusCode> {
    let notification = StoreNotification {
        body: &body,
        token: query.token.as_deref(),
    };
    apply_notification(&state, Store::GooglePlay, notification).await
}
