#![allow(clippy::unwrap_used, reason = "a panic fails the calling test")]

mod decoding;
mod drawing;
mod faces;
mod measurements;
mod quality;
mod support;
