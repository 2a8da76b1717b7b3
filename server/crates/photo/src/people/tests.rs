//! Measures and draws synthetic people, from a segmentation that each test describes.

use std::sync::LazyLock;

use crayonberry_page::Shape;
use crayonberry_types::DetailLevel;
use image::{Rgb, RgbImage};
use kurbo::{Affine, Point};
use proptest::prelude::*;

use super::analysis::body::Body;
use super::analysis::hair_texture::HairTexture;
use super::analysis::hairstyle::Hairstyle;
use super::analysis::hat::{Brim, Hat};
use super::analysis::outfit::Outfit;
use super::analysis::portrait::Person;
use super::analysis::segmentation::Segmentation;
use super::analysis::skull::Skull;
use super::analysis::tied_hair::TiedHair;
use super::drawing::draw_people;
use super::landmarks::FaceLandmarks;
use super::layout::{arrange_group, frame_people};
use super::models::attributes::FaceAttributes;
use super::models::detector::FaceBox;
use super::models::mesh::fit_landmarks;
use super::models::parts::Class;
use super::{analyze_people, detect_faces};
use crate::{Photo, sketch::Sketch, style::LineStyle};

/// Page units per photo pixel.
const PAGE_SCALE: f64 = 4.0;

/// The mesh model returns an average face for a blank photo.
static AVERAGE_FACE: LazyLock<FaceLandmarks> = LazyLock::new(|| {
    let face_box = FaceBox {
        center: Point::new(128.0, 128.0),
        size: 128.0,
        roll: 0.0,
        score: 1.0,
    };
    FaceLandmarks {
        photographed_yaw: 0.0,
        photographed_eyes: Point::ZERO,
        ..fit_landmarks(&build_blank_photo(), &face_box).0
    }
});

fn build_blank_photo() -> Photo {
    Photo::new(RgbImage::from_pixel(256, 256, Rgb([128; 3])))
}

/// Measures a face that is surrounded by the classes of `get_class`, in face coordinates.
fn measure_person(attributes: FaceAttributes, get_class: impl Fn(Point) -> Class) -> Person {
    let is_face = |point: Point| (point.x / 0.42).hypot((point.y - 0.15) / 0.5) < 1.0;
    let head = Segmentation::from_fn(
        |point| {
            Some(if is_face(point) {
                Class::Face
            } else {
                get_class(point)
            })
        },
        |_| 50.0,
    );
    let face = AVERAGE_FACE.soften_proportions(attributes.youth, attributes.infancy);
    let skull = Skull::from_landmarks(&face, attributes.youth);
    let hat = Hat::find(&head, &face, &skull, &attributes.headwear);
    Person {
        hairstyle: Hairstyle::measure(&head, &face, &skull, &attributes, hat.is_some()),
        outfit: Outfit::recognize(&head, &attributes, false),
        body: Body::build_upright(None, 0.0, 0.0, attributes.youth, attributes.infancy),
        face,
        attributes,
        skull,
        hat,
        roll: 0.0,
        center: Point::ZERO,
        size: 100.0,
        typical_size: 100.0,
        has_sunglasses: false,
    }
}

fn measure_person_with_hair(attributes: FaceAttributes, length: f64) -> Person {
    measure_person(attributes, |point| {
        if point.x.abs() < 0.6 && (-0.7..length).contains(&point.y) {
            Class::Hair
        } else {
            Class::Background
        }
    })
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
fn hair_below_the_jaw_is_long() {
    let hairstyle = measure_person_with_hair(FaceAttributes::default(), 1.2).hairstyle;
    assert!(hairstyle.get_length() > 1.0);
}

#[test]
fn hair_above_the_ears_is_short() {
    assert!(
        measure_person_with_hair(FaceAttributes::default(), 0.0)
            .hairstyle
            .is_short()
    );
}

#[test]
fn skin_on_the_crown_is_a_bald_head() {
    let person = measure_person(FaceAttributes::default(), |point| {
        if point.to_vec2().hypot() < 0.58 {
            Class::Face
        } else {
            Class::Background
        }
    });
    assert_eq!(person.hairstyle.texture, HairTexture::Bald);
}

fn measure_girl_with_flat_hair(femininity: f64, is_extra_hair: impl Fn(Point) -> bool) -> Person {
    let attributes = FaceAttributes {
        femininity,
        youth: 1.0,
        ..FaceAttributes::default()
    };
    measure_person(attributes, |point| {
        let is_on_crown = point.y < 0.0 && (point.x / 0.54).hypot((point.y + 0.06) / 0.66) < 1.0;
        if is_on_crown || is_extra_hair(point) {
            Class::Hair
        } else {
            Class::Background
        }
    })
}

#[test]
fn uncertain_femininity_adds_no_ponytail() {
    assert_eq!(
        measure_girl_with_flat_hair(0.7, |_| false)
            .hairstyle
            .tied_hair,
        None
    );
}

#[test]
fn bunches_beside_the_crown_are_pigtails() {
    let person = measure_girl_with_flat_hair(0.7, |point| {
        (point.x.abs() - 0.62).hypot(point.y + 0.5) < 0.16
    });
    assert_eq!(person.hairstyle.tied_hair, Some(TiedHair::Pigtails));
}

#[test]
fn long_hair_outweighs_an_uncertain_face() {
    let attributes = FaceAttributes {
        femininity: 0.4,
        ..FaceAttributes::default()
    };
    let hairstyle = measure_person_with_hair(attributes, 1.2).hairstyle;
    assert!(hairstyle.update_femininity(&attributes, false) > 0.8);
}

#[test]
fn hat_that_is_wider_at_its_base_has_a_full_brim() {
    let is_hat = |point: Point| {
        (-0.85..-0.25).contains(&point.y)
            && point.x.abs() < if point.y > -0.42 { 0.85 } else { 0.45 }
    };
    let person = measure_person(FaceAttributes::default(), |point| {
        if is_hat(point) {
            Class::Accessory
        } else {
            Class::Background
        }
    });
    assert!(matches!(
        person.hat,
        Some(Hat {
            brim: Brim::Full(_),
            ..
        })
    ));
}

#[test]
fn glasses_option_draws_the_same_as_detected_glasses() {
    let [plain, bespectacled] = [false, true].map(|has_glasses| {
        [measure_person_with_hair(
            FaceAttributes {
                has_glasses,
                ..FaceAttributes::default()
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
    let people = [measure_person_with_hair(FaceAttributes::default(), 1.2)];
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
    let people = [measure_person_with_hair(FaceAttributes::default(), 0.0)];
    let bottom_y = PAGE_SCALE * frame_people(&people).bounds.y1;
    let shapes = draw_shapes(&people, DetailLevel::Medium, false);
    assert!(
        shapes
            .iter()
            .all(|shape| shape.path.control_box().y1 <= bottom_y + 1e-6)
    );
}

proptest! {
    #![proptest_config(ProptestConfig { cases: 12, rng_seed: proptest::test_runner::RngSeed::Fixed(1), ..ProptestConfig::default() })]

    #[test]
    fn no_stroke_is_thinner_than_the_level_allows(youth in 0.0..1.0, femininity in 0.0..1.0, has_beard: bool, has_glasses: bool, length in 0.0..1.5) {
        let attributes = FaceAttributes { has_glasses, has_beard, has_mustache: has_beard, femininity, youth, ..FaceAttributes::default() };
        let minimum_width = LineStyle::from_level(DetailLevel::Medium).minimum_width * crayonberry_page::UNITS_PER_MILLIMETER;
        let shapes = draw_shapes(&[measure_person_with_hair(attributes, length)], DetailLevel::Medium, false);
        prop_assert!(shapes.iter().all(|shape| shape.stroke_width == 0.0 || shape.stroke_width > 0.999 * minimum_width));
    }

    #[test]
    fn every_head_of_a_group_is_inside_the_frame(centers in prop::collection::vec((0.0..1500.0, 0.0..1000.0), 2..7)) {
        let mut people: Vec<Person> = centers
            .into_iter()
            .map(|center| Person { center: center.into(), ..measure_person_with_hair(FaceAttributes::default(), 0.0) })
            .collect();
        arrange_group(&mut people);
        let bounds = frame_people(&people).bounds;
        prop_assert!(people.iter().all(|person| bounds.inset(-0.5 * person.size).contains(person.center)));
    }
}
