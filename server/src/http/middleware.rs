use std::time::Duration;

use axum::Router;
use axum::body::to_bytes;
use axum::extract::{DefaultBodyLimit, MatchedPath, Request};
use axum::http::header::CONTENT_TYPE;
use axum::http::{Method, StatusCode};
use axum::middleware::{Next, from_fn, map_response};
use axum::response::{IntoResponse, Response};
use tower_http::CompressionLevel;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::request_id::{MakeRequestUuid, PropagateRequestIdLayer, SetRequestIdLayer};
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};

use crate::{ApiError, ErrorCode};

/// Routes that take a photo or a coloring state set their own limit.
const MAX_BODY_BYTES: usize = 64 * 1024;
const REQUEST_TIMEOUT: Duration = Duration::from_secs(30);
/// Photos and coloring states are sent with PUT, often over a slow mobile connection.
const UPLOAD_TIMEOUT: Duration = Duration::from_secs(120);

/// A request passes through the layers from the last to the first.
pub fn apply_middleware(router: Router) -> Router {
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(DefaultOnResponse::new().level(Level::INFO))
        .on_failure(());
    router
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .layer(from_fn(enforce_timeout))
        .layer(CatchPanicLayer::new())
        .layer(map_response(convert_rejection))
        .layer(CompressionLayer::new().quality(CompressionLevel::Fastest))
        .layer(trace_layer)
        .layer(PropagateRequestIdLayer::x_request_id())
        .layer(SetRequestIdLayer::x_request_id(MakeRequestUuid))
}

/// Logs the route's pattern, not its URI, which may hold a secret or a user's text.
fn create_request_span(request: &Request) -> Span {
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map(MatchedPath::as_str);
    let request_id = request
        .headers()
        .get("x-request-id")
        .and_then(|id| id.to_str().ok());
    tracing::info_span!("request", method = %request.method(), route, request_id)
}

async fn enforce_timeout(request: Request, next: Next) -> Result<Response, ApiError> {
    let timeout = if request.method() == Method::PUT {
        UPLOAD_TIMEOUT
    } else {
        REQUEST_TIMEOUT
    };
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_| ErrorCode::RequestTimeout.into())
}

/// Gives the plain-text errors of axum's router and extractors the API's error shape.
async fn convert_rejection(response: Response) -> Response {
    let status = response.status();
    let is_json = response
        .headers()
        .get(CONTENT_TYPE)
        .is_some_and(|value| value == "application/json");
    if is_json || !(status.is_client_error() || status.is_server_error()) {
        return response;
    }
    let error: ApiError = match status {
        StatusCode::NOT_FOUND => ErrorCode::NotFound.into(),
        StatusCode::METHOD_NOT_ALLOWED => ErrorCode::MethodNotAllowed.into(),
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::RequestTooLarge.into(),
        _ if status.is_server_error() => ErrorCode::Internal.into(),
        _ => match to_bytes(response.into_body(), MAX_BODY_BYTES).await {
            Ok(text) => ApiError::new(ErrorCode::InvalidRequest, String::from_utf8_lossy(&text)),
            Err(_) => ErrorCode::InvalidRequest.into(),
        },
    };
    error.into_response()
}
