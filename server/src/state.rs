use std::ops::Deref;
use std::sync::Arc;

use axum::http::HeaderName;
use chrono::{DateTime, SubsecRound, Utc};
use sqlx::PgPool;
use tokio::sync::broadcast;
use tokio_util::sync::CancellationToken;

use crate::billing::ReceiptVerifiers;
use crate::clock::Clock;
use crate::events::AccountEvent;
use crate::generator::Generator;
use crate::mail::Mailer;
use crate::media::MediaStore;
use crate::rate_limit::RateLimits;

const EVENT_BUFFER_SIZE: usize = 1024;

/// The dependencies that an entry point supplies.
#[derive(Clone)]
pub struct Services {
    pub pool: PgPool,
    pub media: MediaStore,
    pub clock: Arc<dyn Clock>,
    pub generator: Arc<dyn Generator>,
    pub mailer: Arc<dyn Mailer>,
    pub receipt_verifiers: ReceiptVerifiers,
}

#[derive(Clone)]
pub struct Settings {
    pub support_email: String,
    /// The header in which a trusted reverse proxy reports the client's address.
    pub client_address_header: Option<HeaderName>,
    pub rate_limits: RateLimits,
    /// The number of jobs that one worker process runs at a time.
    pub job_concurrency: usize,
}

#[derive(Clone)]
pub struct AppState {
    services: Arc<Services>,
    pub settings: Arc<Settings>,
    /// Cancelling this token shuts the API and the worker down gracefully.
    pub shutdown: CancellationToken,
    pub(crate) events: broadcast::Sender<AccountEvent>,
}

impl AppState {
    pub fn new(services: Services, settings: Settings) -> Self {
        Self {
            services: Arc::new(services),
            settings: Arc::new(settings),
            shutdown: CancellationToken::new(),
            events: broadcast::Sender::new(EVENT_BUFFER_SIZE),
        }
    }

    /// The current time in whole milliseconds, the precision that survives a JavaScript `Date`.
    pub fn now(&self) -> DateTime<Utc> {
        self.clock.now().trunc_subsecs(3)
    }

    /// Starts the graceful shutdown on the first SIGINT or SIGTERM.
    pub fn shut_down_on_signal(&self) -> std::io::Result<()> {
        use tokio::signal::unix::{SignalKind, signal};

        for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
            let mut signals = signal(kind)?;
            let shutdown = self.shutdown.clone();
            tokio::spawn(async move {
                signals.recv().await;
                shutdown.cancel();
            });
        }
        Ok(())
    }
}

impl Deref for AppState {
    type Target = Services;

    fn deref(&self) -> &Services {
        &self.services
    }
}
