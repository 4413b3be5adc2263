mod corrections;
mod entries;
mod ocr;
mod properties;
mod separators;
mod support;
mod surrounding_text;
mod synonyms;
