use std::time::Duration;

use anyhow::anyhow;
use lamella_server::config::DatabaseSettings;
use lamella_server::{content, database};
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgConnectOptions;
use sqlx::{ConnectOptions, PgPool, Postgres};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

/// Creates, migrates and seeds the development database.
pub async fn prepare_database(settings: &DatabaseSettings) -> anyhow::Result<()> {
    let options = &settings.connect_options;
    create_database_if_missing(options).await.map_err(|error| {
        anyhow!(
            "Cannot use PostgreSQL at {}:{} as user {} ({error}). \
             Start PostgreSQL, or set DATABASE_URL in the environment or in .env.",
            options.get_host(),
            options.get_port(),
            options.get_username(),
        )
    })?;
    let pool = database::connect_and_migrate(settings).await?;
    content::seed_starter_content(&pool).await?;
    add_sample_accreditation(&pool).await?;
    pool.close().await;
    Ok(())
}

async fn create_database_if_missing(options: &PgConnectOptions) -> anyhow::Result<()> {
    let url = options.to_url_lossy();
    if !tokio::time::timeout(CONNECT_TIMEOUT, Postgres::database_exists(url.as_str())).await?? {
        Postgres::create_database(url.as_str()).await?;
    }
    Ok(())
}

/// Lets every starter course earn CEU hours in every state.
async fn add_sample_accreditation(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query(
        "UPDATE courses
         SET accreditation_no = 'SAMPLE-' || to_char(position, 'FM0000'),
             accredited_states = list_state_codes()
         WHERE accreditation_no IS NULL
           AND id IN (SELECT id FROM seeded_items WHERE table_name = 'courses')",
    )
    .execute(pool)
    .await?;
    Ok(())
}
