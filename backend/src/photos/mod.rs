//! Private photo storage: rows in PostgreSQL, bytes in `PHOTO_DIRECTORY`.

mod files;
mod handlers;
mod repository;
mod storage;
mod upload;

use utoipa_actix_web::service_config::ServiceConfig;

pub(crate) use repository::delete_photos;
pub use storage::PhotoStorage;
pub use upload::{MAX_PHOTO_BYTES, PhotoForm, PhotoUpload};

pub(crate) fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::upload_photo)
        .service(handlers::download_photo)
        .service(handlers::delete_photo);
}
