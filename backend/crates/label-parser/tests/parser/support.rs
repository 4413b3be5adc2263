use std::sync::LazyLock;

use label_parser::{IngredientLibrary, parse_label};

pub const UNKNOWN: &str = "Unknown";

pub static LIBRARY: LazyLock<IngredientLibrary> = LazyLock::new(|| {
    let ingredients = serde_json::from_str(include_str!("../../../../../data/ingredients.json"))
        .expect("data/ingredients.json should match the Ingredient schema");
    IngredientLibrary::new(ingredients)
});

/// Returns the INCI name, or `UNKNOWN`, of each entry in `text`.
pub fn parse_names<'a>(library: &'a IngredientLibrary, text: &str) -> Vec<&'a str> {
    let entries = parse_label(library, text).expect("text should contain an ingredient list");
    entries
        .iter()
        .map(|entry| {
            entry
                .ingredient
                .map_or(UNKNOWN, |ingredient| &ingredient.inci)
        })
        .collect()
}

/// Declares one test for each `name: text => expected names;` row.
macro_rules! test_labels {
    ($($name:ident: $text:expr => $expected_names:expr;)*) => {$(
        #[test]
        fn $name() {
            let names = $crate::support::parse_names(&$crate::support::LIBRARY, $text);
            assert_eq!(names, $expected_names);
        }
    )*};
}
pub(crate) use test_labels;
