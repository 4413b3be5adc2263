//! Parses the text of a cosmetic label into its ingredient list.
//!
//! `text` turns the label into tokens and removes headings and "free from" claims. `list` splits
//! the tokens at separators, resolves each segment against the `library`, and selects the part of
//! the label that is the list.

mod library;
mod list;
mod text;

pub use library::{Ingredient, IngredientLibrary};

/// Maximum length of the text that `parse_label` accepts, in characters.
pub const MAX_TEXT_LENGTH: usize = 20_000;

/// One entry of an ingredient list.
#[derive(Debug, Clone, PartialEq)]
pub struct LabelEntry<'a> {
    /// The entry as printed, with whitespace collapsed.
    pub text: String,
    /// `None` when the entry is not in the library.
    pub ingredient: Option<&'a Ingredient>,
    /// Whether `text` matched only after a spelling correction.
    pub is_corrected: bool,
    /// Whether the entry follows a "may contain" heading.
    pub is_optional: bool,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum ParseError {
    #[error("text contains no letters or digits")]
    EmptyText,
    #[error("text is too long: expected <= {MAX_TEXT_LENGTH} characters, received {length}")]
    TextTooLong { length: usize },
    #[error("text contains no ingredient list")]
    NoIngredientList,
}

/// Returns the entries of the ingredient list in `text`, in label order and without duplicates.
pub fn parse_label<'a>(
    library: &'a IngredientLibrary,
    text: &str,
) -> Result<Vec<LabelEntry<'a>>, ParseError> {
    let length = text.chars().count();
    if length > MAX_TEXT_LENGTH {
        return Err(ParseError::TextTooLong { length });
    }
    if !text.chars().any(char::is_alphanumeric) {
        return Err(ParseError::EmptyText);
    }
    let tokens = text::remove_claims(text::extract_headings(text::tokenize(text)));
    list::extract_entries(library, text, tokens).ok_or(ParseError::NoIngredientList)
}
