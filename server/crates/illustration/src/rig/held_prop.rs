//! Sizes a prop for a hand or a paw, and puts it there.

use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point, Vec2};

use crate::asset::draw_asset;
use crate::error::Result;
use crate::geometry::find_extent;
use crate::sprite::Sprite;

/// The range of the longest side of a held prop, in artwork units.
const SIZE_RANGE: (f64, f64) = (120.0, 240.0);
const MAX_WIDTH: f64 = 156.0;
/// The lowest part of a prop, as a fraction of its height.
const BASE_FRACTION: f64 = 0.16;
/// A base that is narrower than this, in artwork units, is a handle that fingers close around.
const MAX_HANDLE_WIDTH: f64 = 46.0;
/// The distance from the middle of a palm to its surface, in artwork units.
const PALM_RADIUS: f64 = 10.0;
/// How far a prop may overhang the palm to stay clear of the face, as a fraction of its width.
const MAX_OVERHANG_FRACTION: f64 = 0.3;

pub(super) struct HeldProp {
    pub sprite: Sprite,
    /// Whether the fingers are drawn over the prop. Otherwise it rests on the open hand.
    pub has_handle: bool,
}

pub(super) fn draw_held_prop(id: &str, level: DetailLevel) -> Result<Sprite> {
    let sprite = draw_asset(id, level)?;
    let size = sprite.bounds().size().max_side();
    let sprite = sprite.resize(size.clamp(SIZE_RANGE.0, SIZE_RANGE.1));
    let width_scale = (MAX_WIDTH / sprite.bounds().width()).min(1.0);
    Ok(sprite.scale(width_scale).add_outline())
}

/// Moves `prop` to `palm`, on the right of a figure whose head ends at `head_right`.
pub(super) fn put_in_hand(prop: Sprite, palm: Point, head_right: f64) -> HeldProp {
    let (left, right) = find_base(&prop);
    let bounds = prop.bounds();
    let has_handle = right - left < MAX_HANDLE_WIDTH;
    if has_handle {
        let grip = Point::new(
            left.midpoint(right),
            bounds.y1 - BASE_FRACTION / 2.0 * bounds.height(),
        );
        // The prop leans away from the figure.
        let is_mirrored = grip.x > bounds.center().x + PALM_RADIUS;
        let mirror = if is_mirrored {
            Affine::FLIP_X
        } else {
            Affine::IDENTITY
        };
        let transform =
            Affine::translate(palm.to_vec2()) * mirror * Affine::translate(-grip.to_vec2());
        return HeldProp {
            sprite: prop.transform(transform),
            has_handle,
        };
    }
    let offset = palm - Point::new(left.midpoint(right), bounds.y1 + PALM_RADIUS);
    let max_overhang = MAX_OVERHANG_FRACTION * (right - left);
    let overhang = (head_right - bounds.x0 - offset.x).clamp(0.0, max_overhang);
    HeldProp {
        sprite: prop.translate(offset + Vec2::new(overhang, 0.0)),
        has_handle,
    }
}

/// The leftmost and rightmost x coordinates of the lowest part of a prop.
fn find_base(prop: &Sprite) -> (f64, f64) {
    let bounds = prop.bounds();
    find_extent(prop, bounds.y1 - BASE_FRACTION * bounds.height(), bounds.y1)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn hold_asset(id: &str) -> HeldProp {
        let prop = draw_held_prop(id, DetailLevel::Medium).unwrap();
        put_in_hand(prop, Point::ZERO, f64::NEG_INFINITY)
    }

    #[test]
    fn a_wand_is_gripped_by_its_handle() {
        assert!(hold_asset("magic-wand").has_handle);
    }

    #[test]
    fn a_cake_rests_above_the_palm() {
        let cake = hold_asset("birthday-cake");
        assert!(!cake.has_handle && cake.sprite.bounds().y1 < 0.0);
    }
}
