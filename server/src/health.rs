use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::Connection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::{ApiResult, AppState};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_health))
        .routes(routes!(get_readiness))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Health {
    /// The app measures its clock's offset from this value.
    server_time: DateTime<Utc>,
}

/// Answers while the process is alive.
#[utoipa::path(get, path = "/health", security(()), responses((status = OK, body = Health)))]
async fn get_health(State(state): State<AppState>) -> Json<Health> {
    Json(Health {
        server_time: state.now(),
    })
}

/// Succeeds while the database is reachable and the media directory is writable.
#[utoipa::path(get, path = "/ready", security(()), responses((status = NO_CONTENT)))]
async fn get_readiness(State(state): State<AppState>) -> ApiResult<StatusCode> {
    state.pool.acquire().await?.ping().await?;
    state.media.check_writable().await?;
    Ok(StatusCode::NO_CONTENT)
}
