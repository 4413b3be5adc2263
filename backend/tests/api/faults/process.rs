use serde_json::json;
use uuid::Uuid;

use crate::support::*;

/// Sends SIGKILL to a second instance while it receives an upload from `account`.
async fn kill_server_during_upload(server: &TestServer, account: &TestAccount) -> PartialUpload {
    let process = ServerProcess::spawn(server).await;
    let upload = PartialUpload::start(server, &account.with_address(process.address())).await;
    drop(process);
    upload
}

#[tokio::test]
async fn an_upload_to_a_killed_server_is_invisible_and_can_be_retried() {
    let (server, account) = spawn_with_account().await;

    let upload = kill_server_during_upload(&server, &account).await;

    assert_status(account.get_photo(upload.key), 404).await;
    assert_status(account.put_photo(upload.key, &upload.photo), 204).await;
    assert_eq!(account.download_photo(upload.key).await, upload.photo);
}

#[tokio::test]
async fn cleanup_removes_only_the_partial_file_of_a_killed_server() {
    let (server, account) = spawn_with_account().await;
    account.upload_photo(&build_jpeg()).await;
    let complete_files = server.list_photo_files();
    kill_server_during_upload(&server, &account).await;
    server
        .database
        .execute("UPDATE file_deletions SET due_at = due_at - interval '15 minutes'")
        .await;

    server.run_cleanup().await;

    assert_eq!(server.list_photo_files(), complete_files);
}

#[tokio::test]
async fn a_full_disk_rejects_the_upload_and_keeps_the_stored_photo() {
    let (server, account) = spawn_with_account().await;
    let photo = build_jpeg();
    let stored_key = account.upload_photo(&photo).await;
    let process = ServerProcess::spawn_with_file_size_limit(&server).await;
    let client = account.with_address(process.address());

    for key in [stored_key, Uuid::new_v4()] {
        assert_error(
            client.put_photo(key, &build_jpeg_of_size(250_000)),
            507,
            "storage_full",
        )
        .await;
    }

    assert_eq!(client.download_photo(stored_key).await, photo);
    assert_eq!(server.list_photo_files().len(), 1);
}

#[tokio::test]
async fn shutdown_finishes_an_upload_in_progress() {
    let (server, account) = spawn_with_account().await;
    let mut process = ServerProcess::spawn(&server).await;
    let upload = PartialUpload::start(&server, &account.with_address(process.address())).await;

    process.request_shutdown().await;

    assert_eq!(upload.finish().await, 204);
    assert!(process.wait_for_exit().await.success());
}

#[tokio::test]
async fn shutdown_finishes_a_query_after_the_idle_workers_have_exited() {
    let (server, account) = spawn_with_account().await;
    let process = ServerProcess::spawn(&server).await;
    let client = account.with_address(process.address());
    let mut lock_transaction = server.database.pool.begin().await.unwrap();
    sqlx::raw_sql("LOCK TABLE records")
        .execute(&mut *lock_transaction)
        .await
        .unwrap();
    assert_status(client.get("/health"), 200).await;

    let shut_down_then_unlock = async {
        let blocked_queries =
            "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
        wait_until(async || server.database.count_rows(blocked_queries).await > 0).await;
        process.request_shutdown().await;
        wait_until(async || process.read_log().contains("idle worker")).await;
        lock_transaction.commit().await.unwrap();
    };
    let (records, ()) = tokio::join!(client.pull_records(), shut_down_then_unlock);

    assert_eq!(records, json!({}));
}

#[tokio::test]
async fn shutdown_asks_sockets_to_reconnect() {
    let (server, account) = spawn_with_account().await;
    let process = ServerProcess::spawn(&server).await;
    let mut socket = EventSocket::connect(&account.with_address(process.address())).await;

    process.request_shutdown().await;

    assert_eq!(socket.receive_close_code().await, 1012);
}
