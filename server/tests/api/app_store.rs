use crate::harness::app_store::Store;
use crate::harness::certificate_chain::{
    Chain, INTERMEDIATE_OID, LEAF_OID, OTHER_OID, create_leaf_key,
};
use crate::harness::*;

#[tokio::test]
async fn subscription_gives_its_plan_until_it_expires() {
    let store = Store::start().await;

    store.buy_product("basic_monthly", 0).await;
    let account = store.parent.get_account().await;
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
    let transaction = store.buy_product("basic_monthly", 0).await;
    store.parent.create_learn_page("ready").await;

    store
        .send_transaction(&store.parent, &transaction)
        .await
        .expect_success();

    assert_eq!(store.parent.get_balance("pageMonthly").await, 99);
}

#[tokio::test]
async fn pack_counts_once_even_without_a_plan() {
    let store = Store::start().await;
    let transaction = store.buy_product("pages_25", 0).await;

    store
        .send_notification(&store.chain, "ONE_TIME_CHARGE", &transaction)
        .await
        .expect_success();

    assert_eq!(store.parent.get_balance("pageExtra").await, 25);
}

#[tokio::test]
async fn early_renewal_resets_the_balance_when_its_period_starts() {
    let store = Store::start().await;
    store.buy_product("basic_monthly", -29).await;
    store.parent.create_learn_page("ready").await;

    store.report_renewal("basic_monthly", 1).await;
    assert_eq!(store.parent.get_balance("pageMonthly").await, 99);

    store.app.clock.advance(TimeDelta::days(1));
    assert_eq!(store.parent.get_balance("pageMonthly").await, 100);
}

#[tokio::test]
async fn upgrade_applies_at_once_with_full_allowances() {
    let store = Store::start().await;
    store.buy_product("basic_monthly", -10).await;
    store.parent.create_learn_page("ready").await;

    store.buy_product("premium_monthly", 0).await;

    let account = store.parent.get_account().await;
    assert_eq!(account["plan"], "premium");
    assert_eq!(
        account["balances"],
        json!({ "pageMonthly": 100, "storyMonthly": 5, "pageExtra": 0, "storyExtra": 0 })
    );
}

#[tokio::test]
async fn downgrade_applies_at_renewal() {
    let store = Store::start().await;
    store.buy_product("premium_monthly", -29).await;

    store.report_renewal("basic_monthly", 1).await;
    assert_eq!(store.parent.get_account().await["plan"], "premium");

    store.app.clock.advance(TimeDelta::days(1));
    assert_eq!(store.parent.get_account().await["plan"], "basic");
}

#[tokio::test]
async fn refunded_subscription_ends_and_its_old_receipt_gives_nothing() {
    let store = Store::start().await;
    let transaction = store.buy_product("premium_monthly", 0).await;

    store.report_refund(&transaction).await;

    let response = store.send_transaction(&store.parent, &transaction).await;
    assert_eq!(response.expect_success()["plan"], "none");
}

#[tokio::test]
async fn refunded_pack_takes_back_what_is_left() {
    let store = Store::start().await;
    let transaction = store.buy_product("pages_25", 0).await;
    store.parent.create_learn_page("ready").await;

    store.report_refund(&transaction).await;

    assert_eq!(store.parent.get_balance("pageExtra").await, 0);
}

#[tokio::test]
async fn repeated_refund_notification_acts_once() {
    let store = Store::start().await;
    let transaction = store.buy_product("pages_25", 0).await;
    store.buy_product("pages_100", 0).await;

    store.report_refund(&transaction).await;
    store.report_refund(&transaction).await;

    assert_eq!(store.parent.get_balance("pageExtra").await, 100);
}

#[tokio::test]
async fn renewal_of_a_deleted_account_is_acknowledged() {
    let store = Store::start().await;
    store.parent.delete_account().await;

    store.report_renewal("basic_monthly", 0).await;
}

#[tokio::test]
async fn deleted_accounts_subscription_is_restored_with_what_was_left() {
    let store = Store::start().await;
    let transaction = store.buy_product("basic_monthly", 0).await;
    store.parent.create_learn_page("ready").await;
    let new_parent = store.replace_account().await;

    let account = store
        .send_transaction(&new_parent, &transaction)
        .await
        .expect_success();

    assert_eq!(account["plan"], "basic");
    assert_eq!(account["balances"]["pageMonthly"], 99);
}

#[tokio::test]
async fn renewal_reaches_the_account_that_restored_the_subscription() {
    let store = Store::start().await;
    let transaction = store.buy_product("basic_monthly", -29).await;
    let new_parent = store.replace_account().await;
    store
        .send_transaction(&new_parent, &transaction)
        .await
        .expect_success();

    store.report_renewal("basic_monthly", 1).await;

    store.app.clock.advance(TimeDelta::days(2));
    assert_eq!(new_parent.get_account().await["plan"], "basic");
}

#[tokio::test]
async fn deleted_accounts_subscription_is_restored_to_one_account_only() {
    let store = Store::start().await;
    let transaction = store.buy_product("basic_monthly", -29).await;
    let new_parent = store.replace_account().await;
    store
        .send_transaction(&new_parent, &transaction)
        .await
        .expect_success();

    let other_parent = store.app.create_parent(Plan::None).await;
    let renewal = store.build_transaction("basic_monthly", 1);

    store
        .send_transaction(&other_parent, &renewal)
        .await
        .expect_error(409, "receiptAlreadyUsed");
}

#[tokio::test]
async fn subscription_refunded_after_its_account_was_deleted_restores_no_credits() {
    let store = Store::start().await;
    let transaction = store.buy_product("basic_monthly", 0).await;
    let new_parent = store.replace_account().await;
    store.report_refund(&transaction).await;

    store
        .send_transaction(&new_parent, &transaction)
        .await
        .expect_success();

    assert_eq!(new_parent.get_balance("pageMonthly").await, 0);
}

#[tokio::test]
async fn deleted_accounts_pack_is_not_granted_again() {
    let store = Store::start().await;
    let transaction = store.buy_product("pages_25", 0).await;

    let new_parent = store.replace_account().await;

    store
        .send_transaction(&new_parent, &transaction)
        .await
        .expect_error(409, "receiptAlreadyUsed");
}

#[tokio::test]
async fn receipt_of_another_account_is_refused() {
    let store = Store::start().await;
    let other_parent = store.app.create_parent(Plan::None).await;

    for product_id in ["pages_25", "basic_monthly"] {
        let transaction = store.build_transaction(product_id, 0);
        store
            .send_transaction(&other_parent, &transaction)
            .await
            .expect_error(409, "receiptAlreadyUsed");
    }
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
        let mut transaction = store.build_transaction("pages_100", 0);
        transaction[claim] = value;
        store
            .parent
            .send_receipt("pages_100", &store.chain.sign(&transaction))
            .await
            .expect_error(422, "invalidReceipt");
    }
}

#[tokio::test]
async fn signature_that_does_not_lead_to_the_configured_root_is_refused() {
    let store = Store::start().await;
    let transaction = store.build_transaction("pages_25", 0);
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
            .send_receipt("pages_25", &chain.sign(&transaction))
            .await
            .expect_error(422, "invalidReceipt");
        store
            .send_notification(&chain, "ONE_TIME_CHARGE", &transaction)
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
            .send_transaction(&store.parent, &store.build_transaction("pages_25", 0))
            .await
            .expect_error(422, "invalidReceipt");
    }
}

#[tokio::test]
async fn dev_receipt_is_refused() {
    let store = Store::start().await;

    store
        .parent
        .send_receipt("pages_25", "dev:1")
        .await
        .expect_error(422, "invalidReceipt");
}
