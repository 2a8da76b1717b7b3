//! Inputs and measures that the tests and the examples share.

use crayonberry_prompt::list_themes;
use crayonberry_types::{CharacterKind, Pronouns, SavedCharacter, StoryInput};

pub const AGES: [u8; 3] = [3, 6, 10];
const CHILDREN: [(&str, Option<Pronouns>); 4] = [
    ("Mia", Some(Pronouns::She)),
    ("Theo", Some(Pronouns::He)),
    ("Kai", None),
    ("Amara", Some(Pronouns::They)),
];
const CHARACTERS: [(&str, CharacterKind, &str); 4] = [
    ("Biscuit", CharacterKind::Pet, "a scruffy dog"),
    ("Flop", CharacterKind::Toy, "a stuffed bunny"),
    ("Zog", CharacterKind::Drawing, "a purple monster"),
    ("Grandpa Joe", CharacterKind::Person, "grandfather"),
];

/// Returns the corpus file's prompts and every theme's seed prompt.
pub fn list_prompts() -> Vec<&'static str> {
    let seed_prompts = list_themes().iter().map(|theme| theme.seed_prompt.as_str());
    include_str!("prompts.txt")
        .lines()
        .chain(seed_prompts)
        .collect()
}

/// `hero_index` cycles through four children and then four saved characters.
pub fn create_input(prompt: &str, age: u8, hero_index: usize) -> StoryInput {
    let (child_name, child_pronouns) = CHILDREN[hero_index % CHILDREN.len()];
    let character_index =
        (hero_index % (CHILDREN.len() + CHARACTERS.len())).checked_sub(CHILDREN.len());
    let input = match character_index {
        Some(index) => create_saved_hero_input(prompt, age, CHARACTERS[index]),
        None => StoryInput {
            child_age: age,
            prompt: prompt.to_owned(),
            ..StoryInput::default()
        },
    };
    StoryInput {
        child_name: child_name.to_owned(),
        child_pronouns,
        ..input
    }
}

/// The hero is the first child's character with this name, kind and note.
pub fn create_saved_hero_input(
    prompt: &str,
    age: u8,
    (name, kind, note): (&str, CharacterKind, &str),
) -> StoryInput {
    let character = SavedCharacter {
        id: name.to_lowercase(),
        name: name.to_owned(),
        kind,
        description: note.to_owned(),
    };
    StoryInput {
        hero_character_id: Some(character.id.clone()),
        characters: vec![character],
        ..create_input(prompt, age, 0)
    }
}
