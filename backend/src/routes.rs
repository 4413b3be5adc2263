//! Registers each route together with its OpenAPI description.

use actix_web::{App, HttpResponse, web};
use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{self, Content, Info, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ErrorBody};
use crate::json::build_json_config;
use crate::{analysis, auth, content, entitlement, events, health, labels, photos, routines, sync};

pub(crate) fn configure(config: &mut ServiceConfig) {
    let query_config =
        web::QueryConfig::default().error_handler(|_, _| ApiError::invalid_request().into());
    let path_config = web::PathConfig::default().error_handler(|_, _| ApiError::not_found().into());
    config
        .app_data(build_json_config())
        .app_data(query_config)
        .app_data(path_config)
        .service(health::get_health)
        .configure(content::configure)
        .configure(auth::configure)
        .configure(entitlement::configure)
        .configure(photos::configure)
        .configure(sync::configure)
        .configure(events::configure)
        .configure(labels::configure)
        .configure(analysis::configure)
        .configure(routines::configure)
        .default_service(web::to(reject_unknown_route));
}

async fn reject_unknown_route() -> Result<HttpResponse, ApiError> {
    Err(ApiError::not_found())
}

/// The schemas that are not collected from a route.
#[derive(OpenApi)]
#[openapi(components(schemas(ErrorBody, events::ClientMessage, events::ServerEvent)))]
struct SharedSchemas;

pub fn build_openapi() -> openapi::OpenApi {
    let app = App::new()
        .into_utoipa_app()
        .openapi(SharedSchemas::openapi());
    let (_, mut document) = app.configure(configure).split_for_parts();
    document.info = Info::new("Lamella API", env!("CARGO_PKG_VERSION"));
    let bearer_scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("session", bearer_scheme);
    add_default_error_responses(&mut document);
    document
}

fn add_default_error_responses(document: &mut openapi::OpenApi) {
    let content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let response = ResponseBuilder::new()
        .description("Any other error")
        .content("application/json", content)
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.post,
            &mut path.put,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), response.clone().into());
        }
    }
}
