use std::time::Duration;

use anyhow::{Context, anyhow};
use futures_util::future::BoxFuture;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use uuid::Uuid;

use crate::auth::{Email, SignInCode};
use crate::config::MailSettings;

pub trait Mailer: Send + Sync {
    /// The error is logged, so it must contain neither `recipient` nor `code`.
    fn send_sign_in_code<'a>(
        &'a self,
        recipient: &'a Email,
        code: &'a SignInCode,
    ) -> BoxFuture<'a, anyhow::Result<()>>;
}

pub struct SmtpMailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    timeout: Duration,
}

impl SmtpMailer {
    pub fn new(settings: MailSettings) -> anyhow::Result<Self> {
        let builder = AsyncSmtpTransport::<Tokio1Executor>::from_url(settings.smtp_url.as_str())
            .context("SMTP_URL is invalid")?;
        Ok(Self {
            transport: builder.build(),
            sender: settings.sender,
            timeout: settings.timeout,
        })
    }

    fn build_message(&self, recipient: &Email, code: &SignInCode) -> anyhow::Result<Message> {
        let body = format!(
            "Your Lamella sign-in code is {}\n\n\
             It works once, for the next ten minutes.\n\
             If you didn't ask for it, you can ignore this email.\n",
            code.as_str()
        );
        Ok(Message::builder()
            .from(self.sender.clone())
            .to(recipient.address().clone().into())
            .message_id(Some(format!(
                "<{}@{}>",
                Uuid::new_v4(),
                self.sender.email.domain()
            )))
            .subject("Your Lamella sign-in code")
            .header(ContentType::TEXT_PLAIN)
            .body(body)?)
    }
}

impl Mailer for SmtpMailer {
    fn send_sign_in_code<'a>(
        &'a self,
        recipient: &'a Email,
        code: &'a SignInCode,
    ) -> BoxFuture<'a, anyhow::Result<()>> {
        Box::pin(async move {
            let message = self.build_message(recipient, code)?;
            // lettre's own timeout does not cover a server that stalls after connecting.
            tokio::time::timeout(self.timeout, self.transport.send(message))
                .await
                .with_context(|| format!("SMTP send timed out: timeout={:?}", self.timeout))?
                .map_err(redact_smtp_reply)?;
            Ok(())
        })
    }
}

/// Keeps only the status of a server's reply, whose text often quotes the recipient.
fn redact_smtp_reply(error: smtp::Error) -> anyhow::Error {
    match error.status() {
        Some(status) => anyhow!("SMTP server rejected the message: status={status}"),
        None if error.is_response() => anyhow!("SMTP server sent a malformed reply"),
        None => anyhow!("SMTP send failed: {error}"),
    }
}
