use std::sync::Arc;

use actix_web::http::StatusCode;
use hmac::{Hmac, KeyInit, Mac};
use secrecy::{ExposeSecret, SecretString};
use serde::Serialize;
use sha2::Sha256;
use sqlx::{PgPool, PgTransaction};
use utoipa::ToSchema;
use uuid::Uuid;

use super::limits::{self, EventKind};
use super::{Email, SignInCode, SignInLimits, accounts, code, sessions};
use crate::error::ApiError;
use crate::mail::Mailer;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NewSession {
    /// Bearer token for the `Authorization` header.
    token: String,
    account_id: Uuid,
    /// The address, trimmed and in lower case.
    email: String,
}

pub struct SignInService {
    keyed_hmac: Hmac<Sha256>,
    mailer: Arc<dyn Mailer>,
    limits: SignInLimits,
}

impl SignInService {
    pub fn new(
        secret: &SecretString,
        mailer: Arc<dyn Mailer>,
        limits: SignInLimits,
    ) -> anyhow::Result<Self> {
        let keyed_hmac = Hmac::new_from_slice(secret.expose_secret().as_bytes())?;
        Ok(Self {
            keyed_hmac,
            mailer,
            limits,
        })
    }

    /// Mails a new code. A failed send counts toward no limit and keeps the previous code valid.
    pub async fn send_code(&self, pool: &PgPool, email: &Email) -> Result<(), ApiError> {
        let email_hmac = self.hash_email(email);
        let send_event_id = self.reserve_send(pool, &email_hmac).await?;

        let code = SignInCode::generate();
        if let Err(error) = self.mailer.send_sign_in_code(email, &code).await {
            limits::delete_event(pool, send_event_id).await?;
            let message = "We couldn't send the email. Check the address and try again.";
            return Err(ApiError::new(
                StatusCode::SERVICE_UNAVAILABLE,
                "mail_unavailable",
                message,
            )
            .with_cause(error));
        }
        let code_hmac = self
            .build_code_hmac(&email_hmac, &code)
            .finalize()
            .into_bytes();
        Ok(code::replace_code(pool, &email_hmac, &code_hmac).await?)
    }

    /// Exchanges a code for a session, creating the account at its first sign-in.
    pub async fn verify_code(
        &self,
        pool: &PgPool,
        email: &Email,
        code: &SignInCode,
    ) -> Result<NewSession, ApiError> {
        let email_hmac = self.hash_email(email);
        let mut transaction = self.begin_unless_locked_out(pool, &email_hmac).await?;
        let Some(expected_hmac) = code::lock_valid_code(&mut transaction, &email_hmac).await?
        else {
            let message = "That code no longer works. Ask for a new one.";
            return Err(ApiError::unprocessable("code_expired", message));
        };

        let code_hmac = self.build_code_hmac(&email_hmac, code);
        if code_hmac.verify_slice(&expected_hmac).is_err() {
            code::increment_failed_attempts(&mut transaction, &email_hmac).await?;
            limits::record_event(&mut transaction, &email_hmac, EventKind::AttemptFailed).await?;
            transaction.commit().await?;
            let message = "That code isn't right. Check the latest email and try again.";
            return Err(ApiError::unprocessable("invalid_code", message));
        }

        code::delete_code(&mut transaction, &email_hmac).await?;
        let account_id = accounts::find_or_create_account(&mut transaction, email).await?;
        let token = sessions::create_session(&mut transaction, account_id).await?;
        transaction.commit().await?;
        Ok(NewSession {
            token,
            account_id,
            email: email.as_str().to_owned(),
        })
    }

    /// Counts a send before it starts, so that no connection is held while SMTP is slow.
    async fn reserve_send(&self, pool: &PgPool, email_hmac: &[u8]) -> Result<i64, ApiError> {
        let mut transaction = self.begin_unless_locked_out(pool, email_hmac).await?;
        for limit in &self.limits.sends {
            limits::enforce_limit(&mut transaction, email_hmac, EventKind::CodeSent, limit).await?;
        }
        let event_id =
            limits::record_event(&mut transaction, email_hmac, EventKind::CodeSent).await?;
        transaction.commit().await?;
        Ok(event_id)
    }

    async fn begin_unless_locked_out(
        &self,
        pool: &PgPool,
        email_hmac: &[u8],
    ) -> Result<PgTransaction<'static>, ApiError> {
        let mut transaction = pool.begin().await?;
        limits::lock_address(&mut transaction, email_hmac).await?;
        let limit = &self.limits.failed_attempts;
        limits::enforce_limit(
            &mut transaction,
            email_hmac,
            EventKind::AttemptFailed,
            limit,
        )
        .await?;
        Ok(transaction)
    }

    fn hash_email(&self, email: &Email) -> Vec<u8> {
        let hmac = self.keyed_hmac.clone().chain_update(email.as_str());
        hmac.finalize().into_bytes().to_vec()
    }

    fn build_code_hmac(&self, email_hmac: &[u8], code: &SignInCode) -> Hmac<Sha256> {
        self.keyed_hmac
            .clone()
            .chain_update(email_hmac)
            .chain_update(code.as_str())
    }
}
