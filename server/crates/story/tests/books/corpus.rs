//! Inputs and measures that the tests and the examples share.

use std::collections::HashSet;

use crayonberry_prompt::list_themes;
use crayonberry_types::{Book, CharacterKind, Pronouns, SavedCharacter, StoryInput};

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
    let character =
        character_index
            .map(|index| CHARACTERS[index])
            .map(|(name, kind, description)| SavedCharacter {
                id: name.to_lowercase(),
                name: name.to_owned(),
                kind,
                description: description.to_owned(),
            });
    StoryInput {
        child_name: child_name.to_owned(),
        child_age: age,
        child_pronouns,
        hero_character_id: character.as_ref().map(|character| character.id.clone()),
        characters: character.into_iter().collect(),
        prompt: prompt.to_owned(),
        ..StoryInput::default()
    }
}

pub fn join_pages(book: &Book) -> String {
    book.pages
        .iter()
        .map(|page| page.text.as_str())
        .collect::<Vec<_>>()
        .join(" ")
}

/// Returns the share of the books' distinct four-word sequences that occur in more than one book.
pub fn compute_shared_sequence_ratio(books: &[Book]) -> f64 {
    let list_sequences = |book: &Book| -> HashSet<Vec<String>> {
        let text = join_pages(book).to_lowercase();
        let words: Vec<String> = text
            .split_whitespace()
            .map(|word| word.replace(|character: char| !character.is_alphanumeric(), ""))
            .collect();
        words.windows(4).map(<[_]>::to_vec).collect()
    };
    let sequence_sets: Vec<_> = books.iter().map(list_sequences).collect();
    let all_sequences: HashSet<_> = sequence_sets.iter().flatten().collect();
    let is_shared = |sequence: &&&Vec<String>| {
        sequence_sets
            .iter()
            .filter(|set| set.contains(**sequence))
            .count()
            > 1
    };
    all_sequences.iter().filter(is_shared).count() as f64 / all_sequences.len() as f64
}
