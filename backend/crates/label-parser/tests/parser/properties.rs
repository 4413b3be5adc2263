//! Properties that hold across the library and for arbitrary text.

use label_parser::{IngredientLibrary, parse_label};
use proptest::prelude::*;
use proptest::sample::{select, subsequence};
use proptest::test_runner::RngSeed;

use crate::support::{LIBRARY, UNKNOWN, parse_names};

/// The library lists the most frequently printed names first.
const FREQUENT_NAME_COUNT: usize = 1_000;

fn generate_names() -> impl Strategy<Value = Vec<&'static str>> {
    let ingredients = &LIBRARY.ingredients()[..FREQUENT_NAME_COUNT];
    let names: Vec<&str> = ingredients
        .iter()
        .map(|ingredient| ingredient.inci.as_str())
        .collect();
    subsequence(names, 2..20).prop_shuffle()
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 128,
        rng_seed: RngSeed::Fixed(5),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn any_separator_gives_the_names_in_order(
        names in generate_names(),
        separator in select(&[", ", " , ", "; ", " • ", " | ", ". ", "\t", "\n", ",\r\n"]),
    ) {
        prop_assert_eq!(parse_names(&LIBRARY, &names.join(separator)), names);
    }

    #[test]
    fn letter_case_does_not_change_the_result(names in generate_names()) {
        let text = names.join(", ");

        prop_assert_eq!(&parse_names(&LIBRARY, &text.to_uppercase()), &names);
        prop_assert_eq!(&parse_names(&LIBRARY, &text.to_lowercase()), &names);
    }

    #[test]
    fn line_wrapping_does_not_change_the_result(
        names in generate_names(),
        words_per_line in 2..8_usize,
    ) {
        let text = names.join(", ");
        let words: Vec<&str> = text.split(' ').collect();
        let lines: Vec<String> = words.chunks(words_per_line).map(|line| line.join(" ")).collect();

        prop_assert_eq!(parse_names(&LIBRARY, &lines.join("\n")), names);
    }

    #[test]
    fn an_unknown_entry_keeps_its_position(mut names in generate_names(), index in 0..20_usize) {
        let index = index.min(names.len());
        names.insert(index, "Velmorine Complex");
        let text = names.join(", ");
        names[index] = UNKNOWN;

        prop_assert_eq!(parse_names(&LIBRARY, &text), names);
    }

    #[test]
    fn arbitrary_text_gives_printable_entries_or_an_error(
        text in r"(Aqua|Parfum|free|no|may contain|ingredients|[0-9]|[-,.:/()% \n\x00]|\PC){0,60}",
    ) {
        for entry in parse_label(&LIBRARY, &text).unwrap_or_default() {
            prop_assert!(!entry.text.is_empty() && !entry.text.contains(char::is_control));
        }
    }
}

#[test]
fn every_name_and_alias_resolves_to_its_ingredient() {
    for ingredient in LIBRARY.ingredients() {
        for name in ingredient.aliases.iter().chain([&ingredient.inci]) {
            assert_eq!(
                parse_names(&LIBRARY, name),
                [&ingredient.inci],
                "name={name}"
            );
        }
    }
}

#[test]
fn an_ingredient_missing_from_the_library_is_rarely_read_as_another() {
    const RETAINED_INGREDIENT_COUNT: usize = 3_500;
    const MIN_NAMES_PER_MISREAD_NAME: usize = 200;
    let (retained, removed) = LIBRARY.ingredients().split_at(RETAINED_INGREDIENT_COUNT);
    let library = IngredientLibrary::new(retained.to_vec());

    let misread_names: Vec<&str> = removed
        .iter()
        .map(|ingredient| ingredient.inci.as_str())
        .filter(|name| {
            parse_names(&library, &format!("Aqua, {name}, Talc")) != ["Aqua", UNKNOWN, "Talc"]
        })
        .collect();

    assert!(
        misread_names.len() * MIN_NAMES_PER_MISREAD_NAME <= removed.len(),
        "misread_names={misread_names:?}"
    );
}
