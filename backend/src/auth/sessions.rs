use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::{FromRequest, HttpRequest, web};
use actix_web_httpauth::extractors::bearer::BearerAuth;
use anyhow::Context;
use chrono::{TimeDelta, Utc};
use futures_util::future::LocalBoxFuture;
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::accounts::build_account_deleted_error;
use crate::error::ApiError;

const TOKEN_BYTES: usize = 32;
const IDLE_TIMEOUT: TimeDelta = TimeDelta::days(90);
/// Limits writes to `last_used_at`, so that most requests only read.
const LAST_USED_RESOLUTION: TimeDelta = TimeDelta::hours(1);

/// Extractor for the account behind the request's bearer token. It fails with a 401.
#[derive(Clone, Copy)]
pub struct AuthenticatedAccount {
    pub id: Uuid,
    pub session_id: Uuid,
}

impl FromRequest for AuthenticatedAccount {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let bearer = BearerAuth::extract(&request)
                .await
                .map_err(|_| build_unauthenticated_error())?;
            let pool: &web::Data<PgPool> =
                request.app_data().context("PgPool is not registered")?;
            authenticate_token(pool, bearer.token()).await
        })
    }
}

pub async fn authenticate_token(
    pool: &PgPool,
    token: &str,
) -> Result<AuthenticatedAccount, ApiError> {
    let session = sqlx::query!(
        "SELECT id, account_id, last_used_at FROM sessions WHERE token_hash = $1",
        hash_token(token),
    )
    .fetch_optional(pool)
    .await?
    .ok_or_else(build_unauthenticated_error)?;
    let account_id = session.account_id.ok_or_else(build_account_deleted_error)?;

    let idle_time = Utc::now() - session.last_used_at;
    if idle_time > IDLE_TIMEOUT {
        return Err(build_unauthenticated_error());
    }
    if idle_time > LAST_USED_RESOLUTION {
        sqlx::query!(
            "UPDATE sessions SET last_used_at = now() WHERE id = $1",
            session.id
        )
        .execute(pool)
        .await?;
    }
    Ok(AuthenticatedAccount {
        id: account_id,
        session_id: session.id,
    })
}

/// Returns the bearer token, of which only a hash is stored.
pub async fn create_session(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<String> {
    let token = hex::encode(rand::random::<[u8; TOKEN_BYTES]>());
    sqlx::query!(
        "INSERT INTO sessions (token_hash, account_id) VALUES ($1, $2)",
        hash_token(&token),
        account_id
    )
    .execute(connection)
    .await?;
    Ok(token)
}

pub async fn delete_session(pool: &PgPool, session_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sessions WHERE id = $1", session_id)
        .execute(pool)
        .await?;
    Ok(())
}

/// Keeps the sessions of deleted accounts, which hold nothing but a token hash and a time.
pub async fn delete_expired_sessions(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sessions WHERE account_id IS NOT NULL AND last_used_at < $1",
        Utc::now() - IDLE_TIMEOUT,
    )
    .execute(pool)
    .await?;
    Ok(())
}

fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

fn build_unauthenticated_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "unauthenticated",
        "Sign in to continue.",
    )
}
