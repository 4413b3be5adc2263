//! `POST /labels/parse`.

use reqwest::RequestBuilder;
use serde_json::json;

use crate::support::*;

fn post_label(server: &TestServer, text: &str) -> RequestBuilder {
    server.post("/labels/parse").json(&json!({ "text": text }))
}

#[tokio::test]
async fn describes_a_recognized_ingredient_without_a_session() {
    let server = spawn_test_server().await;

    let label = read_json(post_label(&server, "Ingredients: Aqua, Partum")).await;

    let expected_entry = json!({
        "text": "Partum",
        "inci": "Parfum",
        "function": "Fragrance",
        "flags": ["irritant", "fragrance"],
        "comedogenic": null,
        "isCorrected": true,
        "isOptional": false,
    });
    assert_eq!(label["ingredients"][1], expected_entry);
}

#[tokio::test]
async fn returns_the_comedogenic_rating() {
    let server = spawn_test_server().await;

    let label = read_json(post_label(&server, "Isopropyl Myristate")).await;

    assert_eq!(label["ingredients"][0]["comedogenic"], 5);
}

#[tokio::test]
async fn marks_an_entry_outside_the_library_unknown() {
    let server = spawn_test_server().await;

    let label = read_json(post_label(&server, "Aqua, Velmorine Complex, Glycerin")).await;

    assert_eq!(label["ingredients"][1]["inci"], json!(null));
    assert_eq!(label["ingredients"][1]["function"], "Unknown");
}

#[tokio::test]
async fn rejects_blank_text() {
    let server = spawn_test_server().await;

    assert_error(post_label(&server, " \n\0"), 422, "no_text").await;
}

#[tokio::test]
async fn rejects_text_without_a_list() {
    let server = spawn_test_server().await;

    assert_error(
        post_label(&server, "Apply daily."),
        422,
        "no_ingredient_list",
    )
    .await;
}

#[tokio::test]
async fn rejects_text_past_the_length_limit() {
    let server = spawn_test_server().await;

    assert_error(
        post_label(&server, &"a".repeat(20_001)),
        422,
        "text_too_long",
    )
    .await;
}
