//! Products, purchases and the stores' notifications.

mod app_store;
mod google_play;
mod grant;
mod notifications;
mod products;
mod purchases;
mod transfers;
mod verifier;

use axum::Json;
use axum::extract::State;
use serde::Deserialize;
use strum::VariantArray;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

pub use self::app_store::AppStoreVerifier;
pub use self::google_play::{GOOGLE_PLAY_API_URL, GooglePlayVerifier};
pub use self::grant::Grant;
use self::products::Product;
pub use self::products::ProductId;
pub(crate) use self::transfers::detach_periods;
pub use self::verifier::{
    ReceiptError, ReceiptVerifier, ReceiptVerifiers, Store, StoreEvent, StoreNotification,
    VerifiedPurchase,
};
use crate::accounts::{Account, load_account};
use crate::auth::Session;
use crate::{ApiResult, AppState};

pub(crate) fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_products))
        .routes(routes!(create_purchase))
        .routes(routes!(notifications::receive_app_store_notification))
        .routes(routes!(notifications::receive_google_play_notification))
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
/// nothing more, so the app repeats the request until it succeeds. The subscription of a deleted
/// account moves to the first account that sends its receipt.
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
    purchases::claim_purchase(&state.pool, account_id, &purchase).await?;
    purchases::deliver_purchase(&state, account_id, store, &purchase).await?;
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        load_account(&state, &mut connection, account_id).await?,
    ))
}
