use actix_web::http::StatusCode;
use actix_web::http::header::{
    self, AcceptEncoding, ContentEncoding, ContentType, ETag, Encoding, EntityTag, IfNoneMatch,
};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, get, web};
use sqlx::PgPool;

use super::ContentCache;
use super::models::Content;
use crate::error::ApiError;

/// Get all published content
#[utoipa::path(
    tag = "content",
    params(("If-None-Match" = Option<String>, Header, description = "ETag of the cached copy")),
    responses(
        (status = 200, body = Content, headers(("ETag" = String))),
        (status = 304, description = "The cached copy is current"),
    ),
)]
#[get("/content")]
pub async fn get_content(
    request: HttpRequest,
    pool: web::Data<PgPool>,
    cache: web::Data<ContentCache>,
) -> Result<HttpResponse, ApiError> {
    let content = cache.get_current(&pool).await?;
    let mut response = HttpResponse::Ok();
    response
        .insert_header(ETag(content.entity_tag.clone()))
        .insert_header((header::CACHE_CONTROL, "no-cache"))
        .insert_header((header::VARY, "Accept-Encoding"));
    if has_cached_copy(&request, &content.entity_tag) {
        return Ok(response.status(StatusCode::NOT_MODIFIED).finish());
    }

    response.insert_header(ContentType::json());
    if accepts_gzip(&request) {
        response.insert_header(ContentEncoding::Gzip);
        return Ok(response.body(content.gzipped_json.clone()));
    }
    Ok(response.body(content.json.clone()))
}

fn has_cached_copy(request: &HttpRequest, current_tag: &EntityTag) -> bool {
    match request.get_header() {
        Some(IfNoneMatch::Any) => true,
        Some(IfNoneMatch::Items(tags)) => tags.iter().any(|tag| tag.weak_eq(current_tag)),
        None => false,
    }
}

fn accepts_gzip(request: &HttpRequest) -> bool {
    let supported = [Encoding::gzip(), Encoding::identity()];
    let accepted = request.get_header::<AcceptEncoding>();
    accepted.and_then(|accepted| accepted.negotiate(supported.iter())) == Some(Encoding::gzip())
}
