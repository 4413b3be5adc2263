//! Removes claims that name absent ingredients: "without parabens", "fragrance-free".

use std::ops::Range;

use super::keywords::is_conjunction;
use super::{Boundary, Token};

/// Maximum number of words in an enumeration such as "parabens, mineral oil or fragrance".
const MAX_ENUMERATION_WORD_COUNT: usize = 10;

pub fn remove_claims(mut tokens: Vec<Token>) -> Vec<Token> {
    let mut is_claim = vec![false; tokens.len()];
    let mut index = 0;
    while index < tokens.len() {
        let Some(range) = match_claim(&tokens, index) else {
            index += 1;
            continue;
        };
        let is_annotation = tokens[index].bracket_depth > 0;
        let boundary = tokens[range.start].boundary.max(Boundary::Separator);
        let heading = tokens[range.start].heading;
        if let Some(next) = tokens.get_mut(range.end).filter(|_| !is_annotation) {
            next.boundary = next.boundary.max(boundary);
            next.heading = next.heading.or(heading);
        }
        index = range.end;
        is_claim[range].fill(true);
    }
    tokens
        .into_iter()
        .zip(is_claim)
        .filter_map(|(token, is_claim)| (!is_claim).then_some(token))
        .collect()
}

/// Returns the range of the claim whose negation is the token at `index`.
fn match_claim(tokens: &[Token], index: usize) -> Option<Range<usize>> {
    let next = tokens
        .get(index + 1)
        .filter(|token| token.boundary < Boundary::Separator);
    let next_word = next.map_or("", |token| token.word.as_str());
    let end = match (tokens[index].word.as_str(), next_word) {
        ("free", "from" | "of")
        | ("not" | "t" | "never", "contain" | "contains")
        | ("contains", "no") => find_claim_end(tokens, index + 2, true),
        ("without" | "sans" | "ohne", _) => find_claim_end(tokens, index + 1, true),
        // OCR noise can read as "no", so it covers an enumeration only at the start of a sentence.
        ("no", word) if !word.is_empty() => find_claim_end(
            tokens,
            index + 1,
            tokens[index].boundary == Boundary::Sentence,
        ),
        ("free", _) => return Some(find_suffix_claim_start(tokens, index)..index + 1),
        _ => return None,
    };
    Some(index..end)
}

/// Returns the end of the names that start at `start` and follow a negation.
fn find_claim_end(tokens: &[Token], start: usize, spans_separators: bool) -> usize {
    let bracket_depth = tokens[start - 1].bracket_depth;
    let is_column = tokens
        .get(start)
        .is_some_and(|token| token.starts_line && token.boundary >= Boundary::Separator);
    let is_end = |index: usize| {
        let token = &tokens[index];
        if token.heading.is_some() || token.bracket_depth < bracket_depth {
            return true;
        }
        if index == start || is_conjunction(&tokens[index - 1].word) {
            return false;
        }
        // No claim lists water, and most ingredient lists start with it.
        if token.boundary == Boundary::Sentence || matches!(token.word.as_str(), "aqua" | "water") {
            return true;
        }
        let may_end = if token.boundary >= Boundary::Separator {
            !spans_separators
        } else {
            token.starts_line && !is_column
        };
        may_end && !has_conjunction_ahead(&tokens[index..])
    };
    (start..tokens.len())
        .find(|index| is_end(*index))
        .unwrap_or(tokens.len())
}

fn has_conjunction_ahead(tokens: &[Token]) -> bool {
    tokens
        .iter()
        .take(MAX_ENUMERATION_WORD_COUNT)
        .take_while(|token| token.boundary < Boundary::Sentence)
        .any(|token| is_conjunction(&token.word))
}

/// Returns the start of "mineral oil free" or "paraben, lanolin and fragrance free".
fn find_suffix_claim_start(tokens: &[Token], free_index: usize) -> usize {
    let mut indexes = (free_index.saturating_sub(MAX_ENUMERATION_WORD_COUNT)..=free_index).rev();
    let starts_phrase = |index: &usize| {
        let token = &tokens[*index];
        token.boundary >= Boundary::Separator
            || token.starts_line && *index < free_index
            || token.bracket_depth > tokens[index.saturating_sub(1)].bracket_depth
    };
    let phrase_start = indexes
        .clone()
        .find(starts_phrase)
        .unwrap_or(free_index.saturating_sub(1));
    let is_enumeration = tokens[phrase_start..free_index]
        .iter()
        .any(|token| is_conjunction(&token.word));
    indexes
        .find(|index| tokens[*index].boundary == Boundary::Sentence || tokens[*index].starts_line)
        .filter(|index| is_enumeration && tokens[*index].heading.is_none())
        .map_or(phrase_start, |sentence_start| {
            sentence_start.min(phrase_start)
        })
}
