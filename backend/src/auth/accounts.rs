use actix_web::http::StatusCode;
use sqlx::{PgConnection, PgPool, PgTransaction};
use uuid::Uuid;

use super::Email;
use crate::error::ApiError;

pub async fn find_or_create_account(
    connection: &mut PgConnection,
    email: &Email,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id",
        email.as_str(),
    )
    .fetch_one(connection)
    .await
}

/// Begins a transaction that excludes the account's other writers and its deletion.
pub async fn lock_account(
    pool: &PgPool,
    account_id: Uuid,
) -> Result<PgTransaction<'static>, ApiError> {
    let mut transaction = pool.begin().await?;
    sqlx::query!(
        "SELECT id FROM accounts WHERE id = $1 FOR NO KEY UPDATE",
        account_id
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(build_account_deleted_error)?;
    Ok(transaction)
}

/// Foreign keys cascade to everything that the account owns.
pub async fn delete_account(pool: &PgPool, account_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM accounts WHERE id = $1", account_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub fn build_account_deleted_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "account_deleted",
        "This account was deleted.",
    )
}
