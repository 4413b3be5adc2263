use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::{FromRequest, HttpRequest, web};
use anyhow::Context;
use futures_util::future::LocalBoxFuture;
use sqlx::PgPool;

use super::repository::load_entitlement;
use crate::auth::AuthenticatedAccount;
use crate::error::ApiError;

/// Extractor for a signed-in account with an active entitlement. It fails with a 401 or a 403.
pub struct PremiumAccount;

impl FromRequest for PremiumAccount {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let account = AuthenticatedAccount::extract(&request).await?;
            let pool: &web::Data<PgPool> =
                request.app_data().context("PgPool is not registered")?;
            if !load_entitlement(pool, account.id).await?.premium {
                let message = "This feature needs Lamella Premium.";
                return Err(ApiError::new(
                    StatusCode::FORBIDDEN,
                    "premium_required",
                    message,
                ));
            }
            Ok(Self)
        })
    }
}
