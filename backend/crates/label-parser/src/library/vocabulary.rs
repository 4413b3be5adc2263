//! Statistics on the words of the library's names, used to judge where a name starts and ends.

use rustc_hash::{FxHashMap, FxHashSet};

use crate::text::Token;

/// A position is rare for a word when at most one in this many of its occurrences is there.
const RARITY_RATIO: usize = 5;
const MIN_OCCURRENCE_COUNT: usize = 2;

#[derive(Default)]
struct WordStatistics {
    occurrence_count: usize,
    first_position_count: usize,
    last_position_count: usize,
    is_in_inci_name: bool,
    /// The words that directly follow this one in an INCI name.
    successors: FxHashSet<String>,
}

#[derive(Default)]
pub struct Vocabulary {
    statistics_by_word: FxHashMap<String, WordStatistics>,
}

impl Vocabulary {
    pub fn add_name(&mut self, tokens: &[Token], is_alias: bool) {
        for (index, token) in tokens.iter().enumerate() {
            let next = tokens.get(index + 1);
            let statistics = self
                .statistics_by_word
                .entry(token.word.clone())
                .or_default();
            statistics.occurrence_count += 1;
            statistics.first_position_count += usize::from(index == 0);
            statistics.last_position_count += usize::from(next.is_none());
            if !is_alias {
                statistics.is_in_inci_name = true;
                statistics
                    .successors
                    .extend(next.map(|next| next.word.clone()));
            }
        }
    }

    pub fn contains(&self, word: &str) -> bool {
        self.statistics_by_word.contains_key(word)
    }

    pub fn is_inci_word(&self, word: &str) -> bool {
        self.statistics_by_word
            .get(word)
            .is_some_and(|statistics| statistics.is_in_inci_name)
    }

    pub fn starts_any_name(&self, word: &str) -> bool {
        self.statistics_by_word
            .get(word)
            .is_some_and(|statistics| statistics.first_position_count > 0)
    }

    pub fn has_bigram(&self, first: &str, second: &str) -> bool {
        self.statistics_by_word
            .get(first)
            .is_some_and(|statistics| statistics.successors.contains(second))
    }

    /// Whether `word` usually follows another word of its name, as "extract" does.
    pub fn is_rarely_first(&self, word: &str) -> bool {
        self.is_rare_position(word, |statistics| statistics.first_position_count)
    }

    /// Whether `word` usually precedes another word of its name, as "hydrogenated" does.
    pub fn is_rarely_last(&self, word: &str) -> bool {
        self.is_rare_position(word, |statistics| statistics.last_position_count)
    }

    fn is_rare_position(&self, word: &str, get_count: fn(&WordStatistics) -> usize) -> bool {
        self.statistics_by_word.get(word).is_some_and(|statistics| {
            statistics.occurrence_count
                >= MIN_OCCURRENCE_COUNT.max(get_count(statistics) * RARITY_RATIO)
        })
    }
}
