//! The production mailer, against a local SMTP listener.

use crate::support::*;

const EMAIL: &str = "ana@example.com";

async fn spawn_with_smtp() -> (TestServer, SmtpListener) {
    let smtp_listener = SmtpListener::spawn().await;
    let builder = TestServer::builder().with_variable("SMTP_URL", &smtp_listener.url);
    (builder.spawn().await, smtp_listener)
}

#[tokio::test]
async fn the_mailed_code_signs_in() {
    let (server, smtp_listener) = spawn_with_smtp().await;

    assert_status(server.request_code(EMAIL), 204).await;

    assert_status(
        server.verify_code(EMAIL, &smtp_listener.get_latest_code()),
        200,
    )
    .await;
}

#[tokio::test]
async fn the_mail_is_plain_text_from_the_configured_sender() {
    let (server, smtp_listener) = spawn_with_smtp().await;

    assert_status(server.request_code(" Ana@Example.com"), 204).await;

    let message = smtp_listener.get_latest_message();
    for header in [
        "From: Lamella <sign-in@example.com>",
        "To: ana@example.com",
        "Content-Type: text/plain",
        "Message-ID: ",
    ] {
        assert!(
            message.contains(header),
            "header={header} message={message}"
        );
    }
}

#[tokio::test]
async fn a_failed_send_counts_toward_no_limit() {
    let (server, smtp_listener) = spawn_with_smtp().await;
    for behavior in [SmtpBehavior::Disconnect, SmtpBehavior::RejectRecipient] {
        smtp_listener.set_behavior(behavior);
        assert_error(server.request_code(EMAIL), 503, "mail_unavailable").await;
    }

    smtp_listener.set_behavior(SmtpBehavior::Accept);

    assert_status(server.request_code(EMAIL), 204).await;
}

#[tokio::test]
async fn a_timed_out_send_counts_toward_no_limit() {
    let smtp_listener = SmtpListener::spawn().await;
    smtp_listener.set_behavior(SmtpBehavior::Stall);
    let server = TestServer::builder()
        .with_variable("SMTP_URL", &smtp_listener.url)
        .with_variable("SMTP_TIMEOUT_SECONDS", "1")
        .spawn()
        .await;

    assert_error(server.request_code(EMAIL), 503, "mail_unavailable").await;

    assert_eq!(server.database.count_rows("sign_in_events").await, 0);
}

#[tokio::test]
async fn a_mail_failure_keeps_the_previous_code_valid() {
    let (server, smtp_listener) = spawn_with_smtp().await;
    assert_status(server.request_code(EMAIL), 204).await;
    server.database.execute("DELETE FROM sign_in_events").await;

    smtp_listener.set_behavior(SmtpBehavior::Disconnect);
    assert_status(server.request_code(EMAIL), 503).await;

    assert_status(
        server.verify_code(EMAIL, &smtp_listener.get_latest_code()),
        200,
    )
    .await;
}
