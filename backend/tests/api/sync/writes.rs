use serde_json::json;

use super::{set_field, summarize_result};
use crate::support::*;

#[tokio::test]
async fn a_write_on_the_current_version_is_stored() {
    let (_server, account) = spawn_with_account().await;
    account
        .push_change(build_write("maya", 0, json!({"note": "first"})))
        .await;

    let result = account
        .push_change(build_write("maya", 1, json!({"note": "second"})))
        .await;

    assert_eq!(summarize_result(&result), json!(["stored", 2, null]));
    assert_eq!(
        account.pull_records().await,
        json!({"maya": {"note": "second"}})
    );
}

#[tokio::test]
async fn a_stale_write_is_a_conflict_with_the_current_data() {
    let (_server, account) = spawn_with_account().await;
    account
        .push_change(build_write("maya", 0, json!({"note": "phone"})))
        .await;

    let result = account
        .push_change(build_write("maya", 0, json!({"note": "tablet"})))
        .await;

    assert_eq!(
        summarize_result(&result),
        json!(["conflict", 1, {"note": "phone"}])
    );
}

#[tokio::test]
async fn a_repeated_batch_has_the_same_results() {
    let (_server, account) = spawn_with_account().await;
    let batch = [
        build_write("maya", 0, json!({"hours": 0.1})),
        build_deletion("noor", 0),
    ];

    let first_results = account.push_changes(&batch).await;

    assert_eq!(account.push_changes(&batch).await, first_results);
}

#[tokio::test]
async fn a_repeat_is_recognized_whatever_its_key_order() {
    let (_server, account) = spawn_with_account().await;
    push_raw_data(&account, r#"{"b": 2, "a": 1}"#).await;

    let result = account
        .push_change(build_write("raw", 0, json!({"a": 1, "b": 2})))
        .await;

    assert_eq!(summarize_result(&result), json!(["stored", 1, null]));
}

#[tokio::test]
async fn text_with_a_null_character_or_half_an_emoji_is_returned_unchanged() {
    let (_server, account) = spawn_with_account().await;
    let data = r#"{"note":"a\u0000b \ud83d"}"#;

    push_raw_data(&account, data).await;

    let page = assert_status(account.get("/sync"), 200)
        .await
        .text()
        .await
        .unwrap();
    assert!(page.contains(data), "page={page}");
}

#[tokio::test]
async fn a_rejected_record_does_not_block_the_rest() {
    let (_server, account) = spawn_with_account().await;
    let invalid_fields = [
        ("collection", json!("")),
        ("id", json!("a\0b")),
        ("id", json!("a".repeat(201))),
        ("data", json!([])),
        ("data", json!({"note": "a".repeat(300_000)})),
        ("parent", json!({"collection": "items", "id": ""})),
        ("photoKey", json!("not-a-uuid")),
    ];
    let mut batch = Vec::from(
        invalid_fields
            .map(|(name, value)| set_field(build_write("invalid", 0, json!({})), name, value)),
    );
    batch.push(build_write("valid", 0, json!({})));

    let mut results = account.push_changes(&batch).await;

    assert_eq!(results.pop().unwrap()["status"], "stored");
    assert!(
        results
            .iter()
            .all(|result| result["status"] == "rejected" && result["message"].is_string())
    );
    assert_eq!(account.pull_records().await, json!({"valid": {}}));
}

#[tokio::test]
async fn omitting_data_is_not_a_deletion() {
    let (_server, account) = spawn_with_account().await;
    let mut change = build_deletion("maya", 0);
    change.as_object_mut().unwrap().remove("data");

    let request = account.post("/sync").json(&json!({"changes": [change]}));

    assert_error(request, 422, "invalid_request").await;
}

#[tokio::test]
async fn an_edit_of_a_record_that_the_server_lacks_is_stored() {
    let (_server, account) = spawn_with_account().await;

    let result = account
        .push_change(build_write("maya", 57, json!({})))
        .await;

    assert_eq!(result["status"], "stored");
}

#[tokio::test]
async fn collections_have_separate_ids() {
    let (_server, account) = spawn_with_account().await;
    account
        .push_change(build_write("me", 0, json!({"name": "Ana"})))
        .await;

    let change = set_field(
        build_write("me", 0, json!({})),
        "collection",
        json!("settings"),
    );

    assert_eq!(account.push_change(change).await["status"], "stored");
}

#[tokio::test]
async fn another_account_cannot_read_or_change_records() {
    let (server, owner) = spawn_with_account().await;
    let other_account = server.create_account().await;
    owner
        .push_changes(&[
            build_write("maya", 0, json!({"note": "private"})),
            build_child("visit", "maya"),
        ])
        .await;

    let result = other_account
        .push_change(build_write("maya", 0, json!({})))
        .await;
    other_account.push_change(build_deletion("maya", 1)).await;

    assert_eq!(summarize_result(&result), json!(["stored", 1, null]));
    assert_eq!(other_account.pull_records().await, json!({"maya": null}));
    assert_eq!(
        owner.pull_records().await,
        json!({"maya": {"note": "private"}, "visit": {}})
    );
}

/// Stores `data` as the record `raw`, without passing it through a JSON parser.
async fn push_raw_data(account: &TestAccount, data: &str) {
    let body = json!({"changes": [build_write("raw", 0, json!({}))]})
        .to_string()
        .replace("{}", data);
    read_json(
        account
            .post("/sync")
            .header("Content-Type", "application/json")
            .body(body),
    )
    .await;
}
