//! The routes that spend a page credit.

use axum::Json;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use chrono::{DateTime, Utc};
use crayonberry_types::{DetailLevel, LearnOptions, PhotoOptions};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{
    Creation, CreationParameters, CreationSource, CreationType, insert_creation, load_creation,
    load_parameters,
};
use crate::accounts::lock_account;
use crate::auth::Session;
use crate::children::{get_typical_age, load_child};
use crate::database::Transaction;
use crate::generations::idempotency::IdempotencyKey;
use crate::generations::retry_generation;
use crate::ledger::{CreditKind, charge_credit};
use crate::photos::{SOURCE_PHOTO_LIFETIME, mark_photo_used, validate_photo_options};
use crate::{ApiError, ApiResult, AppState, ErrorCode};

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum CreationInput {
    #[serde(rename_all = "camelCase")]
    PhotoPage {
        child_id: Uuid,
        photo_id: Uuid,
        /// The child's default level when absent.
        detail_level: Option<DetailLevel>,
        options: Option<PhotoOptions>,
        /// The seed of the preview. Random when absent.
        seed: Option<u32>,
    },
    #[serde(rename_all = "camelCase")]
    LearnPage {
        child_id: Uuid,
        options: LearnOptions,
    },
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RegenerationInput {
    /// The original's level when absent.
    detail_level: Option<DetailLevel>,
}

type CreationResponse = (StatusCode, Json<Creation>);

async fn commit_creation(
    mut transaction: Transaction,
    account_id: Uuid,
    id: Uuid,
) -> ApiResult<CreationResponse> {
    let creation = load_creation(&mut transaction, account_id, id).await?;
    transaction.commit().await?;
    Ok((StatusCode::ACCEPTED, Json(creation)))
}

fn normalize_learn_options(mut options: LearnOptions) -> ApiResult<LearnOptions> {
    options.letter = options.letter.map(|letter| letter.to_ascii_uppercase());
    if options
        .letter
        .is_some_and(|letter| !letter.is_ascii_uppercase())
    {
        return Err(ApiError::invalid_field(
            "options",
            "Pick a letter from A to Z.",
        ));
    }
    if options
        .number
        .is_some_and(|number| !(1..=20).contains(&number))
    {
        return Err(ApiError::invalid_field(
            "options",
            "Pick a number from 1 to 20.",
        ));
    }
    Ok(options)
}

async fn resolve_input(
    state: &AppState,
    connection: &mut PgConnection,
    account_id: Uuid,
    input: CreationInput,
) -> ApiResult<CreationParameters> {
    let (CreationInput::PhotoPage { child_id, .. } | CreationInput::LearnPage { child_id, .. }) =
        input;
    let child = load_child(connection, account_id, child_id, state.now()).await?;
    Ok(match input {
        CreationInput::PhotoPage {
            photo_id,
            detail_level,
            options,
            seed,
            ..
        } => {
            let options = options.unwrap_or_default();
            validate_photo_options(state, &options)?;
            CreationParameters {
                child_id,
                source: CreationSource::PhotoPage { options },
                detail_level: detail_level.unwrap_or(child.default_detail_level),
                seed: seed.unwrap_or_else(rand::random),
                source_photo_id: Some(photo_id),
            }
        }
        CreationInput::LearnPage { options, .. } => CreationParameters {
            child_id,
            source: CreationSource::LearnPage {
                options: normalize_learn_options(options)?,
                age: child.get_content_age(),
            },
            detail_level: child.default_detail_level,
            seed: rand::random(),
            source_photo_id: None,
        },
    })
}

async fn start_page(
    connection: &mut PgConnection,
    account_id: Uuid,
    parameters: CreationParameters,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    if let Some(photo_id) = parameters.source_photo_id {
        mark_photo_used(
            connection,
            account_id,
            photo_id,
            Some(now + SOURCE_PHOTO_LIFETIME),
        )
        .await?;
    }
    let charge_id = charge_credit(connection, account_id, CreditKind::Page, now).await?;
    insert_creation(connection, account_id, charge_id, parameters, now).await
}

/// Charges one page credit, and starts a photo page or a learning page.
#[utoipa::path(post, path = "/creations", params(IdempotencyKey), responses((status = ACCEPTED, body = Creation)))]
pub async fn create_creation(
    State(state): State<AppState>,
    Session { account_id }: Session,
    key: IdempotencyKey,
    Json(input): Json<CreationInput>,
) -> ApiResult<CreationResponse> {
    let request = key.bind(account_id, &input)?;
    let mut transaction = lock_account(&state, account_id).await?;
    if let Some(id) = request.find_result(&mut transaction).await? {
        return commit_creation(transaction, account_id, id).await;
    }
    let parameters = resolve_input(&state, &mut transaction, account_id, input).await?;
    let id = start_page(&mut transaction, account_id, parameters, state.now()).await?;
    request.record_result(&mut transaction, id).await?;
    commit_creation(transaction, account_id, id).await
}

/// Charges one page credit, and starts a new page from the same source with a new seed. The
/// original and its coloring stay.
#[utoipa::path(
    post, path = "/creations/{id}/regenerate", params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = ACCEPTED, body = Creation))
)]
pub async fn regenerate_creation(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    key: IdempotencyKey,
    Json(input): Json<RegenerationInput>,
) -> ApiResult<CreationResponse> {
    let request = key.bind(account_id, &input)?;
    let mut transaction = lock_account(&state, account_id).await?;
    if let Some(new_id) = request.find_result(&mut transaction).await? {
        return commit_creation(transaction, account_id, new_id).await;
    }

    let mut parameters = load_parameters(&mut transaction, account_id, id).await?;
    let detail_level = input.detail_level.unwrap_or(parameters.detail_level);
    match &mut parameters.source {
        CreationSource::StoryBook { .. } => {
            return Err(ApiError::new(
                ErrorCode::InvalidState,
                "A storybook can't be made again.",
            ));
        }
        CreationSource::PhotoPage { .. } if parameters.source_photo_id.is_none() => {
            return Err(ErrorCode::SourcePhotoPurged.into());
        }
        CreationSource::LearnPage { age, .. } if DetailLevel::from_age(*age) != detail_level => {
            *age = get_typical_age(detail_level);
        }
        _ => {}
    }
    parameters.detail_level = detail_level;
    parameters.seed = rand::random();

    let new_id = start_page(&mut transaction, account_id, parameters, state.now()).await?;
    request.record_result(&mut transaction, new_id).await?;
    commit_creation(transaction, account_id, new_id).await
}

/// Starts a failed creation again. It costs a credit unless `isRetryFree` is true.
#[utoipa::path(
    post, path = "/creations/{id}/retry", params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = ACCEPTED, body = Creation))
)]
pub async fn retry_creation(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    key: IdempotencyKey,
) -> ApiResult<CreationResponse> {
    let request = key.bind(account_id, &())?;
    let mut transaction = lock_account(&state, account_id).await?;
    let creation = load_creation(&mut transaction, account_id, id).await?;
    if request.find_result(&mut transaction).await?.is_none() {
        if creation.creation_type == CreationType::PhotoPage {
            let photo_id = creation
                .source_photo_id
                .ok_or(ErrorCode::SourcePhotoPurged)?;
            let keep_until = state.now() + SOURCE_PHOTO_LIFETIME;
            mark_photo_used(&mut transaction, account_id, photo_id, Some(keep_until)).await?;
        }
        retry_generation(&mut transaction, account_id, id, state.now()).await?;
        request.record_result(&mut transaction, id).await?;
    }
    commit_creation(transaction, account_id, id).await
}
