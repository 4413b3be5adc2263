//! The planner assumes that every account has the average number of records, and then scans all of
//! a large one. `OFFSET 0` keeps a subquery from being merged into a join, so it stays one index
//! lookup for each key.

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
    // With the limit hidden in a subquery, the planner reads the index in order and stops early.
    sqlx::query!(
        "SELECT collection, id, version, data FROM (
             SELECT collection, id, version, data,
                    sum(octet_length(data)) OVER (ORDER BY version) AS page_bytes
             FROM records WHERE account_id = $1 AND version > $2
             ORDER BY version LIMIT (SELECT $3::bigint)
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
    let rows = sqlx::query!(
        "SELECT record.*
         FROM (SELECT DISTINCT * FROM unnest($2::text[], $3::text[])) AS key (collection, id),
         LATERAL (
             SELECT collection, id, version, deletion_version, data, parent_collection, parent_id,
                    photo_key
             FROM records WHERE account_id = $1 AND collection = key.collection AND id = key.id
             OFFSET 0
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

/// Returns the key and photo key of every record below `roots`.
pub async fn find_descendants(
    connection: &mut PgConnection,
    account_id: Uuid,
    roots: Vec<&RecordKey>,
) -> sqlx::Result<Vec<(RecordKey, Option<Uuid>)>> {
    let (collections, ids) = unzip_keys(roots);
    sqlx::query!(
        r#"WITH RECURSIVE tree AS (
               SELECT collection COLLATE "C", id COLLATE "C", NULL::uuid AS photo_key, true AS is_root
               FROM unnest($2::text[], $3::text[]) AS root (collection, id)
               UNION
               SELECT child.*, false FROM tree, LATERAL (
                   SELECT collection, id, photo_key FROM records
                   WHERE account_id = $1 AND (parent_collection, parent_id) = (tree.collection, tree.id)
                   OFFSET 0
               ) AS child
           )
           SELECT collection AS "collection!", id AS "id!", photo_key FROM tree WHERE NOT is_root"#,
        account_id,
        &collections as _,
        &ids as _,
    )
    .map(|row| {
        let (collection, id) = (row.collection, row.id);
        (RecordKey { collection, id }, row.photo_key)
    })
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
           WHERE NOT EXISTS (
               SELECT FROM records WHERE account_id = $1 AND photo_key = key OFFSET 0
           )"#,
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
