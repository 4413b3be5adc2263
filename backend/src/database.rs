use std::time::Duration;

use anyhow::Context;
use sqlx::PgPool;
use sqlx::postgres::PgPoolOptions;

use crate::config::DatabaseSettings;

/// Well below the app's 20 s request timeout, so that an outage is reported as a 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);

/// Returns the pool for commands and background work.
pub async fn connect_and_migrate(settings: &DatabaseSettings) -> anyhow::Result<PgPool> {
    let options = &settings.connect_options;
    let pool = PgPoolOptions::new()
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_with(options.clone())
        .await
        .with_context(|| {
            let (host, port) = (options.get_host(), options.get_port());
            format!("Cannot connect to DATABASE_URL: host={host} port={port}")
        })?;
    sqlx::migrate!()
        .run(&pool)
        .await
        .context("Cannot apply migrations")?;
    Ok(pool)
}

/// A connection depends on the runtime that opened it. In a shared pool, an idle worker that exits
/// at shutdown would break the queries that other workers are still finishing.
pub(crate) fn create_worker_pool(settings: DatabaseSettings) -> PgPool {
    PgPoolOptions::new()
        .max_connections(settings.connections_per_worker.get())
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .connect_lazy_with(settings.connect_options)
}

/// Whether `error` means that PostgreSQL is unreachable, overloaded or restarting.
pub(crate) fn is_outage(error: &sqlx::Error) -> bool {
    // Connection exception, insufficient resources and operator intervention.
    const OUTAGE_SQLSTATE_CLASSES: [&str; 3] = ["08", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::PoolTimedOut | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            OUTAGE_SQLSTATE_CLASSES
                .iter()
                .any(|class| code.starts_with(class))
        }),
        _ => false,
    }
}
