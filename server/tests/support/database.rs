use std::time::Duration;

use reqwest::Url;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Executor};
use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

const DROP_RETRY_COUNT: usize = 20;
const DROP_RETRY_DELAY: Duration = Duration::from_millis(100);

/// Keeps parallel tests within PostgreSQL's default of 100 connections, whatever the core count.
static DATABASE_SLOTS: Semaphore = Semaphore::const_new(4);

/// An empty database on the server at `DATABASE_URL`. It is dropped with this value.
pub struct TemporaryDatabase {
    _slot: SemaphorePermit<'static>,
    name: String,
    pub url: String,
    pub options: PgConnectOptions,
}

impl TemporaryDatabase {
    pub async fn create() -> Self {
        let name = format!("crayonberry_test_{}", Uuid::new_v4().simple());
        let mut url: Url = std::env::var("DATABASE_URL")
            .as_deref()
            .unwrap_or("postgres://")
            .parse()
            .unwrap();
        url.set_path(&name);
        // The data is disposable, so a commit need not wait for the disk.
        let options = PgConnectOptions::from_url(&url)
            .unwrap()
            .options([("synchronous_commit", "off")]);
        let database = Self {
            _slot: DATABASE_SLOTS.acquire().await.unwrap(),
            name,
            options,
            url: url.into(),
        };
        database
            .execute_on_server(format!("CREATE DATABASE {}", database.name))
            .await
            .expect("the tests need a PostgreSQL server at DATABASE_URL, and a role that may create databases");
        database
    }

    /// Without superuser rights, FORCE fails while autovacuum runs or a connection is still signing in.
    async fn drop_database(&self) -> sqlx::Result<()> {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        for _ in 0..DROP_RETRY_COUNT {
            if self.execute_on_server(sql.clone()).await.is_ok() {
                return Ok(());
            }
            tokio::time::sleep(DROP_RETRY_DELAY).await;
        }
        self.execute_on_server(sql).await
    }

    async fn execute_on_server(&self, sql: String) -> sqlx::Result<()> {
        let mut connection = self.options.clone().database("postgres").connect().await?;
        connection.execute(AssertSqlSafe(sql)).await.map(drop)
    }
}

impl Drop for TemporaryDatabase {
    fn drop(&mut self) {
        // A runtime cannot block inside another one, so the statement runs on its own thread.
        let drop_database = || {
            let runtime = tokio::runtime::Builder::new_current_thread()
                .enable_all()
                .build()
                .unwrap();
            runtime.block_on(self.drop_database())
        };
        if let Err(error) = std::thread::scope(|scope| scope.spawn(drop_database).join().unwrap()) {
            eprintln!("cannot drop a temporary database: {error}");
        }
    }
}
