//! Premium access, from a verified store receipt or an operator's grant.

mod handlers;
mod premium_account;
mod receipt_verifier;
mod repository;

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;

pub use premium_account::PremiumAccount;
pub use receipt_verifier::{
    ReceiptError, ReceiptVerifier, UnavailableReceiptVerifier, VerifiedPurchase,
};

use crate::auth::{Email, accounts};
use repository::EntitlementSource;

pub(crate) fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::get_entitlement)
        .service(handlers::submit_receipt);
}

/// Grants premium through the end of `last_day` in UTC, creating the account if necessary.
/// Returns the expiry time.
pub async fn grant_premium(
    pool: &PgPool,
    email: &Email,
    last_day: NaiveDate,
) -> anyhow::Result<DateTime<Utc>> {
    let expires_at = last_day
        .and_hms_opt(23, 59, 59)
        .context("Invalid time of day")?
        .and_utc();
    let mut transaction = pool.begin().await?;
    let account_id = accounts::find_or_create_account(&mut transaction, email).await?;
    repository::save_entitlement(
        &mut transaction,
        account_id,
        EntitlementSource::Grant,
        &account_id.to_string(),
        expires_at,
    )
    .await?;
    transaction.commit().await?;
    Ok(expires_at)
}
