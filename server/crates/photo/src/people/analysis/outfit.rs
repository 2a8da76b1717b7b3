//! Refines the classified garment by the skin that it shows and the colors of the chest.
//!
//! Positions are in face sizes from the chin, with y down the breastbone.

use kurbo::{Affine, Point, Rect};

use super::attributes::Attributes;
use super::fabric::Pattern;
use super::segmentation::{Segmentation, list_grid, list_steps};
use super::tie::has_tie;
use crate::people::models::head_classifier::Garment;
use crate::people::models::parts::{Class, WORN};

const SKIN: [Class; 2] = [Class::Skin, Class::Face];
const MAXIMUM_SKIN_DEPTH: f64 = 0.75;
/// Skin that reaches this far below the chin shows in a low neckline: on an adult, and on a child.
const LOW_NECKLINE_DEPTHS: [f64; 2] = [0.46, 0.32];
/// An opening is V-shaped when it is narrower than this, a little above its lowest point.
const MAXIMUM_POINT_WIDTH: f64 = 0.21;
/// A suit whose opening reaches further below the chin is worn without a tie.
const MAXIMUM_TIE_DEPTH: f64 = 0.3;
const MAXIMUM_TIE_YOUTH: f64 = 0.5;
/// A hood that lies on the shoulders fills this area to the right of the jaw, or its mirror image.
const HOOD_AREA: Rect = Rect::new(0.4, -0.45, 0.65, -0.2);
const MINIMUM_HOOD_SHARE: f64 = 0.7;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Top {
    CrewNeck,
    ScoopNeck,
    VNeck,
    Sleeveless,
    /// A shirt or a polo shirt with an open collar.
    Collared,
    ShirtAndTie,
    /// A jacket with a standing collar.
    Zipped,
    /// A coat or a sweatshirt with its hood down.
    Hooded,
}

#[derive(Debug, Clone, Copy)]
pub struct Outfit {
    pub top: Top,
    /// Whether a suit jacket is worn over the top.
    pub has_jacket: bool,
    pub pattern: Pattern,
}

impl Outfit {
    /// `below_chin` has its origin at the chin, and y down the breastbone.
    pub fn recognize(below_chin: &Segmentation, pattern: Pattern, attributes: &Attributes) -> Self {
        let throat = find_throat(below_chin);
        let chest = below_chin.view_from(Affine::translate(throat.to_vec2()));
        let is_man = attributes.femininity < 0.5 && attributes.youth < MAXIMUM_TIE_YOUTH;
        let top = match attributes.garment {
            Garment::Plain => classify_neckline(&chest, throat.y, attributes.youth),
            Garment::Sleeveless => Top::Sleeveless,
            // A collar makes a baby look older, and is more often a bib.
            Garment::Collar | Garment::Suit if attributes.is_baby() => Top::CrewNeck,
            Garment::Collar if is_man && has_tie(&chest) => Top::ShirtAndTie,
            Garment::Suit if is_man && throat.y < MAXIMUM_TIE_DEPTH => Top::ShirtAndTie,
            Garment::Collar | Garment::Suit => Top::Collared,
            Garment::Jacket if is_man && has_tie(&chest) && attributes.seniority > 0.5 => {
                Top::ShirtAndTie
            }
            Garment::Jacket if has_hood(below_chin) && attributes.seniority < 0.5 => Top::Hooded,
            Garment::Jacket => Top::Zipped,
        };
        let pattern = match pattern {
            // Without a collar, vertical lines are more often folds, straps or an open front.
            Pattern::Pinstripes if top != Top::Collared => Pattern::Plain,
            // A busy shirt is mostly plaid, and a print is drawn as flowers.
            Pattern::Print if top == Top::Collared => Pattern::Checks,
            Pattern::Print if attributes.femininity < 0.5 => Pattern::Picture,
            pattern => pattern,
        };
        Self {
            top,
            has_jacket: matches!(attributes.garment, Garment::Suit | Garment::Jacket)
                && matches!(top, Top::Collared | Top::ShirtAndTie),
            pattern,
        }
    }
}

fn has_hood(below_chin: &Segmentation) -> bool {
    [-1.0, 1.0].into_iter().any(|sign| {
        let points = list_grid(HOOD_AREA).map(|point| Point::new(sign * point.x, point.y));
        below_chin.measure_share(points, &WORN) > MINIMUM_HOOD_SHARE
    })
}

/// Returns the neckline of a plain top, whose opening reaches `depth` below the chin.
fn classify_neckline(chest: &Segmentation, depth: f64, youth: f64) -> Top {
    let [adult_depth, child_depth] = LOW_NECKLINE_DEPTHS;
    if depth < adult_depth + (child_depth - adult_depth) * youth {
        Top::CrewNeck
    } else if measure_skin_width(chest, -0.09) < MAXIMUM_POINT_WIDTH {
        Top::VNeck
    } else {
        Top::ScoopNeck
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

#[cfg(test)]
mod tests {
    use super::*;

    /// Recognizes a body whose shoulders start below the chin.
    fn recognize(
        garment: Garment,
        is_skin: impl Fn(Point) -> bool,
        get_lightness: impl Fn(Point) -> f32,
    ) -> Outfit {
        let get_class =
            |point: Point| match (point.y < 0.15 && point.x.abs() > 0.25, is_skin(point)) {
                (true, _) => Some(Class::Background),
                (_, true) => Some(Class::Skin),
                _ => Some(Class::UpperClothes),
            };
        let attributes = Attributes {
            garment,
            ..Attributes::default()
        };
        Outfit::recognize(
            &Segmentation::from_fn(get_class, get_lightness),
            Pattern::Plain,
            &attributes,
        )
    }

    fn recognize_colors(garment: Garment, get_lightness: impl Fn(Point) -> f32) -> Outfit {
        recognize(garment, |point| point.y < 0.15, get_lightness)
    }

    #[test]
    fn dark_strip_on_a_light_shirt_is_a_tie() {
        let outfit = recognize_colors(Garment::Collar, |point| {
            if point.x.abs() < 0.09 { 20.0 } else { 90.0 }
        });
        assert_eq!(outfit.top, Top::ShirtAndTie);
    }

    #[test]
    fn shadow_on_one_side_is_not_a_tie() {
        let outfit = recognize_colors(
            Garment::Collar,
            |point| if point.x < 0.0 { 20.0 } else { 90.0 },
        );
        assert_eq!(outfit.top, Top::Collared);
    }

    #[test]
    fn deep_narrow_opening_is_a_v_neck() {
        let outfit = recognize(
            Garment::Plain,
            |point| point.y < 0.55 - 1.5 * point.x.abs(),
            |_| 50.0,
        );
        assert_eq!(outfit.top, Top::VNeck);
    }
}
