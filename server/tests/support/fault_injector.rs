use std::collections::HashMap;
use std::sync::Arc;

use async_trait::async_trait;
use axum::body::Bytes;
use crayonberry_server::ApiResult;
use crayonberry_server::generator::{
    Background, BooksInput, DrawnPage, Generator, ImportedPhoto, PagesInput, PhotoPageInput,
    Picture, Preview, ScenesInput,
};
use crayonberry_types::{Book, PromptRejection, PromptReview, StoryInput, Theme};
use serde::Deserialize;
use tokio::sync::watch;
use uuid::Uuid;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum GeneratorMode {
    Normal,
    Fail,
    Panic,
    /// Waits until the mode changes.
    Stall,
}

/// Wraps a generator so that the jobs of chosen accounts fail, panic or stall.
pub struct FaultInjector {
    inner: Arc<dyn Generator>,
    modes: watch::Sender<HashMap<Uuid, GeneratorMode>>,
}

impl FaultInjector {
    pub fn new(inner: Arc<dyn Generator>) -> Self {
        Self {
            inner,
            modes: watch::Sender::default(),
        }
    }

    pub fn set_mode(&self, account_id: Uuid, mode: GeneratorMode) {
        self.modes.send_modify(|modes| {
            modes.insert(account_id, mode);
        });
    }

    async fn inject_fault(&self, account_id: Uuid) -> anyhow::Result<()> {
        let mut modes = self.modes.subscribe();
        let mode = modes
            .wait_for(|modes| modes.get(&account_id) != Some(&GeneratorMode::Stall))
            .await?
            .get(&account_id)
            .copied();
        match mode {
            Some(GeneratorMode::Fail) => anyhow::bail!("injected failure"),
            Some(GeneratorMode::Panic) => panic!("injected panic"),
            _ => Ok(()),
        }
    }
}

#[async_trait]
impl Generator for FaultInjector {
    async fn draw_pages(
        &self,
        account_id: Uuid,
        input: PagesInput,
    ) -> anyhow::Result<Vec<DrawnPage>> {
        self.inject_fault(account_id).await?;
        self.inner.draw_pages(account_id, input).await
    }

    async fn write_books(&self, account_id: Uuid, input: BooksInput) -> anyhow::Result<[Book; 3]> {
        self.inject_fault(account_id).await?;
        self.inner.write_books(account_id, input).await
    }

    async fn draw_covers(&self, input: ScenesInput) -> anyhow::Result<Vec<Vec<u8>>> {
        self.inner.draw_covers(input).await
    }

    async fn import_photo(&self, upload: Bytes) -> ApiResult<ImportedPhoto> {
        self.inner.import_photo(upload).await
    }

    async fn preview_photo(&self, input: PhotoPageInput) -> anyhow::Result<Preview> {
        self.inner.preview_photo(input).await
    }

    async fn review_prompt(&self, input: StoryInput) -> anyhow::Result<PromptReview> {
        self.inner.review_prompt(input).await
    }

    async fn check_safety(&self, text: String) -> anyhow::Result<Option<PromptRejection>> {
        self.inner.check_safety(text).await
    }

    async fn draw_picture(&self, picture: Picture) -> anyhow::Result<Bytes> {
        self.inner.draw_picture(picture).await
    }

    fn list_themes(&self) -> &[Theme] {
        self.inner.list_themes()
    }

    fn list_backgrounds(&self) -> &[Background] {
        self.inner.list_backgrounds()
    }
}
