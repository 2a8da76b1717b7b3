//! Four-legged creatures: the creature's head, tail and markings on a shared body for each pose.

use crayonberry_types::{Actor, DetailLevel, Expression, Outfit, Pose};
use kurbo::{Affine, Point, Vec2};

use super::Stance;
use super::head::{Head, draw_head};
use super::parts::Parts;
use crate::artwork::Artwork;
use crate::library::RIG_PARTS;
use crate::sprite::Sprite;

/// The height of the hips of a sitting body. Bodies are drawn with their origin on the ground.
const HIP_HEIGHT: f64 = 44.0;
const HEAD_TILT_DEGREES: f64 = 5.0;
/// Where a held prop lies, in front of the paws.
const HELD_PROP_ANCHOR: Point = Point::new(108.0, 6.0);
/// A mount has a larger body than other figures, so its head and tail are enlarged to match.
const MOUNT_HEAD_SCALE: f64 = 1.1;

pub(super) fn draw_quadruped(
    parts: &Parts,
    actor: &Actor,
    stance: Stance,
    held_prop: Option<Sprite>,
) -> Sprite {
    let body_name = match (stance, actor.pose) {
        (Stance::Asleep | Stance::Passenger | Stance::Hugging { .. }, _) => "sitting",
        _ if held_prop.is_some() => "sitting",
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
    let has_tail = !matches!(stance, Stance::Inside | Stance::Passenger | Stance::Asleep);
    let figure = assemble(
        parts,
        body,
        draw_head(parts, expression, stance != Stance::Asleep),
        1.0,
        has_tail,
    );
    let prop_anchor = if has_tail {
        HELD_PROP_ANCHOR
    } else {
        HELD_PROP_ANCHOR - (0.0, HIP_HEIGHT)
    };
    let held_prop = held_prop
        .map(|prop| prop.move_to(prop_anchor))
        .unwrap_or_default();
    Sprite::stack([figure, held_prop]).translate(Vec2::new(0.0, HIP_HEIGHT))
}

/// Draws any creature on all fours, to be ridden. Returns it with the point where a rider sits.
pub(crate) fn draw_mount(creature: &'static Artwork, level: DetailLevel) -> (Sprite, Point) {
    let parts = Parts::for_creature(creature, Outfit::Everyday, level);
    // A coat with a body of its own, such as a dragon's plates, includes the tail.
    let own_body = creature
        .tags
        .coat
        .as_ref()
        .and_then(|coat| RIG_PARTS.get(&format!("bodies/mount-{coat}")));
    let body = own_body.unwrap_or_else(|| &RIG_PARTS["bodies/mount"]);
    let [seat_x, seat_y] = body.tags.back_anchor;
    (
        assemble(
            &parts,
            body,
            draw_head(&parts, Expression::Happy, true),
            MOUNT_HEAD_SCALE,
            own_body.is_none(),
        ),
        Point::new(seat_x, seat_y),
    )
}

fn assemble(
    parts: &Parts,
    body: &'static Artwork,
    head: Head,
    scale: f64,
    has_tail: bool,
) -> Sprite {
    let attach = |[x, y]: [f64; 2], degrees: f64| {
        Affine::scale(scale)
            .then_rotate(degrees.to_radians())
            .then_translate(Vec2::new(x, y))
    };
    let head_transform = attach(body.tags.head_anchor, HEAD_TILT_DEGREES);
    let tail = if has_tail {
        parts.draw_layer("tail")
    } else {
        Sprite::default()
    };
    let coat = parts.tags().coat.as_deref().unwrap_or("toes");
    Sprite::stack([
        tail.transform(attach(body.tags.tail_anchor, body.tags.tail_rotation)),
        body.draw_layer("torso", parts.level),
        body.draw_layer(coat, parts.level),
        parts
            .draw_layer("side-wing")
            .transform(attach(body.tags.back_anchor, 0.0)),
        head.back.transform(head_transform),
        head.front.transform(head_transform),
    ])
}
