//! Four-legged creatures: the creature's head, tail and markings on a shared body for each pose.

use crayonberry_types::{Actor, DetailLevel, Expression, Outfit, Pose};
use kurbo::{Affine, Point, Vec2};

use super::Stance;
use super::head::{Head, draw_head};
use super::parts::Parts;
use super::tail::fit_tail;
use crate::artwork::Artwork;
use crate::library::RIG_PARTS;
use crate::sprite::Sprite;

/// The height of the hips of a sitting body. Bodies are drawn with their origin on the ground.
const HIP_HEIGHT: f64 = 44.0;
/// How far a tail may hang below its base, which keeps it off the ground and the hind legs.
const MAX_TAIL_DROP: f64 = 38.0;
const HEAD_TILT_DEGREES: f64 = 5.0;
/// A mount has a larger body than other figures, so its head and tail are enlarged to match.
const MOUNT_HEAD_SCALE: f64 = 1.1;

pub(super) fn draw_quadruped(parts: &Parts, actor: &Actor, stance: Stance) -> Sprite {
    let body_name = match (stance, actor.pose) {
        (Stance::Free, Pose::Standing | Pose::Walking | Pose::Pointing | Pose::Reaching) => {
            "standing"
        }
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
    assemble(parts, body, head, 1.0, has_tail).translate(Vec2::new(0.0, HIP_HEIGHT))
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
    let wing = parts.draw_layer("side-wing");
    let has_wing = !wing.elements().is_empty();
    let tail = if has_tail {
        let rotation = Affine::rotate(body.tags.tail_rotation.to_radians());
        let tail = parts.draw_layer("tail").transform(rotation);
        // A wing takes the room above the tail.
        let top = if has_wing {
            -MAX_TAIL_DROP
        } else {
            f64::NEG_INFINITY
        };
        fit_tail(&tail, top..=MAX_TAIL_DROP)
    } else {
        Sprite::default()
    };
    // A wing would lie on the spikes.
    let spikes = (!has_wing).then(|| body.draw_layer("spikes", parts.level));
    Sprite::stack([
        tail.transform(attach(body.tags.tail_anchor, scale, 0.0)),
        spikes.unwrap_or_default(),
        wing.transform(attach(body.tags.back_anchor, scale, 0.0)),
        body.draw_layer("torso", parts.level),
        Sprite::stack(
            parts
                .list_coats()
                .map(|coat| body.draw_layer(coat, parts.level)),
        ),
        head.back,
        head.front,
    ])
}
