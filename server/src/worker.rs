//! The background work of the server: generation jobs and periodic maintenance.

use std::time::Duration;

use apalis::prelude::*;
use apalis_postgres::{Config, PostgresStorage};
use futures_util::FutureExt;
use uuid::Uuid;

use crate::generations::fail_overdue_generations;
use crate::generations::job::{Job, QUEUE_NAME};
use crate::{ApiResult, AppState, retention};

/// The fallback for a missed notification.
const POLL_INTERVAL: Duration = Duration::from_secs(1);
/// The jobs of a dead worker return to the queue after 15 s, well within the generation timeout.
const HEARTBEAT_INTERVAL: Duration = Duration::from_secs(5);
const MISSED_HEARTBEAT_LIMIT: usize = 3;
const RESTART_DELAY: Duration = Duration::from_secs(1);
const SWEEP_INTERVAL: Duration = Duration::from_secs(2);
const MAIL_INTERVAL: Duration = Duration::from_secs(10);
const RETENTION_INTERVAL: Duration = Duration::from_secs(60 * 60);
/// How long running jobs may take after the shutdown began. The queue delivers the rest again.
const DRAIN_TIMEOUT: Duration = Duration::from_secs(20);

/// Runs until `state.shutdown` is cancelled and the running jobs have ended.
pub async fn run(state: &AppState) -> anyhow::Result<()> {
    let work = async {
        tokio::join!(
            repeat_task(state, RESTART_DELAY, || consume_jobs(state)),
            repeat_task(state, SWEEP_INTERVAL, || fail_overdue_generations(state)),
            repeat_task(state, SWEEP_INTERVAL, || remove_queued_files(state)),
            repeat_task(state, MAIL_INTERVAL, || {
                retention::send_consent_confirmations(state)
            }),
            repeat_task(state, RETENTION_INTERVAL, || {
                retention::apply_retention_rules(state)
            }),
        )
    };
    let drain_deadline = async {
        state.shutdown.cancelled().await;
        tokio::time::sleep(DRAIN_TIMEOUT).await;
    };
    tokio::select! {
        _ = work => {}
        () = drain_deadline => tracing::warn!("abandoned the running jobs at shutdown"),
    }
    Ok(())
}

async fn repeat_task<F>(state: &AppState, interval: Duration, start_task: impl Fn() -> F)
where
    F: Future<Output = ApiResult<()>>,
{
    while !state.shutdown.is_cancelled() {
        if let Err(error) = start_task().await {
            tracing::warn!(code = ?error.code, "a background task failed and will run again");
        }
        state
            .shutdown
            .run_until_cancelled(tokio::time::sleep(interval))
            .await;
    }
}

async fn remove_queued_files(state: &AppState) -> ApiResult<()> {
    Ok(state.media.remove_queued_files(&state.pool).await?)
}

async fn consume_jobs(state: &AppState) -> ApiResult<()> {
    let config = Config::default()
        .queue(QUEUE_NAME)
        .batch_size(state.settings.job_concurrency)
        .heartbeat_interval(HEARTBEAT_INTERVAL)
        .missed_heartbeats(MISSED_HEARTBEAT_LIMIT);
    let backend = PostgresStorage::<Job>::new(&state.pool)
        .with_config(config)
        .with_pubsub()
        .poll_with_interval(POLL_INTERVAL);
    let shutdown = state.shutdown.clone();
    WorkerBuilder::new(format!("worker-{}", Uuid::new_v4()))
        .backend(backend)
        .concurrency(state.settings.job_concurrency)
        .data(state.clone())
        .build(run_job)
        .run_until(shutdown.cancelled_owned().map(Ok::<(), WorkerError>))
        .await
        .map_err(anyhow::Error::from)?;
    Ok(())
}

async fn run_job(job: Job, state: Data<AppState>) -> Result<(), BoxDynError> {
    Ok(job.run(&state).await?)
}
