use crayonberry_types::DetailLevel;
use kurbo::{Point, Rect};

use super::appearance::{Appearance, Build, Gaze, Pose, Posture, Species};
use super::breeds::{blend_breeds, list_breeds};
use super::coat::CoatTones;
use super::coat_network::ColorTraits;
use super::ears::EarMeasurement;
use super::landmarks::Landmarks;
use super::lineup::{arrange_animals, coordinate_poses};
use super::markings::{FaceTones, Side};
use super::pattern::list_pattern_tags;
use super::posture::{BodyExtent, select_pose};
use crate::artwork::get_part;
use crate::classifier::Trait;

const PORTRAIT: [f32; 6] = [1.0, 0.0, 0.0, 0.0, 0.0, 0.0];
const EVEN_FACE: FaceTones = FaceTones {
    forehead: 30.0,
    bridge: 30.0,
    temples: [30.0; 2],
    eye_corners: [30.0; 2],
    cheeks: [30.0; 2],
    brows: [30.0; 2],
};

fn build_average_dog() -> Build {
    blend_breeds(Species::Dog, &vec![1.0; list_breeds().len()], 1.0)
}

fn build_appearance(posture: Posture) -> Appearance {
    let build = build_average_dog();
    let measurement = EarMeasurement {
        upright_log_odds: -3.0,
        length: None,
    };
    Appearance {
        species: Species::Dog,
        build,
        ears: measurement.select_ears(Species::Dog, &build, 0.0),
        gaze: Gaze::default(),
        pose: Pose {
            posture,
            rear_side: 1.0,
            trunk_length: 0.0,
        },
        tags: Vec::new(),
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
                0.4
            } else {
                0.01
            }
        })
        .collect();
    blend_breeds(Species::Dog, &probabilities, muzzle_reach)
}

fn list_tags(species: Species, traits: &[(Trait, f32)], coat: CoatTones) -> Vec<&'static str> {
    list_pattern_tags(
        species,
        &ColorTraits(traits.to_vec()),
        coat,
        Some(EVEN_FACE),
    )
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
fn measured_upright_ears_overrule_the_breed() {
    let measurement = EarMeasurement {
        upright_log_odds: 3.0,
        length: None,
    };
    assert!(
        !measurement
            .select_ears(Species::Dog, &build_average_dog(), 0.0)
            .is_hanging
    );
}

#[test]
fn a_pet_that_rests_its_head_is_curled() {
    let postures = [
        [0.0, 0.0, 0.0, 0.5, 0.5, 0.0],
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
fn a_tall_and_narrow_pet_sits_even_when_the_classifier_leans_to_lying() {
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
fn a_patch_lies_on_the_darker_side_of_a_face() {
    let tones = FaceTones {
        temples: [20.0, 85.0],
        ..EVEN_FACE
    };
    assert_eq!(tones.find_patched_side(), Some(Side::Left));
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
