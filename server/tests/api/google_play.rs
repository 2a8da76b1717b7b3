use std::sync::Arc;

use base64::prelude::{BASE64_STANDARD, Engine};

use crate::harness::*;

const NOTIFICATION_TOKEN: &str = "notification-token";
const PURCHASE_TOKEN: &str = "purchase-token";
const PURCHASED: u8 = 0;
const CANCELED: u8 = 1;
const PENDING: u8 = 2;

struct Store {
    app: TestApp,
    parent: Parent,
    api: PlayApi,
}

impl Store {
    async fn start() -> Self {
        let api = PlayApi::start().await;
        let verifier = Arc::new(api.create_verifier(NOTIFICATION_TOKEN));
        let app = TestApp::start_with(async |services, _| {
            services.receipt_verifiers.google_play = Some(verifier)
        })
        .await;
        Self {
            parent: app.create_parent(Plan::None).await,
            app,
            api,
        }
    }

    fn set_pack(&self, purchase_state: u8) {
        let purchase = json!({
            "purchaseState": purchase_state,
            "consumptionState": 0,
            "obfuscatedExternalAccountId": self.parent.account_id,
        });
        self.api.state.lock().unwrap().purchases.insert(
            format!("products/pages_25/tokens/{PURCHASE_TOKEN}"),
            purchase,
        );
    }

    fn set_subscription(&self, state: &str, order_id: &str, days_left: i64) {
        let purchase = json!({
            "subscriptionState": format!("SUBSCRIPTION_STATE_{state}"),
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": { "obfuscatedExternalAccountId": self.parent.account_id },
            "lineItems": [{
                "productId": "basic_monthly",
                "expiryTime": self.app.state.now() + TimeDelta::days(days_left),
                "latestSuccessfulOrderId": order_id,
            }],
        });
        self.api
            .state
            .lock()
            .unwrap()
            .purchases
            .insert(format!("subscriptionsv2/tokens/{PURCHASE_TOKEN}"), purchase);
    }

    fn list_posted_paths(&self) -> Vec<String> {
        self.api.state.lock().unwrap().posted_paths.clone()
    }

    async fn send_notification(&self, token: &str, notification: Value) -> Response {
        let body =
            json!({ "message": { "data": BASE64_STANDARD.encode(notification.to_string()) } });
        self.app
            .client
            .post(
                &format!("/store-notifications/google-play?token={token}"),
                body,
            )
            .await
    }

    async fn notify_subscription_change(&self) {
        let notification =
            json!({ "subscriptionNotification": { "purchaseToken": PURCHASE_TOKEN } });
        self.send_notification(NOTIFICATION_TOKEN, notification)
            .await
            .expect_success();
    }
}

async fn send_token(parent: &Parent, product_id: &str) -> Response {
    parent
        .post(
            "/purchases",
            json!({ "productId": product_id, "receiptRef": PURCHASE_TOKEN, "store": "googlePlay" }),
        )
        .await
}

fn build_voided_pack_notification() -> Value {
    json!({ "voidedPurchaseNotification": { "purchaseToken": PURCHASE_TOKEN, "orderId": "GPA.1", "productType": 2 } })
}

#[tokio::test]
async fn pack_is_granted_and_consumed() {
    let store = Store::start().await;
    store.set_pack(PURCHASED);

    assert_eq!(
        send_token(&store.parent, "pages_25").await.expect_success()["balances"]["pageExtra"],
        25
    );
    assert_eq!(
        store.list_posted_paths(),
        [format!("products/pages_25/tokens/{PURCHASE_TOKEN}:consume")]
    );
}

#[tokio::test]
async fn failed_consumption_is_repeated_without_a_second_grant() {
    let store = Store::start().await;
    store.set_pack(PURCHASED);
    store.api.state.lock().unwrap().are_posts_failing = true;
    send_token(&store.parent, "pages_25")
        .await
        .expect_error(503, "storeUnavailable");

    store.api.state.lock().unwrap().are_posts_failing = false;

    assert_eq!(
        send_token(&store.parent, "pages_25").await.expect_success()["balances"]["pageExtra"],
        25
    );
    assert_eq!(store.list_posted_paths().len(), 1);
}

#[tokio::test]
async fn pending_pack_is_granted_when_the_store_reports_its_payment() {
    let store = Store::start().await;
    store.set_pack(PENDING);
    send_token(&store.parent, "pages_25")
        .await
        .expect_error(409, "purchasePending");
    assert_eq!(store.parent.get_balance("pageExtra").await, 0);

    store.set_pack(PURCHASED);
    let notification = json!({ "oneTimeProductNotification": { "purchaseToken": PURCHASE_TOKEN, "sku": "pages_25" } });
    store
        .send_notification(NOTIFICATION_TOKEN, notification)
        .await
        .expect_success();

    assert_eq!(store.parent.get_balance("pageExtra").await, 25);
}

#[tokio::test]
async fn canceled_pack_gives_nothing() {
    let store = Store::start().await;
    store.set_pack(CANCELED);

    assert_eq!(
        send_token(&store.parent, "pages_25").await.expect_success()["balances"]["pageExtra"],
        0
    );
}

#[tokio::test]
async fn unknown_token_is_refused() {
    let store = Store::start().await;

    send_token(&store.parent, "pages_25")
        .await
        .expect_error(422, "invalidReceipt");
}

#[tokio::test]
async fn token_of_another_account_is_refused() {
    let store = Store::start().await;
    store.set_pack(PURCHASED);

    send_token(&store.app.create_parent(Plan::None).await, "pages_25")
        .await
        .expect_error(409, "receiptAlreadyUsed");
}

#[tokio::test]
async fn voided_pack_is_taken_back() {
    let store = Store::start().await;
    store.set_pack(PURCHASED);
    send_token(&store.parent, "pages_25").await.expect_success();

    store
        .send_notification(NOTIFICATION_TOKEN, build_voided_pack_notification())
        .await
        .expect_success();

    assert_eq!(store.parent.get_balance("pageExtra").await, 0);
}

#[tokio::test]
async fn notification_with_a_wrong_token_is_refused() {
    let store = Store::start().await;

    store
        .send_notification("wrong", build_voided_pack_notification())
        .await
        .expect_error(422, "invalidReceipt");
}

#[tokio::test]
async fn subscription_is_granted_and_acknowledged() {
    let store = Store::start().await;
    store.set_subscription("ACTIVE", "GPA.1", 30);

    assert_eq!(
        send_token(&store.parent, "basic_monthly")
            .await
            .expect_success()["plan"],
        "basic"
    );
    assert_eq!(
        store.list_posted_paths(),
        [format!(
            "subscriptions/basic_monthly/tokens/{PURCHASE_TOKEN}:acknowledge"
        )]
    );
}

#[tokio::test]
async fn subscription_state_decides_the_plan() {
    let store = Store::start().await;

    for (state, expected_plan) in [
        ("ACTIVE", "basic"),
        ("IN_GRACE_PERIOD", "basic"),
        ("ON_HOLD", "none"),
        ("CANCELED", "basic"),
        ("EXPIRED", "none"),
    ] {
        store.set_subscription(state, "GPA.1", 5);
        store.notify_subscription_change().await;
        assert_eq!(
            store.parent.get_account().await["plan"],
            expected_plan,
            "{state}"
        );
    }
}

#[tokio::test]
async fn only_a_new_order_resets_the_monthly_balance() {
    let store = Store::start().await;
    store.set_subscription("ACTIVE", "GPA.1", 30);
    send_token(&store.parent, "basic_monthly")
        .await
        .expect_success();
    store.parent.create_learn_page("ready").await;
    store.app.clock.advance(TimeDelta::days(30));

    for (state, order_id, expected_balance) in [
        ("IN_GRACE_PERIOD", "GPA.1", 99),
        ("ACTIVE", "GPA.1..0", 100),
    ] {
        store.set_subscription(state, order_id, 7);
        store.notify_subscription_change().await;
        assert_eq!(
            store.parent.get_balance("pageMonthly").await,
            expected_balance,
            "{state}"
        );
    }
}
