use reqwest::RequestBuilder;
use serde_json::json;

use crate::support::*;

/// Expires on 2100-01-01.
const ACTIVE_RECEIPT: &str = "fake:purchase-1:4102444800000";
/// The same purchase, expired on 2020-01-01.
const EXPIRED_RECEIPT: &str = "fake:purchase-1:1577836800000";

fn submit_receipt(account: &TestAccount, receipt: &str) -> RequestBuilder {
    account
        .post("/entitlement")
        .json(&json!({"receipt": receipt}))
}

async fn is_premium(account: &TestAccount) -> bool {
    read_json(account.get("/entitlement")).await["premium"]
        .as_bool()
        .unwrap()
}

#[tokio::test]
async fn a_new_account_has_no_entitlement() {
    let (_server, account) = spawn_with_account().await;

    let entitlement = read_json(account.get("/entitlement")).await;

    assert_eq!(
        entitlement,
        json!({"premium": false, "premiumExpires": null})
    );
}

#[tokio::test]
async fn a_verified_receipt_grants_premium_until_its_expiry() {
    let (_server, account) = spawn_with_account().await;

    let entitlement = read_json(submit_receipt(&account, ACTIVE_RECEIPT)).await;

    assert_eq!(
        entitlement,
        json!({"premium": true, "premiumExpires": "2100-01-01T00:00:00Z"})
    );
    assert_eq!(read_json(account.get("/entitlement")).await, entitlement);
}

#[tokio::test]
async fn the_stores_latest_expiry_replaces_the_stored_one() {
    let (_server, account) = spawn_with_account().await;
    read_json(submit_receipt(&account, ACTIVE_RECEIPT)).await;

    let entitlement = read_json(submit_receipt(&account, EXPIRED_RECEIPT)).await;

    assert_eq!(
        entitlement,
        json!({"premium": false, "premiumExpires": "2020-01-01T00:00:00Z"})
    );
}

#[tokio::test]
async fn an_unverified_receipt_grants_nothing() {
    let (_server, account) = spawn_with_account().await;

    assert_error(submit_receipt(&account, "unknown"), 422, "invalid_receipt").await;

    assert!(!is_premium(&account).await);
}

#[tokio::test]
async fn one_receipt_serves_one_account_at_a_time() {
    let (server, first_account) = spawn_with_account().await;
    let second_account = server.create_account().await;

    read_json(submit_receipt(&first_account, ACTIVE_RECEIPT)).await;
    read_json(submit_receipt(&second_account, ACTIVE_RECEIPT)).await;

    assert!(!is_premium(&first_account).await);
    assert!(is_premium(&second_account).await);
}

#[tokio::test]
async fn an_expired_receipt_does_not_cancel_a_grant() {
    let (_server, account) = spawn_with_premium_account().await;

    read_json(submit_receipt(&account, EXPIRED_RECEIPT)).await;

    assert!(is_premium(&account).await);
}
