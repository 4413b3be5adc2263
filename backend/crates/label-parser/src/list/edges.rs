//! Rejects a match that is only part of a longer name, such as the "Lecithin" of "Hydroxylated
//! Lecithin". An ingredient that the library lacks must stay unknown.

use std::ops::Range;

use super::damage::TextQuality;
use super::matcher::NameSpan;
use crate::library::Vocabulary;
use crate::text::keywords::{
    is_color_index, is_combining_name, is_compound_suffix, is_conjunction, is_polymer_prefix,
    is_prose_word, is_qualifier, is_remark_start, is_standalone_name,
};
use crate::text::{Boundary, Token};

/// A segment with this many names has lost its separators, so a space can end a name.
const MIN_UNSEPARATED_NAME_COUNT: usize = 3;
const MAX_SYNONYM_TOKEN_COUNT: usize = 16;
/// A name this short can follow a slash without ending like the text before it.
const MAX_SHORT_NAME_TOKEN_COUNT: usize = 2;
const MAX_NOISE_WORD_LENGTH: usize = 2;
/// A removal can expose the next name. Real chains are short; the limit bounds the worst case.
const MAX_PASS_COUNT: usize = 6;

struct EdgeContext<'a> {
    vocabulary: &'a Vocabulary,
    segment: &'a [Token],
    is_matched: Vec<bool>,
    has_lost_separators: bool,
    is_damaged: bool,
}

/// Removes the names that continue into the tokens before or after them.
pub fn remove_partial_names(
    vocabulary: &Vocabulary,
    segment: &[Token],
    names: &mut Vec<NameSpan>,
    quality: TextQuality,
) {
    for _ in 0..MAX_PASS_COUNT {
        let name_count = names.len();
        let context = EdgeContext::new(vocabulary, segment, names, quality);
        names.retain(|name| {
            context.has_valid_start(name.range.clone()) && context.has_valid_end(name.range.end)
        });
        if names.len() == name_count {
            return;
        }
    }
}

impl<'a> EdgeContext<'a> {
    fn new(
        vocabulary: &'a Vocabulary,
        segment: &'a [Token],
        names: &[NameSpan],
        quality: TextQuality,
    ) -> Self {
        let mut is_matched = vec![false; segment.len()];
        for name in names {
            is_matched[name.range.clone()].fill(true);
        }
        let unseparated_name_count = names
            .iter()
            .map(|name| &segment[name.range.start])
            .filter(|first| first.bracket_depth == 0 && first.boundary != Boundary::Slash)
            .count();
        let has_lost_separators = unseparated_name_count >= MIN_UNSEPARATED_NAME_COUNT;
        Self {
            vocabulary,
            segment,
            is_matched,
            has_lost_separators,
            is_damaged: quality == TextQuality::Damaged,
        }
    }

    fn has_valid_start(&self, range: Range<usize>) -> bool {
        let index = self.skip_ignorable_prefix(range.start);
        if index == 0 {
            return true;
        }
        let name = &self.segment[range];
        let (previous, first) = (&self.segment[index - 1], &self.segment[index]);
        if previous.bracket_depth < first.bracket_depth || is_conjunction(&previous.word) {
            return true;
        }
        if self.is_inside_name(index) {
            return false;
        }
        if self.is_matched[index - 1] || self.follows_ocr_noise(previous, name) {
            return true;
        }
        match first.boundary {
            Boundary::Space => {
                (self.has_lost_separators || self.follows_damaged_name(index))
                    && self.can_split(previous, &name[0])
            }
            // "Rosa Alba Extract/Rose Extract" gives synonyms; "Ulva/Undaria Extract" is one name.
            Boundary::Slash => {
                let last = &name[name.len() - 1];
                are_synonym_endings(last, previous)
                    || name.len() <= MAX_SHORT_NAME_TOKEN_COUNT && self.can_split(previous, last)
            }
            // "Rosa Alba (Rose) Water" continues after its annotation.
            _ if previous.bracket_depth > first.bracket_depth => {
                self.follows_annotated_name(index) || self.can_start_name(&name[0])
            }
            // Most lists start with water, whatever the line before says.
            _ if name.len() > 1 || name[0].word == "water" => self.can_end_name(previous),
            _ => self.can_end_name(previous) && self.can_start_name(&name[0]),
        }
    }

    fn has_valid_end(&self, end: usize) -> bool {
        let last = &self.segment[end - 1];
        // "Zea Mays (Corn) Silk Extract" continues after its annotation.
        let is_annotation = |token: &&Token| token.bracket_depth > last.bracket_depth;
        let index = end + self.segment[end..].iter().take_while(is_annotation).count();
        let Some(next) = self.segment.get(index) else {
            return true;
        };
        let is_remark =
            is_qualifier(&next.word) || is_prose_word(&next.word) || is_remark_start(&next.word);
        if is_remark || next.bracket_depth < last.bracket_depth {
            return true;
        }
        if self.is_inside_name(index) {
            return false;
        }
        let is_in_list = self.segment[0].boundary == Boundary::Separator && end == 1;
        if self.is_matched[index]
            || is_standalone_name(&last.word) && (is_in_list || self.is_damaged || next.starts_line)
        {
            return true;
        }
        match next.boundary {
            Boundary::Space => {
                (self.has_lost_separators || self.precedes_other_text(index))
                    && self.can_split(last, next)
            }
            Boundary::Slash => {
                let mut following_tokens = self.get_following_tokens(index);
                self.can_split(last, next)
                    || following_tokens.any(|token| are_synonym_endings(last, token))
            }
            // A net content or a batch code on the next line.
            _ if next.word.len() <= MAX_NOISE_WORD_LENGTH => {
                !self.vocabulary.has_bigram(&last.word, &next.word)
            }
            _ => self.can_start_name(next),
        }
    }

    /// Whether the tokens around `index` form one name even if each side is a name of its own.
    fn is_inside_name(&self, index: usize) -> bool {
        let (left, right) = (&self.segment[index - 1], &self.segment[index]);
        match right.boundary {
            Boundary::Slash => self
                .get_following_tokens(index)
                .any(|token| is_compound_suffix(&token.word)),
            Boundary::Space if !self.has_lost_separators => {
                index >= 2 && is_polymer_prefix(&self.segment[index - 2].word)
                    || index == 1 && is_combining_name(&left.word)
                    || is_combining_name(&right.word)
                    || self.vocabulary.has_bigram(&left.word, &right.word)
                    || !self.can_end_name(left) && !self.can_start_name(right)
            }
            _ => false,
        }
    }

    fn can_start_name(&self, token: &Token) -> bool {
        !self.vocabulary.is_rarely_first(&token.word)
    }

    fn can_end_name(&self, token: &Token) -> bool {
        !self.vocabulary.is_rarely_last(&token.word)
    }

    fn can_split(&self, left: &Token, right: &Token) -> bool {
        !is_prose_word(&left.word) && self.can_end_name(left) && self.can_start_name(right)
    }

    /// A one-word name could be the end of the misread word before it, so it needs more evidence.
    fn follows_ocr_noise(&self, previous: &Token, name: &[Token]) -> bool {
        let is_distinct =
            is_standalone_name(&name[0].word) || name.len() > 1 && self.can_start_name(&name[0]);
        self.is_damaged && is_distinct && self.is_unrecognized(previous)
    }

    /// Whether the tokens before `index` are a misread name whose last word is intact.
    fn follows_damaged_name(&self, index: usize) -> bool {
        let mut tokens = self.segment[..index]
            .iter()
            .rev()
            .take(MAX_SYNONYM_TOKEN_COUNT);
        self.is_damaged
            && !self.is_unrecognized(&self.segment[index - 1])
            && tokens.any(|token| self.is_unrecognized(token))
    }

    fn is_unrecognized(&self, token: &Token) -> bool {
        !self.vocabulary.is_inci_word(&token.word)
    }

    /// Whether the tokens from `index` are prose or OCR noise, and so not the rest of a name.
    fn precedes_other_text(&self, index: usize) -> bool {
        let mut tokens = self.get_following_tokens(index);
        if self.is_damaged {
            tokens.any(|token| self.is_unrecognized(token))
        } else {
            self.is_unrecognized(&self.segment[index])
                && tokens.any(|token| is_prose_word(&token.word))
        }
    }

    fn follows_annotated_name(&self, index: usize) -> bool {
        let depth = self.segment[index].bracket_depth;
        self.segment[..index]
            .iter()
            .rposition(|token| token.bracket_depth <= depth)
            .is_none_or(|outer_index| self.is_matched[outer_index])
    }

    fn get_following_tokens(&self, index: usize) -> impl Iterator<Item = &Token> {
        self.segment[index..].iter().take(MAX_SYNONYM_TOKEN_COUNT)
    }

    /// Returns the index of the first qualifier or stray character directly before `index`.
    fn skip_ignorable_prefix(&self, mut index: usize) -> usize {
        let is_ignorable = |word: &str| {
            let is_noise = word.len() <= MAX_NOISE_WORD_LENGTH
                && !is_prose_word(word)
                && !self.vocabulary.is_inci_word(word);
            (is_noise || is_qualifier(word)) && !is_conjunction(word)
        };
        while index > 0
            && self.segment[index].boundary == Boundary::Space
            && !self.is_matched[index - 1]
            && is_ignorable(&self.segment[index - 1].word)
        {
            index -= 1;
        }
        index
    }
}

/// Synonyms end in the same word, or one of them is a color index number.
fn are_synonym_endings(name_end: &Token, other_end: &Token) -> bool {
    name_end.word == other_end.word || is_color_index(&name_end.word)
}
