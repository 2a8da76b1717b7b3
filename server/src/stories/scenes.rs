use crayonberry_types::{CharacterKind, DetailLevel, PhotoSubject, Scene};
use uuid::Uuid;

use crate::characters::load_characters;
use crate::generator::{CharacterPhoto, ScenesInput};
use crate::photos::load_photo;
use crate::{ApiResult, AppState};

/// Adds to `scenes` the photos of the saved characters that appear in them as cut-outs.
pub async fn load_scenes_input(
    state: &AppState,
    account_id: Uuid,
    scenes: Vec<Scene>,
    level: DetailLevel,
    seed: u64,
) -> ApiResult<ScenesInput> {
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
    Ok(ScenesInput {
        scenes,
        level,
        character_photos,
        seed,
    })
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
