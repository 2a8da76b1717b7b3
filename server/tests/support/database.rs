use reqwest::Url;
use sqlx::postgres::PgConnectOptions;
use sqlx::{AssertSqlSafe, ConnectOptions, Executor};
use tokio::sync::{Semaphore, SemaphorePermit};
use uuid::Uuid;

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
            runtime.block_on(
                self.execute_on_server(format!("DROP DATABASE {} WITH (FORCE)", self.name)),
            )
        };
        if let Err(error) = std::thread::scope(|scope| scope.spawn(drop_database).join().unwrap()) {
            eprintln!("cannot drop a temporary database: {error}");
        }
    }
}
