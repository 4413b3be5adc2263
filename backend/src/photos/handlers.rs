use actix_files::NamedFile;
use actix_web::{HttpResponse, delete, get, put, web};
use sqlx::PgPool;
use uuid::Uuid;

use super::{PhotoForm, PhotoStorage, PhotoUpload};
use crate::auth::AuthenticatedAccount;
use crate::error::{ApiError, ErrorBody};

/// Store a photo under a key that the app chose
#[utoipa::path(
    tag = "photos",
    security(("session" = [])),
    request_body(content = PhotoForm, content_type = "multipart/form-data"),
    responses(
        (status = 204, description = "Stored, replacing any photo with the same key"),
        (status = 410, description = "`photo_deleted`: the key cannot be used again", body = ErrorBody),
        (status = 413, description = "`photo_too_large`, `photo_quota_exceeded`", body = ErrorBody),
        (status = 422, description = "`invalid_photo`, `missing_photo`", body = ErrorBody),
        (status = 507, description = "`storage_full`", body = ErrorBody),
    ),
)]
#[put("/photos/{key}")]
pub async fn upload_photo(
    account: AuthenticatedAccount,
    key: web::Path<Uuid>,
    pool: web::Data<PgPool>,
    storage: web::Data<PhotoStorage>,
    upload: PhotoUpload,
) -> Result<HttpResponse, ApiError> {
    storage.store_photo(&pool, account.id, *key, upload).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Download a photo
#[utoipa::path(tag = "photos", security(("session" = [])), responses(
    (status = 200, description = "The uploaded bytes", content(("image/jpeg"), ("image/png"))),
    (status = 404, description = "`not_found`: this account has no such key", body = ErrorBody),
))]
#[get("/photos/{key}")]
pub async fn download_photo(
    account: AuthenticatedAccount,
    key: web::Path<Uuid>,
    pool: web::Data<PgPool>,
    storage: web::Data<PhotoStorage>,
) -> Result<NamedFile, ApiError> {
    storage.open_photo(&pool, account.id, *key).await
}

/// Delete a photo
#[utoipa::path(tag = "photos", security(("session" = [])), responses(
    (status = 204, description = "Deleted, also if the upload has not arrived yet"),
))]
#[delete("/photos/{key}")]
pub async fn delete_photo(
    account: AuthenticatedAccount,
    key: web::Path<Uuid>,
    pool: web::Data<PgPool>,
    storage: web::Data<PhotoStorage>,
) -> Result<HttpResponse, ApiError> {
    storage.delete_photo(&pool, account.id, *key).await?;
    Ok(HttpResponse::NoContent().finish())
}
