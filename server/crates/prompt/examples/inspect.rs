//! Prints how prompts are understood: the argument, or else each line of standard input.
//!
//! The child is Mia. `Leo:he | PROMPT` names another child, and `pet:Rex:a big dog | PROMPT`
//! makes a saved character the hero.

use std::io::stdin;

use crayonberry_prompt::{Clause, ParsedPrompt, Tense, parse_prompt};
use crayonberry_types::{CharacterKind, Pronouns, SavedCharacter, StoryInput};

fn main() {
    match std::env::args().nth(1) {
        Some(line) => print_parse(line),
        None => stdin().lines().map_while(Result::ok).for_each(print_parse),
    }
}

fn create_input(line: &str) -> StoryInput {
    let (hero, prompt) = line.split_once(" | ").unwrap_or(("", line));
    let mut input = StoryInput {
        child_name: "Mia".to_owned(),
        child_age: 5,
        child_pronouns: Some(Pronouns::She),
        prompt: prompt.to_owned(),
        ..StoryInput::default()
    };
    match hero.split(':').collect::<Vec<_>>()[..] {
        [name, pronouns] => {
            input.child_name = name.to_owned();
            input.child_pronouns = pronouns.parse().ok();
        }
        [kind, name, description] => {
            input.hero_character_id = Some(name.to_owned());
            input.characters.push(SavedCharacter {
                id: name.to_owned(),
                name: name.to_owned(),
                kind: kind.parse().unwrap_or(CharacterKind::Pet),
                description: description.to_owned(),
            });
        }
        _ => {}
    }
    input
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
        .map(|topic| format!("{} ({:.3})", topic.label, topic.kind.to_string()));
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
