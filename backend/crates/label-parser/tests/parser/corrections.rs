//! Spelling corrections, and the names that must not be corrected.

use label_parser::IngredientLibrary;

use crate::support::{LIBRARY, UNKNOWN, parse_names, test_labels};

test_labels! {
    corrects_ocr_substitutions: "Aqua, Ethylhexyiglycerin, Partum, Cl 19140"
        => ["Aqua", "Ethylhexylglycerin", "Parfum", "CI 19140"];
    keeps_an_unknown_entry: "Aqua, Velmorine Complex, Glycerin"
        => ["Aqua", UNKNOWN, "Glycerin"];
    never_corrects_a_number: "Aqua, Palmitoyl Tripeptide-1, Polysorbate 29"
        => ["Aqua", "Palmitoyl Tripeptide-1", UNKNOWN];
    keeps_similar_names_distinct: "Methylparaben, Ethylparaben, Sodium Lauryl Sulfate, Sodium Laureth Sulfate"
        => ["Methylparaben", "Ethylparaben", "Sodium Lauryl Sulfate", "Sodium Laureth Sulfate"];
    corrects_transposed_letters: "Aqua, Butylene Gylcol"
        => ["Aqua", "Butylene Glycol"];
    reads_british_spellings: "Aqua, Sodium Laureth Sulphate"
        => ["Aqua", "Sodium Laureth Sulfate"];
    splits_words_that_ocr_merged: "AQUA, ETHYLHEXYL SALICYLATEGLYCERIN"
        => ["Aqua", "Ethylhexyl Salicylate", "Glycerin"];
    never_corrects_a_chemical_suffix: "Aqua, Sodium Lauryl Sulfite"
        => ["Aqua", UNKNOWN];
    never_corrects_a_chemical_stem: "Aqua, Ethylisothiazolinone"
        => ["Aqua", UNKNOWN];
    never_matches_the_end_of_an_unknown_name: "Aqua, Velmoryl Dimethicone"
        => ["Aqua", UNKNOWN];
    never_splits_an_unknown_copolymer: "Aqua, Dimethicone/Velmorine Copolymer"
        => ["Aqua", UNKNOWN];
    never_splits_an_unknown_peg_derivative: "Aqua, PEG-8 Squalane"
        => ["Aqua", UNKNOWN];
    recovers_names_in_damaged_text: "AQUA, HYDROGENATED COC\nGLICERDES, SQUALANE,\nENOXYETHANOL, TALC"
        => ["Aqua", "Hydrogenated Coco-Glycerides", "Squalane", "Phenoxyethanol", "Talc"];
    recovers_no_names_in_clean_text: "Aqua, Squalane, Enoxyethanol, Talc"
        => ["Aqua", "Squalane", UNKNOWN, "Talc"];
    corrects_a_first_letter_of_similar_shape: "Aqua, Ceraniol"
        => ["Aqua", "Geraniol"];
    never_splits_a_misspelling_into_another_name: "Aqua Glycerin Niacinimide Talc"
        => ["Aqua", "Glycerin", "Niacinamide", "Talc"];
}

/// Each is a few edits away from the name of another ingredient.
const CONFUSABLE_NAMES: [&str; 8] = [
    "Simethicone",
    "Citronellol",
    "Thioglycolic Acid",
    "Diazolidinyl Urea",
    "Diethanolamine",
    "Propylparaben",
    "Sucralose",
    "Castanea Sativa Seed Extract",
];

fn build_library_without_confusable_names() -> IngredientLibrary {
    let mut ingredients = LIBRARY.ingredients().to_vec();
    ingredients.retain(|ingredient| !CONFUSABLE_NAMES.contains(&ingredient.inci.as_str()));
    IngredientLibrary::new(ingredients)
}

#[test]
fn keeps_an_unlisted_name_unknown_in_clean_text() {
    let library = build_library_without_confusable_names();

    for name in CONFUSABLE_NAMES {
        let names = parse_names(&library, &format!("Aqua, {name}, Talc"));
        assert_eq!(names, ["Aqua", UNKNOWN, "Talc"], "name={name}");
    }
}

#[test]
fn keeps_an_unlisted_name_unknown_in_damaged_text() {
    let library = build_library_without_confusable_names();

    for name in CONFUSABLE_NAMES {
        let names = parse_names(&library, &format!("Aqua,\nPartum, {name},\nTalc"));
        assert_eq!(names, ["Aqua", "Parfum", UNKNOWN, "Talc"], "name={name}");
    }
}
