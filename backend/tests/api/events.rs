use serde_json::json;

use crate::support::*;

const CONTENT_EDIT: &str = "UPDATE courses SET position = position + 1";

#[tokio::test]
async fn an_editors_sql_reaches_a_socket_without_a_session() {
    let server = spawn_test_server().await;
    let mut socket = EventSocket::connect(&server).await;

    server.database.execute(CONTENT_EDIT).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"type": "content_changed"})
    );
}

#[tokio::test]
async fn a_record_change_crosses_two_instances() {
    let (server, account) = spawn_with_account().await;
    let second_instance = TestServer::builder().with_storage_of(&server).spawn().await;
    let mut socket = EventSocket::connect(&account.with_address(second_instance.address)).await;

    account.push_change(build_write("maya", 0, json!({}))).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"type": "records_changed", "version": 1})
    );
}

#[tokio::test]
async fn account_events_reach_no_other_socket() {
    let (server, account) = spawn_with_account().await;
    let guest_socket = EventSocket::connect(&server).await;
    let other_account = server.create_account().await;
    let other_socket = EventSocket::connect(&other_account).await;

    account.push_change(build_write("maya", 0, json!({}))).await;
    server.database.execute(CONTENT_EDIT).await;

    for mut socket in [guest_socket, other_socket] {
        assert_eq!(socket.receive_event().await["type"], "content_changed");
    }
}

#[tokio::test]
async fn moving_a_receipt_notifies_both_accounts() {
    let (server, first_account) = spawn_with_account().await;
    let second_account = server.create_account().await;
    let body = json!({"receipt": "fake:purchase:4102444800000"});
    read_json(first_account.post("/entitlement").json(&body)).await;
    let sockets = [
        EventSocket::connect(&first_account).await,
        EventSocket::connect(&second_account).await,
    ];

    read_json(second_account.post("/entitlement").json(&body)).await;

    for mut socket in sockets {
        assert_eq!(
            socket.receive_event().await,
            json!({"type": "entitlement_changed"})
        );
    }
}

#[tokio::test]
async fn signing_out_closes_only_that_sessions_socket() {
    let (server, phone) = spawn_with_account().await;
    let tablet = server.sign_in(&phone.email).await;
    let mut phone_socket = EventSocket::connect(&phone).await;
    let mut tablet_socket = EventSocket::connect(&tablet).await;

    assert_status(phone.delete("/auth/session"), 204).await;
    tablet.push_change(build_write("maya", 0, json!({}))).await;

    assert_eq!(phone_socket.receive_close_code().await, 4401);
    assert_eq!(
        tablet_socket.receive_event().await["type"],
        "records_changed"
    );
}

#[tokio::test]
async fn deleting_the_account_closes_its_sockets() {
    let (_server, account) = spawn_with_account().await;
    let mut socket = EventSocket::connect(&account).await;

    assert_status(account.delete("/account"), 204).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn an_unknown_token_closes_the_socket() {
    let server = spawn_test_server().await;
    let mut socket = EventSocket::connect(&server).await;

    socket
        .send_json(json!({"type": "authenticate", "token": "unknown"}))
        .await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[tokio::test]
async fn an_unknown_message_closes_the_socket() {
    let server = spawn_test_server().await;
    let mut socket = EventSocket::connect(&server).await;

    socket.send_json(json!({"type": "subscribe"})).await;

    assert_eq!(socket.receive_close_code().await, 1003);
}

#[tokio::test]
async fn a_bearer_header_authenticates_the_socket() {
    let (_server, account) = spawn_with_account().await;
    let authorization = format!("Bearer {}", account.token.as_ref().unwrap());
    let request = EventSocket::build_request(&account).with_header("Authorization", authorization);

    let mut socket = EventSocket::open(request).await;

    assert_eq!(
        socket.receive_event().await,
        json!({"type": "authenticated"})
    );
}

#[tokio::test]
async fn a_request_without_an_upgrade_is_rejected() {
    let server = spawn_test_server().await;

    assert_error(server.get("/events"), 400, "invalid_request").await;
}
