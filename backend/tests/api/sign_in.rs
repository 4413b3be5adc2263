use crate::support::*;

const EMAIL: &str = "ana@example.com";

async fn advance_time(server: &TestServer, interval: &str) {
    let sql = format!(
        "UPDATE sign_in_events SET occurred_at = occurred_at - interval '{interval}';
         UPDATE sign_in_codes SET expires_at = expires_at - interval '{interval}'"
    );
    server.database.execute(&sql).await;
}

fn get_incorrect_code(code: &str) -> &str {
    if code == "000000" { "000001" } else { "000000" }
}

/// Requests a code, fails `attempt_count` attempts at it and returns it.
async fn fail_attempts(server: &TestServer, attempt_count: usize) -> String {
    advance_time(server, "61 seconds").await;
    let code = server.receive_code(EMAIL).await;
    for _ in 0..attempt_count {
        assert_error(
            server.verify_code(EMAIL, get_incorrect_code(&code)),
            422,
            "invalid_code",
        )
        .await;
    }
    code
}

/// Fails 20 attempts over five codes and returns the last code, which has attempts left.
async fn exhaust_daily_attempts(server: &TestServer) -> String {
    for _ in 0..4 {
        fail_attempts(server, 4).await;
    }
    fail_attempts(server, 4).await
}

#[tokio::test]
async fn a_code_is_accepted_once() {
    let server = spawn_test_server().await;
    let code = server.receive_code(EMAIL).await;
    assert_status(server.verify_code(EMAIL, &code), 200).await;

    assert_error(server.verify_code(EMAIL, &code), 422, "code_expired").await;
}

#[tokio::test]
async fn a_code_is_accepted_once_when_requests_race() {
    let server = spawn_test_server().await;
    let code = server.receive_code(EMAIL).await;

    let statuses = send_concurrently((0..4).map(|_| server.verify_code(EMAIL, &code))).await;

    assert_eq!(statuses, [200, 422, 422, 422]);
}

#[tokio::test]
async fn a_code_works_until_ten_minutes_have_passed() {
    let server = spawn_test_server().await;
    for (age, expected_status) in [("9 minutes", 200), ("10 minutes", 422)] {
        let code = server.receive_code(EMAIL).await;
        advance_time(&server, age).await;

        assert_status(server.verify_code(EMAIL, &code), expected_status).await;
    }
}

#[tokio::test]
async fn a_code_does_not_work_for_another_address() {
    let server = spawn_test_server().await;
    let code = server.receive_code(EMAIL).await;

    assert_status(server.verify_code("bea@example.com", &code), 422).await;
}

#[tokio::test]
async fn letter_case_and_surrounding_spaces_name_the_same_account() {
    let server = spawn_test_server().await;
    let account = server.sign_in(EMAIL).await;
    advance_time(&server, "61 seconds").await;

    assert_status(server.request_code(" Ana@Example.com\n"), 204).await;
    let code = server.mailer.get_latest_code(EMAIL);
    let session = read_json(server.verify_code("ANA@EXAMPLE.COM ", &code)).await;

    assert_eq!(session["accountId"], account.id);
    assert_eq!(session["email"], EMAIL);
}

#[tokio::test]
async fn spaces_in_a_pasted_code_are_ignored() {
    let server = spawn_test_server().await;
    let code = server.receive_code(EMAIL).await;

    let pasted_code = format!(" {} {}\n", &code[..3], &code[3..]);

    assert_status(server.verify_code(EMAIL, &pasted_code), 200).await;
}

#[tokio::test]
async fn malformed_addresses_are_rejected() {
    let server = spawn_test_server().await;
    for email in [
        "",
        "ana",
        "ana@example",
        "a na@example.com",
        "ana@example.com, bea@example.com",
        "ana@example.com\r\nBcc: bea@example.com",
        "ana\0@example.com",
        "\"ana\"@example.com",
    ] {
        assert_error(server.request_code(email), 422, "invalid_email").await;
    }
}

#[tokio::test]
async fn five_failed_attempts_invalidate_a_code() {
    let server = spawn_test_server().await;
    for (attempt_count, expected_status) in [(4, 200), (5, 422)] {
        let code = fail_attempts(&server, attempt_count).await;

        assert_status(server.verify_code(EMAIL, &code), expected_status).await;
    }
}

#[tokio::test]
async fn concurrent_attempts_cannot_exceed_five() {
    let server = spawn_test_server().await;
    let code = server.receive_code(EMAIL).await;

    send_concurrently((0..12).map(|_| server.verify_code(EMAIL, get_incorrect_code(&code)))).await;

    let attempt_count = server
        .database
        .count_rows("sign_in_events WHERE kind = 'attempt_failed'");
    assert_eq!(attempt_count.await, 5);
}

#[tokio::test]
async fn new_codes_do_not_reset_the_daily_attempt_limit() {
    let server = spawn_test_server().await;

    let code = exhaust_daily_attempts(&server).await;

    assert_error(server.verify_code(EMAIL, &code), 429, "too_many_attempts").await;
}

#[tokio::test]
async fn the_daily_attempt_limit_ends_after_a_day() {
    let server = spawn_test_server().await;
    exhaust_daily_attempts(&server).await;

    advance_time(&server, "24 hours").await;

    let code = server.receive_code(EMAIL).await;
    assert_status(server.verify_code(EMAIL, &code), 200).await;
}

#[tokio::test]
async fn one_code_is_sent_a_minute_also_when_requests_race() {
    let server = spawn_test_server().await;

    let statuses = send_concurrently((0..3).map(|_| server.request_code(EMAIL))).await;

    assert_eq!(statuses, [204, 429, 429]);
}

#[tokio::test]
async fn five_codes_are_sent_an_hour() {
    let server = spawn_test_server().await;
    for _ in 0..5 {
        server.receive_code(EMAIL).await;
        advance_time(&server, "2 minutes").await;
    }

    let message = assert_error(server.request_code(EMAIL), 429, "too_many_codes").await;

    assert!(message.ends_with("in 50 minutes."), "message={message}");
}

#[tokio::test]
async fn send_limits_hold_across_instances() {
    let server = spawn_test_server().await;
    let second_instance = TestServer::builder().with_storage_of(&server).spawn().await;

    server.receive_code(EMAIL).await;

    assert_error(second_instance.request_code(EMAIL), 429, "too_many_codes").await;
}

#[tokio::test]
async fn a_stored_code_is_invalid_under_another_auth_secret() {
    let server = spawn_test_server().await;
    let builder = TestServer::builder().with_storage_of(&server);
    let other_secret_instance = builder
        .with_variable("AUTH_SECRET", &"x".repeat(32))
        .spawn()
        .await;

    let code = server.receive_code(EMAIL).await;

    assert_status(other_secret_instance.verify_code(EMAIL, &code), 422).await;
}

#[tokio::test]
async fn cleanup_deletes_only_expired_codes_and_limit_events() {
    let server = spawn_test_server().await;
    server.receive_code("expired@example.com").await;
    advance_time(&server, "25 hours").await;
    server.receive_code(EMAIL).await;

    server.run_cleanup().await;

    assert_eq!(server.database.count_rows("sign_in_codes").await, 1);
    assert_eq!(server.database.count_rows("sign_in_events").await, 1);
}
