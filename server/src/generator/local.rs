//! Runs the generator crates in this process, on a bounded number of blocking threads.

use std::collections::HashMap;
use std::sync::Arc;
use std::time::Duration;

use anyhow::{Context, anyhow};
use async_trait::async_trait;
use axum::body::Bytes;
use crayonberry_generate::{
    generate_books, generate_illustration, generate_learn_page, generate_photo_page,
};
use crayonberry_illustration::{
    draw_asset, draw_background_sample, draw_portrait, list_photo_backgrounds,
};
use crayonberry_page::{Drawing, Page, encode_png};
use crayonberry_photo::{PhotoAnalysis, PhotoError, analyze_photo, decode_photo, draw_cutout};
use crayonberry_types::{
    Book, DetailLevel, LearnOptions, PhotoOptions, PhotoSubject, PromptRejection, PromptReview,
    StoryInput, Theme,
};
use kurbo::Rect;
use moka::policy::EvictionPolicy;
use moka::sync::Cache;
use tokio::sync::Semaphore;
use uuid::Uuid;

use super::watermark::apply_watermark;
use super::{
    Background, BooksInput, DrawnPage, Generator, ImportedPhoto, PagesInput, PhotoPageInput,
    Picture, Preview, SourcePhoto,
};
use crate::{ApiError, ApiResult, ErrorCode};

/// An analysis takes about 15 MB.
const ANALYSIS_CACHE_CAPACITY: u64 = 16;
/// An analysis holds face landmarks, so it stays in memory only while a parent is likely to need it.
const ANALYSIS_CACHE_LIFETIME: Duration = Duration::from_secs(10 * 60);
const ANALYSIS_EVICTION_INTERVAL: Duration = Duration::from_secs(30);
/// Prompt checks and pictures take milliseconds, and have their own threads so as not to wait for pages.
const SHORT_TASK_CONCURRENCY: usize = 2;
const PREVIEW_WIDTH_PIXELS: u32 = 900;
const PICTURE_WIDTH_PIXELS: u32 = 420;
const LEARN_SAMPLE_SEED: u64 = 1;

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
        let analyses = Cache::builder()
            .max_capacity(ANALYSIS_CACHE_CAPACITY)
            .eviction_policy(EvictionPolicy::lru())
            .time_to_live(ANALYSIS_CACHE_LIFETIME)
            .build();
        tokio::spawn(evict_expired_analyses(analyses.clone()));
        let backgrounds = list_photo_backgrounds()
            .into_iter()
            .map(|background| Background {
                id: background.id.into(),
                title: background.name.into(),
            });
        Self {
            long_tasks: BlockingPool::new(concurrency),
            short_tasks: BlockingPool::new(SHORT_TASK_CONCURRENCY),
            analyses: AnalysisCache(analyses),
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

#[derive(Clone)]
struct AnalysisCache(Cache<(Uuid, PhotoSubject), Arc<PhotoAnalysis>>);

/// The cache frees an expired entry only when it is used, which an idle server never does.
async fn evict_expired_analyses(cache: Cache<(Uuid, PhotoSubject), Arc<PhotoAnalysis>>) {
    loop {
        tokio::time::sleep(ANALYSIS_EVICTION_INTERVAL).await;
        cache.run_pending_tasks();
    }
}

impl AnalysisCache {
    fn get_or_analyze(
        &self,
        photo: &SourcePhoto,
        subject: PhotoSubject,
    ) -> anyhow::Result<Arc<PhotoAnalysis>> {
        let analyze =
            || decode_photo(&photo.jpeg).map(|photo| Arc::new(analyze_photo(&photo, subject)));
        Ok(self.0.try_get_with((photo.id, subject), analyze)?)
    }
}

fn draw_preview(analyses: &AnalysisCache, input: &PhotoPageInput) -> anyhow::Result<Preview> {
    let analysis = analyses.get_or_analyze(&input.photo, input.options.subject)?;
    let page = generate_photo_page(&analysis, input.level, &input.options, input.seed);
    let mut image = page.render_grayscale(PREVIEW_WIDTH_PIXELS)?;
    apply_watermark(&mut image, page.width.into(), page.height.into())?;
    Ok(Preview {
        png: encode_png(&image)?,
        width: image.width(),
        height: image.height(),
        subject: analysis.subject,
        warnings: analysis.warnings.clone(),
    })
}

fn generate_pages(analyses: &AnalysisCache, input: PagesInput) -> anyhow::Result<Vec<Page>> {
    match input {
        PagesInput::Photo(PhotoPageInput {
            photo,
            level,
            options,
            seed,
        }) => {
            let analysis = analyses.get_or_analyze(&photo, options.subject)?;
            Ok(vec![generate_photo_page(&analysis, level, &options, seed)])
        }
        PagesInput::Learn { options, age, seed } => {
            Ok(vec![generate_learn_page(&options, age, seed)?])
        }
        PagesInput::Scenes {
            scenes,
            level,
            character_photos,
            seed,
        } => {
            let mut cutouts = HashMap::new();
            for character in character_photos {
                let analysis = analyses.get_or_analyze(&character.photo, character.subject)?;
                let options = PhotoOptions {
                    subject: character.subject,
                    ..PhotoOptions::default()
                };
                // A photo with no clear subject gives no cut-out, and the rig draws that character.
                if let Some(cutout) = draw_cutout(&analysis, level, &options) {
                    cutouts.insert(character.character_id.to_string(), cutout);
                }
            }
            let pages = scenes
                .iter()
                .zip(seed..)
                .map(|(scene, seed)| generate_illustration(scene, level, &cutouts, seed));
            Ok(pages.collect::<Result<_, _>>()?)
        }
    }
}

fn render_picture(picture: Picture) -> anyhow::Result<Vec<u8>> {
    let drawing = match picture {
        Picture::Portrait(appearance) => draw_portrait(appearance),
        Picture::Background { id } => {
            draw_background_sample(&id).context("unknown background id")?
        }
        Picture::Prop { id } => {
            // A small page keeps the lines bold at the size of a theme card.
            let bounds = Rect::new(0.0, 0.0, 500.0, 500.0);
            let sprite = draw_asset(&id, DetailLevel::Medium)?.fit_into(bounds.inset(-30.0));
            let centering = bounds.center() - sprite.bounds().center();
            let shapes = sprite.translate(centering).to_shapes(DetailLevel::Medium);
            Drawing {
                width: bounds.width(),
                height: bounds.height(),
                shapes,
            }
        }
        Picture::LearnSample { category, age } => {
            let options = LearnOptions {
                category,
                letter: None,
                number: None,
            };
            let page = generate_learn_page(&options, age, LEARN_SAMPLE_SEED)?;
            return Ok(page.render_png(PICTURE_WIDTH_PIXELS)?);
        }
    };
    Ok(encode_png(&drawing.render_grayscale(PICTURE_WIDTH_PIXELS))?)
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
