//! Inserts the starter content, which is embedded from the `content` directory.

mod courses;
mod files;
mod guides;
mod state_rules;

use std::collections::HashSet;

use anyhow::{Context, ensure};
use sqlx::{PgConnection, PgPool};

/// A row, with its child rows, that is inserted at most once in the life of a database.
trait StarterItem: Sized {
    const TABLE_NAME: &str;

    /// Parses every item of this kind, each with its id.
    fn load_all() -> anyhow::Result<Vec<(String, Self)>>;

    /// Inserts the item as published. Does nothing if an editor already uses `id`.
    async fn insert(&self, id: &str, connection: &mut PgConnection) -> sqlx::Result<()>;
}

/// Inserts the items that no earlier run inserted, and returns their count. Rows that an editor
/// changed or deleted stay as they are.
pub async fn seed_starter_content(pool: &PgPool) -> anyhow::Result<usize> {
    let mut transaction = pool.begin().await?;
    let item_count = seed_items::<courses::StarterCourse>(&mut transaction).await?
        + seed_items::<guides::StarterArticle>(&mut transaction).await?
        + seed_items::<guides::StarterPathologyEntry>(&mut transaction).await?
        + seed_items::<guides::StarterResource>(&mut transaction).await?
        + seed_items::<guides::StarterDiagram>(&mut transaction).await?
        + seed_items::<super::models::StateRequirement>(&mut transaction).await?;
    transaction.commit().await?;
    Ok(item_count)
}

async fn seed_items<Item: StarterItem>(connection: &mut PgConnection) -> anyhow::Result<usize> {
    let table_name = Item::TABLE_NAME;
    let mut ids = HashSet::new();
    let mut item_count = 0;
    for (id, item) in Item::load_all()? {
        ensure!(
            ids.insert(id.clone()),
            "Duplicate starter item: table={table_name} id={id}"
        );
        let seeded_item_insert = sqlx::query!(
            "INSERT INTO seeded_items (table_name, id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
            table_name,
            id,
        )
        .execute(&mut *connection)
        .await?;
        if seeded_item_insert.rows_affected() == 1 {
            item.insert(&id, connection).await.with_context(|| {
                format!("Cannot insert starter item: table={table_name} id={id}")
            })?;
            item_count += 1;
        }
    }
    Ok(item_count)
}
