//! Four-legged creatures: the creature's head, tail and markings on a shared body for each pose.

use crayonberry_types::{Actor, DetailLevel, Expression, Outfit, Pose};
use kurbo::{Affine, Point, Vec2};

use super::Stance;
use super::head::{Head, draw_head};
use super::held_prop::put_in_hand;
use super::parts::Parts;
use crate::artwork::Artwork;
use crate::library::RIG_PARTS;
use crate::sprite::Sprite;

/// The height of the hips of a sitting body. Bodies are drawn with their origin on the ground.
const HIP_HEIGHT: f64 = 44.0;
const HEAD_TILT_DEGREES: f64 = 5.0;
/// A mount has a larger body than other figures, so its head and tail are enlarged to match.
const MOUNT_HEAD_SCALE: f64 = 1.1;

pub(super) fn draw_quadruped(
    parts: &Parts,
    actor: &Actor,
    stance: Stance,
    held_prop: Option<Sprite>,
) -> Sprite {
    let held_prop =
        held_prop.filter(|_| !matches!(stance, Stance::Asleep | Stance::Hugging { .. }));
    let body_name = match (stance, actor.pose) {
        _ if held_prop.is_some() => "offering",
        (
            Stance::Asleep | Stance::Passenger | Stance::PassengerOnTop | Stance::Hugging { .. },
            _,
        ) => "sitting",
        (_, Pose::Waving | Pose::Pointing | Pose::Cheering | Pose::Reaching | Pose::Dancing) => {
            "waving"
        }
        (Stance::Free, Pose::Standing | Pose::Walking) => "standing",
        (Stance::Free, Pose::Running | Pose::Jumping | Pose::Flying) => "running",
        _ => "sitting",
    };
    let body = &RIG_PARTS[&format!("bodies/{body_name}")];
    let expression = if stance == Stance::Asleep {
        Expression::Sleepy
    } else {
        actor.expression
    };
    let has_tail = stance.shows_legs();
    let head = draw_head(parts, expression, stance != Stance::Asleep);
    let [paw_x, paw_y] = body.tags.grip_anchor;
    let held_prop = held_prop.map(|prop| {
        let head =
            head.to_sprite()
                .transform(attach(body.tags.head_anchor, 1.0, HEAD_TILT_DEGREES));
        put_in_hand(&prop, &head, |_| Point::new(paw_x, paw_y)).sprite
    });
    let figure = assemble(parts, body, head, 1.0, has_tail);
    Sprite::stack([held_prop.unwrap_or_default(), figure]).translate(Vec2::new(0.0, HIP_HEIGHT))
}

/// Something that is ridden without a cabin.
pub(crate) struct Mount {
    pub sprite: Sprite,
    /// Where a rider sits.
    pub seat: Point,
    /// The x coordinate that riders stay ahead of, so that they do not cover a wing.
    pub min_rider_x: Option<f64>,
    /// The x coordinate that riders stay behind, so that they do not cover the head.
    pub max_rider_x: f64,
}

/// Draws any creature on all fours, to be ridden.
pub(crate) fn draw_mount(creature: &'static Artwork, level: DetailLevel) -> Mount {
    let parts = Parts::for_creature(creature, Outfit::Everyday, level);
    // A coat with a body of its own, such as a dragon's plates, includes the tail.
    let own_body = creature
        .tags
        .coat
        .as_ref()
        .and_then(|coat| RIG_PARTS.get(&format!("bodies/mount-{coat}")));
    let body = own_body.unwrap_or_else(|| &RIG_PARTS["bodies/mount"]);
    let [seat_x, seat_y] = body.tags.back_anchor;
    let head = draw_head(&parts, Expression::Happy, true);
    let wing = parts.draw_layer("side-wing");
    Mount {
        seat: Point::new(seat_x, seat_y),
        min_rider_x: (!wing.elements().is_empty())
            .then(|| seat_x + MOUNT_HEAD_SCALE * wing.bounds().x1),
        max_rider_x: body.tags.head_anchor[0] + MOUNT_HEAD_SCALE * head.front.bounds().x0,
        sprite: assemble(&parts, body, head, MOUNT_HEAD_SCALE, own_body.is_none()),
    }
}

/// Maps a part that is drawn about its joint to an anchor of the body.
fn attach([x, y]: [f64; 2], scale: f64, degrees: f64) -> Affine {
    Affine::scale(scale)
        .then_rotate(degrees.to_radians())
        .then_translate(Vec2::new(x, y))
}

fn assemble(
    parts: &Parts,
    body: &'static Artwork,
    head: Head,
    scale: f64,
    has_tail: bool,
) -> Sprite {
    let head = head.transform(attach(body.tags.head_anchor, scale, HEAD_TILT_DEGREES));
    let tail = if has_tail {
        parts.draw_layer("tail")
    } else {
        Sprite::default()
    };
    let coat = parts.tags().coat.as_deref().unwrap_or("toes");
    Sprite::stack([
        tail.transform(attach(
            body.tags.tail_anchor,
            scale,
            body.tags.tail_rotation,
        )),
        body.draw_layer("torso", parts.level),
        body.draw_layer(coat, parts.level),
        parts
            .draw_layer("side-wing")
            .transform(attach(body.tags.back_anchor, scale, 0.0)),
        head.back,
        head.front,
    ])
}
