//! Prints how prompts are understood: the argument, or else each line of standard input.

use std::io::stdin;

use crayonberry_prompt::{Tense, parse_prompt};
use crayonberry_types::StoryInput;

fn main() {
    match std::env::args().nth(1) {
        Some(prompt) => print_parse(prompt),
        None => stdin().lines().map_while(Result::ok).for_each(print_parse),
    }
}

fn print_parse(prompt: String) {
    println!("> {prompt}");
    let input = StoryInput {
        child_name: "Mia".to_owned(),
        child_age: 5,
        prompt,
        ..StoryInput::default()
    };
    let parsed = parse_prompt(&input);
    let review = parsed.to_review();
    if let Some(rejection) = review.rejection {
        return println!("  rejected: {rejection}");
    }
    let topics = review
        .topics
        .iter()
        .map(|topic| format!("{} ({:.2})", topic.label, topic.kind.to_string()));
    let clauses = parsed.clauses.iter().map(|clause| {
        let mut format_mention = |index: usize| parsed.cast[index].format_reference(&parsed.cast);
        format!(
            "{} ({:?})",
            clause.realize(Tense::Past, &mut format_mention),
            clause.kind
        )
    });
    let sections = [
        ("topics", topics.collect()),
        ("clauses", clauses.collect()),
        ("excluded", review.exclusions),
        ("unknown", review.unknown_words),
        ("unused", review.unused_phrases),
    ];
    for (title, items) in sections.iter().filter(|(_, items)| !items.is_empty()) {
        println!("  {title}: {}", items.join("; "));
    }
}
