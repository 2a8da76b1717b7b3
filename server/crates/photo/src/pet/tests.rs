use crayonberry_types::DetailLevel;
use kurbo::{Point, Rect};

use super::appearance::{Appearance, Build, Gaze, Pose, Posture, Species};
use super::breeds::{blend_breeds, derive_young_build, list_breeds, select_coat};
use super::coat::CoatTones;
use super::ears::select_ears;
use super::landmarks::Landmarks;
use super::lineup::{arrange_animals, coordinate_poses};
use super::markings::{FaceFur, list_compared_points, list_markings};
use super::pattern::select_pattern;
use super::posture::{BodyExtent, select_pose};
use super::traits::{PetTraits, Trait};
use crate::artwork::{Coat, get_part};

const PORTRAIT: [f32; 6] = [1.0, 0.0, 0.0, 0.0, 0.0, 0.0];
const DROP_EARS: [f32; 4] = [0.0, 0.0, 1.0, 0.0];
const LONG_EARS: [f32; 4] = [0.0, 0.0, 0.0, 1.0];

fn build_average_dog() -> Build {
    let probabilities = vec![1.0; list_breeds().len()];
    blend_breeds(Species::Dog, &probabilities, Coat::Smooth, None)
}

fn build_appearance(posture: Posture) -> Appearance {
    let build = build_average_dog();
    Appearance {
        species: Species::Dog,
        build,
        ears: select_ears(Species::Dog, &build, DROP_EARS, 0.0),
        gaze: Gaze::default(),
        pose: Pose {
            posture,
            rear_side: 1.0,
            trunk_length: 0.0,
        },
        tags: Vec::new(),
        face_markings: [None; 2],
        patches: Vec::new(),
    }
}

/// The body reaches `reach` head sizes to the right, and `drop` down.
fn build_body(reach: f64, drop: f64) -> BodyExtent {
    let bounds = Rect::new(-0.5, -0.7, reach, drop);
    BodyExtent {
        bounds,
        centroid: bounds.center(),
    }
}

fn blend_flat_faced_dog(muzzle_reach: f64) -> Build {
    let probabilities: Vec<f32> = (list_breeds().iter())
        .map(|breed| {
            if breed.build.muzzle == "muzzle.flat" {
                0.1
            } else {
                0.02
            }
        })
        .collect();
    blend_breeds(
        Species::Dog,
        &probabilities,
        Coat::Smooth,
        Some(muzzle_reach),
    )
}

fn build_traits(probabilities: &[(Trait, f32)]) -> PetTraits {
    let mut traits = PetTraits::default();
    for &(name, probability) in probabilities {
        traits.traits[name as usize] = probability;
    }
    traits
}

fn list_tags(species: Species, traits: &[(Trait, f32)], coat: CoatTones) -> Vec<&'static str> {
    select_pattern(
        species,
        &build_average_dog(),
        &build_traits(traits),
        coat,
        None,
    )
    .tags
}

/// `is_colored` takes points of the whole face, in artwork units.
fn build_face(is_colored: fn(Point) -> bool) -> FaceFur {
    let samples = list_compared_points(Point::new(0.0, 60.0)).map(|point| {
        let halves = [-point.x, point.x].map(|x| is_colored(Point::new(x, point.y)));
        (
            point,
            halves.map(|is_colored| if is_colored { 1.0 } else { -1.0 }),
        )
    });
    FaceFur {
        samples: samples.collect(),
    }
}

fn match_dog_face(is_colored: fn(Point) -> bool) -> [Option<&'static str>; 2] {
    let markings = build_face(is_colored).match_markings(Species::Dog, true);
    markings.map(|marking| marking.map(|marking| marking.part))
}

#[test]
fn every_part_that_a_breed_names_exists() {
    for build in list_breeds().iter().map(|breed| breed.build) {
        for name in [
            build.skull,
            build.muzzle,
            build.hanging_ears,
            build.upright_ears,
            build.tail,
        ] {
            assert!(!get_part(name).is_empty(), "part {name}");
        }
    }
}

#[test]
fn a_short_nose_keeps_the_flat_muzzle_of_its_breed() {
    assert_eq!(blend_flat_faced_dog(0.3).muzzle, "muzzle.flat");
}

#[test]
fn a_long_nose_overrules_a_flat_faced_breed() {
    assert_ne!(blend_flat_faced_dog(1.0).muzzle, "muzzle.flat");
}

#[test]
fn measured_upright_ears_settle_a_close_call() {
    let are_hanging = [-2.0, 2.0].map(|log_odds| {
        select_ears(
            Species::Dog,
            &build_average_dog(),
            [0.5, 0.5, 0.0, 0.0],
            log_odds,
        )
        .is_hanging
    });
    assert_eq!(are_hanging, [true, false]);
}

#[test]
fn long_ears_overrule_the_short_ones_of_the_breed() {
    let build = Build {
        hanging_ears: "ears.folded",
        ..build_average_dog()
    };
    assert_eq!(
        select_ears(Species::Dog, &build, LONG_EARS, 0.0).part,
        "ears.long"
    );
}

#[test]
fn a_breed_keeps_its_own_variant_of_long_ears() {
    let build = Build {
        hanging_ears: "ears.long-hound",
        ..build_average_dog()
    };
    assert_eq!(
        select_ears(Species::Dog, &build, LONG_EARS, 0.0).part,
        "ears.long-hound"
    );
}

#[test]
fn a_coat_that_may_be_smooth_or_fluffy_is_drawn_between_the_two() {
    assert_eq!(
        select_coat(Species::Dog, [0.4, 0.15, 0.45, 0.0, 0.0]),
        Coat::Thick
    );
}

#[test]
fn a_smooth_dog_has_no_beard() {
    let breeds = list_breeds().iter();
    let probabilities = Vec::from_iter(breeds.map(|breed| f32::from(breed.build.is_bearded())));
    assert!(!blend_breeds(Species::Dog, &probabilities, Coat::Smooth, None).is_bearded());
}

#[test]
fn a_cat_is_never_curly() {
    assert_eq!(
        select_coat(Species::Cat, [0.0, 0.0, 0.0, 0.0, 1.0]),
        Coat::Fluffy
    );
}

#[test]
fn a_puppy_has_shorter_legs_than_an_adult() {
    let adult = build_average_dog();
    assert!(derive_young_build(adult).leg_length < adult.leg_length);
}

#[test]
fn a_pet_that_rests_its_head_is_curled() {
    let postures = [
        [0.0, 0.0, 0.0, 0.4, 0.6, 0.0],
        [0.0, 0.0, 0.0, 0.9, 0.1, 0.0],
    ]
    .map(|probabilities| select_pose(Species::Cat, probabilities, build_body(2.5, 1.0)).posture);
    assert_eq!(postures, [Posture::Curled, Posture::Lying]);
}

#[test]
fn a_dog_whose_body_does_not_show_is_a_bust() {
    let probabilities = [0.3, 0.1, 0.1, 0.4, 0.1, 0.0];
    let pose = select_pose(Species::Dog, probabilities, build_body(0.6, 0.7));
    assert_eq!(pose.posture, Posture::Bust);
}

#[test]
fn a_tall_and_narrow_pet_sits_even_when_the_network_leans_to_lying() {
    let probabilities = [0.0, 0.35, 0.0, 0.65, 0.0, 0.0];
    let pose = select_pose(Species::Dog, probabilities, build_body(0.9, 2.5));
    assert_eq!(pose.posture, Posture::SittingFront);
}

#[test]
fn the_portrait_of_a_cat_gets_a_body() {
    let pose = select_pose(Species::Cat, PORTRAIT, build_body(0.6, 0.7));
    assert_eq!(pose.posture, Posture::SittingFront);
}

#[test]
fn every_face_marking_has_a_curve_and_an_area() {
    for marking in [Species::Cat, Species::Dog].map(list_markings).concat() {
        let part = get_part(marking.part);
        assert!(
            !part.is_empty() && !part.area.is_empty(),
            "part {}",
            marking.part
        );
    }
}

#[test]
fn a_patch_lies_on_the_colored_half_of_a_face() {
    let parts = match_dog_face(|point| point.x < -20.0 && point.y < 30.0);
    assert_eq!(parts, [Some("dog-marking.patch"), None]);
}

#[test]
fn a_white_line_between_the_eyes_is_a_narrow_blaze() {
    let parts = match_dog_face(|point| point.x.abs() > 14.0);
    assert_eq!(parts, [Some("dog-marking.narrow-blaze"); 2]);
}

#[test]
fn a_shadow_does_not_mark_a_face_that_the_network_finds_plain() {
    let face = build_face(|point| point.x < -20.0);
    let (traits, coat) = (PetTraits::default(), CoatTones::default());
    let pattern = select_pattern(
        Species::Dog,
        &build_average_dog(),
        &traits,
        coat,
        Some(&face),
    );
    assert_eq!(pattern.face_markings, [None; 2]);
}

#[test]
fn a_dog_of_a_ticked_breed_needs_only_faint_spots_to_get_flecks() {
    let build = Build {
        feature: "ticked",
        ..build_average_dog()
    };
    let traits = build_traits(&[(Trait::Spots, 0.1)]);
    let pattern = select_pattern(Species::Dog, &build, &traits, CoatTones::default(), None);
    assert_eq!(pattern.tags, ["flecks"]);
}

#[test]
fn a_plain_coat_has_no_tags() {
    assert!(list_tags(Species::Dog, &[], CoatTones::default()).is_empty());
}

#[test]
fn a_ginger_cat_needs_only_faint_stripes_to_be_a_tabby() {
    let has_stripes = [false, true].map(|is_ginger| {
        let coat = CoatTones {
            is_ginger,
            ..CoatTones::default()
        };
        list_tags(Species::Cat, &[(Trait::Tabby, 0.2)], coat).contains(&"stripes")
    });
    assert_eq!(has_stripes, [false, true]);
}

#[test]
fn patches_replace_the_stripes_on_the_body_of_a_tabby() {
    let traits = [(Trait::Tabby, 0.9), (Trait::Patches, 0.9)];
    let tags = list_tags(Species::Cat, &traits, CoatTones::default());
    assert!(
        tags.contains(&"patches") && !tags.contains(&"stripes"),
        "{tags:?}"
    );
}

#[test]
fn a_blaze_comes_with_a_white_chest() {
    let tags = list_tags(Species::Dog, &[(Trait::Blaze, 0.9)], CoatTones::default());
    assert!(tags.contains(&"bib"));
}

#[test]
fn a_head_turns_toward_its_nose() {
    let eyes = [Point::new(100.0, 0.0), Point::new(0.0, 0.0)];
    let landmarks = Landmarks::from_points(eyes, Point::new(20.0, 60.0)).unwrap();
    assert!(landmarks.measure_gaze(Species::Dog).yaw < -0.3);
}

#[test]
fn a_bust_beside_a_whole_pet_gets_a_body() {
    let [mut first, mut second] = [Posture::Bust, Posture::Sitting].map(build_appearance);
    coordinate_poses(&mut [&mut first, &mut second], false);
    assert!(!first.is_bust());
}

#[test]
fn two_pets_do_not_overlap() {
    let appearance = build_appearance(Posture::Sitting);
    let placed = arrange_animals(&[(&appearance, 1.0), (&appearance, 0.8)]);
    assert!(placed[0].1.x1 < placed[1].1.x0);
}

#[test]
fn the_detailed_level_stays_within_the_bounds_that_frame_a_pet() {
    for posture in [
        Posture::SittingFront,
        Posture::Sitting,
        Posture::StandingFront,
        Posture::Standing,
        Posture::LyingFront,
        Posture::Lying,
        Posture::Curled,
    ] {
        let [medium, detailed] = [DetailLevel::Medium, DetailLevel::Detailed]
            .map(|level| super::assemble_pet(&build_appearance(posture), level).compute_bounds());
        assert!(medium.inset(12.0).contains_rect(detailed), "{posture:?}");
    }
}
