use crayonberry_types::{DetailLevel, WordDefinition};
use sqlx::PgConnection;
use sqlx::types::Json as Jsonb;
use uuid::Uuid;

use super::model::get_cover_file_name;
use super::prompt::StoryIdea;
use super::scenes::load_scenes_input;
use crate::AppState;
use crate::children::load_child;
use crate::creations::CreationSource;
use crate::generations::job::{Job, OutputFile};
use crate::generator::BooksInput;

/// The number of a child's latest books whose passages a new book avoids.
const RECENT_BOOK_COUNT: i64 = 15;

/// Writes three complete books and draws their covers.
pub async fn write_outlines(state: &AppState, job: Job) -> anyhow::Result<()> {
    let input = load_books_input(state, job).await?;
    let (level, seed) = (DetailLevel::from_age(input.story.child_age), input.seed);
    let books = state.generator.write_books(job.account_id, input).await?;

    let cover_scenes = books.iter().map(|book| book.cover.clone()).collect();
    let covers_input = load_scenes_input(state, job.account_id, cover_scenes, level, seed).await?;
    let covers = state.generator.draw_covers(covers_input).await?;
    let files = covers
        .into_iter()
        .enumerate()
        .map(|(index, contents)| OutputFile {
            name: get_cover_file_name(index),
            contents,
        });

    if let Some(mut transaction) = job.begin_completion(state, files.collect()).await? {
        sqlx::query!(
            "UPDATE story_requests SET books = $2, detail_level = $3 WHERE id = $1",
            job.generation_id,
            Jsonb(books) as _,
            level.to_string(),
        )
        .execute(&mut *transaction)
        .await?;
        transaction.commit().await?;
    }
    Ok(())
}

async fn load_books_input(state: &AppState, job: Job) -> anyhow::Result<BooksInput> {
    let mut connection = state.pool.acquire().await?;
    let request = sqlx::query!(
        r#"SELECT g.child_id, s.hero_character_id, s.prompt,
                  s.word_definitions AS "word_definitions: Jsonb<Vec<WordDefinition>>"
           FROM story_requests s JOIN generations g USING (id) WHERE id = $1"#,
        job.generation_id
    )
    .fetch_one(&mut *connection)
    .await?;
    let child = load_child(
        &mut connection,
        job.account_id,
        request.child_id,
        state.now(),
    )
    .await?;
    let idea = StoryIdea {
        hero_character_id: request.hero_character_id,
        prompt: request.prompt,
        word_definitions: request.word_definitions.0,
    };
    Ok(BooksInput {
        story: idea.to_story_input(&child),
        recent_passage_ids: load_recent_passage_ids(&mut connection, child.id).await?,
        seed: rand::random::<u32>().into(),
    })
}

async fn load_recent_passage_ids(
    connection: &mut PgConnection,
    child_id: Uuid,
) -> sqlx::Result<Vec<String>> {
    let sources = sqlx::query_scalar!(
        r#"SELECT c.source AS "source: Jsonb<CreationSource>"
           FROM creations c JOIN generations g USING (id)
           WHERE g.child_id = $1 AND c.type = 'story_book' ORDER BY id DESC LIMIT $2"#,
        child_id,
        RECENT_BOOK_COUNT,
    )
    .fetch_all(connection)
    .await?;
    let mut passage_ids = Vec::new();
    for source in sources.into_iter().rev() {
        if let CreationSource::StoryBook { book } = source.0 {
            passage_ids.extend(book.pages.into_iter().map(|page| page.passage_id));
        }
    }
    Ok(passage_ids)
}
