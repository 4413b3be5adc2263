//! `POST /routines/generate` and the rule engine behind it.

mod drafts;
mod endpoint;
mod safety;
mod sensitivities;

use std::sync::LazyLock;

use lamella_server::routines::{DraftStep, RoutineDraft, RoutineEngine};
use serde_json::{Value, json};

const RULES_JSON: &str = include_str!("../../../../data/routine-rules.json");

static ENGINE: LazyLock<RoutineEngine> =
    LazyLock::new(|| RoutineEngine::from_rules_json(RULES_JSON).expect("rules are valid"));

/// Returns a request for normal skin with no concerns, with `overrides` applied.
fn build_request(overrides: Value) -> Value {
    let mut request =
        json!({"skinType": "normal", "concerns": [], "sensitivities": [], "contraindications": []});
    for (field, value) in overrides.as_object().expect("overrides is an object") {
        request[field] = value.clone();
    }
    request
}

fn generate_draft(overrides: Value) -> RoutineDraft {
    let request = serde_json::from_value(build_request(overrides)).expect("request is valid");
    ENGINE.generate_draft(&request)
}

fn has_any_active(step: &DraftStep, inci_names: &[&str]) -> bool {
    step.actives
        .iter()
        .any(|active| inci_names.contains(&active.as_str()))
}

fn includes_active(draft: &RoutineDraft, inci: &str) -> bool {
    let mut steps = draft.steps.iter().chain(&draft.botanical_options);
    steps.any(|step| has_any_active(step, &[inci]))
}

#[track_caller]
fn assert_note(draft: &RoutineDraft, expected_text: &str) {
    assert!(
        draft.notes.iter().any(|note| note.contains(expected_text)),
        "no note contains {expected_text:?}: notes={:?}",
        draft.notes
    );
}
