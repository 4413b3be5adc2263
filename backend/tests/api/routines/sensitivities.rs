use serde_json::json;

use super::{assert_note, generate_draft, includes_active};

#[track_caller]
fn assert_omits(concern: &str, sensitivity: &str, inci: &str) {
    let baseline = generate_draft(json!({"concerns": [concern]}));
    let draft = generate_draft(json!({"concerns": [concern], "sensitivities": [sensitivity]}));
    assert!(includes_active(&baseline, inci), "baseline lacks {inci}");
    assert!(
        !includes_active(&draft, inci),
        "{sensitivity:?} did not omit {inci}"
    );
}

#[test]
fn a_name_matches_however_it_is_typed() {
    for text in [
        "Niacinamide",
        "  NIACINAMIDE. ",
        "níacinamide",
        "allergic to niacinamide",
    ] {
        assert_omits("oiliness", text, "Niacinamide");
    }
}

#[test]
fn an_alias_omits_its_ingredient() {
    assert_omits("oiliness", "vitamin B-3", "Niacinamide");
}

#[test]
fn a_common_name_omits_its_ingredient() {
    assert_omits("dehydration", "hyaluronic acid", "Sodium Hyaluronate");
}

#[test]
fn a_group_term_omits_the_members_of_the_group() {
    assert_omits("uneven_texture", "AHAs", "Lactic Acid");
}

#[test]
fn botanical_options_respect_sensitivities() {
    assert_omits("dryness", "oats", "Colloidal Oatmeal");
}

#[test]
fn a_name_inside_a_sentence_is_omitted() {
    assert_omits("fine_lines", "retinol makes me peel", "Retinol");
}

#[test]
fn an_omitted_treatment_is_reported_with_its_cause() {
    let draft = generate_draft(json!({"concerns": ["fine_lines"], "sensitivities": ["Retinoids"]}));
    assert_note(&draft, "Left out for the sensitivity “Retinoids”: Retinol");
}

#[test]
fn an_unresolved_sensitivity_is_reported() {
    for text in ["that blue cream", "???", "allergies"] {
        let draft = generate_draft(json!({"sensitivities": [text]}));
        assert_note(
            &draft,
            &format!("couldn’t interpret the sensitivity “{text}”"),
        );
    }
}

#[test]
fn sunscreen_names_no_filter_when_each_is_a_sensitivity() {
    let draft = generate_draft(json!({"sensitivities": ["zinc", "chemical sunscreens"]}));
    let sunscreen = draft
        .steps
        .iter()
        .find(|step| step.action == "Protect")
        .unwrap();
    assert!(sunscreen.actives.is_empty());
}
