use lamella_server::routines::{RoutineDraft, RoutineEngine};
use serde_json::json;

use super::{RULES_JSON, assert_note, build_request, generate_draft, includes_active};

fn list_start_days(draft: &RoutineDraft) -> Vec<(&str, usize)> {
    let steps = draft.steps.iter().filter(|step| step.weekdays.len() < 7);
    steps
        .map(|step| (step.actives[0].as_str(), step.start_after_days))
        .collect()
}

fn get_load_error(rules_json: &str) -> String {
    let error = RoutineEngine::from_rules_json(rules_json).err();
    format!("{:#}", error.expect("rules are rejected"))
}

#[test]
fn skin_without_concerns_gets_only_the_basics() {
    let draft = generate_draft(json!({}));
    let actions: Vec<_> = draft.steps.iter().map(|step| &step.action).collect();
    assert_eq!(
        actions,
        ["Cleanse", "Moisturize", "Protect", "Cleanse", "Moisturize"]
    );
}

#[test]
fn the_cleanser_follows_the_skin_type() {
    for (skin_type, expected) in [
        ("dry", "Cream cleanser"),
        ("oily", "Gentle foaming cleanser"),
    ] {
        assert_eq!(
            generate_draft(json!({"skinType": skin_type})).steps[0].product,
            expected
        );
    }
}

#[test]
fn unrelated_concerns_each_get_an_active() {
    let draft =
        generate_draft(json!({"concerns": ["breakouts", "dehydration", "loss_of_firmness"]}));
    for inci in ["Salicylic Acid", "Sodium Hyaluronate", "Retinol"] {
        assert!(includes_active(&draft, inci), "missing active: inci={inci}");
    }
}

#[test]
fn a_reason_names_the_concerns_that_the_step_serves() {
    let draft = generate_draft(json!({"concerns": ["dark_spots", "breakouts"]}));
    let expected = "For breakouts and dark spots. Azelaic acid";
    assert!(
        draft
            .steps
            .iter()
            .any(|step| step.reason.starts_with(expected))
    );
}

#[test]
fn strong_actives_start_two_weeks_apart() {
    let draft = generate_draft(json!({"concerns": ["fine_lines", "breakouts"]}));
    assert_eq!(
        list_start_days(&draft),
        [("Salicylic Acid", 14), ("Retinol", 0)]
    );
}

#[test]
fn sensitive_skin_gets_one_mild_strong_active_after_two_weeks() {
    let draft =
        generate_draft(json!({"skinType": "sensitive", "concerns": ["fine_lines", "breakouts"]}));
    assert_eq!(list_start_days(&draft), [("Azelaic Acid", 14)]);
    assert_note(&draft, "reacts easily: Retinol");
}

#[test]
fn a_contraindicated_active_is_replaced_and_explained() {
    let draft = generate_draft(
        json!({"concerns": ["fine_lines"], "contraindications": ["pregnant_or_nursing"]}),
    );
    assert!(includes_active(&draft, "Palmitoyl Tripeptide-1"));
    assert_note(&draft, "Left out during pregnancy or nursing: retinoids");
}

#[test]
fn a_concern_without_an_active_is_reported() {
    let draft = generate_draft(
        json!({"concerns": ["loss_of_firmness"], "sensitivities": ["retinol", "vitamin C", "peptides"]}),
    );
    assert_note(&draft, "No active targets loss of firmness");
}

#[test]
fn an_elevated_analysis_score_adds_a_concern() {
    let draft =
        generate_draft(json!({"analysis": {"congestion": 34, "photodamage": 33, "aging": 0}}));
    assert!(includes_active(&draft, "Salicylic Acid"));
    assert_note(&draft, "added weight to congestion.");
}

#[test]
fn the_best_botanical_option_comes_first() {
    let draft = generate_draft(json!({"concerns": ["redness"]}));

    assert_eq!(draft.botanical_options[0].product, "Centella serum");
}

#[test]
fn a_botanical_option_states_its_evidence() {
    let draft = generate_draft(json!({"concerns": ["redness"]}));

    assert_eq!(
        draft.botanical_options[0].reason,
        "For redness. Limited evidence, from small trials."
    );
}

#[test]
fn conflicts_are_avoided_when_edited_rules_put_two_actives_on_one_night() {
    let rules_json = RULES_JSON.replace("[3, 6]", "[1, 4]");
    let engine = RoutineEngine::from_rules_json(&rules_json).unwrap();
    let request = build_request(json!({"concerns": ["fine_lines", "breakouts"]}));

    let draft = engine.generate_draft(&serde_json::from_value(request).unwrap());

    assert!(includes_active(&draft, "Retinol"));
    assert!(!includes_active(&draft, "Salicylic Acid"));
}

#[test]
fn rules_with_a_misspelled_ingredient_are_rejected() {
    let error = get_load_error(&RULES_JSON.replace("\"Retinol\"", "\"Retinoll\""));
    assert!(error.contains("inci=Retinoll"), "error={error}");
}

#[test]
fn rules_with_an_undefined_class_are_rejected() {
    let error = get_load_error(&RULES_JSON.replace("\"willow_bark\":", "\"willow\":"));
    assert!(error.contains("id=willow_bark"), "error={error}");
}
