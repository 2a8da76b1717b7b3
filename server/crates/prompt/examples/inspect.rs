//! Prints how prompts are understood: the argument, or else each line of standard input.
//!
//! The child is Mia. A prompt that starts with a saved character's id and a colon, such as
//! `biscuit: goes to the moon`, has that character as its hero.

use std::io::stdin;

use crayonberry_prompt::{Clause, ParsedPrompt, Tense, parse_prompt};
use crayonberry_types::{CharacterKind, Pronouns, SavedCharacter, StoryInput};

const CHARACTERS: [(&str, &str, CharacterKind, &str); 4] = [
    ("biscuit", "Biscuit", CharacterKind::Pet, "a scruffy dog"),
    ("flop", "Flop", CharacterKind::Toy, "a stuffed bunny"),
    ("zog", "Zog", CharacterKind::Drawing, "a purple monster"),
    ("joe", "Grandpa Joe", CharacterKind::Person, "grandfather"),
];

fn main() {
    match std::env::args().nth(1) {
        Some(line) => print_parse(line),
        None => stdin().lines().map_while(Result::ok).for_each(print_parse),
    }
}

fn create_input(line: &str) -> StoryInput {
    let hero = CHARACTERS.iter().find_map(|(id, name, kind, description)| {
        let prompt = line.strip_prefix(id)?.strip_prefix(": ")?;
        let character = SavedCharacter {
            id: id.to_string(),
            name: name.to_string(),
            kind: *kind,
            description: description.to_string(),
        };
        Some((character, prompt))
    });
    StoryInput {
        child_name: "Mia".to_owned(),
        child_age: 5,
        child_pronouns: hero.as_ref().map(|_| Pronouns::She),
        hero_character_id: hero.as_ref().map(|(character, _)| character.id.clone()),
        prompt: hero.as_ref().map_or(line, |(_, prompt)| prompt).to_owned(),
        characters: Vec::from_iter(hero.map(|(character, _)| character)),
        ..StoryInput::default()
    }
}

fn print_parse(line: String) {
    println!("> {line}");
    let parsed = parse_prompt(&create_input(&line));
    let review = parsed.to_review();
    if let Some(rejection) = review.rejection {
        return println!("  rejected: {rejection}");
    }
    let topics = review
        .topics
        .iter()
        .map(|topic| format!("{} ({:.2})", topic.label, topic.kind.to_string()));
    let clauses = parsed.clauses.iter();
    let sections = [
        ("topics", topics.collect()),
        (
            "clauses",
            clauses
                .map(|clause| format_clause(clause, &parsed))
                .collect(),
        ),
        ("excluded", review.exclusions),
        ("unknown", review.unknown_words),
        ("unused", review.unused_phrases),
    ];
    for (title, items) in sections.iter().filter(|(_, items)| !items.is_empty()) {
        println!("  {title}: {}", items.join("; "));
    }
}

/// "[But] the penguin could not fly (Lack)", with a question mark unless it is well formed.
fn format_clause(clause: &Clause, parsed: &ParsedPrompt) -> String {
    let mut format_mention = |index: usize| parsed.cast[index].format_reference(&parsed.cast);
    let link = clause.link.map(|link| format!("[{link:?}] "));
    format!(
        "{}{}{} ({:?})",
        link.unwrap_or_default(),
        clause.realize(Tense::Past, &mut format_mention),
        if clause.is_well_formed { "" } else { "?" },
        clause.kind
    )
}
