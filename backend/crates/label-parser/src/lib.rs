//! Resolves the text of a cosmetic label to INCI names.
