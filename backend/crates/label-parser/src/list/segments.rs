//! Splits tokens at separators, after repairing the separators that the library contradicts.

use super::matcher::NameMatcher;
use crate::library::Vocabulary;
use crate::text::{Boundary, Token};

const MIN_MERGED_WORD_LENGTH: usize = 4;

pub fn split_segments(tokens: &[Token]) -> impl Iterator<Item = &[Token]> {
    tokens.chunk_by(|_, next| next.boundary < Boundary::Separator)
}

pub fn repair_boundaries(matcher: &NameMatcher, text: &str, tokens: &mut Vec<Token>) {
    restore_misread_letters(&matcher.library.vocabulary, text, tokens);
    split_merged_words(&matcher.library.vocabulary, text, tokens);
    if has_one_name_per_line(matcher, tokens) {
        for token in tokens
            .iter_mut()
            .filter(|token| token.starts_line && token.boundary == Boundary::Soft)
        {
            token.boundary = Boundary::Separator;
        }
    }
    join_split_names(matcher, tokens);
}

/// Restores an "l" that OCR read as punctuation, as in "Cety! Alcohol" and "Lano|in".
fn restore_misread_letters(vocabulary: &Vocabulary, text: &str, tokens: &mut Vec<Token>) {
    for mut token in std::mem::take(tokens) {
        if let Some(previous) = tokens.last_mut()
            && let Some(gap) = text[previous.span.end..token.span.start].strip_prefix(['!', '|'])
            && gap.trim().is_empty()
        {
            let ending = if gap.is_empty() {
                token.word.as_str()
            } else {
                ""
            };
            if vocabulary.is_inci_word(&format!("{}l{ending}", previous.word)) {
                // "i" is a lookalike of "l", so the match is reported as a correction.
                previous.word = format!("{}i{ending}", previous.word);
                if gap.is_empty() {
                    previous.span.end = token.span.end;
                    continue;
                }
                previous.span.end += 1;
                token.boundary = if token.starts_line {
                    Boundary::Soft
                } else {
                    Boundary::Space
                };
            }
        }
        tokens.push(token);
    }
}

/// Splits the words that OCR merges when it loses a bullet, such as "SALICYLATEGLYCERIN".
fn split_merged_words(vocabulary: &Vocabulary, text: &str, tokens: &mut Vec<Token>) {
    for mut token in std::mem::take(tokens) {
        // An index into the word is an index into the text only if normalization kept every byte.
        let is_verbatim = text[token.span.clone()].eq_ignore_ascii_case(&token.word);
        let Some(index) = find_merge_index(vocabulary, &token.word).filter(|_| is_verbatim) else {
            tokens.push(token);
            continue;
        };
        let second = Token {
            word: token.word.split_off(index),
            span: token.span.start + index..token.span.end,
            boundary: Boundary::Space,
            starts_line: false,
            follows_ampersand: false,
            is_at_line_end: std::mem::take(&mut token.is_at_line_end),
            bracket_depth: token.bracket_depth,
            heading: None,
        };
        token.span.end = second.span.start;
        tokens.extend([token, second]);
    }
}

fn find_merge_index(vocabulary: &Vocabulary, word: &str) -> Option<usize> {
    const MAX_WORD_LENGTH: usize = 40;
    if vocabulary.contains(word) {
        return None;
    }
    let max_index = word
        .len()
        .saturating_sub(MIN_MERGED_WORD_LENGTH)
        .min(MAX_WORD_LENGTH);
    (MIN_MERGED_WORD_LENGTH..=max_index).find(|index| {
        let (first, second) = word.split_at(*index);
        vocabulary.contains(first)
            && vocabulary.starts_any_name(second)
            && !vocabulary.is_rarely_last(first)
    })
}

fn has_one_name_per_line(matcher: &NameMatcher, tokens: &[Token]) -> bool {
    let lines: Vec<&[Token]> = tokens.chunk_by(|_, next| !next.starts_line).collect();
    let name_count = lines
        .iter()
        .filter(|line| matcher.find_exact(line).is_some())
        .count();
    let separator_count = tokens
        .iter()
        .filter(|token| token.boundary == Boundary::Separator)
        .count();
    name_count * 2 >= lines.len() && name_count > separator_count
}

/// Removes a separator inside a name, as in "Diazolidinyl, Urea" or "Ext. Violet 2".
fn join_split_names(matcher: &NameMatcher, tokens: &mut [Token]) {
    let lengths: Vec<usize> = split_segments(tokens).map(<[Token]>::len).collect();
    let mut start = 0;
    let mut middle = lengths.first().copied().unwrap_or_default();
    for length in lengths.into_iter().skip(1) {
        let end = middle + length;
        let is_name = |tokens: &[Token]| matcher.find_exact(tokens).is_some();
        let is_split_name = tokens[middle].heading.is_none()
            && is_name(&tokens[start..end])
            && !(is_name(&tokens[start..middle]) && is_name(&tokens[middle..end]));
        if is_split_name {
            tokens[middle].boundary = Boundary::Soft;
        } else {
            start = middle;
        }
        middle = end;
    }
}
