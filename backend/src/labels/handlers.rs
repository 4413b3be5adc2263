use actix_web::{post, web};
use anyhow::Context;
use label_parser::ParseError;

use super::LabelEngine;
use super::models::{ParseLabelRequest, ParsedLabel};
use crate::error::{ApiError, ErrorBody};

/// Parses the text of a label into its ingredient list.
#[utoipa::path(
    tag = "labels",
    responses(
        (status = 200, description = "The ingredient list", body = ParsedLabel),
        (status = 422, description = "`no_text`, `no_ingredient_list`, `text_too_long`", body = ErrorBody),
    )
)]
#[post("/labels/parse")]
pub async fn parse_label(
    engine: web::Data<LabelEngine>,
    request: web::Json<ParseLabelRequest>,
) -> Result<web::Json<ParsedLabel>, ApiError> {
    // Text at the length limit can take tens of milliseconds, which would stall an async worker.
    let label = web::block(move || engine.parse_label(&request.text))
        .await
        .context("label parser task failed")??;
    Ok(web::Json(label))
}

impl From<ParseError> for ApiError {
    fn from(error: ParseError) -> Self {
        let (code, message) = match error {
            ParseError::EmptyText => (
                "no_text",
                "Add a photo, or type or paste the ingredient list.",
            ),
            ParseError::NoIngredientList => (
                "no_ingredient_list",
                "We couldn’t find an ingredient list here. Look for “Ingredients” on the label.",
            ),
            ParseError::TextTooLong { .. } => (
                "text_too_long",
                "That text is over 20,000 characters. Keep only the ingredient list.",
            ),
        };
        Self::unprocessable(code, message)
    }
}
