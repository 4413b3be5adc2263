use std::collections::HashMap;

use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::batch::{Record, RecordContent};
use super::models::{PulledChange, RecordData, RecordKey};

/// Bounds the memory and transfer time of a page of large records.
const MAX_PAGE_BYTES: i64 = 4 * 1024 * 1024;

pub struct AccountCounters {
    pub record_version: i64,
    pub record_byte_count: i64,
}

pub async fn load_counters(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<AccountCounters> {
    sqlx::query_as!(
        AccountCounters,
        "SELECT record_version, record_byte_count FROM accounts WHERE id = $1",
        account_id
    )
    .fetch_one(connection)
    .await
}

pub async fn save_last_version(
    connection: &mut PgConnection,
    account_id: Uuid,
    version: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE accounts SET record_version = $2 WHERE id = $1",
        account_id,
        version
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_changes_after(
    pool: &PgPool,
    account_id: Uuid,
    cursor: i64,
    limit: u32,
) -> sqlx::Result<Vec<PulledChange>> {
    sqlx::query!(
        "SELECT collection, id, version, data FROM (
             SELECT collection, id, version, data,
                    sum(octet_length(data)) OVER (ORDER BY version) AS page_bytes
             FROM records WHERE account_id = $1 AND version > $2 ORDER BY version LIMIT $3
         ) AS page WHERE coalesce(page_bytes, 0) <= $4 ORDER BY version",
        account_id,
        cursor,
        i64::from(limit),
        MAX_PAGE_BYTES,
    )
    .try_map(|row| {
        Ok(PulledChange {
            collection: row.collection,
            id: row.id,
            version: row.version,
            data: decode_data(row.data)?,
        })
    })
    .fetch_all(pool)
    .await
}

pub async fn has_changes_after(pool: &PgPool, account_id: Uuid, cursor: i64) -> sqlx::Result<bool> {
    let last_version = sqlx::query_scalar!(
        "SELECT max(version) FROM records WHERE account_id = $1",
        account_id
    )
    .fetch_one(pool)
    .await?;
    Ok(last_version.is_some_and(|version| version > cursor))
}

pub async fn load_records<'a>(
    connection: &mut PgConnection,
    account_id: Uuid,
    keys: impl IntoIterator<Item = &'a RecordKey>,
) -> sqlx::Result<HashMap<RecordKey, Record>> {
    let (collections, ids) = unzip_keys(keys);
    // LIMIT keeps the join a primary key lookup for each key, whatever the table statistics say.
    let rows = sqlx::query!(
        "SELECT record.* FROM (SELECT DISTINCT * FROM unnest($2::text[], $3::text[])) AS key (collection, id),
         LATERAL (
             SELECT collection, id, version, deletion_version, data, parent_collection, parent_id,
                    photo_key
             FROM records WHERE account_id = $1 AND collection = key.collection AND id = key.id
             LIMIT 1
         ) AS record",
        account_id,
        &collections as _,
        &ids as _,
    )
    .fetch_all(connection)
    .await?;

    let mut records = HashMap::new();
    for row in rows {
        let parent = row.parent_collection.zip(row.parent_id);
        let content = decode_data(row.data)?.map(|data| RecordContent {
            data,
            parent: parent.map(|(collection, id)| RecordKey { collection, id }),
            photo_key: row.photo_key,
        });
        let key = RecordKey {
            collection: row.collection,
            id: row.id,
        };
        records.insert(
            key,
            Record {
                version: row.version,
                deletion_version: row.deletion_version,
                content,
            },
        );
    }
    Ok(records)
}

pub async fn save_records(
    connection: &mut PgConnection,
    account_id: Uuid,
    entries: &[(&RecordKey, &Record)],
) -> sqlx::Result<()> {
    let (collections, ids) = unzip_keys(entries.iter().map(|(key, _)| *key));
    sqlx::query!(
        "INSERT INTO records (account_id, collection, id, version, deletion_version, data,
                              parent_collection, parent_id, photo_key)
         SELECT $1, * FROM unnest($2::text[], $3::text[], $4::bigint[], $5::bigint[], $6::text[],
                                  $7::text[], $8::text[], $9::uuid[])
         ON CONFLICT (account_id, collection, id) DO UPDATE
         SET version = excluded.version, deletion_version = excluded.deletion_version,
             data = excluded.data, parent_collection = excluded.parent_collection,
             parent_id = excluded.parent_id, photo_key = excluded.photo_key",
        account_id,
        &collections as _,
        &ids as _,
        &collect_column(entries, |record| record.version),
        &collect_column(entries, |record| record.deletion_version),
        &collect_column(entries, |record| record.data().map(RecordData::as_json)) as _,
        &collect_column(entries, |record| Some(record.parent()?.collection.as_str())) as _,
        &collect_column(entries, |record| Some(record.parent()?.id.as_str())) as _,
        &collect_column(entries, Record::photo_key) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Replaces every descendant of `roots` with a tombstone, numbered from `last_version + 1`.
/// Returns one entry for each descendant: the photo key that it had.
pub async fn delete_descendants(
    connection: &mut PgConnection,
    account_id: Uuid,
    roots: Vec<&RecordKey>,
    last_version: i64,
) -> sqlx::Result<Vec<Option<Uuid>>> {
    if roots.is_empty() {
        return Ok(Vec::new());
    }
    let (collections, ids) = unzip_keys(roots);
    sqlx::query_scalar!(
        "WITH RECURSIVE descendants AS (
             SELECT collection, id, photo_key FROM records
             WHERE account_id = $1
               AND (parent_collection, parent_id) IN (SELECT * FROM unnest($2::text[], $3::text[]))
             UNION
             SELECT child.collection, child.id, child.photo_key
             FROM descendants AS parent JOIN records AS child
               ON child.account_id = $1
              AND (child.parent_collection, child.parent_id) = (parent.collection, parent.id)
         ), numbered AS (
             SELECT *, $4 + row_number() OVER () AS version FROM descendants
         )
         UPDATE records
         SET version = numbered.version, deletion_version = numbered.version, data = NULL,
             parent_collection = NULL, parent_id = NULL, photo_key = NULL
         FROM numbered
         WHERE account_id = $1 AND (records.collection, records.id) = (numbered.collection, numbered.id)
         RETURNING numbered.photo_key",
        account_id,
        &collections as _,
        &ids as _,
        last_version,
    )
    .fetch_all(connection)
    .await
}

/// Returns the `photo_keys` that no record of the account refers to.
pub async fn filter_unreferenced_photo_keys(
    connection: &mut PgConnection,
    account_id: Uuid,
    photo_keys: &[Uuid],
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT key AS "key!" FROM unnest($2::uuid[]) AS key
           WHERE NOT EXISTS (SELECT FROM records WHERE account_id = $1 AND photo_key = key)"#,
        account_id,
        photo_keys,
    )
    .fetch_all(connection)
    .await
}

fn unzip_keys<'a>(keys: impl IntoIterator<Item = &'a RecordKey>) -> (Vec<&'a str>, Vec<&'a str>) {
    keys.into_iter()
        .map(|key| (key.collection.as_str(), key.id.as_str()))
        .unzip()
}

fn collect_column<'a, T>(
    entries: &[(&RecordKey, &'a Record)],
    get_value: impl Fn(&'a Record) -> T,
) -> Vec<T> {
    entries
        .iter()
        .map(|(_, record)| get_value(record))
        .collect()
}

fn decode_data(json: Option<String>) -> sqlx::Result<Option<RecordData>> {
    json.map(RecordData::from_json)
        .transpose()
        .map_err(|error| sqlx::Error::Decode(error.into()))
}
