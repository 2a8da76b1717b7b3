use chrono::{DateTime, Utc};
use crayonberry_types::{Book, DetailLevel, LearnCategory, LearnOptions, PhotoOptions};
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use sqlx::types::{Json as Jsonb, Text};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::generations::{
    GenerationKind, GenerationStatus, NewGeneration, insert_generation, is_retry_free,
};
use crate::{ApiResult, ErrorCode};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "creation_type", rename_all = "snake_case")]
pub enum CreationType {
    PhotoPage,
    LearnPage,
    StoryBook,
}

/// What a creation is drawn from, beside its detail level, seed and photo.
#[derive(Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum CreationSource {
    PhotoPage { options: PhotoOptions },
    LearnPage { options: LearnOptions, age: u8 },
    StoryBook { book: Book },
}

impl CreationSource {
    fn get_type(&self) -> CreationType {
        match self {
            Self::PhotoPage { .. } => CreationType::PhotoPage,
            Self::LearnPage { .. } => CreationType::LearnPage,
            Self::StoryBook { .. } => CreationType::StoryBook,
        }
    }

    fn get_title(&self) -> String {
        match self {
            Self::PhotoPage { .. } => "Photo page".into(),
            Self::StoryBook { book } => book.title.clone(),
            Self::LearnPage { options, .. } => {
                match (options.category, options.letter, options.number) {
                    (LearnCategory::Letters, Some(letter), _) => format!("Letter {letter}"),
                    (LearnCategory::Letters, ..) => "Letters".into(),
                    (LearnCategory::Numbers, _, Some(number)) => format!("Number {number}"),
                    (LearnCategory::Numbers, ..) => "Numbers & Counting".into(),
                    (LearnCategory::Foods, ..) => "Foods".into(),
                    (LearnCategory::FindAndSeek, ..) => "Find-and-Seek".into(),
                }
            }
        }
    }
}

/// Everything that reproduces a creation's pages.
pub struct CreationParameters {
    pub child_id: Uuid,
    pub source: CreationSource,
    pub detail_level: DetailLevel,
    pub seed: u32,
    pub source_photo_id: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Creation {
    pub id: Uuid,
    pub child_id: Uuid,
    #[serde(rename = "type")]
    pub creation_type: CreationType,
    pub title: String,
    pub status: GenerationStatus,
    pub detail_level: DetailLevel,
    #[schema(required)]
    pub learn_category: Option<LearnCategory>,
    /// Null for other types, and once the photo has been purged.
    #[schema(required)]
    pub source_photo_id: Option<Uuid>,
    pub credit_refunded: bool,
    /// Whether the next retry after a failure costs no credit.
    pub is_retry_free: bool,
    /// Empty until the status is `ready`. The pages and their files never change afterward.
    pub pages: Vec<CreationPage>,
    pub created_at: DateTime<Utc>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreationPage {
    pub page_ref: String,
    /// The story text of a book's page.
    #[schema(required)]
    pub text: Option<String>,
    /// The name of the page document, for `GET /creations/{id}/files/{name}`.
    pub page_file: String,
    /// The name of a PNG of the line art.
    pub thumbnail_file: String,
    /// In page units.
    pub width: u32,
    pub height: u32,
    /// The `updatedAt` of the page's coloring, if it has one.
    #[schema(required)]
    pub coloring_updated_at: Option<DateTime<Utc>>,
    /// The `updatedAt` of the coloring that lost the latest conflict, if there was one.
    #[schema(required)]
    pub replaced_coloring_updated_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Deserialize)]
struct ColoringTimes {
    page_ref: String,
    updated_at: DateTime<Utc>,
    replaced_updated_at: Option<DateTime<Utc>>,
}

fn add_coloring_times(
    mut pages: Vec<CreationPage>,
    colorings: &[ColoringTimes],
) -> Vec<CreationPage> {
    for page in &mut pages {
        if let Some(times) = colorings
            .iter()
            .find(|times| times.page_ref == page.page_ref)
        {
            page.coloring_updated_at = Some(times.updated_at);
            page.replaced_coloring_updated_at = times.replaced_updated_at;
        }
    }
    pages
}

/// Inserts a pending creation that `charge_id` paid for, and enqueues its job.
pub async fn insert_creation(
    connection: &mut PgConnection,
    account_id: Uuid,
    charge_id: Uuid,
    parameters: CreationParameters,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let child_id = parameters.child_id;
    let generation = NewGeneration {
        account_id,
        child_id,
        kind: GenerationKind::Creation,
        charge_id,
    };
    let id = insert_generation(connection, generation, now).await?;
    sqlx::query!(
        "INSERT INTO creations (id, type, title, detail_level, source, seed, source_photo_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        id,
        parameters.source.get_type() as CreationType,
        parameters.source.get_title(),
        parameters.detail_level.to_string(),
        Jsonb(&parameters.source) as _,
        i64::from(parameters.seed),
        parameters.source_photo_id,
    )
    .execute(connection)
    .await?;
    Ok(id)
}

pub async fn load_parameters(
    connection: &mut PgConnection,
    account_id: Uuid,
    creation_id: Uuid,
) -> ApiResult<CreationParameters> {
    let row = sqlx::query!(
        r#"SELECT g.child_id, c.source AS "source: Jsonb<CreationSource>",
                  c.detail_level AS "detail_level: Text<DetailLevel>", c.seed, c.source_photo_id
           FROM creations c JOIN generations g USING (id) WHERE id = $1 AND g.account_id = $2"#,
        creation_id,
        account_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ErrorCode::NotFound)?;
    Ok(CreationParameters {
        child_id: row.child_id,
        source: row.source.0,
        detail_level: row.detail_level.0,
        seed: u32::try_from(row.seed).map_err(anyhow::Error::from)?,
        source_photo_id: row.source_photo_id,
    })
}

/// Returns those of `creation_ids` that the account owns, newest first.
pub async fn load_creations(
    connection: &mut PgConnection,
    account_id: Uuid,
    creation_ids: &[Uuid],
) -> sqlx::Result<Vec<Creation>> {
    sqlx::query!(
        r#"SELECT c.id, g.child_id, c.type AS "creation_type: CreationType", c.title,
                  g.status AS "status: GenerationStatus", g.attempt, g.created_at, c.source_photo_id,
                  c.detail_level AS "detail_level: Text<DetailLevel>",
                  CASE c.type WHEN 'learn_page' THEN c.source -> 'options' -> 'category' END
                      AS "learn_category: Jsonb<LearnCategory>",
                  (SELECT refunded_at IS NOT NULL FROM charges WHERE id = g.charge_id)
                      AS "credit_refunded!",
                  c.pages AS "pages: Jsonb<Vec<CreationPage>>",
                  (SELECT json_agg(json_build_object(
                              'page_ref', page_ref, 'updated_at', updated_at,
                              'replaced_updated_at', replaced_updated_at))
                   FROM colorings WHERE creation_id = c.id) AS "colorings: Jsonb<Vec<ColoringTimes>>"
           FROM creations c JOIN generations g USING (id)
           WHERE g.account_id = $1 AND g.id = ANY($2)
           ORDER BY g.id DESC"#,
        account_id,
        creation_ids,
    )
    .map(|row| Creation {
        id: row.id,
        child_id: row.child_id,
        creation_type: row.creation_type,
        title: row.title,
        status: row.status,
        detail_level: row.detail_level.0,
        learn_category: row.learn_category.map(|category| category.0),
        source_photo_id: row.source_photo_id,
        credit_refunded: row.credit_refunded,
        is_retry_free: is_retry_free(row.attempt),
        pages: add_coloring_times(row.pages.0, &row.colorings.unwrap_or_default()),
        created_at: row.created_at,
    })
    .fetch_all(connection)
    .await
}

pub async fn load_creation(
    connection: &mut PgConnection,
    account_id: Uuid,
    creation_id: Uuid,
) -> ApiResult<Creation> {
    let mut creations = load_creations(connection, account_id, &[creation_id]).await?;
    Ok(creations.pop().ok_or(ErrorCode::NotFound)?)
}

/// Returns the pages of a creation that the account owns, without their coloring times.
pub async fn load_pages(
    connection: &mut PgConnection,
    account_id: Uuid,
    creation_id: Uuid,
) -> ApiResult<Vec<CreationPage>> {
    let pages = sqlx::query_scalar!(
        r#"SELECT c.pages AS "pages: Jsonb<Vec<CreationPage>>"
           FROM creations c JOIN generations g USING (id) WHERE id = $1 AND g.account_id = $2"#,
        creation_id,
        account_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(pages.ok_or(ErrorCode::NotFound)?.0)
}
