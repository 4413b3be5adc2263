//! Recovers names from text that OCR has visibly damaged.
//!
//! In clean text an unrecognized name is most likely a real ingredient that the library lacks. In
//! damaged text it is most likely a misread one, so looser matching applies there and only there.

use super::items::{Item, ItemKind};
use super::matcher::skip_annotations;
use crate::IngredientLibrary;

const MIN_LINE_BREAK_COUNT: usize = 2;
const MAX_ITEMS_PER_LINE: usize = 8;
const MIN_INEXACT_ITEM_COUNT: usize = 2;
const MIN_INEXACT_ITEM_PERCENT: usize = 10;
/// Bounds the time spent on junk.
const MAX_LOOKUP_COUNT: usize = 40;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum TextQuality {
    Clean,
    Damaged,
}

/// Whether the list wraps over several lines, as on a pack, and many of its names are inexact.
pub fn has_ocr_damage(items: &[Item]) -> bool {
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
    line_break_count >= MIN_LINE_BREAK_COUNT.max(items.len() / MAX_ITEMS_PER_LINE)
        && !is_column
        && inexact_count >= MIN_INEXACT_ITEM_COUNT
        && inexact_count * 100 >= items.len() * MIN_INEXACT_ITEM_PERCENT
}

pub fn recover_names(library: &IngredientLibrary, items: &mut [Item]) {
    let unknown_items = items
        .iter_mut()
        .filter(|item| item.kind == ItemKind::Unknown);
    for item in unknown_items.take(MAX_LOOKUP_COUNT) {
        let words: Vec<&str> = skip_annotations(item.tokens)
            .map(|token| token.word.as_str())
            .collect();
        if let Some(name_match) = library.find_damaged(&words) {
            item.kind = ItemKind::Ingredient(name_match);
        }
    }
}
