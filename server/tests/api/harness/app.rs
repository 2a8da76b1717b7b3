use std::path::{Path, PathBuf};
use std::sync::{Arc, Mutex};

use chrono::{DateTime, TimeDelta, Utc};
use crayonberry_dev_server::create_dev_receipt_verifiers;
use crayonberry_server::clock::Clock;
use crayonberry_server::media::MediaStore;
use crayonberry_server::rate_limit::RateLimits;
use crayonberry_server::{AppState, Services, Settings, database, http, worker};
use tempfile::TempDir;
use tokio::net::TcpListener;

use crate::support::client::Client;
use crate::support::database::TemporaryDatabase;
use crate::support::fake_generator::FakeGenerator;
use crate::support::fault_injector::FaultInjector;
use crate::support::mailbox::Mailbox;

const POOL_SIZE: u32 = 8;

/// A clock that moves only when a test advances it.
pub struct ManualClock(Mutex<DateTime<Utc>>);

impl ManualClock {
    pub fn advance(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for ManualClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}

pub struct TestApp {
    pub state: AppState,
    /// A client without a session.
    pub client: Client,
    pub clock: Arc<ManualClock>,
    pub mailbox: Arc<Mailbox>,
    pub fake_generator: Arc<FakeGenerator>,
    pub fault_injector: Arc<FaultInjector>,
    pub media_directory: TempDir,
    pub database: TemporaryDatabase,
}

impl TestApp {
    /// Starts the API and a worker on the stand-ins.
    pub async fn start() -> Self {
        Self::start_with(async |_, _| {}).await
    }

    pub async fn start_with(configure: impl AsyncFnOnce(&mut Services, &mut Settings)) -> Self {
        let app = Self::start_without_worker(configure).await;
        app.start_worker();
        app
    }

    pub async fn start_without_worker(
        configure: impl AsyncFnOnce(&mut Services, &mut Settings),
    ) -> Self {
        let database = TemporaryDatabase::create().await;
        let media_directory = tempfile::tempdir().unwrap();
        let clock = Arc::new(ManualClock(Mutex::new(
            "2030-03-10T12:00:00Z".parse().unwrap(),
        )));
        let mailbox = Arc::new(Mailbox::default());
        let fake_generator = Arc::new(FakeGenerator::default());
        let fault_injector = Arc::new(FaultInjector::new(fake_generator.clone()));
        let mut services = Services {
            pool: database::connect(database.options.clone(), POOL_SIZE)
                .await
                .unwrap(),
            media: MediaStore::open(media_directory.path()).await.unwrap(),
            clock: clock.clone(),
            generator: fault_injector.clone(),
            mailer: mailbox.clone(),
            receipt_verifiers: create_dev_receipt_verifiers(),
        };
        let mut settings = Settings {
            support_email: "support@example.com".into(),
            client_address_header: None,
            rate_limits: RateLimits::default(),
            job_concurrency: 4,
        };
        configure(&mut services, &mut settings).await;
        let state = AppState::new(services, settings);
        let client = start_api(&state).await;
        Self {
            state,
            client,
            clock,
            mailbox,
            fake_generator,
            fault_injector,
            media_directory,
            database,
        }
    }

    pub fn start_worker(&self) {
        spawn_worker(self.state.clone());
    }

    /// The state of another process on the same database and media directory.
    pub async fn create_second_state(&self) -> AppState {
        let pool = database::connect(self.database.options.clone(), POOL_SIZE)
            .await
            .unwrap();
        AppState::new(
            Services {
                pool,
                ..Services::clone(&self.state)
            },
            Settings::clone(&self.state.settings),
        )
    }

    /// Starts another API and worker, and returns the base URL of that API.
    pub async fn start_second_server(&self) -> String {
        let state = self.create_second_state().await;
        spawn_worker(state.clone());
        start_api(&state).await.base_url
    }

    /// The files of all accounts.
    pub fn list_media_files(&self) -> Vec<PathBuf> {
        let mut files = list_files(self.media_directory.path());
        files.retain(|path| !path.ends_with(".write-check"));
        files
    }

    #[track_caller]
    pub fn expect_no_media_files(&self) {
        assert_eq!(self.list_media_files(), [] as [PathBuf; 0]);
    }

    pub async fn query_count(&self, sql: &'static str) -> i64 {
        sqlx::query_scalar(sql)
            .fetch_one(&self.state.pool)
            .await
            .unwrap()
    }

    /// Waits until the queue has recorded the result of every job.
    pub async fn wait_for_idle_queue(&self) {
        let sql = "SELECT count(*) FROM apalis.jobs WHERE status <> 'Done'";
        super::wait_until("the queue is idle", async || {
            (self.query_count(sql).await == 0).then_some(())
        })
        .await;
    }
}

fn spawn_worker(state: AppState) {
    tokio::spawn(async move { worker::run(&state).await });
}

async fn start_api(state: &AppState) -> Client {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let client = Client::new(format!("http://{}", listener.local_addr().unwrap()));
    let state = state.clone();
    tokio::spawn(async move { http::serve(&state, listener, http::create_router(&state)).await });
    client
}

fn list_files(path: &Path) -> Vec<PathBuf> {
    match path.read_dir() {
        Ok(entries) => entries
            .flat_map(|entry| list_files(&entry.unwrap().path()))
            .collect(),
        Err(_) => vec![path.to_owned()],
    }
}
