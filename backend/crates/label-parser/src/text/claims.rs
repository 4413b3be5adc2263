//! Removes claims, which add no ingredient: "without parabens", "fragrance-free", "fair trade".

use std::ops::Range;

use super::keywords::{
    is_claim_subject, is_conjunction, is_descriptor, is_standalone_name, is_water,
};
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
    let starts_sentence = tokens[index].boundary == Boundary::Sentence;
    let precedes_colon = tokens
        .get(index + 1)
        .is_some_and(|token| token.boundary == Boundary::Colon);
    let end = match (tokens[index].word.as_str(), next_word) {
        ("free", "from" | "of")
        | ("not" | "t" | "never", "contain" | "contains")
        | ("formulated" | "made", "without")
        | ("allergic" | "sensitive", "to")
        | ("contains", "no") => find_claim_end(tokens, index + 2, true),
        ("without" | "sans" | "ohne", _) => find_claim_end(tokens, index + 1, true),
        ("not", _) if precedes_colon => find_claim_end(tokens, index + 1, true),
        ("sin", _) if starts_sentence => find_claim_end(tokens, index + 1, false),
        // OCR noise can read as "no", so it covers an enumeration only at the start of a sentence.
        ("no", word) if !word.is_empty() || starts_sentence && precedes_colon => {
            find_claim_end(tokens, index + 1, starts_sentence)
        }
        (first, second) if is_descriptor(first, second) => index + 2,
        ("free", "shipping" | "delivery" | "returns" | "samples" | "fatty") => return None,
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
        if token.boundary == Boundary::Sentence || is_water(&token.word) {
            return true;
        }
        // A plural completes a name, so the line after it needs a separator or a conjunction.
        let follows_plural =
            tokens[index - 1].word.ends_with('s') && token.boundary == Boundary::Soft;
        if follows_plural && token.starts_line && !is_column {
            return !is_joined(token);
        }
        let may_end = if token.boundary >= Boundary::Separator {
            !spans_separators
        } else {
            let ends_sentence = tokens
                .get(index + 1)
                .is_none_or(|next| next.boundary == Boundary::Sentence);
            token.starts_line && !is_column && !ends_sentence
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
        .any(is_joined)
}

/// Whether `token` is a conjunction, or follows a symbol that stands for one.
fn is_joined(token: &Token) -> bool {
    is_conjunction(&token.word) || token.follows_ampersand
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
    let subject_index = free_index.saturating_sub(1);
    let phrase_start = indexes.clone().find(starts_phrase).unwrap_or(subject_index);
    let is_enumeration = tokens[phrase_start..free_index]
        .iter()
        .any(|token| is_joined(token) || token.boundary == Boundary::Slash);
    let starts_sentence = |token: &Token| {
        token.boundary == Boundary::Sentence
            || token.starts_line && token.boundary != Boundary::Separator
    };
    let starts_list = |token: &Token| token.heading.is_some() || is_water(&token.word);
    let enumeration_start = indexes
        .find(|index| starts_sentence(&tokens[*index]))
        .filter(|index| is_enumeration && !starts_list(&tokens[*index]));
    let qualifies_name = tokens.get(free_index + 1).is_some_and(|next| {
        next.boundary == Boundary::Space
            && (enumeration_start.is_none() || is_standalone_name(&next.word))
    });
    // The other words are names in "Beeswax and Phthalate-Free Fragrance" and "Parfum Cruelty Free".
    if is_claim_subject(&tokens[subject_index].word) && (qualifies_name || !is_enumeration) {
        return subject_index.max(phrase_start);
    }
    enumeration_start.map_or(phrase_start, |start| start.min(phrase_start))
}
