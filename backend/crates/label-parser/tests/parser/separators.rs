//! Separators, line wraps and notation.

use crate::support::{UNKNOWN, test_labels};

test_labels! {
    ignores_a_final_period: "Aqua, Glycerin, Parfum."
        => ["Aqua", "Glycerin", "Parfum"];
    splits_at_bullets: "Aqua • Kaolin • Parfum"
        => ["Aqua", "Kaolin", "Parfum"];
    splits_at_periods: "Aqua. Stearic Acid. Dimethicone."
        => ["Aqua", "Stearic Acid", "Dimethicone"];
    reads_one_name_per_line: "Aqua\r\nNiacinamide\r\n\r\nPanthenol\r\n"
        => ["Aqua", "Niacinamide", "Panthenol"];
    keeps_a_comma_inside_a_name: "Water, 1,2-Hexanediol, Allantoin"
        => ["Aqua", "1,2-Hexanediol", "Allantoin"];
    keeps_a_slash_inside_a_name: "Caprylic/Capric Triglyceride, Acrylates/C10-30 Alkyl Acrylate Crosspolymer"
        => ["Caprylic/Capric Triglyceride", "Acrylates/C10-30 Alkyl Acrylate Crosspolymer"];
    joins_a_name_across_lines: "Aqua, Cetearyl\nAlcohol, Glycerin, Phenoxy-\nethanol"
        => ["Aqua", "Cetearyl Alcohol", "Glycerin", "Phenoxyethanol"];
    restores_a_missing_comma: "Aqua, Glycerin Butylene Glycol, Tocopherol"
        => ["Aqua", "Glycerin", "Butylene Glycol", "Tocopherol"];
    splits_at_semicolons: "Aqua; Alcohol Denat.; Parfum"
        => ["Aqua", "Alcohol Denat.", "Parfum"];
    splits_at_a_final_conjunction: "water, glycerin and parfum"
        => ["Aqua", "Glycerin", "Parfum"];
    reads_a_numbered_list: "1. Aqua\n2. Polysorbate 20\n3. 1,2-Hexanediol"
        => ["Aqua", "Polysorbate 20", "1,2-Hexanediol"];
    reads_a_list_without_separators: "Aqua Glycerin Velmorine Complex Parfum"
        => ["Aqua", "Glycerin", UNKNOWN, "Parfum"];
    keeps_unknown_lines_apart: "Aqua\nVelmorine\nZorbium Complex\nGlycerin"
        => ["Aqua", UNKNOWN, UNKNOWN, "Glycerin"];
    removes_a_stray_comma: "Aqua, Diazolidinyl, Urea"
        => ["Aqua", "Diazolidinyl Urea"];
    splits_adjacent_numbers: "Laureth-7,1,2-Hexanediol"
        => ["Laureth-7", "1,2-Hexanediol"];
    ignores_a_percentage_with_a_decimal_comma: "Aqua, Zinc Oxide 9,5 % w/w, Talc"
        => ["Aqua", "Zinc Oxide", "Talc"];
    expands_a_series_of_color_numbers: "Talc, CI 77491/77492"
        => ["Talc", "CI 77491", "CI 77492"];
    reads_us_color_names: "Aqua, FD&C Yellow No. 5, Ext. D&C Violet No. 2"
        => ["Aqua", "CI 19140", "CI 60730"];
    reads_a_color_index_with_periods: "Talc, C.I. 77491"
        => ["Talc", "CI 77491"];
    ignores_the_metal_of_a_lake: "Talc, FD&C Blue #1 Al Lake"
        => ["Talc", "CI 42090"];
    ignores_html_entities: "Aqua,&nbsp;Limonene &amp; Parfum"
        => ["Aqua", "Limonene", "Parfum"];
}
