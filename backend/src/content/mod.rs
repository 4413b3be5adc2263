//! Courses, guides and state rules, which editors publish directly in PostgreSQL.

mod cache;
mod enums;
mod handlers;
mod models;
mod repository;
mod starter;
mod study_time;

use utoipa_actix_web::service_config::ServiceConfig;

pub(crate) use cache::ContentCache;
pub use starter::seed_starter_content;
pub use study_time::count_words;

pub(crate) fn configure(config: &mut ServiceConfig) {
    config.service(handlers::get_content);
}
