//! Headings, claims and other text around the list.

use crate::support::{UNKNOWN, test_labels};

test_labels! {
    skips_a_heading: "INGREDIENTS (INCI): aqua, glycerin, squalane"
        => ["Aqua", "Glycerin", "Squalane"];
    reads_active_and_inactive_ingredients: "Active ingredients: Avobenzone 3%, Zinc Oxide (9.5%). Inactive ingredients: Water, Glycerin"
        => ["Avobenzone", "Zinc Oxide", "Aqua", "Glycerin"];
    reads_a_may_contain_section: "Talc, Dimethicone [+/- May contain: CI 77491, CI 19140]"
        => ["Talc", "Dimethicone", "CI 77491", "CI 19140"];
    skips_a_formulated_without_claim: "Aqua, Glycerin, Squalane. Formulated without fragrance, mineral oil or parabens."
        => ["Aqua", "Glycerin", "Squalane"];
    skips_a_free_suffix_claim: "Aqua, Glycerin, Fragrance-free"
        => ["Aqua", "Glycerin"];
    skips_an_enumeration_before_free: "Aqua, Glycerin. Talc, lanolin and fragrance free."
        => ["Aqua", "Glycerin"];
    skips_an_enumeration_after_no: "Aqua, Glycerin. No fragrance, lanolin or mineral\noil."
        => ["Aqua", "Glycerin"];
    skips_a_zero_percent_claim: "Aqua, Glycerin. 0% alcohol, 0% parfum"
        => ["Aqua", "Glycerin"];
    skips_a_column_of_absent_ingredients: "Free from:\nTalc\nFragrance\n\nAqua, Glycerin"
        => ["Aqua", "Glycerin"];
    keeps_the_list_after_a_claim: "No parabens\nGlycerin, Parfum"
        => ["Glycerin", "Parfum"];
    skips_marketing_that_names_ingredients: "-Retinol: Smooths the look of lines.\n\nAqua, Glycerin"
        => ["Aqua", "Glycerin"];
    skips_a_title_and_an_address: "Daily Cream\nWater, Glycerin, Parfum\nDistributed by Acme, Austin, TX"
        => ["Aqua", "Glycerin", "Parfum"];
    skips_a_net_content_line: "Aqua, Glycerin, Parfum\n50 ml e 1.7 fl oz"
        => ["Aqua", "Glycerin", "Parfum"];
    skips_the_warnings_of_a_drug_facts_panel: "Active ingredient\nZinc Oxide 20%.\nAvoid eyes.\nInactive ingredients water, talc"
        => ["Zinc Oxide", "Aqua", "Talc"];
    keeps_unknown_entries_at_both_ends: "Velmorine, Aqua, Glycerin, Skin Renewal Complex"
        => [UNKNOWN, "Aqua", "Glycerin", UNKNOWN];
    keeps_the_name_before_a_claim: "Aqua, Glycerin, Fragrance Cruelty Free"
        => ["Aqua", "Glycerin", "Parfum"];
    keeps_the_line_before_a_claim: "Aqua, Glycerin,\nLanolin, Fragrance, Vegan and Cruelty Free"
        => ["Aqua", "Glycerin", "Lanolin", "Parfum"];
    keeps_the_names_around_a_free_adjective: "Squalane, Lanolin and Phthalate-Free Fragrance"
        => ["Squalane", "Lanolin", "Parfum"];
    keeps_the_name_before_free_shipping: "Aqua, Fragrance\nFree shipping on orders"
        => ["Aqua", "Parfum"];
    keeps_a_list_with_a_conjunction_after_a_claim: "Without parabens, sulfates\nGlycerin, Lanolin and Parfum"
        => ["Glycerin", "Lanolin", "Parfum"];
    skips_an_enumeration_with_an_ampersand: "Aqua, Glycerin. Lanolin, fragrance & paraben free"
        => ["Aqua", "Glycerin"];
    skips_an_enumeration_with_a_slash: "Aqua, Glycerin. Fragrance/Paraben Free"
        => ["Aqua", "Glycerin"];
    skips_an_enumeration_after_not: "Aqua, Glycerin. What is not: Fragrance, Lanolin, Talc"
        => ["Aqua", "Glycerin"];
    skips_a_spanish_claim: "Agua, Glicerina. Sin perfume, sin alcohol."
        => ["Aqua", "Glycerin"];
    skips_an_allergy_warning: "Aqua, Glycerin. Do not use if allergic to talc, lanolin or retinol."
        => ["Aqua", "Glycerin"];
    skips_the_purposes_of_a_drug_facts_panel: "Active ingredients\nPetrolatum 41%....Skin protectant\nDimethicone 1%....Skin protectant\nInactive ingredients lanolin"
        => ["Petrolatum", "Dimethicone", "Lanolin"];
    skips_any_purpose_after_a_dot_leader: "Menthol 1%....Relief for the lips\nPhenol 0.4%....Relief for the skin\nInactive ingredients talc"
        => ["Menthol", "Phenol", "Talc"];
    skips_the_wrapped_last_word_of_a_claim: "Aqua, Glycerin. Made without talc or added\nfragrance."
        => ["Aqua", "Glycerin"];
    skips_drug_facts_sections_without_periods: "Active ingredient\nZinc Oxide 20%\nDirections • apply daily\nInactive ingredients talc"
        => ["Zinc Oxide", "Talc"];
    keeps_an_unknown_active_ingredient: "Active ingredient: Velmorazole 1%. Avoid eyes. Inactive ingredients: water, talc"
        => [UNKNOWN, "Aqua", "Talc"];
    keeps_an_unknown_entry_before_an_address: "Aqua, Talc, Velmorine Complex\nDistributed by Acme Labs"
        => ["Aqua", "Talc", UNKNOWN];
    keeps_a_name_inside_prose_as_unknown: "Daily cream for dry skin Lanolin, Talc, Mica"
        => [UNKNOWN, "Talc", "Mica"];
    keeps_an_abbreviation_as_unknown: "Aqua, Q99, Talc"
        => ["Aqua", UNKNOWN, "Talc"];
    reads_a_name_before_a_lot_number: "Aqua, Coumarin LOT 4A221"
        => ["Aqua", "Coumarin"];
    reads_fragrance_before_any_text: "Aqua, Fragrance Acme Labs"
        => ["Aqua", "Parfum", UNKNOWN];
    reads_an_allergen_in_a_footnote: "Aqua, Glycerin. *Occurring in the oil: Linalool"
        => ["Aqua", "Glycerin", "Linalool"];
    reads_a_bilingual_heading: "Non-medicinal ingredients / Ingrédients non médicinaux : Aqua, Talc"
        => ["Aqua", "Talc"];
    reads_a_heading_without_punctuation: "Daily Cream Ingredients Water, Talc"
        => ["Aqua", "Talc"];
    reads_a_full_list_heading: "Full Ingredient List Glycerin, Talc"
        => ["Glycerin", "Talc"];
    reads_a_may_also_contain_heading: "Talc, May also contain: Mica"
        => ["Talc", "Mica"];
}
