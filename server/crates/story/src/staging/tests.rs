use crayonberry_prompt::parse_prompt;
use crayonberry_types::{
    Actor, AgeGroup, Book, BookPage, Expression, Feature, Figure, Layout, Outfit, Placement, Scene,
    SceneProp, Stature, StoryInput,
};

use super::{looks::has_age_group, stage_book};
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

fn list_prop_ids(scene: &Scene) -> Vec<&str> {
    scene
        .props
        .iter()
        .map(|prop| prop.asset_id.as_str())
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

#[test]
fn a_hyphenated_word_names_no_thing() {
    assert_eq!(
        stage_page("Mia sang a drum-like song.")
            .props
            .iter()
            .find(|prop| prop.asset_id == "drum"),
        None
    );
}

#[test]
fn a_simile_with_as_is_not_drawn() {
    assert_eq!(
        stage_page("Mia popped up as neatly as toast from a toaster.").props,
        []
    );
}

#[test]
fn a_noun_with_its_own_drawing_replaces_that_of_its_group() {
    let scenes = stage_pages("Mia finds a cuckoo clock", &["There was a cuckoo clock."]);
    assert_eq!(list_prop_ids(&scenes[0]), ["cuckoo-clock"]);
}

#[test]
fn a_character_has_the_drawing_of_its_own_species() {
    let scenes = stage_pages("Mia meets a walrus", &["Mia waved."]);
    assert_eq!(
        scenes[0].actors[1].figure,
        Figure::Asset {
            id: "walrus".to_owned()
        }
    );
}

#[test]
fn a_child_of_eleven_is_a_preteen() {
    let scenes = stage_pages_for_age("Mia and a badger", &["Mia waved."], 11);
    assert!(has_age_group(&scenes[0].actors[0], AgeGroup::Preteen));
}

#[test]
fn a_big_brother_is_older_than_the_child() {
    let scenes = stage_pages("Mia and her big brother Dev bake", &["Mia waved."]);
    assert!(has_age_group(&scenes[0].actors[1], AgeGroup::Preteen));
}

#[test]
fn two_women_look_different() {
    let scenes = stage_pages("Mia bakes with Mum and Auntie Jo", &["Mia waved."]);
    assert_ne!(scenes[0].actors[1].figure, scenes[0].actors[2].figure);
}

#[test]
fn a_job_selects_the_outfit() {
    let scenes = stage_pages("Mia helps a postman", &["Mia waved."]);
    assert_eq!(scenes[0].actors[1].outfit, Outfit::MailCarrier);
}

#[test]
fn a_baby_animal_is_small() {
    let scenes = stage_pages("Mia finds a baby crocodile", &["Mia waved."]);
    assert_eq!(scenes[0].actors[1].stature, Stature::Small);
}

#[test]
fn a_toy_is_a_miniature() {
    assert_eq!(
        stage_page("Mia picked up a plastic whale.").props[0].placement,
        Placement::Miniature
    );
}

#[test]
fn an_actor_is_not_drawn_again_as_a_prop() {
    let scenes = stage_pages(
        "Mia and a duck",
        &["Mia looked for the duck. The duck waved."],
    );
    assert_eq!(scenes[0].props, []);
}

#[test]
fn a_thing_stays_broken_until_it_is_repaired() {
    let texts = [
        "Mia broke the drum.",
        "Mia stared at the drum.",
        "Mia mended the drum.",
    ];
    let placements: Vec<Placement> = (stage_pages("Mia plays a drum", &texts).iter())
        .map(|scene| scene.props[0].placement)
        .collect();
    assert_eq!(
        placements,
        [Placement::Broken, Placement::Broken, Placement::Natural]
    );
}

#[test]
fn a_thing_that_is_gone_by_the_end_of_the_page_is_imagined() {
    let scene = stage_page("Mia put down a drum. Then the drum was gone!");
    assert_eq!(scene.props[0].placement, Placement::Imagined);
}

#[test]
fn a_night_lasts_until_the_narration_says_morning() {
    let texts = [
        "That night, Mia woke.",
        "Mia listened.",
        "In the morning, Mia waved.",
    ];
    let nights: Vec<bool> = (stage_pages("Mia and a badger", &texts).iter())
        .map(|scene| scene.is_night)
        .collect();
    assert_eq!(nights, [true, true, false]);
}

#[test]
fn rain_is_seen_through_the_window_of_a_room() {
    assert_eq!(
        list_prop_ids(&stage_page("It began to rain.")),
        ["rain-window"]
    );
}

#[test]
fn the_last_feeling_of_a_page_is_drawn() {
    assert_eq!(
        stage_page("Mia felt sad. Then Mia giggled.").actors[0].expression,
        Expression::Laughing
    );
}

#[test]
fn an_actor_can_hide_under_a_table() {
    assert_eq!(
        list_containers(&stage_page("Mia hid under the table.")),
        [Some("scenery-hiding-table"), None]
    );
}

#[test]
fn searching_behind_a_bush_puts_nobody_in_it() {
    assert_eq!(
        list_containers(&stage_page("They tried behind a bush.")),
        [None, None]
    );
}

#[test]
fn pedaling_seats_the_actor_on_the_bicycle_in_a_helmet() {
    let scenes = stage_pages(
        "Mia gets a bike",
        &["There was the bike. Mia pedaled away."],
    );
    assert_eq!(list_containers(&scenes[0]), [Some("bicycle")]);
    assert_eq!(scenes[0].actors[0].features, [Feature::BikeHelmet]);
}

#[test]
fn a_narrated_hug_is_drawn() {
    assert_eq!(stage_page("Mia hugged the badger.").layout, Layout::Hugging);
}

#[test]
fn a_book_that_names_a_nursery_has_that_background() {
    let scenes = stage_pages("Mia starts nursery", &["Mia went into the classroom."]);
    assert_eq!(scenes[0].background_id, "nursery");
}

#[test]
fn a_picture_that_repeats_the_last_one_is_a_close_up() {
    let scenes = stage_pages("Mia and a badger", &["Mia spoke.", "Mia spoke again."]);
    assert_eq!(scenes[1].layout, Layout::CloseUp);
}

#[test]
fn an_outdoor_picture_of_the_moon_is_at_night() {
    let scenes = stage_pages("Mia paints the moon", &["In the garden, Mia saw the moon."]);
    assert!(scenes[0].is_night);
}

#[test]
fn a_page_that_says_there_is_no_moon_excludes_it() {
    let scene = stage_page("That night, there was no moon.");
    assert!(
        scene
            .excluded_asset_ids
            .contains(&"crescent-moon".to_owned())
    );
}
