use actix_web::{HttpResponse, delete, post, web};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use super::sign_in::NewSession;
use super::{AuthenticatedAccount, SignInCode, SignInService, accounts, sessions};
use crate::error::{ApiError, ErrorBody};
use crate::photos::PhotoStorage;

#[derive(Deserialize, ToSchema)]
struct SignInCodeRequest {
    #[schema(example = "ana@example.com")]
    email: String,
}

#[derive(Deserialize, ToSchema)]
struct VerifyCodeRequest {
    #[schema(example = "ana@example.com")]
    email: String,
    #[schema(example = "042917")]
    code: String,
}

/// Email a sign-in code
#[utoipa::path(tag = "auth", responses(
    (status = 204, description = "Sent, whether or not the address has an account"),
    (status = 422, description = "`invalid_email`", body = ErrorBody),
    (status = 429, description = "`too_many_codes`, `too_many_attempts`", body = ErrorBody),
    (status = 503, description = "`mail_unavailable`", body = ErrorBody),
))]
#[post("/auth/code")]
pub async fn request_sign_in_code(
    pool: web::Data<PgPool>,
    service: web::Data<SignInService>,
    body: web::Json<SignInCodeRequest>,
) -> Result<HttpResponse, ApiError> {
    service.send_code(&pool, &body.email.parse()?).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Exchange a sign-in code for a session
#[utoipa::path(tag = "auth", responses(
    (status = 200, body = NewSession),
    (status = 422, description = "`invalid_email`, `invalid_code`, `code_expired`", body = ErrorBody),
    (status = 429, description = "`too_many_attempts`", body = ErrorBody),
))]
#[post("/auth/verify")]
pub async fn verify_sign_in_code(
    pool: web::Data<PgPool>,
    service: web::Data<SignInService>,
    body: web::Json<VerifyCodeRequest>,
) -> Result<web::Json<NewSession>, ApiError> {
    let email = body.email.parse()?;
    let code = SignInCode::parse(&body.code).ok_or_else(|| {
        ApiError::unprocessable("invalid_code", "Enter the six digits from the email.")
    })?;
    Ok(web::Json(service.verify_code(&pool, &email, &code).await?))
}

/// Sign out
#[utoipa::path(tag = "auth", security(("session" = [])), responses(
    (status = 204, description = "The token is revoked"),
))]
#[delete("/auth/session")]
pub async fn delete_session(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
) -> Result<HttpResponse, ApiError> {
    sessions::delete_session(&pool, account.session_id).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Erase the account, its records and its photos
#[utoipa::path(tag = "auth", security(("session" = [])), responses(
    (status = 204, description = "Every token of the account now answers 401 `account_deleted`"),
))]
#[delete("/account")]
pub async fn delete_account(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
    photo_storage: web::Data<PhotoStorage>,
) -> Result<HttpResponse, ApiError> {
    accounts::delete_account(&pool, account.id).await?;
    photo_storage.delete_due_files(&pool, account.id).await?;
    Ok(HttpResponse::NoContent().finish())
}
