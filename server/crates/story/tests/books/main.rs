//! Whole books, written from real prompts. `examples/audit.rs` makes the same checks at full size.

mod concerns;
mod corpus;
mod ensembles;
mod frames;
mod routing;
mod storylines;
mod threads;

use std::collections::HashSet;

use corpus::{AGES, create_input, list_prompts};
use crayonberry_prompt::{list_themes, parse_prompt};
use crayonberry_story::{
    Draft, StoryError, compute_shared_sequence_ratio, write_books, write_drafts,
};
use crayonberry_types::{Book, Figure, StoryInput};

const UNSPECIFIED_PRONOUNS_HERO: usize = 2;
const PET_HERO: usize = 4;

fn write(input: &StoryInput, seed: u64) -> [Book; 3] {
    write_books(input, &parse_prompt(input), &[], seed).unwrap()
}

fn join_pages(book: &Book) -> String {
    let texts: Vec<&str> = book.pages.iter().map(|page| page.text.as_str()).collect();
    texts.join(" ")
}

fn write_texts(prompt: &str, age: u8, hero_index: usize) -> [String; 3] {
    write(&create_input(prompt, age, hero_index), 1).map(|book| join_pages(&book).to_lowercase())
}

/// Every fifth prompt of the corpus, at ages and with heroes that rotate.
fn write_sample_drafts() -> impl Iterator<Item = (&'static str, [Draft; 3])> {
    list_prompts()
        .into_iter()
        .step_by(5)
        .zip(0..)
        .map(|(prompt, index)| {
            let input = create_input(prompt, AGES[index % AGES.len()], index);
            (
                prompt,
                write_drafts(&input, &parse_prompt(&input), &[], index as u64).unwrap(),
            )
        })
}

#[test]
fn books_have_no_slot_grammar_or_set_up_fault() {
    for (prompt, drafts) in write_sample_drafts() {
        let faults: Vec<_> = drafts
            .iter()
            .flat_map(|draft| &draft.faults)
            .filter(|fault| !fault.is_readability())
            .collect();
        assert!(faults.is_empty(), "{prompt}: {faults:?}");
    }
}

#[test]
fn books_of_a_run_differ_in_structure() {
    for (prompt, drafts) in write_sample_drafts() {
        let structures: HashSet<_> = drafts.iter().map(|draft| draft.structure).collect();
        assert_eq!(structures.len(), 3, "{prompt}");
    }
}

#[test]
fn books_fit_each_reading_level() {
    for age in AGES {
        let input = create_input("Mia and her dog Biscuit open a bakery on the moon", age, 0);
        for draft in write_drafts(&input, &parse_prompt(&input), &[], 1).unwrap() {
            assert_eq!(draft.faults, [], "age {age}, {}", draft.plot_id);
        }
    }
}

#[test]
fn books_of_a_run_share_at_most_5_percent_of_their_four_word_sequences() {
    for age in AGES {
        let books = write(&create_input("a lost mitten in the snow", age, 0), 1);
        assert!(compute_shared_sequence_ratio(&books) <= 0.05, "age {age}");
    }
}

#[test]
fn every_book_has_the_nouns_and_verbs_of_the_prompt() {
    for text in write_texts(
        "a clumsy yak learns to skate with Grandma at the beach",
        3,
        0,
    ) {
        for term in ["mia", "clumsy", "yak", "skate", "grandma", "beach"] {
            assert!(text.contains(term), "`{term}` is missing from: {text}");
        }
    }
}

#[test]
fn ordered_events_are_told_in_order() {
    for text in write_texts(
        "a duck finds a boot and the boot floats away and a fish catches it",
        6,
        0,
    ) {
        let positions =
            ["found a boot", "floated away", "caught"].map(|event| text.find(event).unwrap());
        assert!(positions.is_sorted(), "{text}");
    }
}

#[test]
fn excluded_animal_is_in_neither_text_nor_pictures() {
    let input = create_input("a walk in the forest, no foxes or bears", 6, 0);
    for book in (0..5).flat_map(|seed| write(&input, seed)) {
        let text = join_pages(&book).to_lowercase();
        assert!(!text.contains("fox") && !text.contains("bear"), "{text}");
        for actor in book.pages.iter().flat_map(|page| &page.scene.actors) {
            assert!(!matches!(&actor.figure, Figure::Asset { id } if id == "fox" || id == "bear"));
        }
    }
}

#[test]
fn name_alone_gives_no_gendered_pronoun() {
    for text in write_texts(
        "Sarah and John are scared of thunder",
        10,
        UNSPECIFIED_PRONOUNS_HERO,
    ) {
        let words: HashSet<&str> = text
            .split(|character: char| !character.is_alphabetic())
            .collect();
        assert!(
            ["he", "him", "his", "she", "her"]
                .iter()
                .all(|pronoun| !words.contains(pronoun)),
            "{text}"
        );
    }
}

#[test]
fn saved_character_looks_the_same_on_every_page() {
    for book in write(&create_input("a trip to the moon", 6, PET_HERO), 1) {
        let actors = book.pages.iter().flat_map(|page| &page.scene.actors);
        let appearances: Vec<_> = actors
            .filter(|actor| actor.character_id.is_some())
            .map(|actor| (&actor.figure, actor.outfit))
            .collect();
        assert!(appearances.len() >= book.pages.len() / 2);
        assert!(
            appearances
                .iter()
                .all(|appearance| *appearance == appearances[0])
        );
    }
}

#[test]
fn concern_gets_three_arcs_of_its_own() {
    let input = create_input("first visit to the dentist", 3, PET_HERO);
    for draft in write_drafts(&input, &parse_prompt(&input), &[], 1).unwrap() {
        let text = join_pages(&draft.book);
        assert!(text.matches("dentist").count() >= 2, "{text}");
    }
}

#[test]
fn bereavement_names_death_and_offers_no_sleep_or_afterlife() {
    for text in AGES
        .into_iter()
        .flat_map(|age| write_texts("our cat Mittens died", age, 0))
    {
        assert!(text.contains("died"), "{text}");
        assert!(
            ["sleep", "heaven", "woke up"]
                .iter()
                .all(|word| !text.contains(word)),
            "{text}"
        );
    }
}

#[test]
fn same_seed_gives_the_same_books() {
    let input = create_input("a day at the zoo", 6, 0);
    assert_eq!(write(&input, 7), write(&input, 7));
}

#[test]
fn ten_runs_of_one_prompt_give_no_identical_book() {
    for prompt in [
        "a day at the zoo",
        "a penguin who wants to fly",
        "our cat Mittens died",
    ] {
        let input = create_input(prompt, 3, 0);
        let texts: HashSet<String> = (0..10)
            .flat_map(|seed| write(&input, seed))
            .map(|book| join_pages(&book))
            .collect();
        assert_eq!(texts.len(), 30, "{prompt}");
    }
}

#[test]
fn recently_read_plot_is_not_offered_again() {
    let input = create_input(&list_themes()[1].seed_prompt, 6, 0);
    let [read_book, ..] = write(&input, 1);
    let recent_ids: Vec<String> = read_book
        .pages
        .into_iter()
        .map(|page| page.passage_id)
        .collect();
    let books = write_books(&input, &parse_prompt(&input), &recent_ids, 2).unwrap();
    assert!(
        books
            .iter()
            .flat_map(|book| &book.pages)
            .all(|page| !recent_ids.contains(&page.passage_id))
    );
}

#[test]
fn prompt_that_needs_clarification_is_an_error() {
    let input = create_input("asdfghjkl qwerty zxcv", 6, 0);
    assert!(matches!(
        write_books(&input, &parse_prompt(&input), &[], 1),
        Err(StoryError::PromptNotAccepted)
    ));
}
