use utoipa_actix_web::service_config::ServiceConfig;

use crate::config::Settings;

pub struct AnalysisEngine;

impl AnalysisEngine {
    pub fn load(_settings: &Settings) -> anyhow::Result<Self> {
        Ok(Self)
    }
}

pub fn configure(_config: &mut ServiceConfig) {}
