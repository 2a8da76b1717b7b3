use chrono::{DateTime, Utc};
use crayonberry_types::{Book, DetailLevel};
use serde::Serialize;
use sqlx::PgConnection;
use sqlx::types::{Json as Jsonb, Text};
use utoipa::ToSchema;
use uuid::Uuid;

use super::prompt::CHILD_HERO_REF;
use crate::generations::{GenerationStatus, is_retry_free};
use crate::{ApiResult, ErrorCode};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryRequest {
    pub id: Uuid,
    pub child_id: Uuid,
    /// `child`, or the id of one of the child's characters.
    pub hero_ref: String,
    #[schema(required)]
    pub theme_id: Option<String>,
    /// Null for a theme.
    #[schema(required)]
    pub prompt: Option<String>,
    pub status: GenerationStatus,
    /// The reading level and the level of the illustrations.
    pub detail_level: DetailLevel,
    /// Three once the status is `ready`, and none before.
    pub outlines: Vec<StoryOutline>,
    #[schema(required)]
    pub chosen_index: Option<i32>,
    /// The book of the chosen outline.
    #[schema(required)]
    pub creation_id: Option<Uuid>,
    pub credit_refunded: bool,
    /// Whether the next retry after a failure costs no credit.
    pub is_retry_free: bool,
    pub created_at: DateTime<Utc>,
    #[serde(skip)]
    pub books: Vec<Book>,
    #[serde(skip)]
    pub charge_id: Uuid,
}

/// Its cover picture is at `GET /stories/{id}/covers/{index}`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StoryOutline {
    title: String,
    summary: String,
    page_count: usize,
}

pub fn get_cover_file_name(index: usize) -> String {
    format!("cover-{index}.png")
}

/// Returns those of `request_ids` that the account owns, newest first.
pub async fn load_story_requests(
    connection: &mut PgConnection,
    account_id: Uuid,
    request_ids: &[Uuid],
) -> sqlx::Result<Vec<StoryRequest>> {
    sqlx::query!(
        r#"SELECT s.id, g.child_id, s.hero_character_id, s.theme_id, s.prompt, s.chosen_index,
                  s.creation_id, s.detail_level AS "detail_level: Text<DetailLevel>",
                  s.books AS "books: Jsonb<Vec<Book>>", g.status AS "status: GenerationStatus",
                  g.attempt, g.charge_id, g.created_at,
                  charges.refunded_at IS NOT NULL AS "credit_refunded!"
           FROM story_requests s
           JOIN generations g ON g.id = s.id
           JOIN charges ON charges.id = g.charge_id
           WHERE g.account_id = $1 AND g.id = ANY($2)
           ORDER BY g.id DESC"#,
        account_id,
        request_ids,
    )
    .map(|row| StoryRequest {
        id: row.id,
        child_id: row.child_id,
        hero_ref: row
            .hero_character_id
            .map_or(CHILD_HERO_REF.into(), |id| id.to_string()),
        prompt: row.theme_id.is_none().then_some(row.prompt),
        theme_id: row.theme_id,
        status: row.status,
        detail_level: row.detail_level.0,
        outlines: row.books.iter().map(create_outline).collect(),
        chosen_index: row.chosen_index,
        creation_id: row.creation_id,
        credit_refunded: row.credit_refunded,
        is_retry_free: is_retry_free(row.attempt),
        created_at: row.created_at,
        books: row.books.0,
        charge_id: row.charge_id,
    })
    .fetch_all(connection)
    .await
}

fn create_outline(book: &Book) -> StoryOutline {
    StoryOutline {
        title: book.title.clone(),
        summary: book.summary.clone(),
        page_count: book.pages.len(),
    }
}

pub async fn load_story_request(
    connection: &mut PgConnection,
    account_id: Uuid,
    request_id: Uuid,
) -> ApiResult<StoryRequest> {
    let mut requests = load_story_requests(connection, account_id, &[request_id]).await?;
    Ok(requests.pop().ok_or(ErrorCode::NotFound)?)
}
