//! Explains to the user what a draft left out, and why.

use super::concerns::list_elevated_scores;
use super::models::{Concern, GenerateRoutineRequest, LatestScores};
use super::restrictions::{Exclusion, Restrictions};
use super::rules::SelectionRules;
use super::selection::Selection;
use super::sensitivities::Sensitivity;

const EXCLUSION_PREFIXES: [(Exclusion, &str); 3] = [
    (Exclusion::Precaution, "Also left out as a precaution"),
    (
        Exclusion::ReactiveSkin,
        "Left out because this skin reacts easily",
    ),
    (
        Exclusion::SkinType,
        "Left out as a poor match for this skin type",
    ),
];
const GRADUAL_START_NOTE: &str = "Strong actives start one at a time, on a few days a week. Patch \
    test each first. If one burns, swells or itches, set it aside and keep to the basics.";

pub fn build_notes(
    rules: &SelectionRules,
    request: &GenerateRoutineRequest,
    restrictions: &Restrictions,
    selection: &Selection,
) -> Vec<String> {
    let mut notes: Vec<_> = restrictions
        .contraindications
        .iter()
        .map(|rule| rule.note.clone())
        .collect();
    for sensitivity in &restrictions.sensitivities {
        notes.push(describe_sensitivity(sensitivity, selection));
    }
    for (exclusion, prefix) in EXCLUSION_PREFIXES {
        notes.extend(
            format_excluded(selection, exclusion).map(|names| format!("{prefix}: {names}.")),
        );
    }
    notes.extend(describe_unserved_concerns(request, selection));
    notes.extend(
        request
            .analysis
            .map(|scores| describe_analysis(rules, scores)),
    );
    if selection.count_strong_treatments() > 0 {
        notes.push(GRADUAL_START_NOTE.to_owned());
    }
    notes
}

fn describe_sensitivity(sensitivity: &Sensitivity, selection: &Selection) -> String {
    let text = sensitivity.text;
    if !sensitivity.is_resolved {
        return format!(
            "We couldn’t interpret the sensitivity “{text}”, so this draft may not avoid it. \
             Check each product yourself."
        );
    }
    match format_excluded(selection, Exclusion::Sensitivity(text)) {
        Some(names) => {
            format!("Left out for the sensitivity “{text}”: {names}. Check labels for it too.")
        }
        None => format!("No active here matches “{text}”. Check each product’s full label for it."),
    }
}

fn describe_unserved_concerns(
    request: &GenerateRoutineRequest,
    selection: &Selection,
) -> Option<String> {
    let mut unserved = request.concerns.clone();
    for scheduled in &selection.scheduled {
        unserved.retain(|concern| !scheduled.treatment.benefits.contains_key(concern));
    }
    (!unserved.is_empty()).then(|| {
        format!(
            "No active targets {} yet, to keep the routine short and within this skin’s limits. \
             Review it in 6 to 8 weeks.",
            format_concerns(unserved)
        )
    })
}

fn describe_analysis(rules: &SelectionRules, scores: LatestScores) -> String {
    let elevated_scores = list_elevated_scores(rules, scores);
    if elevated_scores.is_empty() {
        return "The latest analysis scores are low, so they changed nothing.".to_owned();
    }
    let concerns = format_concerns(elevated_scores.into_iter().map(|(concern, _)| concern));
    format!("The latest analysis added weight to {concerns}.")
}

fn format_excluded(selection: &Selection, exclusion: Exclusion) -> Option<String> {
    let names: Vec<_> = selection
        .excluded
        .iter()
        .filter(|(_, cause)| *cause == exclusion)
        .map(|(product, _)| product.name.as_str())
        .collect();
    (!names.is_empty()).then(|| format_list(&names))
}

pub fn format_concerns(concerns: impl IntoIterator<Item = Concern>) -> String {
    let labels: Vec<_> = concerns.into_iter().map(Concern::label).collect();
    format_list(&labels)
}

/// Formats "a", "a and b" or "a, b and c".
fn format_list(items: &[&str]) -> String {
    match items {
        [leading @ .., last] if !leading.is_empty() => format!("{} and {last}", leading.join(", ")),
        _ => items.concat(),
    }
}
