//! Gives an expression to an animal that has no rig, by adding to the eyes of its artwork.

use crayonberry_page::Fill;
use crayonberry_types::{DetailLevel, Expression};
use kurbo::{BezPath, Circle, Point, Rect, Shape as _};

use crate::library::RIG_PARTS;
use crate::sprite::{Element, Sprite};

/// The longest side of an eye, as fractions of the longest side of its animal.
const EYE_SIZE_RANGE: std::ops::RangeInclusive<f64> = 0.02..=0.14;
const MAX_EYE_ASPECT_RATIO: f64 = 1.9;
/// A dot with less than this fraction of the area of the largest is a nostril.
const MIN_EYE_AREA_FRACTION: f64 = 0.6;
const MAX_EYE_COUNT: usize = 2;
/// Marks are sized for an eye at least this fraction of its animal, or they would not be seen.
const MIN_MARK_FRACTION: f64 = 0.05;

/// Returns `sprite` unchanged if it has no recognizable eyes.
pub(super) fn add_expression(sprite: Sprite, expression: Expression, level: DetailLevel) -> Sprite {
    let eyes = find_eyes(&sprite);
    let min_mark_size = MIN_MARK_FRACTION * sprite.bounds().size().max_side();
    let marks = eyes.iter().enumerate().map(|(index, &(element, eye))| {
        let size = eye.size().max_side().max(min_mark_size);
        // The nose is ahead of a single eye, and between a pair.
        let inward = if index == 0 { 1.0 } else { -1.0 };
        let draw_curve = |points: [(f64, f64); 3]| {
            let [start, control, end] =
                points.map(|(x, y)| eye.center() + (inward * x * size, y * size));
            let mut path = BezPath::new();
            path.move_to(start);
            path.quad_to(control, end);
            Sprite::from_iter([Element {
                path,
                fill: Fill::None,
                weight: 1.0,
                ..element.clone()
            }])
        };
        let draw_raised_brow = || draw_curve([(-0.7, -0.7), (0.1, -0.8), (0.5, -1.3)]);
        match expression {
            Expression::Sleepy => Sprite::stack([
                draw_eye_cover(eye),
                draw_curve([(-0.6, -0.1), (0.0, 0.7), (0.6, -0.1)]),
            ]),
            Expression::Laughing => Sprite::stack([
                draw_eye_cover(eye),
                draw_curve([(-0.6, 0.3), (0.0, -0.8), (0.6, 0.3)]),
            ]),
            Expression::Sad => {
                let tear = RIG_PARTS["base/tear"].draw(level).resize(1.5 * size);
                let anchor = Point::new(eye.center().x - inward * 0.4 * size, eye.y1 + 1.7 * size);
                Sprite::stack([draw_raised_brow(), tear.move_to(anchor)])
            }
            Expression::Worried => draw_raised_brow(),
            Expression::Angry => draw_curve([(-0.6, -1.2), (0.0, -0.9), (0.7, -0.5)]),
            Expression::Surprised => draw_curve([(-0.6, -0.9), (0.0, -1.6), (0.6, -0.9)]),
            Expression::Happy | Expression::Curious | Expression::Determined => Sprite::default(),
        }
    });
    let marks = Sprite::stack(marks);
    Sprite::stack([sprite, marks])
}

fn draw_eye_cover(eye: Rect) -> Sprite {
    let circle = Circle::new(eye.center(), 0.6 * eye.size().max_side());
    Sprite::from_iter([Element {
        weight: 0.0,
        ..Element::from_path(circle.to_path(0.1))
    }])
}

/// The highest round dots of solid ink, from left to right. More than two are markings.
fn find_eyes(sprite: &Sprite) -> Vec<(&Element, Rect)> {
    let sprite_size = sprite.bounds().size().max_side();
    let mut dots: Vec<(&Element, Rect)> = (sprite.elements().iter())
        .filter(|element| element.fill == Fill::Black)
        .map(|element| (element, element.path.bounding_box()))
        .filter(|(_, bounds)| {
            let size = bounds.size();
            EYE_SIZE_RANGE.contains(&(size.max_side() / sprite_size))
                && size.max_side() <= MAX_EYE_ASPECT_RATIO * size.min_side()
        })
        .filter(|&(_, bounds)| is_surrounded_by_white(sprite, bounds))
        .collect();
    let top_dot_bottom = (dots.iter()).fold(f64::INFINITY, |y, (_, bounds)| y.min(bounds.y1));
    dots.retain(|(_, bounds)| bounds.y0 < top_dot_bottom);
    let max_area = (dots.iter()).fold(0.0, |area, (_, bounds)| bounds.area().max(area));
    dots.retain(|(_, bounds)| bounds.area() >= MIN_EYE_AREA_FRACTION * max_area);
    if dots.len() > MAX_EYE_COUNT {
        return Vec::new();
    }
    dots.sort_by(|(_, first), (_, second)| first.x0.total_cmp(&second.x0));
    dots
}

/// Whether `dot` is inside a white shape, as an eye is and the tip of an antenna or a snout is not.
fn is_surrounded_by_white(sprite: &Sprite, dot: Rect) -> bool {
    let center = dot.center();
    let extremes = [
        (dot.x0, center.y),
        (dot.x1, center.y),
        (center.x, dot.y0),
        (center.x, dot.y1),
    ];
    (sprite.elements().iter())
        .filter(|element| element.fill == Fill::White)
        .any(|element| (extremes.iter()).all(|&point| element.path.contains(point.into())))
}
