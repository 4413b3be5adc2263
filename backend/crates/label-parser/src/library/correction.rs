//! Finds the one library name that a misspelled name stands for.

use std::ops::RangeInclusive;

use rustc_hash::FxHashMap;

use super::spelling::{
    EDIT_COST, calculate_word_cost, count_edits, fold_lookalike, is_different_substance,
};
use super::{NameMatch, Vocabulary};

const MAX_LENGTH_DIFFERENCE: usize = 2;
const MIN_KEY_LENGTH: usize = 4;
const DAMAGED_KEY_LENGTHS: RangeInclusive<usize> = 7..=60;
const MAX_DAMAGE_PERCENT: usize = 24;
const MIN_INTACT_WORD_LENGTH: usize = 3;
/// A damaged name must be this many edits closer to its match than to any other ingredient.
const DAMAGE_MARGIN_EDIT_COUNT: usize = 2;

struct Candidate {
    key: String,
    signature: u128,
    name_match: NameMatch,
}

pub struct CorrectionIndex {
    /// Sorted by key length.
    candidates: Vec<Candidate>,
}

impl CorrectionIndex {
    pub fn new(matches_by_key: &FxHashMap<String, NameMatch>) -> Self {
        let mut candidates: Vec<Candidate> = matches_by_key
            .iter()
            .map(|(key, name_match)| Candidate {
                key: key.clone(),
                signature: build_signature(key),
                name_match: *name_match,
            })
            .collect();
        candidates.sort_by_key(|candidate| candidate.key.len());
        Self { candidates }
    }

    /// Returns the cheapest correction of `words`, or `None` when two ingredients tie for it.
    pub fn find_nearest(&self, words: &[&str], vocabulary: &Vocabulary) -> Option<NameMatch> {
        let key = words.concat();
        if key.len() < MIN_KEY_LENGTH {
            return None;
        }
        let max_edit_count = get_max_edit_count(key.len());
        // Lookalike characters cost less than an edit and fit in the remainder.
        let max_cost = (max_edit_count + 1) * EDIT_COST - 1;

        let joined_words = join_fragments(words, vocabulary);

        let matches: Vec<NameMatch> = self
            .find_candidates(&key, MAX_LENGTH_DIFFERENCE, max_edit_count)
            .filter_map(|candidate| {
                let correction_cost = align_words(words, &candidate.key, max_cost, vocabulary)
                    .or_else(|| align_words(&joined_words, &candidate.key, max_cost, vocabulary))?;
                Some(NameMatch {
                    correction_cost,
                    ..candidate.name_match
                })
            })
            .collect();
        select_nearest(&matches, 1)
    }

    /// Like `find_nearest`, for a name of which OCR lost or misread a larger part.
    pub fn find_damaged(&self, words: &[&str], vocabulary: &Vocabulary) -> Option<NameMatch> {
        let key = words.concat();
        let intact_words: Vec<&str> = words
            .iter()
            .copied()
            .filter(|word| word.len() >= MIN_INTACT_WORD_LENGTH && vocabulary.is_inci_word(word))
            .collect();
        if !DAMAGED_KEY_LENGTHS.contains(&key.len()) || intact_words.len() == words.len() {
            return None;
        }
        let damaged_length = key.len() - intact_words.concat().len();
        let max_edit_count = (key.len() * MAX_DAMAGE_PERCENT)
            .div_ceil(100)
            .min(damaged_length / 2 + 1);
        let search_radius = max_edit_count + DAMAGE_MARGIN_EDIT_COUNT - 1;
        let matches: Vec<NameMatch> = self
            .find_candidates(&key, search_radius, search_radius)
            .filter(|candidate| intact_words.iter().all(|word| candidate.key.contains(word)))
            .filter_map(|candidate| {
                let edit_count = count_edits(&key, &candidate.key).max(1);
                (edit_count <= search_radius && !is_different_substance(&key, &candidate.key))
                    .then_some(NameMatch {
                        correction_cost: edit_count * EDIT_COST,
                        ..candidate.name_match
                    })
            })
            .collect();
        select_nearest(&matches, DAMAGE_MARGIN_EDIT_COUNT * EDIT_COST)
            .filter(|nearest| nearest.correction_cost <= max_edit_count * EDIT_COST)
    }

    /// Returns the candidates that length and character counts do not rule out.
    fn find_candidates(
        &self,
        key: &str,
        max_length_difference: usize,
        max_edit_count: usize,
    ) -> impl Iterator<Item = &Candidate> {
        let signature = build_signature(key);
        let start = self
            .candidates
            .partition_point(|candidate| candidate.key.len() + max_length_difference < key.len());
        let end = self
            .candidates
            .partition_point(|candidate| candidate.key.len() <= key.len() + max_length_difference);
        self.candidates[start..end].iter().filter(move |candidate| {
            (candidate.signature & !signature).count_ones() as usize <= max_edit_count
                && (signature & !candidate.signature).count_ones() as usize <= max_edit_count
        })
    }
}

/// Returns the cheapest match if every other ingredient costs at least `min_margin` more.
fn select_nearest(matches: &[NameMatch], min_margin: usize) -> Option<NameMatch> {
    let nearest = *matches
        .iter()
        .min_by_key(|found| (found.correction_cost, found.is_alias))?;
    matches
        .iter()
        .filter(|other| other.ingredient_index != nearest.ingredient_index)
        .all(|other| other.correction_cost >= nearest.correction_cost + min_margin)
        .then_some(nearest)
}

fn get_max_edit_count(key_length: usize) -> usize {
    match key_length {
        0..=4 => 0,
        5..=9 => 1,
        10..=19 => 2,
        _ => 3,
    }
}

/// Joins adjacent words that are in no INCI name, since OCR splits words: "Toc opheryl".
fn join_fragments(words: &[&str], vocabulary: &Vocabulary) -> Vec<String> {
    let is_fragment = |word: &str| !vocabulary.is_inci_word(word);
    words
        .chunk_by(|left, right| is_fragment(left) && is_fragment(right))
        .map(<[&str]>::concat)
        .collect()
}

/// Encodes the count of each character, up to 4, in unary. An edit sets and clears at most one bit.
fn build_signature(key: &str) -> u128 {
    key.bytes().fold(0, |signature, byte| {
        let shift = fold_lookalike(byte) % 32 * 4;
        let count_bits = (signature >> shift) & 0b111;
        signature | (((count_bits << 1) | 1) << shift)
    })
}

/// Returns the lowest cost, up to `max_cost`, of matching `words` to consecutive slices of `key`.
fn align_words(
    words: &[impl AsRef<str>],
    key: &str,
    max_cost: usize,
    vocabulary: &Vocabulary,
) -> Option<usize> {
    let Some((word, remaining_words)) = words.split_first() else {
        return key.is_empty().then_some(0);
    };
    let word = word.as_ref();
    let min_length = word.len().saturating_sub(MAX_LENGTH_DIFFERENCE).max(1);
    let max_length = key.len().min(word.len() + MAX_LENGTH_DIFFERENCE);
    (min_length..=max_length)
        .filter(|length| !remaining_words.is_empty() || *length == key.len())
        .filter_map(|length| {
            let (target, remaining_key) = key.split_at(length);
            let cost = calculate_word_cost(word, target, vocabulary)?;
            Some(
                cost + align_words(
                    remaining_words,
                    remaining_key,
                    max_cost.checked_sub(cost)?,
                    vocabulary,
                )?,
            )
        })
        .min()
}
