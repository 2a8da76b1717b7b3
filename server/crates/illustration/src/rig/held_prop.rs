//! Sizes a prop for a hand or a paw, and puts it there.

use std::collections::{HashMap, HashSet};
use std::sync::LazyLock;

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point, Vec2};
use serde::Deserialize;

use crate::asset::draw_asset;
use crate::error::Result;
use crate::geometry::find_extent;
use crate::library::load_toml_file;
use crate::sprite::Sprite;

/// The range of the longest side of a held prop, in artwork units.
const SIZE_RANGE: (f64, f64) = (120.0, 240.0);
const MAX_WIDTH: f64 = 140.0;
/// The lowest part of a prop, as a fraction of its height.
const BASE_FRACTION: f64 = 0.16;
/// A base that is narrower than this, in artwork units, is a handle that fingers close around.
const MAX_HANDLE_WIDTH: f64 = 46.0;
/// A prop without a handle is gripped on its near edge, between these fractions of its height.
const EDGE_GRIP_RANGE: (f64, f64) = (0.68, 0.78);
/// How far the middle of the palm is outside that edge, in artwork units.
const EDGE_GRIP_OFFSET: f64 = 2.0;
/// The smallest horizontal gap between a prop and the head, in artwork units.
const HEAD_CLEARANCE: f64 = 16.0;
/// The number of horizontal bands in which that gap is measured.
const CLEARANCE_BAND_COUNT: u32 = 5;

/// The schema of `assets/handheld.toml`.
#[derive(Deserialize)]
#[serde(deny_unknown_fields)]
pub(crate) struct Handheld {
    pub ids: HashSet<String>,
    pub inverted: HashSet<String>,
    pub artwork: HashMap<String, String>,
}

pub(crate) static HANDHELD: LazyLock<Handheld> = LazyLock::new(|| load_toml_file("handheld.toml"));

#[derive(Clone, Copy)]
struct Grip {
    /// Multiplies the length of the arm.
    reach: f64,
    /// How far a prop with a handle leans away from the figure.
    tilt_degrees: f64,
    scale: f64,
}

/// In order of preference. The first that clears the head is used, or else `FALLBACK_GRIP`.
const GRIPS: [Grip; 4] = [
    Grip {
        reach: 1.1,
        tilt_degrees: 10.0,
        scale: 1.0,
    },
    Grip {
        reach: 1.22,
        tilt_degrees: 20.0,
        scale: 0.92,
    },
    Grip {
        reach: 1.32,
        tilt_degrees: 26.0,
        scale: 0.84,
    },
    Grip {
        reach: 1.4,
        tilt_degrees: 32.0,
        scale: 0.76,
    },
];
const FALLBACK_GRIP: Grip = Grip {
    reach: 1.5,
    tilt_degrees: 36.0,
    scale: 0.7,
};

pub(super) struct HeldProp {
    /// To be painted behind the hand.
    pub sprite: Sprite,
    /// Multiplies the length of the arm that holds it.
    pub reach: f64,
}

pub(super) fn draw_held_prop(id: &str, level: DetailLevel) -> Result<Sprite> {
    if let Some(artwork_id) = HANDHELD.artwork.get(id) {
        return draw_asset(artwork_id, level);
    }
    let degrees = if HANDHELD.inverted.contains(id) {
        180.0
    } else {
        0.0
    };
    let sprite = draw_asset(id, level)?.rotate(degrees);
    let size = sprite.bounds().size().max_side();
    let sprite = sprite.resize(size.clamp(SIZE_RANGE.0, SIZE_RANGE.1));
    let width_scale = (MAX_WIDTH / sprite.bounds().width()).min(1.0);
    Ok(sprite.scale(width_scale).add_outline())
}

/// Puts `prop` in a hand on the right of `head`. `get_palm` maps the reach of the arm to its palm.
pub(super) fn put_in_hand(
    prop: &Sprite,
    head: &Sprite,
    get_palm: impl Fn(f64) -> Point,
) -> HeldProp {
    let (prop, has_handle) = move_grip_to_origin(prop.clone());
    let apply_grip = |grip: Grip| {
        let tilt_degrees = if has_handle { grip.tilt_degrees } else { 0.0 };
        let transform = Affine::scale(grip.scale)
            .then_rotate(tilt_degrees.to_radians())
            .then_translate(get_palm(grip.reach).to_vec2());
        HeldProp {
            sprite: prop.clone().transform(transform),
            reach: grip.reach,
        }
    };
    GRIPS
        .into_iter()
        .map(apply_grip)
        .find(|held| is_clear_of_head(&held.sprite, head))
        .unwrap_or_else(|| apply_grip(FALLBACK_GRIP))
}

/// Moves the point at which `prop` is gripped to the origin, and returns whether it is a handle.
fn move_grip_to_origin(prop: Sprite) -> (Sprite, bool) {
    let bounds = prop.bounds();
    let get_y = |fraction: f64| bounds.y0 + fraction * bounds.height();
    let (left, right) = find_extent(&prop, get_y(1.0 - BASE_FRACTION), bounds.y1);
    if right - left < MAX_HANDLE_WIDTH {
        let grip = Vec2::new(left.midpoint(right), get_y(1.0 - BASE_FRACTION / 2.0));
        let prop = prop.translate(-grip);
        // The prop extends away from the figure.
        let is_mirrored = grip.x > bounds.center().x + MAX_HANDLE_WIDTH / 4.0;
        let mirror = if is_mirrored {
            Affine::FLIP_X
        } else {
            Affine::IDENTITY
        };
        return (prop.transform(mirror), true);
    }
    let (top, bottom) = (get_y(EDGE_GRIP_RANGE.0), get_y(EDGE_GRIP_RANGE.1));
    let (edge_x, _) = find_extent(&prop, top, bottom);
    let grip = Vec2::new(edge_x - EDGE_GRIP_OFFSET, top.midpoint(bottom));
    (prop.translate(-grip), false)
}

fn is_clear_of_head(prop: &Sprite, head: &Sprite) -> bool {
    let (bounds, head_bounds) = (prop.bounds(), head.bounds());
    let band_height = bounds.height() / f64::from(CLEARANCE_BAND_COUNT);
    (0..CLEARANCE_BAND_COUNT)
        .map(|index| bounds.y0 + band_height * f64::from(index))
        .filter(|&top| top < head_bounds.y1 && top + band_height > head_bounds.y0)
        .all(|top| {
            let (prop_left, _) = find_extent(prop, top, top + band_height);
            let (_, head_right) = find_extent(head, top - HEAD_CLEARANCE, top + band_height);
            prop_left - head_right >= HEAD_CLEARANCE
        })
}

#[cfg(test)]
mod tests {
    use kurbo::{Rect, Shape as _};

    use super::*;
    use crate::sprite::Element;

    fn has_handle(id: &str) -> bool {
        move_grip_to_origin(draw_held_prop(id, DetailLevel::Medium).unwrap()).1
    }

    #[test]
    fn a_wand_is_gripped_by_its_handle() {
        assert!(has_handle("magic-wand"));
    }

    #[test]
    fn a_cake_is_gripped_by_its_edge() {
        assert!(!has_handle("birthday-cake"));
    }

    #[test]
    fn the_arm_extends_until_the_prop_clears_the_head() {
        let head_bounds = Rect::new(-120.0, -300.0, 120.0, -20.0);
        let head = Sprite::from_iter([Element::from_path(head_bounds.to_path(0.1))]);
        let cake = draw_held_prop("birthday-cake", DetailLevel::Medium).unwrap();
        let held = put_in_hand(&cake, &head, |reach| Point::new(110.0 * reach, 0.0));
        assert!(held.sprite.bounds().x0 > head_bounds.x1);
    }
}
