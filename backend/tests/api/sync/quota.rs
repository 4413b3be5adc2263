use serde_json::json;

use crate::support::*;

/// The record `large`, at version 1, takes the account past its quota.
async fn spawn_with_full_account() -> (TestServer, TestAccount) {
    let (server, account) = spawn_with_account().await;
    server
        .database
        .execute("UPDATE accounts SET record_byte_count = 500000000 - 5000")
        .await;
    account
        .push_change(build_write("large", 0, json!({"note": "a".repeat(5000)})))
        .await;
    (server, account)
}

#[tokio::test]
async fn a_full_account_rejects_new_records() {
    let (_server, account) = spawn_with_full_account().await;

    let result = account.push_change(build_write("maya", 0, json!({}))).await;

    assert_eq!(result["status"], "rejected");
}

#[tokio::test]
async fn a_deletion_frees_quota() {
    let (_server, account) = spawn_with_full_account().await;

    account.push_change(build_deletion("large", 1)).await;

    let result = account.push_change(build_write("maya", 0, json!({}))).await;
    assert_eq!(result["status"], "stored");
}
