//! Scripts that take one clause as the premise of the whole book, and the clause parts that they quote.

use crayonberry_prompt::parse_prompt;
use crayonberry_story::write_drafts;

use crate::{corpus::create_input, write_texts};

fn assert_every_book_contains(prompt: &str, expected_phrase: &str) {
    for text in write_texts(prompt, 6, 0) {
        assert!(text.contains(expected_phrase), "{text}");
    }
}

#[test]
fn frame_tells_an_earlier_event_on_its_first_page() {
    let input = create_input("Mia finds a hat that makes everyone sneeze", 6, 0);
    for draft in write_drafts(&input, &parse_prompt(&input), &[], 1).unwrap() {
        let first_page = &draft.book.pages[0].text;
        assert!(first_page.contains("found a hat"), "{first_page}");
    }
}

#[test]
fn magic_object_uses_its_power_after_the_first_page() {
    for text in write_texts("Mia finds a whistle that calls all the birds", 6, 0) {
        assert!(text.matches("called all the birds").count() >= 2, "{text}");
    }
}

#[test]
fn material_after_out_of_is_quoted_after_the_first_page() {
    for text in write_texts("Mia builds a boat out of bread", 6, 0) {
        assert!(text.matches("bread").count() >= 2, "{text}");
    }
}

#[test]
fn character_made_out_of_a_material_is_not_a_recipient() {
    assert_every_book_contains("Mia builds a robot out of boxes", "robot out of boxes");
}

#[test]
fn quoted_object_is_definite_after_its_first_mention() {
    assert_every_book_contains("Mia trades her sandwich for a magic bean", "the magic bean");
}

#[test]
fn gift_without_a_recipient_goes_to_the_previous_character() {
    for text in write_texts("Mia finds a unicorn and shares her snack", 6, 0) {
        let (_, text_after_gift) = text.split_once("her snack").unwrap();
        assert!(text_after_gift.contains("unicorn"), "{text}");
    }
}

#[test]
fn contest_without_a_pack_takes_its_entry_from_its_name() {
    for text in write_texts("Mia enters the cheese contest", 6, 0) {
        assert!(text.matches("cheese").count() >= 2, "{text}");
    }
}
