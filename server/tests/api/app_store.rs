use std::sync::Arc;

use crayonberry_server::billing::AppStoreVerifier;

use crate::harness::certificate_chain::{
    Chain, INTERMEDIATE_OID, LEAF_OID, OTHER_OID, create_leaf_key,
};
use crate::harness::*;

const BUNDLE_ID: &str = "com.example.crayonberry";
const DAY_MILLISECONDS: i64 = 24 * 60 * 60 * 1000;

struct Store {
    app: TestApp,
    parent: Parent,
    chain: Chain,
}

impl Store {
    async fn start() -> Self {
        Self::start_with_chain(Chain::create(LEAF_OID, INTERMEDIATE_OID)).await
    }

    async fn start_with_chain(chain: Chain) -> Self {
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
    fn build_transaction(&self, transaction_id: &str, product_id: &str, start_day: i64) -> Value {
        let now = self.app.state.now().timestamp_millis();
        let purchase_date = now + start_day * DAY_MILLISECONDS;
        json!({
            "transactionId": transaction_id,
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

    async fn purchase(&self, transaction: &Value) -> Response {
        self.parent
            .purchase(
                transaction["productId"].as_str().unwrap(),
                &self.chain.sign(transaction),
            )
            .await
    }

    async fn notify(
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

    async fn refund(&self, transaction: &Value) {
        let mut transaction = transaction.clone();
        transaction["revocationDate"] = json!(self.app.state.now().timestamp_millis());
        self.notify(&self.chain, "REFUND", &transaction)
            .await
            .expect_success();
    }
}

#[tokio::test]
async fn subscription_gives_its_plan_until_it_expires() {
    let store = Store::start().await;

    let account = store
        .purchase(&store.build_transaction("1", "basic_monthly", 0))
        .await
        .expect_success();
    assert_eq!(account["plan"], "basic");
    assert_eq!(
        account["planPeriodEnd"],
        json!(store.app.state.now() + TimeDelta::days(30))
    );

    store.app.clock.advance(TimeDelta::days(30));
    assert_eq!(store.parent.get_account().await["plan"], "none");
}

#[tokio::test]
async fn restored_subscription_does_not_refill_the_balance() {
    let store = Store::start().await;
    let transaction = store.build_transaction("1", "basic_monthly", 0);
    store.purchase(&transaction).await.expect_success();
    store.parent.create_learn_page("ready").await;

    assert_eq!(
        store.purchase(&transaction).await.expect_success()["balances"]["pageMonthly"],
        99
    );
}

#[tokio::test]
async fn pack_counts_once_even_without_a_plan() {
    let store = Store::start().await;
    let transaction = store.build_transaction("1", "pages_25", 0);

    store.purchase(&transaction).await.expect_success();
    store
        .notify(&store.chain, "ONE_TIME_CHARGE", &transaction)
        .await
        .expect_success();

    assert_eq!(store.parent.get_balance("pageExtra").await, 25);
}

#[tokio::test]
async fn early_renewal_resets_the_balance_when_its_period_starts() {
    let store = Store::start().await;
    store
        .purchase(&store.build_transaction("1", "basic_monthly", -29))
        .await
        .expect_success();
    store.parent.create_learn_page("ready").await;

    store
        .notify(
            &store.chain,
            "DID_RENEW",
            &store.build_transaction("2", "basic_monthly", 1),
        )
        .await
        .expect_success();
    assert_eq!(store.parent.get_balance("pageMonthly").await, 99);

    store.app.clock.advance(TimeDelta::days(1));
    assert_eq!(store.parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn upgrade_applies_at_once_with_full_allowances() {
    let store = Store::start().await;
    store
        .purchase(&store.build_transaction("1", "basic_monthly", -10))
        .await
        .expect_success();
    store.parent.create_learn_page("ready").await;

    let account = store
        .purchase(&store.build_transaction("2", "premium_monthly", 0))
        .await
        .expect_success();

    assert_eq!(account["plan"], "premium");
    assert_eq!(
        account["balances"],
        json!({ "pageMonthly": 100, "storyMonthly": 5, "pageExtra": 0, "storyExtra": 0 })
    );
}

#[tokio::test]
async fn downgrade_applies_at_renewal() {
    let store = Store::start().await;
    store
        .purchase(&store.build_transaction("1", "premium_monthly", -29))
        .await
        .expect_success();

    store
        .notify(
            &store.chain,
            "DID_RENEW",
            &store.build_transaction("2", "basic_monthly", 1),
        )
        .await
        .expect_success();
    assert_eq!(store.parent.get_account().await["plan"], "premium");

    store.app.clock.advance(TimeDelta::days(1));
    assert_eq!(store.parent.get_account().await["plan"], "basic");
}

#[tokio::test]
async fn refunded_subscription_ends_and_its_old_receipt_gives_nothing() {
    let store = Store::start().await;
    let transaction = store.build_transaction("1", "premium_monthly", 0);
    store.purchase(&transaction).await.expect_success();

    store.refund(&transaction).await;

    assert_eq!(
        store.purchase(&transaction).await.expect_success()["plan"],
        "none"
    );
}

#[tokio::test]
async fn refunded_pack_takes_back_what_is_left() {
    let store = Store::start().await;
    let transaction = store.build_transaction("1", "pages_25", 0);
    store.purchase(&transaction).await.expect_success();
    store.parent.create_learn_page("ready").await;

    store.refund(&transaction).await;

    assert_eq!(store.parent.get_balance("pageExtra").await, 0);
}

#[tokio::test]
async fn repeated_refund_notification_acts_once() {
    let store = Store::start().await;
    let transaction = store.build_transaction("1", "pages_25", 0);
    store.purchase(&transaction).await.expect_success();
    store
        .purchase(&store.build_transaction("2", "pages_100", 0))
        .await
        .expect_success();

    store.refund(&transaction).await;
    store.refund(&transaction).await;

    assert_eq!(store.parent.get_balance("pageExtra").await, 100);
}

#[tokio::test]
async fn renewal_of_a_deleted_account_is_acknowledged() {
    let store = Store::start().await;
    store.parent.delete("/account").await.expect_success();

    store
        .notify(
            &store.chain,
            "DID_RENEW",
            &store.build_transaction("2", "basic_monthly", 0),
        )
        .await
        .expect_success();
}

#[tokio::test]
async fn receipt_of_another_account_is_refused() {
    let store = Store::start().await;
    let receipt = store
        .chain
        .sign(&store.build_transaction("1", "pages_25", 0));

    let other_parent = store.app.create_parent(Plan::None).await;

    other_parent
        .purchase("pages_25", &receipt)
        .await
        .expect_error(409, "receiptAlreadyUsed");
}

#[tokio::test]
async fn receipt_with_a_wrong_claim_is_refused() {
    let store = Store::start().await;
    let after_certificate_expiry =
        (store.app.state.now() + TimeDelta::days(20 * 365)).timestamp_millis();

    for (claim, value) in [
        ("bundleId", json!("com.example.other")),
        ("environment", json!("Sandbox")),
        ("productId", json!("pages_25")),
        ("appAccountToken", Value::Null),
        ("signedDate", json!(after_certificate_expiry)),
    ] {
        let mut transaction = store.build_transaction("1", "pages_100", 0);
        transaction[claim] = value;
        store
            .parent
            .purchase("pages_100", &store.chain.sign(&transaction))
            .await
            .expect_error(422, "invalidReceipt");
    }
}

#[tokio::test]
async fn signature_that_does_not_lead_to_the_configured_root_is_refused() {
    let store = Store::start().await;
    let transaction = store.build_transaction("1", "pages_25", 0);
    let other_chain = Chain::create(LEAF_OID, INTERMEDIATE_OID);
    let other_key_chain = Chain {
        certificates: store.chain.certificates.clone(),
        leaf_key: create_leaf_key(),
    };
    let mut other_leaf_chain = Chain::create(LEAF_OID, INTERMEDIATE_OID);
    other_leaf_chain.certificates[1..].clone_from_slice(&store.chain.certificates[1..]);

    for chain in [other_chain, other_key_chain, other_leaf_chain] {
        store
            .parent
            .purchase("pages_25", &chain.sign(&transaction))
            .await
            .expect_error(422, "invalidReceipt");
        store
            .notify(&chain, "ONE_TIME_CHARGE", &transaction)
            .await
            .expect_error(422, "invalidReceipt");
    }
}

#[tokio::test]
async fn certificate_without_its_app_store_extension_is_refused() {
    for chain in [
        Chain::create(OTHER_OID, INTERMEDIATE_OID),
        Chain::create(LEAF_OID, OTHER_OID),
    ] {
        let store = Store::start_with_chain(chain).await;

        store
            .purchase(&store.build_transaction("1", "pages_25", 0))
            .await
            .expect_error(422, "invalidReceipt");
    }
}

#[tokio::test]
async fn dev_receipt_is_refused() {
    let store = Store::start().await;

    store
        .parent
        .purchase("pages_25", "dev:1")
        .await
        .expect_error(422, "invalidReceipt");
}
