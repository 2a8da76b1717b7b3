use std::sync::Arc;

use async_trait::async_trait;
use chrono::{DateTime, Months, Utc};
use crayonberry_server::billing::{
    ProductId, ReceiptError, ReceiptVerifier, ReceiptVerifiers, StoreEvent, StoreNotification,
    VerifiedPurchase,
};

/// Accepts the receipts of the app's fake Billing, `dev:<unique id>`, for both stores.
pub fn create_dev_receipt_verifiers() -> ReceiptVerifiers {
    ReceiptVerifiers {
        app_store: Some(Arc::new(DevReceiptVerifier)),
        google_play: Some(Arc::new(DevReceiptVerifier)),
    }
}

struct DevReceiptVerifier;

#[async_trait]
impl ReceiptVerifier for DevReceiptVerifier {
    async fn verify_receipt(
        &self,
        product_id: ProductId,
        receipt: &str,
        now: DateTime<Utc>,
    ) -> Result<VerifiedPurchase, ReceiptError> {
        if !receipt.starts_with("dev:") {
            return Err(ReceiptError::Invalid(
                "receiptRef does not start with `dev:`",
            ));
        }
        Ok(VerifiedPurchase {
            transaction_id: receipt.to_owned(),
            product_id,
            quantity: 1,
            account_token: None,
            period: product_id
                .is_subscription()
                .then(|| now..now + Months::new(1)),
            is_revoked: false,
            unacknowledged_receipt: None,
        })
    }

    async fn verify_notification(
        &self,
        _: StoreNotification<'_>,
        _: DateTime<Utc>,
    ) -> Result<Option<StoreEvent>, ReceiptError> {
        Err(ReceiptError::Invalid(
            "the fake Billing sends no notifications",
        ))
    }
}
