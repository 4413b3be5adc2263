use std::borrow::Cow;
use std::time::Duration;

use actix_web::error::JsonPayloadError;
use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database;

const OUTAGE_RETRY_DELAY: Duration = Duration::from_secs(5);

/// The body of every error response.
#[derive(Debug, Serialize, ToSchema)]
pub struct ErrorBody {
    /// Stable snake_case identifier.
    code: &'static str,
    /// Text fit for the user.
    message: Cow<'static, str>,
}

/// The error of every handler and extractor.
#[derive(Debug, thiserror::Error)]
#[error("{}", body.code)]
pub struct ApiError {
    status: StatusCode,
    body: ErrorBody,
    retry_after: Option<Duration>,
    cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(
        status: StatusCode,
        code: &'static str,
        message: impl Into<Cow<'static, str>>,
    ) -> Self {
        let message = message.into();
        Self {
            status,
            body: ErrorBody { code, message },
            retry_after: None,
            cause: None,
        }
    }

    pub fn unprocessable(code: &'static str, message: impl Into<Cow<'static, str>>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn invalid_request() -> Self {
        let message = "Lamella couldn't read that request. Update the app and try again.";
        Self::new(StatusCode::BAD_REQUEST, "invalid_request", message)
    }

    pub fn not_found() -> Self {
        Self::new(StatusCode::NOT_FOUND, "not_found", "We couldn't find that.")
    }

    pub fn with_retry_after(mut self, delay: Duration) -> Self {
        self.retry_after = Some(delay);
        self
    }

    /// Attaches an error that is logged and never sent to the client.
    pub fn with_cause(mut self, cause: impl Into<anyhow::Error>) -> Self {
        self.cause = Some(cause.into());
        self
    }

    pub fn code(&self) -> &'static str {
        self.body.code
    }

    pub fn cause(&self) -> Option<&anyhow::Error> {
        self.cause.as_ref()
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.status
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status);
        if let Some(delay) = self.retry_after {
            response.insert_header((header::RETRY_AFTER, delay.as_secs_f64().ceil() as u64));
        }
        if self.status == StatusCode::UNAUTHORIZED {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        response.json(&self.body)
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(error: anyhow::Error) -> Self {
        let message = "Something went wrong on our side. Try again in a moment.";
        Self::new(StatusCode::INTERNAL_SERVER_ERROR, "internal_error", message).with_cause(error)
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if !database::is_outage(&error) {
            return anyhow::Error::from(error).into();
        }
        let message = "Lamella is briefly unavailable. Try again in a moment.";
        Self::new(
            StatusCode::SERVICE_UNAVAILABLE,
            "service_unavailable",
            message,
        )
        .with_retry_after(OUTAGE_RETRY_DELAY)
        .with_cause(error)
    }
}

/// Discards the parser's own message, which quotes the request body.
impl From<JsonPayloadError> for ApiError {
    fn from(error: JsonPayloadError) -> Self {
        match error {
            JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
                let message = "That is too much to send at once.";
                Self::new(StatusCode::PAYLOAD_TOO_LARGE, "request_too_large", message)
            }
            JsonPayloadError::Deserialize(error) if error.is_data() => Self {
                status: StatusCode::UNPROCESSABLE_ENTITY,
                ..Self::invalid_request()
            },
            _ => Self::invalid_request(),
        }
    }
}
