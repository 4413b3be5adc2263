//! Recovers names from text that OCR has visibly damaged.
//!
//! In clean text an unrecognized name is most likely a real ingredient that the library lacks. In
//! damaged text it is most likely a misread one, so looser matching applies there and only there.

use super::items::{Item, ItemKind};
use super::matcher::skip_annotations;
use crate::IngredientLibrary;
use crate::library::Vocabulary;
use crate::text::Token;

const MIN_LINE_BREAK_COUNT: usize = 2;
const MAX_ITEMS_PER_LINE: usize = 8;
const MIN_INEXACT_ITEM_COUNT: usize = 2;
const MIN_INEXACT_ITEM_PERCENT: usize = 10;
/// Bounds the time spent on random text: later unknown items are not looked up.
const MAX_UNKNOWN_COUNT: usize = 40;
/// In text without visible damage, this admits a few clipped letters and no dropped or wrong one.
const MAX_WRAPPED_CORRECTION_COST: usize = 3;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TextQuality {
    Clean,
    /// The list wraps over several lines, as on a pack, and a few of its names are inexact.
    Wrapped,
    /// The list wraps, and many of its names are inexact.
    Damaged,
}

pub fn assess_quality(items: &[Item]) -> TextQuality {
    let line_break_count = items
        .iter()
        .flat_map(|item| item.tokens)
        .filter(|token| token.starts_line)
        .count();
    let is_column = items.iter().skip(1).all(|item| item.tokens[0].starts_line);
    let inexact_count = items
        .iter()
        .filter(|item| {
            item.get_match()
                .is_none_or(|found| found.correction_cost > 0)
        })
        .count();
    let is_wrapped = !is_column
        && line_break_count >= MIN_LINE_BREAK_COUNT.max(items.len() / MAX_ITEMS_PER_LINE);
    if !is_wrapped || inexact_count == 0 {
        TextQuality::Clean
    } else if inexact_count >= MIN_INEXACT_ITEM_COUNT
        && inexact_count * 100 >= items.len() * MIN_INEXACT_ITEM_PERCENT
    {
        TextQuality::Damaged
    } else {
        TextQuality::Wrapped
    }
}

pub fn recover_names<'a>(
    library: &IngredientLibrary,
    items: Vec<Item<'a>>,
    quality: TextQuality,
) -> Vec<Item<'a>> {
    let max_cost = match quality {
        TextQuality::Clean => return items,
        TextQuality::Wrapped => MAX_WRAPPED_CORRECTION_COST,
        TextQuality::Damaged => usize::MAX,
    };
    let match_tokens = |tokens: &[Token]| {
        library
            .find_exact(skip_annotations(tokens))
            .or_else(|| library.find_damaged(skip_annotations(tokens)))
            .filter(|found| found.correction_cost <= max_cost)
            .map(ItemKind::Ingredient)
    };
    let mut output = Vec::with_capacity(items.len());
    let mut unknown_count = 0;
    for item in items {
        unknown_count += usize::from(item.kind == ItemKind::Unknown);
        if item.kind != ItemKind::Unknown || unknown_count > MAX_UNKNOWN_COUNT {
            output.push(item);
        } else if let Some(kind) = match_tokens(item.tokens) {
            output.push(Item { kind, ..item });
        } else if let Some(parts) = split_at_clipped_line(&library.vocabulary, item, match_tokens) {
            output.extend(parts);
        } else {
            output.push(item);
        }
    }
    output
}

/// A clipped line loses its separator too, which joins two names: "Cetearyl Alco\nDimethicone".
fn split_at_clipped_line<'a>(
    vocabulary: &Vocabulary,
    item: Item<'a>,
    match_tokens: impl Fn(&[Token]) -> Option<ItemKind>,
) -> Option<[Item<'a>; 2]> {
    let index = (1..item.tokens.len()).find(|index| item.tokens[*index].starts_line)?;
    let (tokens, next_tokens) = item.tokens.split_at(index);
    let kind = match_tokens(tokens)?;
    let can_start_name = !vocabulary.is_rarely_first(&next_tokens[0].word);
    let next_kind = match_tokens(next_tokens).or(can_start_name.then_some(ItemKind::Unknown))?;
    Some([
        Item {
            tokens,
            kind,
            ..item
        },
        Item::new(next_tokens, next_kind),
    ])
}
