use crayonberry_prompt::parse_prompt;
use crayonberry_types::{
    Actor, Book, BookPage, Expression, Feature, Outfit, Placement, Scene, SceneProp, StoryInput,
};

use super::stage_book;
use crate::{content::get_content, entity::Entity, scene::create_actor};

/// Stages pages that show only the prompt's cast in a living room, and returns their scenes.
fn stage_pages(prompt: &str, texts: &[&str]) -> Vec<Scene> {
    stage_pages_for_age(prompt, texts, 5)
}

fn stage_pages_for_age(prompt: &str, texts: &[&str], child_age: u8) -> Vec<Scene> {
    let input = StoryInput {
        child_name: "Mia".to_owned(),
        child_age,
        prompt: prompt.to_owned(),
        ..StoryInput::default()
    };
    let prompt = parse_prompt(&input);
    let actors: Vec<Actor> = (prompt.cast.iter())
        .filter_map(|member| create_actor(&Entity::from_cast_member(member, &prompt.cast)))
        .collect();
    let create_page = |text: &&str| BookPage {
        text: (*text).to_owned(),
        scene: Scene {
            background_id: "living-room".to_owned(),
            actors: actors.clone(),
            ..Scene::default()
        },
        ..BookPage::default()
    };
    let mut book = Book {
        pages: texts.iter().map(create_page).collect(),
        ..Book::default()
    };
    stage_book(&mut book, &input, &prompt, &get_content().unwrap().staging);
    book.pages.into_iter().map(|page| page.scene).collect()
}

fn stage_page(text: &str) -> Scene {
    stage_pages("Mia and a badger", &[text]).remove(0)
}

fn list_containers(scene: &Scene) -> Vec<Option<&str>> {
    scene
        .actors
        .iter()
        .map(|actor| actor.container_id.as_deref())
        .collect()
}

#[test]
fn a_lost_thing_is_imagined_until_it_is_found() {
    let texts = [
        "Mia looked for the crown.",
        "The crown was far away.",
        "Mia found the crown!",
    ];
    let placements: Vec<Placement> = (stage_pages("Mia looks for a crown", &texts).iter())
        .map(|scene| scene.props[0].placement)
        .collect();
    assert_eq!(
        placements,
        [Placement::Imagined, Placement::Imagined, Placement::Natural]
    );
}

#[test]
fn a_narrated_thing_is_drawn() {
    assert_eq!(
        stage_page("Mia picked up a big red drum.").props[0].asset_id,
        "drum"
    );
}

#[test]
fn a_comparison_is_not_drawn() {
    assert_eq!(stage_page("Mia felt as tight as a drum.").props, []);
}

#[test]
fn only_the_named_actor_is_in_the_bath() {
    assert_eq!(
        list_containers(&stage_page("The badger got into the bath.")),
        [None, Some("bathtub")]
    );
}

#[test]
fn a_wish_puts_nobody_in_the_bath() {
    assert_eq!(
        list_containers(&stage_page("Mia did not want to get in the bath.")),
        [None, None]
    );
}

#[test]
fn a_child_in_the_bath_wears_a_swimsuit() {
    assert_eq!(
        stage_page("Mia sat in the bath.").actors[0].outfit,
        Outfit::Swimsuit
    );
}

#[test]
fn a_thing_can_be_in_a_tree() {
    let expected = SceneProp {
        asset_id: "kite".to_owned(),
        count: 1,
        container_id: Some("big-tree".to_owned()),
        ..SceneProp::default()
    };
    assert_eq!(
        stage_page("The kite was stuck in a tall tree.").props,
        [expected]
    );
}

#[test]
fn the_background_follows_the_narration() {
    assert_eq!(
        stage_page("They ran into the kitchen.").background_id,
        "kitchen"
    );
}

#[test]
fn a_car_is_not_drawn_in_a_room() {
    let scenes = stage_pages("Mia fixes a car", &["Mia polished the car."]);
    assert_eq!(scenes[0].background_id, "garden");
}

#[test]
fn an_adjective_sets_the_expression_of_its_noun() {
    assert_eq!(
        stage_page("Mia met a grumpy badger.").actors[1].expression,
        Expression::Angry
    );
}

#[test]
fn a_thing_that_floats_is_in_the_air() {
    let scene = stage_page("The cake floated away.");
    assert_eq!(scene.props[0].placement, Placement::Floating);
}

#[test]
fn a_thing_that_the_prompt_calls_giant_is_enlarged() {
    let scenes = stage_pages("Mia grows a giant pumpkin", &["Mia patted the pumpkin."]);
    assert_eq!(scenes[0].props[0].placement, Placement::Giant);
}

#[test]
fn a_pronoun_means_the_last_subject() {
    let scene = stage_page("The badger hurried on. He rolled into a bush.");
    assert_eq!(list_containers(&scene), [None, Some("bush")]);
}

#[test]
fn a_crown_that_is_put_on_is_worn() {
    let scene = stage_page("Mia put on a crown.");
    assert_eq!(scene.actors[0].features, [Feature::Crown]);
    assert!(scene.props.is_empty());
}

#[test]
fn a_thing_stays_in_the_picture_when_only_speech_names_it() {
    let texts = ["Mia picked up the drum.", "“What a loud drum!”"];
    let scenes = stage_pages("Mia plays a drum", &texts);
    assert_eq!(scenes[1].props[0].placement, Placement::Natural);
}

#[test]
fn a_sitting_actor_is_on_the_seat_of_the_picture() {
    let scenes = stage_pages("Mia gets a swing", &["There was the swing. Mia sat down."]);
    assert_eq!(list_containers(&scenes[0]), [Some("swing")]);
}

#[test]
fn an_island_is_imagined_in_a_room() {
    let scenes = stage_pages("Mia sails to an island", &["There was an island."]);
    assert_eq!(scenes[0].props[0].placement, Placement::Imagined);
}

#[test]
fn an_actor_stays_in_a_container_until_the_text_says_out() {
    let texts = [
        "Mia climbed into the hammock.",
        "The hammock rocked gently.",
        "Then the hammock tipped Mia out.",
    ];
    let scenes = stage_pages("Mia gets a hammock", &texts);
    let containers: Vec<_> = scenes.iter().flat_map(list_containers).collect();
    assert_eq!(containers, [Some("hammock"), Some("hammock"), None]);
}

#[test]
fn a_denied_discovery_leaves_the_thing_imagined() {
    let scenes = stage_pages(
        "Mia looks for a crown",
        &["There was no sign of the crown."],
    );
    assert_eq!(scenes[0].props[0].placement, Placement::Imagined);
}

#[test]
fn climbing_aboard_puts_the_actor_on_the_vehicle_of_the_picture() {
    let scenes = stage_pages(
        "Mia builds a raft",
        &["The raft was done. Mia climbed aboard."],
    );
    assert_eq!(list_containers(&scenes[0]), [Some("raft")]);
}
