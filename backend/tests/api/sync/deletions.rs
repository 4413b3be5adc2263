use serde_json::{Value, json};
use uuid::Uuid;

use super::{set_field, summarize_result};
use crate::support::*;

fn build_photo_record(id: &str, photo_key: Uuid) -> Value {
    set_field(build_child(id, "maya"), "photoKey", json!(photo_key))
}

/// The account's record `maya` is at version 1.
async fn spawn_with_record() -> (TestServer, TestAccount) {
    let (server, account) = spawn_with_account().await;
    account
        .push_change(build_write("maya", 0, json!({"name": "Maya"})))
        .await;
    (server, account)
}

/// The account's record `maya` is a tombstone at version 2.
async fn spawn_with_tombstone() -> (TestServer, TestAccount) {
    let (server, account) = spawn_with_record().await;
    account.push_change(build_deletion("maya", 1)).await;
    (server, account)
}

#[tokio::test]
async fn a_deletion_overrides_an_edit_that_it_has_not_seen() {
    let (_server, account) = spawn_with_record().await;
    account
        .push_change(build_write("maya", 1, json!({"name": "Edited"})))
        .await;

    let result = account.push_change(build_deletion("maya", 1)).await;

    assert_eq!(summarize_result(&result), json!(["stored", 3, null]));
    assert_eq!(account.pull_records().await, json!({"maya": null}));
}

#[tokio::test]
async fn a_stale_edit_does_not_restore_a_deleted_record() {
    let (_server, account) = spawn_with_tombstone().await;

    let result = account
        .push_change(build_write("maya", 1, json!({"name": "Edited"})))
        .await;

    assert_eq!(summarize_result(&result), json!(["conflict", 2, null]));
}

#[tokio::test]
async fn a_repeated_deletion_keeps_a_record_recreated_since() {
    let (_server, account) = spawn_with_tombstone().await;
    account
        .push_change(build_write("maya", 2, json!({"name": "Recreated"})))
        .await;

    let result = account.push_change(build_deletion("maya", 1)).await;

    assert_eq!(
        summarize_result(&result),
        json!(["conflict", 3, {"name": "Recreated"}])
    );
}

#[tokio::test]
async fn a_recreation_and_its_deletion_end_deleted_in_either_order() {
    for order in [[0, 1], [1, 0]] {
        let (_server, account) = spawn_with_tombstone().await;
        let changes = [build_write("maya", 2, json!({})), build_deletion("maya", 2)];

        for index in order {
            account.push_change(changes[index].clone()).await;
        }

        assert_eq!(account.pull_records().await, json!({"maya": null}));
    }
}

#[tokio::test]
async fn a_record_stays_deleted_when_its_creation_arrives_later() {
    let (_server, account) = spawn_with_account().await;

    account.push_change(build_deletion("maya", 0)).await;
    account.push_change(build_write("maya", 0, json!({}))).await;

    assert_eq!(account.pull_records().await, json!({"maya": null}));
}

#[tokio::test]
async fn a_deletion_cascades_to_all_descendants_and_no_others() {
    let (_server, account) = spawn_with_record().await;
    account
        .push_changes(&[
            build_child("photo", "maya"),
            build_child("analysis", "photo"),
            build_child("visit", "noor"),
        ])
        .await;

    account.push_change(build_deletion("maya", 1)).await;

    let expected_records = json!({"maya": null, "photo": null, "analysis": null, "visit": {}});
    assert_eq!(account.pull_records().await, expected_records);
}

#[tokio::test]
async fn a_cycle_of_parents_is_deleted() {
    let (_server, account) = spawn_with_account().await;
    account
        .push_changes(&[build_child("a", "b"), build_child("b", "a")])
        .await;

    account.push_change(build_deletion("a", 1)).await;

    assert_eq!(account.pull_records().await, json!({"a": null, "b": null}));
}

#[tokio::test]
async fn a_cascade_removes_photo_files() {
    let (server, account) = spawn_with_record().await;
    let photo_key = account.upload_photo(&build_jpeg()).await;
    account
        .push_change(build_photo_record("photo", photo_key))
        .await;

    account.push_change(build_deletion("maya", 1)).await;

    assert!(server.list_photo_files().is_empty());
}

#[tokio::test]
async fn a_photo_stays_until_its_last_record_is_deleted() {
    let (_server, account) = spawn_with_record().await;
    let photo_key = account.upload_photo(&build_jpeg()).await;
    account
        .push_changes(&["first", "second"].map(|id| build_photo_record(id, photo_key)))
        .await;

    for (id, expected_status) in [("first", 200), ("second", 404)] {
        account.push_change(build_deletion(id, 0)).await;

        assert_status(account.get_photo(photo_key), expected_status).await;
    }
}

#[tokio::test]
async fn a_write_under_a_deleted_parent_is_deleted_with_its_photo_and_children() {
    let (server, account) = spawn_with_tombstone().await;
    let photo_key = account.upload_photo(&build_jpeg()).await;

    let results = account
        .push_changes(&[
            build_photo_record("photo", photo_key),
            build_child("analysis", "photo"),
        ])
        .await;

    assert_eq!(summarize_result(&results[0]), json!(["conflict", 3, null]));
    assert_eq!(summarize_result(&results[1]), json!(["conflict", 4, null]));
    assert!(server.list_photo_files().is_empty());
}

#[tokio::test]
async fn a_photo_uploaded_for_a_record_deleted_meanwhile_is_removed() {
    let (server, account) = spawn_with_tombstone().await;
    let photo_key = account.upload_photo(&build_jpeg()).await;

    account
        .push_change(set_field(
            build_write("maya", 1, json!({})),
            "photoKey",
            json!(photo_key),
        ))
        .await;

    assert!(server.list_photo_files().is_empty());
}

#[tokio::test]
async fn the_photo_of_a_new_record_survives_its_conflict_with_a_tombstone() {
    let (_server, account) = spawn_with_tombstone().await;
    let photo_key = account.upload_photo(&build_jpeg()).await;

    account
        .push_change(set_field(
            build_write("maya", 0, json!({})),
            "photoKey",
            json!(photo_key),
        ))
        .await;

    assert_status(account.get_photo(photo_key), 200).await;
}
