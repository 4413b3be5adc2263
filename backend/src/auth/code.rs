//! Six-digit sign-in codes and their storage.

use sqlx::{PgConnection, PgPool};

const DIGIT_COUNT: usize = 6;
const CODE_COUNT: u32 = 10_u32.pow(DIGIT_COUNT as u32);
/// The text of the mail, in `mail.rs`, states this value.
const LIFETIME_MINUTES: i32 = 10;
const MAX_FAILED_ATTEMPT_COUNT: i32 = 5;

/// Has no `Debug` or `Display`, to stay out of logs.
pub struct SignInCode(String);

impl SignInCode {
    pub fn generate() -> Self {
        Self(format!(
            "{:0DIGIT_COUNT$}",
            rand::random_range(0..CODE_COUNT)
        ))
    }

    /// Ignores the spaces and hyphens of a pasted code.
    pub fn parse(text: &str) -> Option<Self> {
        let digits = text.replace(
            |character: char| character.is_whitespace() || character == '-',
            "",
        );
        let is_valid =
            digits.len() == DIGIT_COUNT && digits.bytes().all(|byte| byte.is_ascii_digit());
        is_valid.then_some(Self(digits))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}

pub async fn replace_code(pool: &PgPool, email_hmac: &[u8], code_hmac: &[u8]) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO sign_in_codes (email_hmac, code_hmac, expires_at)
         VALUES ($1, $2, now() + make_interval(mins => $3))
         ON CONFLICT (email_hmac) DO UPDATE
         SET code_hmac = $2, expires_at = excluded.expires_at, failed_attempt_count = 0",
        email_hmac,
        code_hmac,
        LIFETIME_MINUTES,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns the HMAC of the address's code, unless it expired or failed too many attempts.
pub async fn lock_valid_code(
    connection: &mut PgConnection,
    email_hmac: &[u8],
) -> sqlx::Result<Option<Vec<u8>>> {
    sqlx::query_scalar!(
        "SELECT code_hmac FROM sign_in_codes
         WHERE email_hmac = $1 AND expires_at > now() AND failed_attempt_count < $2
         FOR UPDATE",
        email_hmac,
        MAX_FAILED_ATTEMPT_COUNT,
    )
    .fetch_optional(connection)
    .await
}

pub async fn increment_failed_attempts(
    connection: &mut PgConnection,
    email_hmac: &[u8],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
         WHERE email_hmac = $1",
        email_hmac,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_code(connection: &mut PgConnection, email_hmac: &[u8]) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE email_hmac = $1",
        email_hmac
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_expired_codes(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_codes WHERE expires_at <= now()")
        .execute(pool)
        .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn generated_codes_keep_leading_zeros() {
        assert!((0..1000).all(|_| SignInCode::generate().as_str().len() == DIGIT_COUNT));
    }
}
