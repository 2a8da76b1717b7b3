//! Antialiased rendering of black and white paths to grayscale images.
//!
//! With tiny-skia, which converts each stroke to an outline, supersamples it and blends four
//! channels, rendering took so long that detailed pages missed their budget of 150 ms. A page needs
//! only round strokes in one channel, and the tracer gains from their exact coverage.

mod fill;
mod stroke;

use image::{GrayImage, Luma};
use kurbo::{Affine, BezPath, PathEl, Point};

use crate::drawing::{Fill, Shape};
use fill::{FillRule, fill_polygons};
use stroke::stroke_polyline;

const BLACK: u8 = 0;
const WHITE: u8 = u8::MAX;
/// The largest distance between a curve and its line segments, in pixels.
const FLATTENING_TOLERANCE: f64 = 0.08;

/// The vertices of a subpath, in pixels. Those of a closed one end with the first.
type Polyline = Vec<Point>;

/// Paints `shapes` at `scale` pixels per unit.
pub fn rasterize_shapes(shapes: &[Shape], scale: f64, width_px: u32, height_px: u32) -> GrayImage {
    let mut image = GrayImage::from_pixel(width_px, height_px, Luma([WHITE]));
    for shape in shapes {
        let polylines = flatten_path(&shape.path, Affine::scale(scale));
        match shape.fill {
            Fill::None => {}
            Fill::White => fill_polygons(&mut image, &polylines, FillRule::NonZero, WHITE),
            Fill::Black => fill_polygons(&mut image, &polylines, FillRule::NonZero, BLACK),
        }
        if shape.stroke_width > 0.0 {
            for polyline in &polylines {
                stroke_polyline(&mut image, polyline, shape.stroke_width * scale);
            }
        }
    }
    image
}

/// Fills `path`, given in pixels, in black with the even-odd rule.
pub fn rasterize_even_odd(path: &BezPath, width_px: u32, height_px: u32) -> GrayImage {
    let mut image = GrayImage::from_pixel(width_px, height_px, Luma([WHITE]));
    let polygons = flatten_path(path, Affine::IDENTITY);
    fill_polygons(&mut image, &polygons, FillRule::EvenOdd, BLACK);
    image
}

/// Returns no polyline for a path that has a non-finite coordinate.
fn flatten_path(path: &BezPath, transform: Affine) -> Vec<Polyline> {
    let mut polylines: Vec<Polyline> = Vec::new();
    if !path.is_finite() {
        return polylines;
    }
    let elements = path.iter().map(|element| transform * element);
    kurbo::flatten(elements, FLATTENING_TOLERANCE, |element| {
        match (element, polylines.last_mut()) {
            (PathEl::MoveTo(point), _) => polylines.push(vec![point]),
            (PathEl::LineTo(point), Some(polyline)) => polyline.push(point),
            (PathEl::ClosePath, Some(polyline)) => polyline.push(polyline[0]),
            _ => {}
        }
    });
    polylines
}

#[cfg(test)]
mod tests {
    use std::f64::consts::PI;

    use kurbo::{Circle, Line, Rect, Shape as _};

    use super::*;

    fn measure_ink_area(image: &GrayImage) -> f64 {
        let ink: f64 = image.iter().map(|&luma| f64::from(WHITE - luma)).sum();
        ink / f64::from(WHITE)
    }

    fn assert_ink_area(shape: Shape, expected: f64) {
        let actual = measure_ink_area(&rasterize_shapes(&[shape], 1.0, 100, 100));
        assert!((actual / expected - 1.0).abs() < 0.01, "{actual}");
    }

    fn create_nested_squares() -> BezPath {
        let mut path = Rect::new(10.0, 10.0, 90.0, 90.0).to_path(0.1);
        path.extend(Rect::new(30.0, 30.0, 70.0, 70.0).to_path(0.1));
        path
    }

    #[test]
    fn a_fill_covers_the_area_of_its_path() {
        let path = Circle::new((50.3, 49.6), 30.0).to_path(0.01);
        assert_ink_area(Shape::new(path, Fill::Black, 0.0), PI * 900.0);
    }

    #[test]
    fn a_fill_is_clipped_to_the_image() {
        let path = BezPath::from_svg("M-200 -200L300 300L-200 300Z").unwrap();
        assert_ink_area(Shape::new(path, Fill::Black, 0.0), 5000.0);
    }

    #[test]
    fn a_stroke_covers_its_length_and_two_round_caps() {
        let path = Line::new((20.0, 20.0), (50.0, 60.0)).to_path(0.01);
        assert_ink_area(Shape::new(path, Fill::None, 10.0), 500.0 + PI * 25.0);
    }

    #[test]
    fn a_stroke_is_clipped_to_the_image() {
        let path = Line::new((-500.0, 50.0), (500.0, 50.0)).to_path(0.01);
        assert_ink_area(Shape::new(path, Fill::None, 4.0), 400.0);
    }

    #[test]
    fn the_nonzero_rule_fills_a_nested_subpath() {
        assert_ink_area(
            Shape::new(create_nested_squares(), Fill::Black, 0.0),
            6400.0,
        );
    }

    #[test]
    fn the_even_odd_rule_leaves_a_nested_subpath_white() {
        let image = rasterize_even_odd(&create_nested_squares(), 100, 100);
        assert_eq!(measure_ink_area(&image), 4800.0);
    }
}
