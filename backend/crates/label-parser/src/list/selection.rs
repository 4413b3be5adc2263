//! Separates the ingredient list from marketing copy, directions and footnotes.
//!
//! A clause is the items between two periods or colons. A block is a sequence of clauses that no
//! prose clause and no "Ingredients" heading interrupts.

use super::items::{Item, ItemKind};
use crate::library::Vocabulary;
use crate::text::{Boundary, Heading, Token};

/// A block with this many ingredients is a list wherever it stands.
const MIN_LIST_INGREDIENT_COUNT: usize = 5;
const MAX_SINGLE_INGREDIENT_LIST_LENGTH: usize = 3;
const MAX_PHRASE_TOKEN_COUNT: usize = 4;
const MIN_NAME_WORD_LENGTH: usize = 3;

pub fn select_list_items<'a>(vocabulary: &Vocabulary, items: &[Item<'a>]) -> Vec<Item<'a>> {
    let blocks = split_blocks(items);
    let max_ingredient_count = blocks
        .iter()
        .map(|block| count_ingredients(block))
        .max()
        .unwrap_or_default();
    let mut selected = Vec::new();
    for block in blocks {
        let ingredient_count = count_ingredients(block);
        // A name on its own line or before the list is often a product name or a feature.
        let is_dense = match block {
            [item] => !selected.is_empty() && !item.tokens[0].starts_line,
            _ if selected.is_empty() => ingredient_count == block.len(),
            _ => ingredient_count * 2 > block.len(),
        };
        if ingredient_count >= max_ingredient_count.min(MIN_LIST_INGREDIENT_COUNT)
            || block.iter().any(|item| item.heading.is_some())
            || is_dense
        {
            selected.extend(trim_block(vocabulary, block));
        }
    }
    selected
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
            let may_end_list = is_excluded && block_start < clause_start;
            let retained_count = if may_end_list {
                count_items_before_prose_line(clause)
            } else {
                0
            };
            blocks.push(&items[block_start..clause_start + retained_count]);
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

/// OCR reads commas as periods, so a list can end in a clause such as "Parfum\nMade in France".
fn count_items_before_prose_line(clause: &[Item]) -> usize {
    clause
        .iter()
        .position(|item| item.kind == ItemKind::Prose)
        .filter(|index| clause[*index].tokens[0].starts_line)
        .unwrap_or_default()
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
fn trim_block<'a, 'b>(vocabulary: &Vocabulary, block: &'a [Item<'b>]) -> &'a [Item<'b>] {
    let is_entry = |item: &Item| {
        item.get_match().is_some() || item.kind == ItemKind::Unknown && item.heading.is_some()
    };
    let (Some(mut first), Some(mut last)) = (
        block.iter().position(is_entry),
        block.iter().rposition(is_entry),
    ) else {
        return &[];
    };
    let clause_count = block[first..=last].chunk_by(is_same_clause).count();
    // Periods act as commas when more than two thirds of the items start a clause.
    let has_period_separators = clause_count > 1 && clause_count * 3 > (last - first + 1) * 2;
    let continues_list = |item: &Item| {
        item.boundary < Boundary::Colon
            || has_period_separators && item.boundary == Boundary::Sentence
    };

    let is_name_word = |token: &Token| {
        token.word.len() >= MIN_NAME_WORD_LENGTH && vocabulary.is_inci_word(&token.word)
    };
    let ends_like_name = |item: &Item| item.tokens.last().is_some_and(is_name_word);

    while first > 0 {
        let (previous, current) = (&block[first - 1], &block[first]);
        // A title has no separator after it.
        let follows_title = current.boundary == Boundary::Soft && current.tokens[0].starts_line;
        let is_adjacent = block[0].heading.is_some() || !follows_title && continues_list(current);
        if !is_adjacent || !is_possible_name(previous, current.boundary, ends_like_name(previous)) {
            break;
        }
        first -= 1;
    }
    while let Some(next) = block.get(last + 1) {
        let starts_like_name = is_name_word(&next.tokens[0]);
        let is_adjacent = continues_list(next) || starts_like_name || ends_like_name(next);
        if !is_adjacent || !is_possible_name(next, next.boundary, starts_like_name) {
            break;
        }
        last += 1;
    }
    &block[first..=last]
}

/// Prose that a separator joins to the list may be a name ("Skin Renewal Complex"), or may contain
/// one if the word beside the separator occurs in the library.
fn is_possible_name(item: &Item, boundary: Boundary, has_name_word: bool) -> bool {
    item.kind == ItemKind::Unknown
        || boundary == Boundary::Separator
            && (has_name_word || item.tokens.len() <= MAX_PHRASE_TOKEN_COUNT)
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
