use actix_web::{get, web};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;

use crate::error::ApiError;

#[derive(Serialize, ToSchema)]
struct Health {
    /// Version of the server.
    version: &'static str,
}

/// Check that the database answers
#[utoipa::path(tag = "health", responses((status = 200, body = Health)))]
#[get("/health")]
pub async fn get_health(pool: web::Data<PgPool>) -> Result<web::Json<Health>, ApiError> {
    sqlx::query_scalar!("SELECT 1 AS probe")
        .fetch_one(pool.get_ref())
        .await?;
    Ok(web::Json(Health {
        version: env!("CARGO_PKG_VERSION"),
    }))
}
