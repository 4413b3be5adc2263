use actix_web::web;

use crate::analysis::AnalysisEngine;
use crate::config::Settings;
use crate::labels::LabelEngine;
use crate::routines::RoutineEngine;

/// The models and indexes behind the tool endpoints. They are slow to load and cheap to clone.
#[derive(Clone)]
pub struct Engines {
    pub analysis: web::Data<AnalysisEngine>,
    pub labels: web::Data<LabelEngine>,
    pub routines: web::Data<RoutineEngine>,
}

impl Engines {
    pub fn load(settings: &Settings) -> anyhow::Result<Self> {
        Ok(Self {
            analysis: web::Data::new(AnalysisEngine::load(settings)?),
            labels: web::Data::new(LabelEngine::load()?),
            routines: web::Data::new(RoutineEngine::load()?),
        })
    }
}
