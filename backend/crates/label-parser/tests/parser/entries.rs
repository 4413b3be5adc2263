//! The fields of an entry, and the errors.

use label_parser::{MAX_TEXT_LENGTH, ParseError, parse_label};

use crate::support::LIBRARY;

#[test]
fn keeps_the_printed_text_on_one_line() {
    let entries = parse_label(
        &LIBRARY,
        "AQUA/WATER, Cetearyl\nAlcohol, Parfum (Fragrance).",
    )
    .unwrap();

    let texts: Vec<&str> = entries.iter().map(|entry| entry.text.as_str()).collect();
    assert_eq!(
        texts,
        ["AQUA/WATER", "Cetearyl Alcohol", "Parfum (Fragrance)"]
    );
}

#[test]
fn marks_a_misspelling_as_corrected_but_not_an_alias() {
    let entries = parse_label(&LIBRARY, "Water, Partum").unwrap();

    assert_eq!(
        [entries[0].is_corrected, entries[1].is_corrected],
        [false, true]
    );
}

#[test]
fn marks_the_entries_after_may_contain_as_optional() {
    let entries = parse_label(&LIBRARY, "Talc. May contain: Mica, CI 77491").unwrap();

    let flags: Vec<bool> = entries.iter().map(|entry| entry.is_optional).collect();
    assert_eq!(flags, [false, true, true]);
}

#[test]
fn rejects_text_without_letters() {
    assert_eq!(parse_label(&LIBRARY, " \n, . "), Err(ParseError::EmptyText));
}

#[test]
fn rejects_directions_that_mention_water() {
    let result = parse_label(&LIBRARY, "Apply to the face. Rinse with water.");

    assert_eq!(result, Err(ParseError::NoIngredientList));
}

#[test]
fn rejects_a_shopping_list() {
    let result = parse_label(&LIBRARY, "milk, bread, batteries, stamps");

    assert_eq!(result, Err(ParseError::NoIngredientList));
}

#[test]
fn measures_the_length_limit_in_characters() {
    let text = format!("Aqua{}", "•".repeat(MAX_TEXT_LENGTH - 4));

    assert!(parse_label(&LIBRARY, &text).is_ok());
    assert_eq!(
        parse_label(&LIBRARY, &format!("{text}•")),
        Err(ParseError::TextTooLong {
            length: MAX_TEXT_LENGTH + 1
        })
    );
}
