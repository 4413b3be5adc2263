//! Turns text into tokens. Library names and labels share this step, so they compare equal.

use std::ops::Range;

use super::boundary::{Boundary, classify_gap, count_line_breaks};
use super::headings::Heading;
use super::notation::normalize_notation;
use super::words::{Word, split_words};

/// Brackets around more words than this enclose a list or a sentence, not an annotation.
const MAX_ANNOTATION_WORD_COUNT: usize = 10;

#[derive(Debug, Clone)]
pub struct Token {
    /// Lowercase ASCII letters and digits.
    pub word: String,
    /// Byte range in the source text.
    pub span: Range<usize>,
    /// What separates this token from the previous one.
    pub boundary: Boundary,
    pub starts_line: bool,
    pub follows_ampersand: bool,
    /// Whether the line ends directly after the word, so that the photo may have clipped it.
    pub is_at_line_end: bool,
    /// Number of enclosing annotations, such as the "(Coconut)" of "Cocos Nucifera (Coconut) Oil".
    pub bracket_depth: usize,
    /// The heading directly before this token.
    pub heading: Option<Heading>,
}

pub fn tokenize(text: &str) -> Vec<Token> {
    let (words, final_gap) = split_words(text);
    let words = normalize_notation(words, &final_gap);
    let bracket_ranges = find_bracket_ranges(&words, &final_gap);
    let mut tokens: Vec<Token> = words
        .into_iter()
        .map(|word| Token {
            boundary: classify_gap(&word.gap),
            starts_line: count_line_breaks(&word.gap) > 0,
            follows_ampersand: word.gap.contains('&'),
            is_at_line_end: is_line_end(&text[word.span.end..]),
            bracket_depth: 0,
            heading: word.gap.contains("+/-").then_some(Heading::MayContain),
            word: word.text,
            span: word.span,
        })
        .collect();
    for range in bracket_ranges {
        apply_brackets(&mut tokens, range);
    }
    if let Some(first) = tokens.first_mut() {
        first.boundary = Boundary::Sentence;
    }
    tokens
}

/// Concatenates the words, so that spacing, hyphenation and line wraps do not affect a lookup.
pub fn build_key<'a>(tokens: impl IntoIterator<Item = &'a Token>) -> String {
    tokens
        .into_iter()
        .map(|token| token.word.as_str())
        .collect()
}

fn is_line_end(remaining_text: &str) -> bool {
    matches!(
        remaining_text.bytes().find(|byte| *byte != b' '),
        None | Some(b'\n' | b'\r')
    )
}

/// Returns the word range of each bracket pair. OCR confuses bracket shapes, so any two pair up.
fn find_bracket_ranges(words: &[Word], final_gap: &str) -> Vec<Range<usize>> {
    let mut ranges = Vec::new();
    let mut open_indexes = Vec::new();
    let gaps = words
        .iter()
        .map(|word| word.gap.as_str())
        .chain([final_gap]);
    for (index, gap) in gaps.enumerate() {
        for character in gap.chars() {
            match character {
                '(' | '[' | '{' => open_indexes.push(index),
                ')' | ']' | '}' => ranges.extend(open_indexes.pop().map(|start| start..index)),
                _ => {}
            }
        }
    }
    ranges.retain(|range| !range.is_empty());
    ranges
}

/// Brackets around a list act as separators. Other brackets enclose an annotation.
fn apply_brackets(tokens: &mut [Token], range: Range<usize>) {
    let is_annotation = range.len() <= MAX_ANNOTATION_WORD_COUNT
        && tokens[range.start + 1..range.end]
            .iter()
            .all(|token| token.boundary < Boundary::Separator);
    if is_annotation {
        for token in &mut tokens[range] {
            token.bracket_depth += 1;
        }
        return;
    }
    for index in [range.start, range.end] {
        if let Some(token) = tokens.get_mut(index) {
            token.boundary = token.boundary.max(Boundary::Separator);
        }
    }
}
