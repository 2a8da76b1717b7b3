//! Checks the story generators against the artwork that they name.

use std::{collections::HashMap, process::Command};

use crayonberry_generate::{generate_books, generate_illustration};
use crayonberry_illustration::{has_asset, has_background};
use crayonberry_story::list_artwork_ids;
use crayonberry_types::{DetailLevel, StoryInput};
use serde_json::Value;

fn run_story_command(prompt: &str) -> Value {
    let output = Command::new(env!("CARGO_BIN_EXE_crayonberry-generate"))
        .args([
            "story",
            "--hero-name",
            "Mia",
            "--age",
            "5",
            "--prompt",
            prompt,
        ])
        .output()
        .unwrap();
    assert!(output.status.success());
    serde_json::from_slice(&output.stdout).unwrap()
}

#[test]
fn every_asset_of_the_stories_and_the_lexicon_exists() {
    let story_ids = list_artwork_ids().unwrap().asset_ids;
    let ids = story_ids
        .iter()
        .map(String::as_str)
        .chain(crayonberry_prompt::list_asset_ids());
    assert_eq!(ids.filter(|id| !has_asset(id)).collect::<Vec<_>>(), [""; 0]);
}

#[test]
fn every_background_of_the_stories_and_the_lexicon_exists() {
    let story_ids = list_artwork_ids().unwrap().background_ids;
    let ids = story_ids
        .iter()
        .map(String::as_str)
        .chain(crayonberry_prompt::list_background_ids());
    assert_eq!(
        ids.filter(|id| !has_background(id)).collect::<Vec<_>>(),
        [""; 0]
    );
}

#[test]
fn every_page_of_a_book_can_be_drawn() {
    let input = StoryInput {
        child_name: "Mia".to_owned(),
        child_age: 5,
        prompt: "Mia and her dog Biscuit open a bakery on the moon".to_owned(),
        ..StoryInput::default()
    };
    let [book, ..] = generate_books(&input, &[], 1).unwrap();
    for page in &book.pages {
        let illustration =
            generate_illustration(&page.scene, DetailLevel::Medium, &HashMap::new(), 1).unwrap();
        assert!(!illustration.regions.is_empty(), "{}", page.passage_id);
    }
}

#[test]
fn story_command_prints_three_books() {
    let output = run_story_command("a penguin who wants to fly");
    assert_eq!(output["status"], "accepted");
    assert_eq!(output["books"].as_array().unwrap().len(), 3);
}

#[test]
fn story_command_succeeds_without_books_for_an_unusable_prompt() {
    let output = run_story_command("asdfghjkl qwerty zxcv");
    assert_eq!(
        output,
        serde_json::json!({ "status": "needs_clarification", "books": [] })
    );
}
