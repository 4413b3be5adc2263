//! Photo rows and the file deletion queue. A trigger queues the file of every deleted row.

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::files::PhotoFile;

pub async fn find_photo(
    pool: &PgPool,
    account_id: Uuid,
    key: Uuid,
) -> sqlx::Result<Option<PhotoFile>> {
    sqlx::query_as!(
        PhotoFile,
        "SELECT file_id, content_type, byte_count FROM photos WHERE account_id = $1 AND key = $2",
        account_id,
        key,
    )
    .fetch_optional(pool)
    .await
}

pub async fn replace_photo(
    connection: &mut PgConnection,
    account_id: Uuid,
    key: Uuid,
    file: &PhotoFile,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM photos WHERE account_id = $1 AND key = $2",
        account_id,
        key
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "INSERT INTO photos (account_id, key, file_id, content_type, byte_count)
         VALUES ($1, $2, $3, $4, $5)",
        account_id,
        key,
        file.file_id,
        file.content_type,
        file.byte_count,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the photos and rejects later uploads to `keys`. The caller holds the account's lock.
pub async fn delete_photos(
    connection: &mut PgConnection,
    account_id: Uuid,
    keys: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (DELETE FROM photos WHERE account_id = $1 AND key = ANY ($2))
         INSERT INTO deleted_photo_keys (account_id, key) SELECT $1, unnest($2::uuid[])
         ON CONFLICT DO NOTHING",
        account_id,
        keys,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn is_key_deleted(
    connection: &mut PgConnection,
    account_id: Uuid,
    key: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM deleted_photo_keys WHERE account_id = $1 AND key = $2)
           AS "is_deleted!""#,
        account_id,
        key,
    )
    .fetch_one(connection)
    .await
}

pub async fn sum_photo_bytes(connection: &mut PgConnection, account_id: Uuid) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT coalesce(sum(byte_count), 0)::bigint AS "byte_count!"
           FROM photos WHERE account_id = $1"#,
        account_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns a new file id, already queued for deletion in case the upload never commits.
pub async fn reserve_file(pool: &PgPool, account_id: Uuid) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO file_deletions (file_id, account_id, due_at)
         VALUES (gen_random_uuid(), $1, now() + interval '15 minutes') RETURNING file_id",
        account_id,
    )
    .fetch_one(pool)
    .await
}

/// Cancels the deletion of a reserved file. Returns false if the deletion could become due before
/// the transaction commits.
pub async fn consume_reservation(
    connection: &mut PgConnection,
    file_id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM file_deletions
         WHERE file_id = $1 AND due_at > clock_timestamp() + interval '5 minutes'",
        file_id,
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() == 1)
}

pub async fn expire_reservation(pool: &PgPool, file_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE file_deletions SET due_at = now() WHERE file_id = $1",
        file_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn list_due_files(pool: &PgPool, account_id: Uuid) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT file_id FROM file_deletions WHERE account_id = $1 AND due_at <= now()",
        account_id
    )
    .fetch_all(pool)
    .await
}

pub async fn list_accounts_with_due_files(pool: &PgPool) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!("SELECT DISTINCT account_id FROM file_deletions WHERE due_at <= now()")
        .fetch_all(pool)
        .await
}

pub async fn dequeue_files(pool: &PgPool, file_ids: &[Uuid]) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM file_deletions WHERE file_id = ANY ($1)",
        file_ids
    )
    .execute(pool)
    .await?;
    Ok(())
}
