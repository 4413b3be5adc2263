//! Tests of the real application, over HTTP, each on its own PostgreSQL database.

#![allow(clippy::unwrap_used, reason = "a panic is how a test helper fails")]

mod account_deletion;
mod analysis;
mod content;
mod entitlement;
mod events;
mod http;
mod labels;
mod openapi;
mod photos;
mod routines;
mod sessions;
mod sign_in;
mod support;
mod sync;
