//! Gives a face to a thing that is an actor, such as a cloud or a teapot.

use crayonberry_page::Fill;
use crayonberry_types::{DetailLevel, Expression};
use kurbo::{Affine, Ellipse, Point, Shape as _};

use super::parts::get_name;
use crate::asset::is_rideable;
use crate::geometry::find_body_circle;
use crate::library::{RIG_PARTS, SET_PIECES};
use crate::sprite::{Element, Sprite};

/// The middle of the eyes and mouth of an expression, and the radii of the area that they cover.
const FACE_CENTER: Point = Point::new(0.0, 28.0);
const FACE_RADII: (f64, f64) = (80.0, 66.0);
/// The fraction of the room inside the largest shape that the face takes up.
const FACE_SIZE_FRACTION: f64 = 0.92;
const MAX_PLAIN_ELEMENT_COUNT: usize = 6;
const FACE_LINE_WEIGHT: f64 = 0.9;

/// Draws `expression` on the largest shape of `sprite`.
pub(super) fn add_face(sprite: Sprite, expression: Expression, level: DetailLevel) -> Sprite {
    let Some(circle) = find_body_circle(&sprite) else {
        return sprite;
    };
    // A line around the face closes the regions, such as windows, that it partly covers.
    let has_many_parts = sprite.elements().len() > MAX_PLAIN_ELEMENT_COUNT;
    let backing = Element {
        weight: if has_many_parts {
            FACE_LINE_WEIGHT
        } else {
            0.0
        },
        ..Element::from_path(Ellipse::new(FACE_CENTER, FACE_RADII, 0.0).to_path(0.1))
    };
    let artwork = &RIG_PARTS[&format!("expressions/{}", get_name(expression))];
    let face = Sprite::stack([
        Sprite::from_iter([backing]),
        artwork.draw_layer("eyes", level),
        artwork.draw_layer("mouth", level),
    ]);
    let transform = Affine::translate(-FACE_CENTER.to_vec2())
        .then_scale(FACE_SIZE_FRACTION * circle.radius / FACE_RADII.0)
        .then_translate(circle.center.to_vec2());
    Sprite::stack([sprite, face.transform(transform)])
}

/// Solid ink is taken for eyes, except on a vehicle, where it is the hub of a wheel.
pub(super) fn has_face(asset_id: &str, sprite: &Sprite) -> bool {
    let is_set_piece_vehicle = SET_PIECES.contains_key(asset_id) && is_rideable(asset_id);
    !is_set_piece_vehicle && (sprite.elements().iter()).any(|element| element.fill == Fill::Black)
}
