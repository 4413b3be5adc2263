//! The ingredient library and its indexes.

mod correction;
mod damaged_name;
mod spelling;
mod variants;
mod vocabulary;

use rustc_hash::FxHashMap;
use serde::Deserialize;

use crate::text::{Token, build_key, tokenize};
use correction::CorrectionIndex;
use damaged_name::DamagedName;
pub(crate) use vocabulary::Vocabulary;

/// An entry of `data/ingredients.json`.
#[derive(Debug, Clone, PartialEq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Ingredient {
    pub inci: String,
    pub common_name: String,
    pub functions: Vec<String>,
    pub comedogenic: Option<u8>,
    pub irritant: bool,
    pub fragrance: bool,
    pub aliases: Vec<String>,
    pub groups: Vec<String>,
}

/// The ingredient that a name refers to.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(crate) struct NameMatch {
    pub ingredient_index: usize,
    pub is_alias: bool,
    /// Zero for an exact match.
    pub correction_cost: usize,
}

pub struct IngredientLibrary {
    ingredients: Vec<Ingredient>,
    matches_by_key: FxHashMap<String, NameMatch>,
    corrections: CorrectionIndex,
    pub(crate) vocabulary: Vocabulary,
}

impl IngredientLibrary {
    pub fn new(ingredients: Vec<Ingredient>) -> Self {
        let inci_names = ingredients
            .iter()
            .enumerate()
            .map(|(index, ingredient)| (index, &ingredient.inci, false));
        let aliases = ingredients
            .iter()
            .enumerate()
            .flat_map(|(index, ingredient)| {
                ingredient
                    .aliases
                    .iter()
                    .map(move |alias| (index, alias, true))
            });

        let mut names = Vec::new();
        let mut variants = Vec::new();
        let mut vocabulary = Vocabulary::default();
        for (ingredient_index, name, is_alias) in inci_names.chain(aliases) {
            let ingredient = &ingredients[ingredient_index];
            let name_match = NameMatch {
                ingredient_index,
                is_alias,
                correction_cost: 0,
            };
            let tokens = tokenize(name);
            vocabulary.add_name(&tokens, is_alias);
            names.push((build_key(&tokens), name_match));
            let keys = variants::build_variant_keys(ingredient, &tokens, is_alias);
            variants.extend(keys.into_iter().map(|key| (key, name_match)));
        }
        // When keys collide, an INCI name takes precedence over an alias, and both over a variant.
        let mut matches_by_key = FxHashMap::default();
        for (key, name_match) in names.into_iter().chain(variants) {
            matches_by_key.entry(key).or_insert(name_match);
        }
        let corrections = CorrectionIndex::new(&matches_by_key);
        Self {
            ingredients,
            matches_by_key,
            corrections,
            vocabulary,
        }
    }

    pub fn ingredients(&self) -> &[Ingredient] {
        &self.ingredients
    }

    pub(crate) fn find_exact<'a>(
        &self,
        tokens: impl IntoIterator<Item = &'a Token>,
    ) -> Option<NameMatch> {
        self.matches_by_key.get(&build_key(tokens)).copied()
    }

    pub(crate) fn find_corrected(&self, words: &[&str]) -> Option<NameMatch> {
        self.corrections.find_nearest(words, &self.vocabulary)
    }

    pub(crate) fn find_damaged<'a>(
        &self,
        tokens: impl IntoIterator<Item = &'a Token>,
    ) -> Option<NameMatch> {
        self.corrections
            .find_damaged(&DamagedName::new(tokens), &self.vocabulary)
    }
}
