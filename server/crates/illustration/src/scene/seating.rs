//! Seats actors in a set piece or on an animal.

use std::collections::HashMap;
use std::sync::LazyLock;

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point, Shape as _, Vec2};
use serde::Deserialize;

use crate::artwork::Artwork;
use crate::asset::draw_asset;
use crate::error::Result;
use crate::geometry::{find_crossings, find_extent, flatten_to_lines};
use crate::library::{CREATURES, find_static_asset, load_toml_file};
use crate::rig::{Character, Mount, Stance, draw_mount};
use crate::sprite::Sprite;
use crate::stage::mask::{CELL_SIZE, CellOffset, Mask};
use crate::tags::{BodyPlan, Seating};

/// The range of a rider's height above the hips, so that a small one can see out.
const RIDER_HEIGHT_RANGE: (f64, f64) = (215.0, 400.0);
/// The gap between a rider and the next, or the head of a mount, in artwork units.
const RIDER_GAP: f64 = 22.0;
/// In a narrower cabin an outstretched arm would cross a rope or a pillar, or shrink its rider.
const MIN_GESTURE_CABIN_WIDTH: f64 = 330.0;
/// The longest side of a prop that is in or on another, in artwork units.
const CONTAINED_PROP_SIZE: f64 = 210.0;
const STRETCH_RANGE: (f64, f64) = (0.72, 2.0);
/// The size of an animal or object that is ridden, in artwork units.
const MOUNT_SIZE: f64 = 660.0;
/// How far riders reach behind the seat of a mount, and ahead of it unless a head is in the way.
const MOUNT_SEAT_RADIUS: f64 = 210.0;
/// How far along an animal or object without a seat of its own a rider sits.
const SEAT_POSITION_FRACTION: f64 = 0.42;
/// Whatever rises this far above a seat is a neck or a head, which riders stay behind.
const MOUNT_NECK_HEIGHT: f64 = 110.0;
/// Riders may reach this far ahead of the seat even so, or they would slide off the back.
const MIN_SEAT_REACH: f64 = 50.0;
const MAX_MOUNTED_SCALE: f64 = 0.9;
/// How far the hips of a rider are above the seat.
const SEAT_CLEARANCE: f64 = 12.0;

/// The schema of `assets/seating.toml`: artwork ids by asset id.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub(super) struct SeatingArtwork {
    pub riding: HashMap<String, String>,
    pub sleeping: HashMap<String, String>,
}

pub(super) static SEATING_ARTWORK: LazyLock<SeatingArtwork> =
    LazyLock::new(|| load_toml_file("seating.toml"));

/// Finds the artwork with a cabin in which actors ride this asset.
pub(crate) fn find_vehicle(asset_id: &str) -> Option<&'static Artwork> {
    let artwork_id = SEATING_ARTWORK
        .riding
        .get(asset_id)
        .map_or(asset_id, String::as_str);
    find_static_asset(artwork_id).filter(|artwork| artwork.tags.cabin().is_some())
}

pub(super) fn find_sleeping_place(asset_id: &str) -> Option<&'static Artwork> {
    find_static_asset(SEATING_ARTWORK.sleeping.get(asset_id)?)
}

/// Draws `riders` side by side about x = 0, the first one leading. Their hips are on y = 0, or
/// their feet if they balance.
pub(super) fn draw_row(riders: &[&Character], stance: Stance) -> Sprite {
    let mut row = Sprite::default();
    for (index, rider) in riders.iter().enumerate() {
        // Only the leader has room to gesture.
        let is_crowded = index > 0 || riders.len() > 2;
        let rider_stance = if is_crowded {
            stance.without_gesture()
        } else {
            stance
        };
        let mut sprite = rider.draw(rider_stance);
        if matches!(stance, Stance::OnTop | Stance::PassengerOnTop) && !rider.is_biped() {
            let center_x = sprite.bounds().center().x;
            sprite = sprite.move_to(Point::new(center_x, 2.0 * SEAT_CLEARANCE));
        }
        if stance == Stance::Balancing {
            let bottom = sprite.bounds().y1;
            sprite = sprite.translate(Vec2::new(0.0, -bottom));
        }
        let height = -sprite.bounds().y0;
        let sprite = sprite
            .scale(height.clamp(RIDER_HEIGHT_RANGE.0, RIDER_HEIGHT_RANGE.1) / height)
            .add_outline();
        let offset = if index == 0 {
            0.0
        } else {
            get_contact_offset(&sprite, &row) - RIDER_GAP
        };
        row = Sprite::stack([sprite.translate(Vec2::new(offset, 0.0)), row]);
    }
    if stance.is_fitted_to_vehicle() && riders.len() == 1 {
        return row;
    }
    let center_x = row.bounds().center().x;
    row.translate(Vec2::new(-center_x, 0.0))
}

/// The horizontal move that brings `sprite` up to `leader` from the left, until their masks
/// overlap.
pub(super) fn get_contact_offset(sprite: &Sprite, leader: &Sprite) -> f64 {
    let (bounds, leader_bounds) = (sprite.bounds(), leader.bounds());
    let top = bounds.y0.min(leader_bounds.y0);
    let mask = Mask::from_sprite(&sprite.clone().translate(Vec2::new(-bounds.x0, -top)));
    let leader_mask =
        Mask::from_sprite(&leader.clone().translate(Vec2::new(-leader_bounds.x0, -top)));
    let first_column = -(bounds.width() / CELL_SIZE).ceil() as i32;
    let columns = (first_column..0)
        .find(|&columns| leader_mask.count_overlap(&mask, CellOffset { columns, rows: 0 }) > 0)
        .unwrap_or(first_column / 2);
    leader_bounds.x0 - bounds.x0 + f64::from(columns) * CELL_SIZE
}

pub(super) fn get_riding_stance(seating: Seating) -> Stance {
    match seating {
        Seating::Inside => Stance::Inside,
        Seating::OnTop => Stance::OnTop,
        Seating::Astride => Stance::Astride,
        Seating::Standing => Stance::Balancing,
    }
}

/// Fits `riders` into the cabin of a set piece, between its back layer and its `front` layer.
pub(super) fn seat_in_set_piece(
    set_piece: &'static Artwork,
    riders: &[&Character],
    stance: Stance,
    level: DetailLevel,
) -> Sprite {
    let cabin = set_piece.tags.cabin().unwrap_or(set_piece.bounds);
    let stance = match cabin.width() < MIN_GESTURE_CABIN_WIDTH {
        true => stance.without_gesture(),
        false => stance,
    };
    let is_anchored = stance.is_fitted_to_vehicle() && riders.len() == 1;
    fit_into_cabin(set_piece, draw_row(riders, stance), is_anchored, level)
}

/// Puts a prop in or on an asset: in its cabin if it has one, and otherwise on top.
pub(super) fn put_in_container(
    container_id: &str,
    prop: Sprite,
    level: DetailLevel,
) -> Result<Sprite> {
    let prop = prop.resize(CONTAINED_PROP_SIZE).add_outline();
    let Some(container) = find_vehicle(container_id) else {
        let container = draw_asset(container_id, level)?;
        let prop = prop.move_to(find_seat(&container));
        return Ok(Sprite::stack([container, prop]));
    };
    let base_y = match container.tags.seating {
        Seating::Inside => SEAT_CLEARANCE,
        _ => SEAT_CLEARANCE - container.tags.sink,
    };
    Ok(fit_into_cabin(
        container,
        prop.move_to(Point::new(0.0, base_y)),
        false,
        level,
    ))
}

/// `row` is centered on x = 0, with the hips on y = 0. An anchored row may be wider than the cabin.
fn fit_into_cabin(
    set_piece: &'static Artwork,
    row: Sprite,
    is_anchored: bool,
    level: DetailLevel,
) -> Sprite {
    let row_bounds = row.bounds();
    let cabin = set_piece.tags.cabin().unwrap_or(set_piece.bounds);
    let height_scale = (cabin.height() / -row_bounds.y0).min(1.0);
    let stretch = match set_piece.tags.is_stretchable {
        true => (row_bounds.width() * height_scale / cabin.width())
            .clamp(STRETCH_RANGE.0, STRETCH_RANGE.1),
        false => 1.0,
    };
    let max_width = if is_anchored {
        f64::INFINITY
    } else {
        stretch * cabin.width()
    };
    let scale = height_scale.min(max_width / row_bounds.width());
    // Riders sink into a cabin in proportion to their size, so small ones are not hidden.
    let sink = set_piece.tags.sink * scale;
    let draw_layer = |layer: &str| {
        set_piece
            .draw_layer(layer, level)
            .transform(Affine::scale_non_uniform(stretch, 1.0))
    };
    let row = row
        .scale(scale)
        .translate(Vec2::new(stretch * cabin.center().x, cabin.y1 + sink));
    Sprite::stack([draw_layer(""), row, draw_layer("front")])
}

/// Seats `riders` on the back of an animal, or on top of any other asset without a cabin.
pub(super) fn seat_on_mount(
    mount_id: &str,
    riders: &[&Character],
    level: DetailLevel,
) -> Result<Sprite> {
    let walks_on_all_fours = |creature: &&Artwork| {
        matches!(
            creature.tags.body_plan,
            BodyPlan::Biped | BodyPlan::Quadruped
        )
    };
    let mount = match CREATURES.get(mount_id).filter(walks_on_all_fours) {
        Some(creature) => draw_mount(creature, level),
        None => {
            let sprite = draw_asset(mount_id, level)?.resize(MOUNT_SIZE);
            let seat = find_seat(&sprite);
            let (neck_x, _) = find_extent(&sprite, f64::NEG_INFINITY, seat.y - MOUNT_NECK_HEIGHT);
            let has_neck_ahead = neck_x > seat.x - MIN_SEAT_REACH;
            let reach = if has_neck_ahead {
                (neck_x - seat.x).clamp(MIN_SEAT_REACH, MOUNT_SEAT_RADIUS)
            } else {
                MOUNT_SEAT_RADIUS
            };
            Mount {
                sprite,
                seat,
                min_rider_x: None,
                max_rider_x: seat.x + reach,
            }
        }
    };
    let row = draw_row(riders, Stance::OnTop);
    let min_rider_x = mount
        .min_rider_x
        .unwrap_or(mount.seat.x - MOUNT_SEAT_RADIUS);
    let max_rider_x = mount.max_rider_x - RIDER_GAP;
    let available_width = max_rider_x - min_rider_x;
    let scale = (available_width / row.bounds().width()).min(MAX_MOUNTED_SCALE);
    let row = row.scale(scale);
    let x = mount
        .seat
        .x
        .max(min_rider_x - row.bounds().x0)
        .min(max_rider_x - row.bounds().x1);
    let offset = Vec2::new(x, mount.seat.y - SEAT_CLEARANCE * scale);
    Ok(Sprite::stack([mount.sprite, row.translate(offset)]))
}

/// The top of the largest shape, which is the body and not a fin, a little behind the middle.
fn find_seat(mount: &Sprite) -> Point {
    let bounds = mount.bounds();
    let x = bounds.x0 + SEAT_POSITION_FRACTION * bounds.width();
    let transpose = Affine::new([0.0, 1.0, 1.0, 0.0, 0.0, 0.0]);
    let edges: Vec<_> = mount
        .elements()
        .iter()
        .max_by_key(|element| element.path.area().abs() as u64)
        .into_iter()
        .flat_map(|element| flatten_to_lines(&(transpose * &element.path), 1.0))
        .collect();
    let top = find_crossings(&edges, x).reduce(f64::min);
    Point::new(x, top.unwrap_or(bounds.center().y) + SEAT_CLEARANCE)
}
