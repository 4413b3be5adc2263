//! Scheduled maintenance.

use actix_web::web;
use sqlx::PgPool;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::auth;
use crate::events::EventHub;
use crate::middleware::ClientRateLimiter;
use crate::photos::PhotoStorage;

const EVERY_FIVE_MINUTES: &str = "0 */5 * * * *";

/// Key of the advisory lock that lets one instance at a time run the cleanup.
pub const CLEANUP_LOCK_KEY: i64 = 1;

pub(crate) async fn start_scheduler(
    pool: PgPool,
    photo_storage: web::Data<PhotoStorage>,
    rate_limiter: web::Data<ClientRateLimiter>,
    event_hub: web::Data<EventHub>,
) -> anyhow::Result<JobScheduler> {
    let cleanup_job = Job::new_async(EVERY_FIVE_MINUTES, move |_, _| {
        let (pool, photo_storage) = (pool.clone(), photo_storage.clone());
        Box::pin(async move {
            if let Err(error) = run_cleanup(&pool, &photo_storage).await {
                tracing::error!(%error, "Scheduled cleanup failed");
            }
        })
    })?;
    let eviction_job = Job::new(EVERY_FIVE_MINUTES, move |_, _| {
        rate_limiter.evict_idle_clients();
        event_hub.evict_unused_channels();
    })?;

    let scheduler = JobScheduler::new().await?;
    scheduler.add(cleanup_job).await?;
    scheduler.add(eviction_job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Deletes expired codes and sessions, partial uploads, and files whose deletion failed before.
/// Does nothing while another instance runs it.
pub async fn run_cleanup(pool: &PgPool, photo_storage: &PhotoStorage) -> sqlx::Result<()> {
    let mut lock_transaction = pool.begin().await?;
    let has_lock = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_xact_lock($1) AS "has_lock!""#,
        CLEANUP_LOCK_KEY
    )
    .fetch_one(&mut *lock_transaction)
    .await?;
    if has_lock {
        auth::delete_expired_credentials(pool).await?;
        photo_storage.delete_all_due_files(pool).await?;
    }
    lock_transaction.commit().await
}
