use anyhow::Context;

use super::concerns::ConcernWeights;
use super::models::{GenerateRoutineRequest, RoutineDraft};
use super::notes::build_notes;
use super::restrictions::Restrictions;
use super::rules::Rules;
use super::selection::{select_botanicals, select_treatments};
use super::sensitivities::SensitivityIndex;
use super::steps::{build_steps, build_treatment_step, number_steps};
use crate::data_files::{ROUTINE_RULES_JSON, parse_ingredients, parse_vocabulary};

pub struct RoutineEngine {
    rules: Rules,
    sensitivity_index: SensitivityIndex,
}

impl RoutineEngine {
    pub fn load() -> anyhow::Result<Self> {
        Self::from_rules_json(ROUTINE_RULES_JSON)
    }

    pub fn from_rules_json(rules_json: &str) -> anyhow::Result<Self> {
        let library = parse_ingredients()?;
        let vocabulary = parse_vocabulary()?;
        Ok(Self {
            rules: Rules::parse(rules_json, &library).context("Invalid routine rules")?,
            sensitivity_index: SensitivityIndex::new(&library, &vocabulary.groups),
        })
    }

    pub fn generate_draft(&self, request: &GenerateRoutineRequest) -> RoutineDraft {
        let rules = &self.rules;
        let restrictions = Restrictions::new(rules, &self.sensitivity_index, request);
        let weights = ConcernWeights::new(&rules.selection, request);
        let selection = select_treatments(rules, &restrictions, &weights);
        let botanicals = select_botanicals(rules, &restrictions, &weights);
        RoutineDraft {
            steps: build_steps(rules, &restrictions, &weights, &selection),
            botanical_options: number_steps(
                botanicals
                    .iter()
                    .map(|botanical| build_treatment_step(botanical, &weights)),
            ),
            notes: build_notes(&rules.selection, request, &restrictions, &selection),
        }
    }
}
