//! Removes or rewrites notation that is not part of a name: amounts, list numbers, color prefixes.

use super::keywords::is_color_index;
use super::words::Word;

const UNITS: [&str; 8] = ["ppm", "ppb", "mg", "ml", "iu", "fl", "oz", "percent"];
const ABBREVIATIONS: [&str; 8] = ["st", "ext", "var", "v", "ssp", "subsp", "vit", "veg"];

/// Words to remove, starting at the current one.
struct Removal {
    word_count: usize,
    /// Whether the punctuation after the words goes too, as the period of "No. 5" does.
    includes_next_gap: bool,
}

pub fn normalize_notation(mut words: Vec<Word>, final_gap: &str) -> Vec<Word> {
    remove_abbreviation_periods(&mut words);
    rewrite_numbers(&mut words);
    let mut output: Vec<Word> = Vec::with_capacity(words.len());
    let mut next_list_number = 1;
    let mut remaining = words.into_iter();
    while !remaining.as_slice().is_empty() {
        let words = remaining.as_slice();
        let removal = if is_list_number(words, next_list_number, output.is_empty()) {
            next_list_number += 1;
            remaining.as_mut_slice()[0].gap.push(',');
            Some(Removal {
                word_count: 1,
                includes_next_gap: true,
            })
        } else {
            match_amount(words, final_gap)
                .or_else(|| match_purpose(words))
                .or_else(|| match_color_prefix(words))
                .or_else(|| match_html_entity(&words[0]))
        };
        let Some(removal) = removal else {
            output.extend(remaining.next());
            continue;
        };
        let gap = std::mem::take(&mut remaining.as_mut_slice()[0].gap);
        remaining.nth(removal.word_count - 1);
        if let Some(next) = remaining.as_mut_slice().first_mut() {
            next.gap = if removal.includes_next_gap {
                gap
            } else {
                format!("{gap}%{}", next.gap)
            };
        }
    }
    output
}

fn remove_abbreviation_periods(words: &mut [Word]) {
    for index in 1..words.len() {
        let previous = words[index - 1].text.as_str();
        let is_color_index_prefix = match (previous, words[index].text.as_str()) {
            ("c", "i" | "l") => true,
            ("i" | "l" | "ci", number) => is_color_index(number),
            _ => false,
        };
        if (is_color_index_prefix || ABBREVIATIONS.contains(&previous))
            && words[index].gap.trim() == "."
        {
            words[index].gap = " ".into();
        }
    }
}

fn rewrite_numbers(words: &mut [Word]) {
    for index in 0..words.len() {
        let (before, rest) = words.split_at_mut(index);
        let [word, after @ ..] = rest else { continue };
        if !word.is_number() {
            continue;
        }
        let next_gap = after.first().map_or("", |next| next.gap.as_str());
        let continues_number =
            before.last().is_some_and(Word::is_number) && matches!(word.gap.as_str(), "," | ".");
        if continues_number && word.text.len() == 1 && matches!(next_gap, "-" | " " | "- ") {
            // The comma of "1,2-Hexanediol" is not a separator.
            word.gap = "-".into();
        } else if !continues_number && word.text == "0" && next_gap.trim_matches(' ') == "%" {
            // "0% parabens" is a claim.
            word.text = "no".into();
        } else if is_color_index(&word.text)
            && before
                .last()
                .is_some_and(|previous| is_color_index(&previous.text))
        {
            // "CI 77491/77492" names two colors.
            word.text.insert_str(0, "ci");
        }
    }
}

/// Matches the "2." or "2)" of a numbered list. The list starts a line or follows a colon.
fn is_list_number(words: &[Word], expected_number: usize, is_first_word: bool) -> bool {
    let [word, next, ..] = words else {
        return false;
    };
    word.text.parse() == Ok(expected_number)
        && matches!(next.gap.trim_end_matches([' ', '\t']), "." | ")")
        && !(next.is_number() && next.gap == ".")
        && !word.gap.ends_with(['-', '('])
        && (expected_number > 1 || is_first_word || word.gap.contains(['\n', ':']))
}

/// Matches "3%", "9.5 %", "9,5% w/w" and "1,000 ppm".
fn match_amount(words: &[Word], final_gap: &str) -> Option<Removal> {
    let get_text = |index: usize| words.get(index).map_or("", |word| word.text.as_str());
    let get_gap = |index: usize| words.get(index).map_or(final_gap, |word| word.gap.as_str());
    let starts_with_digit =
        |index: usize| get_text(index).starts_with(|first: char| first.is_ascii_digit());

    let has_fraction =
        words[0].is_number() && starts_with_digit(1) && matches!(get_gap(1), "." | "," | "-");
    let last_index = usize::from(has_fraction);
    if !starts_with_digit(last_index) {
        return None;
    }
    let suffix =
        get_text(last_index).trim_start_matches(|character: char| character.is_ascii_digit());
    let mut word_count = last_index + 1;
    if suffix.is_empty() && UNITS.contains(&get_text(word_count)) {
        word_count += 1;
    } else if !(UNITS.contains(&suffix)
        || suffix.is_empty() && get_gap(word_count).trim_start().starts_with('%'))
    {
        return None;
    }
    if matches!(
        (get_text(word_count), get_text(word_count + 1)),
        ("w" | "v", "w" | "v")
    ) {
        word_count += 2;
    }
    Some(Removal {
        word_count,
        includes_next_gap: false,
    })
}

/// Matches the purpose column of a Drug Facts row: "Menthol 1%.....Pain reliever".
fn match_purpose(words: &[Word]) -> Option<Removal> {
    const MAX_PURPOSE_WORD_COUNT: usize = 6;
    let gap = &words[0].gap;
    if !gap.contains('%') || !gap.contains("..") || gap.contains('\n') {
        return None;
    }
    let word_count = (1..words.len().min(MAX_PURPOSE_WORD_COUNT + 1))
        .take_while(|index| !words[*index].gap.contains(['%', ',', ':']))
        .find(|index| words[*index].gap.contains('\n'))?;
    Some(Removal {
        word_count,
        includes_next_gap: false,
    })
}

/// Matches the optional parts of a US color name: "FD&C Yellow No. 5" equals "Yellow 5".
fn match_color_prefix(words: &[Word]) -> Option<Removal> {
    let [word, next, ..] = words else { return None };
    let word_count = match (word.text.as_str(), next.text.as_str()) {
        ("fd" | "d", "c") => 2,
        ("fdc", _) | ("al" | "aluminum" | "ba" | "barium" | "ca" | "calcium", "lake") => 1,
        ("no" | "n", _) if next.is_number() => 1,
        _ => return None,
    };
    Some(Removal {
        word_count,
        includes_next_gap: true,
    })
}

/// Matches the "&amp;" and "&nbsp;" that some web pages fail to decode.
fn match_html_entity(word: &Word) -> Option<Removal> {
    (word.gap.ends_with('&') && matches!(word.text.as_str(), "amp" | "nbsp")).then_some(Removal {
        word_count: 1,
        includes_next_gap: false,
    })
}
