//! The character rig.

use crayonberry_illustration::{draw_figure, draw_portrait};
use crayonberry_page::Shape;
use crayonberry_types::{
    Actor, AgeGroup, Appearance, DetailLevel, Expression, Feature, Figure, HairStyle, Outfit, Pose,
    Stature,
};
use kurbo::Shape as _;
use strum::VariantArray;

use crate::catalog::CREATURE_IDS;

fn draw_shapes(actor: Actor) -> Vec<Shape> {
    draw_figure(&actor, DetailLevel::Medium)
        .unwrap()
        .to_shapes(DetailLevel::Medium)
}

fn create_person(age_group: AgeGroup) -> Actor {
    Actor {
        figure: Figure::Person {
            age_group,
            appearance: Appearance::default(),
        },
        ..Actor::default()
    }
}

fn assert_all_different<T: PartialEq>(pictures: impl Iterator<Item = T>) {
    let pictures: Vec<T> = pictures.collect();
    for (index, picture) in pictures.iter().enumerate() {
        assert!(
            !pictures[..index].contains(picture),
            "picture {index} repeats an earlier one"
        );
    }
}

#[test]
fn every_outfit_looks_different() {
    assert_all_different(Outfit::VARIANTS.iter().map(|&outfit| {
        draw_shapes(Actor {
            outfit,
            ..Actor::default()
        })
    }));
}

#[test]
fn every_pose_looks_different() {
    assert_all_different(Pose::VARIANTS.iter().map(|&pose| {
        draw_shapes(Actor {
            pose,
            ..Actor::default()
        })
    }));
}

#[test]
fn every_expression_looks_different() {
    assert_all_different(Expression::VARIANTS.iter().map(|&expression| {
        draw_shapes(Actor {
            expression,
            ..Actor::default()
        })
    }));
}

#[test]
fn every_creature_looks_different() {
    let create_creature = |id: &str| Actor {
        figure: Figure::Asset { id: id.to_owned() },
        ..Actor::default()
    };
    assert_all_different(
        CREATURE_IDS
            .split_whitespace()
            .map(create_creature)
            .map(draw_shapes),
    );
}

#[test]
fn every_appearance_has_its_own_portrait() {
    let options = [(false, false), (true, false), (false, true), (true, true)];
    let appearances = HairStyle::VARIANTS.iter().flat_map(|&hair_style| {
        options.map(|(has_glasses, uses_wheelchair)| Appearance {
            hair_style,
            has_glasses,
            uses_wheelchair,
        })
    });
    assert_all_different(appearances.map(draw_portrait));
}

#[test]
fn height_grows_from_baby_to_adult() {
    let heights = [
        AgeGroup::Baby,
        AgeGroup::Child,
        AgeGroup::Preteen,
        AgeGroup::Senior,
        AgeGroup::Adult,
    ]
    .map(|age_group| {
        draw_figure(&create_person(age_group), DetailLevel::Medium)
            .unwrap()
            .bounds()
            .height()
    });
    assert!(heights.is_sorted(), "{heights:?}");
}

#[test]
fn a_held_prop_is_drawn_in_every_pose() {
    for &pose in Pose::VARIANTS {
        let actor = Actor {
            pose,
            ..Actor::default()
        };
        let holder = Actor {
            held_prop_id: Some("red-apple".into()),
            ..actor.clone()
        };
        assert!(
            draw_shapes(holder).len() > draw_shapes(actor).len(),
            "{pose:?}"
        );
    }
}

#[test]
fn a_four_legged_creature_holds_a_prop_off_the_ground() {
    let dog = Actor {
        figure: Figure::Asset { id: "dog".into() },
        held_prop_id: Some("birthday-cake".into()),
        ..Actor::default()
    };
    let shapes = draw_shapes(dog);
    let get_bottom = |shape: &Shape| shape.path.bounding_box().y1;
    let ground_y = shapes.iter().map(get_bottom).fold(f64::MIN, f64::max);
    // The prop is furthest ahead.
    let get_right = |shape: &&Shape| shape.path.bounding_box().x1 as i32;
    assert!(get_bottom(shapes.iter().max_by_key(get_right).unwrap()) < ground_y - 40.0);
}

#[test]
fn a_unicorn_wears_no_hat_over_its_horn() {
    let create_unicorn = |outfit| Actor {
        figure: Figure::Asset {
            id: "unicorn".into(),
        },
        outfit,
        ..Actor::default()
    };
    assert_eq!(
        draw_shapes(create_unicorn(Outfit::Pirate)),
        draw_shapes(create_unicorn(Outfit::Everyday))
    );
}

fn create_creature_with(id: &str, features: &[Feature]) -> Actor {
    Actor {
        figure: Figure::Asset { id: id.into() },
        features: features.to_vec(),
        ..Actor::default()
    }
}

#[test]
fn every_feature_looks_different() {
    let feature_lists = Feature::VARIANTS.chunks(1);
    assert_all_different(
        feature_lists.map(|features| draw_shapes(create_creature_with("bear", features))),
    );
}

#[test]
fn a_dragon_gets_no_second_pair_of_wings() {
    assert_eq!(
        draw_shapes(create_creature_with("dragon", &[Feature::Wings])),
        draw_shapes(create_creature_with("dragon", &[]))
    );
}

#[test]
fn a_beard_shows_at_every_grown_up_age() {
    for age_group in [AgeGroup::Adult, AgeGroup::Senior] {
        let bearded = Actor {
            features: vec![Feature::Beard],
            ..create_person(age_group)
        };
        assert!(draw_shapes(bearded).len() > draw_shapes(create_person(age_group)).len());
    }
}

#[test]
fn an_animal_without_a_rig_shows_its_expression() {
    let expressions = [Expression::Happy, Expression::Sad, Expression::Sleepy];
    assert_all_different(expressions.into_iter().map(|expression| {
        draw_shapes(Actor {
            expression,
            ..create_creature_with("duck", &[])
        })
    }));
}

#[test]
fn height_grows_with_stature() {
    for id in ["bear", "walrus"] {
        let heights = [Stature::Small, Stature::Normal, Stature::Giant].map(|stature| {
            let actor = Actor {
                stature,
                ..create_creature_with(id, &[])
            };
            let figure = draw_figure(&actor, DetailLevel::Medium).unwrap();
            figure.bounds().height()
        });
        assert!(heights.is_sorted_by(|lower, higher| lower < higher), "{id}");
    }
}
