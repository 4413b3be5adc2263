//! The HTTP API of the Lamella app. [`startup::Application`] assembles the modules.

pub mod analysis;
pub mod auth;
pub mod config;
pub mod content;
mod data_files;
pub mod database;
pub mod engines;
pub mod entitlement;
pub mod error;
mod events;
mod health;
pub mod jobs;
mod json;
pub mod labels;
pub mod mail;
mod middleware;
pub mod photos;
pub mod routes;
pub mod routines;
pub mod startup;
mod sync;
pub mod telemetry;

/// glibc keeps freed image buffers in each thread's arena, so its resident memory grows with the
/// number of threads that have ever analyzed a photo. mimalloc reuses them across threads.
#[global_allocator]
static ALLOCATOR: mimalloc::MiMalloc = mimalloc::MiMalloc;
