//! Draws in face coordinates.

use kurbo::Point;

use crate::curve::{Topology, compute_tangents, transform_points};
use crate::people::analysis::figure::Figure;
use crate::people::landmarks::FaceLandmarks;
use crate::people::models::attributes::FaceAttributes;
use crate::sketch::Sketch;

/// A face needs to be this many line widths tall for eyes with whites, and for lips and ear folds.
const OUTLINED_EYE_SIZE: f64 = 38.0;
const DETAIL_SIZE: f64 = 48.0;
/// Lines on a small face thin down to this share of its size, but not below `THINNEST_LINE` of the level's minimum.
const MAXIMUM_LINE_SHARE: f64 = 0.026;
const THINNEST_LINE: f64 = 0.7;

/// Points and widths are in face sizes.
pub struct FacePen<'a> {
    pub face: &'a FaceLandmarks,
    pub attributes: FaceAttributes,
    /// The width of the main features.
    pub line_width: f64,
    /// The width of secondary lines.
    pub fine_width: f64,
    sketch: &'a mut Sketch,
    face_millimeters: f64,
    is_on_face: &'a dyn Fn(Point) -> bool,
}

impl<'a> FacePen<'a> {
    /// `is_on_face` tells whether a window pixel shows the face, and not hair or something else.
    pub fn new(
        sketch: &'a mut Sketch,
        figure: &'a Figure,
        is_on_face: &'a dyn Fn(Point) -> bool,
    ) -> Self {
        let face_millimeters = sketch.to_millimeters(figure.get_size());
        let style = sketch.style;
        let fit_width = |millimeters: f64| {
            (millimeters / face_millimeters)
                .min(MAXIMUM_LINE_SHARE)
                .max(THINNEST_LINE * style.minimum_width / face_millimeters)
        };
        Self {
            face: &figure.face,
            attributes: figure.attributes,
            line_width: fit_width(style.inner_width),
            fine_width: fit_width(style.minimum_width),
            sketch,
            face_millimeters,
            is_on_face,
        }
    }

    pub fn has_room_for_outlined_eyes(&self) -> bool {
        self.face_millimeters > OUTLINED_EYE_SIZE * self.sketch.style.minimum_width
    }

    pub fn has_room_for_detail(&self) -> bool {
        self.face_millimeters > DETAIL_SIZE * self.sketch.style.minimum_width
            && self.select([false, true, true])
    }

    /// Returns the element of `values` (simple, medium, detailed) for the page's level.
    pub fn select<T: Copy>(&self, values: [T; 3]) -> T {
        self.sketch.style.select(values)
    }

    /// Interpolates between the value for an `adult` and the value for a young `child`.
    pub fn blend_by_age(&self, adult: f64, child: f64) -> f64 {
        adult + (child - adult) * self.attributes.youth
    }

    pub fn is_on_face(&self, point: Point) -> bool {
        (self.is_on_face)(self.face.to_image * point)
    }

    pub fn stroke(&mut self, points: &[Point], topology: Topology, width: f64) {
        self.sketch.stroke(
            &transform_points(self.face.to_image, points),
            topology,
            width * self.face_millimeters,
        );
    }

    /// Draws an open line that swells from the fine width at its ends to `width`.
    /// `peak` is the position of the widest point, from 0 at the start to 1 at the end.
    pub fn stroke_swelling(&mut self, points: &[Point], width: f64, peak: f64) {
        let tangents = compute_tangents(points, Topology::Open);
        let extra_radius = (width - self.fine_width).max(0.0) / 2.0;
        let offset_side = |sign: f64| {
            points
                .iter()
                .zip(&tangents)
                .enumerate()
                .map(move |(index, (&point, tangent))| {
                    let position = index as f64 / (points.len() - 1).max(1) as f64;
                    let progress = (position / peak).min((1.0 - position) / (1.0 - peak));
                    point + tangent.turn_90() * sign * extra_radius * progress * (2.0 - progress)
                })
        };
        let polygon: Vec<Point> = offset_side(1.0).chain(offset_side(-1.0).rev()).collect();
        self.fill_black(&polygon);
        self.stroke(&polygon, Topology::Closed, self.fine_width);
    }

    pub fn fill_black(&mut self, polygon: &[Point]) {
        self.sketch
            .fill_black(&transform_points(self.face.to_image, polygon));
    }

    /// Draws a white shape with an outline of `width`, which may be 0.
    pub fn fill_white(&mut self, polygon: &[Point], width: f64) {
        self.sketch.fill_white(
            &transform_points(self.face.to_image, polygon),
            width * self.face_millimeters,
        );
    }
}

/// Returns `compute` at evenly spaced positions from 0 to 1.
pub fn sample_curve(compute: impl Fn(f64) -> Point) -> Vec<Point> {
    const SEGMENT_COUNT: u32 = 24;
    (0..=SEGMENT_COUNT)
        .map(|step| compute(f64::from(step) / f64::from(SEGMENT_COUNT)))
        .collect()
}

/// Returns the closed shape between two curves that run in the same direction.
pub fn join_curves(first: &[Point], second: &[Point]) -> Vec<Point> {
    first.iter().chain(second.iter().rev()).copied().collect()
}
