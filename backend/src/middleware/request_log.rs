use std::time::Instant;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

use crate::error::ApiError;

/// Logs the route pattern and the outcome. The URL, headers and peer address identify users, so
/// they are left out.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> actix_web::Result<ServiceResponse<impl MessageBody>> {
    let started_at = Instant::now();
    let response = next.call(request).await?;

    let method = response.request().method().as_str();
    let route = response.request().match_pattern();
    let status = response.status().as_u16();
    let elapsed_ms = started_at.elapsed().as_millis();
    let error = response
        .response()
        .error()
        .and_then(|error| error.as_error::<ApiError>());
    let code = error.map(ApiError::code);
    match error.and_then(ApiError::cause) {
        Some(cause) => tracing::error!(method, route, status, code, elapsed_ms, "{cause:#}"),
        None => tracing::debug!(method, route, status, code, elapsed_ms, "Request completed"),
    }
    Ok(response)
}
