use std::collections::BTreeMap;

use super::models::{Concern, GenerateRoutineRequest, LatestScores, MAX_SCORE};
use super::rules::{SelectionRules, Treatment};

/// How much each concern matters in one draft.
#[derive(Clone)]
pub struct ConcernWeights(BTreeMap<Concern, f64>);

impl ConcernWeights {
    pub fn new(rules: &SelectionRules, request: &GenerateRoutineRequest) -> Self {
        let mut weights = BTreeMap::new();
        for &concern in rules
            .skin_type_concerns
            .get(&request.skin_type)
            .into_iter()
            .flatten()
        {
            weights.insert(concern, rules.skin_type_concern_weight);
        }
        for &concern in &request.concerns {
            weights.insert(concern, rules.stated_concern_weight);
        }
        if let Some(scores) = request.analysis {
            for (concern, score) in list_elevated_scores(rules, scores) {
                *weights.entry(concern).or_default() += f64::from(score) / f64::from(MAX_SCORE);
            }
        }
        Self(weights)
    }

    pub fn contains(&self, concern: Concern) -> bool {
        self.0.contains_key(&concern)
    }

    pub fn score_treatment(&self, treatment: &Treatment) -> f64 {
        treatment
            .benefits
            .iter()
            .filter_map(|(concern, benefit)| Some(self.0.get(concern)? * benefit))
            .sum()
    }

    /// Lowers the weights that `treatment` serves, so that the next choice favors other concerns.
    pub fn reduce_served_weights(&mut self, treatment: &Treatment, reduction_per_benefit: f64) {
        for (concern, benefit) in &treatment.benefits {
            if let Some(weight) = self.0.get_mut(concern) {
                *weight *= 1.0 - reduction_per_benefit * benefit;
            }
        }
    }
}

/// Returns the concern behind each score of at least `min_analysis_score`, with that score.
pub fn list_elevated_scores(rules: &SelectionRules, scores: LatestScores) -> Vec<(Concern, u8)> {
    let concerns = &rules.analysis_concerns;
    let mut pairs = vec![
        (concerns.congestion, scores.congestion),
        (concerns.photodamage, scores.photodamage),
        (concerns.aging, scores.aging),
    ];
    pairs.retain(|&(_, score)| score >= rules.min_analysis_score);
    pairs
}
