use std::collections::HashMap;

use actix_web::{HttpRequest, get, web};
use futures_util::future::BoxFuture;
use lamella_server::auth::{Email, SignInCode};
use lamella_server::error::ApiError;
use lamella_server::mail::Mailer;
use serde::{Deserialize, Serialize};
use tokio::sync::Mutex;

/// Prints each sign-in code and keeps the latest one for each address.
#[derive(Default)]
pub struct ConsoleMailer {
    codes_by_email: Mutex<HashMap<String, String>>,
}

impl Mailer for ConsoleMailer {
    fn send_sign_in_code<'a>(
        &'a self,
        recipient: &'a Email,
        code: &'a SignInCode,
    ) -> BoxFuture<'a, anyhow::Result<()>> {
        Box::pin(async move {
            let (email, code) = (recipient.as_str().to_owned(), code.as_str().to_owned());
            println!("Sign-in code for {email}: {code}");
            self.codes_by_email.lock().await.insert(email, code);
            Ok(())
        })
    }
}

#[derive(Deserialize)]
struct CodeQuery {
    email: String,
}

#[derive(Serialize)]
struct CodeResponse {
    code: String,
}

/// Gives automated tests the latest code of an address. Only loopback peers get an answer.
#[get("/dev/sign-in-code")]
pub async fn get_sign_in_code(
    request: HttpRequest,
    query: web::Query<CodeQuery>,
    mailer: web::Data<ConsoleMailer>,
) -> Result<web::Json<CodeResponse>, ApiError> {
    if !request
        .peer_addr()
        .is_some_and(|peer| peer.ip().to_canonical().is_loopback())
    {
        return Err(ApiError::not_found());
    }
    let email: Email = query.email.parse()?;
    let code = mailer
        .codes_by_email
        .lock()
        .await
        .get(email.as_str())
        .cloned();
    Ok(web::Json(CodeResponse {
        code: code.ok_or_else(ApiError::not_found)?,
    }))
}
