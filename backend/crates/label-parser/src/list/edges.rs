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
const MAX_NOISE_WORD_LENGTH: usize = 2;
/// A removal can expose the next name. Real chains are short; the limit bounds the time on junk.
const MAX_PASS_COUNT: usize = 6;

struct EdgeContext<'a> {
    vocabulary: &'a Vocabulary,
    segment: &'a [Token],
    is_matched: Vec<bool>,
    has_lost_separators: bool,
    quality: TextQuality,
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
            quality,
        }
    }

    fn has_valid_start(&self, name: Range<usize>) -> bool {
        let name_start = &self.segment[name.start];
        let index = self.skip_ignorable_prefix(name.start);
        let Some(previous_index) = index.checked_sub(1) else {
            return true;
        };
        let (previous, first) = (&self.segment[previous_index], &self.segment[index]);
        if previous.bracket_depth < first.bracket_depth || is_conjunction(&previous.word) {
            return true;
        }
        if self.is_inside_name(index) {
            return false;
        }
        if self.is_matched[previous_index]
            || self.is_ocr_noise(previous) && is_standalone_name(&name_start.word)
        {
            return true;
        }
        match first.boundary {
            _ if name.len() > 1
                && self.is_ocr_noise(previous)
                && !self.vocabulary.is_rarely_first(&name_start.word) =>
            {
                true
            }
            Boundary::Space => {
                self.has_lost_separators && self.can_split_between(previous, name_start)
            }
            // "Rosa Alba Extract/Rose Extract" gives synonyms; "Ulva/Undaria Extract" is one name.
            Boundary::Slash => {
                self.ends_synonym(&self.segment[name.end - 1], previous)
                    || name.len() <= 2
                        && !self.vocabulary.is_rarely_last(&previous.word)
                        && !self
                            .vocabulary
                            .is_rarely_first(&self.segment[name.end - 1].word)
            }
            // "Rosa Alba (Rose) Water" continues after its annotation.
            _ if previous.bracket_depth > first.bracket_depth => {
                self.is_outer_token_matched((0..index).rev(), first.bracket_depth)
                    || !self.vocabulary.is_rarely_first(&name_start.word)
            }
            // Most lists start with water, whatever the line before says.
            _ => {
                !self.vocabulary.is_rarely_last(&previous.word)
                    && (name_start.word == "water"
                        || name.len() > 1
                        || !self.vocabulary.is_rarely_first(&name_start.word))
            }
        }
    }

    fn has_valid_end(&self, index: usize) -> bool {
        let last = &self.segment[index - 1];
        // "Zea Mays (Corn) Silk Extract" continues after its annotation.
        let Some(next_index) = (index..self.segment.len())
            .find(|next| self.segment[*next].bracket_depth <= last.bracket_depth)
        else {
            return true;
        };
        let next = &self.segment[next_index];
        if next.bracket_depth < last.bracket_depth
            || is_qualifier(&next.word)
            || is_prose_word(&next.word)
            || is_remark_start(&next.word)
        {
            return true;
        }
        if self.is_inside_name(next_index) {
            return false;
        }
        if self.is_matched[next_index] {
            return true;
        }
        match next.boundary {
            Boundary::Space => {
                (self.has_lost_separators || self.quality == TextQuality::Damaged)
                    && self.can_split_between(last, next)
            }
            Boundary::Slash
                if self
                    .get_following_tokens(next_index)
                    .any(|token| self.ends_synonym(last, token)) =>
            {
                true
            }
            Boundary::Slash if self.vocabulary.is_rarely_last(&last.word) => false,
            Boundary::Soft if next.word.len() <= MAX_NOISE_WORD_LENGTH => {
                !self.vocabulary.has_bigram(&last.word, &next.word)
            }
            _ => !self.vocabulary.is_rarely_first(&next.word),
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
                    || self.vocabulary.is_rarely_last(&left.word)
                        && self.vocabulary.is_rarely_first(&right.word)
            }
            _ => false,
        }
    }

    /// Synonyms end in the same word, or one of them is a color index number.
    fn ends_synonym(&self, name_end: &Token, other_end: &Token) -> bool {
        name_end.word == other_end.word || is_color_index(&name_end.word)
    }

    fn can_split_between(&self, left: &Token, right: &Token) -> bool {
        !is_prose_word(&left.word)
            && !self.vocabulary.is_rarely_last(&left.word)
            && !self.vocabulary.is_rarely_first(&right.word)
    }

    fn is_ocr_noise(&self, token: &Token) -> bool {
        self.quality == TextQuality::Damaged && !self.vocabulary.is_inci_word(&token.word)
    }

    fn get_following_tokens(&self, index: usize) -> impl Iterator<Item = &Token> {
        self.segment[index..].iter().take(MAX_SYNONYM_TOKEN_COUNT)
    }

    fn is_outer_token_matched(
        &self,
        mut indexes: impl Iterator<Item = usize>,
        depth: usize,
    ) -> bool {
        indexes
            .find(|index| self.segment[*index].bracket_depth <= depth)
            .is_none_or(|index| self.is_matched[index])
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
