//! The media directory. The triggers of `migrations/0005_file_removals.sql` repeat its layout.

use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use sqlx::{PgConnection, PgPool};
use tokio::fs;
use tokio::io::AsyncWriteExt;
use uuid::Uuid;

pub fn get_photo_path(account_id: Uuid, photo_id: Uuid) -> String {
    format!("{account_id}/photos/{photo_id}.jpg")
}

pub fn get_generation_file_path(account_id: Uuid, generation_id: Uuid, file_name: &str) -> String {
    format!("{account_id}/generations/{generation_id}/{file_name}")
}

/// Queues `path` for removal once the caller's transaction commits.
pub async fn queue_removal(connection: &mut PgConnection, path: &str) -> sqlx::Result<()> {
    sqlx::query!("INSERT INTO file_removals (path) VALUES ($1)", path)
        .execute(connection)
        .await?;
    Ok(())
}

#[derive(Clone)]
pub struct MediaStore {
    root: PathBuf,
}

impl MediaStore {
    /// Creates the directory if it is missing, and checks that it is writable.
    pub async fn open(root: impl Into<PathBuf>) -> io::Result<Self> {
        let store = Self { root: root.into() };
        store.check_writable().await?;
        Ok(store)
    }

    pub async fn check_writable(&self) -> io::Result<()> {
        self.write(".write-check", b"").await
    }

    pub async fn read(&self, path: &str) -> io::Result<Vec<u8>> {
        fs::read(self.root.join(path)).await
    }

    /// Writes a file durably. The caller commits the row that publishes it afterward, so no reader
    /// sees a partial file, and holds the account's lock, so no deletion runs in between.
    pub async fn write(&self, path: &str, contents: &[u8]) -> io::Result<()> {
        let path = self.root.join(path);
        if let Some(directory) = path.parent() {
            fs::create_dir_all(directory).await?;
        }
        let mut file = fs::File::create(path).await?;
        file.write_all(contents).await?;
        file.flush().await?;
        file.sync_data().await
    }

    /// Removes the queued paths. A path that cannot be removed stays queued for the next call.
    pub async fn remove_queued_files(&self, pool: &PgPool) -> sqlx::Result<()> {
        let removals = sqlx::query!("SELECT id, path FROM file_removals ORDER BY id")
            .fetch_all(pool)
            .await?;
        let mut removed_ids = Vec::new();
        for removal in removals {
            match remove_path(&self.root.join(&removal.path)).await {
                Err(error) if error.kind() != ErrorKind::NotFound => {
                    tracing::error!(%error, path = removal.path, "cannot remove a media path");
                }
                _ => removed_ids.push(removal.id),
            }
        }
        sqlx::query!("DELETE FROM file_removals WHERE id = ANY($1)", &removed_ids)
            .execute(pool)
            .await?;
        Ok(())
    }
}

async fn remove_path(path: &Path) -> io::Result<()> {
    if fs::metadata(path).await?.is_dir() {
        fs::remove_dir_all(path).await
    } else {
        fs::remove_file(path).await
    }
}
