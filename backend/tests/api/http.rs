//! Behavior that all endpoints share.

use reqwest::RequestBuilder;
use serde_json::json;

use crate::support::*;

async fn spawn_with_rate_limit_of_one(trusted_proxies: &str) -> TestServer {
    TestServer::builder()
        .with_variable("RATE_LIMIT_PER_MINUTE", "1")
        .with_variable("TRUSTED_PROXIES", trusted_proxies)
        .spawn()
        .await
}

fn build_forwarded_request(server: &TestServer, forwarded_for: &str) -> RequestBuilder {
    server
        .get("/health")
        .header("X-Forwarded-For", forwarded_for)
}

#[tokio::test]
async fn health_reports_the_version() {
    let server = spawn_test_server().await;

    let health = read_json(server.get("/health")).await;

    assert_eq!(health["version"], env!("CARGO_PKG_VERSION"));
}

#[tokio::test]
async fn unknown_routes_and_methods_have_the_error_shape() {
    let server = spawn_test_server().await;

    assert_error(server.get("/unknown"), 404, "not_found").await;
    assert_error(server.post("/health"), 404, "not_found").await;
}

#[tokio::test]
async fn invalid_json_has_the_error_shape() {
    let server = spawn_test_server().await;
    let request = server
        .post("/auth/code")
        .header("Content-Type", "application/json");

    assert_error(request.body("{"), 400, "invalid_request").await;
}

#[tokio::test]
async fn a_schema_error_does_not_echo_the_input() {
    let server = spawn_test_server().await;
    let request = server.post("/auth/code").json(&json!({"email": 987654}));

    let message = assert_error(request, 422, "invalid_request").await;

    assert!(!message.contains("987654"));
}

#[tokio::test]
async fn json_above_one_megabyte_is_rejected() {
    let server = spawn_test_server().await;

    assert_error(
        server.request_code(&"a".repeat(1024 * 1024)),
        413,
        "request_too_large",
    )
    .await;
}

#[tokio::test]
async fn a_client_past_the_rate_limit_is_told_when_to_retry() {
    let server = spawn_with_rate_limit_of_one("").await;
    assert_status(server.get("/health"), 200).await;

    let response = assert_status(server.get("/content"), 429).await;

    let delay_seconds = response.headers()["Retry-After"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=60).contains(&delay_seconds));
}

#[tokio::test]
async fn forwarded_addresses_are_ignored_without_a_trusted_proxy() {
    let server = spawn_with_rate_limit_of_one("").await;
    assert_status(build_forwarded_request(&server, "192.0.2.1"), 200).await;

    assert_error(
        build_forwarded_request(&server, "192.0.2.2"),
        429,
        "rate_limited",
    )
    .await;
}

#[tokio::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits() {
    let server = spawn_with_rate_limit_of_one("198.51.100.0/24, 127.0.0.1").await;

    assert_status(
        build_forwarded_request(&server, "192.0.2.1, 198.51.100.7"),
        200,
    )
    .await;
    assert_status(
        build_forwarded_request(&server, "192.0.2.2, 198.51.100.7"),
        200,
    )
    .await;
}

#[tokio::test]
async fn forwarded_entries_written_by_the_client_are_ignored() {
    let server = spawn_with_rate_limit_of_one("127.0.0.1").await;
    assert_status(build_forwarded_request(&server, "192.0.2.1"), 200).await;

    assert_status(
        build_forwarded_request(&server, "192.0.2.9, 192.0.2.1"),
        429,
    )
    .await;
}

#[tokio::test]
async fn one_ipv6_network_shares_a_limit() {
    let server = spawn_with_rate_limit_of_one("127.0.0.1").await;
    assert_status(build_forwarded_request(&server, "2001:db8::1"), 200).await;

    assert_status(build_forwarded_request(&server, "2001:db8::2"), 429).await;
}
