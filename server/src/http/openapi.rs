use utoipa::OpenApi as _;
use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::ApiError;

#[derive(utoipa::OpenApi)]
#[openapi(
    info(title = "Crayonberry API", description = "The API of the Crayonberry app."),
    components(schemas(ApiError)),
    security(("session" = []))
)]
struct BaseDocument;

pub fn create_base_document() -> OpenApi {
    let mut document = BaseDocument::openapi();
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "session",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    document
}

/// Declares the shared error body as the default response of every operation.
pub fn add_error_responses(document: &mut OpenApi) {
    let response = ResponseBuilder::new()
        .description("An error.")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ApiError"))),
        )
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".into(), response.clone().into());
        }
    }
}
