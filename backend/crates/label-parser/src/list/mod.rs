//! Finds the ingredient list among the tokens of a label.

mod damage;
mod edges;
mod items;
mod matcher;
mod segments;
mod selection;

use std::ops::Range;

use rustc_hash::FxHashSet;

use crate::text::{Heading, Token, build_key};
use crate::{IngredientLibrary, LabelEntry};
use damage::TextQuality;
use items::Item;
use matcher::NameMatcher;

/// Returns `None` when `tokens` contain no ingredient list.
pub fn extract_entries<'a>(
    library: &'a IngredientLibrary,
    text: &str,
    mut tokens: Vec<Token>,
) -> Option<Vec<LabelEntry<'a>>> {
    let mut matcher = NameMatcher::new(library);
    segments::repair_boundaries(&matcher, text, &mut tokens);
    let segments: Vec<_> = segments::split_segments(&tokens)
        .map(|segment| (segment, matcher.find_names(segment)))
        .collect();
    let select_items = |quality: TextQuality| {
        let items = segments.iter().flat_map(|(segment, names)| {
            items::resolve_segment(library, segment, names.clone(), quality)
        });
        let items = damage::recover_names(library, items::remove_noise(items.collect()), quality);
        selection::select_list_items(&library.vocabulary, &items)
    };

    let mut items = select_items(TextQuality::Clean);
    let quality = damage::assess_quality(&items);
    if quality != TextQuality::Clean {
        items = select_items(quality);
    }
    selection::is_plausible_list(&items).then(|| build_entries(library, text, &items))
}

fn build_entries<'a>(
    library: &'a IngredientLibrary,
    text: &str,
    items: &[Item],
) -> Vec<LabelEntry<'a>> {
    let mut entries = Vec::new();
    let mut seen_names = FxHashSet::default();
    let mut is_optional = false;
    for item in items {
        if let Some(heading) = item.heading {
            is_optional = heading == Heading::MayContain;
        }
        let name_match = item.get_match();
        let ingredient = name_match.map(|found| &library.ingredients()[found.ingredient_index]);
        let name = ingredient.map_or_else(
            || build_key(item.tokens),
            |ingredient| ingredient.inci.clone(),
        );
        if seen_names.insert(name) {
            entries.push(LabelEntry {
                text: format_entry_text(text, item.get_span()),
                ingredient,
                is_corrected: name_match.is_some_and(|found| found.correction_cost > 0),
                is_optional,
            });
        }
    }
    entries
}

/// Returns `text[span]` on one line. The span ends at a word, so open brackets are closed.
fn format_entry_text(text: &str, span: Range<usize>) -> String {
    let words: Vec<&str> = text[span]
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    let mut line = words.join(" ");
    for (opening, closing) in [('(', ')'), ('[', ']')] {
        match line
            .matches(opening)
            .count()
            .cmp(&line.matches(closing).count())
        {
            std::cmp::Ordering::Greater => line.push(closing),
            std::cmp::Ordering::Less => line.insert(0, opening),
            std::cmp::Ordering::Equal => {}
        }
    }
    line
}
