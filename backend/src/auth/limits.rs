//! Per-address sign-in limits, counted in PostgreSQL so that they hold across instances.

use std::time::Duration;

use actix_web::http::StatusCode;
use sqlx::{PgConnection, PgPool};

use crate::error::ApiError;

/// At most `max_count` events in any `window`, which is 24 hours or less.
pub struct WindowLimit {
    pub max_count: i64,
    pub window: Duration,
}

pub struct SignInLimits {
    /// Checked in order, so the longest window comes first.
    pub sends: Vec<WindowLimit>,
    pub failed_attempts: WindowLimit,
}

impl Default for SignInLimits {
    fn default() -> Self {
        Self {
            sends: vec![
                WindowLimit {
                    max_count: 5,
                    window: Duration::from_hours(1),
                },
                WindowLimit {
                    max_count: 1,
                    window: Duration::from_secs(60),
                },
            ],
            failed_attempts: WindowLimit {
                max_count: 20,
                window: Duration::from_hours(24),
            },
        }
    }
}

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "sign_in_event_kind", rename_all = "snake_case")]
pub enum EventKind {
    CodeSent,
    AttemptFailed,
}

/// Serializes the transactions of one address, so that concurrent requests cannot exceed a limit.
pub async fn lock_address(connection: &mut PgConnection, email_hmac: &[u8]) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT pg_advisory_xact_lock(hashtextextended(encode($1, 'hex'), 0))",
        email_hmac
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Fails with a 429 when one more event of `kind` would exceed `limit`.
pub async fn enforce_limit(
    connection: &mut PgConnection,
    email_hmac: &[u8],
    kind: EventKind,
    limit: &WindowLimit,
) -> Result<(), ApiError> {
    let oldest_event_age_seconds = sqlx::query_scalar!(
        r#"SELECT greatest(extract(epoch FROM now() - occurred_at), 0)::float8 AS "age!"
           FROM sign_in_events WHERE email_hmac = $1 AND kind = $2
           ORDER BY occurred_at DESC OFFSET $3 LIMIT 1"#,
        email_hmac,
        kind as EventKind,
        limit.max_count - 1,
    )
    .fetch_optional(connection)
    .await?;
    match oldest_event_age_seconds.map(Duration::from_secs_f64) {
        Some(age) if age < limit.window => Err(build_limit_error(kind, limit.window - age)),
        _ => Ok(()),
    }
}

fn build_limit_error(kind: EventKind, delay: Duration) -> ApiError {
    let (code, text) = match kind {
        EventKind::CodeSent => (
            "too_many_codes",
            "We already sent a code. You can ask for another",
        ),
        EventKind::AttemptFailed => ("too_many_attempts", "Too many wrong codes. Try again"),
    };
    let message = format!("{text} in {}.", format_delay(delay));
    ApiError::new(StatusCode::TOO_MANY_REQUESTS, code, message).with_retry_after(delay)
}

fn format_delay(delay: Duration) -> String {
    match delay.as_secs_f64().ceil() as u64 {
        0..=1 => "a second".to_owned(),
        seconds @ 2..=60 => format!("{seconds} seconds"),
        seconds @ 61..=3600 => format!("{} minutes", seconds.div_ceil(60)),
        seconds => format!("{} hours", seconds.div_ceil(3600)),
    }
}

/// Returns the id of the new event.
pub async fn record_event(
    connection: &mut PgConnection,
    email_hmac: &[u8],
    kind: EventKind,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        "INSERT INTO sign_in_events (email_hmac, kind) VALUES ($1, $2) RETURNING id",
        email_hmac,
        kind as EventKind,
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_event(pool: &PgPool, event_id: i64) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_events WHERE id = $1", event_id)
        .execute(pool)
        .await?;
    Ok(())
}

pub async fn delete_expired_events(pool: &PgPool) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM sign_in_events WHERE occurred_at < now() - interval '24 hours'")
        .execute(pool)
        .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn delays_round_up_to_a_readable_unit() {
        let texts =
            [0.2, 59.5, 61.0, 3601.0].map(|seconds| format_delay(Duration::from_secs_f64(seconds)));

        assert_eq!(texts, ["a second", "60 seconds", "2 minutes", "2 hours"]);
    }
}
