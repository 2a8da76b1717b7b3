//! The life cycle that creations and story requests share: charge, job, timeout, refund and retry.
//! Functions that take a connection need the account's row lock.

pub(crate) mod idempotency;
pub(crate) mod job;

use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use self::job::Job;
use crate::accounts::lock_account;
use crate::ledger::{CreditKind, charge_credit, refund_charge};
use crate::{ApiError, ApiResult, AppState, ErrorCode};

/// Counted from the request, so it includes the time in the queue.
pub const GENERATION_TIMEOUT: TimeDelta = TimeDelta::seconds(180);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "generation_kind", rename_all = "camelCase")]
pub(crate) enum GenerationKind {
    Creation,
    StoryRequest,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "generation_status", rename_all = "snake_case")]
pub(crate) enum GenerationStatus {
    Pending,
    Generating,
    Ready,
    Failed,
}

impl GenerationStatus {
    pub fn is_finished(self) -> bool {
        matches!(self, Self::Ready | Self::Failed)
    }
}

/// The retry of a first attempt is free.
pub(crate) fn is_retry_free(attempt: i32) -> bool {
    attempt == 1
}

pub(crate) struct NewGeneration {
    pub account_id: Uuid,
    pub child_id: Uuid,
    pub kind: GenerationKind,
    pub charge_id: Uuid,
}

/// Inserts a pending generation, enqueues its job, and returns its id.
pub(crate) async fn insert_generation(
    connection: &mut PgConnection,
    generation: NewGeneration,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let NewGeneration {
        account_id,
        child_id,
        kind,
        charge_id,
    } = generation;
    let id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO generations (id, account_id, child_id, kind, charge_id, deadline, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        account_id,
        child_id,
        kind as GenerationKind,
        charge_id,
        now + GENERATION_TIMEOUT,
        now,
    )
    .execute(&mut *connection)
    .await?;
    Job {
        account_id,
        generation_id: id,
        attempt: 1,
    }
    .enqueue(connection)
    .await?;
    Ok(id)
}

/// Starts the next attempt of a failed generation.
pub(crate) async fn retry_generation(
    connection: &mut PgConnection,
    account_id: Uuid,
    generation_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let failed = sqlx::query!(
        r#"SELECT g.attempt, g.charge_id, c.credit_kind AS "credit_kind: CreditKind"
           FROM generations g JOIN charges c ON c.id = g.charge_id
           WHERE g.id = $1 AND g.account_id = $2 AND g.status = 'failed'"#,
        generation_id,
        account_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| {
        ApiError::new(
            ErrorCode::InvalidState,
            "This one doesn't need another try.",
        )
    })?;

    // A free retry keeps the refunded charge, so a second failure refunds nothing.
    let charge_id = if is_retry_free(failed.attempt) {
        failed.charge_id
    } else {
        charge_credit(connection, account_id, failed.credit_kind, now).await?
    };
    let attempt = failed.attempt + 1;
    sqlx::query!(
        "UPDATE generations SET status = 'pending', attempt = $2, charge_id = $3, deadline = $4
         WHERE id = $1",
        generation_id,
        attempt,
        charge_id,
        now + GENERATION_TIMEOUT,
    )
    .execute(&mut *connection)
    .await?;
    Job {
        account_id,
        generation_id,
        attempt,
    }
    .enqueue(connection)
    .await
}

/// Fails the job's generation and refunds its charge, unless that attempt has already ended.
async fn fail_attempt(state: &AppState, job: Job) -> ApiResult<()> {
    let mut transaction = lock_account(state, job.account_id).await?;
    let charge_id = sqlx::query_scalar!(
        "UPDATE generations SET status = 'failed'
         WHERE id = $1 AND attempt = $2 AND status IN ('pending', 'generating')
         RETURNING charge_id",
        job.generation_id,
        job.attempt,
    )
    .fetch_optional(&mut *transaction)
    .await?;
    if let Some(charge_id) = charge_id {
        refund_charge(&mut transaction, charge_id, state.now()).await?;
    }
    Ok(transaction.commit().await?)
}

/// Fails every generation that is past its deadline, whatever became of its job.
pub async fn fail_overdue_generations(state: &AppState) -> ApiResult<()> {
    let jobs = sqlx::query_as!(
        Job,
        "SELECT account_id, id AS generation_id, attempt FROM generations
         WHERE status IN ('pending', 'generating') AND deadline <= $1",
        state.now()
    )
    .fetch_all(&state.pool)
    .await?;
    for job in jobs {
        tracing::warn!(generation_id = %job.generation_id, "generation timed out");
        fail_attempt(state, job).await?;
    }
    Ok(())
}

/// Deletes generations with their creations or story requests, and refunds the unfinished ones.
pub(crate) async fn delete_generations(
    connection: &mut PgConnection,
    generation_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    let deleted = sqlx::query!(
        r#"DELETE FROM generations WHERE id = ANY($1)
           RETURNING charge_id, status AS "status: GenerationStatus""#,
        generation_ids
    )
    .fetch_all(&mut *connection)
    .await?;
    for generation in deleted
        .iter()
        .filter(|generation| !generation.status.is_finished())
    {
        refund_charge(connection, generation.charge_id, now).await?;
    }
    Ok(())
}
