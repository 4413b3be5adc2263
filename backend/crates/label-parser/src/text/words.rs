//! Splits text into normalized words and the punctuation between them.

use std::ops::Range;

use deunicode::deunicode_char;

/// British spellings and their INCI equivalents.
const SPELLING_VARIANTS: [(&str, &str); 3] = [
    ("sulph", "sulf"),
    ("aluminium", "aluminum"),
    ("lysed", "lyzed"),
];

/// Cyrillic letters that OCR returns for the Latin letters of the same shape.
const CYRILLIC_HOMOGLYPHS: &str = "АВЕКМНОРСТУХаеорсух";
const LATIN_HOMOGLYPHS: &str = "ABEKMHOPCTYXaeopcyx";

const BULLETS: &str = "•·●∙⋅▪■◦○・‧♦◆«»";

pub struct Word {
    /// Lowercase ASCII letters and digits.
    pub text: String,
    /// Byte range in the source text.
    pub span: Range<usize>,
    /// ASCII transliteration of the characters since the previous word. A bullet becomes `|`.
    pub gap: String,
}

impl Word {
    pub fn is_number(&self) -> bool {
        self.text.bytes().all(|byte| byte.is_ascii_digit())
    }
}

/// Returns the words of `text` and the gap after the last one.
pub fn split_words(text: &str) -> (Vec<Word>, String) {
    let mut words = Vec::new();
    let mut gap = String::new();
    let mut characters = text
        .char_indices()
        .filter(|(_, character)| !is_invisible(*character))
        .peekable();
    while let Some((start, character)) = characters.next() {
        if !is_word_character(character) {
            gap.push_str(transliterate_punctuation(character));
            continue;
        }
        while characters
            .next_if(|(index, next)| {
                is_word_character(*next) && !starts_new_word(&text[start..*index], *next)
            })
            .is_some()
        {}
        let end = characters.peek().map_or(text.len(), |(index, _)| *index);
        let normalized = normalize_word(&text[start..end]);
        if !normalized.is_empty() {
            words.push(Word {
                text: normalized,
                span: start..end,
                gap: std::mem::take(&mut gap),
            });
        }
    }
    (words, gap)
}

/// Text copied from a web page can lose a line break, as in "LimoneneConditioner".
fn starts_new_word(prefix: &str, next: char) -> bool {
    const MIN_LOWERCASE_COUNT: usize = 4;
    next.is_ascii_uppercase()
        && prefix
            .bytes()
            .rev()
            .take_while(u8::is_ascii_lowercase)
            .count()
            >= MIN_LOWERCASE_COUNT
}

/// Combining accents, the soft hyphen, zero-width characters and the byte order mark.
fn is_invisible(character: char) -> bool {
    matches!(character, '\u{300}'..='\u{36f}' | '\u{ad}' | '\u{200b}'..='\u{200f}' | '\u{2060}' | '\u{feff}')
}

/// Superscripts are footnote marks, although Unicode classifies them as alphanumeric.
fn is_word_character(character: char) -> bool {
    character.is_alphanumeric() && !matches!(character, '¹' | '²' | '³' | 'º' | '⁰'..='⁹')
}

fn transliterate_punctuation(character: char) -> &'static str {
    match character {
        '\n' | '\u{b}' | '\u{c}' | '\u{85}' | '\u{2028}' | '\u{2029}' => "\n",
        '\r' => "\r",
        '\t' => "\t",
        '±' => "+/-",
        '®' | '™' | '©' | '°' | 'º' | '†' | '‡' => "*",
        _ if BULLETS.contains(character) => "|",
        _ => deunicode_char(character).unwrap_or(" "),
    }
}

fn normalize_word(word: &str) -> String {
    let mut normalized: String = word
        .chars()
        .map(replace_homoglyph)
        .filter_map(deunicode_char)
        .flat_map(str::chars)
        .filter(char::is_ascii_alphanumeric)
        .map(|character| character.to_ascii_lowercase())
        .collect();
    for (variant, standard) in SPELLING_VARIANTS {
        if normalized.contains(variant) {
            normalized = normalized.replace(variant, standard);
        }
    }
    normalized
}

fn replace_homoglyph(character: char) -> char {
    if character.is_ascii() {
        return character;
    }
    CYRILLIC_HOMOGLYPHS
        .chars()
        .zip(LATIN_HOMOGLYPHS.chars())
        .find_map(|(cyrillic, latin)| (cyrillic == character).then_some(latin))
        .unwrap_or(character)
}
