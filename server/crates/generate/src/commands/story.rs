use std::{
    collections::HashMap,
    fs,
    path::{Path, PathBuf},
};

use anyhow::{Context, ensure};
use crayonberry_generate::{generate_books, generate_illustration};
use crayonberry_prompt::{list_themes, parse_prompt};
use crayonberry_types::{
    Appearance, Book, CharacterKind, DetailLevel, HairStyle, PromptStatus, Pronouns,
    SavedCharacter, StoryInput,
};
use serde_json::json;

use super::output::write_page;

const HERO_CHARACTER_ID: &str = "hero";

#[derive(clap::Args)]
pub struct Arguments {
    #[arg(long)]
    hero_name: String,
    /// The child's age in years, which sets the reading level.
    #[arg(long, value_parser = clap::value_parser!(u8).range(2..=12))]
    age: u8,
    #[arg(
        long,
        required_unless_present = "theme",
        conflicts_with = "theme",
        allow_hyphen_values = true
    )]
    prompt: Option<String>,
    /// An id from `list-themes`.
    #[arg(long)]
    theme: Option<String>,
    #[arg(long, default_value_t = 0)]
    seed: u64,
    /// Where to write each book's cover and pages as PNG files.
    #[arg(long)]
    output_directory: Option<PathBuf>,
    /// The hero's pronouns: she, he or they.
    #[arg(long)]
    pronouns: Option<Pronouns>,
    /// The child's hair in the pictures, such as bob, curly or hijab. The default suits the pronouns.
    #[arg(long)]
    hair_style: Option<HairStyle>,
    /// Draws the child with glasses.
    #[arg(long)]
    glasses: bool,
    /// Draws the child in a wheelchair.
    #[arg(long)]
    wheelchair: bool,
    /// Makes the hero a saved character: toy, pet, drawing or person.
    #[arg(long, requires = "child_name")]
    hero_kind: Option<CharacterKind>,
    /// The saved character's note, such as "a scruffy dog".
    #[arg(long, requires = "hero_kind")]
    hero_description: Option<String>,
    /// The child's name, when the hero is a saved character.
    #[arg(long, requires = "hero_kind")]
    child_name: Option<String>,
    /// The child's pronouns, when the hero is a saved character.
    #[arg(long, requires = "hero_kind")]
    child_pronouns: Option<Pronouns>,
}

pub fn run(arguments: Arguments) -> anyhow::Result<()> {
    let input = build_input(&arguments)?;
    let status = parse_prompt(&input).get_status();
    let (status_name, books) = match status {
        PromptStatus::Accepted => (
            "accepted",
            generate_books(&input, &[], arguments.seed)?.to_vec(),
        ),
        PromptStatus::NeedsClarification => ("needs_clarification", Vec::new()),
        PromptStatus::Refused => ("refused", Vec::new()),
    };
    if let Some(output_directory) = &arguments.output_directory {
        for (book_index, book) in books.iter().enumerate() {
            let book_directory = output_directory.join(format!("book-{}", book_index + 1));
            write_illustrations(
                book,
                DetailLevel::from_age(arguments.age),
                arguments.seed,
                &book_directory,
            )?;
        }
    }
    let books: Vec<_> = books.iter().map(format_book).collect();
    println!("{:#}", json!({ "status": status_name, "books": books }));
    Ok(())
}

pub fn run_list_themes() -> anyhow::Result<()> {
    println!("{}", serde_json::to_string_pretty(list_themes())?);
    Ok(())
}

fn build_input(arguments: &Arguments) -> anyhow::Result<StoryInput> {
    let hero_name = arguments.hero_name.trim().to_owned();
    ensure!(!hero_name.is_empty(), "--hero-name must not be empty");
    let prompt = match &arguments.theme {
        Some(theme_id) => {
            let theme = list_themes().iter().find(|theme| theme.id == *theme_id);
            theme
                .with_context(|| format!("unknown theme id `{theme_id}`"))?
                .seed_prompt
                .clone()
        }
        None => arguments.prompt.clone().unwrap_or_default(),
    };
    // A saved character has its pronouns only in its note.
    let note_parts = (arguments.hero_description.clone().into_iter())
        .chain(arguments.pronouns.map(|pronouns| format!("({pronouns})")));
    let description = note_parts.collect::<Vec<_>>().join(" ");
    let child_pronouns = match arguments.hero_kind {
        Some(_) => arguments.child_pronouns,
        None => arguments.pronouns,
    };
    let character = arguments.hero_kind.map(|kind| SavedCharacter {
        id: HERO_CHARACTER_ID.to_owned(),
        name: hero_name.clone(),
        kind,
        description,
    });
    Ok(StoryInput {
        child_name: arguments.child_name.clone().unwrap_or(hero_name),
        child_age: arguments.age,
        child_pronouns,
        child_appearance: Appearance {
            hair_style: arguments.hair_style.unwrap_or(match child_pronouns {
                Some(Pronouns::She) => HairStyle::Pigtails,
                Some(Pronouns::He) => HairStyle::Short,
                Some(Pronouns::They) | None => HairStyle::Curly,
            }),
            has_glasses: arguments.glasses,
            uses_wheelchair: arguments.wheelchair,
        },
        hero_character_id: character.as_ref().map(|character| character.id.clone()),
        characters: character.into_iter().collect(),
        prompt,
        ..StoryInput::default()
    })
}

fn format_book(book: &Book) -> serde_json::Value {
    let pages: Vec<_> = book
        .pages
        .iter()
        .map(|page| json!({ "text": page.text }))
        .collect();
    json!({ "title": book.title, "summary": book.summary, "pages": pages })
}

fn write_illustrations(
    book: &Book,
    level: DetailLevel,
    seed: u64,
    directory: &Path,
) -> anyhow::Result<()> {
    fs::create_dir_all(directory)
        .with_context(|| format!("cannot create {}", directory.display()))?;
    let pages = book
        .pages
        .iter()
        .enumerate()
        .map(|(index, page)| (format!("page-{:02}.png", index + 1), &page.scene));
    let scenes = [("cover.png".to_owned(), &book.cover)]
        .into_iter()
        .chain(pages);
    for ((file_name, scene), offset) in scenes.zip(0..) {
        let page = generate_illustration(scene, level, &HashMap::new(), seed.wrapping_add(offset))?;
        write_page(&page, &directory.join(file_name))?;
    }
    Ok(())
}
