//! Resolves typed sensitivities by the rule of `mobile/lib/ingredients/resolveSensitivity.ts`.

use std::collections::{HashMap, HashSet};
use std::iter;

use label_parser::Ingredient;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

use super::rules::Product;
use crate::data_files::SensitivityGroup;

const IGNORED_WORDS: [&str; 6] = [
    "allergy",
    "allergies",
    "allergic",
    "sensitivity",
    "sensitive",
    "to",
];
const MAX_EMBEDDED_NAME_WORD_COUNT: usize = 3;

pub struct Sensitivity<'a> {
    pub text: &'a str,
    /// False when the library has no group or ingredient by this name.
    pub is_resolved: bool,
    phrase: Phrase,
    inci_names: Vec<&'a str>,
}

impl Sensitivity<'_> {
    /// The product's name counts too: "peptides" covers "Peptide serum".
    pub fn covers_product(&self, product: &Product) -> bool {
        let is_covered = |inci: &String| self.inci_names.contains(&inci.as_str());
        product.actives.iter().any(is_covered) || self.phrase.is_in(&product.search_text)
    }
}

/// Matches whole words, with or without a final "s".
struct Phrase {
    singular: String,
    plural: String,
}

impl Phrase {
    fn new(words: &[String]) -> Self {
        let phrase = words.join(" ");
        let stem = phrase.strip_suffix('s').unwrap_or(&phrase);
        Self {
            singular: format!(" {stem} "),
            plural: format!(" {stem}s "),
        }
    }

    fn is_in(&self, search_text: &str) -> bool {
        search_text.contains(&self.singular) || search_text.contains(&self.plural)
    }
}

struct IndexEntry {
    inci: String,
    search_text: String,
}

/// Maps a key to indexes of `SensitivityIndex::entries`.
type Postings = HashMap<String, Vec<usize>>;

#[derive(Default)]
pub struct SensitivityIndex {
    entries: Vec<IndexEntry>,
    by_group_term: Postings,
    by_name: Postings,
    by_word_stem: Postings,
}

impl SensitivityIndex {
    pub fn new(library: &[Ingredient], groups: &[SensitivityGroup]) -> Self {
        let mut index = Self::default();
        for ingredient in library {
            index.add_ingredient(ingredient);
        }
        for group in groups {
            let members: Vec<usize> = (0..library.len())
                .filter(|&entry_index| library[entry_index].groups.contains(&group.id))
                .collect();
            for term in iter::once(&group.label).chain(&group.terms) {
                let key = split_words(term).concat();
                index.by_group_term.entry(key).or_default().extend(&members);
            }
        }
        index
    }

    fn add_ingredient(&mut self, ingredient: &Ingredient) {
        let entry_index = self.entries.len();
        let names = iter::once(&ingredient.inci).chain(&ingredient.aliases);
        for name in names.clone() {
            let key = split_words(name).concat();
            self.by_name.entry(key).or_default().push(entry_index);
        }
        let search_text: String = names
            .chain([&ingredient.common_name])
            .map(|name| build_search_text(name))
            .collect();
        let stems: HashSet<&str> = search_text.split_whitespace().map(get_stem).collect();
        for stem in stems {
            self.by_word_stem
                .entry(stem.to_owned())
                .or_default()
                .push(entry_index);
        }
        self.entries.push(IndexEntry {
            inci: ingredient.inci.clone(),
            search_text,
        });
    }

    pub fn resolve_sensitivity<'a>(&'a self, text: &'a str) -> Sensitivity<'a> {
        let mut words = split_words(text);
        words.retain(|word| !IGNORED_WORDS.contains(&word.as_str()));
        let phrase = Phrase::new(&words);
        let mut entries = self.find_by_phrase(&words, &phrase);
        let is_resolved = !entries.is_empty();
        if !is_resolved {
            entries = self.find_embedded_names(&words);
        }
        let inci_names = entries.iter().map(|entry| entry.inci.as_str()).collect();
        Sensitivity {
            text: text.trim(),
            is_resolved,
            phrase,
            inci_names,
        }
    }

    fn find_by_phrase(&self, words: &[String], phrase: &Phrase) -> Vec<&IndexEntry> {
        let Some(first_word) = words.first() else {
            return Vec::new();
        };
        let key = words.concat();
        if self.by_group_term.contains_key(&key) {
            return self.get_entries(&self.by_group_term, &key);
        }
        let mut entries = self.get_entries(&self.by_word_stem, get_stem(first_word));
        entries.retain(|entry| phrase.is_in(&entry.search_text));
        entries.extend(self.get_entries(&self.by_name, &key));
        entries
    }

    /// Finds exact names inside an unresolved text, so that "retinol makes me peel" omits retinol.
    fn find_embedded_names(&self, words: &[String]) -> Vec<&IndexEntry> {
        let keys: HashSet<String> = (1..=MAX_EMBEDDED_NAME_WORD_COUNT)
            .flat_map(|word_count| words.windows(word_count))
            .map(<[String]>::concat)
            .collect();
        let mut entries = Vec::new();
        for key in &keys {
            entries.extend(self.get_entries(&self.by_group_term, key));
            entries.extend(self.get_entries(&self.by_name, key));
        }
        entries
    }

    fn get_entries(&self, postings: &Postings, key: &str) -> Vec<&IndexEntry> {
        let entry_indexes = postings.get(key).into_iter().flatten();
        entry_indexes.map(|&index| &self.entries[index]).collect()
    }
}

/// Returns the normalized words of `name`, padded with spaces.
pub fn build_search_text(name: &str) -> String {
    format!(" {} ", split_words(name).join(" "))
}

/// Returns lowercase words without accents or punctuation.
fn split_words(text: &str) -> Vec<String> {
    let unaccented: String = text
        .nfkd()
        .filter(|&character| !is_combining_mark(character))
        .collect();
    unaccented
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_lowercase)
        .collect()
}

fn get_stem(word: &str) -> &str {
    word.trim_end_matches('s')
}
