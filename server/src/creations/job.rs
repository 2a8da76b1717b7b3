use anyhow::Context;
use sqlx::types::Json as Jsonb;
use uuid::Uuid;

use super::model::{CreationPage, CreationParameters, CreationSource, load_parameters};
use crate::AppState;
use crate::generations::job::{Job, OutputFile};
use crate::generator::{DrawnPage, PagesInput, PhotoPageInput};
use crate::photos::load_photo;
use crate::stories::load_scenes_input;

pub async fn draw_creation(state: &AppState, job: Job) -> anyhow::Result<()> {
    let parameters = load_parameters(
        &mut *state.pool.acquire().await?,
        job.account_id,
        job.generation_id,
    )
    .await?;
    let drawn_pages = draw_pages(state, job.account_id, &parameters).await?;

    let mut files = Vec::new();
    let mut pages = Vec::new();
    for (index, drawn_page) in drawn_pages.into_iter().enumerate() {
        let page_ref = format!("page-{}", index + 1);
        let page = CreationPage {
            text: match &parameters.source {
                CreationSource::StoryBook { book } => {
                    book.pages.get(index).map(|page| page.text.clone())
                }
                _ => None,
            },
            page_file: format!("{page_ref}.json"),
            thumbnail_file: format!("{page_ref}.png"),
            page_ref,
            width: drawn_page.width,
            height: drawn_page.height,
            coloring_updated_at: None,
            replaced_coloring_updated_at: None,
        };
        files.push(OutputFile {
            name: page.page_file.clone(),
            contents: drawn_page.json,
        });
        files.push(OutputFile {
            name: page.thumbnail_file.clone(),
            contents: drawn_page.thumbnail_png,
        });
        pages.push(page);
    }

    if let Some(mut transaction) = job.begin_completion(state, files).await? {
        sqlx::query!(
            "UPDATE creations SET pages = $2 WHERE id = $1",
            job.generation_id,
            Jsonb(pages) as _
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
    }
    Ok(())
}

async fn draw_pages(
    state: &AppState,
    account_id: Uuid,
    parameters: &CreationParameters,
) -> anyhow::Result<Vec<DrawnPage>> {
    let (level, seed) = (parameters.detail_level, u64::from(parameters.seed));
    let input = match &parameters.source {
        CreationSource::PhotoPage { options } => {
            let photo_id = parameters
                .source_photo_id
                .context("the source photo was purged")?;
            let photo = load_photo(state, account_id, photo_id).await?;
            PagesInput::Photo(PhotoPageInput {
                photo,
                level,
                options: options.clone(),
                seed,
            })
        }
        CreationSource::LearnPage { options, age } => PagesInput::Learn {
            options: options.clone(),
            age: *age,
            seed,
        },
        CreationSource::StoryBook { book } => {
            let scenes = book.pages.iter().map(|page| page.scene.clone()).collect();
            PagesInput::Scenes(load_scenes_input(state, account_id, scenes, level, seed).await?)
        }
    };
    state.generator.draw_pages(account_id, input).await
}
