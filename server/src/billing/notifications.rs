//! The routes at which the stores report renewals, plan changes and refunds.

use axum::body::Bytes;
use axum::extract::{Query, State};
use axum::http::StatusCode;
use serde::Deserialize;
use utoipa::IntoParams;

use super::purchases::{deliver_purchase, find_owner, record_revocation};
use super::{Store, StoreEvent, StoreNotification, VerifiedPurchase};
use crate::{ApiResult, AppState, ErrorCode};

async fn apply_purchase(
    state: &AppState,
    store: Store,
    purchase: &VerifiedPurchase,
) -> ApiResult<()> {
    if purchase.is_revoked {
        record_revocation(state, store, &purchase.transaction_id).await?;
    }
    match find_owner(&state.pool, purchase).await? {
        Some(account_id) => deliver_purchase(state, account_id, store, purchase).await,
        None => Ok(()),
    }
}

async fn apply_notification(
    state: &AppState,
    store: Store,
    notification: StoreNotification<'_>,
) -> ApiResult<StatusCode> {
    let verifier = state.receipt_verifiers.get_verifier(store)?;
    let event = verifier
        .verify_notification(notification, state.now())
        .await?;
    let result = match event {
        Some(StoreEvent::Purchase(purchase)) => apply_purchase(state, store, &purchase).await,
        Some(StoreEvent::Revocation { transaction_id }) => {
            record_revocation(state, store, &transaction_id).await
        }
        None => Ok(()),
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
pub async fn receive_app_store_notification(
    State(state): State<AppState>,
    body: Bytes,
) -> ApiResult<StatusCode> {
    let notification = StoreNotification {
        body: &body,
        token: None,
    };
    apply_notification(&state, Store::AppStore, notification).await
}

#[derive(Deserialize, IntoParams)]
pub struct NotificationQuery {
    /// The value of `GOOGLE_PLAY_NOTIFICATION_TOKEN`.
    token: Option<String>,
}

/// Receives Google Play's real-time developer notifications from a Pub/Sub push subscription.
#[utoipa::path(
    post, path = "/store-notifications/google-play", security(()), params(NotificationQuery),
    request_body = Object, responses((status = NO_CONTENT))
)]
pub async fn receive_google_play_notification(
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
