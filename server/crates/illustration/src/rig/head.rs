//! The head, in coordinates whose origin is its center.

use crayonberry_types::{Expression, Feature};
use kurbo::{Affine, Point, Shape as _, Vec2};

use super::parts::Parts;
use crate::sprite::Sprite;
use crate::tags::BodyPlan;

/// The features sit this far toward the facing direction, which turns the face.
const FACE_TURN: f64 = 7.0;
const BROW_LIFT_FOR_GLASSES: f64 = 7.0;
/// A helmet is scaled about the chin, so that it keeps meeting its collar.
const CHIN: Point = Point::new(0.0, 96.0);
const MOUTH_CENTER: Point = Point::new(0.0, 52.0);
/// An animal's hat shrinks toward this point, so that it sits between the ears.
const HAT_PIVOT: Point = Point::new(0.0, -116.0);
const ANIMAL_HAT_SCALE: f64 = 0.6;
/// The middle of the leading eye, which is copied for a face with one eye or three.
const EYE_CENTER: Vec2 = Vec2::new(40.0, 12.0);
const SINGLE_EYE_SCALE: f64 = 1.6;
const THIRD_EYE_CENTER: Vec2 = Vec2::new(0.0, -38.0);

pub(super) struct Head {
    /// The helmet and the hair that hang behind the torso.
    pub back: Sprite,
    pub front: Sprite,
}

impl Head {
    pub fn transform(self, affine: Affine) -> Self {
        Self {
            back: self.back.transform(affine),
            front: self.front.transform(affine),
        }
    }

    pub fn to_sprite(&self) -> Sprite {
        Sprite::stack([self.back.clone(), self.front.clone()])
    }
}

pub(super) fn draw_head(parts: &Parts, expression: Expression, has_hat: bool) -> Head {
    let tags = parts.tags();
    let has_glasses = parts.has_feature(Feature::Glasses)
        || (parts.appearance).is_some_and(|appearance| appearance.has_glasses);
    let draw_if = |condition: bool, layer: &str| {
        if condition {
            parts.draw_layer(layer)
        } else {
            Sprite::default()
        }
    };
    let shift = |sprite: Sprite, y: f64| sprite.translate(Vec2::new(0.0, y));

    let mouth_scale = tags.mouth_scale.unwrap_or(1.0);
    let mouth = parts
        .draw_expression_layer(expression, "mouth")
        .transform(Affine::scale_about(mouth_scale, MOUTH_CENTER));
    let brow_offset = tags.eye_offset
        - if has_glasses {
            BROW_LIFT_FOR_GLASSES
        } else {
            0.0
        };
    let eyes = Sprite::stack([
        parts.draw_layer("markings"),
        draw_if(has_glasses, "glasses"),
        shift(
            parts.draw_expression_layer(expression, "eyes"),
            tags.eye_offset,
        ),
    ]);
    let brows = shift(
        parts.draw_expression_layer(expression, "brows"),
        brow_offset,
    );
    let features = Sprite::stack([
        draw_if(!has_glasses, "cheeks"),
        parts.draw_layer("beard"),
        arrange_eyes(parts, eyes, brows),
        parts.draw_layer("muzzle"),
        shift(mouth, tags.mouth_offset),
        parts.draw_layer("nose"),
    ]);
    let helmet = parts
        .draw_layer("helmet")
        .transform(Affine::scale_about(tags.helmet_scale.unwrap_or(1.0), CHIN));
    let has_ears_on_top = parts.appearance.is_none() && tags.body_plan != BodyPlan::Humanoid;
    let hat_scale = if has_ears_on_top {
        ANIMAL_HAT_SCALE
    } else {
        1.0
    };
    let is_hair_covered =
        has_hat && parts.has_covering_hat() && parts.has_own_layer("hair-under-hat");
    let hat_offset = if is_hair_covered {
        0.0
    } else {
        tags.hat_offset
    };
    let hat = shift(draw_if(has_hat, "hat"), hat_offset)
        .transform(Affine::scale_about(hat_scale, HAT_PIVOT));
    let hair_layer = if is_hair_covered {
        "hair-under-hat"
    } else if !helmet.elements().is_empty() && parts.has_own_layer("hair-in-helmet") {
        "hair-in-helmet"
    } else if !hat.elements().is_empty() && parts.has_own_layer("hair-under-crown") {
        "hair-under-crown"
    } else {
        "hair-back"
    };
    Head {
        back: Sprite::stack([helmet, parts.draw_layer(hair_layer)]),
        front: Sprite::stack([
            parts.draw_layer("collar"),
            parts.draw_layer("head-back"),
            parts.draw_layer("ears"),
            parts.draw_layer("face"),
            features.translate(Vec2::new(FACE_TURN, 0.0)),
            parts.draw_layer("head-front"),
            hat,
        ]),
    }
}

/// Draws as many eyes as the figure has. `eyes` is a pair, with the markings around them.
fn arrange_eyes(parts: &Parts, eyes: Sprite, brows: Sprite) -> Sprite {
    let copy_leading_eye = |center: Vec2, scale: f64| {
        let eye: Sprite = (eyes.elements().iter())
            .filter(|element| element.path.bounding_box().x0 >= 0.0)
            .cloned()
            .collect();
        eye.translate(-EYE_CENTER).scale(scale).translate(center)
    };
    if parts.has_feature(Feature::OneEye) {
        copy_leading_eye(Vec2::ZERO, SINGLE_EYE_SCALE)
    } else if parts.has_feature(Feature::ThreeEyes) {
        let third_eye = copy_leading_eye(THIRD_EYE_CENTER, 1.0);
        Sprite::stack([eyes, third_eye])
    } else {
        Sprite::stack([eyes, brows])
    }
}
