//! Verifies Google Play's purchase tokens and notifications with the Play Developer API.

mod client;

use async_trait::async_trait;
use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::{DateTime, Utc};
use serde::Deserialize;
use uuid::Uuid;

use self::client::PlayClient;
use super::ReceiptError::{self, Invalid};
use super::{ProductId, ReceiptVerifier, StoreEvent, StoreNotification, VerifiedPurchase};
use crate::hash::compute_sha256;

pub const GOOGLE_PLAY_API_URL: &str = "https://androidpublisher.googleapis.com";

/// The `productType` of a voided subscription; that of a one-time product is 2.
const VOIDED_SUBSCRIPTION_TYPE: u8 = 1;

pub struct GooglePlayVerifier {
    client: PlayClient,
    notification_token_hash: Vec<u8>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionPurchase {
    subscription_state: String,
    acknowledgement_state: String,
    external_account_identifiers: Option<AccountIdentifiers>,
    line_items: Vec<LineItem>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AccountIdentifiers {
    obfuscated_external_account_id: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
    latest_successful_order_id: Option<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ProductPurchase {
    /// 0 is purchased, 1 is canceled and 2 is pending.
    purchase_state: u8,
    /// 0 is yet to be consumed.
    consumption_state: u8,
    quantity: Option<u16>,
    obfuscated_external_account_id: Option<String>,
}

#[derive(Deserialize)]
struct PushRequest {
    message: PushMessage,
}

#[derive(Deserialize)]
struct PushMessage {
    data: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct DeveloperNotification {
    subscription_notification: Option<PurchaseNotification>,
    one_time_product_notification: Option<PurchaseNotification>,
    voided_purchase_notification: Option<VoidedPurchaseNotification>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct PurchaseNotification {
    purchase_token: String,
    sku: Option<ProductId>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct VoidedPurchaseNotification {
    purchase_token: String,
    order_id: String,
    product_type: u8,
}

impl GooglePlayVerifier {
    pub fn new(
        api_url: &str,
        package_name: String,
        service_account_json: &[u8],
        notification_token: &str,
    ) -> anyhow::Result<Self> {
        Ok(Self {
            client: PlayClient::new(api_url, package_name, service_account_json)?,
            notification_token_hash: compute_sha256(notification_token),
        })
    }

    async fn verify_subscription(
        &self,
        token: &str,
        now: DateTime<Utc>,
    ) -> Result<VerifiedPurchase, ReceiptError> {
        let subscription: SubscriptionPurchase = self
            .client
            .get(&["subscriptionsv2", "tokens", token])
            .await?;
        let is_entitled = match subscription.subscription_state.as_str() {
            "SUBSCRIPTION_STATE_PENDING" => return Err(ReceiptError::Pending),
            "SUBSCRIPTION_STATE_ACTIVE"
            | "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"
            | "SUBSCRIPTION_STATE_CANCELED" => true,
            _ => false,
        };
        // After a deferred plan change, the item that is not yet owned has no order.
        let (expiry_time, order_id, product_id) = subscription
            .line_items
            .into_iter()
            .filter_map(|item| {
                Some((
                    item.expiry_time?,
                    item.latest_successful_order_id?,
                    item.product_id,
                ))
            })
            .max()
            .ok_or(Invalid("the subscription has no paid order"))?;
        let account_token = subscription
            .external_account_identifiers
            .and_then(|ids| ids.obfuscated_external_account_id);
        let needs_acknowledgement =
            is_entitled && subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING";
        Ok(VerifiedPurchase {
            transaction_id: order_id,
            product_id: product_id
                .parse()
                .map_err(|_| Invalid("productId is unknown"))?,
            quantity: 1,
            account_token: Some(parse_account_token(account_token)?),
            // The API gives no start for a renewal, so a period starts when it is first seen.
            period: Some(
                now..if is_entitled {
                    expiry_time
                } else {
                    expiry_time.min(now)
                },
            ),
            is_revoked: false,
            unacknowledged_receipt: needs_acknowledgement.then(|| token.to_owned()),
        })
    }

    async fn verify_pack(
        &self,
        product_id: ProductId,
        token: &str,
    ) -> Result<VerifiedPurchase, ReceiptError> {
        let purchase: ProductPurchase = self
            .client
            .get(&["products", &product_id.to_string(), "tokens", token])
            .await?;
        let is_revoked = match purchase.purchase_state {
            0 => false,
            1 => true,
            _ => return Err(ReceiptError::Pending),
        };
        Ok(VerifiedPurchase {
            transaction_id: token.to_owned(),
            product_id,
            quantity: purchase.quantity.unwrap_or(1),
            account_token: Some(parse_account_token(
                purchase.obfuscated_external_account_id,
            )?),
            period: None,
            is_revoked,
            unacknowledged_receipt: (!is_revoked && purchase.consumption_state == 0)
                .then(|| token.to_owned()),
        })
    }
}

fn parse_account_token(token: Option<String>) -> Result<Uuid, ReceiptError> {
    token
        .and_then(|token| token.parse().ok())
        .ok_or(Invalid("obfuscatedExternalAccountId is not an account id"))
}

fn parse_notification(body: &[u8]) -> Option<DeveloperNotification> {
    let request: PushRequest = serde_json::from_slice(body).ok()?;
    serde_json::from_slice(&BASE64_STANDARD.decode(request.message.data).ok()?).ok()
}

#[async_trait]
impl ReceiptVerifier for GooglePlayVerifier {
    async fn verify_receipt(
        &self,
        product_id: ProductId,
        receipt: &str,
        now: DateTime<Utc>,
    ) -> Result<VerifiedPurchase, ReceiptError> {
        if product_id.is_subscription() {
            self.verify_subscription(receipt, now).await
        } else {
            self.verify_pack(product_id, receipt).await
        }
    }

    async fn verify_notification(
        &self,
        notification: StoreNotification<'_>,
        now: DateTime<Utc>,
    ) -> Result<Option<StoreEvent>, ReceiptError> {
        // Comparing hashes keeps the comparison's duration from revealing the token.
        if notification.token.map(compute_sha256).as_ref() != Some(&self.notification_token_hash) {
            return Err(Invalid("the notification token is wrong"));
        }
        let notification =
            parse_notification(notification.body).ok_or(Invalid("malformed notification"))?;
        if let Some(voided) = notification.voided_purchase_notification {
            let is_subscription = voided.product_type == VOIDED_SUBSCRIPTION_TYPE;
            let transaction_id = if is_subscription {
                voided.order_id
            } else {
                voided.purchase_token
            };
            return Ok(Some(StoreEvent::Revocation { transaction_id }));
        }
        let result = match (
            notification.subscription_notification,
            notification.one_time_product_notification,
        ) {
            (Some(subscription), _) => {
                self.verify_subscription(&subscription.purchase_token, now)
                    .await
            }
            (
                _,
                Some(PurchaseNotification {
                    purchase_token,
                    sku: Some(product_id),
                }),
            ) => self.verify_pack(product_id, &purchase_token).await,
            _ => return Ok(None),
        };
        match result {
            Ok(purchase) => Ok(Some(StoreEvent::Purchase(purchase))),
            // Pub/Sub repeats a refused notification, which helps only while the API is unavailable.
            Err(ReceiptError::Pending | Invalid(_)) => Ok(None),
            Err(error) => Err(error),
        }
    }

    async fn acknowledge_receipt(
        &self,
        product_id: ProductId,
        receipt: &str,
    ) -> Result<(), ReceiptError> {
        let (collection, action) = if product_id.is_subscription() {
            ("subscriptions", "acknowledge")
        } else {
            ("products", "consume")
        };
        self.client
            .post(&[
                collection,
                &product_id.to_string(),
                "tokens",
                &format!("{receipt}:{action}"),
            ])
            .await
    }
}
