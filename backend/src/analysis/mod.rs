//! The Skin Analyzer endpoint. A photo exists only in memory, for the duration of its request.

mod engine;
mod errors;
mod handlers;

use utoipa_actix_web::service_config::ServiceConfig;

pub use engine::{AnalysisEngine, QUEUE_CAPACITY};

pub fn configure(config: &mut ServiceConfig) {
    config.service(handlers::analyze_skin);
}
