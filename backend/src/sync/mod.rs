//! Versioned backup of the app's records. The server treats every collection alike and never
//! interprets a record's data.

mod batch;
mod handlers;
mod models;
mod push;
mod repository;
mod validation;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(handlers::pull_changes)
        .service(handlers::push_changes);
}
