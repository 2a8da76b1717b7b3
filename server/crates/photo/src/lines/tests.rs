use crayonberry_types::DetailLevel;
use kurbo::{Affine, Point};

use super::edges::EdgeMap;
use super::ridges::RidgeTracer;
use super::{StrokeFinder, get_topology};
use crate::curve::Topology;
use crate::raster::{ColorImage, Plane};
use crate::sketch::Sketch;
use crate::style::LineStyle;

const SIDE: usize = 120;
const CENTER: Point = Point::new(60.0, 60.0);

fn build_gray_image(compute_lightness: impl Fn(Point) -> f32) -> ColorImage {
    let chroma = Plane::new(SIDE, SIDE, 0.0);
    ColorImage {
        channels: [
            Plane::from_points(SIDE, SIDE, compute_lightness),
            chroma.clone(),
            chroma,
        ],
    }
}

fn build_disk_image(radius: f64) -> ColorImage {
    build_gray_image(|point| {
        if point.distance(CENTER) < radius {
            20.0
        } else {
            80.0
        }
    })
}

fn find_strokes(lab: &ColorImage, saliency: f32) -> Vec<Vec<Point>> {
    let saliency = Plane::new(SIDE, SIDE, saliency);
    let finder = StrokeFinder::new(lab, &saliency.map(|_| true), saliency, 2.0);
    let mut sketch = Sketch::new(
        LineStyle::from_level(DetailLevel::Medium),
        Affine::scale(1.5),
    );
    finder.draw(&mut sketch, &[], 1.0)
}

#[test]
fn the_edge_response_peaks_on_a_step() {
    let edges = EdgeMap::new(&build_disk_image(30.0), 2.0);
    let (peak, _) = edges.response.find_peaks(1, 5.0)[0];
    assert!((peak.distance(CENTER) - 30.0).abs() < 1.5, "peak {peak}");
}

#[test]
fn the_ridge_around_a_disk_is_closed() {
    let tracer = RidgeTracer {
        edges: &EdgeMap::new(&build_disk_image(30.0), 2.0),
        line_distance: &Plane::new(SIDE, SIDE, 100.0),
        clearance: 5.0,
    };
    let (ridge, _) = tracer.trace_ridge(Point::new(90.0, 60.0));
    assert_eq!(get_topology(&ridge), Topology::Closed);
}

#[test]
fn a_disk_gets_one_round_stroke() {
    let strokes = find_strokes(&build_disk_image(30.0), 1.0);
    assert_eq!(strokes.len(), 1);
    assert!(
        strokes[0]
            .iter()
            .all(|point| (point.distance(CENTER) - 30.0).abs() < 1.5)
    );
}

#[test]
fn fine_texture_gets_no_stroke() {
    let checkerboard = build_gray_image(|point| {
        40.0 + 20.0 * ((point.x as u32 / 2 + point.y as u32 / 2) % 2) as f32
    });
    assert_eq!(find_strokes(&checkerboard, 1.0).len(), 0);
}

#[test]
fn a_small_shape_is_drawn_only_where_it_is_salient() {
    let stroke_counts =
        [1.0, 0.0].map(|saliency| find_strokes(&build_disk_image(8.0), saliency).len());
    assert_eq!(stroke_counts, [1, 0]);
}
