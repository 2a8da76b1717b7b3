use crayonberry_prompt::{CastKind, ParsedPrompt, parse_prompt};
use crayonberry_types::{
    AgeGroup, CharacterKind, Feature, Figure, HairStyle, Outfit, Pronouns, SavedCharacter,
    StoryInput,
};

use crate::support::{create_input, parse_text};

fn list_references(parsed: &ParsedPrompt) -> Vec<String> {
    parsed
        .cast
        .iter()
        .map(|member| member.format_reference(&parsed.cast))
        .collect()
}

#[test]
fn the_hero_is_first_even_when_the_prompt_omits_them() {
    assert_eq!(
        list_references(&parse_text("a penguin who wants to fly")),
        ["Mia", "the penguin"]
    );
}

#[test]
fn a_saved_character_stays_the_hero() {
    let input = StoryInput {
        hero_character_id: Some("biscuit".to_owned()),
        ..create_input("my daughter goes to the moon")
    };
    assert_eq!(list_references(&parse_prompt(&input)), ["Biscuit", "Mia"]);
}

#[test]
fn a_saved_name_is_not_a_common_noun() {
    let parsed = parse_text("mia and biscuit share a biscuit");
    assert_eq!(parsed.cast[1].character_id.as_deref(), Some("biscuit"));
    assert_eq!(parsed.objects[0].singular, "biscuit");
}

#[test]
fn a_name_after_its_species_is_not_a_compound_noun() {
    let input = StoryInput {
        characters: Vec::new(),
        ..create_input("Mia and her dog Biscuit open a bakery")
    };
    assert_eq!(list_references(&parse_prompt(&input)), ["Mia", "Biscuit"]);
}

#[test]
fn a_saved_character_is_drawn_as_its_description_says() {
    let member = &parse_text("Biscuit digs a tunnel").cast[1];
    assert_eq!(member.species.as_ref().unwrap().format_bare(), "fluffy dog");
    assert_eq!(
        member.figure,
        Figure::Asset {
            id: "dog".to_owned()
        }
    );
}

#[test]
fn the_childs_dog_is_the_saved_dog() {
    assert_eq!(
        list_references(&parse_text("Mia takes her dog to the beach")),
        ["Mia", "Biscuit"]
    );
}

#[test]
fn a_lower_case_name_is_capitalized_and_not_corrected() {
    assert_eq!(
        list_references(&parse_text("mila and leo find a cave")),
        ["Mia", "Mila", "Leo"]
    );
}

#[test]
fn a_name_that_is_also_a_noun_is_a_person() {
    let parsed = parse_text("Clover and Basil run a cafe");
    assert_eq!(list_references(&parsed), ["Mia", "Clover", "Basil"]);
}

#[test]
fn pronouns_are_never_guessed_from_a_name() {
    assert_eq!(parse_text("Sophie builds a boat").cast[1].pronouns, None);
}

#[test]
fn pronouns_come_from_the_prompt() {
    assert_eq!(
        parse_text("Sam loses her hat").cast[1].pronouns,
        Some(Pronouns::She)
    );
}

#[test]
fn the_profile_overrides_the_pronouns_of_the_prompt() {
    let input = StoryInput {
        child_pronouns: Some(Pronouns::They),
        ..create_input("my son finds a boat")
    };
    assert_eq!(parse_prompt(&input).cast[0].pronouns, Some(Pronouns::They));
}

#[test]
fn a_sibling_has_a_name_a_relation_and_an_owner() {
    let sister = &parse_text("Mia and her little sister Pia bake bread").cast[1];
    assert_eq!(sister.name.as_deref(), Some("Pia"));
    assert_eq!(sister.relation.as_deref(), Some("little sister"));
    assert_eq!(sister.owner_index, Some(0));
}

#[test]
fn a_grandparent_is_drawn_as_a_senior() {
    let figure = &parse_text("fishing with Grandpa Joe").cast[1].figure;
    assert!(matches!(
        figure,
        Figure::Person {
            age_group: AgeGroup::Senior,
            ..
        }
    ));
}

#[test]
fn a_job_becomes_an_outfit() {
    assert_eq!(
        parse_text("Mia wants to be an astronaut").cast[0].outfit,
        Some(Outfit::Spacesuit)
    );
}

#[test]
fn a_thing_that_acts_is_a_character() {
    assert_eq!(
        parse_text("a tractor who is shy").cast[1].kind,
        CastKind::Object
    );
}

#[test]
fn an_invented_word_takes_the_picture_of_its_ending() {
    let figure = &parse_text("Mia meets a pizzasaurus").cast[1].figure;
    assert_eq!(
        *figure,
        Figure::Asset {
            id: "dinosaur".to_owned()
        }
    );
}

#[test]
fn an_ambiguous_pronoun_settles_no_ones_pronouns() {
    let parsed = parse_text("Biscuit is lost and Mia asks where he is");
    assert_eq!(parsed.cast[0].pronouns, None);
}

#[test]
fn a_compound_adjective_keeps_its_number() {
    let parsed = parse_text("a three eyed dragon");
    let species = parsed.cast[1].species.as_ref().unwrap();

    assert_eq!(species.format_bare(), "three-eyed dragon");
}

#[test]
fn a_trademark_after_a_relation_is_a_name() {
    assert_eq!(
        list_references(&parse_text("fishing with Grandpa Olaf")),
        ["Mia", "Grandpa Olaf"]
    );
}

#[test]
fn a_title_before_the_childs_name_is_a_role() {
    let parsed = parse_text("Princess Mia climbs a tree");
    assert_eq!(list_references(&parsed), ["Mia"]);
    assert_eq!(parsed.cast[0].outfit, Some(Outfit::Royal));
}

#[test]
fn the_parents_husband_is_the_childs_dad() {
    assert_eq!(
        list_references(&parse_text("my husband takes Mia fishing")),
        ["Mia", "Dad"]
    );
}

#[test]
fn a_friend_who_is_given_a_name_is_one_character() {
    let parsed = parse_text("her best friend is a seahorse called Pickle");
    assert_eq!(list_references(&parsed), ["Mia", "Pickle"]);
}

#[test]
fn a_character_has_the_features_that_the_prompt_gives_it() {
    assert_eq!(
        parse_text("a cat with wings").cast[1].features,
        [Feature::Wings]
    );
}

#[test]
fn a_saved_character_has_the_features_of_its_note() {
    let mut input = create_input("Biscuit digs");
    input.characters[0].description = "a spotty dog who steals hats".to_owned();
    assert_eq!(parse_prompt(&input).cast[1].features, [Feature::Spots]);
}

fn parse_with_saved_person(name: &str, prompt: &str) -> ParsedPrompt {
    let person = SavedCharacter {
        id: "person".to_owned(),
        name: name.to_owned(),
        kind: CharacterKind::Person,
        description: "her grandpa, with curly hair".to_owned(),
    };
    parse_prompt(&StoryInput {
        characters: vec![person],
        ..create_input(prompt)
    })
}

#[test]
fn a_saved_person_is_one_character_under_any_title() {
    for (name, subject) in [
        ("Grandpa Joe", "granpa joe"),
        ("Grandpa Joe", "Grandad Joe"),
        ("Joe", "Grandpa Joe"),
        ("Grandpa", "Grandpa Joe"),
    ] {
        let parsed = parse_with_saved_person(name, &format!("{subject} bakes a cake"));
        assert_eq!(list_references(&parsed), ["Mia", name], "{subject}");
    }
}

#[test]
fn a_saved_person_has_the_hair_of_the_note() {
    let figure = &parse_with_saved_person("Joe", "Joe bakes a cake").cast[1].figure;
    assert!(
        matches!(figure, Figure::Person { appearance, .. } if appearance.hair_style == HairStyle::Curly)
    );
}

#[test]
fn a_brother_beside_the_child_is_not_the_grown_ups() {
    let parsed = parse_text("Nana takes Mia and her brother to the zoo");
    assert_eq!(list_references(&parsed)[2], "Mia's brother");
}

#[test]
fn the_owner_of_a_named_group_is_not_one_of_it() {
    let parsed = parse_text("Mia's aunties Flo and Dot bake a cake");
    assert_eq!(parsed.clauses[0].list_subject_indexes(), [1, 2]);
}

#[test]
fn what_someone_is_thought_to_be_is_no_character() {
    let parsed = parse_text("everybody thinks the frog is the king");
    assert_eq!(list_references(&parsed), ["Mia", "the frog"]);
}
