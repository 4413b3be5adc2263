//! Tests of the real application, over HTTP, each on its own PostgreSQL database.

#![allow(clippy::unwrap_used, reason = "a panic fails the calling test")]

mod account_deletion;
mod analysis;
mod commands;
mod content;
mod editor_guide;
mod entitlement;
mod events;
mod faults;
mod http;
mod labels;
mod mail;
mod openapi;
mod photos;
mod routines;
mod sessions;
mod sign_in;
mod starter_content;
mod support;
mod sync;
