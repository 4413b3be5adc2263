//! Separates the ingredient list from marketing copy, directions and footnotes.
//!
//! A clause is the items between two periods or colons. A block is a sequence of clauses that no
//! prose clause and no "Ingredients" heading interrupts.

use super::items::{Item, ItemKind};
use crate::text::{Boundary, Heading};

/// A block with this many ingredients is a list wherever it stands.
const MIN_LIST_INGREDIENT_COUNT: usize = 5;
const MAX_SINGLE_INGREDIENT_LIST_LENGTH: usize = 3;
const MAX_PHRASE_TOKEN_COUNT: usize = 4;

pub fn select_list_items<'a>(items: &[Item<'a>]) -> Vec<Item<'a>> {
    let blocks = split_blocks(items);
    let max_ingredient_count = blocks
        .iter()
        .map(|block| count_ingredients(block))
        .max()
        .unwrap_or_default();
    blocks
        .into_iter()
        .filter(|block| {
            let ingredient_count = count_ingredients(block);
            ingredient_count >= max_ingredient_count.min(MIN_LIST_INGREDIENT_COUNT)
                || block.iter().any(|item| item.heading.is_some())
                || ingredient_count > 1 && ingredient_count == block.len()
        })
        .flat_map(trim_block)
        .copied()
        .collect()
}

fn split_blocks<'a, 'b>(items: &'a [Item<'b>]) -> Vec<&'a [Item<'b>]> {
    let clauses: Vec<&[Item]> = items.chunk_by(is_same_clause).collect();
    let mut blocks = Vec::new();
    let (mut block_start, mut clause_start) = (0, 0);
    let mut follows_title = false;
    for (index, clause) in clauses.iter().enumerate() {
        let is_title = is_feature_title(&clauses[index..]);
        let is_excluded = is_title || follows_title || is_prose(clause);
        if is_excluded || clause[0].heading == Some(Heading::ListStart) {
            blocks.push(&items[block_start..clause_start]);
            block_start = clause_start + if is_excluded { clause.len() } else { 0 };
        }
        clause_start += clause.len();
        follows_title = is_title;
    }
    blocks.push(&items[block_start..]);
    blocks
}

fn is_same_clause(_: &Item, next: &Item) -> bool {
    next.boundary < Boundary::Colon
}

fn is_prose(clause: &[Item]) -> bool {
    let starts_list = clause[0].heading.is_some() && clause[0].get_match().is_some();
    let prose_count = clause
        .iter()
        .filter(|item| item.kind == ItemKind::Prose)
        .count();
    !starts_list
        && prose_count > 0
        && count_ingredients(clause) < MIN_LIST_INGREDIENT_COUNT.min(prose_count + 1)
}

/// Whether the first of `clauses` is the title of a description, as in "Squalane: Softens."
fn is_feature_title(clauses: &[&[Item]]) -> bool {
    let [title, description, following @ ..] = clauses else {
        return false;
    };
    // OCR reads bullets as colons, but then the next clause ends in a colon too.
    let ends_sentence = following
        .first()
        .is_some_and(|next| next[0].boundary == Boundary::Sentence);
    title[0].heading.is_none()
        && title[0].boundary == Boundary::Sentence
        && description[0].boundary == Boundary::Colon
        && count_ingredients(title) < MIN_LIST_INGREDIENT_COUNT
        && title[title.len() - 1].kind != ItemKind::Prose
        && (is_prose(description) || ends_sentence && count_ingredients(description) == 0)
}

/// Removes the text around the list. Unknown entries at either end of the list stay.
fn trim_block<'a, 'b>(block: &'a [Item<'b>]) -> &'a [Item<'b>] {
    let is_ingredient = |item: &Item| item.get_match().is_some();
    let (Some(mut first), Some(mut last)) = (
        block.iter().position(is_ingredient),
        block.iter().rposition(is_ingredient),
    ) else {
        return &[];
    };
    let clause_count = block[first..=last].chunk_by(is_same_clause).count();
    let has_period_separators = clause_count > 1 && clause_count * 3 > (last - first + 1) * 2;
    let continues_list = |item: &Item| {
        item.boundary < Boundary::Colon
            || has_period_separators && item.boundary == Boundary::Sentence
    };

    let has_heading = block[0].heading.is_some();
    while first > 0 && is_possible_name(&block[first - 1], block[first].boundary) {
        // A title has no separator after it.
        let follows_title =
            block[first].boundary == Boundary::Soft && block[first].tokens[0].starts_line;
        if !has_heading && (follows_title || !continues_list(&block[first])) {
            break;
        }
        first -= 1;
    }
    while block.get(last + 1).is_some_and(|next| {
        is_possible_name(next, next.boundary) && (continues_list(next) || next.heading.is_some())
    }) {
        last += 1;
    }
    &block[first..=last]
}

/// A short phrase that a separator joins to the list may be a name: "Skin Renewal Complex".
fn is_possible_name(item: &Item, boundary: Boundary) -> bool {
    item.kind == ItemKind::Unknown
        || boundary == Boundary::Separator && item.tokens.len() <= MAX_PHRASE_TOKEN_COUNT
}

/// Rejects other text that happens to name an ingredient, such as a shopping list with milk on it.
pub fn is_plausible_list(items: &[Item]) -> bool {
    match count_ingredients(items) {
        0 => false,
        1 => items.len() <= MAX_SINGLE_INGREDIENT_LIST_LENGTH || items[0].heading.is_some(),
        _ => true,
    }
}

fn count_ingredients(items: &[Item]) -> usize {
    items.iter().filter_map(Item::get_match).count()
}
