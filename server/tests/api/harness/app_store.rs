//! A server that trusts a test certificate chain, and a parent who buys through it.

use std::sync::Arc;

use crayonberry_server::billing::AppStoreVerifier;
use uuid::Uuid;

use super::certificate_chain::{Chain, INTERMEDIATE_OID, LEAF_OID};
use super::*;

const BUNDLE_ID: &str = "com.example.crayonberry";
const DAY_MILLISECONDS: i64 = 24 * 60 * 60 * 1000;

pub struct Store {
    pub app: TestApp,
    pub parent: Parent,
    pub chain: Chain,
}

impl Store {
    pub async fn start() -> Self {
        Self::start_with_chain(Chain::create(LEAF_OID, INTERMEDIATE_OID)).await
    }

    pub async fn start_with_chain(chain: Chain) -> Self {
        let verifier = AppStoreVerifier::new(
            chain.certificates[2].clone(),
            BUNDLE_ID.into(),
            vec!["Production".into()],
        )
        .unwrap();
        let app = TestApp::start_with(async |services, _| {
            services.receipt_verifiers.app_store = Some(Arc::new(verifier))
        })
        .await;
        Self {
            parent: app.create_parent(Plan::None).await,
            app,
            chain,
        }
    }

    /// A subscription lasts 30 days from `start_day`, which is counted from now.
    pub fn build_transaction(&self, product_id: &str, start_day: i64) -> Value {
        let now = self.app.state.now().timestamp_millis();
        let purchase_date = now + start_day * DAY_MILLISECONDS;
        json!({
            "transactionId": Uuid::new_v4(),
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": product_id,
            "quantity": 1,
            "appAccountToken": self.parent.account_id,
            "signedDate": now,
            "purchaseDate": purchase_date,
            "expiresDate": product_id.ends_with("monthly").then_some(purchase_date + 30 * DAY_MILLISECONDS),
        })
    }

    pub async fn send_transaction(&self, parent: &Parent, transaction: &Value) -> Response {
        let product_id = transaction["productId"].as_str().unwrap();
        parent
            .send_receipt(product_id, &self.chain.sign(transaction))
            .await
    }

    /// Buys the product as `self.parent`, and returns the transaction.
    pub async fn buy_product(&self, product_id: &str, start_day: i64) -> Value {
        let transaction = self.build_transaction(product_id, start_day);
        self.send_transaction(&self.parent, &transaction)
            .await
            .expect_success();
        transaction
    }

    pub async fn send_notification(
        &self,
        chain: &Chain,
        notification_type: &str,
        transaction: &Value,
    ) -> Response {
        let payload = json!({
            "notificationType": notification_type,
            "signedDate": self.app.state.now().timestamp_millis(),
            "data": { "signedTransactionInfo": chain.sign(transaction) },
        });
        self.app
            .client
            .post(
                "/store-notifications/app-store",
                json!({ "signedPayload": chain.sign(&payload) }),
            )
            .await
    }

    pub async fn report_renewal(&self, product_id: &str, start_day: i64) {
        let transaction = self.build_transaction(product_id, start_day);
        self.send_notification(&self.chain, "DID_RENEW", &transaction)
            .await
            .expect_success();
    }

    pub async fn report_refund(&self, transaction: &Value) {
        let mut transaction = transaction.clone();
        transaction["revocationDate"] = json!(self.app.state.now().timestamp_millis());
        self.send_notification(&self.chain, "REFUND", &transaction)
            .await
            .expect_success();
    }

    /// Deletes the buyer's account, and returns a new one.
    pub async fn replace_account(&self) -> Parent {
        self.parent.delete_account().await;
        self.app.create_parent(Plan::None).await
    }
}
