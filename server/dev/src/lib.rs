//! The stand-ins and set-up that the development entry and the tests share.

mod database;
mod receipts;

use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use crayonberry_server::{AppState, http, worker};
use tokio::net::TcpListener;
use tower_http::cors::CorsLayer;
use tracing_subscriber::EnvFilter;

pub use self::database::prepare_database;
pub use self::receipts::create_dev_receipt_verifiers;

/// Logs warnings and errors, or what `RUST_LOG` selects.
pub fn initialize_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "warn".into());
    tracing_subscriber::fmt().with_env_filter(filter).init();
}

pub async fn bind_listener(address: SocketAddr) -> anyhow::Result<TcpListener> {
    TcpListener::bind(address).await.with_context(|| {
        format!("Cannot listen on {address}. Stop the program that uses the port, or set PORT.")
    })
}

/// Runs the API and the worker until a signal arrives. The browser preview has another origin, so
/// this allows cross-origin requests.
pub async fn run_server(
    state: &AppState,
    listener: TcpListener,
    router: Router,
) -> anyhow::Result<()> {
    state.shut_down_on_signal()?;
    let router = router.layer(CorsLayer::very_permissive());
    tokio::try_join!(http::serve(state, listener, router), worker::run(state))?;
    Ok(())
}
