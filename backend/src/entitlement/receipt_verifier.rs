use actix_web::http::StatusCode;
use chrono::{DateTime, Utc};
use futures_util::future::BoxFuture;

use crate::error::ApiError;

/// Where store billing plugs in: checks a receipt with the store that issued it.
pub trait ReceiptVerifier: Send + Sync {
    fn verify_receipt<'a>(
        &'a self,
        receipt: &'a str,
    ) -> BoxFuture<'a, Result<VerifiedPurchase, ReceiptError>>;
}

pub struct VerifiedPurchase {
    /// Identifies the subscription across renewals and restores.
    pub purchase_id: String,
    /// The subscription's current expiry. It replaces the stored one, so a refund can shorten it.
    pub expires_at: DateTime<Utc>,
}

#[derive(Debug)]
pub enum ReceiptError {
    /// The store does not recognize the receipt.
    Invalid,
    /// The server has no store billing.
    NotConfigured,
    /// The store could not be reached.
    StoreUnreachable(anyhow::Error),
}

impl From<ReceiptError> for ApiError {
    fn from(error: ReceiptError) -> Self {
        match error {
            ReceiptError::Invalid => {
                Self::unprocessable("invalid_receipt", "We couldn't confirm that purchase.")
            }
            ReceiptError::NotConfigured => Self::unprocessable(
                "subscriptions_unavailable",
                "Subscriptions aren't available yet.",
            ),
            ReceiptError::StoreUnreachable(cause) => {
                let message = "We couldn't reach the store. Try again in a moment.";
                Self::new(
                    StatusCode::SERVICE_UNAVAILABLE,
                    "store_unreachable",
                    message,
                )
                .with_cause(cause)
            }
        }
    }
}

/// The production verifier while no store billing is plugged in. It accepts no receipt.
pub struct UnavailableReceiptVerifier;

impl ReceiptVerifier for UnavailableReceiptVerifier {
    fn verify_receipt<'a>(
        &'a self,
        _receipt: &'a str,
    ) -> BoxFuture<'a, Result<VerifiedPurchase, ReceiptError>> {
        Box::pin(async { Err(ReceiptError::NotConfigured) })
    }
}
