//! Runs the generator crates in this process, on a bounded number of blocking threads.

mod analysis_cache;
mod drawing;
mod watermark;

use std::sync::Arc;

use anyhow::anyhow;
use async_trait::async_trait;
use axum::body::Bytes;
use crayonberry_generate::generate_books;
use crayonberry_illustration::list_photo_backgrounds;
use crayonberry_photo::{PhotoError, decode_photo};
use crayonberry_types::{Book, PromptRejection, PromptReview, StoryInput, Theme};
use moka::sync::Cache;
use tokio::sync::Semaphore;
use uuid::Uuid;

use self::analysis_cache::AnalysisCache;
use self::drawing::{draw_preview, generate_pages, render_picture};
use super::{
    Background, BooksInput, DrawnPage, Generator, ImportedPhoto, PagesInput, PhotoPageInput,
    Picture, Preview,
};
use crate::{ApiError, ApiResult, ErrorCode};

/// Prompt checks and pictures take milliseconds, and have their own threads so as not to wait for pages.
const SHORT_TASK_CONCURRENCY: usize = 2;

pub struct LocalGenerator {
    long_tasks: BlockingPool,
    short_tasks: BlockingPool,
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
            long_tasks: BlockingPool::new(concurrency),
            short_tasks: BlockingPool::new(SHORT_TASK_CONCURRENCY),
            analyses: AnalysisCache::start(),
            pictures: Cache::builder().build(),
            backgrounds: backgrounds.collect(),
        }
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
        let analyses = self.analyses.clone();
        let draw = move || {
            generate_pages(&analyses, input)?
                .iter()
                .map(DrawnPage::from_page)
                .collect()
        };
        self.long_tasks.run(draw).await?
    }

    async fn write_books(&self, _: Uuid, input: BooksInput) -> anyhow::Result<[Book; 3]> {
        let write = move || generate_books(&input.story, &input.recent_passage_ids, input.seed);
        Ok(self.long_tasks.run(write).await??)
    }

    async fn review_prompt(&self, input: StoryInput) -> anyhow::Result<PromptReview> {
        self.short_tasks
            .run(move || crayonberry_prompt::parse_prompt(&input).to_review())
            .await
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

struct BlockingPool(Arc<Semaphore>);

impl BlockingPool {
    fn new(concurrency: usize) -> Self {
        Self(Arc::new(Semaphore::new(concurrency)))
    }

    /// The thread holds the permit, so a task whose caller timed out still counts until it ends.
    async fn run<T: Send + 'static>(
        &self,
        task: impl FnOnce() -> T + Send + 'static,
    ) -> anyhow::Result<T> {
        let permit = self.0.clone().acquire_owned().await?;
        let thread = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            task()
        });
        thread.await.map_err(|_| anyhow!("the generator panicked"))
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
