use std::ops::Range;
use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, Utc};
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::ProductId;
use crate::{ApiError, ApiResult, ErrorCode};

#[derive(Debug, Default, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "store", rename_all = "snake_case")]
pub enum Store {
    #[default]
    AppStore,
    GooglePlay,
}

/// A purchase as the store reports it.
#[derive(Debug)]
pub struct VerifiedPurchase {
    /// Unique within the store. Each period of a subscription has its own.
    pub transaction_id: String,
    pub product_id: ProductId,
    pub quantity: u16,
    /// The account id that the app passed to the store, if the receipt has one.
    pub account_token: Option<Uuid>,
    /// The paid period of a subscription.
    pub period: Option<Range<DateTime<Utc>>>,
    pub is_revoked: bool,
    /// The receipt to acknowledge once the purchase is recorded, if the store awaits that.
    pub unacknowledged_receipt: Option<String>,
}

pub enum StoreEvent {
    Purchase(VerifiedPurchase),
    Revocation { transaction_id: String },
}

pub struct StoreNotification<'a> {
    pub body: &'a [u8],
    /// The `token` query parameter of the notification's URL.
    pub token: Option<&'a str>,
}

#[derive(Debug, thiserror::Error)]
pub enum ReceiptError {
    #[error("the receipt is invalid: {0}")]
    Invalid(&'static str),
    #[error("the payment is pending")]
    Pending,
    #[error("the store is unavailable: {0:#}")]
    Unavailable(anyhow::Error),
}

impl From<ReceiptError> for ApiError {
    fn from(error: ReceiptError) -> Self {
        match error {
            ReceiptError::Invalid(reason) => {
                tracing::warn!(reason, "refused a receipt");
                ErrorCode::InvalidReceipt.into()
            }
            ReceiptError::Pending => ErrorCode::PurchasePending.into(),
            ReceiptError::Unavailable(_) => Self::from_cause(ErrorCode::StoreUnavailable, error),
        }
    }
}

#[async_trait]
pub trait ReceiptVerifier: Send + Sync {
    async fn verify_receipt(
        &self,
        product_id: ProductId,
        receipt: &str,
        now: DateTime<Utc>,
    ) -> Result<VerifiedPurchase, ReceiptError>;

    /// Returns `None` for an authentic notification that changes nothing.
    async fn verify_notification(
        &self,
        notification: StoreNotification<'_>,
        now: DateTime<Utc>,
    ) -> Result<Option<StoreEvent>, ReceiptError>;

    /// Tells the store that the purchase was delivered.
    async fn acknowledge_receipt(
        &self,
        _product_id: ProductId,
        _receipt: &str,
    ) -> Result<(), ReceiptError> {
        Ok(())
    }
}

/// A store that is not configured has no verifier.
#[derive(Clone, Default)]
pub struct ReceiptVerifiers {
    pub app_store: Option<Arc<dyn ReceiptVerifier>>,
    pub google_play: Option<Arc<dyn ReceiptVerifier>>,
}

impl ReceiptVerifiers {
    pub(super) fn get_verifier(&self, store: Store) -> ApiResult<&dyn ReceiptVerifier> {
        let verifier = match store {
            Store::AppStore => &self.app_store,
            Store::GooglePlay => &self.google_play,
        };
        Ok(verifier.as_deref().ok_or(ErrorCode::StoreUnavailable)?)
    }
}
