//! Synonyms, translations and bracketed annotations.

use crate::support::{UNKNOWN, test_labels};

test_labels! {
    merges_synonyms_across_slashes: "AQUA/WATER/EAU, CERA ALBA/BEESWAX, PARFUM/FRAGRANCE"
        => ["Aqua", "Cera Alba", "Parfum"];
    ignores_a_bracketed_common_name: "Cocos Nucifera (Coconut) Oil*, Fragrance (Parfum). *Certified organic"
        => ["Cocos Nucifera Oil", "Parfum"];
    reads_a_plant_part_inside_the_brackets: "Aqua, Butyrospermum Parkii (Shea Butter)"
        => ["Aqua", "Butyrospermum Parkii Butter"];
    reads_a_common_name_before_the_inci_name: "Aqua, Coconut (Cocos Nucifera) Oil"
        => ["Aqua", "Cocos Nucifera Oil"];
    adds_no_ingredient_for_a_bracketed_alias: "Aqua, Tocopheryl Acetate (Vitamin E)"
        => ["Aqua", "Tocopheryl Acetate"];
    reports_bracketed_fragrance: "Aqua, Velmorine Blend (Fragrance)"
        => ["Aqua", UNKNOWN, "Parfum"];
    lists_bracketed_components: "Parfum (Limonene, Linalool)"
        => ["Parfum", "Limonene", "Linalool"];
    ignores_qualifiers: "Organic Cocos Nucifera Oil, Zinc Oxide [nano]"
        => ["Cocos Nucifera Oil", "Zinc Oxide"];
    lists_a_repeated_ingredient_once: "Aqua, Glycerin,\nGlycerin, Parfum"
        => ["Aqua", "Glycerin", "Parfum"];
    reads_an_unbracketed_common_name: "Aqua, Arachis Hypogaea Peanut Oil"
        => ["Aqua", "Arachis Hypogaea Oil"];
    keeps_a_bracketed_plant_part: "Aqua, Vitis Vinifera (Grape Seed) Extract"
        => ["Aqua", "Vitis Vinifera Seed Extract"];
    reads_an_essential_oil_by_its_oil_name: "Aqua, Peppermint Essential Oil"
        => ["Aqua", "Mentha Piperita Oil"];
    ignores_origin_descriptors: "Fair Trade Shea Butter, Plant-Derived Squalane, Medical Grade Lanolin"
        => ["Butyrospermum Parkii Butter", "Squalane", "Lanolin"];
}
