use crayonberry_prompt::parse_prompt;
use crayonberry_types::StoryInput;

use crate::support::{create_input, list_topic_labels, parse_text};

fn list_exclusions(prompt: &str) -> Vec<String> {
    parse_text(prompt).to_review().exclusions
}

#[test]
fn each_way_of_ruling_something_out_is_an_exclusion() {
    for prompt in [
        "a castle, no wolves please",
        "a castle story without wolves",
        "a castle but not wolves",
        "a castle. Please don't include wolves",
        "a castle, leave out the wolves",
        "a castle story w/o wolves",
        "a castle but leave the wolves out",
        "a castle, we don't do wolves",
        "a castle. I'd rather there weren't any wolves",
        "a castle, wolves shouldn't be in it",
        "a castle that doesn't involve wolves",
        "we've had enough of wolves, a castle please",
        "a castle with anything except wolves",
        "a story about a castle that doesn't have wolves in it",
    ] {
        assert_eq!(list_exclusions(prompt), ["wolves"], "{prompt}");
    }
}

#[test]
fn a_list_is_excluded_item_by_item() {
    assert_eq!(
        list_exclusions("a picnic, no bees, wasps or ants"),
        ["bees", "wasps", "ants"]
    );
}

#[test]
fn a_plot_fact_is_no_exclusion() {
    for prompt in [
        "a dragon who has no friends",
        "a zebra with no stripes",
        "a witch without a broom",
    ] {
        assert!(list_exclusions(prompt).is_empty(), "{prompt}");
    }
}

#[test]
fn an_exclusion_covers_synonyms() {
    let terms = &parse_text("a picnic, don't include a dad").exclusions[0].terms;
    assert!(terms.contains(&"father".to_owned()) && terms.contains(&"daddies".to_owned()));
}

#[test]
fn an_exclusion_covers_pictures() {
    assert!(
        parse_text("a farm, no dogs").exclusions[0]
            .asset_ids
            .contains(&"dog".to_owned())
    );
}

#[test]
fn an_excluded_noun_leaves_the_topics() {
    let parsed = parse_text("a garden story. Mia hates spiders, don't mention them");
    assert_eq!(list_topic_labels(&parsed), ["Mia", "the garden"]);
}

#[test]
fn a_requested_noun_loses_only_its_adjective() {
    assert_eq!(
        list_exclusions("a friendly monster, no scary monsters"),
        ["scary"]
    );
}

#[test]
fn related_terms_spare_what_the_prompt_asks_for() {
    let parsed = parse_text("a friendly ghost, nothing scary");
    assert_eq!(list_topic_labels(&parsed), ["Mia", "a friendly ghost"]);
}

fn has_excluded_term(prompt: &str, term: &str) -> bool {
    parse_text(prompt).exclusions[0]
        .terms
        .iter()
        .any(|own| own == term)
}

#[test]
fn an_exclusion_covers_the_members_of_a_group() {
    assert!(has_excluded_term("a farm, no birds", "ducklings"));
}

#[test]
fn an_exclusion_covers_derived_words() {
    for term in ["snowy", "snowed", "snowball"] {
        assert!(has_excluded_term("a farm, no snow", term), "{term}");
    }
}

#[test]
fn an_excluded_group_spares_a_requested_member() {
    assert!(!has_excluded_term("an owl, no birds", "owl"));
}

#[test]
fn an_exclusion_never_removes_the_heros_picture() {
    let parsed = parse_prompt(&StoryInput {
        hero_character_id: Some("biscuit".to_owned()),
        ..create_input("Biscuit goes to town, no animals")
    });
    assert!(!parsed.exclusions[0].asset_ids.contains(&"dog".to_owned()));
}
