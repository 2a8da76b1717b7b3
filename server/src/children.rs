//! Child profiles.

use std::ops::RangeInclusive;

use axum::Json;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use chrono::{DateTime, Datelike, Utc};
use crayonberry_types::{Appearance, DetailLevel, Pronouns};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::{Json as Jsonb, Text};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use crate::accounts::{commit_deletion, lock_account};
use crate::auth::{Session, SessionConnection};
use crate::characters::{self, Character};
use crate::consent::require_consent;
use crate::text::normalize_text;
use crate::{ApiError, ApiResult, AppState, ErrorCode, generations, photos};

pub const NAME_LENGTH_RANGE: RangeInclusive<usize> = 1..=30;
const AGE_RANGE: RangeInclusive<u8> = 2..=12;
const MAX_CHILD_COUNT: usize = 20;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_children, create_child))
        .routes(routes!(update_child, delete_child))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Child {
    pub id: Uuid,
    pub name: String,
    pub birth_year: i32,
    /// The current year minus `birthYear`. It exceeds 12 for a child who has outgrown the range.
    pub age: u8,
    pub default_detail_level: DetailLevel,
    #[schema(required)]
    pub pronouns: Option<Pronouns>,
    pub appearance: Appearance,
    #[schema(required)]
    pub avatar_photo_id: Option<Uuid>,
    pub characters: Vec<Character>,
    pub created_at: DateTime<Utc>,
}

impl Child {
    /// The age within the range that the generators support.
    pub fn get_content_age(&self) -> u8 {
        self.age.clamp(*AGE_RANGE.start(), *AGE_RANGE.end())
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ChildInput {
    #[schema(min_length = 1, max_length = 30)]
    name: String,
    /// A new or changed value must give an age of 2 to 12.
    birth_year: i32,
    pronouns: Option<Pronouns>,
    appearance: Option<Appearance>,
    avatar_photo_id: Option<Uuid>,
}

/// An age within the band that has `level` as its default.
pub fn get_typical_age(level: DetailLevel) -> u8 {
    match level {
        DetailLevel::Simple => 3,
        DetailLevel::Medium => 6,
        DetailLevel::Detailed => 9,
    }
}

fn calculate_age(birth_year: i32, now: DateTime<Utc>) -> u8 {
    u8::try_from(now.year().saturating_sub(birth_year)).unwrap_or(0)
}

fn validate_birth_year(birth_year: i32, now: DateTime<Utc>) -> ApiResult<()> {
    if AGE_RANGE.contains(&calculate_age(birth_year, now)) {
        Ok(())
    } else {
        Err(ApiError::invalid_field(
            "birthYear",
            "Crayonberry is for ages 2 to 12.",
        ))
    }
}

async fn load_children(
    connection: &mut PgConnection,
    account_id: Uuid,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Child>> {
    let rows = sqlx::query!(
        r#"SELECT id, name, birth_year, pronouns AS "pronouns: Text<Pronouns>",
                  appearance AS "appearance: Jsonb<Appearance>", avatar_photo_id, created_at
           FROM children WHERE account_id = $1 ORDER BY id"#,
        account_id
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut characters = characters::load_characters(connection, account_id).await?;
    let children = rows.into_iter().map(|row| {
        let age = calculate_age(row.birth_year, now);
        Child {
            id: row.id,
            name: row.name,
            birth_year: row.birth_year,
            age,
            default_detail_level: DetailLevel::from_age(age),
            pronouns: row.pronouns.map(Text::into_inner),
            appearance: row.appearance.0,
            avatar_photo_id: row.avatar_photo_id,
            characters: characters
                .extract_if(.., |character| character.child_id == row.id)
                .collect(),
            created_at: row.created_at,
        }
    });
    Ok(children.collect())
}

pub async fn load_child(
    connection: &mut PgConnection,
    account_id: Uuid,
    child_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Child> {
    let children = load_children(connection, account_id, now).await?;
    Ok(children
        .into_iter()
        .find(|child| child.id == child_id)
        .ok_or(ErrorCode::NotFound)?)
}

async fn save_child(
    connection: &mut PgConnection,
    account_id: Uuid,
    child_id: Uuid,
    input: ChildInput,
    now: DateTime<Utc>,
) -> ApiResult<Child> {
    let name = normalize_text("name", &input.name, NAME_LENGTH_RANGE)?;
    if let Some(photo_id) = input.avatar_photo_id {
        photos::mark_photo_used(connection, account_id, photo_id, None).await?;
    }
    sqlx::query!(
        "INSERT INTO children
             (id, account_id, name, birth_year, pronouns, appearance, avatar_photo_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (id) DO UPDATE
         SET name = $3, birth_year = $4, pronouns = $5, appearance = $6, avatar_photo_id = $7",
        child_id,
        account_id,
        name,
        input.birth_year,
        input.pronouns.map(|pronouns| pronouns.to_string()),
        Jsonb(input.appearance.unwrap_or_default()) as _,
        input.avatar_photo_id,
        now,
    )
    .execute(&mut *connection)
    .await?;
    load_child(connection, account_id, child_id, now).await
}

pub async fn delete_child_rows(
    connection: &mut PgConnection,
    account_id: Uuid,
    child_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let generation_ids =
        sqlx::query_scalar!("SELECT id FROM generations WHERE child_id = $1", child_id)
            .fetch_all(&mut *connection)
            .await?;
    generations::delete_generations(connection, &generation_ids, now).await?;
    sqlx::query!("DELETE FROM children WHERE id = $1", child_id)
        .execute(&mut *connection)
        .await?;
    Ok(photos::delete_unreferenced_photos(connection, account_id).await?)
}

/// Lists the account's children, oldest profile first, with their characters.
#[utoipa::path(get, path = "/children", responses((status = OK, body = Vec<Child>)))]
async fn list_children(
    State(state): State<AppState>,
    mut session: SessionConnection,
) -> ApiResult<Json<Vec<Child>>> {
    let children = load_children(&mut session.connection, session.account_id, state.now()).await?;
    Ok(Json(children))
}

/// Adds a child. It needs the parent's consent.
#[utoipa::path(post, path = "/children", responses((status = CREATED, body = Child)))]
async fn create_child(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Json(input): Json<ChildInput>,
) -> ApiResult<(StatusCode, Json<Child>)> {
    let now = state.now();
    validate_birth_year(input.birth_year, now)?;
    let mut transaction = lock_account(&state, account_id).await?;
    require_consent(&mut transaction, account_id).await?;
    let children = load_children(&mut transaction, account_id, now).await?;
    if children.len() >= MAX_CHILD_COUNT {
        let message = format!("An account can have up to {MAX_CHILD_COUNT} children.");
        return Err(ApiError::new(ErrorCode::LimitReached, message));
    }
    let child = save_child(&mut transaction, account_id, Uuid::now_v7(), input, now).await?;
    transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(child)))
}

/// Replaces a child's profile. A replaced avatar photo is deleted.
#[utoipa::path(put, path = "/children/{id}", responses((status = OK, body = Child)))]
async fn update_child(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    Json(input): Json<ChildInput>,
) -> ApiResult<Json<Child>> {
    let now = state.now();
    let mut transaction = lock_account(&state, account_id).await?;
    let saved_child = load_child(&mut transaction, account_id, id, now).await?;
    if saved_child.birth_year != input.birth_year {
        validate_birth_year(input.birth_year, now)?;
    }
    let child = save_child(&mut transaction, account_id, id, input, now).await?;
    photos::delete_unreferenced_photos(&mut transaction, account_id).await?;
    commit_deletion(&state, transaction).await?;
    Ok(Json(child))
}

/// Deletes a child with its characters, creations, story requests and photos.
#[utoipa::path(delete, path = "/children/{id}", responses((status = NO_CONTENT)))]
async fn delete_child(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    let mut transaction = lock_account(&state, account_id).await?;
    let child = load_child(&mut transaction, account_id, id, state.now()).await?;
    delete_child_rows(&mut transaction, account_id, child.id, state.now()).await?;
    commit_deletion(&state, transaction).await?;
    Ok(StatusCode::NO_CONTENT)
}
