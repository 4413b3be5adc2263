//! Decides whether a word is a misspelling of another or the name of a different substance.

use super::Vocabulary;

pub const EDIT_COST: usize = 4;
const LOOKALIKE_COST: usize = 1;
const MAX_ACRONYM_LENGTH: usize = 4;
const MIN_SINGULAR_LENGTH: usize = 3;

/// Stems that differ by an edit or two and name different substances. Where two stems match at
/// the same index the first one wins, so a longer stem precedes its prefix.
#[rustfmt::skip]
const CHEMICAL_STEMS: &[&str] = &[
    "meth", "eth", "prop", "but", "pent", "hex", "hept", "oct", "nona", "dodec", "undec",
    "dec", "acet", "cetear", "cet", "stear", "laur", "myr", "linolen", "linole", "ole", "capryl",
    "capro", "capri", "capra", "phen", "benz", "behen", "amid", "amin", "oyl", "gluc", "glyc", "sulf",
    "uron", "malt", "lact", "tetra", "tri", "iso", "mono", "poly",
];

/// Endings that name a class of compound: citronellol and citronellal are different substances.
const CHEMICAL_SUFFIXES: &[&str] = &[
    "ate", "ite", "ide", "ane", "ene", "one", "ine", "ose", "ase", "ol", "al", "yl", "ic", "oil",
];

/// Characters that have a similar shape in lowercase or in uppercase.
const SIMILAR_SHAPES: [&str; 15] = [
    "aceo", "b8", "bh", "cg", "dgo", "ef", "fit", "ij", "hmn", "kx", "nru", "op", "pr", "uvy", "vw",
];

/// Replacing the first of a pair with the second gives the name of another substance.
const CHEMICAL_PREFIX_PAIRS: &[(&str, &str)] = &[
    ("di", ""),
    ("bi", ""),
    ("bis", ""),
    ("co", ""),
    ("iso", ""),
    ("tri", "di"),
];

/// Returns the cost of reading `word` as `target`, or `None` when that is not a safe correction.
pub fn calculate_word_cost(word: &str, target: &str, vocabulary: &Vocabulary) -> Option<usize> {
    if word == target {
        return Some(0);
    }
    if word
        .bytes()
        .map(fold_lookalike)
        .eq(target.bytes().map(fold_lookalike))
    {
        return Some(LOOKALIKE_COST);
    }
    if is_plural_of(word, target) || is_plural_of(target, word) {
        return Some(EDIT_COST);
    }
    let max_edit_count = get_max_edit_count(word.len());
    if max_edit_count == 0 || vocabulary.contains(word) {
        return None;
    }
    let (folded_word, folded_target) = (fold_word(word), fold_word(target));
    let edit_count = strsim::osa_distance(&folded_word, &folded_target);
    if edit_count == 0 {
        return Some(LOOKALIKE_COST);
    }
    // The first letter tells substances apart: simethicone and dimethicone, TIPA and MIPA.
    let (initial, target_initial) = (folded_word.as_bytes()[0], folded_target.as_bytes()[0]);
    let is_initial_damaged = folded_word == folded_target[1..]
        || build_shape_mask(initial) & build_shape_mask(target_initial) != 0;
    let is_initial_plausible = initial == target_initial
        || is_initial_damaged && edit_count == 1 && word.len() > MAX_ACRONYM_LENGTH;
    (edit_count <= max_edit_count && is_initial_plausible && !is_different_substance(word, target))
        .then_some(edit_count * EDIT_COST)
}

/// Returns one bit for each element of `SIMILAR_SHAPES` that contains `byte`.
pub fn build_shape_mask(byte: u8) -> u16 {
    SIMILAR_SHAPES.iter().fold(0, |mask, shapes| {
        mask << 1 | u16::from(shapes.bytes().any(|shape| shape == fold_lookalike(byte)))
    })
}

/// Maps the characters that OCR confuses to one of them. No digit maps to another digit's letter.
pub fn fold_lookalike(byte: u8) -> u8 {
    match byte {
        b'l' | b'1' => b'i',
        b'0' => b'o',
        b'5' => b's',
        b'q' => b'g',
        _ => byte,
    }
}

/// Applies `fold_lookalike` to each character, and reads "rn" as "m".
pub fn fold_word(word: &str) -> String {
    word.replace("rn", "m")
        .bytes()
        .map(|byte| char::from(fold_lookalike(byte)))
        .collect()
}

fn get_max_edit_count(word_length: usize) -> usize {
    match word_length {
        0..=3 => 0,
        4..=9 => 1,
        _ => 2,
    }
}

fn is_plural_of(plural: &str, singular: &str) -> bool {
    singular.len() >= MIN_SINGULAR_LENGTH && plural.strip_suffix('s') == Some(singular)
}

pub fn is_different_substance(word: &str, target: &str) -> bool {
    has_different_number(word, target)
        || has_different_prefix(word, target)
        || has_different_suffix(word, target)
        || has_additional_stem(word, target)
}

/// A digit in the middle of a word is an OCR error. Any other digit is part of a number.
fn has_different_number(word: &str, target: &str) -> bool {
    let get_digits = |text: &str| text.bytes().filter(u8::is_ascii_digit).collect::<Vec<u8>>();
    let target_digits = get_digits(target);
    let has_number =
        !target_digits.is_empty() || word.ends_with(|last: char| last.is_ascii_digit());
    has_number && get_digits(word) != target_digits
}

fn has_different_prefix(word: &str, target: &str) -> bool {
    let (shorter, longer) = if word.len() < target.len() {
        (word, target)
    } else {
        (target, word)
    };
    CHEMICAL_PREFIX_PAIRS.iter().any(|(prefix, replacement)| {
        longer.match_indices(prefix).any(|(index, _)| {
            [
                &longer[..index],
                replacement,
                &longer[index + prefix.len()..],
            ]
            .concat()
                == shorter
        })
    })
}

fn find_suffix(word: &str) -> Option<&'static str> {
    CHEMICAL_SUFFIXES
        .iter()
        .copied()
        .find(|suffix| word.ends_with(suffix))
}

fn has_different_suffix(word: &str, target: &str) -> bool {
    find_suffix(word)
        .zip(find_suffix(target))
        .is_some_and(|(left, right)| left != right)
}

/// A typo can destroy a stem, but it rarely creates one.
fn has_additional_stem(word: &str, target: &str) -> bool {
    let mut target_stems = find_stems(target).into_iter();
    !find_stems(word)
        .into_iter()
        .all(|stem| target_stems.any(|target_stem| target_stem == stem))
}

fn find_stems(word: &str) -> Vec<&'static str> {
    let mut stems = Vec::new();
    let mut remaining = word;
    while !remaining.is_empty() {
        let stem = CHEMICAL_STEMS
            .iter()
            .find(|stem| remaining.starts_with(**stem));
        remaining = &remaining[stem.map_or(1, |stem| stem.len())..];
        stems.extend(stem);
    }
    stems
}
