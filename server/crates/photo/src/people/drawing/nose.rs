//! A short nose: a button for a child, with nostril wings for an adult, and a ridge on a turned face.

use kurbo::Point;

use super::pen::Pen;
use crate::curve::{Topology, interpolate_spline, smooth_curve};
use crate::people::landmarks::{NOSE_BASE, NOSE_TIP};

const WINGS: [usize; 2] = [64, 294];
const WING_TOPS: [usize; 2] = [49, 279];
const TIP_SIDES: [usize; 2] = [45, 275];
const RIDGE_SIDES: [usize; 2] = [3, 248];
/// Beyond this yaw, in radians, the ridge of the nose shows against the far cheek.
const TURNED_YAW: f64 = 0.19;

pub fn draw_nose(pen: &mut Pen, has_glasses: bool) {
    let face = pen.face;
    let points = &face.points;
    let near_side = face.get_near_side();
    let base = points[NOSE_BASE].lerp(points[NOSE_TIP], pen.blend_by_age(0.12, 0.3));
    let narrow =
        |index: usize, share: f64| Point::new(base.x, points[index].y).lerp(points[index], share);

    let knots = if face.yaw.abs() > TURNED_YAW {
        let forward = face.yaw.signum();
        let tip = points[TIP_SIDES[1 - near_side]] + (0.018 * forward, 0.01);
        let ridge_share = if has_glasses {
            0.6
        } else {
            pen.blend_by_age(1.0, 0.55)
        };
        let ridge = tip.lerp(points[RIDGE_SIDES[1 - near_side]], ridge_share);
        let base = Point::new(base.x, base.y.max(tip.y + 0.035));
        vec![
            ridge,
            tip,
            base,
            Point::new(narrow(WINGS[near_side], 0.55).x, base.y - 0.006),
        ]
    } else {
        let share = pen.blend_by_age(0.85, 0.66);
        let [left, right] = WINGS.map(|index| Point::new(narrow(index, share).x, base.y - 0.024));
        if pen.has_room_for_detail() && pen.attributes.youth < 0.5 {
            let top = |side: usize| Point::new(narrow(WING_TOPS[side], 0.92).x, base.y - 0.07);
            for (side, wing) in [(0, left), (1, right)] {
                let bulge = Point::new(narrow(WINGS[side], 1.06).x, base.y - 0.04);
                let curve = interpolate_spline(
                    &[
                        top(side),
                        bulge,
                        Point::new(narrow(WINGS[side], 0.88).x, wing.y + 0.008),
                    ],
                    Topology::Open,
                );
                pen.stroke(&curve, Topology::Open, pen.fine_width);
            }
            vec![left.lerp(base, 0.25), base, right.lerp(base, 0.25)]
        } else {
            vec![left, base + (0.0, 0.003), right]
        }
    };
    let curve = smooth_curve(
        &interpolate_spline(&knots, Topology::Open),
        Topology::Open,
        0.015,
    );
    pen.stroke_swelling(&curve, pen.line_width, 0.5);
}
