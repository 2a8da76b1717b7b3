//! Recognizes the kind of top from the skin that it shows and the colors of the chest.
//!
//! Positions are in face sizes from the chin, with y down the breastbone.

use kurbo::{Affine, Point, Rect};

use super::fabric::{Pattern, recognize_pattern};
use super::seams::{find_tie, has_open_jacket};
use super::segmentation::{Segmentation, list_grid, list_steps};
use crate::people::models::attributes::FaceAttributes;
use crate::people::models::parts::{Class, WORN};

const SKIN: [Class; 2] = [Class::Skin, Class::Face];
const SHOULDER_Y: f64 = 0.55;
const MAXIMUM_SKIN_DEPTH: f64 = 0.75;
/// Skin that reaches this far below the chin shows in a low neckline: on an adult, and on a child.
const LOW_NECKLINE_DEPTHS: [f64; 2] = [0.46, 0.32];
/// An opening is V-shaped when it is narrower than this, a little above its lowest point.
const MAXIMUM_POINT_WIDTH: f64 = 0.21;
const MINIMUM_POINT_DEPTH: f64 = 0.15;
/// A coat leaves less of the neck than this to see.
const COVERED_NECK_DEPTH: f64 = 0.13;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Top {
    CrewNeck,
    ScoopNeck,
    VNeck,
    Sleeveless,
    /// A shirt or a polo shirt with an open collar.
    Collared,
    ShirtAndTie,
    /// A coat or a sweatshirt with its hood down.
    Hooded,
}

#[derive(Debug, Clone, Copy)]
pub struct Outfit {
    pub top: Top,
    pub has_jacket: bool,
    pub pattern: Pattern,
}

impl Outfit {
    /// `below_chin` has its origin at the chin, and y down the breastbone.
    pub fn recognize(
        below_chin: &Segmentation,
        attributes: &FaceAttributes,
        has_bare_arms: bool,
    ) -> Self {
        let throat = find_throat(below_chin);
        let chest = below_chin.view_from(Affine::translate(throat.to_vec2()));
        let may_wear_tie = throat.y < 0.5 && attributes.youth < 0.6 && attributes.femininity < 0.6;
        let tie = may_wear_tie.then(|| find_tie(&chest)).flatten();
        let is_sleeveless = has_bare_shoulders(below_chin);
        let has_jacket = !is_sleeveless
            && !has_bare_arms
            && attributes.infancy < 0.5
            && has_open_jacket(&chest, tie);
        let pattern = recognize_pattern(&chest);
        let [adult_depth, child_depth] = LOW_NECKLINE_DEPTHS;
        let is_low = throat.y > adult_depth + (child_depth - adult_depth) * attributes.youth;
        let is_pointed = throat.y > MINIMUM_POINT_DEPTH
            && measure_skin_width(&chest, -0.09) < MAXIMUM_POINT_WIDTH;
        let is_shirt_fabric = matches!(pattern, Pattern::Checks | Pattern::Pinstripes);
        let is_masculine = attributes.femininity < 0.35 && attributes.infancy < 0.5;
        let is_adult = attributes.youth < 0.4;
        let top = if tie.is_some() {
            Top::ShirtAndTie
        } else if is_sleeveless {
            Top::Sleeveless
        } else if throat.y < COVERED_NECK_DEPTH
            && !has_bare_arms
            && attributes.infancy < 0.5
            && has_bulky_collar(below_chin)
        {
            Top::Hooded
        } else if is_masculine
            && (is_pointed || is_low || is_shirt_fabric || (has_jacket && is_adult))
        {
            Top::Collared
        } else if is_pointed {
            Top::VNeck
        } else if is_low {
            Top::ScoopNeck
        } else {
            Top::CrewNeck
        };
        Self {
            top,
            has_jacket: has_jacket && top != Top::Hooded,
            pattern,
        }
    }
}

/// Returns the lowest point of the skin that continues from the chin.
fn find_throat(below_chin: &Segmentation) -> Point {
    let measure_depth = |x: f64| {
        list_steps(0.02, MAXIMUM_SKIN_DEPTH, 30)
            .take_while(|&y| below_chin.has_class((x, y), &SKIN))
            .last()
            .unwrap_or(0.0)
    };
    let columns: Vec<Point> = list_steps(-0.2, 0.2, 17)
        .map(|x| Point::new(x, measure_depth(x)))
        .collect();
    let depth = columns.iter().map(|point| point.y).fold(0.0, f64::max);
    let deepest: Vec<Point> = columns
        .into_iter()
        .filter(|point| point.y > depth - 0.03)
        .collect();
    Point::new(crate::curve::compute_centroid(&deepest).x, depth)
}

fn measure_skin_width(chest: &Segmentation, y: f64) -> f64 {
    const SPAN: f64 = 0.6;
    let row = list_steps(-SPAN / 2.0, SPAN / 2.0, 31).map(|x| Point::new(x, y));
    SPAN * chest.measure_share(row, &SKIN)
}

/// Whether the outer end of both shoulders is skin.
fn has_bare_shoulders(below_chin: &Segmentation) -> bool {
    let body_classes = [Class::Skin, Class::UpperClothes];
    let measure_skin_share = |sign: f64| {
        let is_body = |x: f64, y: f64| below_chin.has_class((sign * x, y), &body_classes);
        let outer_x = list_steps(1.15, 0.45, 36).find(|&x| is_body(x, SHOULDER_Y))?;
        let shoulder: Vec<Point> = list_steps(outer_x - 0.2, outer_x - 0.06, 5)
            .flat_map(|x| {
                let column = list_steps(-0.05, 0.85, 30).filter(move |&y| is_body(x, y));
                column.take(7).map(move |y| Point::new(sign * x, y))
            })
            .collect();
        Some(below_chin.measure_share(shoulder, &[Class::Skin]))
    };
    match [-1.0, 1.0].map(measure_skin_share) {
        [Some(left), Some(right)] => left.min(right) > 0.35 && left.max(right) > 0.7,
        [Some(share), None] | [None, Some(share)] => share > 0.85,
        [None, None] => false,
    }
}

/// Whether clothes rise beside the jaw on both sides.
fn has_bulky_collar(below_chin: &Segmentation) -> bool {
    [-1.0, 1.0].into_iter().all(|sign| {
        let beside_jaw = Rect::new(sign * 0.36, -0.14, sign * 0.54, 0.02);
        let [worn, background] = [&WORN[..], &[Class::Background]]
            .map(|classes| below_chin.measure_share(list_grid(beside_jaw), classes));
        worn > 0.55 && background < 0.25
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    fn recognize(
        get_class: impl Fn(Point) -> Class,
        get_lightness: impl Fn(Point) -> f32,
    ) -> Outfit {
        Outfit::recognize(
            &Segmentation::from_fn(|point| Some(get_class(point)), get_lightness),
            &FaceAttributes::default(),
            false,
        )
    }

    /// Returns a classifier of a body whose shoulders start below the chin.
    fn classify_body(is_skin: impl Fn(Point) -> bool) -> impl Fn(Point) -> Class {
        move |point| match (point.y < 0.15 && point.x.abs() > 0.25, is_skin(point)) {
            (true, _) => Class::Background,
            (_, true) => Class::Skin,
            _ => Class::UpperClothes,
        }
    }

    fn recognize_colors(get_lightness: impl Fn(Point) -> f32) -> Outfit {
        recognize(classify_body(|point| point.y < 0.15), get_lightness)
    }

    fn recognize_skin(is_skin: impl Fn(Point) -> bool) -> Top {
        recognize(classify_body(is_skin), |_| 50.0).top
    }

    #[test]
    fn dark_strip_on_a_light_shirt_is_a_tie() {
        let outfit = recognize_colors(|point| if point.x.abs() < 0.09 { 20.0 } else { 90.0 });
        assert_eq!(outfit.top, Top::ShirtAndTie);
    }

    #[test]
    fn shadow_on_one_side_is_not_a_tie() {
        let outfit = recognize_colors(|point| if point.x < 0.0 { 20.0 } else { 90.0 });
        assert_eq!(outfit.top, Top::CrewNeck);
    }

    #[test]
    fn dark_sides_around_a_light_center_are_a_jacket() {
        assert!(recognize_colors(|point| if point.x.abs() < 0.3 { 90.0 } else { 20.0 }).has_jacket);
    }

    #[test]
    fn skin_on_both_shoulders_is_a_sleeveless_top() {
        let top = recognize_skin(|point| point.y < 0.15 || point.x.abs() > 0.45);
        assert_eq!(top, Top::Sleeveless);
    }

    #[test]
    fn narrow_opening_at_the_throat_is_a_collar() {
        let top = recognize_skin(|point| point.y < 0.35 - 1.5 * point.x.abs());
        assert_eq!(top, Top::Collared);
    }

    #[test]
    fn clothes_up_to_the_jaw_are_a_hooded_coat() {
        assert_eq!(
            recognize(|_| Class::UpperClothes, |_| 50.0).top,
            Top::Hooded
        );
    }
}
