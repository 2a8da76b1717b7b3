//! Two actors cheek to cheek, the taller one's arm around the other.

use kurbo::{Affine, Point, Vec2};

use super::seating::get_contact_offset;
use super::subject::{Kind, Subject};
use crate::library::SCENERY;
use crate::rig::{Character, Stance};
use crate::sprite::Sprite;
use crate::stage::Stage;
use crate::tags::Habitat;

/// The hugger sits down for a partner under this fraction of their height.
const SEATED_HEIGHT_RATIO: f64 = 0.8;
/// The mask cells that the two heads share.
const SHARED_CELL_COUNT: u32 = 30;
/// The hand rests this far up the partner, as a fraction of the partner's height above the hips.
const HAND_HEIGHT_FRACTION: f64 = 0.1;
/// A hand that is lower than this, relative to the hugger's hips, would cover the hugger's leg.
const LOWEST_HAND_Y: f64 = -10.0;

pub(super) fn draw_hug(first: &Character, second: &Character, stage: &Stage) -> Subject {
    let create_stance = |is_seated: bool, hand_target: Option<Point>| Stance::Hugging {
        is_seated,
        hand_target,
    };
    // A sleeping figure wears no hat, so its top is the top of its head.
    let get_height = |character: &Character| {
        character.draw(create_stance(false, None)).body.bounds().y1
            - character.draw(Stance::Asleep).body.bounds().y0
    };
    let is_first_hugger =
        (first.is_biped(), get_height(first)) >= (second.is_biped(), get_height(second));
    let (hugger, partner) = if is_first_hugger {
        (first, second)
    } else {
        (second, first)
    };
    let is_seated = get_height(partner) < SEATED_HEIGHT_RATIO * get_height(hugger);

    // The partner's front arm is left out: it is behind the hugger's back.
    let partner_body = match partner.is_cropped_at_bottom {
        true => Subject::from_character(partner, Stance::Sitting, stage).sprite,
        false => partner.draw(create_stance(false, None)).body,
    };
    let partner_body = partner_body.transform(Affine::FLIP_X).add_outline();
    let hugger_body = hugger.draw(create_stance(is_seated, None)).body;
    let drop = Vec2::new(0.0, hugger_body.bounds().y1 - partner_body.bounds().y1);
    let hand_height = HAND_HEIGHT_FRACTION * partner_body.bounds().y0;
    let partner_body = partner_body.translate(drop);
    // Legs may pass behind the partner, so only the hugger's upper body sets the distance.
    let upper_body = hugger.draw(Stance::Passenger).body;
    let distance = -get_contact_offset(&upper_body, &partner_body, SHARED_CELL_COUNT);
    let partner_body = partner_body.translate(Vec2::new(distance, 0.0));

    let hand_target = Point::new(
        distance,
        (drop.y + hand_height)
            .min(LOWEST_HAND_Y)
            .max(drop.y + 2.0 * hand_height),
    );
    let figure = hugger.draw(create_stance(is_seated, Some(hand_target)));
    let top = hugger_body.bounds().y0.min(partner_body.bounds().y0);
    let hearts = SCENERY["scenery-hearts"]
        .draw(stage.level)
        .move_to(Point::new(0.6 * distance, top - 6.0));
    Subject::new(
        Sprite::stack([hearts, figure.body, partner_body, figure.front_arms]),
        Kind::Actor,
        Habitat::Ground,
    )
}
