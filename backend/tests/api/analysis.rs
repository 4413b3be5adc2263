//! `POST /analysis`. The `skin-analysis` crate tests the measurements themselves.

use futures_util::future::select_all;
use lamella_server::analysis::QUEUE_CAPACITY;
use lamella_server::photos::MAX_PHOTO_BYTES;
use reqwest::RequestBuilder;
use serde_json::{Value, json};
use tokio::io::AsyncReadExt;
use tokio::net::TcpStream;

use crate::support::*;

const ONE_FACE: &[u8] = include_bytes!("../../../mobile/e2e/fixtures/one-face.jpg");
const TWO_FACES: &[u8] = include_bytes!("../../../mobile/e2e/fixtures/two-faces.jpg");
const NO_FACE: &[u8] = include_bytes!("../../../mobile/e2e/fixtures/no-face.jpg");

fn post_analysis(client: &ApiClient, photo: &[u8]) -> RequestBuilder {
    client.post("/analysis").multipart(build_photo_form(photo))
}

/// Returns the error's message.
async fn assert_photo_is_refused(
    photo: &[u8],
    expected_status: u16,
    expected_code: &str,
) -> String {
    let (_server, account) = spawn_with_premium_account().await;
    assert_error(
        post_analysis(&account, photo),
        expected_status,
        expected_code,
    )
    .await
}

fn list_keys(object: &Value) -> String {
    let mut keys: Vec<&str> = object
        .as_object()
        .unwrap()
        .keys()
        .map(String::as_str)
        .collect();
    keys.sort_unstable();
    keys.join(" ")
}

/// Starts one upload more than the queue holds. Returns the connections and the first response.
async fn exceed_queue_capacity(client: &ApiClient) -> (Vec<TcpStream>, String) {
    let mut streams = Vec::new();
    for _ in 0..=QUEUE_CAPACITY {
        streams.push(send_upload_head(client, "POST /analysis", ONE_FACE.len()).await);
    }
    let reads = streams.iter_mut().map(|stream| {
        Box::pin(async {
            let mut response = Vec::with_capacity(4096);
            stream.read_buf(&mut response).await.unwrap();
            String::from_utf8(response).unwrap()
        })
    });
    let response = tokio::time::timeout(TEST_TIMEOUT, select_all(reads))
        .await
        .unwrap()
        .0;
    (streams, response)
}

#[tokio::test]
async fn one_face_returns_scores_and_their_locations() {
    let (_server, account) = spawn_with_premium_account().await;

    let analysis = read_json(post_analysis(&account, ONE_FACE)).await;

    assert_eq!(
        list_keys(&analysis),
        "aging congestion detections imageHeight imageWidth model notes photodamage \
         qualityWarnings regions retestVariation"
    );
    assert_eq!(
        list_keys(&analysis["regions"][0]),
        "aging congestion name outline photodamage"
    );
    assert_eq!(
        list_keys(&analysis["detections"][0]),
        "kind path radius region x y"
    );
    assert_eq!(analysis["qualityWarnings"], json!([]));
    for name in ["congestion", "photodamage", "aging"] {
        assert!(
            (1..=100).contains(&analysis[name].as_u64().unwrap()),
            "score={name}"
        );
    }
}

#[tokio::test]
async fn an_analyzed_photo_is_not_stored() {
    let (server, account) = spawn_with_premium_account().await;

    assert_status(post_analysis(&account, ONE_FACE), 200).await;

    assert!(server.list_photo_files().is_empty());
}

#[tokio::test]
async fn a_session_is_required() {
    let server = spawn_test_server().await;

    assert_status(post_analysis(&server, ONE_FACE), 401).await;
}

#[tokio::test]
async fn premium_is_required() {
    let (_server, account) = spawn_with_account().await;

    assert_error(post_analysis(&account, ONE_FACE), 403, "premium_required").await;
}

#[tokio::test]
async fn a_photo_without_a_face_is_refused() {
    let message = assert_photo_is_refused(NO_FACE, 422, "no_face").await;

    assert_eq!(message, "No face found");
}

#[tokio::test]
async fn a_photo_with_two_faces_is_refused() {
    let message = assert_photo_is_refused(TWO_FACES, 422, "multiple_faces").await;

    assert_eq!(message, "Use a photo with one face.");
}

#[tokio::test]
async fn a_truncated_photo_is_refused_as_damaged() {
    let message =
        assert_photo_is_refused(&ONE_FACE[..ONE_FACE.len() / 2], 422, "unusable_photo").await;

    assert_eq!(
        message,
        "That photo is damaged or incomplete. Choose another."
    );
}

#[tokio::test]
async fn a_pdf_is_refused_as_an_unsupported_format() {
    let message = assert_photo_is_refused(b"%PDF-1.7", 422, "unusable_photo").await;

    assert_eq!(
        message,
        "That file isn't a JPEG or PNG photo. Choose another."
    );
}

#[tokio::test]
async fn a_file_above_the_size_limit_is_refused() {
    assert_photo_is_refused(
        &build_jpeg_of_size(MAX_PHOTO_BYTES + 1),
        413,
        "photo_too_large",
    )
    .await;
}

#[tokio::test]
async fn requests_beyond_the_worker_count_wait_in_the_queue() {
    let (_server, account) = spawn_with_premium_account().await;
    // The first analysis compiles the models, which can outlast the timeout of a queued request.
    assert_status(post_analysis(&account, ONE_FACE), 200).await;

    let statuses = send_concurrently((0..6).map(|_| post_analysis(&account, ONE_FACE))).await;

    assert_eq!(statuses, [200; 6]);
}

#[tokio::test]
async fn a_full_queue_answers_503_while_other_endpoints_work() {
    let server = TestServer::builder().with_own_engines().spawn().await;
    let account = server.create_premium_account().await;

    let (_streams, response) = exceed_queue_capacity(&account).await;

    assert!(response.starts_with("HTTP/1.1 503"), "response={response}");
    assert!(response.contains("retry-after: 5"), "response={response}");
    assert_status(server.get("/health"), 200).await;
}

#[tokio::test]
async fn disconnected_clients_release_the_queue() {
    let server = TestServer::builder().with_own_engines().spawn().await;
    let account = server.create_premium_account().await;

    drop(exceed_queue_capacity(&account).await);

    wait_until(async || {
        post_analysis(&account, b"text")
            .send()
            .await
            .unwrap()
            .status()
            == 422
    })
    .await;
}
