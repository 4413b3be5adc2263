//! The `lamella-server` binary.

use std::process::Command;

use serde_json::json;

use crate::support::*;

fn run_command(mut command: Command) -> String {
    let output = command.output().unwrap();
    assert!(output.status.success(), "output={output:?}");
    String::from_utf8(output.stdout).unwrap()
}

#[tokio::test]
async fn serve_reports_an_invalid_setting_by_name_only() {
    let server = spawn_test_server().await;
    let smtp_listener = SmtpListener::spawn().await;
    for (name, value) in [
        ("AUTH_SECRET", "hunter2"),
        ("BIND_ADDRESS", "8080"),
        ("DATABASE_URL", ""),
        ("MAIL_FROM", "Lamella"),
        (
            "PHOTO_DIRECTORY",
            concat!(env!("CARGO_MANIFEST_PATH"), "/photos"),
        ),
        ("RATE_LIMIT_PER_MINUTE", "0"),
        ("SMTP_URL", "smtp://user:hunter2@mail.invalid"),
        ("SMTP_URL", "smtp://mail.invalid?tls=opportunistic"),
        ("TRUSTED_PROXIES", "proxy"),
    ] {
        let mut command = build_command(&server, &["serve"]);

        let output = command
            .env("SMTP_URL", &smtp_listener.url)
            .env(name, value)
            .output()
            .unwrap();

        let error = String::from_utf8(output.stderr).unwrap();
        assert!(!output.status.success());
        assert!(
            error.contains(name) && !error.contains("hunter2"),
            "error={error}"
        );
    }
}

#[tokio::test]
async fn serve_accepts_no_receipt() {
    let (server, account) = spawn_with_account().await;
    let process = ServerProcess::spawn(&server).await;
    let body = json!({"receipt": "fake:purchase:4102444800000"});

    let request = account
        .with_address(process.address())
        .post("/entitlement")
        .json(&body);

    assert_error(request, 422, "subscriptions_unavailable").await;
}

#[tokio::test]
async fn serve_logs_no_address_code_token_or_user_content() {
    let (server, account) = spawn_with_account().await;
    let process = ServerProcess::spawn(&server).await;
    let client = account.with_address(process.address());

    assert_status(client.request_code("ana@example.com"), 204).await;
    let code = process.smtp_listener.get_latest_code();
    assert_status(client.verify_code("ana@example.com", &code), 200).await;
    assert_status(client.post("/sync").json(&json!({"changes": "Maya"})), 422).await;
    assert_status(client.get("/photos/Maya?note=Maya"), 404).await;
    process
        .smtp_listener
        .set_behavior(SmtpBehavior::RejectRecipient);
    assert_status(client.request_code("bea@example.com"), 503).await;

    let log = process.read_log();
    assert!(log.contains("mail_unavailable"), "log={log}");
    for secret in [
        "example.com",
        "127.0.0.1",
        "Maya",
        &code,
        client.token.as_ref().unwrap(),
    ] {
        assert!(!log.contains(secret), "secret={secret} log={log}");
    }
}

#[tokio::test]
async fn grant_premium_works_before_the_first_sign_in_and_includes_the_last_day() {
    let server = spawn_test_server().await;

    run_command(build_command(
        &server,
        &[
            "grant-premium",
            "--email",
            " Ana@Example.com",
            "--until",
            "2100-01-31",
        ],
    ));

    let account = server.sign_in("ana@example.com").await;
    let expected_entitlement = json!({"premium": true, "premiumExpires": "2100-01-31T23:59:59Z"});
    assert_eq!(
        read_json(account.get("/entitlement")).await,
        expected_entitlement
    );
}

#[tokio::test]
async fn seed_never_overwrites_or_restores_an_editors_changes() {
    let server = spawn_test_server().await;
    run_command(build_command(&server, &["seed"]));
    let edits = "
        UPDATE state_requirements SET hours_required = 9 WHERE state = 'TX';
        UPDATE courses SET title = 'Edited';
        UPDATE articles SET is_published = false;
        DELETE FROM state_requirements WHERE state = 'FL';
        DELETE FROM state_category_minimums;
        DELETE FROM courses WHERE id = 'sanitation';
        DELETE FROM lessons WHERE position = 2;
        TRUNCATE pathology_entries, resources, diagrams;
    ";
    server.database.execute(edits).await;
    let edited_content = read_json(server.get("/content")).await;

    let output = run_command(build_command(&server, &["seed"]));

    assert_eq!(output, "Inserted 0 starter items\n");
    assert!(read_json(server.get("/content")).await == edited_content);
}
