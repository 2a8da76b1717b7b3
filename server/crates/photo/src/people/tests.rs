//! Measures and draws synthetic people, from a segmentation that each test describes.

use std::collections::HashSet;

use crayonberry_page::Shape;
use crayonberry_types::DetailLevel;
use image::{Rgb, RgbImage};
use kurbo::{Affine, Point};
use proptest::prelude::*;

use super::analysis::attributes::Attributes;
use super::analysis::body::Body;
use super::analysis::fabric::Pattern;
use super::analysis::hairstyle::Hairstyle;
use super::analysis::outfit::Outfit;
use super::analysis::portrait::Person;
use super::analysis::segmentation::Segmentation;
use super::analysis::skull::Skull;
use super::drawing::draw_people;
use super::layout::{arrange_group, frame_people};
use super::models::detector::FaceBox;
use super::models::head_classifier::{Eyewear, FacialHair, HAIRCUTS, HEADWEAR, Haircut, Headwear};
use super::models::mesh::place_average_face;
use super::models::parts::Class;
use super::{analyze_people, detect_faces};
use crate::{Photo, sketch::Sketch, style::LineStyle};

/// Page units per photo pixel.
const PAGE_SCALE: f64 = 4.0;

fn build_blank_photo() -> Photo {
    Photo::new(RgbImage::from_pixel(256, 256, Rgb([128; 3])))
}

/// Returns a face that is surrounded by the classes of `get_class`, in face coordinates.
fn segment_head(get_class: impl Fn(Point) -> Class) -> Segmentation {
    let is_face = |point: Point| (point.x / 0.42).hypot((point.y - 0.15) / 0.5) < 1.0;
    Segmentation::from_fn(
        |point| {
            Some(if is_face(point) {
                Class::Face
            } else {
                get_class(point)
            })
        },
        |_| 50.0,
    )
}

/// Returns a head whose hair ends at the y of `length`.
fn segment_hair(length: f64) -> Segmentation {
    segment_head(|point| {
        if point.x.abs() < 0.6 && (-0.7..length).contains(&point.y) {
            Class::Hair
        } else {
            Class::Background
        }
    })
}

fn measure_person_with_hair(attributes: Attributes, length: f64) -> Person {
    let head = segment_hair(length);
    let face_box = FaceBox {
        center: Point::ZERO,
        size: 100.0,
        roll: 0.0,
        score: 1.0,
    };
    let face =
        place_average_face(&face_box).soften_proportions(attributes.youth, attributes.infancy);
    let skull = Skull::from_landmarks(&face, attributes.youth);
    Person {
        hairstyle: Hairstyle::measure(&head, &face, &skull, &attributes),
        outfit: Outfit::recognize(&head, Pattern::Plain, &attributes),
        body: Body::measure(&head, None, 0.0, 0.0, &attributes),
        face,
        attributes,
        skull,
        ponytail_side: 0,
        roll: 0.0,
        center: Point::ZERO,
        size: 100.0,
        typical_size: 100.0,
    }
}

fn measure_haircut(haircut: Haircut, length: f64) -> Person {
    measure_person_with_hair(
        Attributes {
            haircut,
            ..Attributes::default()
        },
        length,
    )
}

fn list_haircuts() -> impl Iterator<Item = Haircut> {
    HAIRCUTS.into_iter().chain([Haircut::Sleek, Haircut::Crew])
}

fn draw_shapes(people: &[Person], level: DetailLevel, has_glasses: bool) -> Vec<Shape> {
    let mut sketch = Sketch::new(LineStyle::from_level(level), Affine::scale(PAGE_SCALE));
    draw_people(
        &mut sketch,
        people,
        frame_people(people).bounds.y1,
        has_glasses,
    );
    sketch.shapes
}

#[test]
fn blank_photo_has_no_people() {
    let photo = build_blank_photo();
    assert!(analyze_people(&photo, detect_faces(&photo)).is_none());
}

#[test]
fn long_haircut_ends_where_the_photographed_hair_ends() {
    assert!((measure_haircut(Haircut::Long, 1.3).hairstyle.length - 1.3).abs() < 0.1);
}

#[test]
fn short_haircut_ignores_hair_beside_the_neck() {
    assert!(measure_haircut(Haircut::Short, 1.3).hairstyle.is_short());
}

#[test]
fn every_haircut_is_drawn_differently() {
    let drawings = list_haircuts().map(|haircut| {
        let shapes = draw_shapes(&[measure_haircut(haircut, 0.7)], DetailLevel::Medium, false);
        format!("{shapes:?}")
    });
    assert_eq!(
        drawings.collect::<HashSet<_>>().len(),
        list_haircuts().count()
    );
}

#[test]
fn glasses_option_draws_the_same_as_detected_glasses() {
    let [plain, bespectacled] = [Eyewear::None, Eyewear::Glasses].map(|eyewear| {
        [measure_person_with_hair(
            Attributes {
                eyewear,
                ..Attributes::default()
            },
            0.0,
        )]
    });
    let count_shapes = |people: &[Person], has_glasses| {
        draw_shapes(people, DetailLevel::Medium, has_glasses).len()
    };
    assert_eq!(
        count_shapes(&plain, true),
        count_shapes(&bespectacled, false)
    );
    assert_ne!(count_shapes(&plain, true), count_shapes(&plain, false));
}

#[test]
fn each_level_draws_more_than_the_one_before() {
    let people = [measure_haircut(Haircut::Long, 1.2)];
    let [simple, medium, detailed] = [
        DetailLevel::Simple,
        DetailLevel::Medium,
        DetailLevel::Detailed,
    ]
    .map(|level| draw_shapes(&people, level, false).len());
    assert!(simple < medium && medium < detailed);
}

#[test]
fn bust_ends_at_the_bottom_of_its_frame() {
    let people = [measure_person_with_hair(Attributes::default(), 0.0)];
    let bottom_y = PAGE_SCALE * frame_people(&people).bounds.y1;
    let shapes = draw_shapes(&people, DetailLevel::Medium, false);
    assert!(
        shapes
            .iter()
            .all(|shape| shape.path.control_box().y1 <= bottom_y + 1e-6)
    );
}

#[test]
fn every_haircut_and_headwear_is_inside_the_frame() {
    const TOLERANCE: f64 = 5.0;
    let bare = list_haircuts().map(|haircut| (haircut, Headwear::None));
    let covered = (HEADWEAR.into_iter().chain([Headwear::Bucket]))
        .flat_map(|headwear| [(Haircut::Pigtails, headwear), (Haircut::Short, headwear)]);
    for (haircut, headwear) in bare.chain(covered) {
        let attributes = Attributes {
            haircut,
            headwear,
            youth: 1.0,
            ..Attributes::default()
        };
        let people = [measure_person_with_hair(attributes, 1.0)];
        let frame = frame_people(&people)
            .bounds
            .inset(TOLERANCE)
            .scale_from_origin(PAGE_SCALE);
        let shapes = draw_shapes(&people, DetailLevel::Medium, false);
        let outside = shapes
            .iter()
            .map(|shape| shape.path.control_box())
            .find(|&bounds| !frame.contains_rect(bounds));
        assert_eq!(
            outside, None,
            "{haircut:?} with {headwear:?} leaves the frame {frame:?}"
        );
    }
}

#[test]
fn ponytails_of_a_pair_hang_on_the_outer_sides() {
    let mut people = [0.0, 150.0].map(|x| Person {
        center: Point::new(x, 0.0),
        ..measure_haircut(Haircut::Ponytail, 0.0)
    });
    arrange_group(&mut people);
    assert_eq!(people.map(|person| person.ponytail_side), [0, 1]);
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 24, rng_seed: proptest::test_runner::RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn no_stroke_is_thinner_than_the_level_allows(youth in 0.0..1.0, femininity in 0.0..1.0, haircut in prop::sample::select(&HAIRCUTS), headwear in prop::sample::select(&HEADWEAR), length in 0.0..1.5) {
        let attributes = Attributes { haircut, headwear, eyewear: Eyewear::Glasses, facial_hair: FacialHair::Beard, femininity, youth, ..Attributes::default() };
        let minimum_width = LineStyle::from_level(DetailLevel::Medium).minimum_width * crayonberry_page::UNITS_PER_MILLIMETER;
        let shapes = draw_shapes(&[measure_person_with_hair(attributes, length)], DetailLevel::Medium, false);
        prop_assert!(shapes.iter().all(|shape| shape.stroke_width == 0.0 || shape.stroke_width > 0.999 * minimum_width));
    }

    #[test]
    fn every_head_of_a_group_is_inside_the_frame(centers in prop::collection::vec((0.0..1500.0, 0.0..1000.0), 2..7)) {
        let mut people: Vec<Person> = centers
            .into_iter()
            .map(|center| Person { center: center.into(), ..measure_person_with_hair(Attributes::default(), 0.0) })
            .collect();
        arrange_group(&mut people);
        let bounds = frame_people(&people).bounds;
        prop_assert!(people.iter().all(|person| bounds.inset(-0.5 * person.size).contains(person.center)));
    }
}
