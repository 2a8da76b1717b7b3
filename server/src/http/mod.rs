//! The router, its OpenAPI document and the HTTP server.

mod middleware;
mod openapi;
pub(crate) mod responses;

use std::net::SocketAddr;

use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use utoipa::openapi::OpenApi;
use utoipa_axum::router::OpenApiRouter;

use crate::{
    AppState, accounts, auth, billing, catalog, characters, children, coloring, consent, creations,
    events, health, photos, stories,
};

fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(openapi::create_base_document())
        .merge(health::create_router())
        .merge(auth::create_router())
        .merge(accounts::create_router())
        .merge(consent::create_router())
        .merge(children::create_router())
        .merge(characters::create_router())
        .merge(photos::create_router())
        .merge(catalog::create_router())
        .merge(creations::create_router())
        .merge(coloring::create_router())
        .merge(stories::create_router())
        .merge(events::create_router())
        .merge(billing::create_router())
}

pub fn create_openapi_document() -> OpenApi {
    let mut document = create_api_router().into_openapi();
    openapi::add_error_responses(&mut document);
    document
}

pub fn create_router(state: &AppState) -> Router {
    let (router, _) = create_api_router().split_for_parts();
    middleware::apply_middleware(router.with_state(state.clone()))
}

/// Serves `router` until `state.shutdown` is cancelled and the open requests are answered.
pub async fn serve(state: &AppState, listener: TcpListener, router: Router) -> anyhow::Result<()> {
    let notifications = events::subscribe_to_notifications(state).await?;
    tokio::spawn(events::forward_notifications(state.clone(), notifications));

    tracing::info!(address = %listener.local_addr()?, "listening");
    // Nagle's algorithm would delay the last chunk of a compressed response.
    let listener = listener.tap_io(|stream| drop(stream.set_nodelay(true)));
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
    .await?;
    Ok(())
}
