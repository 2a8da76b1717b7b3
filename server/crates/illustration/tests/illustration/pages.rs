//! Whole pictures: story scenes and photo pages.

use std::collections::HashMap;

use crayonberry_illustration::{
    IllustrationError, draw_cutout_scene, draw_scene, list_background_ids, list_photo_backgrounds,
};
use crayonberry_page::{Cutout, Drawing};
use crayonberry_types::{Actor, DetailLevel, Scene, Weather};
use kurbo::{Circle, Shape as _};
use strum::VariantArray;

fn create_scene(background_id: &str) -> Scene {
    Scene {
        background_id: background_id.to_owned(),
        actors: vec![Actor::default()],
        ..Scene::default()
    }
}

fn create_cutout() -> Cutout {
    Cutout {
        silhouette: Circle::new((500.0, 500.0), 400.0).to_path(0.1),
        shapes: Vec::new(),
        is_cropped_at_bottom: false,
    }
}

fn draw(scene: &Scene, level: DetailLevel, seed: u64) -> Drawing {
    draw_scene(scene, level, &HashMap::new(), seed).unwrap()
}

#[test]
fn every_background_varies_with_the_seed() {
    for id in list_background_ids() {
        let scene = create_scene(id);
        assert!(
            draw(&scene, DetailLevel::Medium, 1) != draw(&scene, DetailLevel::Medium, 2),
            "{id}"
        );
    }
}

#[test]
fn every_background_has_more_line_segments_at_each_level() {
    for id in list_background_ids() {
        let count_segments = |&level| {
            draw(&create_scene(id), level, 1)
                .shapes
                .iter()
                .map(|shape| shape.path.elements().len())
                .sum()
        };
        let segment_counts: Vec<usize> = DetailLevel::VARIANTS.iter().map(count_segments).collect();
        assert!(
            segment_counts.is_sorted_by(|lower, higher| lower < higher),
            "{id}: {segment_counts:?}"
        );
    }
}

#[test]
fn a_detailed_page_has_three_times_the_regions_of_a_simple_one() {
    let count_regions = |level| {
        draw(&create_scene("castle"), level, 1)
            .to_page()
            .regions
            .len()
    };
    assert!(count_regions(DetailLevel::Detailed) >= 3 * count_regions(DetailLevel::Simple));
}

#[test]
fn night_changes_an_outdoor_picture() {
    let day = create_scene("meadow");
    let night = Scene {
        is_night: true,
        ..day.clone()
    };
    assert!(draw(&night, DetailLevel::Simple, 1) != draw(&day, DetailLevel::Simple, 1));
}

#[test]
fn every_weather_changes_an_outdoor_picture() {
    let clear = create_scene("meadow");
    for &weather in Weather::VARIANTS
        .iter()
        .filter(|&&weather| weather != Weather::Clear)
    {
        let scene = Scene {
            weather,
            ..clear.clone()
        };
        assert!(
            draw(&scene, DetailLevel::Simple, 1) != draw(&clear, DetailLevel::Simple, 1),
            "{weather:?}"
        );
    }
}

#[test]
fn excluding_all_decoration_leaves_only_the_frame() {
    let excluded_asset_ids = ["ringed-planet", "earth", "comet", "glowing-star", "sparkle"]
        .map(String::from)
        .to_vec();
    let scene = Scene {
        background_id: "space".into(),
        excluded_asset_ids,
        ..Scene::default()
    };
    // The white matte around the frame, and the frame.
    assert_eq!(draw(&scene, DetailLevel::Detailed, 1).shapes.len(), 2);
}

#[test]
fn a_cutout_replaces_the_figure_of_its_character() {
    let mut scene = create_scene("meadow");
    scene.actors[0].character_id = Some("toy".into());
    let cutouts = HashMap::from([("toy".to_owned(), create_cutout())]);
    let with_cutout = draw_scene(&scene, DetailLevel::Simple, &cutouts, 1).unwrap();
    assert!(with_cutout.shapes.len() < draw(&scene, DetailLevel::Simple, 1).shapes.len());
}

#[test]
fn an_unknown_background_is_named_in_the_error() {
    let error = draw_scene(
        &create_scene("nowhere"),
        DetailLevel::Simple,
        &HashMap::new(),
        1,
    )
    .unwrap_err();
    assert_eq!(
        error,
        IllustrationError::UnknownBackground("nowhere".into())
    );
}

#[test]
fn every_photo_background_makes_a_portrait_page() {
    for background in list_photo_backgrounds() {
        let drawing = draw_cutout_scene(
            &create_cutout(),
            Some(background.id),
            DetailLevel::Medium,
            1,
        );
        assert_eq!(
            (drawing.width, drawing.height),
            (1000.0, 1400.0),
            "{}",
            background.id
        );
    }
}

#[test]
fn a_photo_page_without_a_chosen_background_varies_with_the_seed() {
    let draw_page = |seed| draw_cutout_scene(&create_cutout(), None, DetailLevel::Medium, seed);
    assert!((1..20).all(|seed| draw_page(seed) != draw_page(0)));
}
