//! Serves the `label-parser` crate over HTTP.

mod engine;
mod handlers;
mod models;

use utoipa_actix_web::service_config::ServiceConfig;

pub use engine::LabelEngine;

pub fn configure(config: &mut ServiceConfig) {
    config.service(handlers::parse_label);
}
