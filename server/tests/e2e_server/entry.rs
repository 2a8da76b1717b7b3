//! The server of the Playwright flows. It listens on loopback only, recreates its database on every
//! start, and adds the routes of `control.rs`.

mod control;
#[path = "../support/fault_injector.rs"]
mod fault_injector;
#[path = "../support/mailbox.rs"]
mod mailbox;

use std::net::Ipv4Addr;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::ensure;
use clap::Parser;
use crayonberry_dev_server::{
    bind_listener, create_dev_receipt_verifiers, initialize_logging, prepare_database, run_server,
};
use crayonberry_server::clock::SystemClock;
use crayonberry_server::config::get_default_job_concurrency;
use crayonberry_server::generator::LocalGenerator;
use crayonberry_server::media::MediaStore;
use crayonberry_server::rate_limit::RateLimits;
use crayonberry_server::{AppState, Services, Settings, http};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgConnectOptions;

use self::control::Controls;
use self::fault_injector::FaultInjector;
use self::mailbox::Mailbox;

/// A stalled job holds one of these slots, but no core.
const JOB_CONCURRENCY: usize = 32;

#[derive(Parser)]
struct Arguments {
    #[arg(long, env, default_value = "postgres:///crayonberry_e2e")]
    database_url: String,
    #[arg(long, env, default_value_t = 4100)]
    port: u16,
    /// A temporary directory when absent.
    #[arg(long, env)]
    media_directory: Option<PathBuf>,
}

fn create_rate_limits() -> RateLimits {
    let mut limits = RateLimits::default();
    for limit in [
        &mut limits.code_requests_per_email,
        &mut limits.daily_code_requests_per_email,
        &mut limits.code_requests_per_client,
        &mut limits.code_attempts_per_client,
    ] {
        limit.max_request_count = i32::MAX;
    }
    limits
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    initialize_logging();
    let options: PgConnectOptions = arguments.database_url.parse()?;
    ensure!(
        options
            .get_database()
            .is_some_and(|name| name.contains("e2e")),
        "this server drops its database, so the name in DATABASE_URL must contain `e2e`"
    );
    let listener = bind_listener((Ipv4Addr::LOCALHOST, arguments.port).into()).await?;
    Postgres::force_drop_database(&arguments.database_url).await?;

    let temporary_directory = tempfile::tempdir()?;
    let media_directory = arguments
        .media_directory
        .unwrap_or_else(|| temporary_directory.path().into());
    let generator = LocalGenerator::new(get_default_job_concurrency().get());
    let generator = Arc::new(FaultInjector::new(Arc::new(generator)));
    let mailbox = Arc::new(Mailbox::default());
    let services = Services {
        pool: prepare_database(&arguments.database_url).await?,
        media: MediaStore::open(media_directory).await?,
        clock: Arc::new(SystemClock),
        generator: generator.clone(),
        mailer: mailbox.clone(),
        receipt_verifiers: create_dev_receipt_verifiers(),
    };
    let settings = Settings {
        support_email: "support@example.com".into(),
        client_address_header: None,
        rate_limits: create_rate_limits(),
        job_concurrency: JOB_CONCURRENCY,
    };
    let state = AppState::new(services, settings);
    let controls = Controls {
        state: state.clone(),
        generator,
        mailbox,
    };
    let router =
        http::create_router(&state).nest("/test-control", control::create_router(controls));

    println!(
        "The end-to-end server is listening on {}.",
        listener.local_addr()?
    );
    run_server(&state, listener, router).await
}
