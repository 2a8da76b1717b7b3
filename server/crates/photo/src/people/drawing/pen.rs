//! Draws in one of a person's coordinate systems, whose unit is the face size.

use kurbo::{Affine, Point};

use crate::curve::{
    Topology, compute_tangents, get_neighbor, interpolate_spline, offset_curve, resample_curve,
    transform_points,
};
use crate::people::analysis::attributes::Attributes;
use crate::people::analysis::portrait::Person;
use crate::people::landmarks::FaceLandmarks;
use crate::sketch::Sketch;

/// A face needs to be this many line widths tall for eyes with whites, and for lips and ear folds.
const OUTLINED_EYE_SIZE: f64 = 44.0;
const DETAIL_SIZE: f64 = 54.0;
/// Lines on a small face thin down to this share of its size, but not below the level's fine width.
const MAXIMUM_LINE_SHARE: f64 = 0.026;

/// Points and widths are in face sizes.
pub struct Pen<'a> {
    pub person: &'a Person,
    pub face: &'a FaceLandmarks,
    pub attributes: Attributes,
    pub outline_width: f64,
    /// The width of the main features, and of the lines between parts.
    pub line_width: f64,
    /// The width of secondary lines.
    pub fine_width: f64,
    sketch: &'a mut Sketch,
    to_photo: Affine,
    bottom_y: f64,
    face_millimeters: f64,
}

impl<'a> Pen<'a> {
    /// `to_photo` maps the pen's coordinates to photo pixels. Nothing is drawn below `bottom_y`, in
    /// photo pixels, so a bust has a flat base.
    pub fn new(
        sketch: &'a mut Sketch,
        person: &'a Person,
        to_photo: Affine,
        bottom_y: f64,
    ) -> Self {
        let face_millimeters = sketch.to_millimeters(person.size);
        let style = sketch.style;
        let fine_width = style.fine_width / face_millimeters;
        Self {
            person,
            face: &person.face,
            attributes: person.attributes,
            outline_width: style.outline_width / face_millimeters,
            line_width: (style.inner_width / face_millimeters)
                .min(MAXIMUM_LINE_SHARE)
                .max(fine_width),
            fine_width,
            sketch,
            to_photo,
            bottom_y,
            face_millimeters,
        }
    }

    /// Returns a pen for the coordinates that `transform` maps to this pen's.
    pub fn transform(&mut self, transform: Affine) -> Pen<'_> {
        Pen::new(
            self.sketch,
            self.person,
            self.to_photo * transform,
            self.bottom_y,
        )
    }

    /// Maps a curve to photo pixels, and flattens the part of it below the base.
    fn project(&self, points: &[Point], topology: Topology) -> Vec<Point> {
        let points = transform_points(self.to_photo, points);
        let mut projected = Vec::with_capacity(points.len());
        for (index, &point) in points.iter().enumerate() {
            projected.push(Point::new(point.x, point.y.min(self.bottom_y)));
            let next = get_neighbor(&points, topology, index, 1);
            if (point.y < self.bottom_y) != (next.y < self.bottom_y) {
                projected.push(point.lerp(next, (self.bottom_y - point.y) / (next.y - point.y)));
            }
        }
        projected
    }

    /// Whether `point` lies above the base of the bust.
    pub fn is_visible(&self, point: Point) -> bool {
        (self.to_photo * point).y < self.bottom_y
    }

    pub fn has_room_for_outlined_eyes(&self) -> bool {
        self.sketch.to_millimeters(self.person.typical_size)
            > OUTLINED_EYE_SIZE * self.sketch.style.minimum_width
    }

    pub fn has_room_for_detail(&self) -> bool {
        self.sketch.to_millimeters(self.person.typical_size)
            > DETAIL_SIZE * self.sketch.style.minimum_width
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

    /// Draws the union of clockwise `shapes` in white with the outline width, as part of the silhouette.
    pub fn fill_silhouette(&mut self, shapes: &[Vec<Point>]) {
        let project = |shape: &Vec<Point>| self.project(shape, Topology::Closed);
        let contours: Vec<Vec<Point>> = shapes.iter().map(project).collect();
        if shapes.len() == 1 {
            return self.sketch.fill_silhouette(&contours);
        }
        // The outer half of a doubled line stays clean when a scene changes the line widths.
        let insets: Vec<Vec<Point>> = shapes
            .iter()
            .map(|shape| self.inset_polygon(shape))
            .collect();
        self.sketch.add_silhouette(&contours);
        for width in [2.0 * self.outline_width, 0.0] {
            insets
                .iter()
                .for_each(|inset| self.fill_white(inset, width));
        }
    }

    /// Adds a clockwise `outline` to the silhouette after `transform`, which may mirror it.
    pub fn fill_transformed(&mut self, transform: Affine, outline: &[Point]) {
        let mut outline = transform_points(transform, outline);
        if transform.determinant() < 0.0 {
            outline.reverse();
        }
        self.fill_silhouette(&[outline]);
    }

    /// Draws a white shape with an inner line around it.
    pub fn fill_part(&mut self, polygon: &[Point]) {
        self.fill_white(polygon, self.line_width);
    }

    /// Erases the inside of a clockwise `polygon`, but not an outline along its edge.
    pub fn erase_inside(&mut self, polygon: &[Point]) {
        self.fill_white(&self.inset_polygon(polygon), 0.0);
    }

    fn inset_polygon(&self, polygon: &[Point]) -> Vec<Point> {
        let dense = resample_curve(polygon, Topology::Closed, 0.01);
        offset_curve(&dense, Topology::Closed, -self.outline_width / 2.0)
    }

    /// Draws a smooth, open line through `knots`.
    pub fn stroke_spline(&mut self, knots: &[Point], width: f64) {
        self.stroke(
            &interpolate_spline(knots, Topology::Open),
            Topology::Open,
            width,
        );
    }

    pub fn stroke(&mut self, points: &[Point], topology: Topology, width: f64) {
        self.sketch.stroke(
            &self.project(points, topology),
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
            .fill_black(&self.project(polygon, Topology::Closed));
    }

    /// Draws a white shape with an outline of `width`, which may be 0.
    pub fn fill_white(&mut self, polygon: &[Point], width: f64) {
        self.sketch.fill_white(
            &self.project(polygon, Topology::Closed),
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
