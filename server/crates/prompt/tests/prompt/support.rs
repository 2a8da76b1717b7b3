use crayonberry_prompt::{ParsedPrompt, Tense, parse_prompt};
use crayonberry_types::{CharacterKind, SavedCharacter, StoryInput};

/// Mia, who is five and has a dog named Biscuit.
pub fn create_input(prompt: &str) -> StoryInput {
    let biscuit = SavedCharacter {
        id: "biscuit".to_owned(),
        name: "Biscuit".to_owned(),
        kind: CharacterKind::Pet,
        description: "A fluffy dog who loves sausages".to_owned(),
    };
    StoryInput {
        child_name: "Mia".to_owned(),
        child_age: 5,
        characters: vec![biscuit],
        prompt: prompt.to_owned(),
        ..StoryInput::default()
    }
}

pub fn parse_text(prompt: &str) -> ParsedPrompt {
    parse_prompt(&create_input(prompt))
}

pub fn realize_clauses(parsed: &ParsedPrompt, tense: Tense) -> Vec<String> {
    let mut format_mention = |index: usize| parsed.cast[index].format_reference(&parsed.cast);
    parsed
        .clauses
        .iter()
        .map(|clause| clause.realize(tense, &mut format_mention))
        .collect()
}

pub fn list_topic_labels(parsed: &ParsedPrompt) -> Vec<String> {
    parsed
        .to_review()
        .topics
        .into_iter()
        .map(|topic| topic.label)
        .collect()
}

/// The clauses of the prompt in the past tense.
pub fn retell_prompt(prompt: &str) -> Vec<String> {
    realize_clauses(&parse_text(prompt), Tense::Past)
}
