use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Debug, Deserialize, ToSchema)]
pub struct ParseLabelRequest {
    /// Typed or recognized text of a label.
    #[schema(max_length = 20_000)]
    pub text: String,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct ParsedLabel {
    /// In label order.
    pub ingredients: Vec<ParsedIngredient>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ParsedIngredient {
    /// The entry as printed.
    pub text: String,
    /// Null when the entry is not in the library.
    #[schema(required)]
    pub inci: Option<String>,
    /// The label of the main function, or "Unknown".
    pub function: String,
    pub flags: Vec<IngredientFlag>,
    /// Null when no rating is commonly published.
    #[schema(required, maximum = 5)]
    pub comedogenic: Option<u8>,
    /// Whether `text` matched `inci` only after a spelling correction.
    pub is_corrected: bool,
    /// Whether the entry is listed under "may contain".
    pub is_optional: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum IngredientFlag {
    Irritant,
    Fragrance,
}
