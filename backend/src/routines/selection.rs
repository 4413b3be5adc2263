//! Chooses the products of a draft.

use super::concerns::ConcernWeights;
use super::models::TimeOfDay;
use super::restrictions::{Exclusion, Restrictions};
use super::rules::{Limits, Product, Rules, Treatment};

pub struct ScheduledTreatment<'a> {
    pub treatment: &'a Treatment,
    pub time: TimeOfDay,
    pub start_after_days: usize,
}

#[derive(Default)]
pub struct Selection<'a> {
    pub scheduled: Vec<ScheduledTreatment<'a>>,
    /// Treatments that were the best candidate at some point, and why each was unavailable.
    pub excluded: Vec<(&'a Product, Exclusion<'a>)>,
}

/// Greedily takes the treatment that best serves the concerns that remain.
pub fn select_treatments<'a>(
    rules: &'a Rules,
    restrictions: &Restrictions<'a>,
    weights: &ConcernWeights,
) -> Selection<'a> {
    let mut selection = Selection::default();
    let mut weights = weights.clone();
    let mut candidates: Vec<_> = rules.treatments.iter().collect();
    while selection.scheduled.len() < restrictions.limits.max_treatment_count
        && let Some(treatment) = take_best_candidate(&mut candidates, &weights)
        && weights.score_treatment(treatment) >= rules.selection.min_treatment_score
    {
        if let Some(exclusion) = restrictions.find_exclusion(&treatment.product) {
            selection.excluded.push((&treatment.product, exclusion));
        } else if let Some(scheduled) =
            selection.schedule_treatment(rules, restrictions.limits, treatment)
        {
            selection.scheduled.push(scheduled);
            weights.reduce_served_weights(treatment, rules.selection.weight_reduction_per_benefit);
        }
    }
    selection
}

/// The earliest candidate wins a tie.
fn take_best_candidate<'a>(
    candidates: &mut Vec<&'a Treatment>,
    weights: &ConcernWeights,
) -> Option<&'a Treatment> {
    let (best_index, _) = candidates
        .iter()
        .map(|candidate| weights.score_treatment(candidate))
        .enumerate()
        .min_by(|(_, left), (_, right)| right.total_cmp(left))?;
    Some(candidates.remove(best_index))
}

impl<'a> Selection<'a> {
    pub fn count_strong_treatments(&self) -> usize {
        self.scheduled
            .iter()
            .filter(|item| item.treatment.is_strong)
            .count()
    }

    pub fn list_scheduled_at(&self, time: TimeOfDay) -> Vec<&ScheduledTreatment<'a>> {
        self.scheduled
            .iter()
            .filter(|item| item.time == time)
            .collect()
    }

    /// Returns `None` when `treatment` does not fit beside those already scheduled.
    fn schedule_treatment(
        &self,
        rules: &Rules,
        limits: Limits,
        treatment: &'a Treatment,
    ) -> Option<ScheduledTreatment<'a>> {
        let strong_count = self.count_strong_treatments();
        let is_family_taken = treatment.family.is_some()
            && self
                .scheduled
                .iter()
                .any(|item| item.treatment.family == treatment.family);
        if is_family_taken || (treatment.is_strong && strong_count >= limits.max_strong_count) {
            return None;
        }
        let time = *treatment
            .times
            .iter()
            .find(|&&time| self.is_time_available(rules, treatment, time))?;
        let start_after_days = if treatment.is_strong {
            limits.first_strong_start_day
                + strong_count * rules.selection.days_between_strong_starts
        } else {
            0
        };
        Some(ScheduledTreatment {
            treatment,
            time,
            start_after_days,
        })
    }

    fn is_time_available(&self, rules: &Rules, treatment: &Treatment, time: TimeOfDay) -> bool {
        let others = self.list_scheduled_at(time);
        let has_conflict = others.iter().map(|item| item.treatment).any(|other| {
            rules.has_conflict(&treatment.product, &other.product)
                && other
                    .weekdays
                    .iter()
                    .any(|day| treatment.weekdays.contains(day))
        });
        others.len() < rules.selection.max_treatments_per_time && !has_conflict
    }
}

/// Returns the first suitable option, or else the last, which has no actives.
pub fn select_basic_product<'a>(
    options: &'a [Product],
    restrictions: &Restrictions,
    weights: &ConcernWeights,
) -> &'a Product {
    options
        .iter()
        .filter(|option| {
            option
                .for_concern
                .is_none_or(|concern| weights.contains(concern))
        })
        .find(|option| restrictions.allows_product(option))
        .unwrap_or(&options[options.len() - 1])
}

pub fn select_botanicals<'a>(
    rules: &'a Rules,
    restrictions: &Restrictions,
    weights: &ConcernWeights,
) -> Vec<ScheduledTreatment<'a>> {
    let mut candidates: Vec<_> = rules
        .botanicals
        .iter()
        .filter(|botanical| weights.score_treatment(botanical) > 0.0)
        .filter(|botanical| restrictions.allows_product(&botanical.product))
        .collect();
    std::iter::from_fn(|| take_best_candidate(&mut candidates, weights))
        .take(rules.selection.max_botanical_count)
        .map(|treatment| ScheduledTreatment {
            treatment,
            time: treatment.times[0],
            start_after_days: 0,
        })
        .collect()
}
