//! Verifies the App Store's signed transactions and notifications, without a network call.

use async_trait::async_trait;
use base64::prelude::{BASE64_STANDARD, Engine};
use chrono::serde::{ts_milliseconds, ts_milliseconds_option};
use chrono::{DateTime, TimeDelta, Utc};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use uuid::Uuid;
use x509_parser::prelude::{ASN1Time, FromDer, X509Certificate};

use super::ReceiptError::{self, Invalid};
use super::{ProductId, ReceiptVerifier, StoreEvent, StoreNotification, VerifiedPurchase};

/// Marks a certificate that signs App Store receipts.
const LEAF_EXTENSION_OID: &str = "1.2.840.113635.100.6.11.1";
/// Marks Apple's Worldwide Developer Relations intermediate authority.
const INTERMEDIATE_EXTENSION_OID: &str = "1.2.840.113635.100.6.2.1";

const MAX_CLOCK_SKEW: TimeDelta = TimeDelta::minutes(1);

pub struct AppStoreVerifier {
    root_certificate_der: Vec<u8>,
    bundle_id: String,
    environments: Vec<String>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SignedPayload<T> {
    #[serde(with = "ts_milliseconds")]
    signed_date: DateTime<Utc>,
    #[serde(flatten)]
    content: T,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Transaction {
    transaction_id: String,
    bundle_id: String,
    environment: String,
    product_id: String,
    quantity: u16,
    app_account_token: Option<Uuid>,
    #[serde(with = "ts_milliseconds")]
    purchase_date: DateTime<Utc>,
    #[serde(default, with = "ts_milliseconds_option")]
    expires_date: Option<DateTime<Utc>>,
    #[serde(default, with = "ts_milliseconds_option")]
    revocation_date: Option<DateTime<Utc>>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct NotificationBody {
    signed_payload: String,
}

#[derive(Deserialize)]
struct Notification {
    data: Option<NotificationData>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct NotificationData {
    signed_transaction_info: Option<String>,
}

impl AppStoreVerifier {
    /// `environments` lists the accepted ones of `Production` and `Sandbox`.
    pub fn new(
        root_certificate_der: Vec<u8>,
        bundle_id: String,
        environments: Vec<String>,
    ) -> anyhow::Result<Self> {
        X509Certificate::from_der(&root_certificate_der)?;
        Ok(Self {
            root_certificate_der,
            bundle_id,
            environments,
        })
    }

    /// Verifies the signature and the certificate chain of a JWS, and returns its payload.
    fn verify_jws<T: DeserializeOwned>(&self, jws: &str) -> Result<T, ReceiptError> {
        let header =
            jsonwebtoken::decode_header(jws).map_err(|_| Invalid("malformed JWS header"))?;
        // The supplied root is ignored in favor of the configured one.
        let Some([leaf, intermediate, _]) = header.x5c.as_deref() else {
            return Err(Invalid("x5c does not hold three certificates"));
        };
        let decode_base64 = |text| {
            BASE64_STANDARD
                .decode(text)
                .map_err(|_| Invalid("malformed x5c"))
        };
        let (leaf_der, intermediate_der) = (decode_base64(leaf)?, decode_base64(intermediate)?);
        let leaf = parse_certificate(&leaf_der)?;
        let intermediate = parse_certificate(&intermediate_der)?;
        let root = parse_certificate(&self.root_certificate_der)?;
        if !is_issued_by(&leaf, &intermediate) || !is_issued_by(&intermediate, &root) {
            return Err(Invalid(
                "the certificate chain does not lead to the configured root",
            ));
        }
        if !has_extension(&leaf, LEAF_EXTENSION_OID)
            || !has_extension(&intermediate, INTERMEDIATE_EXTENSION_OID)
        {
            return Err(Invalid("a certificate lacks its App Store extension"));
        }

        let mut validation = Validation::new(Algorithm::ES256);
        validation.required_spec_claims.clear();
        let key = DecodingKey::from_ec_der(&leaf.public_key().subject_public_key.data);
        let payload = jsonwebtoken::decode::<SignedPayload<T>>(jws, &key, &validation)
            .map_err(|_| Invalid("bad signature or payload"))?
            .claims;
        let signed_at = ASN1Time::from_timestamp(payload.signed_date.timestamp())
            .map_err(|_| Invalid("signedDate is out of range"))?;
        if ![leaf, intermediate, root]
            .iter()
            .all(|certificate| certificate.validity().is_valid_at(signed_at))
        {
            return Err(Invalid("a certificate was not valid at signedDate"));
        }
        Ok(payload.content)
    }

    fn verify_transaction(&self, jws: &str) -> Result<VerifiedPurchase, ReceiptError> {
        let transaction: Transaction = self.verify_jws(jws)?;
        if transaction.bundle_id != self.bundle_id {
            return Err(Invalid("bundleId is another app's"));
        }
        if !self.environments.contains(&transaction.environment) {
            return Err(Invalid("environment is not accepted"));
        }
        let account_token = transaction
            .app_account_token
            .ok_or(Invalid("appAccountToken is missing"))?;
        Ok(VerifiedPurchase {
            transaction_id: transaction.transaction_id,
            product_id: transaction
                .product_id
                .parse()
                .map_err(|_| Invalid("productId is unknown"))?,
            quantity: transaction.quantity,
            account_token: Some(account_token),
            period: transaction
                .expires_date
                .map(|end| transaction.purchase_date..end),
            is_revoked: transaction.revocation_date.is_some(),
            unacknowledged_receipt: None,
        })
    }
}

fn parse_certificate(der: &[u8]) -> Result<X509Certificate<'_>, ReceiptError> {
    let (_, certificate) =
        X509Certificate::from_der(der).map_err(|_| Invalid("malformed certificate"))?;
    Ok(certificate)
}

fn is_issued_by(certificate: &X509Certificate, issuer: &X509Certificate) -> bool {
    issuer.is_ca()
        && certificate.issuer() == issuer.subject()
        && certificate
            .verify_signature(Some(issuer.public_key()))
            .is_ok()
}

fn has_extension(certificate: &X509Certificate, oid: &str) -> bool {
    certificate
        .extensions()
        .iter()
        .any(|extension| extension.oid.to_id_string() == oid)
}

#[async_trait]
impl ReceiptVerifier for AppStoreVerifier {
    async fn verify_receipt(
        &self,
        _: ProductId,
        receipt: &str,
        now: DateTime<Utc>,
    ) -> Result<VerifiedPurchase, ReceiptError> {
        let mut purchase = self.verify_transaction(receipt)?;
        // A plan applies at once even if this server's clock is a little behind Apple's.
        if let Some(period) = &mut purchase.period
            && period.start - now < MAX_CLOCK_SKEW
        {
            period.start = period.start.min(now);
        }
        Ok(purchase)
    }

    /// The enclosed transaction states the outcome of every notification type that matters here:
    /// purchase, renewal, plan change, expiry and refund.
    async fn verify_notification(
        &self,
        notification: StoreNotification<'_>,
        _: DateTime<Utc>,
    ) -> Result<Option<StoreEvent>, ReceiptError> {
        let body: NotificationBody = serde_json::from_slice(notification.body)
            .map_err(|_| Invalid("malformed notification"))?;
        let notification: Notification = self.verify_jws(&body.signed_payload)?;
        let transaction = notification
            .data
            .and_then(|data| data.signed_transaction_info);
        transaction
            .map(|jws| self.verify_transaction(&jws).map(StoreEvent::Purchase))
            .transpose()
    }
}
