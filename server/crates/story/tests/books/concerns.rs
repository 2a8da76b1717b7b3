//! Books about real-life concerns, and the part that a saved hero has in them.

use crayonberry_prompt::parse_prompt;
use crayonberry_story::{Draft, write_drafts};
use crayonberry_types::{CharacterKind, StoryInput};

use crate::{
    corpus::{create_input, create_saved_hero_input},
    join_pages,
};

const HEROES: [(&str, CharacterKind, &str); 4] = [
    ("Rex", CharacterKind::Pet, "a big dog"),
    ("Bruno", CharacterKind::Toy, "a brown bear"),
    ("Zog", CharacterKind::Drawing, "a purple dragon"),
    ("Auntie Bo", CharacterKind::Person, "an aunt"),
];

fn write(input: &StoryInput) -> [Draft; 3] {
    write_drafts(input, &parse_prompt(input), &[], 1).unwrap()
}

fn write_texts(input: &StoryInput) -> [String; 3] {
    write(input).map(|draft| join_pages(&draft.book))
}

fn count_pages(draft: &Draft, text: &str) -> usize {
    let pages = draft.book.pages.iter();
    pages.filter(|page| page.text.contains(text)).count()
}

/// Each line of the file has the prefix of a family's plot ids, a tab and a prompt.
#[test]
fn situation_fills_the_plots_of_its_family() {
    for line in include_str!("situations.tsv").lines() {
        let (prefix, prompt) = line.split_once('\t').unwrap();
        let drafts = write(&create_input(prompt, 10, 0));
        for draft in &drafts {
            assert!(
                draft.plot_id.starts_with(prefix),
                "{prompt}: {}",
                draft.plot_id
            );
            assert!(!join_pages(&draft.book).contains('{'), "{prompt}");
        }
    }
}

#[test]
fn saved_hero_of_any_kind_is_on_most_pages_of_a_concern() {
    for hero in HEROES {
        for draft in write(&create_saved_hero_input("Mia hates haircuts", 6, hero)) {
            assert!(count_pages(&draft, hero.0) >= 5, "{}", draft.plot_id);
        }
    }
}

#[test]
fn saved_hero_replaces_the_invented_toy() {
    for hero in HEROES {
        for text in write_texts(&create_saved_hero_input(
            "Mia is scared of thunder",
            6,
            hero,
        )) {
            assert!(!text.contains("Teddy") && !text.contains("Bunny"), "{text}");
        }
    }
}

#[test]
fn worry_without_a_subject_is_the_childs() {
    for text in write_texts(&create_saved_hero_input("scared of thunder", 3, HEROES[1])) {
        assert!(text.contains("Mia was scared of thunder"), "{text}");
    }
}

#[test]
fn relative_who_picks_the_child_up_is_at_the_door() {
    let prompt = "Mia cries at nursery drop off, Auntie Bo is picking her up after";
    for draft in write(&create_saved_hero_input(prompt, 3, HEROES[3])) {
        let pages = &draft.book.pages;
        assert!(
            pages[pages.len() - 2].text.contains("Auntie Bo"),
            "{}",
            draft.plot_id
        );
    }
}

#[test]
fn hiding_place_of_the_prompt_is_in_every_book() {
    let prompt = "Mia is scared of thunder and hides under the table";
    for text in write_texts(&create_input(prompt, 3, 0)) {
        assert!(text.contains("under the table"), "{text}");
    }
}

#[test]
fn destination_of_a_friend_is_in_every_book() {
    let prompt = "Mia's best friend Tess is moving to another country";
    for text in write_texts(&create_input(prompt, 8, 0)) {
        assert!(text.contains("to another country"), "{text}");
    }
}

#[test]
fn unlisted_fear_is_told_in_the_parents_words() {
    for draft in write(&create_input("Mia is scared of buttons", 6, 0)) {
        assert!(count_pages(&draft, "buttons") >= 2, "{}", draft.plot_id);
    }
}

#[test]
fn older_reader_gets_no_invented_toy() {
    for text in write_texts(&create_input("Mia is nervous about the dentist", 10, 0)) {
        assert!(!text.to_lowercase().contains("teddy"), "{text}");
    }
}

#[test]
fn adventure_with_a_worry_in_it_is_no_situation() {
    let prompt = "Mia is scared of heights but climbs a mountain to rescue a goat";
    for draft in write(&create_input(prompt, 6, 0)) {
        assert!(!draft.plot_id.starts_with("fright-"), "{}", draft.plot_id);
    }
}

#[test]
fn election_promises_the_food_of_the_prompt() {
    let prompt = "Rex runs for mayor and promises free carrots";
    for text in write_texts(&create_saved_hero_input(prompt, 9, HEROES[0])) {
        assert!(
            text.contains("carrots") && !text.contains("ice cream"),
            "{text}"
        );
    }
}
