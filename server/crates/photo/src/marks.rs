//! Outlines that code builds before it knows their position on the page.

use kurbo::{Affine, Point, Rect};

use crate::curve::{Topology, compute_bounds, measure_signed_area, transform_points};
use crate::sketch::Sketch;

/// The variants are painted like the roles of the same name in `artwork/README.md`.
#[derive(Debug, Clone)]
pub enum Mark {
    Shape(Vec<Point>),
    Patch(Vec<Point>),
    Seam(Vec<Point>),
    Ink(Vec<Point>),
}

impl Mark {
    fn get_points(&self) -> &[Point] {
        let (Self::Shape(points) | Self::Patch(points) | Self::Seam(points) | Self::Ink(points)) =
            self;
        points
    }
}

pub fn compute_mark_bounds(marks: &[Mark]) -> Rect {
    let bounds = marks.iter().map(|mark| compute_bounds(mark.get_points()));
    (bounds.reduce(|bounds, next| bounds.union(next))).unwrap_or_default()
}

/// `placement` maps the points of `marks` to the pixels of `sketch`.
pub fn draw_marks(sketch: &mut Sketch, marks: &[Mark], placement: Affine) {
    let width = sketch.style.inner_width;
    for mark in marks {
        let mut points = transform_points(placement, mark.get_points());
        match mark {
            Mark::Shape(_) => {
                // A counterclockwise contour would be a hole in the silhouette.
                if measure_signed_area(&points) < 0.0 {
                    points.reverse();
                }
                sketch.fill_silhouette(&[points]);
            }
            Mark::Patch(_) => sketch.fill_white(&points, width),
            Mark::Seam(_) => sketch.stroke(&points, Topology::Open, width),
            Mark::Ink(_) => sketch.fill_black(&points),
        }
    }
}
