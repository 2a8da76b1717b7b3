//! Synchronizes the coloring of each page between devices.

mod state;
mod storage;

use axum::Json;
use axum::extract::{DefaultBodyLimit, Path, Query, State};
use chrono::{DateTime, SubsecRound, Utc};
use serde::{Deserialize, Serialize};
use serde_json::value::RawValue;
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use self::state::ColoringState;
use self::storage::{Edit, SaveResult};
use crate::accounts::{commit_deletion, lock_account};
use crate::auth::Session;
use crate::creations::load_creation;
use crate::media::get_generation_file_path;
use crate::{ApiError, ApiResult, AppState};

/// About 1.4 million points, or six hours of uninterrupted drawing at 60 points a second.
const MAX_BODY_BYTES: usize = 16 * 1024 * 1024;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_colorings, save_coloring))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ColoringInput {
    page_ref: String,
    /// The time of the last edit. A future value is clamped to the server's time.
    updated_at: DateTime<Utc>,
    /// The `updatedAt` that the server gave for the version that this edit builds on. Any other
    /// stored version is in conflict with the edit.
    base_updated_at: Option<DateTime<Utc>>,
    state: ColoringState,
}

/// Saves a page's coloring, of at most 16 MB. In a conflict the later version wins, and the other
/// one stays recoverable until the next conflict.
#[utoipa::path(
    put, path = "/coloring/{creationId}", params(("creationId" = Uuid, Path)),
    responses((status = OK, body = SaveResult))
)]
async fn save_coloring(
    State(state): State<AppState>,
    Session { account_id }: Session,
    creation_path: Path<Uuid>,
    Json(input): Json<ColoringInput>,
) -> ApiResult<Json<SaveResult>> {
    input.state.validate()?;
    let edit = Edit {
        account_id,
        creation_id: *creation_path,
        page_ref: input.page_ref,
        updated_at: input
            .updated_at
            .trunc_subsecs(3)
            .clamp(DateTime::UNIX_EPOCH, state.now()),
        base_updated_at: input.base_updated_at,
        state_json: serde_json::to_vec(&input.state)?,
    };
    let mut transaction = lock_account(&state, account_id).await?;
    let creation = load_creation(&mut transaction, account_id, edit.creation_id).await?;
    if !creation
        .pages
        .iter()
        .any(|page| page.page_ref == edit.page_ref)
    {
        return Err(ApiError::invalid_field(
            "pageRef",
            "pageRef is not a page of this creation.",
        ));
    }
    let result = storage::save_edit(&state.media, &mut transaction, &edit).await?;
    commit_deletion(&state, transaction).await?;
    Ok(Json(result))
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
struct ColoringQuery {
    /// Limits the response to one page.
    page_ref: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ColoringVersion {
    updated_at: DateTime<Utc>,
    #[schema(value_type = ColoringState)]
    state: Box<RawValue>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PageColoring {
    page_ref: String,
    updated_at: DateTime<Utc>,
    #[schema(value_type = ColoringState)]
    state: Box<RawValue>,
    /// The version that lost the latest conflict. To recover it, save its state as a new edit.
    #[schema(required)]
    replaced: Option<ColoringVersion>,
}

/// Lists the coloring of each page of a creation that has one.
#[utoipa::path(
    get, path = "/coloring/{creationId}", params(("creationId" = Uuid, Path), ColoringQuery),
    responses((status = OK, body = Vec<PageColoring>))
)]
async fn list_colorings(
    State(state): State<AppState>,
    Session { account_id }: Session,
    creation_path: Path<Uuid>,
    Query(query): Query<ColoringQuery>,
) -> ApiResult<Json<Vec<PageColoring>>> {
    // The lock keeps a concurrent save from removing a file before it is read.
    let mut transaction = lock_account(&state, account_id).await?;
    let creation = load_creation(&mut transaction, account_id, *creation_path).await?;
    let read_state = async |file_name: &str| -> ApiResult<Box<RawValue>> {
        let path = get_generation_file_path(account_id, creation.id, file_name);
        Ok(serde_json::from_slice(&state.media.read(&path).await?)?)
    };

    let mut colorings = Vec::new();
    for row in storage::load_rows(&mut transaction, creation.id).await? {
        if query
            .page_ref
            .as_ref()
            .is_some_and(|page_ref| *page_ref != row.page_ref)
        {
            continue;
        }
        let replaced = match row.replaced_file_name.zip(row.replaced_updated_at) {
            Some((file_name, updated_at)) => Some(ColoringVersion {
                updated_at,
                state: read_state(&file_name).await?,
            }),
            None => None,
        };
        colorings.push(PageColoring {
            state: read_state(&row.file_name).await?,
            page_ref: row.page_ref,
            updated_at: row.updated_at,
            replaced,
        });
    }
    transaction.commit().await?;
    Ok(Json(colorings))
}
