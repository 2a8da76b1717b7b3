use crayonberry_photo::{Photo, analyze_photo, draw_photo};
use crayonberry_types::{
    DetailLevel, PetFacePoints, PhotoBackground, PhotoOptions, PhotoPoint, PhotoSubject,
    PhotoWarning,
};
use image::{Rgb, RgbImage, imageops};

use crate::support::*;

const CHOSEN_SUBJECTS: [PhotoSubject; 5] = [
    PhotoSubject::Person,
    PhotoSubject::Pet,
    PhotoSubject::Toy,
    PhotoSubject::Drawing,
    PhotoSubject::Scene,
];

fn count_regions(photo: &Photo, subject: PhotoSubject) -> usize {
    draw_photo(
        &analyze_photo(photo, subject),
        DetailLevel::Medium,
        &build_options(PhotoBackground::None),
        0,
    )
    .to_page()
    .regions
    .len()
}

fn find_warnings(image: RgbImage) -> Vec<PhotoWarning> {
    analyze_photo(&Photo::new(image), PhotoSubject::Drawing).warnings
}

#[test]
fn a_cat_is_detected_as_a_pet() {
    assert_eq!(CAT.subject, PhotoSubject::Pet);
}

#[test]
fn pen_lines_on_paper_are_detected_as_a_drawing() {
    assert_eq!(
        analyze_photo(&build_pen_drawing(), PhotoSubject::Auto).subject,
        PhotoSubject::Drawing
    );
}

#[test]
fn a_drawing_keeps_the_shapes_that_the_child_closed() {
    // Two rings, the space around them, and the margin outside the frame.
    assert_eq!(
        count_regions(&build_pen_drawing(), PhotoSubject::Drawing),
        4
    );
}

#[test]
fn a_ring_in_thick_dark_marker_becomes_one_line() {
    let photo = Photo::new(RgbImage::from_fn(640, 640, |x, y| {
        let radius = (f64::from(x) - 320.0).hypot(f64::from(y) - 320.0);
        Rgb(if (radius - 160.0).abs() < 13.0 {
            [50, 20, 120]
        } else {
            [225, 222, 215]
        })
    }));
    // The ring's inside, the space around it, and the margin outside the frame.
    assert_eq!(count_regions(&photo, PhotoSubject::Auto), 3);
}

#[test]
fn a_house_under_the_sky_gets_fewer_regions_at_the_simple_level() {
    let analysis = analyze_photo(&build_house_photo(), PhotoSubject::Scene);
    let options = build_options(PhotoBackground::None);
    let counts = [
        DetailLevel::Simple,
        DetailLevel::Medium,
        DetailLevel::Detailed,
    ]
    .map(|level| {
        draw_photo(&analysis, level, &options, 0)
            .to_page()
            .regions
            .len()
    });
    assert!(
        counts[0] > 5 && counts[0] < counts[1] && counts[1] <= counts[2],
        "{counts:?}"
    );
}

#[test]
fn the_chosen_subject_overrules_detection() {
    assert_eq!(
        analyze_photo(&load_cat_photo(), PhotoSubject::Scene).subject,
        PhotoSubject::Scene
    );
}

#[test]
fn tapped_points_move_the_face_of_a_pet() {
    let [first_eye, second_eye, nose] =
        [(0.4, 0.3), (0.6, 0.3), (0.5, 0.5)].map(|(x, y)| PhotoPoint { x, y });
    let plain = build_options(PhotoBackground::None);
    let tapped = PhotoOptions {
        pet_face: Some(PetFacePoints {
            first_eye,
            second_eye,
            nose,
        }),
        ..plain.clone()
    };
    let [before, after] =
        [plain, tapped].map(|options| draw_photo(&CAT, DetailLevel::Medium, &options, 0));
    assert!(measure_ink_difference(&before, &after) > 0.2);
}

#[test]
fn three_taps_on_one_point_still_give_a_page() {
    let point = PhotoPoint { x: 0.02, y: 0.98 };
    let options = PhotoOptions {
        pet_face: Some(PetFacePoints {
            first_eye: point,
            second_eye: point,
            nose: point,
        }),
        ..PhotoOptions::default()
    };
    assert!(count_ink_pixels(&draw_photo(&CAT, DetailLevel::Medium, &options, 0)) > 1000);
}

#[test]
fn a_blank_or_very_narrow_photo_gives_a_framed_page_for_every_subject() {
    let stripes = RgbImage::from_fn(1536, 8, |x, _| Rgb([(x / 64 % 2 * 200) as u8; 3]));
    for photo in [RgbImage::from_pixel(256, 256, Rgb([200; 3])), stripes].map(Photo::new) {
        for subject in CHOSEN_SUBJECTS {
            let drawing = draw_photo(
                &analyze_photo(&photo, subject),
                DetailLevel::Medium,
                &PhotoOptions::default(),
                0,
            );
            assert!(count_ink_pixels(&drawing) > 500, "subject {subject}");
        }
    }
}

#[test]
fn a_sharp_and_bright_photo_has_no_warning() {
    assert_eq!(CAT.warnings, []);
}

#[test]
fn a_dark_photo_has_a_warning() {
    let mut image = load_cat_photo().as_image().clone();
    image.iter_mut().for_each(|value| *value /= 5);
    assert_eq!(find_warnings(image), [PhotoWarning::TooDark]);
}

#[test]
fn a_blurred_photo_has_a_warning() {
    assert_eq!(
        find_warnings(imageops::fast_blur(load_cat_photo().as_image(), 6.0)),
        [PhotoWarning::Blurred]
    );
}

#[test]
fn a_bare_wall_has_a_warning() {
    assert_eq!(
        find_warnings(RgbImage::from_fn(400, 300, |x, _| Rgb(
            [150 + (x / 10) as u8; 3]
        ))),
        [PhotoWarning::Empty]
    );
}

#[test]
fn a_cat_before_a_plain_wall_is_not_taken_for_a_drawing() {
    let cat = load_cat_photo();
    let (width, height) = cat.as_image().dimensions();
    let mut image = RgbImage::from_pixel(width * 3 / 2, height * 3 / 2, Rgb([225, 222, 215]));
    imageops::overlay(
        &mut image,
        cat.as_image(),
        (width / 4).into(),
        (height / 4).into(),
    );
    assert_eq!(
        analyze_photo(&Photo::new(image), PhotoSubject::Auto).subject,
        PhotoSubject::Pet
    );
}
