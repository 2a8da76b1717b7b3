//! The production server's configuration. Every value comes from an environment variable.

use std::net::SocketAddr;
use std::num::NonZeroUsize;
use std::path::PathBuf;
use std::sync::Arc;

use anyhow::{Context, anyhow, ensure};
use axum::http::HeaderName;
use lettre::Address;
use lettre::message::Mailbox;
use sqlx::PgPool;
use sqlx::postgres::PgConnectOptions;

use crate::billing::{
    AppStoreVerifier, GOOGLE_PLAY_API_URL, GooglePlayVerifier, ReceiptVerifier, ReceiptVerifiers,
};
use crate::mail::SmtpMailer;
use crate::rate_limit::RateLimits;
use crate::{Settings, database};

const MIN_NOTIFICATION_TOKEN_LENGTH: usize = 32;

#[derive(clap::Args)]
pub struct DatabaseConfig {
    /// The address of PostgreSQL.
    #[arg(long, env, hide_env_values = true)]
    database_url: String,
    /// The maximum number of connections of this process.
    #[arg(long, env, default_value_t = 20, value_parser = clap::value_parser!(u32).range(8..))]
    database_pool_size: u32,
}

impl DatabaseConfig {
    pub async fn connect(&self) -> anyhow::Result<PgPool> {
        let options: PgConnectOptions = self
            .database_url
            .parse()
            .context("DATABASE_URL is invalid")?;
        database::connect(options, self.database_pool_size).await
    }
}

#[derive(clap::Args)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,
    /// The directory of photos, pages and coloring states, shared by all processes.
    #[arg(long, env)]
    pub media_directory: PathBuf,
    /// The address and port of the API.
    #[arg(long, env, default_value = "127.0.0.1:4000")]
    pub listen_address: SocketAddr,
    /// smtps://user:password@host, or smtp://user:password@host:587?tls=required.
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,
    /// The sender of all mail, as in "Crayonberry <hello@example.com>".
    #[arg(long, env)]
    mail_from: Mailbox,
    /// The contact address that the app and the mail show.
    #[arg(long, env)]
    support_email: Address,
    /// The header in which the reverse proxy reports the client's address.
    #[arg(long, env)]
    client_address_header: Option<HeaderName>,
    /// The number of generations that run at a time. The default leaves one core to the API.
    #[arg(long, env, default_value_t = get_default_job_concurrency())]
    pub job_concurrency: NonZeroUsize,

    /// The app's bundle id. Without it, App Store purchases are unavailable.
    #[arg(long, env, requires = "app_store_root_certificate_file")]
    app_store_bundle_id: Option<String>,
    /// Apple Root CA - G3, in DER format.
    #[arg(long, env, requires = "app_store_bundle_id")]
    app_store_root_certificate_file: Option<PathBuf>,
    /// The accepted receipt environments, separated by commas.
    #[arg(long, env, value_delimiter = ',', default_value = "Production", value_parser = ["Production", "Sandbox"])]
    app_store_environments: Vec<String>,

    /// The app's package name. Without it, Google Play purchases are unavailable.
    #[arg(long, env, requires_all = ["google_play_service_account_file", "google_play_notification_token"])]
    google_play_package_name: Option<String>,
    /// The JSON key of a service account that may view and manage orders.
    #[arg(long, env, requires = "google_play_package_name")]
    google_play_service_account_file: Option<PathBuf>,
    /// The secret `token` parameter in the URL of the Pub/Sub push subscription.
    #[arg(
        long,
        env,
        hide_env_values = true,
        requires = "google_play_package_name"
    )]
    google_play_notification_token: Option<String>,
}

pub fn get_default_job_concurrency() -> NonZeroUsize {
    let core_count = std::thread::available_parallelism().map_or(1, NonZeroUsize::get);
    NonZeroUsize::new(core_count - 1).unwrap_or(NonZeroUsize::MIN)
}

impl Config {
    pub fn create_settings(&self) -> Settings {
        Settings {
            support_email: self.support_email.to_string(),
            client_address_header: self.client_address_header.clone(),
            rate_limits: RateLimits::default(),
            job_concurrency: self.job_concurrency.get(),
        }
    }

    pub fn create_mailer(&self) -> anyhow::Result<SmtpMailer> {
        // The cause can quote the URL, which holds a password.
        SmtpMailer::new(&self.smtp_url, self.mail_from.clone())
            .map_err(|_| anyhow!("SMTP_URL is not a valid smtp:// or smtps:// URL"))
    }

    pub fn create_receipt_verifiers(&self) -> anyhow::Result<ReceiptVerifiers> {
        Ok(ReceiptVerifiers {
            app_store: self.create_app_store_verifier()?,
            google_play: self.create_google_play_verifier()?,
        })
    }

    fn create_app_store_verifier(&self) -> anyhow::Result<Option<Arc<dyn ReceiptVerifier>>> {
        let (Some(bundle_id), Some(root_file)) = (
            &self.app_store_bundle_id,
            &self.app_store_root_certificate_file,
        ) else {
            return Ok(None);
        };
        let root =
            std::fs::read(root_file).context("cannot read APP_STORE_ROOT_CERTIFICATE_FILE")?;
        let verifier =
            AppStoreVerifier::new(root, bundle_id.clone(), self.app_store_environments.clone())
                .context("APP_STORE_ROOT_CERTIFICATE_FILE is not a DER certificate")?;
        Ok(Some(Arc::new(verifier)))
    }

    fn create_google_play_verifier(&self) -> anyhow::Result<Option<Arc<dyn ReceiptVerifier>>> {
        let (Some(package_name), Some(key_file), Some(token)) = (
            &self.google_play_package_name,
            &self.google_play_service_account_file,
            &self.google_play_notification_token,
        ) else {
            return Ok(None);
        };
        ensure!(
            token.len() >= MIN_NOTIFICATION_TOKEN_LENGTH,
            "GOOGLE_PLAY_NOTIFICATION_TOKEN needs at least {MIN_NOTIFICATION_TOKEN_LENGTH} characters"
        );
        let key =
            std::fs::read(key_file).context("cannot read GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")?;
        let verifier =
            GooglePlayVerifier::new(GOOGLE_PLAY_API_URL, package_name.clone(), &key, token)
                .context("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE is not a service account key")?;
        Ok(Some(Arc::new(verifier)))
    }
}
