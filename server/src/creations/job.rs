use anyhow::Context;
use crayonberry_types::{CharacterKind, DetailLevel, PhotoSubject, Scene};
use sqlx::types::Json as Jsonb;
use uuid::Uuid;

use super::model::{CreationPage, CreationParameters, CreationSource, load_parameters};
use crate::AppState;
use crate::characters::load_characters;
use crate::generations::job::{Job, OutputFile};
use crate::generator::{CharacterPhoto, DrawnPage, PagesInput, PhotoPageInput};
use crate::photos::load_photo;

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
            return draw_scenes(state, account_id, scenes, level, seed).await;
        }
    };
    state.generator.draw_pages(account_id, input).await
}

/// Draws story scenes, with the cut-outs of the saved characters that appear in them.
pub async fn draw_scenes(
    state: &AppState,
    account_id: Uuid,
    scenes: Vec<Scene>,
    level: DetailLevel,
    seed: u64,
) -> anyhow::Result<Vec<DrawnPage>> {
    let characters = load_characters(&mut *state.pool.acquire().await?, account_id).await?;
    let mut character_photos = Vec::new();
    for character in characters {
        let actor_id = Some(character.id.to_string());
        let is_actor = scenes
            .iter()
            .flat_map(|scene| &scene.actors)
            .any(|actor| actor.character_id == actor_id);
        if is_actor
            && character.uses_photo_cutout
            && let Some(photo_id) = character.photo_id
            && let Some(subject) = get_cutout_subject(character.kind)
        {
            let photo = load_photo(state, account_id, photo_id).await?;
            character_photos.push(CharacterPhoto {
                character_id: character.id,
                subject,
                photo,
            });
        }
    }
    state
        .generator
        .draw_pages(
            account_id,
            PagesInput::Scenes {
                scenes,
                level,
                character_photos,
                seed,
            },
        )
        .await
}

/// People are always drawn on the character rig.
fn get_cutout_subject(kind: CharacterKind) -> Option<PhotoSubject> {
    match kind {
        CharacterKind::Toy => Some(PhotoSubject::Toy),
        CharacterKind::Pet => Some(PhotoSubject::Pet),
        CharacterKind::Drawing => Some(PhotoSubject::Drawing),
        CharacterKind::Person => None,
    }
}
