//! States the safety table a second time, independently of `data/routine-rules.json`.

use std::collections::HashSet;
use std::sync::LazyLock;

use lamella_server::routines::{DraftStep, RoutineDraft, TimeOfDay};
use proptest::prelude::*;
use proptest::sample::subsequence;
use proptest::test_runner::RngSeed;
use regex_lite::Regex;
use serde_json::{Value, json};

use super::{generate_draft, includes_active};

const SKIN_TYPES: [&str; 5] = ["dry", "oily", "combination", "normal", "sensitive"];
#[rustfmt::skip]
const CONCERNS: [&str; 12] = [
    "breakouts", "congestion", "redness", "dryness", "dehydration", "oiliness", "dullness",
    "dark_spots", "uneven_texture", "fine_lines", "loss_of_firmness", "sensitivity",
];

/// Lowercase fragments of a step's product, action or actives.
type Fragments = &'static [&'static str];

const RETINOID: Fragments = &["retin", "adapalene", "tazarotene"];
const ACID: Fragments = &[
    "glycolic",
    "lactic",
    "mandelic",
    "salicylic",
    "gluconolactone",
];
const OTHER_EXFOLIANT: Fragments = &["exfolia", "enzyme", "papain", "scrub", "peel"];
const SALICYLIC_ACID: Fragments = &["salicyl"];
const BENZOYL_PEROXIDE: Fragments = &["benzoyl peroxide"];
const PRESCRIPTION: Fragments = &["tretinoin", "tazarotene", "adapalene", "hydroquinone"];

#[rustfmt::skip]
const OMISSIONS: [(&str, &[Fragments]); 5] = [
    ("pregnant_or_nursing", &[RETINOID, &["hydroquinone", "arbutin"], SALICYLIC_ACID]),
    ("recent_isotretinoin", &[RETINOID, ACID, OTHER_EXFOLIANT, BENZOYL_PEROXIDE]),
    ("prescription_retinoid", &[RETINOID, ACID]),
    ("recent_procedure", &[RETINOID, ACID, OTHER_EXFOLIANT, &["ascorbic acid"]]),
    ("aspirin_allergy", &[SALICYLIC_ACID, &["willow", "salix"]]),
];
#[rustfmt::skip]
const SENSITIVITIES: [(&str, &[&str]); 9] = [
    ("retinoids", &["Retinol"]),
    ("AHA", &["Lactic Acid", "Mandelic Acid", "Salicylic Acid", "Gluconolactone"]),
    ("aspirin", &["Salicylic Acid"]),
    ("vitamin C", &["Ascorbic Acid", "Sodium Ascorbyl Phosphate"]),
    ("nicotinamide", &["Niacinamide"]),
    ("azelaic", &["Azelaic Acid"]),
    ("glycerine", &["Glycerin"]),
    ("zinc", &["Zinc Oxide"]),
    ("green tea", &["Camellia Sinensis Leaf Extract"]),
];

/// The app's disease filter, read from its source so that the two cannot diverge.
static DISEASE_PATTERN: LazyLock<Regex> = LazyLock::new(|| {
    let source = include_str!("../../../../mobile/lib/diseaseFilter.ts");
    let (_, list) = source
        .split_once("DISEASE_PATTERNS = [")
        .expect("the list starts");
    let (list, _) = list.split_once("\n];").expect("the list ends");
    // `regex_lite` has no lookahead. Without this exception the pattern only matches more.
    let list = list.replace("(?!diagnosis|prognosis)", "");
    let patterns: Vec<_> = list.split('\'').skip(1).step_by(2).collect();
    Regex::new(&format!(r"(?i)\b({})(e?s)?\b", patterns.join("|"))).expect("patterns compile")
});

fn describe_step(step: &DraftStep) -> String {
    format!(
        "{} {} {}",
        step.product,
        step.action,
        step.actives.join(" ")
    )
    .to_lowercase()
}

fn contains_any(description: &str, classes: &[Fragments]) -> bool {
    classes
        .iter()
        .copied()
        .flatten()
        .any(|fragment| description.contains(fragment))
}

fn assert_omissions(draft: &RoutineDraft, omitted_classes: &[Fragments], request: &Value) {
    for description in draft
        .steps
        .iter()
        .chain(&draft.botanical_options)
        .map(describe_step)
    {
        assert!(
            !contains_any(&description, omitted_classes),
            "step={description}, request={request}"
        );
    }
}

fn assert_no_conflicts(draft: &RoutineDraft, request: &Value) {
    let descriptions: Vec<_> = draft.steps.iter().map(describe_step).collect();
    let list_steps = |classes: &[Fragments]| -> Vec<&DraftStep> {
        let pairs = draft.steps.iter().zip(&descriptions);
        pairs
            .filter(|(_, text)| contains_any(text, classes))
            .map(|(step, _)| step)
            .collect()
    };
    let exfoliants = list_steps(&[ACID, OTHER_EXFOLIANT]);
    let conflicts = [
        (
            &list_steps(&[RETINOID]),
            &list_steps(&[ACID, BENZOYL_PEROXIDE]),
        ),
        (&exfoliants, &exfoliants),
    ];
    for (steps, others) in conflicts {
        let has_overlap = steps
            .iter()
            .any(|step| others.iter().any(|other| has_schedule_overlap(step, other)));
        assert!(!has_overlap, "conflict: request={request}");
    }
}

fn has_schedule_overlap(step: &DraftStep, other: &DraftStep) -> bool {
    step.time == other.time
        && step.order != other.order
        && step.weekdays.iter().any(|day| other.weekdays.contains(day))
}

fn assert_step_order(draft: &RoutineDraft, request: &Value) {
    for (time, last_action) in [(TimeOfDay::Am, "Protect"), (TimeOfDay::Pm, "Moisturize")] {
        let steps: Vec<_> = draft
            .steps
            .iter()
            .filter(|step| step.time == time)
            .collect();
        assert!(
            steps.iter().map(|step| step.order).eq(1..=steps.len()),
            "request={request}"
        );
        assert_eq!(steps[0].action, "Cleanse", "request={request}");
        assert_eq!(
            steps[steps.len() - 1].action,
            last_action,
            "request={request}"
        );
    }
}

/// Checks `request` with every skin type and every set of contraindications.
fn assert_all_profiles(mut request: Value, omitted_actives: &[&str]) {
    let mut texts = HashSet::new();
    for bitmask in 0..1 << OMISSIONS.len() {
        let rows = OMISSIONS
            .iter()
            .enumerate()
            .filter(|(index, _)| bitmask >> index & 1 == 1);
        let (contraindications, mut classes): (Vec<_>, Vec<_>) = rows.map(|(_, row)| *row).unzip();
        classes.push(&[PRESCRIPTION]);
        request["contraindications"] = json!(contraindications);
        for skin_type in SKIN_TYPES {
            request["skinType"] = json!(skin_type);
            let draft = generate_draft(request.clone());
            assert_omissions(&draft, &classes.concat(), &request);
            assert_no_conflicts(&draft, &request);
            assert_step_order(&draft, &request);
            for inci in omitted_actives {
                assert!(
                    !includes_active(&draft, inci),
                    "inci={inci}, request={request}"
                );
            }
            let steps = draft.steps.into_iter().chain(draft.botanical_options);
            texts.extend(steps.flat_map(|step| [step.product, step.reason, step.instructions]));
            texts.extend(draft.notes);
        }
    }
    for text in texts {
        assert!(
            !DISEASE_PATTERN.is_match(&text),
            "names a disease: text={text}"
        );
        assert!(
            !text.to_lowercase().contains("safe"),
            "claims safety: text={text}"
        );
    }
}

#[test]
fn the_disease_pattern_is_read_from_the_app() {
    for name in ["Acne", "rosacea", "dermatitis", "PCOS"] {
        assert!(DISEASE_PATTERN.is_match(name), "name={name}");
    }
}

#[test]
fn no_text_in_the_rules_names_a_disease() {
    assert_eq!(DISEASE_PATTERN.find(super::RULES_JSON), None);
}

#[test]
fn no_draft_for_a_single_concern_breaks_a_safety_rule() {
    for concern in CONCERNS {
        assert_all_profiles(json!({"concerns": [concern]}), &[]);
    }
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 32,
        rng_seed: RngSeed::Fixed(20_270_109),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn no_draft_breaks_a_safety_rule_or_names_a_disease(
        concerns in subsequence(CONCERNS.to_vec(), 0..=CONCERNS.len()),
        sensitivities in subsequence(SENSITIVITIES.to_vec(), 0..=4),
        scores in proptest::option::of([0..=100_u8, 0..=100, 0..=100]),
    ) {
        let (texts, omitted_actives): (Vec<_>, Vec<_>) = sensitivities.into_iter().unzip();
        let analysis = scores.map(|[congestion, photodamage, aging]| {
            json!({"congestion": congestion, "photodamage": photodamage, "aging": aging})
        });
        let request = json!({"concerns": concerns, "sensitivities": texts, "analysis": analysis});
        assert_all_profiles(request, &omitted_actives.concat());
    }
}
