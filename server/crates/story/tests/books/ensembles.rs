//! Books for prompts without an event.

use crayonberry_prompt::parse_prompt;
use crayonberry_story::{Draft, compute_shared_sequence_ratio, write_all_drafts, write_drafts};

use crate::corpus::{AGES, create_input};

const ENSEMBLE_PREFIX: &str = "ensemble-";

fn write_three_drafts(prompt: &str, age: u8) -> [Draft; 3] {
    let input = create_input(prompt, age, 0);
    write_drafts(&input, &parse_prompt(&input), &[], 1).unwrap()
}

fn count_pages_with(draft: &Draft, word: &str) -> usize {
    let pages = draft.book.pages.iter();
    pages
        .filter(|page| page.text.to_lowercase().contains(word))
        .count()
}

fn is_ensemble(draft: &Draft) -> bool {
    draft.plot_id.starts_with(ENSEMBLE_PREFIX)
}

#[test]
fn every_noun_is_on_at_least_two_pages_of_every_book() {
    for age in AGES {
        for draft in write_three_drafts("giraffe. toaster. umbrella", age) {
            for noun in ["giraffe", "toaster", "umbrella"] {
                let page_count = count_pages_with(&draft, noun);
                assert!(page_count >= 2, "{noun} in {} at {age}", draft.plot_id);
            }
        }
    }
}

#[test]
fn three_books_share_at_most_5_percent_of_their_four_word_sequences() {
    for age in AGES {
        let drafts = write_three_drafts("a llama, a tractor and a kite", age);
        let ratio = compute_shared_sequence_ratio(drafts.iter().map(|draft| &draft.book));
        assert!(ratio <= 0.05, "{ratio} at {age}");
    }
}

#[test]
fn every_plot_is_correct_for_one_to_four_nouns() {
    let prompts = [
        "a snorgle",
        "otters and pajamas",
        "a fox, a bus and a bat",
        "a frog, a robot, some glitter and a scooter",
    ];
    for (prompt, age) in prompts
        .iter()
        .flat_map(|prompt| AGES.map(|age| (prompt, age)))
    {
        let input = create_input(prompt, age, 0);
        let drafts = write_all_drafts(&input, &parse_prompt(&input), 1).unwrap();
        let ensembles: Vec<&Draft> = drafts.iter().filter(|draft| is_ensemble(draft)).collect();
        assert!(ensembles.len() >= 3, "{prompt}");
        for draft in ensembles {
            let mut faults = draft.faults.iter();
            let fault = faults.find(|fault| !fault.is_readability());
            assert_eq!(fault, None, "{prompt} in {} at {age}", draft.plot_id);
        }
    }
}

#[test]
fn noun_gets_the_texts_of_its_own_profile() {
    for draft in write_three_drafts("washing machines and sloths", 6) {
        let has_own_word = |word| count_pages_with(&draft, word) > 0;
        let words = ["slosh", "suds", "socks", "spin"];
        assert!(words.into_iter().any(has_own_word), "{}", draft.plot_id);
    }
}

#[test]
fn topic_that_names_every_noun_comes_before_an_ensemble() {
    let drafts = write_three_drafts("dinosaurs and trucks", 3);
    assert!(!drafts.iter().any(is_ensemble));
}

#[test]
fn prompt_with_an_event_gets_no_ensemble() {
    let drafts = write_three_drafts("a worm who wants to see the sea", 6);
    assert!(!drafts.iter().any(is_ensemble));
}

#[test]
fn spooky_night_is_drawn_at_night() {
    for draft in write_three_drafts("a spooky night at the aquarium", 9) {
        let mut pages = draft.book.pages.iter();
        assert!(pages.all(|page| page.scene.is_night), "{}", draft.plot_id);
    }
}

#[test]
fn excluded_noun_does_not_complete_an_ensemble() {
    for draft in write_three_drafts("a knight at night, no dragons or horses", 6) {
        for noun in ["dragon", "horse"] {
            assert_eq!(count_pages_with(&draft, noun), 0, "{}", draft.plot_id);
        }
    }
}

#[test]
fn noun_that_modifies_an_occasion_gets_a_part() {
    for draft in write_three_drafts("a crocodile pizza party", 7) {
        assert!(count_pages_with(&draft, "pizza") >= 2, "{}", draft.plot_id);
    }
}
