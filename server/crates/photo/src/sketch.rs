//! Collects the strokes and fills of a subject.

use crayonberry_page::{Fill, Shape, UNITS_PER_MILLIMETER};
use kurbo::{Affine, BezPath, Point};

use crate::curve::{Topology, compute_tangents, measure_length, resample_curve};
use crate::style::LineStyle;

/// A tapered end narrows over this many millimeters.
const TAPER_LENGTH: f64 = 7.0;
const TAPER_SAMPLE_SPACING: f64 = 0.5;

/// Which ends of a stroke narrow.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Taper {
    None,
    Start,
    End,
    Both,
}

impl Taper {
    pub fn from_ends(is_start_tapered: bool, is_end_tapered: bool) -> Self {
        match (is_start_tapered, is_end_tapered) {
            (false, false) => Self::None,
            (true, false) => Self::Start,
            (false, true) => Self::End,
            (true, true) => Self::Both,
        }
    }
}

/// Line art under construction. Points are in the pixels of the subject's window, and widths in
/// printed millimeters. Marks are painted in order, so a white fill hides the marks before it.
pub struct Sketch {
    pub style: LineStyle,
    to_page: Affine,
    pub(crate) shapes: Vec<Shape>,
    pub(crate) silhouette: BezPath,
}

impl Sketch {
    /// `to_page` maps the subject's pixels to page units.
    pub fn new(style: LineStyle, to_page: Affine) -> Self {
        Self {
            style,
            to_page,
            shapes: Vec::new(),
            silhouette: BezPath::new(),
        }
    }

    /// Converts printed millimeters to the subject's pixels.
    pub fn to_pixels(&self, millimeters: f64) -> f64 {
        millimeters * UNITS_PER_MILLIMETER / self.to_page.determinant().abs().sqrt()
    }

    /// Converts the subject's pixels to printed millimeters.
    pub fn to_millimeters(&self, pixels: f64) -> f64 {
        pixels / self.to_pixels(1.0)
    }

    /// Draws a line of constant `width`.
    pub fn stroke(&mut self, points: &[Point], topology: Topology, width: f64) {
        self.add_shape(self.build_path(points, topology), Fill::None, width);
    }

    /// Draws an open line whose `taper` ends narrow from `width` to the style's minimum width.
    pub fn stroke_tapered(&mut self, points: &[Point], width: f64, taper: Taper) {
        let tip_width = self.style.minimum_width.min(width * 0.85);
        if taper == Taper::None || points.len() < 2 {
            return self.stroke(points, Topology::Open, width);
        }
        let samples = resample_curve(points, Topology::Open, self.to_pixels(TAPER_SAMPLE_SPACING));
        let length = self.to_millimeters(measure_length(&samples));
        let (mut left_side, mut right_side) = (Vec::new(), Vec::new());
        for (index, tangent) in compute_tangents(&samples, Topology::Open)
            .into_iter()
            .enumerate()
        {
            let position = length * index as f64 / (samples.len() - 1) as f64;
            let tip_distance = match taper {
                Taper::Start => position,
                Taper::End => length - position,
                _ => position.min(length - position),
            };
            let progress = (tip_distance / TAPER_LENGTH.min(length / 2.0).max(1e-6)).min(1.0);
            let extra_width = (width - tip_width) * progress * (2.0 - progress);
            let offset = tangent.turn_90() * self.to_pixels(extra_width / 2.0);
            left_side.push(samples[index] + offset);
            right_side.push(samples[index] - offset);
        }
        left_side.extend(right_side.iter().rev());
        self.add_shape(
            self.build_path(&left_side, Topology::Closed),
            Fill::Black,
            tip_width,
        );
    }

    /// Draws a closed, white shape with an outline of `width`. A width of 0 only erases.
    pub fn fill_white(&mut self, polygon: &[Point], width: f64) {
        self.add_shape(
            self.build_path(polygon, Topology::Closed),
            Fill::White,
            width,
        );
    }

    pub fn fill_black(&mut self, polygon: &[Point]) {
        self.add_shape(self.build_path(polygon, Topology::Closed), Fill::Black, 0.0);
    }

    /// Draws one shape from clockwise outer `contours` and counterclockwise holes.
    pub fn fill_contours(&mut self, contours: &[Vec<Point>], fill: Fill, width: f64) {
        let path = contours
            .iter()
            .flat_map(|contour| self.build_path(contour, Topology::Closed))
            .collect();
        self.add_shape(path, fill, width);
    }

    /// Draws `contours` in white with the outline width, and records them as part of the
    /// subject's silhouette, which hides a drawn background.
    pub fn fill_silhouette(&mut self, contours: &[Vec<Point>]) {
        self.fill_contours(contours, Fill::White, self.style.outline_width);
        self.add_silhouette(contours);
    }

    /// Records `contours` as part of the subject's silhouette without drawing them.
    pub fn add_silhouette(&mut self, contours: &[Vec<Point>]) {
        for contour in contours {
            self.silhouette
                .extend(self.build_path(contour, Topology::Closed));
        }
    }

    fn build_path(&self, points: &[Point], topology: Topology) -> BezPath {
        let mut path = BezPath::new();
        if let [first, rest @ ..] = points {
            path.move_to(self.to_page * *first);
            rest.iter()
                .for_each(|&point| path.line_to(self.to_page * point));
            if topology == Topology::Closed {
                path.close_path();
            }
        }
        path
    }

    fn add_shape(&mut self, path: BezPath, fill: Fill, width: f64) {
        if !path.is_empty() && path.is_finite() {
            self.shapes.push(Shape {
                path,
                fill,
                stroke_width: width * UNITS_PER_MILLIMETER,
            });
        }
    }
}
