use serde_json::json;

use crate::support::*;

async fn create_account_with_data(server: &TestServer) -> TestAccount {
    let account = server.create_premium_account().await;
    account.upload_photo(&build_jpeg()).await;
    account
        .push_change(build_write("maya", 0, json!({"name": "Maya"})))
        .await;
    account
}

#[tokio::test]
async fn deletion_erases_the_rows_and_files_of_that_account_only() {
    let server = spawn_test_server().await;
    let account = create_account_with_data(&server).await;
    let other_account = create_account_with_data(&server).await;

    assert_status(account.delete("/account"), 204).await;

    for table in ["accounts", "entitlements", "photos", "records"] {
        assert_eq!(server.database.count_rows(table).await, 1, "table={table}");
    }
    assert_eq!(server.list_photo_files().len(), 1);
    assert_eq!(
        other_account.pull_records().await,
        json!({"maya": {"name": "Maya"}})
    );
}

#[tokio::test]
async fn an_expired_session_still_reports_the_deletion() {
    let (server, phone) = spawn_with_account().await;
    let tablet = server.sign_in(&phone.email).await;

    assert_status(phone.delete("/account"), 204).await;
    server
        .database
        .execute("UPDATE sessions SET last_used_at = now() - interval '1 year'")
        .await;
    server.run_cleanup().await;

    assert_error(tablet.get("/sync"), 401, "account_deleted").await;
}

#[tokio::test]
async fn the_same_address_gets_a_new_empty_account() {
    let server = spawn_test_server().await;
    let deleted_account = create_account_with_data(&server).await;
    assert_status(deleted_account.delete("/account"), 204).await;

    let new_account = server.sign_in(&deleted_account.email).await;

    assert_ne!(new_account.id, deleted_account.id);
    assert_eq!(new_account.pull_records().await, json!({}));
    assert_error(deleted_account.get("/sync"), 401, "account_deleted").await;
}

#[tokio::test]
async fn deletion_in_mid_upload_leaves_no_file() {
    let (server, account) = spawn_with_account().await;
    let upload = PartialUpload::start(&server, &account).await;

    assert_status(account.delete("/account"), 204).await;

    assert_eq!(upload.finish().await, 401);
    assert!(server.list_photo_files().is_empty());
}
