//! Turns the parent's idea into the generator's input, and checks it before a credit is spent.

use std::ops::RangeInclusive;

use axum::Json;
use axum::extract::{Path, State};
use crayonberry_types::{
    PromptRejection, PromptReview, SavedCharacter, StoryInput, WordDefinition,
};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::auth::{Session, SessionConnection};
use crate::children::{Child, load_child};
use crate::text::normalize_text;
use crate::{ApiError, ApiResult, AppState, ErrorCode};

pub const CHILD_HERO_REF: &str = "child";
const PROMPT_LENGTH_RANGE: RangeInclusive<usize> = 10..=300;
const DEFINED_WORD_LENGTH_RANGE: RangeInclusive<usize> = 1..=300;
const MAX_DEFINITION_COUNT: usize = 50;
const RECENT_PROMPT_COUNT: i64 = 10;

/// Exactly one of `themeId` and `prompt` is given.
#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryRequestInput {
    pub child_id: Uuid,
    /// `child`, or the id of one of the child's characters.
    hero_ref: String,
    pub theme_id: Option<String>,
    #[schema(min_length = 10, max_length = 300)]
    prompt: Option<String>,
    /// The parent's answers about the `unknownWords` of a check.
    #[serde(default)]
    word_definitions: Vec<WordDefinition>,
}

/// A validated idea. The prompt of a theme is its seed prompt.
pub struct StoryIdea {
    pub hero_character_id: Option<Uuid>,
    pub prompt: String,
    pub word_definitions: Vec<WordDefinition>,
}

impl StoryIdea {
    pub fn to_story_input(&self, child: &Child) -> StoryInput {
        let characters = child.characters.iter().map(|character| SavedCharacter {
            id: character.id.to_string(),
            name: character.name.clone(),
            kind: character.kind,
            description: character.description.clone(),
        });
        StoryInput {
            child_name: child.name.clone(),
            child_age: child.get_content_age(),
            child_pronouns: child.pronouns,
            child_appearance: child.appearance,
            characters: characters.collect(),
            hero_character_id: self.hero_character_id.map(|id| id.to_string()),
            prompt: self.prompt.clone(),
            word_definitions: self.word_definitions.clone(),
        }
    }
}

impl StoryRequestInput {
    /// Validates the input, and returns it with the parser's review. Reviews are rate-limited.
    pub async fn review(
        &self,
        state: &AppState,
        account_id: Uuid,
    ) -> ApiResult<(StoryIdea, PromptReview)> {
        let child = load_child(
            &mut *state.pool.acquire().await?,
            account_id,
            self.child_id,
            state.now(),
        )
        .await?;
        let idea = StoryIdea {
            hero_character_id: self.resolve_hero(&child)?,
            prompt: self.resolve_prompt(state)?,
            word_definitions: self.normalize_definitions()?,
        };
        state
            .settings
            .rate_limits
            .prompt_checks_per_account
            .count_request(state, account_id)
            .await?;
        let review = state
            .generator
            .review_prompt(idea.to_story_input(&child))
            .await?;
        Ok((idea, review))
    }

    fn resolve_hero(&self, child: &Child) -> ApiResult<Option<Uuid>> {
        if self.hero_ref == CHILD_HERO_REF {
            return Ok(None);
        }
        match child
            .characters
            .iter()
            .find(|character| character.id.to_string() == self.hero_ref)
        {
            Some(character) => Ok(Some(character.id)),
            None => Err(ApiError::invalid_field(
                "heroRef",
                "That hero is no longer in this profile.",
            )),
        }
    }

    fn resolve_prompt(&self, state: &AppState) -> ApiResult<String> {
        match (&self.theme_id, &self.prompt) {
            (None, Some(prompt)) => normalize_text("prompt", prompt, PROMPT_LENGTH_RANGE),
            (Some(theme_id), None) => state
                .generator
                .find_theme(theme_id)
                .map(|theme| theme.seed_prompt.clone())
                .ok_or_else(|| {
                    ApiError::invalid_field("themeId", "That theme is no longer available.")
                }),
            _ => Err(ApiError::invalid_field(
                "prompt",
                "Give exactly one of themeId and prompt.",
            )),
        }
    }

    fn normalize_definitions(&self) -> ApiResult<Vec<WordDefinition>> {
        if self.word_definitions.len() > MAX_DEFINITION_COUNT {
            let message = format!("Give at most {MAX_DEFINITION_COUNT} wordDefinitions.");
            return Err(ApiError::invalid_field("wordDefinitions", message));
        }
        let normalize_definition = |definition: &WordDefinition| {
            let word = normalize_text(
                "wordDefinitions",
                &definition.word,
                DEFINED_WORD_LENGTH_RANGE,
            )?;
            Ok(WordDefinition {
                word,
                category: definition.category,
            })
        };
        self.word_definitions
            .iter()
            .map(normalize_definition)
            .collect()
    }
}

pub fn create_rejection_error(rejection: PromptRejection) -> ApiError {
    match rejection {
        PromptRejection::UnsafeContent => ErrorCode::PromptRefused.into(),
        PromptRejection::PersonalDetails => ApiError::new(
            ErrorCode::PromptRefused,
            "Let's try a different idea, without personal details like an address or phone number.",
        ),
        PromptRejection::NothingUsable => ErrorCode::PromptNeedsClarification.into(),
        PromptRejection::NotEnglish => ApiError::new(
            ErrorCode::PromptNeedsClarification,
            "Please write the idea in English.",
        ),
    }
}

/// Shows what is understood of an idea, for free. A refusal is a status here, not an error.
#[utoipa::path(post, path = "/stories/check", responses((status = OK, body = PromptReview)))]
pub async fn check_prompt(
    State(state): State<AppState>,
    session: Session,
    Json(input): Json<StoryRequestInput>,
) -> ApiResult<Json<PromptReview>> {
    let (_, review) = input.review(&state, session.account_id).await?;
    Ok(Json(review))
}

/// Lists the ten latest distinct prompts that were written for a child, newest first.
#[utoipa::path(get, path = "/children/{id}/recent-prompts", responses((status = OK, body = Vec<String>)))]
pub async fn list_recent_prompts(
    State(state): State<AppState>,
    SessionConnection {
        account_id,
        mut connection,
    }: SessionConnection,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Vec<String>>> {
    let child = load_child(&mut connection, account_id, id, state.now()).await?;
    let prompts = sqlx::query_scalar!(
        "SELECT s.prompt FROM story_requests s JOIN generations g USING (id)
         WHERE g.child_id = $1 AND s.theme_id IS NULL
         GROUP BY s.prompt ORDER BY max(g.created_at) DESC LIMIT $2",
        child.id,
        RECENT_PROMPT_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    Ok(Json(prompts))
}
