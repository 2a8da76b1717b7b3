//! The interface between the server and the code that draws and writes.

mod local;

use async_trait::async_trait;
use axum::body::Bytes;
use crayonberry_page::Page;
use crayonberry_types::{
    Appearance, Book, DetailLevel, LearnCategory, LearnOptions, PhotoOptions, PhotoSubject,
    PhotoWarning, PromptRejection, PromptReview, Scene, StoryInput, Theme,
};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub use self::local::LocalGenerator;
use crate::ApiResult;

/// Sharp in a two-column grid on a phone with three pixels per point.
const THUMBNAIL_WIDTH_PIXELS: u32 = 540;

/// Implementations keep CPU-bound work off the async runtime's threads. Errors are logged, so they
/// must not quote a name or a prompt.
#[async_trait]
pub trait Generator: Send + Sync {
    /// Checks an upload and re-encodes it without its metadata.
    async fn import_photo(&self, upload: Bytes) -> ApiResult<ImportedPhoto>;

    /// Draws the page that `draw_pages` gives for the same input, small and watermarked.
    async fn preview_photo(&self, input: PhotoPageInput) -> anyhow::Result<Preview>;

    async fn draw_pages(
        &self,
        account_id: Uuid,
        input: PagesInput,
    ) -> anyhow::Result<Vec<DrawnPage>>;

    async fn write_books(&self, account_id: Uuid, input: BooksInput) -> anyhow::Result<[Book; 3]>;

    /// Returns a PNG of each scene. A cover is never colored, so it has no page document.
    async fn draw_covers(&self, input: ScenesInput) -> anyhow::Result<Vec<Vec<u8>>>;

    async fn review_prompt(&self, input: StoryInput) -> anyhow::Result<PromptReview>;

    async fn check_safety(&self, text: String) -> anyhow::Result<Option<PromptRejection>>;

    /// Returns a PNG.
    async fn draw_picture(&self, picture: Picture) -> anyhow::Result<Bytes>;

    fn list_themes(&self) -> &[Theme];

    fn list_backgrounds(&self) -> &[Background];

    fn find_theme(&self, id: &str) -> Option<&Theme> {
        self.list_themes().iter().find(|theme| theme.id == id)
    }

    fn has_background(&self, id: &str) -> bool {
        self.list_backgrounds()
            .iter()
            .any(|background| background.id == id)
    }
}

pub struct ImportedPhoto {
    pub jpeg: Vec<u8>,
    pub width: u32,
    pub height: u32,
}

pub struct SourcePhoto {
    pub id: Uuid,
    pub jpeg: Vec<u8>,
}

pub struct PhotoPageInput {
    pub photo: SourcePhoto,
    pub level: DetailLevel,
    pub options: PhotoOptions,
    pub seed: u64,
}

pub struct Preview {
    pub png: Vec<u8>,
    pub width: u32,
    pub height: u32,
    pub subject: PhotoSubject,
    pub warnings: Vec<PhotoWarning>,
}

/// The photo from which a saved character's cut-out is drawn.
pub struct CharacterPhoto {
    pub character_id: Uuid,
    pub subject: PhotoSubject,
    pub photo: SourcePhoto,
}

pub struct ScenesInput {
    pub scenes: Vec<Scene>,
    pub level: DetailLevel,
    pub character_photos: Vec<CharacterPhoto>,
    pub seed: u64,
}

pub enum PagesInput {
    Photo(PhotoPageInput),
    Learn {
        options: LearnOptions,
        age: u8,
        seed: u64,
    },
    /// One page per scene.
    Scenes(ScenesInput),
}

pub struct DrawnPage {
    /// The page document.
    pub json: Vec<u8>,
    pub thumbnail_png: Vec<u8>,
    /// In page units.
    pub width: u32,
    pub height: u32,
}

impl DrawnPage {
    pub fn from_page(page: &Page) -> anyhow::Result<Self> {
        Ok(Self {
            json: serde_json::to_vec(page)?,
            thumbnail_png: page.render_png(THUMBNAIL_WIDTH_PIXELS)?,
            width: page.width,
            height: page.height,
        })
    }
}

pub struct BooksInput {
    pub story: StoryInput,
    /// The passages of the child's latest books, oldest first.
    pub recent_passage_ids: Vec<String>,
    pub seed: u64,
}

/// A picture of bundled artwork.
#[derive(Clone, PartialEq, Eq, Hash)]
pub enum Picture {
    Portrait(Appearance),
    Background { id: String },
    Prop { id: String },
    LearnSample { category: LearnCategory, age: u8 },
}

/// A drawn background that a photo page can use.
#[derive(Clone, Serialize, ToSchema)]
pub struct Background {
    pub id: String,
    pub title: String,
}
