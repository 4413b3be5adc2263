//! Finds headings such as "Ingredients:", "Inactive ingredients" and "May contain".

use super::keywords::{is_prose_word, is_remark_start};
use super::{Boundary, Token};

const MAX_HEADING_EDIT_COUNT: usize = 2;

#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub enum Heading {
    /// Starts a list, so the text before it is something else.
    ListStart,
    /// Continues a list, as "Inactive ingredients" does.
    Continuation,
    MayContain,
}

/// Removes the words of each heading and records the heading on the token that follows.
pub fn extract_headings(mut tokens: Vec<Token>) -> Vec<Token> {
    for token in tokens.iter_mut().filter(|token| is_section_title(token)) {
        token.boundary = Boundary::Sentence;
    }
    let mut output: Vec<Token> = Vec::with_capacity(tokens.len());
    let mut remaining = tokens.into_iter();
    while let Some(first) = remaining.as_slice().first() {
        let is_highlight = output.last().is_some_and(|previous| {
            matches!(previous.word.as_str(), "key" | "hero" | "highlighted")
        });
        let Some((heading, word_count)) =
            match_heading(remaining.as_slice()).filter(|_| !is_highlight)
        else {
            output.extend(remaining.next());
            continue;
        };
        let heading = first.heading.max(Some(heading));
        remaining.nth(word_count - 1);
        if let Some(next) = remaining.as_mut_slice().first_mut() {
            next.heading = next.heading.max(heading);
            next.boundary = Boundary::Sentence;
        }
    }
    output
}

/// Returns the heading at the start of `tokens` and its word count.
fn match_heading(tokens: &[Token]) -> Option<(Heading, usize)> {
    let first = tokens.first()?;
    let next = tokens.get(1);
    let next_word = next.map_or("", |token| token.word.as_str());
    let third_word = tokens.get(2).map_or("", |token| token.word.as_str());
    let starts_phrase = first.boundary > Boundary::Space;
    let ends_phrase = next.is_none_or(|token| token.boundary > Boundary::Space);
    let precedes_colon = next.is_some_and(|token| token.boundary == Boundary::Colon);
    let precedes_prose = !ends_phrase && (is_prose_word(next_word) || is_remark_start(next_word));

    match (first.word.as_str(), next_word) {
        ("may", "contain" | "contains") | ("peut", "contenir") | ("puede", "contener") => {
            Some((Heading::MayContain, 2))
        }
        ("may", "also") if third_word == "contain" => Some((Heading::MayContain, 3)),
        ("non", "medicinal") if is_list_noun(third_word) => Some((Heading::Continuation, 3)),
        ("ingredients", "non") if third_word == "medicinaux" => Some((Heading::Continuation, 3)),
        ("ingredients" | "ingredientes", "inactifs" | "inactivos") => {
            Some((Heading::Continuation, 2))
        }
        ("full" | "complete", noun) if starts_phrase && is_list_noun(noun) => {
            Some((Heading::ListStart, 2 + usize::from(third_word == "list")))
        }
        ("active" | "medicinal", noun) if starts_phrase && is_list_noun(noun) => {
            Some((Heading::ListStart, 2))
        }
        ("inactive" | "other", noun) if is_list_noun(noun) => Some((Heading::Continuation, 2)),
        ("active" | "actives", _) if precedes_colon => Some((Heading::ListStart, 1)),
        ("inactive" | "inactives" | "contains", _) if precedes_colon => {
            Some((Heading::Continuation, 1))
        }
        (noun, "list" | "actifs" | "activos" | "medicinaux")
            if starts_phrase && is_list_noun(noun) =>
        {
            Some((Heading::ListStart, 2))
        }
        ("ingredients", "aqua" | "water") => Some((Heading::ListStart, 1)),
        (noun, _) if (precedes_colon || starts_phrase && !precedes_prose) && is_list_noun(noun) => {
            Some((Heading::ListStart, 1))
        }
        _ => None,
    }
}

/// The sections of a Drug Facts panel have no period between them.
fn is_section_title(token: &Token) -> bool {
    token.starts_line
        && matches!(
            token.word.as_str(),
            "use" | "uses" | "warnings" | "directions"
        )
}

/// The edit distance covers OCR errors and the French, Spanish and Italian spellings.
fn is_list_noun(word: &str) -> bool {
    const NOUN: &str = "ingredients";
    matches!(
        word,
        "inci" | "composition" | "inhaltsstoffe" | "bestandteile"
    ) || word.ends_with("dients")
        || word.len().abs_diff(NOUN.len()) <= MAX_HEADING_EDIT_COUNT
            && strsim::levenshtein(word, NOUN) <= MAX_HEADING_EDIT_COUNT
}
