use crayonberry_prompt::{Tense, parse_prompt};
use crayonberry_types::StoryInput;

use crate::support::{create_input, realize_clauses, retell_prompt};

fn retell_with_saved_hero(prompt: &str) -> Vec<String> {
    let input = StoryInput {
        hero_character_id: Some("biscuit".to_owned()),
        ..create_input(prompt)
    };
    realize_clauses(&parse_prompt(&input), Tense::Past)
}

#[test]
fn each_way_of_referring_to_the_saved_hero_resolves_to_the_hero() {
    for subject in [
        "",
        "he",
        "she",
        "it",
        "our dog",
        "her puppy",
        "my pet",
        "the dog",
    ] {
        assert_eq!(
            retell_with_saved_hero(&format!("{subject} digs up a bone")),
            ["Biscuit dug up a bone"],
            "{subject}"
        );
    }
}

#[test]
fn another_animal_of_the_heros_species_is_not_the_hero() {
    assert_eq!(
        retell_with_saved_hero("meets a dog"),
        ["Biscuit met the dog"]
    );
}

#[test]
fn an_object_pronoun_prefers_the_previous_object() {
    assert_eq!(
        retell_prompt("The wind steals a hat and Mia chases it"),
        ["the wind stole a hat", "Mia chased the hat"]
    );
}

#[test]
fn a_description_is_of_the_character_just_met() {
    assert_eq!(
        retell_prompt("Mia meets a dragon and he is sad"),
        ["Mia met the dragon", "the dragon was sad"]
    );
}

#[test]
fn they_can_be_the_things_just_mentioned() {
    assert_eq!(
        retell_prompt("Mia bakes cupcakes but they are flat"),
        ["Mia baked cupcakes", "the cupcakes were flat"]
    );
}

#[test]
fn they_can_be_the_characters_so_far() {
    assert_eq!(
        retell_prompt("Nana visits Mia and they bake bread"),
        ["Nana visited Mia", "Mia and Nana baked bread"]
    );
}

#[test]
fn it_refers_to_nothing_in_weather() {
    assert_eq!(
        retell_prompt("Mia flies a kite and it is windy"),
        ["Mia flew a kite", "it was windy"]
    );
}

#[test]
fn one_repeats_the_latest_noun() {
    assert_eq!(
        retell_prompt("Mia drops a cake and bakes a new one"),
        ["Mia dropped a cake", "Mia baked a new cake"]
    );
}
