//! Reads the `photo` field of a multipart request, within limits of size and time.

use std::future::{Ready, ready};
use std::time::Duration;

use actix_multipart::{Multipart, MultipartError};
use actix_web::dev::Payload;
use actix_web::error::PayloadError;
use actix_web::http::StatusCode;
use actix_web::http::header::ContentLength;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use futures_util::{StreamExt, TryStreamExt};
use tokio::io::{AsyncWrite, AsyncWriteExt};
use utoipa::ToSchema;

use super::files::convert_io_error;
use crate::error::ApiError;

pub const MAX_PHOTO_BYTES: usize = 15 * 1024 * 1024;
pub const MAX_PHOTO_PIXEL_COUNT: u64 = 50_000_000;

/// Leaves room for multipart headers and boundaries.
const MAX_BODY_BYTES: usize = MAX_PHOTO_BYTES + 16 * 1024;
const UPLOAD_TIMEOUT: Duration = Duration::from_mins(2);

/// OpenAPI description of the request body that [`PhotoUpload`] reads.
#[derive(ToSchema)]
pub struct PhotoForm {
    /// A JPEG or PNG of at most 15 MB and 50 megapixels.
    #[schema(value_type = String, format = Binary)]
    pub photo: Vec<u8>,
}

/// Extractor that reads nothing until asked, so a handler can reject the request first.
pub struct PhotoUpload {
    request: HttpRequest,
    payload: Payload,
}

impl FromRequest for PhotoUpload {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        ready(Ok(Self {
            request: request.clone(),
            payload: payload.take(),
        }))
    }
}

impl PhotoUpload {
    /// An upper bound on the photo's length, known before it is read.
    pub fn max_byte_count(&self) -> usize {
        self.content_length()
            .unwrap_or(usize::MAX)
            .min(MAX_PHOTO_BYTES)
    }

    pub async fn read_to_end(self) -> Result<Vec<u8>, ApiError> {
        let mut bytes = Vec::with_capacity(self.max_byte_count());
        self.copy_to(&mut bytes).await?;
        Ok(bytes)
    }

    /// Streams the photo into `writer` and returns its length in bytes.
    pub async fn copy_to(self, writer: &mut (impl AsyncWrite + Unpin)) -> Result<usize, ApiError> {
        let copy = copy_photo_field(self.into_limited_multipart()?, writer);
        tokio::time::timeout(UPLOAD_TIMEOUT, copy)
            .await
            .map_err(|_| {
                let message =
                    "The photo took too long to upload. Try again on a better connection.";
                ApiError::new(StatusCode::REQUEST_TIMEOUT, "upload_timeout", message)
            })?
    }

    fn content_length(&self) -> Option<usize> {
        self.request
            .get_header()
            .map(|ContentLength(length)| length)
    }

    fn into_limited_multipart(self) -> Result<Multipart, ApiError> {
        if self
            .content_length()
            .is_some_and(|length| length > MAX_BODY_BYTES)
        {
            return Err(build_too_large_error());
        }
        let mut received_byte_count = 0;
        let limited_payload = self.payload.map(move |chunk| {
            let chunk = chunk?;
            received_byte_count += chunk.len();
            if received_byte_count > MAX_BODY_BYTES {
                return Err(PayloadError::Overflow);
            }
            Ok(chunk)
        });
        Ok(Multipart::new(self.request.headers(), limited_payload))
    }
}

async fn copy_photo_field(
    mut multipart: Multipart,
    writer: &mut (impl AsyncWrite + Unpin),
) -> Result<usize, ApiError> {
    while let Some(mut field) = multipart.try_next().await? {
        if field.name() != Some("photo") {
            continue;
        }
        let mut byte_count = 0;
        while let Some(chunk) = field.try_next().await? {
            byte_count += chunk.len();
            if byte_count > MAX_PHOTO_BYTES {
                return Err(build_too_large_error());
            }
            writer.write_all(&chunk).await.map_err(convert_io_error)?;
        }
        writer.flush().await.map_err(convert_io_error)?;
        return Ok(byte_count);
    }
    Err(ApiError::unprocessable(
        "missing_photo",
        "Choose a photo to upload.",
    ))
}

pub fn build_too_large_error() -> ApiError {
    let message = "Use a photo of up to 15 MB and 50 megapixels.";
    ApiError::new(StatusCode::PAYLOAD_TOO_LARGE, "photo_too_large", message)
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error {
            MultipartError::Payload(PayloadError::Overflow) => build_too_large_error(),
            _ => Self::invalid_request(),
        }
    }
}
