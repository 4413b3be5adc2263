//! Finds library names in a segment.

use std::ops::Range;

use crate::IngredientLibrary;
use crate::library::NameMatch;
use crate::text::keywords::is_prose_word;
use crate::text::{Token, build_key, tokenize};

const MAX_NAME_TOKEN_COUNT: usize = 14;
const MAX_CORRECTED_WORD_COUNT: usize = 8;
const MAX_MISSPELLED_WORD_COUNT: usize = 3;
const MAX_COMMON_NAME_WORD_COUNT: usize = 3;
/// A genus and a species.
const MIN_LATIN_NAME_WORD_COUNT: usize = 2;
/// Bounds the time spent on random text. After this many lookups, only exact names match.
const MAX_CORRECTION_LOOKUP_COUNT: usize = 1_500;
/// Subtracted from the score of each name, so that one long name beats two short ones.
const NAME_PENALTY: usize = 2;

#[derive(Debug, Clone)]
pub struct NameSpan {
    /// Token range in the segment.
    pub range: Range<usize>,
    pub name_match: NameMatch,
}

pub struct NameMatcher<'a> {
    pub library: &'a IngredientLibrary,
    remaining_lookup_count: usize,
}

impl<'a> NameMatcher<'a> {
    pub fn new(library: &'a IngredientLibrary) -> Self {
        Self {
            library,
            remaining_lookup_count: MAX_CORRECTION_LOOKUP_COUNT,
        }
    }

    /// Returns the non-overlapping names that cover the most characters of `segment`, in order.
    pub fn find_names(&mut self, segment: &[Token]) -> Vec<NameSpan> {
        if let Some(name_match) = self.library.find_exact(segment) {
            return vec![NameSpan {
                range: 0..segment.len(),
                name_match,
            }];
        }
        // Correction is the slow step, and most short segments need none.
        if segment.len() <= MAX_NAME_TOKEN_COUNT {
            let exact_names = select_best_names(segment, |range| self.match_exact(segment, range));
            if covers_segment(segment, &exact_names) {
                return exact_names;
            }
        }
        select_best_names(segment, |range| {
            self.match_exact(segment, range.clone())
                .or_else(|| self.find_corrected(&segment[range]))
        })
    }

    /// Looks `tokens` up as printed, then without annotations.
    pub fn find_exact(&self, tokens: &[Token]) -> Option<NameMatch> {
        self.library.find_exact(tokens).or_else(|| {
            find_annotation(tokens)?;
            self.library.find_exact(skip_annotations(tokens))
        })
    }

    fn match_exact(&self, segment: &[Token], range: Range<usize>) -> Option<NameMatch> {
        let tokens = &segment[range.clone()];
        let depth = tokens[0].bracket_depth;
        if tokens.iter().any(|token| token.bracket_depth < depth) {
            return None;
        }
        if segment[range.end - 1].bracket_depth > depth {
            // A trailing annotation may be a name of its own, so it is never skipped here.
            let is_closed = segment
                .get(range.end)
                .is_none_or(|next| next.bracket_depth <= depth);
            return self
                .library
                .find_exact(tokens)
                .or_else(|| self.find_rearranged(tokens))
                .filter(|_| is_closed);
        }
        self.find_exact(tokens)
            .or_else(|| self.find_rearranged(tokens))
    }

    /// Matches the botanical names whose brackets enclose part of the INCI name.
    fn find_rearranged(&self, tokens: &[Token]) -> Option<NameMatch> {
        let annotation = find_annotation(tokens)?;
        let head = &tokens[..annotation.start];
        if self.library.find_exact(head).is_some() {
            return None;
        }
        if annotation.end == tokens.len() {
            // "Butyrospermum Parkii (Shea Butter)"
            return annotation
                .skip(1)
                .find_map(|index| self.library.find_exact(head.iter().chain(&tokens[index..])));
        }
        // "Pomegranate (Punica Granatum) Extract", or "Olea Europaea (Olive) Oil" by its alias.
        let found = self.library.find_exact(&tokens[annotation.start..])?;
        let inci = &self.library.ingredients()[found.ingredient_index].inci;
        let is_common_name_first = !found.is_alias
            && annotation.len() >= MIN_LATIN_NAME_WORD_COUNT
            && head.len() <= MAX_COMMON_NAME_WORD_COUNT;
        (is_common_name_first || build_key(&tokenize(inci)).starts_with(&build_key(head)))
            .then_some(found)
    }

    fn find_corrected(&mut self, tokens: &[Token]) -> Option<NameMatch> {
        let depth = tokens[0].bracket_depth;
        let has_balanced_brackets = tokens[tokens.len() - 1].bracket_depth == depth
            && tokens.iter().all(|token| token.bracket_depth >= depth);
        if self.remaining_lookup_count == 0 || !has_balanced_brackets {
            return None;
        }
        let words: Vec<&str> = skip_annotations(tokens)
            .map(|token| token.word.as_str())
            .collect();
        let unknown_word_count = words
            .iter()
            .filter(|word| !self.library.vocabulary.is_inci_word(word))
            .count();
        if words.len() > MAX_CORRECTED_WORD_COUNT
            || unknown_word_count > MAX_MISSPELLED_WORD_COUNT
            || words.iter().any(|word| is_prose_word(word))
        {
            return None;
        }
        self.remaining_lookup_count -= 1;
        self.library.find_corrected(&words)
    }
}

fn select_best_names(
    segment: &[Token],
    mut match_range: impl FnMut(Range<usize>) -> Option<NameMatch>,
) -> Vec<NameSpan> {
    // Element `start` holds the best score of `segment[start..]` and the name that begins there.
    let mut solutions: Vec<(usize, Option<NameSpan>)> = vec![(0, None); segment.len() + 1];
    for start in (0..segment.len()).rev() {
        solutions[start].0 = solutions[start + 1].0;
        for end in start + 1..=segment.len().min(start + MAX_NAME_TOKEN_COUNT) {
            let Some(name_match) = match_range(start..end) else {
                continue;
            };
            let score = calculate_score(&segment[start..end], name_match) + solutions[end].0;
            if score > solutions[start].0 {
                solutions[start] = (
                    score,
                    Some(NameSpan {
                        range: start..end,
                        name_match,
                    }),
                );
            }
        }
    }
    let mut names: Vec<NameSpan> = Vec::new();
    for name in solutions.into_iter().filter_map(|(_, name)| name) {
        if names
            .last()
            .is_none_or(|previous| previous.range.end <= name.range.start)
        {
            names.push(name);
        }
    }
    names
}

/// Whether every token outside brackets belongs to one of `names`.
fn covers_segment(segment: &[Token], names: &[NameSpan]) -> bool {
    let count_outer_tokens = |tokens: &[Token]| {
        tokens
            .iter()
            .filter(|token| token.bracket_depth == 0)
            .count()
    };
    let covered_count: usize = names
        .iter()
        .map(|name| count_outer_tokens(&segment[name.range.clone()]))
        .sum();
    !names.is_empty() && covered_count == count_outer_tokens(segment)
}

fn calculate_score(tokens: &[Token], name_match: NameMatch) -> usize {
    const CHARACTER_SCORE: usize = 3;
    let character_count: usize = tokens.iter().map(|token| token.word.len()).sum();
    (character_count * CHARACTER_SCORE).saturating_sub(NAME_PENALTY + name_match.correction_cost)
}

pub fn skip_annotations(tokens: &[Token]) -> impl Iterator<Item = &Token> {
    tokens
        .iter()
        .filter(|token| token.bracket_depth <= tokens[0].bracket_depth)
}

/// Returns the range of the first annotation in `tokens`.
fn find_annotation(tokens: &[Token]) -> Option<Range<usize>> {
    let is_annotation = |token: &Token| token.bracket_depth > tokens[0].bracket_depth;
    let start = tokens.iter().position(is_annotation)?;
    let length = tokens[start..]
        .iter()
        .take_while(|token| is_annotation(token))
        .count();
    Some(start..start + length)
}
