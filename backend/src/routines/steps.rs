//! Turns the chosen products into ordered steps.

use super::concerns::ConcernWeights;
use super::models::{DraftStep, TimeOfDay};
use super::notes::format_concerns;
use super::restrictions::Restrictions;
use super::rules::{EVERY_DAY, Product, Rules};
use super::selection::{ScheduledTreatment, Selection, select_basic_product};

const WEEKDAY_NAMES: [&str; 7] = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];

/// Each time of day has a cleanser, its treatments and a moisturizer. Sunscreen ends the morning.
pub fn build_steps(
    rules: &Rules,
    restrictions: &Restrictions,
    weights: &ConcernWeights,
    selection: &Selection,
) -> Vec<DraftStep> {
    let cleanser = select_basic_product(&rules.cleansers, restrictions, weights);
    let moisturizer = select_basic_product(&rules.moisturizers, restrictions, weights);
    let sunscreen = select_basic_product(&rules.sunscreens, restrictions, weights);
    let build_steps_at = |time| {
        let mut treatments = selection.list_scheduled_at(time);
        treatments.sort_by_key(|item| item.treatment.layer);

        let mut steps = vec![build_daily_step(cleanser, time)];
        steps.extend(
            treatments
                .iter()
                .map(|item| build_treatment_step(item, weights)),
        );
        steps.push(build_daily_step(moisturizer, time));
        if time == TimeOfDay::Am {
            steps.push(build_daily_step(sunscreen, time));
        }
        number_steps(steps)
    };
    [TimeOfDay::Am, TimeOfDay::Pm]
        .into_iter()
        .flat_map(build_steps_at)
        .collect()
}

pub fn number_steps(steps: impl IntoIterator<Item = DraftStep>) -> Vec<DraftStep> {
    steps
        .into_iter()
        .zip(1..)
        .map(|(step, order)| DraftStep { order, ..step })
        .collect()
}

fn build_daily_step(product: &Product, time: TimeOfDay) -> DraftStep {
    DraftStep {
        order: 0,
        time,
        product: product.name.clone(),
        action: product.action.clone(),
        frequency: format_frequency(&EVERY_DAY),
        weekdays: EVERY_DAY.to_vec(),
        start_after_days: 0,
        actives: product.actives.clone(),
        reason: product.reason.clone(),
        instructions: product.instructions.clone(),
    }
}

pub fn build_treatment_step(scheduled: &ScheduledTreatment, weights: &ConcernWeights) -> DraftStep {
    let treatment = scheduled.treatment;
    let concerns = treatment.benefits.keys().copied();
    let served_concerns = format_concerns(concerns.filter(|&concern| weights.contains(concern)));
    DraftStep {
        frequency: format_frequency(&treatment.weekdays),
        weekdays: treatment.weekdays.clone(),
        start_after_days: scheduled.start_after_days,
        reason: format!("For {served_concerns}. {}", treatment.product.reason),
        ..build_daily_step(&treatment.product, scheduled.time)
    }
}

fn format_frequency(weekdays: &[usize]) -> String {
    if weekdays == EVERY_DAY {
        return "Every day".to_owned();
    }
    let names: Vec<_> = weekdays.iter().map(|&day| WEEKDAY_NAMES[day]).collect();
    names.join(", ")
}
