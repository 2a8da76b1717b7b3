//! Story requests. One credit gives three outlines, and the chosen one becomes a creation.

mod create;
mod job;
mod model;
mod prompt;
mod scenes;

use axum::Json;
use axum::extract::{Path, Query, State};
use axum::http::StatusCode;
use axum::response::Response;
use serde::Deserialize;
use utoipa::IntoParams;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::job::write_outlines;
use self::model::{StoryRequest, get_cover_file_name, load_story_request, load_story_requests};
pub use self::prompt::create_rejection_error;
pub use self::scenes::load_scenes_input;
use crate::accounts::{commit_deletion, lock_account};
use crate::auth::{Session, SessionConnection};
use crate::generations::delete_generations;
use crate::http::responses::BinaryFile;
use crate::media::get_generation_file_path;
use crate::{ApiResult, AppState, ErrorCode};

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(prompt::check_prompt))
        .routes(routes!(prompt::list_recent_prompts))
        .routes(routes!(
            list_open_story_requests,
            create::create_story_request
        ))
        .routes(routes!(get_story_request, delete_story_request))
        .routes(routes!(get_cover))
        .routes(routes!(create::retry_story_request))
        .routes(routes!(create::choose_outline))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct StoryRequestQuery {
    child_id: Option<Uuid>,
}

/// Lists the requests with no chosen outline, failed ones included, newest first.
#[utoipa::path(get, path = "/stories", params(StoryRequestQuery), responses((status = OK, body = Vec<StoryRequest>)))]
async fn list_open_story_requests(
    SessionConnection {
        account_id,
        mut connection,
    }: SessionConnection,
    Query(query): Query<StoryRequestQuery>,
) -> ApiResult<Json<Vec<StoryRequest>>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM story_requests s JOIN generations g USING (id)
         WHERE g.account_id = $1 AND s.chosen_index IS NULL AND ($2::uuid IS NULL OR g.child_id = $2)",
        account_id,
        query.child_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(
        load_story_requests(&mut connection, account_id, &ids).await?,
    ))
}

/// Returns a story request with its current status.
#[utoipa::path(get, path = "/stories/{id}", responses((status = OK, body = StoryRequest)))]
async fn get_story_request(
    mut session: SessionConnection,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<StoryRequest>> {
    let request = load_story_request(&mut session.connection, session.account_id, id).await?;
    Ok(Json(request))
}

/// Deletes a story request with its prompt and outlines, but not its book. An unfinished request is
/// refunded.
#[utoipa::path(delete, path = "/stories/{id}", responses((status = NO_CONTENT)))]
async fn delete_story_request(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = lock_account(&state, account_id).await?;
    let request = load_story_request(&mut transaction, account_id, id).await?;
    delete_generations(&mut transaction, &[request.id], state.now()).await?;
    commit_deletion(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns the square cover picture of the outline at `index`.
#[utoipa::path(
    get, path = "/stories/{id}/covers/{index}",
    responses((status = OK, content_type = "image/png", body = BinaryFile))
)]
async fn get_cover(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path((id, index)): Path<(Uuid, usize)>,
) -> ApiResult<Response> {
    let request = load_story_request(&mut *state.pool.acquire().await?, account_id, id).await?;
    if index >= request.outlines.len() {
        return Err(ErrorCode::NotFound.into());
    }
    let path = get_generation_file_path(account_id, id, &get_cover_file_name(index));
    Ok(BinaryFile(state.media.read(&path).await?).into_private_response("image/png"))
}
