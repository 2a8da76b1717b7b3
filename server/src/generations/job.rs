use std::panic::AssertUnwindSafe;
use std::time::{Duration, SystemTime};

use anyhow::{Context, anyhow};
use apalis::prelude::TaskBuilder;
use futures_util::FutureExt;
use futures_util::future::join_all;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::{GENERATION_TIMEOUT, GenerationKind, fail_attempt};
use crate::accounts::lock_account;
use crate::database::Transaction;
use crate::media::get_generation_file_path;
use crate::{ApiError, ApiResult, AppState, ErrorCode, creations, stories};

pub const QUEUE_NAME: &str = "generations";
/// Limits how often the queue delivers one job again after a worker died or lost the database.
const MAX_DELIVERY_COUNT: usize = 3;

/// One attempt at a generation. The queue holds ids only.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub struct Job {
    pub account_id: Uuid,
    pub generation_id: Uuid,
    pub attempt: i32,
}

pub struct OutputFile {
    pub name: String,
    pub contents: Vec<u8>,
}

impl Job {
    pub async fn enqueue(self, connection: &mut PgConnection) -> ApiResult<()> {
        // apalis notifies workers only of a job that was due when its transaction began.
        let task = TaskBuilder::new(serde_json::to_vec(&self)?)
            .run_at_time(SystemTime::now() - Duration::from_secs(60))
            .max_attempts(MAX_DELIVERY_COUNT)
            .build();
        apalis_postgres::queries::push_tasks(connection, QUEUE_NAME, vec![task])
            .await
            .map_err(|error| ApiError::from_cause(ErrorCode::Unavailable, error))
    }

    /// Runs the attempt, and records its failure. An error means that the database was unavailable.
    #[tracing::instrument(name = "job", skip_all, fields(generation_id = %self.generation_id, attempt = self.attempt))]
    pub async fn run(self, state: &AppState) -> ApiResult<()> {
        let Some(kind) = self.mark_generating(state).await? else {
            return Ok(());
        };
        match self.generate(state, kind).await {
            Ok(()) => Ok(()),
            Err(error) => {
                tracing::error!(cause = format!("{error:#}"), "generation failed");
                fail_attempt(state, self).await
            }
        }
    }

    /// Returns `None` if the generation was deleted, or this attempt has ended.
    async fn mark_generating(self, state: &AppState) -> ApiResult<Option<GenerationKind>> {
        let mut transaction = match lock_account(state, self.account_id).await {
            Err(error) if error.code == ErrorCode::NotFound => return Ok(None),
            result => result?,
        };
        let kind = sqlx::query_scalar!(
            r#"UPDATE generations SET status = 'generating'
               WHERE id = $1 AND attempt = $2 AND status IN ('pending', 'generating')
               RETURNING kind AS "kind: GenerationKind""#,
            self.generation_id,
            self.attempt,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        transaction.commit().await?;
        Ok(kind)
    }

    async fn generate(self, state: &AppState, kind: GenerationKind) -> anyhow::Result<()> {
        let work = async {
            match kind {
                GenerationKind::Creation => creations::draw_creation(state, self).await,
                GenerationKind::StoryRequest => stories::write_outlines(state, self).await,
            }
        };
        tokio::time::timeout(
            GENERATION_TIMEOUT.to_std()?,
            AssertUnwindSafe(work).catch_unwind(),
        )
        .await
        .context("the generator timed out")?
        .map_err(|_| anyhow!("the generator panicked"))?
    }

    /// Marks the generation ready and writes its files, in a transaction that the caller commits.
    /// Writes nothing and returns `None` if it was deleted or timed out in the meantime.
    pub async fn begin_completion(
        self,
        state: &AppState,
        files: Vec<OutputFile>,
    ) -> anyhow::Result<Option<Transaction>> {
        let mut transaction = lock_account(state, self.account_id).await?;
        let update = sqlx::query!(
            "UPDATE generations SET status = 'ready'
             WHERE id = $1 AND attempt = $2 AND status = 'generating'",
            self.generation_id,
            self.attempt,
        )
        .execute(&mut *transaction)
        .await?;
        if update.rows_affected() == 0 {
            return Ok(None);
        }
        // Concurrent writes share their waits for the disk. All of them end before the lock is released.
        let writes = files.iter().map(|file| async {
            let path = get_generation_file_path(self.account_id, self.generation_id, &file.name);
            state.media.write(&path, &file.contents).await
        });
        for result in join_all(writes).await {
            result.context("cannot write to the media directory")?;
        }
        Ok(Some(transaction))
    }
}
