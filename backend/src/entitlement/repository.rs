use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::{PgConnection, PgPool};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlement {
    pub premium: bool,
    /// In the past after a subscription lapses; null if the account has none.
    #[schema(required)]
    pub premium_expires: Option<DateTime<Utc>>,
}

#[derive(sqlx::Type)]
#[sqlx(type_name = "entitlement_source", rename_all = "snake_case")]
pub enum EntitlementSource {
    Purchase,
    Grant,
}

pub async fn load_entitlement(pool: &PgPool, account_id: Uuid) -> sqlx::Result<Entitlement> {
    sqlx::query_as!(
        Entitlement,
        r#"SELECT coalesce(max(expires_at) > now(), false) AS "premium!",
                  max(expires_at) AS premium_expires
           FROM entitlements WHERE account_id = $1"#,
        account_id,
    )
    .fetch_one(pool)
    .await
}

/// Moves the entitlement to `account_id` if another account holds the same `source_id`.
pub async fn save_entitlement(
    connection: &mut PgConnection,
    account_id: Uuid,
    source: EntitlementSource,
    source_id: &str,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO entitlements (source, source_id, account_id, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (source, source_id) DO UPDATE SET account_id = $3, expires_at = $4",
        source as EntitlementSource,
        source_id,
        account_id,
        expires_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}
