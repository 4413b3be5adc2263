use label_parser::{Ingredient, IngredientLibrary, LabelEntry, ParseError};

use super::models::{IngredientFlag, ParsedIngredient, ParsedLabel};
use crate::data_files::{IngredientVocabulary, parse_ingredients, parse_vocabulary};

const UNKNOWN_FUNCTION: &str = "Unknown";

pub struct LabelEngine {
    library: IngredientLibrary,
    vocabulary: IngredientVocabulary,
}

impl LabelEngine {
    pub fn load() -> anyhow::Result<Self> {
        Ok(Self {
            library: IngredientLibrary::new(parse_ingredients()?),
            vocabulary: parse_vocabulary()?,
        })
    }

    pub(super) fn parse_label(&self, text: &str) -> Result<ParsedLabel, ParseError> {
        let entries = label_parser::parse_label(&self.library, text)?;
        let ingredients = entries
            .into_iter()
            .map(|entry| self.describe_entry(entry))
            .collect();
        Ok(ParsedLabel { ingredients })
    }

    fn describe_entry(&self, entry: LabelEntry) -> ParsedIngredient {
        let ingredient = entry.ingredient;
        let function = ingredient.and_then(|ingredient| self.get_function_label(ingredient));
        ParsedIngredient {
            text: entry.text,
            inci: ingredient.map(|ingredient| ingredient.inci.clone()),
            function: function.unwrap_or(UNKNOWN_FUNCTION).to_owned(),
            flags: ingredient.map(list_flags).unwrap_or_default(),
            comedogenic: ingredient.and_then(|ingredient| ingredient.comedogenic),
            is_corrected: entry.is_corrected,
            is_optional: entry.is_optional,
        }
    }

    fn get_function_label(&self, ingredient: &Ingredient) -> Option<&str> {
        let main_function_id = ingredient.functions.first()?;
        let function = self
            .vocabulary
            .functions
            .iter()
            .find(|function| function.id == *main_function_id)?;
        Some(&function.label)
    }
}

fn list_flags(ingredient: &Ingredient) -> Vec<IngredientFlag> {
    let irritant = ingredient.irritant.then_some(IngredientFlag::Irritant);
    let fragrance = ingredient.fragrance.then_some(IngredientFlag::Fragrance);
    irritant.into_iter().chain(fragrance).collect()
}
