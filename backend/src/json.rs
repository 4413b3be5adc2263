//! JSON request bodies.

use std::future::{Ready, ready};

use actix_web::dev::{JsonBody, Payload};
use actix_web::{FromRequest, HttpRequest, web};
use serde::de::DeserializeOwned;

use crate::error::ApiError;

const MAX_JSON_BYTES: usize = 1024 * 1024;

pub fn build_json_config() -> web::JsonConfig {
    web::JsonConfig::default()
        .limit(MAX_JSON_BYTES)
        .error_handler(|error, _| ApiError::from(error).into())
}

/// Replaces `web::Json` in a handler that needs a session. Extractors run concurrently, so an
/// error from `web::Json` can precede the 401 or 403. This one reads nothing until asked.
pub struct DeferredJson<T>(JsonBody<T>);

impl<T: DeserializeOwned> DeferredJson<T> {
    pub async fn read_value(self) -> Result<T, ApiError> {
        Ok(self.0.await?)
    }
}

impl<T: DeserializeOwned> FromRequest for DeferredJson<T> {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let is_content_type_required = true;
        let body = JsonBody::new(request, payload, None, is_content_type_required);
        ready(Ok(Self(body.limit(MAX_JSON_BYTES))))
    }
}
