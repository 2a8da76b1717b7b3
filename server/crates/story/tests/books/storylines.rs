//! Which events a book tells, who takes part in them, and where.

use crayonberry_prompt::parse_prompt;
use crayonberry_story::write_drafts;
use crayonberry_types::Figure;

use crate::{PET_HERO, corpus::create_input, join_pages, write, write_texts};

#[test]
fn each_event_of_a_prompt_has_a_page_of_its_own() {
    let input = create_input(
        "Mia builds a boat and then meets a seal and they share a pizza",
        6,
        0,
    );
    for book in write(&input, 1) {
        let page_indexes = ["boat", "seal", "pizza"].map(|term| {
            book.pages
                .iter()
                .position(|page| page.text.contains(term))
                .unwrap()
        });
        assert!(
            page_indexes.is_sorted_by(|left, right| left < right),
            "{}",
            book.title
        );
    }
}

#[test]
fn trouble_that_the_prompt_leaves_open_is_the_main_episode() {
    for book in write(&create_input("Mia makes a hat but it blows away", 6, 0), 1) {
        let last_page = &book.pages[book.pages.len() - 1];
        assert!(
            last_page.passage_id.contains("/blow-away-"),
            "{}",
            book.title
        );
    }
}

#[test]
fn first_page_says_what_a_saved_hero_is_and_whose() {
    for book in write(&create_input("a trip to the moon", 6, PET_HERO), 1) {
        for term in ["Biscuit", "scruffy dog", "Mia"] {
            assert!(book.pages[0].text.contains(term), "{}", book.pages[0].text);
        }
    }
}

#[test]
fn sea_creature_stays_in_the_sea() {
    for book in write(
        &create_input("a shark finds a hat and gives it to a crab", 6, 0),
        1,
    ) {
        assert!(
            book.pages
                .iter()
                .all(|page| page.scene.background_id == "underwater"),
            "{}",
            book.title
        );
    }
}

#[test]
fn picture_shows_a_thing_that_only_the_prompt_puts_on_its_page() {
    for book in write(
        &create_input("Mia finds a key under a teapot and loses it", 6, 0),
        1,
    ) {
        let page = book
            .pages
            .iter()
            .find(|page| page.text.contains("teapot"))
            .unwrap();
        assert!(
            page.scene
                .props
                .iter()
                .any(|prop| prop.asset_id == "teapot"),
            "{}",
            page.text
        );
    }
}

#[test]
fn plot_that_omits_an_event_is_not_offered() {
    let input = create_input("Mia picks plums and bakes a pie", 6, 0);
    for draft in write_drafts(&input, &parse_prompt(&input), &[], 1).unwrap() {
        assert!(
            draft.plot_id.starts_with("script/cook-"),
            "{}",
            draft.plot_id
        );
    }
}

#[test]
fn later_event_replaces_the_solution_of_a_trouble() {
    for book in write(
        &create_input("Mia's wagon breaks and a goat fixes it", 6, 0),
        1,
    ) {
        let last_page = &book.pages[book.pages.len() - 1];
        assert!(last_page.passage_id.contains("/aid-"), "{}", book.title);
    }
}

#[test]
fn calm_story_ends_asleep() {
    for book in write(&create_input("a calm story where Mia picks plums", 3, 0), 1) {
        assert!(
            book.pages[book.pages.len() - 1].scene.is_night,
            "{}",
            book.title
        );
    }
}

#[test]
fn older_child_without_a_companion_gets_a_human_pal() {
    for book in write(
        &create_input("Mia loses a glove and mends a clock", 11, 0),
        1,
    ) {
        let actors = book.pages[0].scene.actors.iter();
        let people = actors.filter(|actor| matches!(actor.figure, Figure::Person { .. }));
        assert_eq!(people.count(), 2, "{}", book.title);
    }
}

#[test]
fn light_verb_is_never_done_to_a_person() {
    for prompt in [
        "Biscuit hates thunder and so does Mia",
        "Biscuit does Mia at the park",
    ] {
        for book in write(&create_input(prompt, 6, PET_HERO), 1) {
            let text =
                format!("{} {} {}", book.title, book.summary, join_pages(&book)).to_lowercase();
            for phrase in [
                "biscuit did mia",
                "biscuit does mia",
                "to do mia",
                "doing mia",
            ] {
                assert!(!text.contains(phrase), "{text}");
            }
        }
    }
}

#[test]
fn verb_outside_the_harmless_list_is_not_practiced_or_cheered() {
    for text in write_texts("Mia pinches at the playground", 6, 0) {
        assert!(
            !text.contains("pinching") && !text.contains("to pinch"),
            "{text}"
        );
    }
}
