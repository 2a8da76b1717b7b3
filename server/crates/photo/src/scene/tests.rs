use crayonberry_types::DetailLevel;
use kurbo::{Point, Rect};

use super::buildings::{Roof, fit_buildings};
use super::castle::{Castle, has_battlements};
use super::ground::Ground;
use super::mountains::Mountains;
use super::surfaces::{SurfaceMap, WallMaterial};
use super::towers::extract_towers;
use super::vegetation::pack_disks;
use crate::layout_network::Surface;
use crate::raster::{Mask, Plane};

const HORIZON: [f64; 400] = [240.0; 400];

fn build_mask(is_set: impl Fn(Point) -> bool) -> Mask {
    Mask::from_points(400, 300, is_set)
}

fn build_map(select_surface: impl Fn(Point) -> Surface) -> SurfaceMap {
    SurfaceMap {
        labels: Plane::from_points(400, 300, select_surface),
        clocks: Vec::new(),
        wall_material: WallMaterial::Other,
    }
}

fn list_roofs(compute_top: impl Fn(f64) -> f64) -> Vec<Roof> {
    let mask =
        build_mask(|point| (120.0..280.0).contains(&point.x) && point.y > compute_top(point.x));
    Vec::from_iter(
        fit_buildings(&mask, &HORIZON)
            .iter()
            .map(|building| building.roof),
    )
}

#[test]
fn a_step_in_the_skyline_separates_two_buildings() {
    assert_eq!(
        list_roofs(|x| if x < 200.0 { 60.0 } else { 150.0 }),
        [Roof::Level; 2]
    );
}

#[test]
fn a_peak_in_the_skyline_is_one_gable() {
    assert!(matches!(
        list_roofs(|x| 80.0 + (x - 200.0).abs() * 0.7)[..],
        [Roof::Gable(_)]
    ));
}

#[test]
fn a_slim_silhouette_is_a_tower_and_a_wide_one_is_not() {
    let tower_counts = [40.0, 220.0].map(|width| {
        let wall = Rect::from_center_size((200.0, 150.0), (width, 180.0));
        extract_towers(&mut build_mask(|point| wall.contains(point))).len()
    });
    assert_eq!(tower_counts, [1, 0]);
}

#[test]
fn a_notched_skyline_has_battlements() {
    let tops = Vec::from_iter((0..100).map(|x| f64::from(60 + x / 10 % 2 * 8)));
    assert!(has_battlements(&tops));
}

#[test]
fn a_stepped_skyline_has_no_battlements() {
    let tops = Vec::from_iter((0..100).map(|x| f64::from(60 + x / 10 * 8)));
    assert!(!has_battlements(&tops));
}

#[test]
fn a_castle_that_the_photo_crops_is_moved_inside_the_picture() {
    let picture = Rect::new(0.0, 0.0, 400.0, 300.0);
    let castle = Castle::new(&[Rect::new(300.0, 0.0, 400.0, 240.0)], picture).unwrap();
    assert!(picture.inset(-10.0).contains_rect(castle.get_bounds()));
}

#[test]
fn the_horizon_of_a_tilted_sea_is_level() {
    let map = build_map(|point| {
        if point.y > 130.0 + point.x * 0.05 {
            Surface::Water
        } else {
            Surface::Sky
        }
    });
    let ground = Ground::new(&map);
    assert!(
        ground
            .get_horizon()
            .windows(2)
            .all(|pair| pair[0] == pair[1])
    );
}

#[test]
fn a_flat_landscape_has_no_mountain() {
    let map = build_map(|point| {
        if point.y > HORIZON[0] {
            Surface::Grass
        } else {
            Surface::Sky
        }
    });
    assert!(
        Mountains::new(&map, &HORIZON)
            .list_marks(DetailLevel::Detailed)
            .is_empty()
    );
}

#[test]
fn two_separate_trees_get_one_crown_each() {
    let centers = [Point::new(80.0, 100.0), Point::new(300.0, 120.0)];
    let mask = build_mask(|point| centers.iter().any(|center| center.distance(point) < 30.0));
    assert_eq!(pack_disks(&mask, (19.0, 52.0), 10).len(), 2);
}
