//! An edit distance whose costs follow what OCR does to a name.
//!
//! OCR confuses similar shapes, drops letters and clips lines. It seldom adds a letter or replaces
//! one with a dissimilar one, and those are the edits that separate two real names.

use super::spelling::{build_shape_mask, fold_lookalike};
use crate::text::Token;

const CLIPPED_LETTER_COST: usize = 1;
const SIMILAR_LETTER_COST: usize = 2;
const DROPPED_LETTER_COST: usize = 4;
const WRONG_LETTER_COST: usize = 5;
/// The first letter tells substances apart: simethicone and dimethicone, TIPA and MIPA.
const WRONG_INITIAL_COST: usize = 20;

pub struct DamagedName<'a> {
    pub words: Vec<&'a str>,
    pub key: String,
    shape_masks: Vec<u16>,
    /// Whether a line starts or ends before each byte of `key`, and after the last one.
    is_line_edge: Vec<bool>,
}

impl<'a> DamagedName<'a> {
    pub fn new(tokens: impl IntoIterator<Item = &'a Token>) -> Self {
        let mut words = Vec::new();
        let mut key = String::new();
        let mut is_line_edge = vec![false];
        for token in tokens {
            is_line_edge[key.len()] |= token.starts_line;
            words.push(token.word.as_str());
            key.push_str(&token.word);
            is_line_edge.resize(key.len(), false);
            is_line_edge.push(token.is_at_line_end);
        }
        let shape_masks = key.bytes().map(build_shape_mask).collect();
        Self {
            words,
            key,
            shape_masks,
            is_line_edge,
        }
    }

    /// Returns the lowest cost, up to `max_cost`, of the errors that turn `target` into this name.
    pub fn calculate_cost(&self, target: &str, max_cost: usize) -> Option<usize> {
        let get_loss_cost = |index: usize| {
            if self.is_line_edge[index] {
                CLIPPED_LETTER_COST
            } else {
                DROPPED_LETTER_COST
            }
        };
        // Element `index` is the cost of `key[..index]` for the bytes of `target` read so far.
        let mut costs: Vec<usize> = (0..=self.key.len())
            .map(|index| index * WRONG_LETTER_COST)
            .collect();
        for expected in target.bytes() {
            let expected_shape = build_shape_mask(expected);
            let mut diagonal_cost = costs[0];
            costs[0] += get_loss_cost(0);
            for (index, actual) in self.key.bytes().enumerate() {
                let substitution_cost = if fold_lookalike(actual) == fold_lookalike(expected) {
                    0
                } else if self.shape_masks[index] & expected_shape != 0 {
                    SIMILAR_LETTER_COST
                } else if index == 0 && !self.is_line_edge[0] {
                    WRONG_INITIAL_COST
                } else {
                    WRONG_LETTER_COST
                };
                let cost = (diagonal_cost + substitution_cost)
                    .min(costs[index + 1] + get_loss_cost(index + 1))
                    .min(costs[index] + WRONG_LETTER_COST);
                diagonal_cost = std::mem::replace(&mut costs[index + 1], cost);
            }
            if costs.iter().all(|cost| *cost > max_cost) {
                return None;
            }
        }
        costs.pop().filter(|cost| *cost <= max_cost)
    }
}
