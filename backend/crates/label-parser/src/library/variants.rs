//! Derives the printed forms of botanical names that are too regular to list as aliases.

use super::Ingredient;
use crate::text::{Token, build_key, tokenize};

const ESSENTIAL_OIL_GROUP: &str = "essential_oil";
/// A genus and a species, with or without a variety.
const LATIN_NAME_WORD_COUNTS: [usize; 2] = [2, 3];

pub fn build_variant_keys(ingredient: &Ingredient, name: &[Token], is_alias: bool) -> Vec<String> {
    let mut keys = Vec::from_iter(build_essential_oil_key(ingredient, name));
    if !is_alias {
        keys.extend(build_common_name_keys(ingredient, name));
    }
    keys
}

/// Returns the key of "Peppermint Essential Oil" when `name` is "Peppermint Oil".
fn build_essential_oil_key(ingredient: &Ingredient, name: &[Token]) -> Option<String> {
    let (last, plant) = name.split_last()?;
    let is_essential_oil = ingredient
        .groups
        .iter()
        .any(|group| group == ESSENTIAL_OIL_GROUP);
    (is_essential_oil && last.word == "oil").then(|| build_key(plant) + "essentialoil")
}

/// Returns the keys of `inci` with an unbracketed common name: "Arachis Hypogaea Peanut Oil".
fn build_common_name_keys(ingredient: &Ingredient, inci: &[Token]) -> Vec<String> {
    let common_name = tokenize(&ingredient.common_name);
    let is_inci_word = |token: &Token| inci.iter().any(|other| other.word == token.word);
    let plant = match common_name.iter().position(is_inci_word) {
        None | Some(0) => return Vec::new(),
        Some(word_count) => &common_name[..word_count],
    };
    LATIN_NAME_WORD_COUNTS
        .into_iter()
        .filter(|word_count| *word_count < inci.len())
        .map(|word_count| {
            let (latin_name, plant_part) = inci.split_at(word_count);
            build_key(latin_name.iter().chain(plant).chain(plant_part))
        })
        .collect()
}
