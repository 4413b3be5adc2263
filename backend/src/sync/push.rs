//! Stores the changes of one request in one transaction.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::batch::{Batch, Change};
use super::models::{PushResult, PushedChange};
use super::repository;
use super::validation::validate_change;
use crate::auth::accounts;
use crate::error::ApiError;
use crate::photos::{self, PhotoStorage};

const ACCOUNT_QUOTA_BYTES: i64 = 500_000_000;
const QUOTA_MESSAGE: &str = "Your backup is full. Delete some items to make room.";

/// Returns one result for each of `pushed_changes`, in the same order.
pub async fn store_changes(
    pool: &PgPool,
    photo_storage: &PhotoStorage,
    account_id: Uuid,
    pushed_changes: Vec<PushedChange>,
) -> Result<Vec<PushResult>, ApiError> {
    let changes: Vec<_> = pushed_changes.into_iter().map(validate_change).collect();
    let keys = changes
        .iter()
        .flatten()
        .flat_map(Change::list_referenced_keys);

    let mut transaction = accounts::lock_account(pool, account_id).await?;
    let counters = repository::load_counters(&mut transaction, account_id).await?;
    let records = repository::load_records(&mut transaction, account_id, keys).await?;
    let is_over_quota = counters.record_byte_count >= ACCOUNT_QUOTA_BYTES;
    let mut batch = Batch::new(records, counters.record_version);
    let results = changes
        .into_iter()
        .map(|validated| match validated {
            Ok(change) if is_over_quota && batch.needs_storage(&change) => {
                PushResult::rejected(change.key, QUOTA_MESSAGE)
            }
            Ok(change) => batch.apply_change(change),
            Err(rejection) => rejection,
        })
        .collect();
    save_batch(&mut transaction, account_id, &mut batch).await?;
    transaction.commit().await?;

    if !batch.released_photo_keys.is_empty() {
        photo_storage.delete_due_files(pool, account_id).await?;
    }
    Ok(results)
}

/// Writes the modified records, then deletes the descendants and photos of the deleted ones.
async fn save_batch(
    connection: &mut PgConnection,
    account_id: Uuid,
    batch: &mut Batch,
) -> sqlx::Result<()> {
    let entries = batch.take_modified_records();
    if !entries.is_empty() {
        repository::save_records(connection, account_id, &entries).await?;
        let tombstones = entries
            .iter()
            .filter(|(_, record)| record.content.is_none());
        let deleted_keys: Vec<_> = tombstones.map(|(key, _)| *key).collect();
        if !deleted_keys.is_empty() {
            let descendants =
                repository::find_descendants(connection, account_id, deleted_keys).await?;
            batch.delete_descendants(descendants);
            repository::save_records(connection, account_id, &batch.take_modified_records())
                .await?;
        }
        repository::save_last_version(connection, account_id, batch.last_version).await?;
    }

    let photo_keys = &batch.released_photo_keys;
    if !photo_keys.is_empty() {
        let unreferenced_keys =
            repository::filter_unreferenced_photo_keys(connection, account_id, photo_keys).await?;
        photos::delete_photos(connection, account_id, &unreferenced_keys).await?;
    }
    Ok(())
}
