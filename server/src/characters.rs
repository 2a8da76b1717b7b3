//! The character notes of a child: toys, pets, drawings and people.

use axum::Json;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use crayonberry_types::CharacterKind;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::Text;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::accounts::{commit_deletion, lock_account};
use crate::auth::Session;
use crate::children::{NAME_LENGTH_RANGE, load_child};
use crate::stories::create_rejection_error;
use crate::text::normalize_text;
use crate::{ApiError, ApiResult, AppState, ErrorCode, photos};

const MAX_DESCRIPTION_LENGTH: usize = 200;
const MAX_CHARACTER_COUNT: usize = 30;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_character))
        .routes(routes!(update_character, delete_character))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Character {
    pub id: Uuid,
    pub child_id: Uuid,
    pub name: String,
    pub kind: CharacterKind,
    pub description: String,
    #[schema(required)]
    pub photo_id: Option<Uuid>,
    /// Whether books show a toy, pet or drawing as line art cut from its photo, if it has one.
    pub uses_photo_cutout: bool,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CharacterInput {
    #[schema(min_length = 1, max_length = 30)]
    name: String,
    kind: CharacterKind,
    #[serde(default)]
    #[schema(max_length = 200)]
    description: String,
    photo_id: Option<Uuid>,
    /// True when absent.
    uses_photo_cutout: Option<bool>,
}

impl CharacterInput {
    /// The name and the description reach books, so they pass the same safety check as a prompt.
    async fn validate(mut self, state: &AppState) -> ApiResult<Self> {
        self.name = normalize_text("name", &self.name, NAME_LENGTH_RANGE)?;
        self.description =
            normalize_text("description", &self.description, 0..=MAX_DESCRIPTION_LENGTH)?;
        for (field, text) in [("name", &self.name), ("description", &self.description)] {
            if let Some(rejection) = state.generator.check_safety(text.clone()).await? {
                return Err(create_rejection_error(rejection).with_field(field));
            }
        }
        Ok(self)
    }
}

pub async fn load_characters(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Vec<Character>> {
    sqlx::query!(
        r#"SELECT c.id, c.child_id, c.name, c.kind AS "kind: Text<CharacterKind>", c.description,
                  c.photo_id, c.uses_photo_cutout
           FROM characters c JOIN children ON children.id = c.child_id
           WHERE children.account_id = $1 ORDER BY c.id"#,
        account_id
    )
    .map(|row| Character {
        id: row.id,
        child_id: row.child_id,
        name: row.name,
        kind: row.kind.0,
        description: row.description,
        photo_id: row.photo_id,
        uses_photo_cutout: row.uses_photo_cutout,
    })
    .fetch_all(connection)
    .await
}

async fn load_character(
    connection: &mut PgConnection,
    account_id: Uuid,
    character_id: Uuid,
) -> ApiResult<Character> {
    let characters = load_characters(connection, account_id).await?;
    Ok(characters
        .into_iter()
        .find(|character| character.id == character_id)
        .ok_or(ErrorCode::NotFound)?)
}

async fn save_character(
    connection: &mut PgConnection,
    account_id: Uuid,
    child_id: Uuid,
    character_id: Uuid,
    input: CharacterInput,
) -> ApiResult<Character> {
    if let Some(photo_id) = input.photo_id {
        photos::mark_photo_used(connection, account_id, photo_id, None).await?;
    }
    sqlx::query!(
        "INSERT INTO characters (id, child_id, name, kind, description, photo_id, uses_photo_cutout)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO UPDATE
         SET name = $3, kind = $4, description = $5, photo_id = $6, uses_photo_cutout = $7",
        character_id,
        child_id,
        input.name,
        input.kind.to_string(),
        input.description,
        input.photo_id,
        input.uses_photo_cutout.unwrap_or(true),
    )
    .execute(&mut *connection)
    .await?;
    load_character(connection, account_id, character_id).await
}

/// Adds a character to a child's profile.
#[utoipa::path(post, path = "/children/{id}/characters", responses((status = CREATED, body = Character)))]
async fn create_character(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    Json(input): Json<CharacterInput>,
) -> ApiResult<(StatusCode, Json<Character>)> {
    let input = input.validate(&state).await?;
    let mut transaction = lock_account(&state, account_id).await?;
    let child = load_child(&mut transaction, account_id, id, state.now()).await?;
    if child.characters.len() >= MAX_CHARACTER_COUNT {
        let message = format!("A child can have up to {MAX_CHARACTER_COUNT} characters.");
        return Err(ApiError::new(ErrorCode::LimitReached, message));
    }
    let character = save_character(
        &mut transaction,
        account_id,
        child.id,
        Uuid::now_v7(),
        input,
    )
    .await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(character)))
}

/// Replaces a character. A replaced photo is deleted.
#[utoipa::path(put, path = "/characters/{id}", responses((status = OK, body = Character)))]
async fn update_character(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    Json(input): Json<CharacterInput>,
) -> ApiResult<Json<Character>> {
    let input = input.validate(&state).await?;
    let mut transaction = lock_account(&state, account_id).await?;
    let child_id = load_character(&mut transaction, account_id, id)
        .await?
        .child_id;
    let character = save_character(&mut transaction, account_id, child_id, id, input).await?;
    photos::delete_unreferenced_photos(&mut transaction, account_id).await?;
    commit_deletion(&state, transaction).await?;
    Ok(Json(character))
}

/// Deletes a character and its photo. Finished books keep their pictures.
#[utoipa::path(delete, path = "/characters/{id}", responses((status = NO_CONTENT)))]
async fn delete_character(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = lock_account(&state, account_id).await?;
    let character = load_character(&mut transaction, account_id, id).await?;
    sqlx::query!("DELETE FROM characters WHERE id = $1", character.id)
        .execute(&mut *transaction)
        .await?;
    photos::delete_unreferenced_photos(&mut transaction, account_id).await?;
    commit_deletion(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}
