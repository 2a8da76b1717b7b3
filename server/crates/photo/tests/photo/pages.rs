use crayonberry_photo::{analyze_photo, draw_cutout, draw_photo};
use crayonberry_types::{DetailLevel, PhotoBackground, PhotoSubject};

use crate::support::*;

#[test]
fn one_seed_always_gives_the_same_page() {
    let draw = || {
        draw_photo(
            &CAT,
            DetailLevel::Medium,
            &build_options(PhotoBackground::Auto),
            7,
        )
    };
    assert_eq!(draw(), draw());
}

#[test]
fn different_seeds_give_visibly_different_pages() {
    let (drawing, scene) = (
        analyze_photo(&build_pen_drawing(), PhotoSubject::Drawing),
        analyze_photo(&build_house_photo(), PhotoSubject::Scene),
    );
    for analysis in [&*CAT, &drawing, &scene] {
        for background in [PhotoBackground::Auto, PhotoBackground::None] {
            let pages = [0, 1, 2, 3].map(|seed| {
                draw_photo(
                    analysis,
                    DetailLevel::Medium,
                    &build_options(background.clone()),
                    seed,
                )
            });
            for pair in pages.windows(2) {
                assert!(
                    measure_ink_difference(&pair[0], &pair[1]) > 0.25,
                    "{} on {background:?}",
                    analysis.subject
                );
            }
        }
    }
}

#[test]
fn a_decorated_border_adds_regions_to_color() {
    let [plain, decorated] = [PhotoBackground::None, PhotoBackground::Auto].map(|background| {
        draw_photo(&CAT, DetailLevel::Medium, &build_options(background), 0)
            .to_page()
            .regions
            .len()
    });
    assert!(
        decorated > plain + 20,
        "{plain} regions in the plain frame, {decorated} in the border"
    );
}

#[test]
fn simpler_levels_have_heavier_lines() {
    let analysis = analyze_photo(&build_pen_drawing(), PhotoSubject::Drawing);
    let [simple, medium, detailed] = [
        DetailLevel::Simple,
        DetailLevel::Medium,
        DetailLevel::Detailed,
    ]
    .map(|level| {
        count_ink_pixels(&draw_photo(
            &analysis,
            level,
            &build_options(PhotoBackground::None),
            0,
        )) as f64
    });
    assert!(simple > medium * 1.25 && medium > detailed * 1.25);
}

#[test]
fn the_detailed_level_has_more_regions_than_the_simple_one() {
    let analysis = analyze_photo(&load_cat_photo(), PhotoSubject::Scene);
    let [simple, detailed] = [DetailLevel::Simple, DetailLevel::Detailed].map(|level| {
        draw_photo(&analysis, level, &build_options(PhotoBackground::None), 0)
            .to_page()
            .regions
            .len()
    });
    assert!(
        detailed > simple * 2,
        "{simple} simple regions, {detailed} detailed ones"
    );
}

#[test]
fn a_drawing_can_be_cut_out() {
    let analysis = analyze_photo(&build_pen_drawing(), PhotoSubject::Drawing);
    let cutout = draw_cutout(
        &analysis,
        DetailLevel::Medium,
        &build_options(PhotoBackground::Auto),
    )
    .unwrap();
    let size = kurbo::Shape::bounding_box(&cutout.silhouette).size();
    assert!((size.width / size.height - 260.0 / 420.0).abs() < 0.03);
}

#[test]
fn a_scene_cannot_be_cut_out() {
    let analysis = analyze_photo(&build_house_photo(), PhotoSubject::Scene);
    assert_eq!(
        draw_cutout(
            &analysis,
            DetailLevel::Medium,
            &build_options(PhotoBackground::Auto)
        ),
        None
    );
}
