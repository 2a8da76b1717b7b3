//! Runs the generator crates in this process, on a bounded number of threads.

mod analysis_cache;
mod drawing;
mod thread_pool;
mod watermark;

use std::sync::Arc;

use async_trait::async_trait;
use axum::body::Bytes;
use crayonberry_generate::{generate_books, generate_review};
use crayonberry_illustration::list_photo_backgrounds;
use crayonberry_photo::{PhotoError, decode_photo};
use crayonberry_types::{
    Book, DetailLevel, PromptRejection, PromptReview, Scene, StoryInput, Theme,
};
use futures_util::future::try_join_all;
use moka::sync::Cache;
use uuid::Uuid;

use self::analysis_cache::AnalysisCache;
use self::drawing::{
    Cutouts, draw_book_page, draw_cover, draw_cutouts, draw_learn_page, draw_photo_page,
    draw_preview, render_picture,
};
use self::thread_pool::{Priority, ThreadPool};
use super::{
    Background, BooksInput, DrawnPage, Generator, ImportedPhoto, PagesInput, PhotoPageInput,
    Picture, Preview, ScenesInput,
};
use crate::{ApiError, ApiResult, ErrorCode};

/// Prompt checks and pictures take milliseconds, and have their own threads so as not to wait for pages.
const SHORT_TASK_CONCURRENCY: usize = 2;

pub struct LocalGenerator {
    long_tasks: ThreadPool,
    short_tasks: ThreadPool,
    analyses: AnalysisCache,
    /// The set of pictures is finite and small, so none is evicted.
    pictures: Cache<Picture, Bytes>,
    backgrounds: Vec<Background>,
}

impl LocalGenerator {
    /// At most `concurrency` uploads, previews and jobs use a core at a time.
    pub fn new(concurrency: usize) -> Self {
        let backgrounds = list_photo_backgrounds()
            .into_iter()
            .map(|background| Background {
                id: background.id.into(),
                title: background.name.into(),
            });
        Self {
            long_tasks: ThreadPool::new(concurrency, Priority::Low),
            short_tasks: ThreadPool::new(SHORT_TASK_CONCURRENCY, Priority::Normal),
            analyses: AnalysisCache::start(),
            pictures: Cache::builder().build(),
            backgrounds: backgrounds.collect(),
        }
    }

    /// Calls `draw` for each scene in a task of its own, so that a book uses every free core.
    async fn draw_scenes<T: Send + 'static>(
        &self,
        input: ScenesInput,
        draw: fn(&Scene, DetailLevel, &Cutouts, u64) -> anyhow::Result<T>,
    ) -> anyhow::Result<Vec<T>> {
        let ScenesInput {
            scenes,
            level,
            character_photos,
            seed,
        } = input;
        let analyses = self.analyses.clone();
        let draw_characters = move || draw_cutouts(&analyses, &character_photos, level);
        let cutouts = Arc::new(self.long_tasks.run(draw_characters).await??);
        let tasks = scenes.into_iter().zip(seed..).map(|(scene, seed)| {
            let cutouts = cutouts.clone();
            self.long_tasks
                .run(move || draw(&scene, level, &cutouts, seed))
        });
        try_join_all(tasks).await?.into_iter().collect()
    }
}

#[async_trait]
impl Generator for LocalGenerator {
    async fn import_photo(&self, upload: Bytes) -> ApiResult<ImportedPhoto> {
        let import = move || {
            let photo = decode_photo(&upload)?;
            let (width, height) = photo.as_image().dimensions();
            Ok(ImportedPhoto {
                jpeg: photo.encode_jpeg().map_err(anyhow::Error::from)?,
                width,
                height,
            })
        };
        self.long_tasks.run(import).await?
    }

    async fn preview_photo(&self, input: PhotoPageInput) -> anyhow::Result<Preview> {
        let analyses = self.analyses.clone();
        self.long_tasks
            .run(move || draw_preview(&analyses, &input))
            .await?
    }

    async fn draw_pages(&self, _: Uuid, input: PagesInput) -> anyhow::Result<Vec<DrawnPage>> {
        let page = match input {
            PagesInput::Scenes(input) => return self.draw_scenes(input, draw_book_page).await,
            PagesInput::Photo(input) => {
                let analyses = self.analyses.clone();
                self.long_tasks
                    .run(move || draw_photo_page(&analyses, &input))
                    .await?
            }
            PagesInput::Learn { options, age, seed } => {
                self.long_tasks
                    .run(move || draw_learn_page(&options, age, seed))
                    .await?
            }
        };
        Ok(vec![page?])
    }

    async fn draw_covers(&self, input: ScenesInput) -> anyhow::Result<Vec<Vec<u8>>> {
        self.draw_scenes(input, draw_cover).await
    }

    async fn write_books(&self, _: Uuid, input: BooksInput) -> anyhow::Result<[Book; 3]> {
        let write = move || generate_books(&input.story, &input.recent_passage_ids, input.seed);
        Ok(self.long_tasks.run(write).await??)
    }

    async fn review_prompt(&self, input: StoryInput) -> anyhow::Result<PromptReview> {
        let review = move || generate_review(&input);
        Ok(self.short_tasks.run(review).await??)
    }

    async fn check_safety(&self, text: String) -> anyhow::Result<Option<PromptRejection>> {
        self.short_tasks
            .run(move || crayonberry_prompt::check_safety(&text).err())
            .await
    }

    async fn draw_picture(&self, picture: Picture) -> anyhow::Result<Bytes> {
        if let Some(png) = self.pictures.get(&picture) {
            return Ok(png);
        }
        let key = picture.clone();
        let png = Bytes::from(
            self.short_tasks
                .run(move || render_picture(picture))
                .await??,
        );
        self.pictures.insert(key, png.clone());
        Ok(png)
    }

    fn list_themes(&self) -> &[Theme] {
        crayonberry_prompt::list_themes()
    }

    fn list_backgrounds(&self) -> &[Background] {
        &self.backgrounds
    }
}

impl From<PhotoError> for ApiError {
    fn from(error: PhotoError) -> Self {
        match error {
            PhotoError::FileTooLarge { .. } | PhotoError::TooManyPixels { .. } => {
                ErrorCode::PhotoTooLarge.into()
            }
            PhotoError::TooSmall { .. } => ErrorCode::PhotoTooSmall.into(),
            PhotoError::UnsupportedFormat { format } => Self::new(
                ErrorCode::PhotoFormatUnsupported,
                format!("We can't open {format} photos. Please use JPEG, PNG or WebP."),
            ),
            PhotoError::NotAnImage => ErrorCode::PhotoFormatUnsupported.into(),
            PhotoError::Damaged(_) => ErrorCode::PhotoUnreadable.into(),
        }
    }
}
