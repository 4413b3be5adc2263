use actix_web::middleware::Compress;
use actix_web::{get, post, web};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::batch::{Batch, Change};
use super::models::{PullQuery, PullResponse, PushRequest, PushResponse, PushResult};
use super::repository;
use super::validation::validate_change;
use crate::auth::{AuthenticatedAccount, accounts};
use crate::error::ApiError;
use crate::photos::{self, PhotoStorage};

const DEFAULT_PAGE_SIZE: u32 = 500;
const MAX_PAGE_SIZE: u32 = 2000;
const ACCOUNT_QUOTA_BYTES: i64 = 500_000_000;
const QUOTA_MESSAGE: &str = "Your backup is full. Delete some items to make room.";

/// List the records that changed after a cursor
#[utoipa::path(tag = "sync", security(("session" = [])), params(PullQuery), responses(
    (status = 200, body = PullResponse),
))]
#[get("/sync", wrap = "Compress::default()")]
pub async fn pull_changes(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
    query: web::Query<PullQuery>,
) -> Result<web::Json<PullResponse>, ApiError> {
    let limit = query
        .limit
        .unwrap_or(DEFAULT_PAGE_SIZE)
        .clamp(1, MAX_PAGE_SIZE);
    let changes = repository::load_changes_after(&pool, account.id, query.cursor, limit).await?;
    let cursor = changes.last().map_or(query.cursor, |change| change.version);
    let has_more =
        !changes.is_empty() && repository::has_changes_after(&pool, account.id, cursor).await?;
    Ok(web::Json(PullResponse {
        changes,
        cursor,
        has_more,
    }))
}

/// Store a batch of changes
///
/// Safe to repeat. A write is stored when `baseVersion` is the record's current version or its data
/// is already stored. A deletion overrides concurrent edits and cascades through `parent`.
#[utoipa::path(tag = "sync", security(("session" = [])), responses(
    (status = 200, body = PushResponse),
))]
#[post("/sync")]
pub async fn push_changes(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
    photo_storage: web::Data<PhotoStorage>,
    body: web::Json<PushRequest>,
) -> Result<web::Json<PushResponse>, ApiError> {
    let changes: Vec<_> = body
        .into_inner()
        .changes
        .into_iter()
        .map(validate_change)
        .collect();
    let keys = changes
        .iter()
        .flatten()
        .flat_map(Change::list_referenced_keys);

    let mut transaction = accounts::lock_account(&pool, account.id).await?;
    let counters = repository::load_counters(&mut transaction, account.id).await?;
    let records = repository::load_records(&mut transaction, account.id, keys).await?;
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
    save_batch(&mut transaction, account.id, &mut batch).await?;
    transaction.commit().await?;

    if !batch.released_photo_keys.is_empty() {
        photo_storage.delete_due_files(&pool, account.id).await?;
    }
    Ok(web::Json(PushResponse { results }))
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
