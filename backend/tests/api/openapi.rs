use lamella_server::routes::build_openapi;
use serde_json::Value;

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
