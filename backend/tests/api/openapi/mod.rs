//! Tests that are driven by the OpenAPI document, so they cover every endpoint.

mod request_generator;

use lamella_server::routes::build_openapi;
use serde_json::Value;

use crate::support::*;
use request_generator::{Operation, RequestGenerator};

const PUBLIC_PATHS: [&str; 6] = [
    "/auth/code",
    "/auth/verify",
    "/content",
    "/events",
    "/health",
    "/labels/parse",
];
const SEED: u64 = 1;
const REQUESTS_PER_OPERATION_WITH_INPUT: usize = 100;
const REQUESTS_PER_OPERATION_WITHOUT_INPUT: usize = 3;

#[test]
fn committed_document_is_current() {
    let path = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");
    let committed: Value = serde_json::from_slice(&std::fs::read(path).unwrap()).unwrap();

    let is_current = committed == serde_json::to_value(build_openapi()).unwrap();

    assert!(
        is_current,
        "openapi.json is stale: run `npm run generate:api`"
    );
}

#[test]
fn every_operation_outside_the_public_list_requires_a_session() {
    for operation in RequestGenerator::new(SEED).list_operations() {
        let path = operation.path.as_str();

        assert_eq!(
            operation.requires_session(),
            !PUBLIC_PATHS.contains(&path),
            "path={path}"
        );
    }
}

#[tokio::test]
async fn protected_operations_reject_missing_and_unknown_tokens() {
    let server = spawn_test_server().await;
    let mut generator = RequestGenerator::new(SEED);
    for operation in generator
        .list_operations()
        .into_iter()
        .filter(Operation::requires_session)
    {
        for token in [None, Some("unknown".to_owned())] {
            let client = ApiClient::new(server.address, token);

            let request = generator.build_valid_request(&client, &operation);

            assert_error(request, 401, "unauthenticated").await;
        }
    }
}

#[tokio::test]
async fn an_unknown_token_is_reported_before_an_invalid_body() {
    let server = spawn_test_server().await;
    let client = ApiClient::new(server.address, Some("unknown".to_owned()));
    let mut generator = RequestGenerator::new(SEED);

    for operation in generator
        .list_operations()
        .into_iter()
        .filter(Operation::requires_session)
    {
        let request = generator.build_valid_request(&client, &operation);
        assert_error(request.body("0"), 401, "unauthenticated").await;
    }
}

#[tokio::test]
async fn malformed_requests_get_no_server_error() {
    let server = spawn_test_server().await;
    let mut generator = RequestGenerator::new(SEED);
    for operation in generator.list_operations() {
        let account = server.create_premium_account().await;
        let request_count = if operation.has_input() {
            REQUESTS_PER_OPERATION_WITH_INPUT
        } else {
            REQUESTS_PER_OPERATION_WITHOUT_INPUT
        };
        for index in 0..request_count {
            let context = format!("{} {} index={index}", operation.method, operation.path);

            let response = generator
                .build_malformed_request(&account, &operation)
                .send()
                .await
                .expect(&context);

            assert!(!response.status().is_server_error(), "{context}");
            if response.status().is_client_error() {
                let body: Value = response.json().await.expect(&context);
                assert!(
                    body["code"].is_string() && body["message"].is_string(),
                    "{context}"
                );
            }
        }
    }
}
