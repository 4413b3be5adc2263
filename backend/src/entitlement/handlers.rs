use actix_web::{get, post, web};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::ReceiptVerifier;
use super::repository::{Entitlement, EntitlementSource, load_entitlement, save_entitlement};
use crate::auth::{AuthenticatedAccount, accounts};
use crate::error::{ApiError, ErrorBody};
use crate::json::DeferredJson;

#[derive(Deserialize, ToSchema)]
struct ReceiptRequest {
    receipt: String,
}

/// Get the account's premium status
#[utoipa::path(tag = "entitlement", security(("session" = [])), responses(
    (status = 200, body = Entitlement),
))]
#[get("/entitlement")]
pub async fn get_entitlement(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
) -> Result<web::Json<Entitlement>, ApiError> {
    Ok(web::Json(load_entitlement(&pool, account.id).await?))
}

/// Verify a store receipt and move its purchase to this account
#[utoipa::path(tag = "entitlement", security(("session" = [])), request_body = ReceiptRequest, responses(
    (status = 200, body = Entitlement),
    (status = 422, description = "`invalid_receipt`, `subscriptions_unavailable`", body = ErrorBody),
    (status = 503, description = "`store_unreachable`", body = ErrorBody),
))]
#[post("/entitlement")]
pub async fn submit_receipt(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
    verifier: web::Data<dyn ReceiptVerifier>,
    body: DeferredJson<ReceiptRequest>,
) -> Result<web::Json<Entitlement>, ApiError> {
    let request = body.read_value().await?;
    let purchase = verifier.verify_receipt(&request.receipt).await?;
    let mut transaction = accounts::lock_account(&pool, account.id).await?;
    save_entitlement(
        &mut transaction,
        account.id,
        EntitlementSource::Purchase,
        &purchase.purchase_id,
        purchase.expires_at,
    )
    .await?;
    transaction.commit().await?;
    Ok(web::Json(load_entitlement(&pool, account.id).await?))
}
