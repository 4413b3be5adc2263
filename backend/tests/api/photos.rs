use image::ImageFormat;
use lamella_server::jobs::CLEANUP_LOCK_KEY;
use lamella_server::photos::MAX_PHOTO_BYTES;
use reqwest::multipart::Form;
use uuid::Uuid;

use crate::support::*;

const KEY: Uuid = Uuid::from_u128(1);

#[tokio::test]
async fn a_photo_is_returned_byte_for_byte_with_the_type_of_its_content() {
    let (_server, account) = spawn_with_account().await;
    for format in [ImageFormat::Jpeg, ImageFormat::Png] {
        let photo = build_image(format, 64);
        let key = account.upload_photo(&photo).await;

        let response = assert_status(account.get_photo(key), 200).await;

        assert_eq!(response.headers()["Content-Type"], format.to_mime_type());
        assert_eq!(response.bytes().await.unwrap(), photo);
    }
}

#[tokio::test]
async fn a_photo_is_never_stored_by_a_cache() {
    let (_server, account) = spawn_with_account().await;
    let key = account.upload_photo(&build_jpeg()).await;

    let response = assert_status(account.get_photo(key), 200).await;

    assert_eq!(response.headers()["Cache-Control"], "private, no-store");
}

#[tokio::test]
async fn concurrent_uploads_to_one_key_leave_one_whole_photo() {
    let (server, account) = spawn_with_account().await;
    let photos = [(); 4].map(|()| build_jpeg());

    let statuses =
        send_concurrently(photos.iter().map(|photo| account.put_photo(KEY, photo))).await;

    assert_eq!(statuses, [204; 4]);
    assert!(photos.contains(&account.download_photo(KEY).await));
    assert_eq!(server.list_photo_files().len(), 1);
}

#[tokio::test]
async fn another_account_cannot_read_a_photo() {
    let (server, owner) = spawn_with_account().await;
    let key = owner.upload_photo(&build_jpeg()).await;

    assert_error(
        server.create_account().await.get_photo(key),
        404,
        "not_found",
    )
    .await;
}

#[tokio::test]
async fn another_account_cannot_replace_or_delete_a_photo() {
    let (server, owner) = spawn_with_account().await;
    let other_account = server.create_account().await;
    let photo = build_jpeg();
    let key = owner.upload_photo(&photo).await;

    assert_status(other_account.put_photo(key, &build_jpeg()), 204).await;
    assert_status(other_account.delete_photo(key), 204).await;

    assert_eq!(owner.download_photo(key).await, photo);
}

#[tokio::test]
async fn a_key_that_is_not_a_uuid_is_not_found() {
    let (_server, account) = spawn_with_account().await;

    assert_error(account.get("/photos/photo.jpg"), 404, "not_found").await;
}

#[tokio::test]
async fn a_rejected_upload_keeps_the_stored_photo() {
    let (server, account) = spawn_with_account().await;
    let photo = build_jpeg();
    let key = account.upload_photo(&photo).await;

    for invalid_photo in [b"".as_slice(), b"<svg></svg>", &photo[..20]] {
        assert_error(account.put_photo(key, invalid_photo), 422, "invalid_photo").await;
    }

    assert_eq!(account.download_photo(key).await, photo);
    assert_eq!(server.list_photo_files().len(), 1);
}

#[tokio::test]
async fn a_form_without_the_photo_field_is_rejected() {
    let (_server, account) = spawn_with_account().await;

    let request = account
        .put(&format!("/photos/{KEY}"))
        .multipart(Form::new().text("note", "text"));

    assert_error(request, 422, "missing_photo").await;
}

#[tokio::test]
async fn the_size_limit_is_15_megabytes() {
    let (_server, account) = spawn_with_account().await;
    let photo = build_jpeg_of_size(MAX_PHOTO_BYTES + 1);

    assert_status(account.put_photo(KEY, &photo[..MAX_PHOTO_BYTES]), 204).await;
    assert_error(account.put_photo(KEY, &photo), 413, "photo_too_large").await;
}

#[tokio::test]
async fn a_photo_above_50_megapixels_is_rejected() {
    const START_OF_FRAME: [u8; 2] = [0xFF, 0xC0];
    let (_server, account) = spawn_with_account().await;
    let mut photo = build_jpeg();
    let frame_index = photo
        .windows(2)
        .position(|bytes| bytes == START_OF_FRAME)
        .unwrap();
    let height_and_width = [8000_u16.to_be_bytes(); 2].concat();
    // The marker, the segment length and the sample precision take the first 5 bytes.
    photo[frame_index + 5..frame_index + 9].copy_from_slice(&height_and_width);

    assert_error(account.put_photo(KEY, &photo), 413, "photo_too_large").await;
}

#[tokio::test]
async fn the_account_quota_rejects_a_new_photo_but_not_a_retry() {
    let server = TestServer::builder()
        .with_variable("PHOTO_QUOTA_MEGABYTES", "1")
        .spawn()
        .await;
    let account = server.create_account().await;
    let photo = build_jpeg_of_size(600_000);
    let stored_key = account.upload_photo(&photo).await;

    assert_error(account.put_photo(KEY, &photo), 413, "photo_quota_exceeded").await;
    assert_status(account.put_photo(stored_key, &photo), 204).await;
    assert_eq!(server.list_photo_files().len(), 1);
}

#[tokio::test]
async fn deletion_removes_the_photo() {
    let (server, account) = spawn_with_account().await;
    let key = account.upload_photo(&build_jpeg()).await;

    assert_status(account.delete_photo(key), 204).await;

    assert_status(account.get_photo(key), 404).await;
    assert!(server.list_photo_files().is_empty());
}

#[tokio::test]
async fn deletion_is_idempotent() {
    let (_server, account) = spawn_with_account().await;
    let key = account.upload_photo(&build_jpeg()).await;
    assert_status(account.delete_photo(key), 204).await;

    assert_status(account.delete_photo(key), 204).await;
}

#[tokio::test]
async fn a_deletion_that_arrives_before_its_upload_leaves_no_file() {
    let (server, account) = spawn_with_account().await;

    assert_status(account.delete_photo(KEY), 204).await;

    assert_error(account.put_photo(KEY, &build_jpeg()), 410, "photo_deleted").await;
    assert!(server.list_photo_files().is_empty());
}

#[tokio::test]
async fn a_deletion_in_mid_upload_leaves_no_file() {
    let (server, account) = spawn_with_account().await;
    let upload = PartialUpload::start(&server, &account).await;

    assert_status(account.delete_photo(upload.key), 204).await;

    assert_eq!(upload.finish().await, 410);
    assert!(server.list_photo_files().is_empty());
}

#[tokio::test]
async fn an_aborted_upload_leaves_no_file() {
    let (server, account) = spawn_with_account().await;
    let upload = PartialUpload::start(&server, &account).await;
    let key = upload.key;

    drop(upload);

    wait_until(async || server.list_photo_files().is_empty()).await;
    assert_status(account.get_photo(key), 404).await;
}

#[tokio::test]
async fn cleanup_keeps_an_upload_in_progress() {
    let (server, account) = spawn_with_account().await;
    let upload = PartialUpload::start(&server, &account).await;
    let (key, photo) = (upload.key, upload.photo.clone());

    server.run_cleanup().await;

    assert_eq!(upload.finish().await, 204);
    assert_eq!(account.download_photo(key).await, photo);
}

/// Deletes a photo while its file cannot be removed, then makes the file removable again.
async fn fail_file_deletion(server: &TestServer, account: &TestAccount) {
    let key = account.upload_photo(&build_jpeg()).await;
    let path = server.list_photo_files().remove(0);
    std::fs::remove_file(&path).unwrap();
    std::fs::create_dir(&path).unwrap();
    assert_status(account.delete_photo(key), 204).await;
    std::fs::remove_dir(&path).unwrap();
    std::fs::write(&path, build_jpeg()).unwrap();
}

#[tokio::test]
async fn cleanup_retries_a_failed_file_deletion() {
    let (server, account) = spawn_with_account().await;
    fail_file_deletion(&server, &account).await;

    server.run_cleanup().await;

    assert!(server.list_photo_files().is_empty());
    assert_eq!(server.database.count_rows("file_deletions").await, 0);
}

#[tokio::test]
async fn cleanup_is_skipped_while_another_instance_holds_the_lock() {
    let (server, account) = spawn_with_account().await;
    fail_file_deletion(&server, &account).await;
    let mut lock_connection = server.database.pool.acquire().await.unwrap();
    let lock_query = sqlx::query("SELECT pg_advisory_lock($1)").bind(CLEANUP_LOCK_KEY);
    lock_query.execute(&mut *lock_connection).await.unwrap();

    server.run_cleanup().await;

    assert_eq!(server.list_photo_files().len(), 1);
}
