//! The routes that start a story request or its book.

use std::time::Duration;

use axum::Json;
use axum::extract::{Path, State};
use axum::http::StatusCode;
use crayonberry_types::{PromptRejection, PromptStatus};
use serde::Deserialize;
use sqlx::PgConnection;
use sqlx::types::Json as Jsonb;
use tokio::sync::broadcast::Receiver;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{StoryRequest, load_story_request};
use super::prompt::{StoryIdea, StoryRequestInput, create_rejection_error};
use crate::accounts::lock_account;
use crate::auth::Session;
use crate::children::load_child;
use crate::creations::{
    Creation, CreationParameters, CreationSource, insert_creation, load_creation,
};
use crate::events::AccountEvent;
use crate::generations::idempotency::IdempotencyKey;
use crate::generations::{
    GenerationKind, GenerationStatus, NewGeneration, insert_generation, retry_generation,
};
use crate::ledger::{CreditKind, charge_credit};
use crate::{ApiError, ApiResult, AppState, ErrorCode};

/// How long `POST /stories` waits for the outlines before it answers without them.
const OUTLINE_WAIT_TIMEOUT: Duration = Duration::from_secs(3);

/// Checks the idea, charges one story credit, and returns the request with its three outlines. If
/// they take over three seconds, the status is still `pending` or `generating`, and the client polls.
#[utoipa::path(post, path = "/stories", params(IdempotencyKey), responses((status = CREATED, body = StoryRequest)))]
pub async fn create_story_request(
    State(state): State<AppState>,
    Session { account_id }: Session,
    key: IdempotencyKey,
    Json(input): Json<StoryRequestInput>,
) -> ApiResult<(StatusCode, Json<StoryRequest>)> {
    let request = key.bind(account_id, &input)?;
    let (idea, review) = input.review(&state, account_id).await?;
    if review.status != PromptStatus::Accepted {
        let rejection = review.rejection.unwrap_or(PromptRejection::NothingUsable);
        return Err(create_rejection_error(rejection).with_field("prompt"));
    }

    let mut transaction = lock_account(&state, account_id).await?;
    let id = if let Some(id) = request.find_result(&mut transaction).await? {
        transaction.commit().await?;
        id
    } else {
        let id = insert_story_request(&state, &mut transaction, account_id, input, idea).await?;
        request.record_result(&mut transaction, id).await?;
        let events = state.events.subscribe();
        transaction.commit().await?;
        // On a timeout the response carries the unfinished status.
        let _ = tokio::time::timeout(OUTLINE_WAIT_TIMEOUT, wait_until_finished(events, id)).await;
        id
    };
    let story_request =
        load_story_request(&mut *state.pool.acquire().await?, account_id, id).await?;
    Ok((StatusCode::CREATED, Json(story_request)))
}

async fn insert_story_request(
    state: &AppState,
    connection: &mut PgConnection,
    account_id: Uuid,
    input: StoryRequestInput,
    idea: StoryIdea,
) -> ApiResult<Uuid> {
    let now = state.now();
    let child = load_child(connection, account_id, input.child_id, now).await?;
    let generation = NewGeneration {
        account_id,
        child_id: child.id,
        kind: GenerationKind::StoryRequest,
        charge_id: charge_credit(connection, account_id, CreditKind::Story, now).await?,
    };
    let id = insert_generation(connection, generation, now).await?;
    sqlx::query!(
        "INSERT INTO story_requests (id, hero_character_id, theme_id, prompt, word_definitions, detail_level)
         VALUES ($1, $2, $3, $4, $5, $6)",
        id,
        idea.hero_character_id,
        input.theme_id,
        idea.prompt,
        Jsonb(idea.word_definitions) as _,
        child.default_detail_level.to_string(),
    )
    .execute(connection)
    .await?;
    Ok(id)
}

async fn wait_until_finished(mut events: Receiver<AccountEvent>, generation_id: Uuid) {
    while let Ok(AccountEvent { event, .. }) = events.recv().await {
        if event.id == generation_id && event.status.is_none_or(GenerationStatus::is_finished) {
            return;
        }
    }
}

/// Starts a failed story request again. It costs a credit unless `isRetryFree` is true.
#[utoipa::path(
    post, path = "/stories/{id}/retry", params(("id" = Uuid, Path), IdempotencyKey),
    responses((status = ACCEPTED, body = StoryRequest))
)]
pub async fn retry_story_request(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    key: IdempotencyKey,
) -> ApiResult<(StatusCode, Json<StoryRequest>)> {
    let request = key.bind(account_id, &())?;
    let mut transaction = lock_account(&state, account_id).await?;
    let mut story_request = load_story_request(&mut transaction, account_id, id).await?;
    if request.find_result(&mut transaction).await?.is_none() {
        retry_generation(&mut transaction, account_id, id, state.now()).await?;
        request.record_result(&mut transaction, id).await?;
        story_request = load_story_request(&mut transaction, account_id, id).await?;
    }
    transaction.commit().await?;
    Ok((StatusCode::ACCEPTED, Json(story_request)))
}

#[derive(Deserialize, ToSchema)]
pub struct OutlineChoice {
    #[schema(maximum = 2)]
    index: u8,
}

/// Chooses an outline, for free, and starts its illustrations. Choosing the same outline again
/// returns the same book, and choosing another one fails with `storyAlreadyChosen`.
#[utoipa::path(post, path = "/stories/{id}/choose", responses((status = ACCEPTED, body = Creation)))]
pub async fn choose_outline(
    State(state): State<AppState>,
    Session { account_id }: Session,
    Path(id): Path<Uuid>,
    Json(choice): Json<OutlineChoice>,
) -> ApiResult<(StatusCode, Json<Creation>)> {
    let mut transaction = lock_account(&state, account_id).await?;
    let request = load_story_request(&mut transaction, account_id, id).await?;
    let creation_id = match request.chosen_index.zip(request.creation_id) {
        Some((index, creation_id)) if index == i32::from(choice.index) => creation_id,
        Some(_) => return Err(ErrorCode::StoryAlreadyChosen.into()),
        None => start_book(&state, &mut transaction, account_id, request, choice.index).await?,
    };
    let creation = load_creation(&mut transaction, account_id, creation_id).await?;
    transaction.commit().await?;
    Ok((StatusCode::ACCEPTED, Json(creation)))
}

async fn start_book(
    state: &AppState,
    connection: &mut PgConnection,
    account_id: Uuid,
    request: StoryRequest,
    index: u8,
) -> ApiResult<Uuid> {
    if request.status != GenerationStatus::Ready {
        return Err(ApiError::new(
            ErrorCode::InvalidState,
            "These adventures aren't ready yet.",
        ));
    }
    let book = request
        .books
        .into_iter()
        .nth(index.into())
        .ok_or_else(|| ApiError::invalid_field("index", "index must be 0, 1 or 2."))?;
    let parameters = CreationParameters {
        child_id: request.child_id,
        source: CreationSource::StoryBook { book },
        detail_level: request.detail_level,
        seed: rand::random(),
        source_photo_id: None,
    };
    // The book shares the request's charge, so a failure of either refunds the one credit once.
    let creation_id = insert_creation(
        connection,
        account_id,
        request.charge_id,
        parameters,
        state.now(),
    )
    .await?;
    sqlx::query!(
        "UPDATE story_requests SET chosen_index = $2, creation_id = $3 WHERE id = $1",
        request.id,
        i32::from(index),
        creation_id,
    )
    .execute(connection)
    .await?;
    Ok(creation_id)
}
