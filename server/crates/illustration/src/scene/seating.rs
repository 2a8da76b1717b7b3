//! Seats actors in a set piece or on an animal.

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point, Vec2};

use crate::artwork::Artwork;
use crate::asset::draw_asset;
use crate::error::Result;
use crate::geometry::{find_crossings, flatten_to_lines};
use crate::library::CREATURES;
use crate::rig::{Character, Stance, draw_mount};
use crate::sprite::Sprite;
use crate::stage::mask::{CELL_SIZE, CellOffset, Mask};
use crate::tags::BodyPlan;

/// A rider is at least this tall above the hips, so that a small one can see out.
const MIN_RIDER_HEIGHT: f64 = 190.0;
const MAX_RIDER_HEIGHT: f64 = 400.0;
/// The number of mask cells that neighboring riders may share: a hand or the tip of an ear.
const MAX_SHARED_CELL_COUNT: u32 = 5;
const STRETCH_RANGE: (f64, f64) = (0.72, 2.0);
/// The size of an animal or object that is ridden, in artwork units.
const MOUNT_SIZE: f64 = 640.0;
const MOUNT_SEAT_WIDTH: f64 = 330.0;
/// How far the hips of a rider are above the seat.
const SEAT_CLEARANCE: f64 = 12.0;

/// Draws `riders` side by side with their hips on y = 0, the first one leading, centered on x = 0.
fn draw_row(riders: &[&Character], stance: Stance) -> Sprite {
    let mut row = Sprite::default();
    for rider in riders {
        let mut sprite = rider.draw(stance).into_sprite();
        if stance == Stance::OnTop && !rider.is_biped() {
            sprite = sprite.move_to(Point::new(0.0, 2.0 * SEAT_CLEARANCE));
        }
        let height = -sprite.bounds().y0;
        let sprite = sprite.scale(height.clamp(MIN_RIDER_HEIGHT, MAX_RIDER_HEIGHT) / height);
        row = if row.elements().is_empty() {
            sprite
        } else {
            Sprite::stack([move_behind(sprite, &row, MAX_SHARED_CELL_COUNT), row])
        };
    }
    let center_x = row.bounds().center().x;
    row.translate(Vec2::new(-center_x, 0.0))
}

/// Moves `sprite` horizontally to the left of `leader`, until they share `shared_cell_count` cells.
pub(super) fn move_behind(sprite: Sprite, leader: &Sprite, shared_cell_count: u32) -> Sprite {
    let (bounds, leader_bounds) = (sprite.bounds(), leader.bounds());
    let top = bounds.y0.min(leader_bounds.y0);
    let mask = Mask::from_sprite(&sprite.clone().translate(Vec2::new(-bounds.x0, -top)));
    let leader_mask =
        Mask::from_sprite(&leader.clone().translate(Vec2::new(-leader_bounds.x0, -top)));
    let first_column = -(bounds.width() / CELL_SIZE).ceil() as i32;
    let columns = (first_column..0)
        .find(|&columns| {
            leader_mask.count_overlap(&mask, CellOffset { columns, rows: 0 }) > shared_cell_count
        })
        .unwrap_or(first_column / 2);
    sprite.translate(Vec2::new(
        leader_bounds.x0 - bounds.x0 + f64::from(columns) * CELL_SIZE,
        0.0,
    ))
}

/// Fits `riders` into the cabin of a set piece, between its back layer and its `front` layer.
pub(super) fn seat_in_set_piece(
    set_piece: &'static Artwork,
    riders: &[&Character],
    stance: Stance,
    level: DetailLevel,
) -> Sprite {
    let row = draw_row(riders, stance);
    let row_bounds = row.bounds();
    let cabin = set_piece.tags.cabin().unwrap_or(set_piece.bounds);
    let height_scale = (cabin.height() / -row_bounds.y0).min(1.0);
    let stretch = match set_piece.tags.is_stretchable {
        true => (row_bounds.width() * height_scale / cabin.width())
            .clamp(STRETCH_RANGE.0, STRETCH_RANGE.1),
        false => 1.0,
    };
    let scale = height_scale.min(stretch * cabin.width() / row_bounds.width());
    let clearance = if stance == Stance::OnTop {
        SEAT_CLEARANCE * scale
    } else {
        0.0
    };
    let draw_layer = |layer: &str| {
        set_piece
            .draw_layer(layer, level)
            .transform(Affine::scale_non_uniform(stretch, 1.0))
    };
    let row = row
        .scale(scale)
        .translate(Vec2::new(stretch * cabin.center().x, cabin.y1 - clearance));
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
    let (mount, seat) = match CREATURES.get(mount_id).filter(walks_on_all_fours) {
        Some(creature) => draw_mount(creature, level),
        None => {
            let mount = draw_asset(mount_id, level)?.resize(MOUNT_SIZE);
            let seat = find_seat(&mount);
            (mount, seat)
        }
    };
    let row = draw_row(riders, Stance::OnTop);
    let scale =
        (MOUNT_SEAT_WIDTH * (riders.len() as f64).powf(0.35) / row.bounds().width()).min(1.0);
    let row = row.scale(scale);
    // The leading rider stays clear of the mount's head; the others extend toward its tail.
    let overhang = (row.bounds().x1 - MOUNT_SEAT_WIDTH / 2.0).max(0.0);
    Ok(Sprite::stack([
        mount,
        row.translate(seat.to_vec2() - Vec2::new(overhang, SEAT_CLEARANCE * scale)),
    ]))
}

/// The top of the silhouette, a little behind its middle.
fn find_seat(mount: &Sprite) -> Point {
    let bounds = mount.bounds();
    let x = bounds.x0 + 0.42 * bounds.width();
    let transpose = Affine::new([0.0, 1.0, 1.0, 0.0, 0.0, 0.0]);
    let edges: Vec<_> = mount
        .elements()
        .iter()
        .flat_map(|element| flatten_to_lines(&(transpose * &element.path), 1.0))
        .collect();
    Point::new(
        x,
        find_crossings(&edges, x).fold(bounds.y1, f64::min) + SEAT_CLEARANCE,
    )
}
