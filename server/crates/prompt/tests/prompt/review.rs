use crayonberry_prompt::{Tone, parse_prompt};
use crayonberry_types::{PromptRejection, PromptStatus, StoryInput, WordCategory, WordDefinition};

use crate::support::{create_input, list_topic_labels, parse_text};

#[test]
fn usable_prompts_are_accepted() {
    for prompt in include_str!("data/usable.txt").lines() {
        assert_eq!(
            parse_text(prompt).get_status(),
            PromptStatus::Accepted,
            "{prompt}"
        );
    }
}

#[test]
fn unusable_prompts_get_a_question() {
    for prompt in include_str!("data/unusable.txt").lines() {
        assert_eq!(
            parse_text(prompt).get_status(),
            PromptStatus::NeedsClarification,
            "{prompt}"
        );
    }
}

#[test]
fn another_language_is_named_as_the_cause() {
    let parsed = parse_text("une histoire de dragon pour ma fille");
    assert_eq!(parsed.rejection, Some(PromptRejection::NotEnglish));
}

#[test]
fn the_review_lists_what_was_understood() {
    let parsed = parse_text("Mia and her dog Biscuit open a bakery on the moon");
    assert_eq!(
        list_topic_labels(&parsed),
        [
            "Mia",
            "Biscuit the fluffy dog",
            "opening",
            "a bakery",
            "the moon"
        ]
    );
}

#[test]
fn an_invented_noun_gets_a_question() {
    assert_eq!(parse_text("Mia finds a snorgle").unknown_words, ["snorgle"]);
}

#[test]
fn a_rare_real_noun_gets_no_question() {
    assert!(parse_text("Mia finds an anvil").unknown_words.is_empty());
}

#[test]
fn the_parents_answer_classifies_the_noun() {
    let definition = WordDefinition {
        word: "snorgle".to_owned(),
        category: WordCategory::Place,
    };
    let parsed = parse_prompt(&StoryInput {
        word_definitions: vec![definition],
        ..create_input("Mia finds a snorgle")
    });
    assert_eq!(parsed.settings[0].phrase, "the snorgle");
    assert!(parsed.unknown_words.is_empty());
}

#[test]
fn an_approximate_picture_is_announced() {
    let approximation = &parse_text("a tapir in a hat").to_review().approximations[0];
    assert_eq!(
        (approximation.word.as_str(), approximation.drawn_as.as_str()),
        ("tapir", "a pig")
    );
}

#[test]
fn an_unsupported_request_is_reported() {
    assert_eq!(
        parse_text("a rhyming story about a llama").unused_phrases,
        ["rhyming"]
    );
}

#[test]
fn a_tone_is_recognized() {
    assert_eq!(
        parse_text("make it funny! a chicken in socks").tone,
        Some(Tone::Silly)
    );
}

#[test]
fn closing_words_are_recorded() {
    let parsed = parse_text("a sleepy cloud. It needs to end with goodnight");
    assert_eq!(parsed.closing_words.as_deref(), Some("goodnight"));
}

#[test]
fn a_doubled_word_can_close_the_book() {
    let parsed = parse_text("Mia has a bath. end with night night");
    assert_eq!(parsed.closing_words.as_deref(), Some("night night"));
}

#[test]
fn any_quoted_words_can_close_the_book() {
    let parsed = parse_text("a whale. The last line should be \"see you at sea\"");
    assert_eq!(parsed.closing_words.as_deref(), Some("see you at sea"));
}
