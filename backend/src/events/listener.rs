use std::time::Duration;

use anyhow::Context;
use serde::Deserialize;
use sqlx::postgres::PgListener;
use sqlx::{Executor, PgPool};
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use super::EventHub;
use super::messages::HubMessage;

const CHANNEL_NAME: &str = "lamella_events";
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A connection that is silent for this long is probed, because a failover can leave it half-open.
const PROBE_TIMEOUT: Duration = Duration::from_secs(30);

/// The payload that the triggers in `migrations` send.
#[derive(Deserialize)]
struct Notification {
    account_id: Option<Uuid>,
    #[serde(flatten)]
    message: HubMessage,
}

/// Receives PostgreSQL notifications on a dedicated connection.
pub struct NotificationListener {
    pool: PgPool,
    listener: PgListener,
}

impl NotificationListener {
    pub async fn connect(pool: PgPool) -> sqlx::Result<Self> {
        let listener = start_listening(&pool).await?;
        Ok(Self { pool, listener })
    }

    /// Runs until it is dropped, reconnecting whenever the connection is lost.
    pub async fn forward_to(mut self, hub: &EventHub) {
        loop {
            let Err(error) = self.forward_next_notification(hub).await else {
                continue;
            };
            tracing::warn!("Notification listener is reconnecting: {error:#}");
            self.listener = loop {
                sleep(RECONNECT_DELAY).await;
                if let Ok(listener) = start_listening(&self.pool).await {
                    break listener;
                }
            };
            // Notifications sent during the outage are lost.
            hub.disconnect_all();
        }
    }

    async fn forward_next_notification(&mut self, hub: &EventHub) -> anyhow::Result<()> {
        let Ok(received) = timeout(PROBE_TIMEOUT, self.listener.try_recv()).await else {
            timeout(PROBE_TIMEOUT, self.listener.execute("SELECT 1")).await??;
            return Ok(());
        };
        let received = received?.context("Connection closed")?;
        let notification: Notification = serde_json::from_str(received.payload())?;
        hub.publish(notification.account_id, notification.message);
        Ok(())
    }
}

async fn start_listening(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.eager_reconnect(false);
    listener.listen(CHANNEL_NAME).await?;
    Ok(listener)
}
