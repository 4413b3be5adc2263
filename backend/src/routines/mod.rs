//! Drafts a routine from the rules in `data/routine-rules.json`.

mod concerns;
mod engine;
mod handlers;
mod models;
mod notes;
mod restrictions;
mod rules;
mod selection;
mod sensitivities;
mod steps;

use utoipa_actix_web::service_config::ServiceConfig;

pub use engine::RoutineEngine;
pub use models::{DraftStep, GenerateRoutineRequest, RoutineDraft, TimeOfDay};

pub fn configure(config: &mut ServiceConfig) {
    config.service(handlers::generate_routine);
}
