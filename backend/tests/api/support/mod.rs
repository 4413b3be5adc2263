mod client;
mod database;
mod event_socket;
#[path = "../../../dev/fake_receipt_verifier.rs"]
mod fake_receipt_verifier;
mod mailer;
mod partial_upload;
mod photos;
mod process;
mod records;
mod server;
mod smtp_listener;

use std::time::Duration;

pub use client::*;
pub use database::*;
pub use event_socket::*;
pub use partial_upload::*;
pub use photos::*;
pub use process::*;
pub use records::*;
pub use server::*;
pub use smtp_listener::*;

/// Only a failing test waits this long.
pub const TEST_TIMEOUT: Duration = Duration::from_secs(60);

pub async fn wait_until(mut condition: impl AsyncFnMut() -> bool) {
    let poll = async {
        while !condition().await {
            tokio::time::sleep(Duration::from_millis(20)).await;
        }
    };
    tokio::time::timeout(TEST_TIMEOUT, poll)
        .await
        .expect("Condition was not met within TEST_TIMEOUT");
}
