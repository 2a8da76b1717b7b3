use std::sync::{LazyLock, Mutex};

use async_trait::async_trait;
use axum::body::Bytes;
use crayonberry_page::{Drawing, Fill, Page, Shape};
use crayonberry_server::ApiResult;
use crayonberry_server::generator::{
    Background, BooksInput, DrawnPage, Generator, ImportedPhoto, PagesInput, PhotoPageInput,
    Picture, Preview, ScenesInput,
};
use crayonberry_types::{
    Actor, Book, BookPage, PhotoSubject, PromptRejection, PromptReview, PromptStatus, Scene,
    StoryInput, Theme,
};
use kurbo::BezPath;
use uuid::Uuid;

/// The fake refuses any text that contains this word.
pub const UNSAFE_WORD: &str = "murder";
pub const BOOK_PAGE_COUNT: usize = 8;

static HOUSE_PAGE: LazyLock<Page> = LazyLock::new(|| {
    let outline = "M40 40H960V1360H40Z M200 650H800V1150H200Z M140 650L500 280L860 650Z M420 1150V880H580V1150";
    let shapes = vec![Shape::new(
        BezPath::from_svg(outline).unwrap(),
        Fill::None,
        12.0,
    )];
    Drawing {
        width: 1000.0,
        height: 1400.0,
        shapes,
    }
    .to_page()
});

/// Returns fixed line art and three fixed outlines, and records the inputs of its jobs.
pub struct FakeGenerator {
    pub pages_inputs: Mutex<Vec<PagesInput>>,
    pub books_inputs: Mutex<Vec<BooksInput>>,
    themes: Vec<Theme>,
    backgrounds: Vec<Background>,
}

impl Default for FakeGenerator {
    fn default() -> Self {
        Self {
            pages_inputs: Mutex::default(),
            books_inputs: Mutex::default(),
            themes: vec![Theme {
                id: "space-mission".into(),
                title: "Space mission".into(),
                age_min: 2,
                age_max: 12,
                seed_prompt: "a rocket trip to the moon".into(),
                keywords: vec!["rocket".into()],
                prop_id: "rocket-ship".into(),
            }],
            backgrounds: vec![Background {
                id: "meadow".into(),
                title: "Meadow".into(),
            }],
        }
    }
}

fn create_book(story: &StoryInput, book_index: usize) -> Book {
    let hero = Actor {
        character_id: story.hero_character_id.clone(),
        ..Actor::default()
    };
    let scene = Scene {
        background_id: "meadow".into(),
        actors: vec![hero],
        ..Scene::default()
    };
    let pages = (0..BOOK_PAGE_COUNT).map(|page_index| BookPage {
        text: format!("{} took step {}.", story.child_name, page_index + 1),
        scene: scene.clone(),
        passage_id: format!("passage-{book_index}-{page_index}"),
    });
    Book {
        title: format!("Adventure {}", book_index + 1),
        summary: format!("A story about {}.", story.prompt),
        pages: pages.collect(),
        cover: scene,
    }
}

#[async_trait]
impl Generator for FakeGenerator {
    async fn import_photo(&self, upload: Bytes) -> ApiResult<ImportedPhoto> {
        Ok(ImportedPhoto {
            jpeg: upload.to_vec(),
            width: 1536,
            height: 1024,
        })
    }

    async fn preview_photo(&self, _: PhotoPageInput) -> anyhow::Result<Preview> {
        let png = HOUSE_PAGE.render_png(500)?;
        Ok(Preview {
            png,
            width: 500,
            height: 700,
            subject: PhotoSubject::Scene,
            warnings: Vec::new(),
        })
    }

    async fn draw_pages(&self, _: Uuid, input: PagesInput) -> anyhow::Result<Vec<DrawnPage>> {
        let page_count = match &input {
            PagesInput::Scenes(input) => input.scenes.len(),
            _ => 1,
        };
        self.pages_inputs.lock().unwrap().push(input);
        (0..page_count)
            .map(|_| DrawnPage::from_page(&HOUSE_PAGE))
            .collect()
    }

    async fn write_books(&self, _: Uuid, input: BooksInput) -> anyhow::Result<[Book; 3]> {
        let books = std::array::from_fn(|index| create_book(&input.story, index));
        self.books_inputs.lock().unwrap().push(input);
        Ok(books)
    }

    async fn draw_covers(&self, input: ScenesInput) -> anyhow::Result<Vec<Vec<u8>>> {
        Ok(vec![HOUSE_PAGE.render_png(100)?; input.scenes.len()])
    }

    async fn review_prompt(&self, input: StoryInput) -> anyhow::Result<PromptReview> {
        let (status, rejection) = if input.prompt.contains(UNSAFE_WORD) {
            (PromptStatus::Refused, Some(PromptRejection::UnsafeContent))
        } else if !input.prompt.contains(char::is_alphabetic) {
            (
                PromptStatus::NeedsClarification,
                Some(PromptRejection::NothingUsable),
            )
        } else {
            (PromptStatus::Accepted, None)
        };
        Ok(PromptReview {
            status,
            rejection,
            topics: Vec::new(),
            exclusions: Vec::new(),
            unknown_words: Vec::new(),
            approximations: Vec::new(),
            unused_phrases: Vec::new(),
        })
    }

    async fn check_safety(&self, text: String) -> anyhow::Result<Option<PromptRejection>> {
        Ok(text
            .contains(UNSAFE_WORD)
            .then_some(PromptRejection::UnsafeContent))
    }

    async fn draw_picture(&self, _: Picture) -> anyhow::Result<Bytes> {
        Ok(HOUSE_PAGE.render_png(400)?.into())
    }

    fn list_themes(&self) -> &[Theme] {
        &self.themes
    }

    fn list_backgrounds(&self) -> &[Background] {
        &self.backgrounds
    }
}
