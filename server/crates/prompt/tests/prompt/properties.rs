use crayonberry_prompt::{ParsedPrompt, Tense};
use proptest::{
    prelude::*,
    sample::select,
    test_runner::{Config, RngSeed},
};

use crate::support::{parse_text, realize_clauses};

/// Words of real prompts in any order, which reaches far more of the grammar than random text.
fn generate_shuffled_prompt() -> impl Strategy<Value = String> {
    let words: Vec<&str> = include_str!("data/usable.txt").split_whitespace().collect();
    prop::collection::vec(select(words), 1..30).prop_map(|words| words.join(" "))
}

fn generate_simple_prompt() -> impl Strategy<Value = Vec<&'static str>> {
    let animals = vec!["otter", "giraffe", "unicorn", "mouse", "axolotl"];
    let verbs = vec!["finds", "paints", "carries", "hides", "wants"];
    let objects = vec!["umbrella", "crown", "ukulele", "anvil", "snorgle"];
    let places = vec!["forest", "castle", "garden", "kitchen"];
    (
        select(animals),
        select(verbs),
        select(objects),
        select(places),
    )
        .prop_map(|(animal, verb, object, place)| {
            vec!["a", animal, verb, "a", object, "in", "the", place]
        })
}

fn has_valid_indexes(parsed: &ParsedPrompt) -> bool {
    parsed.clauses.iter().all(|clause| {
        clause
            .cast_indexes
            .iter()
            .all(|index| *index < parsed.cast.len())
            && clause
                .object_indexes
                .iter()
                .all(|index| *index < parsed.objects.len())
            && clause
                .setting_index
                .is_none_or(|index| index < parsed.settings.len())
    })
}

proptest! {
    #![proptest_config(Config {
        cases: 200,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..Config::default()
    })]

    #[test]
    fn any_text_is_rejected_or_has_a_hero(text in "\\PC{0,300}") {
        let parsed = parse_text(&text);
        prop_assert!(parsed.rejection.is_some() || parsed.cast[0].is_child);
    }

    #[test]
    fn clauses_refer_only_to_existing_entries(prompt in generate_shuffled_prompt()) {
        prop_assert!(has_valid_indexes(&parse_text(&prompt)));
    }

    #[test]
    fn a_clause_has_no_gap_or_stray_punctuation(prompt in generate_shuffled_prompt()) {
        for text in realize_clauses(&parse_text(&prompt), Tense::Past) {
            let has_gap = text.contains("  ") || text.trim() != text;
            prop_assert!(!has_gap && !text.contains(['.', '"', '(']), "{text}");
        }
    }

    #[test]
    fn no_noun_is_dropped(words in generate_simple_prompt()) {
        let review = format!("{:?}", parse_text(&words.join(" ")).to_review().topics);
        for noun in [words[1], words[4], words[7]] {
            prop_assert!(review.contains(noun), "{noun} is missing from {review}");
        }
    }

    #[test]
    fn upper_case_and_extra_spaces_change_nothing(words in generate_simple_prompt()) {
        let shouted_prompt = words.join("   ").to_uppercase();
        prop_assert_eq!(parse_text(&shouted_prompt), parse_text(&words.join(" ")));
    }
}
