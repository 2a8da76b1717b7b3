//! Which story a prompt gets, and what its review says is left out.

use crayonberry_prompt::parse_prompt;
use crayonberry_story::{review_prompt, write_drafts};

use crate::corpus::create_input;

fn list_plot_ids(prompt: &str) -> [String; 3] {
    let input = create_input(prompt, 6, 0);
    let drafts = write_drafts(&input, &parse_prompt(&input), &[], 1).unwrap();
    drafts.map(|draft| draft.plot_id)
}

fn assert_script(prompt: &str, script_id: &str) {
    for plot_id in list_plot_ids(prompt) {
        assert!(
            plot_id.starts_with(&format!("script/{script_id}-")),
            "{prompt}: {plot_id}"
        );
    }
}

fn list_unused_phrases(prompt: &str) -> Vec<String> {
    let input = create_input(prompt, 6, 0);
    review_prompt(&input, &parse_prompt(&input))
        .unwrap()
        .unused_phrases
}

#[test]
fn obstacle_outranks_the_task_that_it_spoils() {
    assert_script("Mia grows beans but the rabbits keep eating them", "pest");
}

#[test]
fn remedy_outranks_the_trouble_that_it_answers() {
    assert_script("a frog who cannot jump so he builds a trampoline", "remedy");
}

#[test]
fn topic_does_not_tell_a_trouble_that_only_shares_its_noun() {
    assert_script("Mia's kite gets stuck in a tree", "out-of-reach");
}

#[test]
fn lost_creature_is_helped_and_does_not_lead() {
    assert_script("a duckling cannot find her mummy", "escort");
}

#[test]
fn creature_with_only_an_unusual_trait_gets_a_story_about_it() {
    assert_script("a caterpillar who does not want to be a butterfly", "quirk");
}

#[test]
fn met_character_with_a_trouble_has_the_story() {
    for plot_id in list_plot_ids("Mia meets a giant who has lost his glasses") {
        let is_about_loss = plot_id.starts_with("specs-") || plot_id.starts_with("script/lose-");
        assert!(is_about_loss, "{plot_id}");
    }
}

#[test]
fn review_lists_a_clause_that_no_book_tells() {
    assert_eq!(
        list_unused_phrases("Mia bakes a cake and insults the oven"),
        ["insults the oven"]
    );
}

#[test]
fn review_lists_nothing_when_every_clause_is_told() {
    assert!(list_unused_phrases("Mia bakes a cake and drops it").is_empty());
}

#[test]
fn topic_word_inside_a_compound_noun_selects_no_topic() {
    for plot_id in list_plot_ids("Mia rescues a turtle from a fishing net") {
        assert!(!plot_id.contains("fishing"), "{plot_id}");
    }
}
