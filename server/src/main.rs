//! The production entry. `docs/deployment.md` describes its configuration.

use std::sync::Arc;

use anyhow::Context;
use chrono::Utc;
use clap::Parser;
use crayonberry_server::billing::Grant;
use crayonberry_server::clock::SystemClock;
use crayonberry_server::config::{Config, DatabaseConfig};
use crayonberry_server::generator::LocalGenerator;
use crayonberry_server::media::MediaStore;
use crayonberry_server::{AppState, Services, http, worker};
use tokio::net::TcpListener;
use tracing_subscriber::EnvFilter;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Runs the API and a worker in one process.
    Serve(Config),
    /// Runs the API only.
    Api(Config),
    /// Runs the generation jobs and the periodic maintenance only.
    Worker(Config),
    /// Gives an account a plan or extra credits.
    Grant {
        #[command(flatten)]
        database: DatabaseConfig,
        #[command(flatten)]
        grant: Grant,
    },
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let command = Command::parse();
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| "info,sqlx=warn".into());
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .init();

    // The message of a panic can quote a prompt or a name, so only its location is logged.
    std::panic::set_hook(Box::new(|panic| {
        tracing::error!(
            location = panic.location().map(ToString::to_string),
            "panic"
        );
    }));

    match command {
        Command::Serve(config) => {
            let state = create_state(&config).await?;
            tokio::try_join!(serve_api(&state, &config), worker::run(&state)).map(drop)
        }
        Command::Api(config) => serve_api(&create_state(&config).await?, &config).await,
        Command::Worker(config) => worker::run(&create_state(&config).await?).await,
        Command::Grant { database, grant } => {
            let ledger = grant.apply(&database.connect().await?, Utc::now()).await?;
            println!(
                "Plan: {:?}. Balances: {}",
                ledger.plan,
                serde_json::to_string(&ledger.balances)?
            );
            Ok(())
        }
    }
}

async fn create_state(config: &Config) -> anyhow::Result<AppState> {
    let services = Services {
        mailer: Arc::new(config.create_mailer()?),
        receipt_verifiers: config.create_receipt_verifiers()?,
        media: MediaStore::open(&config.media_directory)
            .await
            .context("MEDIA_DIRECTORY is not writable")?,
        pool: config.database.connect().await?,
        clock: Arc::new(SystemClock),
        generator: Arc::new(LocalGenerator::new(config.job_concurrency.get())),
    };
    let state = AppState::new(services, config.create_settings());
    state.shut_down_on_signal()?;
    Ok(state)
}

async fn serve_api(state: &AppState, config: &Config) -> anyhow::Result<()> {
    let listener = TcpListener::bind(config.listen_address)
        .await
        .context("cannot listen on LISTEN_ADDRESS")?;
    http::serve(state, listener, http::create_router(state)).await
}
