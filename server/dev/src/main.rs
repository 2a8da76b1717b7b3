//! The development entry: real generators, with mail printed to the terminal and a test login.

use std::net::IpAddr;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::Context;
use async_trait::async_trait;
use clap::Parser;
use crayonberry_dev_server::{
    bind_listener, create_dev_receipt_verifiers, initialize_logging, prepare_database, run_server,
};
use crayonberry_server::billing::Grant;
use crayonberry_server::clock::SystemClock;
use crayonberry_server::config::get_default_job_concurrency;
use crayonberry_server::generator::LocalGenerator;
use crayonberry_server::ledger::{Plan, load_ledger};
use crayonberry_server::mail::{Mail, Mailer};
use crayonberry_server::media::MediaStore;
use crayonberry_server::rate_limit::RateLimits;
use crayonberry_server::{AppState, Services, Settings, accounts, http};

const TEST_LOGIN_EMAIL: &str = "parent@example.com";

#[derive(Parser)]
struct Arguments {
    #[arg(long, env, default_value = "postgres:///crayonberry")]
    database_url: String,
    /// The default lets phones on the same network connect.
    #[arg(long, env, default_value = "0.0.0.0")]
    host: IpAddr,
    #[arg(long, env, default_value_t = 4000)]
    port: u16,
    #[arg(long, env, default_value = concat!(env!("CARGO_MANIFEST_DIR"), "/../media"))]
    media_directory: PathBuf,
}

struct TerminalMailer;

#[async_trait]
impl Mailer for TerminalMailer {
    async fn send(&self, recipient: &str, mail: Mail) -> anyhow::Result<()> {
        match mail {
            Mail::SignInCode { code } => println!("Sign-in code for {recipient}: {code}"),
            _ => println!("Mail to {recipient}: {}", mail.get_subject()),
        }
        Ok(())
    }
}

/// Gives the test login a Premium plan whenever it has no plan.
async fn seed_test_login(state: &AppState) -> anyhow::Result<()> {
    let mut connection = state.pool.acquire().await?;
    let account_id =
        accounts::upsert_account(&mut connection, TEST_LOGIN_EMAIL, state.now()).await?;
    if load_ledger(&mut connection, account_id, state.now())
        .await?
        .plan
        == Plan::None
    {
        let grant = Grant {
            email: TEST_LOGIN_EMAIL.into(),
            plan: Some(Plan::Premium),
            months: 1,
            ..Grant::default()
        };
        grant.apply(&state.pool, state.now()).await?;
    }
    Ok(())
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    initialize_logging();
    let listener = bind_listener((arguments.host, arguments.port).into()).await?;
    let job_concurrency = get_default_job_concurrency().get();
    let services = Services {
        pool: prepare_database(&arguments.database_url).await?,
        media: MediaStore::open(arguments.media_directory)
            .await
            .context("MEDIA_DIRECTORY is not writable")?,
        clock: Arc::new(SystemClock),
        generator: Arc::new(LocalGenerator::new(job_concurrency)),
        mailer: Arc::new(TerminalMailer),
        receipt_verifiers: create_dev_receipt_verifiers(),
    };
    let settings = Settings {
        support_email: "support@example.com".into(),
        client_address_header: None,
        rate_limits: RateLimits::default(),
        job_concurrency,
    };
    let state = AppState::new(services, settings);
    seed_test_login(&state).await?;

    println!(
        "The Crayonberry server is listening on {}.",
        listener.local_addr()?
    );
    println!("Sign in as {TEST_LOGIN_EMAIL}, which has a plan. The code appears here.");
    run_server(&state, listener, http::create_router(&state)).await
}
