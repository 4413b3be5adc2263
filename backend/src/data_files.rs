//! The files in `data`, which the server embeds and the app bundles.

use anyhow::Context;
use label_parser::Ingredient;
use serde::Deserialize;

pub const ROUTINE_RULES_JSON: &str = include_str!("../../data/routine-rules.json");
const INGREDIENTS_JSON: &str = include_str!("../../data/ingredients.json");
const VOCABULARY_JSON: &str = include_str!("../../data/ingredient-vocabulary.json");

#[derive(Deserialize)]
pub struct IngredientVocabulary {
    pub functions: Vec<IngredientFunction>,
    pub groups: Vec<SensitivityGroup>,
}

#[derive(Deserialize)]
pub struct IngredientFunction {
    pub id: String,
    pub label: String,
}

#[derive(Deserialize)]
pub struct SensitivityGroup {
    pub id: String,
    pub label: String,
    pub terms: Vec<String>,
}

pub fn parse_ingredients() -> anyhow::Result<Vec<Ingredient>> {
    serde_json::from_str(INGREDIENTS_JSON).context("Invalid JSON: path=data/ingredients.json")
}

pub fn parse_vocabulary() -> anyhow::Result<IngredientVocabulary> {
    serde_json::from_str(VOCABULARY_JSON)
        .context("Invalid JSON: path=data/ingredient-vocabulary.json")
}
