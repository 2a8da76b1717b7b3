//! The mouth: its photographed width and opening, and always at least a slight smile.

use kurbo::{Point, Vec2};

use super::pen::{Pen, join_curves, sample_curve};
use crate::curve::{Topology, interpolate_spline};
use crate::people::landmarks::{FaceLandmarks, LIPS};

// Lengths are in face sizes.
const MINIMUM_OPENING: f64 = 0.024;
const PARTED_OPENING: f64 = 0.06;
const MAXIMUM_OPENING: f64 = 0.14;
/// A wider opening shows the inside of the mouth below the teeth.
const TEETH_ONLY_OPENING: f64 = 0.105;
/// The least sag of the upper lip, as a share of the mouth's width.
const MINIMUM_CLOSED_SMILE: f64 = 0.16;
const MINIMUM_OPEN_SMILE: f64 = 0.1;

/// A mouth in face coordinates.
pub struct Mouth {
    pub corners: [Point; 2],
    /// The middle of the upper lip's lower edge.
    pub center: Point,
    /// The distance between the lips, 0 when they are closed.
    pub opening: f64,
    pub lower_lip_height: f64,
    upper_lip_height: f64,
}

impl Mouth {
    pub fn from_landmarks(face: &FaceLandmarks, youth: f64) -> Self {
        let points = &face.points;
        let [upper, lower] = [LIPS.inner_upper[5], LIPS.inner_lower[5]].map(|index| points[index]);
        let mut corners = [0, 10]
            .map(|index| points[LIPS.outer_upper[index]].midpoint(points[LIPS.inner_upper[index]]));
        let gap = lower.y - upper.y;
        let opening = if gap > MINIMUM_OPENING {
            (gap + 0.022).min(MAXIMUM_OPENING)
        } else {
            0.0
        };
        let mut center = if opening > 0.0 {
            upper
        } else {
            upper.midpoint(lower)
        };

        // A lopsided mouth reads as a smirk, and a narrow one as a pout.
        let corner_y = corners[0].midpoint(corners[1]).y;
        let widening = ((0.27 - 0.02 * youth) * face.yaw.cos()
            / (corners[1].x - corners[0].x).max(0.05))
        .clamp(1.0, 1.25);
        let width = (corners[1].x - corners[0].x) * widening;
        let minimum_sag = width
            * if opening > 0.0 {
                MINIMUM_OPEN_SMILE
            } else {
                MINIMUM_CLOSED_SMILE
            };
        let sag =
            ((center.y - corner_y) * 1.2 + 0.012).clamp(minimum_sag, minimum_sag.max(0.22 * width));
        center.y += 0.25 * (sag - (center.y - corner_y)).min(0.03);
        corners = corners.map(|corner| {
            Point::new(
                center.x + (corner.x - center.x) * widening,
                center.y - sag + 0.4 * (corner.y - corner_y),
            )
        });
        center.x = center.x.midpoint(corners[0].midpoint(corners[1]).x);
        Self {
            corners,
            center,
            opening,
            lower_lip_height: (points[LIPS.outer_lower[5]].y - lower.y).clamp(0.04, 0.075),
            upper_lip_height: (upper.y - points[LIPS.outer_upper[5]].y).clamp(0.025, 0.05),
        }
    }

    pub fn shift_down(&self, distance: f64) -> Self {
        Self {
            corners: self.corners.map(|corner| corner + (0.0, distance)),
            center: self.center + (0.0, distance),
            ..*self
        }
    }

    pub fn part_lips(&self) -> Self {
        Self {
            opening: self.opening.max(PARTED_OPENING),
            ..*self
        }
    }

    pub fn get_width(&self) -> f64 {
        self.corners[0].distance(self.corners[1])
    }

    /// Returns the point of the upper lip at `position`, from -1 at the left corner to 1.
    pub fn locate_upper_edge(&self, position: f64) -> Point {
        let [left, right] = self.corners;
        let middle = left.midpoint(right);
        middle
            + (right - left) * position / 2.0
            + (self.center - middle) * (1.0 - position * position)
    }

    /// Returns the curve from corner to corner that lies `depth` below the upper lip in the middle.
    pub fn build_edge(&self, depth: f64) -> Vec<Point> {
        sample_curve(|progress| {
            let position = -(progress * std::f64::consts::PI).cos();
            self.locate_upper_edge(position)
                + (0.0, depth * (1.0 - position * position).max(0.0).powf(0.7))
        })
    }

    pub fn draw(&self, pen: &mut Pen, has_full_lips: bool) {
        let upper_edge = self.build_edge(0.0);
        let is_open = self.opening > 0.0;
        let opening = if is_open {
            self.opening.max(2.6 * pen.line_width)
        } else {
            0.0
        };
        let is_adult = pen.attributes.youth < 0.25;
        let has_lips = pen.has_room_for_detail() && is_adult && !is_open && has_full_lips;
        if has_lips {
            pen.fill_white(
                &join_curves(
                    &self.build_upper_lip(),
                    &self.build_edge(0.85 * self.lower_lip_height),
                ),
                pen.fine_width,
            );
        } else if pen.has_room_for_detail() && is_adult && !is_open {
            let lip = self.center + (0.0, opening + 0.85 * self.lower_lip_height);
            let half_width = 0.15 * self.get_width();
            let knots = [lip + (-half_width, -0.008), lip, lip + (half_width, -0.008)];
            pen.stroke(
                &interpolate_spline(&knots, Topology::Open),
                Topology::Open,
                pen.fine_width,
            );
        }

        if is_open {
            self.draw_interior(pen, opening);
        }
        pen.stroke_swelling(&upper_edge, pen.line_width * 1.15, 0.5);
        if pen.has_room_for_detail() && !has_lips && !pen.attributes.has_mustache() {
            for (corner, outward) in self.corners.into_iter().zip([-1.0, 1.0]) {
                let knots = [(-0.012, -0.014), (0.004, -0.004), (0.013, 0.012)]
                    .map(|(x, y)| corner + Vec2::new(x * outward, y));
                pen.stroke(
                    &interpolate_spline(&knots, Topology::Open),
                    Topology::Open,
                    pen.fine_width,
                );
            }
        }
    }

    fn draw_interior(&self, pen: &mut Pen, opening: f64) {
        let lower_edge = self.build_edge(opening);
        let outline = join_curves(&self.build_edge(0.0), &lower_edge);
        pen.fill_white(&outline, pen.line_width);
        if opening > TEETH_ONLY_OPENING.max(4.5 * pen.line_width) {
            let teeth_depth = if pen.attributes.infancy < 0.6 {
                0.045_f64.max(1.8 * pen.line_width)
            } else {
                0.0
            };
            let teeth_edge: Vec<Point> = self
                .build_edge(0.0)
                .iter()
                .zip(&lower_edge)
                .map(|(upper, lower)| Point::new(upper.x, (upper.y + teeth_depth).min(lower.y)))
                .collect();
            pen.fill_black(&join_curves(&teeth_edge, &lower_edge));
            let tongue_height = 0.55 * (opening - teeth_depth);
            if tongue_height > 1.8 * pen.line_width {
                let bottom = &lower_edge[7..lower_edge.len() - 7];
                let top = interpolate_spline(
                    &[
                        bottom[0],
                        lower_edge[lower_edge.len() / 2] - (0.0, tongue_height),
                        bottom[bottom.len() - 1],
                    ],
                    Topology::Open,
                );
                pen.fill_white(&join_curves(&top, bottom), 0.0);
                pen.stroke(&lower_edge, Topology::Open, pen.line_width);
            }
        }
    }

    fn build_upper_lip(&self) -> Vec<Point> {
        let knots = [
            (-1.0, 0.0),
            (-0.6, 0.62),
            (-0.22, 1.0),
            (0.0, 0.82),
            (0.22, 1.0),
            (0.6, 0.62),
            (1.0, 0.0),
        ]
        .map(|(position, share)| {
            self.locate_upper_edge(position) - (0.0, share * self.upper_lip_height)
        });
        interpolate_spline(&knots, Topology::Open)
    }
}

#[cfg(test)]
mod tests {
    use kurbo::Affine;
    use proptest::prelude::*;

    use super::*;

    fn build_face(corner_y: f64, gap: f64) -> FaceLandmarks {
        let mut points = vec![Point::new(0.0, 0.4); 470];
        for contour in [LIPS.outer_upper, LIPS.inner_upper] {
            points[contour[0]] = Point::new(-0.14, corner_y);
            points[contour[10]] = Point::new(0.14, corner_y);
        }
        points[LIPS.inner_lower[5]].y += gap;
        FaceLandmarks {
            points,
            yaw: 0.0,
            to_photo: Affine::IDENTITY,
            photographed_yaw: 0.0,
            photographed_points: Vec::new(),
            photographed_eyes: Point::ZERO,
            photographed_chin: Point::ZERO,
        }
    }

    #[test]
    fn parted_lips_give_an_open_mouth() {
        assert!(Mouth::from_landmarks(&build_face(0.4, 0.06), 0.0).opening > 0.06);
    }

    proptest! {
        #[test]
        fn corners_are_above_the_center_for_any_expression(corner_y in 0.3..0.5, gap in 0.0..0.15) {
            let mouth = Mouth::from_landmarks(&build_face(corner_y, gap), 0.0);
            prop_assert!(mouth.corners.iter().all(|corner| corner.y < mouth.center.y));
        }
    }
}
