//! Text that OCR clipped, misread or mixed with other text.

use crate::support::{UNKNOWN, test_labels};

test_labels! {
    recovers_a_clipped_line_end: "Aqua, Glycerin, Fragra\nLimonene, Talc,\nMica"
        => ["Aqua", "Glycerin", "Parfum", "Limonene", "Talc", "Mica"];
    recovers_a_clipped_line_start: "Aqua, Glycerin,\ngrance, Talc,\nMica"
        => ["Aqua", "Glycerin", "Parfum", "Talc", "Mica"];
    splits_names_that_a_clipped_line_joined: "Aqua, Cetearyl Alco\nDimethicone, Talc,\nMica"
        => ["Aqua", "Cetearyl Alcohol", "Dimethicone", "Talc", "Mica"];
    keeps_an_ambiguous_clipped_name_unknown: "Aqua, Glycerin, Dimethic\nLimonene, Talc,\nMica"
        => ["Aqua", "Glycerin", UNKNOWN, "Limonene", "Talc", "Mica"];
    reads_rn_as_m: "Aqua, Dirnethicone, Parfurn"
        => ["Aqua", "Dimethicone", "Parfum"];
    reads_punctuation_as_a_letter: "Aqua, Cety! Alcohol, Lano|in, Talc"
        => ["Aqua", "Cetyl Alcohol", "Lanolin", "Talc"];
    reads_cyrillic_homoglyphs: "AQUA, \u{422}\u{410}L\u{421}"
        => ["Aqua", "Talc"];
    finds_a_name_after_a_damaged_one: "Aqua, Xqzzy,\nEvtrp Olrao Extract Limonene,\nTalc"
        => ["Aqua", UNKNOWN, UNKNOWN, "Limonene", "Talc"];
    never_matches_the_end_of_a_misread_name: "Aqua, Xqzzy,\nTalc, Hxqvzl Cinnamal,\nMica"
        => ["Aqua", UNKNOWN, "Talc", UNKNOWN, "Mica"];
    keeps_the_last_name_after_a_misread_comma: "Aqua, Glycerin, Mica. Parfum\nMade in France"
        => ["Aqua", "Glycerin", "Mica", "Parfum"];
    keeps_an_unknown_entry_after_a_misread_comma: "Aqua, Glycerin, Mica. Velmorine Extract"
        => ["Aqua", "Glycerin", "Mica", UNKNOWN];
    keeps_a_name_after_a_sentence_from_another_column: "Aqua, Glycerin, Mica.\nAvoid eyes. Methylparaben"
        => ["Aqua", "Glycerin", "Mica", "Methylparaben"];
    keeps_a_short_remainder_with_an_unknown_entry: "Aqua, Glycerin, Mica. Avoid eyes. Parfum, Limonene, Velmorine"
        => ["Aqua", "Glycerin", "Mica", "Parfum", "Limonene", UNKNOWN];
}
