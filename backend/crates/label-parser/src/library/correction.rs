//! Finds the one library name that a misspelled name stands for.

use std::ops::RangeInclusive;

use rustc_hash::FxHashMap;

use super::damaged_name::DamagedName;
use super::spelling::{EDIT_COST, calculate_word_cost, fold_word, is_different_substance};
use super::{NameMatch, Vocabulary};

const MAX_LENGTH_DIFFERENCE: usize = 2;
const MIN_KEY_LENGTH: usize = 4;
const DAMAGED_KEY_LENGTHS: RangeInclusive<usize> = 4..=60;
const MAX_LOST_LETTER_COUNT: usize = 9;
const MAX_MISREAD_LETTER_COUNT: usize = 6;
const LETTERS_PER_MISREAD_LETTER: usize = 4;
const MIN_INTACT_WORD_LENGTH: usize = 3;
/// A damaged word allows a cost of 1 for each letter, and an intact word for this many letters.
const INTACT_LETTERS_PER_COST: usize = 4;
/// Every other ingredient must cost this much more than the match of a damaged name.
const MIN_DAMAGE_MARGIN: usize = 5;

struct Candidate {
    key: String,
    signature: u128,
    name_match: NameMatch,
}

#[derive(Clone, Copy)]
struct Correction<'a> {
    candidate: &'a Candidate,
    cost: usize,
}

impl Correction<'_> {
    fn to_name_match(self) -> NameMatch {
        NameMatch {
            correction_cost: self.cost,
            ..self.candidate.name_match
        }
    }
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

        let lengths = key.len() - MAX_LENGTH_DIFFERENCE..=key.len() + MAX_LENGTH_DIFFERENCE;
        let matches: Vec<Correction> = self
            .find_candidates(&key, lengths, max_edit_count, max_edit_count)
            .filter_map(|candidate| {
                let cost = align_words(words, &candidate.key, max_cost, vocabulary)
                    .or_else(|| align_words(&joined_words, &candidate.key, max_cost, vocabulary))?;
                Some(Correction { candidate, cost })
            })
            .collect();
        select_nearest(&matches, 1).map(Correction::to_name_match)
    }

    /// Like `find_nearest`, for a name of which OCR lost or misread a larger part.
    pub fn find_damaged(&self, name: &DamagedName, vocabulary: &Vocabulary) -> Option<NameMatch> {
        let DamagedName { words, key, .. } = name;
        let is_intact = |word: &&str| {
            word.len() >= MIN_INTACT_WORD_LENGTH && vocabulary.is_inci_word(word)
                || word.parse::<u32>().is_ok()
        };
        let intact_words: Vec<&str> = words.iter().copied().filter(is_intact).collect();
        if !DAMAGED_KEY_LENGTHS.contains(&key.len()) || intact_words.len() == words.len() {
            return None;
        }
        let intact_length = intact_words.concat().len();
        let max_cost = key.len() - intact_length + intact_length / INTACT_LETTERS_PER_COST;
        let search_radius = max_cost + MIN_DAMAGE_MARGIN;
        let lengths = key.len() - MAX_LENGTH_DIFFERENCE..=key.len() + MAX_LOST_LETTER_COUNT;
        let max_misread_count =
            (key.len() / LETTERS_PER_MISREAD_LETTER).min(MAX_MISREAD_LETTER_COUNT);
        let matches: Vec<Correction> = self
            .find_candidates(key, lengths, MAX_LOST_LETTER_COUNT, max_misread_count)
            .filter(|candidate| intact_words.iter().all(|word| candidate.key.contains(word)))
            .filter_map(|candidate| {
                let cost = name.calculate_cost(&candidate.key, search_radius)?.max(1);
                Some(Correction { candidate, cost })
            })
            .collect();
        select_nearest(&matches, MIN_DAMAGE_MARGIN)
            .filter(|nearest| {
                nearest.cost <= max_cost && !is_different_substance(key, &nearest.candidate.key)
            })
            .map(Correction::to_name_match)
    }

    /// Returns the candidates of the given `lengths` that character counts do not rule out.
    /// `key` may lack `max_missing_count` of their characters and add `max_extra_count` others.
    fn find_candidates(
        &self,
        key: &str,
        lengths: RangeInclusive<usize>,
        max_missing_count: usize,
        max_extra_count: usize,
    ) -> impl Iterator<Item = &Candidate> {
        let signature = build_signature(key);
        let start = self
            .candidates
            .partition_point(|candidate| candidate.key.len() < *lengths.start());
        let end = self
            .candidates
            .partition_point(|candidate| candidate.key.len() <= *lengths.end());
        self.candidates[start..end].iter().filter(move |candidate| {
            (signature & !candidate.signature).count_ones() as usize <= max_extra_count
                && (candidate.signature & !signature).count_ones() as usize <= max_missing_count
        })
    }
}

/// Returns the cheapest match if every other ingredient costs at least `min_margin` more.
fn select_nearest<'a>(matches: &[Correction<'a>], min_margin: usize) -> Option<Correction<'a>> {
    let nearest = *matches
        .iter()
        .min_by_key(|found| (found.cost, found.candidate.name_match.is_alias))?;
    let ingredient_index = nearest.candidate.name_match.ingredient_index;
    matches
        .iter()
        .filter(|other| other.candidate.name_match.ingredient_index != ingredient_index)
        .all(|other| other.cost >= nearest.cost + min_margin)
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
    fold_word(key).bytes().fold(0, |signature, byte| {
        // 32 counters of 4 bits. A digit shares the counter of a letter, which only admits more.
        let shift = byte % 32 * 4;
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
