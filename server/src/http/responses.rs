use axum::body::Bytes;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use utoipa::ToSchema;

/// The bytes of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryFile(pub Vec<u8>);

impl BinaryFile {
    /// A response that no cache keeps, so that a deleted file leaves no copy behind.
    pub fn into_private_response(self, content_type: &'static str) -> Response {
        (
            [
                (CONTENT_TYPE, content_type),
                (CACHE_CONTROL, "private, no-store"),
            ],
            self.0,
        )
            .into_response()
    }
}

/// A response for bundled artwork, which is the same for every account.
pub fn create_public_png_response(png: Bytes) -> Response {
    (
        [
            (CONTENT_TYPE, "image/png"),
            (CACHE_CONTROL, "public, max-age=86400"),
        ],
        png,
    )
        .into_response()
}
