//! The routes under `/test-control`. Each acts on one account, so that flows can run in parallel.

use std::sync::Arc;

use axum::extract::{Query, State};
use axum::http::StatusCode;
use axum::routing::{get, post};
use axum::{Json, Router};
use clap::ValueEnum;
use crayonberry_server::accounts::{normalize_email, upsert_account};
use crayonberry_server::billing::Grant;
use crayonberry_server::generations::fail_overdue_generations;
use crayonberry_server::ledger::Plan;
use crayonberry_server::retention::apply_retention_rules;
use crayonberry_server::{ApiError, ApiResult, AppState, ErrorCode};
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::fault_injector::{FaultInjector, GeneratorMode};
use crate::mailbox::Mailbox;

#[derive(Clone)]
pub struct Controls {
    pub state: AppState,
    pub generator: Arc<FaultInjector>,
    pub mailbox: Arc<Mailbox>,
}

impl Controls {
    async fn get_account_id(&self, email: &str) -> ApiResult<Uuid> {
        let mut connection = self.state.pool.acquire().await?;
        Ok(upsert_account(&mut connection, &normalize_email(email)?, self.state.now()).await?)
    }

    /// Runs `sql` with the id of the account as `$1`.
    async fn execute_for_account(&self, email: &str, sql: &'static str) -> ApiResult<StatusCode> {
        sqlx::query(sql)
            .bind(self.get_account_id(email).await?)
            .execute(&self.state.pool)
            .await?;
        Ok(StatusCode::NO_CONTENT)
    }
}

pub fn create_router(controls: Controls) -> Router {
    Router::new()
        .route("/code", get(get_latest_code))
        .route("/plan", post(replace_plan))
        .route("/balances", post(set_balances))
        .route("/generator", post(set_generator_mode))
        .route("/time-out", post(time_out_generations))
        .route("/expire-sessions", post(expire_sessions))
        .route("/expire-codes", post(expire_codes))
        .route("/purge-photos", post(purge_photos))
        .with_state(controls)
}

#[derive(Deserialize)]
struct EmailInput {
    email: String,
}

async fn get_latest_code(
    State(controls): State<Controls>,
    Query(input): Query<EmailInput>,
) -> ApiResult<Json<Value>> {
    let code = controls
        .mailbox
        .find_latest_code(&normalize_email(&input.email)?)
        .ok_or(ErrorCode::NotFound)?;
    Ok(Json(json!({ "code": code })))
}

#[derive(Deserialize)]
struct PlanInput {
    email: String,
    plan: String,
}

async fn replace_plan(
    State(controls): State<Controls>,
    Json(input): Json<PlanInput>,
) -> ApiResult<StatusCode> {
    controls
        .execute_for_account(
            &input.email,
            "DELETE FROM plan_periods WHERE account_id = $1",
        )
        .await?;
    if input.plan != "none" {
        let plan = Plan::from_str(&input.plan, false)
            .map_err(|error| ApiError::invalid_field("plan", error))?;
        let grant = Grant {
            email: input.email,
            plan: Some(plan),
            months: 1,
            ..Grant::default()
        };
        grant
            .apply(&controls.state.pool, controls.state.now())
            .await?;
    }
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct BalancesInput {
    email: String,
    page_monthly: Option<i32>,
    story_monthly: Option<i32>,
    page_extra: Option<i32>,
    story_extra: Option<i32>,
}

async fn set_balances(
    State(controls): State<Controls>,
    Json(input): Json<BalancesInput>,
) -> ApiResult<StatusCode> {
    sqlx::query(
        "WITH periods AS (
             UPDATE plan_periods
             SET page_monthly = COALESCE($2, page_monthly), story_monthly = COALESCE($3, story_monthly)
             WHERE account_id = $1
         )
         UPDATE accounts SET page_extra = COALESCE($4, page_extra), story_extra = COALESCE($5, story_extra)
         WHERE id = $1",
    )
    .bind(controls.get_account_id(&input.email).await?)
    .bind(input.page_monthly)
    .bind(input.story_monthly)
    .bind(input.page_extra)
    .bind(input.story_extra)
    .execute(&controls.state.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

#[derive(Deserialize)]
struct GeneratorInput {
    email: String,
    mode: GeneratorMode,
}

async fn set_generator_mode(
    State(controls): State<Controls>,
    Json(input): Json<GeneratorInput>,
) -> ApiResult<StatusCode> {
    controls
        .generator
        .set_mode(controls.get_account_id(&input.email).await?, input.mode);
    Ok(StatusCode::NO_CONTENT)
}

async fn time_out_generations(
    State(controls): State<Controls>,
    Json(input): Json<EmailInput>,
) -> ApiResult<StatusCode> {
    let sql = "UPDATE generations SET deadline = created_at
               WHERE account_id = $1 AND status IN ('pending', 'generating')";
    controls.execute_for_account(&input.email, sql).await?;
    fail_overdue_generations(&controls.state).await?;
    Ok(StatusCode::NO_CONTENT)
}

async fn expire_sessions(
    State(controls): State<Controls>,
    Json(input): Json<EmailInput>,
) -> ApiResult<StatusCode> {
    let sql = "UPDATE sessions SET expires_at = now() - interval '1 second' WHERE account_id = $1";
    controls.execute_for_account(&input.email, sql).await
}

async fn expire_codes(
    State(controls): State<Controls>,
    Json(input): Json<EmailInput>,
) -> ApiResult<StatusCode> {
    let sql = "UPDATE sign_in_codes SET expires_at = now() - interval '1 second'
               WHERE email_hash = (SELECT sha256(convert_to(email, 'UTF8')) FROM accounts WHERE id = $1)";
    controls.execute_for_account(&input.email, sql).await
}

async fn purge_photos(
    State(controls): State<Controls>,
    Json(input): Json<EmailInput>,
) -> ApiResult<StatusCode> {
    let sql = "UPDATE photos SET expires_at = now() - interval '1 second' WHERE account_id = $1";
    controls.execute_for_account(&input.email, sql).await?;
    apply_retention_rules(&controls.state).await?;
    Ok(StatusCode::NO_CONTENT)
}
