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
}
