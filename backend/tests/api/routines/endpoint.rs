use serde_json::{Value, json};

use super::build_request;
use crate::support::*;

const PATH: &str = "/routines/generate";

async fn assert_rejected(body: Value, expected_status: u16, expected_code: &str) {
    let (_server, account) = spawn_with_premium_account().await;
    assert_error(
        account.post(PATH).json(&body),
        expected_status,
        expected_code,
    )
    .await;
}

#[tokio::test]
async fn returns_a_draft_to_a_premium_account() {
    let (_server, account) = spawn_with_premium_account().await;
    let body = build_request(json!({"concerns": ["fine_lines"]}));

    let draft = read_json(account.post(PATH).json(&body)).await;

    let steps = draft["steps"].as_array().unwrap();
    let retinol = steps
        .iter()
        .find(|step| step["actives"] == json!(["Retinol"]))
        .unwrap();
    assert_eq!(retinol["order"], 2);
    assert_eq!(retinol["time"], "pm");
    assert_eq!(retinol["action"], "Apply");
    assert_eq!(retinol["frequency"], "Mon, Thu");
    assert_eq!(retinol["weekdays"], json!([1, 4]));
}

#[tokio::test]
async fn requires_a_session() {
    let server = spawn_test_server().await;
    let request = server.post(PATH).json(&build_request(json!({})));
    assert_error(request, 401, "unauthenticated").await;
}

#[tokio::test]
async fn requires_premium() {
    let (_server, account) = spawn_with_account().await;
    let request = account.post(PATH).json(&build_request(json!({})));
    assert_error(request, 403, "premium_required").await;
}

#[tokio::test]
async fn rejects_an_unknown_contraindication() {
    let body = build_request(json!({"contraindications": ["pregnant"]}));
    assert_rejected(body, 422, "invalid_request").await;
}

#[tokio::test]
async fn rejects_unanswered_contraindications() {
    let body = json!({"skinType": "dry", "concerns": [], "sensitivities": []});
    assert_rejected(body, 422, "invalid_request").await;
}

#[tokio::test]
async fn rejects_more_than_100_sensitivities() {
    let body = build_request(json!({"sensitivities": vec!["nuts"; 101]}));
    assert_rejected(body, 422, "too_many_sensitivities").await;
}

#[tokio::test]
async fn rejects_a_sensitivity_over_300_characters() {
    let body = build_request(json!({"sensitivities": ["a".repeat(301)]}));
    assert_rejected(body, 422, "sensitivity_too_long").await;
}

#[tokio::test]
async fn rejects_a_score_over_100() {
    let analysis = json!({"congestion": 0, "photodamage": 101, "aging": 0});
    assert_rejected(
        build_request(json!({"analysis": analysis})),
        422,
        "invalid_score",
    )
    .await;
}
