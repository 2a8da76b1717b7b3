//! Two actors side by side, the taller with a hand on the other's shoulder.

use kurbo::{Affine, Point, Vec2};

use super::seating::get_contact_offset;
use super::subject::{Kind, Subject, hide_bottom_edge};
use crate::geometry::find_extent;
use crate::library::SCENERY;
use crate::rig::{Character, Stance};
use crate::sprite::Sprite;
use crate::stage::Stage;
use crate::tags::Habitat;

/// The hugger sits down for a partner under this fraction of their height.
const SEATED_HEIGHT_RATIO: f64 = 0.8;
/// The gap between the two silhouettes, in artwork units, so that their outlines do not merge.
const HEAD_GAP: f64 = 24.0;
/// The height of the hugger's hand above the partner's hips, as a fraction of the partner's
/// height above the hips.
const HAND_HEIGHT_FRACTION: f64 = 0.14;
/// How far the hugger's palm reaches past the partner's outline, in artwork units.
const HAND_OVERLAP: f64 = 22.0;

pub(super) fn draw_hug(first: &Character, second: &Character, stage: &Stage) -> Subject {
    let create_stance = |is_seated: bool, hand_target: Option<Point>| Stance::Hugging {
        is_seated,
        hand_target,
    };
    // A sleeping figure wears no hat, so its top is the top of its head.
    let get_height = |character: &Character| {
        character.draw(create_stance(false, None)).bounds().y1
            - character.draw(Stance::Asleep).bounds().y0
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
        true => hide_bottom_edge(partner.draw(Stance::Sitting), stage),
        false => partner.draw(create_stance(false, None)),
    };
    let partner_body = partner_body.transform(Affine::FLIP_X);
    let hugger_body = hugger.draw(create_stance(is_seated, None));
    let hugger_bounds = hugger_body.bounds();
    let drop = hugger_bounds.y1 - partner_body.bounds().y1;
    let partner_body = partner_body.translate(Vec2::new(0.0, drop));
    let distance = HEAD_GAP - get_contact_offset(&hugger_body, &partner_body);
    let partner_body = partner_body.translate(Vec2::new(distance, 0.0));

    let partner_top = partner.draw(Stance::Asleep).bounds().y0;
    let hand_y = drop + HAND_HEIGHT_FRACTION * partner_top;
    let (partner_left, _) = find_extent(&partner_body, hand_y, hand_y + HAND_OVERLAP / 2.0);
    let hand_target = Point::new(partner_left + HAND_OVERLAP, hand_y);
    let hugger_body = hugger.draw(create_stance(is_seated, Some(hand_target)));
    let top = hugger_bounds.y0.min(partner_body.bounds().y0);
    let hearts = SCENERY["scenery-hearts"]
        .draw(stage.level)
        .move_to(Point::new(0.6 * distance, top - 6.0));
    let sprite = Sprite::stack([hearts, partner_body, hugger_body.add_outline()]);
    Subject::new(sprite, Kind::Actor, Habitat::Ground).adapt_to(stage)
}
