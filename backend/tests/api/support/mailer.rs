use std::collections::HashMap;
use std::sync::Mutex;

use futures_util::future::BoxFuture;
use lamella_server::auth::{Email, SignInCode};
use lamella_server::mail::Mailer;

#[derive(Default)]
pub struct RecordingMailer {
    codes_by_email: Mutex<HashMap<String, String>>,
}

impl RecordingMailer {
    pub fn get_latest_code(&self, email: &str) -> String {
        self.codes_by_email.lock().unwrap()[email].clone()
    }
}

impl Mailer for RecordingMailer {
    fn send_sign_in_code<'a>(
        &'a self,
        recipient: &'a Email,
        code: &'a SignInCode,
    ) -> BoxFuture<'a, anyhow::Result<()>> {
        let mut codes = self.codes_by_email.lock().unwrap();
        codes.insert(recipient.as_str().to_owned(), code.as_str().to_owned());
        Box::pin(async { Ok(()) })
    }
}
