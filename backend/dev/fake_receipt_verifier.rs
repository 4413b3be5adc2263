use chrono::DateTime;
use futures_util::future::BoxFuture;
use lamella_server::entitlement::{ReceiptError, ReceiptVerifier, VerifiedPurchase};

const MAX_PURCHASE_ID_BYTES: usize = 200;

/// Accepts the receipts of the app's `FakeBilling`: `fake:<purchase id>:<expiry in Unix ms>`.
pub struct FakeReceiptVerifier;

impl ReceiptVerifier for FakeReceiptVerifier {
    fn verify_receipt<'a>(
        &'a self,
        receipt: &'a str,
    ) -> BoxFuture<'a, Result<VerifiedPurchase, ReceiptError>> {
        Box::pin(async move { parse_receipt(receipt).ok_or(ReceiptError::Invalid) })
    }
}

fn parse_receipt(receipt: &str) -> Option<VerifiedPurchase> {
    let (purchase_id, expiry) = receipt.strip_prefix("fake:")?.rsplit_once(':')?;
    let expiry_ms: i64 = expiry.parse().ok()?;
    let is_valid_id =
        (1..=MAX_PURCHASE_ID_BYTES).contains(&purchase_id.len()) && !purchase_id.contains('\0');
    if !is_valid_id || expiry_ms < 0 {
        return None;
    }
    Some(VerifiedPurchase {
        purchase_id: purchase_id.to_owned(),
        expires_at: DateTime::from_timestamp_millis(expiry_ms)?,
    })
}
