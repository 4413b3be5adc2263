//! Processing of label text that needs no ingredient library.

mod boundary;
mod claims;
mod headings;
pub mod keywords;
mod notation;
mod token;
mod words;

pub use boundary::Boundary;
pub use claims::remove_claims;
pub use headings::{Heading, extract_headings};
pub use token::{Token, build_key, tokenize};
