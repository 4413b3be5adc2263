use actix_web::middleware::Compress;
use actix_web::{get, post, web};
use sqlx::PgPool;

use super::models::{PullQuery, PullResponse, PushRequest, PushResponse};
use super::push::store_changes;
use super::repository;
use crate::auth::AuthenticatedAccount;
use crate::error::ApiError;
use crate::json::DeferredJson;
use crate::photos::PhotoStorage;

const DEFAULT_PAGE_SIZE: u32 = 500;
const MAX_PAGE_SIZE: u32 = 2000;

/// List the records that changed after a cursor
#[utoipa::path(tag = "sync", security(("session" = [])), params(PullQuery), responses(
    (status = 200, body = PullResponse),
))]
#[get("/sync", wrap = "Compress::default()")]
pub async fn pull_changes(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
    query: web::Query<PullQuery>,
) -> Result<web::Json<PullResponse>, ApiError> {
    let limit = query
        .limit
        .unwrap_or(DEFAULT_PAGE_SIZE)
        .clamp(1, MAX_PAGE_SIZE);
    let changes = repository::load_changes_after(&pool, account.id, query.cursor, limit).await?;
    let cursor = changes.last().map_or(query.cursor, |change| change.version);
    let has_more =
        !changes.is_empty() && repository::has_changes_after(&pool, account.id, cursor).await?;
    Ok(web::Json(PullResponse {
        changes,
        cursor,
        has_more,
    }))
}

/// Store a batch of changes
///
/// Safe to repeat. A write is stored when `baseVersion` is the record's current version or its data
/// is already stored. A deletion overrides concurrent edits and cascades through `parent`.
#[utoipa::path(tag = "sync", security(("session" = [])), request_body = PushRequest, responses(
    (status = 200, body = PushResponse),
))]
#[post("/sync")]
pub async fn push_changes(
    account: AuthenticatedAccount,
    pool: web::Data<PgPool>,
    photo_storage: web::Data<PhotoStorage>,
    body: DeferredJson<PushRequest>,
) -> Result<web::Json<PushResponse>, ApiError> {
    let request = body.read_value().await?;
    let results = store_changes(&pool, &photo_storage, account.id, request.changes).await?;
    Ok(web::Json(PushResponse { results }))
}
