//! Two actors cheek to cheek, each with an arm behind the other's back.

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
const SHARED_CELL_COUNT: u32 = 24;
/// The heights above the other's hips at which the two hands rest, in artwork units.
const HUGGER_HAND_HEIGHT: f64 = 66.0;
const PARTNER_HAND_HEIGHT: f64 = 34.0;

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

    let partner_body = match partner.is_cropped_at_bottom {
        true => Subject::from_character(partner, Stance::Sitting, stage).sprite,
        false => partner.draw(create_stance(false, None)).body,
    };
    let partner_body = partner_body.transform(Affine::FLIP_X).add_outline();
    let hugger_bounds = hugger.draw(create_stance(is_seated, None)).body.bounds();
    let drop = hugger_bounds.y1 - partner_body.bounds().y1;
    // Legs may pass behind the partner, so only the hugger's upper body sets the distance.
    let upper_body = hugger.draw(Stance::Passenger).body;
    let distance = -get_contact_offset(
        &upper_body,
        &partner_body.clone().translate(Vec2::new(0.0, drop)),
        SHARED_CELL_COUNT,
    );
    let partner_hips = Vec2::new(distance, drop);
    let partner_body = partner_body.translate(partner_hips);

    let hugger_figure = hugger.draw(create_stance(
        is_seated,
        Some(Point::new(distance, drop - HUGGER_HAND_HEIGHT)),
    ));
    let partner_figure = partner.draw(create_stance(
        false,
        Some(Point::new(distance, -drop - PARTNER_HAND_HEIGHT)),
    ));
    let partner_arm = partner_figure
        .front_arms
        .transform(Affine::FLIP_X.then_translate(partner_hips));
    let top = hugger_bounds.y0.min(partner_body.bounds().y0);
    let hearts = SCENERY["scenery-hearts"]
        .draw(stage.level)
        .move_to(Point::new(0.6 * distance, top - 6.0));
    let sprite = Sprite::stack([
        hearts,
        hugger_figure.front_arms,
        partner_arm,
        hugger_figure.body,
        partner_body,
    ]);
    Subject::new(sprite, Kind::Actor, Habitat::Ground)
}
