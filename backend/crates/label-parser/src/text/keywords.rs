//! Classes of words that are not ingredient names.

/// Words of marketing copy, directions, warnings and addresses.
#[rustfmt::skip]
pub fn is_prose_word(word: &str) -> bool {
    matches!(
        word,
        "the" | "to" | "for" | "with" | "that" | "this" | "these" | "which" | "while" | "when"
            | "your" | "you" | "our" | "we" | "it" | "its" | "is" | "are" | "be" | "has" | "have"
            | "in" | "on" | "by" | "into" | "if" | "not" | "may" | "can" | "will" | "please"
            | "help" | "helps" | "provides" | "supports" | "reduces" | "improves" | "protects"
            | "hydrates" | "soothes" | "moisturizes" | "nourishes" | "brightens" | "smooths"
            | "skin" | "hair" | "lips" | "eyes" | "face" | "look" | "appearance" | "wrinkles"
            | "apply" | "use" | "uses" | "rinse" | "avoid" | "keep" | "store" | "massage"
            | "directions" | "warning" | "warnings" | "caution" | "questions" | "read" | "show"
            | "made" | "dist" | "distributed" | "manufactured" | "formulated" | "tested"
            | "product" | "products" | "ingredient" | "ingredients"
            | "component" | "components" | "occurring" | "farming" | "issu" | "issus"
            | "dermatologist" | "lot" | "exp" | "www"
    )
}

/// Words that qualify a name without changing which ingredient it is.
#[rustfmt::skip]
pub fn is_qualifier(word: &str) -> bool {
    is_conjunction(word) || matches!(
        word,
        "organic" | "certified" | "natural" | "pure" | "wildcrafted" | "virgin" | "extra" | "raw"
            | "unrefined" | "cold" | "pressed" | "purified" | "deionized" | "distilled"
            | "filtered" | "vegan" | "usp" | "nano" | "non" | "micronized" | "purpose"
            | "purposes" | "sunscreen" | "refined" | "expeller" | "sustainable" | "fairtrade"
            | "contains"
    )
}

/// Word pairs that give the origin of an ingredient or its purpose on a Drug Facts panel.
pub fn is_descriptor(first: &str, second: &str) -> bool {
    matches!(
        (first, second),
        ("plant" | "vegetable" | "naturally", "derived" | "based")
            | (
                "wild" | "sustainably" | "ethically",
                "harvested" | "crafted" | "sourced"
            )
            | (
                "food" | "cosmetic" | "medical" | "pharmaceutical" | "therapeutic",
                "grade"
            )
            | ("fair", "trade")
            | ("non", "gmo")
            | ("skin" | "lip", "protectant" | "lightener")
            | ("acne", "treatment" | "medication")
            | ("external" | "topical", "analgesic")
            | ("anti", "itch" | "dandruff")
    )
}

/// Words that form a claim with "free" on their own, unlike the "oil" of "mineral oil free".
pub fn is_claim_subject(word: &str) -> bool {
    matches!(
        word,
        "cruelty"
            | "gluten"
            | "gmo"
            | "hexane"
            | "paraben"
            | "phthalate"
            | "preservative"
            | "silicone"
            | "sulfate"
            | "dye"
    )
}

pub fn is_water(word: &str) -> bool {
    matches!(word, "aqua" | "water")
}

pub fn is_conjunction(word: &str) -> bool {
    matches!(word, "and" | "or" | "nor" | "et" | "ou" | "ni")
}

/// Words that start a remark on the preceding name, as in "Fragrance from essential oils".
pub fn is_remark_start(word: &str) -> bool {
    matches!(word, "from" | "derived" | "as")
}

/// Words that make the slash-separated names before them the components of one ingredient.
pub fn is_compound_suffix(word: &str) -> bool {
    word.ends_with("polymer") || matches!(word, "ferment" | "esters" | "aminopropanediol")
}

/// Words that, with a number, are both a name ("PEG-75") and a prefix ("PEG-75 Lanolin").
pub fn is_polymer_prefix(word: &str) -> bool {
    matches!(word, "peg" | "ppg")
}

/// Matches the five digits of a Color Index number, with or without the "CI".
pub fn is_color_index(word: &str) -> bool {
    let digits = word.trim_start_matches("ci");
    digits.len() == 5 && digits.bytes().all(|byte| byte.is_ascii_digit())
}

/// Names that also combine with another name into a third: "Lanolin Alcohol", "Zinc PCA".
pub fn is_combining_name(word: &str) -> bool {
    matches!(word, "alcohol" | "glycol" | "pca")
}

/// Names that keep their meaning beside any unrecognized word.
pub fn is_standalone_name(word: &str) -> bool {
    matches!(word, "aqua" | "parfum" | "fragrance")
}
