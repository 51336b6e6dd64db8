//! The parts of the OpenAPI document that all operations share.

use utoipa::OpenApi;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};

use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(info(title = "Fieldseal API"), components(schemas(Problem)), security(("accessToken" = [])))]
struct BaseDocument;

pub fn create_base_document() -> utoipa::openapi::OpenApi {
    let mut document = BaseDocument::openapi();
    // The derive macro fills in an empty license from Cargo.toml.
    document.info.license = None;
    let scheme = SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer));
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("accessToken", scheme);
    document
}

pub fn add_problem_responses(document: &mut utoipa::openapi::OpenApi) {
    let response = ResponseBuilder::new()
        .description("An RFC 9457 problem document")
        .content(
            PROBLEM_CONTENT_TYPE,
            Content::new(Some(Ref::from_schema_name("Problem"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}
