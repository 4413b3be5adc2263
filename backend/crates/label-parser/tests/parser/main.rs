mod corrections;
mod entries;
mod properties;
mod separators;
mod support;
mod surrounding_text;
mod synonyms;
