use anyhow::{Context, anyhow};
use crayonberry_server::database;
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgConnectOptions;
use sqlx::{PgPool, Postgres};

const POOL_SIZE: u32 = 12;

/// Creates the database if it is missing, and migrates it.
pub async fn prepare_database(url: &str) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = url
        .parse()
        .context("DATABASE_URL is not a valid postgres:// address")?;
    let explain = |error| explain_error(error, &options);
    if !Postgres::database_exists(url).await.map_err(explain)? {
        Postgres::create_database(url).await.map_err(explain)?;
    }
    database::connect(options, POOL_SIZE).await
}

/// The codes are those of PostgreSQL's appendix "Error Codes".
fn explain_error(error: sqlx::Error, options: &PgConnectOptions) -> anyhow::Error {
    let role = options.get_username();
    let code = error.as_database_error().and_then(|error| error.code());
    let advice = match (&error, code.as_deref()) {
        (sqlx::Error::Io(_), _) => {
            "PostgreSQL is unreachable. Start it (`sudo service postgresql start` on Debian, \
             `brew services start postgresql` on macOS), or set DATABASE_URL to a running server."
                .to_owned()
        }
        (_, Some("28000")) => format!(
            "PostgreSQL did not accept the role \"{role}\". Create it with \
             `sudo -u postgres createuser --createdb {role}`, or set DATABASE_URL."
        ),
        (_, Some("28P01")) => format!(
            "PostgreSQL refused the password of \"{role}\". Put the right one in DATABASE_URL, as in \
             postgres://{role}:password@localhost/crayonberry."
        ),
        (_, Some("42501")) => format!(
            "The role \"{role}\" may not create databases. Allow it with \
             `sudo -u postgres psql -c 'ALTER ROLE \"{role}\" CREATEDB'`."
        ),
        _ => "Cannot open the database at DATABASE_URL.".to_owned(),
    };
    anyhow!("{advice}\n({error})")
}
