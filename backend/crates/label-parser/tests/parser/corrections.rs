//! Spelling corrections, and the names that must not be corrected.

use crate::support::{UNKNOWN, test_labels};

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
}
