use std::path::PathBuf;

use actix_files::NamedFile;
use actix_web::http::StatusCode;
use anyhow::anyhow;
use sqlx::PgPool;
use uuid::Uuid;

use super::files::{PhotoDirectory, PhotoFile};
use super::{PhotoUpload, repository};
use crate::auth::accounts::lock_account;
use crate::error::ApiError;

/// Keeps the `photos` table and the files consistent. Each upload writes a new file, which becomes
/// readable only when its row commits, so a write is atomic.
pub struct PhotoStorage {
    directory: PhotoDirectory,
    account_quota_bytes: i64,
}

impl PhotoStorage {
    pub fn open(directory: PathBuf, account_quota_bytes: i64) -> anyhow::Result<Self> {
        Ok(Self {
            directory: PhotoDirectory::create(directory)?,
            account_quota_bytes,
        })
    }

    pub(crate) async fn store_photo(
        &self,
        pool: &PgPool,
        account_id: Uuid,
        key: Uuid,
        upload: PhotoUpload,
    ) -> Result<(), ApiError> {
        let file_id = repository::reserve_file(pool, account_id).await?;
        let result = match self.directory.write_file(file_id, upload).await {
            Ok(file) => self.commit_photo(pool, account_id, key, &file).await,
            Err(error) => Err(error),
        };
        if result.is_err() {
            repository::expire_reservation(pool, file_id).await?;
        }
        self.delete_due_files(pool, account_id).await?;
        result
    }

    async fn commit_photo(
        &self,
        pool: &PgPool,
        account_id: Uuid,
        key: Uuid,
        file: &PhotoFile,
    ) -> Result<(), ApiError> {
        let mut transaction = lock_account(pool, account_id).await?;
        if repository::is_key_deleted(&mut transaction, account_id, key).await? {
            return Err(ApiError::new(
                StatusCode::GONE,
                "photo_deleted",
                "This photo was deleted.",
            ));
        }
        repository::replace_photo(&mut transaction, account_id, key, file).await?;
        if repository::sum_photo_bytes(&mut transaction, account_id).await?
            > self.account_quota_bytes
        {
            let message = "Your photo backup is full. Delete some photos to make room.";
            return Err(ApiError::new(
                StatusCode::PAYLOAD_TOO_LARGE,
                "photo_quota_exceeded",
                message,
            ));
        }
        if !repository::consume_reservation(&mut transaction, file.file_id).await? {
            return Err(anyhow!("File reservation expired: file_id={}", file.file_id).into());
        }
        Ok(transaction.commit().await?)
    }

    pub(crate) async fn open_photo(
        &self,
        pool: &PgPool,
        account_id: Uuid,
        key: Uuid,
    ) -> Result<NamedFile, ApiError> {
        let photo = repository::find_photo(pool, account_id, key).await?;
        self.directory
            .open_file(&photo.ok_or_else(ApiError::not_found)?)
            .await
    }

    pub(crate) async fn delete_photo(
        &self,
        pool: &PgPool,
        account_id: Uuid,
        key: Uuid,
    ) -> Result<(), ApiError> {
        let mut transaction = lock_account(pool, account_id).await?;
        repository::delete_photos(&mut transaction, account_id, &[key]).await?;
        transaction.commit().await?;
        Ok(self.delete_due_files(pool, account_id).await?)
    }

    /// Removes the account's deleted, replaced and abandoned files. A file that cannot be removed
    /// stays queued for the scheduled cleanup.
    pub(crate) async fn delete_due_files(
        &self,
        pool: &PgPool,
        account_id: Uuid,
    ) -> sqlx::Result<()> {
        let mut removed_file_ids = Vec::new();
        for file_id in repository::list_due_files(pool, account_id).await? {
            match self.directory.remove_file(file_id).await {
                Ok(()) => removed_file_ids.push(file_id),
                Err(error) => tracing::warn!(%file_id, %error, "Photo file deletion failed"),
            }
        }
        if removed_file_ids.is_empty() {
            return Ok(());
        }
        repository::dequeue_files(pool, &removed_file_ids).await
    }

    pub(crate) async fn delete_all_due_files(&self, pool: &PgPool) -> sqlx::Result<()> {
        for account_id in repository::list_accounts_with_due_files(pool).await? {
            self.delete_due_files(pool, account_id).await?;
        }
        Ok(())
    }
}
