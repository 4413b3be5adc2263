//! Resolves a segment into ingredients and the text between them.

use std::ops::Range;

use super::damage::TextQuality;
use super::edges::remove_partial_names;
use super::matcher::NameSpan;
use crate::IngredientLibrary;
use crate::library::NameMatch;
use crate::text::keywords::{is_color_index, is_prose_word, is_qualifier, is_remark_start};
use crate::text::{Boundary, Heading, Token};

const MIN_WORD_LETTER_COUNT: usize = 3;
const FRAGRANCE_INCI: &str = "Parfum";

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum ItemKind {
    Ingredient(NameMatch),
    Unknown,
    /// Part of a sentence.
    Prose,
    /// Qualifiers, batch codes and stray characters.
    Noise,
}

#[derive(Debug, Clone, Copy)]
pub struct Item<'a> {
    /// Never empty.
    pub tokens: &'a [Token],
    pub kind: ItemKind,
    /// What separates this item from the previous one.
    pub boundary: Boundary,
    pub heading: Option<Heading>,
}

impl<'a> Item<'a> {
    pub fn new(tokens: &'a [Token], kind: ItemKind) -> Self {
        Self {
            tokens,
            kind,
            boundary: tokens[0].boundary,
            heading: tokens[0].heading,
        }
    }

    pub fn get_match(&self) -> Option<NameMatch> {
        match self.kind {
            ItemKind::Ingredient(name_match) => Some(name_match),
            _ => None,
        }
    }

    /// Returns the byte range in the source text.
    pub fn get_span(&self) -> Range<usize> {
        self.tokens[0].span.start..self.tokens[self.tokens.len() - 1].span.end
    }
}

/// Returns the items of `segment`, given the `names` that the matcher found in it.
pub fn resolve_segment<'a>(
    library: &IngredientLibrary,
    segment: &'a [Token],
    mut names: Vec<NameSpan>,
    quality: TextQuality,
) -> Vec<Item<'a>> {
    remove_partial_names(&library.vocabulary, segment, &mut names, quality);
    names.retain(|name| !is_common_name_annotation(library, segment, name));
    let names = merge_synonyms(segment, names);

    let classify_range = |range: Range<usize>| {
        let is_whole_entry =
            range.len() == segment.len() && segment[0].boundary == Boundary::Separator;
        split_before_prose(&segment[range])
            .into_iter()
            .filter(|tokens| !tokens.is_empty())
            .map(move |tokens| Item::new(tokens, classify_unmatched(tokens, is_whole_entry)))
    };
    let mut items = Vec::new();
    let mut index = 0;
    for NameSpan { range, name_match } in names {
        items.extend(classify_range(index..range.start));
        index = range.end;
        items.push(Item::new(&segment[range], ItemKind::Ingredient(name_match)));
    }
    items.extend(classify_range(index..segment.len()));
    items
}

/// Removes noise items and passes their boundary and heading on to the next item.
pub fn remove_noise(mut items: Vec<Item>) -> Vec<Item> {
    for index in 1..items.len() {
        let previous = items[index - 1];
        if previous.kind == ItemKind::Noise {
            let item = &mut items[index];
            item.boundary = item.boundary.max(previous.boundary);
            item.heading = item.heading.or(previous.heading);
        }
    }
    items.retain(|item| item.kind != ItemKind::Noise);
    items
}

/// The "(Vitamin E)" of "Tocopheryl Acetate (Vitamin E)" describes that name and adds no
/// ingredient. "(Fragrance)" always counts, because missing it would be false reassurance.
fn is_common_name_annotation(
    library: &IngredientLibrary,
    segment: &[Token],
    name: &NameSpan,
) -> bool {
    let NameMatch {
        ingredient_index,
        is_alias,
        ..
    } = name.name_match;
    segment[name.range.start].bracket_depth > segment[0].bracket_depth
        && is_alias
        && library.ingredients()[ingredient_index].inci != FRAGRANCE_INCI
}

/// Extends each name over its annotations and synonyms, as in "Aqua/Water (Eau)".
fn merge_synonyms(segment: &[Token], names: Vec<NameSpan>) -> Vec<NameSpan> {
    let mut merged: Vec<NameSpan> = Vec::new();
    let mut remaining = names.into_iter().peekable();
    while let Some(mut name) = remaining.next() {
        let limit = remaining
            .peek()
            .map_or(segment.len(), |next| next.range.start);
        name.range.end += segment[name.range.end..limit]
            .iter()
            .take_while(|token| token.bracket_depth > 0)
            .count();
        match merged.last_mut() {
            Some(previous)
                if previous.name_match.ingredient_index == name.name_match.ingredient_index
                    && previous.range.end == name.range.start =>
            {
                previous.range.end = name.range.end;
                previous.name_match.correction_cost = previous
                    .name_match
                    .correction_cost
                    .min(name.name_match.correction_cost);
            }
            _ => merged.push(name),
        }
    }
    // With one name in the segment, the text across a slash is a translation or a common name.
    if let [name] = merged.as_mut_slice() {
        if segment[name.range.start].boundary == Boundary::Slash {
            name.range.start = 0;
        }
        if segment
            .get(name.range.end)
            .is_some_and(|next| next.boundary == Boundary::Slash)
        {
            name.range.end = segment.len();
        }
    }
    merged
}

/// Splits `tokens` before the first line of prose, as in "Velmorine Extract\nMade in France".
fn split_before_prose(tokens: &[Token]) -> [&[Token]; 2] {
    let index = tokens
        .iter()
        .position(is_prose_token)
        .and_then(|prose_index| {
            tokens[..=prose_index]
                .iter()
                .rposition(|token| token.starts_line)
        })
        .unwrap_or_default();
    tokens.split_at(index).into()
}

fn is_prose_token(token: &Token) -> bool {
    token.bracket_depth == 0 && is_prose_word(&token.word)
}

/// `is_whole_entry` means that `tokens` fill the space after a separator, where "B12" is a name.
fn classify_unmatched(tokens: &[Token], is_whole_entry: bool) -> ItemKind {
    let is_meaningful = |token: &Token| {
        let word = token.word.as_str();
        let letter_count = word.bytes().filter(u8::is_ascii_alphabetic).count();
        let is_abbreviation = is_whole_entry && letter_count > 0 && word.len() > 1;
        let is_word = letter_count >= MIN_WORD_LETTER_COUNT || is_abbreviation;
        word.starts_with("ci")
            || is_whole_entry && is_color_index(word)
            || is_word && !is_qualifier(word) && !is_remark_start(word)
    };
    if tokens.iter().any(is_prose_token) {
        ItemKind::Prose
    } else if tokens.iter().any(is_meaningful) {
        ItemKind::Unknown
    } else {
        ItemKind::Noise
    }
}
