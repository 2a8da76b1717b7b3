//! Photo pages, learning pages and storybooks.

mod changes;
mod create;
mod job;
mod model;

use axum::Json;
use axum::extract::{Path, Query, State};
use axum::http::StatusCode;
use axum::response::Response;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

pub use self::job::draw_creation;
pub use self::model::{
    Creation, CreationParameters, CreationSource, insert_creation, load_creation,
};
use self::model::{CreationType, load_creations, load_pages};
use crate::accounts::{commit_deletion, lock_account};
use crate::auth::{Session, SessionConnection};
use crate::http::responses::BinaryFile;
use crate::media::get_generation_file_path;
use crate::{ApiResult, AppState, ErrorCode, generations, photos};

const DEFAULT_LIST_LIMIT: u32 = 30;
const MAX_LIST_LIMIT: u32 = 100;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_creations, create::create_creation))
        .routes(routes!(get_creation, delete_creation))
        .routes(routes!(create::retry_creation))
        .routes(routes!(create::regenerate_creation))
        .routes(routes!(get_creation_file))
        .routes(routes!(changes::list_changes))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct CreationQuery {
    child_id: Option<Uuid>,
    #[serde(rename = "type")]
    creation_type: Option<CreationType>,
    /// The `nextCursor` of the previous response.
    cursor: Option<Uuid>,
    /// 30 when absent.
    #[param(minimum = 1, maximum = 100)]
    limit: Option<u32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CreationList {
    creations: Vec<Creation>,
    #[schema(required)]
    next_cursor: Option<Uuid>,
}

/// Lists creations, newest first.
#[utoipa::path(get, path = "/creations", params(CreationQuery), responses((status = OK, body = CreationList)))]
async fn list_creations(
    SessionConnection {
        account_id,
        mut connection,
    }: SessionConnection,
    Query(query): Query<CreationQuery>,
) -> ApiResult<Json<CreationList>> {
    let limit = query
        .limit
        .unwrap_or(DEFAULT_LIST_LIMIT)
        .clamp(1, MAX_LIST_LIMIT);
    // The ids are UUIDv7, so their order is that of creation. One extra row shows whether more follow.
    let mut ids = sqlx::query_scalar!(
        "SELECT id FROM generations g
         WHERE account_id = $1 AND id < $2 AND kind = 'creation' AND ($3::uuid IS NULL OR child_id = $3)
             AND ($4::creation_type IS NULL OR $4 = (SELECT type FROM creations WHERE id = g.id))
         ORDER BY id DESC LIMIT $5",
        account_id,
        query.cursor.unwrap_or(Uuid::max()),
        query.child_id,
        query.creation_type as Option<CreationType>,
        i64::from(limit) + 1,
    )
    .fetch_all(&mut *connection)
    .await?;
    let has_more = ids.len() > limit as usize;
    ids.truncate(limit as usize);
    Ok(Json(CreationList {
        creations: load_creations(&mut connection, account_id, &ids).await?,
        next_cursor: ids.last().copied().filter(|_| has_more),
    }))
}

/// Returns a creation with its current status.
#[utoipa::path(get, path = "/creations/{id}", responses((status = OK, body = Creation)))]
async fn get_creation(
    mut session: SessionConnection,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Creation>> {
    let creation = load_creation(&mut session.connection, session.account_id, id).await?;
    Ok(Json(creation))
}

/// Deletes a creation with its files, its coloring, and the photo or story request that it came
/// from. An unfinished one is refunded.
#[utoipa::path(delete, path = "/creations/{id}", responses((status = NO_CONTENT)))]
async fn delete_creation(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = lock_account(&state, account_id).await?;
    let creation = load_creation(&mut transaction, account_id, id).await?;
    let mut generation_ids =
        sqlx::query_scalar!("SELECT id FROM story_requests WHERE creation_id = $1", id)
            .fetch_all(&mut *transaction)
            .await?;
    generation_ids.push(creation.id);
    generations::delete_generations(&mut transaction, &generation_ids, state.now()).await?;
    photos::delete_unreferenced_photos(&mut transaction, account_id).await?;
    commit_deletion(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Returns a page's `pageFile` or `thumbnailFile`.
#[utoipa::path(
    get, path = "/creations/{id}/files/{name}",
    responses((status = OK, content((BinaryFile = "application/json"), (BinaryFile = "image/png"))))
)]
async fn get_creation_file(
    State(state): State<AppState>,
    SessionConnection {
        account_id,
        mut connection,
    }: SessionConnection,
    Path((id, name)): Path<(Uuid, String)>,
) -> ApiResult<Response> {
    let pages = load_pages(&mut connection, account_id, id).await?;
    drop(connection);
    let content_type = if pages.iter().any(|page| page.page_file == name) {
        "application/json"
    } else if pages.iter().any(|page| page.thumbnail_file == name) {
        "image/png"
    } else {
        return Err(ErrorCode::NotFound.into());
    };
    let contents = state
        .media
        .read(&get_generation_file_path(account_id, id, &name))
        .await?;
    Ok(BinaryFile(contents).into_private_response(content_type))
}
