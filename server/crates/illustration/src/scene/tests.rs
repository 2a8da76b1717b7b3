use crayonberry_page::{Fill, Shape};
use crayonberry_types::{
    Actor, AgeGroup, Appearance, Expression, Figure, HairStyle, Layout, Outfit, Placement, Pose,
    SceneProp, Stature, Weather,
};
use kurbo::{Ellipse, Shape as _};
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;
use strum::VariantArray;

use super::seating::SEATING_ARTWORK;
use super::table::TABLEWARE;
use super::*;
use crate::library::{CREATURES, find_static_asset};
use crate::rig::HANDHELD;
use crate::sprite::Sprite;
use crate::stage::{Item, Role, Viewpoint};
use crate::{list_asset_ids, list_background_ids};

const CUTOUT_IDS: [&str; 2] = ["whole", "cropped"];
const SILHOUETTE_WIDTH_PX: u32 = 250;

fn create_cutouts() -> HashMap<String, Cutout> {
    let silhouette = Ellipse::new((500.0, 600.0), (300.0, 400.0), 0.0).to_path(0.1);
    let create_cutout = |id: &str| Cutout {
        silhouette: silhouette.clone(),
        shapes: Vec::new(),
        is_cropped_at_bottom: id == "cropped",
    };
    CUTOUT_IDS
        .into_iter()
        .map(|id| (id.to_owned(), create_cutout(id)))
        .collect()
}

fn generate_figure() -> impl Strategy<Value = Figure> {
    let person = (
        select(AgeGroup::VARIANTS),
        select(HairStyle::VARIANTS),
        any::<bool>(),
        prop::bool::weighted(0.15),
    )
        .prop_map(
            |(age_group, hair_style, has_glasses, uses_wheelchair)| Figure::Person {
                age_group,
                appearance: Appearance {
                    hair_style,
                    has_glasses,
                    uses_wheelchair,
                },
            },
        );
    prop_oneof![
        3 => person,
        2 => select(CREATURES.keys().cloned().collect::<Vec<_>>()).prop_map(|id| Figure::Asset { id }),
        1 => select(list_asset_ids()).prop_map(|id| Figure::Asset { id: id.to_owned() }),
    ]
}

prop_compose! {
    fn generate_actor()(
        figure in generate_figure(),
        outfit in select(Outfit::VARIANTS),
        pose in select(Pose::VARIANTS),
        expression in select(Expression::VARIANTS),
        held_prop_id in prop::option::weighted(0.2, select(list_asset_ids()).prop_map(String::from)),
        stature in select(Stature::VARIANTS),
        character_id in prop::option::weighted(0.15, select(&CUTOUT_IDS[..]).prop_map(String::from)),
    ) -> Actor {
        Actor { figure, outfit, pose, expression, held_prop_id, character_id, stature, ..Actor::default() }
    }
}

prop_compose! {
    fn generate_prop()(asset_id in select(list_asset_ids()), count in 1..=5u8, is_floating in prop::bool::weighted(0.15)) -> SceneProp {
        SceneProp { asset_id: asset_id.to_owned(), count, placement: if is_floating { Placement::Floating } else { Placement::Natural }, container_id: None }
    }
}

prop_compose! {
    fn generate_scene()(
        background_id in select(list_background_ids()),
        layout in select(Layout::VARIANTS),
        is_night in any::<bool>(),
        weather in select(Weather::VARIANTS),
        actors in prop::collection::vec(generate_actor(), 0..=4),
        props in prop::collection::vec(generate_prop(), 0..=3),
    ) -> Scene {
        Scene { background_id: background_id.to_owned(), layout, is_night, weather, actors, props, excluded_asset_ids: Vec::new() }
    }
}

fn get_subjects(scene: &Scene, level: DetailLevel, seed: u64) -> Vec<Item> {
    let mut items = stage_scene(scene, level, &create_cutouts(), seed)
        .unwrap()
        .items;
    items.retain(|item| item.role != Role::Scenery);
    items
}

fn count_elements(scene: &Scene, level: DetailLevel, seed: u64) -> usize {
    get_subjects(scene, level, seed)
        .iter()
        .map(|subject| subject.sprite.elements().len())
        .sum()
}

/// Rasterizes the filled area of a sprite, independently of the masks that placed it.
fn render_silhouette(sprite: &Sprite) -> Vec<bool> {
    let filled_elements = sprite
        .elements()
        .iter()
        .filter(|element| element.fill != Fill::None);
    let shapes = filled_elements
        .map(|element| Shape::new(element.path.clone(), Fill::Black, 0.0))
        .collect();
    let image = Drawing {
        width: PAGE_WIDTH,
        height: PAGE_WIDTH,
        shapes,
    }
    .render_grayscale(SILHOUETTE_WIDTH_PX);
    image.iter().map(|&value| value < 128).collect()
}

fn get_covered_fraction(silhouette: &[bool], other: &[bool]) -> f64 {
    let covered_count = silhouette
        .iter()
        .zip(other)
        .filter(|&(&first, &second)| first && second)
        .count();
    covered_count as f64 / silhouette.iter().filter(|&&is_set| is_set).count().max(1) as f64
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 64, rng_seed: RngSeed::Fixed(1), failure_persistence: None, max_shrink_iters: 64, ..ProptestConfig::default() })]

    #[test]
    fn a_seed_reproduces_its_picture(scene in generate_scene(), level in select(DetailLevel::VARIANTS), seed: u64) {
        let draw = || draw_scene(&scene, level, &create_cutouts(), seed).unwrap();
        prop_assert!(draw() == draw());
    }

    #[test]
    fn subjects_are_inside_the_frame(scene in generate_scene(), level in select(DetailLevel::VARIANTS), seed: u64) {
        let mut frame = get_frame(PAGE_WIDTH);
        if scene.layout == Layout::CloseUp {
            // A close-up is cut off at the bottom.
            frame.y1 = f64::INFINITY;
        }
        for subject in get_subjects(&scene, level, seed) {
            prop_assert!(frame.contains_rect(subject.bounds), "{:?} leaves the frame", subject.bounds);
        }
    }

    #[test]
    fn no_subject_covers_another(scene in generate_scene(), level in select(DetailLevel::VARIANTS), seed: u64) {
        let subjects = get_subjects(&scene, level, seed);
        let silhouettes: Vec<_> = subjects.iter().map(|subject| render_silhouette(&subject.sprite)).collect();
        for (index, subject) in subjects.iter().enumerate() {
            let covered_fraction: f64 = (0..subjects.len())
                .filter(|&other| other != index && subjects[other].bounds.y1 >= subject.bounds.y1)
                .map(|other| get_covered_fraction(&silhouettes[index], &silhouettes[other]))
                .sum();
            prop_assert!(covered_fraction == 0.0, "{covered_fraction} of subject {index} is covered");
        }
    }

    #[test]
    fn a_wide_picture_has_a_subject_for_every_actor_and_prop(mut scene in generate_scene(), level in select(DetailLevel::VARIANTS), seed: u64) {
        scene.layout = Layout::Wide;
        // In a room, all tableware is one subject.
        scene.props.retain(|prop| !TABLEWARE.ids.contains(&prop.asset_id));
        // A handheld prop is part of an actor.
        scene.props.retain(|prop| !HANDHELD.ids.contains(&prop.asset_id));
        scene.props.iter_mut().for_each(|prop| prop.count = 1);
        prop_assert_eq!(get_subjects(&scene, level, seed).len(), scene.actors.len() + scene.props.len());
    }

    #[test]
    fn every_copy_of_a_prop_is_drawn(prop in generate_prop(), level in select(DetailLevel::VARIANTS), seed: u64) {
        let create_scene = |count| Scene { background_id: "meadow".into(), props: vec![SceneProp { count, ..prop.clone() }], ..Scene::default() };
        let count_per_copy = count_elements(&create_scene(1), level, seed);
        prop_assert_eq!(count_elements(&create_scene(prop.count), level, seed), usize::from(prop.count) * count_per_copy);
    }

    #[test]
    fn every_layout_draws_every_actor(mut scene in generate_scene(), level in select(DetailLevel::VARIANTS), seed: u64) {
        // The first two actors decide how the layout groups them, so only later ones are varied.
        scene.actors.resize(scene.actors.len().clamp(3, 4), Actor::default());
        let all_count = count_elements(&scene, level, seed);
        scene.actors.push(Actor::default());
        prop_assert!(count_elements(&scene, level, seed) > all_count);
    }
}

fn create_scene(background_id: &str, actor_count: usize, asset_ids: &[&str]) -> Scene {
    let create_prop = |&asset_id: &&str| SceneProp {
        asset_id: asset_id.to_owned(),
        ..SceneProp::default()
    };
    Scene {
        background_id: background_id.to_owned(),
        actors: vec![Actor::default(); actor_count],
        props: asset_ids.iter().map(create_prop).collect(),
        ..Scene::default()
    }
}

#[test]
fn food_in_a_room_shares_one_table() {
    let scene = create_scene("kitchen", 0, &["birthday-cake", "teapot"]);
    assert_eq!(get_subjects(&scene, DetailLevel::Medium, 1).len(), 1);
}

#[test]
fn a_landmark_behind_four_actors_is_taller_than_they_are() {
    let subjects = get_subjects(
        &create_scene("forest", 4, &["treehouse"]),
        DetailLevel::Medium,
        1,
    );
    let tallest = subjects
        .iter()
        .max_by_key(|subject| subject.bounds.height() as u32);
    assert_eq!(tallest.unwrap().role, Role::Landmark);
}

#[test]
fn a_door_in_a_room_stands_in_the_back_wall() {
    let scene = create_scene("bedroom", 1, &["door"]);
    let stage = stage_scene(&scene, DetailLevel::Medium, &HashMap::new(), 1).unwrap();
    let door = stage.items.iter().find(|item| item.role == Role::Landmark);
    assert!((door.unwrap().bounds.y1 - stage.horizon()).abs() < 20.0);
}

#[test]
fn two_actors_leave_room_for_the_key_scenery() {
    for seed in 0..8 {
        let scene = create_scene("farm", 2, &[]);
        let stage = stage_scene(&scene, DetailLevel::Medium, &HashMap::new(), seed).unwrap();
        assert!(stage.has_room_for_key_scenery(), "seed {seed}");
    }
}

#[test]
fn all_tableware_and_handheld_props_exist() {
    for id in (TABLEWARE.ids.iter())
        .chain(&HANDHELD.ids)
        .chain(HANDHELD.artwork.values())
    {
        assert!(find_static_asset(id).is_some(), "{id}");
    }
}

#[test]
fn all_seating_artwork_has_a_cabin() {
    for artwork_id in SEATING_ARTWORK
        .riding
        .values()
        .chain(SEATING_ARTWORK.sleeping.values())
    {
        assert!(
            find_static_asset(artwork_id).is_some_and(|artwork| artwork.tags.cabin().is_some()),
            "{artwork_id}"
        );
    }
}

#[test]
fn a_close_up_never_cuts_off_small_actors() {
    let mut scene = create_scene("sports-field", 2, &["ladder"]);
    scene.layout = Layout::CloseUp;
    for actor in &mut scene.actors {
        actor.pose = Pose::Cheering;
    }
    let frame = get_frame(PAGE_WIDTH);
    for subject in get_subjects(&scene, DetailLevel::Simple, 1) {
        let is_cut_off = subject.bounds.y1 > frame.y1;
        assert!(!is_cut_off || subject.bounds.height() >= MIN_CLOSE_UP_HEIGHT);
    }
}

#[test]
fn a_bird_with_folded_wings_stands_in_every_pose() {
    let get_bounds = |pose: Pose| {
        let mut scene = create_scene("meadow", 1, &[]);
        scene.actors[0].figure = Figure::Asset {
            id: "parrot".into(),
        };
        scene.actors[0].pose = pose;
        get_subjects(&scene, DetailLevel::Medium, 1)[0].bounds
    };
    for &pose in Pose::VARIANTS {
        assert_eq!(get_bounds(pose), get_bounds(Pose::Standing), "{pose:?}");
    }
}

#[test]
fn a_partner_without_shoulders_stands_beside_the_hugger() {
    for (id, expected_subject_count) in [("turtle", 2), ("dolphin", 2), ("penguin", 2), ("bear", 1)]
    {
        let mut scene = create_scene("meadow", 2, &[]);
        scene.layout = Layout::Hugging;
        scene.actors[1].figure = Figure::Asset { id: id.into() };
        let subjects = get_subjects(&scene, DetailLevel::Medium, 1);
        assert_eq!(subjects.len(), expected_subject_count, "{id}");
    }
}

#[test]
fn an_actor_with_a_free_hand_holds_a_map() {
    let scene = create_scene("meadow", 1, &["world-map"]);
    assert_eq!(get_subjects(&scene, DetailLevel::Medium, 1).len(), 1);
}

#[test]
fn only_the_actors_that_name_a_container_are_in_it() {
    let mut scene = create_scene("bathroom", 3, &["bathtub"]);
    for actor in &mut scene.actors[1..] {
        actor.container_id = Some("bathtub".into());
    }
    // The bathtub with two actors, and the first actor.
    assert_eq!(get_subjects(&scene, DetailLevel::Medium, 1).len(), 2);
}

#[test]
fn a_prop_and_its_container_are_one_landmark() {
    let mut scene = create_scene("park", 0, &["kite"]);
    scene.props[0].container_id = Some("big-tree".into());
    let subjects = get_subjects(&scene, DetailLevel::Medium, 1);
    let roles: Vec<Role> = subjects.iter().map(|subject| subject.role).collect();
    assert_eq!(roles, [Role::Landmark]);
}

#[test]
fn a_wheelchair_stays_on_the_ground() {
    let mut scene = create_scene("town", 1, &[]);
    scene.actors[0].pose = Pose::Flying;
    scene.actors[0].figure = Figure::Person {
        age_group: AgeGroup::Child,
        appearance: Appearance {
            uses_wheelchair: true,
            ..Appearance::default()
        },
    };
    let stage = stage_scene(&scene, DetailLevel::Medium, &HashMap::new(), 1).unwrap();
    assert_eq!(stage.viewpoint, Viewpoint::Ground);
}

#[test]
fn a_window_with_a_view_is_scenery_on_the_wall_of_a_room() {
    let scene = Scene {
        background_id: "kitchen".to_owned(),
        actors: vec![Actor::default()],
        props: vec![SceneProp {
            asset_id: "storm-window".to_owned(),
            ..SceneProp::default()
        }],
        ..Scene::default()
    };
    let stage = stage_scene(&scene, DetailLevel::Medium, &HashMap::new(), 1).unwrap();
    assert_eq!(stage.wall_decoration_ids, ["storm-window"]);
    assert!(stage.items.iter().all(|item| item.role != Role::Landmark));
}
