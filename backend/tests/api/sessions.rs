use crate::support::*;

async fn advance_days(server: &TestServer, day_count: u32) {
    let sql =
        format!("UPDATE sessions SET last_used_at = last_used_at - interval '{day_count} days'");
    server.database.execute(&sql).await;
}

#[tokio::test]
async fn a_token_is_stored_as_its_hash() {
    let (server, account) = spawn_with_account().await;

    let token = account.token.as_ref().unwrap();
    let hashed_sessions = format!("sessions WHERE token_hash = sha256('{token}')");

    assert_eq!(server.database.count_rows(&hashed_sessions).await, 1);
}

#[tokio::test]
async fn signing_out_revokes_only_that_session() {
    let (server, phone) = spawn_with_account().await;
    let tablet = server.sign_in(&phone.email).await;

    assert_status(phone.delete("/auth/session"), 204).await;

    assert_error(phone.get("/entitlement"), 401, "unauthenticated").await;
    assert_status(tablet.get("/entitlement"), 200).await;
}

#[tokio::test]
async fn a_session_expires_after_90_unused_days() {
    let (server, account) = spawn_with_account().await;

    advance_days(&server, 91).await;

    assert_error(account.get("/entitlement"), 401, "unauthenticated").await;
}

#[tokio::test]
async fn using_a_session_extends_it() {
    let (server, account) = spawn_with_account().await;
    for _ in 0..2 {
        advance_days(&server, 89).await;

        assert_status(account.get("/entitlement"), 200).await;
    }
}

#[tokio::test]
async fn cleanup_deletes_only_expired_sessions() {
    let (server, _) = spawn_with_account().await;
    advance_days(&server, 91).await;
    let active_account = server.create_account().await;

    server.run_cleanup().await;

    assert_eq!(server.database.count_rows("sessions").await, 1);
    assert_status(active_account.get("/entitlement"), 200).await;
}
